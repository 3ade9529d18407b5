title: "Northern Italy"
part: Regions
order: 24
level: L2
summary: "Barolo and its neighbours, Soave, Valpolicella and the whites of the north-east."
