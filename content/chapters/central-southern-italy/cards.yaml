- id: central-southern-italy-c01
  level: L2
  front: "Which is the main grape of Chianti?"
  back: "Sangiovese"
- id: central-southern-italy-c02
  level: L2
  front: "In which Italian region is Montalcino?"
  back: "Tuscany"
- id: central-southern-italy-c03
  level: L2
  front: "Between which two cities does Chianti Classico lie?"
  back: "Florence and Siena"
- id: central-southern-italy-c04
  level: L2
  front: "Why is Chianti Classico usually more concentrated than Chianti?"
  back: "It comes from hill vineyards with lower yields."
- id: central-southern-italy-c05
  level: L2
  front: "What is the top level of Chianti Classico?"
  back: "Gran Selezione"
- id: central-southern-italy-c06
  level: L2
  front: "Why is Brunello di Montalcino fuller than Chianti Classico?"
  back: "Montalcino is warmer and drier."
- id: central-southern-italy-c07
  level: L2
  front: "How do Brunello's rules add to its price?"
  back: "It must be stored for years before it can be sold."
- id: central-southern-italy-c08
  level: L2
  front: "Why is Tuscan Sangiovese usually matured in oak?"
  back: "To soften its high tannin"
- id: central-southern-italy-c09
  level: L2
  front: "Which Tuscan appellation is famous for Cabernet Sauvignon and Merlot?"
  back: "Bolgheri"
- id: central-southern-italy-c10
  level: L2
  front: "From which region does Verdicchio dei Castelli di Jesi come?"
  back: "The Marche"
- id: central-southern-italy-c11
  level: L2
  front: "Describe a typical Montepulciano d'Abruzzo."
  back: "A deeply coloured, simple red with black cherry and plum"
- id: central-southern-italy-c12
  level: L2
  front: "In which region is Fiano di Avellino made?"
  back: "Campania"
- id: central-southern-italy-c13
  level: L2
  front: "Which Italian region is best known for Primitivo?"
  back: "Puglia"
- id: central-southern-italy-c14
  level: L2
  front: "Why is Puglian Primitivo high in alcohol?"
  back: "The grapes gather a great deal of sugar in the heat."
- id: central-southern-italy-c15
  level: L2
  front: "Which is Sicily's best-known black grape?"
  back: "Nero d'Avola"
- id: central-southern-italy-c16
  level: L2
  front: "How do the Apennines help wine quality?"
  back: "Their altitude slows ripening and preserves acidity."
- id: central-southern-italy-c17
  level: L2
  front: "Which grape makes Taurasi?"
  back: "Aglianico"
- id: central-southern-italy-c18
  level: L3
  front: "What is the minimum share of Sangiovese in Chianti Classico?"
  back: "80%"
- id: central-southern-italy-c19
  level: L3
  front: "Which cool sub-zone of Chianti is the most admired?"
  back: "Rufina"
- id: central-southern-italy-c20
  level: L3
  front: "What is galestro?"
  back: "A flaky, well-drained marl found in Tuscany"
- id: central-southern-italy-c21
  level: L3
  front: "Why is autumn rain a danger in Chianti?"
  back: "Sangiovese ripens late, and its thin skins rot easily."
- id: central-southern-italy-c22
  level: L3
  front: "Why do Chianti Classico producers use Cabernet Sauvignon sparingly?"
  back: "It easily masks Sangiovese."
- id: central-southern-italy-c23
  level: L3
  front: "What is the minimum ageing for Chianti Classico Riserva?"
  back: "24 months"
- id: central-southern-italy-c24
  level: L3
  front: "Where must the grapes for a Gran Selezione come from?"
  back: "The estate's own vineyards"
- id: central-southern-italy-c25
  level: L3
  front: "Why have many Tuscan estates gone back from barriques to large casks?"
  back: "To let Sangiovese's own scent show"
- id: central-southern-italy-c26
  level: L3
  front: "What is the minimum time in oak for Brunello di Montalcino?"
  back: "Two years"
- id: central-southern-italy-c27
  level: L3
  front: "How does Monte Amiata affect Montalcino?"
  back: "It shelters the vineyards from rain."
- id: central-southern-italy-c28
  level: L3
  front: "Why do Brunello producers also make Rosso di Montalcino?"
  back: "It uses lighter wine and earns money while the Brunello matures."
- id: central-southern-italy-c29
  level: L3
  front: "On which grape is Vino Nobile di Montepulciano based?"
  back: "Sangiovese"
- id: central-southern-italy-c30
  level: L3
  front: "How are Bolgheri's low vineyards kept from overheating?"
  back: "By sea breezes"
- id: central-southern-italy-c31
  level: L3
  front: "Why are many Super Tuscans labelled Toscana IGT?"
  back: "It allows a free choice of grapes."
- id: central-southern-italy-c32
  level: L3
  front: "How does Tuscan Vin Santo become amber and nutty?"
  back: "It oxidises during years in small, sealed casks."
- id: central-southern-italy-c33
  level: L3
  front: "Which two grapes are the basis of Orvieto?"
  back: "Grechetto and Trebbiano"
- id: central-southern-italy-c34
  level: L3
  front: "Which very tannic grape is grown at Montefalco?"
  back: "Sagrantino"
- id: central-southern-italy-c35
  level: L3
  front: "Which is the best-known white wine of the volcanic hills south of Rome?"
  back: "Frascati"
- id: central-southern-italy-c36
  level: L3
  front: "Why is Trebbiano Toscano so widely grown in central Italy?"
  back: "It crops heavily and keeps its acidity."
- id: central-southern-italy-c37
  level: L3
  front: "Why is Verdicchio di Matelica sharper than that of Castelli di Jesi?"
  back: "It grows further inland, with colder nights."
- id: central-southern-italy-c38
  level: L3
  front: "Why does cheap Montepulciano d'Abruzzo need only a short maceration?"
  back: "The skins give up plenty of colour quickly."
- id: central-southern-italy-c39
  level: L3
  front: "Why is the harvest late in Taurasi, so far south?"
  back: "The vineyards are inland and high."
- id: central-southern-italy-c40
  level: L3
  front: "In which region is Greco di Tufo made?"
  back: "Campania"
- id: central-southern-italy-c41
  level: L3
  front: "Which red wine comes from an extinct volcano in Basilicata?"
  back: "Aglianico del Vulture"
- id: central-southern-italy-c42
  level: L3
  front: "Which is the main grape of red Salice Salentino?"
  back: "Negroamaro"
- id: central-southern-italy-c43
  level: L3
  front: "For which grape is Manduria known?"
  back: "Primitivo"
- id: central-southern-italy-c44
  level: L3
  front: "Which is the main black grape of Etna?"
  back: "Nerello Mascalese"
- id: central-southern-italy-c45
  level: L3
  front: "Which grape leads Etna Bianco?"
  back: "Carricante"
- id: central-southern-italy-c46
  level: L3
  front: "Why does Etna cost more than most Sicilian wine?"
  back: "Its terraces need hand work and its old vines yield little."
- id: central-southern-italy-c47
  level: L3
  front: "What is Grenache called in Sardinia?"
  back: "Cannonau"
- id: central-southern-italy-c48
  level: L3
  front: "Which white grape is the speciality of Gallura?"
  back: "Vermentino"
- id: central-southern-italy-c49
  level: DIP
  front: "Why were the first Super Tuscans sold as vino da tavola?"
  back: "No local appellation allowed their grapes or blends."
- id: central-southern-italy-c50
  level: DIP
  front: "Why was Gran Selezione created?"
  back: "To draw estates' best wines back into Chianti Classico"
- id: central-southern-italy-c51
  level: DIP
  front: "What are Chianti Classico's UGAs?"
  back: "Eleven named districts that link a wine to its place"
- id: central-southern-italy-c52
  level: DIP
  front: "What is a contrada on an Etna label?"
  back: "A named district of the volcano's vineyards"
