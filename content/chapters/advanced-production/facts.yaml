- id: advanced-production-f01
  level: DIP
  text: "Titratable acidity tells you roughly how sour a wine will taste. Its pH tells you how it will behave."
- id: advanced-production-f02
  level: DIP
  text: "A wine at pH 3.6 needs about four times as much free sulphur dioxide as one at pH 3.0 for the same protection from microbes."
- id: advanced-production-f03
  level: DIP
  text: "Mild water stress stops a vine's shoots before it stops photosynthesis, which is why it can improve the fruit."
- id: advanced-production-f04
  level: DIP
  text: "In partial rootzone drying, half of a vine's roots signal drought while the other half keep it supplied with water."
- id: advanced-production-f05
  level: DIP
  text: "EU law limits a wine's total sulphur dioxide, but only the free portion protects it."
- id: advanced-production-f06
  level: DIP
  text: "Fermentation needs no air, but yeast does: a little oxygen early on helps it to survive the alcohol later."
- id: advanced-production-f07
  level: DIP
  text: "Yeast prefers glucose, so the sugar left in a stuck or stopped fermentation is mostly fructose."
- id: advanced-production-f08
  level: DIP
  text: "Running malolactic conversion alongside fermentation gives a less buttery wine, because active yeast breaks down diacetyl."
- id: advanced-production-f09
  level: DIP
  text: "Red wine needs tannin to keep its colour: pigments last only when they are joined to it."
- id: advanced-production-f10
  level: DIP
  text: "Deliberately browning white juice before fermentation gives a wine that is less likely to brown afterwards."
- id: advanced-production-f11
  level: DIP
  text: "Grey rot leaves an oxidising enzyme, laccase, which resists sulphur dioxide but is destroyed by high heat."
- id: advanced-production-f12
  level: DIP
  text: "A careless bottling can let in more oxygen than a good closure admits in years."
- id: advanced-production-f13
  level: DIP
  text: "Concentrating a must concentrates everything in it, including any unripe flavours."
- id: advanced-production-f14
  level: DIP
  text: "A spinning cone removes a wine's aromas first and its alcohol second, so that the aromas can be put back."
- id: advanced-production-f15
  level: DIP
  text: "Copper removes the smell of bad eggs from a wine, and can take Sauvignon Blanc's passion fruit with it."
- id: advanced-production-f16
  level: DIP
  text: "A smell of geranium leaves in a sweet wine means that bacteria have attacked the preservative sorbic acid."
- id: advanced-production-f17
  level: DIP
  text: "Potassium neutralises part of a grape's acid, so fruit from a shaded canopy can have a surprisingly high pH."
- id: advanced-production-f18
  level: DIP
  text: "No fining agent removes only its target, so winemakers run trials to find the smallest dose that works."
