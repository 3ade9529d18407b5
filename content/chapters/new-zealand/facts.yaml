- id: new-zealand-f01
  level: L2
  text: "Bright sunshine and cool nights give New Zealand wines their combination of intense fruit and fresh acidity."
- id: new-zealand-f02
  level: L2
  text: "Most New Zealand vineyards lie in the east, where mountains shelter them from wet westerly winds."
- id: new-zealand-f03
  level: L2
  text: "Marlborough Sauvignon Blanc smells green and tropical at once: bell pepper and grass beside passion fruit."
- id: new-zealand-f04
  level: L2
  text: "Marlborough Sauvignon Blanc is fermented cool in steel and bottled early, so that nothing masks its aromas."
- id: new-zealand-f05
  level: L2
  text: "Nearly all New Zealand wine, including the most expensive, is sealed with a screwcap."
- id: new-zealand-f06
  level: L2
  text: "Pinot Noir is New Zealand's leading black grape because it ripens in a cool climate."
- id: new-zealand-f07
  level: L2
  text: "Mountains shut Central Otago off from the sea, giving it warm days, cold nights and ripe, cherry-flavoured Pinot Noir."
- id: new-zealand-f08
  level: L2
  text: "Hawke's Bay, on the warmer North Island, is New Zealand's main source of Merlot and Cabernet Sauvignon."
- id: new-zealand-f09
  level: L2
  text: "Marlborough is on the South Island and famous for Sauvignon Blanc. Martinborough is on the North Island and famous for Pinot Noir."
- id: new-zealand-f10
  level: L2
  text: "New Zealand Pinot Gris is usually ripe and pear-flavoured, and often off-dry."
- id: new-zealand-f11
  level: L3
  text: "Within Marlborough, the warmer Wairau Valley gives more tropical Sauvignon Blanc and the cooler Awatere Valley more herbaceous."
- id: new-zealand-f12
  level: L3
  text: "Machine picking makes Marlborough Sauvignon Blanc more aromatic, because brief skin contact increases its passion-fruit thiols."
- id: new-zealand-f13
  level: L3
  text: "The stones of the Gimblett Gravels store enough heat to ripen Cabernet Sauvignon, which is marginal elsewhere in New Zealand."
- id: new-zealand-f14
  level: L3
  text: "Spring winds cut the crop in Martinborough, which helps to make its Pinot Noir concentrated."
- id: new-zealand-f15
  level: L3
  text: "Fertile soils and leafy vines pushed New Zealand's growers to become experts in canopy management."
- id: new-zealand-f16
  level: L3
  text: "Hawke's Bay Syrah is peppery and fresh, closer in style to the northern Rhône than to the Barossa."
- id: new-zealand-f17
  level: L3
  text: "Central Otago is New Zealand's only continental region, and frost can strike at both ends of its season."
- id: new-zealand-f18
  level: DIP
  text: "Marlborough Sauvignon Blanc can be more profitable than dearer Pinot Noir: it crops heavily, needs no barrels and is sold within months."
