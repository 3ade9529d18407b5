- id: how-to-taste-w01
  level: L2
  prompt: "Describe how you would judge each of these when tasting a red wine: sweetness, acidity, tannin, body and finish."
  points:
    - text: "Sweetness is judged by the taste of sugar on the tongue, not by ripe or sweet-smelling aromas."
      marks: 2
    - text: "Acidity makes the mouth water, so more and longer watering means higher acidity."
      marks: 2
    - text: "Tannin binds saliva, so it is judged by how dry and rough the gums feel."
      marks: 2
    - text: "Body is the overall weight in the mouth, which alcohol, sugar and tannin increase."
      marks: 2
    - text: "Finish is how long pleasant flavours last, so lingering heat or bitterness is ignored."
      marks: 2
  modelAnswer: >-
    I judge sweetness by whether I can taste sugar on my tongue, ignoring ripe fruit or vanilla aromas, which can
    make a dry wine smell sweet. Acid makes the mouth water, so after spitting I notice how much saliva flows and
    for how long: the more there is, the higher the acidity. Tannin binds the proteins in saliva, so the drier and
    rougher my gums feel, the higher the tannin. Body is the overall weight of the wine in the mouth. Alcohol, sugar
    and tannin make it fuller, and high acidity makes it seem lighter. For the finish I notice how long the pleasant
    flavours last after spitting. Heat, sourness or bitterness that lingers does not count.
- id: how-to-taste-w02
  level: L3
  prompt: "Explain where primary, secondary and tertiary aromas come from, with examples, and how a taster uses them to judge a wine's development."
  points:
    - text: "Primary aromas come from the grape and fermentation, giving for example fruit or flowers."
      marks: 2
    - text: "Secondary aromas come from later winemaking, for example vanilla from oak or butter from malolactic conversion."
      marks: 2
    - text: "Ageing with oxygen gives tertiary aromas such as walnut or caramel."
      marks: 1
    - text: "Ageing in bottle gives tertiary aromas such as honey, petrol, leather or forest floor."
      marks: 1
    - text: "A wine dominated by primary and secondary aromas is youthful, even if it is oaky."
      marks: 1
    - text: "When some tertiary aromas appear but do not lead, the wine is developing."
      marks: 1
    - text: "When tertiary aromas lead, the wine is fully developed."
      marks: 1
    - text: "When attractive aromas fade and stale ones take over, the wine is tired."
      marks: 1
  modelAnswer: >-
    Primary aromas come from the grape and from fermentation, and include fruit and flowers, such as blackcurrant
    and violet. Secondary aromas come from winemaking after fermentation: vanilla from oak, butter from malolactic
    conversion and biscuit from dead yeast. Tertiary aromas come from ageing. Contact with oxygen gives walnut and
    caramel, whereas time in bottle gives honey and petrol in whites and leather and forest floor in reds.
    Development is the balance between these clusters. If primary and secondary aromas dominate, the wine is
    youthful, however much oak it shows. Once some tertiary aromas appear behind the fruit it is developing, and
    when they lead it is fully developed. When the attractive aromas fade and stale ones take over, it is tired.
- id: how-to-taste-w03
  level: L3
  prompt: "Explain five ways in which a taster can be misled about a wine's structure, and how to guard against each."
  points:
    - text: "Sugar masks sourness, so acidity is underrated in sweet wines; judge it by mouth-watering."
      marks: 2
    - text: "Acid and alcohol can both sting, so they are confused; watering shows acid, and warmth and weight show alcohol."
      marks: 2
    - text: "Ripe tannin feels smooth and unripe tannin harsh, so the amount is misjudged; judge the extent and length of dryness."
      marks: 2
    - text: "Earlier wines carry over (tannin builds up, or sugar makes a dry wine sour); rinse, pause and taste in a sensible order."
      marks: 2
    - text: "Cold hardens tannin and warmth exaggerates alcohol; taste samples at a suitable, consistent temperature."
      marks: 2
  modelAnswer: >-
    First, sugar masks sourness, so the acidity of a sweet wine is easily underrated. Sugar does not stop the mouth
    watering, so I judge by that. Second, acid and alcohol can both sting. If my mouth waters the cause is acid; if
    the wine is thick and warms my throat it is alcohol. Third, a lot of ripe tannin feels smooth while a little
    unripe tannin feels harsh, so I judge the amount by how widely and how long my mouth stays dry. Fourth, one wine
    affects the next: tannin builds up as saliva is stripped away, and sugar makes a following dry wine seem sour. I
    rinse, pause, and taste dry before sweet. Fifth, cold makes tannin seem harder and warmth makes alcohol stand
    out, so I taste at a suitable and consistent temperature.
- id: how-to-taste-w04
  level: DIP
  prompt: "Discuss what a knowledge of aroma compounds allows a blind taster to infer about a wine, and the limits of such evidence."
  points:
    - text: "Grape-derived compounds point to variety, with two correct links such as terpenes to Muscat, rotundone to Syrah or methoxypyrazines to Cabernet."
      marks: 2
    - text: "Diacetyl smells of butter, so it indicates malolactic conversion rather than a grape."
      marks: 1
    - text: "Banana and pear-drop esters form in cool fermentation and fade fast, so they indicate a very young wine."
      marks: 2
    - text: "TDN builds up with time, so petrol suggests Riesling with some bottle age."
      marks: 1
    - text: "One compound can occur in several grapes, so it narrows the field without settling it."
      marks: 1
    - text: "Sensitivity differs, as with rotundone, so a missing aroma proves little."
      marks: 1
    - text: "A cold sample or an adapted nose suppresses aromas that are present."
      marks: 1
    - text: "Aroma must therefore be confirmed against structure before concluding."
      marks: 1
  modelAnswer: >-
    Some compounds come from the grape and so suggest a variety: floral terpenes point to Muscat or Gewürztraminer,
    peppery rotundone to Syrah, and green-pepper methoxypyrazines to Cabernet or Sauvignon Blanc. Others reveal
    winemaking. Buttery diacetyl shows malolactic conversion, whatever the grape. Banana and pear-drop esters form
    in a cool fermentation and break down within a year or two, so they mark a very young wine. TDN builds up over
    time, so petrol suggests a Riesling with bottle age. The evidence has limits. Most compounds occur in several
    grapes, so they only narrow the field. Tasters differ: about one in five cannot smell rotundone, so finding no
    pepper proves little. A cold sample, or a nose that has adapted through repeated sniffing, hides aromas that are
    there. An aroma is therefore a hypothesis, to be tested against acidity, tannin, alcohol and body before
    reaching a conclusion.
