- id: spain-w01
  level: L2
  prompt: "Compare a red Rioja Joven with a Rioja Gran Reserva, explaining the differences in style and price."
  points:
    - text: "Both are based on Tempranillo, which gives strawberry, cherry and plum fruit."
      marks: 1
    - text: "Joven has little or no oak and is sold young, so it tastes of fresh fruit."
      marks: 2
    - text: "Gran Reserva spends a long time in oak, which adds vanilla or coconut and softens tannin."
      marks: 2
    - text: "Years in barrel and bottle develop dried fruit, leather and mushroom."
      marks: 2
    - text: "More concentrated wine is chosen for Gran Reserva, so that it lasts through the ageing."
      marks: 1
    - text: "Better fruit, barrels and years of storage make Gran Reserva more expensive."
      marks: 2
  modelAnswer: >-
    Both wines are based on Tempranillo, with its strawberry, cherry and plum fruit. A Joven has little or no time in oak and is sold young, so it is simple and tastes of fresh fruit. For a Gran Reserva the producer chooses more concentrated wine that will not fade. It spends a long time in oak, which adds vanilla and coconut and softens the tannin. Over its years in barrel and bottle the fruit turns to dried fruit, leather and mushroom. Better grapes, the barrels and the long storage all cost money, so it is much more expensive.
- id: spain-w02
  level: L3
  prompt: "Explain how natural and human factors account for the style and price of red Priorat."
  points:
    - text: "Hot, dry summers ripen late Garnacha and Cariñena fully, giving high alcohol and full body."
      marks: 2
    - text: "Poor llicorella slate and scarce water restrict the vines, so berries are small and colour and tannin high."
      marks: 2
    - text: "Old vines bear tiny crops, which concentrates the black fruit."
      marks: 2
    - text: "Maturation in French oak adds toast and spice, at extra cost."
      marks: 1
    - text: "Slopes too steep for machines require hand labour, spread over few bottles, so costs are high."
      marks: 2
    - text: "A small area with DOCa status and strong demand supports high prices."
      marks: 1
  modelAnswer: >-
    Priorat's hot, dry summers fully ripen Garnacha and Cariñena, both late varieties, giving high alcohol and full body. The llicorella slate is very poor and water is scarce, so vines struggle and bear small berries, which give deep colour and high tannin. Many vines are old and yield tiny crops, concentrating the black fruit further. Maturation in French oak adds toast and spice, as well as cost. The slopes are too steep for machines, so all work is by hand, and that expense is spread over very few bottles. The region is small, holds Spain's top rank and is in strong demand, so prices are high.
- id: spain-w03
  level: L3
  prompt: "Compare the climates of Rías Baixas and Ribera del Duero, and explain how each affects grape growing and wine style."
  points:
    - text: "The Atlantic keeps Rías Baixas mild, so Albariño has high acidity and fresh citrus and peach flavours."
      marks: 2
    - text: "Heavy rain brings fungal disease, so growers use pergolas to let air dry the bunches."
      marks: 2
    - text: "Ribera del Duero is continental, with hot, dry days that ripen Tempranillo to full body, black fruit and high tannin."
      marks: 2
    - text: "Its altitude gives cold nights, which preserve acidity and colour."
      marks: 2
    - text: "Frost in spring and autumn shortens its season, so an early-ripening grape is needed."
      marks: 2
  modelAnswer: >-
    Rías Baixas is maritime. The Atlantic keeps summers mild, so Albariño retains high acidity and fresh citrus and peach flavours. It also brings heavy rain and fungal disease, so growers train vines on pergolas, where moving air dries the bunches. Ribera del Duero is cut off from the sea by mountains and is continental. Hot, dry days ripen Tempranillo fully, giving full body, black fruit and high tannin. The vineyards lie at 750 metres or more, so nights are cold, which preserves acidity and colour. The same altitude brings frost in spring and autumn, and the short season calls for an early-ripening grape such as Tempranillo.
- id: spain-w04
  level: DIP
  prompt: "Evaluate Rioja's ageing categories as a guide to quality, and the case for labelling by origin."
  points:
    - text: "Ageing terms signal a predictable style and price, which makes Rioja easy for shoppers to buy."
      marks: 2
    - text: "Blending across zones gives large, consistent volumes, which supports strong brands."
      marks: 1
    - text: "The terms guarantee only time, so cheap examples undercut fine ones and weaken the categories."
      marks: 2
    - text: "Fixed vessels and periods push some top wines into the genérico category, which confuses the hierarchy."
      marks: 1
    - text: "Zone, village and Viñedo Singular labels reward good sites and old vines, which can raise growers' incomes."
      marks: 2
    - text: "A supported conclusion weighs the value of origin for fine wine against the complexity of two parallel systems."
      marks: 2
  modelAnswer: >-
    Crianza, Reserva and Gran Reserva tell shoppers what style and price to expect, and deliver wine that is ready to drink. Combined with blending across zones, they let large bodegas build consistent brands. But they guarantee only time. A Reserva from high yields carries the same word as a great one and undercuts it. The rules also fix the barrel size and period, so some of the finest wines are sold as genérico, nominally the lowest level. Labelling by zone, village and Viñedo Singular rewards good sites and old vines, gives small growers something to sell besides anonymous grapes, and speaks to collectors. Its drawbacks are unfamiliar names and a second hierarchy to learn. Ageing terms are thus a good guide to style and a weak one to quality. Rioja should keep them for its volume brands and use origin to raise the value of its best vineyards.
