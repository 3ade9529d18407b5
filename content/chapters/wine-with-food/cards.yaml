- id: wine-with-food-c01
  level: L2
  front: "Which two tastes in food make a wine seem harder?"
  back: "Sweetness and umami"
- id: wine-with-food-c02
  level: L2
  front: "Which two tastes in food make a wine seem softer?"
  back: "Salt and acid"
- id: wine-with-food-c03
  level: L2
  front: "How does a sweet dish change a dry wine?"
  back: "The wine seems more sour and bitter, and less fruity"
- id: wine-with-food-c04
  level: L2
  front: "What is the rule for the sweetness of a wine served with pudding?"
  back: "It should be at least as sweet as the food"
- id: wine-with-food-c05
  level: L2
  front: "What is umami?"
  back: "The savoury taste of foods such as mushrooms and soy sauce"
- id: wine-with-food-c06
  level: L2
  front: "Why do tannic reds suffer with umami-rich food?"
  back: "Umami brings out the bitterness and dryness of tannin"
- id: wine-with-food-c07
  level: L2
  front: "How does salty food change a firm red wine?"
  back: "It seems smoother, fuller and fruitier"
- id: wine-with-food-c08
  level: L2
  front: "How does lemon juice on a dish change the wine beside it?"
  back: "The wine seems less acidic and more fruity"
- id: wine-with-food-c09
  level: L2
  front: "Why is a low-acid wine a poor partner for vinaigrette?"
  back: "It turns flat and flabby"
- id: wine-with-food-c10
  level: L2
  front: "Which component of wine increases the burn of chilli?"
  back: "Alcohol"
- id: wine-with-food-c11
  level: L2
  front: "What style of wine is the usual advice for a dish hot with chilli?"
  back: "Fruity and low in alcohol and tannin, perhaps off-dry"
- id: wine-with-food-c12
  level: L2
  front: "Why are high-acid wines enjoyed with fried food?"
  back: "They seem to cut through the fat and refresh the mouth"
- id: wine-with-food-c13
  level: L2
  front: "Why should a dish and its wine have similar intensity of flavour?"
  back: "So that neither hides the other"
- id: wine-with-food-c14
  level: L2
  front: "Which usually has the greater effect on the other, the food or the wine?"
  back: "The food"
- id: wine-with-food-c15
  level: L2
  front: "Which suits wedding cake better: dry Champagne or Asti?"
  back: "Asti, because it is sweet"
- id: wine-with-food-c16
  level: L2
  front: "Why may two guests disagree about the same food and wine pairing?"
  back: "People differ in sensitivity and in what they enjoy"
- id: wine-with-food-c17
  level: L2
  front: "What does it mean when food makes a wine taste softer?"
  back: "It seems smoother, fruitier and less sharp"
- id: wine-with-food-c18
  level: L3
  front: "Why is Parmesan easier on wine than asparagus, though both have umami?"
  back: "Its salt offsets the umami"
- id: wine-with-food-c19
  level: L3
  front: "How does bitter food affect a tannic or oaky wine?"
  back: "The two kinds of bitterness add up"
- id: wine-with-food-c20
  level: L3
  front: "What kind of wine suits bitter leaves such as radicchio?"
  back: "An unoaked white or a low-tannin red"
- id: wine-with-food-c21
  level: L3
  front: "Why can barbecue sauce spoil a dry, austere red?"
  back: "Its hidden sugar strips the wine's fruit"
- id: wine-with-food-c22
  level: L3
  front: "What can go wrong when red wine is drunk with mackerel?"
  back: "A metallic, fishy aftertaste"
- id: wine-with-food-c23
  level: L3
  front: "Why is chocolate so hard to match with wine?"
  back: "It is sweet, bitter, intense and mouth-coating all at once"
- id: wine-with-food-c24
  level: L3
  front: "Which kind of wine copes best with a chocolate pudding?"
  back: "A sweet fortified wine"
- id: wine-with-food-c25
  level: L3
  front: "Which vegetable makes wine taste oddly sweet to many people?"
  back: "Globe artichoke"
- id: wine-with-food-c26
  level: L3
  front: "Which kind of cheese is kindest to tannic red wine?"
  back: "Hard, salty cheese"
- id: wine-with-food-c27
  level: L3
  front: "How can a ripe, runny cheese harm a fine old red?"
  back: "Its strong flavour and umami leave the wine thin and bitter"
- id: wine-with-food-c28
  level: L3
  front: "Why are highly structured wines risky with food?"
  back: "They have more components for the food to change"
- id: wine-with-food-c29
  level: L3
  front: "What style of wine changes least with food?"
  back: "Simple and unoaked, with a trace of sugar"
- id: wine-with-food-c30
  level: L3
  front: "Why is a mature fine wine best served with plain food?"
  back: "Its delicate flavours are easily overwhelmed"
- id: wine-with-food-c31
  level: L3
  front: "How can a cook make an umami-rich dish kinder to wine?"
  back: "Add salt and something acidic, such as lemon"
- id: wine-with-food-c32
  level: L3
  front: "Why does Muscadet suit oysters?"
  back: "Both are delicate, and the salt softens the wine's acidity"
- id: wine-with-food-c33
  level: L3
  front: "Which cheese is the classic partner for Sancerre?"
  back: "Goat's cheese"
- id: wine-with-food-c34
  level: L3
  front: "Why does Chianti work with tomato sauce?"
  back: "It has enough acidity to survive the tomato's"
- id: wine-with-food-c35
  level: L3
  front: "Why does Port work with Stilton?"
  back: "Sweetness contrasts with salt, and both are intense"
- id: wine-with-food-c36
  level: L3
  front: "What do salted olives do for a Fino Sherry?"
  back: "They round out a very dry wine"
- id: wine-with-food-c37
  level: L3
  front: "What stops Sauternes with liver pâté from being too rich?"
  back: "The wine's acidity"
- id: wine-with-food-c38
  level: L3
  front: "How do you find a substitute for the wine in a classic pairing?"
  back: "Choose another wine with the same structure"
- id: wine-with-food-c39
  level: L3
  front: "Why is \"white with fish, red with meat\" an unreliable rule?"
  back: "The sauce and cooking matter more than the main ingredient"
- id: wine-with-food-c40
  level: L3
  front: "How does grilling, rather than poaching, change the wine that a dish needs?"
  back: "It intensifies flavour, so the wine should be more intense"
- id: wine-with-food-c41
  level: L3
  front: "Which four things in a dish should you look for first, as risks to the wine?"
  back: "Sugar, umami, bitterness and chilli"
- id: wine-with-food-c42
  level: L3
  front: "What style of white suits chicken in a cream sauce?"
  back: "A fuller white with fresh acidity"
- id: wine-with-food-c43
  level: L3
  front: "Which matters more in a pairing: matching aromas or matching structure?"
  back: "Structure"
- id: wine-with-food-c44
  level: L3
  front: "How can a light, simple white succeed beside a strongly spiced curry?"
  back: "By contrast: it refreshes the mouth"
- id: wine-with-food-c45
  level: L3
  front: "Why does a dish spiced with cumin and cinnamon not rule out a high-alcohol wine?"
  back: "Those spices add flavour without any chilli burn"
- id: wine-with-food-c46
  level: L3
  front: "Which kind of fish can suit a light red wine?"
  back: "Meaty fish, such as seared tuna"
- id: wine-with-food-c47
  level: L3
  front: "Why might a restaurant serve a sweet sauce on the side at a wine dinner?"
  back: "Guests can limit the sugar that would harden the wine"
- id: wine-with-food-c48
  level: L3
  front: "When local food suits local wine, what is the real reason?"
  back: "Their structures are compatible"
- id: wine-with-food-c49
  level: DIP
  front: "What is adaptation, in the sense of taste?"
  back: "A fall in sensitivity to a taste that has just been experienced"
- id: wine-with-food-c50
  level: DIP
  front: "How does ethanol intensify the burn of capsaicin?"
  back: "It makes the same heat receptor more sensitive"
- id: wine-with-food-c51
  level: DIP
  front: "Which component of wine has been linked to a fishy aftertaste with seafood?"
  back: "Iron"
- id: wine-with-food-c52
  level: DIP
  front: "Why does unsalted lean meat do little to soften a tannic wine?"
  back: "Salt and fat, more than protein, appear to do the softening"
