- id: climate-soil-c01
  level: L2
  front: "Between which latitudes do most vineyards lie?"
  back: "30° and 50°, north and south"
- id: climate-soil-c02
  level: L2
  front: "How does climate differ from weather?"
  back: "Climate is the long-term pattern; weather is what happens in one year"
- id: climate-soil-c03
  level: L2
  front: "Why do warm climates give wines with more alcohol?"
  back: "The grapes ripen further and hold more sugar"
- id: climate-soil-c04
  level: L2
  front: "Which gives wines of higher acidity: a cool climate or a warm one?"
  back: "A cool climate"
- id: climate-soil-c05
  level: L2
  front: "Why do cool regions grow mainly white grapes?"
  back: "Most black grapes need more heat to ripen"
- id: climate-soil-c06
  level: L2
  front: "How can a vineyard near the tropics be cool enough for fine wine?"
  back: "By lying at high altitude"
- id: climate-soil-c07
  level: L2
  front: "Which warm ocean current makes north-west Europe milder?"
  back: "The Gulf Stream"
- id: climate-soil-c08
  level: L2
  front: "How does a nearby lake or river lengthen the ripening season?"
  back: "It cools slowly and gives off heat in autumn"
- id: climate-soil-c09
  level: L2
  front: "Why is morning fog welcome in a hot wine region?"
  back: "It blocks the sun and slows ripening"
- id: climate-soil-c10
  level: L2
  front: "What is a vineyard's aspect?"
  back: "The direction in which its slope faces"
- id: climate-soil-c11
  level: L2
  front: "Which way do the warmest slopes face in the southern hemisphere?"
  back: "North"
- id: climate-soil-c12
  level: L2
  front: "Why is rich, damp soil poor for wine quality?"
  back: "The vine grows too many leaves and a big crop that ripens badly"
- id: climate-soil-c13
  level: L2
  front: "How do stones in the soil help grapes to ripen?"
  back: "They absorb heat by day and release it at night"
- id: climate-soil-c14
  level: L2
  front: "What damage does spring frost do in a vineyard?"
  back: "It kills young shoots, reducing the crop"
- id: climate-soil-c15
  level: L2
  front: "How does heavy rain just before harvest affect flavour?"
  back: "It swells the grapes and dilutes them"
- id: climate-soil-c16
  level: L2
  front: "Which weather hazard can shred leaves and split grapes within minutes?"
  back: "Hail"
- id: climate-soil-c17
  level: L2
  front: "Why do vintages from the same vineyard differ?"
  back: "The weather differs from year to year"
- id: climate-soil-c18
  level: L3
  front: "Which months make up the northern growing season in climate figures?"
  back: "April to October"
- id: climate-soil-c19
  level: L3
  front: "Up to what average growing-season temperature is a wine climate called cool?"
  back: "About 16.5°C"
- id: climate-soil-c20
  level: L3
  front: "Above what average growing-season temperature is a wine climate called hot?"
  back: "About 21°C"
- id: climate-soil-c21
  level: L3
  front: "What is continentality?"
  back: "The difference in temperature between the hottest and coldest months"
- id: climate-soil-c22
  level: L3
  front: "Why do cool continental regions need early-ripening varieties?"
  back: "Summers are short and temperatures fall quickly in autumn"
- id: climate-soil-c23
  level: L3
  front: "Which type of climate is mild, with rain throughout the year?"
  back: "Maritime"
- id: climate-soil-c24
  level: L3
  front: "At which two stages does rain most threaten the crop in a maritime climate?"
  back: "Flowering and harvest"
- id: climate-soil-c25
  level: L3
  front: "What is the main hazard of a Mediterranean climate?"
  back: "Drought"
- id: climate-soil-c26
  level: L3
  front: "What is diurnal range?"
  back: "The difference between day and night temperatures"
- id: climate-soil-c27
  level: L3
  front: "How does a wide diurnal range benefit wine from a warm region?"
  back: "Cool nights slow the loss of acid and aroma"
- id: climate-soil-c28
  level: L3
  front: "Why does cloud narrow the diurnal range?"
  back: "It holds in heat at night"
- id: climate-soil-c29
  level: L3
  front: "By how much does temperature fall with each 100 metres of altitude?"
  back: "About 0.6°C"
- id: climate-soil-c30
  level: L3
  front: "How do black grapes respond to the intense sunlight of high altitude?"
  back: "With more colour and tannin in their skins"
- id: climate-soil-c31
  level: L3
  front: "What partly makes up for the weak sun in high-latitude vineyards?"
  back: "Long summer days"
- id: climate-soil-c32
  level: L3
  front: "Why are west-facing vines more prone to sunburn than east-facing ones?"
  back: "They get direct sun in the heat of the afternoon"
- id: climate-soil-c33
  level: L3
  front: "Why is the foot of a slope prone to frost?"
  back: "Cold air is dense and flows downhill"
- id: climate-soil-c34
  level: L3
  front: "How does a rain shadow form?"
  back: "Mountains make moist air drop its rain on their windward side"
- id: climate-soil-c35
  level: L3
  front: "How does a steady breeze improve the health of grapes?"
  back: "It dries the vines, reducing fungal disease"
- id: climate-soil-c36
  level: L3
  front: "What is humus?"
  back: "Decayed plant and animal matter in the soil"
- id: climate-soil-c37
  level: L3
  front: "Why is clay called a cool soil?"
  back: "It holds water, and wet ground is slow to warm"
- id: climate-soil-c38
  level: L3
  front: "Why is gravel an asset in a rainy wine region?"
  back: "It drains quickly"
- id: climate-soil-c39
  level: L3
  front: "What is loam?"
  back: "A mixture of sand, silt and clay"
- id: climate-soil-c40
  level: L3
  front: "Why do vines suffer in waterlogged soil?"
  back: "Their roots need oxygen"
- id: climate-soil-c41
  level: L3
  front: "What does too much nitrogen do to a vine?"
  back: "It causes excessive leafy growth, which shades the fruit"
- id: climate-soil-c42
  level: L3
  front: "Why do vine leaves turn yellow on very lime-rich soil?"
  back: "The vine cannot take up enough iron (chlorosis)"
- id: climate-soil-c43
  level: L3
  front: "How do wind machines prevent frost damage?"
  back: "They mix warmer air from above with cold air at ground level"
- id: climate-soil-c44
  level: L3
  front: "How do sprinklers protect shoots from frost?"
  back: "The water releases heat as it freezes"
- id: climate-soil-c45
  level: L3
  front: "On what kind of night is spring frost most likely?"
  back: "A still, clear one"
- id: climate-soil-c46
  level: L3
  front: "Why do growers in very cold regions heap earth around their vines?"
  back: "To protect the graft from winter freeze"
- id: climate-soil-c47
  level: L3
  front: "Why does owning scattered plots reduce losses from hail?"
  back: "Hailstorms are very local"
- id: climate-soil-c48
  level: L3
  front: "Why do vintages vary so much in a marginal climate?"
  back: "The grapes only just ripen, so small changes in weather matter"
- id: climate-soil-c49
  level: DIP
  front: "What is a mesoclimate?"
  back: "The climate of a single vineyard or site"
- id: climate-soil-c50
  level: DIP
  front: "How are growing degree days calculated?"
  back: "By summing each day's mean temperature above 10°C over the season"
- id: climate-soil-c51
  level: DIP
  front: "Why are wind machines useless against an advective frost?"
  back: "There is no warmer layer of air to draw down"
- id: climate-soil-c52
  level: DIP
  front: "How does geology influence wine, if not by flavouring it?"
  back: "Indirectly, through the supply of water, warmth and nutrients"
