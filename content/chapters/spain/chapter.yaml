title: "Spain"
part: Regions
order: 26
level: L2
summary: "Tempranillo, Garnacha and Albariño, three climates, and the ageing terms."
