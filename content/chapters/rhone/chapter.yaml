title: "Rhône"
part: Regions
order: 20
level: L2
summary: "Syrah on steep granite in the north, and Grenache blends in the warm south."
