- id: germany-w01
  level: L2
  prompt: "Compare a classic Mosel Riesling Kabinett with a Riesling Trockenbeerenauslese, explaining the differences in style and price."
  points:
    - text: "Kabinett comes from just-ripe grapes, so it is light-bodied, with green apple and citrus flavours."
      marks: 2
    - text: "Its fermentation is stopped early, leaving low alcohol and some sweetness."
      marks: 2
    - text: "Trockenbeerenauslese comes from berries shrivelled by noble rot, so it is intensely sweet, with dried apricot and honey."
      marks: 2
    - text: "Riesling in a cool climate keeps high acidity, which balances the sugar in both."
      marks: 2
    - text: "Selecting shrivelled berries takes much labour and gives little juice, so Trockenbeerenauslese costs far more."
      marks: 2
  modelAnswer: >-
    Kabinett is made from just-ripe grapes, so it is light-bodied and tastes of green apple and citrus. In the classic Mosel style its fermentation is stopped early, leaving low alcohol and some sweetness. Trockenbeerenauslese is made from berries shrivelled by noble rot, which concentrates their sugar and gives an intensely sweet wine with dried apricot and honey flavours. In both, Riesling grown in a cool climate keeps high acidity, which balances the sugar. Selecting shrivelled berries by hand takes a great deal of work and yields very little juice, so Trockenbeerenauslese costs far more.
- id: germany-w02
  level: L3
  prompt: "Explain how the best Mosel sites ripen Riesling in a cool climate, and why they are costly to farm."
  points:
    - text: "Steep south-facing slopes receive more energy from the low sun, which ripens the grapes."
      marks: 2
    - text: "Dark slate stores heat and drains quickly, keeping the vines warm."
      marks: 2
    - text: "The river and the drainage of cold air moderate temperature, reducing frost."
      marks: 1
    - text: "Long, cool autumns let flavour build slowly while acidity stays high."
      marks: 2
    - text: "The slopes are too steep for ordinary machines, so hand labour raises costs."
      marks: 2
    - text: "Picking in several passes, or replacing eroded soil, adds further work."
      marks: 1
  modelAnswer: >-
    So far north the sun is low, and a steep slope facing south receives much more of its energy than flat land, which lets late-ripening Riesling mature. Dark slate drains quickly, absorbs heat by day and releases it at night. Cold air runs off the slope and the river moderates temperature, so frost is less likely. Long, cool autumns then allow flavour to build slowly while acidity stays high. The same slopes are too steep for ordinary machines, so pruning and picking are done by hand, at great expense. Soil washed down by storms must be replaced, and growers pick several times for different Prädikat levels, adding still more work.
- id: germany-w03
  level: L3
  prompt: "Explain how German producers make a Grosses Gewächs Riesling, a fine sweet Spätlese and an inexpensive medium-sweet white, and how the wines differ as a result."
  points:
    - text: "Grosses Gewächs uses very ripe grapes from a top site, giving concentration that balances acidity without sugar."
      marks: 2
    - text: "It is fermented to dryness, so it has the most alcohol and body."
      marks: 2
    - text: "Spätlese uses late-picked grapes, which give ripe peach flavours."
      marks: 1
    - text: "Its fermentation is stopped by chilling, sulphur dioxide and filtration, leaving natural sugar and low alcohol."
      marks: 2
    - text: "The inexpensive wine uses high-yielding grapes such as Müller-Thurgau, so it is simple and lower in acidity."
      marks: 1
    - text: "It is fermented dry and sweetened with Süssreserve, which gives consistent sweetness cheaply."
      marks: 2
  modelAnswer: >-
    A Grosses Gewächs comes from very ripe grapes on a top site, so it has enough concentration to balance Riesling's acidity without sugar. It is fermented to dryness and has the most alcohol and body of the three. The Spätlese is made from late-picked grapes with ripe peach flavours. The producer stops its fermentation by chilling, adding sulphur dioxide and filtering, which leaves natural grape sugar and low alcohol. The inexpensive wine comes from heavy crops of grapes such as Müller-Thurgau, so it is simple and softer in acidity. It is fermented dry and then sweetened with Süssreserve, a cheap way to reach the same sweetness in every batch.
- id: germany-w04
  level: DIP
  prompt: "Assess the effects of Germany's 1971 wine law and the attempts to reform it."
  points:
    - text: "The law equated quality with must weight, which encouraged early-ripening crossings on flat land."
      marks: 2
    - text: "Grosslage names resembled single vineyards, which misled buyers and devalued famous villages."
      marks: 2
    - text: "The resulting cheap, sweet exports created an image that depressed prices for fine wine."
      marks: 1
    - text: "The VDP ranked sites and created Grosses Gewächs, giving top dry wines a clear identity and higher prices."
      marks: 2
    - text: "The 2021 law extends ranking by origin to all producers, so the principle is no longer merely private."
      marks: 1
    - text: "A supported judgement weighs these gains against the complexity of running origin, Prädikat and private terms together."
      marks: 2
  modelAnswer: >-
    The 1971 law equated quality with must weight. That seemed reasonable in a cold country, but it rewarded early-ripening crossings on flat land over Riesling on great slopes. It also created Grosslage names that looked like single vineyards, misleading buyers and devaluing famous villages. Cheap, sweet exports flourished and left an image that held down the price of fine wine. The VDP responded by ranking sites and creating Grosses Gewächs, which gave top dry wines a clear identity and much higher prices, though only for its members. The 2021 law extends the ladder of region, village and vineyard to everyone. The direction is right, since ripeness is no longer scarce and site says more about quality. But origin, Prädikat and private terms now run side by side, so reform has helped enthusiasts more than ordinary shoppers.
