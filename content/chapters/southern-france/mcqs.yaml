- id: southern-france-q01
  level: L2
  topic: principal-grapes
  stem: "A shop wants an inexpensive French Merlot with the grape on the label. Which origin is most likely?"
  answer: "Pays d'Oc"
  distractors: ["Saint-Émilion", "Côtes du Roussillon", "Côtes de Provence"]
  explanation: "Pays d'Oc specialises in affordable varietal wines. Saint-Émilion is Merlot-based, but dearer and named by place."
- id: southern-france-q02
  level: L2
  topic: principal-grapes
  stem: "Compared with Chablis, what will a Pays d'Oc Chardonnay usually show?"
  answer: "Riper fruit and softer acidity"
  distractors: ["Greener fruit and higher acidity", "Lighter body and less alcohol", "More sweetness and noble rot"]
  explanation: "The Mediterranean climate ripens the grape much further. Green fruit and high acidity are the marks of cool Chablis."
- id: southern-france-q03
  level: L2
  topic: principal-grapes
  stem: "A Languedoc grower wants to make a fresh Sauvignon Blanc. Which site is best?"
  answer: "A breezy site at altitude"
  distractors: ["A sheltered site on the plain", "A low slope facing south", "A stony, sun-trapping valley"]
  explanation: "The grape keeps its aroma and acidity only where it is cooled. Sheltered or sun-facing sites suit black grapes."
- id: southern-france-q04
  level: L2
  topic: principal-grapes
  stem: "A producer wants a vanilla note in a low-priced Pays d'Oc Cabernet Sauvignon. What is the usual method?"
  answer: "Oak staves in the tank"
  distractors: ["Two years in new barrels", "A year in large old casks", "Long ageing in bottle"]
  explanation: "Staves give oak flavour cheaply. New barrels would do so too, but cost too much for this wine."
- id: southern-france-q05
  level: L2
  topic: regional-grapes
  stem: "Which grapes are most likely in a red Minervois?"
  answer: "Syrah, Grenache and Carignan"
  distractors: ["Merlot and Cabernet Sauvignon", "Pinot Noir and Gamay", "Malbec, Tannat and Merlot"]
  explanation: "Minervois is a blend of Mediterranean grapes. Merlot and Cabernet grown nearby are normally sold as IGP."
- id: southern-france-q06
  level: L2
  topic: regional-grapes
  stem: "A guest asks for a very pale, dry French rosé. Which fits?"
  answer: "Côtes de Provence"
  distractors: ["Picpoul de Pinet", "Cabernet d'Anjou", "Fitou"]
  explanation: "Provence is the model for this style. Cabernet d'Anjou is a rosé too, but a noticeably sweet one."
- id: southern-france-q07
  level: L2
  topic: regional-grapes
  stem: "Which southern French wine would best replace Muscadet on a seafood menu?"
  answer: "Picpoul de Pinet"
  distractors: ["Pays d'Oc Viognier", "White Limoux", "Oaked Pays d'Oc Chardonnay"]
  explanation: "Picpoul is light, crisp and unoaked. Viognier is soft, full and strongly scented."
- id: southern-france-q08
  level: L2
  topic: principal-grapes
  stem: "Why does Cabernet Sauvignon ripen more reliably in Pays d'Oc than in Bordeaux?"
  answer: "Summers are hotter and drier"
  distractors: ["The soils are mostly cold clay", "The Atlantic is much nearer", "Yields are far lower by law"]
  explanation: "Mediterranean sun ripens even late varieties. IGP rules allow higher yields, not lower."
- id: southern-france-q09
  level: L2
  topic: principal-grapes
  stem: "Which freedom does Pays d'Oc give a Syrah grower that Minervois does not?"
  answer: "Picking a larger crop"
  distractors: ["Maturing the wine in oak", "Blending it with Grenache", "Using grapes from anywhere in France"]
  explanation: "IGP rules permit higher yields. It is still a geographical indication, so the grapes must come from its own area."
- id: southern-france-q10
  level: L2
  topic: regional-grapes
  stem: "A customer enjoys red Côtes du Rhône. Which wine is most similar?"
  answer: "Corbières"
  distractors: ["Chinon", "Bourgogne", "Beaujolais"]
  explanation: "Corbières blends the same warm-climate grapes. Beaujolais is close to the Rhône on the map, but is a light wine from Gamay."
- id: southern-france-q11
  level: L2
  topic: principal-grapes
  stem: "From which regions may a Pays d'Oc Chardonnay come?"
  answer: "The Languedoc and Roussillon"
  distractors: ["The Languedoc and Provence", "Roussillon and Gascony", "Provence and Corsica"]
  explanation: "The IGP covers the Mediterranean coast west of the Rhône. Provence lies east of the river and is outside it."
- id: southern-france-q12
  level: L2
  topic: regional-grapes
  stem: "Which description fits a typical red Côtes du Roussillon?"
  answer: "Full-bodied, with ripe fruit and dried herbs"
  distractors: ["Light-bodied, with tart fruit and leafy notes", "Light-bodied, with banana and cherry sweets", "Medium-bodied, with blackcurrant and cedar"]
  explanation: "A hot, dry climate gives a ripe, warming blend. Blackcurrant and cedar suggest Bordeaux."
- id: southern-france-q13
  level: L3
  topic: regional-grapes
  stem: "A customer wants a tannic Provence red to cellar. Which appellation is best known for that style?"
  answer: "Bandol"
  distractors: ["Côtes de Provence", "Coteaux d'Aix-en-Provence", "Collioure"]
  explanation: "Bandol is built on Mourvèdre and needs years in bottle. Côtes de Provence is known for rosé, and Collioure is in Roussillon."
- id: southern-france-q14
  level: L3
  topic: principal-grapes
  stem: "Which Languedoc appellation is known for barrel-fermented Chardonnay?"
  answer: "Limoux"
  distractors: ["Fitou", "Saint-Chinian", "Picpoul de Pinet"]
  explanation: "Limoux is cooled by altitude and Atlantic air. Picpoul de Pinet is white too, but unoaked and from a local grape."
- id: southern-france-q15
  level: L3
  topic: regional-grapes
  stem: "Which wind reaches Roussillon through the gap between the Pyrenees and the Massif Central?"
  answer: "Tramontane"
  distractors: ["Mistral", "Sirocco", "Levante"]
  explanation: "The tramontane blows from the north-west. The mistral is similar, but comes down the Rhône, further east."
- id: southern-france-q16
  level: L3
  topic: regional-grapes
  stem: "A Corbières producer finds young Carignan hard and short of fruit. Which technique would help?"
  answer: "Carbonic maceration"
  distractors: ["Longer maceration after fermentation", "More frequent punching down", "Adding more press wine"]
  explanation: "Fermentation inside whole berries brings out fruit with little tannin. The other methods all add tannin."
- id: southern-france-q17
  level: L3
  topic: regional-grapes
  stem: "Which Languedoc vineyard should give the best Carignan?"
  answer: "Old bush vines on a stony slope"
  distractors: ["Young vines on the fertile plain", "Irrigated vines beside a river", "Vigorous vines on deep clay"]
  explanation: "Carignan needs a small crop to have enough fruit for its tannin and acid. On fertile land it yields heavily and tastes thin."
- id: southern-france-q18
  level: L3
  topic: principal-grapes
  stem: "Why does Syrah do especially well in Pic Saint-Loup?"
  answer: "Cooler foothills preserve its perfume"
  distractors: ["Extreme heat raises its sugar levels", "A nearby lagoon keeps the nights mild", "Fertile soil increases its yield"]
  explanation: "Syrah turns jammy in the hottest sites, and this is one of the Languedoc's cooler areas. Great heat suits Mourvèdre better."
- id: southern-france-q19
  level: L3
  topic: regional-grapes
  stem: "A Provence rosé came out darker than intended. What should change next year?"
  answer: "Less time on the skins"
  distractors: ["More Syrah in the blend", "Picking in the afternoon heat", "Pressing the grapes harder"]
  explanation: "Colour comes from skin contact, so quicker pressing gives a paler wine. Syrah, warm fruit and hard pressing all add colour."
- id: southern-france-q20
  level: L3
  topic: regional-grapes
  stem: "Which grape must make up at least half of red Bandol?"
  answer: "Mourvèdre"
  distractors: ["Grenache", "Carignan", "Cinsault"]
  explanation: "Bandol's hot terraces ripen this very late grape. Grenache and Cinsault play supporting parts."
- id: southern-france-q21
  level: L3
  topic: regional-grapes
  stem: "Which appellation makes dry wine on steep schist terraces by the Spanish border?"
  answer: "Collioure"
  distractors: ["Faugères", "Bandol", "La Livinière"]
  explanation: "Collioure shares its coastal vineyards with Banyuls. Faugères is on schist too, but inland in the Languedoc."
- id: southern-france-q22
  level: L3
  topic: regional-grapes
  stem: "Why are yields in Roussillon among the lowest in France?"
  answer: "Vines are short of water"
  distractors: ["Spring frosts are frequent", "Summers are too cool for fruit set", "Mildew destroys much of the crop"]
  explanation: "Low rainfall, strong sun and wind limit what a vine can carry. The same conditions keep mildew low."
- id: southern-france-q23
  level: L3
  topic: regional-grapes
  stem: "La Livinière is a superior zone within which area?"
  answer: "Minervois"
  distractors: ["Corbières", "Fitou", "Saint-Chinian"]
  explanation: "It lies on the slopes below the Montagne Noire. Corbières faces Minervois from the south."
- id: southern-france-q24
  level: L3
  topic: regional-grapes
  stem: "A Languedoc estate has one very hot plot with some moisture in the subsoil. Which grape gains most from it?"
  answer: "Mourvèdre"
  distractors: ["Syrah", "Chardonnay", "Pinot Noir"]
  explanation: "Mourvèdre needs great heat and some water to ripen. Syrah is better on cooler, higher ground."
- id: southern-france-q25
  level: L3
  topic: regional-grapes
  stem: "A white Côtes de Provence is made from Rolle. By what name is the grape known in Italy?"
  answer: "Vermentino"
  distractors: ["Verdicchio", "Trebbiano", "Garganega"]
  explanation: "Rolle is Vermentino, grown along the same coast and on Sardinia. Verdicchio is a different grape, from the Marche."
- id: southern-france-q26
  level: L3
  topic: regional-grapes
  stem: "What keeps Picpoul de Pinet fresh despite its warm, low-lying site?"
  answer: "An acid-retaining grape and sea breezes"
  distractors: ["Cold air draining from high mountains", "Cloud and rain from the Atlantic", "A required share of Sauvignon Blanc"]
  explanation: "Piquepoul holds its acidity, and the lagoon tempers the afternoons. Atlantic influence matters in Limoux, much further west."
- id: southern-france-q27
  level: L3
  topic: regional-grapes
  stem: "Two Languedoc reds share a blend, but one has fresher acidity and more perfume. Where did it probably grow?"
  answer: "Higher in the hills"
  distractors: ["Lower on the coastal plain", "On more fertile soil", "In a more sheltered hollow"]
  explanation: "Cool nights at altitude slow ripening and preserve acid and aroma. The plain is hotter and gives softer, simpler wine."
- id: southern-france-q28
  level: L3
  topic: regional-grapes
  stem: "Which weather event most threatens a late harvest in the Languedoc?"
  answer: "A violent rainstorm"
  distractors: ["A spell of north wind", "Weeks of steady drizzle", "A hard frost"]
  explanation: "The region's rain comes mainly in autumn and winter, in downpours rather than drizzle. A north wind helps at that season by drying the bunches."
- id: southern-france-q29
  level: L3
  topic: regional-grapes
  stem: "A taster says that a Saint-Chinian smells of garrigue. What is meant?"
  answer: "Thyme and rosemary"
  distractors: ["Vanilla and coconut", "Wet stone and smoke", "Leather and farmyard"]
  explanation: "Garrigue is the aromatic scrub of the southern hills. Leather and farmyard notes come from age or spoilage yeast."
- id: southern-france-q30
  level: DIP
  topic: principal-grapes
  stem: "A Languedoc estate makes a costly wine mainly from Cabernet Sauvignon within the Terrasses du Larzac area. Why is it sold as IGP?"
  answer: "The grape is not allowed in the appellation"
  distractors: ["The appellation sets a maximum price", "The appellation forbids barrel ageing", "Its yields are too low for the appellation"]
  explanation: "The appellation is reserved for Mediterranean varieties. Rules cap yields but never penalise a small crop in this way."
- id: southern-france-q31
  level: DIP
  topic: regional-grapes
  stem: "Which is the greatest strategic weakness of Provence's reliance on pale rosé?"
  answer: "Other regions can copy the style cheaply"
  distractors: ["It ties up capital in years of ageing", "It needs a large supply of new barrels", "Its grapes rarely ripen in the region"]
  explanation: "Direct pressing and cool fermentation work anywhere, so Provence's premium rests on its name. Quick release is one of rosé's strengths."
- id: southern-france-q32
  level: DIP
  topic: principal-grapes
  stem: "What did the creation of Vin de Pays d'Oc in 1987 allow the Languedoc to do?"
  answer: "Compete abroad with varietal wines"
  distractors: ["Rank its best estates as classed growths", "Blend its wine with imports from Spain", "Claim subsidies for distilling a surplus"]
  explanation: "It gave grapes such as Merlot and Chardonnay one regional name. Distillation was a separate and earlier response to the surplus."
