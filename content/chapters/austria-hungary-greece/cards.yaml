- id: austria-hungary-greece-c01
  level: L2
  front: "Which is Austria's most planted grape?"
  back: "Grüner Veltliner"
- id: austria-hungary-greece-c02
  level: L2
  front: "Which river flows below the terraces of the Wachau?"
  back: "The Danube"
- id: austria-hungary-greece-c03
  level: L2
  front: "What level of sweetness is usual in Austrian Riesling?"
  back: "Dry"
- id: austria-hungary-greece-c04
  level: L2
  front: "What is the climate of Austria's vineyards?"
  back: "Cool to moderate continental"
- id: austria-hungary-greece-c05
  level: L2
  front: "How does a small crop change Austrian Grüner Veltliner?"
  back: "It becomes fuller, peachier and able to age."
- id: austria-hungary-greece-c06
  level: L2
  front: "In which country is Tokaj?"
  back: "Hungary"
- id: austria-hungary-greece-c07
  level: L2
  front: "Which is the main grape of Tokaji?"
  back: "Furmint"
- id: austria-hungary-greece-c08
  level: L2
  front: "What are aszú berries?"
  back: "Grapes shrivelled by noble rot"
- id: austria-hungary-greece-c09
  level: L2
  front: "What does the puttonyos number on a Tokaji indicate?"
  back: "Its sweetness"
- id: austria-hungary-greece-c10
  level: L2
  front: "Why is noble rot common in Tokaj?"
  back: "Autumn mists rise from the local rivers."
- id: austria-hungary-greece-c11
  level: L2
  front: "Why is Tokaji Aszú expensive?"
  back: "Its berries are picked one by one and yield very little."
- id: austria-hungary-greece-c12
  level: L2
  front: "How is Tokaji Aszú made sweet?"
  back: "Nobly rotten berries are soaked in a base wine or fermenting juice."
- id: austria-hungary-greece-c13
  level: L2
  front: "Which flavours are typical of Tokaji Aszú?"
  back: "Dried apricot, orange marmalade and honey"
- id: austria-hungary-greece-c14
  level: L2
  front: "Which grape makes the dry whites of Santorini?"
  back: "Assyrtiko"
- id: austria-hungary-greece-c15
  level: L2
  front: "Which grape makes Naoussa?"
  back: "Xinomavro"
- id: austria-hungary-greece-c16
  level: L2
  front: "Which grape makes Nemea?"
  back: "Agiorgitiko"
- id: austria-hungary-greece-c17
  level: L2
  front: "Why are many of Greece's best vineyards at altitude?"
  back: "Height offsets the heat of the Mediterranean summer."
- id: austria-hungary-greece-c18
  level: L3
  front: "How does the Pannonian plain affect Austria's vineyards?"
  back: "It sends warm air that ripens the grapes."
- id: austria-hungary-greece-c19
  level: L3
  front: "Why is Wachau Grüner Veltliner planted lower down than Riesling?"
  back: "It needs the water and nourishment of the deeper loess."
- id: austria-hungary-greece-c20
  level: L3
  front: "Why do the Wachau's terraces often need irrigation?"
  back: "Rainfall is low and the soil is thin."
- id: austria-hungary-greece-c21
  level: L3
  front: "Which Wachau term marks the ripest, fullest dry wines?"
  back: "Smaragd"
- id: austria-hungary-greece-c22
  level: L3
  front: "For which two grapes are Austria's Kremstal and Kamptal known?"
  back: "Grüner Veltliner and Riesling"
- id: austria-hungary-greece-c23
  level: L3
  front: "What does DAC promise on an Austrian label?"
  back: "A wine from the region's typical grapes, in its typical style"
- id: austria-hungary-greece-c24
  level: L3
  front: "What does Ried mean on an Austrian label?"
  back: "A single vineyard"
- id: austria-hungary-greece-c25
  level: L3
  front: "Why are Burgenland's botrytis wines cheaper than Germany's?"
  back: "Lake mists bring noble rot reliably, so more can be made."
- id: austria-hungary-greece-c26
  level: L3
  front: "Which Austrian town is famous for Ausbruch?"
  back: "Rust"
- id: austria-hungary-greece-c27
  level: L3
  front: "Which black grape is the speciality of Mittelburgenland?"
  back: "Blaufränkisch"
- id: austria-hungary-greece-c28
  level: L3
  front: "Why is Burgenland Austria's main source of fine reds?"
  back: "It is the warmest state, so late black grapes ripen."
- id: austria-hungary-greece-c29
  level: L3
  front: "For which international grape is Steiermark known?"
  back: "Sauvignon Blanc"
- id: austria-hungary-greece-c30
  level: L3
  front: "How are grapes concentrated for Austrian Strohwein?"
  back: "They are dried on straw or reeds."
- id: austria-hungary-greece-c31
  level: L3
  front: "Which two rivers bring mist to Tokaj?"
  back: "The Bodrog and the Tisza"
- id: austria-hungary-greece-c32
  level: L3
  front: "What does Hárslevelű add to Tokaji?"
  back: "Perfume"
- id: austria-hungary-greece-c33
  level: L3
  front: "Why are aszú berries soaked before pressing?"
  back: "They are too dry to give up their sugar otherwise."
- id: austria-hungary-greece-c34
  level: L3
  front: "What is the minimum residual sugar of Tokaji Aszú?"
  back: "120 grams a litre"
- id: austria-hungary-greece-c35
  level: L3
  front: "What is the minimum time in oak for Tokaji Aszú?"
  back: "18 months"
- id: austria-hungary-greece-c36
  level: L3
  front: "How is the juice for Tokaji Eszencia obtained?"
  back: "It seeps from aszú berries under their own weight."
- id: austria-hungary-greece-c37
  level: L3
  front: "From what fruit is Tokaji Szamorodni made?"
  back: "Whole bunches, with healthy and nobly rotten berries together"
- id: austria-hungary-greece-c38
  level: L3
  front: "Why is late harvest Tokaji fruitier than Aszú?"
  back: "It has no long maturation in oak."
- id: austria-hungary-greece-c39
  level: L3
  front: "What is Blaufränkisch called in Hungary?"
  back: "Kékfrankos"
- id: austria-hungary-greece-c40
  level: L3
  front: "Which Hungarian region is best known for Bikavér?"
  back: "Eger"
- id: austria-hungary-greece-c41
  level: L3
  front: "Why are Santorini's vines trained into baskets?"
  back: "To shelter the grapes from wind and sun"
- id: austria-hungary-greece-c42
  level: L3
  front: "Why are vines so widely spaced on Santorini?"
  back: "So that each can find enough water"
- id: austria-hungary-greece-c43
  level: L3
  front: "Why can Santorini's vines grow ungrafted?"
  back: "Phylloxera cannot live in the sandy volcanic soil."
- id: austria-hungary-greece-c44
  level: L3
  front: "What is Santorini's Vinsanto?"
  back: "A sweet, oak-aged wine from sun-dried grapes"
- id: austria-hungary-greece-c45
  level: L3
  front: "With which Italian grape is Naoussa's Xinomavro often compared?"
  back: "Nebbiolo"
- id: austria-hungary-greece-c46
  level: L3
  front: "Why do Nemea's best reds traditionally come from its middle slopes?"
  back: "The valley floor gives jammy fruit and the highest sites sharp fruit."
- id: austria-hungary-greece-c47
  level: L3
  front: "Which pink-skinned grape makes the floral whites of Mantinia?"
  back: "Moschofilero"
- id: austria-hungary-greece-c48
  level: L3
  front: "What gives Retsina its flavour?"
  back: "Pine resin"
- id: austria-hungary-greece-c49
  level: DIP
  front: "How did the 1985 scandal change Austrian wine?"
  back: "It led to strict laws and a turn from sweet bulk wine to dry bottled wine."
- id: austria-hungary-greece-c50
  level: DIP
  front: "Why has dry Furmint become vital to Tokaj's estates?"
  back: "It can be made every year and sold sooner than Aszú."
- id: austria-hungary-greece-c51
  level: DIP
  front: "How does tourism threaten Santorini's vineyards?"
  back: "It competes for land and labour."
- id: austria-hungary-greece-c52
  level: DIP
  front: "What did foreign investors bring to Tokaj in the 1990s?"
  back: "Capital and a fresher, less oxidised style"
