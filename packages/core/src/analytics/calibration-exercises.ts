import type { ScaleField } from '../grid';

export type BiasDirection = 'low' | 'high';

/** What to do at home about a habit of calling a field too low, or too high. */
export const CALIBRATION_EXERCISES = {
  colourIntensity: {
    low: 'Pour 50 ml each of a Pinot Noir, a Chianti and a Malbec, and stand the glasses on a printed page. Look straight down. Print that you can read easily is pale, print that you can just make out is medium, and no print at all is deep.',
    high: 'By a window, over white paper, pour 50 ml of a Malbec into one glass. Fill a second to the same level with half wine and half water, and a third with a quarter wine. Tilt all three: only the first holds its colour to the rim, and only that is deep.',
  },
  noseIntensity: {
    low: 'Let a Pinot Grigio and a Marlborough Sauvignon Blanc stand out of the fridge for 20 minutes. Raise each slowly from your chest without swirling, and note where you first smell it. If you smell it at your chin, it is pronounced. If your nose must be in the glass, it is light.',
    high: 'Keep a glass of Gewürztraminer beside your next three wines, and smell it after each of them. Call a wine pronounced only if it reaches you from as far away, without a swirl.',
  },
  sweetness: {
    low: 'Stir half a teaspoon of sugar into 200 ml of dry white wine, which makes it off-dry. Split it, and add two teaspoons of lemon juice to one half. That half seems drier with the same sugar: learn the coating on your tongue that both leave.',
    high: 'Pour two 100 ml glasses of a ripe, dry Viognier, and stir a quarter of a teaspoon of sugar into one. Taste both with your nose pinched. The plain glass loses its sweetness, because that was only fruit; the other is off-dry.',
  },
  acidity: {
    low: 'Pour three 100 ml glasses of a soft white, such as Viognier. Add two teaspoons of lemon juice to two of them, and a teaspoon of sugar to one of those. Spit, tip your head forward and count how long your mouth waters. The sweetened glass seems softer, but makes your mouth water for just as long as the sour one.',
    high: 'Taste a Gewürztraminer, a Mâcon and a dry Riesling in that order, with water between them. After each, count the seconds for which your mouth waters. Keep “high” for wines that match the Riesling, however lemony they taste.',
  },
  tannin: {
    low: 'Steep three cups of black tea for one, three and eight minutes, and let them cool. Swill each and feel your gums: low, medium, high. Now sweeten the strongest. It seems smoother, as a ripe red does, but dries your gums just the same.',
    high: 'Taste a Beaujolais, then a young Barolo or Madiran, then the Beaujolais again at once. It now seems firmer, because tannin builds up. Rinse, wait two minutes and try it once more. From then on, call tannin from your first sip.',
  },
  alcohol: {
    low: 'Pour two 100 ml glasses of a 12% wine, and add two teaspoons of vodka to one, which makes it about 14.5%. Spit each, breathe out and compare the warmth. Chill both and try again: the difference is fainter, and that faint warmth is still high.',
    high: 'Taste a Mosel Kabinett of about 8% beside a Zinfandel or Shiraz of 14.5% or more. Both tingle, but only the second leaves warmth in your throat after you spit. If your mouth waters instead, you are feeling acidity.',
  },
  body: {
    low: 'Hold skimmed milk, whole milk and single cream in your mouth in turn: light, medium, full. Rinse, then match a Muscadet and a young Barolo to them with your nose pinched. Both are sharp, but only one is light.',
    high: 'Pinch your nose, and taste a dry Riesling beside an oaked Californian Chardonnay. The Riesling has plenty of flavour but little weight. Keep “full” for wines that coat your mouth as the Chardonnay does.',
  },
  flavourIntensity: {
    low: 'Take a sip of a Marlborough Sauvignon Blanc with your nose pinched, then let go and draw air through it. All that arrives at that moment is flavour. Do the same with a firm young red, and judge only what arrives.',
    high: 'Mix blackcurrant cordial at half, normal and double strength: light, medium, pronounced. Stir sugar into the weakest until it feels as heavy as the strongest. It has gained weight but no flavour, as a warm, simple wine has.',
  },
  finish: {
    low: 'Time a basic Pinot Grigio and an Amontillado with a stopwatch, from the spit until the last pleasant flavour goes. Keep your mouth shut and breathe out through your nose. Time your next five wines against those two before you write anything.',
    high: 'Swill water with a good squeeze of lemon, and notice how long the sourness outlasts the taste of lemon. That part is not finish. With your next five wines, name a flavour aloud every two seconds, and stop the clock when you cannot.',
  },
  quality: {
    low: 'Buy the basic wine and a top wine of one producer, in a style that you do not enjoy. Taste them blind, and give a tick each for balance, length, intensity and complexity. Let the ticks decide: two is good, three very good, four outstanding.',
    high: 'Taste a cheap, oaky Shiraz beside a good Rioja Reserva. List every distinct flavour in each, and time the finish. Call a wine very good only when it has three of balance, length, intensity and complexity.',
  },
  readiness: {
    low: 'Buy the newest vintage of a simple, crisp white or rosé, and the oldest bottle of it that you can find. The older one has kept its acidity, lost its fruit and gained nothing. Before you say that a wine can age, name what its fruit will turn into.',
    high: 'Taste a Rioja Reserva beside a Gran Reserva from the same producer that is at least five years older. Note the fruit, acidity and tannin of the younger wine, and what they became. A wine with that much of all three can age, however good it is today.',
  },
} satisfies Partial<Record<ScaleField, Record<BiasDirection, string>>>;

export type CalibratedField = keyof typeof CALIBRATION_EXERCISES;
