- id: faults-q01
  level: L2
  topic: service
  stem: "A wine smells of damp cardboard and has very little fruit. What is wrong with it?"
  answer: "Cork taint"
  distractors: ["Oxidation", "Heat damage", "Tartrate crystals"]
  explanation: "A musty smell with muted fruit is the mark of TCA. Oxidation also removes fruit, but smells of bruised apple or caramel."
- id: faults-q02
  level: L2
  topic: service
  stem: "A one-year-old Pinot Grigio is deep gold and smells of caramel. What is the most likely cause?"
  answer: "Its closure has let in air"
  distractors: ["Its cork contained TCA", "It was chilled for too long", "It has thrown a sediment"]
  explanation: "Early browning and caramel aromas mean oxidation. TCA makes a wine musty without changing its colour."
- id: faults-q03
  level: L2
  topic: service
  stem: "A bottle left in a car in summer has a raised cork. How is the wine likely to taste?"
  answer: "Stewed"
  distractors: ["Musty", "Fizzy", "Unusually sweet"]
  explanation: "Heat expands the wine and cooks its fruit. Mustiness comes from cork taint, which heat does not cause."
- id: faults-q04
  level: L2
  topic: service
  stem: "A guest finds clear crystals at the bottom of a glass of white wine. What should you say?"
  answer: "They are natural and harmless"
  distractors: ["They are undissolved sugar", "They show that it is corked", "They show heat damage"]
  explanation: "They are tartrates, formed from grape acid in the cold. They look like sugar, but sugar stays dissolved in wine."
- id: faults-q05
  level: L2
  topic: service
  stem: "A customer's bottle is corked. What is the right response?"
  answer: "Open another bottle"
  distractors: ["Decant it and wait an hour", "Chill it before serving", "Strain it through a filter"]
  explanation: "Cork taint affects single bottles and cannot be removed at the table. Decanting does not drive it off."
- id: faults-q06
  level: L2
  topic: service
  stem: "In which wine are a brown colour and nutty aromas correct?"
  answer: "Oloroso Sherry"
  distractors: ["Young Sauvignon Blanc", "Provence rosé", "Beaujolais"]
  explanation: "Oloroso is exposed to oxygen on purpose. In wines made for fresh fruit the same signs mean a fault."
- id: faults-q07
  level: L2
  topic: service
  stem: "Which of these shows that a wine is faulty?"
  answer: "A smell of mouldy cellar in the glass"
  distractors: ["Mould on the top of the cork", "Crumbs of cork in the glass", "Sediment at the bottom of the bottle"]
  explanation: "A mouldy smell in the wine is cork taint. Mould on the outside of the cork shows only that the cellar was damp."
- id: faults-q08
  level: L2
  topic: service
  stem: "Where does the TCA in a tainted wine usually come from?"
  answer: "The cork"
  distractors: ["The grape skins", "The bottle glass", "The yeast"]
  explanation: "TCA usually comes from natural cork, which is why it is called cork taint. Yeast does not make it."
- id: faults-q09
  level: L2
  topic: service
  stem: "All twelve bottles in a case have sticky necks and taste cooked. What is the likely explanation?"
  answer: "The case was stored somewhere hot"
  distractors: ["All twelve corks contained TCA", "The case was kept in a damp cellar", "The wine was bottled too young"]
  explanation: "Heat affects every bottle stored together and forces wine past the corks. TCA strikes at random and smells musty."
- id: faults-q10
  level: L2
  topic: service
  stem: "A screwcap has been badly dented in transit. Which problem is now most likely?"
  answer: "Oxidation"
  distractors: ["Cork taint", "Heat damage", "Heavy sediment"]
  explanation: "A dent can break the seal and admit air. It cannot introduce TCA, the cause of cork taint."
- id: faults-q11
  level: L2
  topic: service
  stem: "What do cork taint, oxidation and heat damage have in common?"
  answer: "They reduce a wine's fresh fruit"
  distractors: ["They turn a wine brown", "They make a wine unsafe to drink", "They fade when a wine is decanted"]
  explanation: "All three rob a wine of freshness. Cork taint leaves the colour unchanged, and none is cured by air."
- id: faults-q12
  level: L2
  topic: service
  stem: "A sound red is opened, left on a counter for ten days and then tastes flat and stale. Why?"
  answer: "It has been exposed to oxygen for too long"
  distractors: ["It has picked up taint from its cork", "It has lost its tartrates as crystals", "It has had its sediment stirred up"]
  explanation: "An open wine gradually oxidises. Cork taint would have been there when the bottle was first opened."
- id: faults-q13
  level: L3
  topic: service
  stem: "A young Syrah smells of rotten egg when opened, but is clean after decanting. What was the problem?"
  answer: "Reduction"
  distractors: ["Brettanomyces", "Cork taint", "Volatile acidity"]
  explanation: "Hydrogen sulphide disperses with air. Brett can also smell unclean, but airing does not remove it."
- id: faults-q14
  level: L3
  topic: service
  stem: "A barrel-aged red smells of sticking plaster and sweaty horse. What is responsible?"
  answer: "A spoilage yeast"
  distractors: ["Acetic acid bacteria", "A mould in the cork", "Sulphur dioxide"]
  explanation: "These are the smells of Brettanomyces, a yeast. Acetic acid bacteria give vinegar instead."
- id: faults-q15
  level: L3
  topic: service
  stem: "A barrel has been left part-empty for months. Which fault, besides oxidation, is most likely?"
  answer: "Volatile acidity"
  distractors: ["Reduction", "Light strike", "Smoke taint"]
  explanation: "Acetic acid bacteria thrive where wine meets air. Reduction arises in the opposite conditions."
- id: faults-q16
  level: L3
  topic: service
  stem: "A medium-sweet still wine has become cloudy and fizzy in bottle. What would have prevented this?"
  answer: "Sterile filtration"
  distractors: ["Darker bottle glass", "A longer cork", "Chilling out the tartrates"]
  explanation: "Yeast left in the wine has fermented its sugar, and sterile filtration would have removed it. Removing tartrates prevents only crystals."
- id: faults-q17
  level: L3
  topic: service
  stem: "A rosé in clear glass has stood for weeks under bright shop lights and smells of cooked cabbage. What is the fault?"
  answer: "Light strike"
  distractors: ["Mousiness", "Volatile acidity", "Brettanomyces"]
  explanation: "Light creates sulphur compounds in wine, and clear glass gives no protection. Mousiness is an aftertaste and has nothing to do with light."
- id: faults-q18
  level: L3
  topic: service
  stem: "A wine made without sulphur dioxide smells clean, but leaves a stale, cracker-like taste seconds after swallowing. What is this?"
  answer: "Mousiness"
  distractors: ["Light strike", "Cork taint", "Smoke taint"]
  explanation: "Mousy compounds become volatile only once mixed with saliva. Smoke taint also lingers, but tastes of ash."
- id: faults-q19
  level: L3
  topic: service
  stem: "A fermenting tank begins to smell of rotten egg. What is the juice most likely short of?"
  answer: "Nitrogen"
  distractors: ["Sugar", "Tartaric acid", "Tannin"]
  explanation: "Yeast that lacks nitrogen gives off hydrogen sulphide. Running out of sugar simply ends the fermentation."
- id: faults-q20
  level: L3
  topic: service
  stem: "Which fault is unwelcome at any level?"
  answer: "Cork taint"
  distractors: ["Reduction", "Volatile acidity", "Brettanomyces"]
  explanation: "TCA only ever dulls a wine. A trace of reduction, VA or Brett is thought by some to add complexity."
- id: faults-q21
  level: L3
  topic: service
  stem: "A young sweet white has an acrid smell that prickles the nose. What is the likely cause?"
  answer: "A high level of sulphur dioxide"
  distractors: ["A low level of sulphur dioxide", "A growth of Brettanomyces", "A trace of TCA in the cork"]
  explanation: "Sweet whites receive the most sulphur dioxide, which is acrid in excess. Too little would lead to oxidation or refermentation."
- id: faults-q22
  level: L3
  topic: service
  stem: "Which wine is at the greatest risk from Brettanomyces?"
  answer: "A low-acid red matured in old barrels"
  distractors: ["A high-acid white kept in steel tanks", "A sterile-filtered rosé bottled young", "A high-acid red kept in stainless steel"]
  explanation: "Brett favours lower acidity and lives in porous wood. Steel is easy to clean, and high acidity discourages it."
- id: faults-q23
  level: L3
  topic: service
  stem: "A wine seems dull, though not clearly musty. A second bottle is full of fruit. What best explains the first?"
  answer: "Slight cork taint"
  distractors: ["Smoke in the vineyard", "Overcropped vines", "Brett in the winery"]
  explanation: "A difference between bottles points to the closure, and low TCA mutes fruit. Problems in the vineyard would affect both bottles."
- id: faults-q24
  level: L3
  topic: service
  stem: "Which pair of smells indicates volatile acidity?"
  answer: "Vinegar and nail varnish remover"
  distractors: ["Boiled cabbage and drains", "Farmyard and smoked meat", "Damp cardboard and mould"]
  explanation: "Acetic acid smells of vinegar and ethyl acetate of solvent. Cabbage and drains indicate reduction."
- id: faults-q25
  level: L3
  topic: service
  stem: "Wildfire smoke covers a vineyard shortly before harvest. Which wine from it is likely to be worst affected?"
  answer: "A red given long skin contact"
  distractors: ["A rosé pressed straight away", "A white from gently pressed bunches", "A sparkling base from the first juice"]
  explanation: "Smoke compounds lodge in the skins, so extraction increases the taint. Quick, gentle pressing takes less of them."
- id: faults-q26
  level: L3
  topic: service
  stem: "A young, dry white is bright and clean-smelling, with a faint prickle on the tongue. What is the best explanation?"
  answer: "Some carbon dioxide was kept for freshness"
  distractors: ["It has begun to ferment again in bottle", "It has a high level of volatile acidity", "It has been damaged by shop lighting"]
  explanation: "Dissolved gas is often left in light whites. Refermentation would usually make the wine cloudy as well."
- id: faults-q27
  level: L3
  topic: service
  stem: "Which practice helps to prevent reduction?"
  answer: "Racking the wine off its thick lees"
  distractors: ["Excluding air more completely", "Withholding nutrients from the yeast", "Bottling the wine in clear glass"]
  explanation: "Racking removes the lees and admits a little oxygen. Excluding air prevents oxidation, but favours reduction."
- id: faults-q28
  level: L3
  topic: service
  stem: "In which style is a slightly raised level of volatile acidity most expected?"
  answer: "A sweet wine from nobly rotten grapes"
  distractors: ["A light white fermented cool in steel", "A pale rosé bottled soon after harvest", "A tank-method sparkling wine"]
  explanation: "Nobly rotten and dried grapes naturally give more VA. Wines made quickly from healthy grapes, away from air, have little."
- id: faults-q29
  level: L3
  topic: service
  stem: "A producer stops adding sulphur dioxide. Which fault does NOT become more likely?"
  answer: "Smoke taint"
  distractors: ["Oxidation", "Mousiness", "Brettanomyces"]
  explanation: "Smoke taint arises in the vineyard, whatever is added later. Sulphur dioxide guards against oxygen and against the microbes behind mousiness and Brett."
- id: faults-q30
  level: DIP
  topic: service
  stem: "Every bottle of a screwcapped wine has the same musty smell. What is the most likely source?"
  answer: "Contaminated timber or equipment in the winery"
  distractors: ["Too little oxygen passing through the liners", "A shortage of nitrogen during fermentation", "Exposure of the bottles to ultraviolet light"]
  explanation: "TCA or TBA in a cellar can taint a whole batch before bottling. The other three all give sulphurous smells, not mustiness."
- id: faults-q31
  level: DIP
  topic: service
  stem: "Which compound gives an oxidised wine its bruised-apple smell?"
  answer: "Acetaldehyde"
  distractors: ["Ethyl acetate", "4-ethylguaiacol", "Hydrogen sulphide"]
  explanation: "Acetaldehyde forms when ethanol oxidises. Ethyl acetate, part of volatile acidity, smells of solvent."
- id: faults-q32
  level: DIP
  topic: service
  stem: "A wine with an onion-like smell was aerated. It improved, but a residue of the smell does not respond to copper. Why?"
  answer: "Its mercaptans have become disulphides"
  distractors: ["Its hydrogen sulphide has become TCA", "Its ethanol has become acetaldehyde", "Its sulphur dioxide has become molecular"]
  explanation: "Air converts mercaptans to disulphides, which copper does not bind. Acetaldehyde also forms with air, but smells of apple."
