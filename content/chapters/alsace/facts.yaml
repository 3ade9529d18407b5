- id: alsace-f01
  level: L2
  text: "Alsace is dry and sunny because the Vosges mountains catch the rain that comes from the west."
- id: alsace-f02
  level: L2
  text: "Unlike most classic French regions, Alsace normally puts the grape's name on the label."
- id: alsace-f03
  level: L2
  text: "About nine bottles in ten from Alsace are white."
- id: alsace-f04
  level: L2
  text: "Despite its tall, German-looking bottle, Alsace Riesling is usually dry."
- id: alsace-f05
  level: L2
  text: "Lower yields and riper picking turn the grape of light Pinot Grigio into rich, oily Alsace Pinot Gris."
- id: alsace-f06
  level: L2
  text: "The spice in Alsace Gewurztraminer comes from the grape, not from a barrel."
- id: alsace-f07
  level: L2
  text: "Vendanges Tardives means late harvest, and promises an intense, usually sweet Alsace wine."
- id: alsace-f08
  level: L2
  text: "Sélection de Grains Nobles is Alsace's rarest style: always sweet, from grapes concentrated by noble rot."
- id: alsace-f09
  level: L2
  text: "The best Alsace vineyards face east and south-east from the foothills. The plain gives simpler wine."
- id: alsace-f10
  level: L2
  text: "Long, dry autumns give Alsace whites more body and alcohol than their northern position suggests."
- id: alsace-f11
  level: L3
  text: "Alsace has 51 grands crus, and each is an appellation in its own right."
- id: alsace-f12
  level: L3
  text: "Alsace's four noble grapes are Riesling, Gewurztraminer, Pinot Gris and Muscat."
- id: alsace-f13
  level: L3
  text: "Dry air means little fungal disease, which has helped to make Alsace a stronghold of organic and biodynamic farming."
- id: alsace-f14
  level: L3
  text: "The Haut-Rhin is the southern half of Alsace. Its higher mountains shelter most of the grands crus."
- id: alsace-f15
  level: L3
  text: "Alsace Muscat smells like a bunch of sweet grapes but usually tastes dry."
- id: alsace-f16
  level: L3
  text: "A bottle of Alsace Pinot Blanc often contains a good deal of Auxerrois."
- id: alsace-f17
  level: L3
  text: "Alsace's late-harvest terms measure sugar in the grapes, so a Vendanges Tardives wine can be fermented almost dry."
- id: alsace-f18
  level: DIP
  text: "Some of Alsace's leading houses long left grand cru off their labels, arguing that the boundaries had been drawn too generously."
