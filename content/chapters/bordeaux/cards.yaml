- id: bordeaux-c01
  level: L2
  front: "What is the climate of Bordeaux?"
  back: "Moderate maritime"
- id: bordeaux-c02
  level: L2
  front: "Which grape covers the most land in Bordeaux?"
  back: "Merlot"
- id: bordeaux-c03
  level: L2
  front: "Which grape leads the blend in Pauillac?"
  back: "Cabernet Sauvignon"
- id: bordeaux-c04
  level: L2
  front: "Name the two most famous appellations of Bordeaux's Right Bank."
  back: "Saint-Émilion and Pomerol"
- id: bordeaux-c05
  level: L2
  front: "Why do Bordeaux growers plant several varieties?"
  back: "They flower and ripen at different times, which spreads the risk of bad weather."
- id: bordeaux-c06
  level: L2
  front: "Why is Cabernet Sauvignon planted on gravel in Bordeaux?"
  back: "Gravel is warm and free-draining, which helps a late grape to ripen."
- id: bordeaux-c07
  level: L2
  front: "Why does Merlot succeed on Bordeaux's cool clay?"
  back: "It ripens early, so it needs less warmth."
- id: bordeaux-c08
  level: L2
  front: "What does château mean on a Bordeaux label?"
  back: "A wine estate, of any quality"
- id: bordeaux-c09
  level: L2
  front: "What does Grand Cru Classé tell you about a Bordeaux estate?"
  back: "It is ranked in an official classification."
- id: bordeaux-c10
  level: L2
  front: "Which part of Bordeaux uses the term Cru Bourgeois?"
  back: "The Médoc"
- id: bordeaux-c11
  level: L2
  front: "Which is the main grape of Sauternes?"
  back: "Sémillon"
- id: bordeaux-c12
  level: L2
  front: "Which appellation makes the finest dry white Bordeaux?"
  back: "Pessac-Léognan"
- id: bordeaux-c13
  level: L2
  front: "Why can top red Bordeaux age for decades?"
  back: "It has high tannin, high acidity and concentrated fruit."
- id: bordeaux-c14
  level: L2
  front: "How does fine red Bordeaux gain its vanilla and cedar notes?"
  back: "By maturing in small oak barrels"
- id: bordeaux-c15
  level: L2
  front: "What does Bordeaux Supérieur demand that plain Bordeaux does not?"
  back: "Lower yields and riper grapes"
- id: bordeaux-c16
  level: L2
  front: "On which bank of Bordeaux is Margaux?"
  back: "The Left Bank"
- id: bordeaux-c17
  level: L2
  front: "Which two rivers join to form the Gironde?"
  back: "The Garonne and the Dordogne"
- id: bordeaux-c18
  level: L3
  front: "How does the Gulf Stream help grapes to ripen in Bordeaux?"
  back: "It warms the coast and lengthens the growing season."
- id: bordeaux-c19
  level: L3
  front: "How does the Landes forest help Bordeaux's vineyards?"
  back: "It shelters them from Atlantic storms."
- id: bordeaux-c20
  level: L3
  front: "Why do Bordeaux growers keep their canopies open?"
  back: "Bunches dry faster in the damp climate, so there is less rot and mildew."
- id: bordeaux-c21
  level: L3
  front: "What does Petit Verdot add to red Bordeaux?"
  back: "Colour, tannin and spice"
- id: bordeaux-c22
  level: L3
  front: "Which grape is Merlot's usual partner in Saint-Émilion?"
  back: "Cabernet Franc"
- id: bordeaux-c23
  level: L3
  front: "Why do top Bordeaux estates ferment each plot separately?"
  back: "Each can be picked when ripe and judged before blending."
- id: bordeaux-c24
  level: L3
  front: "How does making a second wine improve a château's grand vin?"
  back: "It takes the lighter lots, leaving the best for the main blend."
- id: bordeaux-c25
  level: L3
  front: "Name the Haut-Médoc's four famous communes from north to south."
  back: "Saint-Estèphe, Pauillac, Saint-Julien, Margaux"
- id: bordeaux-c26
  level: L3
  front: "Why is there more Merlot in the northern Médoc than in Pauillac?"
  back: "The soil has more cool clay."
- id: bordeaux-c27
  level: L3
  front: "Which Haut-Médoc commune is known for perfume and silky tannin?"
  back: "Margaux"
- id: bordeaux-c28
  level: L3
  front: "Which part of Saint-Émilion gives its lightest wines?"
  back: "The sandy plain"
- id: bordeaux-c29
  level: L3
  front: "Why is Pomerol so expensive?"
  back: "Its tiny estates make very little of a much-admired wine."
- id: bordeaux-c30
  level: L3
  front: "Blaye, Cadillac, Castillon and Francs share which appellation name?"
  back: "Côtes de Bordeaux"
- id: bordeaux-c31
  level: L3
  front: "For what style of wine is Entre-Deux-Mers known?"
  back: "Fresh, unoaked dry white"
- id: bordeaux-c32
  level: L3
  front: "What is Bordeaux Clairet?"
  back: "A dark, full rosé"
- id: bordeaux-c33
  level: L3
  front: "How do autumn mists form in Sauternes?"
  back: "The cool Ciron meets the warmer Garonne."
- id: bordeaux-c34
  level: L3
  front: "Why does Sauternes need sunny autumn afternoons?"
  back: "They dry and concentrate the infected grapes before grey rot sets in."
- id: bordeaux-c35
  level: L3
  front: "Why do Sauternes pickers pass through a vineyard several times?"
  back: "Noble rot spreads unevenly."
- id: bordeaux-c36
  level: L3
  front: "Which minor grape adds grapey perfume to Sauternes?"
  back: "Muscadelle"
- id: bordeaux-c37
  level: L3
  front: "Which commune may label its sweet wine with its own appellation or as Sauternes?"
  back: "Barsac"
- id: bordeaux-c38
  level: L3
  front: "On what evidence were Bordeaux estates ranked in 1855?"
  back: "The prices their wines fetched"
- id: bordeaux-c39
  level: L3
  front: "Which Bordeaux estate became a first growth in 1973?"
  back: "Mouton Rothschild"
- id: bordeaux-c40
  level: L3
  front: "Which estate stands alone at the top of the Sauternes classification?"
  back: "Château d'Yquem"
- id: bordeaux-c41
  level: L3
  front: "Which Bordeaux classification is revised about every ten years?"
  back: "That of Saint-Émilion"
- id: bordeaux-c42
  level: L3
  front: "In which appellation are all the classified estates of the Graves?"
  back: "Pessac-Léognan"
- id: bordeaux-c43
  level: L3
  front: "Which large appellation just up the Dordogne from Bordeaux makes red and dry white from the same grapes?"
  back: "Bergerac"
- id: bordeaux-c44
  level: L3
  front: "Which is the main grape of Cahors?"
  back: "Malbec"
- id: bordeaux-c45
  level: L3
  front: "Which is the main grape of Madiran?"
  back: "Tannat"
- id: bordeaux-c46
  level: L3
  front: "How do Madiran's winemakers soften its tannin in the cellar?"
  back: "By blending with the Cabernets and by controlled exposure to oxygen"
- id: bordeaux-c47
  level: L3
  front: "Why can Petit Manseng hang late in Jurançon without rotting?"
  back: "It has thick skins and loose bunches, and the autumn wind is dry."
- id: bordeaux-c48
  level: L3
  front: "Which south-western French IGP is known for crisp Colombard and Ugni Blanc?"
  back: "Côtes de Gascogne"
- id: bordeaux-c49
  level: DIP
  front: "What does a courtier do in the Bordeaux trade?"
  back: "Brokers sales between châteaux and négociants, for about 2%"
- id: bordeaux-c50
  level: DIP
  front: "Why might a château release its en primeur wine in tranches?"
  back: "To test demand before pricing the rest"
- id: bordeaux-c51
  level: DIP
  front: "Why do Bordeaux négociants buy vintages that they expect to sell slowly?"
  back: "To protect their allocations in better years"
- id: bordeaux-c52
  level: DIP
  front: "What does a château give up by selling through La Place de Bordeaux?"
  back: "Control over who finally buys its wine"
