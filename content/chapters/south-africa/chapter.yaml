title: "South Africa"
part: Regions
order: 31
level: L2
summary: "Chenin Blanc, Pinotage and Cabernet among the mountains and sea winds of the Cape."
