- id: making-sparkling-w01
  level: L2
  prompt: "Describe the traditional method of making sparkling wine, giving the purpose of each stage."
  points:
    - text: "A dry base wine with high acidity and low alcohol is made, so that the result is fresh and balanced."
      marks: 1
    - text: "Base wines are blended to reach a consistent style."
      marks: 1
    - text: "Sugar and yeast cause a second fermentation in the sealed bottle, trapping carbon dioxide."
      marks: 2
    - text: "Ageing on the lees allows autolysis, which gives bread and biscuit flavours."
      marks: 2
    - text: "Riddling moves the lees to the neck so that they can be removed."
      marks: 1
    - text: "Disgorgement expels the frozen lees, leaving the wine clear."
      marks: 1
    - text: "Dosage tops up the bottle and sets the final sweetness."
      marks: 2
  modelAnswer: >-
    The producer first makes dry base wines, with high acidity for freshness and low alcohol because more will be
    added. These are blended to reach a consistent style. Sugar and yeast are added and the wine is sealed in bottles,
    where a second fermentation produces carbon dioxide that dissolves in it. The wine then ages on the dead yeast,
    which breaks down by autolysis and gives flavours of bread and biscuit. Riddling turns and tips each bottle so
    that the lees collect in the neck. At disgorgement the neck is frozen and the plug is pushed out, leaving the wine
    clear. Finally the dosage, a mixture of wine and sugar, tops up the bottle and sets its sweetness before corking.
- id: making-sparkling-w02
  level: L3
  prompt: "Compare the tank and transfer methods, explaining their effects on style and cost."
  points:
    - text: "The tank method referments wine in a sealed tank with little lees contact, so it keeps fresh fruit flavours."
      marks: 2
    - text: "It therefore suits aromatic grapes, whose scent autolysis would obscure."
      marks: 1
    - text: "Large batches and quick release make it the cheaper method."
      marks: 2
    - text: "The transfer method referments and ages wine in bottle, so it gains bready flavours and a creamier texture."
      marks: 2
    - text: "Emptying and filtering in tank avoids riddling and disgorgement, so it costs less than the traditional method."
      marks: 2
    - text: "Both finish in a tank, so each batch is uniform from bottle to bottle."
      marks: 1
  modelAnswer: >-
    In the tank method the second fermentation takes place in a sealed tank, and the wine is soon filtered and
    bottled. With little lees contact it keeps its fresh fruit, so the method suits aromatic grapes whose scent
    autolysis would hide. Large batches and quick release make it the cheaper of the two. In the transfer method the
    wine referments in bottle and ages there on its lees, gaining bready flavours and a creamier texture. The bottles
    are then emptied into a pressurised tank and the wine is filtered and rebottled. This avoids riddling and
    disgorgement, so it costs less than the traditional method, though more than the tank method. Since both wines are
    finished in a tank, every bottle in a batch tastes the same.
- id: making-sparkling-w03
  level: L3
  prompt: "Explain the choices made before the second fermentation that determine the quality and style of a traditional-method wine."
  points:
    - text: "Cool-climate grapes ripen in flavour at low sugar, giving a high-acid base wine without green notes."
      marks: 2
    - text: "Hand picking and gentle whole-bunch pressing limit colour and tannin, avoiding bitterness."
      marks: 2
    - text: "Using the first press juice gives the purest, freshest wine."
      marks: 1
    - text: "Steel keeps the fruit pure, whereas old oak broadens the texture."
      marks: 1
    - text: "Malolactic conversion is encouraged to soften acidity or blocked to keep it."
      marks: 2
    - text: "Blending grapes, sites and reserve wines gives balance, complexity and consistency."
      marks: 2
  modelAnswer: >-
    Grapes from a cool climate lose their green flavours while sugar is still low, so the base wine has high acidity,
    modest alcohol and ripe flavour. Picking by hand and pressing whole bunches gently keeps colour and tannin out of
    the juice, which matters because bubbles exaggerate bitterness. The best wines use only the first juice from the
    press, which is the purest and freshest. Fermenting in steel keeps the fruit pure, while old oak gives a broader
    texture. The winemaker may encourage malolactic conversion to soften very high acidity, or block it for a sharper
    style. Finally, blending different grapes and sites gives balance and complexity, and reserve wines from earlier
    years add mature flavours and keep the style consistent.
- id: making-sparkling-w04
  level: DIP
  prompt: "Assess the benefits and costs of extending a sparkling wine's lees ageing from one year to five."
  points:
    - text: "Longer autolysis gives stronger bread and biscuit flavours, increasing complexity."
      marks: 2
    - text: "Released mannoproteins improve texture and the persistence of the foam."
      marks: 2
    - text: "Lees absorb oxygen, so the wine stays fresh while it gains roundness and needs less dosage."
      marks: 1
    - text: "Primary fruit recedes, so only a concentrated, high-acid base wine benefits."
      marks: 1
    - text: "About five years' stock must be financed and stored, delaying income and adding forecasting risk."
      marks: 2
    - text: "Concludes that it pays only where reputation supports a sufficiently higher price."
      marks: 2
  modelAnswer: >-
    After one year autolytic flavour is still light. After five it gives marked bread and biscuit flavours and much more
    complexity. The yeast also releases mannoproteins, which make the texture creamier and the foam more persistent.
    Because lees absorb oxygen, the wine stays fresh while growing rounder, and it needs less dosage. Primary fruit
    recedes, however, so a light or aromatic base wine would lose more than it gained: the wine must be concentrated
    and high in acidity. The main cost is financial. The producer must store and finance five years' stock, waits far
    longer to be paid, and has to forecast demand years ahead. Extended ageing is therefore worthwhile only for the
    best base wines, and only if the name of the producer or region can command a price high enough to cover it. Most
    houses sensibly keep it for a small part of the range.
