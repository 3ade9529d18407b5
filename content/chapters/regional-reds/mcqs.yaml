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
  stem: "A pale red has very high tannin and acidity, and smells of cherry and roses. Which grape is likeliest?"
  answer: "Nebbiolo"
  distractors: ["Gamay", "Grenache", "Montepulciano"]
  explanation: "Pale colour with fierce structure is the mark of Nebbiolo. Gamay and Grenache can be pale, but neither is very tannic."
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
  stem: "Why is Grenache often blended with darker grapes?"
  answer: "It is short of colour and tannin"
  distractors: ["It is short of alcohol", "It has too much acidity", "It tastes too herbaceous"]
  explanation: "Its thin skins give little colour or structure. Sugar and alcohol are what it has in plenty."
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
  explanation: "Concrete admits less oxygen than small barrels. A tendency to reduction is Syrah's problem, and calls for more air."
- id: regional-reds-q14
  level: L3
  topic: regional-grapes
  stem: "Why does Tempranillo do best where nights are cool?"
  answer: "It loses acidity in steady heat"
  distractors: ["It ripens too late for warm regions", "Its skins split in warm air", "It needs noble rot to develop"]
  explanation: "Cool nights preserve the acidity that this early grape easily loses. It has no difficulty ripening in the warmth."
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
  stem: "Why did Carmenère taste so green when it was mistaken for Merlot?"
  answer: "It was picked weeks before it was ripe"
  distractors: ["It was planted in soil too warm for it", "It was aged without any oak", "It was pruned too severely"]
  explanation: "Carmenère ripens much later than Merlot, so a shared harvest caught it unripe. Warmer sites reduce its green notes."
- id: regional-reds-q18
  level: L3
  topic: regional-grapes
  stem: "How does Cabernet Franc compare with Cabernet Sauvignon?"
  answer: "It ripens earlier and is less tannic"
  distractors: ["It ripens later and is more tannic", "It ripens earlier and is much more tannic", "It ripens later and is less tannic"]
  explanation: "Cabernet Franc needs less heat and gives lighter wine. Late ripening with heavy tannin describes Petit Verdot."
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
  distractors: ["The yeast has begun to produce sugar", "Green berries have ripened", "Its acid has turned to sugar"]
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
  stem: "A four-year-old red is already garnet, yet its tannins are very firm and its acidity high. What best explains this?"
  answer: "The grape has unstable pigments"
  distractors: ["The wine was made by carbonic maceration", "The grapes were dried", "The grape has very large berries"]
  explanation: "Nebbiolo and similar grapes lose their youthful colour long before their tannins soften. Carbonic maceration would give a soft, purple wine."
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
