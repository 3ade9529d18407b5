- id: judging-quality-f01
  level: L2
  text: "Four tests settle most questions of wine quality: balance, length, intensity and complexity."
- id: judging-quality-f02
  level: L2
  text: "You can dislike a wine and still judge it outstanding. Quality rests on evidence that another taster could check."
- id: judging-quality-f03
  level: L2
  text: "A balanced wine need not be moderate. Very high sugar and very high acidity can balance each other perfectly."
- id: judging-quality-f04
  level: L2
  text: "A wine with too little acidity is called flabby: it tastes heavy, flat and unrefreshing."
- id: judging-quality-f05
  level: L2
  text: "A long finish is hard to imitate in the winery, which makes it one of the most dependable signs of quality."
- id: judging-quality-f06
  level: L2
  text: "Lemon, lime and grapefruit do not add up to complexity. A complex wine has flavours of several different kinds."
- id: judging-quality-f07
  level: L2
  text: "A wine needs neither oak nor age to be complex: a wide spread of primary aromas is enough."
- id: judging-quality-f08
  level: L2
  text: "Deep colour, full body and high alcohol describe a wine's style. They say nothing in themselves about its quality."
- id: judging-quality-f09
  level: L2
  text: "Muscat smells powerful even in its simplest wines, so a strong aroma alone does not prove high quality."
- id: judging-quality-f10
  level: L2
  text: "A very good wine falls short in just one of balance, length, intensity and complexity. An outstanding wine has all four."
- id: judging-quality-f11
  level: L3
  text: "To improve in bottle, a wine needs both structure to preserve it and concentrated fruit worth preserving."
- id: judging-quality-f12
  level: L3
  text: "Time can soften firm tannin, but it cannot cure hot alcohol, low acidity or a lack of fruit."
- id: judging-quality-f13
  level: L3
  text: "Faulty is not a grade below poor. It means that the sample is spoiled and the wine's real quality cannot be judged."
- id: judging-quality-f14
  level: L3
  text: "\"Drink now\" fits both a simple young rosé and a great old red at its peak: neither has anything to gain from keeping."
- id: judging-quality-f15
  level: L3
  text: "A concentrated red at 15% abv can be better balanced than a dilute one at 13.5%, because fruit absorbs the heat of alcohol."
- id: judging-quality-f16
  level: L3
  text: "A red wine has dried out when its fruit has faded and left the tannin and acid exposed."
- id: judging-quality-f17
  level: L3
  text: "A wine that will merely survive has no ageing potential. It must gain more in complexity than it loses in freshness."
- id: judging-quality-f18
  level: DIP
  text: "Tasters report more pleasure from the same wine when told that it is expensive, which is why quality is judged blind."
