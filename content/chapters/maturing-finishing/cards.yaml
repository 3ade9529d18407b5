- id: maturing-finishing-c01
  level: L2
  front: "What does it mean to call a wine vessel inert?"
  back: "It adds no flavour and keeps out air"
- id: maturing-finishing-c02
  level: L2
  front: "Name three flavours that new oak gives to wine."
  back: "Any three of vanilla, clove, coconut, toast and smoke"
- id: maturing-finishing-c03
  level: L2
  front: "Why does an old barrel give little flavour?"
  back: "Earlier fillings have already drawn it out"
- id: maturing-finishing-c04
  level: L2
  front: "Why does a small barrel affect wine more than a large cask?"
  back: "It has more wood surface for each litre"
- id: maturing-finishing-c05
  level: L2
  front: "How does time in barrel soften a red wine?"
  back: "A little oxygen enters and softens the tannins"
- id: maturing-finishing-c06
  level: L2
  front: "What is toasting, in barrel making?"
  back: "Heating the inside of the barrel over a fire"
- id: maturing-finishing-c07
  level: L2
  front: "Which organisms carry out malolactic conversion?"
  back: "Bacteria"
- id: maturing-finishing-c08
  level: L2
  front: "What does malolactic conversion do to acidity?"
  back: "It lowers it"
- id: maturing-finishing-c09
  level: L2
  front: "When does malolactic conversion usually take place?"
  back: "After the alcoholic fermentation"
- id: maturing-finishing-c10
  level: L2
  front: "What are lees?"
  back: "Dead yeast cells that settle after fermentation"
- id: maturing-finishing-c11
  level: L2
  front: "Which flavours does lees contact give a still white wine?"
  back: "Bread and biscuit"
- id: maturing-finishing-c12
  level: L2
  front: "What are the three main aims of blending?"
  back: "Balance, complexity and consistency"
- id: maturing-finishing-c13
  level: L2
  front: "How can a wine of one grape variety still be a blend?"
  back: "It combines different vats, barrels or vineyards"
- id: maturing-finishing-c14
  level: L2
  front: "Which way does a white wine's colour move with age?"
  back: "From lemon to gold, then amber"
- id: maturing-finishing-c15
  level: L2
  front: "Which flavours replace fresh fruit in an old red wine?"
  back: "Leather, earth and mushroom"
- id: maturing-finishing-c16
  level: L2
  front: "Which two materials are most used for inert wine tanks?"
  back: "Stainless steel and lined concrete"
- id: maturing-finishing-c17
  level: L2
  front: "Why does barrel ageing raise a wine's price?"
  back: "Barrels are costly to buy and to look after"
- id: maturing-finishing-c18
  level: L3
  front: "Which kind of oak gives the most obvious coconut flavour?"
  back: "American oak"
- id: maturing-finishing-c19
  level: L3
  front: "Why does a French oak log yield fewer barrels than an American one?"
  back: "It must be split along the grain, not sawn"
- id: maturing-finishing-c20
  level: L3
  front: "How many litres does a barrique hold?"
  back: "225"
- id: maturing-finishing-c21
  level: L3
  front: "Which flavours does a heavily toasted barrel give?"
  back: "Coffee, smoke and char"
- id: maturing-finishing-c22
  level: L3
  front: "What does “30% new oak” mean on a technical sheet?"
  back: "Three in ten of the barrels used were new"
- id: maturing-finishing-c23
  level: L3
  front: "Why does the level of wine in a sealed barrel fall?"
  back: "Water and alcohol evaporate through the wood"
- id: maturing-finishing-c24
  level: L3
  front: "Why is a light wine seldom given two years in barrel?"
  back: "It would lose its fruit"
- id: maturing-finishing-c25
  level: L3
  front: "Why do concrete vats need little refrigeration for storage?"
  back: "Their thick walls hold a steady temperature"
- id: maturing-finishing-c26
  level: L3
  front: "How does a winemaker encourage malolactic conversion?"
  back: "By keeping the wine warm and holding back sulphur dioxide"
- id: maturing-finishing-c27
  level: L3
  front: "Which compound makes wine smell of butter?"
  back: "Diacetyl"
- id: maturing-finishing-c28
  level: L3
  front: "Why is a wine more stable once malolactic conversion is complete?"
  back: "The conversion can no longer start in the bottle"
- id: maturing-finishing-c29
  level: L3
  front: "Why are gross lees removed promptly?"
  back: "They can give the wine foul smells"
- id: maturing-finishing-c30
  level: L3
  front: "What is bâtonnage?"
  back: "Stirring the lees"
- id: maturing-finishing-c31
  level: L3
  front: "How do fine lees keep a wine fresh?"
  back: "They absorb oxygen"
- id: maturing-finishing-c32
  level: L3
  front: "What is racking?"
  back: "Drawing clear wine off its sediment"
- id: maturing-finishing-c33
  level: L3
  front: "Which machine speeds up sedimentation in large wineries?"
  back: "A centrifuge"
- id: maturing-finishing-c34
  level: L3
  front: "How does a fining agent clear a wine?"
  back: "It binds tiny particles into clumps that can be removed"
- id: maturing-finishing-c35
  level: L3
  front: "What does egg-white fining remove from a red wine?"
  back: "Harsh tannin"
- id: maturing-finishing-c36
  level: L3
  front: "Which kind of filter copes with very cloudy wine?"
  back: "A depth filter"
- id: maturing-finishing-c37
  level: L3
  front: "What does sterile filtration remove?"
  back: "Yeast and bacteria"
- id: maturing-finishing-c38
  level: L3
  front: "Why do some producers bottle without fining or filtering?"
  back: "They believe that both strip flavour and texture"
- id: maturing-finishing-c39
  level: L3
  front: "How does chilling a tank prevent crystals in the bottle?"
  back: "Tartrates are less soluble when cold, so they fall out beforehand"
- id: maturing-finishing-c40
  level: L3
  front: "Which two things protect a wine from oxygen at bottling?"
  back: "Inert gas and sulphur dioxide"
- id: maturing-finishing-c41
  level: L3
  front: "Why is glass the best package for long ageing?"
  back: "It is inert and lets in no oxygen"
- id: maturing-finishing-c42
  level: L3
  front: "Why are blends tried first in small, measured samples?"
  back: "Wines cannot be separated once they are mixed"
- id: maturing-finishing-c43
  level: L3
  front: "What is a technical cork made from?"
  back: "Cleaned cork granules"
- id: maturing-finishing-c44
  level: L3
  front: "Which part of a screwcap controls how much oxygen gets in?"
  back: "The liner"
- id: maturing-finishing-c45
  level: L3
  front: "What are the two drawbacks of natural cork?"
  back: "Variation between corks, and occasional taint"
- id: maturing-finishing-c46
  level: L3
  front: "Why are the cheapest synthetic stoppers unsuitable for wine that will be kept?"
  back: "They admit too much oxygen"
- id: maturing-finishing-c47
  level: L3
  front: "What is the 228-litre barrel of Burgundy called?"
  back: "A pièce"
- id: maturing-finishing-c48
  level: L3
  front: "Which four things decide what a barrel does to wine?"
  back: "Oak species, toast, size and age"
- id: maturing-finishing-c49
  level: DIP
  front: "Why does long maturation strain a producer's cash?"
  back: "Several harvests are paid for before any is sold"
- id: maturing-finishing-c50
  level: DIP
  front: "What is the advantage of blending early in maturation?"
  back: "The parts have longer to integrate"
- id: maturing-finishing-c51
  level: DIP
  front: "What is the advantage of blending just before bottling?"
  back: "Weaker barrels can be seen and left out"
- id: maturing-finishing-c52
  level: DIP
  front: "How many standard bottles does one barrique fill?"
  back: "300"
