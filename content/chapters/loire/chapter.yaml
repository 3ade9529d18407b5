title: "Loire"
part: Regions
order: 19
level: L2
summary: "Muscadet, Chenin Blanc, Cabernet Franc and Sancerre along one cool river."
