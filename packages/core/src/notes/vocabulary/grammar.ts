/** Words that carry no value but decide what the words around them mean, by term kind. */
// prettier-ignore
export const GRAMMAR_PHRASES = {
  copula: [
    'is|are|was|were|be|being|s|re', 'its|theyre', 'it is|s|was', 'they are|re', 'that|which is|are|s',
    'seem|seemed|feel|felt|appear|look|remain|pour', 'sit|sitting at?', 'comes|coming in|out|across at|as',
  ],
  hedge: [
    'very|quite|fairly|pretty|really|rather|relatively|reasonably|somewhat|slightly|extremely|super|just|only',
    'definitely|certainly|clearly|decidedly|distinctly|noticeably|surprisingly|obviously|absolutely|totally|completely',
    'particularly|especially|overly|exactly|incredibly|remarkably|refreshingly|nicely|pleasantly|beautifully|wonderfully|easily|truly',
    'indeed|still|also|again|both|all|even|already|then|now|well|like|honestly|basically|mostly|okay|ok|yeah|yes|oh|right',
    'about|around|roughly|approximately|approx|ish|wise|solid|solidly|firmly', 'kind|sort of', 'a bit|little|touch|tad', 'at best|most|least',
    'you know', 'no better|more than', 'nothing short of', 'not only|just', 'let me see|think', 'lets see', 'let s see', 'for me', 'to me', 'if anything', 'level|amount of?', 'of course',
  ],
  article: ['a|an|the|some|any|something|most|many'],
  pronoun: ['i|im|ive|we|you|it|they|them|there|my|me', 'i m'],
  relative: ['that|which'],
  /** Returns the talk to the wine in the glass. */
  deixis: ['this one?', 'here', 'these', 'ours'],
  modal: ['can|could|will|should|may|might|ll|itll', 'going|likely|able to', 'would likely|probably|certainly'],
  would: ['would'],
  have: ['has|have|had|having|got|get|getting|show|showing|display|give|offer|find|found'],
  and: ['and', 'plus', 'as well as'],
  /** Gives the next subject the degree of the last. */
  echo: ['as is|are the?', 'and so is|are the?', 'same for|with the?'],
  or: ['or', 'slash', 'versus|vs'],
  to: ['to', 'through'],
  of: ['of'],
  in: ['in|on|at|towards', 'in terms of'],
  with: ['with|w'],
  from: ['from'],
  for: ['for'],
  between: ['between'],
  until: ['until|till|by|before|after|beyond'],
  trace: ['hint|touch|touches|trace|tinge|flash|flashes of', 'a hint|touch|bit of', 'fading|turning|tending|moving|shading to|towards|into'],
  contrast: ['but|though|although|however|yet|whereas|while|instead'],

  /** A denial before an aroma, a correction between two calls. */
  no: ['no'],
  denial: [
    'not|never|neither|nor|without|nothing|zero|hardly|cannot',
    'isnt|arent|wasnt|doesnt|dont|didnt|wont|cant|wouldnt|couldnt|shouldnt|hasnt|havent',
    'isn|aren|wasn|doesn|don|didn|won|can|wouldn|couldn|shouldn|hasn|haven t',
    'lack|lacking of|in?', 'absence|short|instead|free of', 'far from', 'nowhere near', 'anything but', 'rather than', 'than in?', 'as opposed to',
    'unlikely to', 'is|are|seems unlikely to', 'no need|reason|point', 'misses|missed out on', 'not|isnt yet', 'yet to', 'little|limited|insufficient|unsuitable|unsuited', 'from being', 'missing',
    'rule|ruling|ruled out', 'eliminate|eliminating|exclude|excluding|discount|discounting', 'not a whole? lot of', 'away from', 'against', 'unlike',
    'will|would only|just|soon? fade|lose|decline|deteriorate',
  ],
  /** Puts the next value near the call without being the call. */
  approximation: ['almost|nearly|approaching|above|below|under|less', 'border|bordering|verging on', 'close to', 'just over', 'shy of'],
  excess: ['too'],
  doubt: ['dont|not|cant|cannot think|believe|see|expect', 'don|can t think|believe|see|expect', 'doubt'],
  /** Rules out the name before it. */
  rejection: [
    'is|was|are|be|seems ruled? out', 'is|was|are|be|seems unlikely|excluded|eliminated|wrong', 'is|seems less likely',
    'doesnt|wouldnt fit|work', 'does|would not fit|work', 'doesn|wouldn t fit|work', 'rule|ruled it|that|them out',
  ],
  correction: [
    'sorry|actually|wait|correction|nope|oops', 'i mean|meant', 'make that|it', 'scratch|scrap|strike that', 'or rather', 'hang|hold on',
    'change|changing|changed|revise|revised|correct|corrected|upgrade|downgrade|bump that|it? up|down? to?', 'on second thoughts', 'on reflection', 'more like', 'go|going|coming back to?', 'back to',
  ],
  expectation: [
    'expect|expected|expecting|anticipated|hoping|hoped|wanted|assumed|wish', 'thought it|this|they would|might', 'thought itd|theyd', 'thought it d',
    'thought it was going to', 'if|whether|unless', 'in order to', 'to reach|achieve', 'should|could|might have been', 'supposed to', 'would need|want|prefer', 'would have needed|liked', 'needs|needed',
    'would|could|might have? make|made|push|pushed|lift|lifted|raise|raised|elevate|elevated', 'become|becoming', 'prefer', 'who like|love|enjoy',
  ],
  /** Starts talk of another wine. */
  comparison: [
    'last|previous|other|earlier wine|one|glass|bottle|sample', 'compared to|with', 'similar|comparable|akin|alternative in? colour|color|style|weight? to', 'yesterday', 'last week|night|time',
    'reminds|reminded me of', 'reminiscent of', 'cross between',
  ],
  habit: ['usually|typically|normally|generally|often|always|tend', 'known|famous|renowned for|to', 'has|have more|less|higher|lower', 'is|are paler|darker|deeper|lighter|fuller|softer|riper'],
  /** Announces a call. */
  verdict: [
    'say|saying|call|calling|think|thinking|reckon|believe|guess|guessing|conclude|rate|assess|judge|put|answer|pick|bet',
    'i|id would|d|will|ll? say|call|go|put|guess|rate|give|place|describe|mark with|for?', 'id|ill', 'i would|d',
    'go|going|went|stick|sticking|stay|staying with|for', 'settle|settling|land|landing on', 'switch|switching to', 'place it|this', 'has|have|got to be', 'must be',
    'so|therefore|hence|thus|probably|likely', 'most likely', 'would be my', 'would fit|explain', 'would make sense',
    'point|pointing|lead|take me? to|towards', 'lean|leaning towards|to', 'make|making it|this a|an',
  ],
  /** Announces a possibility, which fills a blank and replaces nothing. */
  possibility: [
    'maybe|perhaps|possibly', 'could|might|may also? be', 'suggest|suggesting|indicate|indicating', 'typical|characteristic of|for',
    'considered|considering|thought', 'wondered about', 'tempted by', 'was thinking', 'consistent with', 'such as',
  ],
  /** Shows that a conclusion is being justified. */
  reason: ['because|since|given|despite|reason|evidence', 'due|thanks|owing to', 'based on', 'balanced|supported by', 'enough|sufficient'],
  as: ['as'],
} as const;
