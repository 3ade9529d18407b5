- id: principal-whites-f01
  level: L2
  text: "Chardonnay's fruit reveals its climate: apple and lemon where it is cool, peach where it is moderate, pineapple where it is warm."
- id: principal-whites-f02
  level: L2
  text: "Butter and vanilla are not flavours of the Chardonnay grape. Both are added by winemaking."
- id: principal-whites-f03
  level: L2
  text: "Chardonnay takes so well to oak and lees because it has little aroma of its own for them to hide."
- id: principal-whites-f04
  level: L2
  text: "Cut grass, green pepper and gooseberry, with high acidity, are the signature of Sauvignon Blanc."
- id: principal-whites-f05
  level: L2
  text: "Most Sauvignon Blanc is best young, because the aromas that people buy it for soon fade."
- id: principal-whites-f06
  level: L2
  text: "Pinot Grigio and Pinot Gris are one grape. The Italian name usually signals a light wine, and the French name a rich one."
- id: principal-whites-f07
  level: L2
  text: "Riesling stays high in acidity even when very ripe, which lets it make balanced wine at every level of sweetness."
- id: principal-whites-f08
  level: L2
  text: "A smell like petrol in a mature Riesling is a normal sign of age."
- id: principal-whites-f09
  level: L2
  text: "Pinot Gris makes white wine from greyish-pink grapes, and its riper wines can be deep gold."
- id: principal-whites-f10
  level: L2
  text: "In a blend of Sauvignon Blanc and Sémillon, the first brings aroma and acidity, and the second body and staying power."
- id: principal-whites-f11
  level: L3
  text: "Chardonnay buds early and ripens early: it risks spring frost, but can finish in a short summer."
- id: principal-whites-f12
  level: L3
  text: "Riesling buds late and ripens late: it often escapes spring frost, but needs a long autumn."
- id: principal-whites-f13
  level: L3
  text: "Sauvignon Blanc's passion-fruit aroma is locked in the grape in an odourless form until yeast releases it."
- id: principal-whites-f14
  level: L3
  text: "The more shade on a bunch of Sauvignon Blanc, the more its wine tastes of green pepper."
- id: principal-whites-f15
  level: L3
  text: "Pinot Gris is Pinot Noir with a mutation that changed the colour of its skin."
- id: principal-whites-f16
  level: L3
  text: "The struck-match smell of some fine Chardonnay comes from sulphur compounds formed with grape solids, lees and little air."
- id: principal-whites-f17
  level: L3
  text: "Riesling tastes ripe at low sugar levels, so it can make a complete wine with only 8% alcohol."
- id: principal-whites-f18
  level: DIP
  text: "Cork absorbs some of the compound behind Riesling's petrol aroma. A screwcap leaves it in the wine."
