- id: southern-france-w01
  level: L2
  prompt: "Explain why Pays d'Oc can supply ripe, inexpensive Merlot and Chardonnay every year."
  points:
    - text: "The warm, sunny Mediterranean climate ripens grapes fully, giving plummy Merlot and peachy Chardonnay."
      marks: 2
    - text: "Dry summers bring little rot, so crops are healthy and consistent from year to year."
      marks: 2
    - text: "IGP rules and fertile soil allow high yields, which lowers the cost of each bottle."
      marks: 2
    - text: "Flat land can be worked by machine, which saves labour."
      marks: 2
    - text: "Oak chips or staves and early release avoid the cost of barrels and storage."
      marks: 2
  modelAnswer: >-
    The climate is warm and Mediterranean, so grapes ripen fully, giving soft, plummy Merlot and Chardonnay that tastes of peach and melon. Summers are dry and there is little rot, so the crop is healthy and similar every year. IGP rules allow high yields and the fertile plain provides them, which spreads costs over more bottles. The land is flat, so machines replace expensive hand labour. In the winery, any oak flavour comes from chips or staves and the wine is sold young, avoiding the cost of barrels and long storage.
- id: southern-france-w02
  level: L3
  prompt: "Explain how a producer in Côtes de Provence achieves a pale, dry, fresh rosé in a warm climate."
  points:
    - text: "Grenache and Cinsault have little pigment, so they give pale juice with delicate red fruit."
      marks: 2
    - text: "Fairly early picking keeps acidity and moderates alcohol."
      marks: 2
    - text: "Picking at night or chilling the grapes slows oxidation, preserving aroma."
      marks: 1
    - text: "Direct pressing allows almost no skin contact, so little colour or tannin is extracted."
      marks: 2
    - text: "Cool fermentation to dryness in steel, protected from oxygen, keeps fresh fruit and adds no oak flavour."
      marks: 2
    - text: "Early bottling and sale bring the wine to the drinker before its fruit fades."
      marks: 1
  modelAnswer: >-
    The producer relies on Grenache and Cinsault, which have little pigment and give delicate red fruit. They are picked fairly early, so that acidity stays fresh and alcohol moderate. Harvesting at night, or chilling the grapes, slows oxidation and preserves aroma. The fruit is pressed directly, so the juice has almost no time on the skins and takes up little colour or tannin. It is protected from oxygen and fermented to dryness at a cool temperature in steel, which keeps the fresh fruit and adds no oak flavour. The wine is bottled within months and sold the next summer, before that fruit fades.
- id: southern-france-w03
  level: L3
  prompt: "Explain how site, grapes and winemaking allow the Languedoc hills to make high-quality red wine."
  points:
    - text: "Poor, stony, well-drained soils limit yields, which concentrates flavour."
      marks: 2
    - text: "Altitude brings cool nights, which slow ripening and preserve acidity and aroma."
      marks: 2
    - text: "Sun and dry winds keep disease low, so fruit is ripe and healthy."
      marks: 1
    - text: "Syrah is put on cooler sites and Grenache or Mourvèdre on hotter ones, so each ripens well and adds its own character to the blend."
      marks: 2
    - text: "Old Carignan vines crop lightly, giving concentration and useful acidity."
      marks: 2
    - text: "Carbonic maceration softens Carignan's tannin and brings out its fruit."
      marks: 1
  modelAnswer: >-
    The hills have poor, stony, well-drained soils, which limit yields and concentrate flavour. Altitude brings cool nights, so grapes ripen more slowly than on the plain and keep acidity and aroma. Sunshine and dry winds keep disease low, giving ripe, healthy fruit. Growers put Syrah on cooler sites, where it keeps its perfume, and Grenache and Mourvèdre on hotter ones, then blend them for black fruit, warmth and tannin. Old Carignan bush vines crop lightly and add concentration and fresh acidity. Carignan is often fermented by carbonic maceration, which extracts less of its hard tannin and brings out fruit.
- id: southern-france-w04
  level: DIP
  prompt: "Compare the commercial strategies of Pays d'Oc and Provence, and assess the risks of each."
  points:
    - text: "Pays d'Oc uses flexible rules and large-scale growing to offer familiar varieties at low prices, which wins supermarket listings."
      marks: 2
    - text: "Varietal wine is easily replaced by cheaper origins, so its margins are thin."
      marks: 2
    - text: "Provence concentrates on one recognisable style with a luxury image, which supports higher prices."
      marks: 2
    - text: "Rosé needs little oak and sells within a year, which helps cash flow."
      marks: 1
    - text: "Seasonal demand, short shelf life and imitation leave Provence exposed to a change of fashion."
      marks: 1
    - text: "A supported judgement weighs the breadth of Pays d'Oc against the pricing power of Provence."
      marks: 2
  modelAnswer: >-
    Pays d'Oc competes on breadth and cost. Flexible rules, high yields and large co-operatives let it offer familiar varieties at prices that supermarkets want. But a shopper who buys by grape will accept Chilean or Spanish wine instead, so margins are thin. Provence competes on identity. It concentrates on one recognisable style, sold with distinctive bottles and the image of the Riviera, and so earns far more a bottle. Rosé also needs little oak and is sold within a year, which helps cash flow. Yet demand is seasonal, unsold stock dates quickly, and any region can copy the colour. Provence has the stronger position, because customers ask for it by name, but it depends on a single fashion. Pays d'Oc can follow demand from one grape or colour to another, but has little power to raise prices when drought or costs bite.
