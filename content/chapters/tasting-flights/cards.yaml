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
  front: "How can you avoid calling everything medium?"
  back: "Choose low, medium or high first, then refine"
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
  front: "Why is “as on the nose” a poor entry for flavours?"
  back: "It gives the marker nothing to credit"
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
  front: "Why do later reds in a flight seem more astringent?"
  back: "Tannin builds up with each sip"
- id: tasting-flights-c26
  level: L3
  front: "Which two white wines make a good practice pair for acidity?"
  back: "Dry Riesling and Gewürztraminer"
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
  front: "Which easy palate heading is often forgotten for a red?"
  back: "Sweetness"
- id: tasting-flights-c38
  level: L3
  front: "In what order should you taste a flight when the choice is yours?"
  back: "Dry to sweet, and light to full"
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
  front: "What should a quality argument add after justifying its level?"
  back: "Why the wine is not a level higher"
- id: tasting-flights-c52
  level: DIP
  front: "Which two things must an argument for further ageing show?"
  back: "Structure to preserve the wine, and fruit that will develop"
