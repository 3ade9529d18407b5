title: "Burgundy and Beaujolais"
part: Regions
order: 17
level: L2
summary: "Chardonnay and Pinot Noir ranked by vineyard, and Gamay on granite."
