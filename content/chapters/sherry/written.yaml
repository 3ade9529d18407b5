- id: sherry-w01
  level: L2
  prompt: "Describe Fino and Oloroso, and explain why they differ although they are made from the same grape."
  points:
    - text: "Both start as neutral Palomino wine fortified after fermentation, so both are dry and take their flavour from ageing."
      marks: 2
    - text: "Fino is fortified to about 15%, which allows flor to grow."
      marks: 1
    - text: "Flor keeps out air, so Fino stays pale."
      marks: 2
    - text: "Flor gives flavours of apple, almond and bread dough."
      marks: 1
    - text: "Oloroso is fortified to about 17%, which prevents flor."
      marks: 2
    - text: "Contact with air makes Oloroso brown and full, with walnut, caramel and dried fruit."
      marks: 2
  modelAnswer: >-
    Both wines begin as a neutral white wine from Palomino. They are fortified after fermentation, so both are dry,
    and their flavours come from ageing. Fino is fortified to about 15%, which lets a layer of yeast called flor grow
    on it. The flor keeps air away, so the wine stays pale, and gives it tangy flavours of apple, almond and bread
    dough. Oloroso is fortified to about 17%, which is too strong for flor. It ages in contact with air, and so
    becomes brown and full-bodied, with flavours of walnut, caramel and dried fruit.
- id: sherry-w02
  level: L3
  prompt: "Explain how a solera system works and why it is essential to the style of Fino."
  points:
    - text: "Only part of the oldest group of butts is drawn for bottling, so mature wine always remains."
      marks: 2
    - text: "Each group is refilled from the one just younger than it, and the youngest with sobretabla, so many years are blended into a consistent style."
      marks: 2
    - text: "Frequent additions of young wine supply nutrients, which keep the flor alive."
      marks: 2
    - text: "Partly filled butts give the flor the air that it needs."
      marks: 1
    - text: "Living flor prevents oxidation and makes acetaldehyde, keeping Fino pale and tangy."
      marks: 2
    - text: "The butts are old, so no oak flavour masks the character of the flor."
      marks: 1
  modelAnswer: >-
    A solera system is made up of groups of butts of different average age. Wine for bottling is drawn from the oldest
    group, but only part is taken, so mature wine always remains. The space is filled from the first criadera, that
    from the second, and the youngest with sobretabla. Many years are thus blended, and every bottling tastes the
    same. For Fino the system also feeds the flor, which would starve without the nutrients brought by frequent
    additions of young wine. The butts are left partly empty so that the flor has air. As long as it lives, it
    protects the wine from oxidation and produces acetaldehyde, keeping Fino pale and tangy. Because the butts are
    old, no oak flavour hides this character.
- id: sherry-w03
  level: L3
  prompt: "Compare how Amontillado and Pedro Ximénez are made, and explain the resulting styles."
  points:
    - text: "Amontillado comes from Palomino fermented to dryness before fortification, so it is dry."
      marks: 1
    - text: "It first ages under flor at about 15%, which gives a tang and a light body."
      marks: 2
    - text: "Refortification to about 17% kills the flor, and oxidation adds amber colour and hazelnut flavour."
      marks: 2
    - text: "PX grapes are sun-dried, which concentrates sugar and creates raisin and fig flavours."
      marks: 2
    - text: "The juice barely ferments before fortification, so the wine is extremely sweet and full."
      marks: 2
    - text: "Oxidative ageing without flor concentrates it further and makes it almost black."
      marks: 1
  modelAnswer: >-
    Amontillado is made from Palomino, fermented to dryness before it is fortified, so the wine is dry. At about 15%
    it ages under flor, which gives a sharp tang and, by consuming glycerol, a light body. It is then refortified to
    about 17%. The flor dies, and oxidation turns the wine amber and adds a flavour of hazelnut. Pedro Ximénez grapes
    are dried in the sun, which concentrates their sugar and creates flavours of raisin and fig. The juice is so rich
    that it barely ferments before the spirit is added, so the wine is extremely sweet and full-bodied. It never has
    flor. Oxidative ageing concentrates it further and leaves it almost black.
- id: sherry-w04
  level: DIP
  prompt: "Account for the decline in Sherry sales since the 1970s, and evaluate the industry's responses."
  points:
    - text: "Reliance on cheap, sweet export blends tied Sherry to an ageing group of drinkers."
      marks: 2
    - text: "Overplanting and large solera stocks led to price-cutting, which damaged reputation and margins."
      marks: 2
    - text: "Removing vineyards brought supply closer to demand, at the cost of growers' livelihoods."
      marks: 1
    - text: "Age-certified and en rama wines raise value and interest, but sell in small volumes."
      marks: 2
    - text: "Cask seasoning brings income, but depends on whisky and wins no Sherry drinkers."
      marks: 1
    - text: "Pagos and unfortified wines appeal to table-wine drinkers interested in origin."
      marks: 1
    - text: "Reaches a supported judgement on the outlook."
      marks: 1
  modelAnswer: >-
    Sherry's boom rested on cheap, sweet blends for northern Europe. Their drinkers aged and were not replaced. The
    region had overplanted, and its soleras held years of stock, so firms cut prices, which harmed both margins and
    reputation. Removing about two-thirds of the vineyard has brought supply nearer to demand, though many growers
    lost their living. VOS, VORS and en rama wines earn higher prices and have won over sommeliers, but their volumes
    are far too small to replace what was lost. Seasoning casks for distillers brings valuable income, yet it depends
    on the fortunes of whisky and creates no Sherry drinkers. Naming pagos and making unfortified Palomino may do
    more, since they speak to people who already buy fine table wine. The old volumes will not return, and the
    realistic aim is a smaller region that earns more from each bottle.
