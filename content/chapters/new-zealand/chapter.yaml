title: "New Zealand"
part: Regions
order: 33
level: L2
summary: "Marlborough Sauvignon Blanc, Central Otago Pinot Noir and the reds of Hawke's Bay."
