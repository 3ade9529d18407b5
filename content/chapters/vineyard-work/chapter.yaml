title: "Vineyard work"
part: Growing and making
order: 8
level: L2
summary: "Pruning, training, watering, protecting and picking, and what each costs."
