- id: how-to-taste-c01
  level: L2
  front: "In what order do the four parts of a tasting note come?"
  back: "Appearance, nose, palate, conclusions"
- id: how-to-taste-c02
  level: L2
  front: "Why does a tasting glass narrow towards the rim?"
  back: "To hold the aromas above the wine"
- id: how-to-taste-c03
  level: L2
  front: "Why do tasters swirl a wine before smelling it?"
  back: "It spreads the wine over the glass, so more aroma evaporates"
- id: how-to-taste-c04
  level: L2
  front: "Why do tasters spit?"
  back: "Swallowed alcohol dulls their judgement"
- id: how-to-taste-c05
  level: L2
  front: "What does a broad, watery rim tell you about a white wine's colour intensity?"
  back: "It is pale"
- id: how-to-taste-c06
  level: L2
  front: "Which colour term describes a red wine with a blue tint?"
  back: "Purple"
- id: how-to-taste-c07
  level: L2
  front: "Why does white wine deepen in colour as it ages?"
  back: "It slowly oxidises"
- id: how-to-taste-c08
  level: L2
  front: "Which aroma cluster do fresh fruit and flowers belong to?"
  back: "Primary"
- id: how-to-taste-c09
  level: L2
  front: "Which aroma cluster do leather and mushroom belong to?"
  back: "Tertiary"
- id: how-to-taste-c10
  level: L2
  front: "Which fruit family includes peach and apricot?"
  back: "Stone fruit"
- id: how-to-taste-c11
  level: L2
  front: "What gives a wine aromas of bread and biscuit?"
  back: "Contact with dead yeast"
- id: how-to-taste-c12
  level: L2
  front: "How do you judge the level of acidity in a wine?"
  back: "By how much, and how long, your mouth waters"
- id: how-to-taste-c13
  level: L2
  front: "Why does tannin make the mouth feel dry?"
  back: "It binds the proteins that make saliva slippery"
- id: how-to-taste-c14
  level: L2
  front: "From what strength is an unfortified wine high in alcohol?"
  back: "14% abv"
- id: how-to-taste-c15
  level: L2
  front: "What is meant by a wine's body?"
  back: "Its overall weight in the mouth"
- id: how-to-taste-c16
  level: L2
  front: "Which sweetness term describes a wine with just a trace of sugar?"
  back: "Off-dry"
- id: how-to-taste-c17
  level: L2
  front: "Why does wine have little flavour when your nose is blocked?"
  back: "Flavour is mostly smell, carried from the mouth up to the nose"
- id: how-to-taste-c18
  level: L3
  front: "How do you arrive at medium (+) on a five-step tasting scale?"
  back: "Decide that the wine is medium, then that it leans towards high"
- id: how-to-taste-c19
  level: L3
  front: "Which palate scale keeps only three steps at Level 3?"
  back: "Alcohol"
- id: how-to-taste-c20
  level: L3
  front: "Which sweetness term is kept for syrupy wines such as Pedro Ximénez Sherry?"
  back: "Luscious"
- id: how-to-taste-c21
  level: L3
  front: "What range counts as medium alcohol in a fortified wine?"
  back: "16.5 to 18.4% abv"
- id: how-to-taste-c22
  level: L3
  front: "Why do fortified wines have their own alcohol bands in a tasting note?"
  back: "On the ordinary scale every one would be high"
- id: how-to-taste-c23
  level: L3
  front: "Which white wine colour comes before lemon on the scale?"
  back: "Lemon-green"
- id: how-to-taste-c24
  level: L3
  front: "Why is haze alone not proof that a wine is faulty?"
  back: "Some sound wines are bottled unfiltered"
- id: how-to-taste-c25
  level: L3
  front: "Which development term fits a wine led by fresh fruit, with the first tertiary notes appearing?"
  back: "Developing"
- id: how-to-taste-c26
  level: L3
  front: "What makes a wine fully developed?"
  back: "Tertiary aromas lead, even if some fruit remains"
- id: how-to-taste-c27
  level: L3
  front: "Which development term fits a wine whose attractive aromas are giving way to stale ones?"
  back: "Tired"
- id: how-to-taste-c28
  level: L3
  front: "Why can a heavily oaked wine still be called youthful?"
  back: "Oak aromas are secondary, and only tertiary ones show development"
- id: how-to-taste-c29
  level: L3
  front: "Why can development not be read from the vintage on the label?"
  back: "Wines change at very different speeds"
- id: how-to-taste-c30
  level: L3
  front: "What kind of ageing do walnut, caramel and coffee aromas suggest?"
  back: "Ageing in deliberate contact with oxygen"
- id: how-to-taste-c31
  level: L3
  front: "How does the character of a wine's fruit change with age?"
  back: "It turns from fresh to dried"
- id: how-to-taste-c32
  level: L3
  front: "Why is a smell of raisin or fig weak evidence of age?"
  back: "Overripe or dried grapes give it to young wines too"
- id: how-to-taste-c33
  level: L3
  front: "Why is the acidity of a sweet wine easy to underrate?"
  back: "Sugar masks the sour taste"
- id: how-to-taste-c34
  level: L3
  front: "How can you tell the sting of acid from the burn of alcohol?"
  back: "Acid makes the mouth water; alcohol leaves warmth in the throat"
- id: how-to-taste-c35
  level: L3
  front: "Why is the tannin of a rich, ripe red often underrated?"
  back: "Ripe tannin feels smooth even when there is a lot of it"
- id: how-to-taste-c36
  level: L3
  front: "What shows the amount of tannin in a wine, as opposed to its ripeness?"
  back: "How widely and how long the mouth stays dry"
- id: how-to-taste-c37
  level: L3
  front: "Why should you rinse and pause between red wines?"
  back: "Tannin builds up until saliva is replaced"
- id: how-to-taste-c38
  level: L3
  front: "Why does a very cold sample smell of so little?"
  back: "Cold slows the evaporation of aroma compounds"
- id: how-to-taste-c39
  level: L3
  front: "Which component becomes more obvious when a sample is too warm?"
  back: "Alcohol"
- id: how-to-taste-c40
  level: L3
  front: "Why are dry wines tasted before sweet ones?"
  back: "After sugar, a dry wine seems sour and thin"
- id: how-to-taste-c41
  level: L3
  front: "What should you do when a wine's smell fades after repeated sniffing?"
  back: "Rest your nose briefly, then return to it"
- id: how-to-taste-c42
  level: L3
  front: "What does it mean to calibrate your palate?"
  back: "To learn how your own sensations map on to the shared scales"
- id: how-to-taste-c43
  level: L3
  front: "Which end of the acidity scale does Gewürztraminer illustrate?"
  back: "The low end"
- id: how-to-taste-c44
  level: L3
  front: "Where on the tannin scale does young Barolo sit?"
  back: "At the high end"
- id: how-to-taste-c45
  level: L3
  front: "Why should a tasting note avoid a range such as \"medium to high\"?"
  back: "It commits to no single value"
- id: how-to-taste-c46
  level: L3
  front: "Why must flavours be written out even when they match the aromas?"
  back: "Nose and palate are marked separately"
- id: how-to-taste-c47
  level: L3
  front: "Which colour term fits an old red wine with no red left in it?"
  back: "Brown"
- id: how-to-taste-c48
  level: L3
  front: "Which sweetness term fits marked sugar that is still too little for most puddings?"
  back: "Medium-sweet"
- id: how-to-taste-c49
  level: DIP
  front: "Which compounds give wine a green pepper aroma?"
  back: "Methoxypyrazines"
- id: how-to-taste-c50
  level: DIP
  front: "Which compounds give the banana and pear-drop smell of some very young wines?"
  back: "Esters formed in fermentation"
- id: how-to-taste-c51
  level: DIP
  front: "Why describe the texture of tannin as well as its level?"
  back: "It is evidence of grape ripeness, handling and quality"
- id: how-to-taste-c52
  level: DIP
  front: "Why is a lack of pepper aroma a poor reason to rule out Syrah?"
  back: "The taster may be one of the many who cannot smell rotundone"
