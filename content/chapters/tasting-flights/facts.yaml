- id: tasting-flights-f01
  level: L3
  text: "In a blind tasting exam, most of the marks are for describing the wine. At Level 3, none is for naming it."
- id: tasting-flights-f02
  level: L3
  text: "Aromas and flavours together bring eight marks for each Level 3 wine, four times as many as its appearance."
- id: tasting-flights-f03
  level: L3
  text: "“Medium to high” is two answers. In a tasting exam, commit to one."
- id: tasting-flights-f04
  level: L3
  text: "The first sip of the day tends to seem sharper than it is, so judge acidity on the second."
- id: tasting-flights-f05
  level: L3
  text: "Writing out your headings before you taste makes any gap in the note obvious."
- id: tasting-flights-f06
  level: L3
  text: "Five fruits will not earn every aroma mark if the wine also smells of oak and age."
- id: tasting-flights-f07
  level: L3
  text: "The more tannic of two wines is not necessarily high in tannin. A flight shows rank more clearly than level."
- id: tasting-flights-f08
  level: L3
  text: "In a tasting exam, finish the white before you taste the red, whose tannin would linger and distort it."
- id: tasting-flights-f09
  level: L3
  text: "A blank in a tasting exam is certain to score nothing, so make a call on every scale, even when you are unsure."
- id: tasting-flights-f10
  level: L3
  text: "Once you have named a grape to yourself, you will tend to find its aromas. Record the structure first."
- id: tasting-flights-f11
  level: L3
  text: "A good practice flight changes one thing at a time, such as the same grape with and without oak."
- id: tasting-flights-f12
  level: L3
  text: "One wrong call tells you little. The same error in the same direction, wine after wine, is a bias that you can correct."
- id: tasting-flights-f13
  level: L3
  text: "A chilled white gives up more aroma as it warms, so it is worth smelling again at the end of a flight."
- id: tasting-flights-f14
  level: DIP
  text: "In a linked flight, begin with the wine you are surest of, then test your idea on the others."
- id: tasting-flights-f15
  level: DIP
  text: "When three wines share a grape, set aside oak and sweetness and look at what stays the same."
- id: tasting-flights-f16
  level: DIP
  text: "In blind tasting, structure is better evidence than aroma, because it is less open to suggestion."
- id: tasting-flights-f17
  level: DIP
  text: "A full quality argument says why a wine is as good as it is, and why it is no better."
- id: tasting-flights-f18
  level: DIP
  text: "Test each guess in a blind tasting by asking what ought to be in the glass and is not."
