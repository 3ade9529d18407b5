- id: the-vine-c01
  level: L2
  front: "Which species of vine gives nearly all the world's wine?"
  back: "Vitis vinifera"
- id: the-vine-c02
  level: L2
  front: "Which five things does a vine need?"
  back: "Warmth, sunlight, water, carbon dioxide and nutrients"
- id: the-vine-c03
  level: L2
  front: "How does a vine make sugar?"
  back: "By photosynthesis: its leaves use sunlight to combine water and carbon dioxide"
- id: the-vine-c04
  level: L2
  front: "Which part of a grape holds its sugar and acids?"
  back: "The pulp"
- id: the-vine-c05
  level: L2
  front: "Which three parts of a bunch of grapes contain tannin?"
  back: "Skins, seeds and stems"
- id: the-vine-c06
  level: L2
  front: "Why can unripe grapes not be left to sweeten after picking?"
  back: "Grapes stop ripening once they leave the vine"
- id: the-vine-c07
  level: L2
  front: "What is fruit set?"
  back: "The stage at which fertilised flowers become grapes"
- id: the-vine-c08
  level: L2
  front: "Why does rain during flowering reduce the crop?"
  back: "Fewer flowers are fertilised, so fewer grapes form"
- id: the-vine-c09
  level: L2
  front: "What is véraison?"
  back: "The start of ripening, when grapes soften and change colour"
- id: the-vine-c10
  level: L2
  front: "How do sugar and acid levels change as a grape ripens?"
  back: "Sugar rises and acidity falls"
- id: the-vine-c11
  level: L2
  front: "What happens to herbaceous flavours as grapes ripen?"
  back: "They fade"
- id: the-vine-c12
  level: L2
  front: "In which months are most northern hemisphere grapes harvested?"
  back: "September and October"
- id: the-vine-c13
  level: L2
  front: "In which months does budburst come in the southern hemisphere?"
  back: "September and October"
- id: the-vine-c14
  level: L2
  front: "Why does later picking give a dry wine more alcohol?"
  back: "Riper grapes hold more sugar to ferment"
- id: the-vine-c15
  level: L2
  front: "How does shrivelling on the vine make grapes sweeter?"
  back: "They lose water, which concentrates the sugar"
- id: the-vine-c16
  level: L2
  front: "What does a vine do in winter?"
  back: "It rests, leafless and dormant"
- id: the-vine-c17
  level: L2
  front: "What do a vine's roots supply?"
  back: "Water and nutrients"
- id: the-vine-c18
  level: L3
  front: "How does a vine feed its first growth in spring?"
  back: "From carbohydrate stored in its roots and permanent wood"
- id: the-vine-c19
  level: L3
  front: "What are a vine's tendrils for?"
  back: "Gripping a support"
- id: the-vine-c20
  level: L3
  front: "Which wood carries the buds that give a vine's fruiting shoots?"
  back: "One-year-old wood"
- id: the-vine-c21
  level: L3
  front: "How can a dull summer reduce the following year's crop?"
  back: "Next year's flower clusters form in the buds then, and need warmth and light"
- id: the-vine-c22
  level: L3
  front: "What is transpiration?"
  back: "The loss of water through the pores of the leaves"
- id: the-vine-c23
  level: L3
  front: "Why does severe drought halt ripening?"
  back: "The vine closes its stomata, so photosynthesis stops"
- id: the-vine-c24
  level: L3
  front: "At about what average temperature do vine buds burst?"
  back: "10°C"
- id: the-vine-c25
  level: L3
  front: "Why is Chardonnay more exposed to spring frost than Cabernet Sauvignon?"
  back: "It buds earlier"
- id: the-vine-c26
  level: L3
  front: "Why do vineyards not need bees to set a crop?"
  back: "Vine flowers mostly pollinate themselves"
- id: the-vine-c27
  level: L3
  front: "What is coulure?"
  back: "The failure of many flowers to become grapes"
- id: the-vine-c28
  level: L3
  front: "What is millerandage?"
  back: "Some grapes form without seeds and stay small"
- id: the-vine-c29
  level: L3
  front: "What are the two main acids in a grape?"
  back: "Tartaric and malic"
- id: the-vine-c30
  level: L3
  front: "Why do grapes lose acidity faster in warm weather?"
  back: "They use up malic acid faster in respiration"
- id: the-vine-c31
  level: L3
  front: "How does a mild shortage of water around véraison help ripening?"
  back: "It stops shoot growth, so sugar goes to the grapes"
- id: the-vine-c32
  level: L3
  front: "Why do small berries give deeper, more tannic red wine?"
  back: "They have more skin in proportion to juice"
- id: the-vine-c33
  level: L3
  front: "Why can waiting for ripe tannins lead to high alcohol in a hot region?"
  back: "Sugar builds up faster than tannins ripen"
- id: the-vine-c34
  level: L3
  front: "Why are vines propagated from cuttings and not from seed?"
  back: "A seedling is never the same variety as its parent"
- id: the-vine-c35
  level: L3
  front: "What is layering?"
  back: "Bending a cane into the ground so that it roots as a new vine"
- id: the-vine-c36
  level: L3
  front: "What is a clone of a grape variety?"
  back: "A line of identical vines, multiplied from one plant with a useful mutation"
- id: the-vine-c37
  level: L3
  front: "How did Pinot Gris arise from Pinot Noir?"
  back: "By a mutation of skin colour"
- id: the-vine-c38
  level: L3
  front: "How does a hybrid vine differ from a crossing?"
  back: "A hybrid descends from more than one species, a crossing from just one"
- id: the-vine-c39
  level: L3
  front: "Which part of a vinifera vine does phylloxera fatally attack?"
  back: "The roots"
- id: the-vine-c40
  level: L3
  front: "Where did phylloxera come from?"
  back: "North America"
- id: the-vine-c41
  level: L3
  front: "How do American vines survive phylloxera?"
  back: "They seal the feeding wounds, so their roots are not infected"
- id: the-vine-c42
  level: L3
  front: "What is the scion of a grafted vine?"
  back: "The top part, which bears the fruit"
- id: the-vine-c43
  level: L3
  front: "Why does an American rootstock not give American-tasting grapes?"
  back: "Scion and rootstock each keep their own genes"
- id: the-vine-c44
  level: L3
  front: "In which type of soil can ungrafted vines escape phylloxera?"
  back: "Sand"
- id: the-vine-c45
  level: L3
  front: "Why does head grafting give a crop sooner than replanting?"
  back: "The new variety uses roots that are already grown"
- id: the-vine-c46
  level: L3
  front: "About how long does a newly planted vine take to give a crop?"
  back: "Three years"
- id: the-vine-c47
  level: L3
  front: "Why are many vines replaced at 30 to 50 years old?"
  back: "Their yields decline with age"
- id: the-vine-c48
  level: L3
  front: "Where is bench grafting carried out?"
  back: "In a nursery, before the vine is planted"
- id: the-vine-c49
  level: DIP
  front: "Which American vine species gives rootstocks their tolerance of lime?"
  back: "Vitis berlandieri"
- id: the-vine-c50
  level: DIP
  front: "Which American vine species gives low-vigour rootstocks for damp soils?"
  back: "Vitis riparia"
- id: the-vine-c51
  level: DIP
  front: "Why did the rootstock AXR1 fail in California?"
  back: "Its vinifera parentage left it vulnerable to phylloxera"
- id: the-vine-c52
  level: DIP
  front: "How does mass selection differ from clonal selection?"
  back: "Cuttings come from many good vines instead of one, which keeps diversity"
