- id: advanced-production-q01
  level: DIP
  topic: winemaking
  stem: "Two wines each have 25 mg/L of free sulphur dioxide. One is at pH 3.1 and the other at pH 3.8. Which is at more risk from microbes, and why?"
  answer: "The pH 3.8 wine, as less is in molecular form"
  distractors: ["The pH 3.1 wine, as less is in molecular form", "The pH 3.8 wine, as it has more acid", "Neither, as their free levels match"]
  explanation: "The active molecular share falls steeply as pH rises. Equal free levels therefore do not give equal protection."
- id: advanced-production-q02
  level: DIP
  topic: winemaking
  stem: "A winery adds a large dose of diammonium phosphate to every must without measuring its nitrogen. What is the risk?"
  answer: "The surplus will feed spoilage organisms"
  distractors: ["The yeast will leave glucose unfermented", "Tartrates will crystallise in the bottle", "Laccase will brown the finished wine"]
  explanation: "Nitrogen that the yeast does not use remains as food for other microbes. Laccase comes from grey rot, not from nutrients."
- id: advanced-production-q03
  level: DIP
  topic: winemaking
  stem: "Which sugar predominates in a wine whose fermentation has stuck, and why?"
  answer: "Fructose, as yeast uses it more slowly"
  distractors: ["Glucose, as yeast leaves it until the last", "Sucrose, as yeast is unable to split it", "Glucose, as ripe grapes hold far more of it"]
  explanation: "Grapes hold about equal glucose and fructose, but yeast uses glucose faster. Any added sucrose is quickly split into those two."
- id: advanced-production-q04
  level: DIP
  topic: vineyard
  stem: "What is the intended result of regulated deficit irrigation on black grapes?"
  answer: "Smaller berries and less shoot growth"
  distractors: ["Larger berries and a much denser canopy", "More bunches on each shoot", "Later budburst in spring"]
  explanation: "Mild stress after fruit set checks shoots and berry size, raising the share of skin. It tends to lower the yield."
- id: advanced-production-q05
  level: DIP
  topic: winemaking
  stem: "Why do nobly rotten wines need unusually large additions of sulphur dioxide?"
  answer: "They are rich in compounds that bind it"
  distractors: ["Their tannins destroy it quickly", "Their alcohol drives it off", "Their acidity inactivates it"]
  explanation: "Much of each addition becomes bound and stops protecting the wine. High acidity actually makes the free portion more effective."
- id: advanced-production-q06
  level: DIP
  topic: winemaking
  stem: "A winemaker wants malolactic conversion in a Chardonnay with as little butter as possible. Which plan fits?"
  answer: "Add the bacteria with the yeast"
  distractors: ["Add the bacteria after racking off the lees", "Sulphite the moment it ends", "Filter out the yeast first"]
  explanation: "Active yeast breaks down diacetyl as it forms. Removing the lees and sulphiting promptly preserves the buttery flavour."
- id: advanced-production-q07
  level: DIP
  topic: winemaking
  stem: "Black grapes arrive with a good deal of grey rot. Which treatment best prevents the wine from browning?"
  answer: "Heating the must"
  distractors: ["A long cold soak", "Extended maceration", "Micro-oxygenation"]
  explanation: "High heat destroys laccase, the rot's oxidising enzyme. A cold soak would give the enzyme more time to act."
- id: advanced-production-q08
  level: DIP
  topic: winemaking
  stem: "For which wine is hyperoxidation of the juice least suitable?"
  answer: "A pungent Sauvignon Blanc"
  distractors: ["A neutral Trebbiano", "An inexpensive, unoaked Chardonnay", "A plain Airén"]
  explanation: "Oxygen destroys the thiols on which Sauvignon Blanc's aroma depends. Neutral grapes have little aroma to lose."
- id: advanced-production-q09
  level: DIP
  topic: winemaking
  stem: "Why does the colour of a thermovinified red tend to fade early?"
  answer: "There is too little tannin to stabilise the pigment"
  distractors: ["Heat extracts very little pigment from skins", "The method leaves too much laccase", "The wine's pH is unusually low"]
  explanation: "Heat releases plenty of anthocyanin, but early pressing leaves little tannin to fix it. High heat destroys laccase."
- id: advanced-production-q10
  level: DIP
  topic: winemaking
  stem: "What does micro-oxygenation chiefly do for a young red in tank?"
  answer: "It fixes colour and softens tannin"
  distractors: ["It adds flavours of vanilla and toast", "It lowers the alcohol", "It suppresses spoilage yeasts"]
  explanation: "Small doses of oxygen help pigments and tannins to combine. Oak flavour has to come from wood, and excess oxygen encourages spoilage."
- id: advanced-production-q11
  level: DIP
  topic: winemaking
  stem: "Which technique can both concentrate a must and lower the alcohol of a wine?"
  answer: "Reverse osmosis"
  distractors: ["Cross-flow clarification", "Cold stabilisation", "Thermovinification"]
  explanation: "Its membrane passes water from must, or water and alcohol from wine. Cross-flow clarification removes particles and leaves the strength unchanged."
- id: advanced-production-q12
  level: DIP
  topic: winemaking
  stem: "A medium-sweet wine smells of geranium leaves. What happened?"
  answer: "Bacteria attacked sorbic acid"
  distractors: ["Yeast ran short of nitrogen in the vat", "Copper was overused", "Cellulose gum broke down"]
  explanation: "Lactic acid bacteria convert sorbic acid into a geranium-scented compound. A lack of nitrogen gives a smell of bad eggs."
- id: advanced-production-q13
  level: DIP
  topic: winemaking
  stem: "Why is metatartaric acid unsuitable for a wine that will be cellared for years?"
  answer: "Its protection wears off, especially in warmth"
  distractors: ["It removes much of the wine's colour", "It makes the pH rise steadily", "It feeds spoilage yeasts"]
  explanation: "It breaks down over time, and crystals can then form. It is an inhibitor of crystals and does not strip colour."
- id: advanced-production-q14
  level: DIP
  topic: vineyard
  stem: "A grower samples only berries from the sunny outer side of the rows. How will the picked crop compare with the sample?"
  answer: "It will have less sugar and more acid"
  distractors: ["It will have more sugar and less acid", "It will have less sugar and less acid", "It will have more sugar and more acid"]
  explanation: "Exposed berries are riper than the average, so the sample overstates ripeness. Shaded fruit has built less sugar and kept more acid."
- id: advanced-production-q15
  level: DIP
  topic: winemaking
  stem: "Which fining agent is chosen to remove browning and bitterness from a white wine?"
  answer: "PVPP"
  distractors: ["Bentonite", "Copper sulphate", "Cellulose gum"]
  explanation: "PVPP binds small phenolics. Bentonite is used for proteins, and copper for hydrogen sulphide."
- id: advanced-production-q16
  level: DIP
  topic: winemaking
  stem: "Why would a winemaker hesitate to treat a reductive Sauvignon Blanc with copper?"
  answer: "It also removes fruity thiols"
  distractors: ["It also removes most of the acidity", "It adds a buttery note", "It restarts the fermentation"]
  explanation: "Copper reacts with the desirable sulphur compounds as well as with hydrogen sulphide. It has no useful effect on acidity."
- id: advanced-production-q17
  level: DIP
  topic: winemaking
  stem: "A must from unripe grapes is concentrated by vacuum evaporation. What is the main drawback for quality?"
  answer: "Green flavours are concentrated as well"
  distractors: ["The must is caramelised by the heat", "The potential alcohol falls", "Most of the tannin is lost"]
  explanation: "Removing water intensifies whatever is there. The vacuum lets evaporation take place at low temperature, so the must is not cooked."
- id: advanced-production-q18
  level: DIP
  topic: winemaking
  stem: "A red must has ample titratable acidity but a pH of 3.9. What is the likeliest cause?"
  answer: "A high level of potassium"
  distractors: ["A shortage of nitrogen for the yeast", "A high level of fructose", "Very early picking"]
  explanation: "Potassium neutralises part of the acid and raises the pH. Very early picking would give a low pH."
- id: advanced-production-q19
  level: DIP
  topic: winemaking
  stem: "Which extraction method lets seeds be removed during fermentation?"
  answer: "Rack and return"
  distractors: ["Manual punching down", "Cold pre-fermentation soaking", "Extended maceration"]
  explanation: "Draining the vat carries seeds out, where they can be caught. Punching down mixes the cap but leaves everything in the vat."
- id: advanced-production-q20
  level: DIP
  topic: winemaking
  stem: "One batch of a screwcapped white loses its free sulphur dioxide and browns within months, while other batches stay fresh. What is the likeliest cause?"
  answer: "Oxygen picked up at bottling"
  distractors: ["Hyperoxidation of the original juice", "Too fine a final filter", "Unstable grape proteins"]
  explanation: "High total package oxygen uses up the sulphur dioxide. Hyperoxidising the juice makes wine more resistant to browning."
- id: advanced-production-q21
  level: DIP
  topic: vineyard
  stem: "Where is precision viticulture likeliest to repay its cost?"
  answer: "On a large estate with very varied soils"
  distractors: ["On a large estate with uniform soil", "On a tiny plot with uniform soil", "In a nursery for rootstocks"]
  explanation: "Its value lies in treating different zones differently, over enough land to spread the cost. A uniform site has little variation to manage."
- id: advanced-production-q22
  level: DIP
  topic: vineyard
  stem: "How does partial rootzone drying save water?"
  answer: "Dry roots signal the stomata to narrow"
  distractors: ["Dry roots make the vine shed most of its leaves", "Wet roots stop absorbing at night", "Wet soil reflects more sunlight"]
  explanation: "Abscisic acid from the dry side reduces water loss while the wet side sustains the vine. Leaf fall would be a sign of damaging stress."
- id: advanced-production-q23
  level: DIP
  topic: winemaking
  stem: "Which tartrate treatment needs neither chilling nor an additive?"
  answer: "Electrodialysis"
  distractors: ["The contact process", "Cellulose gum dosing", "Metatartaric acid"]
  explanation: "Electrodialysis removes the ions through membranes. The contact process is quicker than plain chilling but still needs cold and seed crystals."
- id: advanced-production-q24
  level: DIP
  topic: winemaking
  stem: "Why is a stuck fermentation urgent?"
  answer: "Bacteria can turn the sugar to acetic acid"
  distractors: ["The alcohol already made will turn back into sugar", "Tartrates will dissolve again", "The pH will fall too far"]
  explanation: "Warm, sweet wine without sulphur dioxide invites bacteria and volatile acidity. Alcohol does not revert to sugar."
- id: advanced-production-q25
  level: DIP
  topic: winemaking
  stem: "Which wine is the safest candidate for bottling with no added sulphur dioxide?"
  answer: "A dry, tannic red at pH 3.3 with no malic acid left"
  distractors: ["A dry, light red at pH 3.9 with no malic acid left", "An off-dry white at pH 3.3", "A nobly rotten white at pH 3.7"]
  explanation: "Low pH, tannin and the absence of sugar and malic acid all protect it. At pH 3.9, bacteria grow far more readily."
- id: advanced-production-q26
  level: DIP
  topic: winemaking
  stem: "A large winery has Cabernet Sauvignon with strong green-pepper aromas. Which process can reduce them?"
  answer: "Flash détente"
  distractors: ["Cryoextraction", "Cold soaking", "Reverse osmosis of the must"]
  explanation: "The vapour released under vacuum carries off methoxypyrazines. Concentrating the must would intensify them."
- id: advanced-production-q27
  level: DIP
  topic: winemaking
  stem: "Which measure of sulphur dioxide is capped by EU wine law?"
  answer: "Total"
  distractors: ["Free", "Bound", "Molecular"]
  explanation: "The EU's limits apply to free and bound together. The free and molecular levels matter for protection, but are left to the winemaker."
- id: advanced-production-q28
  level: DIP
  topic: winemaking
  stem: "What is the chief advantage of cross-flow over earth filtration?"
  answer: "It leaves no spent earth to dispose of"
  distractors: ["It costs far less to buy and install at the start", "It removes dissolved tartrates", "It lowers the wine's alcohol"]
  explanation: "Cross-flow clears cloudy wine in one pass without a filter aid. The machine itself is expensive."
- id: advanced-production-q29
  level: DIP
  topic: winemaking
  stem: "Which action is quality assurance rather than quality control?"
  answer: "Designing the bottling line to keep out broken glass"
  distractors: ["Tasting samples from each finished batch", "Measuring the alcohol of bottled wine", "Testing filled bottles for yeast"]
  explanation: "Assurance builds prevention into the process. The other three test the product after it has been made."
- id: advanced-production-q30
  level: DIP
  topic: winemaking
  stem: "A white at pH 2.95, in a cellar at 12°C, will not begin malolactic conversion. What would help?"
  answer: "Warming it and raising its pH a little"
  distractors: ["Chilling it further and adding tartaric acid", "Adding sulphur dioxide", "Sterile filtering it"]
  explanation: "The bacteria struggle in cold, very acidic wine. More acid or sulphur dioxide would inhibit them further."
- id: advanced-production-q31
  level: DIP
  topic: winemaking
  stem: "How does the concentration of hydrogen ions at pH 3 compare with that at pH 4?"
  answer: "Ten times as high"
  distractors: ["A quarter lower", "One third higher", "One tenth as high"]
  explanation: "The scale is logarithmic, and a lower number is more acidic. One tenth would be true of pH 4 compared with pH 3."
- id: advanced-production-q32
  level: DIP
  topic: winemaking
  stem: "Why might a winery add a cultured non-Saccharomyces yeast before its main strain?"
  answer: "For complexity with less risk"
  distractors: ["To ferment the last of the sugar", "To carry out tartrate stabilisation", "To reach a much higher alcohol level"]
  explanation: "Such yeasts imitate the early stage of an ambient fermentation under control. Most fade at low alcohol, so Saccharomyces must finish the job."
