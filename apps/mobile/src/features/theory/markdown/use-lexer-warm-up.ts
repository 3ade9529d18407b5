import { Lexer } from 'marked';
import { useWarmUp } from '../../../ui/use-warm-up';

// An engine compiles a pattern on repeated use, and separately for Latin-1 and for wider text.
// The emphasis patterns see only the text that follows their opening mark.
const SAMPLES = ['a', '–']
  .map((character) => character.repeat(20))
  .map((text) =>
    `${text} **b** ${text} *c* ${text}\n\n- ${text}\n\n1. ${text}\n\n| ${text} |\n| - |\n| b |\n\n`.repeat(
      3,
    ),
  );

const WARM_UP_TASKS = SAMPLES.map((sample) => () => Lexer.lex(sample));

/** Compiles marked's patterns, which otherwise takes longer than the rest of opening a chapter. */
export function useLexerWarmUp() {
  useWarmUp(WARM_UP_TASKS);
}
