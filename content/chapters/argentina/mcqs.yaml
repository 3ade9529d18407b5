- id: argentina-q01
  level: L2
  topic: regional-grapes
  stem: "Which grape is Mendoza best known for?"
  answer: "Malbec"
  distractors: ["Carmenère", "Pinotage", "Tempranillo"]
  explanation: "Malbec is Argentina's leading grape, and most of it grows in Mendoza. Carmenère is the speciality of neighbouring Chile."
- id: argentina-q02
  level: L2
  topic: regional-grapes
  stem: "What keeps Mendoza's best Malbec vineyards from being too hot?"
  answer: "Their height above sea level"
  distractors: ["Breezes from the Pacific", "Fog from the Atlantic", "Frequent summer cloud"]
  explanation: "Temperature falls with altitude. The Andes cut Mendoza off from Pacific air."
- id: argentina-q03
  level: L2
  topic: regional-grapes
  stem: "Which note best fits a Mendoza Malbec?"
  answer: "Deep colour, full body, blackberry"
  distractors: ["Pale colour, light body, strawberry", "Pale colour, full body, dried rose", "Deep colour, light body, banana"]
  explanation: "Strong sun gives Malbec deep colour, full body and black fruit. A pale, light, strawberry-scented red is more like Pinot Noir."
- id: argentina-q04
  level: L2
  topic: regional-grapes
  stem: "A guest likes the perfume of Muscat and wants a dry Argentine white. What should you pour?"
  answer: "Torrontés"
  distractors: ["Chardonnay", "Chenin Blanc", "Sémillon"]
  explanation: "Torrontés is floral and grapey, and usually dry. Chardonnay is much less aromatic."
- id: argentina-q05
  level: L2
  topic: regional-grapes
  stem: "A customer wants the freshest, most floral style of Malbec. Which origin is the best guide?"
  answer: "Uco Valley"
  distractors: ["Eastern Mendoza", "Northern Mendoza", "Luján de Cuyo"]
  explanation: "The Uco Valley is the highest and coolest of these. Luján de Cuyo is known for a richer, smoother style."
- id: argentina-q06
  level: L2
  topic: regional-grapes
  stem: "Which Argentine province is most admired for Torrontés?"
  answer: "Salta"
  distractors: ["Mendoza", "Neuquén", "Río Negro"]
  explanation: "Salta's very high vineyards give the finest Torrontés. Mendoza makes far more wine, but is known for Malbec."
- id: argentina-q07
  level: L2
  topic: vineyard
  stem: "What is the main source of water for Mendoza's vines?"
  answer: "Melted snow from the Andes"
  distractors: ["Heavy rain in winter", "Steady rain from the Atlantic", "Regular morning fog"]
  explanation: "Meltwater is carried to the vineyards for irrigation. Mendoza is close to desert and gets little rain in any season."
- id: argentina-q08
  level: L2
  topic: regional-grapes
  stem: "An Argentine Malbec smells of vanilla and sweet spice as well as plum. What explains this?"
  answer: "Maturation in oak"
  distractors: ["Cold nights at altitude", "Irrigation with meltwater", "Blending with Merlot"]
  explanation: "Vanilla and sweet spice come from barrels. Cold nights preserve acidity and floral aromas instead."
- id: argentina-q09
  level: L2
  topic: principal-grapes
  stem: "Where in Mendoza would a producer plant Chardonnay for a crisp wine?"
  answer: "High in the Uco Valley"
  distractors: ["Low on the eastern plains", "In the north of the province", "In the lower part of Maipú"]
  explanation: "High sites are cool enough to keep the acidity. The north and east of Mendoza are low and hot, and give soft, tropical Chardonnay."
- id: argentina-q10
  level: L2
  topic: vineyard
  stem: "Why do grapes in western Argentina usually arrive at the winery free of rot?"
  answer: "The air is very dry"
  distractors: ["They are picked underripe", "Sea winds dry the bunches", "Summers are too cold for fungi"]
  explanation: "Fungi need moisture, and the region is nearly desert. It is too far from the sea for coastal winds."
- id: argentina-q11
  level: L2
  topic: regional-grapes
  stem: "What is the best advice for someone who has bought a Salta Torrontés?"
  answer: "Drink it young, while it is aromatic"
  distractors: ["Keep it until the oak has softened", "Decant it to remove the sediment", "Save it for a very sweet dessert"]
  explanation: "Its attraction is fresh perfume. It smells sweet but is usually dry, so it is not a dessert wine."
- id: argentina-q12
  level: L2
  topic: principal-grapes
  stem: "What does Cabernet Sauvignon bring to an Argentine blend with Malbec?"
  answer: "Firmer tannin and blackcurrant"
  distractors: ["Lighter body and strawberry", "Paler colour and lower alcohol", "Residual sugar and grapey aromas"]
  explanation: "Cabernet adds structure and blackcurrant fruit. It is deeply coloured and does not lighten a blend."
- id: argentina-q13
  level: L3
  topic: vineyard
  stem: "Why are many Mendoza vineyards covered with nets?"
  answer: "To protect them from hail"
  distractors: ["To trap warmth at night", "To shelter them from the Zonda", "To keep off disease-carrying insects"]
  explanation: "Summer hail can destroy a crop in minutes. Cold nights are valued, so growers have no wish to trap warmth."
- id: argentina-q14
  level: L3
  topic: vineyard
  stem: "A strong Zonda blows during flowering. What is the likely result?"
  answer: "A smaller crop"
  distractors: ["An outbreak of mildew", "Waterlogged roots", "Salt on the leaves"]
  explanation: "The hot, dry wind disrupts flowering, so fewer berries set. Mildew needs humidity, which the Zonda removes."
- id: argentina-q15
  level: L3
  topic: regional-grapes
  stem: "Why can Malbec from 1,400 m be darker than Malbec from 700 m?"
  answer: "Stronger ultraviolet light thickens the skins"
  distractors: ["Warmer nights speed up the ripening", "Heavier rain swells the berries", "Richer soil feeds the canopy"]
  explanation: "Thin air lets through more ultraviolet light, and the skins respond with more pigment. Nights are colder at altitude."
- id: argentina-q16
  level: L3
  topic: principal-grapes
  stem: "What chiefly makes Río Negro cool enough for Pinot Noir?"
  answer: "Its southerly latitude"
  distractors: ["Its great altitude", "Its persistent cloud cover", "Its exposure to Pacific fog"]
  explanation: "Patagonia lies far to the south. Unlike Mendoza's best sites, its vineyards are only a few hundred metres high."
- id: argentina-q17
  level: L3
  topic: regional-grapes
  stem: "A blender finds a Malbec from Maipú rich but heavy. Which addition would best lift it?"
  answer: "Malbec from Tupungato"
  distractors: ["Malbec from eastern Mendoza", "Syrah from lowland San Juan", "Cereza from the plains"]
  explanation: "High Tupungato fruit brings acidity and floral aroma. Eastern Mendoza is lower and hotter than Maipú."
- id: argentina-q18
  level: L3
  topic: vineyard
  stem: "Why does a grower in hot, low San Juan keep vines on the parral?"
  answer: "It shades the fruit and lifts it from the ground"
  distractors: ["It exposes the bunches to the midday sun", "It restricts each vine to a tiny crop", "It removes the need for irrigation"]
  explanation: "The pergola protects grapes from sun and ground heat. It carries a large crop and still needs water."
- id: argentina-q19
  level: L3
  topic: regional-grapes
  stem: "Which of these Argentine wine areas lies highest?"
  answer: "Cafayate"
  distractors: ["Maipú", "Luján de Cuyo", "San Rafael"]
  explanation: "Cafayate stands at about 1,700 m. Luján de Cuyo, though high by European standards, is around 1,000 m."
- id: argentina-q20
  level: L3
  topic: regional-grapes
  stem: "Which late-ripening black grape is second to Malbec in Argentine plantings?"
  answer: "Bonarda"
  distractors: ["Syrah", "Cabernet Franc", "Tempranillo"]
  explanation: "Bonarda is widely grown for soft, inexpensive reds. Cabernet Franc is admired but covers little land."
- id: argentina-q21
  level: L3
  topic: regional-grapes
  stem: "A Cafayate Torrontés is bitter and flabby. Which change would help next year?"
  answer: "More shade and earlier picking"
  distractors: ["More leaf removal and later picking", "Harder pressing and warmer fermentation", "Longer skin contact and new oak"]
  explanation: "Shade prevents sunburn, and earlier picking keeps acidity. More exposure and ripeness would worsen both faults."
- id: argentina-q22
  level: L3
  topic: vineyard
  stem: "What made it practical to plant the upper slopes of the Uco Valley?"
  answer: "Drip irrigation"
  distractors: ["Flood irrigation", "Parral training", "Hybrid vines"]
  explanation: "Drip lines deliver water on sloping, stony ground. Flooding needs level land."
- id: argentina-q23
  level: L3
  topic: regional-grapes
  stem: "A Gualtallary producer wants its Malbec to show the site as clearly as possible. Which approach fits?"
  answer: "Earlier picking and concrete vats"
  distractors: ["Later picking and new barriques", "Heavy extraction and oak staves", "Blending with lowland fruit"]
  explanation: "Moderate ripeness and neutral vessels leave the site's character exposed. Overripeness and new oak make wines taste alike."
- id: argentina-q24
  level: L3
  topic: principal-grapes
  stem: "Which province, generally hotter than Mendoza, is known for Syrah?"
  answer: "San Juan"
  distractors: ["Río Negro", "Neuquén", "La Pampa"]
  explanation: "San Juan lies just north of Mendoza and is mostly lower. Río Negro and Neuquén are in cooler Patagonia."
- id: argentina-q25
  level: L3
  topic: regional-grapes
  stem: "What helps to explain the concentration of the best Luján de Cuyo Malbec?"
  answer: "Small crops from old vines"
  distractors: ["Drying the grapes on straw mats", "Noble rot in autumn", "Farming without irrigation"]
  explanation: "The district has many old, low-yielding vines. With so little rain, they must still be irrigated."
- id: argentina-q26
  level: L3
  topic: regional-grapes
  stem: "Which area is a large source of Torrontés in La Rioja province?"
  answer: "Famatina Valley"
  distractors: ["Uco Valley", "Elqui Valley", "San Rafael"]
  explanation: "The Famatina Valley is La Rioja's main vineyard area. The Uco Valley and San Rafael are in Mendoza, and Elqui is in Chile."
- id: argentina-q27
  level: L3
  topic: principal-grapes
  stem: "How do Patagonia's winds affect a Pinot Noir vineyard?"
  answer: "They limit disease but can damage shoots"
  distractors: ["They bring rain but prevent spring frost", "They raise humidity and encourage noble rot", "They carry fog that delays ripening"]
  explanation: "The winds are strong and dry, so growers plant poplars as shelter. They bring little moisture of any kind."
- id: argentina-q28
  level: L3
  topic: vineyard
  stem: "A Mendoza grower moves from a site at 800 m to one at 1,300 m. About how much lower will the average temperature be?"
  answer: "3°C"
  distractors: ["0.6°C", "6°C", "10°C"]
  explanation: "Temperature falls by roughly 0.6°C for each 100 m, and the new site is 500 m higher. A fall of 6°C would need about 1,000 m."
- id: argentina-q29
  level: L3
  topic: regional-grapes
  stem: "A Mendoza plot of Cereza gives a huge crop. What is it most likely to be used for?"
  answer: "Basic wine or concentrate"
  distractors: ["Barrel-aged red wine for export", "Aromatic premium white", "Deepening a Malbec blend"]
  explanation: "Cereza is grown for quantity. Its skins are only pink, so it could not add colour to Malbec."
- id: argentina-q30
  level: DIP
  topic: business
  stem: "What is the main commercial reason for Argentine producers to promote small geographical indications?"
  answer: "Competitors cannot copy a place name"
  distractors: ["They exempt a wine from import tariffs", "They entitle growers to extra water rights", "They allow much higher legal yields"]
  explanation: "Anyone can plant Malbec, but an origin is exclusive and supports a higher price. An indication confers no tariff or water privilege."
- id: argentina-q31
  level: DIP
  topic: business
  stem: "The peso falls sharply. What is the immediate effect on a Mendoza exporter of oaked Malbec?"
  answer: "Its wine is more competitive, but barrels cost more"
  distractors: ["Its wine is less competitive, but barrels cost less", "Both its wine and its barrels become dearer abroad", "Both its export income and its barrel costs fall in pesos"]
  explanation: "A weak peso lowers the wine's foreign price or raises peso income. Imported barrels must be paid for in foreign currency."
- id: argentina-q32
  level: DIP
  topic: regional-grapes
  stem: "Why is Paraje Altamira regarded as a landmark in Argentine wine law?"
  answer: "Its limits follow soil and landform studies"
  distractors: ["It was the country's first DOC", "It forbids every grape but Malbec", "It ranks its estates in five classes"]
  explanation: "Earlier indications followed administrative borders. It is an IG: the DOCs are Luján de Cuyo and San Rafael."
