- id: principal-whites-c01
  level: L2
  front: "Which fruits does cool-climate Chardonnay suggest?"
  back: "Green apple and lemon"
- id: principal-whites-c02
  level: L2
  front: "How does Chardonnay's structure change in a warmer climate?"
  back: "Body rises and acidity falls"
- id: principal-whites-c03
  level: L2
  front: "Which French region is the home of Chardonnay?"
  back: "Burgundy"
- id: principal-whites-c04
  level: L2
  front: "Which flavours does fine Chardonnay develop in bottle?"
  back: "Hazelnut and mushroom"
- id: principal-whites-c05
  level: L2
  front: "What makes a grape variety “aromatic”?"
  back: "It has a strong scent of its own"
- id: principal-whites-c06
  level: L2
  front: "Name three herbaceous aromas of Sauvignon Blanc."
  back: "Grass, green pepper and asparagus"
- id: principal-whites-c07
  level: L2
  front: "Why is Sauvignon Blanc seldom at its best in a hot climate?"
  back: "It loses its scent and its freshness"
- id: principal-whites-c08
  level: L2
  front: "What body is typical of unoaked Sauvignon Blanc?"
  back: "Light to medium"
- id: principal-whites-c09
  level: L2
  front: "What level of acidity is typical of Sauvignon Blanc?"
  back: "High"
- id: principal-whites-c10
  level: L2
  front: "What is the Italian name for Pinot Gris?"
  back: "Pinot Grigio"
- id: principal-whites-c11
  level: L2
  front: "Which flavours are typical of light Pinot Grigio?"
  back: "Pear, apple and lemon"
- id: principal-whites-c12
  level: L2
  front: "Why can Pinot Gris be deep gold even when young?"
  back: "The grape has a greyish-pink skin"
- id: principal-whites-c13
  level: L2
  front: "How do growers obtain the rich style of Pinot Gris?"
  back: "With smaller crops, picked riper"
- id: principal-whites-c14
  level: L2
  front: "Which country grows the most Riesling?"
  back: "Germany"
- id: principal-whites-c15
  level: L2
  front: "Why is Riesling kept away from new oak?"
  back: "Oak would hide its perfume"
- id: principal-whites-c16
  level: L2
  front: "Which fruit is the mark of dry Australian Riesling?"
  back: "Lime"
- id: principal-whites-c17
  level: L2
  front: "How does Riesling's fruit change as the grapes get riper?"
  back: "From apple and lime to peach, then mango and dried fruit"
- id: principal-whites-c18
  level: L3
  front: "Why is even unoaked Chardonnay put through malolactic conversion in very cool regions?"
  back: "To soften its piercing acidity"
- id: principal-whites-c19
  level: L3
  front: "Why can Chardonnay succeed where summers are short?"
  back: "It ripens early"
- id: principal-whites-c20
  level: L3
  front: "Why is the picking date critical for Chardonnay in a warm region?"
  back: "Its acidity falls quickly as harvest nears"
- id: principal-whites-c21
  level: L3
  front: "Which disease threatens Chardonnay's thin skins in wet weather?"
  back: "Grey rot"
- id: principal-whites-c22
  level: L3
  front: "Why do growers of high-volume wine like Chardonnay?"
  back: "It gives acceptable wine from fairly large crops"
- id: principal-whites-c23
  level: L3
  front: "In what vessel is premium Chardonnay typically fermented?"
  back: "An oak barrel"
- id: principal-whites-c24
  level: L3
  front: "What must Chardonnay's fruit have in order to carry new oak?"
  back: "Concentration"
- id: principal-whites-c25
  level: L3
  front: "How has much Australian and Californian Chardonnay changed since the 1990s?"
  back: "It has become leaner, with less oak and butter"
- id: principal-whites-c26
  level: L3
  front: "What kind of compound gives some Chardonnay a struck-match aroma?"
  back: "Sulphur compounds"
- id: principal-whites-c27
  level: L3
  front: "How does sunlight on the bunches change Sauvignon Blanc's aroma?"
  back: "It reduces the green, herbaceous notes"
- id: principal-whites-c28
  level: L3
  front: "Which compounds give Sauvignon Blanc its passion-fruit aroma?"
  back: "Thiols"
- id: principal-whites-c29
  level: L3
  front: "Why does the choice of yeast matter so much for Sauvignon Blanc?"
  back: "Yeast releases its thiols from an odourless form"
- id: principal-whites-c30
  level: L3
  front: "Why is Sauvignon Blanc best planted on poor soil?"
  back: "It is vigorous, and a dense canopy makes the wine too green"
- id: principal-whites-c31
  level: L3
  front: "How does barrel fermentation change Sauvignon Blanc?"
  back: "It becomes less pungent, rounder and longer-lived"
- id: principal-whites-c32
  level: L3
  front: "Why is inexpensive Chardonnay easy to stretch with cheaper grapes?"
  back: "Its mild flavour blends easily"
- id: principal-whites-c33
  level: L3
  front: "What does Sauvignon Blanc chiefly supply to a sweet blend?"
  back: "Acidity"
- id: principal-whites-c34
  level: L3
  front: "What keeps Sauvignon Blanc fresh in coastal Chile and South Africa?"
  back: "Cold ocean currents"
- id: principal-whites-c35
  level: L3
  front: "How does unoaked cool-climate Chardonnay differ from simple Pinot Grigio?"
  back: "It has sharper acidity and usually a longer finish"
- id: principal-whites-c36
  level: L3
  front: "Why does the picking date so strongly decide the style of Pinot Gris?"
  back: "It gains sugar and loses acidity quickly"
- id: principal-whites-c37
  level: L3
  front: "What is ramato?"
  back: "Copper-coloured Pinot Grigio made with skin contact"
- id: principal-whites-c38
  level: L3
  front: "What is Pinot Gris called in Germany?"
  back: "Grauburgunder"
- id: principal-whites-c39
  level: L3
  front: "How is Pinot Grigio kept pale despite its coloured skins?"
  back: "By pressing quickly and gently"
- id: principal-whites-c40
  level: L3
  front: "How do makers of rich Pinot Gris add texture without oak flavour?"
  back: "With lees contact or old casks"
- id: principal-whites-c41
  level: L3
  front: "Why does Riesling survive severe winters?"
  back: "It has hard wood"
- id: principal-whites-c42
  level: L3
  front: "Why does Riesling often escape spring frost?"
  back: "It buds late"
- id: principal-whites-c43
  level: L3
  front: "Why does Riesling disappoint in a hot climate?"
  back: "It ripens too fast to develop its perfume"
- id: principal-whites-c44
  level: L3
  front: "Why does Riesling show differences between vineyards so clearly?"
  back: "Winemaking adds almost no flavour to it"
- id: principal-whites-c45
  level: L3
  front: "Which vessels are usual for making Riesling?"
  back: "Steel tanks or large old casks"
- id: principal-whites-c46
  level: L3
  front: "What gives dry Riesling its long life?"
  back: "High acidity and concentration"
- id: principal-whites-c47
  level: L3
  front: "What is the usual alcohol range of dry Riesling?"
  back: "About 12–13%"
- id: principal-whites-c48
  level: L3
  front: "Why must Sauvignon Blanc be added to a blend with care?"
  back: "Even a small share can dominate the aroma"
- id: principal-whites-c49
  level: DIP
  front: "Which compound gives mature Riesling its petrol aroma?"
  back: "TDN"
- id: principal-whites-c50
  level: DIP
  front: "From which grape pigments does Riesling's petrol aroma ultimately derive?"
  back: "Carotenoids"
- id: principal-whites-c51
  level: DIP
  front: "Why should Sauvignon Blanc be kept cold in storage and shipping?"
  back: "Its passion-fruit thiol breaks down faster when warm"
- id: principal-whites-c52
  level: DIP
  front: "Which low-yielding Chardonnay clone is associated with Western Australia?"
  back: "Gingin"
