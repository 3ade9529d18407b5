- id: wine-with-food-w01
  level: L2
  prompt: "Explain how sweetness, umami, salt, acid and chilli in food each change the taste of a wine, and what that means for the choice of wine."
  points:
    - text: "Sweetness makes wine seem more sour and less fruity, so the wine should be at least as sweet as the dish."
      marks: 2
    - text: "Umami makes wine seem more bitter and drying, so a fruity, low-tannin wine is best."
      marks: 2
    - text: "Salt makes wine seem smoother and fruitier, so it suits most wines, including tannic ones."
      marks: 2
    - text: "Acid makes wine seem less acidic, so a high-acid wine is needed to avoid flabbiness."
      marks: 2
    - text: "Chilli and alcohol together increase the burn, so a low-alcohol, fruity wine is best."
      marks: 2
  modelAnswer: >-
    Sweet food makes a wine seem more sour and bitter and less fruity, so the wine should be at least as sweet as
    the dish. Umami also hardens wine, bringing out the bitterness and dryness of tannin, so a fruity wine with
    little tannin is best. Salt does the opposite. It makes wine seem smoother, fuller and fruitier, so salty food
    suits most wines, even tannic reds. Acidic food makes a wine seem less acidic, so it needs a high-acid wine that
    will not turn flabby. Chilli makes alcohol feel hotter, and alcohol increases the burn, so a fruity wine that is
    low in alcohol, such as an off-dry Riesling, is the usual choice.
- id: wine-with-food-w02
  level: L3
  prompt: "A guest orders prawns in a sweet chilli and lime sauce, and asks about a young, tannic red at 14.5% abv. Explain what is likely to happen, and recommend an alternative with reasons."
  points:
    - text: "Sugar in the sauce will strip the red's fruit and make its tannin more bitter."
      marks: 2
    - text: "Chilli and high alcohol will reinforce each other, increasing the burn."
      marks: 2
    - text: "The powerful red will hide the delicate flavour of the prawns."
      marks: 1
    - text: "A suitable alternative is named, such as an off-dry or medium-sweet German Riesling."
      marks: 1
    - text: "Its sugar matches the sauce, so it stays fruity."
      marks: 1
    - text: "Its high acidity keeps it fresh beside the lime."
      marks: 1
    - text: "Its low alcohol and lack of tannin keep burn and bitterness down."
      marks: 1
    - text: "Preferences differ, so the guest should be advised and then left to choose."
      marks: 1
  modelAnswer: >-
    The sugar in the sauce will strip the fruit from the red and make its tannin taste more bitter and drying. The
    chilli and the high alcohol will reinforce each other, so both dish and wine will burn more. So powerful a wine
    will also hide the delicate flavour of the prawns. I would suggest a medium-sweet Mosel Riesling. Its sugar
    matches that of the sauce, so it will stay fruity. Lime makes a wine seem less acidic, and Riesling has enough
    acidity to remain fresh. It is low in alcohol and has no tannin, which keeps burn and bitterness down. People
    differ, however, and some enjoy more heat, so I would explain this and let the guest choose.
- id: wine-with-food-w03
  level: L3
  prompt: "Explain why each of these pairings works: Muscadet with oysters, young Cabernet Sauvignon with seasoned steak, and Port with Stilton."
  points:
    - text: "Muscadet and oysters are both delicate, so neither hides the other."
      marks: 1
    - text: "Salt and lemon soften Muscadet's high acidity, so it seems fruitier while staying fresh."
      marks: 2
    - text: "Muscadet has no tannin or oak for the oysters' umami to turn bitter."
      marks: 1
    - text: "Salt on the steak reduces the bitterness and dryness of Cabernet's tannin, so it seems smoother."
      marks: 2
    - text: "Grilled beef and Cabernet are equally intense, so both can be tasted."
      marks: 1
    - text: "Port's sweetness contrasts pleasantly with the salt of Stilton, which also softens its tannin."
      marks: 2
    - text: "Port is intense enough not to be overwhelmed by a strong blue cheese."
      marks: 1
  modelAnswer: >-
    Muscadet and oysters are both delicate, so neither hides the other. The salt of the oysters, and any lemon,
    soften the wine's high acidity, so it seems fruitier but stays fresh. It has no tannin or oak for their umami to
    turn bitter. Young Cabernet Sauvignon is high in tannin. The salt on the steak reduces its bitterness and
    dryness, so the wine seems smoother and fruitier. Grilled beef is as intense as the wine, so both can be tasted.
    Port with Stilton works by contrast: most people enjoy sweetness against salt, and the salt also softens the
    Port's tannin. The wine is intense enough not to be overwhelmed by a strong blue cheese.
- id: wine-with-food-w04
  level: DIP
  prompt: "Assess how far the traditional rules of food and wine pairing are supported by what is known about perception, and what follows for a restaurant's wine list."
  points:
    - text: "Adaptation lowers sensitivity to a taste just experienced, which supports matching sweet with sweet and acid with acid."
      marks: 2
    - text: "Salt suppresses bitterness and fat lubricates, so red wine with meat works, though less because of protein than was thought."
      marks: 2
    - text: "Ethanol sensitises the receptor that capsaicin triggers, which supports low alcohol with chilli."
      marks: 1
    - text: "Iron, rather than tannin, promotes fishy flavours, so the ban on red with fish is only partly right."
      marks: 2
    - text: "Inherited sensitivity and learned liking vary, so no rule predicts enjoyment."
      marks: 1
    - text: "A list should therefore offer versatile styles and informed advice instead of fixed pairings."
      marks: 2
  modelAnswer: >-
    Several rules have a sound basis. Adaptation lowers our sensitivity to a taste just experienced, so a dessert
    hides a wine's sugar and a dressing hides its acid. That supports matching sweet with sweet and acid with acid.
    Ethanol sensitises the heat receptor that capsaicin triggers, which supports low alcohol with chilli. Other
    rules are right for the wrong reason. Red wine does suit steak, but salt suppressing bitterness and fat
    lubricating the mouth seem to matter more than protein. The fishy taste of red wine with seafood has been traced
    to iron oxidising fish fats, not to tannin, so some reds clash and others do not, and a total ban is too strict.
    Above all, the rules predict changes and not enjoyment: sensitivity to bitterness is partly inherited, and a
    liking for chilli is learned. A restaurant should therefore list versatile styles, such as fresh unoaked whites
    and low-tannin reds, and train staff to ask and advise instead of prescribing one wine for each dish.
