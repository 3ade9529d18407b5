import type { FieldKey } from '../../grid';
import type { Term } from '../terms/term';

/** One statement of a field's value. */
export interface Call {
  field: FieldKey;
  /** A value of the field's full scale, a name, a year, or a figure for `alcohol`. */
  value: string | number;
  /** The term that gives the value. */
  source: Term;
  /** The term that names the field, if one does. */
  label: Term | undefined;
  /** A tentative call fills a blank field and replaces no other call. */
  isTentative: boolean;
}

export function createCall(
  field: FieldKey,
  value: string | number,
  source: Term,
  options?: { label?: Term; isTentative?: boolean },
): Call {
  return {
    field,
    value,
    source,
    label: options?.label,
    isTentative: options?.isTentative ?? false,
  };
}
