import { describe, expect, test } from 'vitest';
import { completeAnswerKeySchema, getAlcoholStep, SCALE_FIELDS } from '../../grid';
import { AROMA_CLUSTERS, findAroma } from '../aromas';
import {
  AMBIGUOUS_GRAPE_NAMES,
  APPELLATION_GRAPES,
  COMMON_ORIGIN_TYPES,
} from '../data/styles/appellation-facts';
import { DEFAULT_STYLE_IDS, GRAPES_BY_FALLBACK_STYLE } from '../data/styles/grape-styles';
import { HIGH_VOLUME_PLACES, LABEL_TIERS } from '../data/styles/label-terms';
import { findCountry, findGrape, GRAPES, PLACES } from '../names';
import { getStyle, getStyleKey, getStyleRanges, STYLES, type WineStyle } from '.';
import { isStillType } from './key-wine-type';
import { getStylePlaces } from './lookup';
import { getStyleScale } from './ranges';

const GRAPE_NAMES = new Set(GRAPES.map(({ name }) => name));

/** The lexicon files it under oak, but unoaked Riesling and Sémillon gain it in bottle. */
const BOTTLE_AGE_OAK_AROMA = 'toast';

function listInvalidStyles(isValid: (style: WineStyle) => boolean): string[] {
  return STYLES.filter((style) => !isValid(style)).map(({ id }) => id);
}

function listDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('STYLES', () => {
  test('has at least 200 styles', () => {
    expect(STYLES.length).toBeGreaterThanOrEqual(200);
  });

  test.each(['id', 'name', 'explanation'] as const)('repeats no %s', (field) => {
    expect(listDuplicates(STYLES.map((style) => style[field]))).toEqual([]);
  });

  test('gives a still style the colour of its type', () => {
    expect(listInvalidStyles(({ type, colour }) => !isStillType(type) || type === colour)).toEqual(
      [],
    );
  });

  test('names grapes by their canonical names', () => {
    const hasKnownGrapes = ({ grapes, blendingGrapes = [] }: WineStyle) =>
      grapes.length > 0 && [...grapes, ...blendingGrapes].every((name) => GRAPE_NAMES.has(name));
    expect(listInvalidStyles(hasKnownGrapes)).toEqual([]);
  });

  test('names countries by their canonical names', () => {
    expect(
      listInvalidStyles(({ country }) => !country || findCountry(country)?.name === country),
    ).toEqual([]);
  });

  test("names only places of the style's country", () => {
    expect(
      listInvalidStyles((style) => getStylePlaces(style).length === style.places.length),
    ).toEqual([]);
  });

  test.each(AROMA_CLUSTERS)('lists only lexicon names of the %s cluster under it', (cluster) => {
    const isInCluster = (name: string) =>
      findAroma(name)?.name === name &&
      (findAroma(name)?.cluster === cluster ||
        (cluster === 'tertiary' && name === BOTTLE_AGE_OAK_AROMA));
    expect(listInvalidStyles(({ aromas }) => aromas[cluster].every(isInCluster))).toEqual([]);
  });

  test('gives a typical bottle at least five aromas', () => {
    expect(listInvalidStyles((style) => getStyleKey(style).aromaNotes!.length >= 5)).toEqual([]);
  });

  test('has look-alikes that are other styles', () => {
    const hasValidLookAlikes = ({ id, lookAlikes }: WineStyle) =>
      lookAlikes.length > 0 &&
      lookAlikes.every(({ styleId }) => styleId !== id && getStyle(styleId));
    expect(listInvalidStyles(hasValidLookAlikes)).toEqual([]);
  });

  test.each(SCALE_FIELDS)('accepts adjacent steps around the typical %s', (field) => {
    const hasValidRange = (style: WineStyle) => {
      const scale = getStyleScale(field, style.colour);
      const { typical, accepted } = getStyleRanges(style)[field];
      const indexes = accepted.map((value) => scale.indexOf(value));
      return (
        indexes.includes(scale.indexOf(typical)) &&
        indexes.at(-1)! - indexes[0]! === indexes.length - 1
      );
    };
    expect(listInvalidStyles(hasValidRange)).toEqual([]);
  });

  test('has a typical alcohol step that agrees with its abv', () => {
    const hasConsistentAlcohol = (style: WineStyle) =>
      getStyleRanges(style).alcohol.typical ===
      getAlcoholStep(style.abv, style.type === 'fortified');
    expect(listInvalidStyles(hasConsistentAlcohol)).toEqual([]);
  });

  test('has ageing stages in ascending order', () => {
    const hasOrderedStages = ({ ageing: { years } }: WineStyle) =>
      !years ||
      (years.developing < years.mature &&
        years.mature < years.tired &&
        (years.ready ?? 0) < years.mature);
    expect(listInvalidStyles(hasOrderedStages)).toEqual([]);
  });

  test('describes a bottle that is not tired', () => {
    expect(
      listInvalidStyles((style) => !getStyleRanges(style).development.accepted.includes('tired')),
    ).toEqual([]);
  });

  test('gives label words to a style that is identified by them', () => {
    expect(
      listInvalidStyles((style) => style.identifiedBy !== 'label' || style.labelWords.length > 0),
    ).toEqual([]);
  });

  test('yields a complete answer key for every style', () => {
    expect(
      listInvalidStyles((style) => completeAnswerKeySchema.safeParse(getStyleKey(style)).success),
    ).toEqual([]);
  });
});

describe('fallback tables', () => {
  test('names only existing styles', () => {
    expect(Object.keys(GRAPES_BY_FALLBACK_STYLE).filter((id) => !getStyle(id))).toEqual([]);
  });

  test('names grapes by their canonical names', () => {
    expect(
      Object.values(GRAPES_BY_FALLBACK_STYLE)
        .flat()
        .filter((name) => !GRAPE_NAMES.has(name)),
    ).toEqual([]);
  });

  test('covers every grape that leads a style', () => {
    const coveredNames = new Set(Object.values(GRAPES_BY_FALLBACK_STYLE).flat());
    expect(
      listInvalidStyles(({ grapes }) => grapes.every((name) => coveredNames.has(name))),
    ).toEqual([]);
  });

  test('has default styles of their own type and colour', () => {
    for (const [type, idsByColour] of Object.entries(DEFAULT_STYLE_IDS)) {
      for (const [colour, id] of Object.entries(idsByColour)) {
        expect(getStyle(id)).toMatchObject({ type, colour });
      }
    }
  });

  test('names only existing places in the label terms', () => {
    const names = [...HIGH_VOLUME_PLACES, ...LABEL_TIERS.flatMap(({ places = [] }) => places)];
    expect(names.filter((name) => !PLACES.some((place) => place.name === name))).toEqual([]);
  });
});

describe('appellation facts', () => {
  test('names only existing places', () => {
    const names = [
      ...Object.keys(APPELLATION_GRAPES),
      ...COMMON_ORIGIN_TYPES.flatMap(({ places }) => places),
    ];
    expect(names.filter((name) => !PLACES.some((place) => place.name === name))).toEqual([]);
  });

  test('names grapes by their canonical names', () => {
    const names = [
      ...Object.values(APPELLATION_GRAPES).flat(),
      ...COMMON_ORIGIN_TYPES.flatMap(({ grapes = [] }) => grapes),
    ];
    expect(names.filter((name) => !GRAPE_NAMES.has(name))).toEqual([]);
  });

  test('lists only names of grapes as ambiguous', () => {
    expect(AMBIGUOUS_GRAPE_NAMES.filter((name) => !findGrape(name))).toEqual([]);
  });
});
