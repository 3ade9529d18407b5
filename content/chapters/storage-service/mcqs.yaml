- id: storage-service-q01
  level: L2
  topic: service
  stem: "Which place is best for keeping wine for several years?"
  answer: "A dark cellar at a steady 12°C"
  distractors: ["A kitchen cupboard at about 22°C", "A domestic fridge at 4°C", "A garage that ranges from 5 to 25°C"]
  explanation: "Wine needs cool, steady, dark conditions. A fridge is steady too, but over time it hardens corks."
- id: storage-service-q02
  level: L2
  topic: service
  stem: "How should a bottle sealed with a cork be stored for the long term?"
  answer: "On its side, away from light"
  distractors: ["Upright, away from light", "On its side, in daylight", "Upright, in a warm, dry room"]
  explanation: "Lying down keeps the cork moist, and darkness protects the flavour. In an upright bottle the cork may dry and shrink."
- id: storage-service-q03
  level: L2
  topic: service
  stem: "Which wine should be served coldest?"
  answer: "Sauternes"
  distractors: ["Oaked Chardonnay", "Beaujolais", "Barossa Shiraz"]
  explanation: "Sweet wines are served well chilled, at 6 to 8°C. Oaked Chardonnay is only lightly chilled, so that its aromas show."
- id: storage-service-q04
  level: L2
  topic: service
  stem: "What is the recommended serving temperature for a full-bodied Cabernet Sauvignon?"
  answer: "15 to 18°C"
  distractors: ["7 to 10°C", "10 to 13°C", "21 to 24°C"]
  explanation: "Full reds are served at cool room temperature. Above 20°C the alcohol stands out and the flavours blur."
- id: storage-service-q05
  level: L2
  topic: service
  stem: "A fine oaked white, straight from a very cold fridge, smells of almost nothing. What should you do?"
  answer: "Let it warm a little"
  distractors: ["Send it back as faulty", "Put it in an ice bucket", "Stand it on a hot radiator"]
  explanation: "Cold mutes aroma, and this style is best at 10 to 13°C. A radiator would heat it suddenly and could spoil it."
- id: storage-service-q06
  level: L2
  topic: service
  stem: "What is the quickest of these ways to chill a bottle?"
  answer: "A bucket of ice and water"
  distractors: ["A bucket of ice cubes alone", "The door of a fridge", "A bucket of cool tap water"]
  explanation: "Iced water touches the whole bottle and draws heat away fast. Ice alone leaves insulating pockets of air."
- id: storage-service-q07
  level: L2
  topic: service
  stem: "You have just loosened the wire cage on a bottle of Cava. What must you do from now on?"
  answer: "Keep a hand on the cork"
  distractors: ["Keep the bottle upright", "Pull hard on the cork", "Twist the cork free"]
  explanation: "The cork can fly out at any moment once the cage is loose. It is held still while the bottle is turned."
- id: storage-service-q08
  level: L2
  topic: service
  stem: "How many full 175 mL glasses can be poured from a 75 cL bottle?"
  answer: "Four"
  distractors: ["Three", "Five", "Six"]
  explanation: "Four glasses use 700 mL and leave 50 mL. Six is the number of 125 mL glasses."
- id: storage-service-q09
  level: L2
  topic: service
  stem: "What is the best way to keep half a bottle of Champagne until tomorrow?"
  answer: "Fit a clamp stopper and refrigerate it"
  distractors: ["Use a vacuum pump and refrigerate it", "Fit a clamp stopper and keep it warm", "Decant it and keep it in the fridge"]
  explanation: "A clamp stopper holds the pressure, and cold keeps the gas dissolved. A vacuum pump would pull the gas out."
- id: storage-service-q10
  level: L2
  topic: service
  stem: "A sparkling wine foams well in every glass but one. What is the most likely reason?"
  answer: "That glass has detergent in it"
  distractors: ["The wine has been over-chilled", "The bottle's cork has failed", "The bottle was stored upright for a week"]
  explanation: "Detergent and grease flatten foam. Any problem with the bottle would show in all the glasses."
- id: storage-service-q11
  level: L2
  topic: service
  stem: "How is a tannic red likely to taste if it is served at 6°C?"
  answer: "Harsh, with little aroma"
  distractors: ["Soft, with blurred flavours", "Sweet, with strong aroma", "Hot, with obvious alcohol"]
  explanation: "Cold mutes aroma and hardens tannin. Blurred flavours and obvious alcohol come from serving it too warm."
- id: storage-service-q12
  level: L2
  topic: service
  stem: "Why can screwcapped bottles be stored upright?"
  answer: "They have no cork to keep moist"
  distractors: ["They are unaffected by warmth", "They are protected from light", "They hold no dissolved gas"]
  explanation: "Bottles are laid down only to keep a cork from drying. A screwcap gives no protection from heat or light."
- id: storage-service-q13
  level: L3
  topic: service
  stem: "Forty guests will each have two 125 mL glasses of wine. What is the smallest number of 75 cL bottles needed?"
  answer: "14"
  distractors: ["13", "16", "20"]
  explanation: "Eighty glasses at six to a bottle is 13⅓ bottles, which must be rounded up. Thirteen would give only 78 glasses."
- id: storage-service-q14
  level: L3
  topic: service
  stem: "Which wine is most likely to need decanting off a sediment?"
  answer: "A 25-year-old Vintage Port"
  distractors: ["A newly released Provence rosé", "A young Fino Sherry", "A two-year-old Pinot Grigio"]
  explanation: "Vintage Port ages in bottle and throws a heavy deposit. Young whites and rosés have almost no colour or tannin to shed."
- id: storage-service-q15
  level: L3
  topic: service
  stem: "How should a fragile 50-year-old red with sediment be handled?"
  answer: "Decant it gently just before serving"
  distractors: ["Decant it gently three hours ahead", "Pour it vigorously into a wide decanter", "Uncork it the night before serving"]
  explanation: "It needs to come off its sediment, but its aromas may fade within an hour. Long airing suits young wines."
- id: storage-service-q16
  level: L3
  topic: service
  stem: "A young red is closed on the nose. What will open it up most effectively?"
  answer: "Pouring it into a wide decanter"
  distractors: ["Uncorking it an hour early", "Standing it up for a day", "Chilling it in an ice bucket"]
  explanation: "Decanting exposes all the wine to air. Drawing the cork exposes only the tiny surface in the neck."
- id: storage-service-q17
  level: L3
  topic: service
  stem: "A bar sells only a glass or two of fortified wine a week. Which will suffer least from being open?"
  answer: "Madeira"
  distractors: ["Manzanilla", "Fino Sherry", "Vintage Port"]
  explanation: "Madeira is thoroughly oxidised in ageing and keeps for months. Vintage Port is as strong, but aged away from air and fades in days."
- id: storage-service-q18
  level: L3
  topic: service
  stem: "When decanting a mature red, at what point should you stop pouring?"
  answer: "When the deposit reaches the neck"
  distractors: ["When half of the wine has been poured", "When the deposit first starts to move", "When the bottle is empty"]
  explanation: "Stopping at the neck saves the most clear wine. The deposit starts to slide well before that, so stopping then wastes wine."
- id: storage-service-q19
  level: L3
  topic: service
  stem: "In which order would these wines normally be served at dinner?"
  answer: "Muscadet, red Bordeaux, Sauternes"
  distractors: ["Sauternes, Muscadet, red Bordeaux", "Red Bordeaux, Muscadet, Sauternes", "Muscadet, Sauternes, red Bordeaux"]
  explanation: "Light comes before full and dry before sweet. After Sauternes, a dry red would seem hard and sour."
- id: storage-service-q20
  level: L3
  topic: service
  stem: "Which statement about bag-in-box wine is correct?"
  answer: "It keeps well once open, but not for years unopened"
  distractors: ["It keeps for years unopened, but only a day once open", "It keeps for years whether or not it is open", "It must be finished sooner than an open bottle"]
  explanation: "The collapsing bag keeps air out as wine is drawn. Over months, though, oxygen passes through the plastic."
- id: storage-service-q21
  level: L3
  topic: service
  stem: "With no special equipment, how can half a bottle of red best be kept for three days?"
  answer: "In a sealed half bottle in the fridge"
  distractors: ["In its own bottle, recorked, in the kitchen", "In a stoppered decanter in the fridge", "In its own bottle, open, in the fridge"]
  explanation: "A small bottle leaves little air, and cold slows oxidation. Decanting mixes in air and leaves a large space above the wine."
- id: storage-service-q22
  level: L3
  topic: service
  stem: "A cork in a 40-year-old bottle looks soft and crumbly. Which tool is most suitable?"
  answer: "A two-pronged opener"
  distractors: ["A lever corkscrew", "A winged corkscrew", "A waiter's corkscrew"]
  explanation: "Prongs slide down the sides and grip the whole cork. Any screw may tear out the centre and leave the rest."
- id: storage-service-q23
  level: L3
  topic: service
  stem: "A shop finds forgotten five-year-old stock of these wines. Which has most likely declined?"
  answer: "A light rosé"
  distractors: ["A Vintage Port", "A Madeira", "A fine red Bordeaux"]
  explanation: "Light rosé depends on fresh fruit and should be sold first. Vintage Port and fine Bordeaux are made to age in bottle."
- id: storage-service-q24
  level: L3
  topic: service
  stem: "What decides whether a fortified wine keeps well once opened?"
  answer: "Whether it was aged in contact with oxygen"
  distractors: ["Whether it was sealed with a natural cork", "Whether it was made from black grapes", "Whether it comes from a single vintage"]
  explanation: "Wines aged with oxygen have little left for air to change. The original closure makes no difference once it is off."
- id: storage-service-q25
  level: L3
  topic: service
  stem: "How many 125 mL glasses can be poured from three magnums?"
  answer: "36"
  distractors: ["18", "24", "48"]
  explanation: "A magnum is two bottles, or twelve glasses, so three give 36. Eighteen is the figure for three standard bottles."
- id: storage-service-q26
  level: L3
  topic: service
  stem: "A red at 17°C is to be served on a terrace at 30°C. What is the best approach?"
  answer: "Cool it slightly and pour small amounts"
  distractors: ["Warm it slightly and pour small amounts", "Cool it slightly and fill the glasses well", "Decant it and leave it on the table"]
  explanation: "Wine warms fast in the glass, so start cool and top up often. A large pour would be too warm before it was finished."
- id: storage-service-q27
  level: L3
  topic: service
  stem: "Why does a waiter present a bottle before opening it?"
  answer: "So that the host can confirm the order"
  distractors: ["So that the host can check for cork taint", "So that the sediment has time to settle", "So that the wine can begin to breathe"]
  explanation: "The label shows whether the producer, wine and vintage are right. Cork taint can be found only by smelling the wine."
- id: storage-service-q28
  level: L3
  topic: service
  stem: "Which fortified wine is correctly matched with its service?"
  answer: "Fino Sherry, well chilled"
  distractors: ["Vintage Port, well chilled", "Fino Sherry, at room temperature", "Aged Tawny Port, gently warmed"]
  explanation: "Fino is served cold, like a light white. Vintage Port is treated as a full red, and aged Tawny is lightly chilled."
- id: storage-service-q29
  level: L3
  topic: service
  stem: "A mature red with a heavy deposit is ordered without notice. How should it come from the rack?"
  answer: "Kept nearly level, in a basket"
  distractors: ["Turned upright and carried by the neck", "Turned over once to loosen the deposit", "Stood in an ice bucket for ten minutes"]
  explanation: "Keeping the bottle as it lay leaves the deposit in place. Standing it up works only with about a day for it to settle."
- id: storage-service-q30
  level: DIP
  topic: service
  stem: "For which wine does a needle-and-argon system make most commercial sense?"
  answer: "A costly red under cork that sells a glass a week"
  distractors: ["A house white under cork that sells ten bottles a day", "A mid-priced red sealed with a plastic stopper", "A costly red under cork that is sold only by the bottle"]
  explanation: "It prevents waste on slow, valuable wines. A fast-selling wine is finished before it can oxidise, so the gas is money lost."
- id: storage-service-q31
  level: DIP
  topic: service
  stem: "What is the main drawback of storing fine wine at 95% relative humidity?"
  answer: "Labels rot, lowering resale value"
  distractors: ["Corks shrink, letting in more oxygen", "Wine evaporates, lowering the fill level", "Water seeps in, diluting the wine"]
  explanation: "Damp harms the packaging and not the wine. Evaporation is a risk of air that is too dry."
- id: storage-service-q32
  level: DIP
  topic: service
  stem: "Two bottles of one 30-year-old wine are for sale, and one has a much lower fill. What does this suggest about it?"
  answer: "It is more likely to be oxidised"
  distractors: ["It is more likely to be cork-tainted", "It has been kept in a colder cellar", "It has thrown less sediment"]
  explanation: "Lost wine has been replaced by air, through a weak cork or warm storage. Cork taint has no link with fill level."
