- id: winemaking-w01
  level: L2
  prompt: "Describe how the making of a dry red wine differs from that of a dry white, and say how each difference affects the wine."
  points:
    - text: "White grapes are pressed before fermentation, so the wine is pale and has almost no tannin."
      marks: 2
    - text: "Black grapes ferment with their skins, which give the red its colour and tannin."
      marks: 2
    - text: "Whites ferment cool (about 12–22°C), which keeps delicate fruit and floral aromas."
      marks: 2
    - text: "Reds ferment warmer (about 20–32°C), which draws more from the skins."
      marks: 2
    - text: "A red's cap is punched down or pumped over, so more colour and tannin are extracted before pressing."
      marks: 2
  modelAnswer: >-
    For a white wine, the grapes are crushed and pressed before fermentation. Only the juice ferments, so the wine is
    pale and has almost no tannin. For a red, crushed black grapes ferment with their skins and are pressed
    afterwards, and it is the skins that give colour and tannin. White juice ferments cool, at about 12–22°C, to keep
    fruit and floral aromas that warmth would drive off. Reds ferment at about 20–32°C, because warmth draws more from
    the skins. The skins float as a cap, so the winemaker punches it down or pumps liquid over it. The more it is
    mixed, the deeper and more tannic the wine.
- id: winemaking-w02
  level: L3
  prompt: "Explain how choices up to and including pressing can produce a soft, fruity red wine for early drinking."
  points:
    - text: "Sorting out unripe fruit or removing stems avoids green flavours and bitter tannin."
      marks: 1
    - text: "A cold soak draws out colour and fruit but little tannin, because no alcohol is present."
      marks: 2
    - text: "Fermenting at the cool end of the red range keeps fresh fruit and limits extraction."
      marks: 2
    - text: "Gentle cap work and draining after about five days limit tannin, which dissolves more as alcohol rises."
      marks: 2
    - text: "Carbonic maceration of a portion gives colour and kirsch or banana aromas with little tannin."
      marks: 2
    - text: "Leaving out the hard press wine keeps the blend soft, since it is the most tannic part."
      marks: 1
  modelAnswer: >-
    The aim is colour and fruit without much tannin. Sorting and destemming remove unripe berries and stems that would
    taste green and bitter. A cold soak then extracts colour and flavour but little tannin, because there is no
    alcohol yet to dissolve it. Fermenting in the low twenties Celsius keeps fresh fruit aromas and extracts less than
    a hot vat would. Tannin comes out faster as alcohol rises, so the cap is worked gently and the wine drained after
    about five days. A separate portion can go through carbonic maceration as whole bunches, adding bright colour and
    kirsch and banana aromas with very little tannin. Finally, the hard press wine is left out, as it is the most
    tannic fraction.
- id: winemaking-w03
  level: L3
  prompt: "Compare noble rot, freezing and stopping fermentation by filtration as ways of making sweet wine, with reference to style and cost."
  points:
    - text: "Noble rot pierces the skins so water evaporates, concentrating sugar and adding honey and marmalade flavours."
      marks: 2
    - text: "Rot spreads unevenly and leaves little juice, so repeated hand picking and low yields make the wine costly."
      marks: 2
    - text: "Frozen grapes leave their water in the press as ice, giving a very sweet wine with pure varietal flavour."
      marks: 2
    - text: "Frozen grapes yield very little juice, so the price is high."
      marks: 1
    - text: "Chilling and filtering remove the yeast before the sugar is used up, so the wine is sweet and low in alcohol but not concentrated."
      marks: 2
    - text: "Stopping fermentation works with normal grapes and yields, so it is the cheapest of the three."
      marks: 1
  modelAnswer: >-
    Noble rot pierces the skins of ripe grapes, and water evaporates on dry afternoons. Sugar is concentrated, and the
    fungus adds honey, marmalade and dried apricot flavours. It spreads unevenly, so pickers make several passes for
    very little juice, and the wine is expensive. Freezing also concentrates the juice, since water stays in the press
    as ice, but the grapes are healthy, so this very sweet wine tastes purely of its variety. The tiny yield again
    means a high price. Chilling and filtering simply remove the yeast before it has finished. The wine is sweet and
    low in alcohol, with fresh fruit but no extra concentration. Because it uses ordinary grapes at normal yields, it
    is much the cheapest.
- id: winemaking-w04
  level: DIP
  prompt: "Assess how a winery's equipment and capacity influence the style and cost of its wines."
  points:
    - text: "Short macerations let each vat be refilled several times, lowering cost but giving lighter, softer reds."
      marks: 2
    - text: "Whole-bunch pressing gives delicate juice but needs more loads and labour, so it suits higher prices."
      marks: 2
    - text: "Large tanks are cheap per litre but retain heat, so refrigeration is needed to keep aromas and protect the yeast."
      marks: 2
    - text: "Many small vats cost more but allow parcels to be picked and fermented apart, improving ripeness and blending options."
      marks: 2
    - text: "In a compressed harvest a lack of vats forces early pressing or overripe fruit."
      marks: 1
    - text: "A reasoned judgement: spare capacity improves quality, but pays only where the selling price covers it."
      marks: 1
  modelAnswer: >-
    Vats and presses work for only a few weeks a year, so their turnover drives cost. A five-day maceration lets one
    vat be filled several times, which cuts the capital cost per bottle but limits the winery to lighter, softer reds.
    Whole-bunch pressing gives clear, delicate juice, yet bunches are bulky and need more loads and labour, so it
    belongs to dearer wines. Large tanks are cheap per litre but shed heat slowly: without refrigeration, aromas are
    lost and the yeast may die. Small vats cost more, but each parcel can be picked when ready and kept apart, giving
    better fruit and more choice at blending. Capacity matters most when heat ripens everything together, since a full
    winery must either press early or let fruit overripen. Equipment cannot improve on the grapes, but it decides how
    much of their quality survives. Spare capacity is worth having only where the bottle price can pay for it.
