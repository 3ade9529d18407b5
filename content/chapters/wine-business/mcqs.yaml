- id: wine-business-q01
  level: DIP
  topic: business
  stem: "A region has produced more wine than it can sell for fifteen years. Which measure addresses the cause?"
  answer: "Paying growers to remove vineyards"
  distractors: ["Distilling this year's surplus", "Subsidising storage tanks", "Discounting old stock"]
  explanation: "A structural surplus needs less vineyard or more demand. Distillation clears one year's excess and leaves the capacity in place."
- id: wine-business-q02
  level: DIP
  topic: business
  stem: "A shop buys a wine for £9 and wants a 40% margin. What is its selling price before VAT?"
  answer: "£15.00"
  distractors: ["£12.60", "£13.00", "£22.50"]
  explanation: "Divide the cost by 0.6 to get £15, of which £6 is 40%. Adding 40% to the cost gives £12.60, which is a mark-up."
- id: wine-business-q03
  level: DIP
  topic: business
  stem: "Which intermediary arranges a sale without ever owning the wine?"
  answer: "A broker"
  distractors: ["A distributor", "A merchant", "An importer"]
  explanation: "A broker introduces the parties for a commission. Distributors, merchants and importers buy and resell."
- id: wine-business-q04
  level: DIP
  topic: business
  stem: "The Australian dollar rises sharply against sterling. What follows for an Australian winery that prices its exports in dollars?"
  answer: "Its wine costs more in Britain"
  distractors: ["Its wine costs less in Britain", "Its French barrels become much dearer", "Its British duty falls"]
  explanation: "British buyers need more pounds for the same dollar price. A strong currency tends to make imported barrels cheaper."
- id: wine-business-q05
  level: DIP
  topic: business
  stem: "Excise duty rises by 50p a bottle on all still wine. Which sales are likely to fall most?"
  answer: "Those of the cheapest supermarket brands"
  distractors: ["Those of fine wine sold at auction", "Those of premium restaurant wines", "Those of rare estate wines"]
  explanation: "A flat sum is a larger share of a low price, and those buyers are the most sensitive to price. It barely registers on a costly bottle."
- id: wine-business-q06
  level: DIP
  topic: business
  stem: "Which wine is best suited to shipping in a flexitank?"
  answer: "A high-volume Chilean Merlot"
  distractors: ["A single-vineyard Barolo Riserva", "A vintage Champagne", "A small lot of old-vine Shiraz"]
  explanation: "Bulk shipping needs about 24,000 litres of one still wine that may be bottled abroad. A small lot would not fill the tank."
- id: wine-business-q07
  level: DIP
  topic: business
  stem: "A market's wine sales fall by 3% in volume and rise by 4% in value after inflation. What does this show?"
  answer: "Premiumisation"
  distractors: ["Widespread trading down", "Penetration pricing", "Structural oversupply"]
  explanation: "People are buying fewer bottles at higher prices. Trading down would lower the value faster than the volume."
- id: wine-business-q08
  level: DIP
  topic: business
  stem: "An importer must pay €100,000 in six months and has already fixed its selling prices in pounds. What removes the currency risk?"
  answer: "A forward contract"
  distractors: ["A bonded warehouse account", "Marine insurance", "An ex-cellar price"]
  explanation: "A forward contract fixes the exchange rate now. A bonded warehouse delays duty but has no effect on the rate."
- id: wine-business-q09
  level: DIP
  topic: business
  stem: "An estate makes 8,000 costly bottles a year from an obscure grape. Which export route suits it best?"
  answer: "An importer serving specialist shops and restaurants"
  distractors: ["A listing with a national supermarket chain", "An own-label contract with a discounter", "A bulk sale through a broker"]
  explanation: "A small, unfamiliar wine needs personal selling and can bear the margins. A supermarket needs more volume and offers no advice at the shelf."
- id: wine-business-q10
  level: DIP
  topic: business
  stem: "A co-operative wants better grapes from its members. Which change will do most?"
  answer: "Paying by fruit quality"
  distractors: ["Paying more for each tonne delivered", "Paying earlier", "Admitting more members"]
  explanation: "Growers respond to what is rewarded. A higher rate per tonne would encourage still larger crops."
- id: wine-business-q11
  level: DIP
  topic: business
  stem: "Which outlet belongs to the on-trade?"
  answer: "A hotel bar"
  distractors: ["An online retailer", "A specialist shop", "A deep discounter"]
  explanation: "The on-trade sells wine to be drunk on the premises. Online sales, despite the name, are part of the off-trade."
- id: wine-business-q12
  level: DIP
  topic: business
  stem: "What risk does a customer take in buying en primeur?"
  answer: "The price may fall before delivery"
  distractors: ["The wine may be too mature when it arrives", "The allocation is less secure", "The duty must be paid twice"]
  explanation: "The buyer pays early and may later find the bottled wine cheaper. Securing an allocation is one of the benefits."
- id: wine-business-q13
  level: DIP
  topic: business
  stem: "Why was the American three-tier system created?"
  answer: "To stop producers from controlling retail outlets"
  distractors: ["To lower the prices paid by consumers", "To give all states the same rules", "To promote small wineries"]
  explanation: "Separating the tiers prevented tied outlets and eased tax collection. The rules still differ from state to state."
- id: wine-business-q14
  level: DIP
  topic: business
  stem: "How does a wine usually enter the core range of a Nordic retail monopoly?"
  answer: "By winning a published tender"
  distractors: ["By paying for a prominent shelf position", "By advertising heavily", "By supplying each shop in turn"]
  explanation: "The monopoly issues a specification and tastes the offers blind. It exists to limit harm, and does not sell promotion to suppliers."
- id: wine-business-q15
  level: DIP
  topic: business
  stem: "Which is a capital cost for a wine estate?"
  answer: "A new press"
  distractors: ["Harvest wages", "Bottles and corks", "Fungicide sprays"]
  explanation: "A press is bought once and used for years. Wages, packaging and sprays recur with each vintage."
- id: wine-business-q16
  level: DIP
  topic: business
  stem: "What is the main drawback for a winery that supplies a supermarket's own label?"
  answer: "It can easily be replaced"
  distractors: ["It must fund the brand's advertising", "It sells very little", "It must deliver to customers' homes"]
  explanation: "The retailer owns the name and can move it to another supplier. The attraction of such contracts is their large volume."
- id: wine-business-q17
  level: DIP
  topic: business
  stem: "A brand is sold at a third off for half of every year. What is the likely long-term effect?"
  answer: "Customers refuse to buy it at the full price"
  distractors: ["Customers come to see it as a luxury", "Its brand equity steadily grows", "Its buyers stop noticing price"]
  explanation: "Repeated offers reset what people think the wine is worth. That erodes brand equity, whatever the gain in volume."
- id: wine-business-q18
  level: DIP
  topic: business
  stem: "In a winery's SWOT analysis, which item is a threat?"
  answer: "A new tariff in its main market"
  distractors: ["An ageing press that often breaks down", "A weak sales team", "A shortage of working capital"]
  explanation: "Threats come from outside the business. Old equipment, weak selling and lack of cash are internal weaknesses."
- id: wine-business-q19
  level: DIP
  topic: business
  stem: "A producer sells three tiers of wine under one name, from everyday to prestige. What is this called?"
  answer: "A ladder brand"
  distractors: ["A retailer's own label", "A regional soft brand", "A virtual winery"]
  explanation: "The tiers let prestige pass down and customers move up. A soft brand is a shared name, such as a region, that nobody owns."
- id: wine-business-q20
  level: DIP
  topic: business
  stem: "In which year does a grower gain most by selling on the spot market instead of under contract?"
  answer: "When others' crops are short"
  distractors: ["When the whole region has a large crop", "When demand is falling", "When wineries' tanks are full"]
  explanation: "Spot prices soar in a shortage. In a glut, a grower without a contract may find no buyer."
- id: wine-business-q21
  level: DIP
  topic: business
  stem: "Frost halves one country's crop of basic Chardonnay, yet its bulk price barely rises. Why?"
  answer: "Buyers switch to similar wine from elsewhere"
  distractors: ["Demand for basic wine ignores its price", "Frost lowers the cost of growing", "Duty falls when crops are small"]
  explanation: "Basic varietal wine has ready substitutes in other countries. Its demand is very sensitive to price, which is why sellers cannot charge more."
- id: wine-business-q22
  level: DIP
  topic: business
  stem: "A wine sells for £18, including VAT at 20%. How much of that is VAT?"
  answer: "£3.00"
  distractors: ["£3.60", "£1.80", "£2.40"]
  explanation: "The price before tax is £15, and 20% of that is £3. Taking 20% of the final price wrongly gives £3.60."
- id: wine-business-q23
  level: DIP
  topic: business
  stem: "Which charge can a free-trade agreement remove, giving one country's wine an edge over another's?"
  answer: "The tariff"
  distractors: ["Excise duty", "Value added tax", "The importer's margin"]
  explanation: "Tariffs apply to imports and vary with origin. Excise duty and VAT apply to wine from every source."
- id: wine-business-q24
  level: DIP
  topic: business
  stem: "A winery in a busy tourist region opens a tasting room. What offsets the higher margin on each bottle?"
  answer: "The cost of staff and premises"
  distractors: ["The commission owed to its distributor", "The loss of customer data", "The longer wait for payment"]
  explanation: "Selling direct means bearing a retailer's costs. It brings more customer data, and no distributor is involved."
- id: wine-business-q25
  level: DIP
  topic: business
  stem: "An estate shows a profit on every bottle but cannot pay its bills after doubling its output of long-aged wine. Why?"
  answer: "Its cash is tied up in stock that is still maturing"
  distractors: ["Its fixed cost for each bottle has risen", "It has lost its economies of scale", "It pays duty on wine in bond"]
  explanation: "The extra wine is paid for years before it is sold. Greater output lowers the fixed cost per bottle."
- id: wine-business-q26
  level: DIP
  topic: business
  stem: "Which label is likeliest to attract a low-involvement buyer?"
  answer: "A familiar brand and grape"
  distractors: ["A named parcel and its soil type", "A rare local variety", "A list of the clones planted"]
  explanation: "Such buyers want a quick, dependable choice. Detail about sites and clones appeals to high-involvement buyers."
- id: wine-business-q27
  level: DIP
  topic: business
  stem: "Who receives the extra money when minimum unit pricing raises a wine's price?"
  answer: "The trade"
  distractors: ["The treasury", "The health service", "The licensing authority"]
  explanation: "A floor price is not a tax, so apart from any VAT the difference stays with the sellers. A rise in duty would go to the treasury."
- id: wine-business-q28
  level: DIP
  topic: business
  stem: "A winemaker with little capital wants to launch a brand next year. Which model fits?"
  answer: "Buying grapes and renting cellar space"
  distractors: ["Buying land and planting a new vineyard", "Building a small winery", "Buying an established estate"]
  explanation: "A virtual winery avoids the cost of land and equipment. A new vineyard would need capital and about three years to bear."
- id: wine-business-q29
  level: DIP
  topic: business
  stem: "Which change would usually cut an exported wine's carbon footprint most?"
  answer: "Shipping in bulk and using lighter bottles"
  distractors: ["Replacing corks with screwcaps", "Printing labels on recycled paper", "Changing to ambient yeast"]
  explanation: "Making and moving glass is among the largest sources of emissions. Closures and labels weigh very little by comparison."
- id: wine-business-q30
  level: DIP
  topic: business
  stem: "In a market with high excise duty, why does a £12 bottle leave far more than twice as much for the wine as a £6 bottle?"
  answer: "Duty and packaging barely change"
  distractors: ["VAT is charged at a lower rate on it", "Retailers take less cash", "Freight is charged by value"]
  explanation: "Near-fixed costs absorb most of a low price. VAT and trade margins rise with the price, and are larger on the dearer bottle."
- id: wine-business-q31
  level: DIP
  topic: business
  stem: "A new brand is launched well below its rivals' prices to win share quickly. What is this strategy?"
  answer: "Penetration pricing"
  distractors: ["Minimum unit pricing", "Premium positioning", "Behavioural segmentation"]
  explanation: "Penetration pricing buys trial and share with a low price. Minimum unit pricing is a legal floor, not a company's strategy."
- id: wine-business-q32
  level: DIP
  topic: business
  stem: "A luxury producer starts to sell its top wine, at the usual price, in a chain of discount stores. Which part of its marketing mix is now out of step?"
  answer: "Place"
  distractors: ["Price", "Product", "Promotion"]
  explanation: "Place means where the wine is sold, and this outlet contradicts its image. The word “discount” suggests price, but the wine's price has not changed."
