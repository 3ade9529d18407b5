- id: australia-q01
  level: L2
  topic: principal-grapes
  stem: "A guest wants a full-bodied Australian red with soft tannins and ripe black fruit. Which fits best?"
  answer: "Barossa Valley Shiraz"
  distractors: ["Yarra Valley Pinot Noir", "Hunter Valley Shiraz", "Tasmanian Pinot Noir"]
  explanation: "The warm, dry Barossa gives the richest style. Hunter Valley Shiraz is medium-bodied and earthy."
- id: australia-q02
  level: L2
  topic: principal-grapes
  stem: "Which Australian region is famous for minty Cabernet Sauvignon?"
  answer: "Coonawarra"
  distractors: ["Eden Valley", "Hunter Valley", "Mornington Peninsula"]
  explanation: "Coonawarra Cabernet is firm, with blackcurrant and mint. The Mornington Peninsula is cooler and grows Pinot Noir."
- id: australia-q03
  level: L2
  topic: principal-grapes
  stem: "Which description fits a young Clare Valley Riesling?"
  answer: "Dry, with high acidity and lime"
  distractors: ["Sweet, with low acidity and peach", "Dry, with low acidity and vanilla", "Sweet, with high acidity and raisin"]
  explanation: "The classic Australian style is dry, unoaked and limy. Sweetness is more common in German Riesling."
- id: australia-q04
  level: L2
  topic: regional-grapes
  stem: "Which Australian white is light and neutral when young, but toasty after years in bottle?"
  answer: "Hunter Valley Semillon"
  distractors: ["Margaret River Chardonnay", "Eden Valley Riesling", "Adelaide Hills Chardonnay"]
  explanation: "Early-picked Semillon starts almost neutral. Eden Valley Riesling also grows toasty, but is intensely limy in youth."
- id: australia-q05
  level: L2
  topic: principal-grapes
  stem: "What does South Eastern Australia on a Chardonnay label suggest?"
  answer: "A blend drawn largely from inland vineyards"
  distractors: ["A wine from one cool coastal region", "A wine from a single old vineyard", "A blend of Tasmanian vineyards"]
  explanation: "The zone spans several states and is used for high-volume brands. A wine from a prized region would name it."
- id: australia-q06
  level: L2
  topic: principal-grapes
  stem: "A lover of red Burgundy wants an Australian equivalent. Which region should you suggest?"
  answer: "Mornington Peninsula"
  distractors: ["Barossa Valley", "McLaren Vale", "Coonawarra"]
  explanation: "The Mornington Peninsula is cool enough for Pinot Noir. Coonawarra specialises in Cabernet Sauvignon."
- id: australia-q07
  level: L2
  topic: principal-grapes
  stem: "Which two wines is Margaret River best known for?"
  answer: "Cabernet Sauvignon and Chardonnay"
  distractors: ["Pinot Noir and Riesling", "Grenache and Pinot Gris", "Shiraz and Gewürztraminer"]
  explanation: "Margaret River makes fine Cabernet, often with Merlot, and Chardonnay. Pinot Noir belongs to cooler Victoria and Tasmania."
- id: australia-q08
  level: L2
  topic: principal-grapes
  stem: "What keeps Adelaide Hills Chardonnay fresh?"
  answer: "Altitude"
  distractors: ["Latitude", "Summer rain", "River fog"]
  explanation: "The hills are higher and cooler than the plain below. Latitude cannot be the reason, since warm McLaren Vale lies close by."
- id: australia-q09
  level: L2
  topic: regional-grapes
  stem: "Which region is known for Grenache from old vines?"
  answer: "McLaren Vale"
  distractors: ["Yarra Valley", "Tasmania", "Margaret River"]
  explanation: "Grenache needs warmth, which McLaren Vale has. The Yarra Valley and Tasmania are known for Pinot Noir."
- id: australia-q10
  level: L2
  topic: principal-grapes
  stem: "An Eden Valley Riesling has been cellared for ten years. Which flavours should have developed?"
  answer: "Honey, toast and petrol"
  distractors: ["Vanilla, coconut and butter", "Grass and green pepper", "Leather, game and tobacco"]
  explanation: "These are the flavours of bottle-aged Riesling. Vanilla and coconut come from oak, not from age."
- id: australia-q11
  level: L2
  topic: regional-grapes
  stem: "What accounts for the light body of Hunter Valley Semillon?"
  answer: "An early harvest"
  distractors: ["A very cold climate", "A stopped fermentation", "A high mountain site"]
  explanation: "Early picking means little sugar and so little alcohol. The wine is fermented to dryness, and the valley is hot."
- id: australia-q12
  level: L2
  topic: principal-grapes
  stem: "Which Australian wine area is cool mainly because it lies so far south?"
  answer: "Tasmania"
  distractors: ["Clare Valley", "Hunter Valley", "Barossa Valley"]
  explanation: "Tasmania is an island south of the mainland, and suits Pinot Noir. Clare Valley has warm days and relies on cool nights."
- id: australia-q13
  level: L3
  topic: principal-grapes
  stem: "A Shiraz is 60% from the Barossa Valley and 40% from Eden Valley. Which single GI may it carry?"
  answer: "Barossa"
  distractors: ["Barossa Valley", "Eden Valley", "Limestone Coast"]
  explanation: "The Barossa zone includes both regions. Barossa Valley alone would need at least 85% of the fruit."
- id: australia-q14
  level: L3
  topic: principal-grapes
  stem: "How does terra rossa benefit Coonawarra Cabernet Sauvignon?"
  answer: "It drains well and restrains vigour"
  distractors: ["It is fertile and raises the yield", "It supplies the flavour of mint", "It stays wet and delays budburst"]
  explanation: "Moderate vigour gives concentrated fruit. Soil does not pass flavours such as mint directly to the grapes."
- id: australia-q15
  level: L3
  topic: regional-grapes
  stem: "Heavy summer rain is forecast in the Hunter Valley, and the Semillon has reached 10.5% potential alcohol. What should the grower do?"
  answer: "Pick now, before rot sets in"
  distractors: ["Wait until it reaches 13%", "Leave the crop for noble rot", "Irrigate to slow the ripening"]
  explanation: "The classic light, high-acid style is picked at about this ripeness. Waiting for more sugar would risk grey rot in the humid weather."
- id: australia-q16
  level: L3
  topic: regional-grapes
  stem: "A sommelier wants a sweet Australian Semillon made with noble rot. Which region is the best source?"
  answer: "Riverina"
  distractors: ["Riverland", "Orange", "Heathcote"]
  explanation: "Humid autumn mornings bring noble rot to Riverina. Riverland, with a similar name, is known chiefly for volume."
- id: australia-q17
  level: L3
  topic: principal-grapes
  stem: "A customer finds Barossa Shiraz too rich and wants a cooler, peppery Australian version. Which region should you suggest?"
  answer: "Grampians"
  distractors: ["McLaren Vale", "Riverland", "Swan District"]
  explanation: "The Grampians, in Victoria, are cool enough to give distinctly peppery Shiraz. McLaren Vale has sea breezes, but is warm and makes a dark, soft style."
- id: australia-q18
  level: L3
  topic: principal-grapes
  stem: "Why does Cabernet Sauvignon ripen so reliably in Margaret River?"
  answer: "The ocean evens out a warm, dry growing season"
  distractors: ["High altitude gives it intense sunlight", "Desert winds raise the night temperature", "Summer rain prevents any water stress"]
  explanation: "Sea on three sides prevents extremes. The region is wet, but the rain falls mostly in winter."
- id: australia-q19
  level: L3
  topic: principal-grapes
  stem: "A Clare Valley winemaker wants Riesling with the purest lime fruit. Which approach fits?"
  answer: "Cool fermentation in steel and early bottling"
  distractors: ["Barrel fermentation and regular lees stirring", "Full malolactic conversion and a year in old oak", "Skin contact and ageing in amphorae"]
  explanation: "Steel and early bottling protect the lime fruit and acidity. Malolactic conversion would blur both."
- id: australia-q20
  level: L3
  topic: principal-grapes
  stem: "A Yarra Valley producer wants a modern, restrained Chardonnay. Which choice fits?"
  answer: "Picking earlier and using less new oak"
  distractors: ["Picking later and using American oak", "Encouraging strong buttery flavours", "Leaving some residual sugar"]
  explanation: "The modern style rests on acidity and lees texture. Late picking and strong oak belong to the older, richer style."
- id: australia-q21
  level: L3
  topic: regional-grapes
  stem: "Which grape joins Grenache and Shiraz in a Barossa GSM?"
  answer: "Mataro"
  distractors: ["Merlot", "Malbec", "Marsanne"]
  explanation: "Mataro is the Australian name for Mourvèdre. Merlot is the partner of Cabernet Sauvignon."
- id: australia-q22
  level: L3
  topic: principal-grapes
  stem: "Which cost rises most sharply for a Riverland Chardonnay grower in a drought?"
  answer: "Irrigation water"
  distractors: ["Fungicide sprays", "Hand picking", "Canopy management"]
  explanation: "The region depends on river water, which becomes expensive when scarce. Dry weather reduces the need for fungicide."
- id: australia-q23
  level: L3
  topic: regional-grapes
  stem: "Which Victorian region has a speciality in age-worthy Marsanne?"
  answer: "Goulburn Valley"
  distractors: ["Geelong", "Mornington Peninsula", "Grampians"]
  explanation: "Warm Goulburn Valley has long grown Marsanne. Geelong and the Mornington Peninsula concentrate on Burgundian grapes."
- id: australia-q24
  level: L3
  topic: principal-grapes
  stem: "How is Eden Valley Shiraz likely to differ from Barossa Valley Shiraz?"
  answer: "It is fresher and more fragrant"
  distractors: ["It is riper and more alcoholic", "It is softer and lower in acidity", "It is sweeter and more raisined"]
  explanation: "Eden Valley is higher and cooler. The riper, softer style comes from the warm valley floor."
- id: australia-q25
  level: L3
  topic: principal-grapes
  stem: "What moderates summer temperatures in Coonawarra?"
  answer: "Cloud and a cold ocean"
  distractors: ["Altitude and steep slopes", "Cold air from snowy peaks", "Mist from the Murray River"]
  explanation: "Coonawarra is near a cold sea and often cloudy. It is flat and low, so altitude plays no part."
- id: australia-q26
  level: L3
  topic: principal-grapes
  stem: "An Australian red is 60% Cabernet Sauvignon and 40% Shiraz. How may its grapes be named on the label?"
  answer: "Cabernet Sauvignon first, then Shiraz"
  distractors: ["Shiraz first, then Cabernet Sauvignon", "Cabernet Sauvignon alone", "Both grapes, in whichever order is preferred"]
  explanation: "Grapes must be listed in descending order. Cabernet Sauvignon could be named alone only if it made up at least 85%."
- id: australia-q27
  level: L3
  topic: principal-grapes
  stem: "Which Western Australian region is known for floral Riesling and peppery Shiraz?"
  answer: "Great Southern"
  distractors: ["Margaret River", "Clare Valley", "Canberra District"]
  explanation: "Great Southern includes Mount Barker and Frankland River. Clare Valley also makes Riesling, but is in South Australia."
- id: australia-q28
  level: L3
  topic: principal-grapes
  stem: "Why can the Barossa Valley still harvest Shiraz from ungrafted nineteenth-century vines?"
  answer: "Quarantine has kept phylloxera out of the state"
  distractors: ["Shiraz roots are naturally resistant to phylloxera", "The vineyards are flooded every winter", "Its summers are too hot for phylloxera"]
  explanation: "South Australia remains free of the pest. Shiraz has no resistance, and phylloxera survives in hot parts of Victoria."
- id: australia-q29
  level: L3
  topic: principal-grapes
  stem: "Why do yields of Mornington Peninsula Pinot Noir vary from year to year?"
  answer: "Wind and rain can disrupt flowering"
  distractors: ["River water is rationed in summer", "Winter cold often kills the vines", "Desert heat shrivels the berries"]
  explanation: "The peninsula is exposed to the sea on three sides. That same sea keeps its winters mild."
- id: australia-q30
  level: DIP
  topic: business
  stem: "Which Australian growers were hit hardest by the fall in grape prices after China's tariffs of 2020?"
  answer: "Inland growers of black grapes"
  distractors: ["Tasmanian growers of Pinot Noir", "Clare Valley growers of Riesling", "Hunter growers of Semillon"]
  explanation: "China bought mainly red wine, and the surplus pushed inland prices below cost. Tasmania's small crop sold mostly at home."
- id: australia-q31
  level: DIP
  topic: business
  stem: "How did Australia's export success in the 1990s later hinder its regional producers?"
  answer: "It tied the country's image to cheap brands"
  distractors: ["It led to legal limits on regional yields", "It caused a lasting shortage of grapes", "It removed grape names from labels"]
  explanation: "Buyers who knew Australia for inexpensive brands resisted higher prices. The planting boom caused a surplus, not a shortage."
- id: australia-q32
  level: DIP
  topic: regional-grapes
  stem: "A McLaren Vale grower needs a white grape that will stay fresh as summers grow hotter. Which is the best choice?"
  answer: "Fiano"
  distractors: ["Viognier", "Gewürztraminer", "Pinot Gris"]
  explanation: "Fiano, from southern Italy, keeps its acidity in heat. Viognier tolerates warmth but is naturally low in acid."
