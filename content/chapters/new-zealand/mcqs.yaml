- id: new-zealand-q01
  level: L2
  topic: principal-grapes
  stem: "Which New Zealand region produces the most Sauvignon Blanc?"
  answer: "Marlborough"
  distractors: ["Martinborough", "Hawke's Bay", "Central Otago"]
  explanation: "Marlborough is by far the largest region. Martinborough has a similar name, but is small and known for Pinot Noir."
- id: new-zealand-q02
  level: L2
  topic: principal-grapes
  stem: "Which aromas are typical of Marlborough Sauvignon Blanc?"
  answer: "Passion fruit and green bell pepper"
  distractors: ["Butter and toasted hazelnut", "Rose petal and lychee", "Honey and dried apricot"]
  explanation: "The style combines tropical and herbaceous notes. Butter and toast come from winemaking that its producers avoid."
- id: new-zealand-q03
  level: L2
  topic: principal-grapes
  stem: "A customer wants a New Zealand blend of Merlot and Cabernet Sauvignon. Which region should you look for?"
  answer: "Hawke's Bay"
  distractors: ["Central Otago", "Marlborough", "Nelson"]
  explanation: "Hawke's Bay is warm enough for these grapes. Central Otago specialises in Pinot Noir."
- id: new-zealand-q04
  level: L2
  topic: principal-grapes
  stem: "For which grape is Central Otago best known?"
  answer: "Pinot Noir"
  distractors: ["Syrah", "Sauvignon Blanc", "Merlot"]
  explanation: "Sunny days and cold nights give ripe, fresh Pinot Noir. Merlot and Syrah grow mainly in Hawke's Bay."
- id: new-zealand-q05
  level: L2
  topic: vineyard
  stem: "Why are few New Zealand vineyards on the west coast of the South Island?"
  answer: "It is too wet"
  distractors: ["It is too hot", "It is too dry", "It is too frosty"]
  explanation: "Westerly winds drop their rain on that side of the mountains. The east is the dry, sunny side."
- id: new-zealand-q06
  level: L2
  topic: principal-grapes
  stem: "A Marlborough winemaker wants the classic style of Sauvignon Blanc. Which method fits?"
  answer: "Cool fermentation in stainless steel"
  distractors: ["Warm fermentation in new oak", "Two years of ageing in old casks", "Drying the grapes before pressing"]
  explanation: "Cool steel keeps the grape's aromas. Oak and long ageing would mask or fade them."
- id: new-zealand-q07
  level: L2
  topic: principal-grapes
  stem: "Which New Zealand Pinot Noir region is cut off from the sea by mountains?"
  answer: "Central Otago"
  distractors: ["Martinborough", "Marlborough", "Nelson"]
  explanation: "Central Otago lies inland in the far south. The others have maritime climates."
- id: new-zealand-q08
  level: L2
  topic: service
  stem: "A guest worries that a screwcap on a New Zealand wine means low quality. What is the accurate reply?"
  answer: "It is used at every price to keep wine fresh"
  distractors: ["It is used only on wines without oak", "It shows that the wine was bottled abroad", "It is required by law for all wines for export"]
  explanation: "Nearly all the country's wine is sealed this way, by choice. No law demands it."
- id: new-zealand-q09
  level: L2
  topic: principal-grapes
  stem: "What gives New Zealand Chardonnay both ripe fruit and fresh acidity?"
  answer: "Sunny days and cool nights"
  distractors: ["Cloudy days and warm nights", "Hot winds and fertile soils", "Wet summers and mild winters"]
  explanation: "Sun ripens the flavours, and cool nights slow the loss of acid. Warm nights would lower the acidity."
- id: new-zealand-q10
  level: L2
  topic: principal-grapes
  stem: "Which wine is Martinborough best known for?"
  answer: "Spicy Pinot Noir"
  distractors: ["Minty Cabernet Sauvignon", "Sweet Chenin Blanc", "Full-bodied Shiraz"]
  explanation: "Martinborough makes Pinot Noir with dark plum and spice. Cabernet Sauvignon needs the greater warmth of Hawke's Bay."
- id: new-zealand-q11
  level: L2
  topic: principal-grapes
  stem: "A shop finds a case of inexpensive Marlborough Sauvignon Blanc that is six years old. What is likely?"
  answer: "Its fresh fruit will have faded"
  distractors: ["Its tannins will have softened", "Its oak will have blended into the fruit", "Its sweetness will have risen"]
  explanation: "The wine is made for its youthful aromas. It has no oak or noticeable tannin to soften."
- id: new-zealand-q12
  level: L2
  topic: principal-grapes
  stem: "A guest finds Sauvignon Blanc too sharp and wants an off-dry, pear-flavoured New Zealand white. Which fits?"
  answer: "Pinot Gris"
  distractors: ["Chardonnay", "Albariño", "Sémillon"]
  explanation: "New Zealand Pinot Gris is ripe and often keeps a little sugar. Its Chardonnay is dry, with citrus and stone fruit."
- id: new-zealand-q13
  level: L3
  topic: principal-grapes
  stem: "A Marlborough blender wants more herbaceous flavour and acidity. Which fruit should be added?"
  answer: "Early-picked Awatere Valley"
  distractors: ["Late-picked Awatere Valley", "Late-picked Wairau Valley", "Sun-exposed Wairau Valley"]
  explanation: "A cooler site and earlier picking both preserve methoxypyrazines and acid. Ripe Wairau fruit is more tropical."
- id: new-zealand-q14
  level: L3
  topic: principal-grapes
  stem: "Why does Cabernet Sauvignon ripen in the Gimblett Gravels?"
  answer: "The stones drain fast and store heat"
  distractors: ["The clay holds water through the summer", "The slopes are steep and face south", "The sea breezes are strongest there"]
  explanation: "Warm, dry gravel gives the extra heat that Cabernet needs. The district lies inland, away from cooling breezes."
- id: new-zealand-q15
  level: L3
  topic: principal-grapes
  stem: "A grower is planting Pinot Noir on a flat valley floor in Central Otago. Which investment matters most?"
  answer: "Wind machines against frost"
  distractors: ["Drains against waterlogging", "Extra sprayers against mildew", "Screens against salt spray"]
  explanation: "Cold air collects on flat ground, and frost can strike in both spring and autumn. The region is too dry for much fungal disease."
- id: new-zealand-q16
  level: L3
  topic: principal-grapes
  stem: "Why might a Marlborough producer prefer machine picking even for its best classic Sauvignon Blanc?"
  answer: "It increases passion-fruit aromas"
  distractors: ["It keeps the bunches whole", "It allows rotten berries to be cut out", "It prevents all skin contact"]
  explanation: "Contact between juice and broken skins raises the thiols. Whole bunches require hand picking."
- id: new-zealand-q17
  level: L3
  topic: principal-grapes
  stem: "What helps to explain the concentration of Martinborough Pinot Noir?"
  answer: "Spring winds reduce the crop"
  distractors: ["Grapes are dried after picking", "Warm nights speed up ripening", "Noble rot shrivels the berries"]
  explanation: "Poor flowering gives low yields and small berries. Nights there are cool."
- id: new-zealand-q18
  level: L3
  topic: principal-grapes
  stem: "Which warm, rainy North Island region specialises in ripe Chardonnay?"
  answer: "Gisborne"
  distractors: ["Nelson", "Waipara", "Central Otago"]
  explanation: "Gisborne is warm, sunny and wet, with fertile soil. Nelson is also fairly wet, but is on the South Island."
- id: new-zealand-q19
  level: L3
  topic: principal-grapes
  stem: "A lover of northern Rhône reds wants a New Zealand wine. Which is closest in style?"
  answer: "Hawke's Bay Syrah"
  distractors: ["Waiheke Island Merlot", "Bannockburn Pinot Noir", "Gimblett Gravels Cabernet"]
  explanation: "Hawke's Bay Syrah is peppery, floral and fresh. The Cabernet and Merlot blends resemble Bordeaux."
- id: new-zealand-q20
  level: L3
  topic: vineyard
  stem: "Vines on fertile New Zealand soil are very leafy, and their red wine tastes green. What should the grower do?"
  answer: "Thin the shoots and remove leaves"
  distractors: ["Add nitrogen and irrigate more", "Pick earlier to keep the acidity", "Leave more leaves to shade the fruit"]
  explanation: "Opening the canopy lets light reach the bunches, which reduces green flavours. More water and nitrogen would increase the vigour."
- id: new-zealand-q21
  level: L3
  topic: principal-grapes
  stem: "Which Central Otago sub-region gives the lightest, most fragrant Pinot Noir?"
  answer: "Gibbston"
  distractors: ["Bendigo", "Bannockburn", "Cromwell"]
  explanation: "Gibbston is higher and cooler, and ripens late. Bendigo and Bannockburn are warm and make rich wines."
- id: new-zealand-q22
  level: L3
  topic: principal-grapes
  stem: "Which area is known for Riesling and Pinot Noir ripened by dry north-westerly winds?"
  answer: "Waipara Valley"
  distractors: ["Waiheke Island", "Gisborne", "Kumeu"]
  explanation: "Waipara lies in the lee of the Southern Alps. Waiheke, near Auckland, is known for Bordeaux-style reds."
- id: new-zealand-q23
  level: L3
  topic: principal-grapes
  stem: "A Marlborough Sauvignon Blanc is textured, savoury and only mildly pungent. How was it probably made?"
  answer: "With ambient yeast in old barrels"
  distractors: ["With aromatic yeast in cold steel", "From shaded, early-picked fruit", "With carbonic maceration"]
  explanation: "Barrels, lees and ambient yeast trade pungency for texture. Selected yeast in cold steel gives the classic style."
- id: new-zealand-q24
  level: L3
  topic: principal-grapes
  stem: "Why can Central Otago Pinot Noir reach high alcohol so far south?"
  answer: "Summer days are hot and intensely sunny"
  distractors: ["A warm current runs along its coast", "Its nights stay warm until harvest", "Its season is free from frost"]
  explanation: "The continental climate gives hot afternoons under clear skies. Nights are cold, and the region lies inland."
- id: new-zealand-q25
  level: L3
  topic: principal-grapes
  stem: "A Hawke's Bay grower has a site that is cooler than the Gimblett Gravels. Which Bordeaux grape will ripen most reliably?"
  answer: "Merlot"
  distractors: ["Cabernet Sauvignon", "Petit Verdot", "Carmenère"]
  explanation: "Merlot ripens earlier than the other three, which is why it leads most local blends. Cabernet Sauvignon needs the region's warmest stones."
- id: new-zealand-q26
  level: L3
  topic: vineyard
  stem: "What is the main difficulty of growing grapes around Auckland?"
  answer: "Humidity and fungal disease"
  distractors: ["Drought and salty water", "Frost in spring and in autumn", "Too little summer warmth"]
  explanation: "The north is warm and wet. Frost at both ends of the season is Central Otago's problem."
- id: new-zealand-q27
  level: L3
  topic: principal-grapes
  stem: "A Marlborough estate wants a fuller style of Pinot Noir. Where should it plant?"
  answer: "On clay slopes in the Southern Valleys"
  distractors: ["On the windy coast of the Awatere", "On fertile silt by the Wairau River", "On shaded, south-facing terraces"]
  explanation: "Clay slopes give Pinot Noir more weight. Fertile river land encourages vigour and lighter wine."
- id: new-zealand-q28
  level: L3
  topic: vineyard
  stem: "What does Sustainable Winegrowing New Zealand certification show?"
  answer: "Use of water, energy and sprays is audited"
  distractors: ["No synthetic sprays were used on the vines", "The vineyard was farmed without any irrigation", "The wine passed a regional tasting panel"]
  explanation: "The scheme audits environmental practice. It is not organic certification, so synthetic sprays may be used."
- id: new-zealand-q29
  level: L3
  topic: principal-grapes
  stem: "Why is malolactic conversion usually blocked in Marlborough Sauvignon Blanc?"
  answer: "To keep the acidity sharp"
  distractors: ["To leave some residual sugar", "To hold down the alcohol level", "To deepen the colour of the wine"]
  explanation: "The conversion softens acidity and can mask fruit. It acts on acid and has no effect on sugar."
- id: new-zealand-q30
  level: DIP
  topic: business
  stem: "Why can Marlborough Sauvignon Blanc earn a better return than dearer Pinot Noir?"
  answer: "Yields are higher and it is sold sooner"
  distractors: ["It is taxed at a lower rate in export markets", "It gains more value while it is cellared", "It is grown on much cheaper land"]
  explanation: "Big crops, no barrels and early release keep costs low and cash moving. Marlborough land is expensive."
- id: new-zealand-q31
  level: DIP
  topic: business
  stem: "Which concern led producers to create Appellation Marlborough Wine?"
  answer: "High-yield bulk wine was weakening the name"
  distractors: ["Screwcaps were harming the region's image", "Too much Pinot Noir was being planted", "Oaked styles were confusing buyers"]
  explanation: "The mark sets standards for yield and ripeness and requires bottling in New Zealand. It does not concern closures."
- id: new-zealand-q32
  level: DIP
  topic: business
  stem: "What is the chief structural risk in New Zealand's wine exports?"
  answer: "Reliance on one grape from one region"
  distractors: ["Reliance on the Chinese market for reds", "An average price among the world's lowest", "A home market that takes most of the crop"]
  explanation: "Marlborough Sauvignon Blanc dominates, so one shock could affect most of the industry. Reliance on China was Australia's weakness."
