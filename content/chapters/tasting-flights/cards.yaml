- id: tasting-flights-c01
  level: L3
  front: "What is a flight of wines?"
  back: "A set tasted side by side"
- id: tasting-flights-c02
  level: L3
  front: "How long is the Level 3 tasting paper?"
  back: "30 minutes, for two wines"
- id: tasting-flights-c03
  level: L3
  front: "How many of the 41 tasting marks are needed to pass at Level 3?"
  back: "23"
- id: tasting-flights-c04
  level: L3
  front: "Why does the red carry one more mark than the white in the Level 3 tasting?"
  back: "It is also assessed for tannin"
- id: tasting-flights-c05
  level: L3
  front: "How many marks do aromas earn for each Level 3 wine?"
  back: "Five"
- id: tasting-flights-c06
  level: L3
  front: "How many palate marks are for flavours in a Level 3 note?"
  back: "Three"
- id: tasting-flights-c07
  level: L3
  front: "Which two conclusions end a Level 3 tasting note?"
  back: "Quality and readiness for drinking"
- id: tasting-flights-c08
  level: L3
  front: "Why must the tasting headings be memorised for Level 3?"
  back: "The note is written on a blank page"
- id: tasting-flights-c09
  level: L3
  front: "Why smell every wine in a flight before tasting any?"
  back: "The nose is freshest at the start"
- id: tasting-flights-c10
  level: L3
  front: "Why finish the white before tasting the red in an exam?"
  back: "The red's tannin would linger"
- id: tasting-flights-c11
  level: L3
  front: "About how long should each wine take in the Level 3 tasting?"
  back: "Twelve minutes"
- id: tasting-flights-c12
  level: L3
  front: "What should you do first when a tasting exam begins?"
  back: "Jot down the headings for every wine"
- id: tasting-flights-c13
  level: L3
  front: "Why leave some wine in each glass during an exam?"
  back: "To check a call again at the end"
- id: tasting-flights-c14
  level: L3
  front: "Why should acidity not be judged on the day's first sip?"
  back: "It tends to seem higher than it is"
- id: tasting-flights-c15
  level: L3
  front: "What should you check your empty glasses for before a tasting exam?"
  back: "Smells of detergent or cardboard"
- id: tasting-flights-c16
  level: L3
  front: "Why make a call on a tasting scale even when unsure?"
  back: "A blank is certain to score nothing"
- id: tasting-flights-c17
  level: L3
  front: "Why is “zesty” a poor answer for acidity in an exam?"
  back: "It names no level on the scale"
- id: tasting-flights-c18
  level: L3
  front: "Why does calling every scale medium score poorly in a tasting exam?"
  back: "It misses whatever is distinctive about the wine"
- id: tasting-flights-c19
  level: L3
  front: "Why does “citrus” earn less than “lemon” in a tasting note?"
  back: "It names a group, not a specific aroma"
- id: tasting-flights-c20
  level: L3
  front: "How should you describe the aromas of a simple exam wine?"
  back: "Say that it is simple, and keep to primary terms"
- id: tasting-flights-c21
  level: L3
  front: "How many marks does appearance carry for each wine in the Level 3 tasting?"
  back: "Two"
- id: tasting-flights-c22
  level: L3
  front: "What should an exam note's conclusions be drawn from?"
  back: "The observations written above them"
- id: tasting-flights-c23
  level: L3
  front: "What is the contrast effect in a flight?"
  back: "A wine seems higher or lower in something because of the one before it"
- id: tasting-flights-c24
  level: L3
  front: "How do you turn a ranking of wines into levels on a scale?"
  back: "Place each against remembered reference wines"
- id: tasting-flights-c25
  level: L3
  front: "What is carry-over in a flight of wines?"
  back: "Tannin or sugar from one wine altering the taste of the next"
- id: tasting-flights-c26
  level: L3
  front: "Which tasting scale is best learnt by pouring dry Riesling beside Gewürztraminer?"
  back: "Acidity"
- id: tasting-flights-c27
  level: L3
  front: "What is adaptation, in smelling?"
  back: "The nose ceasing to notice a continuous smell"
- id: tasting-flights-c28
  level: L3
  front: "Why smell a chilled white again at the end of a flight?"
  back: "It releases more aroma as it warms"
- id: tasting-flights-c29
  level: L3
  front: "Why write “medium body” and not just “medium” on a blank page?"
  back: "The level alone could refer to any attribute"
- id: tasting-flights-c30
  level: L3
  front: "What is confirmation bias in blind tasting?"
  back: "Finding the features that fit your first guess"
- id: tasting-flights-c31
  level: L3
  front: "How can you guard against an early guess in blind tasting?"
  back: "Record the structure before naming anything"
- id: tasting-flights-c32
  level: L3
  front: "What is the rule for designing a practice flight?"
  back: "Change one thing at a time"
- id: tasting-flights-c33
  level: L3
  front: "Which pair of wines isolates the effect of age?"
  back: "Two vintages of the same wine"
- id: tasting-flights-c34
  level: L3
  front: "Why use identical glasses and equal measures in a flight?"
  back: "So that differences come only from the wines"
- id: tasting-flights-c35
  level: L3
  front: "Which errors matter most when you review your blind notes?"
  back: "Those that keep running in the same direction"
- id: tasting-flights-c36
  level: L3
  front: "What should you do with a practice wine once it is revealed?"
  back: "Taste it again with the answer in view"
- id: tasting-flights-c37
  level: L3
  front: "Why write “dry” in an exam note on an obviously dry red?"
  back: "Sweetness is a heading, and a blank scores nothing"
- id: tasting-flights-c38
  level: L3
  front: "Why are wines easier to rank side by side than to rate alone?"
  back: "Differences are easier to sense than absolute levels"
- id: tasting-flights-c39
  level: DIP
  front: "How long is a Diploma flight of three wines?"
  back: "45 minutes"
- id: tasting-flights-c40
  level: DIP
  front: "Why read a flight's linking questions before tasting?"
  back: "The kind of flight determines what to look for"
- id: tasting-flights-c41
  level: DIP
  front: "What is the anchor in a flight?"
  back: "The wine that you can identify most confidently"
- id: tasting-flights-c42
  level: DIP
  front: "Why set aside oak and sweetness when seeking a flight's common grape?"
  back: "They are the maker's choices"
- id: tasting-flights-c43
  level: DIP
  front: "In what order should a blind identification proceed?"
  back: "Climate, winemaking and age, grape, then place"
- id: tasting-flights-c44
  level: DIP
  front: "What does ripe fruit with fresh acidity suggest about a blind wine's origin?"
  back: "Sunny days with cool nights"
- id: tasting-flights-c45
  level: DIP
  front: "How can a warm-region wine imitate a cool-climate one?"
  back: "Through early picking or added acid"
- id: tasting-flights-c46
  level: DIP
  front: "Which flavours separate Chenin Blanc from Riesling in a blind tasting?"
  back: "Quince and bruised apple, instead of lime and petrol"
- id: tasting-flights-c47
  level: DIP
  front: "How does Viognier differ from oaked Chardonnay when tasted blind?"
  back: "It is more floral, with softer acidity"
- id: tasting-flights-c48
  level: DIP
  front: "How does structure separate Grenache from Pinot Noir?"
  back: "Grenache has more alcohol and less acidity"
- id: tasting-flights-c49
  level: DIP
  front: "Why should you never alter an observation to suit an identification?"
  back: "Accurate description earns credit even if the name is wrong"
- id: tasting-flights-c50
  level: DIP
  front: "How is a blind wine's vintage estimated?"
  back: "Judge its age from fresh against tertiary flavours, and count back"
- id: tasting-flights-c51
  level: DIP
  front: "What do marmalade and honey suggest in a sweet wine tasted blind?"
  back: "Noble rot"
- id: tasting-flights-c52
  level: DIP
  front: "Why can long barrel ageing lead a blind taster to guess too old a vintage?"
  back: "It brings tertiary notes sooner"
