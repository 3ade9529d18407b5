- id: the-vine-w01
  level: L2
  prompt: "Describe how a grape forms and ripens, and explain how the time of picking affects the wine."
  points:
    - text: "Fertilised flowers become small, hard, sour grapes at fruit set."
      marks: 1
    - text: "At véraison the grapes soften and change colour, and ripening begins."
      marks: 1
    - text: "Sugar made in the leaves by photosynthesis builds up in the grapes, while acidity falls."
      marks: 2
    - text: "Herbaceous flavours fade and fruit flavours become riper."
      marks: 2
    - text: "Early picking therefore gives a lighter, fresher wine with higher acidity."
      marks: 2
    - text: "Late picking gives more sugar, and so a fuller, riper wine with more alcohol."
      marks: 2
  modelAnswer: >-
    The vine flowers in early summer, and at fruit set each fertilised flower becomes a small, hard, sour grape. At
    véraison the grapes soften and change colour, and ripening begins. Sugar, which the leaves make by
    photosynthesis, builds up in the grapes while their acidity falls. Herbaceous flavours fade and the fruit
    flavours become riper, moving in white grapes from apple and citrus to peach and tropical fruit. Grapes that are
    picked early therefore give a lighter, fresher wine with higher acidity. Grapes that are picked late have more
    sugar, so they give a fuller wine with more alcohol and riper flavours.
- id: the-vine-w02
  level: L3
  prompt: "Explain how the weather at each stage of the vine's growing season can affect the size or quality of the crop."
  points:
    - text: "Frost after budburst kills young shoots, so the crop is reduced, above all in early-budding varieties."
      marks: 2
    - text: "Cold or rain at flowering causes coulure or millerandage, so fewer or smaller grapes form."
      marks: 2
    - text: "Dull weather in early summer makes the new buds less fruitful, reducing next year's crop."
      marks: 1
    - text: "A mild water shortage around véraison stops shoot growth and keeps berries small, so the fruit is riper and more concentrated."
      marks: 2
    - text: "Severe drought closes the stomata, so photosynthesis and ripening stop."
      marks: 1
    - text: "Warmth during ripening raises sugar and uses up malic acid, whereas cool nights preserve acidity."
      marks: 2
  modelAnswer: >-
    After budburst, a frost can kill the young shoots and so reduce the crop, especially in early-budding varieties
    such as Chardonnay. Flowering needs warm, dry weather. Cold or rain causes coulure, in which flowers fail to
    set, and millerandage, in which grapes stay small, and both lower the yield. Dull weather at this time also
    makes the developing buds less fruitful, which cuts the next year's crop. Around véraison, a mild shortage of
    water stops the shoots from growing and keeps the berries small, so the fruit is riper and more concentrated.
    Severe drought, however, makes the vine close its stomata, so photosynthesis and ripening stop. During ripening,
    warmth raises sugar and uses up malic acid, giving fuller, softer wine, whereas cool nights preserve acidity.
- id: the-vine-w03
  level: L3
  prompt: "Explain why most vines are grafted, and why they are propagated from cuttings instead of seed."
  points:
    - text: "Phylloxera feeds on vinifera roots, whose wounds become infected, so ungrafted vines die."
      marks: 2
    - text: "American species seal the wounds, so their rootstocks let a vine survive where sprays cannot help."
      marks: 2
    - text: "The scion keeps its own genes, so the grapes have vinifera flavour and not that of American vines."
      marks: 2
    - text: "Head grafting lets a grower change variety quickly, because the roots are established."
      marks: 1
    - text: "A seedling is genetically new, whereas a cutting is a copy, so only cuttings keep the variety true."
      marks: 2
    - text: "Cuttings also preserve useful mutations as clones, so growers can choose their traits."
      marks: 1
  modelAnswer: >-
    Most vines are grafted because of phylloxera, an insect that feeds on roots. On Vitis vinifera the wounds become
    infected and the vine dies, and no spray controls it. American species seal the wounds, so a vine on an American
    rootstock survives. American grapes make unattractive wine, but a grafted scion keeps its own genes, so the
    fruit is pure vinifera. Grafting has another use: by head grafting on to established roots, a grower can change
    variety and have a crop in a year or so. Vines are not grown from seed because every seedling is genetically
    new, and so is a different variety. A cutting is a copy of its parent and keeps the variety true. Cuttings also
    preserve useful mutations as clones, so a grower can choose traits such as looser bunches.
- id: the-vine-w04
  level: DIP
  prompt: "A grower is replanting a dry, lime-rich hillside in a region with phylloxera. Discuss the choice of rootstock, and the merits of clonal and mass selection."
  points:
    - text: "Phylloxera kills own-rooted vinifera, so a resistant rootstock is essential."
      marks: 1
    - text: "Berlandieri parentage is needed, because it tolerates lime."
      marks: 2
    - text: "Rupestris parentage gives deep roots for drought, so a cross such as 110R or 140Ru suits better than riparia."
      marks: 2
    - text: "Vinifera parentage can weaken resistance, as the failure of AXR1 showed."
      marks: 1
    - text: "Clones are virus-tested and ripen evenly, which simplifies management, but share the same weaknesses."
      marks: 2
    - text: "Mass selection keeps diversity and may add complexity, but risks passing on viruses."
      marks: 2
  modelAnswer: >-
    Phylloxera would kill own-rooted vinifera, so a resistant rootstock is essential. On lime-rich soil it should
    have Vitis berlandieri in its parentage, since that species tolerates lime. As the site is dry, the other parent
    should be V. rupestris, whose deep roots reach water; a cross such as 140Ru or 110R would suit far better than
    one based on V. riparia, which needs damp soil. Stocks with a vinifera parent need caution, because resistance
    can be weaker, as the collapse of AXR1 in California showed. For the scion, clonal selection gives virus-tested,
    identical vines that ripen evenly and are simple to manage, but all share the same weaknesses. Mass selection
    from good old vines keeps genetic diversity and may give a more complex wine, but can pass on viruses. A
    sensible course is to plant several clones, or a mass selection that has been tested for virus.
