import { createLazyGetter, memoiseShortText } from '../../caching';
import { BLEND_ABBREVIATIONS, GRAPE_QUALIFIERS } from '../data/grapes';
import { getGrapeByKey, type Grape, isFamilyName } from './grapes';
import { matchLongestName } from './name-index';
import { toNameKey } from './normalise';

export interface BlendComponent {
  /** As typed, without its share. */
  name: string;
  /** Absent for a name that is not in the grape list. */
  grape?: Grape;
  /** The stated percentage, from 0 to 100. */
  share?: number;
}

const DECIMAL_COMMA = /(\d),(\d{1,2}\s*%)/g;
const CLAUSE_SEPARATOR = /[,;/&+|•\n]|\s(?:and|or|with|plus|et|und|e|y)\s/i;
/**
 * A number up to 100 that is not part of a longer one, or of a term such as "1er Cru". The group
 * makes `split` keep it.
 */
const SHARE =
  /(?<!\d\.?)((?:100|\d{1,2})(?:\.\d+)?)(?!\.?\d|er\b|[\s-]*(?:putt|year))\s*(?:%|per\s?cent)?/i;
const NAME_SEPARATOR = /[()[\]:]|\s[-–—]\s/;
const EDGE_PUNCTUATION = /^[\s.?!%"–—-]+|[\s.?!%"–—-]+$/g;

const getQualifierKeys = createLazyGetter(() => new Set(GRAPE_QUALIFIERS.map(toNameKey)));

/** A name, or a share in percent. */
type Token = string | number;

const parseListedGrapes = memoiseShortText((entry) => parseBlendEntry(entry));

/** Reads the grapes of a wine, in the order typed. Two names of one grape give one component. */
export function parseBlend(entries: readonly string[]): BlendComponent[] {
  const components = new Map<Grape | string, BlendComponent>();
  for (const component of entries.flatMap(parseListedGrapes)) {
    const identity = component.grape ?? toNameKey(component.name);
    components.set(identity, { ...component, ...components.get(identity) });
  }
  return [...components.values()];
}

/** Finds the one grape that `text` names. An unknown name or a blend gives undefined. */
export function findGrape(text: string): Grape | undefined {
  const components = parseBlend([text]);
  return components.length === 1 ? components[0]?.grape : undefined;
}

/** `extraKeys` are keys of names outside the grape list that are recognised as whole names too. */
export function parseBlendEntry(
  entry: string,
  extraKeys: readonly string[] = [],
): BlendComponent[] {
  const clauses = entry
    .replace(DECIMAL_COMMA, '$1.$2')
    .split(CLAUSE_SEPARATOR)
    .map((clause) => tokeniseClause(clause, extraKeys));
  const names = clauses.flat().filter((token) => typeof token === 'string');
  const statedShares = clauses.flat().filter((token) => typeof token === 'number');
  // Equal counts pair up in order, which also covers "Cabernet/Merlot 60/40".
  const shares = statedShares.length === names.length ? statedShares : alignShares(clauses);
  return mergeFamilyNames(names.map((name, index) => createComponent(name, shares[index])));
}

/** "Muscat/Moscato Giallo" is one grape: the family's name, then the member that it stands for. */
function mergeFamilyNames(components: readonly BlendComponent[]): BlendComponent[] {
  const merged: BlendComponent[] = [];
  for (const component of components) {
    const previous = merged[merged.length - 1];
    const followsFamilyName =
      previous && component.grape && isFamilyName(previous.name, component.grape);
    const hasTwoShares = previous?.share !== undefined && component.share !== undefined;
    if (followsFamilyName && !hasTwoShares)
      merged[merged.length - 1] = { ...previous, ...component };
    else merged.push(component);
  }
  return merged;
}

function createComponent(name: string, share: number | undefined): BlendComponent {
  const grape = getGrapeByKey(toNameKey(name));
  return { name, ...(grape && { grape }), ...(share !== undefined && { share }) };
}

/** Returns one element for each name: the share that stands beside it in its clause, if any. */
function alignShares(clauses: readonly Token[][]): (number | undefined)[] {
  return clauses.flatMap((tokens) => {
    const shareOffset = typeof tokens[0] === 'number' ? -1 : 1;
    return tokens.flatMap((token, index) => {
      if (typeof token === 'number') return [];
      const neighbour = tokens[index + shareOffset];
      return [typeof neighbour === 'number' ? neighbour : undefined];
    });
  });
}

function tokeniseClause(clause: string, extraKeys: readonly string[]): Token[] {
  return clause.split(SHARE).flatMap((part, index): Token[] => {
    const isShare = index % 2 === 1;
    if (isShare) return [Number(part)];
    return part.split(NAME_SEPARATOR).flatMap((text) => splitNames(text, extraKeys));
  });
}

/**
 * Splits "Grenache-Syrah" or "Cabernet Merlot blend" into names. An unknown word keeps the text
 * whole, because "Cabernet Volos" is a grape of its own, unless two names before it show a list.
 */
function splitNames(text: string, extraKeys: readonly string[]): string[] {
  const words = text.split(/[\s–—-]+/).filter((word) => /\p{L}/u.test(word));
  const wordKeys = words.map(toNameKey);
  const isNameKey = (key: string) => getGrapeByKey(key) !== undefined || extraKeys.includes(key);
  const isKnownKey = (key: string) =>
    isNameKey(key) || BLEND_ABBREVIATIONS.has(key) || getQualifierKeys().has(key);

  const names: string[] = [];
  let index = 0;
  while (index < words.length) {
    const match = matchLongestName(wordKeys, index, isKnownKey);
    if (!match) {
      const isList = names.length >= 2;
      return isList
        ? [...names, words.slice(index).join(' ')]
        : [text.replace(EDGE_PUNCTUATION, '')];
    }
    if (isNameKey(match.key)) {
      const isWholeText = match.key === toNameKey(text);
      const name = isWholeText ? text : words.slice(index, match.endIndex).join(' ');
      names.push(name.replace(EDGE_PUNCTUATION, ''));
    } else {
      names.push(...(BLEND_ABBREVIATIONS.get(match.key) ?? []));
    }
    index = match.endIndex;
  }
  return names;
}
