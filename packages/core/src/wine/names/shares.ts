import { sumBy } from '../../numbers';
import type { BlendComponent } from './blend';
import type { Grape } from './grapes';
import { resolveBlend } from './resolve-blend';

type StatedShare = Pick<BlendComponent, 'share'>;

/** In percent. Components without a stated share divide the remainder of `blend` equally. */
export function getShare({ share }: StatedShare, blend: readonly StatedShare[]): number {
  if (share !== undefined) return share;
  const remainder = 100 - sumBy(blend, (component) => component.share ?? 0);
  return remainder / blend.filter((component) => component.share === undefined).length;
}

/** Largest first. Equal shares keep their order. */
export function sortByShare<Component extends StatedShare>(
  blend: readonly Component[],
): Component[] {
  return [...blend].sort((first, second) => getShare(second, blend) - getShare(first, blend));
}

/** The grape with the largest share; undefined if its name is unknown. */
export function findLeadGrape(grapes: readonly string[]): Grape | undefined {
  return sortByShare(resolveBlend(grapes))[0]?.grape;
}
