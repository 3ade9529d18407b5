- id: regional-whites-f01
  level: L2
  text: "Lychee and rose in a full, soft, golden wine almost always mean Gewürztraminer."
- id: regional-whites-f02
  level: L2
  text: "Viognier smells of apricot only when it is very ripe, which is why its wines are usually high in alcohol."
- id: regional-whites-f03
  level: L2
  text: "Few wines smell of fresh grapes. Muscat is the great exception."
- id: regional-whites-f04
  level: L2
  text: "Chenin Blanc keeps its acidity however ripe it gets, so it can make anything from sparkling wine to dessert wine."
- id: regional-whites-f05
  level: L2
  text: "Chenin Blanc comes from the Loire, but South Africa grows more of it than France."
- id: regional-whites-f06
  level: L2
  text: "Sémillon's thin skin is an asset for sweet wine, because it lets noble rot in."
- id: regional-whites-f07
  level: L2
  text: "Furmint has the two things that a great sweet wine needs: high acidity and a readiness to take noble rot."
- id: regional-whites-f08
  level: L2
  text: "Albariño and Viognier can both taste of peach. Albariño is the one that makes your mouth water."
- id: regional-whites-f09
  level: L2
  text: "Lemon, fennel and almond, with high acidity, are the marks of Verdicchio."
- id: regional-whites-f10
  level: L2
  text: "A strong perfume does not imply high acidity: Gewürztraminer and Viognier are among the softest white wines."
- id: regional-whites-f11
  level: L3
  text: "One bunch of Chenin Blanc can hold both ripe and unripe berries, so careful growers pick in several passes."
- id: regional-whites-f12
  level: L3
  text: "Early-picked Sémillon grows so toasty in bottle that it can seem oaked without ever having met a barrel."
- id: regional-whites-f13
  level: L3
  text: "Assyrtiko breaks a rule of hot climates: it can be high in alcohol and very high in acidity at once."
- id: regional-whites-f14
  level: L3
  text: "The blandness and sharpness that make Ugni Blanc a dull wine make it an excellent base for brandy."
- id: regional-whites-f15
  level: L3
  text: "Verdejo oxidises so easily that its fresh style became possible only with cooling and inert gas."
- id: regional-whites-f16
  level: L3
  text: "In a white Rhône blend, Marsanne brings the weight and Roussanne the perfume and acidity."
- id: regional-whites-f17
  level: L3
  text: "The floral scent of Muscat and Gewürztraminer comes from terpenes, which lie mainly in the skins."
- id: regional-whites-f18
  level: DIP
  text: "Heat uses up a grape's malic acid much faster than its tartaric, so varieties rich in tartaric acid stay fresher in warm places."
