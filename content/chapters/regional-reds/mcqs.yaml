- id: regional-reds-q01
  level: L2
  topic: regional-grapes
  stem: "Which description fits Grenache?"
  answer: "High alcohol, low acidity, strawberry"
  distractors: ["Low alcohol, high acidity, raspberry", "High tannin, deep colour, mint", "Low alcohol, deep colour, plum"]
  explanation: "Sweet, thin-skinned Grenache gives strong, soft, red-fruited wine. Red fruit with high acidity and less alcohol suggests Gamay."
- id: regional-reds-q02
  level: L2
  topic: regional-grapes
  stem: "An oak-aged red has high acidity and high tannin, and tastes of red cherry, plum and dried herbs. Which grape is likeliest?"
  answer: "Sangiovese"
  distractors: ["Barbera", "Grenache", "Tempranillo"]
  explanation: "Sangiovese combines red fruit and dried herbs with a firm structure. Barbera has the acidity and the cherry, but little tannin."
- id: regional-reds-q03
  level: L2
  topic: regional-grapes
  stem: "A guest wants a light, fruity red to drink slightly chilled. Which grape is the best choice?"
  answer: "Gamay"
  distractors: ["Malbec", "Nebbiolo", "Zinfandel"]
  explanation: "Gamay is light, fresh and low in tannin. Nebbiolo looks light, but is very tannic."
- id: regional-reds-q04
  level: L2
  topic: regional-grapes
  stem: "Which two names belong to one grape?"
  answer: "Zinfandel and Primitivo"
  distractors: ["Montepulciano and Sangiovese", "Garnacha and Gamay", "Carmenère and Merlot"]
  explanation: "Zinfandel is called Primitivo in Italy. Montepulciano is a separate grape, although a town of that name makes wine from Sangiovese."
- id: regional-reds-q05
  level: L2
  topic: regional-grapes
  stem: "How does Barbera differ most clearly from Nebbiolo?"
  answer: "It has considerably less tannin"
  distractors: ["It has much lower acidity", "It is much paler in colour", "It is usually sweet"]
  explanation: "Barbera is soft in tannin, while Nebbiolo is very firm. Both are high in acidity."
- id: regional-reds-q06
  level: L2
  topic: regional-grapes
  stem: "A full-bodied red tastes of blackberry with a strong note of green pepper. Which grape is likeliest?"
  answer: "Carmenère"
  distractors: ["Grenache", "Tempranillo", "Zinfandel"]
  explanation: "Carmenère combines black fruit with a herbaceous edge. Zinfandel is full-bodied too, but leans to jam and raisin."
- id: regional-reds-q07
  level: L2
  topic: regional-grapes
  stem: "Which grape gives deep purple, full-bodied wine with blackberry and black plum?"
  answer: "Malbec"
  distractors: ["Corvina", "Nebbiolo", "Sangiovese"]
  explanation: "Malbec is dark and black-fruited. The other three taste mainly of red cherry and are lighter in colour."
- id: regional-reds-q08
  level: L2
  topic: regional-grapes
  stem: "A grower in a warm region wants a soft, pale rosé that tastes of strawberry. Which grape is the best choice?"
  answer: "Grenache"
  distractors: ["Carmenère", "Malbec", "Nebbiolo"]
  explanation: "Grenache likes warmth and gives light colour, red fruit and soft acidity. Nebbiolo is pale too, but very high in acidity and tannin."
- id: regional-reds-q09
  level: L2
  topic: regional-grapes
  stem: "Which two grapes are both high in tannin as well as acidity?"
  answer: "Sangiovese and Nebbiolo"
  distractors: ["Barbera and Nebbiolo", "Malbec and Grenache", "Corvina and Gamay"]
  explanation: "Sangiovese and Nebbiolo are firm on both counts. Barbera shares their acidity but has little tannin."
- id: regional-reds-q10
  level: L2
  topic: regional-grapes
  stem: "A red of 15% alcohol tastes of blackberry jam and raisins. Which grape is likeliest?"
  answer: "Zinfandel"
  distractors: ["Gamay", "Carmenère", "Sangiovese"]
  explanation: "Zinfandel's raisined berries give dried-fruit flavours and high alcohol. Carmenère can be strong, but shows green pepper."
- id: regional-reds-q11
  level: L2
  topic: regional-grapes
  stem: "Which Spanish grape has moderate tannin and acidity, and is known for long ageing in oak?"
  answer: "Tempranillo"
  distractors: ["Montepulciano", "Carmenère", "Pinotage"]
  explanation: "Tempranillo's balanced structure and gentle fruit take well to oak. Carmenère is grown in Spanish-speaking Chile, but is French."
- id: regional-reds-q12
  level: L2
  topic: regional-grapes
  stem: "What do Gamay, Barbera and Corvina have in common?"
  answer: "High acidity"
  distractors: ["High tannin levels", "Very high alcohol", "Herbaceous aromas"]
  explanation: "All three are fresh, red-fruited grapes with high acidity. Their tannin is only low to medium."
- id: regional-reds-q13
  level: L3
  topic: regional-grapes
  stem: "Why is Grenache often matured in concrete rather than in small barrels?"
  answer: "It oxidises and browns easily"
  distractors: ["It is prone to reduction", "It has too much tannin", "It needs to gain acidity"]
  explanation: "Concrete admits less oxygen than small barrels. A tendency to reduction is Mourvèdre's problem, and calls for more air."
- id: regional-reds-q14
  level: L3
  topic: regional-grapes
  stem: "A Tempranillo from a hot, low site is dull and short of acidity and perfume. Which partner would help most?"
  answer: "Graciano"
  distractors: ["Garnacha", "Cinsault", "Monastrell"]
  explanation: "Graciano brings acidity, colour and perfume. Garnacha is the more usual partner, but it adds body and alcohol and is itself low in acidity."
- id: regional-reds-q15
  level: L3
  topic: regional-grapes
  stem: "A Gamay from fertile soil tastes thin and sharp. What is the likeliest cause?"
  answer: "Too large a crop"
  distractors: ["Too late a harvest", "Too long a maceration", "Too much new oak"]
  explanation: "Gamay bears heavily unless it is restrained, and then lacks flavour. A late harvest would make the wine riper and softer."
- id: regional-reds-q16
  level: L3
  topic: regional-grapes
  stem: "Which pair of grapes needs the most heat to ripen?"
  answer: "Mourvèdre and Grenache"
  distractors: ["Tempranillo and Cabernet Franc", "Dolcetto and Gamay", "Zweigelt and Mencía"]
  explanation: "Both ripen late, and Mourvèdre later still than Grenache. Tempranillo is grown in warm regions but ripens early."
- id: regional-reds-q17
  level: L3
  topic: regional-grapes
  stem: "A Mourvèdre kept in a sealed steel tank has begun to smell reduced. What does it most need?"
  answer: "Some contact with air"
  distractors: ["A blanket of inert gas", "Colder storage", "An addition of tartaric acid"]
  explanation: "Mourvèdre resists oxidation and is prone to reduction, so it needs air. Shielding the wine from oxygen is the treatment for Grenache."
- id: regional-reds-q18
  level: L3
  topic: regional-grapes
  stem: "A site is slightly too cool to ripen Cabernet Sauvignon. Which grape is the safest replacement?"
  answer: "Cabernet Franc"
  distractors: ["Petit Verdot", "Carmenère", "Mourvèdre"]
  explanation: "Cabernet Franc ripens earlier than Cabernet Sauvignon. Petit Verdot and Carmenère also come from Bordeaux, but both ripen very late."
- id: regional-reds-q19
  level: L3
  topic: regional-grapes
  stem: "In what way is Dolcetto the opposite of Barbera?"
  answer: "It has more tannin and less acidity"
  distractors: ["It has less tannin and much more acidity", "It is paler and ripens later", "It is sweeter and lower in alcohol"]
  explanation: "Dolcetto is fairly tannic with moderate acidity, while Barbera is sharp with little tannin. Despite its name, Dolcetto is made dry."
- id: regional-reds-q20
  level: L3
  topic: regional-grapes
  stem: "Which grape most resembles Nebbiolo in colour, acidity and tannin?"
  answer: "Xinomavro"
  distractors: ["Agiorgitiko", "Nero d'Avola", "Touriga Nacional"]
  explanation: "Xinomavro fades early and is high in acidity and tannin. Agiorgitiko is also Greek, but darker and smoother."
- id: regional-reds-q21
  level: L3
  topic: regional-grapes
  stem: "What most improves the quality of Carignan?"
  answer: "Old vines that carry small crops"
  distractors: ["Fertile soil and irrigation", "A cooler, shorter season", "Longer, harder extraction"]
  explanation: "Low yields give Carignan the fruit to balance its tannin and acidity. Harder extraction would only increase its harshness."
- id: regional-reds-q22
  level: L3
  topic: regional-grapes
  stem: "A Zinfandel must shows more sugar after two days in the vat than it did at crushing. Why?"
  answer: "Raisined berries have soaked out"
  distractors: ["Malolactic conversion has begun", "Green berries have ripened", "The stems have released their sugar"]
  explanation: "Shrivelled berries give up their concentrated sugar slowly. Grapes do not ripen further once picked."
- id: regional-reds-q23
  level: L3
  topic: regional-grapes
  stem: "Which grape has large, juicy berries that suit it to pale rosé?"
  answer: "Cinsault"
  distractors: ["Petit Verdot", "Aglianico", "Touriga Nacional"]
  explanation: "Much juice and little skin give Cinsault light colour and tannin. Touriga Nacional has small, thick-skinned berries."
- id: regional-reds-q24
  level: L3
  topic: regional-grapes
  stem: "What is the risk of adding Cabernet Sauvignon to Sangiovese?"
  answer: "It can dominate the aroma"
  distractors: ["It makes the colour paler", "It removes the tannin", "It makes the wine oxidise sooner"]
  explanation: "Even a small share of Cabernet can cover Sangiovese's cherry and herbs. It deepens the colour."
- id: regional-reds-q25
  level: L3
  topic: regional-grapes
  stem: "How does Malbec from Argentina usually differ from Malbec grown in France?"
  answer: "It has riper fruit and softer tannins"
  distractors: ["It has greener fruit and more acidity", "It is paler and lighter in body", "It is lower in alcohol"]
  explanation: "A dry, sunny climate ripens both fruit and tannin more fully. The French wines are the firmer and fresher."
- id: regional-reds-q26
  level: L3
  topic: regional-grapes
  stem: "Which pair of names refers to the same black grape?"
  answer: "Carignan and Mazuelo"
  distractors: ["Mencía and Monastrell", "Tannat and Baga", "Touriga Nacional and Tinta Roriz"]
  explanation: "Carignan is Mazuelo or Cariñena in Spain. Tinta Roriz is Tempranillo, and Monastrell is Mourvèdre."
- id: regional-reds-q27
  level: L3
  topic: regional-grapes
  stem: "Which trait makes Grenache well suited to unirrigated Mediterranean hillsides?"
  answer: "Drought tolerance"
  distractors: ["Very early ripening", "Unusually thick skins", "Naturally high acidity"]
  explanation: "Grenache copes with little water and strong wind. It ripens late, and is thin-skinned and low in acidity."
- id: regional-reds-q28
  level: L3
  topic: regional-grapes
  stem: "A customer finds Blaufränkisch too sharp and firm. Which related grape gives a softer red?"
  answer: "Zweigelt"
  distractors: ["Baga", "Tannat", "Xinomavro"]
  explanation: "Zweigelt is an offspring of Blaufränkisch that ripens earlier and is softer. Baga, Tannat and Xinomavro are all high in tannin."
- id: regional-reds-q29
  level: L3
  topic: regional-grapes
  stem: "A deep southern Italian red has black fruit, high acidity and high tannin. Which grape is likeliest?"
  answer: "Aglianico"
  distractors: ["Nerello Mascalese", "Corvina", "Barbera"]
  explanation: "Aglianico is dark, firm and fresh. Nerello Mascalese is also southern and firm, but pale."
- id: regional-reds-q30
  level: DIP
  topic: regional-grapes
  stem: "Why does a longer maceration do little to deepen Nebbiolo's colour?"
  answer: "Its main anthocyanins are easily lost"
  distractors: ["Its pigment lies mostly in the pulp", "Its malvidin content is too high", "Its acidity bleaches pigment"]
  explanation: "Nebbiolo is rich in peonidin and cyanidin, which survive winemaking poorly. Malvidin is the more stable pigment, of which it has relatively little."
- id: regional-reds-q31
  level: DIP
  topic: regional-grapes
  stem: "What is Grenache's chief weakness in a warming climate?"
  answer: "Sugar ripens well ahead of its skins"
  distractors: ["It cannot survive a summer without irrigation", "Its acidity becomes too high", "Its shoots break in hot wind"]
  explanation: "Waiting for ripe skins brings very high alcohol. Its tolerance of drought and wind is a strength."
- id: regional-reds-q32
  level: DIP
  topic: regional-grapes
  stem: "What explains the leafy aroma shared by Merlot, Carmenère and Cabernet Sauvignon?"
  answer: "A common parent"
  distractors: ["A common rootstock", "A shared ripening date", "A shared virus infection"]
  explanation: "All three descend from Cabernet Franc and produce methoxypyrazines. Their ripening dates differ by several weeks."
