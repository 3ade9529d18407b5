- id: south-africa-w01
  level: L2
  prompt: "Describe the main styles of South African Chenin Blanc and Pinotage, and explain what causes the differences within each."
  points:
    - text: "Chenin Blanc keeps its acidity in the Cape's warmth, so it is fresh as well as ripe, with peach and tropical fruit."
      marks: 2
    - text: "Inexpensive Chenin Blanc is made without oak, so it is simple and fruity."
      marks: 1
    - text: "Old vines give small crops, and with barrel fermentation make fuller, concentrated, toasty Chenin Blanc."
      marks: 2
    - text: "Pinotage ranges from light and red-fruited to full and spicy, the latter from old vines."
      marks: 2
    - text: "Heavily toasted oak gives some Pinotage coffee and chocolate flavours."
      marks: 2
    - text: "Blending Pinotage with grapes such as Cabernet Sauvignon makes a Cape Blend."
      marks: 1
  modelAnswer: >-
    Chenin Blanc keeps its acidity in the Cape's warm climate, so its wines are fresh as well as ripe, with peach and
    tropical fruit. Inexpensive versions see no oak and are simple and fruity. Old vines give small crops of
    concentrated grapes, which are often fermented in barrel for a fuller, more complex wine with toasty notes.
    Pinotage may be light, with red berry fruit, but old vines make it full-bodied and spicy. Some producers use
    heavily toasted oak, which gives strong coffee and chocolate flavours. Others combine it with grapes such as
    Cabernet Sauvignon and Merlot to make a Cape Blend.
- id: south-africa-w02
  level: L3
  prompt: "Explain how natural factors allow the Western Cape to make fresh wines despite its warm latitude. Give examples."
  points:
    - text: "The cold Benguela Current chills coastal air, so sites such as Darling keep acidity in Sauvignon Blanc."
      marks: 2
    - text: "The Cape Doctor carries cool air over vineyards such as Constantia, slowing ripening."
      marks: 2
    - text: "Altitude and cloud lower temperatures in Elgin, giving high-acid whites."
      marks: 2
    - text: "South-facing slopes and mountain shade reduce sunlight, so white grapes stay fresh even in Stellenbosch."
      marks: 2
    - text: "Ocean breezes on the south coast let Hemel-en-Aarde make fresh Pinot Noir and Chardonnay."
      marks: 2
  modelAnswer: >-
    The cold Benguela Current flows up the west coast and chills the air, so nearby areas such as Darling keep high
    acidity in Sauvignon Blanc. In summer the south-easterly Cape Doctor carries cool sea air over the land, slowing
    ripening in exposed places such as Constantia and preserving aroma. Altitude helps in Elgin, an upland basin where
    height and frequent cloud keep days mild and the whites crisp. The mountains also offer shade and south-facing
    slopes, which get less sun, so even warm Stellenbosch has sites for fresh Chardonnay. On the south coast, ocean
    breezes blow into Hemel-en-Aarde, where Pinot Noir and Chardonnay ripen slowly and keep their acidity.
- id: south-africa-w03
  level: L3
  prompt: "Compare the production of Chenin Blanc in Swartland and in Worcester, and explain the effect on style and price."
  points:
    - text: "Both are hot and dry, so Chenin Blanc's natural acidity is needed for balance."
      marks: 1
    - text: "Swartland's old, dry-farmed bush vines give low yields and so concentrated flavour."
      marks: 2
    - text: "Early picking and old oak there give freshness and texture without masking the fruit."
      marks: 2
    - text: "Small crops raise the cost of each bottle, so prices are high."
      marks: 1
    - text: "Worcester's fertile soil and river irrigation give very large crops with light, simple flavours."
      marks: 2
    - text: "Large volumes, made without oak and sold young, keep its costs low and suit brands."
      marks: 2
  modelAnswer: >-
    Both districts are hot and dry, and both rely on Chenin Blanc's ability to keep acidity for balance. In Swartland
    many vines are old, unirrigated bushes. They yield little, so the flavours are concentrated. Good producers pick
    early to keep freshness and use old oak, which adds texture without hiding the fruit. Small crops make each bottle
    costly, and the wines sell at premium prices. Worcester has fertile soils and irrigation from the Breede River, so
    crops are very large and the flavours light and simple. The wine is made in large volumes without oak and sold
    young, which keeps costs low and suits inexpensive brands.
- id: south-africa-w04
  level: DIP
  prompt: "Examine why many South African growers struggle to make a profit, and evaluate the responses."
  points:
    - text: "The KWV system rewarded quantity, leaving an industry geared to cheap wine."
      marks: 2
    - text: "Heavy reliance on low-priced bulk exports leaves too little income for replanting."
      marks: 2
    - text: "Drought, power cuts, port delays or leafroll raise costs or cut yields."
      marks: 1
    - text: "Old-vine certification and distinctive regions raise prices, but apply to a small share of the crop."
      marks: 2
    - text: "Ethical and environmental certification secures listings, though it adds cost."
      marks: 1
    - text: "Switching to fruit improves farm income but shrinks the vineyard."
      marks: 1
    - text: "Reaches a supported judgement on which response matters most."
      marks: 1
  modelAnswer: >-
    For decades the KWV guaranteed prices and absorbed surpluses, which rewarded quantity and left the industry geared
    to cheap wine. When exports reopened, much of it went abroad in bulk, and more than half still does. Bulk prices
    leave growers too little to replant, while drought, unreliable power and port delays add to their costs. The Old
    Vine Project and the reputations of Swartland and Hemel-en-Aarde have raised prices, but for a small share of the
    crop. Ethical and environmental certification keeps wines on European shelves, though it costs money and seldom
    earns a premium. Many growers have turned to fruit, which helps the farm but shrinks the vineyard. Only higher
    prices solve the problem, so the most valuable response is to extend the reputation of the top wines to mid-priced
    bottles, especially Chenin Blanc, that can use grapes in quantity.
