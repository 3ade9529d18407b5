- id: wine-business-w01
  level: DIP
  prompt: "Evaluate shipping wine in bulk for bottling in the market where it will be sold."
  points:
    - text: "A container holds more than twice as much wine in bulk, so freight cost per litre falls."
      marks: 2
    - text: "No glass is carried on the long journey, so emissions fall, which retailers and customers value."
      marks: 2
    - text: "The producer gives up some control of bottling, so quality depends on a distant partner."
      marks: 2
    - text: "A flexitank holds about 24,000 litres of one wine, which rules out small lots."
      marks: 1
    - text: "Some appellations require bottling at source, so their wines cannot travel this way."
      marks: 1
    - text: "A verdict that ties the choice to volume and price, such as favouring it for large, price-sensitive brands."
      marks: 2
  modelAnswer: >-
    A container holds more than twice as much wine in a flexitank as in bottles, so freight per litre falls sharply.
    No glass crosses the ocean, which also cuts emissions and helps retailers to meet their environmental aims.
    Against this, the producer hands the last stage to a distant bottler, and any oxidation or contamination there
    damages the producer's name. A flexitank takes about 24,000 litres of one wine, far more than many estates make,
    and some appellations insist on bottling at source. For a large, inexpensive brand sent a long way, bulk is
    clearly better: a few pence a bottle matter greatly when so little of the price is left for the wine. For small or
    costly wines the saving is trivial beside the price, and control is worth more.
- id: wine-business-w02
  level: DIP
  prompt: "Assess the routes to market open to a small estate making premium wine."
  points:
    - text: "Direct sales keep the whole margin and build relationships and customer data, with clubs giving steady income."
      marks: 2
    - text: "Direct sales need staff, premises and visitors, so location and cost limit them."
      marks: 1
    - text: "Specialist shops and restaurants sell by advice and build reputation, which supports a high price."
      marks: 2
    - text: "An importer or distributor supplies contacts and logistics, but takes a margin and may neglect a small name."
      marks: 2
    - text: "Supermarkets need volume and low prices, so they fit poorly and may harm the wine's standing."
      marks: 1
    - text: "A justified recommendation of a mix of channels that spreads risk."
      marks: 2
  modelAnswer: >-
    Selling at the cellar door and through a club keeps the whole margin, yields customer data and gives predictable
    income. It needs staff and premises, however, and works only where visitors come. Specialist shops and restaurants
    take small quantities but sell by personal advice, and a respected list builds the reputation on which a high
    price depends. Reaching them, especially abroad, usually takes an importer, who brings contacts and handles
    logistics but takes a margin. A small specialist is better than a large firm in whose portfolio the estate would
    be lost. Supermarkets need more volume and lower prices than it can offer, and their discounts would harm its
    standing. I would sell as much as possible direct, and place the rest with specialist importers in two or three
    markets, so that the estate gains a wider name and depends on no single buyer.
- id: wine-business-w03
  level: DIP
  prompt: "Account for the persistent oversupply of inexpensive wine, and assess the possible remedies."
  points:
    - text: "Daily drinking has declined and health concerns and other drinks have grown, so demand for basic wine has fallen."
      marks: 2
    - text: "Vines are planted in good times and last for decades, and growers are slow to remove them, so supply adjusts late."
      marks: 2
    - text: "Basic wines are interchangeable, so a surplus drives prices down across countries."
      marks: 1
    - text: "Distillation or discounting clears stock briefly but leaves capacity unchanged."
      marks: 2
    - text: "Removing vineyards, or moving to new styles and markets, addresses the cause but costs money and time."
      marks: 2
    - text: "A verdict that ranks the remedies."
      marks: 1
  modelAnswer: >-
    Demand for basic wine has fallen as daily drinking has declined in the old producing countries, and as younger
    adults have turned to other drinks or to none. Supply adjusts far more slowly. Vines planted in good years last
    for decades, and growers keep them because the investment is spent and the land has few other uses. Since basic
    wines are interchangeable, a surplus in one country depresses prices everywhere. Distillation and discounting
    empty the tanks for a year, but leave the same vineyards to fill them again. Changing to styles in demand or
    opening new markets tackles the cause, but takes capital and years, and not everyone can move upmarket. Removing
    vineyards is costly and painful for rural communities, yet it is the only remedy that matches the scale of a
    structural surplus. It should come first, with repositioning for the better sites.
- id: wine-business-w04
  level: DIP
  prompt: "Explain the ways in which governments influence the price and availability of wine."
  points:
    - text: "Excise duty is charged on volume or strength, so it raises the price of cheap wine proportionally most."
      marks: 2
    - text: "Tariffs and trade agreements change the relative prices of different countries' wines, shifting market share."
      marks: 2
    - text: "Minimum unit pricing sets a floor, removing the cheapest wines from sale at their old prices."
      marks: 1
    - text: "Retail monopolies decide by tender which wines are stocked, limiting access but giving winners wide distribution."
      marks: 2
    - text: "The American three-tier system imposes a distributor and state rules, adding margin and hindering small producers."
      marks: 2
    - text: "Advertising restrictions make it harder to build brands and demand."
      marks: 1
  modelAnswer: >-
    Excise duty is charged on volume or alcohol content, whatever the wine's value, so it raises the price of cheap
    wine proportionally most, and VAT is then added on top. Tariffs fall only on imports, so a trade agreement that
    removes one makes that country's wine cheaper than its rivals' and shifts market share. Minimum unit pricing sets
    a floor that lifts only the cheapest bottles. Governments also control who may sell. In Sweden and Norway a state
    retailer chooses wines by tender, so entry is slow, although a winner can gain national distribution. In the
    United States the three-tier system inserts a distributor's margin and a different set of rules in each state,
    which raises prices and keeps many small producers off the shelves. Finally, advertising limits such as the Loi
    Évin make it harder for new brands to become known.
- id: wine-business-w05
  level: DIP
  prompt: "Discuss the value of price promotions to the owner of a mid-priced wine brand."
  points:
    - text: "Demand is price-elastic, so a discount lifts volume and encourages new customers to try the wine."
      marks: 2
    - text: "Promotions clear surplus stock and release cash."
      marks: 1
    - text: "The discount comes out of a thin margin, so volume can rise while profit falls."
      marks: 2
    - text: "Repeated offers teach buyers to wait and lower the perceived worth, eroding brand equity."
      marks: 2
    - text: "Tastings, reviews or social media can encourage trial without lowering the price."
      marks: 1
    - text: "A verdict that promotions should be occasional and judged by profit and later full-price sales."
      marks: 2
  modelAnswer: >-
    Mid-priced wine has many substitutes, so a discount lifts sales sharply and persuades new customers to try it. It
    can also clear an old vintage and release cash. But duty, packaging and freight do not fall with the price, so the
    cut comes out of a thin margin, and the brand can sell more while earning less. The greater danger is slower. If
    offers are frequent, shoppers learn to wait for them and come to regard the lower price as the true one, which
    erodes brand equity. Many simply move to whichever rival is discounted next. Tastings, good reviews and social
    media win trial more slowly but leave the price intact. Promotions are therefore useful for a launch or a
    clearance, and harmful as a habit. The test is whether profit and full-price sales are higher once the offer has
    ended.
- id: wine-business-w06
  level: DIP
  prompt: "Explain how a large producer should plan the launch of a new wine for low-involvement buyers."
  points:
    - text: "Research and segmentation identify the target group and its occasions, so that the wine can be positioned against rivals."
      marks: 2
    - text: "Product: a consistent, easy style with a clear brand and grape name gives the reassurance that these buyers seek."
      marks: 2
    - text: "Price: it must match competitors because demand is elastic, while a very low launch price would be hard to raise."
      marks: 2
    - text: "Place: supermarkets reach these buyers in volume, although their power squeezes margins."
      marks: 2
    - text: "Promotion: sampling and simple advertising prompt trial better than technical detail."
      marks: 1
    - text: "Repeat sales and profit are tracked to show whether the mix is working."
      marks: 1
  modelAnswer: >-
    The producer should first use sales data and surveys to define the target group and when it drinks wine, and so
    find a position that rivals have left open. Low-involvement buyers want a dependable choice, so the product should
    be fruity, soft and the same every year, with a memorable brand and a familiar grape on the label. They switch
    readily, so the price must sit with its competitors. A very low launch price would win share but be hard to raise.
    These buyers shop in supermarkets, so a listing is essential, and costs must be low enough to survive the
    retailer's demands. Promotion should rely on sampling and simple advertising built on an occasion, since technical
    detail will not interest them. Finally, repeat purchases and profit should be tracked, because first sales may
    show only the effect of the launch offer.
