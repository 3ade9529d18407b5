import { type BlendComponent, parseBlendEntry } from './blend';
import { type Grape, isFamilyName } from './grapes';
import { toNameKey } from './normalise';
import { resolveBlend, resolveComponent } from './resolve-blend';
import { getShare } from './shares';

const MIN_SIGNIFICANT_SHARE = 25;

/**
 * True if the first grape of `guess` is, under any of its names, one of `revealedGrapes`. A grape
 * whose stated share is under 25% counts only if no other share is larger.
 */
export function isGrapeGuessCorrect(guess: string, revealedGrapes: readonly string[]): boolean {
  const blend = resolveBlend(revealedGrapes);
  const revealedKeys = blend.map(({ name }) => toNameKey(name));
  const [guessed] = parseBlendEntry(guess, revealedKeys).flatMap(resolveComponent);
  if (!guessed) return false;

  const largestShare = Math.max(...blend.map((component) => getShare(component, blend)));
  const minShare = Math.min(MIN_SIGNIFICANT_SHARE, largestShare);
  return blend
    .filter(({ share }) => share === undefined || share >= minShare)
    .some((revealed) => isSameGrape(guessed, revealed));
}

/** The first grape of `guess`; undefined if its name is unknown. */
export function findGuessedGrape(guess: string): Grape | undefined {
  return parseBlendEntry(guess).flatMap(resolveComponent)[0]?.grape;
}

function isSameGrape(first: BlendComponent, second: BlendComponent): boolean {
  if (!first.grape || !second.grape) return toNameKey(first.name) === toNameKey(second.name);
  return (
    first.grape === second.grape ||
    isFamilyName(first.name, second.grape) ||
    isFamilyName(second.name, first.grape)
  );
}
