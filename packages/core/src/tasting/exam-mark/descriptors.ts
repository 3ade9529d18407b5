import { findAroma, toSingular, type Aroma } from '../../wine';
import { GENERIC_DESCRIPTORS, KIN_GROUPS } from './kin-groups';

/** A descriptor outside the lexicon has only a name. */
export type Descriptor = Pick<Aroma, 'name'> & Partial<Aroma>;

/** Takes the longest run of words that the lexicon knows, the last first: "ripe black cherry". */
function parseDescriptor(text: string): Descriptor {
  const words = text.trim().toLowerCase().split(/[\s-]+/);
  for (let length = words.length; length > 0; length -= 1) {
    for (let start = words.length - length; start >= 0; start -= 1) {
      const aroma = findAroma(words.slice(start, start + length).join(' '));
      if (aroma) return aroma;
    }
  }
  return { name: words.map(toSingular).join(' ') };
}

/** Drops blanks and repeats, synonyms among them. */
export function parseDescriptors(texts: readonly string[] = []): Descriptor[] {
  const descriptors = texts.map(parseDescriptor).filter(({ name }) => name !== '');
  return [...new Map(descriptors.map((descriptor) => [descriptor.name, descriptor])).values()];
}

export function isGenericDescriptor({ name }: Descriptor): boolean {
  return GENERIC_DESCRIPTORS.includes(name);
}

function isNearKin(called: Descriptor, expected: Descriptor): boolean {
  if (isGenericDescriptor(expected)) return called.family === expected.family;
  return KIN_GROUPS.some((group) => group.includes(called.name) && group.includes(expected.name));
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
    const candidates = [
      ...called.filter(({ name }) => name === target.name),
      ...called.filter((call) => isNearKin(call, target)),
    ];
    for (const call of candidates) {
      if (visited.has(call)) continue;
      visited.add(call);
      const previousTarget = expectedByCalled.get(call);
      if (previousTarget && !assignCall(previousTarget, visited)) continue;
      expectedByCalled.set(call, target);
      return true;
    }
    return false;
  }

  for (const target of expected) assignCall(target, new Set());
  return expectedByCalled;
}
