- id: central-southern-italy-q01
  level: L2
  topic: regional-grapes
  stem: "Which wine must be made entirely from Sangiovese?"
  answer: "Brunello di Montalcino"
  distractors: ["Chianti Classico", "Montepulciano d'Abruzzo", "Taurasi"]
  explanation: "Brunello allows no other grape. Chianti Classico is mainly Sangiovese but may be a blend."
- id: central-southern-italy-q02
  level: L2
  topic: regional-grapes
  stem: "Which description fits Chianti Classico?"
  answer: "High acidity and tannin, with red cherry and herbs"
  distractors: ["Low acidity and high alcohol, with jammy fruit", "Low tannin and light body, with banana notes", "Soft acidity and tannin, with blackcurrant and mint"]
  explanation: "Sangiovese is firm, fresh and savoury. Jammy fruit and high alcohol suggest Primitivo from Puglia."
- id: central-southern-italy-q03
  level: L2
  topic: principal-grapes
  stem: "A lover of red Bordeaux wants an Italian wine from the same grapes. Which should you suggest?"
  answer: "Bolgheri"
  distractors: ["Taurasi", "Brunello di Montalcino", "Barolo"]
  explanation: "Bolgheri is built on Cabernet Sauvignon and Merlot. Brunello is also Tuscan, but is pure Sangiovese."
- id: central-southern-italy-q04
  level: L2
  topic: regional-grapes
  stem: "A customer enjoys Californian Zinfandel. Which Italian wine is made from the same grape?"
  answer: "Primitivo from Puglia"
  distractors: ["Nero d'Avola from Sicily", "Aglianico from Campania", "Montepulciano from Abruzzo"]
  explanation: "Primitivo and Zinfandel are one variety. Nero d'Avola can be similarly ripe, but is a different grape."
- id: central-southern-italy-q05
  level: L2
  topic: regional-grapes
  stem: "A dry white from the Marche has high acidity and tastes of lemon, fennel and almond. What is it?"
  answer: "Verdicchio"
  distractors: ["Fiano", "Gavi", "Soave"]
  explanation: "Verdicchio is the Marche's speciality. Soave can taste of almond too, but comes from the Veneto."
- id: central-southern-italy-q06
  level: L2
  topic: regional-grapes
  stem: "What does Montepulciano mean in the name Montepulciano d'Abruzzo?"
  answer: "A grape variety"
  distractors: ["A Tuscan hill town", "A period of ageing", "A method of drying grapes"]
  explanation: "Here it is the grape, grown in Abruzzo. A Tuscan town shares the name but has nothing to do with this wine."
- id: central-southern-italy-q07
  level: L2
  topic: regional-grapes
  stem: "A guest wants a rounded Italian white with peach and melon flavours. Which fits best?"
  answer: "Fiano di Avellino"
  distractors: ["Verdicchio dei Castelli di Jesi", "Gavi", "Pinot Grigio delle Venezie"]
  explanation: "Fiano, from Campania, has body and stone fruit. Verdicchio is sharper, with lemon and fennel."
- id: central-southern-italy-q08
  level: L2
  topic: regional-grapes
  stem: "A grower in southern Italy wants more acidity in the grapes. Which site would help?"
  answer: "One high in the Apennines"
  distractors: ["One on a sheltered plain", "One on a low slope facing south", "One on dark, heat-storing soil"]
  explanation: "Altitude lowers temperatures and slows the loss of acid. The other sites all add warmth."
- id: central-southern-italy-q09
  level: L2
  topic: regional-grapes
  stem: "What does Riserva tell you about a Chianti Classico?"
  answer: "It was aged for longer"
  distractors: ["It was made from dried grapes", "It contains Cabernet Sauvignon", "It is slightly sweet"]
  explanation: "Riserva is a term of ageing. It says nothing about which grapes join Sangiovese."
- id: central-southern-italy-q10
  level: L2
  topic: regional-grapes
  stem: "A pizzeria needs a cheap, deeply coloured Italian red with plum fruit. Which is most suitable?"
  answer: "Montepulciano d'Abruzzo"
  distractors: ["Brunello di Montalcino", "Valpolicella", "Barbaresco"]
  explanation: "Most Montepulciano d'Abruzzo is dark, fruity and inexpensive. Valpolicella can be cheap too, but is pale and light."
- id: central-southern-italy-q11
  level: L2
  topic: regional-grapes
  stem: "Which of these wines comes from Campania?"
  answer: "Taurasi"
  distractors: ["Chianti", "Bolgheri", "Barolo"]
  explanation: "Taurasi is Campania's tannic red from Aglianico. Chianti and Bolgheri are Tuscan."
- id: central-southern-italy-q12
  level: L2
  topic: regional-grapes
  stem: "How is Chianti Classico related to Chianti?"
  answer: "It is a separate appellation in the historic hills"
  distractors: ["It is the same wine given an extra year in cask", "It is the same wine made without any blending", "It is a larger zone that surrounds Chianti"]
  explanation: "Classico is a place with its own rules. Longer ageing is shown by the word Riserva."
- id: central-southern-italy-q13
  level: L3
  topic: regional-grapes
  stem: "A customer admires Brunello but wants a cheaper, younger wine from the same vineyards. Which fits?"
  answer: "Rosso di Montalcino"
  distractors: ["Vino Nobile di Montepulciano", "Chianti Rufina", "Conero"]
  explanation: "Rosso is Montalcino's early-released Sangiovese. Vino Nobile uses the same grape but comes from another town."
- id: central-southern-italy-q14
  level: L3
  topic: regional-grapes
  stem: "Which requirement separates Gran Selezione from Chianti Classico Riserva?"
  answer: "The estate must grow the grapes itself"
  distractors: ["The grapes must come from one vineyard", "The wine must mature in new barriques", "The blend must include Cabernet Sauvignon"]
  explanation: "Gran Selezione needs estate fruit and 30 months of ageing. It may be blended from several of the estate's vineyards."
- id: central-southern-italy-q15
  level: L3
  topic: principal-grapes
  stem: "An estate in the Chianti Classico hills makes a pure Merlot. How can it be labelled?"
  answer: "Toscana IGT"
  distractors: ["Chianti Classico", "Bolgheri DOC", "Chianti Riserva"]
  explanation: "The IGT allows a free choice of grapes. Bolgheri permits Merlot, but only from its own coastal zone."
- id: central-southern-italy-q16
  level: L3
  topic: regional-grapes
  stem: "When may a Brunello di Montalcino from the 2024 harvest first be sold?"
  answer: "January 2029"
  distractors: ["January 2026", "January 2027", "January 2031"]
  explanation: "Release is in January of the fifth year after harvest. Two years is only the minimum time in oak."
- id: central-southern-italy-q17
  level: L3
  topic: regional-grapes
  stem: "Which of these is based on Sangiovese?"
  answer: "Vino Nobile di Montepulciano"
  distractors: ["Montepulciano d'Abruzzo", "Montefalco Sagrantino", "Salice Salentino"]
  explanation: "Vino Nobile takes its name from a Tuscan town. The Abruzzo wine is made from the Montepulciano grape."
- id: central-southern-italy-q18
  level: L3
  topic: regional-grapes
  stem: "A Sicilian red is pale and fragrant, with high acidity and firm tannin. Which grape is likeliest?"
  answer: "Nerello Mascalese"
  distractors: ["Nero d'Avola", "Negroamaro", "Cannonau"]
  explanation: "This describes red Etna, grown at altitude. Nero d'Avola is darker and plummier."
- id: central-southern-italy-q19
  level: L3
  topic: regional-grapes
  stem: "A collector wants a southern Italian red with the acidity and tannin to age for twenty years. Which is best?"
  answer: "Taurasi"
  distractors: ["Salice Salentino", "Primitivo di Manduria", "Cannonau di Sardegna"]
  explanation: "Aglianico from high vineyards has both in abundance. Primitivo di Manduria is powerful, but softer and earlier-maturing."
- id: central-southern-italy-q20
  level: L3
  topic: principal-grapes
  stem: "What chiefly moderates the heat for Cabernet Sauvignon in Bolgheri?"
  answer: "Breezes from the sea"
  distractors: ["High altitude", "Frequent cloud", "Cold mountain air"]
  explanation: "Bolgheri lies low beside the sea. Altitude is the cooling influence inland, in Chianti Classico."
- id: central-southern-italy-q21
  level: L3
  topic: regional-grapes
  stem: "A Chianti is thin, sour and astringent. Which cause is most likely?"
  answer: "An excessively large crop"
  distractors: ["A very late harvest", "Poor, well-drained soil", "Some Merlot in the blend"]
  explanation: "Overcropped Sangiovese fails to ripen its fruit and tannin. Poor soil helps, by restraining the vine."
- id: central-southern-italy-q22
  level: L3
  topic: regional-grapes
  stem: "Which white wine comes from Umbria?"
  answer: "Orvieto"
  distractors: ["Frascati", "Greco di Tufo", "Vernaccia di San Gimignano"]
  explanation: "Orvieto blends Grechetto with Trebbiano. Frascati is a similar light white from the hills near Rome."
- id: central-southern-italy-q23
  level: L3
  topic: regional-grapes
  stem: "Which grape gives Frascati its floral scent?"
  answer: "Malvasia"
  distractors: ["Trebbiano", "Grillo", "Verdicchio"]
  explanation: "Malvasia is the aromatic part of the blend. Trebbiano adds acidity but little flavour."
- id: central-southern-italy-q24
  level: L3
  topic: regional-grapes
  stem: "Which pair of wines is made from the same grape?"
  answer: "Taurasi and Aglianico del Vulture"
  distractors: ["Salice Salentino and Etna Rosso", "Conero and Rosso di Montalcino", "Greco di Tufo and Fiano di Avellino"]
  explanation: "Both are Aglianico, from Campania and Basilicata. Conero is based on Montepulciano, whereas Rosso di Montalcino is Sangiovese."
- id: central-southern-italy-q25
  level: L3
  topic: regional-grapes
  stem: "An Abruzzo winery wants a dark but soft Montepulciano for early sale. What should it do?"
  answer: "Keep the maceration short"
  distractors: ["Extend the maceration for weeks", "Add the press wine", "Mature it in new barriques"]
  explanation: "The skins release colour quickly, before much tannin is extracted. Long maceration makes the firmer style meant for ageing."
- id: central-southern-italy-q26
  level: L3
  topic: regional-grapes
  stem: "A Tuscan wine is amber and sweet, with flavours of nuts and dried fruit. How was it made?"
  answer: "From dried grapes, aged in small sealed casks"
  distractors: ["From frozen grapes, fermented cool in steel", "From fresh grapes, sweetened with grape juice", "From nobly rotten grapes, bottled within a year"]
  explanation: "This is Vin Santo, which oxidises slowly in cask. Early bottling would not give its nutty flavours."
- id: central-southern-italy-q27
  level: L3
  topic: regional-grapes
  stem: "Which Italian red is based on Negroamaro?"
  answer: "Salice Salentino"
  distractors: ["Taurasi", "Conero", "Etna Rosso"]
  explanation: "Salice Salentino, in Puglia, is Negroamaro's best-known home. Etna's grape has a similar name but is Nerello Mascalese."
- id: central-southern-italy-q28
  level: L3
  topic: regional-grapes
  stem: "Which part of Montalcino tends to give the fullest, strongest Brunello?"
  answer: "The lower southern slopes"
  distractors: ["The higher northern slopes", "The highest sites near the town", "The slopes with most morning shade"]
  explanation: "Lower, southern vineyards are the warmest. Higher and northern ones give more fragrant, lighter wine."
- id: central-southern-italy-q29
  level: L3
  topic: regional-grapes
  stem: "Which is permitted in Chianti but not in Chianti Classico?"
  answer: "White grapes"
  distractors: ["Cabernet Sauvignon", "Maturation in barriques", "Pure Sangiovese"]
  explanation: "Chianti may still include a little white fruit. Both allow some Cabernet Sauvignon."
- id: central-southern-italy-q30
  level: DIP
  topic: regional-grapes
  stem: "Which rule of the 1967 Chianti DOC drove ambitious producers out of it?"
  answer: "White grapes were compulsory"
  distractors: ["New barriques were compulsory", "Yields were set very low", "Sangiovese was limited to a third"]
  explanation: "White grapes diluted a wine meant for ageing. Yields were generous, which was a further complaint."
- id: central-southern-italy-q31
  level: DIP
  topic: regional-grapes
  stem: "What is Chianti Classico's chief difficulty in raising its prices?"
  answer: "Shoppers confuse it with cheaper Chianti"
  distractors: ["Its rules forbid naming any smaller district", "Its rules still demand white grapes in the blend", "Its wines must all be released within a year"]
  explanation: "The shared word ties it to an inexpensive wine. Named districts have been introduced precisely to set it apart."
- id: central-southern-italy-q32
  level: DIP
  topic: regional-grapes
  stem: "Why have Sicilian producers moved from bulk shipments to bottling native varieties?"
  answer: "It keeps more value and builds an identity"
  distractors: ["It needs less investment in equipment", "It permits much higher vineyard yields", "It removes the need to find distributors"]
  explanation: "Anonymous blending wine earns little and is easily replaced. Bottling needs more investment and selling effort, not less."
