- id: spain-f01
  level: L2
  text: "Beyond young Joven wine, Spain's legal ageing terms climb in three steps: Crianza, Reserva and Gran Reserva."
- id: spain-f02
  level: L2
  text: "The vanilla and coconut of traditional Rioja come from American oak."
- id: spain-f03
  level: L2
  text: "Rioja and Ribera del Duero share a grape, Tempranillo, but Ribera's wine is usually darker and more tannic."
- id: spain-f04
  level: L2
  text: "Priorat owes its power to old vines that bear tiny crops on steep, stony slopes."
- id: spain-f05
  level: L2
  text: "Spain's north-west is green and rainy, and its best-known wine is crisp Albariño from Rías Baixas."
- id: spain-f06
  level: L2
  text: "A Gran Reserva has been aged by its producer, so it already tastes of dried fruit and leather when it goes on sale."
- id: spain-f07
  level: L2
  text: "Rosado is Spanish for rosé, and Navarra makes it from Garnacha."
- id: spain-f08
  level: L2
  text: "Cold nights on Spain's high central plateau keep the grapes of Ribera del Duero fresh."
- id: spain-f09
  level: L2
  text: "In a Rioja blend, Garnacha adds body and alcohol to Tempranillo."
- id: spain-f10
  level: L2
  text: "Spanish producers keep their more concentrated wines for Reserva and Gran Reserva, because a light wine would fade in barrel."
- id: spain-f11
  level: L3
  text: "Spain has the world's largest vineyard but not its largest harvest, because drought keeps yields low."
- id: spain-f12
  level: L3
  text: "A red Rioja Gran Reserva ages for at least five years, two of them in oak."
- id: spain-f13
  level: L3
  text: "Llicorella is the poor, broken slate on which Priorat's vines grow."
- id: spain-f14
  level: L3
  text: "Rías Baixas trains vines overhead on pergolas, so that moving air can dry the bunches."
- id: spain-f15
  level: L3
  text: "Carignan has two Spanish names: Mazuelo in Rioja and Cariñena in Priorat."
- id: spain-f16
  level: L3
  text: "Rueda is an island of white wine between two powerful reds, Toro and Ribera del Duero."
- id: spain-f17
  level: L3
  text: "Monastrell needs great heat to ripen, and finds it in Jumilla and Yecla."
- id: spain-f18
  level: DIP
  text: "Rioja's ageing terms guarantee time, not place. Since 2017 its labels have also been able to name a classified single vineyard."
