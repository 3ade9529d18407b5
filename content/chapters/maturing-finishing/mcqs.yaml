- id: maturing-finishing-q01
  level: L2
  topic: winemaking
  stem: "Which vessel will give a wine the most oak flavour?"
  answer: "A small new barrel"
  distractors: ["A small, well-used barrel", "A large new cask", "A large, well-used cask"]
  explanation: "New wood has the most flavour to give, and a small barrel has the most wood per litre. A large new cask spreads its flavour through far more wine."
- id: maturing-finishing-q02
  level: L2
  topic: winemaking
  stem: "A winemaker stops using malolactic conversion for a white wine. How will the wine change?"
  answer: "Sharper and less buttery"
  distractors: ["Softer and more buttery", "Sharper and more smoky", "Softer, with less vanilla flavour"]
  explanation: "The sharp malic acid stays, and no buttery flavour forms. Smoke and vanilla depend on oak, which has not changed."
- id: maturing-finishing-q03
  level: L2
  topic: winemaking
  stem: "A producer wants vanilla flavour in a low-priced red. What is the practical choice?"
  answer: "Oak chips"
  distractors: ["New oak barrels", "Old oak casks", "Lees stirring"]
  explanation: "Chips in a tank give oak flavour cheaply. New barrels would give it too, but cost too much for a low-priced wine."
- id: maturing-finishing-q04
  level: L2
  topic: winemaking
  stem: "Where should a rosé be stored to keep its fresh fruit until bottling?"
  answer: "In a full steel tank"
  distractors: ["In a small new barrel", "In an old oak cask", "In a tank with oak staves"]
  explanation: "Steel adds no flavour and keeps out air. An old cask adds little flavour but still admits oxygen, which dulls fresh fruit."
- id: maturing-finishing-q05
  level: L2
  topic: winemaking
  stem: "A winemaker wants more body in a white wine without oak flavour or loss of acidity. What should be done?"
  answer: "Leave it in contact with its lees"
  distractors: ["Encourage malolactic conversion", "Move it to new barrels", "Bottle it at once"]
  explanation: "Lees add body and a bready note. Malolactic conversion also rounds a wine, but does so by lowering its acidity."
- id: maturing-finishing-q06
  level: L2
  topic: winemaking
  stem: "What does a ten-year-old barrel still give to a wine?"
  answer: "Slow contact with oxygen"
  distractors: ["A strong flavour of vanilla", "Higher acidity", "Complete protection from air"]
  explanation: "Wood goes on admitting a little air long after its flavour is spent. Vanilla comes from new or nearly new barrels."
- id: maturing-finishing-q07
  level: L2
  topic: winemaking
  stem: "Which acid is used up when bacteria soften a young wine's acidity?"
  answer: "Malic"
  distractors: ["Lactic", "Tartaric", "Acetic"]
  explanation: "The bacteria consume sharp malic acid. Lactic acid is the softer one that they produce from it."
- id: maturing-finishing-q08
  level: L2
  topic: winemaking
  stem: "How does a fine red wine usually change over fifteen years in bottle?"
  answer: "Paler, with softer tannins"
  distractors: ["Deeper, with softer tannins", "Paler, with more tannin", "Deeper, with firmer tannins"]
  explanation: "Reds lose colour and their tannins soften as they age. It is white wines that deepen."
- id: maturing-finishing-q09
  level: L2
  topic: winemaking
  stem: "Why does a large brand blend wine from many tanks before bottling?"
  answer: "To make every bottle taste the same"
  distractors: ["To add a flavour of toast", "To restart the fermentation", "To remove the dead yeast"]
  explanation: "Blending evens out differences between lots, giving the consistency that a brand's customers expect. It does not clear a wine of yeast."
- id: maturing-finishing-q10
  level: L2
  topic: winemaking
  stem: "Which flavours suggest that a white wine has spent years in bottle?"
  answer: "Honey and nuts"
  distractors: ["Blossom and green apple", "Butter and cream", "Lime and grass"]
  explanation: "Honey, nuts and dried fruit develop with age. Butter and cream come from malolactic conversion and are there in youth."
- id: maturing-finishing-q11
  level: L2
  topic: winemaking
  stem: "Which of these flavours comes from oak?"
  answer: "Clove"
  distractors: ["Biscuit", "Butter", "Mushroom"]
  explanation: "Toasted oak gives clove, vanilla and smoke. Biscuit comes from lees, butter from malolactic conversion and mushroom from age."
- id: maturing-finishing-q12
  level: L2
  topic: winemaking
  stem: "For which kind of wine is malolactic conversion almost always carried out?"
  answer: "Full-bodied reds"
  distractors: ["Aromatic dry whites", "Pale rosés", "Light, sweet whites"]
  explanation: "Nearly all reds go through the conversion. In aromatic whites it is usually prevented, to keep their fruit and sharpness."
- id: maturing-finishing-q13
  level: L3
  topic: winemaking
  stem: "How can malolactic conversion be prevented in a crisp white?"
  answer: "Chill the wine and add sulphur dioxide"
  distractors: ["Warm the cellar in spring", "Stir the lees every week", "Rack the wine into old barrels"]
  explanation: "Cold and sulphur dioxide both suppress the bacteria. Warming the cellar is the way to encourage them."
- id: maturing-finishing-q14
  level: L3
  topic: winemaking
  stem: "Which wine most needs sterile filtration?"
  answer: "A medium-sweet white of 9% alcohol"
  distractors: ["A dry, barrel-aged red of 14% alcohol", "A sweet fortified red of 20% alcohol", "A dry, buttery white of 14%"]
  explanation: "Sugar with modest alcohol invites a second fermentation. The fortified wine has sugar too, but is too strong for yeast to work."
- id: maturing-finishing-q15
  level: L3
  topic: winemaking
  stem: "A white wine is found to contain proteins that will turn it hazy. Which treatment is needed?"
  answer: "Bentonite"
  distractors: ["Egg white fining", "Sulphur dioxide", "Cold stabilisation"]
  explanation: "Bentonite clay binds unstable proteins. Cold stabilisation deals with tartrate crystals, which are a different problem."
- id: maturing-finishing-q16
  level: L3
  topic: winemaking
  stem: "A producer wants a red to develop for three years in wood without tasting of oak. Which vessel suits?"
  answer: "A large, old cask"
  distractors: ["A lightly toasted new barrique", "A new pièce", "An American oak hogshead, used once"]
  explanation: "Old, large wood admits a little oxygen and has no flavour left. Light toast changes the kind of oak flavour but does not remove it."
- id: maturing-finishing-q17
  level: L3
  topic: winemaking
  stem: "Why are barrels topped up regularly?"
  answer: "To remove the air space left by evaporation"
  distractors: ["To replace tannin absorbed by the wood", "To keep the lees in suspension", "To feed the remaining yeast"]
  explanation: "An air space would oxidise the wine and encourage vinegar bacteria. Lees are kept in suspension by stirring."
- id: maturing-finishing-q18
  level: L3
  topic: winemaking
  stem: "A red aged in tank with staves tastes of oak, but its tannins are still hard. What would a barrel have supplied?"
  answer: "Gradual oxygen contact"
  distractors: ["A higher level of vanilla flavour", "More lactic acid", "Protection from tartrate crystals"]
  explanation: "Staves give flavour but admit no air, and it is slow oxygen contact that softens tannin. More vanilla would leave the texture as it is."
- id: maturing-finishing-q19
  level: L3
  topic: winemaking
  stem: "Which fining agent is suitable for a wine sold as vegan?"
  answer: "Clay"
  distractors: ["Gelatine", "Egg white", "Milk protein"]
  explanation: "Bentonite is a mineral clay. Gelatine, egg white and milk protein all come from animals."
- id: maturing-finishing-q20
  level: L3
  topic: winemaking
  stem: "Why is a membrane filter used only on wine that is already fairly clear?"
  answer: "Its fine pores block easily"
  distractors: ["It lets most yeast cells pass through", "It adds an earthy taste", "It works only on wine below 0°C"]
  explanation: "A surface filter stops particles on one thin layer, which cloudy wine would soon clog. It can stop yeast completely, which is why it comes last."
- id: maturing-finishing-q21
  level: L3
  topic: winemaking
  stem: "A producer wants a screwcapped red to receive slightly more oxygen as it ages. What should be changed?"
  answer: "The liner inside the cap"
  distractors: ["The length of the cap's skirt", "The thickness of the glass", "The colour of the bottle"]
  explanation: "The liner forms the seal and decides how much oxygen passes. Glass lets in none, however thin it is."
- id: maturing-finishing-q22
  level: L3
  topic: winemaking
  stem: "Customers return a white wine because clear crystals appear in the fridge. Which step was missed?"
  answer: "Cold stabilisation"
  distractors: ["Sterile membrane filtration", "Protein fining", "Malolactic conversion"]
  explanation: "Chilling before bottling makes tartrates crystallise in the tank. Filtration cannot remove them while they are still dissolved."
- id: maturing-finishing-q23
  level: L3
  topic: winemaking
  stem: "Which way of clarifying wine relies on gravity alone?"
  answer: "Settling"
  distractors: ["Centrifuging", "Depth filtration", "Bentonite fining"]
  explanation: "Particles sink by themselves and the wine is racked off them. Fining also ends with a deposit, but needs an added agent."
- id: maturing-finishing-q24
  level: L3
  topic: winemaking
  stem: "Compared with American oak, what does French oak typically give?"
  answer: "Subtler spice and more tannin"
  distractors: ["Stronger coconut and less tannin", "Sweeter vanilla and more colour", "More butter and less acid"]
  explanation: "French oak is more restrained in aroma and richer in tannin. Strong coconut and sweet vanilla are the marks of American oak."
- id: maturing-finishing-q25
  level: L3
  topic: winemaking
  stem: "An unfiltered dry white, bottled with its malic acid and little sulphur dioxide, turns cloudy and slightly fizzy. What is the likeliest cause?"
  answer: "Malolactic conversion in the bottle"
  distractors: ["Tartrates forming in the cold", "Oxygen passing the closure", "Too much bentonite"]
  explanation: "Surviving bacteria have converted the malic acid, giving haze and gas. Tartrates form crystals and produce no fizz."
- id: maturing-finishing-q26
  level: L3
  topic: winemaking
  stem: "A producer's customers insist on pulling a cork, but complain of taint and bottle variation. Which closure answers both needs?"
  answer: "A technical cork"
  distractors: ["A longer natural cork", "A screwcap", "A wax-dipped natural cork"]
  explanation: "Technical corks are made from cleaned granules and behave uniformly. A screwcap would solve the faults but not meet the wish for a cork."
- id: maturing-finishing-q27
  level: L3
  topic: winemaking
  stem: "A winemaker finds too much coffee and char in a wine but likes its level of oak tannin. What should change in the next barrel order?"
  answer: "The toast"
  distractors: ["The capacity", "The share of new wood", "The forest of origin"]
  explanation: "Coffee and char come from heavy toasting. Larger or fewer new barrels would reduce every effect of the oak, including the tannin."
- id: maturing-finishing-q28
  level: L3
  topic: winemaking
  stem: "A winemaker wants a white with some creaminess but most of its natural acidity. Which plan fits?"
  answer: "Put one lot through malolactic conversion, then blend"
  distractors: ["Put every lot through malolactic conversion, then chill it", "Block the conversion and fine with bentonite", "Block the conversion and filter early"]
  explanation: "Blending a converted lot with unconverted wine gives some of each quality. Converting every lot removes all the malic acid, and chilling cannot restore it."
- id: maturing-finishing-q29
  level: L3
  topic: winemaking
  stem: "A newly fermented white has a thick, heavy deposit and is starting to smell foul. What should be done first?"
  answer: "Rack it off the gross lees"
  distractors: ["Bottle it under screwcap", "Add oak chips to the tank", "Chill it to precipitate the tartrates"]
  explanation: "Gross lees can give off foul smells, so the wine is drawn off them promptly. Oak chips might mask the smell but would leave its source."
- id: maturing-finishing-q30
  level: DIP
  topic: winemaking
  stem: "Why does a barrel-fermented white often taste less oaky than one moved to the same barrels after fermentation?"
  answer: "Yeast alters and binds some of the oak compounds"
  distractors: ["Carbon dioxide seals the pores of the wood", "Grape sugar hides the flavour of the toast", "Cool juice removes the toasted layer"]
  explanation: "Yeast converts vanillin to an almost odourless form, and lees bind other compounds. The sugar has gone by the time the wine is tasted."
- id: maturing-finishing-q31
  level: DIP
  topic: winemaking
  stem: "A barrique costs €1,200 and is used for two wines, then discarded. What does it add to the cost of each bottle?"
  answer: "€2.00"
  distractors: ["€0.50", "€4.00", "€2.67"]
  explanation: "Two fillings of 300 bottles share the cost, giving €2 each. The figure would be €4 if the barrel were used once."
- id: maturing-finishing-q32
  level: DIP
  topic: winemaking
  stem: "Why is wine stabilised after the final blend rather than before it?"
  answer: "Stable lots can form an unstable mix"
  distractors: ["Fining agents work only in large volumes", "Blending removes the sulphur dioxide", "Unblended lots cannot safely be chilled"]
  explanation: "Blending shifts acidity, alcohol and protein levels, so stability must be established afresh. Small lots can be fined and chilled perfectly well."
