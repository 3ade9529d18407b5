import { removeAccents } from '../../text';
import { toSingular } from '../../wine/aromas';
import { ABBREVIATIONS, FILLERS, MEDIUM_WORDS, SYMBOL_WORDS } from '../vocabulary/spelling';

/** The punctuation between two tokens. Brackets and quotes count as `none`. */
export type Separator = 'none' | 'hyphen' | 'colon' | 'dash' | 'comma' | 'line' | 'sentence';

export interface Token {
  /** Lower case, without accents or apostrophes. Symbols are spelled out. */
  word: string;
  /** The singular of `word`, which the vocabulary is matched against. */
  key: string;
  start: number;
  end: number;
  /** The punctuation before the token. */
  separator: Separator;
}

const LETTERS = '[\\u0300-\\u036fa-zA-ZÀ-ÖØ-öø-ț]+';
/** A word, a number or a sign. The "s" of "acid's high" is a word of its own. */
const TOKEN_PATTERN = new RegExp(
  `${LETTERS}(?:['’](?![sS]\\b)${LETTERS})*|\\d+(?:[.,]\\d{1,2}(?!\\d))?|[-–—−+%&/½]`,
  'g',
);
const DASHES = new Set(['-', '–', '—']);

export function normaliseWord(lowerCaseWord: string): string {
  if (!/[^ -~]|'/.test(lowerCaseWord)) return lowerCaseWord;
  return removeAccents(lowerCaseWord).replace(/['’]/g, '');
}

/** Whether the dash at `index` is the minus of "medium-" or "medium (-)". */
function isMinusSign(text: string, index: number, previous: Token | undefined): boolean {
  if (!previous || !MEDIUM_WORDS.includes(previous.word) || index - previous.end > 3) return false;
  const before = text.slice(previous.end, index);
  const after = text.slice(index + 1, index + 4);
  if (/^ ?[([] ?$/.test(before)) return true;
  if (text[index] === '—') return false;
  if (before === '') return !/^[a-z\d]/i.test(after);
  return before === ' ' && /^(?: *(?:[,.;)\r\n]|$)|[a-z])/i.test(after);
}

/** Returns the word that the match at `index` stands for, or undefined for punctuation. */
function readWord(text: string, match: string, index: number, previous: Token | undefined) {
  if (DASHES.has(match)) return isMinusSign(text, index, previous) ? 'minus' : undefined;
  if (match === '/') return text[index - 1] === ' ' || previous?.word === 'w' ? undefined : 'or';
  return SYMBOL_WORDS.get(match) ?? normaliseWord(match);
}

function classifySeparator(gap: string, previous: Token | undefined): Separator {
  if (!previous) return 'sentence';
  // Commas around a dropped hesitation mark no pause in the sense.
  if (gap === ' ' || /^, [a-z]+, $/i.test(gap)) return 'none';
  // The question mark of "medium (stalky?) tannins" ends no sentence.
  if (/^ ?\(?\?\) $/.test(gap)) return 'none';
  if (gap === '-' || gap === '–' || gap === '·') return 'hyphen';
  if (/[:=]/.test(gap)) return 'colon';
  if (/\.\.|…/.test(gap)) return 'comma';
  if (/[;!?]/.test(gap)) return 'sentence';
  if (gap.includes('.') && !ABBREVIATIONS.has(previous.word)) return 'sentence';
  if (/[\r\n•]/.test(gap)) return 'line';
  if (/[,/·]/.test(gap)) return 'comma';
  return /[-–—|\t]/.test(gap) ? 'dash' : 'none';
}

/** Splits `text` into words, numbers and signs. Hesitations ("um") are dropped. */
export function tokeniseText(text: string): Token[] {
  const tokens: Token[] = [];
  let previous: Token | undefined;
  for (const { 0: source, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const match = source.toLowerCase();
    const word = readWord(text, match, start, previous);
    if (!word || FILLERS.has(word)) continue;
    previous = {
      word,
      // The accent is all that tells the wine from the flower.
      key: match === 'rosé' ? match : toSingular(word),
      start,
      end: start + source.length,
      separator: classifySeparator(text.slice(previous?.end, start), previous),
    };
    tokens.push(previous);
  }
  return tokens;
}

/** Whether no pause precedes a token or term. */
export function isJoined(item: { separator: Separator } | undefined): boolean {
  return item?.separator === 'none' || item?.separator === 'hyphen';
}
