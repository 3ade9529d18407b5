- id: burgundy-w01
  level: L2
  prompt: "Describe Chablis and Meursault, and explain why they taste different."
  points:
    - text: "Both are dry white wines from Chardonnay, so the differences come from place and winemaking."
      marks: 1
    - text: "Chablis has a cool northern climate, which gives high acidity and green apple and lemon fruit."
      marks: 2
    - text: "Meursault, in the Côte de Beaune, is warmer, which gives riper peach fruit and more body."
      marks: 2
    - text: "Chablis usually avoids oak flavour, so fruit and wet-stone notes dominate."
      marks: 1
    - text: "Meursault is fermented and matured in barrel, which adds toast."
      marks: 2
    - text: "Time on the lees gives Meursault a creamy texture."
      marks: 2
  modelAnswer: >-
    Both are dry Chardonnay, so place and winemaking explain the difference. Chablis is Burgundy's coolest district. Grapes keep high acidity there and taste of green apple and lemon. Most producers avoid oak flavour, leaving the fruit and a wet-stone note to dominate. Meursault lies further south, in the Côte de Beaune, where more warmth gives riper peach fruit and a fuller body. It is fermented and matured in oak barrels, which adds toast, and rests on its lees, which makes the texture creamy.
- id: burgundy-w02
  level: L3
  prompt: "Explain why a red grand cru from the Côte de Nuits is usually better and more expensive than a red Bourgogne."
  points:
    - text: "A mid-slope site facing east or south-east receives more sun, giving riper flavours and tannins."
      marks: 2
    - text: "Shallow, well-drained soil limits vigour, whereas the deep, fertile soil of the plain gives less ripe, lighter fruit."
      marks: 2
    - text: "Cold air drains past the slope, so frost damage is less likely."
      marks: 1
    - text: "Lower yields give greater concentration, but fewer bottles over which to spread costs."
      marks: 2
    - text: "The concentrated wine can absorb more new oak, adding complexity and expense."
      marks: 1
    - text: "The area is tiny and fixed while demand is worldwide, so scarcity raises the price."
      marks: 2
  modelAnswer: >-
    Grands crus lie at mid-slope, facing east or south-east, where good sun exposure ripens Pinot Noir's flavours and tannins fully. The shallow soil drains well and limits vigour, and cold air flows past, reducing frost damage. Bourgogne comes largely from the plain, where deep, fertile soil gives vigorous vines and lighter, less ripe fruit. Grand cru yields are lower, so the wine is more concentrated, but each bottle carries more of the cost. That concentration lets it absorb more new oak, which adds complexity and expense. Above all, the vineyards are tiny and cannot expand, so worldwide demand drives up the price.
- id: burgundy-w03
  level: L3
  prompt: "Compare Beaujolais Nouveau with Moulin-à-Vent, explaining how site and winemaking shape each."
  points:
    - text: "Both are Gamay, so they share red fruit such as raspberry and cherry."
      marks: 1
    - text: "Nouveau comes largely from richer soils, where high yields give a light wine."
      marks: 2
    - text: "Moulin-à-Vent grows on poor granite, which limits yield and concentrates flavour."
      marks: 2
    - text: "Carbonic or semi-carbonic maceration gives Nouveau low tannin and banana and kirsch aromas."
      marks: 2
    - text: "Longer skin contact, and sometimes oak, give Moulin-à-Vent more tannin and complexity."
      marks: 2
    - text: "Nouveau's slight structure means that it is drunk at once, while the cru can improve in bottle."
      marks: 1
  modelAnswer: >-
    Both wines are Gamay and share its raspberry and cherry fruit. Nouveau comes largely from the richer soils of southern Beaujolais, where the vine crops heavily and gives light wine. A short carbonic or semi-carbonic maceration extracts colour but little tannin and adds banana and kirsch aromas. Moulin-à-Vent is a cru in the northern hills. Poor granite limits the yield, so the fruit is more concentrated. Longer time on the skins extracts more tannin, and some is matured in oak, adding complexity. Nouveau has little structure and is drunk on release in November, while Moulin-à-Vent can improve for years.
- id: burgundy-w04
  level: DIP
  prompt: "Discuss the causes and consequences of high prices in the Côte d'Or."
  points:
    - text: "Famous appellations are small and fixed, so growing world demand raises prices instead of output."
      marks: 2
    - text: "Frost and hail shorten crops, tightening supply further."
      marks: 1
    - text: "Fragmented ownership leaves each producer with tiny volumes, so wine is rationed by allocation."
      marks: 1
    - text: "High wine prices inflate land values, so tax and buying out relatives can force sales to investors."
      marks: 2
    - text: "Newcomers cannot buy land, so they work as micro-négociants."
      marks: 1
    - text: "Buyers move to cheaper areas, which lifts demand for the Hautes-Côtes, Côte Chalonnaise or Mâconnais."
      marks: 1
    - text: "A supported judgement weighs income for investment against the loss of family ownership or of future customers."
      marks: 2
  modelAnswer: >-
    The famous appellations are small and cannot expand, so growing world demand raises prices instead of output. Frost and hail regularly cut supply further. Divided inheritance leaves each domaine with a few barrels of each wine, which it rations by allocation. High wine prices feed into land values. Owners are wealthy on paper, but inheritance tax and the cost of buying out relatives can force a sale to outside investors. Newcomers cannot buy vineyards and start as micro-négociants instead. Drinkers turn to the Hautes-Côtes, Côte Chalonnaise and Mâconnais, raising demand there. On balance, high prices have paid for better farming and spread interest to lesser districts, but they threaten the family ownership on which the region's reputation rests, and may leave younger customers with no habit of buying its wines.
