- id: austria-hungary-greece-w01
  level: L2
  prompt: "Explain how Tokaji Aszú gets its style and why it is expensive."
  points:
    - text: "Autumn mists from the rivers encourage noble rot on the grapes."
      marks: 2
    - text: "The rot shrivels the berries, concentrating sugar and giving dried apricot, marmalade and honey flavours."
      marks: 2
    - text: "Soaking these berries in a base wine or fermenting juice makes the wine very sweet."
      marks: 2
    - text: "Furmint's high acidity balances the sweetness."
      marks: 2
    - text: "Picking berries one by one, for very little juice, makes the wine costly."
      marks: 2
  modelAnswer: >-
    In autumn, mists rise from Tokaj's rivers and encourage noble rot. The rot shrivels the grapes, concentrating their sugar and giving flavours of dried apricot, marmalade and honey. These aszú berries are soaked in a base wine or fermenting juice, which takes up their sugar and becomes very sweet. The main grape, Furmint, has very high acidity, so the wine tastes balanced rather than cloying. It is expensive because the berries must be picked by hand, one at a time, and each gives very little juice.
- id: austria-hungary-greece-w02
  level: L3
  prompt: "Explain how natural conditions and growing methods shape dry Assyrtiko from Santorini, and its price."
  points:
    - text: "Hot, sunny summers ripen the grapes fully, giving high alcohol and body."
      marks: 2
    - text: "Assyrtiko keeps its acid as it ripens, so the wine has high acidity despite the heat."
      marks: 2
    - text: "Winds are fierce, so vines are woven into low baskets that shelter the fruit."
      marks: 2
    - text: "Very low rainfall, wide spacing and old vines give tiny yields, which concentrate flavour."
      marks: 2
    - text: "Baskets must be tended by hand and the crop is small, so the wine is expensive."
      marks: 2
  modelAnswer: >-
    Santorini's hot, sunny summers ripen grapes fully, so the wine has high alcohol and plenty of body. Assyrtiko keeps its acid even when very ripe, which gives the wine high acidity in spite of the heat. Fierce winds would damage upright vines, so each is woven into a low basket with the fruit sheltered inside. There is almost no summer rain, and the old vines are widely spaced to share what water there is. Yields are therefore tiny and the citrus and smoky flavours concentrated. The baskets can be pruned and picked only by hand, and that labour is spread over very few bottles, so prices are high.
- id: austria-hungary-greece-w03
  level: L3
  prompt: "Explain why the Wachau is known for dry whites, while Burgenland is known for sweet wines and reds."
  points:
    - text: "The Wachau's steep stone terraces catch sun and store heat, ripening grapes enough for full-bodied dry wine."
      marks: 2
    - text: "Cool air from the northern hills at night preserves acidity and aroma in its whites."
      marks: 2
    - text: "Stony upper slopes suit Riesling and deeper loess suits Grüner Veltliner, so both excel."
      marks: 1
    - text: "Mists from the shallow Neusiedlersee bring reliable noble rot, which concentrates grapes for sweet wine."
      marks: 2
    - text: "Thin-skinned Welschriesling takes the rot easily, and its acidity balances the sugar."
      marks: 1
    - text: "Pannonian warmth ripens black grapes such as late Blaufränkisch on Burgenland's drier sites."
      marks: 2
  modelAnswer: >-
    In the Wachau, steep stone terraces catch the sun and store heat, so white grapes ripen enough to make full-bodied wine without sweetness. Cool air from the northern hills lowers night temperatures, preserving acidity and aroma. Riesling suits the dry, stony upper slopes and Grüner Veltliner the deeper loess below. Burgenland is open to warm air from the Pannonian plain. Around the shallow Neusiedlersee, autumn mists bring noble rot almost every year, concentrating the grapes for sweet wine. Thin-skinned Welschriesling takes the rot easily and has the acidity to balance the sugar. On drier sites away from the lake, the same warmth ripens black grapes, including late-ripening Blaufränkisch.
- id: austria-hungary-greece-w04
  level: DIP
  prompt: "Discuss whether Tokaj's future lies in dry or sweet wine."
  points:
    - text: "Aszú is distinctive and historic, so it gives the region prestige and high prices."
      marks: 2
    - text: "It depends on noble rot, hand selection and long maturation, so supply is erratic and capital is tied up."
      marks: 2
    - text: "World demand for sweet wine is small, which limits sales whatever the quality."
      marks: 1
    - text: "Dry Furmint can be made every year and released sooner, which steadies cash flow."
      marks: 2
    - text: "Dry wine faces many established rivals, so an unfamiliar grape needs promotion."
      marks: 1
    - text: "A supported conclusion proposes a balance of styles, such as dry and late harvest wine for income with Aszú for reputation."
      marks: 2
  modelAnswer: >-
    Aszú is what makes Tokaj famous. Its method and history are its own, and it earns high prices. Yet it depends on noble rot, berry-by-berry picking and at least 18 months in oak, so supply is erratic and money is tied up for years. Few people drink sweet wine often, which limits sales however good it is. Dry Furmint can be made every year, at higher yields, and sold sooner, so it steadies cash flow, and its acidity and single vineyards appeal to restaurants. But it competes with Chablis, Riesling and many others, and an unfamiliar grape needs costly promotion. The region therefore needs both. Dry and late harvest wines should provide most of the volume and income, while Aszú, made in good years, maintains the reputation that persuades buyers to try them.
