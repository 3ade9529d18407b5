title: "Principal black grapes"
part: Grapes
order: 13
level: L2
summary: "Cabernet Sauvignon, Merlot, Pinot Noir and Syrah, from skin to style."
