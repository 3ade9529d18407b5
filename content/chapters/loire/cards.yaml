- id: loire-c01
  level: L2
  front: "Which grape makes white Sancerre?"
  back: "Sauvignon Blanc"
- id: loire-c02
  level: L2
  front: "Which grape makes Vouvray?"
  back: "Chenin Blanc"
- id: loire-c03
  level: L2
  front: "Which grape makes Muscadet?"
  back: "Melon"
- id: loire-c04
  level: L2
  front: "Which grape makes red Chinon?"
  back: "Cabernet Franc"
- id: loire-c05
  level: L2
  front: "Why do most Loire wines have high acidity?"
  back: "Grapes ripen slowly in the cool climate and keep their acid."
- id: loire-c06
  level: L2
  front: "How does the Loire's climate change from the coast inland?"
  back: "From maritime to continental"
- id: loire-c07
  level: L2
  front: "Which appellation faces Sancerre across the Loire?"
  back: "Pouilly-Fumé"
- id: loire-c08
  level: L2
  front: "Why is Sancerre less tropical than Marlborough Sauvignon Blanc?"
  back: "It ripens in a cool climate with more modest sunshine."
- id: loire-c09
  level: L2
  front: "Why is most Pouilly-Fumé fermented in stainless steel?"
  back: "To keep the grape's fresh aromas"
- id: loire-c10
  level: L2
  front: "Why does Sancerre cost more than white Touraine?"
  back: "Its area is limited and its name is in demand worldwide."
- id: loire-c11
  level: L2
  front: "What does moelleux mean on a Loire label?"
  back: "Sweet"
- id: loire-c12
  level: L2
  front: "What does sec mean on a still Vouvray?"
  back: "Dry"
- id: loire-c13
  level: L2
  front: "Why does sweet Vouvray not taste cloying?"
  back: "High acidity balances the sugar."
- id: loire-c14
  level: L2
  front: "Which flavours does Vouvray gain with age?"
  back: "Honey and toast"
- id: loire-c15
  level: L2
  front: "Which well-known Loire white is grown nearest the Atlantic?"
  back: "Muscadet"
- id: loire-c16
  level: L2
  front: "Which flavours are typical of Pouilly-Fumé?"
  back: "Green apple, gooseberry, grass and wet stones"
- id: loire-c17
  level: L2
  front: "Why is most white Sancerre drunk young?"
  back: "Its fresh aromas fade with time."
- id: loire-c18
  level: L3
  front: "Name the Loire's four sub-regions from west to east."
  back: "Pays Nantais, Anjou-Saumur, Touraine, Central Vineyards"
- id: loire-c19
  level: L3
  front: "Why do the best Loire vineyards face south?"
  back: "Grapes need the extra sun to ripen in so cool a climate."
- id: loire-c20
  level: L3
  front: "How can a mild March lead to a small Loire harvest?"
  back: "Buds open early and are then killed by April frost."
- id: loire-c21
  level: L3
  front: "Why do Loire growers remove leaves around the bunches?"
  back: "To reduce rot and green flavours"
- id: loire-c22
  level: L3
  front: "What is the soil called silex in Sancerre?"
  back: "Flint"
- id: loire-c23
  level: L3
  front: "What are Sancerre's caillottes?"
  back: "Soils of small limestone stones"
- id: loire-c24
  level: L3
  front: "Which black grape is grown for Sancerre's reds and rosés?"
  back: "Pinot Noir"
- id: loire-c25
  level: L3
  front: "Why do Menetou-Salon, Quincy and Reuilly usually cost less than Sancerre?"
  back: "Their Sauvignon Blanc is similar, but their names are less well known."
- id: loire-c26
  level: L3
  front: "Why do Vouvray growers pick in several passes?"
  back: "Chenin Blanc ripens unevenly."
- id: loire-c27
  level: L3
  front: "How does a cool year change what a Vouvray estate makes?"
  back: "It makes more sparkling and dry wine, and little or no sweet."
- id: loire-c28
  level: L3
  front: "What is tuffeau?"
  back: "A soft, porous limestone of the middle Loire"
- id: loire-c29
  level: L3
  front: "Which Chenin Blanc appellation lies across the river from Vouvray?"
  back: "Montlouis-sur-Loire"
- id: loire-c30
  level: L3
  front: "Describe a typical Savennières."
  back: "Dry, full-bodied, long-lived Chenin Blanc"
- id: loire-c31
  level: L3
  front: "Why can grapes in Savennières be picked late but healthy?"
  back: "Good air movement discourages botrytis."
- id: loire-c32
  level: L3
  front: "How does the Layon valley favour sweet wine?"
  back: "It traps autumn mists that encourage noble rot."
- id: loire-c33
  level: L3
  front: "Which Loire sweet-wine appellation is a grand cru?"
  back: "Quarts de Chaume"
- id: loire-c34
  level: L3
  front: "What style of wine is Bonnezeaux?"
  back: "Sweet Chenin Blanc"
- id: loire-c35
  level: L3
  front: "Why does Melon suit the Pays Nantais?"
  back: "It ripens early, before the worst autumn rain."
- id: loire-c36
  level: L3
  front: "Which is the largest Muscadet appellation?"
  back: "Muscadet Sèvre et Maine"
- id: loire-c37
  level: L3
  front: "What does sur lie mean on a Muscadet label?"
  back: "It spent the winter on its lees and was bottled straight from them."
- id: loire-c38
  level: L3
  front: "Why may Muscadet sur lie have a faint prickle?"
  back: "Minimal handling keeps some carbon dioxide from fermentation."
- id: loire-c39
  level: L3
  front: "What are Clisson, Gorges and Le Pallet?"
  back: "Crus communaux of Muscadet"
- id: loire-c40
  level: L3
  front: "Why does the Loire favour Cabernet Franc over Cabernet Sauvignon?"
  back: "It ripens earlier, so is more reliable in a cool climate."
- id: loire-c41
  level: L3
  front: "Which soil gives the lightest Chinon and Bourgueil?"
  back: "Sand near the rivers"
- id: loire-c42
  level: L3
  front: "Which is the best-known red appellation of Saumur?"
  back: "Saumur-Champigny"
- id: loire-c43
  level: L3
  front: "How does overcropping show in red Bourgueil?"
  back: "As a raw taste of green pepper"
- id: loire-c44
  level: L3
  front: "Which is the main grape of Rosé d'Anjou?"
  back: "Grolleau"
- id: loire-c45
  level: L3
  front: "Which of the Loire's three main rosés is always dry?"
  back: "Rosé de Loire"
- id: loire-c46
  level: L3
  front: "What style of wine is Cabernet d'Anjou?"
  back: "A rosé of medium sweetness"
- id: loire-c47
  level: L3
  front: "In which Loire sub-region are Chinon and Vouvray?"
  back: "Touraine"
- id: loire-c48
  level: L3
  front: "On what rock does Savennières grow?"
  back: "Schist"
- id: loire-c49
  level: DIP
  front: "How did the 1991 frost do lasting harm to Muscadet?"
  back: "Prices rose, and export buyers moved to southern-hemisphere whites."
- id: loire-c50
  level: DIP
  front: "Why are Layon growers making more dry Chenin Blanc?"
  back: "Sweet wine is costly and risky to make, and demand is weak."
- id: loire-c51
  level: DIP
  front: "Why can a long-aged Muscadet cru not be labelled sur lie?"
  back: "The term requires bottling within the year after harvest."
- id: loire-c52
  level: DIP
  front: "Why does Sancerre work almost as a brand abroad?"
  back: "Its name is easy to say and its style is predictable."
