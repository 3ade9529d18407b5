title: "Regional black grapes"
part: Grapes
order: 15
level: L2
summary: "From Gamay to Nebbiolo: black grapes grouped by colour, tannin and acidity."
