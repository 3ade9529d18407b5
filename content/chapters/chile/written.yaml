- id: chile-w01
  level: L2
  prompt: "Describe a Casablanca Valley Sauvignon Blanc and a Maipo Valley Cabernet Sauvignon, and explain why each grape suits its valley."
  points:
    - text: "The Humboldt Current sends fog and breezes into Casablanca, making it cool."
      marks: 2
    - text: "Slow ripening there gives Sauvignon Blanc high acidity with citrus and herbaceous flavours."
      marks: 2
    - text: "Maipo is sheltered from the sea, so it is warm and sunny enough to ripen Cabernet Sauvignon."
      marks: 2
    - text: "Ripe grapes give a full-bodied, firmly tannic wine with blackcurrant and often mint."
      marks: 2
    - text: "Cold night air from the Andes preserves acidity in the best foothill sites."
      marks: 2
  modelAnswer: >-
    Casablanca is near the Pacific, where the cold Humboldt Current produces morning fog and afternoon breezes. The
    valley is therefore cool, and Sauvignon Blanc ripens slowly, keeping high acidity and fresh citrus and herbaceous
    flavours. Maipo is sheltered from the sea by coastal hills, so it has the warmth and sunshine that Cabernet
    Sauvignon needs. The grapes ripen fully and give a full-bodied wine with firm tannins, blackcurrant fruit and
    often a note of mint. In the best sites, in the foothills, cold air sinks from the Andes at night and preserves
    acidity, so the wine is fresh as well as ripe.
- id: chile-w02
  level: L3
  prompt: "Explain what Costa, Entre Cordilleras and Andes tell a buyer about the likely style of a Chilean wine."
  points:
    - text: "Chile's climate changes fastest from west to east, so a valley name alone is a weak guide to style."
      marks: 1
    - text: "Costa sites get fog and breezes from the Humboldt Current, which slow ripening."
      marks: 2
    - text: "They therefore give high-acid Sauvignon Blanc, Chardonnay and Pinot Noir."
      marks: 1
    - text: "Entre Cordilleras is sheltered by the coastal hills and warm, giving ripe, soft, full reds."
      marks: 2
    - text: "Its flat, fertile land gives high yields, so many of its wines are simple and inexpensive."
      marks: 1
    - text: "Andes sites have cold night air, which preserves acidity and aroma."
      marks: 2
    - text: "Their free-draining gravel restrains vigour, giving structured Cabernet Sauvignon."
      marks: 1
  modelAnswer: >-
    A Chilean valley may run from the mountains to the sea, and climate changes fastest in that direction, so its name
    alone says little. Costa vineyards receive fog and breezes from the cold Humboldt Current. Ripening is slow, so a
    buyer can expect high-acid Sauvignon Blanc, Chardonnay or Pinot Noir. Entre Cordilleras is sheltered by the
    coastal hills and is the warmest zone, giving ripe, soft, full-bodied reds such as Carmenère. Much of it is flat
    and fertile, and the high yields mean that many wines are simple and inexpensive. In Andes vineyards cold air
    sinks from the mountains at night, preserving acidity and aroma. Free-draining gravel restrains vigour there, so
    the Cabernet Sauvignon is concentrated and structured.
- id: chile-w03
  level: L3
  prompt: "Explain how a Chilean grower can produce ripe, balanced Carmenère."
  points:
    - text: "Carmenère ripens late, so a warm inland site such as Peumo or Colchagua is needed."
      marks: 2
    - text: "Controlled drip irrigation or poorer soil restrains vigour, so the fruit is not shaded."
      marks: 2
    - text: "Removing leaves lets light reach the bunches, reducing green-tasting methoxypyrazines."
      marks: 2
    - text: "Picking separately, weeks after Merlot, gives black fruit in place of green pepper."
      marks: 2
    - text: "Waiting too long lowers acidity and raises alcohol, so the harvest date is a compromise."
      marks: 2
  modelAnswer: >-
    Carmenère ripens late, so the grower should choose a warm site away from sea air, such as Peumo or inland
    Colchagua. A large canopy shades the fruit and keeps it green, so vigour must be restrained, by planting on poorer
    soil or limiting drip irrigation. Removing leaves around the bunches lets in light, which reduces the
    methoxypyrazines that taste of green pepper. The grape must be picked separately from Merlot and several weeks
    later, when the green flavour has given way to black fruit. The grower should not wait longer than necessary,
    however, because acidity falls and alcohol rises, leaving a heavy wine.
- id: chile-w04
  level: DIP
  prompt: "Discuss why Chile has succeeded as an exporter of inexpensive wine, and assess its prospects of earning higher prices."
  points:
    - text: "Dry, sunny summers and flat, irrigated land give large, healthy crops at low cost."
      marks: 2
    - text: "Large companies blend across valleys, giving supermarkets consistent volume."
      marks: 1
    - text: "Trade agreements and bulk shipping lower the landed price."
      marks: 1
    - text: "The resulting reputation for cheapness makes buyers resist higher prices."
      marks: 2
    - text: "Prestige blends, cool regions and old vines, such as VIGNO, give reasons to pay more."
      marks: 2
    - text: "Drought threatens high-yield irrigated farming, making the move upmarket more urgent."
      marks: 1
    - text: "Reaches a supported judgement on the prospects."
      marks: 1
  modelAnswer: >-
    Chile's dry, sunny summers limit disease, and its flat, irrigated valleys give large crops cheaply. A few big
    companies draw on many valleys, so they can promise supermarkets volume and consistency. Free-trade agreements cut
    tariffs, and bulk shipping cuts freight, lowering the landed price further. That success has fixed Chile in
    buyers' minds as reliable and cheap, and they hesitate to spend more on it. Producers have credible answers:
    prestige Cabernet blends from Maipo, fresh wines from Limarí and Leyda, and old-vine projects such as VIGNO, which
    offer a heritage that rivals cannot copy. Change is urgent, since drought and a shrinking snowpack threaten the
    water on which high yields depend. Higher prices are achievable in restaurants and specialist shops, where regions
    can be explained, but these wines are small in volume, so the national average is likely to rise only slowly.
