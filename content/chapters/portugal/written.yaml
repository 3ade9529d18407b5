- id: portugal-w01
  level: L2
  prompt: "Compare a classic white Vinho Verde with a red Alentejo, and explain how climate shapes each."
  points:
    - text: "Vinho Verde is near the Atlantic, which makes its climate mild and wet."
      marks: 2
    - text: "Less ripeness gives it high acidity, low alcohol and light body."
      marks: 2
    - text: "Its flavours are correspondingly fresh: lemon and green apple."
      marks: 1
    - text: "The Alentejo's southern plains are hot and dry, so grapes ripen fully."
      marks: 2
    - text: "Full ripeness gives its reds full body, ripe fruit and soft tannins."
      marks: 2
    - text: "Both are usually drunk young, one for its freshness and the other because it is already soft."
      marks: 1
  modelAnswer: >-
    Vinho Verde lies in the north-west, where the Atlantic keeps the weather mild and wet. The grapes build up little
    sugar and keep their acid, so the wine is light-bodied, low in alcohol and high in acidity, with fresh flavours of
    lemon and green apple. The Alentejo's southern plains are hot and dry, so black grapes ripen fully. The reds are
    therefore full-bodied, with ripe fruit and soft tannins. Both wines are usually drunk young: Vinho Verde because
    its freshness fades, and Alentejo because its tannins need no time to soften.
- id: portugal-w02
  level: L3
  prompt: "Explain the problems of making red wine from Baga in Bairrada, and how good producers overcome them."
  points:
    - text: "The maritime climate brings autumn rain, which threatens a grape that ripens late."
      marks: 2
    - text: "Baga is high in tannin and acidity, so early picking gives thin, astringent wine."
      marks: 2
    - text: "Warm sites on clay and limestone help the grapes to ripen fully."
      marks: 2
    - text: "Reducing the crop brings ripeness forward, ahead of the rain."
      marks: 2
    - text: "Destemming avoids adding stem tannin, so the wine is less harsh."
      marks: 1
    - text: "Ripe fruit with firm tannin and acidity gives a wine that ages well."
      marks: 1
  modelAnswer: >-
    Bairrada has a maritime climate, and Baga ripens late, so autumn rain may arrive before it is ready. Growers are
    tempted to pick early, but the grape is naturally high in tannin and acidity, and unripe fruit makes thin,
    astringent wine. Good producers plant it on warm sites on clay and limestone, where it can ripen fully. They also
    reduce the crop, so that the remaining bunches ripen sooner and can be picked before the rain. In the winery many
    remove the stems, which would add yet more tannin and harshness. The wine then has enough cherry and plum fruit to
    balance its firm structure, and it ages for many years.
- id: portugal-w03
  level: L3
  prompt: "Compare the growing conditions of the Douro and Dão, and explain their effect on the dry red wines."
  points:
    - text: "The Serra do Marão shelters the Douro, so hot, dry summers give ripe black fruit and full body."
      marks: 2
    - text: "Poor schist and scarce water keep Douro yields low, concentrating colour, flavour and tannin."
      marks: 2
    - text: "High or north-facing Douro sites are cooler and supply freshness."
      marks: 1
    - text: "Mountains protect Dão from both ocean weather and extreme heat, so grapes ripen steadily."
      marks: 1
    - text: "Dão's altitude gives cool nights, which slow ripening and preserve acidity."
      marks: 2
    - text: "From similar grapes, such as Touriga Nacional, Dão therefore makes lighter wines with red fruit and floral scents."
      marks: 2
  modelAnswer: >-
    The Serra do Marão cuts the Douro off from the Atlantic, so summers are hot and dry and the reds have ripe black
    fruit and full body. Poor schist soils and little water keep yields low, which concentrates colour, flavour and
    tannin. To avoid overripeness, producers include fruit from cooler high or north-facing sites. Dão is ringed by
    mountains that keep out both ocean weather and the worst inland heat, so ripening is steady. Many vineyards lie at
    400 to 500 metres, where cool nights slow ripening and preserve acidity. Although both regions grow Touriga Nacional
    and Tinta Roriz, Dão's wines are lighter and fresher, with red fruit, floral scents and finer tannins.
- id: portugal-w04
  level: DIP
  prompt: "Assess the commercial strengths and weaknesses of Portugal's unfortified wines."
  points:
    - text: "Native grapes and varied climates give distinctive styles that competitors cannot copy."
      marks: 2
    - text: "Unfamiliar names and synonyms deter shoppers, so producers rely on brands, known blending partners or specialist selling."
      marks: 2
    - text: "Tiny northern holdings leave growers dependent on co-operatives and merchants."
      marks: 1
    - text: "Large, mechanised Alentejo estates give steady volume at low unit cost."
      marks: 2
    - text: "Douro costs are high and grapes for dry wine often sell below cost, so declining Port income puts supply at risk."
      marks: 2
    - text: "Reaches a supported judgement on where Portugal can best compete."
      marks: 1
  modelAnswer: >-
    Portugal's chief strength is difference. Native grapes, grown in climates from wet coast to hot interior, give
    styles that no competitor can copy, from Vinho Verde to Douro reds. The same grapes are a weakness on a
    supermarket shelf, since the names are unfamiliar and one variety may have several. Producers must lead with a
    brand, add a known grape such as Syrah, or sell through specialists. Structure varies too. Northern plots are
    mostly too small to support a winery, so growers depend on co-operatives and merchants. The Alentejo's large,
    irrigated, mechanised estates can offer steady volume at low cost. The Douro has prestige, but low yields and hand
    labour make it expensive, and grapes for dry wine often sell below cost. Port has covered the gap, and as it
    declines growers may give up. On balance the south can compete on value, but the Douro must turn its
    distinctiveness into higher prices.
