- id: making-sparkling-f01
  level: L2
  text: "Every fermentation makes carbon dioxide. A wine sparkles when the vessel is sealed and the gas has to dissolve."
- id: making-sparkling-f02
  level: L2
  text: "Base wine for sparkling wine is kept low in alcohol because the second fermentation will add more."
- id: making-sparkling-f03
  level: L2
  text: "In the traditional method, the bubbles form in the very bottle that you buy."
- id: making-sparkling-f04
  level: L2
  text: "The bread and biscuit flavours of sparkling wine come from autolysis, the slow breakdown of dead yeast."
- id: making-sparkling-f05
  level: L2
  text: "Riddling moves the yeast sediment into the neck of a bottle, and disgorgement removes it."
- id: making-sparkling-f06
  level: L2
  text: "The sweetness of a traditional-method wine is decided at the very end, by the sugar in the dosage."
- id: making-sparkling-f07
  level: L2
  text: "Tank-method sparkling wine tastes of fruit and flowers because it spends so little time with the yeast."
- id: making-sparkling-f08
  level: L2
  text: "The Asti method stops a single fermentation early, which leaves the wine both sweet and low in alcohol."
- id: making-sparkling-f09
  level: L2
  text: "Brut on a sparkling wine means that it tastes dry. Demi-Sec is noticeably sweet."
- id: making-sparkling-f10
  level: L2
  text: "Traditional-method wine is costly because every bottle is handled several times and stored for months or years."
- id: making-sparkling-f11
  level: L3
  text: "Gentle whole-bunch pressing extracts so little colour that black grapes can make white sparkling wine."
- id: making-sparkling-f12
  level: L3
  text: "About 24 grams of sugar a litre gives a sparkling wine its five to six atmospheres of pressure."
- id: making-sparkling-f13
  level: L3
  text: "Extra Dry sparkling wine is sweeter than Brut: it has 12 to 17 grams of sugar a litre."
- id: making-sparkling-f14
  level: L3
  text: "A gyropalette riddles about 500 bottles in a week or less, a job that takes up to eight weeks by hand."
- id: making-sparkling-f15
  level: L3
  text: "Lees absorb oxygen, so sparkling wine ages more slowly before disgorgement than after it."
- id: making-sparkling-f16
  level: L3
  text: "\"Bottle-fermented\" often signals the transfer method, in which the wine is sold in a different bottle from the one it fermented in."
- id: making-sparkling-f17
  level: L3
  text: "Pétillant naturel is bottled part of the way through its only fermentation, so its bubbles come from the grape's own sugar."
- id: making-sparkling-f18
  level: DIP
  text: "Grey rot harms a sparkling wine's foam as well as its flavour, because its enzymes destroy the proteins that support the bubbles."
