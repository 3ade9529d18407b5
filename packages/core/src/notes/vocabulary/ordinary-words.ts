/** Words that set nothing. Knowing them keeps degrees off the wrong subject and names out of prose. */
// prettier-ignore
export const ORDINARY_PHRASES = {
  /** Character, which may stand between a degree and its subject: "high chalky tannins". */
  adjective: [
    'ripe|unripe|soft|smooth|silky|velvety|supple|round|rounded|plush|polished|fine|grained|grainy|chalky|dusty|sandy|powdery',
    'firm|grippy|gripping|chewy|coarse|rough|rustic|harsh|hard|astringent|drying|stalky|bitter|tight|angular|aggressive|muscular',
    'integrated|resolved|structured|refined|elegant|gentle|mellow|dense|rich|bold|big|lean|thin|thick|broad|sturdy|gritty',
    'crisp|fresh|refreshing|zesty|zippy|zingy|racy|lively|bright|vibrant|tart|sharp|juicy|bracing|searing|piercing|tangy|sour|steely|linear|natural',
    'high|deep|low toned|pitched|key', 'long|short lived', 'full blown|throttle', 'light footed|hearted',
    'more|most pronounced|intense', 'shade of', 'sweet and sour', 'slightly sweet', 'a bit|little|touch sweet',
    'mouthwatering', 'mouth watering|coating|filling|drying|puckering', 'finely|fine|medium grained', 'well integrated|balanced|defined|made',
    'warm|warming|hot|burning|creamy|oily|savoury|savory|fruity|fruited|lingering|persistent|lasting|complex|simple|balanced|concentrated|layered|driven',
    'nice|lovely|pleasant|beautiful|great|decent|delicious|gorgeous|attractive|satisfying|pure|generous|noticeable|obvious|real|slight|overt|discernible',
    'classic|typical|brilliant|vivid|dull|watery|narrow|wide|perfumed|fragrant|lifted|neutral|primary|secondary|tertiary',
    'dried|baked|cooked|stewed|candied|roasted|toasted|crushed|wild|wet|new|old|young|white|black|blue|cool|much|more|further',
  ],
  /** Things that take a degree or praise of their own: "high altitude", "good balance". */
  noun: [
    'bubble|bead|effervescence|sediment|pigment|staining|extract|extraction',
    'priced|value|cost|altitude|elevation|climate|temperature|yield|site|slope|vineyard|vine|area|producer|world',
    'fruit|berry|note|character|characteristic|perfume|ripeness|freshness|purity|balance|structure|texture|mouthfeel|grip',
    'integration|definition|typicity|expression|precision|richness|bitterness|astringency|heat|warmth|influence|use|impression',
    'barrel|barrique|cask|bottle|glass|skin|contact|malo|malolactic|fermentation|maceration|ageing|aging|fault',
    'time|year|month|day|term|way|side|end|sign|idea|thing|question|chance|deal|bit|range|point|match|pairing|food|dish|meal|lunch|dinner|morning|evening|luck|job',
    'volatile acidity|acid', 'quality to|or? price', 'mid palate|palette|pallet', 'oak|barrel|bottle|lees age|aged', 'aged|matured in|on', 'my|your mouth|nose|eye',
    'rose|violet hue|tint|tinge|rim|highlight|reflection',
    'to age|mature in|on new|french|american|the|its? oak|barrel|barrique|cask|lees|tank',
  ],
  /** Idioms that hide a wine word, and common words that sound like a name. */
  other: [
    'as long as', 'how long|high|sweet|dry|good|deep|full', 'in short', 'full of', 'in|against|under|to the|this light', 'so far so good',
    'good to go|know', 'a good few|while|many|couple', 'okay|ok|right|all|sounds|looks good',
    'match|matches|matching|echo|echoing|mirror|mirroring|follow|following|reflect|confirm|repeat|like|than|from|with|to the nose|aromas',
    'as|than on|per|for? the? nose', 'im|am getting|so? tired', 'i m tired', 'clear that|to|from|cut', 'dry|drying out|my', 'to date', 'seem|seemed to last', 'beginning|starting|started to age|evolve',
    'more|less than that', 'sweet|good of you', 'im|am good', 'is that|this clear', 'a bit|little chilly',
    'what|when|where|why|how|who|do|does|did|been|up|down|out|off|over|into|within|next|first|second|final|another|few|other',
    'north|south|east|west|northern|southern|central|inland|lower|hills|river|forest|gravel|province|provenance|heritage',
    'barely|merely|ideally|widely|chilled|ferment|fermented|fermenting|favourite|favorite|priority|primitive|company|progress|presence|model|save|corner|bracket|taint|shares',
    'somewhere|anywhere|anything|everything|sure|certain|serious|tricky|difficult|easy|different|similar|interesting|made|coming|comes|goes|going|done|continue',
  ],
} as const;

/** Values that are as common in conversation as in a tasting note. */
// prettier-ignore
export const EVERYDAY_VALUE_PHRASES = new Set([
  'dry', 'sweet', 'suite', 'tired', 'developing', 'too young', 'too old', 'is ready', 'its ready',
  'improve', 'get better', 'keep', 'last', 'hold',
]);
