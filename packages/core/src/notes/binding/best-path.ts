import type { Term } from '../terms/term';
import { listCandidates, type Candidate } from './candidates';
import { isAlcoholFigure } from './compatibility';

export interface Binding {
  /** A degree or an alcohol figure. */
  degree: Term;
  direction: Candidate['direction'];
  target: Term | undefined;
}

interface Path extends Binding {
  score: number;
  totalScore: number;
  previous: Path | undefined;
}

/** Speakers tend to keep to one order, so a change of direction costs this share of the score. */
const DIRECTION_CHANGE_COST = 0.15;

function scoreTransition(path: Path, candidate: Candidate): number {
  if (!path.target || !candidate.target) return path.totalScore;
  if (path.target === candidate.target && path.direction !== candidate.direction) return -Infinity;
  if (path.direction === candidate.direction) return path.totalScore;
  return path.totalScore - DIRECTION_CHANGE_COST * Math.min(path.score, candidate.score);
}

function extendBestPath(paths: Path[], degree: Term, candidate: Candidate): Path {
  let previous: Path | undefined;
  let bestScore = paths.length === 0 ? 0 : -Infinity;
  for (const path of paths) {
    const score = scoreTransition(path, candidate);
    if (score > bestScore) {
      previous = path;
      bestScore = score;
    }
  }
  const { direction, target, score } = candidate;
  return { degree, direction, target, score, totalScore: bestScore + score, previous };
}

/**
 * Chooses a reading for every degree at once, with the Viterbi algorithm. In "acidity high tannin
 * low body medium", "high tannin" looks right locally, but only the other order binds all three.
 */
export function findBestPath(terms: Term[]): Binding[] {
  let paths: Path[] = [];
  for (const term of terms) {
    if (term.kind !== 'degree' && !isAlcoholFigure(term)) continue;
    const previousPaths = paths;
    paths = listCandidates(term).map((candidate) => extendBestPath(previousPaths, term, candidate));
  }

  const bestScore = Math.max(...paths.map((path) => path.totalScore));
  const bindings: Binding[] = [];
  for (
    let path = paths.find(({ totalScore }) => totalScore === bestScore);
    path;
    path = path.previous
  ) {
    bindings.push({ degree: path.degree, direction: path.direction, target: path.target });
  }
  return bindings.reverse();
}
