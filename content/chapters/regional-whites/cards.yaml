- id: regional-whites-c01
  level: L2
  front: "Which two aromas are the signature of Gewürztraminer?"
  back: "Lychee and rose"
- id: regional-whites-c02
  level: L2
  front: "Why is young Gewürztraminer often golden?"
  back: "The grape has pink skins"
- id: regional-whites-c03
  level: L2
  front: "Why does Gewürztraminer need a cool or moderate climate?"
  back: "It has little acidity, and heat would lower it further"
- id: regional-whites-c04
  level: L2
  front: "Which fruit is the signature of Viognier?"
  back: "Apricot"
- id: regional-whites-c05
  level: L2
  front: "What body and acidity are typical of Viognier?"
  back: "Full body, with low to medium acidity"
- id: regional-whites-c06
  level: L2
  front: "Apart from fresh grapes, what does Muscat typically smell of?"
  back: "Flowers, especially orange blossom"
- id: regional-whites-c07
  level: L2
  front: "Why can Chenin Blanc make so many styles of wine?"
  back: "It keeps high acidity at every stage of ripeness"
- id: regional-whites-c08
  level: L2
  front: "Why are perfumed white grapes usually kept away from new oak?"
  back: "Its flavours would hide their aroma"
- id: regional-whites-c09
  level: L2
  front: "Why does Sémillon take noble rot so readily?"
  back: "It has thin skins"
- id: regional-whites-c10
  level: L2
  front: "How does dry Sémillon change in bottle?"
  back: "Quiet lemon and apple turn to honey and toast"
- id: regional-whites-c11
  level: L2
  front: "What does dry Furmint taste of?"
  back: "Apple and lemon"
- id: regional-whites-c12
  level: L2
  front: "Which single clue best separates Albariño from Viognier?"
  back: "Albariño's much higher acidity"
- id: regional-whites-c13
  level: L2
  front: "What body and acidity are typical of Cortese?"
  back: "Light body and high acidity"
- id: regional-whites-c14
  level: L2
  front: "Which nut does young Garganega often suggest?"
  back: "Almond"
- id: regional-whites-c15
  level: L2
  front: "Which herb is a typical note in Verdicchio?"
  back: "Fennel"
- id: regional-whites-c16
  level: L2
  front: "How does Fiano differ in structure from Cortese?"
  back: "It is fuller, with softer acidity"
- id: regional-whites-c17
  level: L2
  front: "Why is Albariño usually made in stainless steel?"
  back: "To keep its fresh citrus and peach fruit"
- id: regional-whites-c18
  level: L3
  front: "Which compounds give Muscat its floral scent?"
  back: "Terpenes"
- id: regional-whites-c19
  level: L3
  front: "What is the risk of giving Gewürztraminer long skin contact?"
  back: "Bitterness"
- id: regional-whites-c20
  level: L3
  front: "What is Viognier like if it is picked too early?"
  back: "Short of flavour"
- id: regional-whites-c21
  level: L3
  front: "Which member of the Muscat family is considered the finest?"
  back: "Muscat Blanc à Petits Grains"
- id: regional-whites-c22
  level: L3
  front: "Which Muscat is a parent of Torrontés?"
  back: "Muscat of Alexandria"
- id: regional-whites-c23
  level: L3
  front: "Why does Chenin Blanc face weather risks at both ends of the season?"
  back: "It buds early and ripens late"
- id: regional-whites-c24
  level: L3
  front: "What do unripe berries give to a Chenin Blanc?"
  back: "A leafy, sour taste"
- id: regional-whites-c25
  level: L3
  front: "How does South African Chenin Blanc usually differ from the Loire's?"
  back: "It is fuller and more tropical, and more often oaked"
- id: regional-whites-c26
  level: L3
  front: "What texture does fully ripe, dry Sémillon have?"
  back: "Full and waxy"
- id: regional-whites-c27
  level: L3
  front: "How is Albariño suited to a rainy climate?"
  back: "Its thick skins help it to resist rot"
- id: regional-whites-c28
  level: L3
  front: "Why does Furmint need a long autumn?"
  back: "It ripens late"
- id: regional-whites-c29
  level: L3
  front: "Why is Picpoul valued in a warm climate?"
  back: "It keeps sharp, lemony acidity"
- id: regional-whites-c30
  level: L3
  front: "What does a slightly bitter finish suggest in a quiet, unoaked white?"
  back: "An Italian grape such as Verdicchio or Vermentino"
- id: regional-whites-c31
  level: L3
  front: "Why is Colombard used in inexpensive hot-climate blends?"
  back: "It keeps its acidity and freshens them"
- id: regional-whites-c32
  level: L3
  front: "How does yield change the style of Grüner Veltliner?"
  back: "Large crops give light citrus wine; small crops, full peachy wine"
- id: regional-whites-c33
  level: L3
  front: "Which better-known grape can fresh Verdejo resemble?"
  back: "Sauvignon Blanc"
- id: regional-whites-c34
  level: L3
  front: "How does Greco differ from Fiano?"
  back: "It is firmer and more acidic"
- id: regional-whites-c35
  level: L3
  front: "Why does the Melon grape benefit from time on the lees?"
  back: "Its light, neutral wine gains texture"
- id: regional-whites-c36
  level: L3
  front: "What is Pinot Blanc called in German?"
  back: "Weissburgunder"
- id: regional-whites-c37
  level: L3
  front: "How does Silvaner differ in taste from Riesling?"
  back: "It is earthier and less acidic"
- id: regional-whites-c38
  level: L3
  front: "Which drought-resistant, neutral Spanish grape is largely distilled?"
  back: "Airén"
- id: regional-whites-c39
  level: L3
  front: "What is Viura's other main name?"
  back: "Macabeo"
- id: regional-whites-c40
  level: L3
  front: "What is Trebbiano Toscano called in France?"
  back: "Ugni Blanc"
- id: regional-whites-c41
  level: L3
  front: "Why is Roussanne harder to grow than Marsanne?"
  back: "It suffers from wind, mildew and rot"
- id: regional-whites-c42
  level: L3
  front: "What does Grenache Blanc add to a blend?"
  back: "Body and alcohol"
- id: regional-whites-c43
  level: L3
  front: "Which central European grape has Riesling in its name but is a separate variety?"
  back: "Welschriesling"
- id: regional-whites-c44
  level: L3
  front: "What style of wine does Aligoté give?"
  back: "Lean, neutral and high in acidity"
- id: regional-whites-c45
  level: L3
  front: "Which wine does Pinot Blanc most resemble?"
  back: "A mild, unoaked Chardonnay"
- id: regional-whites-c46
  level: L3
  front: "Why is sugar often left in ripe Gewürztraminer?"
  back: "To limit the alcohol and soften any bitterness"
- id: regional-whites-c47
  level: L3
  front: "Which adjustment does warm-climate Viognier often need?"
  back: "Added acid"
- id: regional-whites-c48
  level: L3
  front: "Which flavours are typical of Vermentino?"
  back: "Citrus and herbs, with a slightly bitter finish"
- id: regional-whites-c49
  level: DIP
  front: "Why do early-ripening white grapes suffer most as summers warm?"
  back: "They ripen in the hottest weeks, when malic acid is lost fastest"
- id: regional-whites-c50
  level: DIP
  front: "Which two Italian white grapes have spread in Australia for their heat tolerance?"
  back: "Fiano and Vermentino"
- id: regional-whites-c51
  level: DIP
  front: "Why do some of an aromatic grape's terpenes have no smell?"
  back: "They are bound to sugars"
- id: regional-whites-c52
  level: DIP
  front: "Where do wines from unfamiliar grapes sell best?"
  back: "Where someone can explain them, such as restaurants and specialist shops"
