- id: alsace-c01
  level: L2
  front: "Which mountains shelter Alsace?"
  back: "The Vosges"
- id: alsace-c02
  level: L2
  front: "Why is Alsace so dry and sunny?"
  back: "Mountains to the west catch the rain and cloud."
- id: alsace-c03
  level: L2
  front: "What type of climate does Alsace have?"
  back: "Cool to moderate continental"
- id: alsace-c04
  level: L2
  front: "How do dry autumns shape Alsace's wines?"
  back: "Grapes hang longer, gaining sugar and intense flavour."
- id: alsace-c05
  level: L2
  front: "Which way do the best Alsace vineyards face?"
  back: "East and south-east"
- id: alsace-c06
  level: L2
  front: "What level of sweetness is usual in Alsace Riesling?"
  back: "Dry"
- id: alsace-c07
  level: L2
  front: "Why has Alsace Riesling more alcohol than traditional Mosel Riesling?"
  back: "The grapes are riper and nearly all their sugar is fermented."
- id: alsace-c08
  level: L2
  front: "Which of Alsace's three best-known grapes has the highest acidity?"
  back: "Riesling"
- id: alsace-c09
  level: L2
  front: "Which Alsace wine is full and oily, with pear, honey and ginger?"
  back: "Pinot Gris"
- id: alsace-c10
  level: L2
  front: "Why do Alsace producers avoid new barrels for their whites?"
  back: "Vanilla and toast would hide the grapes' own aromas."
- id: alsace-c11
  level: L2
  front: "What does Vendanges Tardives mean?"
  back: "Late harvest"
- id: alsace-c12
  level: L2
  front: "What concentrates the grapes for Sélection de Grains Nobles?"
  back: "Noble rot"
- id: alsace-c13
  level: L2
  front: "What does Grand Cru mean on an Alsace label?"
  back: "The wine is from one named, superior vineyard."
- id: alsace-c14
  level: L2
  front: "What does an Alsace label usually state that most classic French labels leave out?"
  back: "The grape variety"
- id: alsace-c15
  level: L2
  front: "Which river runs to the east of the Alsace vineyards?"
  back: "The Rhine"
- id: alsace-c16
  level: L2
  front: "What is the tall, slim Alsace bottle called?"
  back: "A flûte"
- id: alsace-c17
  level: L2
  front: "Where in Alsace do the simpler wines grow?"
  back: "On the plain"
- id: alsace-c18
  level: L3
  front: "How can Alsace's low rainfall harm a crop?"
  back: "Drought on thin slopes can stop the grapes ripening."
- id: alsace-c19
  level: L3
  front: "Why is organic farming comparatively easy in Alsace?"
  back: "Dry air keeps fungal disease low."
- id: alsace-c20
  level: L3
  front: "Why does the Haut-Rhin give riper wines than the Bas-Rhin?"
  back: "The Vosges are higher there and give more shelter."
- id: alsace-c21
  level: L3
  front: "Why has Alsace so many soil types?"
  back: "Faulting at the edge of the Rhine valley exposed many rocks side by side."
- id: alsace-c22
  level: L3
  front: "Why is Riesling given warm, stony sites in Alsace?"
  back: "It ripens late."
- id: alsace-c23
  level: L3
  front: "Why are vines trained high on the Alsace plain?"
  back: "To lift the buds above spring frost"
- id: alsace-c24
  level: L3
  front: "Why may vines be trained lower on Alsace's slopes?"
  back: "To benefit from heat given off by the ground"
- id: alsace-c25
  level: L3
  front: "Why does an Alsace estate's harvest last so long?"
  back: "It has many varieties, sites and styles, each ready at a different time."
- id: alsace-c26
  level: L3
  front: "Why does the Alsace plain give lighter wine than the foothills?"
  back: "Its deep, fertile soil produces large crops."
- id: alsace-c27
  level: L3
  front: "Name the four noble grapes of Alsace."
  back: "Riesling, Gewurztraminer, Pinot Gris and Muscat"
- id: alsace-c28
  level: L3
  front: "Describe a typical Alsace Muscat."
  back: "Dry and light, smelling of grapes and orange blossom"
- id: alsace-c29
  level: L3
  front: "Why is so little Muscat grown in Alsace?"
  back: "It suffers from rot and unreliable fruit set."
- id: alsace-c30
  level: L3
  front: "Which grape is often blended into Alsace Pinot Blanc?"
  back: "Auxerrois"
- id: alsace-c31
  level: L3
  front: "Which is the only black grape of the Alsace appellation?"
  back: "Pinot Noir"
- id: alsace-c32
  level: L3
  front: "Why have Alsace's red wines become fuller?"
  back: "Seasons are warmer and yields lower."
- id: alsace-c33
  level: L3
  front: "What is Edelzwicker?"
  back: "An everyday blend of Alsace white grapes"
- id: alsace-c34
  level: L3
  front: "What must an Alsace Gentil contain?"
  back: "At least half noble varieties"
- id: alsace-c35
  level: L3
  front: "Why do Alsace's foudres give no oak flavour?"
  back: "They are very old and lined with tartrate crystals."
- id: alsace-c36
  level: L3
  front: "Why is malolactic conversion usually avoided in Alsace?"
  back: "It would lower acidity and mask the fruit with buttery notes."
- id: alsace-c37
  level: L3
  front: "What is the number of grand cru vineyards in Alsace?"
  back: "51"
- id: alsace-c38
  level: L3
  front: "What method of harvest does Alsace Grand Cru require?"
  back: "Picking by hand"
- id: alsace-c39
  level: L3
  front: "Which Alsace grand cru is famous for steep volcanic slopes?"
  back: "Rangen"
- id: alsace-c40
  level: L3
  front: "Which Alsace grand cru may be made from Sylvaner?"
  back: "Zotzenberg"
- id: alsace-c41
  level: L3
  front: "On what rock does Alsace's Schlossberg lie?"
  back: "Granite"
- id: alsace-c42
  level: L3
  front: "Which measurement decides whether grapes qualify for Vendanges Tardives?"
  back: "Their sugar level at harvest"
- id: alsace-c43
  level: L3
  front: "Why is Sélection de Grains Nobles not made every year?"
  back: "Alsace's dry autumns do not always bring noble rot."
- id: alsace-c44
  level: L3
  front: "Why do some Alsace producers leave sugar in ordinary Pinot Gris?"
  back: "Fermenting such ripe grapes dry would give very high alcohol."
- id: alsace-c45
  level: L3
  front: "List Alsace's four sweetness terms from driest to sweetest."
  back: "Sec, demi-sec, moelleux, doux"
- id: alsace-c46
  level: L3
  front: "Which town lies at the heart of the Alsace vineyards?"
  back: "Colmar"
- id: alsace-c47
  level: L3
  front: "How do Alsace winemakers add texture without oak flavour?"
  back: "By leaving the wine on its fine lees"
- id: alsace-c48
  level: L3
  front: "Which light, gently earthy white grape has lost much ground in Alsace?"
  back: "Sylvaner"
- id: alsace-c49
  level: DIP
  front: "Why did some leading Alsace houses refuse to use grand cru names?"
  back: "They thought the boundaries too wide and the yields too high."
- id: alsace-c50
  level: DIP
  front: "Why do shoppers abroad often expect Alsace wine to be sweet?"
  back: "Its tall bottle and Germanic names suggest it."
- id: alsace-c51
  level: DIP
  front: "How does a very wide range hinder an Alsace estate's exports?"
  back: "It splits stock into small lots that importers find hard to explain."
- id: alsace-c52
  level: DIP
  front: "Which vineyard became Alsace's first grand cru, in 1975?"
  back: "Schlossberg"
