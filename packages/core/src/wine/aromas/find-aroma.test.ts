import { describe, expect, test } from 'vitest';
import { AROMA_FAMILIES, AROMA_SYNONYMS, findAroma } from '.';

describe('findAroma', () => {
  test('returns the name, family and cluster of a descriptor', () => {
    expect(findAroma('vanilla')).toEqual({ name: 'vanilla', family: 'oak', cluster: 'secondary' });
  });

  test.each([
    ['  Green APPLE ', 'green apple'],
    ['strawberries', 'strawberry'],
    ['peaches', 'peach'],
    ['brioches', 'brioche'],
    ['kiwis', 'kiwi'],
    ['litchis', 'lychee'],
    ['tomato leaves', 'tomato leaf'],
    ['wet stone', 'wet stones'],
    ['black-currants', 'blackcurrant'],
    ['jalapeno', 'jalapeño'],
    ['Cassis', 'blackcurrant'],
    ['gasoline', 'petrol'],
  ])('resolves "%s" to %s', (text, expected) => {
    expect(findAroma(text)?.name).toBe(expected);
  });

  test.each(['', 'bicycle', 'constructor'])('returns undefined for "%s"', (text) => {
    expect(findAroma(text)).toBeUndefined();
  });
});

describe('the aroma lexicon', () => {
  test('resolves every descriptor to itself, in its own family', () => {
    for (const { name: family, cluster, aromas } of AROMA_FAMILIES) {
      for (const name of aromas) expect(findAroma(name)).toEqual({ name, family, cluster });
    }
  });

  test('resolves every synonym to its descriptor', () => {
    for (const [name, synonyms] of Object.entries(AROMA_SYNONYMS)) {
      for (const synonym of synonyms) expect(findAroma(synonym)?.name).toBe(name);
    }
  });
});
