- id: vineyard-work-f01
  level: L2
  text: "Winter pruning fixes the number of buds on a vine, and so sets the likely size of the next crop."
- id: vineyard-work-f02
  level: L2
  text: "A trellis of posts and wires spreads a vine's leaves to the sun and lets air dry the grapes."
- id: vineyard-work-f03
  level: L2
  text: "Low yields raise the price of wine, because the costs of the vineyard are spread over fewer bottles."
- id: vineyard-work-f04
  level: L2
  text: "Grey rot and noble rot are the same fungus, Botrytis cinerea. Weather and ripeness decide which one a grower gets."
- id: vineyard-work-f05
  level: L2
  text: "Noble rot needs damp, misty mornings to spread and dry, sunny afternoons to shrivel the grapes."
- id: vineyard-work-f06
  level: L2
  text: "Organic vineyards are still sprayed, but only with a short list of permitted substances."
- id: vineyard-work-f07
  level: L2
  text: "A harvesting machine shakes berries off their stems, so a winemaker who wants whole bunches must pick by hand."
- id: vineyard-work-f08
  level: L2
  text: "In hot regions grapes are often picked by machine at night, so that they reach the winery cool."
- id: vineyard-work-f09
  level: L2
  text: "Measured irrigation keeps grapes ripening in a dry region. Too much gives a big crop with dilute flavour."
- id: vineyard-work-f10
  level: L2
  text: "Grapes can get sunburnt, so growers in hot regions arrange the leaves to shade them."
- id: vineyard-work-f11
  level: L3
  text: "Sulphur is the traditional spray for powdery mildew, and copper for downy mildew."
- id: vineyard-work-f12
  level: L3
  text: "Bush vines shade their own fruit, which is a virtue in a hot, dry region and an invitation to rot in a damp one."
- id: vineyard-work-f13
  level: L3
  text: "In dry regions without irrigation, vines are planted far apart so that each has more soil from which to draw water."
- id: vineyard-work-f14
  level: L3
  text: "A spur is pruned to two or three buds. A cane is left long and tied to a wire."
- id: vineyard-work-f15
  level: L3
  text: "Grapes that ripen in deep shade have less colour and more herbaceous flavour."
- id: vineyard-work-f16
  level: L3
  text: "A vine with a virus cannot be cured in the vineyard. The only remedy is to replant with clean stock."
- id: vineyard-work-f17
  level: L3
  text: "Growers can control grape moths without insecticide, using pheromones that stop the males from finding the females."
- id: vineyard-work-f18
  level: DIP
  text: "On a fertile site, harder pruning makes a vine more vigorous. More buds on a divided canopy can raise both yield and quality."
