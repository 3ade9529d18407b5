- id: regional-whites-w01
  level: L2
  prompt: "Compare the wines of Gewürztraminer and Albariño, and explain which you would offer a guest who wants something crisp and dry."
  points:
    - text: "Gewürztraminer has a powerful aroma of lychee, rose and sweet spice."
      marks: 2
    - text: "Albariño tastes of lemon, grapefruit and peach, kept fresh by making it in steel."
      marks: 2
    - text: "Gewürztraminer's high alcohol and low to medium acidity make it full and oily."
      marks: 2
    - text: "Albariño has high acidity and a medium body."
      marks: 1
    - text: "Gewürztraminer ranges from dry to sweet, while Albariño is dry."
      marks: 1
    - text: "Albariño is recommended, because its high acidity and dryness make it taste crisp."
      marks: 2
  modelAnswer: >-
    Gewürztraminer smells powerfully of lychee, rose and sweet spice. It is high in alcohol and only low to medium in
    acidity, so it feels full and oily, and it may be anything from dry to sweet. Albariño tastes of lemon, grapefruit
    and peach, and is usually made in steel to keep that fruit fresh. It is dry and medium-bodied, with high acidity.
    I would offer the Albariño, because its acidity and dryness are what make a wine taste crisp. Even a dry
    Gewürztraminer would seem soft and rich.
- id: regional-whites-w02
  level: L3
  prompt: "Explain how the characteristics of Chenin Blanc allow it to make wines of widely differing style and price."
  points:
    - text: "It keeps high acidity at any ripeness, which balances sugar in sweet wines and lets them age."
      marks: 2
    - text: "It ripens unevenly, so picking in passes separates less ripe fruit for sparkling wine from riper fruit for dry and sweet wine."
      marks: 2
    - text: "Its flavour follows climate, from steely apple and quince in the Loire to fuller tropical fruit in South Africa."
      marks: 2
    - text: "It stays fresh at very high yields in hot regions, giving cheap but fairly neutral wine."
      marks: 2
    - text: "Noble rot, repeated hand picking or barrel fermentation adds complexity and cost, giving premium wine."
      marks: 2
  modelAnswer: >-
    Chenin Blanc keeps high acidity however ripe it is. That refreshes its dry wines, balances the sugar in its sweet
    ones and lets both age. It ripens unevenly, so growers who pick in several passes obtain sharp fruit for sparkling
    wine and riper fruit for dry and sweet wines from one vineyard. Its flavour follows the climate: steely apple and
    quince in the cool Loire, and fuller, tropical fruit in South Africa. Because it stays fresh in heat and can bear
    huge crops, it makes cheap, fairly neutral wine for blends. At the other extreme, noble rot or barrel fermentation
    adds complexity, and the small crops, repeated picking and barrels make those wines expensive.
- id: regional-whites-w03
  level: L3
  prompt: "Explain the difficulties of making balanced wine from Viognier and Gewürztraminer, and how producers meet them."
  points:
    - text: "Full aroma needs high ripeness, by which time sugar is high, so the wines risk excessive alcohol."
      marks: 2
    - text: "Acidity is low at that ripeness, so the wine can be flat unless it is grown on a cooler site or acidified."
      marks: 2
    - text: "The picking window is narrow, so the harvest must be timed closely."
      marks: 1
    - text: "Skin contact extracts more terpenes but also bitterness, so it is kept short."
      marks: 2
    - text: "Cool fermentation and avoiding malolactic conversion preserve perfume and the little acidity there is."
      marks: 2
    - text: "Leaving some sugar in Gewürztraminer limits alcohol and softens bitterness."
      marks: 1
  modelAnswer: >-
    Both grapes develop their full aroma only when very ripe. By then they hold a lot of sugar, so the wine risks
    being hot with alcohol. Their acidity has also fallen, so it can taste flat; producers choose sites that are not
    too warm, or add acid. The window between bland and heavy lasts only days, and the harvest must be timed closely.
    Their floral terpenes lie mainly in the skins, so skin contact strengthens the perfume, but it is kept to a few
    hours because it also extracts bitterness. A cool fermentation retains the aroma, and malolactic conversion is
    often avoided to keep what acidity remains. With Gewürztraminer, some sugar is commonly left unfermented, which
    limits the alcohol and softens any bitter edge.
- id: regional-whites-w04
  level: DIP
  prompt: "A grower in a warm region is considering replacing Chardonnay with Assyrtiko or Fiano. Evaluate the proposal."
  points:
    - text: "Early-ripening Chardonnay matures in peak heat and loses malic acid, so its quality is at growing risk."
      marks: 2
    - text: "Assyrtiko's high tartaric acid and Fiano's tolerance of heat give fresher wine with less correction."
      marks: 2
    - text: "A lower pH makes sulphur dioxide more effective, so the wine is easier to protect."
      marks: 1
    - text: "Few shoppers know these grapes, so sales depend on restaurants, specialists or the cellar door."
      marks: 2
    - text: "Replanting loses about three years' crop, while grafting over existing vines cuts the loss to about one."
      marks: 2
    - text: "A justified recommendation that reflects the grower's route to market."
      marks: 1
  modelAnswer: >-
    The case in the vineyard is strong. Chardonnay ripens early, in the hottest weeks, when malic acid is lost
    fastest, so in a warming region it gives increasingly heavy wine. Assyrtiko's acidity is mostly stable tartaric
    acid, and Fiano stays fresh through heatwaves, so both need less correction. A lower pH also makes sulphur dioxide
    more effective. The commercial case is weaker. Shoppers recognise Chardonnay, while unfamiliar grapes sell mainly
    where someone can explain them: in restaurants, specialist shops and at the cellar door. Replanting also means
    about three years without a crop, although grafting over healthy vines cuts that to about one. If the grower sells
    direct or to specialists, I would graft a small block and expand with demand. A grower who supplies large brands
    should secure a contract first.
