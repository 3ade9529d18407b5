const AGEING = 'ageing|aging|age|cellaring|keeping|maturation';
const FURTHER = 'further|more|some|extended|long|longer|additional? term? bottle|btl?';
const NOW = 'now|today|tonight|immediately';
const SEVERAL = 'five|six|seven|eight|ten|fifteen|twenty|5|6|7|8|10|15|20|decade';

/** The parts that a statement of readiness is made of. `fields/readiness.ts` combines them. */
// prettier-ignore
export const READINESS_PHRASES = {
  ready: [
    `drink|drinking|drunk|drank|drinkable|enjoy|enjoyed|enjoyable|approachable|consume|consumed it|this? well|nicely|beautifully|right? ${NOW}|know`,
    `good|fine|ready|ok|okay|suitable to|for be? drink|drinking|drunk|enjoy ${NOW}?`,
    'ready now', 'its|is ready', 'it s ready', 'lovely|delicious|great|fine|perfect right? now', 'can drink now?', 'can be drunk now?', 'drinking well|beautifully|nicely', 'at its? peak',
  ],
  drinkSoon: [
    'drink it|this? up', 'drink|drunk|enjoy|enjoyed|consumed it|this? while? young|soon|early',
    'early|immediate|current drinking|consumption', 'drink|drunk it? within the|a|one next? year',
  ],
  /** A noun phrase, which a denial earlier in its clause reverses. */
  potential: [
    `potential|suitable|suited|built|made|meant|intended|structure|candidate|capacity|ability|room|scope|one for|to ${FURTHER} ${AGEING}|keep|cellar|improve|develop|development|improvement|evolve`,
    `${AGEING}|cellar potential`, 'has|have|with the|some|good|great|real? potential',
    `benefit|gain|profit anything|much? from|with ${FURTHER} ${AGEING}|time|years`,
    `for|worth|support|reward|repay|allow ${FURTHER} ageing|aging|cellaring|keeping`, `capable of ${FURTHER} ${AGEING}`,
    'further bottle? ageing|aging', 'age|cellar worthy', 'ageworthy|ageable', 'to age|improve|cellar|evolve|last', 'to develop further|in|over|with|more|for',
    'lay|laid|laying it|this|some? down', 'or be? hold|held|keep|kept|cellar|cellared|age|aged', 'drink or hold|keep|cellar|age', 'for the cellar',
    'hold|keep|cellar it|this? for another', 'cellar|age it|this',
    `over the next ${SEVERAL}`, 'years|life|future ahead|left', 'years|decade of life', 'of improvement|development ahead|left', 'see|help|let it improve|develop|evolve|age', `better in a? few|couple|two|three|${SEVERAL}`, 'better with time|age',
    `go|good for? another ${SEVERAL}`,
  ],
  /** A verb, which counts only after a modal or a denial: "will improve", "won't keep". */
  improve: [
    'improve', 'age|aged', 'develop', 'evolve', 'mature', 'cellar|cellared', 'get|getting even|any? better',
    'benefit from', 'gain', 'keep|continue|go|carry on? developing|improving|evolving',
  ],
  /** Like `improve`, but a wine may keep without improving. */
  keep: ['keep|kept|hold|last'],
  needsTime: [
    'needs|requires some|more|much? bottle? time|age|ageing|aging|cellaring|years',
    'needs|requires a? few|several|decade',
  ],
  tooYoung: ['too|to|two young', 'too|to|two young to drink now|yet?', 'not|isnt yet? ready', 'not|isnt yet? ready to|for drink|drinking now|yet?'],
  tooOld: ['too|two old', 'over the hill', 'past it'],
  /** Development on the nose, readiness elsewhere. */
  pastBest: ['past|passed its|it s? best|peak|prime'],
} as const;

/** Answers to a heading that asks whether the wine can age. */
export const AGEING_ANSWERS = {
  yes: ['yes', 'suitable'],
  no: ['none', 'limited', 'minimal', 'low', 'unsuitable'],
};
