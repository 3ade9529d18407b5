- id: south-africa-q01
  level: L2
  topic: regional-grapes
  stem: "Which white grape covers the most land in South Africa?"
  answer: "Chenin Blanc"
  distractors: ["Chardonnay", "Sauvignon Blanc", "Sémillon"]
  explanation: "Chenin Blanc is the country's most planted variety of either colour. Sauvignon Blanc is important, but covers less land."
- id: south-africa-q02
  level: L2
  topic: principal-grapes
  stem: "A customer who likes red Bordeaux wants to try South Africa. Which area should you suggest?"
  answer: "Stellenbosch"
  distractors: ["Walker Bay", "Elgin", "Elim"]
  explanation: "Stellenbosch is warm enough for Cabernet Sauvignon and Merlot. Walker Bay is cooler and known for Pinot Noir."
- id: south-africa-q03
  level: L2
  topic: principal-grapes
  stem: "Which pair of grapes is Walker Bay known for?"
  answer: "Pinot Noir and Chardonnay"
  distractors: ["Cabernet Sauvignon and Merlot", "Pinotage and Colombard", "Grenache and Muscat"]
  explanation: "The cool south coast suits the grapes of Burgundy. Cabernet Sauvignon and Merlot belong to warmer Stellenbosch."
- id: south-africa-q04
  level: L2
  topic: regional-grapes
  stem: "A South African red is described as a Cape Blend. Which grape should you expect it to contain?"
  answer: "Pinotage"
  distractors: ["Pinot Noir", "Zinfandel", "Carmenère"]
  explanation: "Pinotage is what distinguishes a Cape Blend. Pinot Noir is one of its parents, but is not the grape in the blend."
- id: south-africa-q05
  level: L2
  topic: regional-grapes
  stem: "A Cape Pinotage smells strongly of coffee and chocolate. What is responsible?"
  answer: "Contact with heavily toasted oak"
  distractors: ["A cool and windy vineyard", "Long ageing in the bottle", "A very early harvest"]
  explanation: "These flavours come from toasted wood. They are present in young wines and owe nothing to bottle age."
- id: south-africa-q06
  level: L2
  topic: vineyard
  stem: "Which summer wind cools South Africa's coastal vineyards?"
  answer: "The Cape Doctor"
  distractors: ["The Mistral", "The Zonda", "The Fremantle Doctor"]
  explanation: "The Cape Doctor blows from the south-east. The Zonda is a hot wind in Argentina, and the Fremantle Doctor cools Western Australia."
- id: south-africa-q07
  level: L2
  topic: principal-grapes
  stem: "Why does Constantia suit Sauvignon Blanc?"
  answer: "Sea winds keep it cool"
  distractors: ["Mountains keep out sea air", "It lies on a hot inland plain", "Its summers are very wet"]
  explanation: "Wind from the sea slows ripening and preserves acidity. Cape summers are mostly dry."
- id: south-africa-q08
  level: L2
  topic: regional-grapes
  stem: "What does Western Cape on an inexpensive Chenin Blanc suggest?"
  answer: "It is blended from several areas"
  distractors: ["It comes from a single estate", "It was grown within sight of the sea", "It comes from old vines"]
  explanation: "The name covers almost all the country's vineyards. It gives no promise of a coastal site."
- id: south-africa-q09
  level: L2
  topic: regional-grapes
  stem: "A Cape Chenin Blanc is full-bodied, concentrated and toasty. How was it probably made?"
  answer: "From old vines, in barrel"
  distractors: ["From young vines, in steel", "From old vines, in steel", "From large crops, in concrete"]
  explanation: "Old vines give concentration, and barrels give toast. Large crops in neutral vessels make the simple, fruity style."
- id: south-africa-q10
  level: L2
  topic: principal-grapes
  stem: "Which South African area owes its fresh Sauvignon Blanc partly to altitude?"
  answer: "Elgin"
  distractors: ["Paarl", "Worcester", "Swartland"]
  explanation: "Elgin is cooled by height as well as by the sea. The other three are warm or hot."
- id: south-africa-q11
  level: L2
  topic: vineyard
  stem: "How does the Benguela Current affect the Cape's coastal vineyards?"
  answer: "It cools them, preserving acidity"
  distractors: ["It warms them, raising alcohol", "It brings rain all summer", "It causes winter freezes"]
  explanation: "The current is cold and chills the air that blows ashore. Summers remain dry, and winters mild."
- id: south-africa-q12
  level: L2
  topic: principal-grapes
  stem: "Which description fits a Stellenbosch Cabernet Sauvignon?"
  answer: "Firm and full, with blackcurrant"
  distractors: ["Light and soft, with strawberry", "Sweet and strong, with raisin", "Pale and tannic, with rose and tar"]
  explanation: "Warmth ripens Cabernet to full body and firm tannin. A light, strawberry-scented red is more likely Walker Bay Pinot Noir."
- id: south-africa-q13
  level: L3
  topic: winemaking
  stem: "Which sequence of South African origins runs from largest to smallest?"
  answer: "Region, district, ward"
  distractors: ["District, region, ward", "Region, ward, district", "Ward, district, region"]
  explanation: "Regions contain districts, and wards are the smallest of the three. Stellenbosch, for example, is a district in the Coastal Region."
- id: south-africa-q14
  level: L3
  topic: principal-grapes
  stem: "A Cabernet Sauvignon is 90% from Stellenbosch and 10% from Paarl. Which origin may it carry?"
  answer: "Coastal Region"
  distractors: ["Stellenbosch", "Cape South Coast", "Breede River Valley"]
  explanation: "All the grapes must come from the named area, and the Coastal Region includes both districts. The 85% rule is for variety and vintage."
- id: south-africa-q15
  level: L3
  topic: regional-grapes
  stem: "A buyer wants concentrated South African Chenin Blanc from old, unirrigated bush vines. Which district is the best source?"
  answer: "Swartland"
  distractors: ["Worcester", "Elgin", "Walker Bay"]
  explanation: "Swartland's unirrigated bush vines give concentrated fruit. Worcester also grows much Chenin Blanc, but irrigates it for large crops."
- id: south-africa-q16
  level: L3
  topic: principal-grapes
  stem: "A Stellenbosch estate wants its coolest site for Chardonnay. Which should it choose?"
  answer: "A high, south-facing slope near False Bay"
  distractors: ["A high, north-facing slope far inland", "A low, north-facing slope near Paarl", "A sheltered site on the valley floor"]
  explanation: "Height, sea air and a southerly aspect all cool the site. North-facing slopes get the most sun in the southern hemisphere."
- id: south-africa-q17
  level: L3
  topic: principal-grapes
  stem: "Why is Syrah from Paarl usually fuller than Syrah from Elim?"
  answer: "Paarl gets less sea air"
  distractors: ["Paarl lies further south", "Paarl has more summer cloud", "Paarl's rules set lower yields"]
  explanation: "Paarl is inland and hot, while Elim is swept by ocean wind. The Wine of Origin scheme does not set yields."
- id: south-africa-q18
  level: L3
  topic: principal-grapes
  stem: "What distinguishes Robertson as a source of Chardonnay?"
  answer: "Limestone soils"
  distractors: ["Daily Atlantic fog", "Heavy summer rainfall", "Steep slate terraces"]
  explanation: "Robertson has limestone, which is rare in the Cape. It lies inland, is dry and depends on irrigation."
- id: south-africa-q19
  level: L3
  topic: principal-grapes
  stem: "A merchant wants top South African Pinot Noir. Which name is the best guide?"
  answer: "Hemel-en-Aarde"
  distractors: ["Breedekloof", "Swartland", "Worcester"]
  explanation: "Hemel-en-Aarde is cooled by the sea at Walker Bay. Swartland is fashionable, but too hot for fine Pinot Noir."
- id: south-africa-q20
  level: L3
  topic: principal-grapes
  stem: "A Cape Cabernet vineyard has mealybugs, and its grapes ripen poorly each year. What is the likely cause?"
  answer: "Leafroll virus"
  distractors: ["Phylloxera", "Pierce's disease", "Downy mildew"]
  explanation: "Mealybugs spread leafroll, which reduces photosynthesis. Pierce's disease is carried by sharpshooters."
- id: south-africa-q21
  level: L3
  topic: regional-grapes
  stem: "Why can Worcester supply Chenin Blanc so cheaply?"
  answer: "Heat, fertile soil and river water give big crops"
  distractors: ["Dry farming saves the expense of irrigation", "Cool sea winds remove the need to spray", "Old bush vines need no pruning"]
  explanation: "High yields lower the cost of each litre. Dry farming saves water but gives small crops."
- id: south-africa-q22
  level: L3
  topic: winemaking
  stem: "A Stellenbosch farm grows and ferments its own grapes, but sends the wine to a merchant for bottling. Which term is ruled out?"
  answer: "Estate wine"
  distractors: ["Wine of Origin", "Stellenbosch", "Coastal Region"]
  explanation: "Estate wine must be grown, made and bottled on one farm, or on adjoining farms worked as one. A place of origin depends only on where the grapes grew."
- id: south-africa-q23
  level: L3
  topic: principal-grapes
  stem: "The Cape Doctor blows hard through spring and summer in a Constantia vineyard. What should the grower expect?"
  answer: "Less mildew, but some damaged shoots"
  distractors: ["More mildew, but a more even flowering", "Riper grapes, but lower acidity", "More rain, but less risk of sunburn"]
  explanation: "The wind dries the canopy, which limits fungal disease, but it can break shoots and harm flowers. It cools the vines, so acidity is kept."
- id: south-africa-q24
  level: L3
  topic: regional-grapes
  stem: "Which style made Constantia famous in the eighteenth century?"
  answer: "Sweet, unfortified Muscat"
  distractors: ["Dry, oaked Chenin Blanc", "Sweet, fortified Pinotage", "Dry, herbaceous Sauvignon Blanc"]
  explanation: "The historic wine was a sweet Muscat. Sauvignon Blanc is Constantia's modern speciality."
- id: south-africa-q25
  level: L3
  topic: principal-grapes
  stem: "A pungent Sauvignon Blanc comes from windswept vineyards near Africa's southern tip. What is its origin?"
  answer: "Elim"
  distractors: ["Darling", "Durbanville", "Robertson"]
  explanation: "Elim lies near Cape Agulhas. Darling and Durbanville also grow the grape, but on the west coast."
- id: south-africa-q26
  level: L3
  topic: regional-grapes
  stem: "An old South African label reads Steen. Which grape is it?"
  answer: "Chenin Blanc"
  distractors: ["Colombard", "Cinsault", "Sauvignon Blanc"]
  explanation: "Steen is the traditional Cape name for Chenin Blanc. Colombard was planted alongside it for brandy, but is a different grape."
- id: south-africa-q27
  level: L3
  topic: principal-grapes
  stem: "Which approach is typical of a leading Swartland producer of Syrah?"
  answer: "Early picking and maturation in old oak"
  distractors: ["Late picking and heavily toasted staves", "Heavy irrigation and high yields", "Chaptalisation and new barriques"]
  explanation: "Early picking keeps freshness in the heat, and old oak leaves the fruit clear. Toasted staves belong to coffee-style Pinotage."
- id: south-africa-q28
  level: L3
  topic: vineyard
  stem: "Why does an unirrigated Swartland vineyard have few vines to the hectare?"
  answer: "Each vine needs a large share of soil water"
  distractors: ["Wide rows let cold air drain away on frosty nights", "The Wine of Origin rules cap the density", "Phylloxera cannot cross the gaps"]
  explanation: "With little rain, crowded vines would compete for moisture. The Wine of Origin scheme sets no rules on planting."
- id: south-africa-q29
  level: L3
  topic: principal-grapes
  stem: "Which area north of Cape Town relies on Atlantic air to make fresh Sauvignon Blanc?"
  answer: "Durbanville"
  distractors: ["Paarl", "Breedekloof", "Franschhoek Valley"]
  explanation: "Durbanville lies close to the cold west coast. Paarl is in the same region, but is further inland and much warmer."
- id: south-africa-q30
  level: DIP
  topic: business
  stem: "What did the end of KWV quotas in 1992 make possible?"
  answer: "Planting in new, cooler areas"
  distractors: ["A guaranteed minimum grape price", "The first Wine of Origin rules", "A ban on exports in bulk"]
  explanation: "Quotas had tied production to established farms. Minimum prices were a feature of the old system."
- id: south-africa-q31
  level: DIP
  topic: business
  stem: "How is the Certified Heritage Vineyards seal meant to keep old vines in the ground?"
  answer: "By supporting prices that offset low yields"
  distractors: ["By making it illegal to uproot them", "By paying growers a state subsidy", "By granting extra water rights"]
  explanation: "The seal helps a wine to sell for more, so that the grower can be paid more. It is a marketing tool with no power to forbid uprooting."
- id: south-africa-q32
  level: DIP
  topic: business
  stem: "Why is South Africa's reliance on bulk exports a long-term weakness?"
  answer: "Returns are too low to fund replanting"
  distractors: ["Freight costs more than for bottled wine", "European retailers refuse wine shipped in bulk", "Bulk wine may not name its grape variety"]
  explanation: "Low prices leave growers unable to renew vineyards. Bulk freight is cheaper, which is one reason that retailers like it."
