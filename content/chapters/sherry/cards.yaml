- id: sherry-c01
  level: L2
  front: "Around which Spanish town is Sherry made?"
  back: "Jerez de la Frontera"
- id: sherry-c02
  level: L2
  front: "Which grape makes dry Sherry?"
  back: "Palomino"
- id: sherry-c03
  level: L2
  front: "Why is most Sherry naturally dry?"
  back: "It is fortified after fermentation has used all the sugar."
- id: sherry-c04
  level: L2
  front: "What is flor?"
  back: "A layer of yeast that grows on the surface of the wine"
- id: sherry-c05
  level: L2
  front: "Why does Fino stay pale during years in cask?"
  back: "Flor shields it from air."
- id: sherry-c06
  level: L2
  front: "To about what strength is Fino fortified?"
  back: "15%"
- id: sherry-c07
  level: L2
  front: "Which flavours does flor give to Sherry?"
  back: "Apple, almond and bread dough"
- id: sherry-c08
  level: L2
  front: "Why is wine for Oloroso fortified to about 17%?"
  back: "So that flor cannot grow"
- id: sherry-c09
  level: L2
  front: "How does Oloroso get its brown colour?"
  back: "By contact with air as it ages"
- id: sherry-c10
  level: L2
  front: "How is Amontillado aged?"
  back: "First under flor, then in contact with air"
- id: sherry-c11
  level: L2
  front: "How does a solera keep Sherry consistent?"
  back: "It continually blends younger wine into older."
- id: sherry-c12
  level: L2
  front: "How is the sugar concentrated for Pedro Ximénez Sherry?"
  back: "The grapes are dried in the sun."
- id: sherry-c13
  level: L2
  front: "Which dry Sherry is sweetened to make Pale Cream?"
  back: "Fino"
- id: sherry-c14
  level: L2
  front: "Which dry Sherry is the usual base of Cream?"
  back: "Oloroso"
- id: sherry-c15
  level: L2
  front: "Why should an open bottle of Fino be finished quickly?"
  back: "Without flor to protect it, it soon loses its freshness."
- id: sherry-c16
  level: L2
  front: "What is the Fino-style Sherry aged in Sanlúcar de Barrameda called?"
  back: "Manzanilla"
- id: sherry-c17
  level: L2
  front: "Which dried fruits does PX Sherry taste of?"
  back: "Raisin and fig"
- id: sherry-c18
  level: L3
  front: "What is the white, chalky soil of Jerez called?"
  back: "Albariza"
- id: sherry-c19
  level: L3
  front: "How does albariza sustain vines through a rainless summer?"
  back: "It stores winter rain beneath a crust that limits evaporation."
- id: sherry-c20
  level: L3
  front: "Why do Jerez growers dig troughs between the rows after harvest?"
  back: "To catch winter rain and stop it running off"
- id: sherry-c21
  level: L3
  front: "Which cool, humid wind reaches Jerez from the Atlantic?"
  back: "The poniente"
- id: sherry-c22
  level: L3
  front: "Which hot, dry wind can stress vines in Jerez?"
  back: "The levante"
- id: sherry-c23
  level: L3
  front: "Why is Sherry's base wine fermented warmer than most white wine?"
  back: "Fruity aromas are not wanted."
- id: sherry-c24
  level: L3
  front: "Which base wines are chosen for biological ageing in Jerez?"
  back: "The palest and most delicate"
- id: sherry-c25
  level: L3
  front: "Why does the spirit used for Sherry add no flavour?"
  back: "At about 95% alcohol, it is neutral."
- id: sherry-c26
  level: L3
  front: "What is sobretabla?"
  back: "Newly fortified wine waiting to join a solera"
- id: sherry-c27
  level: L3
  front: "What is the capacity of a Sherry butt?"
  back: "About 600 litres"
- id: sherry-c28
  level: L3
  front: "Why are Sherry butts only partly filled?"
  back: "To leave air for flor or for oxidation"
- id: sherry-c29
  level: L3
  front: "Why does Sherry not taste of oak?"
  back: "The butts are too old to give flavour."
- id: sherry-c30
  level: L3
  front: "Why are the earth floors of Sherry bodegas watered?"
  back: "To keep the air cool and humid"
- id: sherry-c31
  level: L3
  front: "What is a criadera?"
  back: "A group of butts in a solera system whose wine refreshes an older group"
- id: sherry-c32
  level: L3
  front: "From which part of a solera system is Sherry drawn for bottling?"
  back: "The oldest group of butts, itself called the solera"
- id: sherry-c33
  level: L3
  front: "What is the legal minimum ageing for Sherry?"
  back: "Two years"
- id: sherry-c34
  level: L3
  front: "Which compound made by flor gives Fino its bruised-apple tang?"
  back: "Acetaldehyde"
- id: sherry-c35
  level: L3
  front: "How does flor make Fino lighter in body?"
  back: "It consumes glycerol."
- id: sherry-c36
  level: L3
  front: "Why must a Fino solera be refreshed often?"
  back: "Young wine brings the nutrients that keep flor alive."
- id: sherry-c37
  level: L3
  front: "Why does flor stay thick all year at Sanlúcar?"
  back: "The sea keeps conditions mild and humid."
- id: sherry-c38
  level: L3
  front: "Why does Oloroso's alcohol rise with age?"
  back: "Water evaporates through the wood."
- id: sherry-c39
  level: L3
  front: "Which Sherry has the aroma of Amontillado and the body of Oloroso?"
  back: "Palo Cortado"
- id: sherry-c40
  level: L3
  front: "What is Manzanilla Pasada?"
  back: "Manzanilla aged until its flor begins to fade"
- id: sherry-c41
  level: L3
  front: "What does en rama mean on a Sherry label?"
  back: "Bottled with minimal fining and filtration"
- id: sherry-c42
  level: L3
  front: "Which are the two main naturally sweet Sherries?"
  back: "Pedro Ximénez and Moscatel"
- id: sherry-c43
  level: L3
  front: "What is asoleo?"
  back: "Drying grapes in the sun for sweet Sherry"
- id: sherry-c44
  level: L3
  front: "Where are most grapes for PX Sherry grown?"
  back: "Montilla-Moriles"
- id: sherry-c45
  level: L3
  front: "Why is Pale Cream sweetened with rectified concentrated must?"
  back: "PX would darken it."
- id: sherry-c46
  level: L3
  front: "What minimum average age does VOS certify?"
  back: "20 years"
- id: sherry-c47
  level: L3
  front: "What minimum average age does VORS certify?"
  back: "30 years"
- id: sherry-c48
  level: L3
  front: "Why is there no VOS Fino?"
  back: "Flor does not survive for 20 years."
- id: sherry-c49
  level: L3
  front: "In which seasons is flor most vigorous in Jerez?"
  back: "Spring and autumn"
- id: sherry-c50
  level: DIP
  front: "What is an almacenista?"
  back: "A small firm that matures Sherry and sells it to shippers"
- id: sherry-c51
  level: DIP
  front: "What is a pago in Jerez?"
  back: "A named vineyard district"
- id: sherry-c52
  level: DIP
  front: "Which country is now the largest market for Sherry?"
  back: "Spain"
- id: sherry-c53
  level: DIP
  front: "Why does the solera make it hard to adjust to falling demand?"
  back: "It ties up several years' stock for each year's sales."
