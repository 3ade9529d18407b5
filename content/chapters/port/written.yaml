- id: port-w01
  level: L2
  prompt: "Explain why Port is sweet and strong, and why a Ruby and a 20-year-old Tawny taste different."
  points:
    - text: "Spirit added during fermentation kills the yeast, so grape sugar remains."
      marks: 2
    - text: "The spirit raises the alcohol to about 20%."
      marks: 1
    - text: "Ruby is kept briefly in large vats or tanks, so little air reaches it."
      marks: 2
    - text: "It therefore keeps its deep colour and fresh black fruit."
      marks: 1
    - text: "The Tawny spends many years in small casks, where it slowly oxidises."
      marks: 2
    - text: "Oxidation turns it brown, softens its tannin and gives walnut, caramel and dried fruit."
      marks: 2
  modelAnswer: >-
    Grape spirit is added to Port during fermentation. It kills the yeast while much of the grape sugar remains, so
    the wine is sweet, and it raises the alcohol to about 20%. Ruby is then kept for a short time in large vats or
    steel tanks, where little air reaches it. It therefore keeps its deep colour and its fresh flavours of black
    cherry and plum. A 20-year-old Tawny spends many years in small casks, where it slowly oxidises. This turns it
    brown, softens its tannin and replaces the fresh fruit with flavours of walnut, caramel and dried fruit.
- id: port-w02
  level: L3
  prompt: "Explain how vineyard, winemaking and maturation give Vintage Port its ability to age."
  points:
    - text: "Hot, dry sites on schist, often in the Cima Corgo, give small crops of ripe, concentrated grapes."
      marks: 2
    - text: "Varieties such as Touriga Nacional supply deep colour and high tannin."
      marks: 1
    - text: "Only the best wines of an outstanding year are declared, ensuring concentration."
      marks: 1
    - text: "Treading or robotic lagares extract a great deal of colour and tannin in the short fermentation."
      marks: 2
    - text: "Fortification leaves high sugar and about 20% alcohol, which help to preserve the wine."
      marks: 2
    - text: "Bottling unfiltered within three years limits oxidation and keeps the tannin and fruit for slow development."
      marks: 2
  modelAnswer: >-
    The grapes come from the best sites, often in the Cima Corgo, where hot, dry summers and poor schist give small
    crops of ripe, concentrated fruit. Varieties such as Touriga Nacional supply deep colour and high tannin. A house
    declares only the finest wines of an outstanding year, so the blend is as concentrated as possible. Fermentation
    on the skins lasts only a day or two, so the grapes are trodden, or worked in robotic lagares, to extract the most
    colour and tannin. Spirit then stops the fermentation, leaving high sugar and about 20% alcohol, both of which
    help to preserve the wine. It is bottled unfiltered within three years, before much oxidation has occurred, and so
    keeps the tannin and fruit to develop slowly for decades.
- id: port-w03
  level: L3
  prompt: "Compare a basic Tawny, a 20-year-old Tawny and a Colheita, explaining how production affects style and price."
  points:
    - text: "Basic Tawny is lightly extracted or heavily fined, so it is pale without being mature."
      marks: 2
    - text: "It uses cheaper wine and is sold young, so it is simple and inexpensive."
      marks: 1
    - text: "A 20-year-old Tawny oxidises slowly in pipes, gaining complex nut, caramel and dried-fruit flavours."
      marks: 2
    - text: "It is blended from several years to match the character of that age, so it is consistent."
      marks: 1
    - text: "Colheita is one harvest aged at least seven years in wood, so it is oxidative but varies with year and bottling date."
      marks: 2
    - text: "Evaporation and the cost of holding stock make both aged styles expensive."
      marks: 2
  modelAnswer: >-
    Basic Tawny is usually no older than Ruby. It is made from lightly extracted wine, or is heavily fined, so it looks pale
    but has no mature flavour. Cheaper fruit and an early sale make it simple and inexpensive. A 20-year-old Tawny
    matures in pipes, where slow oxidation gives complex flavours of nuts, caramel and dried fruit. It is blended from
    several years to match the character of that age, so it is consistent from one bottling to the next. A Colheita
    comes from one harvest and spends at least seven years in wood. It is also oxidative, but its style depends on the
    year and on when it was bottled. Both aged styles are expensive, because wine evaporates from the casks and the
    stock must be financed for many years.
- id: port-w04
  level: DIP
  prompt: "Assess whether the rules that control the supply of Port serve the Douro well."
  points:
    - text: "The benefício matches annual production to sales and stocks, preventing gluts and supporting prices."
      marks: 2
    - text: "Allocation by vineyard grade favours better sites and sustains many small growers."
      marks: 1
    - text: "Grapes outside the quota sell for far less, which distorts the market for dry Douro wine."
      marks: 2
    - text: "The lei do terço guarantees aged stock, but ties up capital and entrenches a few large shippers."
      marks: 2
    - text: "As basic Port declines the quota shrinks, cutting growers' income without creating demand."
      marks: 2
    - text: "Reaches a supported judgement on reform."
      marks: 1
  modelAnswer: >-
    The benefício sets each year's production from sales and stocks, so Port has avoided ruinous gluts and its grapes
    fetch a fair price. Sharing it by vineyard grade favours the better sites and keeps thousands of small growers on
    very costly land. But it covers only Port. The rest of the crop sells for far less, so dry Douro wine is made from
    grapes priced below their true cost. The lei do terço ensures that shippers hold mature stock, which supports
    quality, yet it ties up so much capital that newcomers are deterred and a few groups dominate. Neither rule
    creates demand. As sales of basic Port fall, the quota shrinks and growers' income falls with it. The rules have
    served Port well, but they were designed for a region with one product, and should be reformed to balance the
    supply of grapes for both.
