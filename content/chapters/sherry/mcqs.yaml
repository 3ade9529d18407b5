- id: sherry-q01
  level: L2
  topic: fortified
  stem: "Which grape is used for Fino and Oloroso?"
  answer: "Palomino"
  distractors: ["Pedro Ximénez", "Moscatel de Alejandría", "Garnacha Blanca"]
  explanation: "Neutral Palomino makes the dry Sherries. Pedro Ximénez is dried to make sweet wine."
- id: sherry-q02
  level: L2
  topic: fortified
  stem: "When is spirit added in making dry Sherry?"
  answer: "After fermentation has finished"
  distractors: ["Halfway through fermentation", "Before the grapes are pressed", "Before fermentation begins"]
  explanation: "The wine ferments to dryness first. Adding spirit part of the way through leaves a sweet wine, as in Port."
- id: sherry-q03
  level: L2
  topic: fortified
  stem: "A Sherry is pale and dry, and smells of almond and bread dough. Which is it?"
  answer: "Fino"
  distractors: ["Oloroso", "Pale Cream", "Amontillado"]
  explanation: "These are the marks of ageing under flor. Pale Cream looks similar but is sweet."
- id: sherry-q04
  level: L2
  topic: fortified
  stem: "What gives Oloroso its flavours of walnut and caramel?"
  answer: "Long contact with air"
  distractors: ["A thick layer of flor", "Ageing in new oak barrels", "The skins of black grapes"]
  explanation: "Oloroso is aged oxidatively. It is too strong for flor, and its casks are old."
- id: sherry-q05
  level: L2
  topic: fortified
  stem: "Which Sherry is aged first under flor and then in contact with air?"
  answer: "Amontillado"
  distractors: ["Manzanilla", "Oloroso", "Pedro Ximénez"]
  explanation: "Amontillado is refortified to end its time under flor. Oloroso is aged in contact with air from the start."
- id: sherry-q06
  level: L2
  topic: fortified
  stem: "A guest wants a very sweet, raisiny Sherry to go with ice cream. Which should you serve?"
  answer: "Pedro Ximénez"
  distractors: ["Oloroso", "Amontillado", "Manzanilla"]
  explanation: "PX is made from sun-dried grapes. Oloroso smells of dried fruit, but is dry."
- id: sherry-q07
  level: L2
  topic: fortified
  stem: "What is the main purpose of a solera?"
  answer: "To keep the style consistent"
  distractors: ["To keep each vintage separate", "To add the flavour of new oak", "To dry grapes before pressing"]
  explanation: "Continual blending evens out the years. That is why Sherry seldom has a vintage date."
- id: sherry-q08
  level: L2
  topic: fortified
  stem: "How should a bar treat an open bottle of Fino?"
  answer: "Chill it and use it within days"
  distractors: ["Chill it and use it within a year", "Keep it warm and use it within days", "Decant it and let it breathe overnight"]
  explanation: "Fino fades quickly once exposed to air. It is the brown styles that keep for weeks."
- id: sherry-q09
  level: L2
  topic: fortified
  stem: "How is Cream Sherry usually made?"
  answer: "By blending Oloroso with sweet wine"
  distractors: ["By stopping a Fino's fermentation early", "By ageing Manzanilla for longer", "By drying Palomino grapes in the sun"]
  explanation: "Cream is dry Oloroso sweetened, usually with PX. Longer ageing cannot make a dry wine sweet."
- id: sherry-q10
  level: L2
  topic: fortified
  stem: "A cellar master fortifies a young Palomino wine to 17%. What will follow?"
  answer: "It will age without flor and darken"
  distractors: ["It will grow thick flor and stay pale", "It will ferment again in the cask", "It will become noticeably sweet"]
  explanation: "Flor cannot live at that strength, so air reaches the wine. Flor needs about 15%."
- id: sherry-q11
  level: L2
  topic: fortified
  stem: "Which Sherry is both light in colour and sweet?"
  answer: "Pale Cream"
  distractors: ["Manzanilla", "Cream", "Pedro Ximénez"]
  explanation: "Pale Cream is sweetened Fino. Cream and PX are sweet but dark, and Manzanilla is dry."
- id: sherry-q12
  level: L2
  topic: fortified
  stem: "In which part of Spain is Sherry made?"
  answer: "Andalusia"
  distractors: ["Catalonia", "Galicia", "Castilla y León"]
  explanation: "Jerez lies in Andalusia, in the hot south-west. Galicia is also on the Atlantic, but in the cool north-west."
- id: sherry-q13
  level: L3
  topic: fortified
  stem: "Why is albariza so valuable in Jerez?"
  answer: "It holds winter rain for the dry summer"
  distractors: ["It sheds the heavy rain that falls in summer", "Its dark surface stores heat for the night", "Its acidity passes into the grapes"]
  explanation: "The soil absorbs rain and then forms a crust. It is white, and summers are almost rainless."
- id: sherry-q14
  level: L3
  topic: fortified
  stem: "A base wine from later pressings is full-bodied and fairly deep in colour. What is it likely to become?"
  answer: "Oloroso"
  distractors: ["Manzanilla", "Pale Cream", "Fino en rama"]
  explanation: "Fuller wines are chosen for oxidative ageing. The other three need a delicate wine that will age under flor."
- id: sherry-q15
  level: L3
  topic: fortified
  stem: "Wine has just been drawn for bottling from a solera's oldest butts. What refills them?"
  answer: "Wine from the first criadera"
  distractors: ["Wine from the youngest criadera", "Newly fortified sobretabla", "Unfermented grape juice"]
  explanation: "Each group is refilled from the one just younger than it. Sobretabla enters only at the youngest criadera."
- id: sherry-q16
  level: L3
  topic: fortified
  stem: "A Fino solera is left for years without any young wine. What is the likely result?"
  answer: "The flor starves and the wine oxidises"
  distractors: ["The flor thickens and the wine grows paler", "The wine ferments again and turns fizzy", "The wine takes on a strong taste of oak"]
  explanation: "Flor depends on nutrients in young wine. Once it dies, nothing protects the wine from air."
- id: sherry-q17
  level: L3
  topic: fortified
  stem: "What makes Manzanilla especially delicate and tangy?"
  answer: "Sea air keeps its flor thick all year"
  distractors: ["It is made from a different grape", "Its vines must grow on coastal sand", "It is fortified with weaker spirit"]
  explanation: "Mild, humid Sanlúcar favours flor in every season. The grape is Palomino, as for Fino."
- id: sherry-q18
  level: L3
  topic: fortified
  stem: "Which compound is chiefly responsible for the aroma that flor gives?"
  answer: "Acetaldehyde"
  distractors: ["Glycerol", "Diacetyl", "Vanillin"]
  explanation: "Flor turns alcohol into acetaldehyde. It consumes glycerol, which affects body and not aroma."
- id: sherry-q19
  level: L3
  topic: fortified
  stem: "An Oloroso entered its solera at 18% and is bottled at 21%. What explains the rise?"
  answer: "Water evaporated through the wood"
  distractors: ["Flor turned glycerol into alcohol", "Residual sugar slowly fermented", "Spirit soaked out of the old casks"]
  explanation: "Losing water concentrates everything else. There is no flor on an Oloroso, and no sugar to ferment."
- id: sherry-q20
  level: L3
  topic: fortified
  stem: "A dry Sherry smells like an Amontillado but has the weight of an Oloroso. Which is it?"
  answer: "Palo Cortado"
  distractors: ["Manzanilla Pasada", "Medium", "Moscatel"]
  explanation: "That combination defines Palo Cortado. Manzanilla Pasada is only slightly oxidative and stays light."
- id: sherry-q21
  level: L3
  topic: fortified
  stem: "What does VORS certify?"
  answer: "An average age of at least 30 years"
  distractors: ["An average age of at least 20 years", "A single vintage at least 30 years old", "A solera founded 50 years ago"]
  explanation: "VORS wines are blends averaging 30 years or more. Twenty years is the figure for VOS."
- id: sherry-q22
  level: L3
  topic: fortified
  stem: "Why are the windows of a Sherry bodega placed to catch the poniente?"
  answer: "Its cool, damp air favours flor"
  distractors: ["Its hot, dry air speeds evaporation", "Its warmth restarts fermentation", "Its strength keeps out insects"]
  explanation: "The poniente comes from the Atlantic. The hot, dry wind is the levante."
- id: sherry-q23
  level: L3
  topic: fortified
  stem: "A customer wants Fino that tastes as close as possible to wine from the cask. Which term should you look for?"
  answer: "En rama"
  distractors: ["VOS", "Sobretabla", "Asoleo"]
  explanation: "En rama wines have minimal fining and filtration. VOS is an age indication that Fino cannot carry."
- id: sherry-q24
  level: L3
  topic: fortified
  stem: "Which change takes place during biological ageing?"
  answer: "Glycerol falls, so the body lightens"
  distractors: ["Glycerol rises, so the body fills out", "Sugar rises, so the wine sweetens", "Tannin rises, so the wine firms up"]
  explanation: "Flor feeds on glycerol. It is oxidative ageing that concentrates glycerol and builds body."
- id: sherry-q25
  level: L3
  topic: fortified
  stem: "Why is a Sherry butt filled only five-sixths full?"
  answer: "To give the wine a surface open to air"
  distractors: ["To leave room for a second fermentation", "To limit the flavour taken from the oak", "To leave room for yearly doses of spirit"]
  explanation: "Both flor and oxidation need oxygen. The old wood gives no flavour, however full the butt is."
- id: sherry-q26
  level: L3
  topic: fortified
  stem: "Which sweetener keeps Pale Cream pale?"
  answer: "Rectified concentrated grape must"
  distractors: ["Pedro Ximénez wine", "Sun-dried Moscatel wine", "Boiled-down grape syrup"]
  explanation: "Rectified must adds sugar without colour or flavour. PX is nearly black and is used for Cream."
- id: sherry-q27
  level: L3
  topic: fortified
  stem: "A very sweet, dark Sherry has floral and citrus-peel aromas. Which grape is most likely?"
  answer: "Muscat of Alexandria"
  distractors: ["Pedro Ximénez", "Palomino", "Macabeo"]
  explanation: "Moscatel keeps its perfume even after sun-drying. PX is dominated by raisin and fig."
- id: sherry-q28
  level: L3
  topic: fortified
  stem: "Why is Palomino for Sherry not given a very cool fermentation?"
  answer: "A neutral wine is the aim"
  distractors: ["Its high acidity must be reduced", "Warmth is needed to extract colour", "Some sugar must be left behind"]
  explanation: "Cool fermentation would create fruity aromas that are not wanted. Palomino is low in acidity."
- id: sherry-q29
  level: L3
  topic: fortified
  stem: "A bodega wants to turn a mature Fino into Amontillado. What should it do?"
  answer: "Refortify it to about 17% and age it further"
  distractors: ["Refresh it more often with young wine", "Blend it with a little Pedro Ximénez", "Move it to a cellar in Sanlúcar"]
  explanation: "Extra spirit kills the flor, so oxidation begins. Refreshing it would keep the flor alive."
- id: sherry-q30
  level: DIP
  topic: fortified
  stem: "What is the traditional role of an almacenista?"
  answer: "Maturing wine for sale to shippers"
  distractors: ["Growing grapes for a co-operative", "Certifying the age of old soleras", "Building casks for whisky distillers"]
  explanation: "Almacenistas hold and age stock for larger firms. Certifying age is the task of the regulatory council."
- id: sherry-q31
  level: DIP
  topic: fortified
  stem: "Which trade accounts for most of the volume that Sherry has lost since the 1970s?"
  answer: "Cheap, sweet blends for northern Europe"
  distractors: ["Manzanilla for southern Spain", "Age-certified wines for restaurants", "En rama Fino for specialist shops"]
  explanation: "The boom rested on sweet blends for Britain, the Netherlands and Germany. Age-certified and en rama wines are recent, small categories."
- id: sherry-q32
  level: DIP
  topic: fortified
  stem: "Which change was part of the Sherry reforms agreed in 2021?"
  answer: "Ageing was allowed beyond the three historic towns"
  distractors: ["Manzanilla could be aged anywhere in Andalusia", "The solera was made compulsory for each pago", "Palomino became the only permitted grape"]
  explanation: "Ageing was extended to the whole production zone. Manzanilla remains tied to Sanlúcar, and more grapes were admitted."
