- id: wine-business-f01
  level: DIP
  text: "Vines take about three years to bear and then stand for decades, so the supply of wine always lags behind changes in demand."
- id: wine-business-f02
  level: DIP
  text: "A wine market can shrink and grow at once: when people drink less but better, volume falls while value rises."
- id: wine-business-f03
  level: DIP
  text: "Distilling surplus wine clears one year's excess. It does nothing about the vineyards that will produce the next."
- id: wine-business-f04
  level: DIP
  text: "Excise duty takes no account of a wine's value, so it weighs most heavily on the cheapest bottles."
- id: wine-business-f05
  level: DIP
  text: "Buy a wine for £6 and sell it for £10, and the same £4 is a 40% margin and a 67% mark-up."
- id: wine-business-f06
  level: DIP
  text: "A shipping container carries more than twice as much wine in bulk as it does in bottles."
- id: wine-business-f07
  level: DIP
  text: "A strong home currency hurts wine exporters, because it makes their bottles dearer abroad."
- id: wine-business-f08
  level: DIP
  text: "A profitable wine estate can still run out of cash, because its money is tied up in maturing stock."
- id: wine-business-f09
  level: DIP
  text: "A distributor buys wine and resells it. A broker only introduces buyer to seller, and never owns a bottle."
- id: wine-business-f10
  level: DIP
  text: "A co-operative gets the grapes that it pays for: payment by weight brings big crops, and payment for quality brings better ones."
- id: wine-business-f11
  level: DIP
  text: "Selling wine en primeur moves both the financing and the price risk from producer to buyer."
- id: wine-business-f12
  level: DIP
  text: "A supermarket's own-label wine builds loyalty to the shop, and leaves its supplier easy to replace."
- id: wine-business-f13
  level: DIP
  text: "Selling at the cellar door earns the retailer's margin, and brings the retailer's costs with it."
- id: wine-business-f14
  level: DIP
  text: "America's three-tier system, a legacy of Prohibition's repeal, puts a distributor between producer and retailer."
- id: wine-business-f15
  level: DIP
  text: "The Nordic retail monopolies buy mainly by tender and blind tasting, so an unknown producer can win national distribution."
- id: wine-business-f16
  level: DIP
  text: "Frequent discounts teach customers that a wine's full price is not worth paying."
- id: wine-business-f17
  level: DIP
  text: "Making and moving the glass bottle is among the largest parts of a wine's carbon footprint."
- id: wine-business-f18
  level: DIP
  text: "Minimum unit pricing is not a tax. It raises the price of the cheapest alcohol, and the extra money stays in the trade."
