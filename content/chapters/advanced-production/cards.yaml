- id: advanced-production-c01
  level: DIP
  front: "Between which pH values do most wines lie?"
  back: "3 and 4"
- id: advanced-production-c02
  level: DIP
  front: "Which measure of acid corresponds best to sourness?"
  back: "Titratable acidity"
- id: advanced-production-c03
  level: DIP
  front: "How does potassium change a must?"
  back: "It neutralises some acid and raises the pH"
- id: advanced-production-c04
  level: DIP
  front: "Why is citric acid not used to acidify must?"
  back: "Bacteria can turn it into acetic acid"
- id: advanced-production-c05
  level: DIP
  front: "How does a low pH affect red wine's colour?"
  back: "It keeps the pigments bright"
- id: advanced-production-c06
  level: DIP
  front: "Why must ripeness samples be taken from both sides of a vine row?"
  back: "Exposed berries are riper than the average"
- id: advanced-production-c07
  level: DIP
  front: "When is water withheld in regulated deficit irrigation?"
  back: "Between fruit set and véraison"
- id: advanced-production-c08
  level: DIP
  front: "How is partial rootzone drying carried out?"
  back: "Each side of the vine is watered in turn"
- id: advanced-production-c09
  level: DIP
  front: "Which hormone signals a vine to narrow its stomata?"
  back: "Abscisic acid"
- id: advanced-production-c10
  level: DIP
  front: "What builds up in irrigated soil that lacks drainage?"
  back: "Salt"
- id: advanced-production-c11
  level: DIP
  front: "How does precision viticulture improve a harvest?"
  back: "It maps variation, so zones can be managed and picked separately"
- id: advanced-production-c12
  level: DIP
  front: "What is bound sulphur dioxide?"
  back: "The part combined with other compounds, which gives little protection"
- id: advanced-production-c13
  level: DIP
  front: "Which form of sulphur dioxide acts against microbes?"
  back: "The molecular form"
- id: advanced-production-c14
  level: DIP
  front: "What is the EU limit for total sulphur dioxide in dry red wine?"
  back: "150 mg/L"
- id: advanced-production-c15
  level: DIP
  front: "What is the most total sulphur dioxide that an EU dry white may hold?"
  back: "200 mg/L"
- id: advanced-production-c16
  level: DIP
  front: "Why do red wines need less sulphur dioxide against oxidation than whites?"
  back: "Their tannins are antioxidants"
- id: advanced-production-c17
  level: DIP
  front: "Why does Saccharomyces cerevisiae come to dominate a fermentation?"
  back: "It tolerates alcohol and sulphur dioxide better than other yeasts"
- id: advanced-production-c18
  level: DIP
  front: "How does the yeast Lachancea thermotolerans freshen a wine?"
  back: "It makes lactic acid from sugar"
- id: advanced-production-c19
  level: DIP
  front: "Why is diammonium phosphate added to must?"
  back: "To supply the yeast with nitrogen"
- id: advanced-production-c20
  level: DIP
  front: "What is the risk of adding too much yeast nutrient?"
  back: "The excess feeds spoilage organisms"
- id: advanced-production-c21
  level: DIP
  front: "Why does yeast need a little oxygen early in fermentation?"
  back: "To build membranes that withstand alcohol"
- id: advanced-production-c22
  level: DIP
  front: "Which metal is used to remove hydrogen sulphide from wine?"
  back: "Copper"
- id: advanced-production-c23
  level: DIP
  front: "What are the three usual causes of a stuck fermentation?"
  back: "Very high sugar, lack of nutrients and extreme temperature"
- id: advanced-production-c24
  level: DIP
  front: "How is a stuck fermentation restarted?"
  back: "With a tolerant yeast, accustomed to the wine in stages"
- id: advanced-production-c25
  level: DIP
  front: "Which species of bacterium chiefly performs malolactic conversion?"
  back: "Oenococcus oeni"
- id: advanced-production-c26
  level: DIP
  front: "What is co-inoculation?"
  back: "Adding malolactic bacteria alongside the yeast"
- id: advanced-production-c27
  level: DIP
  front: "How does a red wine's colour become stable?"
  back: "Anthocyanins join with tannins to form polymeric pigments"
- id: advanced-production-c28
  level: DIP
  front: "What is micro-oxygenation?"
  back: "Feeding tiny, measured doses of oxygen into wine in tank"
- id: advanced-production-c29
  level: DIP
  front: "What is délestage?"
  back: "Draining a red ferment and returning the liquid over the cap"
- id: advanced-production-c30
  level: DIP
  front: "How does flash détente break open grape skins?"
  back: "Heated fruit is suddenly put under vacuum"
- id: advanced-production-c31
  level: DIP
  front: "What is laccase?"
  back: "An oxidising enzyme produced by grey rot"
- id: advanced-production-c32
  level: DIP
  front: "How does hyperoxidation protect a white wine from later browning?"
  back: "Phenolics oxidise and drop out before fermentation"
- id: advanced-production-c33
  level: DIP
  front: "What makes up total package oxygen?"
  back: "Dissolved oxygen and that in the headspace"
- id: advanced-production-c34
  level: DIP
  front: "What is cryoextraction?"
  back: "Freezing grapes artificially and pressing them cold"
- id: advanced-production-c35
  level: DIP
  front: "How does reverse osmosis separate the parts of a wine?"
  back: "Pressure forces the smallest molecules through a membrane"
- id: advanced-production-c36
  level: DIP
  front: "What does a spinning cone remove from wine first?"
  back: "Its aromas, which are later returned"
- id: advanced-production-c37
  level: DIP
  front: "Why do de-alcoholised wines often contain added sugar?"
  back: "To replace the body lost with the alcohol"
- id: advanced-production-c38
  level: DIP
  front: "Why does a cross-flow filter resist clogging?"
  back: "Wine sweeps along the membrane and keeps it clear"
- id: advanced-production-c39
  level: DIP
  front: "What pore size is used for sterile filtration of wine?"
  back: "0.45 micrometres"
- id: advanced-production-c40
  level: DIP
  front: "Why is sorbic acid added to some sweet wines?"
  back: "To stop yeast from refermenting them"
- id: advanced-production-c41
  level: DIP
  front: "How does the contact process speed tartrate stabilisation?"
  back: "Added seed crystals give tartrates something to grow on"
- id: advanced-production-c42
  level: DIP
  front: "How does electrodialysis prevent tartrate crystals?"
  back: "Membranes remove the ions that would form them"
- id: advanced-production-c43
  level: DIP
  front: "How does cellulose gum keep a white wine free of crystals?"
  back: "It blocks their growth"
- id: advanced-production-c44
  level: DIP
  front: "Why does bentonite attract wine proteins?"
  back: "It is negatively charged, and they are positive"
- id: advanced-production-c45
  level: DIP
  front: "What does PVPP remove from white wine?"
  back: "Small phenolics that cause browning or bitterness"
- id: advanced-production-c46
  level: DIP
  front: "Why is charcoal a fining agent of last resort?"
  back: "It strips colour and aroma indiscriminately"
- id: advanced-production-c47
  level: DIP
  front: "How does quality assurance differ from quality control?"
  back: "It designs faults out of the process, instead of testing the product"
- id: advanced-production-c48
  level: DIP
  front: "What does HACCP stand for?"
  back: "Hazard analysis and critical control points"
- id: advanced-production-c49
  level: DIP
  front: "Which three conditions hinder malolactic bacteria, apart from sulphur dioxide?"
  back: "Cold, very low pH and high alcohol"
- id: advanced-production-c50
  level: DIP
  front: "What is the main commercial drawback of deficit irrigation?"
  back: "A lower yield"
- id: advanced-production-c51
  level: DIP
  front: "What is a rotary fermenter used for?"
  back: "Fast extraction of large volumes of red wine"
- id: advanced-production-c52
  level: DIP
  front: "Why do wineries seek alternatives to cold stabilisation?"
  back: "Long chilling uses a great deal of energy"
