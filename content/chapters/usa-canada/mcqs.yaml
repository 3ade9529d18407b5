- id: usa-canada-q01
  level: L2
  topic: principal-grapes
  stem: "Which Californian area is best known for expensive Cabernet Sauvignon?"
  answer: "Rutherford"
  distractors: ["Los Carneros", "Central Valley", "Russian River Valley"]
  explanation: "Rutherford lies in the warm middle of Napa Valley. Los Carneros is partly in Napa too, but is cool and grows Pinot Noir and Chardonnay."
- id: usa-canada-q02
  level: L2
  topic: principal-grapes
  stem: "What makes Los Carneros suitable for Chardonnay and Pinot Noir?"
  answer: "Fog from the bay"
  distractors: ["Its high altitude", "Heavy summer rain", "Cold mountain air"]
  explanation: "Fog cools the vineyards and slows ripening. Los Carneros lies low beside the bay, so altitude plays no part."
- id: usa-canada-q03
  level: L2
  topic: principal-grapes
  stem: "A lover of fresh, red-fruited Pinot Noir wants an American bottle. Which region should you suggest?"
  answer: "Willamette Valley"
  distractors: ["Central Valley", "Rutherford", "Oakville"]
  explanation: "Oregon's Willamette Valley is cool enough to keep Pinot Noir fresh. Oakville and Rutherford are warm Cabernet Sauvignon areas."
- id: usa-canada-q04
  level: L2
  topic: principal-grapes
  stem: "A Californian label reads Fumé Blanc. What is in the bottle?"
  answer: "Sauvignon Blanc"
  distractors: ["Chenin Blanc", "Pinot Blanc", "Chardonnay"]
  explanation: "Fumé Blanc is a name for Sauvignon Blanc. It is often oaked, which can lead tasters to think of Chardonnay."
- id: usa-canada-q05
  level: L2
  topic: principal-grapes
  stem: "Which note best fits a Napa Valley Cabernet Sauvignon?"
  answer: "Full body, blackcurrant and vanilla"
  distractors: ["Light body, strawberry and mushroom", "Medium body, sour cherry and dried herbs", "Light body, banana and cherry"]
  explanation: "Warm sun ripens Cabernet fully, and new oak adds vanilla. Strawberry and mushroom suggest a mature Pinot Noir."
- id: usa-canada-q06
  level: L2
  topic: principal-grapes
  stem: "A cheap Merlot is labelled simply California. Where were most of its grapes probably grown?"
  answer: "Central Valley"
  distractors: ["Napa Valley", "Sonoma County", "Santa Barbara County"]
  explanation: "The hot, irrigated Central Valley gives large, cheap crops. Fruit from Napa costs far more, and its origin would be named."
- id: usa-canada-q07
  level: L2
  topic: principal-grapes
  stem: "Which pair of grapes is the speciality of Russian River Valley?"
  answer: "Pinot Noir and Chardonnay"
  distractors: ["Merlot and Sauvignon Blanc", "Syrah and Riesling", "Cabernet Sauvignon and Merlot"]
  explanation: "Fog keeps the valley cool enough for Pinot Noir and Chardonnay. Cabernet Sauvignon needs a warmer site."
- id: usa-canada-q08
  level: L2
  topic: principal-grapes
  stem: "A grower wants a cool Californian site for Chardonnay. What should guide the search most?"
  answer: "Nearness to a gap in the coastal hills"
  distractors: ["Distance north of the Mexican border", "Shelter from the ocean wind", "Depth and richness of the soil"]
  explanation: "Cool air and fog flow inland through gaps in the hills. Latitude is a poor guide, as southerly Santa Barbara shows."
- id: usa-canada-q09
  level: L2
  topic: principal-grapes
  stem: "Which white grape is most widely grown in Oregon?"
  answer: "Pinot Gris"
  distractors: ["Sauvignon Blanc", "Viognier", "Chenin Blanc"]
  explanation: "Pinot Gris is Oregon's main white, alongside Pinot Noir for reds. Sauvignon Blanc is more important in California."
- id: usa-canada-q10
  level: L2
  topic: principal-grapes
  stem: "A guest asks for a full-bodied, buttery white. Which wine is the best match?"
  answer: "Sonoma Chardonnay"
  distractors: ["Washington Riesling", "Oregon Pinot Gris", "White Zinfandel"]
  explanation: "Classic Californian Chardonnay gets butter from malolactic conversion. White Zinfandel, despite its name, is a sweetish rosé."
- id: usa-canada-q11
  level: L2
  topic: regional-grapes
  stem: "Which American wine is pink, medium-sweet and low in alcohol?"
  answer: "White Zinfandel"
  distractors: ["Fumé Blanc", "Vidal Icewine", "Oregon Pinot Gris"]
  explanation: "White Zinfandel is a rosé. Vidal Icewine is white and very much sweeter."
- id: usa-canada-q12
  level: L2
  topic: principal-grapes
  stem: "How is the sugar concentrated for a Canadian Riesling Icewine?"
  answer: "The grapes freeze on the vine"
  distractors: ["The grapes are dried on racks indoors", "The grapes shrivel with noble rot", "The juice is frozen in a tank"]
  explanation: "The grapes freeze naturally and are pressed while frozen, leaving ice behind. Freezing juice in the winery does not make Icewine."
- id: usa-canada-q13
  level: L3
  topic: principal-grapes
  stem: "A Californian Cabernet Sauvignon is 80% from the Oakville AVA and 20% from Rutherford. Which AVA may it carry?"
  answer: "Napa Valley"
  distractors: ["Oakville", "Rutherford", "Stags Leap District"]
  explanation: "An AVA must supply at least 85% of the grapes, so Oakville falls short. Both areas lie inside the larger Napa Valley AVA."
- id: usa-canada-q14
  level: L3
  topic: principal-grapes
  stem: "Which sequence runs from the coolest to the warmest part of Napa Valley?"
  answer: "Los Carneros, Oakville, Calistoga"
  distractors: ["Calistoga, Oakville, Los Carneros", "Oakville, Los Carneros, Calistoga", "Los Carneros, Calistoga, Oakville"]
  explanation: "Cool air enters from the bay in the south, so the valley warms northwards. Calistoga is furthest north but has the hottest days."
- id: usa-canada-q15
  level: L3
  topic: principal-grapes
  stem: "Why does Howell Mountain Cabernet tend to be more tannic than wine from Napa's valley floor?"
  answer: "Thin soils keep the berries small"
  distractors: ["Daily fog stops the skins from ripening", "Its AVA requires longer maceration", "Deep soils give larger crops"]
  explanation: "Small berries have more skin for their juice. The mountain lies above the fog, and AVAs set no winemaking rules."
- id: usa-canada-q16
  level: L3
  topic: principal-grapes
  stem: "What explains the cool climate of Sta. Rita Hills?"
  answer: "East–west ranges funnel ocean air inland"
  distractors: ["It is California's most northerly AVA", "Deep lakes absorb the summer heat", "Fog arrives from San Pablo Bay"]
  explanation: "Santa Barbara's ranges run across the coast and let Pacific air in. San Pablo Bay cools Napa and Sonoma, far to the north."
- id: usa-canada-q17
  level: L3
  topic: regional-grapes
  stem: "A buyer is looking for old-vine Zinfandel. Which two AVAs should be visited?"
  answer: "Lodi and Dry Creek Valley"
  distractors: ["Anderson Valley and Monterey", "Los Carneros and Yountville", "Dundee Hills and Yakima Valley"]
  explanation: "Both are warm and have many old Zinfandel vines. Anderson Valley and Monterey are known for cool-climate grapes."
- id: usa-canada-q18
  level: L3
  topic: principal-grapes
  stem: "A Sonoma producer wants to add a ripe Cabernet Sauvignon to its range. Where should it buy grapes?"
  answer: "Alexander Valley"
  distractors: ["Russian River Valley", "Sonoma Coast", "Los Carneros"]
  explanation: "Alexander Valley is inland and warm. Russian River Valley is too foggy for reliable ripening of Cabernet."
- id: usa-canada-q19
  level: L3
  topic: principal-grapes
  stem: "Why is Columbia Valley Syrah both ripe and fresh?"
  answer: "Long sunny days are followed by cold nights"
  distractors: ["Ocean fog covers the vines each morning", "Summer rain interrupts the ripening", "Humid nights follow mild, cloudy days"]
  explanation: "Sun builds ripeness and cold nights preserve acidity. The Cascades keep out ocean fog and rain."
- id: usa-canada-q20
  level: L3
  topic: principal-grapes
  stem: "Which hazard should most concern someone planting Merlot in eastern Washington?"
  answer: "Winter freeze"
  distractors: ["Mildew in summer", "Rain at harvest", "Waterlogged soil"]
  explanation: "Winter cold can kill vines there. Mildew and harvest rain are minor worries in a rain shadow."
- id: usa-canada-q21
  level: L3
  topic: principal-grapes
  stem: "How do the Finger Lakes make Riesling growing possible?"
  answer: "They release stored heat in autumn and winter"
  distractors: ["They supply water in a near-desert climate", "They create fog that prevents sunburn", "They bring budburst forward in spring"]
  explanation: "Deep water cools slowly, lengthening the season and softening winter cold. Irrigating near-desert is the concern in Washington."
- id: usa-canada-q22
  level: L3
  topic: principal-grapes
  stem: "A Napa grower leaves Cabernet hanging for two more dry weeks. How will the wine change?"
  answer: "More alcohol and softer tannins"
  distractors: ["More acidity and greener flavours", "Less alcohol and firmer tannins", "Less body and paler colour"]
  explanation: "Sugar rises and tannins ripen with time on the vine. Acidity and green flavours fall."
- id: usa-canada-q23
  level: L3
  topic: principal-grapes
  stem: "A Central Coast winery wants to buy ripe Cabernet Sauvignon and Zinfandel nearby. Which area is the best source?"
  answer: "Paso Robles"
  distractors: ["Santa Maria Valley", "Sta. Rita Hills", "Northern Monterey"]
  explanation: "The Santa Lucia range shelters much of Paso Robles. Santa Maria Valley is open to the ocean and grows Pinot Noir."
- id: usa-canada-q24
  level: L3
  topic: regional-grapes
  stem: "Why is Vidal widely used for Icewine in Ontario?"
  answer: "It is hardy and thick-skinned"
  distractors: ["It is very prone to noble rot", "It has higher acidity than Riesling", "It may be picked unfrozen"]
  explanation: "Vidal survives the cold, and its skins keep the berries sound. Riesling is the one with higher acidity."
- id: usa-canada-q25
  level: L3
  topic: principal-grapes
  stem: "What allows Merlot to ripen in the southern Okanagan Valley?"
  answer: "Very long, hot and sunny summer days"
  distractors: ["A long, mild maritime autumn", "A warm ocean current", "Warm, humid summer nights"]
  explanation: "At 49° north the season is short, but summer days are long. The valley lies inland in a rain shadow, far from maritime influence."
- id: usa-canada-q26
  level: L3
  topic: principal-grapes
  stem: "A winery blends 80% Pinot Noir with 20% Syrah. Where could it label the wine Pinot Noir?"
  answer: "In California but not Oregon"
  distractors: ["In Oregon but not California", "In both California and Oregon", "In neither of the two states"]
  explanation: "California follows the federal minimum of 75%. Oregon demands 90% for Pinot Noir."
- id: usa-canada-q27
  level: L3
  topic: principal-grapes
  stem: "What gives Monterey Chardonnay its marked acidity?"
  answer: "Cold wind along the Salinas Valley"
  distractors: ["Cold air through the Chalk Hill Gap", "Altitude in the Cascade foothills", "Breezes from the river delta"]
  explanation: "Wind from Monterey Bay is funnelled down the valley. Delta breezes cool Lodi, and the Chalk Hill Gap serves Calistoga."
- id: usa-canada-q28
  level: L3
  topic: principal-grapes
  stem: "What keeps lake air circulating over Ontario's main Riesling vineyards?"
  answer: "An escarpment behind the vines"
  distractors: ["A gap in the coastal mountains", "A river delta to the east", "A hot inland desert"]
  explanation: "The Niagara Escarpment turns air from Lake Ontario back over the vines. Gaps in the coastal hills are what cool California."
- id: usa-canada-q29
  level: L3
  topic: principal-grapes
  stem: "Which AVA in Mendocino County is known for Pinot Noir and aromatic whites?"
  answer: "Anderson Valley"
  distractors: ["Alexander Valley", "Yakima Valley", "Dry Creek Valley"]
  explanation: "Anderson Valley is cool enough for these grapes. Alexander Valley, easily confused with it, is a warm part of Sonoma."
- id: usa-canada-q30
  level: DIP
  topic: business
  stem: "Why does a small Oregon winery put most of its effort into a wine club?"
  answer: "It keeps the margins of the other two tiers"
  distractors: ["It escapes the alcohol laws of other states", "It avoids the costs of staffing and shipping", "It gains national supermarket listings"]
  explanation: "Direct sales earn the full retail price. The winery must still comply with each state's rules and pay for staff and shipping."
- id: usa-canada-q31
  level: DIP
  topic: principal-grapes
  stem: "Smoke has drifted over a Sonoma Pinot Noir vineyard, but the grapes taste clean. What is the soundest next step?"
  answer: "Ferment a small sample and have it analysed"
  distractors: ["Rinse the bunches and ferment them as normal", "Wait a week for the smoke to evaporate", "Accept the fruit on the taste test"]
  explanation: "Smoke compounds are bound to sugars inside the grape, and fermentation releases them. Rinsing cannot remove them."
- id: usa-canada-q32
  level: DIP
  topic: business
  stem: "Why has Cabernet Sauvignon displaced other varieties in Napa Valley?"
  answer: "Its prices best repay the cost of land"
  distractors: ["The AVA rules require a minimum share of it", "It ripens before the wildfire season begins", "It can be grown there without rootstocks"]
  explanation: "Scarce, costly land pushes growers to the grape that earns most. An AVA sets no rules on varieties."
