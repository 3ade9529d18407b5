- id: burgundy-q01
  level: L2
  topic: principal-grapes
  stem: "A guest wants a white Burgundy with high acidity, green apple fruit and no oak flavour. Which fits best?"
  answer: "Chablis"
  distractors: ["Meursault", "Pouilly-Fuissé", "Puligny-Montrachet"]
  explanation: "Cool Chablis gives lean, usually unoaked Chardonnay. The other three are riper and commonly matured in barrel."
- id: burgundy-q02
  level: L2
  topic: principal-grapes
  stem: "Which label shows the highest level in Burgundy's hierarchy?"
  answer: "Corton Grand Cru"
  distractors: ["Beaune Premier Cru", "Gevrey-Chambertin", "Bourgogne"]
  explanation: "Grand Cru is the top level. Premier Cru, despite meaning first growth, comes second."
- id: burgundy-q03
  level: L2
  topic: principal-grapes
  stem: "Which village is famous for Pinot Noir from the Côte de Nuits?"
  answer: "Gevrey-Chambertin"
  distractors: ["Puligny-Montrachet", "Pommard", "Meursault"]
  explanation: "Gevrey-Chambertin is in the northern half of the Côte d'Or. Pommard also makes red wine, but in the Côte de Beaune."
- id: burgundy-q04
  level: L2
  topic: principal-grapes
  stem: "A customer enjoys creamy, barrel-fermented Chardonnay. Which wine is the safest suggestion?"
  answer: "Meursault"
  distractors: ["Chablis", "Mâcon", "Pouilly-Fumé"]
  explanation: "Meursault is fermented in oak and aged on its lees. Chablis and Mâcon are Chardonnay too, but are usually unoaked."
- id: burgundy-q05
  level: L2
  topic: principal-grapes
  stem: "Which structure is typical of red Bourgogne?"
  answer: "High acidity and low to medium tannin"
  distractors: ["Low acidity and low to medium tannin", "High acidity and very high tannin", "Low acidity and high tannin"]
  explanation: "Pinot Noir in a cool to moderate climate keeps its acidity and gives modest tannin. Very high tannin needs a different grape."
- id: burgundy-q06
  level: L2
  topic: principal-grapes
  stem: "Why does Pouilly-Fuissé taste of peach and melon when Chablis tastes of green apple?"
  answer: "Its climate is warmer"
  distractors: ["Its grape variety is different", "Its grapes have noble rot", "Its fermentation is stopped early"]
  explanation: "Both are dry Chardonnay, but the Mâconnais lies well to the south and ripens the grape further."
- id: burgundy-q07
  level: L2
  topic: regional-grapes
  stem: "Which red would suit someone who wants light body, little tannin and fresh raspberry fruit?"
  answer: "Beaujolais"
  distractors: ["Pauillac", "Barolo", "Châteauneuf-du-Pape"]
  explanation: "Gamay makes Beaujolais light and soft. Châteauneuf-du-Pape has red fruit too, but is full-bodied and high in alcohol."
- id: burgundy-q08
  level: L2
  topic: regional-grapes
  stem: "Which of these is a Beaujolais cru?"
  answer: "Morgon"
  distractors: ["Mâcon", "Beaune", "Pommard"]
  explanation: "Morgon is one of the ten crus. Mâcon lies just north of Beaujolais and is best known for Chardonnay."
- id: burgundy-q09
  level: L2
  topic: principal-grapes
  stem: "A label reads Beaune Premier Cru. Where did the grapes grow?"
  answer: "In superior vineyards of one village"
  distractors: ["Anywhere in the Côte de Beaune", "In Burgundy's top-ranked vineyards", "Anywhere within Burgundy"]
  explanation: "Premier Cru marks better sites within the named village. The top-ranked vineyards are the Grands Crus."
- id: burgundy-q10
  level: L2
  topic: principal-grapes
  stem: "You open a good fifteen-year-old Nuits-Saint-Georges. Which aromas show its age?"
  answer: "Mushroom and game"
  distractors: ["Raspberry and red cherry", "Banana and sweets", "Vanilla and toast"]
  explanation: "Earthy, gamey notes develop in bottle. Raspberry and cherry come from the grape and are strongest in youth."
- id: burgundy-q11
  level: L2
  topic: principal-grapes
  stem: "A bar needs an affordable, fruity white Burgundy to pour by the glass. Which is most suitable?"
  answer: "Mâcon"
  distractors: ["Meursault", "Chablis Grand Cru", "Puligny-Montrachet"]
  explanation: "Mâcon is simple, ripe and modestly priced. The others come from small, famous appellations and cost much more."
- id: burgundy-q12
  level: L2
  topic: principal-grapes
  stem: "Which two districts make up the Côte d'Or?"
  answer: "Côte de Nuits and Côte de Beaune"
  distractors: ["Chablis and Côte de Nuits", "Côte de Beaune and Mâconnais", "Mâconnais and Beaujolais"]
  explanation: "The Côte de Nuits is the northern half and the Côte de Beaune the southern. Chablis is a separate district further north."
- id: burgundy-q13
  level: L3
  topic: principal-grapes
  stem: "A clear, still night is forecast in Chablis just after budburst. What should a grower prepare?"
  answer: "Heaters and sprinklers"
  distractors: ["Nets against hail", "Sprays against grey rot", "Shade cloth for the vines"]
  explanation: "Clear, still spring nights bring frost, which kills young shoots. Hail comes with storms, chiefly in summer."
- id: burgundy-q14
  level: L3
  topic: principal-grapes
  stem: "A Côte d'Or plot lies on flat land with deep, fertile soil. Which appellation is it most likely to have?"
  answer: "Bourgogne"
  distractors: ["Volnay Premier Cru", "Chambertin", "Corton-Charlemagne"]
  explanation: "Fertile, wetter soil gives vigorous vines and less ripe fruit, so the plain is mostly regional. Premiers and grands crus lie on the slope."
- id: burgundy-q15
  level: L3
  topic: principal-grapes
  stem: "A wine list gives four names without their ranks. Which is a grand cru?"
  answer: "Clos de Vougeot"
  distractors: ["Chassagne-Montrachet", "Vosne-Romanée", "Aloxe-Corton"]
  explanation: "Clos de Vougeot is a vineyard with its own appellation. The others are villages that attached a famous vineyard's name to their own."
- id: burgundy-q16
  level: L3
  topic: principal-grapes
  stem: "Which is the only grand cru for red wine in the Côte de Beaune?"
  answer: "Corton"
  distractors: ["Montrachet", "Chambertin", "La Tâche"]
  explanation: "Corton stands above Aloxe-Corton. Chambertin and La Tâche are in the Côte de Nuits, and Montrachet is white."
- id: burgundy-q17
  level: L3
  topic: principal-grapes
  stem: "What chiefly separates premier cru Chablis from Petit Chablis?"
  answer: "Sunnier slopes that give riper grapes"
  distractors: ["A legal duty to use new oak barrels", "A share of Aligoté in the blend", "Higher sites on the open plateau"]
  explanation: "In so cool a district, exposure decides ripeness and rank. The plateau is where Petit Chablis grows, and oak is the producer's choice."
- id: burgundy-q18
  level: L3
  topic: principal-grapes
  stem: "A customer wants village-level red Burgundy for less than Côte d'Or prices. Which should you offer?"
  answer: "Mercurey"
  distractors: ["Montagny", "Saint-Véran", "Volnay"]
  explanation: "Mercurey is a Côte Chalonnaise village known for Pinot Noir. Montagny is in the same district but makes only white."
- id: burgundy-q19
  level: L3
  topic: principal-grapes
  stem: "Two bottles of Clos de Vougeot from one vintage differ greatly in quality. What is the likeliest reason?"
  answer: "They come from different owners' plots"
  distractors: ["One is a premier cru bottling", "One is made mainly from Gamay", "They come from different districts"]
  explanation: "The vineyard is split among many owners, who farm and vinify differently. All of it is grand cru."
- id: burgundy-q20
  level: L3
  topic: principal-grapes
  stem: "A Volnay producer uses whole bunches in a year when the stems are unripe. What is the risk?"
  answer: "Green flavours"
  distractors: ["Excess alcohol", "Too much vanilla", "Residual sweetness"]
  explanation: "Unripe stems pass a green taste to the wine. Vanilla comes from new barrels, not from stems."
- id: burgundy-q21
  level: L3
  topic: principal-grapes
  stem: "Why are négociants important in Burgundy?"
  answer: "They combine small lots into useful volumes"
  distractors: ["They decide which vineyards become grands crus", "They fix the date on which picking may begin", "They inspect wines for the state"]
  explanation: "Holdings are so divided that many growers have too little to market alone. Négociants are merchants and have no regulatory role."
- id: burgundy-q22
  level: L3
  topic: principal-grapes
  stem: "Which of these villages has no grand cru vineyard?"
  answer: "Nuits-Saint-Georges"
  distractors: ["Gevrey-Chambertin", "Vosne-Romanée", "Puligny-Montrachet"]
  explanation: "Nuits-Saint-Georges gives its name to the Côte de Nuits, yet its best sites are premiers crus. Neighbouring Vosne-Romanée has several grands crus."
- id: burgundy-q23
  level: L3
  topic: regional-grapes
  stem: "A customer wants a Beaujolais to keep for eight years. Which is the best choice?"
  answer: "Moulin-à-Vent"
  distractors: ["Chiroubles", "Beaujolais-Villages", "Beaujolais Nouveau"]
  explanation: "Moulin-à-Vent has the concentration and tannin to develop. Chiroubles is a cru too, but among the lightest."
- id: burgundy-q24
  level: L3
  topic: regional-grapes
  stem: "Which soil is associated with the Beaujolais crus?"
  answer: "Granite"
  distractors: ["Chalk", "Gravel", "Alluvial silt"]
  explanation: "Poor granite restrains Gamay's yield. Richer soils give the larger crops used for basic Beaujolais."
- id: burgundy-q25
  level: L3
  topic: regional-grapes
  stem: "Which wines of the Beaujolais region may be sold as Nouveau?"
  answer: "Beaujolais and Beaujolais-Villages"
  distractors: ["Basic Beaujolais alone", "Beaujolais-Villages and the crus", "Beaujolais and the lighter crus"]
  explanation: "Both the basic and the Villages wines may be released as Nouveau. No cru may, however light its style."
- id: burgundy-q26
  level: L3
  topic: regional-grapes
  stem: "Which Burgundy village appellation is reserved for Aligoté?"
  answer: "Bouzeron"
  distractors: ["Rully", "Givry", "Saint-Véran"]
  explanation: "Bouzeron, in the Côte Chalonnaise, is the exception among Burgundy's white villages. Its neighbour Rully uses Chardonnay."
- id: burgundy-q27
  level: L3
  topic: principal-grapes
  stem: "Which Mâconnais appellation gained premiers crus with the 2020 vintage?"
  answer: "Pouilly-Fuissé"
  distractors: ["Mâcon-Villages", "Saint-Véran", "Viré-Clessé"]
  explanation: "Pouilly-Fuissé's best limestone slopes were the first in the district to be promoted. Saint-Véran adjoins it but was not part of that change."
- id: burgundy-q28
  level: L3
  topic: principal-grapes
  stem: "A Meursault label adds a vineyard name, but nowhere mentions a cru. What is the wine's rank?"
  answer: "Village"
  distractors: ["Regional", "Premier cru", "Grand cru"]
  explanation: "A village wine may name the single plot it comes from. A premier cru would say so, and Meursault has no grand cru."
- id: burgundy-q29
  level: L3
  topic: principal-grapes
  stem: "Why does most Chablis go through malolactic conversion?"
  answer: "To soften its acidity"
  distractors: ["To add a buttery flavour", "To raise its alcohol level", "To leave a little sweetness"]
  explanation: "Grapes from this cool district are very high in acid. The process can give buttery notes, but Chablis producers generally try to avoid them."
- id: burgundy-q30
  level: DIP
  topic: principal-grapes
  stem: "An importer declines a leading domaine's village wines in a weak year. What is the main commercial risk?"
  answer: "Losing its share of the grands crus"
  distractors: ["Losing its licence to import Burgundy", "A fine from the growers' association", "Being barred from the region's auctions"]
  explanation: "Allocations reward customers who take the range every year. They are private arrangements, and no official body enforces them."
- id: burgundy-q31
  level: DIP
  topic: principal-grapes
  stem: "Which change did white Burgundy producers make in response to premature oxidation?"
  answer: "Adopting more consistent closures"
  distractors: ["Cutting sulphur dioxide at bottling", "Stirring the lees more often", "Picking later, for lower acidity"]
  explanation: "Consistent closures limit how much oxygen reaches each bottle. Stirring the lees lets oxygen in, and less sulphur dioxide would weaken the wine's protection."
- id: burgundy-q32
  level: DIP
  topic: principal-grapes
  stem: "Why are Côte d'Or producers investing in the Hautes-Côtes?"
  answer: "Warmer seasons now ripen its grapes"
  distractors: ["Its best sites have become grands crus", "Its low altitude keeps frost away", "It allows Syrah in red blends"]
  explanation: "These higher, cooler vineyards were once marginal and are now more dependable. They have no grands crus."
