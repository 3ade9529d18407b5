- id: wine-with-food-q01
  level: L2
  topic: service
  stem: "A dry white wine is served with a sweet fruit tart. How will the wine seem?"
  answer: "More sour and less fruity"
  distractors: ["Sweeter and more fruity", "Fuller and less acidic", "Smoother and less bitter"]
  explanation: "Sugar in food makes a wine taste harder. It is salt and acid that make it seem fruitier."
- id: wine-with-food-q02
  level: L2
  topic: service
  stem: "Which wine is the best choice for a sweet apricot pudding?"
  answer: "Sauternes"
  distractors: ["Pouilly-Fumé", "Brut Champagne", "Red Bordeaux"]
  explanation: "The wine should be at least as sweet as the dish. Brut Champagne is dry, and would taste thin and sour."
- id: wine-with-food-q03
  level: L2
  topic: service
  stem: "What in a dish makes a tannic red seem smoother?"
  answer: "Salt"
  distractors: ["Sugar", "Umami", "Chilli"]
  explanation: "Salt reduces bitterness and dryness. Sugar might be expected to soften a wine, but in food it does the opposite."
- id: wine-with-food-q04
  level: L2
  topic: service
  stem: "A salad has a sharp vinegar dressing. What does its wine most need?"
  answer: "High acidity"
  distractors: ["High tannin", "High alcohol", "Strong oak flavour"]
  explanation: "Acid in food lowers the wine's apparent acidity, so it needs plenty to stay fresh. Tannin and oak do nothing to prevent flabbiness."
- id: wine-with-food-q05
  level: L2
  topic: service
  stem: "A guest wants to keep the burn of a hot curry to a minimum. Which wine would you suggest?"
  answer: "Off-dry Riesling at 9% abv"
  distractors: ["Oaked Chardonnay at 14.5% abv", "Shiraz at 15% abv", "Cabernet Sauvignon at 14% abv"]
  explanation: "Low alcohol and a little sugar are gentlest with chilli. A big Shiraz matches the intensity, but its alcohol increases the burn."
- id: wine-with-food-q06
  level: L2
  topic: service
  stem: "Which food is most likely to make a tannic red taste more bitter?"
  answer: "Unsalted mushrooms"
  distractors: ["Salted almonds", "Well-seasoned steak", "Ready-salted crisps"]
  explanation: "Mushrooms are rich in umami, which hardens wine. The other three are salty, and salt softens it."
- id: wine-with-food-q07
  level: L2
  topic: service
  stem: "Why do many people enjoy a crisp white with fried fish?"
  answer: "Its acidity seems to cut through the fat"
  distractors: ["Its tannin binds the oil in the batter", "Its alcohol makes the fish less salty", "Its fruit makes the fish seem sweeter"]
  explanation: "Acidity refreshes the mouth after fatty food. A crisp white has almost no tannin."
- id: wine-with-food-q08
  level: L2
  topic: service
  stem: "Which wine is most likely to overwhelm a plain poached white fish?"
  answer: "Barossa Shiraz"
  distractors: ["Italian Pinot Grigio", "Young Muscadet", "Unoaked Chablis"]
  explanation: "A powerful red hides a delicate dish. The three light whites are close to the fish in intensity."
- id: wine-with-food-q09
  level: L2
  topic: service
  stem: "What happens to a very crisp white when lemon is squeezed over the food?"
  answer: "It seems fruitier and less sharp"
  distractors: ["It seems sharper and less fruity", "It seems more bitter and drying", "It seems higher in alcohol"]
  explanation: "Acid in food makes wine seem less acidic. It is tempting to think that the two acids add up, but they do not."
- id: wine-with-food-q10
  level: L2
  topic: service
  stem: "Which of these foods is high in umami?"
  answer: "Soy sauce"
  distractors: ["Lemon juice", "Sunflower oil", "White sugar"]
  explanation: "Soy sauce is strongly savoury, as well as salty. Lemon juice is acidic, and oil is fat."
- id: wine-with-food-q11
  level: L2
  topic: service
  stem: "How does chilli in a dish change a full-bodied red?"
  answer: "Its alcohol feels hotter"
  distractors: ["Its fruit seems riper", "Its tannin feels much softer", "Its sweetness stands out"]
  explanation: "Chilli makes alcohol and tannin more obvious and fruit less so. Softer tannin is an effect of salt."
- id: wine-with-food-q12
  level: L2
  topic: service
  stem: "A guest says that she loves powerful reds with very hot food. What is the best response?"
  answer: "Serve her the style she enjoys"
  distractors: ["Insist on an off-dry white", "Have the chilli left out", "Bring a lighter red instead"]
  explanation: "The principles predict a stronger burn, not whether she will like it. An off-dry white is only the usual advice."
- id: wine-with-food-q13
  level: L3
  topic: service
  stem: "Which umami-rich food is least likely to harden a red wine?"
  answer: "Cured ham"
  distractors: ["Steamed asparagus", "Poached egg", "Plain mushrooms"]
  explanation: "Cured ham is salty enough to offset its umami. The others have umami with very little salt."
- id: wine-with-food-q14
  level: L3
  topic: service
  stem: "A mushroom dish makes the red already on the table taste bitter. What should the cook add?"
  answer: "Salt and lemon juice"
  distractors: ["Honey and butter", "Chilli and black pepper", "Charred radicchio"]
  explanation: "Salt and acid both soften a wine. Honey would add sugar, which hardens it further."
- id: wine-with-food-q15
  level: L3
  topic: service
  stem: "Which wine is the safest with a salad of chicory and radicchio?"
  answer: "An unoaked, fruity white"
  distractors: ["A heavily oaked white", "A young, tannic red", "A tannic red aged in new oak"]
  explanation: "Bitterness in food adds to bitterness in wine. Oak contributes some, so even an oaked white is a risk."
- id: wine-with-food-q16
  level: L3
  topic: service
  stem: "Six guests order very different dishes and want one wine. Which is least likely to clash?"
  answer: "A simple, unoaked, off-dry white"
  distractors: ["A young, tannic, oak-aged red", "A delicate, fully mature red", "A rich, oaky, high-alcohol white"]
  explanation: "A simple wine has little for food to distort. A mature red is gentle, but is easily overwhelmed."
- id: wine-with-food-q17
  level: L3
  topic: service
  stem: "Pork ribs come in a sweet barbecue glaze. Which red is likely to cope best?"
  answer: "A very ripe, soft Zinfandel"
  distractors: ["A young, austere Barolo", "A lean, firm red Bordeaux", "A delicate, mature red Burgundy"]
  explanation: "Sugar strips fruit and exposes tannin, so the wine needs much of the first and little of the second. Barolo would turn harsh."
- id: wine-with-food-q18
  level: L3
  topic: service
  stem: "Which wine best suits a rich, sweet chocolate pudding?"
  answer: "Rutherglen Muscat"
  distractors: ["Cabernet Sauvignon", "Moscato d'Asti", "Brut Champagne"]
  explanation: "A sweet fortified wine has enough sugar and intensity. Moscato d'Asti is sweet, but too delicate for chocolate."
- id: wine-with-food-q19
  level: L3
  topic: service
  stem: "A restaurant has run out of Muscadet for its oysters. Which is the closest substitute?"
  answer: "A light, sharp, unoaked Chablis"
  distractors: ["A rich, oaked Napa Chardonnay", "A full, low-acid Gewürztraminer", "A light, fruity red from the Loire"]
  explanation: "The match depends on high acidity, delicacy and no tannin. Coming from the same region as Muscadet is no help in itself."
- id: wine-with-food-q20
  level: L3
  topic: service
  stem: "Which principle explains the match of Sauternes with Roquefort?"
  answer: "Sweetness contrasts pleasantly with salt"
  distractors: ["Tannin is softened by fat and protein", "One bitterness cancels out the other", "A delicate wine refreshes a strong food"]
  explanation: "Sweet wine and salty blue cheese are a classic contrast, and both are intense. Sauternes has next to no tannin."
- id: wine-with-food-q21
  level: L3
  topic: service
  stem: "Which dish is most likely to give a metallic taste with red wine?"
  answer: "Grilled sardines"
  distractors: ["Roast chicken", "Mature Cheddar", "Salt-baked beetroot"]
  explanation: "Oily fish can react with red wine to leave a metallic, fishy taste. Hard, salty cheese usually flatters a red."
- id: wine-with-food-q22
  level: L3
  topic: service
  stem: "What matters most in choosing a wine for chicken in a sharp lemon and caper sauce?"
  answer: "The acidity of the sauce"
  distractors: ["The pale colour of the meat", "The protein in the meat", "The country of the recipe"]
  explanation: "The sauce is what changes the wine, and this one demands high acidity. The colour of the meat tells you little."
- id: wine-with-food-q23
  level: L3
  topic: service
  stem: "Which dish will best show off a delicate, 30-year-old red?"
  answer: "Plain roast lamb, lightly salted"
  distractors: ["Lamb curry with green chilli", "Lamb with a sweet redcurrant glaze", "A ripe, runny washed-rind cheese"]
  explanation: "Old wines need simple, seasoned food. Ripe cheese is a traditional partner, but its strength and umami overwhelm them."
- id: wine-with-food-q24
  level: L3
  topic: service
  stem: "Why does a high-acid red such as Chianti suit pasta with tomato sauce?"
  answer: "It stays fresh when the sauce lowers its apparent acidity"
  distractors: ["It tastes sharper when the sauce adds to its acidity", "Its tannin is softened by the umami in the tomatoes", "Its alcohol is masked by the sugar in the tomatoes"]
  explanation: "Acidic food makes wine seem less acidic, so the wine needs some in reserve. Umami hardens tannin and does not soften it."
- id: wine-with-food-q25
  level: L3
  topic: service
  stem: "Which wine is likely to change most, for better or worse, with different dishes?"
  answer: "A young, oaked Barolo"
  distractors: ["A simple Pinot Grigio", "An off-dry, fruity rosé", "A basic, unoaked Soave"]
  explanation: "High tannin, acid and alcohol give food a great deal to act on. Simple unoaked wines hardly move."
- id: wine-with-food-q26
  level: L3
  topic: service
  stem: "A mild lamb stew is rich with cumin and cinnamon, well salted, and has no chilli or sugar. Which advice is sound?"
  answer: "An intense, ripe red will suit it"
  distractors: ["Alcohol must be low to avoid a burn", "Only a sweet wine will taste fruity", "A delicate white will match its weight"]
  explanation: "The spices add intensity without heat, and salt softens tannin. Low alcohol matters only when there is chilli."
- id: wine-with-food-q27
  level: L3
  topic: service
  stem: "How does globe artichoke affect wine for many people?"
  answer: "It makes it taste sweeter"
  distractors: ["It makes it taste saltier", "It makes it feel more alcoholic", "It makes it feel fizzy"]
  explanation: "Artichoke leaves a sweet impression on whatever follows, so very dry, sharp whites suit it. It is chilli that exaggerates alcohol."
- id: wine-with-food-q28
  level: L3
  topic: service
  stem: "Which dish carries the most risks for a dry, tannic red?"
  answer: "Sweet chilli mushrooms"
  distractors: ["Salted roast beef", "Hard cheese with olives", "Grilled lamb with lemon"]
  explanation: "It combines sugar, chilli and umami, all of which harden wine. The others bring salt or acid, which soften it."
- id: wine-with-food-q29
  level: L3
  topic: service
  stem: "A dry red with cherry aromas is proposed for a sweet cherry pie. What is the likely result?"
  answer: "The sugar will make the wine taste hard"
  distractors: ["The shared aroma will make the wine fruitier", "The pastry will make the wine seem sweet", "The wine will make the pie taste salty"]
  explanation: "Structure outweighs aroma. A shared flavour cannot stop sugar from stripping the fruit out of a dry wine."
- id: wine-with-food-q30
  level: L3
  topic: service
  stem: "Which cheese is likely to flatter a firm young Cabernet Sauvignon most?"
  answer: "A hard, salty sheep's cheese"
  distractors: ["A ripe, runny Camembert", "A sweetened cream cheese", "A pungent, soft washed-rind cheese"]
  explanation: "Salt softens tannin. Ripe soft cheeses bring strong flavours and umami, which can make a red bitter."
- id: wine-with-food-q31
  level: L3
  topic: service
  stem: "Salmon is to be chargrilled instead of poached. How should the choice of wine change?"
  answer: "Towards more intense flavour"
  distractors: ["Towards a lighter body", "Towards much more sweetness", "Towards lower acidity"]
  explanation: "Grilling intensifies flavour, so the wine needs more to match. Sweetness is called for only when the dish is sweet."
- id: wine-with-food-q32
  level: DIP
  topic: service
  stem: "Why does a medium-sweet wine taste sour after a very sweet dessert?"
  answer: "Adaptation to sugar unmasks the wine's acid"
  distractors: ["Sugar from the dessert ferments in the mouth", "Adaptation to acid heightens the wine's sugar", "Sugar from the dessert lowers the wine's pH"]
  explanation: "The palate stops registering the wine's sugar, which had been suppressing its sourness. The wine's chemistry is unchanged."
- id: wine-with-food-q33
  level: DIP
  topic: service
  stem: "Two reds with equal tannin are served with scallops, and only one tastes fishy. What most likely differs?"
  answer: "Their iron content"
  distractors: ["Their alcohol level", "Their depth of colour", "Their residual sugar"]
  explanation: "Iron promotes the oxidation of fats in seafood, which creates the fishy smell. Colour is no guide to it."
- id: wine-with-food-q34
  level: DIP
  topic: service
  stem: "By what mechanism does salt make a bitter wine more pleasant?"
  answer: "Sodium suppresses the perception of bitterness"
  distractors: ["Sodium neutralises the acids in the wine", "The palate adapts to bitterness in the salt", "Salt breaks tannins down into sugars"]
  explanation: "This is suppression, in which one taste masks another. Adaptation needs earlier exposure to the same taste, and salt is not bitter."
