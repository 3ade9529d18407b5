- id: muscat-madeira-w01
  level: L2
  prompt: "Compare Muscat de Beaumes-de-Venise and Rutherglen Muscat, explaining how each gets its style."
  points:
    - text: "Both are fortified during fermentation, which stops the yeast and leaves them sweet."
      marks: 2
    - text: "Beaumes-de-Venise is kept cool, away from air, and bottled early, which preserves the fresh grape."
      marks: 2
    - text: "It is therefore gold, with aromas of grape, blossom and peach."
      marks: 1
    - text: "Rutherglen's grapes shrivel on the vine, so the wine is sweeter and fuller."
      marks: 2
    - text: "Years in old casks with air and warmth turn it brown."
      marks: 2
    - text: "That ageing gives flavours of raisin, toffee and coffee."
      marks: 1
  modelAnswer: >-
    Both wines are made from Muscat and fortified during fermentation, which stops the yeast and leaves them sweet.
    Muscat de Beaumes-de-Venise is then kept cool in steel, away from air, and bottled early, so it keeps the
    character of the fresh grape. It is gold, and smells of grapes, blossom and peach. In Rutherglen the grapes are
    left to shrivel on the vine, which concentrates their sugar and makes a much sweeter, fuller wine. It spends years
    in old casks in warm sheds, where air and heat turn it brown and give it flavours of raisin, toffee and coffee.
- id: muscat-madeira-w02
  level: L3
  prompt: "Compare estufagem and the canteiro method, and explain their effects on the style, quality and price of Madeira."
  points:
    - text: "Both expose the wine to heat and oxygen, giving brown colour and caramel, nut and dried-fruit flavours."
      marks: 2
    - text: "Estufagem holds wine in tank at 45 to 50°C for at least three months, so it develops quickly but can taste stewed."
      marks: 2
    - text: "Its speed keeps costs low, which suits young Tinta Negra blends."
      marks: 1
    - text: "Canteiro wine lies in old casks in sun-warmed lofts for at least two years, so slow change gives greater complexity."
      marks: 2
    - text: "Evaporation concentrates its sugar, flavour and acidity."
      marks: 1
    - text: "Lost volume and long storage raise its cost, so it is used for top wines such as Frasqueira."
      marks: 2
  modelAnswer: >-
    Both methods expose Madeira to heat and oxygen, which turn it brown and give flavours of caramel, nuts and dried
    fruit. In estufagem the wine is held in a tank at 45 to 50°C for at least three months. It develops quickly, but
    is simpler and can taste stewed. The speed keeps costs low, so the method is used for young blends of Tinta Negra.
    In the canteiro method, old casks lie in lofts warmed only by the sun for at least two years, and often decades.
    The slow change gives far more complexity, and evaporation concentrates sugar, flavour and acidity. The lost
    volume and the years of storage make it expensive, so it is used for the finest wines, such as Frasqueira.
- id: muscat-madeira-w03
  level: L3
  prompt: "Explain how a producer of Muscat de Beaumes-de-Venise preserves the character of the grape, from harvest to bottling."
  points:
    - text: "Healthy grapes are picked ripe but not shrivelled, so aromas are fresh and not raisiny."
      marks: 2
    - text: "Brief skin contact extracts terpenes, increasing the perfume."
      marks: 1
    - text: "Cool fermentation retains the delicate floral aromas."
      marks: 2
    - text: "Fortifying during fermentation keeps the grapes' own sugar."
      marks: 1
    - text: "Spirit of about 96% is neutral and little is needed, so it neither masks nor dilutes the fruit."
      marks: 2
    - text: "Cold, inert storage and early bottling prevent oxidation and add no oak flavour."
      marks: 2
  modelAnswer: >-
    The producer picks healthy Muscat Blanc à Petits Grains when it is ripe but before it shrivels, so that its aromas
    are fresh and not raisiny. A few hours of skin contact may be used to extract terpenes, which increase the
    perfume. The juice is fermented cool, which retains the delicate floral aromas. Spirit is added part of the way
    through, stopping the yeast and keeping the grapes' own sugar. At about 96% it is neutral, and only a little is
    needed, so it neither masks nor dilutes the fruit. The wine is then stored in full, cold steel tanks and bottled
    early, so it does not oxidise or take on any flavour of oak.
- id: muscat-madeira-w04
  level: DIP
  prompt: "Examine the constraints on Madeira's wine industry, and assess its opportunities."
  points:
    - text: "Tiny, hand-worked terraces in a humid climate make grapes costly to grow."
      marks: 2
    - text: "Competition from bananas and building limits the vineyard, and the white varieties remain scarce."
      marks: 1
    - text: "Much volume is cheap cooking wine, which earns little and weakens the image."
      marks: 2
    - text: "Long canteiro ageing ties up capital and loses wine, so few firms can compete."
      marks: 2
    - text: "Colheita, named Tinta Negra, tourism and long life after opening offer routes to higher-value sales."
      marks: 2
    - text: "Reaches a supported judgement on the best strategy."
      marks: 1
  modelAnswer: >-
    Madeira's grapes are costly, because they grow on tiny terraces, worked by hand, in a climate that encourages
    disease. The vineyard cannot easily expand, since bananas and building compete for land, and the prized white
    varieties are scarce. Yet much of the wine is sold young for cooking, which earns little and harms its image. The
    finest wines need decades in cask, tying up capital while they evaporate, so only a handful of firms can take
    part. There are real opportunities. Colheita gives a dated wine after five years, and naming Tinta Negra adds
    value to the grape that the island actually has. Tourists buy at full retail prices, and a wine that keeps for
    months once open is ideal for restaurants to sell by the glass. With supply so limited and costs so high, Madeira
    should give up cheap volume and move as much of its crop as it can into aged wines.
