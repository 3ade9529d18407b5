- id: alsace-q01
  level: L2
  topic: principal-grapes
  stem: "What chiefly allows Riesling to ripen so fully in Alsace?"
  answer: "Shelter from the Vosges"
  distractors: ["Mild air from the Atlantic", "Hot winds from the Mediterranean", "Light reflected from the Rhine"]
  explanation: "The mountains hold back cloud and rain, giving a long, sunny season. The Rhine lies across the plain, too far from the slopes to help them."
- id: alsace-q02
  level: L2
  topic: principal-grapes
  stem: "Which description fits a typical Alsace Riesling?"
  answer: "Dry, with high acidity, citrus and peach"
  distractors: ["Sweet, with low alcohol and light body", "Dry, with low acidity, rose and lychee", "Dry, with butter, vanilla and toast"]
  explanation: "Alsace ferments ripe Riesling to dryness without new oak. Light, sweet and low in alcohol describes the traditional Mosel style."
- id: alsace-q03
  level: L2
  topic: principal-grapes
  stem: "A guest finds Italian Pinot Grigio too light and wants the same grape in a richer style. What should you pour?"
  answer: "Alsace Pinot Gris"
  distractors: ["Alsace Pinot Blanc", "Alsace Riesling", "Alsace Gewurztraminer"]
  explanation: "Pinot Gris is Pinot Grigio, picked riper in Alsace. Pinot Blanc is a relative, but gives a simple, lighter wine."
- id: alsace-q04
  level: L2
  topic: regional-grapes
  stem: "An Alsace white is full-bodied and low in acidity, and smells strongly of rose and lychee. What is it?"
  answer: "Gewurztraminer"
  distractors: ["Riesling", "Pinot Gris", "Pinot Blanc"]
  explanation: "Rose and lychee mark out Gewurztraminer. Pinot Gris shares the body, but smells less strongly, of pear and honey."
- id: alsace-q05
  level: L2
  topic: principal-grapes
  stem: "You need an Alsace Pinot Gris that is certain to be sweet. Which words should you look for?"
  answer: "Sélection de Grains Nobles"
  distractors: ["Alsace Grand Cru", "Vieilles Vignes", "Réserve Personnelle"]
  explanation: "This term is kept for sweet wine from nobly rotten grapes. Grand Cru names a vineyard and says nothing about sugar."
- id: alsace-q06
  level: L2
  topic: principal-grapes
  stem: "What does Vendanges Tardives tell you about an Alsace Riesling?"
  answer: "It was picked late"
  distractors: ["It was aged in oak barrels", "It came from old vines", "It was pressed while frozen"]
  explanation: "The words mean late harvest, so the grapes were extra ripe. Pressing frozen grapes makes ice wine, a different style."
- id: alsace-q07
  level: L2
  topic: principal-grapes
  stem: "An Alsace producer wants a Riesling to show only its grape and site. Which vessel suits?"
  answer: "A large, old cask"
  distractors: ["A small, new French barrel", "A new American barrel", "A tank with oak staves"]
  explanation: "Old casks, like steel, add no flavour. A tank is neutral only until staves are put in it."
- id: alsace-q08
  level: L2
  topic: principal-grapes
  stem: "Why does an Alsace Grand Cru Riesling usually cost more than a plain Alsace Riesling?"
  answer: "It has a better site and lower yields"
  distractors: ["It must be matured in new oak barrels", "It must be made from nobly rotten grapes", "It is blended from several vintages"]
  explanation: "Grand cru wine comes from one superior vineyard with a smaller crop. Noble rot belongs to Sélection de Grains Nobles."
- id: alsace-q09
  level: L2
  topic: principal-grapes
  stem: "A grower wants to plant Riesling for top-quality Alsace wine. Which site is best?"
  answer: "A foothill facing south-east"
  distractors: ["A foothill facing north", "A flat field near the Rhine", "A summit in the Vosges"]
  explanation: "South-east slopes catch the most useful sun in this northern region. The plain is easier to farm but gives simpler wine."
- id: alsace-q10
  level: L2
  topic: principal-grapes
  stem: "A shopper is choosing between several still Alsace whites. What on the label is normally the main guide to their flavours?"
  answer: "The name of the grape"
  distractors: ["The village's rank", "The time spent in cask", "The age of the vines"]
  explanation: "Alsace normally names the grape, such as Riesling or Pinot Gris. Labelling by village alone is the custom in Burgundy."
- id: alsace-q11
  level: L2
  topic: principal-grapes
  stem: "In what climate does Alsace grow its Pinot Gris?"
  answer: "Continental and dry"
  distractors: ["Maritime and wet", "Mediterranean and dry", "Continental and wet"]
  explanation: "Alsace is far inland and lies in a rain shadow. It is sunny, but its winters are far too cold to be Mediterranean."
- id: alsace-q12
  level: L2
  topic: principal-grapes
  stem: "A collector wants a dry Alsace white that will develop honey and petrol over ten years. Which is best?"
  answer: "Grand Cru Riesling"
  distractors: ["Grand Cru Gewurztraminer", "Regional Pinot Gris", "Regional Muscat"]
  explanation: "Riesling has the acidity to age and is known for petrol aromas. Gewurztraminer is concentrated but much lower in acid."
- id: alsace-q13
  level: L3
  topic: regional-grapes
  stem: "Which of these is one of Alsace's noble grapes?"
  answer: "Muscat"
  distractors: ["Sylvaner", "Pinot Blanc", "Auxerrois"]
  explanation: "Muscat joins Riesling, Gewurztraminer and Pinot Gris. Pinot Blanc is much more widely grown but is not one of the four."
- id: alsace-q14
  level: L3
  topic: regional-grapes
  stem: "A grower has exceptionally ripe Pinot Blanc in Alsace. Why can it not be sold as Vendanges Tardives?"
  answer: "The variety is not eligible"
  distractors: ["The term is kept for grand cru sites", "The grapes must have noble rot", "The term is kept for blends"]
  explanation: "Only the four noble grapes qualify. The term can be used with the regional appellation, and does not require noble rot."
- id: alsace-q15
  level: L3
  topic: principal-grapes
  stem: "In a hot August, Riesling on a thin granite slope in Alsace stops ripening. What is the likeliest cause?"
  answer: "Lack of water"
  distractors: ["Downy mildew", "Excess vigour", "Lack of sunlight"]
  explanation: "Free-draining soil in a rain shadow can leave vines too dry to function. Downy mildew needs wet weather."
- id: alsace-q16
  level: L3
  topic: regional-grapes
  stem: "Why might Pinot Blanc on the Alsace plain be trained high above the ground?"
  answer: "To reduce damage from spring frost"
  distractors: ["To gain heat from the soil at night", "To shelter it from strong winds", "To encourage noble rot"]
  explanation: "Cold air settles close to flat ground, so higher buds are safer. Gaining heat from the soil calls for low training."
- id: alsace-q17
  level: L3
  topic: principal-grapes
  stem: "Which natural factor most helps an Alsace Riesling grower to farm organically?"
  answer: "Little fungal disease"
  distractors: ["The absence of phylloxera", "Soils too poor for weeds", "Freedom from winter cold"]
  explanation: "Dry air means that fewer sprays are needed. Phylloxera is present, and is dealt with by grafting in any kind of farming."
- id: alsace-q18
  level: L3
  topic: principal-grapes
  stem: "Why are most of Alsace's grand cru vineyards in the Haut-Rhin?"
  answer: "Higher mountains give more shelter"
  distractors: ["Its soils are deeper and more fertile", "It lies further north and is cooler", "Its vines grow beside the river"]
  explanation: "The Vosges are highest in the south, so the slopes are drier and sunnier. Despite its name, the Haut-Rhin is the southern part."
- id: alsace-q19
  level: L3
  topic: regional-grapes
  stem: "A guest wants a light, dry Alsace aperitif that smells of fresh grapes. Which fits?"
  answer: "Muscat"
  distractors: ["Pinot Gris", "Gewurztraminer", "Sylvaner"]
  explanation: "Alsace Muscat is grapey, light and usually dry. Gewurztraminer is as aromatic, but full-bodied and often sweeter."
- id: alsace-q20
  level: L3
  topic: regional-grapes
  stem: "Which name is used for an Alsace blend containing at least half noble grapes?"
  answer: "Gentil"
  distractors: ["Edelzwicker", "Clairet", "Passe-tout-grains"]
  explanation: "Gentil sets that minimum. Edelzwicker may be any mixture of the region's white grapes."
- id: alsace-q21
  level: L3
  topic: principal-grapes
  stem: "Two Alsace Pinot Gris began with equal grape sugar. One has 12.5% alcohol and the other 14.5%. What is likely of the first?"
  answer: "It is sweeter"
  distractors: ["It is drier", "It has more oak flavour", "It has more tannin"]
  explanation: "Less of its sugar was turned into alcohol, so more remains in the wine. The drier wine is the stronger one."
- id: alsace-q22
  level: L3
  topic: principal-grapes
  stem: "Which condition applies to Riesling sold as Alsace Grand Cru?"
  answer: "The grapes must be picked by hand"
  distractors: ["The wine must spend a year in oak", "The vines must be thirty years old", "The estate must be certified organic"]
  explanation: "Hand picking, lower yields and higher ripeness are required. Many estates are organic, but by choice."
- id: alsace-q23
  level: L3
  topic: principal-grapes
  stem: "How can a Riesling Vendanges Tardives taste almost dry?"
  answer: "The rules set sugar in the grapes, not in the wine"
  distractors: ["The rules allow it to be blended with dry wine", "The term refers only to the date of bottling", "Noble rot consumes nearly all of the sugar"]
  explanation: "The producer may ferment most of the sugar, giving high alcohol. Noble rot concentrates sugar overall by removing water."
- id: alsace-q24
  level: L3
  topic: regional-grapes
  stem: "An Alsace white is soft and simple, with apple and pear flavours, and contains some Auxerrois. How is it most likely labelled?"
  answer: "Pinot Blanc"
  distractors: ["Pinot Gris", "Riesling", "Sylvaner"]
  explanation: "Auxerrois may be sold under the name Pinot Blanc. Pinot Gris is a noble grape and gives a much richer wine."
- id: alsace-q25
  level: L3
  topic: principal-grapes
  stem: "Which black grape is now allowed in a few Alsace grands crus, including Hengst?"
  answer: "Pinot Noir"
  distractors: ["Gamay", "Cabernet Franc", "Dornfelder"]
  explanation: "Pinot Noir is the region's only black grape and has improved with warmer seasons. Dornfelder is grown across the border in Germany."
- id: alsace-q26
  level: L3
  topic: principal-grapes
  stem: "An Alsace winemaker prevents malolactic conversion in a Riesling. What is the purpose?"
  answer: "To keep acidity and pure fruit"
  distractors: ["To keep some sugar unfermented", "To reduce the final alcohol", "To deepen the wine's colour"]
  explanation: "The conversion would soften acidity and add buttery notes. Sugar is kept by stopping the alcoholic fermentation, a separate process."
- id: alsace-q27
  level: L3
  topic: regional-grapes
  stem: "Why does Alsace Gewurztraminer so often have high alcohol or some sweetness?"
  answer: "Its sugar is high by the time its flavours ripen"
  distractors: ["Its very high acidity stops the yeast working", "It is usually fortified with grape spirit", "It must be dried on straw before pressing"]
  explanation: "All that sugar must either ferment or remain in the wine. The grape's acidity is on the low side, and the wine is not fortified."
- id: alsace-q28
  level: L3
  topic: principal-grapes
  stem: "Rieslings from one Alsace village grow on granite, limestone and sandstone. What explains this variety?"
  answer: "Movement along a fault"
  distractors: ["Repeated river floods", "Wind-blown deposits", "Many centuries of terracing"]
  explanation: "The sinking of the Rhine valley exposed different rocks along the foothills. River deposits make the more uniform soil of the plain."
- id: alsace-q29
  level: L3
  topic: regional-grapes
  stem: "Which practice is forbidden for a Gewurztraminer Sélection de Grains Nobles?"
  answer: "Adding sugar to the juice"
  distractors: ["Picking in several passes", "Naming a grand cru vineyard", "Fermenting in steel"]
  explanation: "Its richness must come from the grapes alone. The term may be added to a grand cru name as well as to plain Alsace."
- id: alsace-q30
  level: DIP
  topic: principal-grapes
  stem: "Why did some famous Alsace Rieslings long omit the grand cru in which they grew?"
  answer: "Makers thought the boundaries too wide"
  distractors: ["Dry wines were excluded from the grands crus", "Merchants were barred from using the names", "Riesling was admitted only after other grapes"]
  explanation: "These houses trusted their own names more than enlarged sites of uneven quality. They were entitled to the names and chose not to use them."
- id: alsace-q31
  level: DIP
  topic: regional-grapes
  stem: "What gives Alsace growers a dependable and growing outlet for Pinot Blanc and Auxerrois?"
  answer: "Crémant d'Alsace"
  distractors: ["Alsace Grand Cru", "Vendanges Tardives", "Edelzwicker"]
  explanation: "Sparkling wine now takes over a quarter of production. Edelzwicker can use these grapes, but is a minor everyday blend."
- id: alsace-q32
  level: DIP
  topic: principal-grapes
  stem: "A small Alsace estate wants the highest margin on each bottle of Riesling. Which channel should it develop?"
  answer: "Sales to visitors at the cellar"
  distractors: ["A national supermarket listing", "Exports through an importer", "Bulk sales to a merchant"]
  explanation: "Direct sales leave no intermediary to pay, and the wine route supplies visitors. A supermarket offers volume, but at a thin margin."
