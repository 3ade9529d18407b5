- id: northern-italy-q01
  level: L2
  topic: regional-grapes
  stem: "Which of these wines is made from Nebbiolo?"
  answer: "Barbaresco"
  distractors: ["Barbera d'Asti", "Valpolicella", "Gavi"]
  explanation: "Barbaresco is a place that grows Nebbiolo. Barbera, despite the similar name, is a different grape."
- id: northern-italy-q02
  level: L2
  topic: regional-grapes
  stem: "A collector wants a Piedmont wine to keep for twenty years. Which is the best choice?"
  answer: "Barolo"
  distractors: ["Gavi", "Dolcetto d'Alba", "Barbera d'Asti"]
  explanation: "Barolo has the tannin, acidity and concentration to develop for decades. Barbera d'Asti shares the acidity, but has much less tannin and is usually drunk younger."
- id: northern-italy-q03
  level: L2
  topic: regional-grapes
  stem: "A guest wants a Piedmont red with fresh acidity but little tannin. Which fits?"
  answer: "Barbera d'Asti"
  distractors: ["Barbaresco", "Barolo", "Valpolicella"]
  explanation: "Barbera is high in acid and gentle in tannin. Valpolicella has a similar structure, but comes from the Veneto."
- id: northern-italy-q04
  level: L2
  topic: regional-grapes
  stem: "Which wine is a light, dry white from Piedmont?"
  answer: "Gavi"
  distractors: ["Soave", "Recioto di Soave", "Barbaresco"]
  explanation: "Gavi is made from Cortese in Piedmont. Soave is also a dry white, but from the Veneto."
- id: northern-italy-q05
  level: L2
  topic: regional-grapes
  stem: "Which grape would you expect in Soave Classico?"
  answer: "Garganega"
  distractors: ["Cortese", "Pinot Grigio", "Verdicchio"]
  explanation: "Garganega is the grape of Soave. Pinot Grigio grows widely in the same region but is sold under its own name."
- id: northern-italy-q06
  level: L2
  topic: regional-grapes
  stem: "A diner wants a dry, full-bodied Italian red with high alcohol and raisin flavours. Which fits?"
  answer: "Amarone della Valpolicella"
  distractors: ["Recioto della Valpolicella", "Valpolicella Classico", "Barbera d'Asti"]
  explanation: "Amarone is made from dried grapes and fermented dry. Recioto uses the same fruit but is sweet."
- id: northern-italy-q07
  level: L2
  topic: regional-grapes
  stem: "What happens to grapes during appassimento?"
  answer: "They lose water in a drying room"
  distractors: ["They freeze on the vine in winter", "They ferment inside their skins", "They soak in grape spirit"]
  explanation: "Drying after harvest concentrates sugar and flavour. Freezing also concentrates grapes, but is the method for ice wine."
- id: northern-italy-q08
  level: L2
  topic: regional-grapes
  stem: "You need a sweet red from the Veneto to serve with dessert. Which should you choose?"
  answer: "Recioto della Valpolicella"
  distractors: ["Recioto di Soave", "Valpolicella Classico", "Barolo Riserva"]
  explanation: "This Recioto keeps sugar from dried black grapes. Recioto di Soave is sweet too, but white."
- id: northern-italy-q09
  level: L2
  topic: principal-grapes
  stem: "Which description fits Pinot Grigio delle Venezie?"
  answer: "Dry and light, with apple and lemon"
  distractors: ["Off-dry and oily, with honey and ginger", "Dry and full, with butter and toast", "Sweet and rich, with dried apricot"]
  explanation: "High yields and early picking give a simple, fresh wine. The oily, honeyed style of the grape belongs to Alsace."
- id: northern-italy-q10
  level: L2
  topic: principal-grapes
  stem: "A customer wants an Italian Pinot Grigio with more concentration than usual. Where should it come from?"
  answer: "The hills of Friuli"
  distractors: ["The plain of the Veneto", "The banks of the Po", "The hills of Barolo"]
  explanation: "Lower yields on Friuli's slopes give more body and flavour. The plain is the source of the lightest wines."
- id: northern-italy-q11
  level: L2
  topic: regional-grapes
  stem: "What does Classico add to the name Valpolicella?"
  answer: "The grapes grew in the historic zone"
  distractors: ["The wine was aged for longer in cask", "The grapes were dried before crushing", "The wine is from a single variety"]
  explanation: "Classico names the original, hilly area. Longer ageing is shown by Riserva."
- id: northern-italy-q12
  level: L2
  topic: principal-grapes
  stem: "Why is most Veneto Pinot Grigio inexpensive?"
  answer: "Fertile, flat land gives large crops"
  distractors: ["It is blended from several vintages", "It is made from the last pressings", "Old barrels cost less than new ones"]
  explanation: "High yields on the plain spread costs over many bottles. The wine is made in steel, so barrels play no part."
- id: northern-italy-q13
  level: L3
  topic: regional-grapes
  stem: "A Langhe grower has a cool slope where late grapes struggle. Which variety suits it?"
  answer: "Dolcetto"
  distractors: ["Nebbiolo", "Barbera", "Corvina"]
  explanation: "Dolcetto ripens first of Piedmont's three main black grapes. Barbera is later, and Nebbiolo the latest."
- id: northern-italy-q14
  level: L3
  topic: regional-grapes
  stem: "A customer wants to taste Nebbiolo tonight at a modest price. Which is the best choice?"
  answer: "A young Langhe Nebbiolo"
  distractors: ["A young Barolo from Serralunga", "A Barbaresco Riserva", "A mature Dogliani"]
  explanation: "Langhe Nebbiolo is made for early drinking. Dogliani is affordable, but its grape is Dolcetto."
- id: northern-italy-q15
  level: L3
  topic: regional-grapes
  stem: "What is the least time that Barolo must spend in wood?"
  answer: "18 months"
  distractors: ["9 months", "26 months", "38 months"]
  explanation: "Eighteen of its 38 months must be in wood. Nine months is the rule for Barbaresco."
- id: northern-italy-q16
  level: L3
  topic: regional-grapes
  stem: "A young Barolo smells of vanilla and toast. What does this suggest about its making?"
  answer: "New barriques"
  distractors: ["Large, old botti", "Dried grapes", "A very long maceration"]
  explanation: "Small new barrels give these flavours and mark the modern school. Old botti add almost none."
- id: northern-italy-q17
  level: L3
  topic: regional-grapes
  stem: "Why is Barbaresco often approachable sooner than Barolo?"
  answer: "Its lower sites ripen Nebbiolo earlier"
  distractors: ["It may be softened with some Barbera", "Its grapes are dried before fermenting", "It is made without any time in wood"]
  explanation: "Slightly warmer sites near the Tanaro give gentler tannin. Like Barolo, it must be entirely Nebbiolo."
- id: northern-italy-q18
  level: L3
  topic: regional-grapes
  stem: "A Piedmont red is deep purple, with black plum fruit, moderate acidity and noticeable tannin. What is it?"
  answer: "Dolcetto d'Alba"
  distractors: ["Barbera d'Asti", "Gattinara", "Barbaresco"]
  explanation: "Dolcetto has deep colour and less acid than its neighbours. Barbera can be as dark, but is sharper and less tannic."
- id: northern-italy-q19
  level: L3
  topic: regional-grapes
  stem: "A guest finds Valpolicella too light and Amarone too heavy. What should you offer?"
  answer: "Ripasso"
  distractors: ["Recioto", "Bardolino", "Chiaretto"]
  explanation: "Refermenting on Amarone skins gives a wine between the two. Bardolino is as light as basic Valpolicella, or lighter."
- id: northern-italy-q20
  level: L3
  topic: regional-grapes
  stem: "Which bunches should a picker choose for Amarone?"
  answer: "Loose, healthy ones with good acidity"
  distractors: ["Tight, heavy ones with thin skins", "Overripe ones with split berries", "Shaded ones that are not yet coloured"]
  explanation: "They must survive months of drying and still give a fresh wine. Tight or split bunches would rot."
- id: northern-italy-q21
  level: L3
  topic: regional-grapes
  stem: "Warm, humid weather sets in while grapes are drying for Amarone. What is the chief danger?"
  answer: "Grey rot"
  distractors: ["Loss of sugar", "Drying too fast", "Excess tannin"]
  explanation: "Damp air lets mould spread through the loft, so ventilation is vital. Humidity slows drying rather than hastening it."
- id: northern-italy-q22
  level: L3
  topic: regional-grapes
  stem: "Why is Soave Classico usually better than wine from the Soave plain?"
  answer: "Its hills give smaller, slower-ripening crops"
  distractors: ["Its grapes must all be dried for a month before pressing", "It must mature for two years in new oak barrels", "It is made mainly from Cortese, not from Garganega"]
  explanation: "The hills restrain a vigorous grape and preserve its acidity. Drying is required only for Recioto."
- id: northern-italy-q23
  level: L3
  topic: principal-grapes
  stem: "What chiefly gives Alto Adige Pinot Grigio its combination of ripeness and acidity?"
  answer: "Warm days and cold nights"
  distractors: ["Mild breezes from the Adriatic", "Frequent cloud and summer rain", "Autumn fog from the Po valley"]
  explanation: "Sunny Alpine valleys cool sharply after dark. The Adriatic influences Friuli, not landlocked Alto Adige."
- id: northern-italy-q24
  level: L3
  topic: principal-grapes
  stem: "A supermarket wants a large volume of simple, inexpensive Pinot Grigio. Which appellation is the likeliest source?"
  answer: "Friuli Grave"
  distractors: ["Collio", "Colli Orientali", "Alto Adige"]
  explanation: "Friuli Grave lies on the plain, where crops are large. Collio and Colli Orientali are in the same region, but are hill zones with lower yields and higher prices."
- id: northern-italy-q25
  level: L3
  topic: regional-grapes
  stem: "A customer wants a dark, tannic red from Alto Adige. Which grape should you look for?"
  answer: "Lagrein"
  distractors: ["Schiava", "Corvina", "Pinot Nero"]
  explanation: "Lagrein is the region's deeply coloured speciality. Schiava grows beside it but gives pale, light wine."
- id: northern-italy-q26
  level: L3
  topic: regional-grapes
  stem: "Which of these appellations grows Nebbiolo outside the Langhe?"
  answer: "Gattinara"
  distractors: ["Nizza", "Dogliani", "Collio"]
  explanation: "Gattinara lies near the Alps in northern Piedmont. Nizza is also outside the Langhe, but is for Barbera."
- id: northern-italy-q27
  level: L3
  topic: regional-grapes
  stem: "Why might a Nizza producer mature Barbera in barriques?"
  answer: "To add spice and tannin"
  distractors: ["To raise its low acidity", "To soften its very high tannin", "To lighten its deep colour"]
  explanation: "Barbera has little tannin of its own, and oak supplies some. Its acidity is naturally high."
- id: northern-italy-q28
  level: L3
  topic: regional-grapes
  stem: "What does the name Cannubi tell you on a Barolo label?"
  answer: "The site where the grapes grew"
  distractors: ["The wine's official quality rank", "The length of ageing in cask", "The clone of Nebbiolo used"]
  explanation: "Cannubi is a delimited site, or MGA. Unlike Burgundy's crus, these names are not ranked."
- id: northern-italy-q29
  level: L3
  topic: regional-grapes
  stem: "A Friuli Ribolla Gialla is amber and noticeably tannic. What explains this?"
  answer: "Fermentation on the skins"
  distractors: ["Noble rot in the vineyard", "Blending with a black grape", "Full malolactic conversion"]
  explanation: "Skins give colour and tannin to white wine as they do to red. Noble rot deepens colour but adds no tannin."
- id: northern-italy-q30
  level: DIP
  topic: regional-grapes
  stem: "A Valpolicella producer has plenty of basic wine and wants to make more Ripasso. What sets the legal limit?"
  answer: "Its output of Amarone and Recioto"
  distractors: ["Its area of Classico vineyards", "Its capacity in oak casks", "The age of its Corvina vines"]
  explanation: "The volume of Ripasso is tied to that of the dried-grape wines whose skins it uses. It may come from anywhere in Valpolicella, not only the Classico zone."
- id: northern-italy-q31
  level: DIP
  topic: regional-grapes
  stem: "Why is Dolcetto losing ground in the Langhe?"
  answer: "Nebbiolo earns more from the same land"
  distractors: ["It no longer ripens in the warmer seasons", "It must be aged for longer than Barolo", "Its appellations have been abolished"]
  explanation: "Nebbiolo sells for much more and now ripens on cooler slopes. Dolcetto's quick release is in fact its commercial advantage."
- id: northern-italy-q32
  level: DIP
  topic: regional-grapes
  stem: "Why does Valpolicella's consortium limit the share of the crop that may be dried?"
  answer: "To protect Amarone's price from oversupply"
  distractors: ["To keep Amarone's alcohol below 14%", "To reserve more fruit for Bardolino", "To shorten the time that Amarone must age"]
  explanation: "Too much Amarone would cheapen the name. Fourteen per cent is the wine's minimum alcohol, not a ceiling."
