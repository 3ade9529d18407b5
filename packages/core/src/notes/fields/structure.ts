import type { ScaleField } from '../../grid';
import { bindDegrees } from '../binding';
import type { Term } from '../terms/term';
import { DEGREE_VALUES, LOOSE_DEGREES } from '../vocabulary/degrees';
import { SUBJECTS } from '../vocabulary/subjects';
import { createCall, type Call } from './call';
import { resolveIntensityField } from './intensity';

function resolveField(degree: Term<'degree'>, target: Term, calledFields: Set<ScaleField>) {
  if (target.kind !== 'subject') return 'colourIntensity';
  if (target.value === 'intensity') return resolveIntensityField(degree, target, calledFields);
  if (target.value === 'depth' && (target.section ?? 'appearance') !== 'appearance')
    return undefined;
  return SUBJECTS[target.value].fields[0];
}

/** Reads every field that is called with a degree, and the alcohol figure. */
export function readStructure(terms: Term[]): Call[] {
  const calls: Call[] = [];
  const calledFields = new Set<ScaleField>();
  // A corrected degree keeps the field that its target was first resolved to.
  const fieldsByTarget = new Map<Term, ScaleField>();

  for (const { degree, target } of bindDegrees(terms)) {
    if (degree.isExcluded) continue;
    if (degree.kind === 'percentage' || (degree.kind === 'number' && target)) {
      calls.push(createCall('alcohol', degree.value, degree, { label: target }));
    }
    if (degree.kind !== 'degree' || !target) continue;

    const field = fieldsByTarget.get(target) ?? resolveField(degree, target, calledFields);
    if (!field) continue;
    fieldsByTarget.set(target, field);
    calledFields.add(field);

    const value = DEGREE_VALUES[field]?.[degree.value];
    const isTentative = degree.isReasoning || LOOSE_DEGREES.includes(degree.value);
    if (value) calls.push(createCall(field, value, degree, { label: target, isTentative }));
  }
  return calls;
}
