- id: new-zealand-w01
  level: L2
  prompt: "Describe a typical Marlborough Sauvignon Blanc, and explain how climate and winemaking create its style."
  points:
    - text: "Long hours of sunshine ripen intense flavours such as passion fruit and gooseberry."
      marks: 2
    - text: "The cool climate and cool nights preserve high acidity and herbaceous notes."
      marks: 2
    - text: "Cool fermentation in stainless steel gives a dry wine that keeps its pronounced aromas."
      marks: 2
    - text: "Oak is avoided, so nothing masks the fruit."
      marks: 2
    - text: "Early bottling under screwcap keeps it fresh."
      marks: 1
    - text: "It is best drunk young, because the fruit fades."
      marks: 1
  modelAnswer: >-
    Marlborough has long hours of bright sunshine, which ripen intense flavours of passion fruit, grapefruit and
    gooseberry. The climate is nevertheless cool, especially at night, so the grapes keep high acidity and herbaceous
    notes such as green bell pepper. The juice is fermented to dryness at a cool temperature in stainless steel, which
    preserves these pronounced aromas. Oak is not used, because its flavours would mask the fruit. The wine is bottled
    early and sealed with a screwcap to keep it fresh. It is best drunk within a year or two, before the fruit fades.
- id: new-zealand-w02
  level: L3
  prompt: "Compare Pinot Noir from Central Otago and Martinborough, explaining how growing conditions shape each."
  points:
    - text: "Central Otago is cut off from the sea and continental, so hot afternoons give ripe cherry fruit and fairly high alcohol."
      marks: 2
    - text: "Intense sunlight there deepens the colour."
      marks: 1
    - text: "Both have cool or cold nights, which preserve acidity."
      marks: 2
    - text: "Martinborough is maritime and windy, and poor flowering reduces yields, concentrating its plum and spice flavours."
      marks: 2
    - text: "Its small, thick-skinned berries give more tannin."
      marks: 2
    - text: "Frost can cut the crop in both, so site choice matters."
      marks: 1
  modelAnswer: >-
    Central Otago is shut off from the sea by mountains and has a continental climate. Hot summer afternoons give its
    Pinot Noir ripe cherry fruit and fairly high alcohol, and intense sunlight deepens the colour. Martinborough is
    maritime and exposed. Strong spring winds disrupt flowering, so yields are low and the dark plum and spice
    flavours are concentrated. Its berries are small and thick-skinned, which gives more tannin than is usual for the
    grape. In both regions the nights are much cooler than the days, so the wines keep fresh acidity. Both can also
    lose part of the crop to frost, which makes the choice of site important: Central Otago growers favour slopes from
    which cold air drains.
- id: new-zealand-w03
  level: L3
  prompt: "Explain how Hawke's Bay produces ripe red wines from Bordeaux varieties in a generally cool, wet country."
  points:
    - text: "It is on the North Island, nearer the equator, so it is warmer than the southern regions."
      marks: 2
    - text: "Mountains to the west block rain, giving the sunshine needed for ripening."
      marks: 2
    - text: "Stones in the Gimblett Gravels store and release heat, allowing Cabernet Sauvignon to ripen."
      marks: 2
    - text: "Free drainage restrains vigour, concentrating the fruit."
      marks: 1
    - text: "Canopy management exposes the bunches, reducing green flavours and rot."
      marks: 2
    - text: "Earlier-ripening Merlot leads most blends, so results are reliable in cooler years."
      marks: 1
  modelAnswer: >-
    Hawke's Bay is on the North Island, closer to the equator than most New Zealand vineyards, so it is warmer. It
    lies on the east coast, where mountains block the wet westerly winds and leave long hours of sunshine for
    ripening. In the Gimblett Gravels, the stones of an old riverbed heat up by day and release warmth in the evening,
    which is enough to ripen Cabernet Sauvignon. They also drain freely, restraining vigour and concentrating the
    fruit. Growers thin shoots and remove leaves so that light and air reach the bunches, which reduces green flavours
    and rot. Finally, most blends are led by Merlot, which ripens earlier than Cabernet and succeeds even in cooler
    years.
- id: new-zealand-w04
  level: DIP
  prompt: "Evaluate the benefits and dangers of New Zealand's dependence on Marlborough Sauvignon Blanc."
  points:
    - text: "A distinctive, consistent style commands high prices, offsetting remoteness and costly labour."
      marks: 2
    - text: "High yields, machine picking, no oak and early sale give strong margins and cash flow."
      marks: 2
    - text: "Concentration exposes most of the industry to one natural event or change of fashion."
      marks: 2
    - text: "Surpluses sold in bulk for retailers' labels undercut brands and erode the premium."
      marks: 2
    - text: "Appellation Marlborough Wine and new styles defend value, but are voluntary or small in scale."
      marks: 1
    - text: "Reaches a supported judgement."
      marks: 1
  modelAnswer: >-
    Marlborough Sauvignon Blanc is instantly recognisable and consistent, so shoppers pay a premium for it. A remote
    country with expensive labour needs that premium. The wine is also cheap to make for its price: it keeps its
    character at high yields, is picked by machine, needs no oak and is sold within months, giving good margins and
    quick cash. But with well over four-fifths of exports in one grape, mostly from one region, a frost, an earthquake
    or a change of fashion would hit almost everyone. Large harvests are a nearer danger, since surplus goes in bulk
    to supermarket labels that undercut the brands and teach buyers to pay less. Appellation Marlborough Wine and
    barrel-fermented or sub-regional styles defend value, but the first is voluntary and the others are small. No
    alternative is as profitable, so the dependence is rational, provided that supply is kept in line with demand.
