- id: tasting-flights-w01
  level: L3
  prompt: "Explain how the order and conditions of a flight can distort a taster's judgement, and how to guard against each effect."
  points:
    - text: "Contrast makes a wine seem higher or lower than it is beside its neighbour, so each is placed against remembered references."
      marks: 2
    - text: "Tannin accumulates and makes later reds seem firmer, so the taster rinses, pauses or retastes in another order."
      marks: 2
    - text: "Sugar makes a following dry wine seem thin and sour, so sweet wines are tasted last."
      marks: 2
    - text: "The nose adapts to a continuous smell, so short sniffs and rests are used."
      marks: 2
    - text: "Cold suppresses aroma, so a chilled wine is smelled again once it has warmed."
      marks: 2
  modelAnswer: >-
    Each wine is felt in contrast with the last, so medium acidity seems low after a very sharp wine. The taster
    should use the flight to rank the wines, then set the level against remembered references. Tannin builds with each
    sip and makes later reds seem firmer, so it helps to rinse, pause and taste again in reverse order. Sugar carries
    over too, making a dry wine seem thin and sour, so sweet wines go last. The nose adapts to any smell that it meets
    continuously, and short sniffs with rests between them keep it sensitive. Finally, cold holds back aroma, so a
    chilled white may be marked too low for intensity unless it is smelled again when it has warmed.
- id: tasting-flights-w02
  level: L3
  prompt: "A student's exam note on a red wine reads: “Fruity and oaky. Crisp. Tannin medium to high. Flavours as on the nose. Short finish. Outstanding.” Explain five ways in which this wording loses marks, and how to correct each."
  points:
    - text: "“Fruity and oaky” names no specific aromas, so terms such as blackcurrant and vanilla are needed."
      marks: 2
    - text: "“Crisp” gives neither the attribute nor a level, so it should be, for example, “high acidity”."
      marks: 2
    - text: "“Medium to high” is a range that cannot be credited, so one level must be chosen."
      marks: 2
    - text: "“As on the nose” gives nothing to credit, so the flavours must be written out."
      marks: 2
    - text: "“Outstanding” contradicts a short finish, so the conclusion must be lowered to follow from the note."
      marks: 2
  modelAnswer: >-
    “Fruity and oaky” names only broad groups, and marks go to specific aromas, so the student should write, for
    example, blackcurrant, plum, vanilla and clove. “Crisp” is not on the scale and does not name the attribute; it
    should be “high acidity” or whichever level was found. “Medium to high” is two answers and cannot be credited as
    either, so one level of tannin must be chosen. “As on the nose” gives the marker nothing to credit on the palate,
    so the flavours have to be written out. Finally, a wine with a short finish cannot be outstanding. The conclusion
    must follow from the evidence, which here supports a much lower level.
- id: tasting-flights-w03
  level: DIP
  prompt: "Three whites share a grape. All have high acidity and no oak. The first is dry, with lime and petrol, at 12.5%. The second is medium-sweet and floral, at 8%. The third is sweet, with honey and marmalade. Identify the grape, justify your answer, and suggest how the wines came to differ."
  points:
    - text: "Identifies Riesling as the single answer."
      marks: 1
    - text: "Argues that high acidity across dry to sweet styles points to a grape that keeps its acid when ripe."
      marks: 2
    - text: "Uses lime, petrol, flowers and the lack of oak as evidence for Riesling."
      marks: 2
    - text: "Rejects a plausible alternative with a reason, such as Chenin Blanc for the lack of quince or bruised apple."
      marks: 2
    - text: "Links the first wine's dryness and petrol to full fermentation with bottle age or a sunny origin such as Clare Valley."
      marks: 1
    - text: "Links the second wine's low alcohol and sweetness to a stopped fermentation, as in the Mosel."
      marks: 1
    - text: "Links the third wine's honey and marmalade to noble rot."
      marks: 1
  modelAnswer: >-
    The grape is Riesling. High acidity is constant from the dry wine to the sweet one, so this is a variety that
    keeps its acid when very ripe, which suggests Riesling or Chenin Blanc. Lime, petrol and floral aromas are typical
    of Riesling, as is the absence of oak from all three. Chenin Blanc would show quince or bruised apple, would not
    smell of petrol, and is rarely as low as 8% in alcohol. The first wine was fermented to dryness, and its lime and
    petrol suggest a sunny origin such as Clare Valley, with some bottle age. The second combines low alcohol with
    sweetness, so its fermentation was stopped early, in the manner of the Mosel. The honey and marmalade of the third
    show that its grapes were concentrated by noble rot.
- id: tasting-flights-w04
  level: DIP
  prompt: "A blind red is pale garnet, with pronounced rose, sour cherry, tar and leather. It has high acidity, high but ripe tannin, high alcohol, concentrated fruit and a long finish. Assess its identity, quality and potential for ageing."
  points:
    - text: "Identifies Nebbiolo, from Barolo or Barbaresco, because pale colour is combined with high tannin and acidity, rose and tar."
      marks: 2
    - text: "Rejects an alternative with a reason, such as Pinot Noir having less tannin."
      marks: 1
    - text: "Argues balance specifically: concentrated fruit supports the tannin, or acidity offsets the alcohol."
      marks: 2
    - text: "Concludes outstanding (or very good, with a stated reason) from the intensity, long finish and mix of primary and tertiary aromas."
      marks: 2
    - text: "Infers several years of age from tar and leather, with caution about the garnet colour."
      marks: 1
    - text: "Concludes that it can be drunk now but will improve, because structure will preserve it and fruit remains to develop."
      marks: 2
  modelAnswer: >-
    Pale colour with high tannin and high acidity points to Nebbiolo, and rose and tar confirm it. Pinot Noir would be
    far less tannic. Such concentration suggests Barolo. The wine is outstanding. Its concentrated fruit supports the
    high, ripe tannin, and the acidity keeps the alcohol from seeming hot. The aromas are pronounced and complex,
    combining primary rose and cherry with tertiary tar and leather, and the finish is long. Those tertiary notes
    indicate several years of age; the garnet colour is weaker evidence, since Nebbiolo fades early. It can be drunk
    now but will improve. Tannin and acidity will preserve it, and there is ample fresh fruit still to develop into
    further savoury complexity as the tannins soften.
