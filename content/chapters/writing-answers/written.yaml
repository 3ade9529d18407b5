- id: writing-answers-w01
  level: L3
  prompt: "A student's notes on a red-wine region read: “Hot days. High altitude. Very little rain. Steep slopes. New oak.” Explain what each means for the style or price of the wine."
  points:
    - text: "Hot days build sugar and ripen the skins, giving high alcohol, full body and ripe fruit."
      marks: 2
    - text: "Altitude cools the nights and slows the loss of acid, keeping the wine fresh."
      marks: 2
    - text: "Low rainfall limits rot or reduces berry size and yield, giving healthy, concentrated fruit."
      marks: 2
    - text: "Steep slopes must be worked by hand, which raises costs and so the price."
      marks: 2
    - text: "New oak adds vanilla and toast, or raises the price because barrels are costly."
      marks: 2
  modelAnswer: >-
    Hot days build plenty of sugar and ripen the skins fully, so the wine is high in alcohol and full-bodied, with
    ripe fruit. High altitude makes the nights cool, which slows the loss of acid and keeps the wine fresh despite the
    heat. With very little rain there is little rot, and berries and crops are small, so the flavours are clean and
    concentrated. Steep slopes cannot be worked by machine, so labour costs are high and the wine must sell for more.
    New oak gives flavours of vanilla and toast, and the cost of the barrels raises the price further.
- id: writing-answers-w02
  level: L3
  prompt: "Asked to explain how natural factors shape Mosel Riesling, a student writes: “The Mosel is famous. It is cool. The slopes affect ripeness. Steel tanks are used.” Explain why this scores poorly, and rewrite the two relevant points."
  points:
    - text: "The region's fame is irrelevant to the question, so it earns nothing."
      marks: 1
    - text: "Steel tanks are a human choice in the winery, so they fall outside the limit of natural factors."
      marks: 2
    - text: "“It is cool” gives a factor with no mechanism or result in the wine."
      marks: 1
    - text: "“Affect ripeness” gives no direction and never reaches the wine, so it explains nothing."
      marks: 2
    - text: "A rewrite links the cool climate to slow loss of acid or modest sugar, and so to high acidity or a light body."
      marks: 2
    - text: "A rewrite links steep, sun-facing slopes to extra warmth and light, and so to ripe fruit flavours."
      marks: 2
  modelAnswer: >-
    The region's fame has nothing to do with the question. Steel tanks are a human choice made in the winery, so they
    lie outside the limit of natural factors. “It is cool” names a relevant factor but gives neither a mechanism nor a
    result. “The slopes affect ripeness” does not say in which direction, and never reaches the wine. The two relevant
    points should read as follows. The climate is cool, so the grapes lose acid slowly and build only modest sugar,
    giving a light-bodied wine with high acidity. Steep slopes facing the sun receive extra warmth and light, so
    Riesling can ripen fully and the wine tastes of peach as well as green apple.
- id: writing-answers-w03
  level: DIP
  prompt: "“The lower the yield, the better the wine.” To what extent is this true? Write a short argued essay."
  points:
    - text: "Defines better wine, for example by concentration, balance and complexity, or states a line of argument."
      marks: 1
    - text: "Explains that an excessive crop ripens slowly and incompletely, giving dilute or green wine."
      marks: 2
    - text: "Supports the claim with a specific example, such as Pinot Noir in a cool region."
      marks: 2
    - text: "Answers with a counter-case: too small a crop can bring excess vigour or overripeness, or losses to frost and disease bring no gain."
      marks: 2
    - text: "Carries the argument to cost: lower yields raise the cost per bottle and need a higher price."
      marks: 1
    - text: "Reaches a verdict that states the conditions under which the claim holds."
      marks: 2
  modelAnswer: >-
    If better means more concentrated and balanced, the claim holds only up to a point. A vine with too much fruit for
    its leaves ripens it slowly, and the wine is dilute or green. This matters most where warmth is scarce: Pinot Noir
    in Burgundy turns thin when heavily cropped, which is why the best sites there have the lowest limits. But the
    gain does not continue for ever. On fertile soil, a vine with too little fruit puts its energy into shoots that
    shade the bunches, and in a hot region a tiny crop can race to excessive sugar. A yield cut by hail or mildew
    improves nothing. Every reduction also raises the cost per bottle, which only a higher price can repay. Lower
    yields therefore improve wine where the vine could not otherwise ripen its crop. Beyond that point, balance
    matters more than the figure.
- id: writing-answers-w04
  level: DIP
  prompt: "Assess whether hand harvesting is worth its cost. Write a short essay that ends with a verdict."
  points:
    - text: "Explains that hand picking allows selection and intact bunches, limiting rot, oxidation and unwanted extraction."
      marks: 2
    - text: "Gives a specific case in which it is indispensable, such as nobly rotten wine, whole-bunch methods or steep slopes."
      marks: 2
    - text: "Explains that machines are fast and can work at night, so fruit is picked cool and at the right moment."
      marks: 2
    - text: "Weighs cost: machines are cheaper on large, flat sites, while pickers must be paid for through a higher bottle price."
      marks: 2
    - text: "Gives a verdict that ranks the factors or names the conditions, instead of only summarising."
      marks: 2
  modelAnswer: >-
    Hand pickers can reject poor fruit and deliver bunches intact, which limits rot, oxidation and unwanted
    extraction. Sometimes there is no alternative: Sauternes depends on selecting nobly rotten grapes, carbonic
    maceration needs whole bunches, and the steepest Mosel slopes defeat ordinary machines. Yet machines have
    advantages of quality too. They work quickly and at night, so a crop can be gathered cool, at the right ripeness
    and ahead of rain, as it is for much Marlborough Sauvignon Blanc. On large, flat sites they are also far cheaper,
    whereas a picking team has to be paid for through the bottle price. The deciding factors are therefore style and
    terrain, with prestige a distant third. Hand harvesting is worth its cost where the wine needs selection or whole
    bunches, or the land allows nothing else. For healthy fruit that will be crushed anyway, it seldom is.
