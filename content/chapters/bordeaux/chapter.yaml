title: "Bordeaux and the south-west"
part: Regions
order: 16
level: L2
summary: "Cabernet on gravel, Merlot on clay, Sauternes, and the neighbours upriver."
