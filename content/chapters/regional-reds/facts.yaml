- id: regional-reds-f01
  level: L2
  text: "Nebbiolo shows that colour is no guide to tannin: it is among the palest reds and among the most tannic."
- id: regional-reds-f02
  level: L2
  text: "Grenache has thin skins and very sweet juice, so its wine can be pale and powerful at once."
- id: regional-reds-f03
  level: L2
  text: "California's Zinfandel and southern Italy's Primitivo are the same grape."
- id: regional-reds-f04
  level: L2
  text: "A bunch of Zinfandel ripens so unevenly that some berries are raisins by harvest, and the wine tastes of them."
- id: regional-reds-f05
  level: L2
  text: "Gamay's low tannin and high acidity make it a red that is good lightly chilled."
- id: regional-reds-f06
  level: L2
  text: "Barbera gets its bite from acidity. It has little tannin."
- id: regional-reds-f07
  level: L2
  text: "Red cherry and dried herbs, with high acidity and high tannin, are the marks of Sangiovese."
- id: regional-reds-f08
  level: L2
  text: "Malbec and Carmenère are French grapes that made their names in South America."
- id: regional-reds-f09
  level: L2
  text: "Corvina makes a light, sour-cherry red from fresh grapes, and a powerful one from dried."
- id: regional-reds-f10
  level: L2
  text: "Many black grapes taste of cherry and plum. It is their tannin, acidity and alcohol that tell them apart."
- id: regional-reds-f11
  level: L3
  text: "Tempranillo is named from the Spanish for “early”, after its ripening."
- id: regional-reds-f12
  level: L3
  text: "Grenache oxidises easily and Mourvèdre resists it, which is one reason why they blend so well."
- id: regional-reds-f13
  level: L3
  text: "Mourvèdre, Monastrell and Mataro are one grape, and under any name it needs a great deal of heat."
- id: regional-reds-f14
  level: L3
  text: "Nebbiolo is early to bud and very late to ripen, so it is given the sunniest slopes."
- id: regional-reds-f15
  level: L3
  text: "Pinotage's parents, Pinot Noir and Cinsault, both make pale reds, yet its own wine can be very dark."
- id: regional-reds-f16
  level: L3
  text: "Carignan is harsh at the huge yields it was planted for, but can be excellent from old vines that bear little."
- id: regional-reds-f17
  level: L3
  text: "Cabernet Franc ripens earlier than Cabernet Sauvignon, so it can make red wine in cooler places."
- id: regional-reds-f18
  level: DIP
  text: "Cabernet Franc is a parent of Cabernet Sauvignon, Merlot and Carmenère, and passed its leafy aroma to all three."
