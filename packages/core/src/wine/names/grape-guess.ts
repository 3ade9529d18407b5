import { type BlendComponent, parseBlend, parseBlendEntry } from './blend';
import { isFamilyName } from './grapes';
import { resolveMisspeltGrape } from './misspellings';
import { toNameKey } from './normalise';

const MIN_SIGNIFICANT_SHARE = 25;

/**
 * True if the first grape of `guess` is, under any of its names, one of `revealedGrapes`. A grape
 * whose stated share is under 25% counts only if no other share is larger.
 */
export function isGrapeGuessCorrect(guess: string, revealedGrapes: readonly string[]): boolean {
  const blend = parseBlend(revealedGrapes);
  const revealedKeys = blend.map(({ name }) => toNameKey(name));
  const [guessed] = parseBlendEntry(guess, revealedKeys);
  if (!guessed) return false;

  const minShare = Math.min(MIN_SIGNIFICANT_SHARE, getLargestShare(blend));
  return blend
    .filter(({ share }) => share === undefined || share >= minShare)
    .some((revealed) => isSameGrape(resolveMisspeltGrape(guessed), resolveMisspeltGrape(revealed)));
}

/** Components without a stated share divide the remainder equally. */
function getLargestShare(blend: readonly BlendComponent[]): number {
  const statedShares = blend.flatMap(({ share }) => share ?? []);
  const unstatedCount = blend.length - statedShares.length;
  const remainder = 100 - statedShares.reduce((sum, share) => sum + share, 0);
  return Math.max(...statedShares, unstatedCount > 0 ? remainder / unstatedCount : 0);
}

function isSameGrape(first: BlendComponent, second: BlendComponent): boolean {
  if (!first.grape || !second.grape) return toNameKey(first.name) === toNameKey(second.name);
  return (
    first.grape === second.grape ||
    isFamilyName(first.name, second.grape) ||
    isFamilyName(second.name, first.grape)
  );
}
