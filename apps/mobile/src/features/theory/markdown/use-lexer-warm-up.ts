import { Lexer } from 'marked';
import { useEffect } from 'react';

const WARM_UP_DELAY_MS = 400;
// An engine compiles a pattern on repeated use, and separately for Latin-1 and for wider text.
const SAMPLES = ['a', '–'].map((text) =>
  `${text} **b**, *c*.\n\n- ${text}\n\n1. ${text}\n\n| ${text} |\n| - |\n| b |\n\n`.repeat(3),
);

/**
 * Compiles marked's regular expressions soon after the caller has been painted. Otherwise that
 * takes longer than everything else in opening the first chapter.
 */
export function useLexerWarmUp() {
  useEffect(() => {
    const timer = setTimeout(
      () => SAMPLES.forEach((sample) => Lexer.lex(sample)),
      WARM_UP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
