title: "Winemaking"
part: Growing and making
order: 9
level: L2
summary: "How grapes become white, red, rosé and sweet wine, and what each choice changes."
