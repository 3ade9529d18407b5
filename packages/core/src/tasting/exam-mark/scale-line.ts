import { getScale, projectOntoScale, type ScaleField, type ScaleValue } from '../../grid';
import { getCalledValues, getExpectedValues, type MarkingInput } from '../score';

export interface ScaleLine {
  kind: 'scale';
  fieldKey: ScaleField;
  earned: number;
  possible: number;
  called: ScaleValue | null;
  /** In ascending order, on the scale of the level. */
  accepted: ScaleValue[];
}

function getKeyRange(field: ScaleField, { level, wine, answerKey }: MarkingInput) {
  // A printed alcohol figure leaves nothing to judgement.
  if (field === 'alcohol' && wine?.abv != null) return [];
  const wineColour = answerKey.wineType === 'red' ? 'red' : undefined;
  const range = answerKey.acceptedRanges?.[field] ?? [];
  return range.map((step) => projectOntoScale(field, step, level, wineColour));
}

/**
 * One mark for each call that is the key's value or inside its accepted range. A field for which
 * the key has no value has no line.
 */
export function markScales(fields: ScaleField[], input: MarkingInput): ScaleLine[] {
  const calledValues = getCalledValues(input);
  const expectedValues = getExpectedValues(input);
  return fields.flatMap((fieldKey) => {
    if (!expectedValues[fieldKey]) return [];
    const range = [expectedValues[fieldKey], ...getKeyRange(fieldKey, input)];
    const accepted = getScale(fieldKey, input.level).filter((step) => range.includes(step));
    const called = calledValues[fieldKey] ?? null;
    const earned = called !== null && accepted.includes(called) ? 1 : 0;
    return { kind: 'scale', fieldKey, earned, possible: 1, called, accepted };
  });
}
