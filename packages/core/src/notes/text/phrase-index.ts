import { toSingular } from '../../wine/aromas';
import { isJoined, type Token } from './tokens';

interface Slot {
  keys: string[];
  isOptional: boolean;
}

interface Pattern<Value> {
  /** The slots after the first, which is the key of the index. */
  slots: Slot[];
  requiresColon: boolean;
  value: Value;
}

export type PhraseIndex<Value> = Map<string, Pattern<Value>[]>;

export interface Match<Value> {
  value: Value;
  tokenCount: number;
}

function parseSlot(source: string): Slot {
  const isOptional = source.endsWith('?');
  const words = (isOptional ? source.slice(0, -1) : source).split('|');
  return { keys: words.map(toSingular), isOptional };
}

/**
 * Adds a pattern such as `on|in the? nose`: `|` separates the alternatives for one word, `?` makes
 * any word but the first optional, and a final `:` requires a colon. Plurals match their singular.
 */
export function addPattern<Value>(index: PhraseIndex<Value>, source: string, value: Value): void {
  const requiresColon = source.endsWith(':');
  const slots = (requiresColon ? source.slice(0, -1) : source).split(' ').map(parseSlot);
  const pattern = { slots: slots.slice(1), requiresColon, value };
  for (const key of slots[0]?.keys ?? []) {
    const patterns = index.get(key);
    if (patterns) patterns.push(pattern);
    else index.set(key, [pattern]);
  }
}

function countMatchedTokens(pattern: Pattern<unknown>, tokens: Token[], start: number): number {
  let end = start + 1;
  for (const slot of pattern.slots) {
    const token = tokens[end];
    if (token && slot.keys.includes(token.key) && isJoined(token)) end += 1;
    else if (!slot.isOptional) return 0;
  }
  return pattern.requiresColon && tokens[end]?.separator !== 'colon' ? 0 : end - start;
}

/** Returns the longest match at `start`. Of equally long ones, the first added wins. */
export function matchPhrase<Value>(
  index: PhraseIndex<Value>,
  tokens: Token[],
  start: number,
  maxTokenCount = Infinity,
): Match<Value> | undefined {
  let longest: Match<Value> | undefined;
  for (const pattern of index.get(tokens[start]?.key ?? '') ?? []) {
    const tokenCount = countMatchedTokens(pattern, tokens, start);
    if (tokenCount > (longest?.tokenCount ?? 0) && tokenCount <= maxTokenCount) {
      longest = { value: pattern.value, tokenCount };
    }
  }
  return longest;
}
