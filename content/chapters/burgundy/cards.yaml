- id: burgundy-c01
  level: L2
  front: "Which grape makes Chablis?"
  back: "Chardonnay"
- id: burgundy-c02
  level: L2
  front: "Which grape makes red Nuits-Saint-Georges?"
  back: "Pinot Noir"
- id: burgundy-c03
  level: L2
  front: "Which grape makes red Beaujolais?"
  back: "Gamay"
- id: burgundy-c04
  level: L2
  front: "List Burgundy's four appellation levels from lowest to highest."
  back: "Regional, village, Premier Cru, Grand Cru"
- id: burgundy-c05
  level: L2
  front: "Why is Chablis so high in acidity?"
  back: "It comes from Burgundy's coolest, northern district."
- id: burgundy-c06
  level: L2
  front: "Why is white Mâcon rounder and riper than Chablis?"
  back: "The Mâconnais is further south and warmer."
- id: burgundy-c07
  level: L2
  front: "Which half of the Côte d'Or makes its most celebrated whites?"
  back: "The Côte de Beaune"
- id: burgundy-c08
  level: L2
  front: "What is the northern half of the Côte d'Or called?"
  back: "The Côte de Nuits"
- id: burgundy-c09
  level: L2
  front: "How does Puligny-Montrachet gain its toast and creamy texture?"
  back: "From fermentation in barrel and maturation on the lees"
- id: burgundy-c10
  level: L2
  front: "Why is Grand Cru Burgundy more concentrated than Bourgogne?"
  back: "Its sites ripen grapes better and its yields are lower."
- id: burgundy-c11
  level: L2
  front: "Why do Burgundy labels put such stress on place?"
  back: "Small differences of site change how the same grape ripens."
- id: burgundy-c12
  level: L2
  front: "What colour of wine is Pommard?"
  back: "Red"
- id: burgundy-c13
  level: L2
  front: "At which level of Burgundy's hierarchy is a wine labelled simply Bourgogne?"
  back: "Regional, the lowest"
- id: burgundy-c14
  level: L2
  front: "In which district of Burgundy is Pouilly-Fuissé?"
  back: "The Mâconnais"
- id: burgundy-c15
  level: L2
  front: "What is Beaujolais Nouveau?"
  back: "A light Gamay released in the November after harvest"
- id: burgundy-c16
  level: L2
  front: "Fleurie is a cru of which region?"
  back: "Beaujolais"
- id: burgundy-c17
  level: L2
  front: "What type of climate does Burgundy have?"
  back: "Continental: cool in the north, moderate further south"
- id: burgundy-c18
  level: L3
  front: "Why are Burgundy's two main grapes exposed to spring frost?"
  back: "Both bud early."
- id: burgundy-c19
  level: L3
  front: "Why is harvest rain a particular threat to red Burgundy?"
  back: "Pinot Noir's thin skins and tight bunches rot easily."
- id: burgundy-c20
  level: L3
  front: "Why are the Côte d'Or's grands crus at mid-slope?"
  back: "It has the best sun and drainage, with less frost than the plain."
- id: burgundy-c21
  level: L3
  front: "Why does the flat land below the Côte d'Or give simpler wine?"
  back: "Deep, fertile, wetter soil makes vines vigorous and ripening poorer."
- id: burgundy-c22
  level: L3
  front: "Why do Burgundy's soils change over such short distances?"
  back: "Faults have broken up the layers of limestone and marl."
- id: burgundy-c23
  level: L3
  front: "Why is Chablis Grand Cru fuller than Petit Chablis?"
  back: "Its south-west-facing slope ripens grapes better than the cool plateau."
- id: burgundy-c24
  level: L3
  front: "In which village are Romanée-Conti and La Tâche?"
  back: "Vosne-Romanée"
- id: burgundy-c25
  level: L3
  front: "Which two villages share the Montrachet vineyard?"
  back: "Puligny-Montrachet and Chassagne-Montrachet"
- id: burgundy-c26
  level: L3
  front: "Which famous grand cru of Aloxe-Corton is for white wine only?"
  back: "Corton-Charlemagne"
- id: burgundy-c27
  level: L3
  front: "Which neighbour of Pommard is known for more fragrant reds?"
  back: "Volnay"
- id: burgundy-c28
  level: L3
  front: "Why are wines from Burgundy's Hautes-Côtes lighter than those of the main slope?"
  back: "The vineyards are higher and cooler."
- id: burgundy-c29
  level: L3
  front: "Which two Côte Chalonnaise villages are best known for red wine?"
  back: "Mercurey and Givry"
- id: burgundy-c30
  level: L3
  front: "Which Côte Chalonnaise appellation makes only Chardonnay?"
  back: "Montagny"
- id: burgundy-c31
  level: L3
  front: "Which grape makes Bouzeron?"
  back: "Aligoté"
- id: burgundy-c32
  level: L3
  front: "What is the highest vineyard rank in the Côte Chalonnaise?"
  back: "Premier Cru"
- id: burgundy-c33
  level: L3
  front: "How does the landscape of Pouilly-Fuissé make its wine rich?"
  back: "Bowl-shaped slopes trap the sun and ripen the grapes fully."
- id: burgundy-c34
  level: L3
  front: "Why do some Burgundy producers ferment Pinot Noir with whole bunches?"
  back: "To add perfume and structure"
- id: burgundy-c35
  level: L3
  front: "Why can grand cru Burgundy take more new oak than village wine?"
  back: "It has the concentration to absorb the oak flavour."
- id: burgundy-c36
  level: L3
  front: "What is Kimmeridgian marl?"
  back: "The fossil-rich limestone and clay soil of Chablis"
- id: burgundy-c37
  level: L3
  front: "Why do most Burgundy vineyards have many owners?"
  back: "Inheritance law divides land among the children."
- id: burgundy-c38
  level: L3
  front: "What does a Burgundy premier cru label with no vineyard name usually show?"
  back: "A blend of several premier cru sites in one village"
- id: burgundy-c39
  level: L3
  front: "What is a domaine in Burgundy?"
  back: "A producer that makes wine from vines it farms"
- id: burgundy-c40
  level: L3
  front: "What is a climat in Burgundy?"
  back: "A named, delimited vineyard plot"
- id: burgundy-c41
  level: L3
  front: "What is a monopole?"
  back: "A vineyard with a single owner"
- id: burgundy-c42
  level: L3
  front: "How does granite soil improve Beaujolais?"
  back: "It is poor, so it limits Gamay's yield and concentrates flavour."
- id: burgundy-c43
  level: L3
  front: "Why are many Beaujolais vines now trained on wires?"
  back: "To allow work by machine"
- id: burgundy-c44
  level: L3
  front: "Why does carbonic maceration suit Beaujolais Nouveau?"
  back: "It gives colour and fruit with little tannin, so the wine is ready at once."
- id: burgundy-c45
  level: L3
  front: "On what day does Beaujolais Nouveau go on sale?"
  back: "The third Thursday of November"
- id: burgundy-c46
  level: L3
  front: "Which two Beaujolais crus are the most structured?"
  back: "Moulin-à-Vent and Morgon"
- id: burgundy-c47
  level: L3
  front: "Which is the largest Beaujolais cru?"
  back: "Brouilly"
- id: burgundy-c48
  level: L3
  front: "Les Clos is one of seven named sites in which Burgundy appellation?"
  back: "Chablis Grand Cru"
- id: burgundy-c49
  level: DIP
  front: "Why do young Burgundy winemakers often begin as micro-négociants?"
  back: "They can afford to buy grapes but not land."
- id: burgundy-c50
  level: DIP
  front: "How can high land values cost a Burgundy family its domaine?"
  back: "Inheritance tax and buying out relatives may force a sale."
- id: burgundy-c51
  level: DIP
  front: "Which problem damaged trust in fine white Burgundy from the mid-1990s vintages?"
  back: "Premature oxidation"
- id: burgundy-c52
  level: DIP
  front: "How has a warmer climate changed the standing of Saint-Aubin?"
  back: "Its once-marginal sites now ripen reliably and attract more buyers."
