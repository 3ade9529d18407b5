- id: chile-f01
  level: L2
  text: "Chile's vineyards are cooled from both sides: by the Pacific to the west and by night air from the Andes to the east."
- id: chile-f02
  level: L2
  text: "The cold Humboldt Current sends fog and breezes into Chile's coastal valleys, keeping their white wines fresh."
- id: chile-f03
  level: L2
  text: "Chile's dry summers keep grapes healthy, and melting Andean snow supplies the water that the sky does not."
- id: chile-f04
  level: L2
  text: "Cabernet Sauvignon is Chile's most planted grape, and Maipo Valley is its classic home."
- id: chile-f05
  level: L2
  text: "Carmenère came from Bordeaux, where it is now rare, and passed for Merlot in Chile for generations."
- id: chile-f06
  level: L2
  text: "Carmenère needs a warm site and a late harvest. Picked too early, it tastes strongly of green bell pepper."
- id: chile-f07
  level: L2
  text: "Morning fog makes Casablanca Valley a place for Sauvignon Blanc, Chardonnay and Pinot Noir, not Cabernet Sauvignon."
- id: chile-f08
  level: L2
  text: "Flat, fertile, irrigated land lets Chile's Central Valley make fruity Merlot and Chardonnay at low cost."
- id: chile-f09
  level: L2
  text: "Blackcurrant with a note of mint is a common signature of Cabernet Sauvignon from Maipo Valley."
- id: chile-f10
  level: L2
  text: "Colchagua is one of Chile's warm valleys: its name on a label usually means a ripe, full-bodied red."
- id: chile-f11
  level: L3
  text: "Costa, Entre Cordilleras and Andes divide Chile from west to east, the direction in which its climate changes fastest."
- id: chile-f12
  level: L3
  text: "In Chile, El Niño years tend to bring rain and disease, and La Niña years bring drought."
- id: chile-f13
  level: L3
  text: "Limarí makes taut Chardonnay at the edge of the Atacama Desert, thanks to cool air and fog from the sea."
- id: chile-f14
  level: L3
  text: "Rapel is made up of Cachapoal and Colchagua, two zones whose names are now better known than its own."
- id: chile-f15
  level: L3
  text: "Old, unirrigated bush vines in Maule give small crops of concentrated, high-acid Carignan."
- id: chile-f16
  level: L3
  text: "Chile's vineyards are free of phylloxera, yet many new vines are grafted to resist nematodes and drought."
- id: chile-f17
  level: L3
  text: "Gran Reserva on a Chilean label ranks a wine within its maker's range. It does not promise long ageing, as it would in Spain."
- id: chile-f18
  level: DIP
  text: "Chile's reputation for reliable, cheap wine won it export markets and now makes it hard to charge more in them."
