- id: usa-canada-f01
  level: L2
  text: "In California, a vineyard's exposure to Pacific fog matters more than how far north it lies."
- id: usa-canada-f02
  level: L2
  text: "Napa Valley's warm, sunny days give Cabernet Sauvignon full body, ripe blackcurrant fruit and high but ripe tannins."
- id: usa-canada-f03
  level: L2
  text: "Los Carneros spans the southern ends of Napa and Sonoma, where bay fog keeps it cool enough for Pinot Noir and Chardonnay."
- id: usa-canada-f04
  level: L2
  text: "Santa Barbara County lies far to the south, yet grows fine Pinot Noir because its valleys open to the cold ocean."
- id: usa-canada-f05
  level: L2
  text: "Fumé Blanc is a Californian name for Sauvignon Blanc, often made with oak."
- id: usa-canada-f06
  level: L2
  text: "An inexpensive wine labelled simply California usually comes from the hot, irrigated Central Valley."
- id: usa-canada-f07
  level: L2
  text: "White Zinfandel is a medium-sweet rosé, made from the same black grape as some of California's strongest reds."
- id: usa-canada-f08
  level: L2
  text: "Oregon's Willamette Valley is cooler than most of California, so its Pinot Noir has fresher fruit and higher acidity."
- id: usa-canada-f09
  level: L2
  text: "Oakville and Rutherford, in the middle of Napa Valley, are among the most expensive sources of American Cabernet Sauvignon."
- id: usa-canada-f10
  level: L2
  text: "Canadian Icewine is pressed from frozen grapes: the water stays behind as ice, concentrating both sugar and acid."
- id: usa-canada-f11
  level: L3
  text: "An American Viticultural Area defines only a place. It says nothing about grapes, yields or quality."
- id: usa-canada-f12
  level: L3
  text: "Napa Valley grows warmer as you travel north, because its cool air enters from the bay at the southern end."
- id: usa-canada-f13
  level: L3
  text: "Napa's mountain vineyards stand above the fog, so they get more sun than the valley floor and rely on altitude for cooling."
- id: usa-canada-f14
  level: L3
  text: "The Cascades divide two wine climates: the moderate Willamette Valley to the west and the arid Columbia Valley to the east."
- id: usa-canada-f15
  level: L3
  text: "Riesling survives New York's winters beside the Finger Lakes because deep water releases its summer heat slowly."
- id: usa-canada-f16
  level: L3
  text: "Grapes for Canadian Icewine must freeze on the vine and be picked at −8°C or colder."
- id: usa-canada-f17
  level: L3
  text: "The Okanagan Valley makes up for a short season with very long summer days, and ripens Syrah at 49° north."
- id: usa-canada-f18
  level: DIP
  text: "Smoke compounds bind to grape sugars and have no smell until released, so fruit that tastes clean after a wildfire can still give ashy wine."
