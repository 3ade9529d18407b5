- id: storage-service-f01
  level: L2
  text: "Wine keeps best in the dark at a steady 10 to 15°C. The kitchen, which heats and cools daily, is the worst room for it."
- id: storage-service-f02
  level: L2
  text: "Bottles with corks are stored on their side to keep the cork moist. Screwcapped bottles can stand upright."
- id: storage-service-f03
  level: L2
  text: "\"Room temperature\" for red wine means 15 to 18°C, which is cooler than most heated rooms."
- id: storage-service-f04
  level: L2
  text: "Ice and water chill a bottle much faster than ice alone, because water touches the whole surface of the glass."
- id: storage-service-f05
  level: L2
  text: "To open sparkling wine, hold the cork still and turn the bottle. The cork should leave with a sigh."
- id: storage-service-f06
  level: L2
  text: "Chilling sparkling wine is a safety measure: cold wine holds its gas better, so the pressure behind the cork is lower."
- id: storage-service-f07
  level: L2
  text: "A 75 cL bottle gives six glasses of 125 mL, four of 175 mL or three of 250 mL."
- id: storage-service-f08
  level: L2
  text: "An open bottle of red wine keeps longer in the fridge, because cold slows oxidation."
- id: storage-service-f09
  level: L2
  text: "A vacuum pump helps to preserve still wine but ruins sparkling wine, since it draws out the bubbles."
- id: storage-service-f10
  level: L2
  text: "A full, oaked white is best only lightly chilled, at 10 to 13°C. Any colder and its aromas are muted."
- id: storage-service-f11
  level: L3
  text: "Pulling the cork early does not let a wine breathe: the surface exposed in the neck is far too small."
- id: storage-service-f12
  level: L3
  text: "Decant a young wine to give it air, and an old one to leave its sediment behind."
- id: storage-service-f13
  level: L3
  text: "A very old wine can fade within an hour of meeting air, so it is decanted just before it is served."
- id: storage-service-f14
  level: L3
  text: "Fortified wines that were aged with oxygen, such as Madeira and Oloroso, keep for weeks or months once open. Fino fades in days."
- id: storage-service-f15
  level: L3
  text: "Bag-in-box keeps wine fresh for weeks after opening, yet is no good for cellaring, because oxygen slowly passes through plastic."
- id: storage-service-f16
  level: L3
  text: "Leftover wine lasts longer in a sealed half bottle, where there is less air above it."
- id: storage-service-f17
  level: L3
  text: "When decanting off a sediment, pour in one movement. Each pause washes the wine back through the deposit."
- id: storage-service-f18
  level: DIP
  text: "An old bottle cannot be tasted before it is bought, so its price rests on provenance: who has owned it and how it was kept."
