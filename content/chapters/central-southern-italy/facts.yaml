- id: central-southern-italy-f01
  level: L2
  text: "Chianti, Chianti Classico and Brunello di Montalcino all rest on one grape, Sangiovese."
- id: central-southern-italy-f02
  level: L2
  text: "Chianti Classico is an appellation of its own, in the hills between Florence and Siena."
- id: central-southern-italy-f03
  level: L2
  text: "Brunello di Montalcino is pure Sangiovese, with no other grape allowed."
- id: central-southern-italy-f04
  level: L2
  text: "In Montepulciano d'Abruzzo, Montepulciano is the grape and Abruzzo the region."
- id: central-southern-italy-f05
  level: L2
  text: "Verdicchio, from Italy's Marche, is a crisp white with a hint of fennel and almond."
- id: central-southern-italy-f06
  level: L2
  text: "Puglia's heat gives Primitivo high alcohol and flavours of jam and dried fruit."
- id: central-southern-italy-f07
  level: L2
  text: "Bolgheri, on the Tuscan coast, made its name with the grapes of Bordeaux."
- id: central-southern-italy-f08
  level: L2
  text: "The Apennines give central and southern Italy the altitude that keeps its best wines fresh."
- id: central-southern-italy-f09
  level: L2
  text: "Fiano di Avellino is a rounded, peachy white from Campania that can gain honey and nuts with age."
- id: central-southern-italy-f10
  level: L2
  text: "Gran Selezione is the top level of Chianti Classico, above Riserva."
- id: central-southern-italy-f11
  level: L3
  text: "Vino Nobile di Montepulciano is named after a Tuscan town, and is made from Sangiovese."
- id: central-southern-italy-f12
  level: L3
  text: "Brunello di Montalcino cannot be sold until January of the fifth year after its harvest."
- id: central-southern-italy-f13
  level: L3
  text: "A black cockerel on the bottle identifies Chianti Classico."
- id: central-southern-italy-f14
  level: L3
  text: "Super Tuscan is a nickname and has no meaning in law."
- id: central-southern-italy-f15
  level: L3
  text: "Etna's vines climb to about 1,000 metres, which is why a Sicilian red can be pale, fragrant and high in acidity."
- id: central-southern-italy-f16
  level: L3
  text: "Aglianico has two great homes in southern Italy: Taurasi in Campania and Monte Vulture in Basilicata."
- id: central-southern-italy-f17
  level: L3
  text: "Sardinia's Cannonau is Grenache under another name."
- id: central-southern-italy-f18
  level: DIP
  text: "Some of Tuscany's costliest wines began in Italy's lowest legal category, because no appellation of their day admitted them."
