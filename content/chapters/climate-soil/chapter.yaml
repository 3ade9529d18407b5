title: "Climate and soil"
part: Growing and making
order: 7
level: L2
summary: "How heat, light, water and the ground shape the grapes, and so the wine."
