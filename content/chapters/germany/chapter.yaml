title: "Germany"
part: Regions
order: 22
level: L2
summary: "Riesling from dry to intensely sweet, and how to read its labels."
