- id: northern-italy-f01
  level: L2
  text: "Barolo and Barbaresco are places in Piedmont. The grape of both is Nebbiolo."
- id: northern-italy-f02
  level: L2
  text: "Barolo's pale colour is misleading: it is one of the most tannic wines in Italy."
- id: northern-italy-f03
  level: L2
  text: "Barbera d'Asti has Piedmont's high acidity without Barolo's tannin, so it can be drunk young."
- id: northern-italy-f04
  level: L2
  text: "Gavi is Piedmont's light, crisp white, made from Cortese."
- id: northern-italy-f05
  level: L2
  text: "Amarone is not fortified. Its high alcohol comes from the concentrated sugar of dried grapes."
- id: northern-italy-f06
  level: L2
  text: "Amarone and Recioto della Valpolicella both start with dried grapes. Amarone is the dry one and Recioto the sweet."
- id: northern-italy-f07
  level: L2
  text: "Soave Classico comes from the original hills of the zone, where Garganega has more flavour than on the plain."
- id: northern-italy-f08
  level: L2
  text: "Most light, inexpensive Italian Pinot Grigio carries the name delle Venezie."
- id: northern-italy-f09
  level: L2
  text: "One grape, Corvina, leads both light, cherry-scented Valpolicella and massive Amarone."
- id: northern-italy-f10
  level: L2
  text: "For Italian Pinot Grigio with more body and flavour, look to the hills of Friuli and Alto Adige."
- id: northern-italy-f11
  level: L3
  text: "Barolo must age for 38 months before release, a year longer than Barbaresco."
- id: northern-italy-f12
  level: L3
  text: "In the Langhe, late-ripening Nebbiolo takes the sunniest slopes and early Dolcetto the cooler ones."
- id: northern-italy-f13
  level: L3
  text: "Ripasso is Valpolicella fermented a second time on the skins left over from Amarone or Recioto."
- id: northern-italy-f14
  level: L3
  text: "Grapes for Amarone lose about a third of their weight before they are crushed."
- id: northern-italy-f15
  level: L3
  text: "Piedmont's two everyday reds differ in structure: Barbera has more acidity, and Dolcetto more tannin."
- id: northern-italy-f16
  level: L3
  text: "Warm days and cold Alpine nights make Alto Adige's whites both ripe and fresh."
- id: northern-italy-f17
  level: L3
  text: "A site name on a Barolo label, such as Cannubi, states where the grapes grew but carries no official rank."
- id: northern-italy-f18
  level: DIP
  text: "Each litre of Amarone or Recioto entitles a producer to make only two of Ripasso, which ties the two markets together."
