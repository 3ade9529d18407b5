- id: rhone-f01
  level: L2
  text: "The Rhône is two regions: Syrah alone in the north, and blends led by Grenache in the south."
- id: rhone-f02
  level: L2
  text: "Black pepper and violets mark northern Rhône Syrah, grown near the limit of where the grape can ripen."
- id: rhone-f03
  level: L2
  text: "Côte-Rôtie is a red wine that may contain a white grape, Viognier."
- id: rhone-f04
  level: L2
  text: "Crozes-Hermitage is larger and flatter than Hermitage, and its wine is lighter and cheaper."
- id: rhone-f05
  level: L2
  text: "Condrieu is pure Viognier: full-bodied, gentle in acidity and scented with apricot and blossom."
- id: rhone-f06
  level: L2
  text: "The big stones of Châteauneuf-du-Pape soak up heat by day and give it back at night."
- id: rhone-f07
  level: L2
  text: "Côtes du Rhône alone accounts for about half of the Rhône valley's wine."
- id: rhone-f08
  level: L2
  text: "In a southern Rhône blend, Grenache brings alcohol and red fruit, while Syrah and Mourvèdre bring colour and tannin."
- id: rhone-f09
  level: L2
  text: "The word Villages after Côtes du Rhône signals lower yields, riper grapes and a more concentrated wine."
- id: rhone-f10
  level: L2
  text: "Part of the price of Côte-Rôtie is wages: its slopes are too steep for machines."
- id: rhone-f11
  level: L3
  text: "The mistral both harms and helps Rhône vines. It breaks shoots, but dries the bunches before rot can start."
- id: rhone-f12
  level: L3
  text: "Cornas must be 100% Syrah, with no white grapes to soften it."
- id: rhone-f13
  level: L3
  text: "Tavel is a Rhône cru devoted entirely to rosé, and a dark, dry, full-bodied one."
- id: rhone-f14
  level: L3
  text: "Châteauneuf-du-Pape lists thirteen grape varieties, yet a wine may be pure Grenache."
- id: rhone-f15
  level: L3
  text: "White Hermitage contains no Viognier. Its grapes are Marsanne and Roussanne."
- id: rhone-f16
  level: L3
  text: "Southern Rhône cellars often keep Grenache in concrete, because it oxidises easily in small barrels."
- id: rhone-f17
  level: L3
  text: "Château-Grillet is both a single estate and a whole appellation, surrounded by Condrieu."
- id: rhone-f18
  level: DIP
  text: "Condrieu nearly vanished. By the 1960s its terraces paid so poorly that fewer than fifteen hectares were left."
