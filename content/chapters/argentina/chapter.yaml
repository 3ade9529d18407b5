title: "Argentina"
part: Regions
order: 30
level: L2
summary: "Malbec and Torrontés from irrigated vineyards high in the lee of the Andes."
