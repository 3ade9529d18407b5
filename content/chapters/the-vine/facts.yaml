- id: the-vine-f01
  level: L2
  text: "Chardonnay, Merlot and almost every other wine grape are varieties of a single species, Vitis vinifera."
- id: the-vine-f02
  level: L2
  text: "All the sugar in a grape is made in the vine's leaves, from sunlight, water and carbon dioxide."
- id: the-vine-f03
  level: L2
  text: "Almost all black grapes have pale pulp. The colour of red wine comes from their skins."
- id: the-vine-f04
  level: L2
  text: "As a grape ripens, its sugar rises and its acidity falls, so the picking date sets the style of the wine."
- id: the-vine-f05
  level: L2
  text: "Véraison is the moment in summer when grapes soften, change colour and begin to ripen."
- id: the-vine-f06
  level: L2
  text: "Every grape was once a flower, so cold or rain during flowering means a small crop."
- id: the-vine-f07
  level: L2
  text: "Southern hemisphere grapes are picked around March, six months before northern grapes of the same vintage."
- id: the-vine-f08
  level: L2
  text: "Tannin is found in a grape's skin, seeds and stem, while the sugar and acid are in its pulp."
- id: the-vine-f09
  level: L2
  text: "As white grapes ripen, their flavours move from green apple and citrus towards peach and tropical fruit."
- id: the-vine-f10
  level: L2
  text: "Shrivelling, noble rot and freezing all concentrate a grape's sugar in the same way: by taking water out of the juice."
- id: the-vine-f11
  level: L3
  text: "Plant a Chardonnay pip and you will not get Chardonnay. Varieties are kept true only by cuttings or layering."
- id: the-vine-f12
  level: L3
  text: "Most of the world's wine vines stand on American roots, because the phylloxera insect kills the roots of Vitis vinifera."
- id: the-vine-f13
  level: L3
  text: "Next year's bunches form inside this year's buds, so one dull early summer can reduce two harvests."
- id: the-vine-f14
  level: L3
  text: "Grapes burn up their malic acid faster in the warmth, which is why cool nights keep a wine fresh."
- id: the-vine-f15
  level: L3
  text: "Severe drought stops grapes ripening: the vine closes its leaf pores to save water, and can no longer make sugar."
- id: the-vine-f16
  level: L3
  text: "Cabernet Sauvignon is a chance crossing of Cabernet Franc and a white grape, Sauvignon Blanc."
- id: the-vine-f17
  level: L3
  text: "Small berries have more skin for their juice, and so give red wines with more colour and tannin."
- id: the-vine-f18
  level: DIP
  text: "California had to replant from the 1980s because AXR1, a rootstock with a vinifera parent, did not resist phylloxera."
