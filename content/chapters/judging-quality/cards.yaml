- id: judging-quality-c01
  level: L2
  front: "Which four tests are used to judge a wine's quality?"
  back: "Balance, length, intensity and complexity"
- id: judging-quality-c02
  level: L2
  front: "When is a wine balanced?"
  back: "When no part sticks out and none is missing"
- id: judging-quality-c03
  level: L2
  front: "What does a flabby wine lack?"
  back: "Acidity"
- id: judging-quality-c04
  level: L2
  front: "Why does a sweet wine need high acidity?"
  back: "Without it the sugar is cloying"
- id: judging-quality-c05
  level: L2
  front: "What does a taster mean by calling a wine hot?"
  back: "Its alcohol is too high for its fruit"
- id: judging-quality-c06
  level: L2
  front: "What is complexity in a wine?"
  back: "A wide range of different aromas and flavours"
- id: judging-quality-c07
  level: L2
  front: "Why is a long finish a dependable sign of quality?"
  back: "It needs concentrated grapes and is hard to imitate in the winery"
- id: judging-quality-c08
  level: L2
  front: "Why does a powerful aroma not prove that a wine is of high quality?"
  back: "Some grapes smell powerful even in simple wines"
- id: judging-quality-c09
  level: L2
  front: "How can a young, unoaked wine be complex?"
  back: "Through a wide spread of primary aromas"
- id: judging-quality-c10
  level: L2
  front: "What is the highest step of the quality scale?"
  back: "Outstanding"
- id: judging-quality-c11
  level: L2
  front: "Which quality level lies between poor and good?"
  back: "Acceptable"
- id: judging-quality-c12
  level: L2
  front: "Which quality level fits a wine that clearly passes three of the four tests?"
  back: "Very good"
- id: judging-quality-c13
  level: L2
  front: "Why is quality judged last in a tasting note?"
  back: "It must rest on the evidence already recorded"
- id: judging-quality-c14
  level: L2
  front: "Why is personal liking left out of a quality judgement?"
  back: "It is not evidence that another taster could check"
- id: judging-quality-c15
  level: L2
  front: "How can oak put a wine out of balance?"
  back: "Too much of it hides the fruit"
- id: judging-quality-c16
  level: L2
  front: "Which word describes a wine with only one kind of flavour?"
  back: "Simple"
- id: judging-quality-c17
  level: L2
  front: "Why does full body earn a wine no credit for quality?"
  back: "It describes style; light wines can be just as fine"
- id: judging-quality-c18
  level: L3
  front: "What should you do if your quality verdict disagrees with your description?"
  back: "Taste again to find which is wrong"
- id: judging-quality-c19
  level: L3
  front: "Why is counting passed tests only a rough guide to quality?"
  back: "A test can be partly met, and one serious imbalance can outweigh the rest"
- id: judging-quality-c20
  level: L3
  front: "How do you turn \"the wine is balanced\" into an argument?"
  back: "Say which component balances which, and with what effect"
- id: judging-quality-c21
  level: L3
  front: "What balances high tannin in a red wine?"
  back: "Concentrated fruit"
- id: judging-quality-c22
  level: L3
  front: "What keeps high acidity from tasting tart in a bone-dry wine?"
  back: "Enough fruit"
- id: judging-quality-c23
  level: L3
  front: "When is oak described as integrated?"
  back: "When it seems part of the wine's flavour, not a layer on top"
- id: judging-quality-c24
  level: L3
  front: "How does well-integrated alcohol show itself?"
  back: "As weight without heat"
- id: judging-quality-c25
  level: L3
  front: "How does a faulty wine differ from a poor one?"
  back: "A faulty wine has been spoiled; a poor one is as its maker left it"
- id: judging-quality-c26
  level: L3
  front: "Which two things must a wine have together to improve in bottle?"
  back: "Structure and concentrated flavour"
- id: judging-quality-c27
  level: L3
  front: "How does tannin help a red wine to last?"
  back: "It reacts with oxygen that would otherwise attack the fruit"
- id: judging-quality-c28
  level: L3
  front: "Which part of its structure does a dry white wine rely on for ageing?"
  back: "Acidity"
- id: judging-quality-c29
  level: L3
  front: "Why do tannins feel softer after years in bottle?"
  back: "They react with one another and with pigments"
- id: judging-quality-c30
  level: L3
  front: "Why will cellaring not cure a wine that tastes hot?"
  back: "The alcohol level does not change in bottle"
- id: judging-quality-c31
  level: L3
  front: "How does the taste of sweetness change in very old sweet wines?"
  back: "They often seem a little drier, though the sugar remains"
- id: judging-quality-c32
  level: L3
  front: "Why does a tannic red with dilute fruit not improve with keeping?"
  back: "The fruit fades before the tannin softens"
- id: judging-quality-c33
  level: L3
  front: "What is the difference between a wine lasting and a wine improving?"
  back: "To improve, it must gain more in complexity or texture than it loses in freshness"
- id: judging-quality-c34
  level: L3
  front: "Which readiness verdict fits a concentrated wine so closed and firm that opening it is a waste?"
  back: "Too young"
- id: judging-quality-c35
  level: L3
  front: "What does the readiness verdict \"can age\" mean in full?"
  back: "Can drink now, and has potential for ageing"
- id: judging-quality-c36
  level: L3
  front: "Why is most rosé not suited to ageing?"
  back: "Freshness is its appeal, and nothing replaces the fruit when it fades"
- id: judging-quality-c37
  level: L3
  front: "Why might an outstanding wine be marked \"drink now\"?"
  back: "It is at its peak, with nothing more to gain"
- id: judging-quality-c38
  level: L3
  front: "What has happened to a red wine that has dried out?"
  back: "Its fruit has gone, leaving tannin and acid exposed"
- id: judging-quality-c39
  level: L3
  front: "Which readiness verdict fits a wine with faded fruit and stale flavours?"
  back: "Too old"
- id: judging-quality-c40
  level: L3
  front: "Which readiness verdict fits most young wines of very good quality?"
  back: "Can age"
- id: judging-quality-c41
  level: L3
  front: "What should you ask about a young wine with prominent oak and tannin?"
  back: "Whether it has enough fruit to outlast them"
- id: judging-quality-c42
  level: L3
  front: "How does high acidity help a wine to keep?"
  back: "It slows oxidation and discourages microbes"
- id: judging-quality-c43
  level: L3
  front: "What happens in bottle to a fruity wine that has little structure?"
  back: "It soon turns flat"
- id: judging-quality-c44
  level: L3
  front: "What happens to obvious oak flavour over years in bottle?"
  back: "It merges with the wine's other flavours"
- id: judging-quality-c45
  level: L3
  front: "Which structural component helps fortified wines in particular to last?"
  back: "Their high alcohol"
- id: judging-quality-c46
  level: L3
  front: "Why does age in years not tell you whether a wine is ready?"
  back: "A simple wine can be too old at four, and a great one too young at ten"
- id: judging-quality-c47
  level: L3
  front: "Why can the quality of a cork-tainted wine not be assessed?"
  back: "The fault hides what the wine is really like"
- id: judging-quality-c48
  level: L3
  front: "Which imbalance in a young, concentrated red is time most likely to cure?"
  back: "Firm tannin"
- id: judging-quality-c49
  level: DIP
  front: "Why should a quality assessment say what keeps the wine from the next level up?"
  back: "It shows that the wine has been placed on the whole scale"
- id: judging-quality-c50
  level: DIP
  front: "Why is typicity a weak argument for quality in a blind tasting?"
  back: "It depends on an identification that may be wrong"
- id: judging-quality-c51
  level: DIP
  front: "What is meant by the definition of a wine's flavours?"
  back: "How precise and fresh they are, as against muddled or confected"
- id: judging-quality-c52
  level: DIP
  front: "How can a taster counter the contrast effect within a flight?"
  back: "Taste the wines again in a different order"
