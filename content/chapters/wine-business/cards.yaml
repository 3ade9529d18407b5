- id: wine-business-c01
  level: DIP
  front: "What is premiumisation?"
  back: "A shift to buying less wine at higher prices"
- id: wine-business-c02
  level: DIP
  front: "Why has wine consumption fallen in France, Italy and Spain?"
  back: "Wine has ceased to be a daily drink with meals"
- id: wine-business-c03
  level: DIP
  front: "How does a recession change wine buying?"
  back: "People trade down and drink more at home"
- id: wine-business-c04
  level: DIP
  front: "Why is demand for inexpensive wine so sensitive to price?"
  back: "Close substitutes stand on the same shelf"
- id: wine-business-c05
  level: DIP
  front: "What does France's Loi Évin restrict?"
  back: "The advertising of alcohol"
- id: wine-business-c06
  level: DIP
  front: "How does minimum unit pricing work?"
  back: "It sets a floor price according to alcohol content"
- id: wine-business-c07
  level: DIP
  front: "How can high grape prices lead to a glut?"
  back: "They prompt plantings that all come into bearing years later"
- id: wine-business-c08
  level: DIP
  front: "What is structural oversupply?"
  back: "A lasting excess of production over demand"
- id: wine-business-c09
  level: DIP
  front: "Why are growers slow to remove unprofitable vines?"
  back: "The investment is spent, and the land may have few other uses"
- id: wine-business-c10
  level: DIP
  front: "How do capital costs differ from operating costs?"
  back: "Capital costs are paid once; operating costs recur"
- id: wine-business-c11
  level: DIP
  front: "How does scale lower a winery's cost per bottle?"
  back: "Fixed costs are spread over more bottles"
- id: wine-business-c12
  level: DIP
  front: "Why might a small estate hire a mobile bottling line?"
  back: "To avoid the capital cost of its own"
- id: wine-business-c13
  level: DIP
  front: "What is a flexitank?"
  back: "A single-use bladder for shipping bulk wine in a container"
- id: wine-business-c14
  level: DIP
  front: "What does a producer give up by shipping in bulk?"
  back: "Some control over bottling"
- id: wine-business-c15
  level: DIP
  front: "What does an ex-cellar price cover?"
  back: "The wine at the winery's door, with no transport or taxes"
- id: wine-business-c16
  level: DIP
  front: "How does a tariff differ from excise duty?"
  back: "A tariff applies only to imports"
- id: wine-business-c17
  level: DIP
  front: "How does a bonded warehouse help a merchant's cash flow?"
  back: "Duty is not paid until the wine is released"
- id: wine-business-c18
  level: DIP
  front: "What is a margin?"
  back: "Profit as a share of the selling price before VAT"
- id: wine-business-c19
  level: DIP
  front: "What is a mark-up?"
  back: "Profit as a share of the cost"
- id: wine-business-c20
  level: DIP
  front: "How does a forward contract protect a wine importer?"
  back: "It fixes the exchange rate for a future payment"
- id: wine-business-c21
  level: DIP
  front: "What does a winery gain from a strong home currency?"
  back: "Cheaper imported barrels and equipment"
- id: wine-business-c22
  level: DIP
  front: "Why is an independent grape grower in a weak bargaining position at harvest?"
  back: "The crop is perishable"
- id: wine-business-c23
  level: DIP
  front: "What is the main business risk for a merchant who owns no vines?"
  back: "Rising grape prices"
- id: wine-business-c24
  level: DIP
  front: "What is a virtual winery?"
  back: "A brand that buys fruit and rents facilities, owning neither"
- id: wine-business-c25
  level: DIP
  front: "Why do producers like selling en primeur?"
  back: "They are paid while the wine is still in barrel"
- id: wine-business-c26
  level: DIP
  front: "How is a wine broker paid?"
  back: "By commission on the deal"
- id: wine-business-c27
  level: DIP
  front: "What does a small producer risk by joining a large distributor?"
  back: "Being overlooked in its portfolio"
- id: wine-business-c28
  level: DIP
  front: "What is a joint venture in the wine trade?"
  back: "A business in which two companies share the investment"
- id: wine-business-c29
  level: DIP
  front: "What is the off-trade?"
  back: "Shops and others that sell wine to be taken away"
- id: wine-business-c30
  level: DIP
  front: "What is the on-trade?"
  back: "Bars, restaurants and hotels"
- id: wine-business-c31
  level: DIP
  front: "Why do supermarkets favour own-label wines?"
  back: "They prevent price comparison and build loyalty to the shop"
- id: wine-business-c32
  level: DIP
  front: "How do deep discounters keep wine prices low?"
  back: "With a small, mostly own-label range and low overheads"
- id: wine-business-c33
  level: DIP
  front: "Why is delivery a problem for online wine retailers?"
  back: "Wine is heavy and fragile"
- id: wine-business-c34
  level: DIP
  front: "Why do restaurants charge several times a wine's cost?"
  back: "To cover staff, rent, glassware and waste"
- id: wine-business-c35
  level: DIP
  front: "What does a wine club give a producer, besides margin and customer data?"
  back: "Predictable income"
- id: wine-business-c36
  level: DIP
  front: "What is Sweden's alcohol retail monopoly called?"
  back: "Systembolaget"
- id: wine-business-c37
  level: DIP
  front: "Why do Nordic countries keep alcohol retail monopolies?"
  back: "To limit harm from alcohol"
- id: wine-business-c38
  level: DIP
  front: "Why can an exporter not treat the United States as one market?"
  back: "Each state has its own rules for selling alcohol"
- id: wine-business-c39
  level: DIP
  front: "Why do small American wineries depend on direct shipping?"
  back: "The few large distributors have little room for them"
- id: wine-business-c40
  level: DIP
  front: "Why is a mature wine market hard for a newcomer?"
  back: "It has little growth, so sales must be taken from rivals"
- id: wine-business-c41
  level: DIP
  front: "What is market segmentation?"
  back: "Dividing buyers into groups with shared traits or behaviour"
- id: wine-business-c42
  level: DIP
  front: "Which cues do low-involvement wine buyers rely on?"
  back: "Brand, grape and price"
- id: wine-business-c43
  level: DIP
  front: "Which two parts of a SWOT analysis lie outside the business?"
  back: "Opportunities and threats"
- id: wine-business-c44
  level: DIP
  front: "What are the four core parts of the marketing mix?"
  back: "Product, price, place and promotion"
- id: wine-business-c45
  level: DIP
  front: "What is brand equity?"
  back: "The extra value that a name gives to a product"
- id: wine-business-c46
  level: DIP
  front: "How does a ladder brand's top wine help its cheapest?"
  back: "Its prestige carries down the range"
- id: wine-business-c47
  level: DIP
  front: "What is a soft brand in wine?"
  back: "A region or grape that buyers ask for but no producer owns"
- id: wine-business-c48
  level: DIP
  front: "What is the danger of penetration pricing?"
  back: "The low launch price is hard to raise later"
- id: wine-business-c49
  level: DIP
  front: "How should a price promotion be judged?"
  back: "By profit, and by sales after it ends"
- id: wine-business-c50
  level: DIP
  front: "Why can press coverage be worth more than advertising?"
  back: "It is more readily believed"
- id: wine-business-c51
  level: DIP
  front: "Why are sales data a better guide than surveys alone?"
  back: "They show what people do, not what they say"
- id: wine-business-c52
  level: DIP
  front: "Why do specialist shops suit unfamiliar wines?"
  back: "Staff sell them by personal advice"
- id: wine-business-c53
  level: DIP
  front: "How can an exporter pass currency risk to its customer?"
  back: "By invoicing in its own currency"
