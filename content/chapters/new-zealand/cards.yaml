- id: new-zealand-c01
  level: L2
  front: "What type of climate does most of New Zealand have?"
  back: "Maritime"
- id: new-zealand-c02
  level: L2
  front: "Why is New Zealand's North Island warmer than its South Island?"
  back: "It is nearer the equator."
- id: new-zealand-c03
  level: L2
  front: "Why are most New Zealand vineyards on the eastern side?"
  back: "Mountains shelter it from wet westerly winds."
- id: new-zealand-c04
  level: L2
  front: "How do New Zealand's grapes keep high acidity despite long sunshine?"
  back: "Nights are cool."
- id: new-zealand-c05
  level: L2
  front: "Which is New Zealand's largest wine region?"
  back: "Marlborough"
- id: new-zealand-c06
  level: L2
  front: "Which is New Zealand's most planted grape?"
  back: "Sauvignon Blanc"
- id: new-zealand-c07
  level: L2
  front: "Which tropical fruit is typical of Marlborough Sauvignon Blanc?"
  back: "Passion fruit"
- id: new-zealand-c08
  level: L2
  front: "Why is Marlborough Sauvignon Blanc fermented cool in steel?"
  back: "To keep its pronounced aromas"
- id: new-zealand-c09
  level: L2
  front: "Why does New Zealand Pinot Noir usually cost more than its Sauvignon Blanc?"
  back: "Its crops are smaller and it is matured in barrels."
- id: new-zealand-c10
  level: L2
  front: "Why do New Zealand producers favour screwcaps?"
  back: "They keep wine fresh and avoid cork taint."
- id: new-zealand-c11
  level: L2
  front: "Which is New Zealand's leading black grape?"
  back: "Pinot Noir"
- id: new-zealand-c12
  level: L2
  front: "Why does Central Otago lack a maritime climate?"
  back: "Mountains shut it off from the sea."
- id: new-zealand-c13
  level: L2
  front: "Which North Island area is famous for Pinot Noir?"
  back: "Martinborough"
- id: new-zealand-c14
  level: L2
  front: "Which New Zealand region is known for Bordeaux-style red blends?"
  back: "Hawke's Bay"
- id: new-zealand-c15
  level: L2
  front: "On which island is Marlborough?"
  back: "The South Island"
- id: new-zealand-c16
  level: L2
  front: "How does Marlborough Pinot Noir usually compare with Central Otago's?"
  back: "It is lighter."
- id: new-zealand-c17
  level: L2
  front: "Which New Zealand white is typically pear-flavoured and often off-dry?"
  back: "Pinot Gris"
- id: new-zealand-c18
  level: L3
  front: "Why is New Zealand cooler than the same latitudes in Europe?"
  back: "It is surrounded by cold ocean, with no large landmass to heat up."
- id: new-zealand-c19
  level: L3
  front: "Why did New Zealand's reds once taste green?"
  back: "Vigorous, leafy vines shaded the fruit."
- id: new-zealand-c20
  level: L3
  front: "Why do New Zealand growers seek out old riverbeds?"
  back: "The stony soils drain freely and restrain vigour."
- id: new-zealand-c21
  level: L3
  front: "Why does much of Marlborough need irrigation?"
  back: "It is dry, and its stony soils hold little water."
- id: new-zealand-c22
  level: L3
  front: "Why are many New Zealand vineyards netted before harvest?"
  back: "To keep birds off the ripe grapes"
- id: new-zealand-c23
  level: L3
  front: "Which scheme audits water, energy and spray use in almost all New Zealand vineyards?"
  back: "Sustainable Winegrowing New Zealand"
- id: new-zealand-c24
  level: L3
  front: "Which Marlborough valley gives the more tropical Sauvignon Blanc?"
  back: "The Wairau Valley"
- id: new-zealand-c25
  level: L3
  front: "Why is Awatere Valley Sauvignon Blanc especially herbaceous?"
  back: "The valley is cooler and windier."
- id: new-zealand-c26
  level: L3
  front: "Which part of Marlborough has clay slopes suited to Pinot Noir?"
  back: "The Southern Valleys"
- id: new-zealand-c27
  level: L3
  front: "Why do Marlborough winemakers protect Sauvignon Blanc from air?"
  back: "Oxygen destroys the thiols that smell of passion fruit."
- id: new-zealand-c28
  level: L3
  front: "How does machine picking affect the aroma of Marlborough Sauvignon Blanc?"
  back: "Brief skin contact increases the thiols."
- id: new-zealand-c29
  level: L3
  front: "Why do Marlborough producers pick Sauvignon Blanc on several dates?"
  back: "To blend green and tropical flavours in a set balance"
- id: new-zealand-c30
  level: L3
  front: "What does fermentation in old barrels with lees give Marlborough Sauvignon Blanc?"
  back: "More texture and less pungency"
- id: new-zealand-c31
  level: L3
  front: "Why is Nelson wetter than Marlborough?"
  back: "It lies further west and is less sheltered."
- id: new-zealand-c32
  level: L3
  front: "In which region is the Waipara Valley?"
  back: "North Canterbury"
- id: new-zealand-c33
  level: L3
  front: "Which aromatic white grape is a speciality of Waipara?"
  back: "Riesling"
- id: new-zealand-c34
  level: L3
  front: "How is Waipara protected from cold sea winds?"
  back: "By a line of hills"
- id: new-zealand-c35
  level: L3
  front: "What is the main weather hazard in Central Otago?"
  back: "Frost, in both spring and autumn"
- id: new-zealand-c36
  level: L3
  front: "Why do Central Otago growers favour north-facing slopes?"
  back: "They face the sun."
- id: new-zealand-c37
  level: L3
  front: "Which Central Otago sub-region is high, cool and late to ripen?"
  back: "Gibbston"
- id: new-zealand-c38
  level: L3
  front: "Bannockburn and Bendigo are warm parts of which New Zealand region?"
  back: "Central Otago"
- id: new-zealand-c39
  level: L3
  front: "Why is fungal disease a constant problem around Auckland?"
  back: "The climate is warm and humid."
- id: new-zealand-c40
  level: L3
  front: "Which island near Auckland makes costly Bordeaux-style blends?"
  back: "Waiheke Island"
- id: new-zealand-c41
  level: L3
  front: "Which grape is Gisborne's speciality?"
  back: "Chardonnay"
- id: new-zealand-c42
  level: L3
  front: "Which is New Zealand's second-largest wine region?"
  back: "Hawke's Bay"
- id: new-zealand-c43
  level: L3
  front: "How do the Gimblett Gravels help black grapes to ripen?"
  back: "The stones warm up by day and release heat in the evening."
- id: new-zealand-c44
  level: L3
  front: "Why does Merlot lead most Hawke's Bay blends?"
  back: "It ripens earlier and more reliably than Cabernet Sauvignon."
- id: new-zealand-c45
  level: L3
  front: "Which spice is typical of Hawke's Bay Syrah?"
  back: "Black pepper"
- id: new-zealand-c46
  level: L3
  front: "Martinborough is part of which region?"
  back: "Wairarapa"
- id: new-zealand-c47
  level: L3
  front: "Why are crops small in Martinborough?"
  back: "Spring frost and wind at flowering reduce them."
- id: new-zealand-c48
  level: L3
  front: "Which district of Auckland is known for Chardonnay?"
  back: "Kumeu"
- id: new-zealand-c49
  level: L3
  front: "What share of a New Zealand wine must match its stated variety, vintage and origin?"
  back: "At least 85%"
- id: new-zealand-c50
  level: DIP
  front: "Which are New Zealand's three main export markets?"
  back: "The USA, the United Kingdom and Australia"
- id: new-zealand-c51
  level: DIP
  front: "Why does Sauvignon Blanc give Marlborough wineries good cash flow?"
  back: "It can be sold within months of harvest."
- id: new-zealand-c52
  level: DIP
  front: "Where must a wine carrying the Appellation Marlborough Wine mark be bottled?"
  back: "In New Zealand"
- id: new-zealand-c53
  level: DIP
  front: "How have very large harvests harmed Marlborough's brands?"
  back: "Surplus sold in bulk for supermarket labels undercut them."
