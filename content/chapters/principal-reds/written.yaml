- id: principal-reds-w01
  level: L2
  prompt: "Compare Cabernet Sauvignon and Pinot Noir, explaining how the grapes account for the differences between their wines."
  points:
    - text: "Cabernet Sauvignon's thick skins give deep colour and high tannin."
      marks: 2
    - text: "Pinot Noir's thin skins give paler colour and low to medium tannin."
      marks: 2
    - text: "Cabernet ripens late and needs a moderate or warm climate, while Pinot Noir needs a cool or moderate one to avoid jammy fruit."
      marks: 2
    - text: "Cabernet tastes of black fruit with green pepper or mint, while Pinot Noir tastes of red fruit."
      marks: 2
    - text: "Both have high acidity."
      marks: 1
    - text: "Oak softens Cabernet's tannins, but is used with care on Pinot Noir because it can overwhelm the fruit."
      marks: 1
  modelAnswer: >-
    Cabernet Sauvignon has thick skins, so its wine is deep in colour and high in tannin. Pinot Noir has thin skins,
    so its wine is paler, with low to medium tannin. Both are high in acidity. Cabernet ripens late and needs a
    moderate or warm climate, or it stays harsh and leafy. Pinot Noir needs a cool or moderate climate, because heat
    makes it jammy. Cabernet tastes of blackcurrant and black cherry, often with green pepper or mint, while Pinot
    Noir tastes of strawberry, raspberry and red cherry. Cabernet is usually matured in oak to soften its tannins. Oak
    is used more carefully on Pinot Noir, whose delicate fruit is easily overwhelmed.
- id: principal-reds-w02
  level: L3
  prompt: "Explain why Cabernet Sauvignon and Merlot are so often grown and blended together in moderate maritime climates."
  points:
    - text: "Merlot ripens earlier, so it secures a crop when a cool or wet autumn leaves Cabernet unripe."
      marks: 2
    - text: "Cabernet buds later or resists rot better, so it compensates when frost or damp harms Merlot."
      marks: 2
    - text: "Cabernet needs warm gravel while Merlot ripens on cool clay, so an estate can use all its soils."
      marks: 2
    - text: "Cabernet's small, thick-skinned berries give tannin, colour and acidity that help the blend to age."
      marks: 2
    - text: "Merlot's larger, sweeter berries give body and softer tannins, making the blend approachable sooner."
      marks: 2
  modelAnswer: >-
    Maritime weather varies from year to year, and the two grapes fail in different ways. Merlot ripens earlier, so it
    is safely picked in years when a cool or wet autumn leaves Cabernet green. Cabernet buds later and has thick skins
    and loose bunches, so it survives the spring frosts and rot that damage Merlot. They also suit different ground:
    Cabernet needs warm gravel, while Merlot ripens on cool clay, so an estate can use all its land. In the blend,
    Cabernet's small, thick-skinned berries supply colour, tannin and acidity, which let the wine age. Merlot's
    larger, sweeter berries supply body, plum fruit and gentler tannins, which fill out the palate and make it
    enjoyable sooner.
- id: principal-reds-w03
  level: L3
  prompt: "Explain how climate and human choices produce the two main styles of Syrah."
  points:
    - text: "A moderate climate preserves acidity and rotundone, giving medium body, fresh black fruit and pepper."
      marks: 2
    - text: "A warm climate builds more sugar, giving full body, high alcohol, cooked fruit and liquorice."
      marks: 2
    - text: "Late picking lets berries shrivel and turn jammy, while earlier picking keeps freshness."
      marks: 2
    - text: "Vigorous extraction gives a dense wine, while gentle extraction gives a finer one."
      marks: 1
    - text: "Whole bunches or a little Viognier add perfume to the restrained style."
      marks: 1
    - text: "New, often American, oak adds sweet flavour to the powerful style, while large or old barrels leave the grape's aromas clear."
      marks: 2
  modelAnswer: >-
    In a moderate climate Syrah keeps its acidity and its rotundone, so the wine is medium-bodied, with fresh
    blackberry and black pepper. In a warm climate it builds more sugar, giving a full body, high alcohol, cooked
    fruit and liquorice. The grower can push either way. The berries shrivel soon after ripening, so late picking
    makes the wine jammy, while earlier picking keeps it fresh. For the powerful style, vigorous extraction gives
    density, and new oak, traditionally American in Australia, adds vanilla and coconut. For the restrained style,
    gentle extraction gives finer tannins, whole bunches or a little Viognier add perfume, and larger or older barrels
    leave the grape's own aromas clear.
- id: principal-reds-w04
  level: DIP
  prompt: "Discuss why Pinot Noir is harder than Cabernet Sauvignon to make well at a low price."
  points:
    - text: "Pinot Noir ripens early and turns jammy in heat, so it is confined to cooler sites, while Cabernet succeeds in warm, dependable regions."
      marks: 2
    - text: "Early budding and tight, thin-skinned bunches bring frost and rot losses, which Cabernet largely avoids."
      marks: 2
    - text: "Pinot Noir becomes thin at high yields, while Cabernet's small, thick-skinned berries keep colour and flavour."
      marks: 2
    - text: "Pinot Noir has little stable pigment and much seed tannin, so forced extraction gives bitterness instead of depth."
      marks: 2
    - text: "It is seldom blended and is easily overwhelmed by oak, so weaknesses are hard to disguise."
      marks: 1
    - text: "A reasoned conclusion on what style of inexpensive Pinot Noir is achievable."
      marks: 1
  modelAnswer: >-
    Cheap wine depends on large, reliable crops, usually from warm regions. Cabernet thrives there, but Pinot Noir
    ripens early and turns jammy, so it is confined to cooler and riskier sites. It buds early and has tight,
    thin-skinned bunches, so frost and rot take part of the crop; late-budding, loose-bunched Cabernet largely escapes
    both. Pinot Noir also becomes thin at high yields, while Cabernet's small, thick-skinned berries still give colour
    and recognisable flavour. The winery cannot easily make up the difference. Pinot Noir lacks the more stable
    anthocyanins and holds much of its tannin in the seeds, so harder extraction brings bitterness before depth.
    Blending and heavy oak, the usual disguises, erase its character. Decent inexpensive Pinot Noir is possible in
    dry, sunny places with cool nights, but only as a light, fruity wine, and it will still cost more to grow than
    Cabernet of equal quality.
