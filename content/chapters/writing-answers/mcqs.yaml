- id: writing-answers-q01
  level: L3
  topic: tasting
  stem: "Which sentence best explains the effect of a cold ocean current on a wine?"
  answer: "It cools the air, slowing acid loss, so the wine is fresher"
  distractors: ["It is a major influence on the acidity of the local wine", "It runs along the coast, and the wine is fresh", "It creates ideal conditions for fine wine"]
  explanation: "Only one sentence gives factor, mechanism and result. Placing the current beside the freshness leaves out how one causes the other."
- id: writing-answers-q02
  level: L3
  topic: tasting
  stem: "A question asks for natural factors that shape a wine. Which point is relevant?"
  answer: "Morning fog slows ripening"
  distractors: ["Leaf removal exposes the fruit", "Irrigation raises yields", "Late picking raises the sugar"]
  explanation: "Fog is part of the climate. Leaf removal, irrigation and the picking date happen in the vineyard, but are human choices."
- id: writing-answers-q03
  level: L3
  topic: tasting
  stem: "Which command word asks for a fact with no supporting reason?"
  answer: "State"
  distractors: ["Explain", "Evaluate", "Recommend"]
  explanation: "“State” needs only the fact. “Recommend” may look like a request for a name, but it needs reasons too."
- id: writing-answers-q04
  level: L3
  topic: tasting
  stem: "A student writes: “The slopes face the sun, so the vines receive more warmth.” What is missing from this explanation of style?"
  answer: "The result in the wine"
  distractors: ["The natural factor involved", "The mechanism", "The name of a producer"]
  explanation: "The sentence gives a factor and a mechanism, then stops. It should go on to riper flavours or a fuller body."
- id: writing-answers-q05
  level: L3
  topic: tasting
  stem: "Which phrase would earn most in a description of a wine's style?"
  answer: "Dry, with high acidity and a light body"
  distractors: ["Elegant, with very good acidity", "Well made and true to its type", "Famous for its fine balance"]
  explanation: "Levels of sweetness, acidity and body describe the wine. “Good acidity” is an opinion that gives no level."
- id: writing-answers-q06
  level: L3
  topic: tasting
  stem: "A question reads: “Explain how choices in the winery give this Chardonnay its flavour.” Which point is outside its limit?"
  answer: "Low yields concentrate the fruit"
  distractors: ["New barrels add vanilla and toast", "Lees add a bready note", "Malolactic conversion adds butter"]
  explanation: "Yield is decided in the vineyard, so the point earns nothing here even though it may be true. The other three happen after harvest."
- id: writing-answers-q07
  level: L3
  topic: tasting
  stem: "At 20 minutes for a 25-mark question, about how long does a five-mark part deserve?"
  answer: "4 minutes"
  distractors: ["90 seconds", "7 minutes", "10 minutes"]
  explanation: "Five marks are a fifth of the question, so they get a fifth of the time. Seven minutes would take time from other parts."
- id: writing-answers-q08
  level: L3
  topic: tasting
  stem: "Your time for the third of four written questions is up, and you have a minor point left. What is best?"
  answer: "Leave a space and start the fourth"
  distractors: ["Finish it and shorten the fourth answer", "Reread the first two answers", "Rewrite it more neatly"]
  explanation: "The opening marks of a fresh question are the quickest to earn. The minor point can be added if time remains."
- id: writing-answers-q09
  level: L3
  topic: tasting
  stem: "Which sentence is a true comparison?"
  answer: "Barolo is high in tannin, whereas Beaujolais is low"
  distractors: ["Barolo is tannic because it is made of Nebbiolo", "Beaujolais is light, fruity and fresh", "Barolo needs age to soften"]
  explanation: "A comparison sets both wines against one feature. Giving the reason for Barolo's tannin explains one wine and compares nothing."
- id: writing-answers-q10
  level: L3
  topic: tasting
  stem: "An answer on why a wine is expensive covers low yields, hand picking and new barrels. What would improve it most?"
  answer: "Reputation and scarcity"
  distractors: ["The cost of labour at harvest", "A full tasting note", "The history of the region"]
  explanation: "The answer covers cost but not demand. Labour at harvest repeats the point about hand picking."
- id: writing-answers-q11
  level: L3
  topic: tasting
  stem: "A question asks for two ways to protect vines from frost, and you know four. How many should you give?"
  answer: "Two, each explained"
  distractors: ["All four, briefly named", "Three, in case one is wrong", "One, in very great detail"]
  explanation: "The marks are for two methods and how they work. Extra methods may be ignored and take time from other answers."
- id: writing-answers-q12
  level: L3
  topic: tasting
  stem: "A Level 3 student scores 90% in the multiple choice and 48% in the written part. What is the theory result?"
  answer: "A fail, as each part must reach 55%"
  distractors: ["A pass, as the average is more than 55%", "A merit, on the average", "A pass, on the higher part"]
  explanation: "The two parts must each reach the pass mark. A strong multiple-choice score cannot make up for the written part."
- id: writing-answers-q13
  level: L3
  topic: tasting
  stem: "Which answer fully explains a remedy for spring frost?"
  answer: "Fans mix warmer air down, keeping buds above freezing"
  distractors: ["Fans are widely used in frost-prone vineyards", "Frost kills buds, so the crop is smaller", "Growers may use fans or heaters"]
  explanation: "A remedy needs its mechanism. Saying that frost kills buds explains the damage but offers no remedy."
- id: writing-answers-q14
  level: L3
  topic: tasting
  stem: "You cannot recall the minimum ageing period for a wine that you are explaining. What is best?"
  answer: "Say it is long and give its effect"
  distractors: ["Give two figures and let the marker choose", "Invent a precise figure", "Leave the whole part blank"]
  explanation: "An accurate general statement can still earn the marks for cause and effect. Contradictory alternatives earn nothing."
- id: writing-answers-q15
  level: L3
  topic: tasting
  stem: "A student writes: “The site is high, and the wine has high acidity.” Which link of the explanation is missing?"
  answer: "The mechanism"
  distractors: ["The natural factor", "The result in the wine", "The direction of the result"]
  explanation: "The sentence omits the cool nights that slow the loss of acid. It does give the factor and a result with its direction."
- id: writing-answers-q16
  level: L3
  topic: tasting
  stem: "A student knows the facts but keeps losing marks on “explain” questions. Which practice will help most?"
  answer: "Writing timed cause-and-effect chains"
  distractors: ["Rereading each of the chapters more slowly", "Memorising more place names", "Copying out model answers"]
  explanation: "The weakness is in linking, so linking is what needs practice. More reading cures only gaps in knowledge."
- id: writing-answers-q17
  level: L3
  topic: tasting
  stem: "A guest who likes Chablis wants an Italian alternative. Which written recommendation is best?"
  answer: "Gavi, as it is similarly dry, light and high in acidity"
  distractors: ["An Italian white, as these are always refreshing", "Gavi, as it is a well-known wine", "Muscadet, as it is dry and crisp"]
  explanation: "It names one wine, meets the condition and matches the structure. Muscadet fits the style but is not Italian."
- id: writing-answers-q18
  level: L3
  topic: tasting
  stem: "Which slip of the pen is likeliest to lose a mark?"
  answer: "Pouilly-Fuissé for Pouilly-Fumé"
  distractors: ["Gewurtztraminer for Gewürztraminer", "Reisling for Riesling", "Semillon for Sémillon"]
  explanation: "Pouilly-Fuissé is a different wine from a different grape. The other slips leave the meaning clear."
- id: writing-answers-q19
  level: L3
  topic: tasting
  stem: "How should a four-mark Level 3 answer begin?"
  answer: "With the first point"
  distractors: ["With the question copied out", "With the region's history", "With an outline of the answer"]
  explanation: "Short answers need no introduction, since only relevant points score. An outline of the argument belongs in an essay."
- id: writing-answers-q20
  level: L3
  topic: tasting
  stem: "An answer says that a wine is “high in acidity, crisp and very fresh”. How many distinct points has it made?"
  answer: "One"
  distractors: ["Two", "Three", "None"]
  explanation: "All three phrases describe the same feature, which is credited once. A second point would need another feature, such as body."
- id: writing-answers-q21
  level: L3
  topic: tasting
  stem: "A question asks for the advantages and disadvantages of machine harvesting. A student gives six sound advantages only. What is the likely result?"
  answer: "The marks for disadvantages are all lost"
  distractors: ["Full marks, as six points were made", "No marks, as it is incomplete", "One mark is taken off"]
  explanation: "Marks set aside for one side cannot be earned with more of the other. The advantages still receive their own share."
- id: writing-answers-q22
  level: DIP
  topic: tasting
  stem: "Which sentence shows evaluation?"
  answer: "Irrigation matters most where summer rain is scarce"
  distractors: ["Irrigation is usually applied through drip lines in the rows", "Irrigation is common in Mendoza", "Irrigation supplies vines with water"]
  explanation: "Evaluation says how much something matters and under what conditions. Naming Mendoza gives an example without a judgement."
- id: writing-answers-q23
  level: DIP
  topic: tasting
  stem: "Which command asks how far a claim is true?"
  answer: "To what extent"
  distractors: ["Give an account of", "Describe in detail", "Outline the steps"]
  explanation: "“To what extent” calls for a verdict of degree. The others ask for description, however thorough."
- id: writing-answers-q24
  level: DIP
  topic: tasting
  stem: "An essay asks whether a region has been “successful”. What should its introduction do?"
  answer: "Say how success will be measured"
  distractors: ["List the region's best-known producers", "Describe the climate", "Recount its early history"]
  explanation: "The verdict depends on whether success means volume, price or reputation. Producers' names are useful only later, as evidence for a claim."
- id: writing-answers-q25
  level: DIP
  topic: tasting
  stem: "Which is the strongest conclusion to an essay on whether low yields are necessary for quality?"
  answer: "They matter where ripening is marginal, but less in warm sites"
  distractors: ["There are many good arguments on both sides of the question", "It depends on a number of factors", "Yield is an important subject for every grower"]
  explanation: "A conclusion gives a verdict and its conditions. “It depends” says nothing until the deciding factor is named."
- id: writing-answers-q26
  level: DIP
  topic: tasting
  stem: "A 15-minute question has parts weighted 20% and 80%. How long should the second part get?"
  answer: "About 12 minutes"
  distractors: ["About 8 minutes", "About 10 minutes", "Almost all 15 minutes"]
  explanation: "Time should follow the weighting, and 80% of 15 is 12. An even split would spend too long on the minor part."
- id: writing-answers-q27
  level: DIP
  topic: tasting
  stem: "Which plan best suits an essay assessing how the world's growers respond to drought?"
  answer: "One paragraph for each kind of response"
  distractors: ["One paragraph for each country you know", "One paragraph for each decade since 1950", "One long case study of a single famous estate"]
  explanation: "Themes let you weigh one response against another, with regions as evidence. A tour of countries tends to repeat and describe."
- id: writing-answers-q28
  level: DIP
  topic: tasting
  stem: "An essay question quotes: “Great wine is made only in the vineyard.” How should the quotation be treated?"
  answer: "As a claim to be tested"
  distractors: ["As a fact to be illustrated", "As a mere title", "As a ban on mentioning wineries"]
  explanation: "The task is to weigh the claim, including the strongest case against it. Only illustrating it would leave out half the argument."
- id: writing-answers-q29
  level: DIP
  topic: tasting
  stem: "Which use of evidence is strongest in an essay on production costs?"
  answer: "Mosel's steep slopes need hand work, which multiplies labour hours"
  distractors: ["Mosel, Douro and Côte-Rôtie are all celebrated steep regions", "Many regions have rather high costs", "Steep sites cost exactly 41% more"]
  explanation: "A specific example tied to a mechanism proves the claim. A list of names does no work, and false precision invites doubt."
- id: writing-answers-q30
  level: DIP
  topic: tasting
  stem: "An essay explains that long barrel ageing softens tannin. Which addition carries the chain to Diploma depth?"
  answer: "It delays income, so the price must be higher"
  distractors: ["It takes place in barrels that are made from oak", "It also makes the wine smoother", "It is a very old practice"]
  explanation: "Diploma answers continue from style to cost and market. Saying that the wine is smoother repeats the point about tannin."
