- id: alsace-w01
  level: L2
  prompt: "Explain how climate and winemaking shape the style of a dry Alsace Riesling."
  points:
    - text: "The Vosges block rain and cloud, so the vineyards are dry and sunny."
      marks: 2
    - text: "Long, dry autumns let grapes ripen fully, giving intense citrus and peach flavours."
      marks: 2
    - text: "Cool nights slow the loss of acid, so the wine has high acidity."
      marks: 2
    - text: "Nearly all the sugar of ripe grapes is fermented, giving a dry wine with medium to full body."
      marks: 2
    - text: "Steel or old casks add no oak flavour, so the grape's own aromas dominate."
      marks: 2
  modelAnswer: >-
    The Vosges mountains catch the rain and cloud from the west, leaving Alsace dry and sunny. Long, dry autumns let Riesling hang until fully ripe, so it has intense citrus and peach flavours. Cool nights slow the loss of acid, and the wine keeps high acidity. The ripe grapes hold plenty of sugar and nearly all of it is fermented, which gives a dry wine with medium to full body. It is made in steel or large old casks that add no oak flavour, so the grape's own aromas dominate.
- id: alsace-w02
  level: L3
  prompt: "Explain why an Alsace Grand Cru Riesling differs in quality and price from a Pinot Blanc grown on the Alsace plain."
  points:
    - text: "A slope facing east or south-east receives more sun, giving riper, more intense fruit."
      marks: 2
    - text: "Poor, well-drained hillside soil and lower legal yields concentrate flavour, while the fertile plain gives large, light crops."
      marks: 2
    - text: "Riesling's aroma and high acidity give complexity and ageing potential, whereas Pinot Blanc is soft and simple."
      marks: 2
    - text: "Steep land and compulsory hand picking raise labour costs, while the plain can be worked by machine."
      marks: 2
    - text: "A named grand cru has limited supply and higher prestige, so it commands a higher price."
      marks: 2
  modelAnswer: >-
    The grand cru lies on a foothill facing east or south-east, where extra sun gives riper, more intense fruit. Its poor, well-drained soil and lower legal yield concentrate flavour further, while the fertile plain produces large crops of light grapes. The varieties widen the gap: Riesling is aromatic and high in acid, so it is complex and can age, whereas Pinot Blanc is soft and simple. Steep land and compulsory hand picking make the grand cru costly to farm, while machines can work the plain cheaply. Finally, a single named vineyard has a limited supply and more prestige, so buyers pay more.
- id: alsace-w03
  level: L3
  prompt: "Compare Vendanges Tardives with Sélection de Grains Nobles, explaining how each gets its style and price."
  points:
    - text: "Both need noble varieties with high natural sugar and no enrichment, so their richness comes from the vineyard."
      marks: 1
    - text: "Alsace's dry autumns let Vendanges Tardives grapes hang and shrivel, concentrating sugar and flavour without the need for noble rot."
      marks: 2
    - text: "The rule sets grape sugar only, so Vendanges Tardives ranges from nearly dry and strong to sweet."
      marks: 2
    - text: "Sélection de Grains Nobles needs still more sugar, normally reached through noble rot, so it is always sweet."
      marks: 2
    - text: "Repeated selective picking of shrivelled fruit gives little wine for much labour, so Sélection de Grains Nobles costs more."
      marks: 2
    - text: "Noble rot does not come every year in a dry region, so rarity adds to the price."
      marks: 1
  modelAnswer: >-
    Both must come from noble varieties with high natural sugar and no enrichment, so their richness is made in the vineyard. For Vendanges Tardives, dry autumns let grapes hang and shrivel, concentrating sugar and flavour with or without noble rot. The law sets only the sugar in the grapes, so the wine can be nearly dry and strong, though most is sweet. Sélection de Grains Nobles needs still more sugar, normally reached through noble rot, and is always sweet. Pickers must select shrivelled fruit in several passes, which takes much labour for very little wine, so it costs more. Noble rot does not come every year in so dry a region, and rarity raises the price again.
- id: alsace-w04
  level: DIP
  prompt: "Assess the strengths and weaknesses of Alsace's still wines in export markets."
  points:
    - text: "Familiar grape names on the label make the wines easier to choose than most French appellations."
      marks: 1
    - text: "A dry climate supports ripe, unoaked, often organic wines, which appeal to sommeliers and specialist shops."
      marks: 2
    - text: "Unpredictable sweetness and a Germanic presentation have deterred shoppers, a problem that compulsory sweetness labelling addresses."
      marks: 2
    - text: "Very wide ranges divide stock into small lots, making them hard for importers to promote."
      marks: 1
    - text: "Generous grand cru boundaries and the absence of leading houses weakened the term as a signal of quality."
      marks: 2
    - text: "A supported conclusion identifies where Alsace can compete, such as restaurants and specialists rather than mass retail."
      marks: 2
  modelAnswer: >-
    Alsace labels carry familiar grape names, so they are easier to read than most French ones. Its dry climate gives ripe, unoaked wines and makes organic farming practical, both of which appeal to sommeliers and specialist shops. Against this, sweetness was long unpredictable, and the tall bottle and Germanic names lead shoppers to expect sugar. Compulsory sweetness labelling helps, but perceptions change slowly. An estate may offer thirty wines in small lots, which importers struggle to promote. Grand cru is also a weaker signal than in Burgundy, because boundaries were generous and leading houses long ignored it. On balance the weaknesses are of communication rather than quality. Alsace is best placed in restaurants and specialist shops, where someone can explain the wine, and is unlikely to win in mass retail without shorter, clearer ranges.
