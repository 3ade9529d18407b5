- id: law-labels-f01
  level: L2
  text: "Many European labels name no grape because the place implies it: the area's rules say which varieties may be used."
- id: law-labels-f02
  level: L2
  text: "Outside Europe, a protected place name generally guarantees where the grapes grew, and leaves variety and style to the producer."
- id: law-labels-f03
  level: L2
  text: "A wine's vintage is the year its grapes were picked, whenever it was bottled or sold."
- id: law-labels-f04
  level: L2
  text: "Some excellent European wines carry only a humble PGI, because their makers use grapes that the local PDO forbids."
- id: law-labels-f05
  level: L2
  text: "When a label names two grapes, the one with the larger share comes first."
- id: law-labels-f06
  level: L2
  text: "In most places, “old vines” on a label means whatever age the producer considers old."
- id: law-labels-f07
  level: L2
  text: "A protected designation of origin guarantees where and how a wine was made. It does not promise that the wine is good."
- id: law-labels-f08
  level: L2
  text: "A geographical indication can be as large as several states or as small as one vineyard."
- id: law-labels-f09
  level: L2
  text: "The English word “Reserve” usually guarantees nothing, while Reserva in Spain and Riserva in Italy require ageing by law."
- id: law-labels-f10
  level: L2
  text: "An estate grows its own grapes, a merchant buys them in, and a co-operative belongs to the growers who supply it."
- id: law-labels-f11
  level: L3
  text: "In the EU, a wine labelled with one grape or one vintage may contain up to 15% of another."
- id: law-labels-f12
  level: L3
  text: "Yeast makes sulphites as it ferments, so even a wine with none added may have to carry the warning."
- id: law-labels-f13
  level: L3
  text: "A wine can often step down to the name of a wider appellation, but it can never step up to a narrower one."
- id: law-labels-f14
  level: L3
  text: "A still wine labelled dry in the EU may hold up to 9 grams of sugar per litre, if its acidity is high enough."
- id: law-labels-f15
  level: L3
  text: "To count British units of alcohol, multiply litres by strength. A standard bottle at 12% holds nine."
- id: law-labels-f16
  level: L3
  text: "Vintage and grape variety are optional on an EU wine label. The lot number is compulsory."
- id: law-labels-f17
  level: L3
  text: "“Organic” on a wine label is controlled by law and needs a certifier. “Natural” has no internationally agreed definition."
- id: law-labels-f18
  level: DIP
  text: "A trade mark can be sold and moved. A geographical indication is shared by all who qualify, and cannot leave its area."
