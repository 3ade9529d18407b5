- id: burgundy-f01
  level: L2
  text: "Chablis is Chardonnay, though its lean, usually unoaked style surprises people who know the grape from warm climates."
- id: burgundy-f02
  level: L2
  text: "In Burgundy, Premier Cru is the second rank. Grand Cru is the first."
- id: burgundy-f03
  level: L2
  text: "Grand Cru vineyards give less than 2% of Burgundy's wine."
- id: burgundy-f04
  level: L2
  text: "The Côte d'Or has two halves: the Côte de Nuits, famous for reds, and the Côte de Beaune, home of the greatest whites."
- id: burgundy-f05
  level: L2
  text: "White Burgundy grows riper as you travel south, from green apple in Chablis to peach and melon in Pouilly-Fuissé."
- id: burgundy-f06
  level: L2
  text: "Bourgogne is the French name for Burgundy, and as an appellation it marks the broadest, simplest level."
- id: burgundy-f07
  level: L2
  text: "Meursault's toast and creamy texture come from the cellar: fermentation in barrel and months on the lees."
- id: burgundy-f08
  level: L2
  text: "Mature red Burgundy adds earth, game and mushroom to Pinot Noir's red fruit."
- id: burgundy-f09
  level: L2
  text: "Red Beaujolais is made from Gamay, not from the Pinot Noir of its northern neighbours."
- id: burgundy-f10
  level: L2
  text: "Fleurie and Morgon are two of the ten crus, the top level of Beaujolais."
- id: burgundy-f11
  level: L3
  text: "The Côte d'Or's best vineyards lie at mid-slope, above the deep soil of the frost-prone plain and below the exposed hilltop."
- id: burgundy-f12
  level: L3
  text: "Chambertin is a grand cru. Gevrey-Chambertin is the village that borrowed its name."
- id: burgundy-f13
  level: L3
  text: "Chablis has one grand cru appellation, divided into seven named sites on a single sunny slope."
- id: burgundy-f14
  level: L3
  text: "Corton is the only red grand cru in the Côte de Beaune."
- id: burgundy-f15
  level: L3
  text: "Generations of divided inheritance have left most Burgundy vineyards with many owners, so the producer matters as much as the site."
- id: burgundy-f16
  level: L3
  text: "Poor granite soil curbs Gamay's heavy cropping, which is why the best Beaujolais comes from the northern hills."
- id: burgundy-f17
  level: L3
  text: "For all its fame, Meursault has no grand cru vineyard."
- id: burgundy-f18
  level: DIP
  text: "Burgundy's great vineyards cannot grow, so extra demand raises the price and never the supply."
