import { describe, expect, test } from 'vitest';
import { examMark } from '..';
import { getColourScale, getScale, MAX_AROMA_COUNT, SCALE_FIELDS } from '../../grid';
import { createSeededRandom, shuffleItems } from '../../random';
import {
  AROMA_CLUSTERS,
  AROMA_FAMILIES,
  drawStyleNote,
  findAroma,
  getStyleKey,
  STYLES,
} from '../../wine';

const LEXICON = AROMA_FAMILIES.flatMap(({ aromas }) => aromas);

/** `roundIndex` picks between the two middle steps of a scale with an even length. */
function buildMiddleGrid(style, level, roundIndex) {
  const entries = SCALE_FIELDS.map((field) => {
    const scale = field === 'colour' ? getColourScale(style.colour, level) : getScale(field, level);
    const steps = scale.filter((step) => step !== 'faulty');
    return [field, steps[roundIndex((steps.length - 1) / 2)]];
  });
  return Object.fromEntries(entries);
}

/** Five of `names`, among them the first of each cluster. */
function selectAcrossClusters(names) {
  const clusterLeads = AROMA_CLUSTERS.flatMap(
    (cluster) => names.find((name) => findAroma(name).cluster === cluster) ?? [],
  );
  return [...new Set([...clusterLeads, ...names])].slice(0, 5);
}

/** Five of the key's descriptors across its clusters, and five from other wines of its colour. */
function drawSensibleDescriptors(style, random) {
  const keyAromas = shuffleItems(getStyleKey(style).aromaNotes, random);
  const matching = selectAcrossClusters(keyAromas);
  const others = STYLES.filter(({ colour }) => colour === style.colour)
    .flatMap(({ aromas }) => aromas.primary)
    .filter((name) => !keyAromas.includes(name));
  return shuffleItems(
    [...matching, ...shuffleItems([...new Set(others)], random).slice(0, 5)],
    random,
  );
}

test('every Level 3 key is marked out of 20, or 21 for a red', () => {
  const totals = STYLES.map(getStyleKey).map((answerKey) => {
    const { possible } = examMark({ level: 'L3', grid: {}, answerKey });
    return `${answerKey.wineType} ${possible}`;
  });
  expect(new Set(totals)).toEqual(new Set(['red 21', 'white 20', 'rosé 20', 'sweet 20']));
});

describe.each(['L3', 'DIP'])('over every style at %s', (level) => {
  const markGrid = (style, grid) => examMark({ level, grid, answerKey: getStyleKey(style) });
  const markList = (style, names) =>
    markGrid(style, { aromaNotes: names, flavourNotes: names }).earned;
  const listStyleIds = (predicate) => STYLES.filter(predicate).map(({ id }) => id);

  test.each([
    ['lower', Math.floor],
    ['upper', Math.ceil],
  ])('the %s middle of every scale, with no aroma, fails on 95%', (_name, roundIndex) => {
    const failedIds = listStyleIds(
      (style) => !markGrid(style, buildMiddleGrid(style, level, roundIndex)).passed,
    );
    expect(failedIds.length / STYLES.length).toBeGreaterThanOrEqual(0.95);
  });

  test.each([LEXICON.length, MAX_AROMA_COUNT])(
    "a list of %i aromas earns nothing, even with the key's first, so never more than ten at random",
    (count) => {
      const random = createSeededRandom(count);
      const rewardedIds = listStyleIds((style) => {
        const names = new Set([...getStyleKey(style).aromaNotes, ...shuffleItems(LEXICON, random)]);
        return markList(style, [...names].slice(0, count)) > 0;
      });
      expect(rewardedIds).toEqual([]);
    },
  );

  test('ten sensible descriptors, five matching across the clusters, earn full marks', () => {
    const random = createSeededRandom(2);
    expect(
      listStyleIds((style) => markList(style, drawSensibleDescriptors(style, random)) !== 8),
    ).toEqual([]);
  });

  test("any five of the key's own descriptors across its clusters earn full marks", () => {
    const imperfectIds = listStyleIds((style) => {
      const { aromaNotes } = getStyleKey(style);
      return aromaNotes.some((name) => {
        // `name` is the only descriptor of its cluster, where the others make up five.
        const others = aromaNotes.filter(
          (other) => findAroma(other).cluster !== findAroma(name).cluster,
        );
        return markList(style, selectAcrossClusters([name, ...others, ...aromaNotes])) !== 8;
      });
    });
    expect(imperfectIds).toEqual([]);
  });

  test('the order of a list changes no mark', () => {
    const random = createSeededRandom(3);
    const orderDependentIds = listStyleIds((style) => {
      const names = [
        ...drawSensibleDescriptors(style, random).slice(3),
        ...shuffleItems(LEXICON, random).slice(0, 6),
      ];
      return markList(style, names) !== markList(style, shuffleItems(names, random));
    });
    expect(orderDependentIds).toEqual([]);
  });

  test("any note inside the style's ranges earns full marks", () => {
    const random = createSeededRandom(4);
    const imperfectIds = listStyleIds((style) => {
      const { aromaNotes, flavourNotes } = getStyleKey(style);
      return (
        markGrid(style, { ...drawStyleNote(style, level, random), aromaNotes, flavourNotes })
          .percent < 100
      );
    });
    expect(imperfectIds).toEqual([]);
  });
});
