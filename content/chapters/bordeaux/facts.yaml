- id: bordeaux-f01
  level: L2
  text: "Merlot, not Cabernet Sauvignon, is the most planted grape in Bordeaux."
- id: bordeaux-f02
  level: L2
  text: "Blending is Bordeaux's insurance: grapes that ripen at different times are rarely all spoiled by the same rain."
- id: bordeaux-f03
  level: L2
  text: "Cabernet Sauvignon ripens on Bordeaux's Left Bank because gravel drains fast and warms quickly."
- id: bordeaux-f04
  level: L2
  text: "Saint-Émilion and Pomerol, on Bordeaux's Right Bank, owe their plum fruit and soft texture to Merlot."
- id: bordeaux-f05
  level: L2
  text: "On a Bordeaux label, château simply means an estate. It appears on the cheapest wines as well as the dearest."
- id: bordeaux-f06
  level: L2
  text: "Pessac-Léognan is famous in two colours: long-lived reds, and oaked dry whites from Sauvignon Blanc and Sémillon."
- id: bordeaux-f07
  level: L2
  text: "The honey and marmalade flavours of Sauternes come from grapes shrivelled by noble rot."
- id: bordeaux-f08
  level: L2
  text: "Bordeaux Supérieur covers the same land as plain Bordeaux, but asks for lower yields and riper grapes."
- id: bordeaux-f09
  level: L2
  text: "Cru Bourgeois points to a good Médoc estate outside the classed growths."
- id: bordeaux-f10
  level: L2
  text: "With long bottle age, fine red Bordeaux trades fresh blackcurrant for tobacco, earth and dried fruit."
- id: bordeaux-f11
  level: L3
  text: "A pine forest protects Bordeaux: the Landes takes the force of Atlantic storms before they reach the vines."
- id: bordeaux-f12
  level: L3
  text: "The autumn mists of Sauternes form where the cool Ciron flows into the warmer Garonne."
- id: bordeaux-f13
  level: L3
  text: "Pomerol makes some of the world's most expensive wine without any classification."
- id: bordeaux-f14
  level: L3
  text: "Haut-Brion is the only red wine from outside the Médoc in Bordeaux's 1855 classification."
- id: bordeaux-f15
  level: L3
  text: "Saint-Émilion Grand Cru is an appellation. Only the extra word Classé shows that the estate is ranked."
- id: bordeaux-f16
  level: L3
  text: "Sweet Jurançon needs no noble rot: warm autumn winds shrivel Petit Manseng on the vine."
- id: bordeaux-f17
  level: L3
  text: "South-west France has two famously tannic reds: Cahors from Malbec and Madiran from Tannat."
- id: bordeaux-f18
  level: DIP
  text: "Selling en primeur pays a Bordeaux château while its wine is still in barrel, and passes the risk of falling prices to the buyer."
