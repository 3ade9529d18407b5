- id: port-f01
  level: L2
  text: "Port's sweetness is the grapes' own sugar, left behind when added spirit kills the yeast."
- id: port-f02
  level: L2
  text: "All Port is grown in the Douro valley of northern Portugal."
- id: port-f03
  level: L2
  text: "Port ferments for only a day or two, so its colour and tannin must be extracted fast, traditionally by foot."
- id: port-f04
  level: L2
  text: "Ruby and aged Tawny Port can start as the same wine. Large vats keep it red and fruity, while small casks turn it brown and nutty."
- id: port-f05
  level: L2
  text: "Vintage Port is bottled young and does nearly all its ageing in the bottle, sometimes for decades."
- id: port-f06
  level: L2
  text: "Late Bottled Vintage Port comes from one year and is kept for four to six years before bottling, so most is ready when sold."
- id: port-f07
  level: L2
  text: "Vintage Port is bottled unfiltered and throws a thick sediment, so it must be decanted."
- id: port-f08
  level: L2
  text: "An aged Tawny Port has left its sediment in the cask and is ready to drink on the day it is bottled."
- id: port-f09
  level: L2
  text: "Port has about 20% alcohol, roughly half as much again as a dry red wine."
- id: port-f10
  level: L2
  text: "Most Port is a blend of local black grapes, of which Touriga Nacional is the best known."
- id: port-f11
  level: L3
  text: "The Douro grows hotter and drier upstream, from the Baixo Corgo through the Cima Corgo to the Douro Superior."
- id: port-f12
  level: L3
  text: "About a fifth of a bottle of Port is grape spirit, so the quality of that spirit matters."
- id: port-f13
  level: L3
  text: "The human foot suits Port making because it crushes skins thoroughly without breaking the bitter seeds."
- id: port-f14
  level: L3
  text: "Colheita and Vintage Port both come from one year, but Colheita matures in cask and Vintage in bottle."
- id: port-f15
  level: L3
  text: "The age on a 20-year-old Tawny Port is not a minimum. It describes the character of a blend, as judged by a tasting panel."
- id: port-f16
  level: L3
  text: "Basic Tawny Port is usually no older than Ruby: it is pale because it was lightly extracted or heavily fined."
- id: port-f17
  level: L3
  text: "Port was traditionally matured at Vila Nova de Gaia because the mild, humid coast slows ageing and evaporation."
- id: port-f18
  level: DIP
  text: "A Port shipper may sell only about a third of its stock each year, which guarantees ageing and deters newcomers."
