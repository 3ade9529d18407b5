- id: sparkling-wines-f01
  level: L2
  text: "Two of Champagne's three main grapes, Pinot Noir and Meunier, are black, although most of the wine is white."
- id: sparkling-wines-f02
  level: L2
  text: "Most Champagne is blended from several years, because the region's weather is too variable for one harvest to give a steady style."
- id: sparkling-wines-f03
  level: L2
  text: "Even non-vintage Champagne must spend at least 12 months on its lees."
- id: sparkling-wines-f04
  level: L2
  text: "Cava may cost the same as Prosecco, but it is made by the same method as Champagne."
- id: sparkling-wines-f05
  level: L2
  text: "Prosecco is made from Glera in tanks, which preserves its flavours of apple, pear and melon."
- id: sparkling-wines-f06
  level: L2
  text: "Asti is sweet, low in alcohol and smells of fresh grapes, because it is made from partly fermented Muscat."
- id: sparkling-wines-f07
  level: L2
  text: "Crémant is French traditional-method sparkling wine from outside Champagne."
- id: sparkling-wines-f08
  level: L2
  text: "Cap Classique on a South African label means that the wine was made by the traditional method."
- id: sparkling-wines-f09
  level: L2
  text: "Vintage Champagne comes from a single year, usually a very good one, and is aged for longer than non-vintage."
- id: sparkling-wines-f10
  level: L2
  text: "Cava usually has softer acidity than Champagne because Catalonia is warmer than northern France."
- id: sparkling-wines-f11
  level: L3
  text: "Champagne's chalk drains freely after rain, yet stores enough water to see the vines through a dry spell."
- id: sparkling-wines-f12
  level: L3
  text: "In Champagne, Grand Cru describes a whole village. Seventeen have the title."
- id: sparkling-wines-f13
  level: L3
  text: "Meunier buds late, which helps it to escape spring frost in the Vallée de la Marne."
- id: sparkling-wines-f14
  level: L3
  text: "Cava must spend 9 months on its lees, Cava Reserva 18 and Cava Gran Reserva 30."
- id: sparkling-wines-f15
  level: L3
  text: "Sekt made in Germany may come from imported wine. Deutscher Sekt must come from German grapes."
- id: sparkling-wines-f16
  level: L3
  text: "The steep hills of Conegliano Valdobbiadene give more intense Prosecco than the plains of the wider DOC."
- id: sparkling-wines-f17
  level: L3
  text: "Australia's sparkling Shiraz is a full-bodied red, usually with a little sugar to soften its tannins."
- id: sparkling-wines-f18
  level: DIP
  text: "Growers own about nine-tenths of Champagne's vineyards, so the famous houses must buy most of their grapes."
