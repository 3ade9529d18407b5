title: "Australia"
part: Regions
order: 32
level: L2
summary: "From Barossa Shiraz to Tasmanian Pinot Noir, and the river vineyards behind the brands."
