title: "The vine"
part: Growing and making
order: 6
level: L2
summary: "The plant, its year, and how a grape ripens."
