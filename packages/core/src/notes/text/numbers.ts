import { NUMBER_WORDS } from '../vocabulary/spelling';
import type { Match } from './phrase-index';
import { isJoined, type Token } from './tokens';

export interface NumberMeaning {
  kind: 'year' | 'percentage' | 'number';
  value: number;
}

const MAX_NUMBER_WORD_COUNT = 8;
const HALF_PHRASES = [['and', 'a', 'half'], ['and', 'half'], ['half']];
const PERCENT_PHRASES = [['percent'], ['per', 'cent'], ['pct']];

function parseWord(word = ''): number | undefined {
  const isNumeral = word.charAt(0) >= '0' && word.charAt(0) <= '9';
  return isNumeral ? Number(word.replace(',', '.')) : NUMBER_WORDS.get(word);
}

function countPrefix(words: string[], phrases: string[][]): number {
  return (
    phrases.find((phrase) => phrase.every((word, index) => words[index] === word))?.length ?? 0
  );
}

/** A numeral, or a spoken number below one hundred. */
function parseCardinal([firstWord = '', secondWord = '']: string[]): Match<number> | undefined {
  const value = parseWord(firstWord);
  if (value === undefined) return undefined;
  const units = NUMBER_WORDS.get(secondWord) ?? 0;
  const isCompound = NUMBER_WORDS.has(firstWord) && value >= 20 && units > 0 && units < 10;
  return isCompound ? { value: value + units, tokenCount: 2 } : { value, tokenCount: 1 };
}

/** "2019", "twenty nineteen", "twenty oh five" or "two thousand and five". */
function parseYear(words: string[]): Match<number> | undefined {
  const first = parseWord(words[0]) ?? 0;
  if (first >= 1800 && first < 2100) return { value: first, tokenCount: 1 };
  if (first === 2 && words[1] === 'thousand') {
    const offset = words[2] === 'and' ? 3 : 2;
    const rest = parseCardinal(words.slice(offset));
    if (!rest || rest.value >= 100) return { value: 2000, tokenCount: 2 };
    return { value: 2000 + rest.value, tokenCount: offset + rest.tokenCount };
  }
  if (first !== 19 && first !== 20) return undefined;
  const hasZero = words[1] === 'oh' || words[1] === 'o';
  const offset = hasZero ? 2 : 1;
  const rest = parseCardinal(words.slice(offset));
  if (!rest || rest.value >= (hasZero ? 10 : 100) || rest.value < (hasZero ? 1 : 10)) {
    return undefined;
  }
  return { value: first * 100 + rest.value, tokenCount: offset + rest.tokenCount };
}

/** "point five", "and a half", or the "five" of "thirteen five". */
function parseFraction(words: string[]): Match<number> {
  const tenths = words[0] === 'point' ? parseWord(words[1]) : undefined;
  if (tenths !== undefined && tenths < 10) return { value: tenths / 10, tokenCount: 2 };
  const tokenCount = words[0] === 'five' ? 1 : countPrefix(words, HALF_PHRASES);
  return { value: tokenCount > 0 ? 0.5 : 0, tokenCount };
}

/** Matches a written or spoken year, percentage or plain number at `start`. */
export function matchNumber(tokens: Token[], start: number): Match<NumberMeaning> | undefined {
  if (parseWord(tokens[start]?.word) === undefined) return undefined;
  const words: string[] = [];
  for (const token of tokens.slice(start, start + MAX_NUMBER_WORD_COUNT)) {
    if (words.length > 0 && !isJoined(token)) break;
    words.push(token.word);
  }

  const year = parseYear(words);
  if (year && Number.isInteger(year.value)) {
    return { value: { kind: 'year', value: year.value }, tokenCount: year.tokenCount };
  }
  const whole = parseCardinal(words);
  if (!whole) return undefined;
  const fraction = parseFraction(words.slice(whole.tokenCount));
  const figureCount = whole.tokenCount + fraction.tokenCount;
  const unitCount = countPrefix(words.slice(figureCount), PERCENT_PHRASES);
  return {
    value: { kind: unitCount > 0 ? 'percentage' : 'number', value: whole.value + fraction.value },
    tokenCount: figureCount + unitCount,
  };
}
