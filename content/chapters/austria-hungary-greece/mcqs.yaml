- id: austria-hungary-greece-q01
  level: L2
  topic: regional-grapes
  stem: "Which grape is the basis of Tokaji Aszú?"
  answer: "Furmint"
  distractors: ["Sémillon", "Riesling", "Grüner Veltliner"]
  explanation: "Furmint takes noble rot readily and keeps high acidity. Sémillon plays that part in Sauternes."
- id: austria-hungary-greece-q02
  level: L2
  topic: regional-grapes
  stem: "A guest who loves Sauternes wants to try something similar. Which wine should you offer?"
  answer: "Tokaji Aszú"
  distractors: ["Wachau Riesling", "Dry Furmint", "Santorini Assyrtiko"]
  explanation: "Both are sweet wines made with noble rot. Dry Furmint shares the grape of Aszú, but not its sweetness."
- id: austria-hungary-greece-q03
  level: L2
  topic: regional-grapes
  stem: "Two bottles of Tokaji Aszú are marked 5 and 6 puttonyos. What should you expect of the second?"
  answer: "More sugar"
  distractors: ["More years in oak", "More alcohol", "Older vines"]
  explanation: "Puttonyos indicates sweetness. It is not a statement of age."
- id: austria-hungary-greece-q04
  level: L2
  topic: regional-grapes
  stem: "Which description fits Tokaji Aszú?"
  answer: "Sweet, with high acidity and marmalade flavours"
  distractors: ["Sweet, with low acidity and fresh grape flavours", "Dry, with high acidity and white pepper", "Sweet, fortified and tasting of raisins"]
  explanation: "Noble rot gives marmalade and honey, and Furmint supplies the acidity. No spirit is added."
- id: austria-hungary-greece-q05
  level: L2
  topic: regional-grapes
  stem: "A dry Austrian white tastes of green apple, citrus and white pepper. Which grape is likeliest?"
  answer: "Grüner Veltliner"
  distractors: ["Gewurztraminer", "Riesling", "Pinot Blanc"]
  explanation: "White pepper is the mark of Grüner Veltliner. Austrian Riesling is also dry and fresh, but is not peppery."
- id: austria-hungary-greece-q06
  level: L2
  topic: principal-grapes
  stem: "How does Wachau Riesling usually compare with classic Mosel Riesling?"
  answer: "Drier, with more alcohol"
  distractors: ["Sweeter, with less alcohol", "Drier, with strong oak flavour", "Sweeter, with lower acidity"]
  explanation: "Austrian Riesling is riper and fermented dry. Neither region looks for the flavour of new oak."
- id: austria-hungary-greece-q07
  level: L2
  topic: principal-grapes
  stem: "Which Austrian region is famous for Riesling from terraces above the Danube?"
  answer: "Wachau"
  distractors: ["Burgenland", "Rust", "Weinviertel"]
  explanation: "The Wachau's steep terraces catch the sun. Burgenland is better known for red and sweet wines."
- id: austria-hungary-greece-q08
  level: L2
  topic: regional-grapes
  stem: "A diner wants a dry Greek white with high acidity for grilled fish. Which fits?"
  answer: "Santorini"
  distractors: ["Nemea", "Naoussa", "Rapsani"]
  explanation: "Santorini's Assyrtiko stays sharp despite the heat. The other three are appellations for red wine."
- id: austria-hungary-greece-q09
  level: L2
  topic: regional-grapes
  stem: "Which weather does a Tokaj grower hope for in order to make Aszú?"
  answer: "Misty autumn mornings"
  distractors: ["Hard frost in December", "Heavy rain at harvest", "A cool, cloudy summer"]
  explanation: "Mist encourages noble rot. Frost concentrates grapes for ice wine, which is a different style."
- id: austria-hungary-greece-q10
  level: L2
  topic: regional-grapes
  stem: "A customer finds Naoussa too sharp and asks for a smoother, fruitier Greek red. Which grape should you look for?"
  answer: "Agiorgitiko"
  distractors: ["Xinomavro", "Assyrtiko", "Moschofilero"]
  explanation: "Agiorgitiko, the grape of Nemea, is softer and fruitier. Xinomavro is the grape of Naoussa itself, and the other two make white wine."
- id: austria-hungary-greece-q11
  level: L2
  topic: regional-grapes
  stem: "What does the word aszú describe?"
  answer: "Nobly rotten, dried berries"
  distractors: ["Barrels of Hungarian oak", "Cellars cut into the hillside", "Grapes frozen on the vine"]
  explanation: "These berries are picked singly and soaked to sweeten the wine. The wine is matured in oak, but the word refers to the fruit."
- id: austria-hungary-greece-q12
  level: L2
  topic: regional-grapes
  stem: "Which pair of black grapes is typical of Burgenland?"
  answer: "Blaufränkisch and Zweigelt"
  distractors: ["Xinomavro and Agiorgitiko", "Dornfelder and Trollinger", "Lagrein and Schiava"]
  explanation: "Both are Austrian specialities. Xinomavro and Agiorgitiko are the leading black grapes of Greece."
- id: austria-hungary-greece-q13
  level: L3
  topic: regional-grapes
  stem: "A guest wants the fullest style of dry Wachau Grüner Veltliner. Which term should you look for?"
  answer: "Smaragd"
  distractors: ["Federspiel", "Steinfeder", "Ausbruch"]
  explanation: "Smaragd is the ripest of the Wachau's three dry categories. Ausbruch is richer still, but is a sweet wine from Rust."
- id: austria-hungary-greece-q14
  level: L3
  topic: regional-grapes
  stem: "A Weinviertel grower makes a Zweigelt of Qualitätswein standard. Which origin goes on the label?"
  answer: "Niederösterreich"
  distractors: ["Weinviertel DAC", "Burgenland", "Kamptal DAC"]
  explanation: "Weinviertel DAC is reserved for Grüner Veltliner, so other wines take the name of the state."
- id: austria-hungary-greece-q15
  level: L3
  topic: principal-grapes
  stem: "A Wachau estate has a high terrace with thin, dry, stony soil. Which grape suits it best?"
  answer: "Riesling"
  distractors: ["Grüner Veltliner", "Welschriesling", "Blaufränkisch"]
  explanation: "Riesling tolerates dry, poor ground. Grüner Veltliner needs the moisture of the loess lower down."
- id: austria-hungary-greece-q16
  level: L3
  topic: regional-grapes
  stem: "What makes noble rot so dependable in part of Burgenland?"
  answer: "A wide, shallow lake"
  distractors: ["A fast Alpine river", "Steep slate terraces", "Dry winds from the east"]
  explanation: "The Neusiedlersee gives autumn mists nearly every year. Dry wind would discourage the fungus."
- id: austria-hungary-greece-q17
  level: L3
  topic: regional-grapes
  stem: "An Austrian red from a late-ripening grape has high acidity, firm tannin and peppery fruit. Which grape is likeliest?"
  answer: "Blaufränkisch"
  distractors: ["Zweigelt", "Sankt Laurent", "Pinot Noir"]
  explanation: "Blaufränkisch is the most structured of Austria's black grapes. Its offspring Zweigelt has softer tannin."
- id: austria-hungary-greece-q18
  level: L3
  topic: regional-grapes
  stem: "Which thin-skinned grape is widely used for sweet wine around the Neusiedlersee?"
  answer: "Welschriesling"
  distractors: ["Grüner Veltliner", "Riesling", "Sauvignon Blanc"]
  explanation: "Welschriesling takes noble rot easily and keeps its acidity. Riesling is an unrelated grape, grown in Austria chiefly for dry wine near the Danube."
- id: austria-hungary-greece-q19
  level: L3
  topic: regional-grapes
  stem: "A Tokaji has 3% alcohol and over 450 grams of sugar a litre. What is it?"
  answer: "Eszencia"
  distractors: ["Aszú 6 puttonyos", "Édes Szamorodni", "Late harvest"]
  explanation: "Only the free-run syrup of aszú berries is this rich. Six puttonyos starts at 150 grams."
- id: austria-hungary-greece-q20
  level: L3
  topic: regional-grapes
  stem: "A Tokaj estate presses whole bunches, partly affected by noble rot, without separating the berries. Which traditional style is it making?"
  answer: "Szamorodni"
  distractors: ["Aszú", "Eszencia", "Bikavér"]
  explanation: "Szamorodni uses bunches as they come. Aszú requires the rotten berries to be picked separately and soaked."
- id: austria-hungary-greece-q21
  level: L3
  topic: regional-grapes
  stem: "What is the least residual sugar that a newly made Tokaji Aszú may have?"
  answer: "120 grams a litre"
  distractors: ["60 grams a litre", "150 grams a litre", "450 grams a litre"]
  explanation: "The minimum matches five puttonyos. The figure of 150 applies to six puttonyos, and 450 to Eszencia."
- id: austria-hungary-greece-q22
  level: L3
  topic: regional-grapes
  stem: "Which grape is known in Tokaj as Sárga Muskotály?"
  answer: "Muscat Blanc à Petits Grains"
  distractors: ["Muscat of Alexandria", "Muscadelle", "Melon de Bourgogne"]
  explanation: "It is the small-berried Muscat, used for its scent. Muscadelle is an unrelated grape from Bordeaux."
- id: austria-hungary-greece-q23
  level: L3
  topic: regional-grapes
  stem: "Which hazard is Santorini's basket training chiefly designed to counter?"
  answer: "Wind"
  distractors: ["Frost", "Mildew", "Phylloxera"]
  explanation: "The low coil shelters the grapes from gales. Phylloxera is kept away by the soil, not by the training."
- id: austria-hungary-greece-q24
  level: L3
  topic: regional-grapes
  stem: "A mature Greek red is pale garnet, with high acidity, high tannin and a scent of dried tomato. Where is it from?"
  answer: "Naoussa"
  distractors: ["Nemea", "Mantinia", "Santorini"]
  explanation: "These are the marks of Xinomavro. Nemea's Agiorgitiko is deeper in colour and smoother."
- id: austria-hungary-greece-q25
  level: L3
  topic: regional-grapes
  stem: "A producer in Nemea wants Agiorgitiko for a crisp rosé. Which fruit is most suitable?"
  answer: "That from the highest vineyards"
  distractors: ["That from the valley floor", "That left to dry in the sun", "That picked last of all"]
  explanation: "Cool, high sites keep the most acidity. The valley floor gives soft, jammy fruit."
- id: austria-hungary-greece-q26
  level: L3
  topic: regional-grapes
  stem: "What gives Santorini's Vinsanto its raisin and caramel flavours?"
  answer: "Sun-drying and long ageing in oak"
  distractors: ["Noble rot and early bottling", "Freezing and cool fermentation", "Pine resin and time on the yeast lees"]
  explanation: "Drying concentrates the grapes, and years in cask oxidise the wine. The island is too dry for noble rot."
- id: austria-hungary-greece-q27
  level: L3
  topic: regional-grapes
  stem: "A customer likes light, floral whites. Which Greek wine should you suggest?"
  answer: "Moschofilero from Mantinia"
  distractors: ["Assyrtiko from Santorini", "Agiorgitiko from Nemea", "Retsina made from Savatiano"]
  explanation: "Moschofilero from a cool plateau is delicate and scented. Santorini is powerful and smoky rather than floral."
- id: austria-hungary-greece-q28
  level: L3
  topic: principal-grapes
  stem: "Which Austrian region should a buyer visit for Sauvignon Blanc?"
  answer: "Steiermark"
  distractors: ["Wachau", "Mittelburgenland", "Weinviertel"]
  explanation: "The southern hills of Steiermark specialise in it. The Weinviertel is known for Grüner Veltliner."
- id: austria-hungary-greece-q29
  level: L3
  topic: regional-grapes
  stem: "Why does ripe Kamptal Grüner Veltliner keep fresh acidity?"
  answer: "Cool northern air lowers night temperatures"
  distractors: ["Warm Pannonian air speeds up ripening", "Alpine altitude delays the harvest", "Lake mists shade the vines all summer"]
  explanation: "Cool nights slow the loss of acid. Pannonian warmth supplies the ripeness, not the freshness."
- id: austria-hungary-greece-q30
  level: DIP
  topic: regional-grapes
  stem: "A new Tokaj estate needs steady early income. Which wine should it emphasise?"
  answer: "Dry Furmint"
  distractors: ["Six-puttonyos Aszú", "Tokaji Eszencia", "Dry Szamorodni"]
  explanation: "It needs no noble rot and can be sold within a year or so. Aszú earns more a bottle, but is uncertain and slow to release."
- id: austria-hungary-greece-q31
  level: DIP
  topic: regional-grapes
  stem: "Which strategy rebuilt Austria's exports after 1985?"
  answer: "Strict controls and dry wines of stated origin"
  distractors: ["Low prices for sweet wine shipped in bulk", "Replanting with international grape varieties", "Merging family estates into a few national brands"]
  explanation: "Austria moved upmarket, led by its own Grüner Veltliner. Cheap, sweet bulk wine was the trade that the scandal destroyed."
- id: austria-hungary-greece-q32
  level: DIP
  topic: regional-grapes
  stem: "Why have prices for Santorini's grapes risen so steeply?"
  answer: "Demand has grown while crops have shrunk"
  distractors: ["Phylloxera has forced costly replanting", "The law now demands ageing in new oak", "Growers have had to install frost protection"]
  explanation: "Drought and pressure from tourism limit supply just as the wine has become famous. The island remains free of phylloxera."
