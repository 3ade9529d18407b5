- id: loire-q01
  level: L2
  topic: principal-grapes
  stem: "Which of these appellations makes Sauvignon Blanc?"
  answer: "Pouilly-Fumé"
  distractors: ["Pouilly-Fuissé", "Vouvray", "Muscadet"]
  explanation: "Pouilly-Fumé is Sancerre's neighbour on the Loire. Pouilly-Fuissé is a Chardonnay from southern Burgundy."
- id: loire-q02
  level: L2
  topic: principal-grapes
  stem: "Which tasting note best fits a young white Sancerre?"
  answer: "Dry and crisp, with gooseberry and wet stones"
  distractors: ["Dry and soft, with melon and vanilla", "Sweet and crisp, with apricot and honey", "Off-dry and full, with rose and lychee"]
  explanation: "Cool-climate Sauvignon Blanc is dry, high in acid and green-fruited. A sweet, honeyed Loire wine would be Chenin Blanc."
- id: loire-q03
  level: L2
  topic: principal-grapes
  stem: "A customer likes Sancerre but wants the same grape for less. Which white should you suggest?"
  answer: "Touraine"
  distractors: ["Vouvray", "Muscadet", "Mâcon"]
  explanation: "White Touraine is a simpler Sauvignon Blanc. Muscadet is also crisp and inexpensive, but is made from Melon."
- id: loire-q04
  level: L2
  topic: principal-grapes
  stem: "What is the climate of Sancerre and Pouilly-Fumé?"
  answer: "Cool continental"
  distractors: ["Cool maritime", "Warm continental", "Warm Mediterranean"]
  explanation: "They lie far inland, at the eastern end of the region. The maritime part of the Loire is the coast, where Muscadet grows."
- id: loire-q05
  level: L2
  topic: principal-grapes
  stem: "A Pouilly-Fumé producer wants the freshest possible fruit aromas. Which choice helps most?"
  answer: "Fermenting in steel"
  distractors: ["Maturing in new oak barrels", "Drying the grapes first", "Delaying release for years"]
  explanation: "Steel adds nothing and protects the aromas. Despite the word fumé, new oak is not typical and would cover the fruit."
- id: loire-q06
  level: L2
  topic: principal-grapes
  stem: "Tasted beside a Marlborough Sauvignon Blanc, how is a Sancerre likely to seem?"
  answer: "More restrained"
  distractors: ["More tropical in flavour", "Much lower in acidity", "Noticeably sweeter"]
  explanation: "Sancerre leans to green fruit and wet stones rather than pungent tropical fruit. Both wines are dry and high in acidity."
- id: loire-q07
  level: L2
  topic: regional-grapes
  stem: "A guest wants a sweet Loire wine with an apple tart. Which should you bring?"
  answer: "Vouvray moelleux"
  distractors: ["Vouvray sec", "Pouilly-Fumé", "Muscadet"]
  explanation: "Moelleux means sweet. Vouvray sec comes from the same grape and place, but is dry."
- id: loire-q08
  level: L2
  topic: regional-grapes
  stem: "Which Loire appellation makes Chenin Blanc in styles from dry to sweet?"
  answer: "Vouvray"
  distractors: ["Sancerre", "Muscadet", "Pouilly-Fumé"]
  explanation: "Vouvray's style follows the ripeness of its Chenin Blanc. Sancerre is Sauvignon Blanc and is dry."
- id: loire-q09
  level: L2
  topic: regional-grapes
  stem: "An oyster bar wants a light, dry, fairly neutral white from the Loire. Which fits?"
  answer: "Muscadet"
  distractors: ["Vouvray demi-sec", "Pouilly-Fumé", "Coteaux du Layon"]
  explanation: "Muscadet is the coast's traditional shellfish wine. Pouilly-Fumé is dry too, but distinctly aromatic."
- id: loire-q10
  level: L2
  topic: principal-grapes
  stem: "Which feature do Sancerre, Vouvray and Muscadet share?"
  answer: "High acidity"
  distractors: ["Strong oak flavour", "High alcohol", "Full body"]
  explanation: "A cool climate preserves acid in all three grapes. The same climate keeps alcohol moderate."
- id: loire-q11
  level: L2
  topic: regional-grapes
  stem: "Which Loire appellation is best known for red wine?"
  answer: "Chinon"
  distractors: ["Vouvray", "Muscadet", "Pouilly-Fumé"]
  explanation: "Chinon makes fresh reds from Cabernet Franc. Vouvray is in the same part of the valley but makes only white."
- id: loire-q12
  level: L2
  topic: principal-grapes
  stem: "What chiefly explains the high price of white Sancerre?"
  answer: "Strong demand for wine from a limited area"
  distractors: ["Long compulsory ageing in new barrels", "Tiny yields caused by noble rot", "The cost of irrigating the vines"]
  explanation: "The name is known worldwide and the vineyard is finite. Most of the wine is made in steel and sold young, so ageing adds little cost."
- id: loire-q13
  level: L3
  topic: principal-grapes
  stem: "A guest orders red Sancerre. Which grape will be in the glass?"
  answer: "Pinot Noir"
  distractors: ["Cabernet Franc", "Gamay", "Grolleau"]
  explanation: "Sancerre lies close to Burgundy and shares its black grape. Cabernet Franc makes the reds of Touraine and Saumur."
- id: loire-q14
  level: L3
  topic: principal-grapes
  stem: "A buyer needs a Central Vineyards Sauvignon Blanc to replace Sancerre. Which fits?"
  answer: "Menetou-Salon"
  distractors: ["Montlouis-sur-Loire", "Savennières", "Saumur-Champigny"]
  explanation: "Menetou-Salon adjoins Sancerre and makes a similar wine. Montlouis is a Chenin Blanc from Touraine."
- id: loire-q15
  level: L3
  topic: regional-grapes
  stem: "A Loire white is dry and full-bodied, with high acidity, and grew on schist in Anjou. What is it?"
  answer: "Savennières"
  distractors: ["Bonnezeaux", "Quincy", "Vouvray"]
  explanation: "Warm, airy slopes give Savennières ripe, healthy Chenin Blanc. Bonnezeaux is also in Anjou but is sweet."
- id: loire-q16
  level: L3
  topic: regional-grapes
  stem: "Which conditions make Coteaux du Layon possible?"
  answer: "Autumn mists in a sheltered valley"
  distractors: ["Hard frosts early in the winter", "Steady winds across an open plateau", "Summer drought on sandy soil"]
  explanation: "Mist encourages noble rot on Chenin Blanc. Moving air does the opposite, keeping the grapes free of botrytis."
- id: loire-q17
  level: L3
  topic: regional-grapes
  stem: "A producer of Muscadet Sèvre et Maine wants more texture without adding oak flavour or sweetness. What is the traditional method?"
  answer: "Keeping the wine on its lees over winter"
  distractors: ["Fermenting the juice on its skins", "Blending in some Chenin Blanc", "Drying the grapes before pressing"]
  explanation: "Lees contact rounds out a light, neutral wine and keeps it fresh. Skin fermentation would add tannin and is not the local tradition."
- id: loire-q18
  level: L3
  topic: regional-grapes
  stem: "A Vouvray grower picks all the Chenin Blanc in one early pass by machine. What is the likely result?"
  answer: "Leafy notes from unripe berries"
  distractors: ["Low acidity from overripe berries", "Deep colour from thick skins", "High alcohol from raisined berries"]
  explanation: "Chenin Blanc ripens unevenly, so one early pass takes green grapes with the ripe. It keeps high acidity even when overripe."
- id: loire-q19
  level: L3
  topic: regional-grapes
  stem: "After a cold summer, which style will a Vouvray estate probably make least of?"
  answer: "Moelleux"
  distractors: ["Sec", "Sparkling", "Demi-sec"]
  explanation: "Sweet wine needs very ripe or nobly rotten fruit. Barely ripe grapes are well suited to sparkling wine."
- id: loire-q20
  level: L3
  topic: regional-grapes
  stem: "Which site should give the most age-worthy Chinon?"
  answer: "A south-facing limestone slope"
  distractors: ["A sandy terrace by the river", "A north-facing clay slope", "A fertile valley floor"]
  explanation: "Sun and limestone give riper Cabernet Franc with more tannin. Sand gives light wine for early drinking."
- id: loire-q21
  level: L3
  topic: regional-grapes
  stem: "A customer insists on a dry rosé. Which Loire appellation is the safe choice?"
  answer: "Rosé de Loire"
  distractors: ["Rosé d'Anjou", "Cabernet d'Anjou", "Coteaux du Layon"]
  explanation: "Rosé de Loire must be dry. Both Anjou rosés keep some sugar, and Coteaux du Layon is a sweet white."
- id: loire-q22
  level: L3
  topic: regional-grapes
  stem: "Which grape is the mainstay of Rosé d'Anjou?"
  answer: "Grolleau"
  distractors: ["Pinot Noir", "Grenache", "Cabernet Sauvignon"]
  explanation: "Grolleau is a local black grape used chiefly for rosé. The Cabernets have their own appellation, Cabernet d'Anjou."
- id: loire-q23
  level: L3
  topic: regional-grapes
  stem: "Which pair of appellations makes red wine from Cabernet Franc?"
  answer: "Bourgueil and Saumur-Champigny"
  distractors: ["Sancerre and Menetou-Salon", "Vouvray and Montlouis-sur-Loire", "Bonnezeaux and Savennières"]
  explanation: "Both lie in the middle of the valley, near Chinon. Red Sancerre and Menetou-Salon are Pinot Noir."
- id: loire-q24
  level: L3
  topic: regional-grapes
  stem: "Compared with Sauternes, what does Quarts de Chaume usually have?"
  answer: "Higher acidity"
  distractors: ["Higher alcohol", "More new oak flavour", "More Sémillon in the blend"]
  explanation: "Chenin Blanc in a cool climate gives sharper acidity. Sauternes is generally the stronger and oakier wine."
- id: loire-q25
  level: L3
  topic: regional-grapes
  stem: "Which Loire sub-region has the most maritime climate?"
  answer: "Pays Nantais"
  distractors: ["Touraine", "Anjou-Saumur", "Central Vineyards"]
  explanation: "The Pays Nantais lies at the river's mouth. The ocean's influence fades through Anjou and Touraine."
- id: loire-q26
  level: L3
  topic: regional-grapes
  stem: "A Bourgueil tastes strongly of raw green pepper. Which change would help next year?"
  answer: "A smaller crop with better-exposed bunches"
  distractors: ["A larger crop with more shaded bunches", "An earlier harvest to keep more acidity", "A longer maceration with harder pressing"]
  explanation: "Green flavours fall as fruit ripens in the light. Earlier picking or more extraction would make them more obvious."
- id: loire-q27
  level: L3
  topic: regional-grapes
  stem: "What sets a Muscadet from Clisson apart from a basic Muscadet?"
  answer: "Lower yields and longer on the lees"
  distractors: ["Noble rot and some residual sugar", "A share of Sauvignon Blanc in the blend", "A second fermentation in the bottle"]
  explanation: "The crus communaux gain body from riper fruit and extended lees ageing. They remain dry, still wines from Melon."
- id: loire-q28
  level: L3
  topic: principal-grapes
  stem: "Which Sancerre soil is associated with firm wines that have a smoky note?"
  answer: "Silex"
  distractors: ["Caillottes", "Tuffeau", "Schist"]
  explanation: "Silex is flint. Caillottes are Sancerre's limestone stones, linked with fragrant wines that are ready early."
- id: loire-q29
  level: L3
  topic: principal-grapes
  stem: "Which hazard most often causes large crop losses in Loire Sauvignon Blanc?"
  answer: "Spring frost"
  distractors: ["Summer drought", "Winter freeze", "Sunburn"]
  explanation: "One cold April night can kill the young shoots. Winters inland are cold, but rarely enough to kill dormant vines."
- id: loire-q30
  level: DIP
  topic: regional-grapes
  stem: "A grower in the Coteaux du Layon ferments Chenin Blanc to dryness. Under which appellation can it be sold?"
  answer: "Anjou"
  distractors: ["Coteaux du Layon", "Savennières", "Bonnezeaux"]
  explanation: "Coteaux du Layon is for sweet wine alone, so the dry wine takes the wider name. Savennières is dry but is a separate place across the river."
- id: loire-q31
  level: DIP
  topic: regional-grapes
  stem: "What is the commercial purpose of Muscadet's crus communaux?"
  answer: "To earn higher prices from smaller volumes"
  distractors: ["To raise yields for supermarket contracts", "To bring wine to market sooner", "To introduce aromatic grape varieties"]
  explanation: "They distinguish site-specific, long-aged wines from a cheap generic image. Their long ageing delays sales rather than hastening them."
- id: loire-q32
  level: DIP
  topic: regional-grapes
  stem: "Why has a warming climate made Loire harvests less secure in volume?"
  answer: "Earlier budburst exposes shoots to frost"
  distractors: ["Cabernet Franc now fails to set its fruit", "Winters are too mild for vines to rest", "Grapes now ripen during the November rains"]
  explanation: "Mild late winters start growth while frosts are still likely. Harvests have moved earlier, not later."
