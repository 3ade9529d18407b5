title: "Central and southern Italy"
part: Regions
order: 25
level: L2
summary: "Sangiovese in Tuscany, and the native grapes of the Adriatic, the south and Sicily."
