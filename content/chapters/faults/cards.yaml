- id: faults-c01
  level: L2
  front: "What does a corked wine smell of?"
  back: "Damp cardboard or a mouldy cellar"
- id: faults-c02
  level: L2
  front: "Which compound causes cork taint?"
  back: "TCA"
- id: faults-c03
  level: L2
  front: "How does slight cork taint show itself when there is no musty smell?"
  back: "The wine seems dull and short of fruit"
- id: faults-c04
  level: L2
  front: "Why does cork taint usually affect one bottle and not the whole case?"
  back: "Each cork is a separate piece of bark"
- id: faults-c05
  level: L2
  front: "Why should the replacement for a corked bottle go into clean glasses?"
  back: "A trace of the tainted wine can spoil it"
- id: faults-c06
  level: L2
  front: "How does oxidation change a white wine's colour?"
  back: "It turns deeper and browner"
- id: faults-c07
  level: L2
  front: "How does a failed closure spoil a wine?"
  back: "It lets in air, which oxidises the wine"
- id: faults-c08
  level: L2
  front: "Which fruit aroma is typical of an oxidised wine?"
  back: "Bruised apple"
- id: faults-c09
  level: L2
  front: "Why are nutty, caramel flavours not a fault in Tawny Port?"
  back: "It is exposed to oxygen on purpose"
- id: faults-c10
  level: L2
  front: "What does the fruit of a heat-damaged wine taste like?"
  back: "Stewed or cooked"
- id: faults-c11
  level: L2
  front: "Why can heat push a cork partly out of the bottle?"
  back: "The wine expands as it warms"
- id: faults-c12
  level: L2
  front: "Why does heat damage usually affect every bottle in a case?"
  back: "The bottles were stored and carried together"
- id: faults-c13
  level: L2
  front: "What are the crystals sometimes found on a wine cork?"
  back: "Harmless tartrates"
- id: faults-c14
  level: L2
  front: "What is the sediment in an old red wine made of?"
  back: "Colour and tannin that have settled out"
- id: faults-c15
  level: L2
  front: "What do crumbs of cork in a glass say about the wine's condition?"
  back: "Nothing: they come from opening the bottle"
- id: faults-c16
  level: L2
  front: "Why is a wine smelled before it is served?"
  back: "Most faults show on the nose"
- id: faults-c17
  level: L2
  front: "Can an oxidised wine be restored?"
  back: "No, the change cannot be reversed"
- id: faults-c18
  level: L3
  front: "Which fault smells of rotten egg, cabbage or drains?"
  back: "Reduction"
- id: faults-c19
  level: L3
  front: "Why does yeast sometimes produce hydrogen sulphide?"
  back: "It is stressed, usually by a shortage of nitrogen"
- id: faults-c20
  level: L3
  front: "How can mild reduction be cleared at the table?"
  back: "By airing the wine: swirling or decanting"
- id: faults-c21
  level: L3
  front: "What does a trace of reduction smell like in Chardonnay?"
  back: "Struck match or flint"
- id: faults-c22
  level: L3
  front: "Why can leaving wine on thick lees cause off-smells?"
  back: "Sulphur compounds build up where there is no oxygen"
- id: faults-c23
  level: L3
  front: "What does an excess of sulphur dioxide smell like?"
  back: "Acrid, like a match just put out"
- id: faults-c24
  level: L3
  front: "Why do sweet white wines carry the most sulphur dioxide?"
  back: "Their sugar must be guarded against refermentation"
- id: faults-c25
  level: L3
  front: "Why are wines with no added sulphur dioxide more often faulty?"
  back: "They lack protection from oxygen and microbes"
- id: faults-c26
  level: L3
  front: "Which fault smells of vinegar or nail varnish remover?"
  back: "Volatile acidity"
- id: faults-c27
  level: L3
  front: "Which microbes are the main cause of volatile acidity?"
  back: "Acetic acid bacteria"
- id: faults-c28
  level: L3
  front: "How does keeping vessels full prevent volatile acidity?"
  back: "It denies the bacteria the oxygen that they need"
- id: faults-c29
  level: L3
  front: "Which compound gives a wine the smell of nail varnish remover?"
  back: "Ethyl acetate"
- id: faults-c30
  level: L3
  front: "In which wines is volatile acidity naturally higher?"
  back: "Those from nobly rotten or dried grapes"
- id: faults-c31
  level: L3
  front: "What kind of organism is Brettanomyces?"
  back: "A yeast"
- id: faults-c32
  level: L3
  front: "Which fault smells of farmyard and sticking plaster?"
  back: "Brettanomyces"
- id: faults-c33
  level: L3
  front: "Why do barrels harbour Brettanomyces?"
  back: "Porous wood is very hard to clean"
- id: faults-c34
  level: L3
  front: "Why might a still wine turn cloudy and fizzy in bottle?"
  back: "Live yeast has fermented sugar left in it"
- id: faults-c35
  level: L3
  front: "Why is a faint prickle in a clear young white usually no fault?"
  back: "Carbon dioxide is often left in for freshness"
- id: faults-c36
  level: L3
  front: "Which fault appears only as an aftertaste of stale crackers?"
  back: "Mousiness"
- id: faults-c37
  level: L3
  front: "Why can mousiness rarely be smelled in the glass?"
  back: "Its compounds become volatile only when saliva lowers the acidity"
- id: faults-c38
  level: L3
  front: "What causes light strike?"
  back: "Ultraviolet and blue light, which create sulphur compounds in the wine"
- id: faults-c39
  level: L3
  front: "Which colour of bottle glass best prevents light strike?"
  back: "Amber"
- id: faults-c40
  level: L3
  front: "Why does smoke taint affect red wines more than whites?"
  back: "Smoke is absorbed by the skins, and reds ferment on them"
- id: faults-c41
  level: L3
  front: "What does a smoke-tainted wine taste of?"
  back: "Cold ash"
- id: faults-c42
  level: L3
  front: "How does opening a second bottle help to diagnose a fault?"
  back: "It shows whether one closure or the whole batch is to blame"
- id: faults-c43
  level: L3
  front: "Which three faults may be welcome in small amounts?"
  back: "Reduction, volatile acidity and Brettanomyces"
- id: faults-c44
  level: L3
  front: "At what point does a little Brett become a fault?"
  back: "When it hides the fruit and the character of grape and place"
- id: faults-c45
  level: L3
  front: "Why can two skilled tasters disagree about whether a wine is faulty?"
  back: "People differ widely in their sensitivity to each fault"
- id: faults-c46
  level: L3
  front: "What happens to cork taint as a wine stands in the glass?"
  back: "It stays or grows more obvious"
- id: faults-c47
  level: L3
  front: "Which fault can develop under a closure that admits very little air?"
  back: "Reduction"
- id: faults-c48
  level: L3
  front: "Which wines are most at risk of light strike?"
  back: "Delicate whites, rosés and sparkling wines in clear glass"
- id: faults-c49
  level: DIP
  front: "Why do wineries avoid chlorine-based cleaners?"
  back: "They give rise to chlorophenols, which moulds turn into TCA"
- id: faults-c50
  level: DIP
  front: "Which compound is the main laboratory marker of Brettanomyces?"
  back: "4-ethylphenol"
- id: faults-c51
  level: DIP
  front: "Why does a high pH raise the risk of microbial spoilage despite added sulphur dioxide?"
  back: "Less of it is in the active, molecular form"
- id: faults-c52
  level: DIP
  front: "Why is aeration a poor cure for mercaptans?"
  back: "It can turn them into disulphides, which copper cannot remove"
