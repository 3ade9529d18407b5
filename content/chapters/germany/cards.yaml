- id: germany-c01
  level: L2
  front: "Which is Germany's most planted grape?"
  back: "Riesling"
- id: germany-c02
  level: L2
  front: "What is the climate of most German wine regions?"
  back: "Cool continental"
- id: germany-c03
  level: L2
  front: "What decides a German wine's Prädikat?"
  back: "The sugar in the grapes at harvest"
- id: germany-c04
  level: L2
  front: "What does trocken mean?"
  back: "Dry"
- id: germany-c05
  level: L2
  front: "Which official German label term means off-dry?"
  back: "Halbtrocken"
- id: germany-c06
  level: L2
  front: "Which is the lightest Prädikat?"
  back: "Kabinett"
- id: germany-c07
  level: L2
  front: "What does Spätlese tell you about the grapes?"
  back: "They were picked late."
- id: germany-c08
  level: L2
  front: "Which Prädikat is made from selected extra-ripe bunches?"
  back: "Auslese"
- id: germany-c09
  level: L2
  front: "How are the grapes for Eiswein concentrated?"
  back: "By freezing on the vine"
- id: germany-c10
  level: L2
  front: "How does Trockenbeerenauslese get its extreme sweetness?"
  back: "Noble rot shrivels the berries and concentrates their sugar."
- id: germany-c11
  level: L2
  front: "Why is classic Mosel Riesling low in alcohol?"
  back: "Fermentation is stopped before all the sugar is used."
- id: germany-c12
  level: L2
  front: "Why do Mosel producers often leave sugar in Riesling?"
  back: "To balance its very high acidity"
- id: germany-c13
  level: L2
  front: "Why are Germany's best vineyards on south-facing slopes?"
  back: "They catch the most sun in a cool climate."
- id: germany-c14
  level: L2
  front: "Why is Pfalz Riesling riper than Mosel Riesling?"
  back: "The Pfalz is further south, sunnier and drier."
- id: germany-c15
  level: L2
  front: "Describe a typical Rheingau Riesling."
  back: "Dry, with peach fruit and more body than a Mosel"
- id: germany-c16
  level: L2
  front: "Why are the Mosel's best vineyards costly to farm?"
  back: "They are so steep that they must be worked by hand."
- id: germany-c17
  level: L2
  front: "Which three Prädikat categories are always sweet?"
  back: "Beerenauslese, Eiswein and Trockenbeerenauslese"
- id: germany-c18
  level: L3
  front: "How does slate help Riesling to ripen in the Mosel?"
  back: "It absorbs heat by day and releases it at night."
- id: germany-c19
  level: L3
  front: "What do degrees Oechsle measure?"
  back: "Must weight: the sugar in grape juice"
- id: germany-c20
  level: L3
  front: "Which cellar practice is allowed for Qualitätswein but not for Prädikatswein?"
  back: "Enrichment with sugar before fermentation"
- id: germany-c21
  level: L3
  front: "What is Süssreserve?"
  back: "Unfermented grape juice, added to sweeten a wine"
- id: germany-c22
  level: L3
  front: "How do top German estates keep sweetness in a Spätlese?"
  back: "They stop the fermentation by chilling, sulphur dioxide and filtering."
- id: germany-c23
  level: L3
  front: "What does feinherb suggest on a German label?"
  back: "Off-dry or a little sweeter"
- id: germany-c24
  level: L3
  front: "Why has Trockenbeerenauslese so little alcohol?"
  back: "Yeast gives up early in such sugary juice."
- id: germany-c25
  level: L3
  front: "At what temperature must grapes for German Eiswein be picked?"
  back: "−7°C or colder"
- id: germany-c26
  level: L3
  front: "Why is leaving grapes for Eiswein a gamble?"
  back: "Birds or rot may take them, and the frost may never come."
- id: germany-c27
  level: L3
  front: "How can one German vineyard give several Prädikat wines in a year?"
  back: "It is picked several times, at rising levels of ripeness."
- id: germany-c28
  level: L3
  front: "What is an Einzellage?"
  back: "A single vineyard"
- id: germany-c29
  level: L3
  front: "What is a Grosslage?"
  back: "A large collection of vineyards under one name, now marked Region on labels"
- id: germany-c30
  level: L3
  front: "What is the VDP?"
  back: "A private association of leading German estates"
- id: germany-c31
  level: L3
  front: "List the VDP's four levels from lowest to highest."
  back: "Gutswein, Ortswein, Erste Lage, Grosse Lage"
- id: germany-c32
  level: L3
  front: "What is a VDP Grosses Gewächs?"
  back: "A dry wine from a top-ranked vineyard"
- id: germany-c33
  level: L3
  front: "Which two cool tributaries belong to the Mosel region?"
  back: "The Saar and the Ruwer"
- id: germany-c34
  level: L3
  front: "Why do the Mosel's best sites switch from bank to bank?"
  back: "The river winds, so the south-facing slope changes sides."
- id: germany-c35
  level: L3
  front: "Which hills shelter the Rheingau?"
  back: "The Taunus"
- id: germany-c36
  level: L3
  front: "Why is the Pfalz so dry?"
  back: "It lies in the rain shadow of the Haardt hills."
- id: germany-c37
  level: L3
  front: "Which is Germany's largest wine region?"
  back: "Rheinhessen"
- id: germany-c38
  level: L3
  front: "In which region are Forst and Deidesheim?"
  back: "The Pfalz"
- id: germany-c39
  level: L3
  front: "Piesport and Bernkastel are villages of which region?"
  back: "The Mosel"
- id: germany-c40
  level: L3
  front: "Which is Germany's warmest and most southerly wine region?"
  back: "Baden"
- id: germany-c41
  level: L3
  front: "Why does Silvaner suit Franken better than Riesling does?"
  back: "It ripens earlier, and the season there is short."
- id: germany-c42
  level: L3
  front: "How can the northerly Ahr ripen black grapes?"
  back: "Its narrow, sheltered valley and dark rock trap heat."
- id: germany-c43
  level: L3
  front: "Which extinct volcano gives Baden's fullest reds?"
  back: "The Kaiserstuhl"
- id: germany-c44
  level: L3
  front: "What is the Roter Hang?"
  back: "A steep red slope at Nierstein, famous for Riesling"
- id: germany-c45
  level: L3
  front: "Which is Germany's most planted black crossing, known for deeply coloured, fruity reds?"
  back: "Dornfelder"
- id: germany-c46
  level: L3
  front: "What is Liebfraumilch?"
  back: "A cheap, medium-sweet German blend, often based on Müller-Thurgau"
- id: germany-c47
  level: L3
  front: "Which region lies between the Mosel and Rheinhessen, in place and in style?"
  back: "The Nahe"
- id: germany-c48
  level: L3
  front: "How have warmer seasons helped dry German Riesling?"
  back: "Riper grapes no longer need sugar to hide harsh acidity."
- id: germany-c49
  level: DIP
  front: "How did the 1971 German wine law favour crossings over Riesling?"
  back: "It ranked wine by grape sugar, which they reach more easily."
- id: germany-c50
  level: DIP
  front: "On what principle does Germany's 2021 wine law rank wines?"
  back: "The smaller the origin, the stricter the rules and the higher the rank"
- id: germany-c51
  level: DIP
  front: "Why are lesser steep vineyards in the Mosel being abandoned?"
  back: "Their wine sells for too little to cover the extra labour."
- id: germany-c52
  level: DIP
  front: "Why are Mosel growers moving Kabinett to higher sites and side valleys?"
  back: "The best slopes now often ripen too far for a light wine."
