- id: sherry-f01
  level: L2
  text: "Most Sherry starts out dry, because the spirit is added only after all the sugar has fermented."
- id: sherry-f02
  level: L2
  text: "Palomino has so little flavour that almost everything you taste in dry Sherry comes from ageing."
- id: sherry-f03
  level: L2
  text: "Flor is a living layer of yeast that shields Fino from air and gives it flavours of apple, almond and dough."
- id: sherry-f04
  level: L2
  text: "Two degrees of alcohol decide a Sherry's future: flor grows at about 15%, but not at 17%."
- id: sherry-f05
  level: L2
  text: "Oloroso is brown and smells of caramel and walnut, yet it is dry and made from white grapes."
- id: sherry-f06
  level: L2
  text: "Amontillado is aged twice over: first under flor, then in contact with air."
- id: sherry-f07
  level: L2
  text: "Sherry seldom has a vintage date, because the solera continually blends younger wine into older."
- id: sherry-f08
  level: L2
  text: "Pedro Ximénez Sherry is almost black and extremely sweet, and is made from white grapes dried in the sun."
- id: sherry-f09
  level: L2
  text: "Treat Fino like a white wine: serve it well chilled and finish the bottle within a few days."
- id: sherry-f10
  level: L2
  text: "Pale Cream is sweetened Fino, while Cream is usually sweetened Oloroso."
- id: sherry-f11
  level: L3
  text: "Albariza, the white soil of Jerez, soaks up winter rain and then forms a crust that keeps it in through the summer."
- id: sherry-f12
  level: L3
  text: "Sherry butts are left one-sixth empty, because both flor and oxidation need air."
- id: sherry-f13
  level: L3
  text: "Flor consumes glycerol, which is why Fino feels so light and dry despite its 15% alcohol."
- id: sherry-f14
  level: L3
  text: "Sea air keeps flor thick all year in Sanlúcar de Barrameda, the only town where Manzanilla is aged."
- id: sherry-f15
  level: L3
  text: "Oloroso grows stronger as it ages, because water evaporates through the cask."
- id: sherry-f16
  level: L3
  text: "Palo Cortado has the aroma of an Amontillado and the body of an Oloroso."
- id: sherry-f17
  level: L3
  text: "VOS on a Sherry certifies an average age of at least 20 years, and VORS at least 30."
- id: sherry-f18
  level: DIP
  text: "Seasoning casks for whisky distillers has become an important business for Jerez as sales of Sherry itself have fallen."
