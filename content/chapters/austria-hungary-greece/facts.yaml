- id: austria-hungary-greece-f01
  level: L2
  text: "Grüner Veltliner, Austria's most planted grape, is known for a note of white pepper."
- id: austria-hungary-greece-f02
  level: L2
  text: "Austrian Riesling is usually dry, and fuller than the classic wine of the Mosel."
- id: austria-hungary-greece-f03
  level: L2
  text: "Tokaj is the place and Tokaji is the wine."
- id: austria-hungary-greece-f04
  level: L2
  text: "The nobly rotten berries for Tokaji Aszú are picked one at a time."
- id: austria-hungary-greece-f05
  level: L2
  text: "On a bottle of Tokaji Aszú, more puttonyos means more sweetness."
- id: austria-hungary-greece-f06
  level: L2
  text: "Furmint's very high acidity is what keeps Tokaji Aszú from cloying."
- id: austria-hungary-greece-f07
  level: L2
  text: "Not all Tokaji is sweet. Furmint without noble rot makes a fresh dry white."
- id: austria-hungary-greece-f08
  level: L2
  text: "Austria's vineyards all lie towards the east of the country, away from the high Alps."
- id: austria-hungary-greece-f09
  level: L2
  text: "Santorini is hot, yet its white wine is sharp, because Assyrtiko holds its acidity as it ripens."
- id: austria-hungary-greece-f10
  level: L2
  text: "Greece's two best-known reds are tannic Naoussa, from Xinomavro, and softer Nemea, from Agiorgitiko."
- id: austria-hungary-greece-f11
  level: L3
  text: "The Wachau ranks its dry whites by weight: Steinfeder, then Federspiel, then Smaragd."
- id: austria-hungary-greece-f12
  level: L3
  text: "Mist from Austria's shallow Neusiedlersee brings noble rot almost every year."
- id: austria-hungary-greece-f13
  level: L3
  text: "Zweigelt, Austria's most planted black grape, is a crossing of Blaufränkisch and Sankt Laurent."
- id: austria-hungary-greece-f14
  level: L3
  text: "Tokaji Eszencia is so rich in sugar that it seldom ferments to 5% alcohol."
- id: austria-hungary-greece-f15
  level: L3
  text: "Santorini's vines are woven into baskets on the ground, with the grapes sheltered inside from the wind."
- id: austria-hungary-greece-f16
  level: L3
  text: "Despite its name, Welschriesling is not a form of Riesling."
- id: austria-hungary-greece-f17
  level: L3
  text: "Like Barolo, Naoussa looks pale and tastes fiercely tannic."
- id: austria-hungary-greece-f18
  level: DIP
  text: "Austria's strict wine laws and its turn to fine dry wine grew out of an adulteration scandal in 1985."
