import type { Term } from '../terms/term';
import { findBestPath, type Binding } from './best-path';
import { listEchoedTargets, listSharedTargets } from './coordination';
import { applyRevisions } from './revisions';

export type { Binding } from './best-path';
export { describesOtherNoun } from './candidates';

/** Binds each degree and alcohol figure in `terms` to what it describes, in the order spoken. */
export function bindDegrees(terms: Term[]): Binding[] {
  const bindings = findBestPath(terms);
  applyRevisions(bindings);

  const boundTargets = new Set(bindings.map((binding) => binding.target));
  return bindings.flatMap((binding) => {
    if (binding.direction === 'none') return [binding];
    const targets = [
      binding.target,
      ...listSharedTargets(binding, boundTargets),
      ...listEchoedTargets(binding),
    ];
    return targets.map((target) => ({ ...binding, target }));
  });
}
