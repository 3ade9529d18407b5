title: "Fortified Muscat and Madeira"
part: Sparkling and fortified
order: 38
level: L2
summary: "Muscats kept fresh or aged for decades, and the island wine matured by heat."
