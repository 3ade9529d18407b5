title: "Alsace"
part: Regions
order: 18
level: L2
summary: "Dry, sunny slopes behind the Vosges, and rich, aromatic, unoaked whites."
