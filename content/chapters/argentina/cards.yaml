- id: argentina-c01
  level: L2
  front: "What is the main cooling influence in Mendoza's vineyards?"
  back: "Altitude"
- id: argentina-c02
  level: L2
  front: "Why does so little rain fall on western Argentina?"
  back: "The Andes block wet air from the Pacific."
- id: argentina-c03
  level: L2
  front: "How do Mendoza's vines get enough water?"
  back: "They are irrigated with meltwater from the Andes."
- id: argentina-c04
  level: L2
  front: "Why is fungal disease rare in Mendoza?"
  back: "The air is very dry."
- id: argentina-c05
  level: L2
  front: "How do cold mountain nights affect Argentine wine?"
  back: "They preserve acidity and fresh aromas."
- id: argentina-c06
  level: L2
  front: "Which is Argentina's most planted grape?"
  back: "Malbec"
- id: argentina-c07
  level: L2
  front: "Which fruits does Mendoza Malbec typically taste of?"
  back: "Blackberry and black plum"
- id: argentina-c08
  level: L2
  front: "Why does young Argentine Malbec feel smooth despite its high tannin?"
  back: "Sunshine ripens the tannins fully."
- id: argentina-c09
  level: L2
  front: "Why do Argentine producers blend Cabernet Sauvignon into Malbec?"
  back: "To add firmer tannin and blackcurrant flavour"
- id: argentina-c10
  level: L2
  front: "Which province makes most of Argentina's wine?"
  back: "Mendoza"
- id: argentina-c11
  level: L2
  front: "Which part of Mendoza is known for rich Malbec from old vines?"
  back: "Luján de Cuyo"
- id: argentina-c12
  level: L2
  front: "Why is Uco Valley Malbec fresher than most from Mendoza?"
  back: "The vineyards are higher, and so cooler."
- id: argentina-c13
  level: L2
  front: "Which part of Mendoza gives large crops for inexpensive wine?"
  back: "The low, hot eastern plains"
- id: argentina-c14
  level: L2
  front: "Which is Argentina's signature white grape?"
  back: "Torrontés"
- id: argentina-c15
  level: L2
  front: "Which northern province makes Argentina's most admired Torrontés?"
  back: "Salta"
- id: argentina-c16
  level: L2
  front: "Why do Argentine winemakers keep Torrontés out of oak?"
  back: "Oak would mask its perfume."
- id: argentina-c17
  level: L2
  front: "Which white Burgundian grape does well in the coolest Uco Valley sites?"
  back: "Chardonnay"
- id: argentina-c18
  level: L3
  front: "What type of climate does Mendoza have?"
  back: "Dry continental"
- id: argentina-c19
  level: L3
  front: "About how much rain does Mendoza receive in a year?"
  back: "About 200 mm"
- id: argentina-c20
  level: L3
  front: "How does strong ultraviolet light change Malbec grown at altitude?"
  back: "It thickens the skins, giving more colour and tannin."
- id: argentina-c21
  level: L3
  front: "What is Mendoza's traditional method of irrigation?"
  back: "Flooding from river-fed canals"
- id: argentina-c22
  level: L3
  front: "Which technique opened the Uco Valley's upper slopes to vines?"
  back: "Drip irrigation"
- id: argentina-c23
  level: L3
  front: "What is the chief summer hazard in Mendoza?"
  back: "Hail"
- id: argentina-c24
  level: L3
  front: "Why do large Mendoza producers spread their vineyards over several districts?"
  back: "So that one hailstorm cannot take the whole crop"
- id: argentina-c25
  level: L3
  front: "What second benefit do hail nets give in Mendoza?"
  back: "Shade against sunburn"
- id: argentina-c26
  level: L3
  front: "What is the Zonda?"
  back: "A hot, dry wind that descends from the Andes"
- id: argentina-c27
  level: L3
  front: "How can the Zonda reduce a crop?"
  back: "It damages shoots and disrupts flowering in spring."
- id: argentina-c28
  level: L3
  front: "What is Argentina's traditional pergola called?"
  back: "The parral"
- id: argentina-c29
  level: L3
  front: "How does the parral protect grapes in hot areas?"
  back: "It shades them and holds them above the hot ground."
- id: argentina-c30
  level: L3
  front: "Why is organic farming comparatively easy in Argentina?"
  back: "Dry air means that little spraying is needed."
- id: argentina-c31
  level: L3
  front: "At about what altitude do most of Luján de Cuyo's vineyards lie?"
  back: "900 to 1,100 m"
- id: argentina-c32
  level: L3
  front: "Which lower, warmer district lies east of Luján de Cuyo?"
  back: "Maipú"
- id: argentina-c33
  level: L3
  front: "Tupungato is part of which Mendoza area?"
  back: "The Uco Valley"
- id: argentina-c34
  level: L3
  front: "How do the Uco Valley's stony soils affect the vines?"
  back: "They are poor and free-draining, so they restrain vigour."
- id: argentina-c35
  level: L3
  front: "Which white grape is associated with San Rafael?"
  back: "Chenin Blanc"
- id: argentina-c36
  level: L3
  front: "What does fruit from lower vineyards add to a Mendoza Malbec blend?"
  back: "Body and black fruit"
- id: argentina-c37
  level: L3
  front: "Why do many Argentine producers now mature Malbec in concrete?"
  back: "It adds no oak flavour to hide the character of the site."
- id: argentina-c38
  level: L3
  front: "What is the main wine centre of Salta?"
  back: "Cafayate"
- id: argentina-c39
  level: L3
  front: "Why must Salta's vineyards be so high?"
  back: "Lower land so near the tropics would be too hot."
- id: argentina-c40
  level: L3
  front: "Why do Cafayate growers shade their Torrontés bunches?"
  back: "Sunburnt grapes give bitter wine."
- id: argentina-c41
  level: L3
  front: "In which Argentine province is the Famatina Valley?"
  back: "La Rioja"
- id: argentina-c42
  level: L3
  front: "Which is Argentina's second-largest wine province?"
  back: "San Juan"
- id: argentina-c43
  level: L3
  front: "Which two provinces hold most of Patagonia's vines?"
  back: "Río Negro and Neuquén"
- id: argentina-c44
  level: L3
  front: "Why is Patagonia cool although its vineyards are low?"
  back: "It lies far to the south."
- id: argentina-c45
  level: L3
  front: "Why are Patagonian vineyards lined with poplars?"
  back: "To shelter the shoots from strong winds"
- id: argentina-c46
  level: L3
  front: "Which is Argentina's second most planted black grape?"
  back: "Bonarda"
- id: argentina-c47
  level: L3
  front: "What are Cereza and Criolla Grande mainly used for?"
  back: "Basic local wine and grape concentrate"
- id: argentina-c48
  level: L3
  front: "Which black grape is San Juan known for?"
  back: "Syrah"
- id: argentina-c49
  level: L3
  front: "Which Burgundian black grape is a speciality of Río Negro?"
  back: "Pinot Noir"
- id: argentina-c50
  level: DIP
  front: "How did the peso's devaluation in 2002 affect Argentine wine?"
  back: "It made exports cheap and fed the Malbec boom."
- id: argentina-c51
  level: DIP
  front: "What set Paraje Altamira apart from Argentina's earlier geographical indications?"
  back: "Its boundary was drawn from soil and landform studies."
- id: argentina-c52
  level: DIP
  front: "Which are Argentina's two DOCs?"
  back: "Luján de Cuyo and San Rafael"
- id: argentina-c53
  level: DIP
  front: "How does high inflation squeeze Argentine wine exporters?"
  back: "Local costs rise faster than export prices can."
