- id: chile-q01
  level: L2
  topic: principal-grapes
  stem: "Which Chilean valley is the classic source of firm, minty Cabernet Sauvignon?"
  answer: "Maipo"
  distractors: ["Casablanca", "Limarí", "Bío Bío"]
  explanation: "Maipo, around Santiago, is warm enough to ripen Cabernet fully. Casablanca is close by, but too cool for it."
- id: chile-q02
  level: L2
  topic: principal-grapes
  stem: "A customer wants a crisp, herbaceous Chilean Sauvignon Blanc. Which origin is the best choice?"
  answer: "Casablanca Valley"
  distractors: ["Colchagua Valley", "Maipo Valley", "Central Valley"]
  explanation: "Fog and sea breezes preserve acidity and aroma in Casablanca. Central Valley Sauvignon Blanc is simpler and comes from warmer land."
- id: chile-q03
  level: L2
  topic: principal-grapes
  stem: "What cools Chile's coastal Chardonnay vineyards?"
  answer: "The Humboldt Current"
  distractors: ["The Benguela Current", "Frequent summer storms", "Very high altitude"]
  explanation: "The Humboldt Current flows north along Chile's coast. The Benguela Current does similar work in South Africa."
- id: chile-q04
  level: L2
  topic: regional-grapes
  stem: "Which grape from Bordeaux has become Chile's signature variety?"
  answer: "Carmenère"
  distractors: ["Malbec", "Petit Verdot", "Cabernet Franc"]
  explanation: "Carmenère is now rare in Bordeaux and widely grown in Chile. Malbec plays the equivalent part in Argentina."
- id: chile-q05
  level: L2
  topic: regional-grapes
  stem: "A Chilean Carmenère tastes strongly of green bell pepper. What is the likeliest cause?"
  answer: "It was picked too early"
  distractors: ["It grew on too warm a site", "It spent too long in new oak", "It was kept too long in bottle"]
  explanation: "Carmenère ripens late and is green when underripe. A warm site reduces this flavour."
- id: chile-q06
  level: L2
  topic: principal-grapes
  stem: "Why can Chile's Central Valley sell Merlot cheaply?"
  answer: "Flat, irrigated land gives large crops"
  distractors: ["Summer rain makes irrigation needless", "Steep slopes catch extra sunshine", "Old vines need little attention"]
  explanation: "Big crops and machine work lower the cost of each bottle. Summers are dry, so irrigation is needed."
- id: chile-q07
  level: L2
  topic: principal-grapes
  stem: "Which black grape is most widely planted in Chile?"
  answer: "Cabernet Sauvignon"
  distractors: ["Carmenère", "Pinot Noir", "Merlot"]
  explanation: "Cabernet Sauvignon covers the most land. Carmenère is the signature grape, but is less widely planted."
- id: chile-q08
  level: L2
  topic: principal-grapes
  stem: "What keeps Cabernet Sauvignon fresh in the foothills east of Santiago?"
  answer: "Cold mountain air at night"
  distractors: ["Sea fog through the morning", "Heavy cloud in summer", "Breezes from a large lake"]
  explanation: "Cold air sinks from the Andes after dark and preserves acidity. Sea fog affects the other side of the country."
- id: chile-q09
  level: L2
  topic: principal-grapes
  stem: "A diner wants a ripe, full-bodied Chilean red. Which should you offer?"
  answer: "Colchagua Syrah"
  distractors: ["Casablanca Pinot Noir", "Itata País", "Leyda Pinot Noir"]
  explanation: "Colchagua is warm and makes full-bodied reds. Coastal Pinot Noir is lighter, with red fruit."
- id: chile-q10
  level: L2
  topic: vineyard
  stem: "Why are most vineyards in central Chile irrigated?"
  answer: "Rain falls mainly in winter"
  distractors: ["Rain falls mainly in summer", "The Andes block Pacific rain", "Salt must be flushed from the soil"]
  explanation: "In a Mediterranean climate the growing season is dry. It is Argentina, on the far side of the Andes, that lies in their rain shadow."
- id: chile-q11
  level: L2
  topic: principal-grapes
  stem: "How is Casablanca Chardonnay likely to differ from Chile's Central Valley Chardonnay?"
  answer: "It has higher acidity"
  distractors: ["It has riper tropical fruit", "It has more residual sugar", "It has noticeable tannin"]
  explanation: "The cooler coast slows ripening and preserves acidity. Riper fruit is the mark of the warmer Central Valley."
- id: chile-q12
  level: L2
  topic: principal-grapes
  stem: "A grower has a foggy Chilean site near the sea. Which black grape is the safest choice?"
  answer: "Pinot Noir"
  distractors: ["Carmenère", "Cabernet Sauvignon", "Grenache"]
  explanation: "Pinot Noir ripens in cool conditions. Carmenère and Cabernet Sauvignon need the warmth found inland."
- id: chile-q13
  level: L3
  topic: principal-grapes
  stem: "A buyer wants the Chilean Sauvignon Blanc most likely to have ripened under morning fog. Which term should guide the choice?"
  answer: "Costa"
  distractors: ["Andes", "Entre Cordilleras", "Gran Reserva"]
  explanation: "Costa marks vineyards cooled by fog and breezes from the ocean. Andes sites may also be cool, but because of mountain air."
- id: chile-q14
  level: L3
  topic: principal-grapes
  stem: "Which Chilean valley is noted for Chardonnay from soils containing limestone?"
  answer: "Limarí"
  distractors: ["Maule", "Cachapoal", "Curicó"]
  explanation: "Limarí combines limestone with morning fog. Maule is known for volume and for old Carignan."
- id: chile-q15
  level: L3
  topic: principal-grapes
  stem: "What is the greatest obstacle to planting more Syrah in Elqui?"
  answer: "Shortage of water"
  distractors: ["Lack of sunshine", "Pressure from phylloxera", "Rain during the harvest"]
  explanation: "Elqui borders the Atacama Desert. Sunshine is abundant, and harvest rain is a worry in the far south."
- id: chile-q16
  level: L3
  topic: principal-grapes
  stem: "Which style is most typical of Leyda?"
  answer: "Pungent, high-acid Sauvignon Blanc"
  distractors: ["Rich, oaky Cabernet Sauvignon", "Soft, very ripe Carmenère", "Firm, old-vine Carignan"]
  explanation: "Leyda lies a few kilometres from the cold sea. Cabernet Sauvignon and Carmenère need warmer inland sites."
- id: chile-q17
  level: L3
  topic: principal-grapes
  stem: "A producer blends Cabernet Sauvignon from Cachapoal and Colchagua. Which is the smallest DO that covers both?"
  answer: "Rapel"
  distractors: ["Maipo", "Central Valley", "Aconcagua"]
  explanation: "Rapel consists of those two zones. Central Valley also covers them, but is much larger."
- id: chile-q18
  level: L3
  topic: regional-grapes
  stem: "A buyer wants Carignan from old, dry-farmed Chilean vines. Where should the search begin?"
  answer: "Maule"
  distractors: ["Limarí", "Casablanca", "San Antonio"]
  explanation: "Maule has enough rain for unirrigated bush vines, and many old ones survive. Limarí is far too dry to farm without water."
- id: chile-q19
  level: L3
  topic: regional-grapes
  stem: "Which vineyard practice helps a Colchagua grower to reduce green flavours in Carmenère?"
  answer: "Removing leaves around the bunches"
  distractors: ["Irrigating to enlarge the canopy", "Picking together with the Merlot", "Leaving a heavier crop"]
  explanation: "Light on the fruit and full ripeness lower methoxypyrazines. Carmenère is still unripe when Merlot is ready."
- id: chile-q20
  level: L3
  topic: vineyard
  stem: "An El Niño season is forecast. What should a Chilean grower prepare for?"
  answer: "More rain and fungal disease"
  distractors: ["Drought and water rationing", "A first outbreak of phylloxera", "Hot winds from the mountains"]
  explanation: "El Niño brings unusually wet weather to Chile. Drought is associated with La Niña."
- id: chile-q21
  level: L3
  topic: principal-grapes
  stem: "What can a shopper safely infer from Gran Reserva on a Chilean Merlot?"
  answer: "It ranks above the maker's basic wine"
  distractors: ["It was aged for at least five years", "It came from one classified vineyard", "It was grown on vines over thirty years old"]
  explanation: "The term mostly marks a tier in a producer's range. Five years of ageing is the Spanish requirement for reds."
- id: chile-q22
  level: L3
  topic: principal-grapes
  stem: "Why is Cabernet Sauvignon from Puente Alto more structured than that from Maipo's valley floor?"
  answer: "Nights are colder and the soil is poorer"
  distractors: ["Fog is thicker and the soil is richer", "Rain is heavier and the crops are larger", "Nights are warmer and the harvest is earlier"]
  explanation: "Andean air preserves acidity, and gravel restrains vigour. Maipo gets little sea air, so fog is not the cause."
- id: chile-q23
  level: L3
  topic: principal-grapes
  stem: "Which hazard is a particular concern for Chardonnay in Casablanca Valley?"
  answer: "Spring frost"
  distractors: ["Winter freeze", "Summer hail", "Heat stress"]
  explanation: "Cold air collects in low-lying sites after budburst. The nearby ocean keeps winters too mild to kill vines."
- id: chile-q24
  level: L3
  topic: vineyard
  stem: "Ungrafted vines in a Maipo vineyard are weakening because a soil pest is attacking their roots. What is the likeliest culprit?"
  answer: "Nematodes"
  distractors: ["Phylloxera", "Sharpshooters", "Grape moths"]
  explanation: "Nematodes are a main reason why many new Chilean vineyards are grafted. Phylloxera also attacks roots, but Chile's vineyards are free of it."
- id: chile-q25
  level: L3
  topic: principal-grapes
  stem: "Compared with Maipo, what conditions does a Pinot Noir grower find in Bío Bío?"
  answer: "Cooler and wetter"
  distractors: ["Cooler and drier", "Warmer and wetter", "Warmer and drier"]
  explanation: "Temperatures fall and rainfall rises towards the south. Cool but dry conditions belong to the northern coast."
- id: chile-q26
  level: L3
  topic: regional-grapes
  stem: "A pale, fresh red comes from very old bush vines in Itata. Which grape is most likely?"
  answer: "País"
  distractors: ["Carmenère", "Malbec", "Cabernet Sauvignon"]
  explanation: "País arrived with Spanish settlers and survives in Itata. Carmenère is deeply coloured and belongs to warmer valleys."
- id: chile-q27
  level: L3
  topic: principal-grapes
  stem: "A Chilean Syrah is peppery, with fresh acidity and moderate weight. Where was it most probably grown?"
  answer: "San Antonio"
  distractors: ["Inland Colchagua", "Peumo", "Inland Aconcagua"]
  explanation: "Ocean air gives the fresh, peppery style. Inland Colchagua makes fuller Syrah with riper black fruit."
- id: chile-q28
  level: L3
  topic: regional-grapes
  stem: "Why does Carmenère do well on the floor of the Cachapoal Valley?"
  answer: "The valley is warm and cut off from the sea"
  distractors: ["The valley is foggy and open to the sea", "The vines stand at about 2,000 m", "The summers are cool and rainy"]
  explanation: "A late-ripening grape needs a long, warm season. Fog and sea air would leave it green."
- id: chile-q29
  level: L3
  topic: principal-grapes
  stem: "Why are Casablanca and San Antonio cooler than Maipo, at much the same latitude?"
  answer: "They lie seaward of the coastal hills"
  distractors: ["They lie higher up in the Andes", "They get far more rain in summer", "They are shaded by mountains all afternoon"]
  explanation: "Nothing shields them from air chilled by the Humboldt Current. They are on the opposite side of the country from the Andes."
- id: chile-q30
  level: DIP
  topic: business
  stem: "Which feature best describes the structure of Chile's wine industry?"
  answer: "A few large firms that depend on exports"
  distractors: ["Many co-operatives that serve the home market", "Small estates that sell mainly to visitors", "A state body that buys most of the crop"]
  explanation: "Home consumption is small, and a handful of companies ship much of the volume. This exposes them to exchange rates and foreign demand."
- id: chile-q31
  level: DIP
  topic: business
  stem: "What is the commercial purpose of the VIGNO name?"
  answer: "To raise the value of old Maule Carignan"
  distractors: ["To promote Bordeaux blends from Maipo", "To certify bulk wine for export", "To market coastal Sauvignon Blanc"]
  explanation: "A shared name gives an identity to grapes that once went into cheap blends. Maipo's prestige blends rely on their own brands."
- id: chile-q32
  level: DIP
  topic: business
  stem: "A Chilean firm moves its new plantings from Limarí to Malleco. Which trade-off is it accepting?"
  answer: "Surer water, but more frost and rot"
  distractors: ["Surer ripening, but much scarcer water", "Less disease, but higher export tariffs", "Less frost, but a risk of phylloxera"]
  explanation: "The south has more dependable rain, with the hazards of a cool, wet climate. Scarce water is the problem that it leaves behind."
