- id: law-labels-w01
  level: L2
  prompt: "A label reads: “IGP, Syrah–Grenache, Vieilles Vignes, 2023, 14% abv”. Explain what each of these five items tells a buyer."
  points:
    - text: "IGP is the French term for PGI, so the wine comes from a defined area with looser rules than a PDO."
      marks: 2
    - text: "The wine is a blend, and Syrah has the larger share because it is named first."
      marks: 2
    - text: "Vieilles vignes means old vines, which may give concentration, but the term usually has no legal minimum age."
      marks: 2
    - text: "2023 is the year of harvest, which tells the buyer the wine's age."
      marks: 2
    - text: "14% abv is the share of the liquid that is pure alcohol, which tells the buyer its strength."
      marks: 2
  modelAnswer: >-
    IGP is the French term for a protected geographical indication. The wine comes from a defined area, but under
    looser rules on varieties and yields than a PDO would set. Syrah–Grenache shows that it is a blend, with more
    Syrah, since the larger share is named first. Vieilles vignes means old vines. These tend to give small crops of
    concentrated fruit, but there is usually no legal minimum age, so the words guarantee little. The date is the
    vintage, the year in which the grapes were picked, and so gives the wine's age. Finally, 14% abv gives its
    strength: 14% of the liquid is pure alcohol.
- id: law-labels-w02
  level: L3
  prompt: "Explain why a European producer might choose to sell a wine as PDO, as PGI or with no geographical indication."
  points:
    - text: "A PDO's rules on varieties and methods give a recognisable style, so buyers know what to expect."
      marks: 2
    - text: "A known PDO is a shared reputation that can raise the price without the producer's own promotion."
      marks: 2
    - text: "A PDO's yield limits and ageing rules restrict volume or delay sales, which raises costs."
      marks: 1
    - text: "A PGI permits more varieties, so the producer can experiment or follow demand while keeping a place name."
      marks: 2
    - text: "A PGI's higher yields or 85% origin rule lower the cost of each bottle."
      marks: 1
    - text: "With no GI, wine can be blended across regions, giving a large brand volume and consistency."
      marks: 2
  modelAnswer: >-
    A PDO fixes varieties and methods, so its name tells buyers what style to expect. If it is well known, the
    producer shares a reputation that lifts the price and that no small estate could build alone. In return, low yield
    limits and ageing rules reduce volume and raise costs. A PGI allows many more varieties, so a producer can
    experiment or plant what the market wants and still name a place. Its higher yields, and the right to take 15% of
    the grapes from outside the area, also make each bottle cheaper to produce. Wine with no GI gives up the place
    name but can be blended from any region of the country, which gives a large brand the volume and consistency that
    it needs.
- id: law-labels-w03
  level: L3
  prompt: "Explain how EU labelling rules protect someone buying a bottle of still wine."
  points:
    - text: "Origin rules (all grapes for PDO, 85% for PGI) mean that a buyer paying for a place name gets wine from that place."
      marks: 2
    - text: "A named variety or vintage must supply at least 85%, so the wine has broadly the style and age expected."
      marks: 2
    - text: "Sulphites above 10 mg/L and traces of egg or milk must be declared, so sensitive people can avoid them."
      marks: 2
    - text: "Strength and volume must be stated, so the buyer can work out how much alcohol the bottle holds."
      marks: 2
    - text: "Sweetness terms have defined sugar limits, so a word such as dry is a dependable guide."
      marks: 1
    - text: "The lot number or bottler's name lets an unsafe batch be traced and recalled."
      marks: 1
  modelAnswer: >-
    Origin rules ensure that a buyer who pays for a place name gets wine from that place: all the grapes for a PDO,
    and at least 85% for a PGI. A stated variety or vintage must also supply at least 85%, so the wine has broadly the
    style and age that the label suggests. Sulphites above 10 mg/L, and any detectable egg or milk from fining, must be
    declared so that sensitive people can avoid them. Alcoholic strength and volume are compulsory, which lets
    drinkers work out how much alcohol they are taking. Sweetness terms are optional, but have fixed sugar limits, so
    “dry” is a dependable guide. Finally, the bottler's name and the lot number allow an unsafe batch to be traced and
    recalled.
- id: law-labels-w04
  level: DIP
  prompt: "Assess whether protected designations of origin help or hinder the producers who use them."
  points:
    - text: "A collective name gives small producers recognition and shared promotion that they could not afford alone."
      marks: 2
    - text: "Boundaries and yield limits cap supply, so strong demand raises wine and land prices."
      marks: 2
    - text: "Legal protection through TRIPS and bilateral treaties limits imitation in export markets."
      marks: 1
    - text: "Fixed varieties and methods slow the response to changing taste or conditions."
      marks: 2
    - text: "Free riding lets weak producers damage the shared name, driving better ones to private associations or out of the system."
      marks: 2
    - text: "A reasoned judgement that the benefit depends on the reputation of the particular name."
      marks: 1
  modelAnswer: >-
    A PDO is a collective brand. It gives a small grower recognition and promotion that would be unaffordable alone,
    and TRIPS and bilateral treaties protect it from imitation abroad. Because the boundary and yield limits cap
    supply, rising demand passes straight into higher prices for wine and land. Against this, the specification fixes
    varieties and methods and is slow to amend, so producers cannot follow changes in taste as quickly as competitors
    elsewhere. The name is also open to anyone who meets the minimum. Weak producers ride on the reputation of good
    ones and erode it, which is why some ambitious estates form stricter private associations or leave. On balance a
    famous PDO is a great asset, since its premium far exceeds the cost of its rules. An obscure one imposes the same
    kind of costs with little reward, and its producers may do better with a PGI and a brand of their own.
