- id: principal-reds-f01
  level: L2
  text: "A black grape's skin sets the limits of its wine: thick skins allow deep colour and firm tannin, and thin skins do not."
- id: principal-reds-f02
  level: L2
  text: "Blackcurrant, high tannin and high acidity together point to Cabernet Sauvignon."
- id: principal-reds-f03
  level: L2
  text: "Cabernet Sauvignon ripens late. In too cool a place it stays harsh and leafy."
- id: principal-reds-f04
  level: L2
  text: "Merlot gives Cabernet Sauvignon flesh, and Cabernet gives Merlot a frame of tannin and acidity."
- id: principal-reds-f05
  level: L2
  text: "Merlot tastes of red plum when just ripe, and of blackberry and cooked fruit when picked late."
- id: principal-reds-f06
  level: L2
  text: "Pinot Noir is pale because its skins are thin. Its colour says nothing against its quality."
- id: principal-reds-f07
  level: L2
  text: "Good Pinot Noir is rarely cheap, because the vine is difficult and gives fine wine only from small crops."
- id: principal-reds-f08
  level: L2
  text: "Syrah and Shiraz are one grape. Outside France, the choice of name often signals a peppery or a rich style."
- id: principal-reds-f09
  level: L2
  text: "Syrah tastes of black pepper in a moderate climate, and of liquorice and cooked fruit in a warm one."
- id: principal-reds-f10
  level: L2
  text: "Green pepper, the vegetable, suggests Cabernet Sauvignon. Black pepper, the spice, suggests Syrah."
- id: principal-reds-f11
  level: L3
  text: "Cabernet Sauvignon hangs late into the autumn rains, but its thick skins and loose bunches resist rot."
- id: principal-reds-f12
  level: L3
  text: "Where heat is scarce, Cabernet Sauvignon needs warm gravel, while Merlot will ripen on cool clay."
- id: principal-reds-f13
  level: L3
  text: "Merlot is softer than Cabernet Sauvignon, but often stronger: its grapes build more sugar."
- id: principal-reds-f14
  level: L3
  text: "Pinot Noir's tight bunches trap moisture between thin skins, so it rots easily."
- id: principal-reds-f15
  level: L3
  text: "Despite the name Shiraz, Syrah comes from south-east France and not from Persia."
- id: principal-reds-f16
  level: L3
  text: "Syrah's pepper aroma comes from rotundone, which is most abundant in cool sites and cool years."
- id: principal-reds-f17
  level: L3
  text: "Very ripe Cabernet, Merlot and Syrah taste much alike. A grape is most recognisable where it only just ripens."
- id: principal-reds-f18
  level: DIP
  text: "The eucalyptus note in some red wines really does come from eucalyptus trees, largely through leaves harvested with the grapes."
