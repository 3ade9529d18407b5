- id: australia-c01
  level: L2
  front: "Which is Australia's most planted grape?"
  back: "Shiraz"
- id: australia-c02
  level: L2
  front: "Why do big Australian brands use the South Eastern Australia zone?"
  back: "It lets them blend across states for a consistent style."
- id: australia-c03
  level: L2
  front: "How do Australia's hot inland vineyards get their water?"
  back: "By irrigation from rivers"
- id: australia-c04
  level: L2
  front: "Which region makes Australia's classic full-bodied Shiraz?"
  back: "Barossa Valley"
- id: australia-c05
  level: L2
  front: "Why are the Barossa Valley's oldest vines prized?"
  back: "They give tiny crops of concentrated fruit."
- id: australia-c06
  level: L2
  front: "Why is Hunter Valley Shiraz lighter than Barossa Shiraz?"
  back: "Cloud tempers the heat."
- id: australia-c07
  level: L2
  front: "For which grape is Coonawarra famous?"
  back: "Cabernet Sauvignon"
- id: australia-c08
  level: L2
  front: "Which Western Australian region is known for Cabernet–Merlot blends?"
  back: "Margaret River"
- id: australia-c09
  level: L2
  front: "Which black grape is the speciality of the Mornington Peninsula?"
  back: "Pinot Noir"
- id: australia-c10
  level: L2
  front: "Which city lies close to the Yarra Valley?"
  back: "Melbourne"
- id: australia-c11
  level: L2
  front: "Which is Australia's most planted white grape?"
  back: "Chardonnay"
- id: australia-c12
  level: L2
  front: "Why does Adelaide Hills Chardonnay keep fresh acidity?"
  back: "Altitude cools the vineyards."
- id: australia-c13
  level: L2
  front: "Which two Australian valleys are famous for dry Riesling?"
  back: "Clare Valley and Eden Valley"
- id: australia-c14
  level: L2
  front: "Which fruit dominates young Clare Valley Riesling?"
  back: "Lime"
- id: australia-c15
  level: L2
  front: "Why is Hunter Valley Semillon low in alcohol?"
  back: "The grapes are picked early."
- id: australia-c16
  level: L2
  front: "How does Hunter Valley Semillon gain its toast and honey flavours?"
  back: "By ageing in bottle"
- id: australia-c17
  level: L2
  front: "Which red-fruited grape do McLaren Vale and the Barossa Valley grow on old vines?"
  back: "Grenache"
- id: australia-c18
  level: L3
  front: "What are the three sizes of Australian Geographical Indication within a state?"
  back: "Zone, region and sub-region"
- id: australia-c19
  level: L3
  front: "What share of an Australian wine must come from the GI named?"
  back: "At least 85%"
- id: australia-c20
  level: L3
  front: "What does the order of grapes on an Australian label show?"
  back: "Their shares of the blend, largest first"
- id: australia-c21
  level: L3
  front: "Which two regions make up the Barossa zone?"
  back: "Barossa Valley and Eden Valley"
- id: australia-c22
  level: L3
  front: "Which three inland regions supply most of Australia's volume?"
  back: "Riverland, Murray-Darling and Riverina"
- id: australia-c23
  level: L3
  front: "Why can Riverina make sweet Semillon?"
  back: "Humid autumn mornings encourage noble rot."
- id: australia-c24
  level: L3
  front: "Why are many Australian grapes picked at night?"
  back: "They are cool and less prone to oxidation."
- id: australia-c25
  level: L3
  front: "Which state makes about half of Australia's wine?"
  back: "South Australia"
- id: australia-c26
  level: L3
  front: "Why do ungrafted nineteenth-century vines survive in the Barossa Valley?"
  back: "Quarantine has kept out phylloxera."
- id: australia-c27
  level: L3
  front: "Why have many Barossa producers moved from American to French oak?"
  back: "To make a less sweet-tasting Shiraz"
- id: australia-c28
  level: L3
  front: "What is Mourvèdre often called in Australia?"
  back: "Mataro"
- id: australia-c29
  level: L3
  front: "Why is Eden Valley cooler than the Barossa Valley?"
  back: "It is higher."
- id: australia-c30
  level: L3
  front: "How does Clare Valley Riesling keep its acidity through warm days?"
  back: "Afternoon breezes and cold nights cool the vines."
- id: australia-c31
  level: L3
  front: "What tempers the heat of McLaren Vale?"
  back: "Sea breezes"
- id: australia-c32
  level: L3
  front: "What is Coonawarra's terra rossa?"
  back: "Red loam over limestone"
- id: australia-c33
  level: L3
  front: "Why does flat, low Coonawarra have a moderate climate?"
  back: "The cold ocean is near and summers are often cloudy."
- id: australia-c34
  level: L3
  front: "Why do Mornington Peninsula vintages vary?"
  back: "Wind and rain can strike at flowering or harvest."
- id: australia-c35
  level: L3
  front: "For which grape is Heathcote known?"
  back: "Shiraz"
- id: australia-c36
  level: L3
  front: "Which white grape is a speciality of Goulburn Valley?"
  back: "Marsanne"
- id: australia-c37
  level: L3
  front: "Why might an Australian producer label a wine Syrah?"
  back: "To signal a lighter, more peppery style"
- id: australia-c38
  level: L3
  front: "Why are Tasmania's vineyards mainly in the east and north?"
  back: "They are sheltered there from wet westerly winds."
- id: australia-c39
  level: L3
  front: "How does modern Australian Chardonnay gain texture with little new oak or malolactic conversion?"
  back: "From time on its lees"
- id: australia-c40
  level: L3
  front: "Why do Hunter Valley growers need open canopies?"
  back: "Humidity and harvest rain encourage rot."
- id: australia-c41
  level: L3
  front: "Why is Orange, in New South Wales, cool?"
  back: "It lies high on the Great Dividing Range."
- id: australia-c42
  level: L3
  front: "What type of climate does Margaret River have?"
  back: "Warm maritime"
- id: australia-c43
  level: L3
  front: "With which grape does Margaret River blend Sauvignon Blanc?"
  back: "Semillon"
- id: australia-c44
  level: L3
  front: "Which region includes Mount Barker and Frankland River?"
  back: "Great Southern"
- id: australia-c45
  level: L3
  front: "Which Australian region is known for Shiraz fermented with a little Viognier?"
  back: "Canberra District"
- id: australia-c46
  level: L3
  front: "In which zone is Coonawarra?"
  back: "Limestone Coast"
- id: australia-c47
  level: L3
  front: "How can a distant bushfire damage an Australian crop?"
  back: "Its smoke taints the grapes."
- id: australia-c48
  level: L3
  front: "Which South Australian region is best known for Sauvignon Blanc?"
  back: "Adelaide Hills"
- id: australia-c49
  level: DIP
  front: "Why did Australian red wine stocks mount after 2020?"
  back: "Chinese tariffs all but closed its most valuable market."
- id: australia-c50
  level: DIP
  front: "In what form does most Australian wine travel to the United Kingdom?"
  back: "In bulk, for bottling on arrival"
- id: australia-c51
  level: DIP
  front: "Why are Australian growers planting Fiano and Nero d'Avola?"
  back: "They keep their acidity in heat."
- id: australia-c52
  level: DIP
  front: "Why do small Australian wineries lean on cellar-door sales?"
  back: "Two retail groups, with their own labels, dominate the shops."
