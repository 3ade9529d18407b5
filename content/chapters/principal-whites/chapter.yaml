title: "Principal white grapes"
part: Grapes
order: 12
level: L2
summary: "Chardonnay, Sauvignon Blanc, Pinot Gris and Riesling, and why their styles vary."
