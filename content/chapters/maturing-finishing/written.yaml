- id: maturing-finishing-w01
  level: L2
  prompt: "Describe how oak, malolactic conversion and lees can each change a white wine after fermentation."
  points:
    - text: "New or toasted oak adds flavours such as vanilla, clove and toast."
      marks: 2
    - text: "A barrel admits a little oxygen, which moves fresh fruit towards nuts and dried fruit."
      marks: 2
    - text: "Malolactic conversion turns malic acid into lactic acid, so acidity is lower and softer."
      marks: 2
    - text: "Malolactic conversion also adds flavours of butter and cream."
      marks: 2
    - text: "Contact with the lees (dead yeast) adds body and flavours of bread or biscuit."
      marks: 2
  modelAnswer: >-
    Oak barrels are toasted inside, so they give the wine flavours of vanilla, clove and toast, most strongly when
    they are small and new. They also let in a little oxygen, which slowly turns fresh fruit towards dried fruit and
    nuts. In malolactic conversion, bacteria change sharp malic acid into softer lactic acid, so the wine's acidity
    falls. The same process adds flavours of butter and cream. Lees are the dead yeast cells left after fermentation.
    Keeping the wine on them, or stirring them, gives it more body and a taste of bread or biscuit.
- id: maturing-finishing-w02
  level: L3
  prompt: "Explain how a winery would prepare an inexpensive, medium-sweet white wine so that it stays clear and fresh on the shelf."
  points:
    - text: "Centrifuging or depth filtration removes the lees quickly, so the wine is bright and can be sold early."
      marks: 1
    - text: "Fining with bentonite removes proteins that would later form a haze."
      marks: 2
    - text: "Chilling to just below 0°C precipitates tartrates, so crystals do not form in the bottle."
      marks: 2
    - text: "Sterile filtration removes yeast and bacteria, which could otherwise ferment the residual sugar."
      marks: 2
    - text: "Sulphur dioxide and inert gas at bottling limit oxidation, keeping the colour pale and the fruit fresh."
      marks: 2
    - text: "A screwcap admits little oxygen and avoids a tainted cork, so the fruit is preserved."
      marks: 1
  modelAnswer: >-
    The wine is first centrifuged or passed through a depth filter, which clears the lees quickly so that it can be
    sold young. It is fined with bentonite to remove proteins that would turn it hazy later. It is then held just
    below 0°C, so that tartrates crystallise in the tank and not in the customer's fridge. The greatest risk is its
    residual sugar, which any surviving yeast could ferment, making the wine cloudy and fizzy. It is therefore sterile
    filtered just before bottling. Sulphur dioxide is added and the bottles are flushed with inert gas, so that oxygen
    does not brown the wine or dull its fruit. A screwcap keeps out air and avoids the risk of a tainted cork.
- id: maturing-finishing-w03
  level: L3
  prompt: "Explain how the choice of barrels and the time spent in them affect the style of a red wine."
  points:
    - text: "Species: American oak gives sweeter coconut and vanilla, while European oak gives subtler spice and more tannin."
      marks: 2
    - text: "Heavier toasting gives more coffee, smoke and char."
      marks: 1
    - text: "Small barrels have more wood per litre than large casks, so they give more flavour and oxygen."
      marks: 2
    - text: "Flavour is used up with each filling, so the share of new barrels sets how oaky the wine tastes."
      marks: 2
    - text: "Longer ageing gives more oxygen contact, which softens tannin and develops dried-fruit and nutty flavours."
      marks: 2
    - text: "A light wine loses its fruit with long ageing, so the regime must match the wine's concentration."
      marks: 1
  modelAnswer: >-
    American oak gives obvious coconut and vanilla, whereas European oak gives subtler spice and more tannin. The
    heavier the toast, the more the wine tastes of coffee and smoke. A 225-litre barrique has far more wood for each
    litre than a large cask, so it gives both more flavour and more oxygen. Each filling draws flavour from the wood,
    and little is left by the fourth, so the proportion of new barrels largely decides how oaky the wine is. Time
    matters because oxygen enters slowly: a longer stay softens the tannins and turns fresh fruit towards dried fruit
    and nuts. Only a concentrated wine gains from eighteen months or more. A light one would lose its fruit, and is
    better given a short stay.
- id: maturing-finishing-w04
  level: DIP
  prompt: "Evaluate the case for a young estate maturing its best red for two years in new barriques."
  points:
    - text: "New barriques add flavour and slow oxygenation, giving complexity and softer tannins that can support a higher price."
      marks: 2
    - text: "Each barrique fills only 300 bottles, so using it once adds several euros a bottle, with labour and evaporation on top."
      marks: 2
    - text: "Income is delayed while further harvests are paid for, which strains a new business's cash."
      marks: 2
    - text: "Fruit without enough concentration would be dominated by the oak, lowering quality."
      marks: 1
    - text: "Part-new oak, late selection of barrels or an early-release wine would cut the cost or fund the wait."
      marks: 2
    - text: "A conclusion that ties the decision to the fruit's concentration and an achievable price."
      marks: 1
  modelAnswer: >-
    Two years in new barriques would add spice and toast, and the slow supply of oxygen would soften tannins and build
    complexity. That can support a higher price and help to make a name. The costs are heavy, however. A barrique
    fills 300 bottles, so at €900 it adds €3 to each, before the labour of topping up and the wine lost to
    evaporation. The estate must also pay for two more harvests before selling the first, just when it has least cash.
    And if the fruit lacks concentration, the oak will dominate and the wine will be worse. Using a third new wood
    would cut the barrel bill sharply while keeping the benefit of oxygen, and a rosé sold within months could fund
    the wait. I would use all new oak only if the fruit were exceptionally concentrated and buyers had already shown
    that they would pay for it.
