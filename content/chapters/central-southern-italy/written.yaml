- id: central-southern-italy-w01
  level: L2
  prompt: "Compare a basic Chianti with a Brunello di Montalcino, explaining the differences in style and price."
  points:
    - text: "Both rest on Sangiovese, so they share high acidity, firm tannin and red cherry fruit."
      marks: 2
    - text: "Chianti comes from a large area with higher yields, so it is lighter, simpler and cheaper."
      marks: 2
    - text: "Montalcino is warmer and drier, so riper grapes give a fuller, more concentrated wine."
      marks: 2
    - text: "Brunello's long ageing in oak and bottle softens tannin and adds leather and earth."
      marks: 2
    - text: "Years of storage before sale, and a small area, make Brunello expensive."
      marks: 2
  modelAnswer: >-
    Both wines rest on Sangiovese, which gives high acidity, firm tannin and red cherry fruit. Chianti comes from a large area where yields are higher, so it is medium-bodied, simple and inexpensive. Brunello comes from Montalcino, further south, where warmer, drier weather ripens the grape fully and gives a fuller, more concentrated wine. It is aged for years in oak and bottle, which softens its tannin and adds flavours of leather and earth. Storing wine for so long is costly, and the area is small, so Brunello sells for much more.
- id: central-southern-italy-w02
  level: L3
  prompt: "Explain how site, grape growing and winemaking shape a Chianti Classico Gran Selezione."
  points:
    - text: "Sunny slopes in a warm climate let late-ripening Sangiovese ripen its high tannin."
      marks: 2
    - text: "Altitude brings cool nights, which preserve acidity and herbal aromas."
      marks: 2
    - text: "Poor, well-drained galestro or alberese and low yields restrain a vigorous grape, concentrating flavour."
      marks: 2
    - text: "Estate-grown fruit is required, so the producer controls yield and selection."
      marks: 1
    - text: "Sangiovese dominates the blend, so the wine tastes of red cherry and dried herbs."
      marks: 1
    - text: "At least 30 months of ageing, usually partly in oak, soften tannin and add spice and savoury complexity."
      marks: 2
  modelAnswer: >-
    Sangiovese ripens late, and needs Chianti Classico's warm summers and sunny slopes to ripen its high tannin. The vineyards lie at several hundred metres, so cool nights preserve acidity and herbal aromas. Poor, well-drained galestro and alberese soils restrain this vigorous grape, and low yields concentrate its flavour. A Gran Selezione must come from the estate's own vines, which gives the producer control of yield and selection. Sangiovese dominates the blend, so the wine tastes of red cherry and dried herbs. It is aged for at least 30 months, usually for much of that time in oak, which softens the tannin and adds spice and savoury complexity.
- id: central-southern-italy-w03
  level: L3
  prompt: "Explain why Etna Rosso and an inexpensive Puglian Primitivo differ so much, though both come from southern Italy."
  points:
    - text: "Etna's altitude lowers temperatures and slows ripening, preserving high acidity and fragrance."
      marks: 2
    - text: "Nerello Mascalese gives pale colour, firm tannin and sour cherry fruit."
      marks: 2
    - text: "Puglia is low and hot, so grapes become very ripe, with jammy flavours and softer acidity."
      marks: 2
    - text: "Primitivo gathers much sugar, giving high alcohol and full body."
      marks: 1
    - text: "Etna's terraces, hand work and low-yielding old vines raise both concentration and cost."
      marks: 2
    - text: "Puglia's flat land allows machines and high yields, which keep the price low."
      marks: 1
  modelAnswer: >-
    Etna's vineyards climb to about 1,000 metres, where lower temperatures slow ripening and preserve high acidity and fragrance. Its grape, Nerello Mascalese, gives pale colour, firm tannin and sour cherry fruit. The vines are often very old and grow on terraces that must be worked by hand, so yields are low, flavours intense and prices high. Puglia is low and hot, and its grapes become very ripe, with jammy flavours and softer acidity. Primitivo gathers a great deal of sugar, so the wine is full-bodied and high in alcohol. The land is flat, allowing machines and large crops, which keeps the wine simple and cheap.
- id: central-southern-italy-w04
  level: DIP
  prompt: "Assess the influence of the Super Tuscans on Tuscan wine and its laws."
  points:
    - text: "Chianti's rules required white grapes and allowed high yields, so ambitious producers chose vino da tavola."
      marks: 2
    - text: "Their wines fetched more than appellation wines, which raised Tuscany's reputation but discredited the hierarchy."
      marks: 2
    - text: "The law responded with IGT, red Bolgheri DOC and reformed Chianti Classico rules, bringing such wines into the system."
      marks: 2
    - text: "Their lower yields and better cellar work spread, improving Sangiovese too."
      marks: 1
    - text: "Bordeaux grapes and new oak could mask regional character, prompting a return to Sangiovese and large casks."
      marks: 1
    - text: "A supported judgement weighs higher quality against the continued absence of top wines from the appellations, which Gran Selezione tries to remedy."
      marks: 2
  modelAnswer: >-
    Chianti's 1967 rules required white grapes and allowed high yields, so producers who wanted pure Sangiovese or Cabernet sold their wine as vino da tavola. Tignanello, like Sassicaia from the coast, where reds had no appellation, soon cost more than any Chianti. That proved Tuscany could make great wine, and discredited the official hierarchy. The law followed: IGT arrived in 1992, Bolgheri's DOC took in reds, and Chianti Classico allowed pure Sangiovese. Lower yields and better cellar work spread to traditional wines as well. Less happily, Cabernet, Merlot and new oak often masked regional character, and many estates have since returned to Sangiovese and large casks. On balance the influence was strongly positive, since it forced overdue reform. Its lasting cost is that many famous wines still promote their own brands instead of an appellation, a gap that Gran Selezione has only partly closed.
