- id: climate-soil-w01
  level: L2
  prompt: "Compare the wines of cool and warm climates, and explain three things that can make a vineyard cooler than its latitude suggests."
  points:
    - text: "In a cool climate grapes keep more acid and gain less sugar, so wines are lighter and fresher with less alcohol."
      marks: 2
    - text: "In a warm climate grapes ripen further, so wines are fuller and riper, with more alcohol and less acidity."
      marks: 2
    - text: "Altitude cools a vineyard, because air temperature falls with height."
      marks: 2
    - text: "A cold ocean current cools the air that reaches coastal vineyards, slowing ripening."
      marks: 2
    - text: "Fog, cloud or a slope facing away from the equator reduces sunshine, slowing ripening."
      marks: 2
  modelAnswer: >-
    In a cool climate grapes ripen slowly, keeping their acid and gaining less sugar. The wines are lighter in body
    and lower in alcohol, with high acidity and fresh, tart fruit. In a warm climate grapes ripen further, so the
    wines are fuller, with more alcohol, lower acidity and riper fruit. A vineyard can be cooler than its latitude
    suggests if it is at high altitude, because air temperature falls with height. A cold ocean current, such as the
    one off Chile, cools the air that blows over coastal vineyards and slows ripening. Fog or cloud has a similar
    effect, because it blocks the sun for part of the day.
- id: climate-soil-w02
  level: L3
  prompt: "Explain how spring frost occurs and why it matters, and how four methods protect a vineyard from it."
  points:
    - text: "On still, clear nights the ground loses heat, so freezing air settles at vine level."
      marks: 1
    - text: "It kills the young shoots, so the crop is reduced."
      marks: 1
    - text: "Planting on slopes or training high keeps buds out of the cold air, which sinks and collects in hollows."
      marks: 2
    - text: "Heaters or candles warm the air and keep it moving, so that it does not freeze the shoots."
      marks: 2
    - text: "Wind machines mix in warmer air from above, raising the temperature around the vines."
      marks: 2
    - text: "Sprinkled water releases heat as it freezes, holding the shoots at about 0°C."
      marks: 2
  modelAnswer: >-
    On still, clear nights the ground loses its heat, and a layer of freezing air settles around the vines. After
    budburst this kills the young shoots, so the crop is reduced. The first defence is the site. Cold air sinks and
    collects in hollows, so planting on a slope, and training the vines high, keeps the buds out of it. Second,
    heaters or candles warm the air and keep it moving, so that the shoots do not freeze. Third, wind machines draw
    down the warmer air that lies above the cold layer, raising the temperature at vine level. Fourth, sprinklers
    coat the shoots with water, which releases heat as it freezes and holds them at about 0°C, as long as the
    spraying continues.
- id: climate-soil-w03
  level: L3
  prompt: "Compare continental, maritime and Mediterranean climates, explaining how each affects grape growing and the wine."
  points:
    - text: "Continental climates have short summers and rapid autumn cooling, so cooler ones need early-ripening varieties and give high-acid wines."
      marks: 2
    - text: "Their cold springs and winters bring frost, which cuts yields."
      marks: 1
    - text: "In maritime climates the sea keeps autumn mild, so later varieties have time to ripen."
      marks: 2
    - text: "Maritime rain can disrupt flowering and cause rot or dilution at harvest, so vintages vary."
      marks: 2
    - text: "Warm, dry Mediterranean summers give ripe, healthy grapes, so wines are fuller, with more alcohol and less acidity."
      marks: 2
    - text: "Lack of summer rain risks drought, which can halt ripening."
      marks: 1
  modelAnswer: >-
    A continental climate has a large difference between summer and winter. Summers are short and temperatures fall
    fast in autumn, so cool examples such as Chablis need early-ripening varieties and give wines with high acidity.
    Frost in spring, and sometimes winter freeze, can cut yields. In a maritime climate such as Bordeaux's, the sea
    stores heat and keeps autumn mild, so later varieties such as Cabernet Sauvignon have time to ripen. But rain
    falls all year. It can disrupt flowering and bring rot and dilution at harvest, so vintages vary. A
    Mediterranean climate also has mild winters, but its summers are warm and dry. Grapes are ripe and healthy,
    giving fuller wines with more alcohol and lower acidity. The main risk is drought, which can halt ripening.
- id: climate-soil-w04
  level: DIP
  prompt: "Assess the effects of a warming climate on wine growing, and the long-term choices open to growers."
  points:
    - text: "Ripening moves into a hotter part of the year, so sugar and alcohol rise while acidity falls."
      marks: 2
    - text: "Earlier budburst exposes shoots to spring frost, so losses can increase."
      marks: 1
    - text: "Drought and fire in dry regions reduce yields, halt ripening or taint the crop."
      marks: 2
    - text: "Cool regions ripen grapes more reliably, so some gain in quality or range."
      marks: 1
    - text: "Higher, coastal or shadier sites are cooler, so they slow ripening and preserve acidity."
      marks: 2
    - text: "Later-ripening varieties move ripening back into cooler weeks."
      marks: 1
    - text: "Drought-tolerant rootstocks or water-holding soils reduce dependence on rain and irrigation."
      marks: 1
  modelAnswer: >-
    Warming brings the whole cycle forward, so grapes ripen in a hotter part of the year. Sugar and alcohol rise,
    acidity falls and established styles change. Budburst is earlier too, which exposes shoots to spring frosts and
    can increase losses. Dry regions suffer most: drought lowers yields and can halt ripening, and wildfire smoke
    can taint a whole crop. The effects are not all bad, since cool regions now ripen grapes more reliably and can
    attempt new styles. In the long term growers can move to higher or coastal sites, or to slopes facing away from
    the equator, where lower temperatures slow ripening and preserve acidity. They can plant later-ripening
    varieties, which push ripening back into the cooler weeks of autumn. Drought-tolerant rootstocks and soils that
    hold water reduce their dependence on rain and irrigation. All these mean replanting, so adaptation is slow and
    costly, and hardest where a region's name is tied to one grape.
