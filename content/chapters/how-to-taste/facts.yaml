- id: how-to-taste-f01
  level: L2
  text: "Acidity makes your mouth water. The more it waters after you spit, and the longer, the higher the wine's acidity."
- id: how-to-taste-f02
  level: L2
  text: "Tannin is felt more than tasted: it binds the proteins that make saliva slippery, leaving your gums dry and rough."
- id: how-to-taste-f03
  level: L2
  text: "With age, white wines grow deeper in colour while red wines grow paler."
- id: how-to-taste-f04
  level: L2
  text: "Most of a wine's flavour is really smell, reaching the nose from the back of the mouth. That is why a cold makes wine seem bland."
- id: how-to-taste-f05
  level: L2
  text: "Aromas have three sources: primary from grape and fermentation, secondary from later winemaking, tertiary from ageing."
- id: how-to-taste-f06
  level: L2
  text: "A wine can smell of ripe mango and vanilla and still be completely dry. Only sugar on the tongue counts as sweetness."
- id: how-to-taste-f07
  level: L2
  text: "In an unfortified wine, alcohol is low under 11% abv and high from 14%. Everything between is medium."
- id: how-to-taste-f08
  level: L2
  text: "Only pleasant flavours count towards a wine's finish. Heat or bitterness that hangs on does not make it long."
- id: how-to-taste-f09
  level: L2
  text: "Look straight down into a glass of red wine. If you cannot see the stem, the colour is deep."
- id: how-to-taste-f10
  level: L2
  text: "Garnet and tawny both show age, but garnet is still more red than brown and tawny is more brown than red."
- id: how-to-taste-f11
  level: L3
  text: "Medium (−) and medium (+) are both kinds of medium. Choose low, medium or high first, and refine only if you chose medium."
- id: how-to-taste-f12
  level: L3
  text: "Development is read from aromas, not from the calendar: an old wine that still smells only of fresh fruit and oak is youthful."
- id: how-to-taste-f13
  level: L3
  text: "Fortified wines have their own alcohol scale, on which a 15% Fino Sherry is low and a 20% Port is high."
- id: how-to-taste-f14
  level: L3
  text: "Plenty of ripe tannin can feel smoother than a little unripe tannin, so harshness is a poor guide to the amount."
- id: how-to-taste-f15
  level: L3
  text: "The fifth red in a row seems more tannic than it is, because your saliva has had no time to recover. Rinse and pause."
- id: how-to-taste-f16
  level: L3
  text: "Keep sniffing a wine and its smell fades as your nose adapts. A short rest brings it back."
- id: how-to-taste-f17
  level: L3
  text: "Walnut and caramel point to ageing with oxygen; petrol, honey and forest floor point to ageing in bottle."
- id: how-to-taste-f18
  level: DIP
  text: "Roughly one person in five cannot smell rotundone, the compound that gives Syrah its black pepper aroma."
