- id: climate-soil-f01
  level: L2
  text: "Most of the world's vineyards lie between 30° and 50° of latitude, north or south of the equator."
- id: climate-soil-f02
  level: L2
  text: "Climate decides which grapes a region can grow. Weather decides how each vintage turns out."
- id: climate-soil-f03
  level: L2
  text: "Cool climates give lighter wines with more acidity. Warm climates give fuller wines with more alcohol."
- id: climate-soil-f04
  level: L2
  text: "Air cools with height, so mountain vineyards can make fresh wines surprisingly close to the tropics."
- id: climate-soil-f05
  level: L2
  text: "The sunniest slopes face the equator: south in Europe, but north in Australia, Chile and South Africa."
- id: climate-soil-f06
  level: L2
  text: "Cold ocean currents cool the coastal vineyards of California, Chile and South Africa."
- id: climate-soil-f07
  level: L2
  text: "Vines often give their best wine on poor soil. On rich ground they grow too many leaves and ripen their fruit badly."
- id: climate-soil-f08
  level: L2
  text: "Stony soils soak up heat by day and release it at night, helping grapes to ripen in cool places."
- id: climate-soil-f09
  level: L2
  text: "Rain just before harvest does double harm: it dilutes the grapes and encourages rot."
- id: climate-soil-f10
  level: L2
  text: "Cool regions make mostly white wine, because black grapes need extra heat to ripen their tannins."
- id: climate-soil-f11
  level: L3
  text: "Continentality compares summer with winter. Diurnal range compares day with night."
- id: climate-soil-f12
  level: L3
  text: "Average temperature falls by about 0.6°C for every 100 metres that a vineyard climbs."
- id: climate-soil-f13
  level: L3
  text: "Growers fight frost with ice: water sprayed on young shoots releases heat as it freezes, holding them at about 0°C."
- id: climate-soil-f14
  level: L3
  text: "Cold air flows downhill like water, so vines in a hollow can be frosted while those on the slope escape."
- id: climate-soil-f15
  level: L3
  text: "No soil is best everywhere. Free-draining gravel is an asset in a rainy region, and water-holding clay in a dry one."
- id: climate-soil-f16
  level: L3
  text: "A Mediterranean climate means mild winters and warm, dry summers, whether it is in France, California or Chile."
- id: climate-soil-f17
  level: L3
  text: "Cloud works like a blanket at night, so the widest swings between day and night come under clear skies."
- id: climate-soil-f18
  level: DIP
  text: "A warming climate can make frost damage worse, because vines bud earlier, while freezing nights are still likely."
