- id: northern-italy-w01
  level: L2
  prompt: "Compare basic Valpolicella with Amarone della Valpolicella, explaining the differences in style and price."
  points:
    - text: "Both are blends led by Corvina, so they share cherry fruit and fresh acidity."
      marks: 1
    - text: "Valpolicella is made from fresh grapes, so it is light-bodied and low in tannin."
      marks: 2
    - text: "Grapes for Amarone are dried, which concentrates flavour and gives fig and raisin notes."
      marks: 2
    - text: "The concentrated sugar is fermented almost completely, giving high alcohol and full body."
      marks: 2
    - text: "Drying also concentrates tannin, so Amarone is much firmer."
      marks: 1
    - text: "Drying takes work and time and leaves less juice, so Amarone costs more."
      marks: 2
  modelAnswer: >-
    Both wines are blends led by Corvina, which gives cherry fruit and fresh acidity. Basic Valpolicella is made from freshly picked grapes and is light-bodied and low in tannin. For Amarone, the grapes are first dried indoors. They lose water, so their flavour is concentrated and takes on notes of fig and raisin. Their sugar is concentrated too, and nearly all of it is fermented, giving high alcohol and full body. Tannin is also higher. Drying takes labour and months of time, and leaves much less juice from the same crop, so Amarone is far more expensive.
- id: northern-italy-w02
  level: L3
  prompt: "Explain how grape, site and winemaking account for the style and price of Barolo."
  points:
    - text: "Nebbiolo gives pale colour, high acidity and high tannin, with rose and cherry aromas."
      marks: 2
    - text: "It ripens very late, so it needs sunny south-facing slopes to ripen its tannins."
      marks: 2
    - text: "Long maceration extracts a great deal of tannin, which lets the wine age."
      marks: 1
    - text: "At least 38 months of ageing, 18 in wood, soften tannin and develop tar and leather notes."
      marks: 2
    - text: "Old botti add little flavour, whereas new barriques add vanilla and toast, so style varies by producer."
      marks: 1
    - text: "Suitable slopes are scarce and long ageing ties up money, so strong demand results in high prices."
      marks: 2
  modelAnswer: >-
    Barolo is entirely Nebbiolo, which gives pale colour, high acidity, high tannin and aromas of rose and cherry. The grape ripens very late, so it needs the sunniest south-facing slopes of the Langhe if its tannins are to ripen. A long maceration extracts plenty of that tannin, allowing decades of ageing. The wine must then mature for 38 months, 18 of them in wood, which softens it and begins to develop tar and leather. Large old botti add little flavour, while new barriques give vanilla and toast. Suitable slopes are few, demand is worldwide, and years of storage tie up the producer's money, so prices are high.
- id: northern-italy-w03
  level: L3
  prompt: "Explain why Pinot Grigio from Alto Adige differs in style and price from Pinot Grigio delle Venezie."
  points:
    - text: "Fertile soil on the plain gives high yields, so delle Venezie has light body and little flavour."
      marks: 2
    - text: "Early picking and cool fermentation in steel keep it fresh, simple and neutral."
      marks: 1
    - text: "Flat land, machines and quick release keep its cost low."
      marks: 2
    - text: "Alto Adige's warm days and cold nights give riper fruit while preserving high acidity."
      marks: 2
    - text: "Poorer hillside soils give smaller crops, which concentrates flavour."
      marks: 1
    - text: "Terraces need hand labour and supply is limited, so its price is higher."
      marks: 2
  modelAnswer: >-
    Pinot Grigio delle Venezie grows mostly on the fertile plain, where high yields give light body and little flavour. It is picked early and fermented cool in steel, so it is fresh but simple. Machines can work the flat land and the wine is sold within months, which keeps it cheap. In Alto Adige the vines grow on the sides of Alpine valleys. Warm, sunny days ripen the fruit further, while cold nights preserve high acidity. Poorer soils give smaller crops, so the wine has more concentration and body. The terraces need hand labour and there is little land to plant, so the price is higher.
- id: northern-italy-w04
  level: DIP
  prompt: "Evaluate the effect of the success of Amarone and Ripasso on Valpolicella."
  points:
    - text: "Rich, distinctive dried-grape wines sell for much more than basic Valpolicella, which has raised incomes and investment."
      marks: 2
    - text: "Ripasso reuses skins to offer a similar taste at a middle price, widening the market."
      marks: 1
    - text: "The best fruit is diverted to drying, which weakens the quality and image of fresh Valpolicella."
      marks: 2
    - text: "Ripasso is capped at twice the volume of dried-grape wine, so demand for it encourages a surplus of Amarone that threatens prices."
      marks: 2
    - text: "Limits on the share of the crop that may be dried restrain supply, but do not ensure that it comes from good sites."
      marks: 1
    - text: "A supported judgement considers the risk of relying on high-alcohol styles as tastes move towards lighter reds."
      marks: 2
  modelAnswer: >-
    Amarone gave a region known for cheap, light red a distinctive luxury wine, raising grape prices and paying for new cellars. Ripasso reuses its skins to offer a similar taste at a middle price, and has widened the market greatly. There are costs. The best bunches go to the drying lofts, so fresh Valpolicella is often made from what is left and its image has suffered. Ripasso is capped at twice the volume of dried-grape wine, so demand for it encourages more Amarone than can be sold at a high price, and discounting follows. Limiting the share of the crop that may be dried restrains supply, but does not distinguish hillside from plain. On balance the success has been a clear gain, but it has tied the region to a method and to high alcohol. As drinkers turn to lighter reds, producers would be wise to rebuild fine, fresh Valpolicella from named hill sites.
