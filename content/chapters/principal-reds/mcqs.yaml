- id: principal-reds-q01
  level: L2
  topic: principal-grapes
  stem: "Which structure is typical of Cabernet Sauvignon?"
  answer: "High tannin and high acidity"
  distractors: ["High tannin and low acidity", "Low tannin and high acidity", "Low tannin and low acidity"]
  explanation: "Cabernet Sauvignon is high in both, which helps it to age. Low tannin with high acidity describes Pinot Noir."
- id: principal-reds-q02
  level: L2
  topic: principal-grapes
  stem: "A red wine is pale, with high acidity, light tannin and flavours of raspberry and cherry. Which grape is likeliest?"
  answer: "Pinot Noir"
  distractors: ["Merlot", "Cabernet Sauvignon", "Syrah"]
  explanation: "Thin-skinned Pinot Noir gives pale, fresh, red-fruited wine. Merlot can show red fruit, but is deeper and less acidic."
- id: principal-reds-q03
  level: L2
  topic: principal-grapes
  stem: "A deeply coloured red smells of blackberry, violets and black pepper. Which grape is likeliest?"
  answer: "Syrah"
  distractors: ["Merlot", "Pinot Noir", "Cabernet Sauvignon"]
  explanation: "Black pepper with dark fruit marks Syrah from a moderate climate. Cabernet Sauvignon's pepper note is the green vegetable."
- id: principal-reds-q04
  level: L2
  topic: principal-grapes
  stem: "Why is Merlot added to Cabernet Sauvignon?"
  answer: "To make the wine softer"
  distractors: ["To make the wine more tannic", "To raise the acidity", "To add a flavour of mint"]
  explanation: "Merlot brings flesh and gentler tannins. Tannin, acidity and mint are what Cabernet Sauvignon already has."
- id: principal-reds-q05
  level: L2
  topic: principal-grapes
  stem: "What is Cabernet Sauvignon like when grown in too cool a place?"
  answer: "Harsh in tannin and leafy in flavour"
  distractors: ["Soft in tannin and jammy", "High in alcohol and raisiny", "Low in acidity and floral"]
  explanation: "This late grape fails to ripen its tannins and flavours without enough warmth. Jammy fruit is the result of too much heat."
- id: principal-reds-q06
  level: L2
  topic: principal-grapes
  stem: "Which description fits Shiraz from a warm climate?"
  answer: "Full-bodied, with cooked fruit and liquorice"
  distractors: ["Medium-bodied, with fresh herbs and black pepper", "Light-bodied, with cherry and mushroom", "Medium-bodied, with red plum and leaf"]
  explanation: "Warmth gives Shiraz body, alcohol and very ripe flavours. Herbs and pepper belong to the same grape in a moderate climate."
- id: principal-reds-q07
  level: L2
  topic: principal-grapes
  stem: "Which fruit is most associated with Merlot?"
  answer: "Plum"
  distractors: ["Cranberry", "Blackcurrant", "Sour cherry"]
  explanation: "Merlot tastes of red or black plum, according to ripeness. Blackcurrant is the signature of Cabernet Sauvignon."
- id: principal-reds-q08
  level: L2
  topic: principal-grapes
  stem: "What happens to Pinot Noir in a hot climate?"
  answer: "Its fruit turns jammy"
  distractors: ["It fails to ripen", "Its acidity rises sharply", "It tastes of green pepper"]
  explanation: "Heat cooks Pinot Noir's delicate flavours. It ripens very easily there, which is the problem."
- id: principal-reds-q09
  level: L2
  topic: principal-grapes
  stem: "What allows fine Cabernet Sauvignon to improve for decades?"
  answer: "Tannin, acidity and concentrated fruit"
  distractors: ["Residual sugar and low alcohol", "Thin skins and delicate aromas", "Low acidity and soft tannins"]
  explanation: "Structure preserves the wine while its concentrated fruit develops. Sugar can preserve wine too, but Cabernet Sauvignon is dry."
- id: principal-reds-q10
  level: L2
  topic: principal-grapes
  stem: "Which grape is least often blended when made as a still red wine?"
  answer: "Pinot Noir"
  distractors: ["Merlot", "Cabernet Sauvignon", "Syrah"]
  explanation: "Pinot Noir is nearly always bottled alone. Syrah is often a varietal wine too, but is widely blended with Grenache."
- id: principal-reds-q11
  level: L2
  topic: principal-grapes
  stem: "Which flavour in a Cabernet Sauvignon comes from its maturation rather than from the grape?"
  answer: "Vanilla"
  distractors: ["Black cherry", "Green pepper", "Blackcurrant"]
  explanation: "Vanilla comes from oak. Green pepper may not seem fruity, but it is a flavour of the grape itself."
- id: principal-reds-q12
  level: L2
  topic: principal-grapes
  stem: "What does Syrah contribute to a blend with Grenache?"
  answer: "Colour and tannin"
  distractors: ["Sweetness and red fruit", "Paleness and softness", "Grassy aromas"]
  explanation: "Syrah's thick skins supply colour, tannin and black fruit. Red fruit and softness are what Grenache brings."
- id: principal-reds-q13
  level: L2
  topic: principal-grapes
  stem: "Which flavours suggest a mature Pinot Noir?"
  answer: "Mushroom, game and forest floor"
  distractors: ["Blackcurrant, mint and cedar", "Liquorice and cooked plum", "Honey, toast and petrol"]
  explanation: "Fine Pinot Noir turns earthy and gamey with age. Blackcurrant, mint and cedar point to oaked Cabernet Sauvignon."
- id: principal-reds-q14
  level: L2
  topic: principal-grapes
  stem: "A guest dislikes tannic reds and wants something light and fresh. Which is the best choice?"
  answer: "Oregon Pinot Noir"
  distractors: ["Barossa Shiraz", "Napa Cabernet Sauvignon", "Northern Rhône Syrah"]
  explanation: "Pinot Noir has the least tannin of these grapes, with high acidity. Northern Rhône Syrah is fresh, but much more tannic."
- id: principal-reds-q15
  level: L2
  topic: principal-grapes
  stem: "Which pair of names refers to a single grape variety?"
  answer: "Syrah and Shiraz"
  distractors: ["Syrah and Petite Sirah", "Merlot and Malbec", "Pinot Noir and Pinotage"]
  explanation: "Shiraz is another name for Syrah. Petite Sirah, despite its name, is a different variety."
- id: principal-reds-q16
  level: L2
  topic: principal-grapes
  stem: "How does Napa Valley Cabernet Sauvignon usually compare with that of Bordeaux?"
  answer: "It is fuller and riper"
  distractors: ["It is paler and more acidic", "It is lighter and leafier", "It is lower in alcohol"]
  explanation: "Napa's warmer climate gives more body, riper fruit and softer tannins. Leafy flavours are more usual in cooler Bordeaux."
- id: principal-reds-q17
  level: L2
  topic: principal-grapes
  stem: "A producer leaves Merlot on the vine until it is very ripe. What style will result?"
  answer: "Full-bodied, with blackberry and cooked fruit"
  distractors: ["Medium-bodied, with strawberry and leaf", "Light-bodied, with sharp red cherry", "Full-bodied, with green pepper"]
  explanation: "Late picking gives Merlot more body and darker, cooked fruit. Strawberry and leafy notes come from picking when just ripe."
- id: principal-reds-q18
  level: L2
  topic: principal-grapes
  stem: "Why is good Pinot Noir seldom cheap?"
  answer: "It is hard to grow and needs small crops"
  distractors: ["It must spend many years in new oak barrels", "It ripens only in hot regions", "It has to be made from dried grapes"]
  explanation: "The vine is difficult, and large crops give thin wine. It generally sees less new oak than Cabernet Sauvignon."
- id: principal-reds-q19
  level: L2
  topic: principal-grapes
  stem: "Besides adding flavour, what does oak maturation do for Cabernet Sauvignon?"
  answer: "It softens the tannins"
  distractors: ["It increases the acidity", "It makes the wine sweeter", "It strengthens the leafy notes"]
  explanation: "Time in barrel rounds the grape's firm tannins. Vanilla may suggest sweetness, but the wine stays dry."
- id: principal-reds-q20
  level: L2
  topic: principal-grapes
  stem: "A South African producer labels a wine Syrah rather than Shiraz. What is probably being signalled?"
  answer: "A fresher, more peppery style"
  distractors: ["A richer, more alcoholic style", "A different grape variety", "A wine with some sweetness"]
  explanation: "The French name usually signals the moderate-climate style. Shiraz suggests the richer one, from the same grape."
- id: principal-reds-q21
  level: L2
  topic: principal-grapes
  stem: "A grower in a warm country wants to plant Pinot Noir. Which site is most promising?"
  answer: "A hillside cooled by breezes from the sea"
  distractors: ["A sheltered inland valley floor", "A low plain far from the coast", "A sun-trap with warm nights"]
  explanation: "Pinot Noir needs cooling from the sea or from altitude. A sheltered inland valley would be hotter and give jammy wine."
- id: principal-reds-q22
  level: L2
  topic: principal-grapes
  stem: "Which of these grapes has the thinnest skins?"
  answer: "Pinot Noir"
  distractors: ["Syrah", "Cabernet Sauvignon", "Merlot"]
  explanation: "Pinot Noir's thin skins explain its pale colour and light tannin. Merlot is softer than Cabernet Sauvignon but still much darker than Pinot Noir."
- id: principal-reds-q23
  level: L2
  topic: principal-grapes
  stem: "A customer wants a soft, plummy, inexpensive red with moderate acidity. Which fits best?"
  answer: "Chilean Merlot"
  distractors: ["Burgundy Pinot Noir", "Northern Rhône Syrah", "Coonawarra Cabernet"]
  explanation: "Merlot has medium tannin and acidity, and Chile makes it cheaply. Burgundy's Pinot Noir is light in tannin but high in acidity and price."
- id: principal-reds-q24
  level: L2
  topic: principal-grapes
  stem: "Which non-fruit aromas are typical of young Cabernet Sauvignon?"
  answer: "Green pepper and mint"
  distractors: ["Black pepper and liquorice", "Mushroom and game", "Rose and ginger"]
  explanation: "Cabernet Sauvignon often has a herbaceous or minty edge. Black pepper and liquorice belong to Syrah."
- id: principal-reds-q25
  level: L2
  topic: principal-grapes
  stem: "A customer likes Barossa Shiraz for its ripe fruit and full body, and wants to try another grape. Which wine is closest?"
  answer: "Napa Cabernet Sauvignon"
  distractors: ["Oregon Pinot Noir", "Early-picked Bordeaux Merlot", "Burgundy Pinot Noir"]
  explanation: "Warm Napa Valley gives Cabernet Sauvignon ripe black fruit and a full body. Merlot can be as rich, but not when it is picked early."
- id: principal-reds-q26
  level: L2
  topic: principal-grapes
  stem: "An estate has one moderate and one warm vineyard, and wants black pepper in the red from the first and liquorice in that from the second. Which grape will give both?"
  answer: "Syrah"
  distractors: ["Merlot", "Pinot Noir", "Cabernet Sauvignon"]
  explanation: "Syrah tastes of black pepper in a moderate climate and of cooked fruit and liquorice in a warm one. The pepper of Cabernet Sauvignon is the green vegetable."
- id: principal-reds-q27
  level: L2
  topic: principal-grapes
  stem: "An estate grows Merlot and Cabernet Sauvignon, and cold weather ends the season early. What is the likeliest result?"
  answer: "Ripe Merlot and leafy Cabernet"
  distractors: ["Ripe Cabernet and leafy Merlot", "Jammy flavours in both grapes", "Low acidity in both grapes"]
  explanation: "Merlot ripens earlier, so it is the likelier to be ready. Late-ripening Cabernet Sauvignon stays harsh and leafy without enough warmth."
- id: principal-reds-q28
  level: L2
  topic: principal-grapes
  stem: "An old red has firm structure and tastes of blackcurrant, cedar and tobacco. Which grape probably leads the blend?"
  answer: "Cabernet Sauvignon"
  distractors: ["Pinot Noir", "Grenache", "Syrah"]
  explanation: "Blackcurrant, with cedar from oak and tobacco from age, is classic mature Cabernet. Old Syrah tends towards leather and meat."
- id: principal-reds-q29
  level: L3
  topic: principal-grapes
  stem: "A plot of cool, moist clay lies in a moderate maritime region. Why is Merlot a safer choice there than Cabernet Sauvignon?"
  answer: "It needs less heat to ripen"
  distractors: ["It buds later in the spring", "It has more resistance to rot", "It sets its fruit more reliably"]
  explanation: "Clay stays cool, and only the earlier grape ripens dependably on it. Merlot is actually the more exposed to frost, rot and poor fruit set."
- id: principal-reds-q30
  level: L3
  topic: principal-grapes
  stem: "Why is Pinot Noir so prone to rot?"
  answer: "Its bunches are tight and its skins thin"
  distractors: ["It ripens very late in the autumn", "Its bunches are loose and its berries large", "Its juice is unusually low in acidity"]
  explanation: "Moisture is trapped between closely packed, delicate berries. It ripens early, so late-autumn weather is not the cause."
- id: principal-reds-q31
  level: L3
  topic: principal-grapes
  stem: "A tank of young Syrah begins to smell of rubber. What is the usual first remedy?"
  answer: "Rack it with air"
  distractors: ["Seal it under inert gas", "Add some Viognier", "Add tartaric acid"]
  explanation: "Syrah is prone to reduction, which aeration relieves. Sealing the tank from oxygen would make it worse."
- id: principal-reds-q32
  level: L3
  topic: principal-grapes
  stem: "Which conditions will give Syrah the most pepper aroma?"
  answer: "A cool site in a cool year"
  distractors: ["A warm site in a cool year", "A cool site in a hot year", "A warm site in a very hot year"]
  explanation: "Rotundone is most abundant where both site and season are cool. Heat from either source reduces it."
- id: principal-reds-q33
  level: L3
  topic: principal-grapes
  stem: "Why is Cabernet Sauvignon more often bottled unblended in warm, dry regions than in maritime ones?"
  answer: "It ripens fully there in almost every year"
  distractors: ["It develops thinner skins there", "Merlot cannot be grown there", "It keeps more acidity there"]
  explanation: "Dependable ripeness gives it enough flesh and removes the need for an earlier grape as insurance. Warmth lowers its acidity."
- id: principal-reds-q34
  level: L3
  topic: principal-grapes
  stem: "Which practices suit a restrained style of Syrah?"
  answer: "Earlier picking and large, older barrels"
  distractors: ["Later picking and new American oak barrels", "Shrivelled fruit and hard extraction", "Later picking and heavy toast"]
  explanation: "Earlier picking keeps freshness and pepper, and old wood adds little flavour. Very ripe fruit with new American oak makes the powerful style."
- id: principal-reds-q35
  level: L3
  topic: principal-grapes
  stem: "Why is a cold soak especially common for Pinot Noir?"
  answer: "It is short of colour"
  distractors: ["It has too much tannin", "It is short of acidity", "It has too much sugar"]
  explanation: "A cold soak draws out pigment without coarse tannin, which suits a pale grape. It does not correct sugar or acidity."
- id: principal-reds-q36
  level: L3
  topic: principal-grapes
  stem: "A Cabernet Sauvignon vineyard gives hard, green wine although its neighbours' wines are ripe. What is the likeliest cause?"
  answer: "A heavy crop under a dense canopy"
  distractors: ["A light crop with well-exposed bunches", "Stony, free-draining soil", "Unusually late picking"]
  explanation: "Overcropping and shade delay ripening and preserve methoxypyrazines. Stony soil warms quickly and would help the grapes to ripen."
- id: principal-reds-q37
  level: L3
  topic: principal-grapes
  stem: "Two deep, tannic reds are poured blind. Which aromas would mark one as Syrah rather than Cabernet Sauvignon?"
  answer: "Black olive and cracked pepper"
  distractors: ["Cedar and blackcurrant leaf", "Vanilla and toast", "Black cherry and smoke"]
  explanation: "Olive and pepper are particular to Syrah. Vanilla, toast and smoke come from oak, which either wine may have had."
- id: principal-reds-q38
  level: L3
  topic: principal-grapes
  stem: "Why are Cabernet Sauvignon and Syrah harder to tell apart when both are very ripe?"
  answer: "Their leafy and peppery notes fade"
  distractors: ["Their colours become equally pale", "Their acidity becomes equally piercing", "Their fruit turns from black to red"]
  explanation: "Heat and ripeness remove each grape's distinctive non-fruit aroma, leaving cooked black fruit. Both stay deep in colour, and acidity falls."
- id: principal-reds-q39
  level: DIP
  topic: principal-grapes
  stem: "Why can whole-bunch fermentation make Pinot Noir paler?"
  answer: "Stems adsorb pigment and raise the pH"
  distractors: ["Stems release acid, which bleaches pigment", "Stems keep the alcohol from forming", "Stems remove tannin from the seeds"]
  explanation: "Stems take up anthocyanins and release potassium, and colour is weaker at a higher pH. They lower acidity rather than adding to it."
- id: principal-reds-q40
  level: DIP
  topic: principal-grapes
  stem: "A Cabernet vineyard bordered by gum trees gives too much eucalyptus flavour. Which step would help most?"
  answer: "Sorting out stray leaves"
  distractors: ["Macerating for longer on the skins", "Using more heavily toasted barrels", "Changing to a cultured yeast"]
  explanation: "Much of the cineole enters with leaves and bark in the harvest. Longer maceration would extract more of it."
- id: principal-reds-q41
  level: DIP
  topic: principal-grapes
  stem: "What is one cost of extended hang time for Cabernet Sauvignon in a warm region?"
  answer: "A smaller crop through dehydration"
  distractors: ["A higher level of methoxypyrazines", "A sharp rise in malic acid", "Harder and more astringent skin tannins"]
  explanation: "Berries lose water as they hang, so there is less to sell. Green compounds and hard tannins are what the wait reduces."
