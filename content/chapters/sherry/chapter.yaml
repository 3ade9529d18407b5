title: "Sherry"
part: Sparkling and fortified
order: 36
level: L2
summary: "How flor, oxygen and the solera turn one neutral wine into many styles."
