import { FIELD_LABELS } from '../../grid';
import { findAroma } from '../../wine';
import type { DescriptorLine } from './descriptor-line';
import type { ScaleLine } from './scale-line';

const DESCRIPTOR_NOUNS = { aromaNotes: 'aroma', flavourNotes: 'flavour' };

/** The marks of `line` that method alone would have earned, in the student's words. */
export function listDroppedMarks(line: ScaleLine | DescriptorLine): string[] {
  if (line.earned === line.possible) return [];
  if (line.kind === 'scale') {
    return line.called === null ? [`no ${FIELD_LABELS[line.fieldKey].toLowerCase()} called`] : [];
  }
  const noun = DESCRIPTOR_NOUNS[line.fieldKey];
  if (line.called.length === 0) return [`no ${noun}s named`];
  const calledClusters = line.called.map((name) => findAroma(name)?.cluster);
  return [
    ...line.missingClusters.map((cluster) =>
      calledClusters.includes(cluster)
        ? `no ${cluster} ${noun} that matches`
        : `no ${cluster} ${noun}`,
    ),
    ...(line.called.length < line.possible ? [`fewer than ${line.possible} ${noun}s`] : []),
    ...(line.penalty > 0 ? [`too many ${noun}s`] : []),
    ...line.tooGeneral.map((name) => `“${name}” is too general`),
  ];
}
