import { getStepOffset, type Level, type ScaleField } from '../../grid';
import { formatList } from '../../text';
import { getStyleKey, listAllAromas, type WineStyle } from '../../wine';
import { findClues, getLookAlikeTips } from '../clues';
import { getLevelRanges, STRUCTURE_FIELDS, type LevelRange } from '../level-ranges';

const MAX_CONTRAST_COUNT = 3;

/** How a wine compares when its value is the lower one, and the higher one. */
const COMPARATIVES: Partial<Record<ScaleField, [lower: string, higher: string]>> = {
  colourIntensity: ['paler', 'deeper in colour'],
  noseIntensity: ['less aromatic', 'more aromatic'],
  sweetness: ['drier', 'sweeter'],
  acidity: ['lower in acidity', 'higher in acidity'],
  tannin: ['less tannic', 'more tannic'],
  alcohol: ['lower in alcohol', 'higher in alcohol'],
  body: ['lighter in body', 'fuller in body'],
  flavourIntensity: ['less intense in flavour', 'more intense in flavour'],
  finish: ['shorter on the finish', 'longer on the finish'],
};

/** A range is absent where the style has no such value, as a white wine has no tannin. */
export interface ComparedField {
  field: ScaleField;
  first?: LevelRange;
  second?: LevelRange;
}

function compareFields(first: WineStyle, second: WineStyle, level: Level): ComparedField[] {
  return STRUCTURE_FIELDS.map((field) => ({
    field,
    first: getLevelRanges(first, level, [field])[0],
    second: getLevelRanges(second, level, [field])[0],
  })).filter((compared) => compared.first ?? compared.second);
}

/** Names the widest gaps between the typical values. Undefined where there is none. */
function describeContrast(firstStyle: WineStyle, secondStyle: WineStyle, level: Level) {
  // Fortified wines have their own alcohol bands, so their steps compare only with each other.
  const hasMixedBands = (firstStyle.type === 'fortified') !== (secondStyle.type === 'fortified');
  const getOffset = ({ field, first, second }: ComparedField) =>
    field === 'alcohol' && hasMixedBands
      ? Math.trunc(firstStyle.abv - secondStyle.abv)
      : (getStepOffset(field, level, first?.typical, second?.typical) ?? 0);

  const comparatives = compareFields(firstStyle, secondStyle, level)
    .map((compared) => ({ field: compared.field, offset: getOffset(compared) }))
    .filter(({ offset }) => offset !== 0)
    .sort((a, b) => Math.abs(b.offset) - Math.abs(a.offset))
    .slice(0, MAX_CONTRAST_COUNT)
    .flatMap(({ field, offset }) => COMPARATIVES[field]?.[offset < 0 ? 0 : 1] ?? []);
  if (comparatives.length === 0) return undefined;
  return `${firstStyle.name}: typically ${formatList(comparatives)}.`;
}

/** Names the rarest of the aromas that `style` has and `otherStyle` lacks, if there are any. */
function describeTellingAromas(style: WineStyle, otherStyle: WineStyle, level: Level): string[] {
  const { aromas } = findClues(getStyleKey(style), level, style, otherStyle);
  if (aromas.length === 0) return [];
  return [`For ${style.name}, look for ${formatList(aromas.slice(0, MAX_CONTRAST_COUNT))}.`];
}

function hasAroma(style: WineStyle, name: string): boolean {
  return listAllAromas(style).includes(name);
}

export function compareStyles(first: WineStyle, second: WineStyle, level: Level) {
  const firstAromas = getStyleKey(first).aromaNotes ?? [];
  const secondAromas = getStyleKey(second).aromaNotes ?? [];
  const contrast =
    describeContrast(first, second, level) ??
    'Their structure is typically the same on your grid, so go by the aromas.';
  return {
    tips: [
      ...getLookAlikeTips(first, second),
      contrast,
      ...describeTellingAromas(first, second, level),
      ...describeTellingAromas(second, first, level),
    ],
    fields: compareFields(first, second, level),
    firstOnlyAromas: firstAromas.filter((name) => !hasAroma(second, name)),
    secondOnlyAromas: secondAromas.filter((name) => !hasAroma(first, name)),
    sharedAromas: [...new Set([...firstAromas, ...secondAromas])].filter(
      (name) => hasAroma(first, name) && hasAroma(second, name),
    ),
  };
}
