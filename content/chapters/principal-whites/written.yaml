- id: principal-whites-w01
  level: L2
  prompt: "Describe how climate and winemaking produce different styles of Chardonnay."
  points:
    - text: "A cool climate gives green apple and lemon, with high acidity and a lighter body."
      marks: 2
    - text: "A warm climate gives tropical fruit, with lower acidity and a fuller body."
      marks: 2
    - text: "The grape's restrained aroma means that winemaking flavours show clearly, or that steel leaves a purely fruity wine."
      marks: 1
    - text: "Malolactic conversion adds flavours of butter."
      marks: 2
    - text: "Lees contact adds bready flavours and a creamy texture."
      marks: 1
    - text: "Oak adds vanilla and toast."
      marks: 2
  modelAnswer: >-
    In a cool climate such as Chablis, Chardonnay tastes of green apple and lemon, with high acidity and a fairly
    light body. More warmth brings peach and melon, and a warm climate gives pineapple and banana, with softer acidity
    and a full body. The grape has little aroma of its own, so winemaking shows clearly. Made in steel, it tastes
    simply of its fruit. Malolactic conversion adds butter. Time on the lees adds a bready flavour and a creamy
    texture. Oak adds vanilla and toast. A rich Chardonnay often has all three.
- id: principal-whites-w02
  level: L3
  prompt: "Explain how a producer makes an intensely aromatic, unoaked Sauvignon Blanc, from choosing the site to bottling."
  points:
    - text: "A cool or moderate site preserves the grape's aromas and high acidity."
      marks: 2
    - text: "Poor soil or leaf removal limits shade, so methoxypyrazines do not make the wine harshly green."
      marks: 2
    - text: "Picking in stages gives herbaceous and tropical lots to blend."
      marks: 1
    - text: "Night picking and inert gas keep out oxygen, which would destroy the thiols."
      marks: 2
    - text: "Cool fermentation in steel with a selected yeast releases and keeps aromas without adding other flavours."
      marks: 2
    - text: "Early bottling under screwcap gets the wine to the drinker before its aromas fade."
      marks: 1
  modelAnswer: >-
    The producer chooses a cool or moderate site, because heat would strip the grape of aroma and acidity. The vine is
    vigorous, so it is planted on poor soil and leaves are removed around the bunches; too much shade would leave high
    methoxypyrazines and a harshly green wine. Picking in stages gives early lots with herbaceous notes and later lots
    with tropical fruit, to be blended. The thiols behind its passion-fruit aroma are easily oxidised, so the grapes
    are picked cold at night and handled under inert gas. A selected yeast releases those thiols, and a cool
    fermentation in steel retains them without adding other flavours. The wine is bottled early under screwcap, so
    that it reaches the drinker before the aromas fade.
- id: principal-whites-w03
  level: L3
  prompt: "Compare Riesling and Pinot Gris, explaining how each grape's behaviour in the vineyard shapes its wines."
  points:
    - text: "Riesling ripens late, so in cool regions it needs sunny slopes and a long autumn, while early-ripening Pinot Gris is less demanding."
      marks: 2
    - text: "Riesling keeps its acidity when ripe, so it is balanced at any sweetness and ages for decades."
      marks: 2
    - text: "Pinot Gris loses acidity quickly, so it is either picked early for a crisp, neutral wine or late for a soft, rich one."
      marks: 2
    - text: "Riesling tastes ripe at modest sugar levels and can be low in alcohol, while Pinot Gris builds sugar and gives fuller, stronger wine."
      marks: 2
    - text: "Riesling is aromatic even when just ripe (lime, blossom), while Pinot Gris needs ripeness and low yields for peach and ginger."
      marks: 1
    - text: "Pinot Gris has pink skins, so its wines can be deeper gold or copper."
      marks: 1
  modelAnswer: >-
    Riesling ripens late, so in cool regions it needs the sunniest slopes and a long autumn. Pinot Gris ripens early
    and is less demanding. Riesling holds its acidity however ripe it gets, so it is balanced at any sweetness and can
    age for decades. Pinot Gris loses acidity fast, and the grower must choose between picking early for a crisp but
    neutral wine and picking late for a soft, rich one. Riesling tastes ripe at modest sugar levels and can be light
    in alcohol, whereas Pinot Gris builds sugar readily and gives fuller, stronger wine. Even just-ripe Riesling
    smells of lime and blossom; Pinot Gris shows its peach and ginger only with ripeness and small crops. Its pink
    skins can also make the wine deep gold or copper.
- id: principal-whites-w04
  level: DIP
  prompt: "Discuss how far growers and winemakers can control the characteristic aromas of Sauvignon Blanc and Riesling."
  points:
    - text: "Light exposure and later picking lower methoxypyrazines, so canopy and harvest date set how green Sauvignon Blanc tastes."
      marks: 2
    - text: "Yeast strain and protection from oxygen govern how much thiol aroma is released and kept."
      marks: 2
    - text: "Sun and warmth raise Riesling's TDN precursors, so shading the fruit delays petrol aromas."
      marks: 2
    - text: "Closure matters because cork absorbs some TDN while a screwcap retains it."
      marks: 1
    - text: "Time and warm storage destroy fruity thiols and speed TDN formation, largely outside the producer's control."
      marks: 2
    - text: "A reasoned conclusion that control is considerable in young wine but limited by climate and later storage."
      marks: 1
  modelAnswer: >-
    In Sauvignon Blanc, the grower controls the green side of the aroma: opening the canopy and picking later lower
    methoxypyrazines. The winemaker controls the tropical side, since the yeast strain decides how much thiol is
    released and protection from oxygen decides how much survives. In Riesling, sunlight works the other way. Exposure
    and warmth increase the precursors of TDN, so a grower who wants to delay petrol aromas keeps the bunches shaded.
    The closure matters too, as cork absorbs some TDN and a screwcap retains it. Control weakens once the wine is
    sold. Time and warm storage break down the fruity thiols, exposing the stable pyrazines, and speed the formation
    of TDN. Producers can therefore shape the young wine closely, within the limits of their climate, but how it
    smells after a few years depends as much on those who ship and store it.
