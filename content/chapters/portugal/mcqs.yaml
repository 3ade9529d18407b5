- id: portugal-q01
  level: L2
  topic: regional-grapes
  stem: "Which description fits a classic white Vinho Verde?"
  answer: "Light body, high acidity"
  distractors: ["Full body, high acidity", "Light body, low acidity", "Full body, low acidity"]
  explanation: "A mild, wet climate gives light wines with high acidity. Full body and low acidity point to a hot inland region."
- id: portugal-q02
  level: L2
  topic: regional-grapes
  stem: "A guest wants a crisp, low-alcohol white for a summer lunch. Which region is the best source?"
  answer: "Vinho Verde"
  distractors: ["Alentejo", "Douro", "Dão"]
  explanation: "Atlantic weather gives Vinho Verde high acidity and low alcohol. Dão is fresh too, but it lies further inland and its wines are riper."
- id: portugal-q03
  level: L2
  topic: regional-grapes
  stem: "A customer enjoys Spanish Albariño. Which Portuguese wine is made from the same grape?"
  answer: "Alvarinho"
  distractors: ["Arinto", "Antão Vaz", "Alfrocheiro"]
  explanation: "Alvarinho is the Portuguese name for Albariño. Arinto also makes crisp whites but is a different variety."
- id: portugal-q04
  level: L2
  topic: regional-grapes
  stem: "What should you expect from a bottle labelled Douro Tinto?"
  answer: "A dry, full-bodied red"
  distractors: ["A sweet, fortified red", "A dry, full-bodied white", "A pale, off-dry red"]
  explanation: "Tinto means red, and Douro is the name for the valley's dry wines. Its sweet, fortified wine is labelled Port."
- id: portugal-q05
  level: L2
  topic: regional-grapes
  stem: "Which grape gives Douro reds deep colour, firm tannin and a scent of violets?"
  answer: "Touriga Nacional"
  distractors: ["Tinta Roriz", "Castelão", "Baga"]
  explanation: "Touriga Nacional is the valley's most admired grape. Tinta Roriz is often blended with it, but is not known for a floral scent."
- id: portugal-q06
  level: L2
  topic: regional-grapes
  stem: "Why are Dão reds usually fresher than Alentejo reds?"
  answer: "High altitude gives them cooler nights"
  distractors: ["The vines grow beside the sea", "The vineyards are heavily irrigated", "The wines spend longer in oak"]
  explanation: "Dão is a plateau, and its cool nights preserve acidity. It is ringed by mountains, so sea air is not the cause."
- id: portugal-q07
  level: L2
  topic: regional-grapes
  stem: "A shop needs a ripe, soft Portuguese red at a moderate price. Which region should it try first?"
  answer: "Alentejo"
  distractors: ["Vinho Verde", "Bairrada", "Dão"]
  explanation: "Heat ripens fruit and softens tannin in the Alentejo, and machines keep costs down. Dão's cool nights give a fresher, less weighty style."
- id: portugal-q08
  level: L2
  topic: regional-grapes
  stem: "Under which name does Tempranillo appear in Douro blends?"
  answer: "Tinta Roriz"
  distractors: ["Tinta Barroca", "Touriga Franca", "Tinto Cão"]
  explanation: "Tinta Roriz is Tempranillo. Tinta Barroca has a similar name and grows beside it, but is a separate variety."
- id: portugal-q09
  level: L2
  topic: regional-grapes
  stem: "Which word on a Portuguese label refers to an estate?"
  answer: "Quinta"
  distractors: ["Branco", "Tinto", "Reserva"]
  explanation: "A quinta is a wine estate. Branco and tinto give the colour of the wine, white and red."
- id: portugal-q10
  level: L2
  topic: regional-grapes
  stem: "A customer wants a full-bodied Portuguese red with firm tannins, to keep for some years. Which region is the safest choice?"
  answer: "Douro"
  distractors: ["Alentejo", "Vinho Verde", "Lisboa"]
  explanation: "Douro reds are concentrated and high in tannin. Most from the Alentejo are as full, but softer and ready when sold."
- id: portugal-q11
  level: L2
  topic: regional-grapes
  stem: "Which influence makes north-west Portugal mild and wet?"
  answer: "The Atlantic Ocean"
  distractors: ["The Mediterranean Sea", "Winds from central Spain", "A chain of inland lakes"]
  explanation: "The coast faces the Atlantic, which brings rain and moderates temperature. Portugal has no Mediterranean shore."
- id: portugal-q12
  level: L2
  topic: regional-grapes
  stem: "How does Vinho Regional differ from DOC in Portugal?"
  answer: "It covers wider areas under looser rules"
  distractors: ["It is kept for wines from a single estate", "It demands longer ageing in oak", "It may be sold only in Portugal"]
  explanation: "Vinho Regional is the broader, freer category. It says nothing about estates, for which the word is quinta."
- id: portugal-q13
  level: L3
  topic: regional-grapes
  stem: "A Vinho Verde grower loses fruit to rot in a dense canopy. Which change would help most?"
  answer: "Positioning shoots vertically and pruning in summer"
  distractors: ["Adding nitrogen to strengthen the leaves", "Training the bunches close to the ground", "Irrigating through the ripening period"]
  explanation: "An open canopy dries quickly after rain. Lowering the fruit would bring it nearer the damp ground and make matters worse."
- id: portugal-q14
  level: L3
  topic: regional-grapes
  stem: "A dry Vinho Verde has 13% alcohol and ripe peach flavours. What is it most likely to be?"
  answer: "Alvarinho from Monção e Melgaço"
  distractors: ["Loureiro from the Atlantic coast", "Arinto from a coastal pergola", "A blend from a large brand"]
  explanation: "Sheltered Monção e Melgaço ripens Alvarinho fully. Coastal Loureiro is also Vinho Verde, but is lighter and more floral."
- id: portugal-q15
  level: L3
  topic: regional-grapes
  stem: "What causes the slight sparkle in most branded Vinho Verde today?"
  answer: "Gas added at bottling"
  distractors: ["Malolactic conversion in bottle", "A second fermentation in tank", "Yeast and sugar added at bottling"]
  explanation: "Added carbon dioxide gives a clear, consistent wine. Malolactic conversion in bottle was the historical cause."
- id: portugal-q16
  level: L3
  topic: regional-grapes
  stem: "Where should a Douro estate plant vines for a fresh dry white?"
  answer: "On its highest land"
  distractors: ["On low terraces by the river", "On a sheltered south-facing slope", "On its driest site near Spain"]
  explanation: "Altitude lowers the temperature and preserves acidity. Low riverside terraces are among the hottest sites in the valley."
- id: portugal-q17
  level: L3
  topic: regional-grapes
  stem: "Which pairing of Portuguese region and typical soil is correct?"
  answer: "Dão and granite"
  distractors: ["Douro and limestone", "Palmela and schist", "Bairrada and slate"]
  explanation: "Dão lies on free-draining granite. Schist belongs to the Douro, while Palmela is sandy and Bairrada's best sites are clay and limestone."
- id: portugal-q18
  level: L3
  topic: regional-grapes
  stem: "Which grape makes the firm, high-acid reds of Bairrada?"
  answer: "Baga"
  distractors: ["Jaen", "Castelão", "Trincadeira"]
  explanation: "Late-ripening Baga is Bairrada's speciality. Jaen belongs to neighbouring Dão."
- id: portugal-q19
  level: L3
  topic: regional-grapes
  stem: "Why might a Bairrada grower remove some bunches of Baga in summer?"
  answer: "To ripen the rest before the autumn rain"
  distractors: ["To delay the harvest into November", "To raise the acidity of the juice", "To shade the fruit from sunburn"]
  explanation: "A smaller crop ripens sooner, which matters for a late grape in a maritime climate. Baga already has ample acidity."
- id: portugal-q20
  level: L3
  topic: regional-grapes
  stem: "A sommelier lists a barrel-fermented white Dão that will age. Which grape is most likely?"
  answer: "Encruzado"
  distractors: ["Loureiro", "Trajadura", "Maria Gomes"]
  explanation: "Encruzado has the body and acidity for oak and ageing. Loureiro is a floral Vinho Verde grape, usually made in steel."
- id: portugal-q21
  level: L3
  topic: regional-grapes
  stem: "An Alentejo blend is too pale. Which component would correct it most effectively?"
  answer: "Alicante Bouschet"
  distractors: ["Trincadeira", "Aragonez", "Castelão"]
  explanation: "Alicante Bouschet has red flesh as well as dark skin. Aragonez is used chiefly for body and ripe fruit."
- id: portugal-q22
  level: L3
  topic: regional-grapes
  stem: "A tank of Antão Vaz has tropical fruit but tastes flat. Which blending partner is the usual remedy?"
  answer: "Arinto"
  distractors: ["Fernão Pires", "Trajadura", "Viognier"]
  explanation: "Arinto keeps high acidity and freshens the blend. Fernão Pires would add scent, but is itself fairly low in acid."
- id: portugal-q23
  level: L3
  topic: regional-grapes
  stem: "Why is Trincadeira more at home in the Alentejo than near the northern coast?"
  answer: "It rots easily in damp weather"
  distractors: ["It needs granite soil to ripen fully", "It is damaged by mild winters", "It must be grown ungrafted in sand"]
  explanation: "Trincadeira tolerates drought but is prone to rot, so a dry climate suits it. Soil type is not the limit."
- id: portugal-q24
  level: L3
  topic: regional-grapes
  stem: "Which grapes commonly join Touriga Nacional in red Dão?"
  answer: "Jaen and Alfrocheiro"
  distractors: ["Castelão and Tinta Barroca", "Ramisco and Trincadeira", "Syrah and Alicante Bouschet"]
  explanation: "Jaen and Alfrocheiro are Dão's local partners for Touriga Nacional. Syrah and Alicante Bouschet are typical of the Alentejo."
- id: portugal-q25
  level: L3
  topic: regional-grapes
  stem: "An expensive southern Portuguese red is labelled Vinho Regional Alentejano. What is the likeliest reason?"
  answer: "The maker wanted a wider choice of grapes"
  distractors: ["The wine was matured in French oak barrels", "The grapes were picked by machine", "The fruit came from a single estate"]
  explanation: "Vinho Regional gives more freedom over varieties. Oak, machine picking and estate fruit are no bar to DOC status."
- id: portugal-q26
  level: L3
  topic: regional-grapes
  stem: "Why are wines from Portalegre fresher than most from the Alentejo?"
  answer: "Its hills are cooler and wetter than the plains"
  distractors: ["It lies on the windy Atlantic shore", "Its rules demand an earlier harvest", "Its vines are shaded on pergolas"]
  explanation: "Portalegre is in the hills of the north-east. It lies far inland, so ocean wind is not the cause."
- id: portugal-q27
  level: L3
  topic: regional-grapes
  stem: "What does \"field blend\" mean when applied to a Douro red?"
  answer: "Varieties grown and fermented together"
  distractors: ["Wines from several estates blended in tank", "Wines from several vintages aged together", "One variety picked on several dates"]
  explanation: "Old vineyards mix many varieties in one plot. Blending finished wines in the cellar is a different practice."
- id: portugal-q28
  level: L3
  topic: regional-grapes
  stem: "Which area is known for Castelão grown on warm sand?"
  answer: "Palmela"
  distractors: ["Portalegre", "Bairrada", "Dão"]
  explanation: "Palmela, on the Península de Setúbal, is Castelão's stronghold. Bairrada is also near the coast, but specialises in Baga."
- id: portugal-q29
  level: L3
  topic: regional-grapes
  stem: "Which pair of Portuguese regions has a maritime climate?"
  answer: "Vinho Verde and Bairrada"
  distractors: ["Douro and Alentejo", "Bairrada and Douro", "Alentejo and Vinho Verde"]
  explanation: "Both are open to the Atlantic. The Douro is cut off by the Serra do Marão, and the Alentejo plains are hot and dry."
- id: portugal-q30
  level: DIP
  topic: business
  stem: "Why do falling Port sales threaten growers who also supply grapes for dry Douro wine?"
  answer: "Port grapes subsidise the rest of the crop"
  distractors: ["Dry wine may be made only from surplus Port must", "The dry wine quota shrinks with the Port quota", "Port varieties are barred from the Douro DOC"]
  explanation: "Quota-backed Port grapes earn more, while the remainder often sells below cost. Dry wine has no such quota, which is why its grape prices are weak."
- id: portugal-q31
  level: DIP
  topic: regional-grapes
  stem: "What held back quality in Dão before the late 1980s?"
  answer: "Grapes were channelled to co-operatives by law"
  distractors: ["Native grapes were banned in favour of French ones", "Most land belonged to a few large estates", "Most of the crop went into Port"]
  explanation: "The co-operatives faced little competition and had little reason to reward quality. Holdings were tiny, not concentrated."
- id: portugal-q32
  level: DIP
  topic: regional-grapes
  stem: "Which of these has done most to shrink the vineyards of Colares?"
  answer: "Demand for building land"
  distractors: ["Repeated phylloxera attacks", "Loss of irrigation rights", "Severe winter frosts"]
  explanation: "Colares is close to Lisbon, and laborious farming competes poorly with housing. Its deep sand protects it from phylloxera."
