import { removeBlankValues, type AnswerKey, type GridValues } from '../../grid';
import { AROMA_CLUSTERS, type AromaCluster } from '../../wine';
import {
  isGenericDescriptor,
  matchDescriptors,
  parseDescriptors,
  type Descriptor,
} from './descriptors';

const POSSIBLE_MARKS = { aromaNotes: 5, flavourNotes: 3 };

/** In a longer list, each further descriptor that matches nothing cancels a mark. */
const MAX_UNPENALISED_COUNT = 12;

export interface DescriptorLine {
  kind: 'descriptors';
  fieldKey: keyof typeof POSSIBLE_MARKS;
  earned: number;
  possible: number;
  called: string[];
  /** The part of `called` that matches the key. */
  credited: string[];
  expected: string[];
  /** The clusters that the wine shows and no credited descriptor covers. */
  missingClusters: AromaCluster[];
  /** Family names in `called` that would have earned a mark had they been specific. */
  tooGeneral: string[];
  /** The marks that an overlong list cancelled. */
  penalty: number;
}

function listNames(descriptors: Descriptor[]): string[] {
  return descriptors.map(({ name }) => name);
}

function listClusters(descriptors: Descriptor[]): AromaCluster[] {
  return AROMA_CLUSTERS.filter((name) => descriptors.some(({ cluster }) => cluster === name));
}

function hasFamily(descriptors: Descriptor[], family: Descriptor['family']): boolean {
  return descriptors.some((descriptor) => descriptor.family === family);
}

/** Undefined when the key has no descriptors to mark against. */
export function markDescriptors(
  fieldKey: DescriptorLine['fieldKey'],
  grid: GridValues,
  answerKey: AnswerKey,
): DescriptorLine | undefined {
  const {
    aromaNotes = [],
    flavourNotes = [],
    [fieldKey]: fieldNotes = [],
  } = removeBlankValues(answerKey);
  // What the key finds on the nose is accepted on the palate, and the other way round.
  const accepted = parseDescriptors([...fieldNotes, ...aromaNotes, ...flavourNotes]);
  if (accepted.length === 0) return undefined;
  const listed = parseDescriptors(fieldNotes);
  const expected = listed.length > 0 ? listed : accepted;

  const called = parseDescriptors(grid[fieldKey] ?? []);
  const matches = matchDescriptors(called, accepted);
  const credited = called.filter((call) => matches.has(call));
  const uncredited = called.filter((call) => !matches.has(call));
  const found = [...matches.values()];
  const missed = expected.filter(({ name }) => !listNames(found).includes(name));
  const missingClusters = listClusters(missed).filter(
    (name) => !listClusters(found).includes(name),
  );

  const possible = POSSIBLE_MARKS[fieldKey];
  // Full marks stay within reach when the key has fewer descriptors than marks.
  const matchMarks = Math.floor((matches.size * possible) / Math.min(possible, expected.length));
  const marks = Math.min(matchMarks, possible - missingClusters.length);
  const wrongCount = uncredited.filter((call) => !isGenericDescriptor(call)).length;
  const excessCount = Math.max(0, credited.length + wrongCount - MAX_UNPENALISED_COUNT);
  const penalty = Math.min(marks, wrongCount, excessCount);

  const tooGeneral = uncredited
    .filter(isGenericDescriptor)
    .filter(({ family }) => hasFamily(missed, family) && !hasFamily(credited, family));
  return {
    kind: 'descriptors',
    fieldKey,
    earned: marks - penalty,
    possible,
    called: listNames(called),
    credited: listNames(credited),
    expected: listNames(expected),
    missingClusters,
    tooGeneral: listNames(tooGeneral),
    penalty,
  };
}
