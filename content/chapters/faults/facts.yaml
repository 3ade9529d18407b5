- id: faults-f01
  level: L2
  text: "A corked wine smells of damp cardboard. The cause is a compound called TCA, not crumbs of cork in the glass."
- id: faults-f02
  level: L2
  text: "Slight cork taint may have no musty smell at all. It simply robs the wine of its fruit."
- id: faults-f03
  level: L2
  text: "Cork taint strikes single bottles at random, so the next bottle from the same case will probably be sound."
- id: faults-f04
  level: L2
  text: "A young white wine that has turned brown and smells of bruised apple or caramel has been oxidised."
- id: faults-f05
  level: L2
  text: "Nutty, oxidised flavours are correct in Oloroso Sherry and Tawny Port, but a fault in a young Sauvignon Blanc."
- id: faults-f06
  level: L2
  text: "A raised cork or a sticky bottle neck warns that the wine has been hot enough to expand."
- id: faults-f07
  level: L2
  text: "Crystals in a bottle of wine are harmless tartrates, formed from the grape's own acid in the cold."
- id: faults-f08
  level: L2
  text: "A screwcap that has been knocked out of shape can let in air and oxidise the wine, just as a dried-out cork can."
- id: faults-f09
  level: L2
  text: "Mould on top of a cork, under the capsule, shows only that the cellar was damp."
- id: faults-f10
  level: L2
  text: "Wine faults spoil pleasure, but they are very rarely a danger to health."
- id: faults-f11
  level: L3
  text: "Air tells two faults apart: mild reduction fades as you swirl, while cork taint stays or grows more obvious."
- id: faults-f12
  level: L3
  text: "The bacteria that turn wine to vinegar need oxygen, so a full barrel is the first defence against volatile acidity."
- id: faults-f13
  level: L3
  text: "Brettanomyces is a yeast that hides in barrels and makes red wine smell of farmyard and sticking plaster."
- id: faults-f14
  level: L3
  text: "Mousiness is the fault that you can rarely smell. It appears as an aftertaste, seconds after the wine has mixed with saliva."
- id: faults-f15
  level: L3
  text: "Clear bottles show off a rosé's colour but expose it to light strike, which smells of cooked cabbage or wet wool."
- id: faults-f16
  level: L3
  text: "Yeast that is short of nitrogen makes hydrogen sulphide, the rotten-egg smell of a reduced wine."
- id: faults-f17
  level: L3
  text: "A still wine that is both cloudy and fizzy has probably started to ferment again in the bottle."
- id: faults-f18
  level: DIP
  text: "A screwcapped wine can still be musty, because TCA and its relatives can contaminate barrels, hoses and whole cellars."
