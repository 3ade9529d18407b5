- id: muscat-madeira-c01
  level: L2
  front: "How does the timing of fortification affect a Muscat's sweetness?"
  back: "The earlier the spirit is added, the sweeter the wine."
- id: muscat-madeira-c02
  level: L2
  front: "Why is Muscat for fortified wine grown in warm, sunny places?"
  back: "It builds up the high sugar that a sweet wine needs."
- id: muscat-madeira-c03
  level: L2
  front: "From which French region does Muscat de Beaumes-de-Venise come?"
  back: "The southern Rhône"
- id: muscat-madeira-c04
  level: L2
  front: "Which aromas are typical of a youthful fortified Muscat?"
  back: "Grape, orange blossom, rose and peach"
- id: muscat-madeira-c05
  level: L2
  front: "Why is Muscat de Beaumes-de-Venise kept away from air?"
  back: "To preserve the flavour of the fresh grape"
- id: muscat-madeira-c06
  level: L2
  front: "About how strong is Muscat de Beaumes-de-Venise?"
  back: "15% alcohol"
- id: muscat-madeira-c07
  level: L2
  front: "Why should a youthful fortified Muscat be drunk soon?"
  back: "Its perfume fades."
- id: muscat-madeira-c08
  level: L2
  front: "Which Australian region is famous for aged fortified Muscat?"
  back: "Rutherglen"
- id: muscat-madeira-c09
  level: L2
  front: "How is the sugar concentrated in grapes for Rutherglen Muscat?"
  back: "They are left to shrivel on the vine."
- id: muscat-madeira-c10
  level: L2
  front: "Why is Rutherglen Muscat brown?"
  back: "It ages for years with air and warmth."
- id: muscat-madeira-c11
  level: L2
  front: "Which flavours are typical of Rutherglen Muscat?"
  back: "Raisin, fig, toffee and coffee"
- id: muscat-madeira-c12
  level: L2
  front: "To which country does the island of Madeira belong?"
  back: "Portugal"
- id: muscat-madeira-c13
  level: L2
  front: "How does Madeira get its caramel and nut flavours?"
  back: "It is deliberately heated and exposed to air."
- id: muscat-madeira-c14
  level: L2
  front: "Why does sweet Madeira still taste refreshing?"
  back: "It has high acidity."
- id: muscat-madeira-c15
  level: L2
  front: "Which is the driest style of Madeira?"
  back: "Sercial"
- id: muscat-madeira-c16
  level: L2
  front: "Which is the sweetest style of Madeira?"
  back: "Malmsey"
- id: muscat-madeira-c17
  level: L2
  front: "Why does an open bottle of Madeira keep for months?"
  back: "It has already been exposed to heat and oxygen."
- id: muscat-madeira-c18
  level: L3
  front: "Which form of Muscat is used in Beaumes-de-Venise?"
  back: "Muscat à Petits Grains, the small-berried form"
- id: muscat-madeira-c19
  level: L3
  front: "What is the French term for sweet fortified wines such as Muscat de Frontignan?"
  back: "Vins doux naturels"
- id: muscat-madeira-c20
  level: L3
  front: "What is mutage?"
  back: "Stopping fermentation by adding spirit"
- id: muscat-madeira-c21
  level: L3
  front: "Which Roussillon appellation uses both main Muscat varieties?"
  back: "Muscat de Rivesaltes"
- id: muscat-madeira-c22
  level: L3
  front: "Why is Muscat de Saint-Jean-de-Minervois especially fresh?"
  back: "Its vineyards lie higher, so the grapes ripen later."
- id: muscat-madeira-c23
  level: L3
  front: "Why are grapes for youthful fortified Muscat picked before they shrivel?"
  back: "Raisining would obscure their fresh scent."
- id: muscat-madeira-c24
  level: L3
  front: "Why do some makers of fortified Muscat allow skin contact before pressing?"
  back: "Many of the aromatic terpenes are in the skins."
- id: muscat-madeira-c25
  level: L3
  front: "Why is spirit of about 96% used for fortified Muscat?"
  back: "It is neutral, so it does not mask the fruit."
- id: muscat-madeira-c26
  level: L3
  front: "What is Rutherglen's dark-skinned Muscat called locally?"
  back: "Brown Muscat"
- id: muscat-madeira-c27
  level: L3
  front: "Why does Rutherglen need a dry autumn?"
  back: "So that the grapes can shrivel without rotting"
- id: muscat-madeira-c28
  level: L3
  front: "Why is Rutherglen Muscat fermented briefly on its skins?"
  back: "It helps to release the thick juice."
- id: muscat-madeira-c29
  level: L3
  front: "Why is Rutherglen Muscat matured in old oak?"
  back: "New oak would hide the Muscat aroma."
- id: muscat-madeira-c30
  level: L3
  front: "How does Rutherglen Muscat become more syrupy in cask?"
  back: "Water evaporates, concentrating the sugar."
- id: muscat-madeira-c31
  level: L3
  front: "Why do Rutherglen blenders add young wine to old?"
  back: "To restore some fragrance"
- id: muscat-madeira-c32
  level: L3
  front: "Which is the highest tier of Rutherglen Muscat?"
  back: "Rare"
- id: muscat-madeira-c33
  level: L3
  front: "Which grape makes Rutherglen Topaque?"
  back: "Muscadelle"
- id: muscat-madeira-c34
  level: L3
  front: "Which Portuguese fortified Muscat stays on its skins for months?"
  back: "Moscatel de Setúbal"
- id: muscat-madeira-c35
  level: L3
  front: "Why are Madeira's vines trained on pergolas?"
  back: "Air passes beneath them, reducing fungal disease."
- id: muscat-madeira-c36
  level: L3
  front: "What are levadas?"
  back: "Channels that carry water from Madeira's high ground"
- id: muscat-madeira-c37
  level: L3
  front: "Which grape provides most of Madeira's crop?"
  back: "Tinta Negra"
- id: muscat-madeira-c38
  level: L3
  front: "What level of sweetness is Verdelho Madeira?"
  back: "Medium dry"
- id: muscat-madeira-c39
  level: L3
  front: "What level of sweetness is Boal Madeira?"
  back: "Medium sweet"
- id: muscat-madeira-c40
  level: L3
  front: "Which grape makes Malmsey?"
  back: "Malvasia"
- id: muscat-madeira-c41
  level: L3
  front: "What is estufagem?"
  back: "Heating Madeira in a tank at 45 to 50°C for at least three months"
- id: muscat-madeira-c42
  level: L3
  front: "How is Madeira warmed in the canteiro method?"
  back: "Its casks lie in lofts heated only by the sun."
- id: muscat-madeira-c43
  level: L3
  front: "Why did Madeira's producers begin to heat their wine?"
  back: "To imitate tropical sea voyages, which improved it"
- id: muscat-madeira-c44
  level: L3
  front: "What is the minimum time in wood for a Colheita Madeira?"
  back: "Five years"
- id: muscat-madeira-c45
  level: L3
  front: "What is the minimum time in wood for a Frasqueira?"
  back: "Twenty years"
- id: muscat-madeira-c46
  level: L3
  front: "Why does Sercial taste nearly dry although it contains sugar?"
  back: "Its very high acidity disguises the sweetness."
- id: muscat-madeira-c47
  level: L3
  front: "Which Greek island makes both youthful and aged fortified Muscats?"
  back: "Samos"
- id: muscat-madeira-c48
  level: L3
  front: "To about what strength is Rutherglen Muscat fortified?"
  back: "17.5%"
- id: muscat-madeira-c49
  level: L3
  front: "What type of soil does Madeira have?"
  back: "Fertile volcanic soil"
- id: muscat-madeira-c50
  level: DIP
  front: "Which two plagues destroyed most of Madeira's white vines in the nineteenth century?"
  back: "Powdery mildew and phylloxera"
- id: muscat-madeira-c51
  level: DIP
  front: "Why was the Colheita category commercially useful to Madeira's shippers?"
  back: "It lets them sell a dated wine much sooner than Frasqueira."
- id: muscat-madeira-c52
  level: DIP
  front: "Which body regulates Madeira wine?"
  back: "The IVBAM"
- id: muscat-madeira-c53
  level: DIP
  front: "Why would a newcomer struggle to compete in Rare Rutherglen Muscat?"
  back: "It depends on old stocks that take decades to build."
