- id: rhone-q01
  level: L2
  topic: principal-grapes
  stem: "Which appellation makes red wine from Syrah in the northern Rhône?"
  answer: "Côte-Rôtie"
  distractors: ["Condrieu", "Châteauneuf-du-Pape", "Côte de Nuits"]
  explanation: "Côte-Rôtie is a northern Syrah. Its neighbour Condrieu makes only white wine."
- id: rhone-q02
  level: L2
  topic: principal-grapes
  stem: "A customer admires Hermitage but wants a similar, cheaper wine. Which is closest?"
  answer: "Crozes-Hermitage"
  distractors: ["Côte-Rôtie", "Condrieu", "Côtes du Rhône"]
  explanation: "Crozes-Hermitage is Syrah from the flatter land around the hill. Côte-Rôtie is just as costly as Hermitage, and most Côtes du Rhône is led by Grenache."
- id: rhone-q03
  level: L2
  topic: principal-grapes
  stem: "Which flavours are most typical of young red Crozes-Hermitage?"
  answer: "Blackberry and pepper"
  distractors: ["Strawberry and banana sweets", "Blackcurrant and eucalyptus", "Raisin and milk chocolate"]
  explanation: "Syrah in a moderate climate gives fresh black fruit and pepper. Raisined flavours need far more heat."
- id: rhone-q04
  level: L2
  topic: principal-grapes
  stem: "Which factor adds most to the cost of growing Côte-Rôtie?"
  answer: "Hand work on steep slopes"
  distractors: ["Irrigation through the summer", "Repeated picking for noble rot", "Burying the vines each winter"]
  explanation: "Machines cannot work the slopes. Picking for noble rot is a cost of sweet white wines, not of Syrah."
- id: rhone-q05
  level: L2
  topic: principal-grapes
  stem: "A Côte-Rôtie producer ferments a few white grapes with the Syrah. Which variety are they?"
  answer: "Viognier"
  distractors: ["Chardonnay", "Sémillon", "Muscat"]
  explanation: "Viognier is the traditional partner, and is grown next door in Condrieu. Chardonnay belongs to Burgundy, further north."
- id: rhone-q06
  level: L2
  topic: principal-grapes
  stem: "Why are the best Syrah vineyards of the northern Rhône on slopes?"
  answer: "They receive more sun for ripening"
  distractors: ["They have deeper, richer soils", "They are cooler than the plain", "They give larger crops"]
  explanation: "Syrah is near its ripening limit here and needs the warmest sites. Slopes have poorer soil and give smaller crops."
- id: rhone-q07
  level: L2
  topic: regional-grapes
  stem: "A guest wants a full-bodied French red with high alcohol, ripe strawberry and spice. Which fits?"
  answer: "Châteauneuf-du-Pape"
  distractors: ["Crozes-Hermitage", "Beaujolais-Villages", "Nuits-Saint-Georges"]
  explanation: "Grenache in a warm climate gives exactly this. Crozes-Hermitage is a fresher wine with black fruit."
- id: rhone-q08
  level: L2
  topic: regional-grapes
  stem: "Which grape leads most red Côtes du Rhône?"
  answer: "Grenache"
  distractors: ["Syrah", "Merlot", "Gamay"]
  explanation: "Most Côtes du Rhône comes from the warm south, where Grenache dominates. Syrah usually plays a supporting part."
- id: rhone-q09
  level: L2
  topic: regional-grapes
  stem: "A diner asks for a full, aromatic French white that tastes of apricot and blossom. Which should you serve?"
  answer: "Condrieu"
  distractors: ["Petit Chablis", "Pouilly-Fumé", "Puligny-Montrachet"]
  explanation: "Condrieu is made from Viognier. Pouilly-Fumé is aromatic too, but is lighter and tastes of green fruit."
- id: rhone-q10
  level: L2
  topic: regional-grapes
  stem: "What does Côtes du Rhône Villages require, compared with Côtes du Rhône?"
  answer: "Lower yields"
  distractors: ["A single grape variety", "Ageing in new oak", "Grapes from the north"]
  explanation: "Lower yields and riper grapes give more concentration. Both wines are normally blends from the south."
- id: rhone-q11
  level: L2
  topic: principal-grapes
  stem: "How does red Hermitage usually differ from Shiraz grown in a hot climate?"
  answer: "It is fresher and more peppery"
  distractors: ["It is fuller and more jammy", "It is paler and low in tannin", "It is sweeter and stronger"]
  explanation: "A moderate climate preserves acidity and pepper. Jammy fruit and the fullest body come from heat."
- id: rhone-q12
  level: L2
  topic: principal-grapes
  stem: "A collector wants a powerful Syrah to keep for twenty years. Which is the best choice?"
  answer: "Hermitage"
  distractors: ["Crozes-Hermitage", "Côtes du Rhône", "Châteauneuf-du-Pape"]
  explanation: "Hermitage has the greatest concentration and tannin. Châteauneuf-du-Pape can age, but is led by Grenache."
- id: rhone-q13
  level: L3
  topic: principal-grapes
  stem: "Which appellation forbids any white grapes in its red wine?"
  answer: "Cornas"
  distractors: ["Côte-Rôtie", "Hermitage", "Saint-Joseph"]
  explanation: "Cornas must be pure Syrah. Côte-Rôtie permits Viognier, and the other two permit some Marsanne and Roussanne."
- id: rhone-q14
  level: L3
  topic: principal-grapes
  stem: "If Viognier is used in Côte-Rôtie, how must it be included?"
  answer: "Fermented together with the Syrah"
  distractors: ["Blended in just before bottling", "Added as unfermented juice", "Dried first and then pressed"]
  explanation: "The grapes share a vat, which adds perfume and helps to fix colour. Blending in finished white wine is not allowed."
- id: rhone-q15
  level: L3
  topic: regional-grapes
  stem: "Which grapes would you expect in a white Saint-Joseph?"
  answer: "Marsanne and Roussanne"
  distractors: ["Viognier and Chardonnay", "Clairette and Bourboulenc", "Viognier and Muscat"]
  explanation: "Saint-Joseph shares its white grapes with Hermitage. Viognier is the grape of neighbouring Condrieu."
- id: rhone-q16
  level: L3
  topic: principal-grapes
  stem: "One Saint-Joseph is light and simple, another dense and age-worthy. What most likely explains the first?"
  answer: "It grew on the plateau"
  distractors: ["It grew on granite terraces", "It is mainly Grenache", "It had a smaller crop"]
  explanation: "The plateau is cooler and more fertile than the terraces. Grenache is not permitted in the northern crus."
- id: rhone-q17
  level: L3
  topic: principal-grapes
  stem: "A grower may plant Syrah on any of four northern Rhône plots. Which promises the best wine?"
  answer: "A south-facing slope in a side valley"
  distractors: ["A north-facing slope in a side valley", "An exposed plateau above the river", "A fertile strip on the valley floor itself"]
  explanation: "A southern aspect gives sun and shelter from the mistral. The plateau is open to the wind and ripens grapes less fully."
- id: rhone-q18
  level: L3
  topic: regional-grapes
  stem: "Rain falls in Gigondas in September, followed by three days of mistral. What is the wind's likely effect?"
  answer: "It lowers the risk of rot"
  distractors: ["It encourages noble rot", "It swells the berries further", "It brings a risk of hail"]
  explanation: "The mistral is dry and quickly removes moisture from the bunches. Any kind of rot needs humidity."
- id: rhone-q19
  level: L3
  topic: regional-grapes
  stem: "A guest wants a dry Rhône rosé with enough body for grilled lamb. Which fits best?"
  answer: "Tavel"
  distractors: ["Cornas", "Saint-Péray", "Châteauneuf-du-Pape"]
  explanation: "Tavel is a deep, full rosé. Châteauneuf-du-Pape lies just across the river but makes only red and white."
- id: rhone-q20
  level: L3
  topic: regional-grapes
  stem: "What do the rules of Châteauneuf-du-Pape say about its listed grape varieties?"
  answer: "Any may be used, in any proportion"
  distractors: ["All must be present in each wine", "Grenache must make up at least half", "Syrah must make up at least a fifth"]
  explanation: "No proportions are set, so even pure Grenache is legal. Grenache usually leads by choice, not by law."
- id: rhone-q21
  level: L3
  topic: regional-grapes
  stem: "A Vacqueyras producer wants to protect Grenache from oxidation as it matures. Which vessel suits best?"
  answer: "A concrete vat"
  distractors: ["A new barrique", "A used barrique", "An open wooden vat"]
  explanation: "A large, closed vat admits very little air. A used barrique adds no flavour but still lets in much more oxygen."
- id: rhone-q22
  level: L3
  topic: principal-grapes
  stem: "A southern Rhône estate finds its Syrah jammy. Where should it plant the next parcel?"
  answer: "On a higher slope facing north"
  distractors: ["On a low terrace covered in galets", "In a sheltered bowl facing south", "Beside its Mourvèdre"]
  explanation: "Syrah keeps its freshness on cooler ground. Mourvèdre is given the hottest sites, which would make matters worse."
- id: rhone-q23
  level: L3
  topic: regional-grapes
  stem: "A southern Rhône blend needs more tannin and meaty depth. Which grape should be increased?"
  answer: "Mourvèdre"
  distractors: ["Cinsault", "Grenache", "Clairette"]
  explanation: "Mourvèdre is dark, tannic and savoury. Cinsault would lighten the wine."
- id: rhone-q24
  level: L3
  topic: regional-grapes
  stem: "Which southern Rhône cru gains freshness from the Dentelles de Montmirail?"
  answer: "Gigondas"
  distractors: ["Lirac", "Tavel", "Châteauneuf-du-Pape"]
  explanation: "Gigondas climbs into these hills, east of the river. Lirac and Tavel lie on lower ground on the west bank."
- id: rhone-q25
  level: L3
  topic: principal-grapes
  stem: "Which northern Rhône appellation has the most land suited to machine harvesting?"
  answer: "Crozes-Hermitage"
  distractors: ["Côte-Rôtie", "Hermitage", "Cornas"]
  explanation: "Much of Crozes-Hermitage is a plain. Hermitage, which it surrounds, is a steep hill."
- id: rhone-q26
  level: L3
  topic: regional-grapes
  stem: "Why does Condrieu usually have high alcohol?"
  answer: "Its grapes need full ripeness to become aromatic"
  distractors: ["Its grapes are dried on racks before pressing", "It lies in the hottest part of the southern Rhône", "It is lightly fortified before bottling"]
  explanation: "By the time Viognier smells of apricot, its sugar is high. Condrieu is in the north, in a moderate climate."
- id: rhone-q27
  level: L3
  topic: regional-grapes
  stem: "Which of these ranks highest in the southern Rhône's hierarchy?"
  answer: "Vacqueyras"
  distractors: ["Côtes du Rhône Villages", "Côtes du Rhône", "Ventoux"]
  explanation: "Vacqueyras is a cru. Ventoux also stands under its own name, but is an outlying appellation and not a cru."
- id: rhone-q28
  level: L3
  topic: regional-grapes
  stem: "Why does red Châteauneuf-du-Pape vary so much between producers?"
  answer: "Its soils and possible blends are diverse"
  distractors: ["It spans both halves of the Rhône valley", "Its vineyards rise to a great altitude", "It may be either dry or sweet"]
  explanation: "Stones, clay, sand and limestone combine with a free choice of grapes. The appellation is low-lying and wholly in the south."
- id: rhone-q29
  level: L3
  topic: principal-grapes
  stem: "What is the main purpose of the stone walls in the vineyards of Côte-Rôtie?"
  answer: "To hold the soil in place"
  distractors: ["To mark the grand cru boundaries", "To shade the bunches", "To store water for irrigation"]
  explanation: "Loose soil would otherwise wash down the slope. The Rhône has no grand cru system."
- id: rhone-q30
  level: L3
  topic: regional-grapes
  stem: "Which appellation was promoted from Côtes du Rhône Villages to cru?"
  answer: "Cairanne"
  distractors: ["Luberon", "Saint-Péray", "Costières de Nîmes"]
  explanation: "Cairanne rose from named village to an appellation of its own. Luberon lies outside the Côtes du Rhône altogether."
- id: rhone-q31
  level: L3
  topic: regional-grapes
  stem: "What gives Tavel a deeper colour than most French rosé?"
  answer: "Longer contact with the grape skins"
  distractors: ["An addition of finished red wine", "Maturation in toasted barrels", "Deliberate oxidation in cask"]
  explanation: "The juice stays on the skins for longer before fermentation. Its colour does not come from blending in red wine."
- id: rhone-q32
  level: DIP
  topic: regional-grapes
  stem: "A Châteauneuf-du-Pape estate regularly reaches 16% alcohol. Which long-term change best lowers it while keeping ripe tannins?"
  answer: "Planting more Counoise and Cinsault"
  distractors: ["Picking its Grenache three weeks earlier", "Cutting its Grenache yield in half", "Stripping leaves from around the bunches"]
  explanation: "These grapes ripen with less sugar. Much earlier picking would lower alcohol too, but leave Grenache's tannins green."
- id: rhone-q33
  level: DIP
  topic: principal-grapes
  stem: "What chiefly brought the abandoned terraces of Côte-Rôtie back into use?"
  answer: "Export prices that covered hand labour"
  distractors: ["Machines able to work the steepest slopes", "Permission to plant Grenache", "A large rise in permitted yields"]
  explanation: "Demand from the 1980s made the slopes profitable. They still have to be worked largely by hand."
- id: rhone-q34
  level: DIP
  topic: regional-grapes
  stem: "Which Rhône business is most exposed to falling demand for everyday red wine?"
  answer: "A southern co-operative selling in bulk"
  distractors: ["A Condrieu grower selling to restaurants", "A Hermitage estate selling by allocation", "A Tavel estate selling to visitors"]
  explanation: "Its income depends on the price of basic red Côtes du Rhône. Hermitage is red too, but scarce and sold to a different market."
