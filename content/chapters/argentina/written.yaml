- id: argentina-w01
  level: L2
  prompt: "Explain how the Andes make it possible to produce good Malbec in Mendoza."
  points:
    - text: "The mountains block Pacific rain, so the air is dry and the grapes stay healthy."
      marks: 2
    - text: "Melting snow supplies irrigation water, without which vines could not grow."
      marks: 2
    - text: "Abundant sunshine ripens Malbec, giving deep colour, full body and black fruit."
      marks: 2
    - text: "Ripe tannins make the wine feel smooth."
      marks: 1
    - text: "The foothills give altitude, which lowers the temperature in a hot region."
      marks: 1
    - text: "Cold nights preserve acidity and fresh, floral aromas, as in the Uco Valley."
      marks: 2
  modelAnswer: >-
    The Andes block wet air from the Pacific, so Mendoza is very dry and its grapes rarely suffer from fungal disease.
    Vines could not survive on the rain alone, but melting mountain snow provides water for irrigation. The clear
    skies give abundant sunshine, which ripens Malbec fully, so the wine has deep colour, full body and blackberry and
    plum flavours. Its tannins are high but ripe, and feel smooth. The foothills also let growers plant at altitude,
    where it is cooler than on the hot plains. Cold nights there preserve acidity and fresh aromas, such as the violet
    scent of Uco Valley Malbec.
- id: argentina-w02
  level: L3
  prompt: "Compare an inexpensive Malbec from eastern Mendoza with a premium Malbec from the Uco Valley, explaining the differences in style and price."
  points:
    - text: "Eastern Mendoza is low and hot, so its wine has soft, very ripe fruit and lower acidity."
      marks: 2
    - text: "Abundant irrigation gives large crops there, which dilutes flavour and lowers cost."
      marks: 2
    - text: "The Uco Valley's altitude gives cold nights, preserving acidity and floral aromas."
      marks: 2
    - text: "Stronger ultraviolet light thickens skins, adding colour and tannin."
      marks: 1
    - text: "Poor, stony soil and controlled drip irrigation limit yields, raising both concentration and cost."
      marks: 2
    - text: "Longer maturation in barrel or concrete adds complexity and expense, while the cheap wine is sold young."
      marks: 1
  modelAnswer: >-
    Eastern Mendoza is low and hot, so its Malbec has soft, very ripe fruit and modest acidity. Plentiful river water
    gives large crops, which make the flavours simple and the wine cheap. Uco Valley vineyards climb to 1,500 m, where
    cold nights preserve acidity and violet aromas. Stronger ultraviolet light thickens the skins, so the wine has
    more colour and tannin. Poor, stony soils and carefully limited drip irrigation keep yields low, which
    concentrates the fruit but raises the cost of each bottle. The premium wine is also matured for longer, in barrel
    or concrete, gaining complexity at further expense, whereas the inexpensive wine is bottled and sold young.
- id: argentina-w03
  level: L3
  prompt: "Identify the natural hazards that a Mendoza grower faces, and explain their effects and how they are managed."
  points:
    - text: "Rainfall of about 200 mm would not sustain vines, so they are irrigated by flood or drip."
      marks: 2
    - text: "Summer hail destroys fruit and leaves, so growers hang nets."
      marks: 2
    - text: "Owning plots in several districts stops one storm from taking the whole crop."
      marks: 1
    - text: "Intense sun can burn grapes, so they are shaded by leaves or a parral."
      marks: 2
    - text: "The hot, dry Zonda can damage shoots and disrupt flowering, lowering yields."
      marks: 2
    - text: "Spring frost kills young growth where cold air collects, so such sites are best avoided."
      marks: 1
  modelAnswer: >-
    Mendoza gets only about 200 mm of rain a year, too little to sustain a crop, so growers irrigate by flooding or,
    more economically, by drip. Summer hail can strip fruit and leaves in minutes. Nets protect the vines, and larger
    producers own plots in several districts so that one storm cannot take everything. Sunlight at altitude is intense
    and can burn the grapes, so growers leave leaves around the bunches or train on a parral for shade. In spring the
    hot, dry Zonda wind can damage shoots and disrupt flowering, which lowers the yield. Spring frost can kill young
    growth where cold air collects, so hollows are best avoided when planting.
- id: argentina-w04
  level: DIP
  prompt: "To what extent is Argentina's reliance on Malbec a strength? Discuss with reference to export markets."
  points:
    - text: "A single, recognisable grape with a smooth, ripe style made Argentina easy to sell, notably in the USA."
      marks: 2
    - text: "Malbec succeeds at many prices and altitudes, so customers can trade up within it."
      marks: 1
    - text: "Dependence exposes exports to changes of fashion and to competitors using the same grape name."
      marks: 2
    - text: "Small indications such as Paraje Altamira tie value to places that cannot be copied."
      marks: 2
    - text: "Cabernet Franc, Chardonnay and Torrontés spread the risk, though on a small scale."
      marks: 1
    - text: "Inflation and costly credit hinder the long-term investment that diversification needs."
      marks: 1
    - text: "Reaches a supported conclusion."
      marks: 1
  modelAnswer: >-
    Malbec gave Argentina a simple message. Its name is easy to remember and its ripe, smooth style easy to like,
    which drove the export boom in the USA after 2002. It also works at every price and changes with altitude, so
    customers can trade up without leaving it. The risk is that fashion moves on, and that any other country can put
    Malbec on a label. Producers have responded by defining small places such as Paraje Altamira, whose names are
    exclusive and can support higher prices. Cabernet Franc, high-altitude Chardonnay and Torrontés spread the risk,
    but their sales are small, and inflation and expensive credit discourage the years of investment needed to build
    them. Malbec remains more strength than weakness, provided that Argentina uses it to teach buyers about places and
    does not let it become a commodity.
