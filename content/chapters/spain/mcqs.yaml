- id: spain-q01
  level: L2
  topic: regional-grapes
  stem: "Which term shows the longest ageing on a Spanish red?"
  answer: "Gran Reserva"
  distractors: ["Reserva", "Crianza", "Joven"]
  explanation: "Gran Reserva has the most time in barrel and bottle. Reserva is the step below."
- id: spain-q02
  level: L2
  topic: regional-grapes
  stem: "A guest wants a fruity Rioja with as little oak flavour as possible. Which should you choose?"
  answer: "Joven"
  distractors: ["Crianza", "Reserva", "Gran Reserva"]
  explanation: "Joven wines have little or no time in oak. Even a Crianza has been in barrel long enough to taste of vanilla."
- id: spain-q03
  level: L2
  topic: regional-grapes
  stem: "A Spanish red tastes of dried fruit, leather, mushroom and vanilla. What is it most likely to be?"
  answer: "Rioja Gran Reserva"
  distractors: ["Rioja Joven", "Ribera del Duero Joven", "Catalunya Merlot"]
  explanation: "These flavours come from years in barrel and bottle. A Joven from the same region would taste of fresh fruit."
- id: spain-q04
  level: L2
  topic: regional-grapes
  stem: "Which region is known for dark, full-bodied Tempranillo from a high plateau?"
  answer: "Ribera del Duero"
  distractors: ["Rías Baixas", "Priorat", "Navarra"]
  explanation: "Ribera del Duero lies high on the Meseta. Priorat is as powerful, but is built on Garnacha."
- id: spain-q05
  level: L2
  topic: regional-grapes
  stem: "A diner wants a crisp, unoaked Spanish white with shellfish. Which fits?"
  answer: "Rías Baixas"
  distractors: ["Priorat", "Ribera del Duero", "Rioja Reserva"]
  explanation: "Albariño from the Atlantic coast is dry and high in acidity. A Reserva, even a white one, has been aged in oak."
- id: spain-q06
  level: L2
  topic: regional-grapes
  stem: "Which grape is the mainstay of red Priorat?"
  answer: "Garnacha"
  distractors: ["Tempranillo", "Monastrell", "Mencía"]
  explanation: "Old Garnacha vines give Priorat its power. Tempranillo leads in Rioja and Ribera del Duero."
- id: spain-q07
  level: L2
  topic: regional-grapes
  stem: "What is the likely source of a coconut aroma in Rioja?"
  answer: "American oak"
  distractors: ["Ripe Garnacha", "Long bottle age", "Cool fermentation"]
  explanation: "American oak gives coconut and vanilla. Bottle age brings leather and mushroom instead."
- id: spain-q08
  level: L2
  topic: regional-grapes
  stem: "Which influence shapes the climate of Rías Baixas?"
  answer: "The Atlantic"
  distractors: ["The Mediterranean", "The high Meseta", "The Pyrenees"]
  explanation: "The ocean keeps the north-west mild and damp. The Mediterranean warms the opposite coast."
- id: spain-q09
  level: L2
  topic: regional-grapes
  stem: "A bar wants a dry, fruity Spanish rosado made from Garnacha. Which region is best known for it?"
  answer: "Navarra"
  distractors: ["Rías Baixas", "Ribera del Duero", "Priorat"]
  explanation: "Garnacha rosé is Navarra's speciality. Priorat grows the same grape, but for powerful, expensive reds."
- id: spain-q10
  level: L2
  topic: principal-grapes
  stem: "A buyer wants an affordable Spanish Cabernet Sauvignon or Chardonnay. Which appellation is the likeliest source?"
  answer: "Catalunya"
  distractors: ["Rías Baixas", "Priorat", "Ribera del Duero"]
  explanation: "The broad Catalunya appellation grows many international grapes. Priorat has some Cabernet, but its wines are expensive."
- id: spain-q11
  level: L2
  topic: regional-grapes
  stem: "Why does a Rioja producer choose its most concentrated wine for Gran Reserva?"
  answer: "A lighter wine would fade with long ageing"
  distractors: ["The term demands higher alcohol", "Concentrated wine needs less time in oak", "A lighter wine would become too tannic"]
  explanation: "Only concentrated fruit lasts through years in barrel and bottle. Ageing softens tannin rather than increasing it."
- id: spain-q12
  level: L2
  topic: regional-grapes
  stem: "What chiefly makes Priorat expensive?"
  answer: "Tiny crops from steep slopes"
  distractors: ["Drying the grapes after harvest", "Losses to constant rain and rot", "Compulsory ageing for ten years"]
  explanation: "Old vines on stony hillsides give very little wine. The concentration arises on the vine, not in a drying room."
- id: spain-q13
  level: L3
  topic: regional-grapes
  stem: "A red Rioja has had 12 months in barrel and 12 in bottle. What is the highest term that it may carry?"
  answer: "Crianza"
  distractors: ["Reserva", "Gran Reserva", "Joven"]
  explanation: "It meets Crianza's 24 months with a year in oak. Reserva needs the same time in oak, but 36 months in all."
- id: spain-q14
  level: L3
  topic: regional-grapes
  stem: "How do Rioja's rules for red Gran Reserva differ from Spain's national minimum?"
  answer: "They require more time in oak"
  distractors: ["They require more time in total", "They require American oak", "They require pure Tempranillo"]
  explanation: "Rioja asks for 24 months in barrel instead of 18. The total is 60 months in both cases."
- id: spain-q15
  level: L3
  topic: regional-grapes
  stem: "A Rioja bodega needs ripe Garnacha for its blend. Where is it most likely to buy?"
  answer: "Rioja Oriental"
  distractors: ["Rioja Alavesa", "Rioja Alta", "Campo de Borja"]
  explanation: "The eastern zone is Rioja's hottest and driest. Campo de Borja grows Garnacha too, but lies outside the appellation."
- id: spain-q16
  level: L3
  topic: regional-grapes
  stem: "In a hot year a Rioja blend lacks acidity and perfume. Which grape would help most?"
  answer: "Graciano"
  distractors: ["Garnacha", "Monastrell", "Tempranillo"]
  explanation: "Graciano keeps its acid and is strongly scented. Garnacha would add alcohol and body instead."
- id: spain-q17
  level: L3
  topic: regional-grapes
  stem: "A Rioja is deep in colour and firm, with ripe black fruit and toast. How was it probably made?"
  answer: "With long extraction and new French oak"
  distractors: ["With many years in used American oak", "By semi-carbonic maceration in concrete", "By direct pressing and ageing in steel"]
  explanation: "This is the modern style. Long ageing in used American barrels gives a paler, softer and more savoury wine."
- id: spain-q18
  level: L3
  topic: regional-grapes
  stem: "A customer likes Priorat but wants a similar blend for less. Which appellation should you suggest?"
  answer: "Montsant"
  distractors: ["Bierzo", "Toro", "Valdepeñas"]
  explanation: "Montsant surrounds Priorat and uses the same grapes. Bierzo has slate too, but lies far to the west and grows Mencía."
- id: spain-q19
  level: L3
  topic: regional-grapes
  stem: "Which soil is typical of Priorat?"
  answer: "Slate"
  distractors: ["Chalk", "Granite sand", "Alluvial clay"]
  explanation: "Llicorella is a poor, broken slate. Granite is the soil of Rías Baixas."
- id: spain-q20
  level: L3
  topic: regional-grapes
  stem: "A grower in hot, arid Jumilla wants a black grape suited to the site. Which is best?"
  answer: "Monastrell"
  distractors: ["Mencía", "Tempranillo", "Merlot"]
  explanation: "Monastrell needs great heat and copes with dry ground. Tempranillo ripens early and loses its acidity in such heat."
- id: spain-q21
  level: L3
  topic: regional-grapes
  stem: "A Pinot Noir drinker wants a fragrant Spanish red with fresh acidity. Which is the best suggestion?"
  answer: "Bierzo"
  distractors: ["Toro", "Jumilla", "Priorat"]
  explanation: "Mencía in Bierzo gives perfume and red fruit. Toro is in the same part of Spain but is massive and tannic."
- id: spain-q22
  level: L3
  topic: regional-grapes
  stem: "Why do Rueda's winemakers protect Verdejo juice from air?"
  answer: "It oxidises easily and loses its fruit"
  distractors: ["It would otherwise become too tannic", "It has too little sugar to ferment", "Air would raise its acidity too far"]
  explanation: "Careful handling keeps its melon and fennel aromas. Tannin comes from skins, not from air."
- id: spain-q23
  level: L3
  topic: regional-grapes
  stem: "What is the main purpose of pergolas in Rías Baixas?"
  answer: "To reduce fungal disease"
  distractors: ["To conserve scarce water", "To allow machine harvesting", "To gain heat from the soil"]
  explanation: "Raised canopies let air dry the bunches in a wet climate. Saving water is the aim of bush vines in the interior."
- id: spain-q24
  level: L3
  topic: regional-grapes
  stem: "Which hazard follows from Ribera del Duero's altitude?"
  answer: "Frost in spring and autumn"
  distractors: ["Salt carried on sea winds", "Constant summer humidity", "Lack of winter dormancy"]
  explanation: "High, continental vineyards have a short frost-free season. Mountains cut the region off from damp sea air."
- id: spain-q25
  level: L3
  topic: regional-grapes
  stem: "Why does Spain usually make less wine than Italy from a larger vineyard?"
  answer: "Drought keeps yields low"
  distractors: ["Most of its grapes are eaten fresh", "Rot destroys much of each crop", "Irrigation is banned by law"]
  explanation: "Dry land supports few vines and small crops. Irrigation is legal, and has raised yields where it is available."
- id: spain-q26
  level: L3
  topic: regional-grapes
  stem: "Which Duero appellation is known mainly for white wine?"
  answer: "Rueda"
  distractors: ["Toro", "Ribera del Duero", "Cigales"]
  explanation: "Rueda grows Verdejo and Sauvignon Blanc. Its neighbours Toro and Ribera del Duero are known for Tempranillo."
- id: spain-q27
  level: L3
  topic: regional-grapes
  stem: "What happens to much of La Mancha's Airén?"
  answer: "It is distilled for brandy"
  distractors: ["It is dried for sweet wine", "It is blended into Rioja", "It is aged as Gran Reserva"]
  explanation: "The grape is neutral and plentiful, which suits distillation. Rioja must come from its own region."
- id: spain-q28
  level: L3
  topic: regional-grapes
  stem: "A shop wants good-value Garnacha from old vines. Which appellation should it try?"
  answer: "Campo de Borja"
  distractors: ["Valdeorras", "Valdepeñas", "Yecla"]
  explanation: "Campo de Borja, in Aragón, specialises in Garnacha. Yecla is also good value, but grows Monastrell."
- id: spain-q29
  level: L3
  topic: regional-grapes
  stem: "What does Vino de Pago signify?"
  answer: "A single estate with its own appellation"
  distractors: ["A wine from a broad area with freer rules", "A wine sold without any ageing in oak", "A blend from several different appellations"]
  explanation: "The category recognises individual estates. The broad, freer category is Vino de la Tierra."
- id: spain-q30
  level: DIP
  topic: regional-grapes
  stem: "A costly Rioja spends 20 months in large foudres. Why is it not labelled Crianza?"
  answer: "The term requires barrels of about 225 litres"
  distractors: ["The term is limited to wines below a set price", "The term requires the use of American oak", "The term allows no more than a year in wood"]
  explanation: "Rioja specifies the size of the vessel. Its ageing periods are minimums, and the origin of the oak is free."
- id: spain-q31
  level: DIP
  topic: regional-grapes
  stem: "Which condition must a Rioja Viñedo Singular meet?"
  answer: "Vines at least 35 years old"
  distractors: ["Five years of ageing before sale", "A site within Rioja Alavesa", "Tempranillo as its only grape"]
  explanation: "The category rests on old vines, hand picking and low yields. Five years of ageing defines Gran Reserva, a separate scheme."
- id: spain-q32
  level: DIP
  topic: regional-grapes
  stem: "What is the chief financial burden of the traditional Rioja bodega's model?"
  answer: "Capital tied up in barrels and stock"
  distractors: ["Owning all the vineyards that it uses", "Replacing every barrel each year", "Bottling many tiny single-site lots"]
  explanation: "Years of ageing delay income. Such houses buy much of their fruit and keep their barrels for many years."
