import { matchName } from '../names/spelling-index';
import { matchNumber } from '../text/numbers';
import { matchPhrase, type Match } from '../text/phrase-index';
import type { Token } from '../text/tokens';
import { getVocabulary } from '../vocabulary';
import { createTerm, linkTerms, type Meaning, type Term } from './term';

const UNKNOWN_WORD: Match<Meaning> = {
  value: { kind: 'unknown', value: undefined },
  tokenCount: 1,
};

/** The longest phrase, which gives up a last word that starts an aroma: "lemon | green apple". */
function matchVocabulary(tokens: Token[], start: number): Match<Meaning> | undefined {
  const vocabulary = getVocabulary();
  const match = matchPhrase(vocabulary, tokens, start);
  if (!match || match.tokenCount === 1) return match;

  const lastIndex = start + match.tokenCount - 1;
  if (tokens[lastIndex]?.separator === 'hyphen') return match;
  const overlap = matchPhrase(vocabulary, tokens, lastIndex);
  if (overlap?.value.kind !== 'aroma' || overlap.tokenCount === 1) return match;
  return matchPhrase(vocabulary, tokens, start, match.tokenCount - 1) ?? match;
}

function selectLongerMatch(first: Match<Meaning> | undefined, second: Match<Meaning> | undefined) {
  return (second?.tokenCount ?? 0) > (first?.tokenCount ?? 0) ? second : first;
}

/** Groups `tokens` into terms by longest match. The vocabulary wins a tie with a name. */
export function scanTerms(tokens: Token[]): Term[] {
  const terms: Term[] = [];
  let index = 0;
  for (let first = tokens[0]; first; first = tokens[index]) {
    const phrase = selectLongerMatch(matchVocabulary(tokens, index), matchNumber(tokens, index));
    const { value, tokenCount } =
      selectLongerMatch(phrase, matchName(tokens, index)) ?? UNKNOWN_WORD;
    const matched = tokens.slice(index, index + tokenCount);
    const text = matched.map((token) => token.word).join(' ');
    terms.push(createTerm(value, text, first, (matched.at(-1) ?? first).end));
    index += tokenCount;
  }
  return linkTerms(terms);
}
