/** Words that one rule singles out from the rest of their term kind. `startsWithWord` tests them. */
// prettier-ignore
export const WORD_CLASSES = {
  /** Starts a copula that has a subject of its own: "it's", "they are". */
  subjectPronoun: ['it', 'its', 'they', 'theyre', 'that', 'which'],
  /** Refers to a call already made: "the long finish". */
  determiner: ['the', 'a', 'its', 'such', 'that'],
  /** A degree only directly before its subject: "highly acidic", but "fully ripe tannins". */
  degreeAdverb: ['highly', 'fully'],
  /** Follows a "keep" or "hold" that is not about cellaring. */
  object: ['the', 'my', 'you', 'me', 'going'],
  /** Starts a readiness phrase that is a clause of its own, out of reach of an earlier denial. */
  clauseOpener: ['has', 'with', 'or', 'can', 'its', 'is', 'over'],
  /** Gives advice without a modal: "cellar for ten years". */
  cellaringImperative: ['cellar', 'hold', 'keep'],
  /** Starts a readiness phrase that can be praised: "good ageing potential". */
  ageingNoun: ['ageing', 'aging', 'potential', 'candidate', 'structure'],
  /** Starts a readiness phrase in the grid's own words. */
  ageingVerdict: ['suitable', 'potential', 'has'],
  /** After "drink now, but", shows that the wine can wait, unless a `deadline` comes first. */
  future: ['years', 'decade', 'decades', 'time', 'later', 'wait', 'patience', 'potential', 'ageing', 'aging'],
  deadline: ['within', 'next', 'before', 'fade', 'fading', 'lose', 'decline'],
  /** Shows that a change is in the glass and not in the cellar. */
  aeration: ['glass', 'air', 'aeration', 'breathe', 'decant', 'decanter', 'decanting'],
  /** Leads to where or when the wine was made: "grown in Chile". */
  originCue: ['made', 'grown', 'produced', 'harvested', 'picked', 'somewhere', 'north', 'south', 'east', 'west'],
  /** Takes a percentage that is not alcohol: "20% new oak". */
  winemakingShare: [
    'oak', 'wood', 'barrel', 'barrels', 'barrique', 'barriques', 'whole', 'residual', 'malo',
    'malolactic', 'stem', 'stems',
  ],
  /** Precedes a year that is not the vintage. */
  dateCue: [
    'drink', 'best', 'peak', 'tasted', 'bottled', 'bought', 'opened', 'disgorged', 'released',
    'reviewed', 'founded', 'established', 'planted', 'since', 'january', 'february', 'march', 'april',
    'may', 'june', 'july', 'august', 'september', 'october', 'november', 'december',
  ],
  /** Reports an impression, which is weaker than a call. */
  impressionVerb: ['seem', 'seems', 'seemed', 'appear', 'appears', 'finishes', 'finishing'],
  /** Leads from evidence to a conclusion. */
  inferenceVerb: [
    'point', 'points', 'pointing', 'lead', 'leads', 'take', 'takes', 'suggest', 'suggests',
    'suggesting', 'indicate', 'indicates', 'indicating', 'make', 'makes', 'making',
  ],
  perceptionVerb: ['get', 'getting', 'smell', 'smelling', 'taste'],
  quantityNoun: ['level', 'levels', 'amount', 'amounts'],
  food: [
    'food', 'dinner', 'fish', 'seafood', 'shellfish', 'oysters', 'steak', 'beef', 'lamb', 'pork',
    'chicken', 'duck', 'cheese', 'pasta', 'pizza', 'salad', 'curry', 'dessert', 'grilled', 'roast',
    'aperitif', 'own',
  ],
  addition: ['also', 'now'],
  preposition: ['on', 'in'],
} satisfies Record<string, string[]>;

export type WordClass = keyof typeof WORD_CLASSES;
