- id: wine-with-food-f01
  level: L2
  text: "Food changes the taste of wine far more than wine changes the taste of food, so start a pairing from the dish."
- id: wine-with-food-f02
  level: L2
  text: "Sweetness and umami in food make wine taste harder. Salt and acid make it taste softer."
- id: wine-with-food-f03
  level: L2
  text: "A wine served with dessert should be at least as sweet as the dish, or it will taste thin and sour."
- id: wine-with-food-f04
  level: L2
  text: "Salt is wine's best friend on the plate: it makes tannin smoother and fruit more generous."
- id: wine-with-food-f05
  level: L2
  text: "Sour food makes a wine seem less acidic, so a dressed salad needs a crisp wine that has acidity to spare."
- id: wine-with-food-f06
  level: L2
  text: "Alcohol increases the burn of chilli, which is why a light, off-dry white suits a hot dish better than a big red."
- id: wine-with-food-f07
  level: L2
  text: "Mushrooms, asparagus and eggs are rich in umami, which brings out the bitterness of a tannic red."
- id: wine-with-food-f08
  level: L2
  text: "High-acid wines seem to cut through fat, which is why sparkling wine goes so well with fried food."
- id: wine-with-food-f09
  level: L2
  text: "Match intensity of flavour: a delicate fish is lost beside a powerful red, and a light white is lost beside a rich stew."
- id: wine-with-food-f10
  level: L2
  text: "Pairing principles predict how a wine will change with a dish, but not whether a particular guest will enjoy it."
- id: wine-with-food-f11
  level: L3
  text: "Parmesan and cured ham are full of umami yet kind to wine, because their salt cancels its hardening effect."
- id: wine-with-food-f12
  level: L3
  text: "Bitterness adds up: radicchio and a tannic red can each be pleasant alone and unpleasant together."
- id: wine-with-food-f13
  level: L3
  text: "The sauce matters more than the meat. Chicken with lemon, with cream and with red wine calls for three different bottles."
- id: wine-with-food-f14
  level: L3
  text: "A simple, unoaked wine with a trace of sugar is the safest choice for a table of very different dishes."
- id: wine-with-food-f15
  level: L3
  text: "If a savoury dish makes your wine taste hard, add a little salt and a squeeze of lemon to the food."
- id: wine-with-food-f16
  level: L3
  text: "Port with Stilton works by contrast: sweetness against salt, with equal intensity on both sides."
- id: wine-with-food-f17
  level: L3
  text: "Barbecue sauce, chutney and honey glazes carry enough sugar to strip the fruit from a dry, austere red."
- id: wine-with-food-f18
  level: DIP
  text: "The fishy aftertaste of some red wines with seafood has been traced to iron in the wine, rather than to tannin."
