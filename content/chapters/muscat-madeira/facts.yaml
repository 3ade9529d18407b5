- id: muscat-madeira-f01
  level: L2
  text: "Fortified Muscat comes in two styles: gold and floral when kept from air, brown and raisiny when aged with it."
- id: muscat-madeira-f02
  level: L2
  text: "Muscat de Beaumes-de-Venise is a sweet, fortified wine from the southern Rhône that smells of grapes and blossom."
- id: muscat-madeira-f03
  level: L2
  text: "A youthful fortified Muscat gains nothing from keeping. Drink it chilled, before its perfume fades."
- id: muscat-madeira-f04
  level: L2
  text: "Grapes for Rutherglen Muscat are left to shrivel on the vine, which concentrates their sugar."
- id: muscat-madeira-f05
  level: L2
  text: "Years in old casks in warm sheds give Rutherglen Muscat its flavours of raisin, toffee and coffee."
- id: muscat-madeira-f06
  level: L2
  text: "The earlier spirit is added to a fermenting wine, the more grape sugar is left and the sweeter it will be."
- id: muscat-madeira-f07
  level: L2
  text: "Heat and air ruin most wines, but Madeira is deliberately exposed to both."
- id: muscat-madeira-f08
  level: L2
  text: "High acidity keeps even the sweetest Madeira refreshing."
- id: muscat-madeira-f09
  level: L2
  text: "Sercial is the driest style of Madeira and Malmsey the sweetest."
- id: muscat-madeira-f10
  level: L2
  text: "An open bottle of Madeira keeps for months, because it has already been exposed to so much heat and oxygen."
- id: muscat-madeira-f11
  level: L3
  text: "In a vin doux naturel it is the sweetness that is natural. The strength comes from added spirit."
- id: muscat-madeira-f12
  level: L3
  text: "Fortified Muscat is made with neutral spirit of about 96%, so that nothing masks the scent of the grape."
- id: muscat-madeira-f13
  level: L3
  text: "Rutherglen Muscat rises through four tiers of richness: Rutherglen, Classic, Grand and Rare."
- id: muscat-madeira-f14
  level: L3
  text: "Madeira's four classic white grapes run from dry to sweet: Sercial, Verdelho, Boal and Malvasia."
- id: muscat-madeira-f15
  level: L3
  text: "Most Madeira is made from a black grape, Tinta Negra, at every level of sweetness."
- id: muscat-madeira-f16
  level: L3
  text: "Estufagem heats Madeira in a tank for months. The canteiro method leaves it in casks in sun-warmed lofts for years."
- id: muscat-madeira-f17
  level: L3
  text: "A Frasqueira Madeira comes from one harvest and has spent at least twenty years in wood."
- id: muscat-madeira-f18
  level: DIP
  text: "All the world's Madeira comes from under 500 hectares of vines, which compete for land with bananas and building."
