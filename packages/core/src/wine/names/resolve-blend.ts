import { createLazyGetter } from '../../caching';
import { GRAPE_COLOUR_WORDS, GRAPE_PLACEHOLDER_WORDS } from '../data/grapes';
import { PLACE_ADJECTIVES } from '../data/places';
import { LABEL_TERMS } from '../data/styles/label-terms';
import { type BlendComponent, parseBlend } from './blend';
import { getGrapeByKey } from './grapes';
import { resolveMisspeltGrape } from './misspellings';
import { matchLongestName } from './name-index';
import { splitWords, toNameKey } from './normalise';
import { isKnownKey } from './place-mentions';

interface ResolvedComponent extends BlendComponent {
  /** The text as typed, where it has label words beside the grape: "Riesling Kabinett". */
  labelledName?: string;
}

const getLabelTermKeys = createLazyGetter(() => new Set(LABEL_TERMS.map(toNameKey)));

/** True for the key of any name or term that the reference knows from labels. */
export function isLabelKey(key: string): boolean {
  return isKnownKey(key) || getLabelTermKeys().has(key) || PLACE_ADJECTIVES.has(key);
}

/** Separates the label terms and places in `text` from its grapes and unknown words. */
export function splitLabelWords(text: string): { labelKeys: string[]; otherWords: string[] } {
  const words = splitWords(text);
  const labelKeys: string[] = [];
  const otherWords: string[] = [];
  let index = 0;
  while (index < words.length) {
    const match = matchLongestName(words, index, isLabelKey);
    // A grape can be the start of a longer match: "Barbera d'Asti" is a place.
    const grapeMatch = matchLongestName(words, index, (key) => getGrapeByKey(key) !== undefined);
    if (match && !grapeMatch) labelKeys.push(match.key);
    else otherWords.push(...words.slice(index, grapeMatch?.endIndex ?? index + 1));
    index = match?.endIndex ?? index + 1;
  }
  return { labelKeys, otherWords };
}

/** Finds the grapes of an unlisted name that is misspelt or has label words. Any other is kept. */
export function resolveComponent(component: BlendComponent): ResolvedComponent[] {
  const corrected = resolveMisspeltGrape(component);
  if (corrected.grape) return [corrected];

  const { labelKeys, otherWords } = splitLabelWords(component.name);
  const parts = parseBlend([otherWords.join(' ')]).map(resolveMisspeltGrape);
  const isKnownGrape = ({ grape }: BlendComponent) =>
    grape !== undefined &&
    !GRAPE_COLOUR_WORDS[grape.colour === 'white' ? 'black' : 'white'].some((word) =>
      labelKeys.includes(word),
    );
  if (parts.length === 0 || !parts.every(isKnownGrape)) return [component];
  return parts.map((part) => ({ ...component, ...part, labelledName: component.name }));
}

/** `parseBlend`, with each component passed through `resolveComponent`. */
export function resolveBlend(entries: readonly string[]): ResolvedComponent[] {
  return parseBlend(entries).flatMap(resolveComponent);
}

/** True if `text` names no grape, listed or not: "Bordeaux blend", "unknown" or a blank. */
export function isGrapePlaceholder(text: string): boolean {
  return splitLabelWords(text).otherWords.every((word) => GRAPE_PLACEHOLDER_WORDS.includes(word));
}
