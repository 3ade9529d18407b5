title: "Southern France"
part: Regions
order: 21
level: L2
summary: "Varietal wines, hillside blends and pale rosé from the Mediterranean coast."
