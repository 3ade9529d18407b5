import { capitaliseText } from '../../text';
import type { WineStyle } from '../../wine';

const MAX_SUMMARY_GRAPE_COUNT = 2;

/** For example "Red" or "Sparkling rosé". */
function formatStyleType({ type, colour }: WineStyle): string {
  return capitaliseText(type === colour || type === 'fortified' ? type : `${type} ${colour}`);
}

/** For example "White · Chardonnay · France". */
export function formatStyleSummary(style: WineStyle): string {
  const grapes = style.grapes.slice(0, MAX_SUMMARY_GRAPE_COUNT).join(', ');
  return [formatStyleType(style), grapes, style.country].filter(Boolean).join(' · ');
}
