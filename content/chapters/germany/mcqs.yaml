- id: germany-q01
  level: L2
  topic: principal-grapes
  stem: "A customer wants a dry German Riesling. Which label term guarantees it?"
  answer: "Trocken"
  distractors: ["Kabinett", "Qualitätswein", "Trockenbeerenauslese"]
  explanation: "Trocken means dry. Kabinett describes the ripeness of the grapes, and the wine often has some sweetness."
- id: germany-q02
  level: L2
  topic: principal-grapes
  stem: "Which region is best known for light, low-alcohol Riesling from steep slate slopes?"
  answer: "Mosel"
  distractors: ["Pfalz", "Alsace", "Rheingau"]
  explanation: "The cool Mosel gives the lightest style. Rheingau Riesling is usually drier and fuller."
- id: germany-q03
  level: L2
  topic: principal-grapes
  stem: "Which sequence of German label terms runs from the least ripe grapes to the ripest?"
  answer: "Kabinett, Spätlese, Auslese"
  distractors: ["Spätlese, Kabinett, Auslese", "Auslese, Spätlese, Kabinett", "Kabinett, Auslese, Spätlese"]
  explanation: "Kabinett is just ripe, Spätlese late-picked, and Auslese selected from extra-ripe bunches. Late picking alone ranks below that selection."
- id: germany-q04
  level: L2
  topic: principal-grapes
  stem: "What should you expect from a Pfalz Riesling Spätlese trocken?"
  answer: "A dry wine from late-picked grapes"
  distractors: ["A sweet wine from dried grapes", "A dry wine from early-picked grapes", "A sweet wine from frozen grapes"]
  explanation: "Spätlese means late-picked and trocken means dry. Only within the word Trockenbeerenauslese does trocken refer to dried berries."
- id: germany-q05
  level: L2
  topic: principal-grapes
  stem: "Which German wine depends on grapes shrivelled by noble rot?"
  answer: "Trockenbeerenauslese"
  distractors: ["Eiswein", "Spätlese halbtrocken", "Kabinett"]
  explanation: "Only noble rot concentrates grapes this far. Eiswein is also very sweet, but is concentrated by freezing."
- id: germany-q06
  level: L2
  topic: principal-grapes
  stem: "A Mosel Riesling Kabinett has 8% alcohol. What does that suggest?"
  answer: "It has some sweetness"
  distractors: ["It is completely dry", "It was matured in new oak", "It has low acidity"]
  explanation: "Such low alcohol shows that part of the sugar was not fermented. A dry wine from the same grapes would be stronger."
- id: germany-q07
  level: L2
  topic: principal-grapes
  stem: "What do Germany's Prädikat categories classify?"
  answer: "Sugar in the grapes at harvest"
  distractors: ["Sugar in the finished wine", "Time spent maturing in cask", "The standing of the vineyard"]
  explanation: "They rank the ripeness of the fruit. The winemaker then decides how much of that sugar to leave in the wine."
- id: germany-q08
  level: L2
  topic: principal-grapes
  stem: "A guest likes dry Alsace Riesling. Which German wine is closest?"
  answer: "Pfalz Riesling trocken"
  distractors: ["Mosel Riesling Kabinett", "Rheingau Riesling Eiswein", "Mosel Riesling Auslese"]
  explanation: "The Pfalz adjoins Alsace and shares its dry, sunny weather. Mosel Kabinett is lighter and usually has some sweetness."
- id: germany-q09
  level: L2
  topic: principal-grapes
  stem: "Grapes are picked frozen in December and pressed at once. Which wine results?"
  answer: "Eiswein"
  distractors: ["Auslese", "Beerenauslese", "Spätlese"]
  explanation: "Eiswein is made from grapes frozen on the vine. Spätlese means late-picked, but involves no frost."
- id: germany-q10
  level: L2
  topic: principal-grapes
  stem: "Which Riesling is certain to be sweet enough for a dessert?"
  answer: "Beerenauslese"
  distractors: ["Auslese trocken", "Kabinett", "Spätlese halbtrocken"]
  explanation: "Beerenauslese is always sweet. An Auslese comes from very ripe grapes, but is dry if labelled trocken."
- id: germany-q11
  level: L2
  topic: principal-grapes
  stem: "Which feature of German Riesling both balances its sugar and helps it to age?"
  answer: "High acidity"
  distractors: ["High alcohol", "Firm tannin", "New oak"]
  explanation: "Slow ripening in a cool climate preserves acid. Alcohol is often low, especially in the sweeter wines."
- id: germany-q12
  level: L2
  topic: principal-grapes
  stem: "How does a typical Rheingau Riesling compare with a classic Mosel?"
  answer: "It is drier and fuller-bodied"
  distractors: ["It is sweeter and lighter", "It is oakier and buttery", "It is lower in alcohol"]
  explanation: "Sheltered, south-facing slopes give riper grapes, usually fermented dry. The Mosel makes the lighter, sweeter wine."
- id: germany-q13
  level: L3
  topic: principal-grapes
  stem: "A grower's Riesling juice is enriched with sugar before fermentation. What is the highest category open to it?"
  answer: "Qualitätswein"
  distractors: ["Kabinett", "Landwein", "Spätlese"]
  explanation: "Enrichment is allowed up to Qualitätswein. It is forbidden for every Prädikat, including Kabinett."
- id: germany-q14
  level: L3
  topic: principal-grapes
  stem: "A bottle with an eagle on its capsule is marked GG. What is inside?"
  answer: "A dry wine from a top site"
  distractors: ["A sweet wine from a top site", "A dry blend from a wide area", "A basic wine from the estate"]
  explanation: "GG stands for Grosses Gewächs, the dry wine of a Grosse Lage. Sweet wines from the same site carry a Prädikat instead."
- id: germany-q15
  level: L3
  topic: regional-grapes
  stem: "How is an inexpensive, medium-sweet Müller-Thurgau usually given its sweetness?"
  answer: "By adding unfermented grape juice"
  distractors: ["By adding sugar just before bottling", "By using nobly rotten grapes", "By fortifying during fermentation"]
  explanation: "Süssreserve is blended into a dry wine. Sugar may be added only before fermentation, to raise alcohol."
- id: germany-q16
  level: L3
  topic: regional-grapes
  stem: "A dry, earthy German white comes in a flat, round flask. What is it most likely to be?"
  answer: "Franken Silvaner"
  distractors: ["Mosel Riesling", "Pfalz Grauburgunder", "Nahe Müller-Thurgau"]
  explanation: "The Bocksbeutel is Franken's traditional bottle and Silvaner its speciality. Mosel Riesling comes in a tall, slim bottle."
- id: germany-q17
  level: L3
  topic: principal-grapes
  stem: "A customer wants a full-bodied German Pinot Noir. Which origin is most promising?"
  answer: "Kaiserstuhl"
  distractors: ["Saar", "Ruwer", "Roter Hang"]
  explanation: "The Kaiserstuhl is a warm volcanic outcrop in Baden. The Roter Hang is named for its red soil and is famous for Riesling."
- id: germany-q18
  level: L3
  topic: principal-grapes
  stem: "Which village is in the Rheingau?"
  answer: "Johannisberg"
  distractors: ["Bernkastel", "Deidesheim", "Nierstein"]
  explanation: "Johannisberg lies on the Rheingau's south-facing slope. Nierstein is also on the Rhine, but in Rheinhessen."
- id: germany-q19
  level: L3
  topic: principal-grapes
  stem: "How does a Riesling Eiswein usually differ from a Beerenauslese?"
  answer: "It has purer fruit, without botrytis flavours"
  distractors: ["It has a much lower minimum must weight", "It has softer acidity and more alcohol", "It has obvious flavours of new oak"]
  explanation: "Eiswein comes from healthy frozen grapes. The two categories share the same minimum must weight."
- id: germany-q20
  level: L3
  topic: principal-grapes
  stem: "What does Wehlener Sonnenuhr identify on a Riesling label?"
  answer: "A village and a vineyard"
  distractors: ["A producer and a brand", "A region and a ripeness level", "A grape clone and a soil"]
  explanation: "The ending -er marks the village, Wehlen, and Sonnenuhr is the site. Many producers own parts of it."
- id: germany-q21
  level: L3
  topic: principal-grapes
  stem: "Why does the Rheingau ripen Riesling so well?"
  answer: "It faces south, sheltered by the Taunus"
  distractors: ["It faces east, sheltered by the Haardt", "It lies on the slopes of an extinct volcano", "It is the most southerly German region"]
  explanation: "The Rhine's turn to the west gives a long southern slope with hills behind. The Haardt shelters the Pfalz."
- id: germany-q22
  level: L3
  topic: principal-grapes
  stem: "A Riesling lover wants the most piercing acidity. Which area should you suggest?"
  answer: "Saar"
  distractors: ["Mittelhaardt", "Kaiserstuhl", "Roter Hang"]
  explanation: "The Saar is cooler even than the main Mosel valley. The Mittelhaardt, in the Pfalz, gives much riper wine."
- id: germany-q23
  level: L3
  topic: regional-grapes
  stem: "A German red is very deep in colour, fruity and inexpensive. Which grape is likeliest?"
  answer: "Dornfelder"
  distractors: ["Spätburgunder", "Trollinger", "Portugieser"]
  explanation: "Dornfelder gives deep colour even in a cool climate. The other three, including thin-skinned Spätburgunder, make much paler wine."
- id: germany-q24
  level: L3
  topic: principal-grapes
  stem: "A restaurant wants an off-dry Riesling. Which word on a label points to one?"
  answer: "Feinherb"
  distractors: ["Trocken", "Gutswein", "Einzellage"]
  explanation: "Feinherb is the unofficial term for a wine with a little sweetness. Gutswein is a level of origin and says nothing about sugar."
- id: germany-q25
  level: L3
  topic: principal-grapes
  stem: "Which VDP term denotes a village wine?"
  answer: "Ortswein"
  distractors: ["Gutswein", "Erste Lage", "Landwein"]
  explanation: "Ortswein sits above the estate-level Gutswein and below the classified sites. Landwein is a legal category, not a VDP one."
- id: germany-q26
  level: L3
  topic: principal-grapes
  stem: "Which natural feature most helps the Rheingau to make Trockenbeerenauslese?"
  answer: "Autumn mist from a wide river"
  distractors: ["Hard frost early in winter", "Dry wind from the hills", "Deep and fertile soil"]
  explanation: "Mist encourages the noble rot on which the wine depends. Hard frost is what Eiswein needs."
- id: germany-q27
  level: L3
  topic: principal-grapes
  stem: "A Mosel grower ferments one lot of Spätlese juice dry and stops another early. What will the dry wine have?"
  answer: "More alcohol"
  distractors: ["A higher Prädikat", "Much lower acidity", "A lower must weight"]
  explanation: "All its sugar has become alcohol. Must weight and Prädikat were fixed at harvest and are the same for both."
- id: germany-q28
  level: L3
  topic: principal-grapes
  stem: "Which region is Germany's largest, making both cheap blends and fine dry Riesling?"
  answer: "Rheinhessen"
  distractors: ["Rheingau", "Franken", "Nahe"]
  explanation: "Rheinhessen has wide fertile land as well as great sites such as those of Nierstein. The Rheingau, across the river, is small."
- id: germany-q29
  level: L3
  topic: principal-grapes
  stem: "Which northerly German region is devoted mainly to Spätburgunder?"
  answer: "Ahr"
  distractors: ["Nahe", "Mosel", "Franken"]
  explanation: "The Ahr's narrow valley traps enough heat for red wine. The nearby Mosel is dominated by Riesling."
- id: germany-q30
  level: DIP
  topic: principal-grapes
  stem: "Why did Grosslage names harm the reputation of German Riesling villages?"
  answer: "Ordinary blends looked like single-vineyard wines"
  distractors: ["They could be used only for wines that were dry", "They were reserved for members of a private club", "They forced growers to leave out the grape variety"]
  explanation: "A famous village's name could front wine from a wide area. The private classification is the VDP's Grosse Lage, a different thing."
- id: germany-q31
  level: DIP
  topic: principal-grapes
  stem: "Why does a VDP estate label its finest dry Riesling as Qualitätswein?"
  answer: "It keeps Prädikat terms for wines with sweetness"
  distractors: ["The grapes fall short of the Kabinett must weight", "German law forbids any Prädikatswein to be dry", "Single vineyards cannot be named on Prädikatswein"]
  explanation: "The association made this rule to keep styles clear, and the law now also bars a Prädikat on any Grosses Gewächs. National law still allows other wines to be a dry Spätlese or Auslese."
- id: germany-q32
  level: DIP
  topic: principal-grapes
  stem: "Which Mosel vineyard is at most risk of being abandoned?"
  answer: "A steep site with a little-known name"
  distractors: ["A steep site with a famous name", "A flat site worked by machine", "A gentle slope supplying a large brand"]
  explanation: "It has the costs of hand labour without the prices to repay them. A famous slope costs as much to farm but earns far more."
