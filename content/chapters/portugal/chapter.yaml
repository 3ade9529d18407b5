title: "Portugal"
part: Regions
order: 27
level: L2
summary: "Native grapes from the wet Atlantic coast to the hot interior."
