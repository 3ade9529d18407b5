- id: loire-f01
  level: L2
  text: "High acidity is the thread that links nearly all Loire wines, because grapes ripen slowly in the cool climate."
- id: loire-f02
  level: L2
  text: "Sancerre and Pouilly-Fumé face each other across the Loire, and both make dry Sauvignon Blanc."
- id: loire-f03
  level: L2
  text: "Vouvray is Chenin Blanc in many forms: dry or sweet, still or sparkling."
- id: loire-f04
  level: L2
  text: "Muscadet is not Muscat. It is a light, dry, neutral wine from the Melon grape."
- id: loire-f05
  level: L2
  text: "Touraine offers Loire Sauvignon Blanc in a simpler style than Sancerre, and at a lower price."
- id: loire-f06
  level: L2
  text: "The Loire's climate changes along its length, from maritime at the coast to continental at Sancerre."
- id: loire-f07
  level: L2
  text: "Moelleux on a Vouvray label means that the wine is sweet."
- id: loire-f08
  level: L2
  text: "Pouilly-Fumé is Sauvignon Blanc from the Loire. Pouilly-Fuissé is Chardonnay from Burgundy."
- id: loire-f09
  level: L2
  text: "Chinon is a fresh Loire red from Cabernet Franc, with raspberry fruit and a leafy scent."
- id: loire-f10
  level: L2
  text: "Sweet Vouvray stays refreshing because Chenin Blanc keeps its acidity even when very ripe."
- id: loire-f11
  level: L3
  text: "The Loire's Central Vineyards are named for the centre of France. They lie at the eastern end of the wine region."
- id: loire-f12
  level: L3
  text: "Red and rosé Sancerre are made from Pinot Noir."
- id: loire-f13
  level: L3
  text: "Muscadet sur lie is bottled straight from its lees, which leaves a rounder texture and a faint prickle."
- id: loire-f14
  level: L3
  text: "In Anjou, moving air gives dry Savennières and trapped mist gives sweet Coteaux du Layon, both from Chenin Blanc."
- id: loire-f15
  level: L3
  text: "Tuffeau, the soft limestone of Touraine, drains the vineyards above and houses the cellars below."
- id: loire-f16
  level: L3
  text: "Chinon from sand is light and ready early. Chinon from limestone slopes has the tannin to keep."
- id: loire-f17
  level: L3
  text: "Of the Loire's three main rosés, only Rosé de Loire is dry."
- id: loire-f18
  level: DIP
  text: "Muscadet's top crus spend so long on their lees that they miss the bottling deadline for the words sur lie."
