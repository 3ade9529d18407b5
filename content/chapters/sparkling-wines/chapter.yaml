title: "Sparkling wines of the world"
part: Sparkling and fortified
order: 35
level: L2
summary: "Champagne, Crémant, Cava, Prosecco, Asti and their rivals."
