title: "Making sparkling wine"
part: Sparkling and fortified
order: 34
level: L2
summary: "How the bubbles get in, and how each method shapes flavour and price."
