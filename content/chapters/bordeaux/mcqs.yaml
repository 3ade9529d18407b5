- id: bordeaux-q01
  level: L2
  topic: principal-grapes
  stem: "A customer wants a Bordeaux made mainly from Merlot. Which appellation is the safest choice?"
  answer: "Pomerol"
  distractors: ["Pauillac", "Margaux", "Sauternes"]
  explanation: "Pomerol is on the Right Bank, where Merlot leads. Pauillac and Margaux are Left Bank villages led by Cabernet Sauvignon."
- id: bordeaux-q02
  level: L2
  topic: principal-grapes
  stem: "Which soil helps Cabernet Sauvignon to ripen in the Haut-Médoc?"
  answer: "Gravel"
  distractors: ["Clay", "Slate", "Limestone"]
  explanation: "Gravel drains and warms quickly, which a late grape needs. Clay is cooler and is planted with Merlot."
- id: bordeaux-q03
  level: L2
  topic: principal-grapes
  stem: "Which description best fits a young Pauillac?"
  answer: "High tannin, with blackcurrant and cedar"
  distractors: ["Low tannin, with strawberry and banana", "Low acidity, with baked fig and raisin", "Light body, with cherry and mushroom"]
  explanation: "Cabernet Sauvignon gives tannin and blackcurrant, and oak adds cedar. Baked fruit and low acidity belong to a much hotter climate."
- id: bordeaux-q04
  level: L2
  topic: principal-grapes
  stem: "Why do Bordeaux's vintages differ so much from one another?"
  answer: "Atlantic rain is unpredictable"
  distractors: ["Winter cold often kills the vines", "The vineyards lie at high altitude", "The mistral is irregular"]
  explanation: "Rain may fall at any point in a maritime season. The same ocean keeps winters mild, so winter cold is seldom a danger."
- id: bordeaux-q05
  level: L2
  topic: principal-grapes
  stem: "A guest asks for an oaked dry white from Bordeaux. Which should you bring?"
  answer: "Pessac-Léognan"
  distractors: ["Saint-Émilion", "Sauternes", "Haut-Médoc"]
  explanation: "Pessac-Léognan makes barrel-fermented dry whites from Sauvignon Blanc and Sémillon. Sauternes uses the same grapes but is sweet."
- id: bordeaux-q06
  level: L2
  topic: regional-grapes
  stem: "A golden Bordeaux tastes sweet, with apricot, honey and marmalade. What concentrated its grapes?"
  answer: "Noble rot"
  distractors: ["Winter frost", "Drying on mats", "Summer drought"]
  explanation: "This is Sauternes, from grapes shrivelled on the vine by noble rot. Drying on mats gives raisin flavours and is not the method used there."
- id: bordeaux-q07
  level: L2
  topic: principal-grapes
  stem: "Which term shows that a Médoc estate is ranked, though not among the classed growths?"
  answer: "Cru Bourgeois"
  distractors: ["Grand Cru Classé", "Château", "Bordeaux Supérieur"]
  explanation: "Cru Bourgeois is a separate ranking of Médoc estates. Bordeaux Supérieur is an appellation open to the whole region and ranks no estate."
- id: bordeaux-q08
  level: L2
  topic: principal-grapes
  stem: "You buy an inexpensive red labelled simply Bordeaux. What is it most likely to be?"
  answer: "A Merlot blend for early drinking"
  distractors: ["A Cabernet blend for long ageing", "A pure Cabernet matured in new oak", "A Syrah blend for early drinking"]
  explanation: "Basic red Bordeaux is mostly Merlot and is ready young. Cabernet blends for the cellar come from the costlier gravel sites."
- id: bordeaux-q09
  level: L2
  topic: principal-grapes
  stem: "A Margaux estate finds its Cabernet Sauvignon rather austere. What would more Merlot bring to the blend?"
  answer: "Softer texture and plum fruit"
  distractors: ["Firmer tannin and higher acidity", "Paler colour and peppery spice", "Leafier aromas and a lighter body"]
  explanation: "Merlot rounds out Cabernet with supple, plummy fruit. Tannin and acidity are what the Cabernet already supplies."
- id: bordeaux-q10
  level: L2
  topic: principal-grapes
  stem: "Which pair of appellations lies on Bordeaux's Left Bank?"
  answer: "Margaux and Pessac-Léognan"
  distractors: ["Pomerol and Saint-Émilion", "Pauillac and Pomerol", "Margaux and Saint-Émilion"]
  explanation: "Margaux is north of the city and Pessac-Léognan south of it, both on the Left Bank. Pomerol and Saint-Émilion lie beyond the Dordogne."
- id: bordeaux-q11
  level: L2
  topic: principal-grapes
  stem: "A cheap, unoaked white Bordeaux smells of grass and grapefruit. Which grape dominates?"
  answer: "Sauvignon Blanc"
  distractors: ["Chardonnay", "Sémillon", "Chenin Blanc"]
  explanation: "Sauvignon Blanc gives Bordeaux's simple dry whites their grassy freshness. Sémillon is grown there too, but adds body rather than aroma."
- id: bordeaux-q12
  level: L2
  topic: principal-grapes
  stem: "Pessac-Léognan is the finest part of which district?"
  answer: "Graves"
  distractors: ["Haut-Médoc", "Pomerol", "Sauternes"]
  explanation: "It lies within the Graves, south of the city of Bordeaux. The Haut-Médoc is on the same bank but north of the city."
- id: bordeaux-q13
  level: L3
  topic: principal-grapes
  stem: "A Bordeaux grower plants Cabernet Sauvignon on cold, wet clay. What is the likely result in a cool year?"
  answer: "Herbaceous flavours and harsh tannin"
  distractors: ["Jammy flavours and very high alcohol", "Ripe flavours and unusually low acidity", "Concentrated fruit and soft tannin"]
  explanation: "Cold soil delays a variety that is already late, so flavours and tannins stay green. It is earlier-ripening Merlot that gives soft, concentrated wine on clay."
- id: bordeaux-q14
  level: L3
  topic: principal-grapes
  stem: "Heavy rain falls on the Médoc just before picking. Which response best protects quality?"
  answer: "Sorting the fruit"
  distractors: ["Macerating for longer", "Pressing the skins harder", "Using more new barrels"]
  explanation: "Harvest rain brings rot, and sorting removes the affected berries. A longer maceration would only draw more mouldy flavour from them."
- id: bordeaux-q15
  level: L3
  topic: principal-grapes
  stem: "A label reads Saint-Émilion Grand Cru, with no other term. What does that establish?"
  answer: "The wine meets an appellation's rules"
  distractors: ["The estate was ranked in 1855", "The estate holds the district's top rank", "The wine is from a single vineyard"]
  explanation: "Saint-Émilion Grand Cru is an appellation. Ranked estates add the word Classé, and the 1855 list left out the Right Bank."
- id: bordeaux-q16
  level: L3
  topic: principal-grapes
  stem: "Which of these Bordeaux districts has no official classification of its estates?"
  answer: "Pomerol"
  distractors: ["Graves", "Sauternes", "Saint-Émilion"]
  explanation: "Pomerol's prices rest on reputation and scarcity alone. Its neighbour Saint-Émilion has a ranking that is regularly revised."
- id: bordeaux-q17
  level: L3
  topic: principal-grapes
  stem: "Which first growth of 1855 lies outside the Médoc?"
  answer: "Haut-Brion"
  distractors: ["Latour", "Lafite Rothschild", "Margaux"]
  explanation: "Haut-Brion is in Pessac-Léognan. Latour and Lafite are in Pauillac, and Margaux is in the Médoc commune of the same name."
- id: bordeaux-q18
  level: L3
  topic: regional-grapes
  stem: "October in Sauternes stays damp and overcast all day. What is the main danger?"
  answer: "Grey rot"
  distractors: ["A lack of botrytis", "Poor fruit set", "Excess sugar"]
  explanation: "Without dry afternoons, botrytis spoils the grapes instead of concentrating them. Fruit set is harmed by wet weather too, but in early summer."
- id: bordeaux-q19
  level: L3
  topic: regional-grapes
  stem: "What is Sauvignon Blanc's main contribution to Sauternes?"
  answer: "Acidity to balance the sweetness"
  distractors: ["Tannin to help the wine to age", "Body and a waxy texture", "Toast and vanilla flavours"]
  explanation: "Sauvignon Blanc keeps a very sweet wine fresh. Body comes from Sémillon, and toast from the barrel."
- id: bordeaux-q20
  level: L3
  topic: regional-grapes
  stem: "A restaurant wants a cheaper botrytised alternative to Sauternes. Which wine fits?"
  answer: "Monbazillac"
  distractors: ["Jurançon", "Entre-Deux-Mers", "Madiran"]
  explanation: "Monbazillac is made from the same grapes with noble rot. Sweet Jurançon comes from healthy grapes dried on the vine."
- id: bordeaux-q21
  level: L3
  topic: regional-grapes
  stem: "How are grapes concentrated for sweet Jurançon?"
  answer: "They shrivel on the vine"
  distractors: ["They freeze before picking", "They are infected by botrytis", "They are dried in airy lofts"]
  explanation: "Warm autumn winds dry Petit Manseng where it hangs. Its thick skins resist the botrytis on which Sauternes depends."
- id: bordeaux-q22
  level: L3
  topic: regional-grapes
  stem: "A lover of Argentine Malbec wants to try the grape from France. Which appellation should you suggest?"
  answer: "Cahors"
  distractors: ["Madiran", "Pomerol", "Jurançon"]
  explanation: "Cahors is at least 70% Malbec. Madiran is also dark and tannic, but its grape is Tannat."
- id: bordeaux-q23
  level: L3
  topic: regional-grapes
  stem: "Which feature of Tannat most shapes winemaking in Madiran?"
  answer: "Its very high tannin"
  distractors: ["Its pale, unstable colour", "Its lack of acidity", "Its delicate floral aroma"]
  explanation: "Ripe picking, blending and controlled oxygen all aim to soften the tannin. Colour is no concern, since the wine is very dark."
- id: bordeaux-q24
  level: L3
  topic: regional-grapes
  stem: "Why is Petit Verdot traditionally only a small part of a Médoc vineyard?"
  answer: "It ripens very late"
  distractors: ["It gives too little colour", "It gives too little tannin", "It is reserved for rosé"]
  explanation: "It is the last variety to ripen, so it is unreliable in cool years. Colour and tannin are exactly what it provides."
- id: bordeaux-q25
  level: L3
  topic: principal-grapes
  stem: "A customer likes Saint-Émilion but wants to spend less. Which wine is closest in style?"
  answer: "Castillon Côtes de Bordeaux"
  distractors: ["Pomerol", "Bordeaux Clairet", "Madiran"]
  explanation: "Castillon makes Merlot-based reds at modest prices. Pomerol is similar in style but no cheaper, and Clairet is a dark rosé."
- id: bordeaux-q26
  level: L3
  topic: principal-grapes
  stem: "Where do many of Saint-Émilion's most concentrated wines grow?"
  answer: "On the limestone plateau and slopes"
  distractors: ["On the sandy plain beside the Dordogne", "On gravel banks beside the Gironde", "On granite terraces above the town"]
  explanation: "The plateau and its clay-limestone slopes hold most of the leading estates. The sandy plain gives lighter wine, and the Gironde's gravel is in the Médoc."
- id: bordeaux-q27
  level: L3
  topic: principal-grapes
  stem: "A classed growth has a sound but light vat from young vines. Where is it most likely to go?"
  answer: "Into the second wine"
  distractors: ["Into the grand vin", "Into a prestige bottling", "Into a Cru Bourgeois blend"]
  explanation: "A second wine takes lighter lots and keeps the grand vin concentrated. Cru Bourgeois is a status held by other estates, not a grade for spare wine."
- id: bordeaux-q28
  level: L3
  topic: principal-grapes
  stem: "Which famous Haut-Médoc commune lies furthest north and has the most clay?"
  answer: "Saint-Estèphe"
  distractors: ["Saint-Julien", "Pauillac", "Margaux"]
  explanation: "Saint-Estèphe is the northernmost of the four and gives firm wines. Pauillac is its neighbour to the south."
- id: bordeaux-q29
  level: L3
  topic: regional-grapes
  stem: "Which wine is typical of IGP Côtes de Gascogne?"
  answer: "A light, crisp dry white"
  distractors: ["A rich, barrel-fermented white", "A tannic, long-lived red", "A botrytised white"]
  explanation: "Colombard and Ugni Blanc give fresh, inexpensive whites. The tannic red of the same part of France is Madiran."
- id: bordeaux-q30
  level: DIP
  topic: principal-grapes
  stem: "Which circumstance most weakens the case for buying Bordeaux en primeur?"
  answer: "Comparable mature vintages cost less"
  distractors: ["The new crop is unusually small", "Critics rate the barrel samples highly", "Châteaux cut their opening prices"]
  explanation: "Paying early makes little sense if ready wine of equal quality is cheaper. A small crop strengthens the case, since the wine may be hard to find later."
- id: bordeaux-q31
  level: DIP
  topic: principal-grapes
  stem: "What is a classed growth's chief gain from selling through La Place de Bordeaux?"
  answer: "Wide distribution with few sales staff"
  distractors: ["Close contact with its final customers", "Control of retail prices in each market", "The whole of the retail margin"]
  explanation: "Négociants carry the wine to markets worldwide. The cost is distance from the final buyer and a margin shared along the chain."
- id: bordeaux-q32
  level: DIP
  topic: principal-grapes
  stem: "Why have Bordeaux growers been paid to pull out vines?"
  answer: "Demand for basic red has fallen"
  distractors: ["Classed growths need the land", "Phylloxera has overcome their rootstocks", "The appellation's boundary has been redrawn"]
  explanation: "French consumption has declined and competitors produce more cheaply, leaving a surplus. The classed growths are a small and largely separate market."
