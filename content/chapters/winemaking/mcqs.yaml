- id: winemaking-q01
  level: L2
  topic: winemaking
  stem: "Which order of steps is usual for a red wine?"
  answer: "Crush, ferment, drain, press"
  distractors: ["Crush, press, drain, ferment", "Press, crush, ferment, drain", "Ferment, press, crush, drain"]
  explanation: "Red wine ferments with its skins and is drained and pressed afterwards. Pressing before fermentation is the white-wine order."
- id: winemaking-q02
  level: L2
  topic: winemaking
  stem: "A winemaker wants a white wine to keep its delicate floral aromas. Which choice helps most?"
  answer: "Fermenting at a low temperature"
  distractors: ["Fermenting with the stems", "Pressing as hard as possible", "Warming the crushed grapes"]
  explanation: "Cool fermentation keeps aromas that warmth would drive off. Hard pressing yields more juice but does nothing to protect its scent."
- id: winemaking-q03
  level: L2
  topic: winemaking
  stem: "What does yeast consume during alcoholic fermentation?"
  answer: "Sugar"
  distractors: ["Tannin", "Tartaric acid", "Carbon dioxide"]
  explanation: "Yeast feeds on sugar. Carbon dioxide is a product of fermentation, along with alcohol and heat."
- id: winemaking-q04
  level: L2
  topic: winemaking
  stem: "Last year's red was too pale and soft. What should the winemaker do this year?"
  answer: "Punch down more often"
  distractors: ["Ferment at a lower temperature", "Press sooner", "Drain the vat after a day"]
  explanation: "Mixing the cap into the liquid extracts more colour and tannin. Cooler fermentation and earlier pressing both extract less."
- id: winemaking-q05
  level: L2
  topic: winemaking
  stem: "What lifts the skins to the top of a vat of fermenting red wine?"
  answer: "Carbon dioxide made by the yeast"
  distractors: ["Oxygen drawn in from the air", "Oil released by the seeds", "Acid leaving the pulp"]
  explanation: "Bubbles of carbon dioxide carry the skins upwards to form the cap. The gas comes from fermentation, not from the surrounding air."
- id: winemaking-q06
  level: L2
  topic: winemaking
  stem: "Two rosés are made from the same black grapes, and one is much deeper in colour. What is the likeliest reason?"
  answer: "It spent longer on the skins"
  distractors: ["It was fermented in stainless steel", "It kept more sugar", "It was pressed more gently"]
  explanation: "Colour comes from the skins, so longer contact deepens it. Gentler pressing would make the wine paler."
- id: winemaking-q07
  level: L2
  topic: winemaking
  stem: "Which part of a grape holds most of its sugar?"
  answer: "The pulp"
  distractors: ["The skins", "The seeds", "The stems"]
  explanation: "The pulp holds the water, sugar and acid. The skins matter for colour, tannin and flavour."
- id: winemaking-q08
  level: L2
  topic: winemaking
  stem: "A fermentation is stopped halfway by chilling and filtering. What will the wine be like?"
  answer: "Sweet and low in alcohol"
  distractors: ["Sweet and high in alcohol", "Dry and low in alcohol", "Dry and high in alcohol"]
  explanation: "Half the sugar remains and so never becomes alcohol. The wine would be sweet and strong only if spirit had been used to stop the yeast."
- id: winemaking-q09
  level: L2
  topic: winemaking
  stem: "What is the cheapest way to make a large volume of consistent medium-sweet white?"
  answer: "Add grape concentrate to dry wine"
  distractors: ["Wait for noble rot to develop", "Dry the bunches on racks", "Let the grapes freeze"]
  explanation: "Sweetening a dry wine is cheap and repeatable. Rot, drying and freezing all sharply reduce the amount of juice."
- id: winemaking-q10
  level: L2
  topic: winemaking
  stem: "Which fermentation temperature suits a deeply coloured, tannic red?"
  answer: "28°C"
  distractors: ["8°C", "14°C", "45°C"]
  explanation: "Reds ferment at about 20–32°C so that warmth draws out colour and tannin. A temperature of 14°C suits a fresh white."
- id: winemaking-q11
  level: L2
  topic: winemaking
  stem: "Which operation separates grape skins from the liquid?"
  answer: "Pressing"
  distractors: ["Punching down", "Pumping over", "Macerating"]
  explanation: "Pressing squeezes the liquid away from the solids. Punching down and pumping over do the reverse, mixing skins and liquid together."
- id: winemaking-q12
  level: L2
  topic: winemaking
  stem: "Apart from brief skin contact, how are some inexpensive rosés given their colour?"
  answer: "By blending red wine into white"
  distractors: ["By fermenting white grapes on their skins", "By ageing a red until it fades", "By warming white juice"]
  explanation: "A little red wine tints a white pink, a method used mostly outside Europe. White grape skins have no red pigment to give."
- id: winemaking-q13
  level: L3
  topic: winemaking
  stem: "After a cold summer, a must would reach only 10% alcohol. Which treatment addresses this?"
  answer: "Enrichment"
  distractors: ["Acidification", "Cold soaking", "Juice settling"]
  explanation: "Enrichment supplies extra sugar for the yeast to turn into alcohol. A cold year's must already has plenty of acid."
- id: winemaking-q14
  level: L3
  topic: winemaking
  stem: "Grapes from a hot inland vineyard arrive very ripe, and the juice tastes flat. What is most likely to be added?"
  answer: "Tartaric acid"
  distractors: ["Calcium carbonate", "Beet sugar", "Concentrated must"]
  explanation: "Acid falls as grapes ripen in heat, and tartaric acid restores freshness. A carbonate would lower the acidity further."
- id: winemaking-q15
  level: L3
  topic: winemaking
  stem: "Why would the maker of a high-volume brand choose cultured yeast?"
  answer: "It ferments reliably and gives repeatable flavours"
  distractors: ["It removes the need to cool the tanks", "It brings a wider mix of species to the vat", "It protects the bottled wine from oxygen"]
  explanation: "A selected strain behaves the same way each year. A wider mix of species is the feature of ambient yeast, and the source of its unpredictability."
- id: winemaking-q16
  level: L3
  topic: winemaking
  stem: "A winemaker wants more colour in a red without more tannin. Which technique fits?"
  answer: "A cold soak before fermentation"
  distractors: ["A long maceration after fermentation", "Adding more press wine", "Punching down harder at the end"]
  explanation: "Colour dissolves in juice, while tannin comes out more readily in alcohol. Working the skins late or adding press wine raises tannin."
- id: winemaking-q17
  level: L3
  topic: winemaking
  stem: "A young red is bright purple and very low in tannin, and smells of kirsch and banana. What best explains it?"
  answer: "Carbonic maceration"
  distractors: ["Post-fermentation maceration", "Partly dried grapes", "Added press wine"]
  explanation: "Fermentation inside intact berries gives these aromas, and early pressing keeps tannin low. Maceration after fermentation would add tannin."
- id: winemaking-q18
  level: L3
  topic: winemaking
  stem: "A free-run red lacks structure. What could be blended in to firm it up?"
  answer: "Press wine"
  distractors: ["Süssreserve", "Saignée juice", "Direct-pressed wine"]
  explanation: "Press wine is richer in tannin than free run. Juice bled off early has had little skin contact and would dilute the structure."
- id: winemaking-q19
  level: L3
  topic: winemaking
  stem: "What kind of juice does whole-bunch pressing give?"
  answer: "Clear, with little tannin or colour"
  distractors: ["Cloudy, with firm tannin", "Dark, with little acidity", "Clear, with much more sugar"]
  explanation: "The stems form drainage channels, so juice leaves the skins quickly and cleanly. Stems add tannin when they macerate in a ferment, not in a brief, gentle pressing."
- id: winemaking-q20
  level: L3
  topic: winemaking
  stem: "What happens to a red wine when some juice is bled from its vat before fermentation?"
  answer: "It becomes more concentrated"
  distractors: ["It becomes paler and more delicate", "It keeps some residual sugar", "It loses its tannin"]
  explanation: "The same skins now macerate in less liquid, so colour and tannin rise. It is the bled juice that is pale."
- id: winemaking-q21
  level: L3
  topic: winemaking
  stem: "A vat of red reaches 38°C and stops bubbling while still sweet. What has probably happened?"
  answer: "Heat has killed the yeast"
  distractors: ["The yeast has run out of sugar", "Tannin has bound up the yeast", "The acidity has risen too far"]
  explanation: "Yeast may die above about 35°C. It cannot have run out of sugar, because the wine is still sweet."
- id: winemaking-q22
  level: L3
  topic: winemaking
  stem: "Which set of practices amounts to protective winemaking?"
  answer: "Night picking, inert gas and sulphur dioxide"
  distractors: ["Open vats, ambient yeast and frequent punching down", "Enrichment, warm vats and hard pressing", "Drying, crushing and pumping over"]
  explanation: "Cold fruit, inert gas and sulphur dioxide all limit oxidation. Open vats and cap work bring the must into contact with air."
- id: winemaking-q23
  level: L3
  topic: winemaking
  stem: "What distinguishes semi-carbonic from full carbonic maceration?"
  answer: "The gas comes from juice fermenting in the vat"
  distractors: ["The bunches are destemmed beforehand", "The berries are heated before pressing", "The vat is flushed with oxygen"]
  explanation: "In the semi-carbonic method, crushed fruit at the bottom ferments and supplies the carbon dioxide. Both methods use whole bunches."
- id: winemaking-q24
  level: L3
  topic: winemaking
  stem: "Which method gives a sweet wine with the purest flavour of its grape variety?"
  answer: "Pressing frozen grapes"
  distractors: ["Drying the grapes on straw mats", "Waiting for noble rot", "Raisining the grapes on the vine"]
  explanation: "Freezing removes water from healthy fruit and adds no flavours of its own. Noble rot adds honey and marmalade, and drying adds raisin."
- id: winemaking-q25
  level: L3
  topic: winemaking
  stem: "Why are nobly rotten grapes gathered in several passes?"
  answer: "The fungus spreads unevenly"
  distractors: ["The juice must be pressed frozen", "The stems ripen after the berries", "The vines need time to recover"]
  explanation: "Bunches reach the right stage at different times, so pickers return for them. Frozen pressing belongs to a different kind of sweet wine."
- id: winemaking-q26
  level: L3
  topic: winemaking
  stem: "Why is white juice usually settled before it ferments?"
  answer: "To give purer fruit flavours"
  distractors: ["To raise its potential alcohol", "To extract more colour", "To give a more savoury texture"]
  explanation: "Removing fragments of pulp and skin lowers the risk of off-odours. A savoury texture comes from keeping some of those solids."
- id: winemaking-q27
  level: L3
  topic: winemaking
  stem: "A red is already deep in colour halfway through fermentation, and its maker wants soft tannins. What should happen next?"
  answer: "Work the cap less and press fairly early"
  distractors: ["Pump over more and press late", "Warm the vat and add the stems", "Leave it on the skins for a month"]
  explanation: "Tannin extraction increases as alcohol builds, so easing off now limits it at little cost in colour. More pumping over would extract more."
- id: winemaking-q28
  level: L3
  topic: winemaking
  stem: "What does a winemaker usually hope to gain by adding some whole bunches to a vat of crushed black grapes?"
  answer: "Perfume and freshness"
  distractors: ["Sweetness and higher alcohol", "Vanilla and toast", "Honey and marmalade notes"]
  explanation: "Intact berries and ripe stems lend fragrance and a fresher impression. They add no extra sugar, so the wine is no sweeter or stronger."
- id: winemaking-q29
  level: L3
  topic: winemaking
  stem: "A producer wants the palest possible rosé from thick-skinned black grapes. When should they be pressed?"
  answer: "On arrival"
  distractors: ["After a day's soak", "In mid-fermentation", "After fermentation"]
  explanation: "Direct pressing lets the juice take only the colour that it picks up in the press. Even a day's soak would give a much deeper pink."
- id: winemaking-q30
  level: DIP
  topic: winemaking
  stem: "A must holds 238 g/L of sugar. About how strong will the wine be if it ferments dry?"
  answer: "14%"
  distractors: ["11%", "12.5%", "16.5%"]
  explanation: "At about 17 g/L for each 1% of alcohol, 238 g/L gives 14%. A wine of 12.5% would need only about 213 g/L."
- id: winemaking-q31
  level: DIP
  topic: winemaking
  stem: "Why does a large tank need refrigeration when a barrel of the same must in a cool cellar does not?"
  answer: "It has less surface for each litre that it holds"
  distractors: ["Its steel walls insulate better than wood", "Its yeast makes more heat from each gram", "It lets more oxygen reach the yeast"]
  explanation: "Heat escapes through the surface, and a big vessel has little in proportion to its volume. Steel conducts heat better than wood does."
- id: winemaking-q32
  level: DIP
  topic: winemaking
  stem: "A heatwave ripens all of an estate's black grapes at once, and every vat is full. What is the cost of making room promptly?"
  answer: "Less extraction in the first lots"
  distractors: ["Higher sugar in the fruit still to be picked", "Harder tannins in the first lots", "Greener flavours in the last lots picked"]
  explanation: "Freeing vats means pressing early, which shortens maceration. Rising sugar is the cost of the other choice, leaving the fruit to wait."
