- id: southern-france-c01
  level: L2
  front: "What is the climate of the Languedoc?"
  back: "Warm Mediterranean"
- id: southern-france-c02
  level: L2
  front: "Which large IGP covers the Languedoc and Roussillon?"
  back: "Pays d'Oc"
- id: southern-france-c03
  level: L2
  front: "What usually identifies the style of a Pays d'Oc wine on its label?"
  back: "The grape variety"
- id: southern-france-c04
  level: L2
  front: "Why is most Pays d'Oc wine inexpensive?"
  back: "It comes from large crops on flat land worked by machine."
- id: southern-france-c05
  level: L2
  front: "Why do Languedoc vintages vary less than Bordeaux's?"
  back: "Its summers are reliably hot, dry and sunny."
- id: southern-france-c06
  level: L2
  front: "Which two grapes lead most red Minervois?"
  back: "Syrah and Grenache"
- id: southern-france-c07
  level: L2
  front: "For what style is Côtes de Provence famous?"
  back: "Very pale, dry rosé"
- id: southern-france-c08
  level: L2
  front: "Describe Picpoul de Pinet."
  back: "A crisp, lemony, unoaked white"
- id: southern-france-c09
  level: L2
  front: "Which of France's Mediterranean wine regions borders Spain?"
  back: "Roussillon"
- id: southern-france-c10
  level: L2
  front: "Why is Sauvignon Blanc planted in the Languedoc's cooler sites?"
  back: "It loses acidity and aroma in the heat."
- id: southern-france-c11
  level: L2
  front: "Why does Pays d'Oc Chardonnay taste of peach and melon?"
  back: "The warm climate ripens the grapes fully."
- id: southern-france-c12
  level: L2
  front: "How does an inexpensive Pays d'Oc wine get its oak flavour?"
  back: "From chips or staves"
- id: southern-france-c13
  level: L2
  front: "Why is rot uncommon in the vineyards of southern France?"
  back: "The summer air is dry."
- id: southern-france-c14
  level: L2
  front: "In which region are Corbières and Fitou?"
  back: "The Languedoc"
- id: southern-france-c15
  level: L2
  front: "What does Syrah add to a Corbières blend?"
  back: "Colour, tannin and black fruit"
- id: southern-france-c16
  level: L2
  front: "Describe a typical Pays d'Oc Merlot."
  back: "Soft and plummy, for drinking young"
- id: southern-france-c17
  level: L2
  front: "Which Mediterranean wine region of France lies east of the Rhône?"
  back: "Provence"
- id: southern-france-c18
  level: L3
  front: "What is the tramontane?"
  back: "A dry north-westerly wind of the western Languedoc and Roussillon"
- id: southern-france-c19
  level: L3
  front: "Which strong north wind blows across Provence?"
  back: "The mistral"
- id: southern-france-c20
  level: L3
  front: "How do the winds of southern France make drought worse?"
  back: "They increase evaporation."
- id: southern-france-c21
  level: L3
  front: "Why has southern France so many organic vineyards?"
  back: "Dry, windy weather means that few sprays are needed."
- id: southern-france-c22
  level: L3
  front: "How do the soils of the Languedoc hills improve quality?"
  back: "Being poor and stony, they limit the crop and concentrate flavour."
- id: southern-france-c23
  level: L3
  front: "Why are the reds of Terrasses du Larzac fresher than those of the plain?"
  back: "Cool nights slow ripening and preserve acidity."
- id: southern-france-c24
  level: L3
  front: "What is garrigue?"
  back: "Aromatic Mediterranean scrub, such as thyme and rosemary"
- id: southern-france-c25
  level: L3
  front: "Why was Carignan once planted all over the Languedoc?"
  back: "It can bear enormous crops."
- id: southern-france-c26
  level: L3
  front: "Why do Corbières producers often use carbonic maceration for Carignan?"
  back: "It extracts less tannin and brings out fruit."
- id: southern-france-c27
  level: L3
  front: "Why is Piquepoul valued on the Languedoc coast?"
  back: "It keeps high acidity in the heat."
- id: southern-france-c28
  level: L3
  front: "Which Languedoc red appellation is split into a coastal and an inland part?"
  back: "Fitou"
- id: southern-france-c29
  level: L3
  front: "Which white grape is often blended with Grenache Blanc in Roussillon?"
  back: "Macabeu"
- id: southern-france-c30
  level: L3
  front: "Why are grapes for Provence rosé often picked at night?"
  back: "Cool fruit oxidises more slowly and needs less chilling."
- id: southern-france-c31
  level: L3
  front: "Which neighbouring region may also sell wine under the appellation Languedoc?"
  back: "Roussillon"
- id: southern-france-c32
  level: L3
  front: "On what rock does Faugères grow?"
  back: "Schist"
- id: southern-france-c33
  level: L3
  front: "Which grape leads the reds of Pic Saint-Loup?"
  back: "Syrah"
- id: southern-france-c34
  level: L3
  front: "Which part of Minervois has its own appellation for red wine?"
  back: "La Livinière"
- id: southern-france-c35
  level: L3
  front: "Why does red Corbières vary so much in style?"
  back: "The area is large, with both hot, low sites and cooler, higher ones."
- id: southern-france-c36
  level: L3
  front: "Why does Limoux suit Chardonnay?"
  back: "Altitude and Atlantic air keep it cool."
- id: southern-france-c37
  level: L3
  front: "Beside which lagoon is Picpoul de Pinet grown?"
  back: "The Thau lagoon"
- id: southern-france-c38
  level: L3
  front: "Why are Roussillon's reds so concentrated?"
  back: "Sun, drought and wind keep yields very low."
- id: southern-france-c39
  level: L3
  front: "Which colour of wine may be labelled Côtes du Roussillon Villages?"
  back: "Red only"
- id: southern-france-c40
  level: L3
  front: "Which dry-wine appellation shares its vineyards with Banyuls?"
  back: "Collioure"
- id: southern-france-c41
  level: L3
  front: "Why has Roussillon turned its old vines to dry wine?"
  back: "Demand for its sweet fortified wines fell."
- id: southern-france-c42
  level: L3
  front: "Which two grapes are the basis of most Provence rosé?"
  back: "Grenache and Cinsault"
- id: southern-france-c43
  level: L3
  front: "How do Provence winemakers keep their rosé so pale?"
  back: "They press cool grapes directly, with almost no skin contact."
- id: southern-france-c44
  level: L3
  front: "Which grape leads red Bandol?"
  back: "Mourvèdre"
- id: southern-france-c45
  level: L3
  front: "How does Bandol's site ripen such a late grape?"
  back: "Its terraces face south beside a warm sea."
- id: southern-france-c46
  level: L3
  front: "What is the minimum time in wood for red Bandol?"
  back: "18 months"
- id: southern-france-c47
  level: L3
  front: "Which is the largest appellation in Provence?"
  back: "Côtes de Provence"
- id: southern-france-c48
  level: L3
  front: "Why do many newer Languedoc vineyards have drip irrigation?"
  back: "To keep yields steady in dry years"
- id: southern-france-c49
  level: DIP
  front: "Why did the Languedoc develop a lasting wine surplus?"
  back: "It was planted for volume, and the French began to drink far less everyday wine."
- id: southern-france-c50
  level: DIP
  front: "Why do some top Languedoc estates choose an IGP?"
  back: "It lets them use grapes that their appellation forbids."
- id: southern-france-c51
  level: DIP
  front: "Why is rosé good for a Provence estate's cash flow?"
  back: "It needs little oak and is sold within a year."
- id: southern-france-c52
  level: DIP
  front: "Why are margins thin on Pays d'Oc varietal wine?"
  back: "Buyers can easily replace it with the same grape from another country."
