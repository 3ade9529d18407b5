- id: portugal-f01
  level: L2
  text: "Portugal's wines grow riper and fuller from west to east, because mountains keep mild, wet Atlantic air from reaching the interior."
- id: portugal-f02
  level: L2
  text: "The \"green\" in Vinho Verde means young. The region makes red and rosé as well as white."
- id: portugal-f03
  level: L2
  text: "Inexpensive Vinho Verde often keeps a little sugar to soften its high acidity."
- id: portugal-f04
  level: L2
  text: "Portugal's Alvarinho and Spain's Albariño are one grape, which gives dry, peachy whites on both sides of the border."
- id: portugal-f05
  level: L2
  text: "The Douro makes two kinds of red from the same grapes: sweet, fortified Port and dry, unfortified Douro."
- id: portugal-f06
  level: L2
  text: "Touriga Nacional has small, thick-skinned berries, so its violet-scented wines are deep in colour and high in tannin."
- id: portugal-f07
  level: L2
  text: "Tinta Roriz on a Portuguese label is Tempranillo under a local name."
- id: portugal-f08
  level: L2
  text: "Dão shares several grapes with the Douro, but cool nights on its plateau make the reds fresher and less weighty."
- id: portugal-f09
  level: L2
  text: "The hot plains of the Alentejo give ripe, soft reds, and their gentle slopes let machines keep costs down."
- id: portugal-f10
  level: L2
  text: "Portugal supplies stoppers as well as wine: it is the world's largest producer of cork."
- id: portugal-f11
  level: L3
  text: "The prickle in Vinho Verde once came from malolactic conversion in the bottle. Today the gas is added at bottling."
- id: portugal-f12
  level: L3
  text: "Hills shield Monção e Melgaço from the Atlantic, so its Alvarinho is riper and stronger than most Vinho Verde."
- id: portugal-f13
  level: L3
  text: "An old Douro vineyard may hold dozens of varieties, picked and fermented together as a field blend."
- id: portugal-f14
  level: L3
  text: "Baga ripens late in rainy Bairrada. Picked too soon it is astringent; fully ripe it makes firm reds that age for years."
- id: portugal-f15
  level: L3
  text: "Alicante Bouschet has red flesh as well as dark skin, so a small share deepens the colour of an Alentejo blend."
- id: portugal-f16
  level: L3
  text: "Encruzado, the best white grape of Dão, has the body and acidity to take barrel fermentation and to age."
- id: portugal-f17
  level: L3
  text: "White Douro comes mainly from the highest vineyards, where grapes keep their acidity through a hot summer."
- id: portugal-f18
  level: DIP
  text: "A quota supports the price of grapes for Port, while grapes from the same vineyard for dry Douro wine often sell below cost."
