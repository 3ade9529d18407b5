import type { ScaleField } from '../../grid';
import { bindDegrees } from '../binding';
import type { Term } from '../terms/term';
import { DEGREE_VALUES } from '../vocabulary/degrees';
import { SUBJECTS } from '../vocabulary/subjects';
import { readAlcoholFigure } from './alcohol-figure';
import { createCall, type Call } from './call';
import { isFirmDegree } from './firm-degrees';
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
  const firmCalls = new Map<ScaleField, Call>();
  // A corrected degree keeps the field that its target was first resolved to.
  const fieldsByTarget = new Map<Term, ScaleField[]>();

  for (const binding of bindDegrees(terms)) {
    const { degree, target } = binding;
    if (degree.isExcluded) continue;
    if (degree.kind !== 'degree') {
      calls.push(...readAlcoholFigure(binding, firmCalls.has('alcohol')));
      continue;
    }

    const fields =
      (target && fieldsByTarget.get(target)) ?? listFields(degree, target, calledFields);
    if (target) fieldsByTarget.set(target, fields);
    for (const field of fields) {
      calledFields.add(field);
      const value = DEGREE_VALUES[field]?.[degree.value];
      if (!value) continue;
      const isTentative = !isFirmDegree(binding, firmCalls.get(field));
      const call = createCall(field, value, degree, { label: target, isTentative });
      calls.push(call);
      if (!isTentative) firmCalls.set(field, call);
    }
  }
  return calls;
}
