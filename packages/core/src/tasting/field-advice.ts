import type { FieldKey } from '../grid';

export interface FieldAdvice {
  /** How to judge the field. */
  method: string;
  /** What usually leads a taster to call it too low, and too high. */
  whenLow?: string;
  whenHigh?: string;
}

export const FIELD_ADVICE: Partial<Record<FieldKey, FieldAdvice>> = {
  colourIntensity: {
    method:
      'Tilt the glass over white paper and see how far the colour reaches towards the rim. For a red, look down for the stem.',
    whenLow: 'A small pour or a bright lamp thins the colour.',
    whenHigh: 'A dim room or a dark table deepens any wine.',
  },
  noseIntensity: {
    method:
      'Sniff before you swirl: aromas that meet you at once are pronounced, and ones that you must hunt for are light.',
    whenLow: 'A cold glass or a tired nose mutes a wine.',
    whenHigh: 'An aroma that is easy to name is not always a strong one.',
  },
  sweetness: {
    method: 'Pinch your nose as you sip, then notice whether sugar still coats your tongue.',
    whenLow: 'Acidity and bubbles hide sugar.',
    whenHigh: 'Ripe fruit, oak and alcohol all seem sweet without any sugar.',
  },
  acidity: {
    method: 'After you spit, tip your head forward and notice how long your mouth waters.',
    whenLow: 'Sugar, ripe fruit and a creamy texture hide acidity.',
    whenHigh: 'Citrus flavours and the prickle of alcohol can pass for acidity.',
  },
  tannin: {
    method: 'Run your tongue over your gums after you spit, and judge how dry they are.',
    whenLow: 'Ripe tannins feel smooth even when there are a lot of them.',
    whenHigh: 'Tannin builds with each sip, and acidity sharpens it.',
  },
  alcohol: {
    method: 'Breathe out after you spit, and feel how far the warmth spreads down your throat.',
    whenLow: 'Concentrated fruit and a cool glass hide alcohol.',
    whenHigh: 'The tingle of acidity and the weight of sugar can pass for alcohol.',
  },
  body: {
    method: 'Ignore the flavour and compare the weight with skimmed milk, whole milk and cream.',
    whenLow: 'Acidity makes a wine feel lighter than it is.',
    whenHigh: 'Strong flavour is easily taken for weight.',
  },
  flavourIntensity: {
    method: 'Draw air through the wine and ask how readily its flavours come.',
    whenLow: 'Firm acidity or tannin can distract you from the fruit.',
    whenHigh: 'Weight and warmth are easily taken for flavour.',
  },
  finish: {
    method: 'Count the seconds for which the pleasant flavours last after you spit.',
    whenLow: 'Quiet, savoury flavours often outlast the fruit.',
    whenHigh: 'Lingering acidity, tannin or warmth does not count as finish.',
  },
  quality: {
    method:
      'Weigh balance, length, intensity and complexity in turn, and go up a step for each that the wine clearly has.',
    whenLow: 'A restrained style, or one that you dislike, can still be very well made.',
    whenHigh: 'Power and oak impress at first, but are not complexity.',
  },
  readiness: {
    method:
      'Ask whether there is structure to keep the wine, and fruit that would become more interesting with time.',
    whenLow: 'Acidity or tannin alone does not make a wine improve.',
    whenHigh: 'A wine that is a pleasure today can still gain from keeping.',
  },
  grapeGuess: {
    method: 'Shortlist three grapes from the structure first, then let the aromas choose one.',
  },
  regionGuess: {
    method:
      'Settle the climate from ripeness, acidity and alcohol, then ask where the grape is made in that style.',
  },
  vintageGuess: {
    method:
      'Read age from the hue at the rim and from how much fresh fruit has turned dried or savoury.',
  },
};
