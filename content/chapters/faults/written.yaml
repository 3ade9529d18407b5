- id: faults-w01
  level: L2
  prompt: "Describe how you would recognise cork taint, oxidation and heat damage, and give the cause of each."
  points:
    - text: "Cork taint makes a wine smell of damp cardboard and mutes its fruit."
      marks: 2
    - text: "It is caused by TCA, usually from the cork."
      marks: 1
    - text: "Oxidation turns a wine browner and replaces fresh fruit with bruised apple or caramel."
      marks: 2
    - text: "It is caused by air, which enters when a closure fails or a bottle is left open."
      marks: 2
    - text: "Heat damage makes the fruit taste stewed."
      marks: 1
    - text: "It is caused by hot storage, which also expands the wine and may raise the cork or cause leaks."
      marks: 2
  modelAnswer: >-
    A wine with cork taint smells of damp cardboard or a mouldy cellar, and its fruit is muted. The cause is a
    compound called TCA, which usually comes from the cork. An oxidised wine is browner than it should be, and its
    fresh fruit has been replaced by bruised apple, honey or caramel. The cause is air, which gets in when a cork
    dries out, a screwcap is damaged or the bottle is left open too long. A heat-damaged wine tastes stewed instead
    of fresh. It has been kept somewhere hot, such as a car or a sunny window. Heat also makes the wine expand, so
    the cork may be raised or the neck sticky.
- id: faults-w02
  level: L3
  prompt: "Explain how reduction, volatile acidity and Brettanomyces arise, how each affects a wine, and how a winemaker can prevent them."
  points:
    - text: "Yeast short of nitrogen, or lees without oxygen, produces the sulphur compounds of reduction."
      marks: 1
    - text: "These make the wine smell of rotten egg or cabbage."
      marks: 1
    - text: "Feeding the yeast or racking with air prevents them from building up."
      marks: 1
    - text: "Acetic acid bacteria use oxygen to turn alcohol into volatile acidity."
      marks: 1
    - text: "This makes the wine smell of vinegar or nail varnish remover."
      marks: 1
    - text: "Keeping vessels full denies the bacteria oxygen."
      marks: 1
    - text: "Brettanomyces is a yeast that survives in barrels, because wood is hard to clean."
      marks: 1
    - text: "It gives farmyard or sticking-plaster smells that hide the fruit."
      marks: 1
    - text: "Hygiene and sulphur dioxide suppress it, and filtration removes it before bottling."
      marks: 2
  modelAnswer: >-
    Reduction arises when yeast is short of nitrogen, or when wine lies on thick lees without oxygen. Sulphur
    compounds form and make the wine smell of rotten egg or cabbage. Feeding the yeast, and racking the wine with a
    little air, stop them from building up. Volatile acidity is made by acetic acid bacteria, which use oxygen to
    turn alcohol into acetic acid. The wine smells of vinegar or nail varnish remover. Keeping tanks and barrels
    full denies the bacteria the oxygen that they need. Brettanomyces is a spoilage yeast that survives in barrels,
    because porous wood is hard to clean. It gives smells of farmyard and sticking plaster and hides the fruit.
    Strict hygiene and enough sulphur dioxide suppress it, and filtration removes it before bottling.
- id: faults-w03
  level: L3
  prompt: "A guest says that a wine \"smells wrong\". Explain how you would work out whether it is faulty and what you would do."
  points:
    - text: "Consider the intended style, because oxidative or slightly savoury characters are correct in some wines."
      marks: 2
    - text: "Look at the wine, because early browning suggests oxidation and haze with bubbles suggests refermentation."
      marks: 1
    - text: "Smell it, linking at least two smells to faults, such as mustiness to cork taint and egg to reduction."
      marks: 2
    - text: "Give it air, because mild reduction clears while cork taint and oxidation do not."
      marks: 2
    - text: "Compare a second bottle, because a sound one points to the closure and an identical one to the batch or the style."
      marks: 2
    - text: "Replace a faulty bottle and use clean glasses, because traces of taint carry over."
      marks: 1
  modelAnswer: >-
    I would first consider what the wine is meant to be, since nutty, oxidised aromas are correct in Oloroso, and a
    slight savoury note is normal in some reds. Then I would look at it. Browning in a young wine suggests
    oxidation, and haze with bubbles suggests refermentation. On the nose, damp cardboard means cork taint, rotten
    egg means reduction and vinegar means volatile acidity. Next I would swirl or decant it, because mild reduction
    clears with air while cork taint and oxidation do not. If in doubt I would open a second bottle. If that is
    sound, the first had a bad closure; if it is the same, the cause is the batch or the style, and I would offer a
    different wine. I would replace any faulty bottle and bring clean glasses, because a trace of taint would spoil
    the new wine.
- id: faults-w04
  level: DIP
  prompt: "A producer plans to make a very ripe, barrel-aged red with minimal sulphur dioxide. Assess the risks of faults and explain how they could be managed."
  points:
    - text: "Very ripe grapes have a high pH, so little of the sulphur dioxide is in the molecular form that controls microbes."
      marks: 2
    - text: "Barrels and any unfermented sugar favour Brettanomyces, whose volatile phenols mask fruit."
      marks: 2
    - text: "Oxygen in barrel lets acetic acid bacteria raise volatile acidity."
      marks: 1
    - text: "With little antioxidant protection, acetaldehyde forms and the wine browns and loses fruit."
      marks: 1
    - text: "Lactic acid bacteria or Brett can cause mousiness when sulphur dioxide is low."
      marks: 1
    - text: "Earlier picking or acidification lowers pH, making a small dose more effective."
      marks: 1
    - text: "Fermenting to dryness and keeping clean barrels full denies microbes sugar and oxygen."
      marks: 1
    - text: "Sterile filtration removes microbes, so that spoilage does not continue in bottle."
      marks: 1
  modelAnswer: >-
    The risks are high. Very ripe grapes have a high pH, at which little free sulphur dioxide is in the molecular
    form that acts against microbes, so a small dose does almost nothing. Porous barrels harbour Brettanomyces, and
    ripe musts often leave a little sugar to feed it; its 4-ethylphenol would mask the fruit with sticking-plaster
    smells. Oxygen in the barrel lets acetic acid bacteria raise volatile acidity. With little antioxidant
    protection, ethanol oxidises to acetaldehyde and the wine browns and loses fruit. Low sulphur dioxide also lets
    lactic acid bacteria or Brett cause mousiness. The best defence is a lower pH, from earlier picking or
    acidification, which makes a small dose far more effective. The wine should be fermented fully dry and kept in
    scrupulously clean barrels that are topped up often, denying microbes both sugar and oxygen. Finally, sterile
    filtration removes yeast and bacteria, so that spoilage cannot continue in bottle.
