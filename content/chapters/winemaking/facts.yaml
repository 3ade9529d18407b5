- id: winemaking-f01
  level: L2
  text: "Fermentation makes more than alcohol. It also gives off carbon dioxide and heat, and creates aromas that the juice never had."
- id: winemaking-f02
  level: L2
  text: "White wine is pressed before it ferments, and red wine afterwards. That change of order accounts for most of the difference between them."
- id: winemaking-f03
  level: L2
  text: "Yeast normally consumes all of a grape's sugar, so riper grapes give a stronger wine rather than a sweeter one."
- id: winemaking-f04
  level: L2
  text: "White wines ferment cool, at about 12–22°C, because warmth drives off their delicate aromas."
- id: winemaking-f05
  level: L2
  text: "Red wines ferment at about 20–32°C. As with tea, warmth draws out more colour and tannin."
- id: winemaking-f06
  level: L2
  text: "In a vat of fermenting red wine, gas lifts the skins into a floating cap that has to be mixed back in."
- id: winemaking-f07
  level: L2
  text: "The shade of a rosé is largely a record of time: the longer the juice lay with the skins, the deeper the pink."
- id: winemaking-f08
  level: L2
  text: "A wine kept sweet by filtering out its yeast is also low in alcohol, since the sugar you taste never fermented."
- id: winemaking-f09
  level: L2
  text: "Dried, frozen and nobly rotten grapes yield very little juice, which is one reason their sweet wines cost so much."
- id: winemaking-f10
  level: L2
  text: "Crushing only splits a grape. It is pressing that parts the liquid from the skins."
- id: winemaking-f11
  level: L3
  text: "Chaptalisation adds sugar to the must but no sweetness to the wine: the yeast turns it all into alcohol."
- id: winemaking-f12
  level: L3
  text: "Grape colour dissolves in juice, while tannin dissolves better in alcohol. Early skin contact favours the first, late contact the second."
- id: winemaking-f13
  level: L3
  text: "Carbonic maceration begins without yeast: intact berries starved of oxygen make about 2% alcohol in their own cells."
- id: winemaking-f14
  level: L3
  text: "Sulphur dioxide does two jobs in a winery. It holds off oxidation and it suppresses unwanted microbes."
- id: winemaking-f15
  level: L3
  text: "Bleeding juice from a vat of black grapes makes two wines: a rosé, and a more concentrated red."
- id: winemaking-f16
  level: L3
  text: "A fermentation can stop itself with its own heat. Above about 35°C the yeast may die."
- id: winemaking-f17
  level: L3
  text: "When whole bunches are pressed, the stems act as drains, and the juice runs out clear and low in tannin."
- id: winemaking-f18
  level: DIP
  text: "Yeast needs about 17 grams of sugar per litre to make each 1% of alcohol."
