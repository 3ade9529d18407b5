title: "Chile"
part: Regions
order: 29
level: L2
summary: "Sunny valleys cooled by the Pacific on one side and the Andes on the other."
