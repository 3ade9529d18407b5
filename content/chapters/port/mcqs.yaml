- id: port-q01
  level: L2
  topic: fortified
  stem: "Why is Port sweet?"
  answer: "Spirit stops the fermentation early"
  distractors: ["Sweet wine is blended in before bottling", "The grapes are dried in the sun", "The grapes are affected by noble rot"]
  explanation: "The yeast is killed while grape sugar remains. Blending in sweet wine is how Cream Sherry is made."
- id: port-q02
  level: L2
  topic: fortified
  stem: "Which region grows the grapes for Port?"
  answer: "Douro"
  distractors: ["Alentejo", "Jerez", "Vinho Verde"]
  explanation: "Port comes from the Douro in northern Portugal. Jerez, in Spain, makes Sherry."
- id: port-q03
  level: L2
  topic: fortified
  stem: "A customer wants a Port to lay down for twenty years. Which should you suggest?"
  answer: "Vintage"
  distractors: ["Reserve Ruby", "20-year-old Tawny", "Filtered LBV"]
  explanation: "Vintage Port has the tannin and fruit to develop in bottle. An aged Tawny has finished maturing when it is sold."
- id: port-q04
  level: L2
  topic: fortified
  stem: "A Port is brown and tastes of walnut and caramel. Which is it most likely to be?"
  answer: "20-year-old Tawny"
  distractors: ["Late Bottled Vintage", "Reserve Ruby", "Young Vintage"]
  explanation: "Years of oxidation in small casks give this colour and flavour. LBV is kept in large vessels and stays red and fruity."
- id: port-q05
  level: L2
  topic: fortified
  stem: "What does a buyer gain by choosing Reserve Ruby over Ruby Port?"
  answer: "More intense fruit"
  distractors: ["A nutty, oxidised flavour", "Wine from a single year", "A dry finish"]
  explanation: "Reserve Ruby is blended from better wines in the same fruity style. For wine of one year, the next step is LBV."
- id: port-q06
  level: L2
  topic: fortified
  stem: "What is a Late Bottled Vintage Port?"
  answer: "Wine of one year, kept four to six years before bottling"
  distractors: ["Wine of several years, kept for ten years in small casks", "Wine of one year, made from late-picked grapes", "Wine of several years, bottled to order"]
  explanation: "\"Late\" refers to the bottling, which is later than for Vintage Port. It has nothing to do with the harvest date."
- id: port-q07
  level: L2
  topic: fortified
  stem: "What is the purpose of treading grapes for Port?"
  answer: "To extract colour and tannin quickly"
  distractors: ["To mix the spirit into the wine", "To start the wine's oxidation", "To bring fermentation to an end"]
  explanation: "The skins are in the wine for only a day or two. It is the spirit that ends fermentation."
- id: port-q08
  level: L2
  topic: fortified
  stem: "Which alcohol level is typical of Port?"
  answer: "20%"
  distractors: ["12%", "15%", "40%"]
  explanation: "Fortification brings Port to about 20%. Fino Sherry is about 15%."
- id: port-q09
  level: L2
  topic: fortified
  stem: "A bar wants an inexpensive Port with simple black-fruit flavours. Which fits?"
  answer: "Ruby"
  distractors: ["Vintage", "20-year-old Tawny", "Colheita"]
  explanation: "Ruby is a young, fruity blend. Vintage Port also has black fruit, but is costly and needs age."
- id: port-q10
  level: L2
  topic: fortified
  stem: "Why is Ruby Port stored in large vats or steel tanks?"
  answer: "To limit its contact with air"
  distractors: ["To add flavours of vanilla", "To make it turn brown sooner", "To let it ferment to dryness"]
  explanation: "Little air reaches wine in a large vessel, so colour and fruit are kept. Browning is the aim for Tawny, in small casks."
- id: port-q11
  level: L2
  topic: fortified
  stem: "Which grapes are used for most Port?"
  answer: "A blend of local black varieties"
  distractors: ["Touriga Nacional on its own", "Cabernet Sauvignon with Merlot", "Palomino with Pedro Ximénez"]
  explanation: "Port is nearly always a blend. Touriga Nacional is the best known of its grapes, but only one of several."
- id: port-q12
  level: L2
  topic: fortified
  stem: "How does Vintage Port change over decades in bottle?"
  answer: "It turns garnet and gains leathery notes"
  distractors: ["It turns purple and gains fresh berry notes", "It loses its sugar and becomes dry", "It gains tannin and vanilla flavour"]
  explanation: "Colour fades and fruit gives way to dried fruit and leather. The sugar remains, because no yeast survives to ferment it."
- id: port-q13
  level: L3
  topic: fortified
  stem: "A shipper needs light wine for an inexpensive Tawny. Which area is the likeliest source?"
  answer: "Baixo Corgo"
  distractors: ["Cima Corgo", "Douro Superior", "The slopes around Pinhão"]
  explanation: "The cooler, wetter west gives the lightest wines. The Cima Corgo, around Pinhão, supplies the top categories."
- id: port-q14
  level: L3
  topic: fortified
  stem: "A Douro slope has terraces with earth banks, worked by small tractors. What are they called?"
  answer: "Patamares"
  distractors: ["Socalcos", "Lagares", "Vinha ao alto"]
  explanation: "Patamares are cut by bulldozer and have no walls. Socalcos are the older, stone-walled terraces."
- id: port-q15
  level: L3
  topic: fortified
  stem: "Why does the choice of spirit affect Port's flavour more than Sherry's?"
  answer: "It is less neutral, and more is added"
  distractors: ["It is more neutral, and less is added", "It is aged in new oak before use", "It is distilled from grain instead of grapes"]
  explanation: "At 77% the spirit has flavour, and it makes up about a fifth of the wine. Sherry takes a small dose of neutral spirit."
- id: port-q16
  level: L3
  topic: fortified
  stem: "A Port maker adds the spirit later than usual, aiming for the same final strength. What is the result?"
  answer: "A drier wine"
  distractors: ["A sweeter wine", "A paler wine", "A less tannic wine"]
  explanation: "More sugar has fermented by the time the yeast is killed. Earlier fortification gives the sweeter wine."
- id: port-q17
  level: L3
  topic: fortified
  stem: "Which equipment uses carbon dioxide from fermentation to spray juice over the cap?"
  answer: "An autovinifier"
  distractors: ["A robotic lagar", "A piston plunger", "A basket press"]
  explanation: "Gas pressure drives the autovinifier without electricity. Robotic lagares and plungers work the cap mechanically."
- id: port-q18
  level: L3
  topic: fortified
  stem: "A brown, nutty Port is labelled 2005 and was bottled in 2024. What is it?"
  answer: "Colheita"
  distractors: ["Vintage", "Late Bottled Vintage", "Crusted"]
  explanation: "A single harvest with long ageing in wood is a Colheita. Vintage Port would have been bottled within three years."
- id: port-q19
  level: L3
  topic: fortified
  stem: "What does \"20 years old\" mean on a Tawny Port?"
  answer: "The blend has the character of that age"
  distractors: ["The youngest wine in it is of that age", "It has spent that long in the bottle", "It comes from one harvest of that age"]
  explanation: "A panel judges whether the blend tastes as it should for the category. The figure is not a minimum."
- id: port-q20
  level: L3
  topic: fortified
  stem: "A restaurant wants a single-year Port to pour by the glass without decanting. Which fits?"
  answer: "Filtered LBV"
  distractors: ["Unfiltered LBV", "Single Quinta Vintage", "Crusted Port"]
  explanation: "Filtered LBV has no sediment and is ready to drink. Unfiltered LBV and Single Quinta wines both throw a deposit."
- id: port-q21
  level: L3
  topic: fortified
  stem: "A year is good, but a large house decides against a full declaration. What is it likely to make from its best estate?"
  answer: "Single Quinta Vintage Port"
  distractors: ["Reserve Tawny Port", "Crusted Port", "Rosé Port"]
  explanation: "The estate's wine is bottled like Vintage Port under the quinta's name. Crusted Port blends several years."
- id: port-q22
  level: L3
  topic: fortified
  stem: "How does an inexpensive Tawny Port get its pale colour?"
  answer: "From light extraction or fining"
  distractors: ["From a decade of ageing in small casks", "From a layer of flor", "From heating in steel tanks"]
  explanation: "Basic Tawny is usually no older than Ruby. Long cask ageing is kept for the costlier categories."
- id: port-q23
  level: L3
  topic: fortified
  stem: "What is likely if Port is matured in an uninsulated lodge in the Douro instead of in Gaia?"
  answer: "Faster ageing and more evaporation"
  distractors: ["Slower ageing and less evaporation", "Growth of flor on the surface", "A second fermentation in the summer"]
  explanation: "The valley's summer heat speeds development and can give a baked taste. Port is too strong for flor or further fermentation."
- id: port-q24
  level: L3
  topic: fortified
  stem: "Which Port is blended from several years and throws a sediment in bottle?"
  answer: "Crusted"
  distractors: ["Colheita", "Reserve Tawny", "Single Quinta Vintage"]
  explanation: "Crusted Port is a blend bottled unfiltered. Single Quinta Vintage also throws a sediment, but is from one year."
- id: port-q25
  level: L3
  topic: fortified
  stem: "Which Port grape is valued above all for keeping its acidity?"
  answer: "Tinto Cão"
  distractors: ["Tinta Barroca", "Tinta Roriz", "Touriga Franca"]
  explanation: "Tinto Cão brings freshness to a blend. Tinta Barroca is known for early ripening and high sugar."
- id: port-q26
  level: L3
  topic: fortified
  stem: "Which open bottle will stay in good condition the longest?"
  answer: "A 20-year-old Tawny"
  distractors: ["A 40-year-old Vintage", "A mature Crusted", "An unfiltered LBV"]
  explanation: "Tawny has matured in contact with air and keeps for weeks. Old Vintage Port fades within a day or two."
- id: port-q27
  level: L3
  topic: fortified
  stem: "What limits the use of vinha ao alto in the Douro?"
  answer: "It is impractical on the steepest slopes"
  distractors: ["It needs costly stone walls", "It may be used only for white grapes", "It cannot be planted on schist"]
  explanation: "Rows that run up the hill can be worked only where the gradient is moderate. Stone walls belong to socalcos."
- id: port-q28
  level: L3
  topic: fortified
  stem: "A Port blended from several harvests has spent about seven years in pipes. Which category fits it?"
  answer: "Reserve Tawny"
  distractors: ["Colheita", "Late Bottled Vintage", "Crusted"]
  explanation: "Reserve Tawny is a blend with at least six years in wood. A Colheita could be the same age, but must come from a single harvest."
- id: port-q29
  level: L3
  topic: fortified
  stem: "An estate cannot find enough treaders but wants the same quality for its Vintage Port. What should it install?"
  answer: "Robotic lagares"
  distractors: ["A continuous screw press", "Pneumatic presses", "Carbonic maceration vats"]
  explanation: "Silicone pads imitate feet, extracting thoroughly without breaking seeds. A screw press would crush the seeds and release bitterness."
- id: port-q30
  level: DIP
  topic: fortified
  stem: "Two Douro vineyards are the same size, but one is graded A and the other D. What follows?"
  answer: "The first may make more Port"
  distractors: ["The first alone may make Vintage Port", "The second must be picked later", "The second may not make dry wine"]
  explanation: "The grade sets the share of the benefício for each hectare. Vintage status depends on the wine's approval, not on the grade."
- id: port-q31
  level: DIP
  topic: fortified
  stem: "A shipper holds 900,000 litres of Port. About how much may it sell in a year under the lei do terço?"
  answer: "300,000 litres"
  distractors: ["100,000 litres", "450,000 litres", "600,000 litres"]
  explanation: "The rule limits sales to about a third of stock. Two-thirds is the share that must be kept."
- id: port-q32
  level: DIP
  topic: fortified
  stem: "Why are Port shippers concentrating on aged Tawny and other special categories?"
  answer: "They earn more as sales of basic Port fall"
  distractors: ["They are exempt from the benefício", "They can be sold sooner after harvest", "They need no approval from the IVDP"]
  explanation: "These wines provide a much larger share of value than of volume. They take longer to make, not less time."
