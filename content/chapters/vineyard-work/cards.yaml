- id: vineyard-work-c01
  level: L2
  front: "In which season are vines given their main pruning?"
  back: "Winter"
- id: vineyard-work-c02
  level: L2
  front: "How does winter pruning control the size of the crop?"
  back: "It fixes the number of buds"
- id: vineyard-work-c03
  level: L2
  front: "What is a trellis?"
  back: "A system of posts and wires that supports the vines"
- id: vineyard-work-c04
  level: L2
  front: "Why might a grower in a hot region keep leaves over the grapes?"
  back: "To shade them from sunburn"
- id: vineyard-work-c05
  level: L2
  front: "What does too much irrigation do to a grape crop?"
  back: "It makes it large and dilute"
- id: vineyard-work-c06
  level: L2
  front: "What is a vineyard's yield?"
  back: "The amount of grapes or wine from a given area"
- id: vineyard-work-c07
  level: L2
  front: "Why does a very large crop often have less flavour?"
  back: "A vine can ripen only so much fruit"
- id: vineyard-work-c08
  level: L2
  front: "Why does wine from low-yielding vines cost more to make?"
  back: "The vineyard's costs are spread over fewer bottles"
- id: vineyard-work-c09
  level: L2
  front: "What kind of weather encourages rot in grapes?"
  back: "Damp weather"
- id: vineyard-work-c10
  level: L2
  front: "Which fungus causes both grey rot and noble rot?"
  back: "Botrytis cinerea"
- id: vineyard-work-c11
  level: L2
  front: "What daily weather pattern does noble rot need?"
  back: "Damp, misty mornings and dry, sunny afternoons"
- id: vineyard-work-c12
  level: L2
  front: "How are ripe grapes protected from birds?"
  back: "With nets"
- id: vineyard-work-c13
  level: L2
  front: "What do organic grape growers do without?"
  back: "Synthetic fertilisers and pesticides"
- id: vineyard-work-c14
  level: L2
  front: "How does a harvesting machine remove the grapes?"
  back: "It shakes the berries off their stems"
- id: vineyard-work-c15
  level: L2
  front: "Why are grapes often harvested at night in hot regions?"
  back: "They reach the winery cool and fresh"
- id: vineyard-work-c16
  level: L2
  front: "Why must nobly rotten grapes be picked by hand?"
  back: "They have to be selected bunch by bunch"
- id: vineyard-work-c17
  level: L2
  front: "What kind of terrain rules out ordinary harvesting machines?"
  back: "Steep slopes"
- id: vineyard-work-c18
  level: L3
  front: "How does training differ from pruning?"
  back: "Training shapes the permanent wood; pruning cuts back each year's growth"
- id: vineyard-work-c19
  level: L3
  front: "What is a cordon?"
  back: "A permanent horizontal arm of a vine"
- id: vineyard-work-c20
  level: L3
  front: "What is a spur on a vine?"
  back: "One-year-old wood cut back to two or three buds"
- id: vineyard-work-c21
  level: L3
  front: "What is the other name for replacement-cane pruning?"
  back: "Guyot"
- id: vineyard-work-c22
  level: L3
  front: "Why does cane pruning cost more than spur pruning?"
  back: "Choosing and tying the canes takes skilled labour"
- id: vineyard-work-c23
  level: L3
  front: "Why are bush vines unsuited to damp climates?"
  back: "Their drooping shoots trap moisture, encouraging disease"
- id: vineyard-work-c24
  level: L3
  front: "What is vertical shoot positioning?"
  back: "Holding the shoots upright between wires, as a narrow hedge"
- id: vineyard-work-c25
  level: L3
  front: "What is meant by a vine's vigour?"
  back: "How strongly its shoots and leaves grow"
- id: vineyard-work-c26
  level: L3
  front: "How does heavy shade affect black grapes?"
  back: "They have less colour and more herbaceous flavour"
- id: vineyard-work-c27
  level: L3
  front: "How does removing leaves around the bunches reduce rot?"
  back: "The grapes dry faster and sprays can reach them"
- id: vineyard-work-c28
  level: L3
  front: "What is green harvesting?"
  back: "Removing some unripe bunches so that the rest ripen better"
- id: vineyard-work-c29
  level: L3
  front: "Why can green harvesting fail if it is done too early?"
  back: "The vine compensates by swelling the remaining berries"
- id: vineyard-work-c30
  level: L3
  front: "Why can too small a crop harm quality on a vigorous vine?"
  back: "Its energy goes into shoots, which shade the fruit"
- id: vineyard-work-c31
  level: L3
  front: "Why are unirrigated vines planted far apart in dry regions?"
  back: "Each needs a large volume of soil for water"
- id: vineyard-work-c32
  level: L3
  front: "Which method of irrigation gives the most precise control?"
  back: "Drip irrigation"
- id: vineyard-work-c33
  level: L3
  front: "What does flood irrigation require?"
  back: "Nearly level land and plenty of water"
- id: vineyard-work-c34
  level: L3
  front: "Which spray is the traditional treatment for powdery mildew?"
  back: "Sulphur"
- id: vineyard-work-c35
  level: L3
  front: "Which disease is Bordeaux mixture used against?"
  back: "Downy mildew"
- id: vineyard-work-c36
  level: L3
  front: "Why does powdery mildew occur even in dry regions?"
  back: "It needs no rain to spread"
- id: vineyard-work-c37
  level: L3
  front: "Which grape varieties are most prone to grey rot?"
  back: "Those with thin skins and tight bunches"
- id: vineyard-work-c38
  level: L3
  front: "What are nematodes?"
  back: "Microscopic worms that attack vine roots"
- id: vineyard-work-c39
  level: L3
  front: "How is Pierce's disease spread?"
  back: "By insects called sharpshooters"
- id: vineyard-work-c40
  level: L3
  front: "Why must spraying stop some time before harvest?"
  back: "So that residues do not reach the wine"
- id: vineyard-work-c41
  level: L3
  front: "When does a grower using integrated pest management spray?"
  back: "Only when monitoring shows that damage would pass a threshold"
- id: vineyard-work-c42
  level: L3
  front: "How do pheromones control grape moths?"
  back: "They stop the males from finding the females"
- id: vineyard-work-c43
  level: L3
  front: "How does a cover crop reduce a vine's vigour?"
  back: "It competes for water and nutrients"
- id: vineyard-work-c44
  level: L3
  front: "Why is organic grape growing easiest in dry climates?"
  back: "There is less fungal disease to control"
- id: vineyard-work-c45
  level: L3
  front: "Which way of farming times vineyard work by the moon and planets?"
  back: "Biodynamics"
- id: vineyard-work-c46
  level: L3
  front: "What does a grower measure with a refractometer?"
  back: "The sugar in the grapes"
- id: vineyard-work-c47
  level: L3
  front: "Why are machine-picked grapes more exposed to oxidation?"
  back: "Some berries are split, releasing juice"
- id: vineyard-work-c48
  level: L3
  front: "Which vine virus is spread by mealybugs?"
  back: "Leafroll"
- id: vineyard-work-c49
  level: DIP
  front: "On what kind of site is a divided canopy most useful?"
  back: "A fertile one, where the vines are very vigorous"
- id: vineyard-work-c50
  level: DIP
  front: "Why does regulated deficit irrigation withhold water after fruit set?"
  back: "To stop shoot growth and keep the berries small"
- id: vineyard-work-c51
  level: DIP
  front: "How do trunk diseases such as esca enter a vine?"
  back: "Through pruning wounds"
- id: vineyard-work-c52
  level: DIP
  front: "Why is the use of copper sprays restricted?"
  back: "Copper builds up in the soil and harms its life"
