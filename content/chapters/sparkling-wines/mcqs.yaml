- id: sparkling-wines-q01
  level: L2
  topic: sparkling
  stem: "Which black grape joins Pinot Noir and Chardonnay in most Champagne?"
  answer: "Meunier"
  distractors: ["Gamay", "Merlot", "Cabernet Franc"]
  explanation: "Meunier is the third of Champagne's main grapes. Gamay belongs to Beaujolais."
- id: sparkling-wines-q02
  level: L2
  topic: sparkling
  stem: "A guest wants a sweet, low-alcohol sparkling wine with a fruit dessert. Which fits best?"
  answer: "Asti"
  distractors: ["Brut Cava", "Brut Champagne", "Prosecco"]
  explanation: "Asti is sweet, grapey and low in alcohol. Prosecco is fruity, but is only dry or off-dry."
- id: sparkling-wines-q03
  level: L2
  topic: sparkling
  stem: "Which sparkling wine is made from Glera?"
  answer: "Prosecco"
  distractors: ["Cava", "Asti", "Cap Classique"]
  explanation: "Glera is the grape of Prosecco. Asti is also Italian, but is made from Moscato."
- id: sparkling-wines-q04
  level: L2
  topic: sparkling
  stem: "A customer wants a Spanish wine made in the same way as Champagne. What should you offer?"
  answer: "Cava"
  distractors: ["Crémant", "Prosecco", "Cap Classique"]
  explanation: "Cava is Spain's traditional-method wine. Crémant uses the same method but is French."
- id: sparkling-wines-q05
  level: L2
  topic: sparkling
  stem: "What does non-vintage mean for a Champagne?"
  answer: "It is usually a blend of several harvests"
  distractors: ["It comes from a single poor harvest", "It has not been aged on its lees", "It had its second fermentation in a tank"]
  explanation: "Blending years keeps the house style steady. It must still be made by the traditional method and aged on its lees."
- id: sparkling-wines-q06
  level: L2
  topic: sparkling
  stem: "Which note best fits a Brut Champagne?"
  answer: "High acidity, green apple and biscuit"
  distractors: ["Low acidity, fresh grape and orange blossom", "Medium acidity, melon and pear", "Low acidity, vanilla and pineapple"]
  explanation: "A cool climate gives acidity and apple, and the lees give biscuit. Melon and pear without biscuit suggest Prosecco."
- id: sparkling-wines-q07
  level: L2
  topic: sparkling
  stem: "From which country does Cap Classique come?"
  answer: "South Africa"
  distractors: ["France", "New Zealand", "The United States"]
  explanation: "Cap Classique is South Africa's traditional-method wine, despite its French name. France uses the name Crémant."
- id: sparkling-wines-q08
  level: L2
  topic: sparkling
  stem: "What can you tell from the word Crémant on a French label?"
  answer: "It was made by the traditional method"
  distractors: ["It was made sparkling in a large tank", "It is a sweet style of Champagne", "It was made only from white grape varieties"]
  explanation: "Crémant is traditional-method wine from regions other than Champagne. The word does not indicate sweetness."
- id: sparkling-wines-q09
  level: L2
  topic: sparkling
  stem: "Which wine is likely to have the strongest flavours of toast and biscuit?"
  answer: "Vintage Champagne"
  distractors: ["Non-vintage Cava", "Prosecco DOC", "Asti DOCG"]
  explanation: "Vintage Champagne has the longest time on its lees. Most Cava has only a light note of bread."
- id: sparkling-wines-q10
  level: L2
  topic: sparkling
  stem: "Which region is the home of Asti?"
  answer: "Piedmont"
  distractors: ["Veneto", "Lombardy", "Tuscany"]
  explanation: "Asti comes from Piedmont, in north-west Italy. The Veneto, in the north-east, makes Prosecco."
- id: sparkling-wines-q11
  level: L2
  topic: sparkling
  stem: "An Australian producer wants to rival Champagne. Which plan is best?"
  answer: "Chardonnay and Pinot Noir from a cool region"
  distractors: ["Chardonnay and Pinot Noir from a hot region", "Muscat and Glera from a cool region", "Shiraz and Semillon from a hot region"]
  explanation: "Champagne's grapes need a cool site to keep high acidity. In a hot region they would give too much sugar and too little acid."
- id: sparkling-wines-q12
  level: L2
  topic: sparkling
  stem: "A customer finds Champagne too yeasty and wants something light, fruity and fairly dry. Which fits?"
  answer: "Prosecco"
  distractors: ["Asti", "Cap Classique", "Vintage Cava"]
  explanation: "Tank-made Prosecco has fruit without bready notes. Asti is fruity too, but sweet."
- id: sparkling-wines-q13
  level: L3
  topic: sparkling
  stem: "A Champagne house needs more Chardonnay. In which of these districts is it the main grape?"
  answer: "Côte de Sézanne"
  distractors: ["Côte des Bar", "Vallée de la Marne", "Montagne de Reims"]
  explanation: "Chardonnay dominates the Côte de Sézanne, as it does the Côte des Blancs. The Côte des Bar is planted mainly with Pinot Noir."
- id: sparkling-wines-q14
  level: L3
  topic: sparkling
  stem: "A Champagne grower has a plot prone to spring frost. Which grape is the safest choice?"
  answer: "Meunier"
  distractors: ["Chardonnay", "Pinot Noir", "Pinot Blanc"]
  explanation: "Meunier buds late, so its shoots are less often caught. Chardonnay buds early and is most at risk."
- id: sparkling-wines-q15
  level: L3
  topic: sparkling
  stem: "What does Grand Cru on a Champagne label tell you?"
  answer: "All the grapes came from top-ranked villages"
  distractors: ["All the grapes came from one classified vineyard", "The wine was aged for at least five years", "The producer is a top-ranked house"]
  explanation: "Champagne ranks whole villages. Classifying single vineyards is the practice in Burgundy."
- id: sparkling-wines-q16
  level: L3
  topic: sparkling
  stem: "What is the minimum total ageing for non-vintage Champagne after bottling?"
  answer: "15 months"
  distractors: ["9 months", "12 months", "36 months"]
  explanation: "The total is 15 months, of which 12 must be on the lees. Vintage wine needs 36."
- id: sparkling-wines-q17
  level: L3
  topic: sparkling
  stem: "In the pressing of Champagne grapes, what is the cuvée?"
  answer: "The first and purest juice"
  distractors: ["The last and most tannic juice", "The juice kept for the dosage", "The juice of black grapes"]
  explanation: "The cuvée is the first 2,050 litres from 4,000 kg. The coarser juice that follows is the taille."
- id: sparkling-wines-q18
  level: L3
  topic: sparkling
  stem: "A diner wants a full-bodied white Champagne with red-fruit notes. Which term should guide you?"
  answer: "Blanc de Noirs"
  distractors: ["Blanc de Blancs", "Brut Nature", "Premier Cru"]
  explanation: "Black grapes give body and red fruit. Blanc de Blancs is lighter and more citrusy."
- id: sparkling-wines-q19
  level: L3
  topic: sparkling
  stem: "How is most rosé Champagne given its colour?"
  answer: "By blending in still red wine"
  distractors: ["By long ageing on the lees", "By maturing it in red wine casks", "By pressing the grapes harder"]
  explanation: "Champagne permits the blending of red and white wine. Harder pressing is ruled out by the limit on juice."
- id: sparkling-wines-q20
  level: L3
  topic: sparkling
  stem: "Which grape gives body and acidity to a traditional Cava blend?"
  answer: "Xarel·lo"
  distractors: ["Parellada", "Albariño", "Airén"]
  explanation: "Xarel·lo provides the structure. Parellada, its partner, is light and floral."
- id: sparkling-wines-q21
  level: L3
  topic: sparkling
  stem: "A Cava has spent 20 months on its lees. Which is the highest ageing term that this allows?"
  answer: "Reserva"
  distractors: ["Gran Reserva", "Paraje Calificado", "Cava de Guarda"]
  explanation: "Reserva needs 18 months. Gran Reserva needs 30, so the wine falls well short of it."
- id: sparkling-wines-q22
  level: L3
  topic: sparkling
  stem: "Which origin indicates Prosecco from steep hills with lower yields?"
  answer: "Conegliano Valdobbiadene DOCG"
  distractors: ["Franciacorta DOCG", "Prosecco DOC", "Trento DOC"]
  explanation: "The DOCG covers the hills between its two towns. Franciacorta and Trento make traditional-method wines from other grapes."
- id: sparkling-wines-q23
  level: L3
  topic: sparkling
  stem: "An inexpensive bottle made in Germany is labelled simply Sekt. What is it most likely to be?"
  answer: "Imported base wine, refermented in tank"
  distractors: ["German Riesling, refermented in bottle", "Imported base wine, refermented in bottle", "German Pinot Noir, injected with gas"]
  explanation: "Most Sekt is tank-made from wine bought elsewhere in Europe. German grapes are guaranteed by the words Deutscher Sekt."
- id: sparkling-wines-q24
  level: L3
  topic: sparkling
  stem: "Which pairing of sparkling wine and main grape is correct?"
  answer: "Crémant de Loire and Chenin Blanc"
  distractors: ["Crémant d'Alsace and Muscat", "Saumur and Sauvignon Blanc", "Franciacorta and Glera"]
  explanation: "Chenin Blanc is the basis of Loire sparkling wines, Saumur included. Crémant d'Alsace relies on Pinot Blanc."
- id: sparkling-wines-q25
  level: L3
  topic: sparkling
  stem: "How does Moscato d'Asti differ from Asti?"
  answer: "It is sweeter and less fizzy"
  distractors: ["It is drier and more alcoholic", "It is aged on its lees in bottle", "It is made from a black grape"]
  explanation: "Its fermentation is stopped earlier, leaving more sugar and less gas. Both are made in tank from the same grape."
- id: sparkling-wines-q26
  level: L3
  topic: sparkling
  stem: "Which Italian wine is the closest to Champagne in grapes and method?"
  answer: "Franciacorta"
  distractors: ["Cartizze", "Lambrusco", "Moscato d'Asti"]
  explanation: "Franciacorta is traditional-method wine based on Chardonnay and Pinot Noir. Cartizze is prestigious, but is a Prosecco."
- id: sparkling-wines-q27
  level: L3
  topic: sparkling
  stem: "What is unusual about the Cava DO?"
  answer: "It covers several separate parts of Spain"
  distractors: ["It forbids all grapes of French origin", "It allows a choice of tank or bottle", "It is limited to one Catalan town"]
  explanation: "Most Cava is from Penedès, but other areas may use the name. Chardonnay and Pinot Noir are permitted."
- id: sparkling-wines-q28
  level: L3
  topic: sparkling
  stem: "A Champagne house wants a Californian estate for high-acid base wine. Which area fits?"
  answer: "Anderson Valley"
  distractors: ["Alexander Valley", "Paso Robles", "Lodi"]
  explanation: "Fog keeps Anderson Valley cool. Alexander Valley is warm enough for Cabernet Sauvignon."
- id: sparkling-wines-q29
  level: L3
  topic: sparkling
  stem: "What is the main difficulty for growers of sparkling wine grapes in England?"
  answer: "Yields are low and vary widely"
  distractors: ["Acidity falls too quickly", "Sugar levels climb too high", "Summers are too dry for vines"]
  explanation: "Frost and rain make crops erratic. The climate is so cool that acidity is very high."
- id: sparkling-wines-q30
  level: DIP
  topic: sparkling
  stem: "What do the letters NM on a Champagne label identify?"
  answer: "A house that may buy in grapes"
  distractors: ["A grower using only its own grapes", "A co-operative selling its own brand", "A blend made without any dosage"]
  explanation: "NM marks a merchant house. A grower that makes wine from its own fruit is RM."
- id: sparkling-wines-q31
  level: DIP
  topic: sparkling
  stem: "Demand for Champagne falls and stocks are high. What is the Comité Champagne most likely to do?"
  answer: "Lower the saleable yield of the next harvest"
  distractors: ["Release more wine from the reserve", "Shorten the minimum ageing period", "Fix a minimum price in the shops"]
  explanation: "A lower yield brings supply back towards demand. Releasing the reserve is the answer to a short harvest."
- id: sparkling-wines-q32
  level: DIP
  topic: sparkling
  stem: "Why did the founders of Corpinnat stop labelling their wines as Cava?"
  answer: "The name had a low-price image"
  distractors: ["They wished to use the tank method", "The DO had banned native grapes", "Their vineyards lay outside Catalonia"]
  explanation: "Price competition had made it hard to sell fine wine as Cava. They are Catalan estates that still use the traditional method."
