- id: south-africa-f01
  level: L2
  text: "The cold Benguela Current lets South Africa make fresh wine at a latitude that would otherwise be too hot."
- id: south-africa-f02
  level: L2
  text: "The Cape Doctor is a strong south-easterly wind that cools the vineyards around Cape Town in summer."
- id: south-africa-f03
  level: L2
  text: "Chenin Blanc is South Africa's most planted grape, valued because it keeps its acidity in warm weather."
- id: south-africa-f04
  level: L2
  text: "Pinotage was bred in South Africa by crossing Pinot Noir with Cinsault."
- id: south-africa-f05
  level: L2
  text: "Elgin is cooled by altitude as well as by the sea, which lets it grow fresh Sauvignon Blanc, Chardonnay and Pinot Noir in the warm Cape."
- id: south-africa-f06
  level: L2
  text: "A Cape Blend is a South African red that combines Pinotage with grapes such as Cabernet Sauvignon and Merlot."
- id: south-africa-f07
  level: L2
  text: "Stellenbosch is South Africa's best-known source of Cabernet Sauvignon and Bordeaux-style blends."
- id: south-africa-f08
  level: L2
  text: "Walker Bay, on South Africa's cool south coast, specialises in Pinot Noir and Chardonnay."
- id: south-africa-f09
  level: L2
  text: "Sea winds let Constantia make crisp Sauvignon Blanc on the very edge of Cape Town."
- id: south-africa-f10
  level: L2
  text: "Western Cape on a label allows blending across almost all of South Africa's vineyards, which suits large brands."
- id: south-africa-f11
  level: L3
  text: "South Africa's places of origin nest from large to small: geographical unit, region, district and ward."
- id: south-africa-f12
  level: L3
  text: "A South African Wine of Origin must come entirely from the area that it names."
- id: south-africa-f13
  level: L3
  text: "Swartland's dry-farmed bush vines give small crops of concentrated Chenin Blanc and Syrah."
- id: south-africa-f14
  level: L3
  text: "In the Cape, as everywhere in the southern hemisphere, the south-facing slope is the cool one."
- id: south-africa-f15
  level: L3
  text: "Robertson has limestone, a rarity in the Cape, and a reputation for Chardonnay."
- id: south-africa-f16
  level: L3
  text: "South Africa owes its stock of old Chenin Blanc partly to brandy, for which the grape was widely planted."
- id: south-africa-f17
  level: L3
  text: "South Africa's Coastal Region includes hot, inland Paarl. The coolest vineyards are in the Cape South Coast."
- id: south-africa-f18
  level: DIP
  text: "South Africa has a heritage seal for vineyards of 35 years or more, so that higher prices can keep low-yielding vines in the ground."
