- id: the-vine-q01
  level: L2
  topic: vineyard
  stem: "In which order do these stages of the vine's year occur?"
  answer: "Budburst, flowering, fruit set, véraison"
  distractors: ["Flowering, budburst, véraison, fruit set", "Budburst, fruit set, flowering, véraison", "Budburst, véraison, flowering, fruit set"]
  explanation: "Shoots grow, then flower, and the flowers become grapes, which later change colour. Fruit cannot set before flowering."
- id: the-vine-q02
  level: L2
  topic: vineyard
  stem: "What makes up most of a grape's pulp?"
  answer: "Water"
  distractors: ["Sugar", "Acid", "Tannin"]
  explanation: "Pulp is mostly water. Sugar comes second, even in a very ripe grape."
- id: the-vine-q03
  level: L2
  topic: vineyard
  stem: "A grower sees black grapes turning from green to purple. Which stage is this?"
  answer: "Véraison"
  distractors: ["Fruit set", "Budburst", "Flowering"]
  explanation: "The change of colour marks the start of ripening. At fruit set the grapes have only just formed, and stay green for weeks."
- id: the-vine-q04
  level: L2
  topic: vineyard
  stem: "A grower picks two weeks earlier than usual. How is the wine likely to differ?"
  answer: "Higher acidity and lower alcohol"
  distractors: ["Lower acidity and higher alcohol", "Higher acidity and higher alcohol", "Lower acidity and lower alcohol"]
  explanation: "Less ripe grapes have more acid and less sugar to ferment. Lower acidity with more alcohol comes from picking later."
- id: the-vine-q05
  level: L2
  topic: vineyard
  stem: "What do a vine's leaves combine to make sugar?"
  answer: "Water and carbon dioxide"
  distractors: ["Oxygen and nutrients", "Water and oxygen", "Nitrogen and water"]
  explanation: "Photosynthesis uses sunlight to join water and carbon dioxide. Nutrients keep the vine healthy, but are not turned into sugar."
- id: the-vine-q06
  level: L2
  topic: vineyard
  stem: "When would a vineyard in New Zealand most likely be harvested?"
  answer: "April"
  distractors: ["July", "October", "December"]
  explanation: "Southern vineyards are picked around March and April. October is harvest time in the north, and spring in the south."
- id: the-vine-q07
  level: L2
  topic: vineyard
  stem: "A French vineyard has a cold, wet spell during flowering. What is the most likely result?"
  answer: "A smaller crop"
  distractors: ["An earlier harvest", "Sweeter grapes", "Thicker grape skins"]
  explanation: "Poor weather means that fewer flowers become grapes. It tends to delay the season, not advance it."
- id: the-vine-q08
  level: L2
  topic: vineyard
  stem: "Which part of the grape gives red wine both colour and tannin?"
  answer: "The skin"
  distractors: ["The pulp", "The seeds", "The stem"]
  explanation: "Skins hold both. Seeds and stems contain tannin but no colour."
- id: the-vine-q09
  level: L2
  topic: vineyard
  stem: "Which flavours suggest that white grapes were picked very ripe?"
  answer: "Peach and pineapple"
  distractors: ["Green apple and lime", "Grass and green pepper", "Lemon and pear"]
  explanation: "Ripening moves flavour towards stone and tropical fruit. Green fruit and citrus belong to less ripe grapes."
- id: the-vine-q10
  level: L2
  topic: vineyard
  stem: "What happens to healthy grapes left on the vine well beyond normal ripeness?"
  answer: "They lose water and their sugar is concentrated"
  distractors: ["They take up water and their acidity rises", "They lose sugar and turn herbaceous again", "They lose colour and their skins turn green"]
  explanation: "The grapes shrivel and gain dried-fruit flavours. Herbaceous flavours fade with ripening and do not return."
- id: the-vine-q11
  level: L2
  topic: vineyard
  stem: "Which of a vine's needs is in adequate supply in every vineyard?"
  answer: "Carbon dioxide"
  distractors: ["Warmth", "Water", "Soil nutrients"]
  explanation: "The air always holds enough carbon dioxide. Warmth, water and nutrients vary from place to place."
- id: the-vine-q12
  level: L2
  topic: vineyard
  stem: "What are grapes like just after fruit set?"
  answer: "Hard, green and sour"
  distractors: ["Soft, golden and sweet", "Soft, purple and sour", "Shrivelled and sweet"]
  explanation: "Young grapes are full of acid, with almost no sugar. They soften and colour only at véraison."
- id: the-vine-q13
  level: L3
  topic: vineyard
  stem: "A bunch holds normal grapes mixed with many tiny, seedless ones. What is this called?"
  answer: "Millerandage"
  distractors: ["Coulure", "Véraison", "Transpiration"]
  explanation: "Millerandage gives berries of mixed sizes. With coulure the flowers fail to become berries at all."
- id: the-vine-q14
  level: L3
  topic: vineyard
  stem: "A grower with healthy Merlot vines wants Chardonnay from the plot as soon as possible. What is the best method?"
  answer: "Head grafting"
  distractors: ["Replanting with bench grafts", "Layering the vines", "Cross-pollinating the flowers"]
  explanation: "Head grafting uses the existing roots, so it crops in a year or so. New vines take about three years."
- id: the-vine-q15
  level: L3
  topic: vineyard
  stem: "A breeder fertilises Riesling with pollen from another vinifera variety and grows the seed. What is the result?"
  answer: "A crossing"
  distractors: ["A hybrid", "A clone", "A rootstock"]
  explanation: "Both parents belong to one species, so it is a crossing. A hybrid needs more than one species."
- id: the-vine-q16
  level: L3
  topic: vineyard
  stem: "What is the main reason that most vinifera vines are grafted?"
  answer: "To protect them from a root-feeding insect"
  distractors: ["To protect them from fungal leaf diseases", "To blend the flavours of two varieties", "To let their flowers pollinate themselves"]
  explanation: "American rootstocks resist phylloxera. They pass no resistance to the leaves, since the scion keeps its own genes."
- id: the-vine-q17
  level: L3
  topic: vineyard
  stem: "In a hot, rainless summer, sugar levels in an unirrigated vineyard stop rising. Why?"
  answer: "The leaves have closed their stomata"
  distractors: ["The shoots are growing too strongly", "The grapes have run out of malic acid", "The vine has used up its tartaric acid"]
  explanation: "A vine short of water shuts its pores, and photosynthesis stops. Strong shoot growth happens when water is plentiful."
- id: the-vine-q18
  level: L3
  topic: vineyard
  stem: "Two sites have equally warm days, but one has much cooler nights. What will its grapes retain more of?"
  answer: "Malic acid"
  distractors: ["Water", "Seed tannin", "Stored starch"]
  explanation: "Malic acid is respired more slowly when it is cool. Night temperature has far less effect on the others."
- id: the-vine-q19
  level: L3
  topic: vineyard
  stem: "Which variety is most at risk in a site prone to frost in early spring?"
  answer: "One that buds early"
  distractors: ["One that ripens late", "One that has thin skins", "One that buds late"]
  explanation: "Frost kills green shoots, so the danger begins at budburst. Late ripening is a risk in autumn instead."
- id: the-vine-q20
  level: L3
  topic: vineyard
  stem: "Why can a cold, cloudy June in Europe reduce the crop of the following year?"
  answer: "Fewer flower clusters form inside the new buds"
  distractors: ["Fewer bees survive to pollinate the flowers", "Fewer seeds fall and germinate in the soil", "Fewer tendrils form to hold up the bunches"]
  explanation: "Buds form a year ahead, and need light and warmth to be fruitful. Vines do not depend on bees."
- id: the-vine-q21
  level: L3
  topic: vineyard
  stem: "Where could ungrafted vinifera be planted with the least risk from phylloxera?"
  answer: "In deep coastal sand"
  distractors: ["In heavy, moist clay", "In chalky loam", "In a fertile river silt"]
  explanation: "The insect cannot thrive in sand. Lime in the soil affects the choice of rootstock, but gives no protection."
- id: the-vine-q22
  level: L3
  topic: vineyard
  stem: "A nursery multiplies cuttings from one Pinot Noir vine that has unusually loose bunches. What has it produced?"
  answer: "A clone"
  distractors: ["A crossing", "A hybrid", "A new species"]
  explanation: "Cuttings are copies of the parent plant, mutation included. A crossing must be grown from seed."
- id: the-vine-q23
  level: L3
  topic: vineyard
  stem: "Which water supply best favours ripe, concentrated black grapes?"
  answer: "Enough in spring, then a mild shortage"
  distractors: ["Plenty from budburst until harvest", "A severe shortage after flowering", "A shortage in spring, then plenty"]
  explanation: "Early water builds the leaves, and a mild shortage later stops the shoots from competing. Severe drought halts ripening."
- id: the-vine-q24
  level: L3
  topic: vineyard
  stem: "In a hot region, black grapes have enough sugar but their tannins are still harsh. What is the cost of waiting for the tannins to ripen?"
  answer: "Higher alcohol"
  distractors: ["Sharper acidity", "Greener flavours", "A lighter body"]
  explanation: "Sugar goes on rising while the grower waits, and becomes alcohol. Acidity and herbaceous flavours both decline with ripening."
- id: the-vine-q25
  level: L3
  topic: vineyard
  stem: "Which of these is a hybrid?"
  answer: "Vidal"
  distractors: ["Pinotage", "Pinot Gris", "Cabernet Sauvignon"]
  explanation: "Vidal has more than one species in its ancestry. Pinotage was bred deliberately, but from two vinifera parents, so it is a crossing."
- id: the-vine-q26
  level: L3
  topic: vineyard
  stem: "A pruner removes all of a vine's one-year-old wood. What will happen next season?"
  answer: "It will bear little or no fruit"
  distractors: ["It will bear a much larger crop", "It will grow no leaves at all", "It will revert to its rootstock's variety"]
  explanation: "Fruitful buds are on one-year-old wood. Shoots can still sprout from older wood, but they carry few bunches."
- id: the-vine-q27
  level: L3
  topic: vineyard
  stem: "In which weather does a vine lose water fastest?"
  answer: "Hot, dry and windy"
  distractors: ["Hot, humid and still", "Cool, dry and windy", "Cool, humid and still"]
  explanation: "Heat, dry air and wind all speed transpiration. Humid, still air slows it, even when it is hot."
- id: the-vine-q28
  level: L3
  topic: vineyard
  stem: "What can be safely concluded from the words \"old vines\" on most labels?"
  answer: "Little, as the term is seldom defined in law"
  distractors: ["That the vines are at least 50 years old", "That the vines grow on their own roots", "That the vines date from before phylloxera"]
  explanation: "Most countries set no minimum age. Old vines can give concentrated fruit, but the words guarantee nothing."
- id: the-vine-q29
  level: L3
  topic: vineyard
  stem: "Why is layering risky for filling gaps in most European vineyards?"
  answer: "The new vine has vinifera roots"
  distractors: ["The new vine is a different variety", "The new vine bears only male flowers", "The new vine is an American hybrid"]
  explanation: "A layered cane grows its own roots, which phylloxera can attack. It is the same variety as its parent."
- id: the-vine-q30
  level: DIP
  topic: vineyard
  stem: "Which rootstock parentage best suits a dry, lime-rich hillside?"
  answer: "V. berlandieri × V. rupestris"
  distractors: ["V. riparia × V. rupestris", "V. vinifera × V. rupestris", "Pure V. riparia"]
  explanation: "Berlandieri tolerates lime and rupestris roots deeply. Riparia prefers damp soil, and a vinifera × rupestris stock risks phylloxera."
- id: the-vine-q31
  level: DIP
  topic: vineyard
  stem: "What is the chief risk of replanting by mass selection from an old vineyard?"
  answer: "Passing on viruses"
  distractors: ["Losing genetic diversity", "Creating a new variety", "Making ripening too uniform"]
  explanation: "Untested cuttings may carry viruses. Loss of diversity is the drawback of clonal selection."
- id: the-vine-q32
  level: DIP
  topic: vineyard
  stem: "Why is pure Vitis berlandieri hardly ever used as a rootstock?"
  answer: "Its cuttings root poorly"
  distractors: ["It cannot tolerate lime", "It succumbs to phylloxera", "It taints the scion's fruit"]
  explanation: "It is hard to propagate, so it is crossed with species that root easily. Tolerance of lime is its main virtue."
