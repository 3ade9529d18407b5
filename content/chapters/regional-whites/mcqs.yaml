- id: regional-whites-q01
  level: L2
  topic: regional-grapes
  stem: "A guest wants a light, sharp Italian white that tastes of lemon and apple. Which grape fits best?"
  answer: "Cortese"
  distractors: ["Fiano", "Viognier", "Furmint"]
  explanation: "Cortese is light-bodied and high in acidity. Fiano is also Italian, but fuller and softer, and Furmint is Hungarian."
- id: regional-whites-q02
  level: L2
  topic: regional-grapes
  stem: "Which description fits Viognier?"
  answer: "Full-bodied, with apricot and blossom"
  distractors: ["Light-bodied, with lemon and green apple", "Full-bodied, with grass and fennel", "Light-bodied, with lime and petrol"]
  explanation: "Viognier is rich, soft and scented with stone fruit. A light body with lemon and apple describes Cortese."
- id: regional-whites-q03
  level: L2
  topic: regional-grapes
  stem: "Which variety makes wine that smells of fresh grapes?"
  answer: "Muscat"
  distractors: ["Furmint", "Cortese", "Garganega"]
  explanation: "Muscat is known for its grapey, floral scent. The other three are much less aromatic and suggest apple, pear or lemon."
- id: regional-whites-q04
  level: L2
  topic: regional-grapes
  stem: "What do Chenin Blanc and Furmint have in common?"
  answer: "High acidity that balances sweet wines"
  distractors: ["Pink skins that deepen the colour of the wine", "A strong scent of roses", "A need for a hot climate"]
  explanation: "Both keep high acidity, and both make dry and sweet wines. Pink skins and roses belong to Gewürztraminer."
- id: regional-whites-q05
  level: L2
  topic: regional-grapes
  stem: "A golden, oily white is high in alcohol and smells powerfully of lychee and rose. Which grape is likeliest?"
  answer: "Gewürztraminer"
  distractors: ["Viognier", "Chenin Blanc", "Fiano"]
  explanation: "Lychee and rose are the signature of Gewürztraminer. Viognier has a similar weight and texture, but smells of apricot and blossom."
- id: regional-whites-q06
  level: L2
  topic: regional-grapes
  stem: "A guest wants a dry, unoaked white with peach flavours and mouth-watering acidity. Which grape fits?"
  answer: "Albariño"
  distractors: ["Viognier", "Gewürztraminer", "Muscat"]
  explanation: "Albariño combines citrus and peach with high acidity. Viognier has the peach but is soft and full."
- id: regional-whites-q07
  level: L2
  topic: regional-grapes
  stem: "Which of these Italian grapes usually gives the fullest wine, with peach and melon?"
  answer: "Fiano"
  distractors: ["Cortese", "Verdicchio", "Garganega"]
  explanation: "Fiano is the fullest and softest of the four. Verdicchio has medium body, with sharper lemon and fennel."
- id: regional-whites-q08
  level: L2
  topic: regional-grapes
  stem: "Which two grapes are especially valued for nobly rotten sweet wine?"
  answer: "Sémillon and Furmint"
  distractors: ["Cortese and Fiano", "Albariño and Verdicchio", "Viognier and Cortese"]
  explanation: "Sémillon and Furmint both take noble rot readily. Albariño and Verdicchio have the acidity, but are made mainly as fresh dry wines."
- id: regional-whites-q09
  level: L2
  topic: regional-grapes
  stem: "Which flavours do the best Verdicchio and Fiano gain in bottle?"
  answer: "Honey and toasted nuts"
  distractors: ["Lychee and rose", "Grass and nettle", "Grape and blossom"]
  explanation: "Both grapes turn honeyed and nutty with age. Floral and grassy aromas belong to youth, and fade."
- id: regional-whites-q10
  level: L2
  topic: regional-grapes
  stem: "Which grape makes sparkling, dry and sweet wines, and is important in both France and South Africa?"
  answer: "Chenin Blanc"
  distractors: ["Gewürztraminer", "Garganega", "Furmint"]
  explanation: "Chenin Blanc's acidity suits every style, in the Loire and the Cape alike. Furmint is versatile too, but is Hungarian."
- id: regional-whites-q11
  level: L2
  topic: regional-grapes
  stem: "How are Garganega grapes usually concentrated for sweet wine?"
  answer: "By drying"
  distractors: ["By freezing", "By noble rot", "By reverse osmosis"]
  explanation: "The bunches are dried after harvest, so that water evaporates. Noble rot is the usual route for Sémillon and Furmint."
- id: regional-whites-q12
  level: L2
  topic: regional-grapes
  stem: "What do Gewürztraminer and Viognier typically share?"
  answer: "Full body and soft acidity"
  distractors: ["Light body and high acidity", "Full body and a neutral aroma", "Low alcohol and body"]
  explanation: "Both are perfumed, full and fairly low in acidity. Being aromatic does not make them sharp like Riesling."
- id: regional-whites-q13
  level: L3
  topic: regional-grapes
  stem: "Why do careful growers pick Chenin Blanc in several passes, even for dry wine?"
  answer: "Its berries ripen at different rates"
  distractors: ["Its stems ripen after its berries", "Its acidity collapses overnight", "Its skins are very thick"]
  explanation: "Chenin ripens unevenly, and unripe berries taste leafy and sour. Its acidity is notably persistent."
- id: regional-whites-q14
  level: L3
  topic: regional-grapes
  stem: "A twelve-year-old dry Sémillon of 10.5% alcohol smells strongly of toast. What is the likeliest source?"
  answer: "Age in bottle"
  distractors: ["New French barrels", "Noble rot", "Malolactic conversion"]
  explanation: "Early-picked Sémillon is made without oak and becomes toasty with time. Barrels are used for riper, stronger styles."
- id: regional-whites-q15
  level: L3
  topic: regional-grapes
  stem: "A grower on a hot, dry island wants a white with naturally high acidity. Which grape is the best choice?"
  answer: "Assyrtiko"
  distractors: ["Grenache Blanc", "Gewürztraminer", "Müller-Thurgau"]
  explanation: "Assyrtiko stays very acidic in heat and drought. Grenache Blanc would tolerate the climate but give a soft wine."
- id: regional-whites-q16
  level: L3
  topic: regional-grapes
  stem: "An estate's Grüner Veltliner is light and simple. Which change would make it fuller, peachier and longer-lived?"
  answer: "Restricting the size of the crop"
  distractors: ["Picking two weeks earlier", "Irrigating more generously", "Bottling the wine sooner"]
  explanation: "Small crops give Grüner Veltliner body and ripe stone fruit. Earlier picking would make it lighter and sharper still."
- id: regional-whites-q17
  level: L3
  topic: regional-grapes
  stem: "A winery wants fresh, fruity Verdejo, but its wine turns dull and brownish. Which change would help most?"
  answer: "Cooling and inert gas"
  distractors: ["Longer skin contact", "A warmer fermentation", "Maturation in old casks"]
  explanation: "Verdejo oxidises easily, so the juice must be kept cold and away from air. Casks would expose it to still more oxygen."
- id: regional-whites-q18
  level: L3
  topic: regional-grapes
  stem: "A Marsanne is rich but heavy and short of aroma. Which traditional partner would lift it?"
  answer: "Roussanne"
  distractors: ["Grenache Blanc", "Sémillon", "Silvaner"]
  explanation: "Roussanne adds perfume and acidity. Grenache Blanc would add still more body and alcohol."
- id: regional-whites-q19
  level: L3
  topic: regional-grapes
  stem: "A quiet, unoaked white has high acidity, a note of fennel and a slightly bitter finish. Which grape is likeliest?"
  answer: "Verdicchio"
  distractors: ["Marsanne", "Torrontés", "Grenache Blanc"]
  explanation: "Fennel, high acidity and a bitterness like almond skin point to Verdicchio. Marsanne and Grenache Blanc are quiet too, but soft in acidity."
- id: regional-whites-q20
  level: L3
  topic: regional-grapes
  stem: "Why is malolactic conversion usually avoided for Gewürztraminer?"
  answer: "The wine has no acidity to spare"
  distractors: ["The wine would lose its golden colour", "The alcohol would rise too far", "The wine would turn tannic"]
  explanation: "The conversion would soften an already soft wine and blur its perfume. It does not produce alcohol."
- id: regional-whites-q21
  level: L3
  topic: regional-grapes
  stem: "Why is Chenin Blanc useful for inexpensive wine in hot regions?"
  answer: "It crops heavily and still keeps its acidity"
  distractors: ["It stays intensely aromatic at high yields", "It ripens before the summer heat", "It ripens evenly enough to pick in one pass"]
  explanation: "Large crops lower the cost, and the acidity keeps the wine fresh. At those yields it has little aroma."
- id: regional-whites-q22
  level: L3
  topic: regional-grapes
  stem: "A buyer enjoyed a Viura and wants another wine from the same grape. Which name should be on the label?"
  answer: "Macabeo"
  distractors: ["Verdejo", "Airén", "Vermentino"]
  explanation: "Viura and Macabeo are one variety. Verdejo and Airén are also Spanish, but are different grapes."
- id: regional-whites-q23
  level: L3
  topic: regional-grapes
  stem: "Which grape's large crops of acidic, neutral wine make it ideal for brandy?"
  answer: "Ugni Blanc"
  distractors: ["Grenache Blanc", "Müller-Thurgau", "Gewürztraminer"]
  explanation: "Ugni Blanc, or Trebbiano Toscano, is productive, sharp and bland. Müller-Thurgau crops heavily too, but is low in acidity."
- id: regional-whites-q24
  level: L3
  topic: regional-grapes
  stem: "How should Sémillon be handled to give a light, sharp wine that will age for decades?"
  answer: "Picked early and made in steel"
  distractors: ["Picked ripe and made in new oak", "Picked late and left sweet", "Dried and made in old casks"]
  explanation: "Early picking gives high acidity and low alcohol, and the flavour arrives in bottle. Ripe fruit and oak give the full, waxy style."
- id: regional-whites-q25
  level: L3
  topic: regional-grapes
  stem: "A Viognier tastes oily and hot, with no freshness. What probably went wrong?"
  answer: "The grapes were picked a few days too late"
  distractors: ["The grapes were picked far too early", "The vines carried too large a crop", "The site was too cool to ripen it"]
  explanation: "Viognier's sugar climbs and its acidity falls quickly once it is ripe. Early picking would give a bland wine instead."
- id: regional-whites-q26
  level: L3
  topic: regional-grapes
  stem: "How does Muscat of Alexandria differ from Muscat Blanc à Petits Grains?"
  answer: "It has larger berries and a simpler scent"
  distractors: ["It has smaller berries and a more refined scent", "It has larger berries and needs less heat", "It has smaller berries and higher acidity"]
  explanation: "Muscat of Alexandria is the larger-berried, heat-loving and less refined of the two. Both are floral and grapey."
- id: regional-whites-q27
  level: L3
  topic: regional-grapes
  stem: "Which neutral grape ripens early and gives light, sharp wine that is often kept on its lees?"
  answer: "Melon"
  distractors: ["Muscat", "Marsanne", "Viognier"]
  explanation: "Melon has little aroma, so lees are used to round it out. Muscat sounds like Melon's wine, Muscadet, but is a perfumed grape."
- id: regional-whites-q28
  level: L3
  topic: regional-grapes
  stem: "Why can Viura be made both as a fresh white and as a nutty, barrel-aged one?"
  answer: "It has little aroma of its own"
  distractors: ["It has a powerful perfume that survives oak", "It takes noble rot readily", "It is rich in skin tannin"]
  explanation: "A neutral grape takes its character from the cellar. Strongly perfumed grapes are usually kept away from long oak ageing."
- id: regional-whites-q29
  level: L3
  topic: regional-grapes
  stem: "What advantage did Müller-Thurgau offer growers over Riesling?"
  answer: "Earlier ripening and larger crops"
  distractors: ["Higher acidity and longer life", "More concentrated flavour", "A higher price per litre"]
  explanation: "It ripens easily and yields generously. Its wine is softer and simpler than Riesling, and sells for less."
- id: regional-whites-q30
  level: DIP
  topic: regional-grapes
  stem: "Why does Assyrtiko keep its freshness in a hot climate?"
  answer: "Its acid is mostly tartaric"
  distractors: ["Its acid is almost entirely malic", "Its sugar stays very low", "Its berries take up more potassium"]
  explanation: "Tartaric acid is fairly stable in heat, while malic acid is used up quickly. Assyrtiko reaches high sugar levels."
- id: regional-whites-q31
  level: DIP
  topic: regional-grapes
  stem: "A grower wants to test demand for Fiano with the least loss of production. What is the best method?"
  answer: "Graft over existing vines"
  distractors: ["Replant with young grafted vines", "Replant with ungrafted cuttings", "Leave land fallow, then plant"]
  explanation: "Grafting on to established trunks loses about a year's crop. A replanted vineyard takes about three years to bear."
- id: regional-whites-q32
  level: DIP
  topic: regional-grapes
  stem: "Why does dry Muscat lose its perfume within a few years?"
  answer: "Free terpenes change into duller compounds"
  distractors: ["Bound terpenes settle out of it as a sediment", "Its acidity rises in the bottle", "Its tannins mask the aroma"]
  explanation: "The fragrant free terpenes are transformed faster than bound ones are released. The bound forms stay dissolved and have no smell."
