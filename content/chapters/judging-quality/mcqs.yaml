- id: judging-quality-q01
  level: L2
  topic: tasting
  stem: "Which of these is evidence of a wine's quality?"
  answer: "A long finish"
  distractors: ["A deep colour", "A high price", "A full body"]
  explanation: "Length is one of the four tests of quality. Colour and body describe style, and price is not evidence in the glass."
- id: judging-quality-q02
  level: L2
  topic: tasting
  stem: "A sweet wine tastes sticky and tiring after one sip. What does it most likely lack?"
  answer: "Acidity"
  distractors: ["Tannin", "Alcohol", "Oak flavour"]
  explanation: "Acidity balances sugar and keeps a sweet wine fresh. Tannin also gives firmness, but plays almost no part in most sweet wines."
- id: judging-quality-q03
  level: L2
  topic: tasting
  stem: "A wine is balanced, intense and complex, and has a long finish. What is its quality?"
  answer: "Outstanding"
  distractors: ["Very good", "Good", "Acceptable"]
  explanation: "It passes all four tests. Very good is for a wine that falls short in one."
- id: judging-quality-q04
  level: L2
  topic: tasting
  stem: "A wine is balanced and has clear, fairly intense fruit, but it is simple and short. What is its quality?"
  answer: "Good"
  distractors: ["Poor", "Very good", "Outstanding"]
  explanation: "It passes two tests, balance and intensity. To be very good it would also need length or complexity."
- id: judging-quality-q05
  level: L2
  topic: tasting
  stem: "Which set of flavours shows the most complexity?"
  answer: "Lime, peach, blossom, honey"
  distractors: ["Lemon, lime, grapefruit, orange", "Strawberry, raspberry, redcurrant", "Apple, pear, green apple"]
  explanation: "Complexity is a range of different kinds of flavour. Four citrus fruits are variations on one."
- id: judging-quality-q06
  level: L2
  topic: tasting
  stem: "Which wine is out of balance?"
  answer: "One with hot alcohol and light fruit"
  distractors: ["One with high sugar and high acidity", "One with high tannin and concentrated fruit", "One with light body and delicate fruit"]
  explanation: "Alcohol that is too high for the fruit sticks out as heat. High levels are balanced when something matches them, as acidity matches sugar."
- id: judging-quality-q07
  level: L2
  topic: tasting
  stem: "Which test of quality does a watery wine with barely detectable flavours most clearly fail?"
  answer: "Intensity"
  distractors: ["Sweetness", "Colour", "Development"]
  explanation: "Intensity is the strength and clarity of flavour. Sweetness and colour are matters of style, not tests of quality."
- id: judging-quality-q08
  level: L2
  topic: tasting
  stem: "A student who dislikes oak tastes an oaked wine that is balanced, long, intense and complex. What should the student do?"
  answer: "Rate it as outstanding"
  distractors: ["Lower the rating by one step", "Rate it as no more than acceptable", "Rate it by its likely price"]
  explanation: "Quality is judged on evidence that others could check. Lowering the rating would record a preference."
- id: judging-quality-q09
  level: L2
  topic: tasting
  stem: "A taster calls a white wine flabby. What does this mean?"
  answer: "It has too little acidity"
  distractors: ["It has too little alcohol", "It has too much oak flavour", "It has too much tannin"]
  explanation: "A flabby wine is heavy and flat for want of acid. Too much oak hides the fruit, which is a different imbalance."
- id: judging-quality-q10
  level: L2
  topic: tasting
  stem: "Which two things give a wine firmness, to balance its fruit and sugar?"
  answer: "Acidity and tannin"
  distractors: ["Alcohol and acidity", "Colour and tannin", "Alcohol and oak flavour"]
  explanation: "Acidity and tannin are the firm side of the balance. Alcohol adds weight and warmth."
- id: judging-quality-q11
  level: L2
  topic: tasting
  stem: "An inexpensive Muscat has a powerful smell of grapes and nothing else. How is it best described?"
  answer: "Intense but simple"
  distractors: ["Complex but dilute", "Intense and complex", "Simple and very dilute"]
  explanation: "Its aroma is strong, so it is intense, but of one kind only. Strength is not the same as complexity."
- id: judging-quality-q12
  level: L2
  topic: tasting
  stem: "Which statement about light-bodied wines is correct?"
  answer: "They can reach any level of quality"
  distractors: ["They can be good but not outstanding", "They are judged on a separate scale", "They need oak to be rated very good"]
  explanation: "One scale applies to all styles. Body is a matter of style, so it sets no ceiling on quality."
- id: judging-quality-q13
  level: L3
  topic: tasting
  stem: "A young red is enjoyable, with concentrated black fruit, high acidity and high, ripe tannin. What is its readiness?"
  answer: "Can age"
  distractors: ["Too young", "Drink now", "Too old"]
  explanation: "It has the fruit and structure to improve. Too young is kept for wines that give little pleasure yet."
- id: judging-quality-q14
  level: L3
  topic: tasting
  stem: "A fresh rosé has simple strawberry fruit, medium acidity and a short finish. What is its readiness?"
  answer: "Drink now"
  distractors: ["Can age", "Too young", "Too old"]
  explanation: "Its appeal is freshness, and nothing will replace the fruit. It might survive a while, but \"can age\" requires improvement."
- id: judging-quality-q15
  level: L3
  topic: tasting
  stem: "A tawny-coloured red smells faint and stale. It has no fruit, and its tannin and acid stand bare. What is its readiness?"
  answer: "Too old"
  distractors: ["Drink now", "Can age further", "Too young"]
  explanation: "The wine has dried out. Noticeable tannin suggests youth only when concentrated fruit lies behind it."
- id: judging-quality-q16
  level: L3
  topic: tasting
  stem: "Which white wine is most likely to improve over ten years in bottle?"
  answer: "High acidity, concentrated fruit"
  distractors: ["High acidity, dilute fruit", "Low acidity, concentrated fruit", "Low acidity, strong oak flavour"]
  explanation: "Improvement needs structure and concentration together. Acidity alone preserves a wine that has nothing to develop."
- id: judging-quality-q17
  level: L3
  topic: tasting
  stem: "Which feature of a young red is most likely to be put right by bottle age?"
  answer: "Firm tannin"
  distractors: ["Hot alcohol", "Low acidity", "Dilute fruit"]
  explanation: "Tannins soften with time. Alcohol and acid levels hardly change, and fruit only fades."
- id: judging-quality-q18
  level: L3
  topic: tasting
  stem: "A note records light intensity, apple and lemon only, balanced acidity and a short finish. Which verdict follows?"
  answer: "Acceptable"
  distractors: ["Very good", "Outstanding", "Faulty"]
  explanation: "The wine passes on balance alone. Being dilute and simple does not make it faulty."
- id: judging-quality-q19
  level: L3
  topic: tasting
  stem: "A sample of a famous wine is spoiled by cork taint. Which conclusion is right?"
  answer: "Faulty, since its quality cannot be judged"
  distractors: ["Poor, since it gives no pleasure", "Acceptable, since its structure is intact", "Very good, on its reputation"]
  explanation: "A spoiled sample hides the wine's real quality. Poor is for a wine that is unpleasant as it was made."
- id: judging-quality-q20
  level: L3
  topic: tasting
  stem: "Which sentence best supports a claim that a wine is balanced?"
  answer: "Ripe fruit offsets its high acidity"
  distractors: ["All of its components are at a medium level", "It shows primary and tertiary aromas", "Its flavours last a long time"]
  explanation: "An argument for balance says what offsets what. Medium levels are neither necessary nor sufficient, and the others concern complexity and length."
- id: judging-quality-q21
  level: L3
  topic: tasting
  stem: "A red at 15% abv feels rich, with concentrated fruit and no burn. How should its alcohol be assessed?"
  answer: "High and well integrated"
  distractors: ["High and out of balance", "Medium and well integrated", "Medium and out of balance"]
  explanation: "At 15% the level is high, but it gives weight without heat. Good integration does not lower the level that you record."
- id: judging-quality-q22
  level: L3
  topic: tasting
  stem: "Which of these changes least as a red wine ages in bottle?"
  answer: "Its alcohol level"
  distractors: ["Its fruit character", "Its colour", "Its tannin texture"]
  explanation: "Alcohol stays as it was at bottling. Colour browns, fruit turns from fresh to dried, and tannin softens."
- id: judging-quality-q23
  level: L3
  topic: tasting
  stem: "A fully developed red is complex, intense and long, with soft tannins in balance with its dried fruit. Which conclusions fit?"
  answer: "Outstanding; drink now"
  distractors: ["Outstanding; too young", "Acceptable; drink now", "Good; too old"]
  explanation: "It passes all four tests and is at its peak. Tertiary flavours do not make a wine too old while they are still attractive."
- id: judging-quality-q24
  level: L3
  topic: tasting
  stem: "A young red has high, hard tannin and light, simple fruit. What will ten years in a cellar most likely do?"
  answer: "Leave it dry and fruitless"
  distractors: ["Make it soft and complex", "Concentrate its fruit flavours", "Lower its acidity noticeably"]
  explanation: "The fruit will fade before the tannin softens. Tannin helps a wine to last, but cannot create complexity from dilute fruit."
- id: judging-quality-q25
  level: L3
  topic: tasting
  stem: "A Chardonnay tastes of strong vanilla, with thin apple fruit beneath. What is the best criticism?"
  answer: "The oak is not integrated"
  distractors: ["The wine is faulty", "The wine has dried out", "The acidity is too high"]
  explanation: "The fruit is too slight to carry the oak, which sits on top. That is an imbalance, not a fault."
- id: judging-quality-q26
  level: L3
  topic: tasting
  stem: "When does a wine have potential for ageing?"
  answer: "When it will gain more than it loses by keeping"
  distractors: ["When it will stay drinkable for several years", "When it has been matured in new oak barrels", "When it already shows some tertiary aromas"]
  explanation: "Potential means improvement. A wine that only stays drinkable is lasting, which is not the same."
- id: judging-quality-q27
  level: L3
  topic: tasting
  stem: "Which evidence best justifies the verdict \"too young\"?"
  answer: "Dense, closed fruit behind severe tannin"
  distractors: ["Simple, fresh fruit and a purple colour", "Open, ripe fruit with smooth, supple tannin", "Faded fruit behind drying tannin"]
  explanation: "Too young means little pleasure now and much more later. A simple purple wine is young in years, but ready."
- id: judging-quality-q28
  level: L3
  topic: tasting
  stem: "Why does a red wine's tannin help it to survive in bottle?"
  answer: "It reacts with oxygen"
  distractors: ["It raises the alcohol level", "It turns slowly into fruit flavour", "It neutralises the acids"]
  explanation: "Tannin takes up oxygen that would otherwise attack the fruit. It softens with time, but does not become flavour."
- id: judging-quality-q29
  level: L3
  topic: tasting
  stem: "A wine is intense, complex and long, but its alcohol burns noticeably. Which statement is right?"
  answer: "It is too unbalanced to be outstanding"
  distractors: ["Its length makes up for it, so it is outstanding", "Its alcohol means that it must be called faulty", "Its balance will be restored by bottle age"]
  explanation: "Outstanding wines pass all four tests, including balance. Ageing will not help, since alcohol does not fall."
- id: judging-quality-q30
  level: DIP
  topic: tasting
  stem: "Which statement is the strongest argument in a blind assessment of quality?"
  answer: "Fine tannins frame dense fruit without drying the finish"
  distractors: ["New oak shows that the producer has spent heavily", "The wine is a typical example of a famous region", "The wine has high tannin, acidity and alcohol"]
  explanation: "It ties an observation to its effect. New oak shows cost, typicity rests on a guess, and a list of levels is only description."
- id: judging-quality-q31
  level: DIP
  topic: tasting
  stem: "A judge finds a delicate Pinot Noir dilute straight after a powerful Shiraz, but fine when it is tasted first. What is at work?"
  answer: "A contrast effect"
  distractors: ["Confirmation bias", "Price expectation", "Bottle variation"]
  explanation: "The previous wine shifted the judge's point of reference. Confirmation bias would need a prior belief about what the wine was."
- id: judging-quality-q32
  level: DIP
  topic: tasting
  stem: "A taster decides at first sniff that a wine is a grand cru, then records length that others do not find. Which habit guards against this?"
  answer: "Completing the description before identifying"
  distractors: ["Tasting the flight in order of rising body", "Rinsing with water between the samples", "Giving more weight to the wine's typicity"]
  explanation: "This is confirmation bias, so the evidence should be fixed before any name is attached. Order and rinsing address carry-over between wines."
