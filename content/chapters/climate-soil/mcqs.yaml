- id: climate-soil-q01
  level: L2
  topic: vineyard
  stem: "Compared with one from a warm climate, what will a cool-climate Chardonnay usually have?"
  answer: "Higher acidity and lighter body"
  distractors: ["Lower acidity and fuller body", "Higher alcohol and riper fruit", "Lower acidity and lower alcohol"]
  explanation: "Less heat means less sugar and more acid. Fuller body and riper fruit are signs of warmth."
- id: climate-soil-q02
  level: L2
  topic: vineyard
  stem: "Which slope will be warmest in a German vineyard?"
  answer: "South-facing"
  distractors: ["North-facing", "East-facing", "North-west-facing"]
  explanation: "In the northern hemisphere the sun is to the south. North-facing slopes are the warm ones only south of the equator."
- id: climate-soil-q03
  level: L2
  topic: vineyard
  stem: "A producer in a hot region wants to make a fresher white wine. Where should the new vineyard go?"
  answer: "Higher up a mountain"
  distractors: ["On the valley floor", "On a stony, sheltered plain", "Further from the cold sea"]
  explanation: "Air cools with height, so the grapes keep more acid. Moving away from a cold sea would make the site warmer."
- id: climate-soil-q04
  level: L2
  topic: vineyard
  stem: "What effect does a cold ocean current have on nearby vineyards?"
  answer: "It slows ripening"
  distractors: ["It raises sugar levels", "It lowers the grapes' acidity", "It brings the harvest forward"]
  explanation: "Cool air and fog from the sea slow ripening. Higher sugar and an earlier harvest come from warmth."
- id: climate-soil-q05
  level: L2
  topic: vineyard
  stem: "Which of these describes weather rather than climate?"
  answer: "Last September was unusually wet"
  distractors: ["Summers here are usually dry", "The region has mild winters", "Autumns tend to be long and warm"]
  explanation: "Weather is what happens in a particular year. The others describe the pattern over many years."
- id: climate-soil-q06
  level: L2
  topic: vineyard
  stem: "Heavy rain falls in the week before picking. What are the main risks?"
  answer: "Dilution and rot"
  distractors: ["Frost and sunburn", "Higher sugar and alcohol", "Poor flowering and fruit set"]
  explanation: "Grapes swell with water and the damp encourages fungus. Flowering was over months before."
- id: climate-soil-q07
  level: L2
  topic: vineyard
  stem: "Which soil is generally best suited to high-quality wine grapes?"
  answer: "Poor and well drained"
  distractors: ["Rich and constantly moist", "Poor and waterlogged", "Rich and heavily manured"]
  explanation: "A modest supply of water and nutrients restrains the vine. Rich soil produces leaves and large, unripe crops."
- id: climate-soil-q08
  level: L2
  topic: vineyard
  stem: "Why are there few vineyards at 60° north?"
  answer: "Summers are too cool to ripen grapes"
  distractors: ["Summer days are too short for vines", "There is no winter rest for the vine", "The soils are too poor for vines"]
  explanation: "There is too little warmth so far from the equator. The lack of a winter is a problem of the tropics."
- id: climate-soil-q09
  level: L2
  topic: vineyard
  stem: "A red wine is full-bodied, with high alcohol and very ripe fruit. Where were its grapes most likely grown?"
  answer: "On a warm, sunny inland plain"
  distractors: ["On a cool and foggy coast", "In a cold, high mountain valley", "On a shaded slope at 50° north"]
  explanation: "Ripe fruit and high alcohol come from heat and sun. Fog, height and shade all slow ripening."
- id: climate-soil-q10
  level: L2
  topic: vineyard
  stem: "When is frost most likely to reduce a vineyard's crop?"
  answer: "Just after budburst"
  distractors: ["During véraison", "Just after the harvest", "At leaf fall in autumn"]
  explanation: "Young shoots are killed by freezing. After harvest the crop is already safe."
- id: climate-soil-q11
  level: L2
  topic: vineyard
  stem: "How can a mountain range help the vineyards beside it?"
  answer: "By sheltering them from rain"
  distractors: ["By lengthening the summer days", "By making the soil more fertile", "By keeping the air humid"]
  explanation: "Mountains can block wet weather and wind. Day length depends on latitude, and neither rich soil nor damp air helps a vineyard."
- id: climate-soil-q12
  level: L2
  topic: vineyard
  stem: "Why are many vineyards in cool regions planted beside rivers?"
  answer: "The water stores heat and reflects light"
  distractors: ["The banks have the most fertile soil", "The damp air keeps grapes free of rot", "The mist shades the grapes from the sun"]
  explanation: "Extra warmth and light help grapes to ripen. Fertile soil is no advantage, and damp air encourages rot."
- id: climate-soil-q13
  level: L3
  topic: vineyard
  stem: "A region has mild winters, moderate summers, long autumns and rain in every month. What is its climate?"
  answer: "Maritime"
  distractors: ["Continental", "Mediterranean", "Semi-desert"]
  explanation: "Low continentality with year-round rain is maritime. A Mediterranean climate also has mild winters, but its summers are dry."
- id: climate-soil-q14
  level: L3
  topic: vineyard
  stem: "A valley floor averages 20°C in the growing season. About what would a site 500 metres higher average?"
  answer: "17°C"
  distractors: ["19°C", "14°C", "23°C"]
  explanation: "At 0.6°C for each 100 metres, the site is 3°C cooler. That moves it from the warm band to the moderate one."
- id: climate-soil-q15
  level: L3
  topic: vineyard
  stem: "Which site is likely to have the widest diurnal range?"
  answer: "A high inland plateau with clear skies"
  distractors: ["A low island with frequent cloud", "A lakeside slope with humid air", "A coastal plain beside a warm current"]
  explanation: "Height, distance from water and clear skies all let heat escape at night. Water and cloud keep nights mild."
- id: climate-soil-q16
  level: L3
  topic: vineyard
  stem: "A region averages 17.5°C over its growing season. In which band does it fall?"
  answer: "Moderate"
  distractors: ["Cool", "Warm", "Hot"]
  explanation: "Moderate runs from about 16.5 to 18.5°C. Warm begins above that."
- id: climate-soil-q17
  level: L3
  topic: vineyard
  stem: "Which plot is most at risk on a still, clear night in April in France?"
  answer: "A hollow at the foot of a hill"
  distractors: ["The middle of a steep slope", "A slope beside a large lake", "A high-trained plot on a hillside"]
  explanation: "Cold air drains downhill and collects in hollows. Slopes shed it, and water moderates the temperature."
- id: climate-soil-q18
  level: L3
  topic: vineyard
  stem: "Why must frost sprinklers keep running until the air has warmed?"
  answer: "Heat is released only while water is freezing"
  distractors: ["The spray is needed to wash ice off the shoots", "Wet soil reflects more of the morning sun", "The jets pull down warmer air from above"]
  explanation: "Continuous freezing holds the shoots at about 0°C. Drawing down warm air is how wind machines work."
- id: climate-soil-q19
  level: L3
  topic: vineyard
  stem: "A grower in a region with dry summers cannot irrigate. Which soil will help most?"
  answer: "One with plenty of clay"
  distractors: ["One of deep, coarse sand", "One of pure gravel", "One that is thin over hard rock"]
  explanation: "Clay stores winter rain for the summer. Gravel's fast drainage is an advantage only where rain is plentiful."
- id: climate-soil-q20
  level: L3
  topic: vineyard
  stem: "In a rainy, moderate region, where is a late-ripening black grape most likely to succeed?"
  answer: "On gravel"
  distractors: ["On heavy clay", "On fertile loam", "On wet silt"]
  explanation: "Gravel drains and warms quickly, which advances ripening. Clay stays wet and cool, and delays it."
- id: climate-soil-q21
  level: L3
  topic: vineyard
  stem: "Vines on a very chalky site have yellow leaves and ripen poorly. What do they most likely lack?"
  answer: "Iron"
  distractors: ["Calcium", "Carbon dioxide", "Sunlight"]
  explanation: "Lime hinders the uptake of iron, causing chlorosis. Calcium is what such a soil has in excess."
- id: climate-soil-q22
  level: L3
  topic: vineyard
  stem: "What does high continentality mean?"
  answer: "Summers are much warmer than winters"
  distractors: ["Days are much warmer than nights", "Winters are much wetter than summers", "Slopes are much warmer than plains"]
  explanation: "Continentality is the range across the year. The range between day and night is diurnal."
- id: climate-soil-q23
  level: L3
  topic: vineyard
  stem: "Moist winds blow from the west on to a mountain range. What can vineyards just east of it expect?"
  answer: "Low rainfall and plenty of sun"
  distractors: ["High rainfall and heavy cloud", "Frequent sea fog in the mornings", "Humid air and a high risk of rot"]
  explanation: "The air drops its rain on the western side, leaving a rain shadow. Cloud and damp belong to the windward slopes."
- id: climate-soil-q24
  level: L3
  topic: vineyard
  stem: "Why is the middle of a slope often the best place for vines?"
  answer: "It drains well and sheds cold air"
  distractors: ["It has the most fertile soil", "It is the most exposed to wind", "It collects the most water"]
  explanation: "Mid-slope sites avoid both the exposure of the top and the frost and damp of the bottom, where the fertile soil collects."
- id: climate-soil-q25
  level: L3
  topic: vineyard
  stem: "A grower in a hot part of Australia wants to slow ripening. Which aspect should be chosen?"
  answer: "South-facing"
  distractors: ["North-facing", "West-facing", "North-west-facing"]
  explanation: "In the southern hemisphere a south-facing slope is turned away from the sun. West-facing vines get the hot afternoon sun."
- id: climate-soil-q26
  level: L3
  topic: vineyard
  stem: "Which measure protects vines against a winter of −25°C?"
  answer: "Heaping soil over the graft"
  distractors: ["Stretching nets above the rows", "Running overhead sprinklers", "Adding nitrogen in autumn"]
  explanation: "Earth insulates the most vulnerable part of the vine. Sprinklers are for light spring frosts on green shoots."
- id: climate-soil-q27
  level: L3
  topic: vineyard
  stem: "In which climate is fungal disease usually least troublesome in summer?"
  answer: "Mediterranean"
  distractors: ["Cool maritime", "Moderate maritime", "Humid subtropical"]
  explanation: "Dry summers deny fungi the moisture that they need. Maritime regions have rain throughout the season."
- id: climate-soil-q28
  level: L3
  topic: vineyard
  stem: "What is the most important way in which soil affects wine?"
  answer: "It regulates the vine's water supply"
  distractors: ["It gives the grapes a mineral taste", "It provides the sugar for ripening", "It gives the skins their pigments"]
  explanation: "Water supply governs growth and ripening. There is no good evidence that the taste of rock reaches the wine."
- id: climate-soil-q29
  level: L3
  topic: vineyard
  stem: "A warm inland region makes reds that are ripe yet unusually fresh and aromatic. What best explains this?"
  answer: "Cool nights"
  distractors: ["Fertile soils", "Warm, cloudy nights", "Mild winters"]
  explanation: "Cool nights slow the loss of acid and aroma while warm days ripen the fruit. Warm nights would speed that loss."
- id: climate-soil-q30
  level: DIP
  topic: vineyard
  stem: "A freezing wind from the Arctic is forecast just after budburst. Why will wind machines not help?"
  answer: "There is no warm layer above the vines"
  distractors: ["The air will be too humid to be moved", "They work only on dormant vines", "The frost will come from the soil"]
  explanation: "This is an advective frost, with cold air at every height. Wind machines rely on the warm layer of a radiative frost."
- id: climate-soil-q31
  level: DIP
  topic: vineyard
  stem: "Two regions have equal growing degree days, yet one ripens grapes more fully. Which factor, ignored by the index, could explain it?"
  answer: "Longer summer days"
  distractors: ["A higher mean temperature", "More days with a mean above 10°C", "A greater sum of heat"]
  explanation: "Degree days take no account of day length, which adds hours of photosynthesis. The other three all feed into the index."
- id: climate-soil-q32
  level: DIP
  topic: vineyard
  stem: "A grower removes leaves so that more air and light reach the bunches. What has been altered?"
  answer: "The microclimate"
  distractors: ["The mesoclimate", "The macroclimate", "The continentality"]
  explanation: "Microclimate is the climate within the canopy. The word is often used loosely for a site, which is properly its mesoclimate."
