import { findAroma, removeDeniedAromas, toSingular, type Aroma } from '../../wine';
import { GENERIC_DESCRIPTORS, KIN_GROUPS } from './kin-groups';

/** A descriptor outside the lexicon has only a name. */
export type Descriptor = Pick<Aroma, 'name'> & Partial<Aroma>;

/** Takes the longest run of words that the lexicon knows, the last first: "ripe black cherry". */
function parseDescriptor(text: string): Descriptor {
  const words = removeDeniedAromas(text)
    .split(/[\s,-]+/)
    .filter(Boolean);
  for (let length = words.length; length > 0; length -= 1) {
    for (let start = words.length - length; start >= 0; start -= 1) {
      const aroma = findAroma(words.slice(start, start + length).join(' '));
      if (aroma) return aroma;
    }
  }
  return { name: words.map(toSingular).join(' ') };
}

/** Drops blanks, denials and repeats, synonyms among them. */
export function parseDescriptors(texts: readonly string[] = []): Descriptor[] {
  const descriptors = texts.map(parseDescriptor).filter(({ name }) => name !== '');
  return [...new Map(descriptors.map((descriptor) => [descriptor.name, descriptor])).values()];
}

export function isGenericDescriptor({ name }: Descriptor): boolean {
  return GENERIC_DESCRIPTORS.includes(name);
}

/** The descriptors of `called` that are accepted for `target`, the exact one first. */
function listCandidates(called: Descriptor[], target: Descriptor): Descriptor[] {
  const kinNames = new Set(KIN_GROUPS.filter((group) => group.includes(target.name)).flat());
  const kin = isGenericDescriptor(target)
    ? called.filter(({ family }) => family === target.family)
    : called.filter(({ name }) => kinNames.has(name));
  return [...called.filter(({ name }) => name === target.name), ...kin];
}

/** 0 if `target` was called by name, 1 if by kin of its own cluster, and otherwise 2. */
function getCallDistance(called: Descriptor[], target: Descriptor): number {
  const candidates = listCandidates(called, target);
  if (candidates.some(({ name }) => name === target.name)) return 0;
  return candidates.some(({ cluster }) => cluster === target.cluster) ? 1 : 2;
}

/**
 * Maps as many called descriptors as possible each to its own expected one, which is the same or
 * near kin. This is a maximum bipartite matching, so the order of `called` changes no mark.
 */
export function matchDescriptors(
  called: Descriptor[],
  expected: Descriptor[],
): Map<Descriptor, Descriptor> {
  const expectedByCalled = new Map<Descriptor, Descriptor>();

  function assignCall(target: Descriptor, visited: Set<Descriptor>): boolean {
    for (const call of listCandidates(called, target)) {
      if (visited.has(call)) continue;
      visited.add(call);
      const previousTarget = expectedByCalled.get(call);
      if (previousTarget && !assignCall(previousTarget, visited)) continue;
      expectedByCalled.set(call, target);
      return true;
    }
    return false;
  }

  // A target stays matched once it is, so the closest go first and their clusters are credited.
  const targets = expected
    .map((target) => ({ target, distance: getCallDistance(called, target) }))
    .sort((first, second) => first.distance - second.distance);
  for (const { target } of targets) assignCall(target, new Set());
  return expectedByCalled;
}
