- id: advanced-production-w01
  level: DIP
  prompt: "Explain why a high pH is a problem in red winemaking, and how it can be prevented or managed."
  points:
    - text: "A high pH favours bacteria and other spoilage organisms, raising the risk of faults."
      marks: 2
    - text: "Less of the free sulphur dioxide is molecular, so much more is needed for the same protection."
      marks: 2
    - text: "Pigments are duller at high pH, so the wine's colour suffers."
      marks: 1
    - text: "An open canopy and earlier picking limit potassium and acid loss, keeping the pH lower."
      marks: 2
    - text: "Adding tartaric acid lowers the pH efficiently and is not undone by bacteria."
      marks: 2
    - text: "Strict hygiene, cold storage or sterile filtration reduces the remaining microbial risk."
      marks: 1
  modelAnswer: >-
    At a high pH, bacteria and spoilage yeasts grow readily. The usual defence is also weaker, since less of the free
    sulphur dioxide is in the active molecular form: a wine at pH 3.6 needs about four times as much as one at 3.0.
    Pigments are duller too, so the wine looks older than it is. Prevention starts in the vineyard. Shade and long
    ripening increase potassium, which neutralises acid, so an open canopy and earlier picking keep the pH down. In
    the winery, tartaric acid is added, because it lowers pH efficiently and resists bacteria, unlike citric acid. If
    the pH is still high, strict hygiene, a cold cellar and sterile filtration at bottling reduce the risk that
    remains.
- id: advanced-production-w02
  level: DIP
  prompt: "“Oxygen is the winemaker's enemy.” Discuss."
  points:
    - text: "Oxygen destroys delicate aromas and browns juice and wine, so aromatic whites are handled protectively."
      marks: 2
    - text: "Hyperoxidation of juice removes phenolics, making neutral whites more resistant to later browning."
      marks: 2
    - text: "Yeast needs early oxygen to build membranes, so some air helps fermentation to finish."
      marks: 1
    - text: "Small doses in barrel or by micro-oxygenation link pigments and tannins, stabilising colour and softening reds."
      marks: 2
    - text: "Oxygen taken up at bottling consumes sulphur dioxide and shortens shelf life."
      marks: 1
    - text: "A verdict that the effect depends on dose, timing and the style intended."
      marks: 2
  modelAnswer: >-
    Oxygen can certainly do harm. It browns juice and destroys delicate aromas, so Sauvignon Blanc is protected from
    it throughout. At bottling, any that is dissolved or trapped uses up the free sulphur dioxide and shortens the life
    of every kind of wine. Yet it is also a tool. Saturating neutral white juice with oxygen makes its phenolics drop
    out, so the finished wine resists browning. Yeast needs a little early in fermentation to build membranes that
    withstand alcohol, and may stick without it. In reds, small doses from a barrel or by micro-oxygenation help
    anthocyanins to join with tannins, which fixes colour and softens astringency. The statement is therefore true
    only of uncontrolled oxygen. Early, measured doses benefit most wines, and tannic reds above all. The later it
    arrives and the more aromatic the wine, the more damage it does.
- id: advanced-production-w03
  level: DIP
  prompt: "Explain why fermentations stick, what the consequences are, and how a winemaker can prevent and remedy the problem."
  points:
    - text: "Very ripe grapes give high sugar and then high alcohol, which overwhelms the yeast, so earlier picking or a tolerant strain helps."
      marks: 2
    - text: "A lack of nitrogen or early oxygen weakens the yeast, so nutrients are measured and added and the must aerated."
      marks: 2
    - text: "Extreme heat kills yeast and cold makes it inactive, so temperature is controlled."
      marks: 2
    - text: "The wine is left sweet and unprotected, so bacteria can raise its volatile acidity."
      marks: 2
    - text: "It is restarted with a tolerant yeast accustomed to the wine in stages, because alcohol would shock a fresh culture."
      marks: 2
  modelAnswer: >-
    Very ripe grapes produce so much alcohol that the yeast may fail before the sugar is gone, a risk reduced by
    picking earlier or choosing a tolerant strain. Yeast also weakens if it lacks nitrogen, or the early oxygen that
    it needs to build its membranes, so the winemaker measures nitrogen, adds diammonium phosphate if necessary and
    aerates the young ferment. Excess heat kills yeast and cold makes it dormant, so the vat's temperature is
    controlled. A stuck wine is left with unwanted sweetness, mostly fructose. It is also warm and has no free sulphur
    dioxide, so bacteria can feed on the sugar and raise the volatile acidity. It must be restarted promptly with an
    alcohol-tolerant yeast. The wine is added to the new culture in stages, because the full strength at once would
    shock it.
- id: advanced-production-w04
  level: DIP
  prompt: "Evaluate the techniques available for making a soft, deeply coloured, inexpensive red wine quickly from imperfect fruit."
  points:
    - text: "Thermovinification releases colour fast with little tannin, giving a soft wine and freeing tanks."
      marks: 2
    - text: "Flash détente also drives off methoxypyrazines, reducing green flavours from unripe fruit."
      marks: 2
    - text: "High heat destroys laccase, so rotten fruit does not brown the wine."
      marks: 1
    - text: "The colour is unstable without tannin, so some tannin and micro-oxygenation are needed to fix it without barrels."
      marks: 2
    - text: "The equipment is expensive, so it pays only over large volumes."
      marks: 1
    - text: "A verdict that these methods suit early-drinking volume wine but cannot replace good fruit for wine meant to age."
      marks: 2
  modelAnswer: >-
    Thermovinification releases colour within hours and, with no alcohol present, little tannin. The must can be
    pressed at once, giving a soft wine and saving tank space. Flash détente goes further: the vacuum bursts the skin
    cells and the vapour carries off methoxypyrazines, so underripe fruit tastes less green. High heat also destroys
    laccase, which would otherwise brown wine from rotten grapes. The weakness is that anthocyanins fade unless they
    are joined to tannin. Blending in some wine fermented on its skins and then using micro-oxygenation fixes the
    colour and rounds the texture at far less cost than barrels. All this equipment is expensive, and pays only over
    large volumes. For a brand drunk within a year or two it is very effective, and turns doubtful fruit into sound
    wine. It cannot supply the concentration or structure that a wine needs in order to age.
- id: advanced-production-w05
  level: DIP
  prompt: "Assess the use of controlled water stress in an irrigated vineyard."
  points:
    - text: "Mild stress stops shoot growth before photosynthesis, so the canopy stays open while fruit ripens."
      marks: 2
    - text: "A deficit between fruit set and véraison gives smaller berries, increasing colour and tannin."
      marks: 2
    - text: "Deficit irrigation or partial rootzone drying saves water, which lowers cost where it is scarce."
      marks: 1
    - text: "Severe stress closes the stomata and halts ripening, so the vines must be monitored closely."
      marks: 2
    - text: "Yield falls, so the grapes must earn a higher price."
      marks: 1
    - text: "A verdict naming where it works: dry seasons, drip irrigation and black grapes for better wine."
      marks: 2
  modelAnswer: >-
    Shoot growth is more sensitive to water shortage than photosynthesis, so mild stress stops the shoots and keeps
    the canopy open while the fruit goes on ripening. Applied between fruit set and véraison, it also keeps berries
    small, which raises the share of skin and so the colour and tannin of the wine. Both this and partial rootzone
    drying save water, a growing cost in dry regions. The margin for error is narrow, however. If a heatwave arrives,
    stressed vines close their stomata and stop ripening, so soil and vines must be monitored. Smaller berries also
    mean fewer tonnes to sell. The method is well worth using for black grapes of good quality, where there are drip
    lines and summers are dry enough to give the grower control. It offers little where rain is frequent or the crop
    is paid for by weight alone.
- id: advanced-production-w06
  level: DIP
  prompt: "Compare the methods of preventing tartrate crystals, and recommend one for a large producer of inexpensive white wine."
  points:
    - text: "Cold stabilisation precipitates the crystals in tank and is dependable, but is slow and uses much energy."
      marks: 2
    - text: "The contact process adds seed crystals, which shortens the chilling."
      marks: 1
    - text: "Electrodialysis removes the ions quickly without chilling, but the equipment is costly."
      marks: 2
    - text: "Cellulose gum blocks crystal growth cheaply and suits whites, although it can cause haze in reds."
      marks: 2
    - text: "Metatartaric acid also blocks crystals but wears off, so it suits only wine drunk very soon."
      marks: 1
    - text: "A recommendation justified by cost, speed and the wine's expected shelf life."
      marks: 2
  modelAnswer: >-
    Cold stabilisation makes the crystals form in the tank. It is dependable, but chilling for a week or more uses
    much energy and occupies tanks. The contact process adds seed crystals, which shortens the wait but still needs
    refrigeration. Electrodialysis removes the ions responsible through membranes. It is fast and needs no chilling,
    though the equipment is costly. The other methods leave the tartrates in the wine and block crystal growth.
    Metatartaric acid is cheap but wears off, especially in warm storage. Cellulose gum is also cheap and lasts much
    longer; it can cause haze in reds, but suits whites. I would recommend cellulose gum here. It needs no capital and
    almost no energy, lets the wine be bottled within days, and will protect it for the whole of its short life, even
    in a warm shop.
