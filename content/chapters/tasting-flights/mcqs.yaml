- id: tasting-flights-q01
  level: L3
  topic: tasting
  stem: "Which entry for acidity can be credited in a Level 3 tasting note?"
  answer: "Medium (+) acidity"
  distractors: ["Crisp acidity", "Good acidity", "Fresh acidity"]
  explanation: "Only a term from the scale states a level. “Crisp” could mean either medium (+) or high."
- id: tasting-flights-q02
  level: L3
  topic: tasting
  stem: "A red smells of black fruit, new oak and bottle age. Which list of aromas is likely to score best?"
  answer: "Blackcurrant, plum, vanilla, clove, leather"
  distractors: ["Blackcurrant, blackberry, plum, cherry, blueberry", "Black fruit, oak, spice, age, earthiness", "Vanilla, clove, toast, cedar, smoke"]
  explanation: "It gives specific terms from each kind of aroma present. Five fruits leave the oak and the maturity unrecorded."
- id: tasting-flights-q03
  level: L3
  topic: tasting
  stem: "Which single heading in a Level 3 tasting note carries the most marks?"
  answer: "Aromas"
  distractors: ["Flavours", "Quality", "Appearance"]
  explanation: "Aromas bring five marks a wine. Flavours bring three, and the whole of appearance only two."
- id: tasting-flights-q04
  level: L3
  topic: tasting
  stem: "You cannot decide whether an exam wine's body is medium or medium (+). What should you write?"
  answer: "Whichever one seems likelier"
  distractors: ["Both levels, joined by a stroke", "Nothing for body", "A word such as “rounded”"]
  explanation: "One call has a good chance of the mark. Two levels cannot be credited as either, and a blank scores nothing."
- id: tasting-flights-q05
  level: L3
  topic: tasting
  stem: "Two candidates taste the same exam wine. Which is likely to score more?"
  answer: "One who cannot name it but records each feature"
  distractors: ["One who names it and writes a textbook note", "One who marks every scale as medium", "One who gives a range for each scale"]
  explanation: "Marks follow what is in the glass. A note from memory describes a typical bottle, which this one may not be."
- id: tasting-flights-q06
  level: L3
  topic: tasting
  stem: "A white seems flat straight after a very sharp Riesling. What should you do before recording its acidity?"
  answer: "Rinse, pause and taste it again"
  distractors: ["Record it as low, trusting first impressions", "Sip the Riesling again first", "Judge it by its colour"]
  explanation: "The contrast makes a moderate level seem low. Another sip of Riesling would renew the distortion."
- id: tasting-flights-q07
  level: L3
  topic: tasting
  stem: "After a minute of continuous sniffing, a wine seems to have lost its aroma. What is the cause?"
  answer: "Adaptation"
  distractors: ["Confirmation bias", "Tannin carry-over", "Rapid oxidation"]
  explanation: "The nose stops responding to a constant smell and recovers with rest. A sound wine does not oxidise in a minute."
- id: tasting-flights-q08
  level: L3
  topic: tasting
  stem: "A student decides at first sniff that a wine is Chardonnay, then records butter that nobody else finds. What is this?"
  answer: "Confirmation bias"
  distractors: ["The contrast effect", "Adaptation", "Carry-over"]
  explanation: "The guess has supplied the aroma. The contrast effect comes from a neighbouring wine, not from an expectation."
- id: tasting-flights-q09
  level: L3
  topic: tasting
  stem: "Which pair best teaches the taste of oak?"
  answer: "Oaked and unoaked Chardonnay from one region"
  distractors: ["Oaked Chardonnay and unoaked Riesling", "Young and old red Rioja", "Oaked Shiraz and oaked Merlot"]
  explanation: "Keeping grape and region the same isolates the oak. With Chardonnay against Riesling, the grape changes too."
- id: tasting-flights-q10
  level: L3
  topic: tasting
  stem: "The fifth red in a practice flight seems the most tannic. How can you check?"
  answer: "Rest, then retaste in reverse order"
  distractors: ["Take several more sips of it straight away", "Compare the depth of colour", "Smell it for new oak"]
  explanation: "Tannin accumulates, so position in the flight may be the cause. More sips at once would add to the build-up."
- id: tasting-flights-q11
  level: L3
  topic: tasting
  stem: "Which task earns no marks in the Level 3 tasting paper?"
  answer: "Naming the grape"
  distractors: ["Judging the quality", "Describing the colour", "Assessing the readiness"]
  explanation: "The wines are described and assessed, but not identified. Quality and readiness are the two conclusions."
- id: tasting-flights-q12
  level: L3
  topic: tasting
  stem: "Over twenty blind wines, a student calls tannin one step too high in fifteen. What is the best response?"
  answer: "Recalibrate against reference wines"
  distractors: ["Treat it as chance and carry on as before", "Call every wine medium", "Stop recording tannin"]
  explanation: "An error that runs one way is a bias, and known examples will reset the scale. Chance errors would fall on both sides."
- id: tasting-flights-q13
  level: L3
  topic: tasting
  stem: "Which pair of entries in one tasting note is contradictory?"
  answer: "Youthful; leather, mushroom and dried fig"
  distractors: ["Dry; ripe peach, mango and vanilla", "Pale garnet; high tannin", "Sweet; high acidity"]
  explanation: "Leather and mushroom are tertiary, so the wine cannot be youthful. Ripe fruit and vanilla are common in wines that are dry."
- id: tasting-flights-q14
  level: L3
  topic: tasting
  stem: "Four minutes remain in a tasting exam, and both notes are written. What is the best use of the time?"
  answer: "Checking every heading for a gap"
  distractors: ["Working out where each wine comes from", "Copying the notes neatly", "Adding more fruit descriptors"]
  explanation: "A missed heading is a mark lost for certain. More fruits add little once that kind of aroma is covered."
- id: tasting-flights-q15
  level: L3
  topic: tasting
  stem: "An exam white arrives very cold and smells of little. What should you do about its aroma intensity?"
  answer: "Smell it again once it has warmed"
  distractors: ["Record it as light and move on", "Sniff without a break until more appears", "Judge it against the red beside it"]
  explanation: "Cold holds aroma back, so the first impression may be too low. Continuous sniffing makes the nose adapt, and the wine seems fainter still."
- id: tasting-flights-q16
  level: L3
  topic: tasting
  stem: "An exam white smells only of apple, pear and lemon. What should the note do?"
  answer: "Name them and call the wine simple"
  distractors: ["Add toast and honey in case they are wanted", "Say only “green fruit”", "Leave the aromas blank"]
  explanation: "Recognising simplicity is part of an accurate description. Invented oak or age earns nothing and leads to the wrong conclusions."
- id: tasting-flights-q17
  level: L3
  topic: tasting
  stem: "How should the acidity of a sweet wine in a flight be judged?"
  answer: "By how much the mouth waters afterwards"
  distractors: ["By how sour it tastes at first", "By the warmth in the throat", "By the dryness of the gums"]
  explanation: "Salivation continues even when sugar hides the sourness. The first taste therefore understates the acid."
- id: tasting-flights-q18
  level: L3
  topic: tasting
  stem: "Of two reds, the first is clearly more tannic. What can be concluded about its level?"
  answer: "Only that it is above the second"
  distractors: ["That it is high and the second is low", "That it is at least medium (+)", "That it is medium"]
  explanation: "A comparison gives rank, not level. Both wines could be low in tannin, or both high."
- id: tasting-flights-q19
  level: L3
  topic: tasting
  stem: "You have twelve minutes for each wine in a tasting exam. How long should its appearance take?"
  answer: "Under a minute"
  distractors: ["About three minutes", "About four minutes", "About six minutes"]
  explanation: "Appearance carries two marks and is quickly judged. The nose and palate carry most of the marks and need the time."
- id: tasting-flights-q20
  level: L3
  topic: tasting
  stem: "Which preparation helps on the morning of a tasting exam?"
  answer: "Smelling the empty glasses"
  distractors: ["Brushing your teeth just beforehand", "Drinking a strong coffee", "Sucking a mint"]
  explanation: "Detergent or cardboard in a glass would taint every note. Toothpaste, coffee and mint all distort the palate."
- id: tasting-flights-q21
  level: L3
  topic: tasting
  stem: "A Level 3 tasting note records every heading correctly, but gives its flavours only as “same as the nose”. How many marks are at risk?"
  answer: "Three"
  distractors: ["One", "Five", "Eight"]
  explanation: "Flavours carry three palate marks, and must be written out to earn them. The five aroma marks belong to the nose and are safe."
- id: tasting-flights-q22
  level: DIP
  topic: tasting
  stem: "Three whites share a grape. All have high acidity: one is dry with new oak, one off-dry with quince, and one sweet with marmalade. Which grape fits?"
  answer: "Chenin Blanc"
  distractors: ["Riesling", "Chardonnay", "Viognier"]
  explanation: "Chenin Blanc is made in all three styles. Riesling has the acidity and the range of sweetness, but new oak and quince count against it."
- id: tasting-flights-q23
  level: DIP
  topic: tasting
  stem: "Three wines share a country: a neutral white, a pale and very tannic red, and a strong dry red tasting of raisins. Which country fits all three?"
  answer: "Italy"
  distractors: ["Chile", "Germany", "New Zealand"]
  explanation: "The reds suggest Nebbiolo and a dried-grape wine, and Italy has many neutral whites. The white alone could come from anywhere."
- id: tasting-flights-q24
  level: DIP
  topic: tasting
  stem: "A pale red has high acidity and red cherry fruit. Which observation best decides between Pinot Noir and Nebbiolo?"
  answer: "The level of tannin"
  distractors: ["The presence of oak flavour", "The sweetness", "The depth of its colour"]
  explanation: "Nebbiolo is far more tannic. Both are pale and dry, and either may have been in oak."
- id: tasting-flights-q25
  level: DIP
  topic: tasting
  stem: "Three reds from one region must be ranked by quality. Which feature most strongly marks out the best?"
  answer: "The longest finish"
  distractors: ["The fullest body", "The deepest colour", "The most obvious oak"]
  explanation: "Length is evidence of quality. Weight, colour and oak describe style, so the best wine need not be the biggest."
- id: tasting-flights-q26
  level: DIP
  topic: tasting
  stem: "Your choice of common grape fits two wines, but the third has far too little acidity for it. What should you do?"
  answer: "Look for a grape that fits all three"
  distractors: ["Raise the acidity in your third note to match", "Name two grapes", "Ignore the third wine"]
  explanation: "A shared grape must explain the whole flight. Changing a sound observation loses the description mark as well."
- id: tasting-flights-q27
  level: DIP
  topic: tasting
  stem: "A blind red is pale, with strawberry fruit, soft acidity and high alcohol. Which grape is likeliest?"
  answer: "Grenache"
  distractors: ["Pinot Noir", "Sangiovese", "Cabernet Franc"]
  explanation: "Pale colour with warmth and low acidity points to Grenache. Pinot Noir would be fresher and usually less alcoholic."
- id: tasting-flights-q28
  level: DIP
  topic: tasting
  stem: "Why can colour lead a taster to overestimate the age of a Nebbiolo?"
  answer: "It turns garnet early"
  distractors: ["It stays purple for many years", "It deepens with time", "It is usually bottled hazy"]
  explanation: "Nebbiolo loses its youthful hue quickly. The balance of fresh and tertiary flavours is a safer guide to its age."
- id: tasting-flights-q29
  level: DIP
  topic: tasting
  stem: "A dry blind red has high alcohol and tastes of raisins, yet is youthful in colour and has fresh acidity. Which inference is best supported?"
  answer: "Its grapes were dried"
  distractors: ["It has had long bottle age", "It had carbonic maceration", "Its grapes were picked early"]
  explanation: "Drying concentrates sugar and acid together and gives raisin flavours. Age also brings dried fruit, but the colour would have turned garnet."
- id: tasting-flights-q30
  level: DIP
  topic: tasting
  stem: "Which evidence should carry most weight at the start of a blind identification?"
  answer: "Acidity, tannin and alcohol"
  distractors: ["The first aroma that comes to mind", "The amount of new oak", "Its position in the flight"]
  explanation: "Structure is less open to suggestion than aroma. Oak is a choice that makers can apply to many grapes."
