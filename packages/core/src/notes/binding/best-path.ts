import type { Term } from '../terms/term';
import { listCandidates } from './candidates';
import { isAlcoholFigure } from './compatibility';
import type { Candidate } from './scores';

export interface Binding {
  /** A degree or an alcohol figure. */
  degree: Term;
  direction: Candidate['direction'];
  target: Term | undefined;
}

/** One reading of the degrees so far, as a list from the latest back. */
interface Path {
  binding: Binding | undefined;
  previous: Path | undefined;
  /** The latest candidate that has a target. It is all that later choices depend on. */
  lastBound: Candidate | undefined;
  score: number;
}

/** Speakers tend to keep to one order, so a change of direction costs this share of the score. */
const DIRECTION_CHANGE_COST = 0.15;
const BEAM_WIDTH = 3;

function getTransitionCost(lastBound: Candidate | undefined, candidate: Candidate): number {
  if (!lastBound || !candidate.target || lastBound.direction === candidate.direction) return 0;
  if (lastBound.target === candidate.target) return Infinity;
  return DIRECTION_CHANGE_COST * Math.min(lastBound.score, candidate.score);
}

/** Extends each of `paths` with each reading of `degree`, and returns the best results first. */
function extendPaths(paths: Path[], degree: Term): Path[] {
  const bestByState = new Map<Candidate | undefined, Path>();
  for (const candidate of listCandidates(degree)) {
    const binding = { degree, direction: candidate.direction, target: candidate.target };
    for (const previous of paths) {
      const lastBound = candidate.target ? candidate : previous.lastBound;
      const score =
        previous.score + candidate.score - getTransitionCost(previous.lastBound, candidate);
      if (score > (bestByState.get(lastBound)?.score ?? -Infinity)) {
        bestByState.set(lastBound, { binding, previous, lastBound, score });
      }
    }
  }
  return [...bestByState.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, BEAM_WIDTH);
}

/**
 * Chooses a reading for every degree at once, with a beam search. In "acidity high tannin low body
 * medium", "high tannin" looks right locally, but only the other order binds all three.
 */
export function findBestPath(terms: Term[]): Binding[] {
  let paths: Path[] = [{ binding: undefined, previous: undefined, lastBound: undefined, score: 0 }];
  for (const term of terms) {
    if (term.kind === 'degree' || isAlcoholFigure(term)) paths = extendPaths(paths, term);
  }

  const bindings: Binding[] = [];
  for (let path = paths[0]; path?.binding; path = path.previous) bindings.push(path.binding);
  return bindings.reverse();
}
