import type { ScaleField } from '../../grid';
import { bindDegrees } from '../binding';
import { followsCorrection } from '../terms/navigation';
import type { Term } from '../terms/term';
import { DEGREE_VALUES, LOOSE_DEGREES } from '../vocabulary/degrees';
import { SUBJECTS } from '../vocabulary/subjects';
import { createCall, type Call } from './call';
import { findImpliedField, resolveIntensityField } from './intensity';

function listFields(
  degree: Term<'degree'>,
  target: Term | undefined,
  calledFields: Set<ScaleField>,
): ScaleField[] {
  if (!target || target.value === 'intensity') {
    const field = target
      ? resolveIntensityField(degree, target, calledFields)
      : findImpliedField(degree);
    return field ? [field] : [];
  }
  if (target.kind !== 'subject') return ['colourIntensity'];
  if (target.value === 'depth' && (target.section ?? 'appearance') !== 'appearance') return [];
  return SUBJECTS[target.value].fields;
}

/** Reads every field that is called with a degree, and the alcohol figure. */
export function readStructure(terms: Term[]): Call[] {
  const calls: Call[] = [];
  const calledFields = new Set<ScaleField>();
  // A corrected degree keeps the field that its target was first resolved to.
  const fieldsByTarget = new Map<Term, ScaleField[]>();

  for (const { degree, target } of bindDegrees(terms)) {
    if (degree.isExcluded) continue;
    if (degree.kind === 'percentage' || (degree.kind === 'number' && target)) {
      // A percentage that names no field may be the share of a grape or of new oak.
      const isShare = degree.previous?.kind === 'grape' || degree.next?.kind === 'adjective';
      const isTentative = !target && isShare && !followsCorrection(degree);
      calls.push(createCall('alcohol', degree.value, degree, { label: target, isTentative }));
    }
    if (degree.kind !== 'degree') continue;

    const fields =
      (target && fieldsByTarget.get(target)) ?? listFields(degree, target, calledFields);
    if (target) fieldsByTarget.set(target, fields);
    const isLoose = !target || degree.isReasoning || LOOSE_DEGREES.includes(degree.value);
    const isTentative = isLoose && !followsCorrection(degree);
    for (const field of fields) {
      calledFields.add(field);
      const value = DEGREE_VALUES[field]?.[degree.value];
      if (value) calls.push(createCall(field, value, degree, { label: target, isTentative }));
    }
  }
  return calls;
}
