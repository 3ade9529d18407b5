- id: maturing-finishing-f01
  level: L2
  text: "An oak barrel does two separate jobs: it adds flavour, and it lets in a little oxygen. An old barrel does only the second."
- id: maturing-finishing-f02
  level: L2
  text: "The smaller the barrel, the more wood touches each litre of wine, and the stronger its effect."
- id: maturing-finishing-f03
  level: L2
  text: "The butter in a rich white wine is the work of bacteria, through malolactic conversion. It does not come from oak."
- id: maturing-finishing-f04
  level: L2
  text: "Dead yeast is useful: a white wine left on its lees gains body and a taste of bread or biscuit."
- id: maturing-finishing-f05
  level: L2
  text: "Vanilla in an inexpensive wine usually comes from oak chips or staves placed in a steel tank."
- id: maturing-finishing-f06
  level: L2
  text: "Even a wine made from one grape variety is usually a blend, of different vats, barrels or vineyards."
- id: maturing-finishing-f07
  level: L2
  text: "Choosing steel is as much a decision about style as choosing oak: it adds nothing, so the fruit is all you taste."
- id: maturing-finishing-f08
  level: L2
  text: "Almost every red wine goes through malolactic conversion. For whites it is a matter of style."
- id: maturing-finishing-f09
  level: L2
  text: "A barrel's smoky, toasty flavours come from the fire over which its inside was heated."
- id: maturing-finishing-f10
  level: L2
  text: "Most wine is best within a year or two. To improve for longer it needs concentration, with acidity, tannin or sugar."
- id: maturing-finishing-f11
  level: L3
  text: "American oak can be sawn, while French oak must be split. The saving in timber helps to make American barrels cheaper."
- id: maturing-finishing-f12
  level: L3
  text: "Fine lees absorb oxygen, so a wine resting on them stays fresher."
- id: maturing-finishing-f13
  level: L3
  text: "Wineries chill wine to a few degrees below 0°C, just short of freezing it, so that tartrate crystals form in the tank and not in your fridge."
- id: maturing-finishing-f14
  level: L3
  text: "Wine evaporates through oak, so barrels must be topped up before the air space can spoil what is left."
- id: maturing-finishing-f15
  level: L3
  text: "A wine may be unsuitable for vegans because it was fined with egg white, milk protein, gelatine or a fish product."
- id: maturing-finishing-f16
  level: L3
  text: "Sweet wines of modest strength are the likeliest to ferment again in bottle, so they are usually sterile filtered."
- id: maturing-finishing-f17
  level: L3
  text: "Screwcaps are not all equally airtight. The liner inside decides how much oxygen reaches the wine."
- id: maturing-finishing-f18
  level: DIP
  text: "A white wine fermented in new barrels usually tastes less oaky than one put into them after fermentation."
