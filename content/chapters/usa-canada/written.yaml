- id: usa-canada-w01
  level: L2
  prompt: "Explain why California can produce both inexpensive branded wine and fine Pinot Noir. Name a region for each."
  points:
    - text: "Names the Central Valley as the source of inexpensive wine."
      marks: 1
    - text: "Heat and irrigation there give very large crops, which lowers the cost of each bottle."
      marks: 2
    - text: "Names Los Carneros, Russian River Valley or Santa Barbara County for Pinot Noir."
      marks: 1
    - text: "The cold Pacific sends fog and cool air through gaps in the hills, lowering temperatures."
      marks: 2
    - text: "Cooling slows ripening and preserves acidity, which keeps Pinot Noir fresh."
      marks: 2
    - text: "Sunny, dry summers still ripen the grapes, giving ripe red cherry fruit."
      marks: 2
  modelAnswer: >-
    California has very different climates, depending on exposure to the ocean. The Central Valley is inland and hot.
    With irrigation its vines give very large crops, so each bottle costs little to make, which suits big brands. Near
    the coast, fog and cool air from the cold Pacific flow through gaps in the hills into places such as Russian River
    Valley. The lower temperatures slow ripening and preserve acidity, so Pinot Noir stays fresh. Summers are still
    sunny and dry, so the grapes ripen well and the wine has ripe red cherry fruit.
- id: usa-canada-w02
  level: L3
  prompt: "Explain how position within Napa Valley affects the style of its wines."
  points:
    - text: "Fog and breezes enter from San Pablo Bay, so Los Carneros is cool and makes fresh Pinot Noir and Chardonnay."
      marks: 2
    - text: "Oakville and Rutherford get less cooling, so Cabernet Sauvignon ripens fully while keeping structure."
      marks: 2
    - text: "St Helena and Calistoga are furthest from the bay and hottest, giving the ripest, fullest wines."
      marks: 2
    - text: "Hillsides above the fog have more sun but are cooled by altitude, combining ripeness and freshness."
      marks: 1
    - text: "Thin mountain soils give small berries and so firmer tannins."
      marks: 2
    - text: "West-facing slopes take the afternoon sun and give riper styles."
      marks: 1
  modelAnswer: >-
    Napa opens southwards to San Pablo Bay, the source of its fog and breezes. Los Carneros, beside the bay, is cool
    and makes fresh Pinot Noir and Chardonnay. The cooling weakens up the valley, so in Oakville and Rutherford
    Cabernet Sauvignon ripens fully but keeps its structure. St Helena and Calistoga, furthest from the bay, have the
    hottest days and give the ripest, fullest wines. Hillside areas such as Howell Mountain stand above the fog. They
    get more sun but are cooled by altitude, so the fruit is ripe and fresh. Their thin soils give small berries, with
    more skin to juice, and so firmer tannins. Aspect matters too: west-facing slopes take the hot afternoon sun and
    make riper wines than those facing east.
- id: usa-canada-w03
  level: L3
  prompt: "Explain how Icewine is produced on the Niagara Peninsula, and account for its style and price."
  points:
    - text: "Lake Ontario's stored warmth extends autumn, so grapes ripen fully before winter."
      marks: 2
    - text: "Healthy grapes freeze on the vine and are picked at −8°C or colder, so their water is ice."
      marks: 2
    - text: "Pressing them frozen leaves the ice behind, giving a very sweet wine balanced by high acidity."
      marks: 2
    - text: "Vidal's thick skins keep the berries sound during the wait."
      marks: 1
    - text: "Riesling gives higher acidity and finer aromas."
      marks: 1
    - text: "Tiny juice yields and losses to birds and weather raise the cost of each bottle."
      marks: 2
  modelAnswer: >-
    Lake Ontario releases stored heat in autumn, so the grapes ripen fully. Healthy bunches are then left on the vine
    until they freeze naturally, and are picked at −8°C or colder, when much of their water is ice. They are pressed
    while frozen. The ice stays in the press and the juice is concentrated in both sugar and acid, so the wine is very
    sweet but balanced. Vidal is widely used because its thick skins keep the berries sound through the long wait,
    while Riesling gives higher acidity and finer aromas. The price is high because each bunch yields very little
    juice, and part of the crop is lost to birds and bad weather before it can be picked.
- id: usa-canada-w04
  level: DIP
  prompt: "Evaluate the routes to the US market open to a small Napa Valley producer."
  points:
    - text: "High land and grape costs demand luxury prices and a high margin on each bottle."
      marks: 2
    - text: "In the three-tier system, distributor and retailer each take a margin, reducing the producer's return."
      marks: 2
    - text: "Consolidated distributors favour large brands, so a small winery gets little attention."
      marks: 1
    - text: "Tasting-room and club sales keep the full retail price and bring repeat orders."
      marks: 2
    - text: "Direct selling carries costs for staff, shipping and state-by-state compliance, which erode the gain."
      marks: 2
    - text: "Reaches a justified recommendation on the balance of channels."
      marks: 1
  modelAnswer: >-
    Napa land and grapes are so costly that a small producer needs both a luxury price and a large share of it. The
    three-tier system offers reach, including restaurants and shops in distant states, but the distributor and
    retailer each take a margin, leaving the winery much less than the shelf price. Distributors have also merged into
    a few large firms that concentrate on big brands, so a small account may be neglected. Selling direct, through a
    tasting room and club, keeps the full retail price and turns visitors into repeat buyers. It is not free:
    hospitality staff, shipping and compliance with different rules in each state all erode the gain. With little wine
    to sell and many visitors at hand, the producer should sell most of it direct, and place a small share with a
    specialist distributor to be seen in good restaurants.
