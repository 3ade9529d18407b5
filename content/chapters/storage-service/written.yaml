- id: storage-service-w01
  level: L2
  prompt: "A friend has bought Champagne and a full-bodied red, both under cork, to keep for two years. Explain how to store them, and how to serve each."
  points:
    - text: "Store them at a steady 10 to 15°C, because warmth and temperature swings age wine quickly and strain the seal."
      marks: 2
    - text: "Keep them dark, because light causes stale flavours."
      marks: 1
    - text: "Lay them on their side, so that the corks stay moist and keep air out."
      marks: 1
    - text: "Serve the Champagne well chilled (6 to 10°C), which keeps it refreshing and lowers the pressure."
      marks: 2
    - text: "Keep hold of the cork, point it away from people and turn the bottle, so that the cork cannot fly out."
      marks: 2
    - text: "Serve the red at 15 to 18°C, because cold makes tannin harsh and warmth makes alcohol stand out."
      marks: 2
  modelAnswer: >-
    Store both at a steady 10 to 15°C, because warmth ages wine quickly and swings of temperature strain the seal.
    Keep them in the dark, since light gives stale flavours, and on their side, so that the corks stay moist and
    keep out air. Serve the Champagne well chilled, at 6 to 10°C. This makes it refreshing and lowers the pressure
    in the bottle. Once the cage is loose, keep a hand on the cork, point the bottle away from people and turn the
    bottle, so that the cork eases out and cannot fly. Serve the red at 15 to 18°C. Any colder and its tannin will
    taste harsh; any warmer and the alcohol will stand out.
- id: storage-service-w02
  level: L3
  prompt: "Explain why and how you would decant a 30-year-old red Bordeaux, and how your approach would differ for a closed three-year-old Syrah."
  points:
    - text: "The old wine is decanted to remove sediment, which would taste gritty and bitter."
      marks: 2
    - text: "The bottle is stood up a day ahead or kept level in a basket, so that the deposit stays in one place."
      marks: 1
    - text: "The cork is drawn gently or with prongs, because it may crumble."
      marks: 1
    - text: "It is poured in one slow movement, so that wine does not wash back through the deposit."
      marks: 1
    - text: "A light behind the bottle shows when the sediment reaches the neck and pouring must stop."
      marks: 1
    - text: "It is decanted just before serving, because old aromas fade quickly in air."
      marks: 2
    - text: "The Syrah is poured vigorously into a wide decanter, because air opens its aromas and disperses reduction."
      marks: 2
  modelAnswer: >-
    The Bordeaux is decanted to remove its sediment, which would be gritty and bitter in the glass. I would stand it
    up a day ahead, or carry it level in a basket, so that the deposit stays in one place. An old cork may crumble,
    so I would draw it gently, with a two-pronged opener if need be. I would pour in one slow movement, since
    pausing washes wine back through the deposit, with a light behind the shoulder so that I can stop when the
    sediment reaches the neck. I would do this just before serving, into a narrow decanter, because old aromas fade
    quickly in air. The Syrah has little sediment and needs air instead. I would pour it vigorously into a wide
    decanter, well ahead, to open its aromas and disperse any reduction.
- id: storage-service-w03
  level: L3
  prompt: "A wine bar throws away many part-used bottles. Explain how it could reduce this waste across still, sparkling and fortified wines."
  points:
    - text: "Resealing and refrigerating all open bottles slows oxidation, so the fruit lasts longer."
      marks: 2
    - text: "A vacuum pump removes some air from still wines, slowing their decline."
      marks: 1
    - text: "Inert gas replaces the air above the wine and does not react with it, so it protects for longer."
      marks: 2
    - text: "Sparkling wines need clamp stoppers that hold the pressure, because a vacuum would remove the bubbles."
      marks: 2
    - text: "Oxidatively aged fortified wines keep for weeks, whereas Fino and Vintage Port fade in days, so slow sellers should be of the first kind."
      marks: 2
    - text: "Bag-in-box suits house wine, because the collapsing bag admits no air."
      marks: 1
  modelAnswer: >-
    Open wine is spoiled by oxygen. Every bottle, including reds, should be resealed and refrigerated overnight,
    because cold slows oxidation and the fruit lasts longer. For still wines a vacuum pump removes some of the air
    and slows the decline. A blanket of inert gas such as argon replaces the air and does not react with the wine,
    so it protects for longer. Sparkling wines need clamp stoppers that hold the pressure; a vacuum would pull out
    the bubbles. Among fortified wines, slow sellers should be styles that were aged with oxygen, such as Tawny
    Port, Oloroso and Madeira, which keep for weeks. Fino and Vintage Port fade in days, so they should be offered
    only if they sell quickly. House wine could come from bag-in-box, since the bag collapses and lets in no air.
- id: storage-service-w04
  level: DIP
  prompt: "A restaurant plans to buy mature fine wine, cellar it and sell some by the glass. Discuss how it should protect the wine's quality and value from purchase to pouring."
  points:
    - text: "Provenance should be checked, because past storage determines condition and bottles cannot be tasted first."
      marks: 2
    - text: "Fill levels should be inspected, because a low one suggests a weak cork or heat and so oxidation."
      marks: 1
    - text: "Refrigerated transport prevents heat damage in transit."
      marks: 1
    - text: "A dark cellar at a steady 10 to 15°C keeps ageing slow and seals sound."
      marks: 2
    - text: "Humidity of about 70% limits evaporation without rotting labels and harming value."
      marks: 1
    - text: "A needle system replaces wine with argon and the cork reseals, so costly wines can be sold slowly with little waste."
      marks: 2
    - text: "Its gas cost and slow pouring mean that it should be kept for valuable, slow-selling wines."
      marks: 1
  modelAnswer: >-
    Mature bottles cannot be tasted before purchase, and their condition depends on past storage, so the restaurant
    should buy only wine with documented provenance. It should inspect fill levels too: one that is low for the
    wine's age suggests a weak cork or heat, and so oxidation. Transport should be refrigerated, since an ordinary
    container or van can get hot enough to cook the wine. The cellar should be dark and held at a steady 10 to 15°C,
    which keeps ageing slow and avoids the expansion and contraction that strain old corks. Humidity of about 70%
    limits evaporation through the cork without rotting the labels, on which resale value depends. For service by
    the glass, a needle system replaces the wine drawn with argon, and a sound cork reseals, so a costly bottle can
    be sold over weeks with little waste. The gas is expensive and pouring is slow, so the system should be kept for
    valuable wines that sell slowly.
