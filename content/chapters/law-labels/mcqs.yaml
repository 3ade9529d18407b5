- id: law-labels-q01
  level: L2
  topic: winemaking
  stem: "What does the year on a wine label record?"
  answer: "When the grapes were picked"
  distractors: ["When the wine was bottled", "When the wine was released for sale", "When the vines were planted"]
  explanation: "The vintage is the year of harvest. Bottling and release may come several years later."
- id: law-labels-q02
  level: L2
  topic: winemaking
  stem: "Which of these label terms marks a PGI wine?"
  answer: "Vino de la Tierra"
  distractors: ["Denominación de Origen", "Qualitätswein", "Appellation d'Origine Contrôlée"]
  explanation: "Vino de la Tierra is Spain's term for PGI. Denominación de Origen is also Spanish, but belongs to the stricter PDO category."
- id: law-labels-q03
  level: L2
  topic: winemaking
  stem: "Which abbreviation marks a wine in the EU's stricter category of origin?"
  answer: "DOC"
  distractors: ["IGT", "IGP", "PGI"]
  explanation: "DOC is a traditional term for PDO. IGT and IGP are national forms of PGI, the looser category."
- id: law-labels-q04
  level: L2
  topic: winemaking
  stem: "A label reads “Merlot–Cabernet Sauvignon”. What can a buyer conclude?"
  answer: "Merlot has the larger share"
  distractors: ["Cabernet Sauvignon has the larger share", "Merlot was picked first", "The grapes fermented together"]
  explanation: "Grapes are listed in descending order of their share. The order says nothing about picking or fermentation."
- id: law-labels-q05
  level: L2
  topic: winemaking
  stem: "Why do many European PDO labels name no grape?"
  answer: "The area's rules already determine the varieties"
  distractors: ["The law forbids naming a grape on any PDO wine", "The wines contain too many grapes to list", "The varieties change with each vintage"]
  explanation: "The place name implies the permitted grapes. Naming the variety is not generally forbidden, and some PDOs do it routinely."
- id: law-labels-q06
  level: L2
  topic: winemaking
  stem: "A European grower plants a variety that the local PDO forbids, but wants a regional name on the label. Which category is likeliest to allow it?"
  answer: "PGI"
  distractors: ["DOCG", "AOC", "DOCa"]
  explanation: "PGI rules admit many more varieties. DOCG, AOC and DOCa are all forms of PDO, with restricted lists of grapes."
- id: law-labels-q07
  level: L2
  topic: winemaking
  stem: "Who owns a co-operative winery?"
  answer: "Its growers"
  distractors: ["A single merchant", "The regional government", "Its retail customers"]
  explanation: "A co-operative belongs to the growers who supply its grapes. A merchant buys from growers but is a separate business."
- id: law-labels-q08
  level: L2
  topic: winemaking
  stem: "What does a geographical indication outside Europe generally guarantee?"
  answer: "Where the grapes grew"
  distractors: ["Which varieties were used", "How long the wine was aged", "How low the yield was"]
  explanation: "Outside Europe a GI normally controls origin alone. Rules on varieties, yields and ageing are typical of European PDOs."
- id: law-labels-q09
  level: L2
  topic: winemaking
  stem: "Which of these label terms usually has no legal definition?"
  answer: "Winemaker's Reserve"
  distractors: ["Prädikatswein", "Vinho Regional", "Landwein"]
  explanation: "The English word Reserve is usually the producer's own choice. The other three are legal categories of origin."
- id: law-labels-q10
  level: L2
  topic: winemaking
  stem: "A bottle is labelled “Late Harvest”. What should a customer expect?"
  answer: "Ripe flavours and probably sweetness"
  distractors: ["Green flavours and probably high acidity", "Strong flavours of new oak", "A blend of several years"]
  explanation: "Grapes left longer on the vine gain sugar and riper flavours. Green flavours and sharp acidity come from picking early."
- id: law-labels-q11
  level: L2
  topic: winemaking
  stem: "Two wines show the same vintage, one from New Zealand and one from France. How do their ages compare?"
  answer: "The French wine is about six months younger"
  distractors: ["The French wine is about six months older", "The French wine is a full year younger", "They are within a few weeks of each other"]
  explanation: "Southern grapes are picked around March and northern ones around September, so the French wine was made later in the same year."
- id: law-labels-q12
  level: L2
  topic: winemaking
  stem: "A customer wants wine made by the business that grew the grapes. Which kind of producer fits?"
  answer: "An estate"
  distractors: ["A négociant", "An importer", "A contract bottler"]
  explanation: "An estate makes wine from its own vineyards. A négociant buys grapes or wine from others."
- id: law-labels-q13
  level: L3
  topic: winemaking
  stem: "An EU wine is 88% Syrah and 12% Grenache. If its regional rules allow, which varietal statement is legal?"
  answer: "Syrah, with no mention of Grenache"
  distractors: ["Grenache, with no mention of Syrah", "Grenache–Syrah, in that order", "Neither grape may be named"]
  explanation: "One variety may be named alone if it makes up at least 85%. If both are named, Syrah must come first as the larger share."
- id: law-labels-q14
  level: L3
  topic: winemaking
  stem: "Under the rules that apply across the EU, which item may be left off a wine label?"
  answer: "The vintage"
  distractors: ["The alcoholic strength", "The volume", "The country of origin"]
  explanation: "EU law does not require a vintage, although some appellations do. Strength, volume and origin are compulsory."
- id: law-labels-q15
  level: L3
  topic: winemaking
  stem: "An appellation permits 45 hL/ha. How much wine may a two-hectare plot produce?"
  answer: "9,000 litres"
  distractors: ["900 litres", "4,500 litres", "90,000 litres"]
  explanation: "A hectolitre is 100 litres, so each hectare may give 4,500 litres, and two may give twice that."
- id: law-labels-q16
  level: L3
  topic: winemaking
  stem: "Equal amounts of wine from two village appellations in one region are blended. Which name can the blend normally carry?"
  answer: "That of the region"
  distractors: ["That of the better-known village", "Those of both villages", "That of the village where it is bottled"]
  explanation: "The blend must take the name of an area that contains all its grapes. Neither village does, wherever the wine is bottled."
- id: law-labels-q17
  level: L3
  topic: winemaking
  stem: "A wine made with no added sulphur dioxide is labelled “contains sulphites”. Why?"
  answer: "Yeast produced enough to pass the threshold"
  distractors: ["Every wine must say so, whatever it holds", "The cork releases sulphites with time", "Egg-white fining leaves them behind"]
  explanation: "Fermentation can produce more than 10 mg/L by itself. A wine below that level needs no warning."
- id: law-labels-q18
  level: L3
  topic: winemaking
  stem: "Which of these still wines may be labelled dry in the EU?"
  answer: "8 g/L sugar, 7 g/L acid"
  distractors: ["8 g/L sugar, 4.5 g/L acid", "11 g/L sugar, 10 g/L acid", "7 g/L sugar, 4 g/L acid"]
  explanation: "Up to 9 g/L of sugar is allowed when acidity is no more than 2 g/L below it. At 11 g/L the wine is over the limit, however acidic."
- id: law-labels-q19
  level: L3
  topic: winemaking
  stem: "How many British units are in a 250 mL glass of wine at 14% abv?"
  answer: "3.5"
  distractors: ["1.4", "2.5", "5.6"]
  explanation: "Multiply litres by strength: 0.25 × 14 is 3.5. The same glass would hold 2.5 units only if the wine were 10% abv."
- id: law-labels-q20
  level: L3
  topic: winemaking
  stem: "What is the purpose, in terms of style, of an appellation's yield limit?"
  answer: "To prevent dilute wine"
  distractors: ["To keep alcohol levels low", "To ensure maturity on release", "To preserve high acidity"]
  explanation: "Very heavy crops ripen poorly and taste thin. Maturity on release is the aim of minimum ageing rules."
- id: law-labels-q21
  level: L3
  topic: winemaking
  stem: "What is true of a wine certified organic in the EU?"
  answer: "It may contain added sulphites, under lower limits"
  distractors: ["Its vines have not been sprayed", "It was made with ambient yeast", "It must also meet biodynamic rules"]
  explanation: "EU organic rules reduce the sulphite limits without banning additions. The vines may still be sprayed with copper and sulphur."
- id: law-labels-q22
  level: L3
  topic: winemaking
  stem: "Fragments of glass are found in one day's bottling. Which item on the package allows a targeted recall?"
  answer: "The lot number"
  distractors: ["The vintage", "The appellation", "The importer's name"]
  explanation: "The lot number identifies a particular batch. The vintage would cover many bottlings that were not affected."
- id: law-labels-q23
  level: L3
  topic: winemaking
  stem: "An EU producer puts a wine's nutritional details behind a QR code. Which must still be printed on the package?"
  answer: "Energy"
  distractors: ["Sugars", "Carbohydrate", "Protein"]
  explanation: "The energy value must appear on the package, as must allergens. The rest of the nutrition table, including sugars, may be online."
- id: law-labels-q24
  level: L3
  topic: winemaking
  stem: "A European wine takes 90% of its grapes from a named area and 10% from elsewhere in the country. Which use of that area's name do the origin rules allow?"
  answer: "As a PGI but not as a PDO"
  distractors: ["As a PDO but not as a PGI", "As either a PDO or a PGI", "As neither a PDO nor a PGI"]
  explanation: "A PGI needs at least 85% of its grapes from the area. A PDO needs all of them."
- id: law-labels-q25
  level: L3
  topic: winemaking
  stem: "An EU winery freshens last year's white with 20% of the new harvest. What follows for the label?"
  answer: "It can no longer state a single vintage"
  distractors: ["It must state the newer vintage", "It may keep the older vintage", "It can no longer name a grape"]
  explanation: "A stated vintage must supply at least 85% of the wine, and the older year now supplies only 80%. The right to name the grape is unaffected."
- id: law-labels-q26
  level: L3
  topic: winemaking
  stem: "Which claim on a wine label is controlled by law and needs an approved certifier?"
  answer: "Organic"
  distractors: ["Natural", "Artisan", "Low-intervention"]
  explanation: "Organic status requires inspection and a conversion period. Natural wine has no internationally agreed legal definition."
- id: law-labels-q27
  level: L3
  topic: winemaking
  stem: "A young still wine sold in the EU is labelled 13.5% abv. Which true strength would be within the permitted tolerance?"
  answer: "13.9%"
  distractors: ["12.8%", "14.2%", "14.5%"]
  explanation: "The true figure may lie within 0.5% abv of the label, here from 13% to 14%. At 14.2% the label would have to change."
- id: law-labels-q28
  level: L3
  topic: winemaking
  stem: "An estate sells its single-vineyard wine under the regional name after a poor summer. What is this called?"
  answer: "Declassification"
  distractors: ["Delimitation", "Reclassification as PGI", "Conversion"]
  explanation: "Using a wider name than the wine is entitled to is declassification. The regional name can still be a PDO, so no move to PGI is implied."
- id: law-labels-q29
  level: L3
  topic: winemaking
  stem: "A European PDO wine is shipped for sale in Canada. Whose rules apply?"
  answer: "Its origin's for production and Canada's for labelling"
  distractors: ["Canada's for production and its origin's for labelling", "Its origin's alone, for both purposes", "Canada's alone, for both purposes"]
  explanation: "The wine must meet its PDO's specification to bear the name, and the label must satisfy the market where it is sold. Neither set of rules replaces the other."
- id: law-labels-q30
  level: L3
  topic: winemaking
  stem: "Which fining agent can oblige a producer to add an allergen statement?"
  answer: "Milk protein"
  distractors: ["Bentonite", "Activated charcoal", "Pea protein"]
  explanation: "Milk and egg must be declared if detectable traces remain. Bentonite is a clay and is not a listed allergen."
- id: law-labels-q31
  level: L3
  topic: winemaking
  stem: "An EU still wine has 30 g/L of residual sugar. Which term may describe it?"
  answer: "Medium sweet"
  distractors: ["Medium dry", "Sweet", "Extra dry"]
  explanation: "Medium sweet runs from the top of medium dry up to 45 g/L. Medium dry stops at 18 g/L even when acidity is high."
- id: law-labels-q32
  level: DIP
  topic: winemaking
  stem: "What can the owner of a wine trade mark do that the users of a geographical indication cannot?"
  answer: "Sell the name to a producer elsewhere"
  distractors: ["Take legal action against imitators abroad", "Print the name on wine for export", "Use the name for several different wines"]
  explanation: "A trade mark is private, movable property, while a GI is tied to its area. Both can be defended against imitation."
- id: law-labels-q33
  level: DIP
  topic: winemaking
  stem: "Demand doubles for a small, fully planted appellation. What is the likeliest long-term result?"
  answer: "Land prices rise"
  distractors: ["Output doubles to match", "Grape prices fall", "The boundary widens automatically"]
  explanation: "The boundary and yield limit cap supply, so the extra demand goes into prices. Boundaries change only through a slow and contested procedure."
- id: law-labels-q34
  level: DIP
  topic: winemaking
  stem: "Why can some European wine names still be used legally by producers in certain other WTO countries?"
  answer: "Generic and long-established uses are exempt"
  distractors: ["Adding the word “style” makes any use lawful", "Protection lapses after fifty years", "The rules cover only bottled wine"]
  explanation: "TRIPS makes exceptions for generic names and prior use. It expressly extends protection to uses qualified by “style” or “type”."
