- id: sparkling-wines-c01
  level: L2
  front: "Which are the three main grapes of Champagne?"
  back: "Chardonnay, Pinot Noir and Meunier"
- id: sparkling-wines-c02
  level: L2
  front: "Why does Champagne's climate suit sparkling wine?"
  back: "It is cool, so grapes have high acidity and little sugar."
- id: sparkling-wines-c03
  level: L2
  front: "Why is most Champagne blended from several years?"
  back: "To keep a consistent style despite variable weather"
- id: sparkling-wines-c04
  level: L2
  front: "What is the minimum time on lees for non-vintage Champagne?"
  back: "12 months"
- id: sparkling-wines-c05
  level: L2
  front: "Why is vintage Champagne usually more complex than non-vintage?"
  back: "It comes from a very good year and is aged for longer."
- id: sparkling-wines-c06
  level: L2
  front: "What name do several French regions outside Champagne use for traditional-method wine?"
  back: "Crémant"
- id: sparkling-wines-c07
  level: L2
  front: "By which method is Cava made?"
  back: "The traditional method"
- id: sparkling-wines-c08
  level: L2
  front: "Which part of Spain makes most Cava?"
  back: "Catalonia"
- id: sparkling-wines-c09
  level: L2
  front: "Why does Cava usually have lower acidity than Champagne?"
  back: "Its climate is warmer."
- id: sparkling-wines-c10
  level: L2
  front: "Why is most Cava less bready than Champagne?"
  back: "It spends less time on the lees."
- id: sparkling-wines-c11
  level: L2
  front: "Which grape makes Prosecco?"
  back: "Glera"
- id: sparkling-wines-c12
  level: L2
  front: "From which part of Italy does Prosecco come?"
  back: "The north-east"
- id: sparkling-wines-c13
  level: L2
  front: "Why is Prosecco made by the tank method?"
  back: "To preserve its fresh apple, pear and melon flavours"
- id: sparkling-wines-c14
  level: L2
  front: "Which grape makes Asti?"
  back: "Moscato (Muscat)"
- id: sparkling-wines-c15
  level: L2
  front: "In which Italian region is Asti made?"
  back: "Piedmont"
- id: sparkling-wines-c16
  level: L2
  front: "What is South Africa's name for traditional-method wine?"
  back: "Cap Classique"
- id: sparkling-wines-c17
  level: L2
  front: "Why should Asti and Prosecco be drunk young?"
  back: "Their appeal is fresh fruit, which fades."
- id: sparkling-wines-c18
  level: L3
  front: "Why are most Champagne vines planted on slopes?"
  back: "Cold air drains away, reducing frost damage."
- id: sparkling-wines-c19
  level: L3
  front: "How does chalk help vines in Champagne?"
  back: "It drains freely but stores water for dry spells."
- id: sparkling-wines-c20
  level: L3
  front: "Which grape is the Montagne de Reims best known for?"
  back: "Pinot Noir"
- id: sparkling-wines-c21
  level: L3
  front: "Which grape dominates the Côte des Blancs?"
  back: "Chardonnay"
- id: sparkling-wines-c22
  level: L3
  front: "Why does Meunier suit the frost-prone Vallée de la Marne?"
  back: "It buds late."
- id: sparkling-wines-c23
  level: L3
  front: "Which grape dominates the Côte des Bar?"
  back: "Pinot Noir"
- id: sparkling-wines-c24
  level: L3
  front: "How does Meunier help a non-vintage Champagne blend?"
  back: "Its soft fruit makes the wine attractive when young."
- id: sparkling-wines-c25
  level: L3
  front: "What does Pinot Noir contribute to Champagne?"
  back: "Body and red fruit"
- id: sparkling-wines-c26
  level: L3
  front: "To what does Grand Cru status apply in Champagne?"
  back: "A whole village"
- id: sparkling-wines-c27
  level: L3
  front: "Why is Champagne picked by hand?"
  back: "The rules require whole bunches at the press."
- id: sparkling-wines-c28
  level: L3
  front: "Why does Champagne limit the juice taken from each load of grapes?"
  back: "To keep out coarse, bitter juice"
- id: sparkling-wines-c29
  level: L3
  front: "In a Champagne press house, what is the taille?"
  back: "The 500 litres that follow the cuvée from 4,000 kg of grapes"
- id: sparkling-wines-c30
  level: L3
  front: "What is the minimum ageing for vintage Champagne?"
  back: "36 months"
- id: sparkling-wines-c31
  level: L3
  front: "What is a Blanc de Noirs?"
  back: "White sparkling wine made only from black grapes"
- id: sparkling-wines-c32
  level: L3
  front: "What is a prestige cuvée?"
  back: "A producer's finest wine"
- id: sparkling-wines-c33
  level: L3
  front: "What is the minimum time on lees for Crémant?"
  back: "Nine months"
- id: sparkling-wines-c34
  level: L3
  front: "On which grape is most Crémant d'Alsace based?"
  back: "Pinot Blanc"
- id: sparkling-wines-c35
  level: L3
  front: "Which grape is the basis of sparkling Saumur and Vouvray?"
  back: "Chenin Blanc"
- id: sparkling-wines-c36
  level: L3
  front: "Which are the three traditional white grapes of Cava?"
  back: "Macabeo, Xarel·lo and Parellada"
- id: sparkling-wines-c37
  level: L3
  front: "What is the minimum time on lees for Cava Gran Reserva?"
  back: "30 months"
- id: sparkling-wines-c38
  level: L3
  front: "Why is basic Cava inexpensive despite its method?"
  back: "Grapes are cheap, ageing is short and cellars are automated."
- id: sparkling-wines-c39
  level: L3
  front: "Why is Conegliano Valdobbiadene more intense than most Prosecco DOC?"
  back: "Its hills have cooler nights and lower yields."
- id: sparkling-wines-c40
  level: L3
  front: "Which is the most prized site for Prosecco?"
  back: "Cartizze"
- id: sparkling-wines-c41
  level: L3
  front: "Why is Moscato d'Asti sweeter than Asti?"
  back: "Its fermentation is stopped earlier."
- id: sparkling-wines-c42
  level: L3
  front: "Which is Lombardy's leading traditional-method wine?"
  back: "Franciacorta"
- id: sparkling-wines-c43
  level: L3
  front: "What does Deutscher Sekt guarantee that Sekt does not?"
  back: "That the grapes were grown in Germany"
- id: sparkling-wines-c44
  level: L3
  front: "Why is English sparkling wine costly to grow?"
  back: "Frost and rain make yields low and erratic."
- id: sparkling-wines-c45
  level: L3
  front: "Which island is a leading source of Australian traditional-method wine?"
  back: "Tasmania"
- id: sparkling-wines-c46
  level: L3
  front: "Why does sparkling Shiraz usually have some sugar?"
  back: "To soften its tannins"
- id: sparkling-wines-c47
  level: L3
  front: "Why do Californian sparkling wine makers favour Anderson Valley and Los Carneros?"
  back: "Fog keeps them cool, so grapes retain acidity."
- id: sparkling-wines-c48
  level: L3
  front: "Which label term marks a Champagne made only from white grapes?"
  back: "Blanc de Blancs"
- id: sparkling-wines-c49
  level: L3
  front: "What is Winzersekt?"
  back: "Traditional-method Sekt from a grower's own grapes"
- id: sparkling-wines-c50
  level: DIP
  front: "What do the letters RM show on a Champagne label?"
  back: "That a grower made it from its own grapes"
- id: sparkling-wines-c51
  level: DIP
  front: "How does the Comité Champagne steady prices?"
  back: "It sets each year's saleable yield according to stocks and demand."
- id: sparkling-wines-c52
  level: DIP
  front: "Which collective brand was adopted by leading estates that left the Cava DO?"
  back: "Corpinnat"
- id: sparkling-wines-c53
  level: DIP
  front: "Why did Italy rename the Prosecco grape Glera in 2009?"
  back: "So that Prosecco could be protected as a place name"
