- id: south-africa-c01
  level: L2
  front: "Which province produces nearly all South African wine?"
  back: "The Western Cape"
- id: south-africa-c02
  level: L2
  front: "What type of climate does the Western Cape have?"
  back: "Mediterranean"
- id: south-africa-c03
  level: L2
  front: "Which cold current flows up South Africa's west coast?"
  back: "The Benguela Current"
- id: south-africa-c04
  level: L2
  front: "What is the Cape Doctor?"
  back: "A strong south-easterly summer wind"
- id: south-africa-c05
  level: L2
  front: "Why do South Africa's coastal wines have higher acidity than its inland ones?"
  back: "Cold sea air cools the vineyards."
- id: south-africa-c06
  level: L2
  front: "Which is South Africa's most planted grape?"
  back: "Chenin Blanc"
- id: south-africa-c07
  level: L2
  front: "Why does Chenin Blanc suit the warm parts of the Cape?"
  back: "It keeps its acidity in warm weather."
- id: south-africa-c08
  level: L2
  front: "How do old vines improve South African Chenin Blanc?"
  back: "They give small crops of concentrated grapes."
- id: south-africa-c09
  level: L2
  front: "How do the Cape's mountains help to cool its vineyards?"
  back: "They provide altitude and shade."
- id: south-africa-c10
  level: L2
  front: "How do Cape winemakers give Pinotage a coffee flavour?"
  back: "With heavily toasted oak"
- id: south-africa-c11
  level: L2
  front: "Which grape defines a red Cape Blend?"
  back: "Pinotage"
- id: south-africa-c12
  level: L2
  front: "Which South African area is best known for Cabernet Sauvignon?"
  back: "Stellenbosch"
- id: south-africa-c13
  level: L2
  front: "Which grape is Constantia best known for today?"
  back: "Sauvignon Blanc"
- id: south-africa-c14
  level: L2
  front: "Which black grape is the speciality of Walker Bay?"
  back: "Pinot Noir"
- id: south-africa-c15
  level: L2
  front: "Why is Elgin cool, apart from its nearness to the sea?"
  back: "It lies at altitude."
- id: south-africa-c16
  level: L2
  front: "Why do large South African brands label their wine Western Cape?"
  back: "It lets them blend widely for consistency and low cost."
- id: south-africa-c17
  level: L2
  front: "Which grape is Cabernet Sauvignon's usual partner in Stellenbosch's Bordeaux-style blends?"
  back: "Merlot"
- id: south-africa-c18
  level: L3
  front: "What does WO stand for on a South African label?"
  back: "Wine of Origin"
- id: south-africa-c19
  level: L3
  front: "What share of a South African wine must come from the origin named?"
  back: "All of it"
- id: south-africa-c20
  level: L3
  front: "What share of a South African varietal wine must be the named grape?"
  back: "At least 85%"
- id: south-africa-c21
  level: L3
  front: "Which is smaller in South Africa, a district or a ward?"
  back: "A ward"
- id: south-africa-c22
  level: L3
  front: "What does \"estate wine\" mean in South Africa?"
  back: "Grown, made and bottled on one farm, or on adjoining farms worked as one"
- id: south-africa-c23
  level: L3
  front: "What does South Africa's Integrated Production of Wine scheme certify?"
  back: "Environmental practice in vineyard and cellar"
- id: south-africa-c24
  level: L3
  front: "Which bay sends cooling breezes into Stellenbosch?"
  back: "False Bay"
- id: south-africa-c25
  level: L3
  front: "Why do Stellenbosch growers put Sauvignon Blanc on south-facing slopes?"
  back: "They face away from the sun and are cooler."
- id: south-africa-c26
  level: L3
  front: "Why are Paarl's reds generally riper than those of Stellenbosch?"
  back: "Paarl is further from the sea, so days are hotter."
- id: south-africa-c27
  level: L3
  front: "How does the Cape Doctor reduce fungal disease?"
  back: "It dries the vines."
- id: south-africa-c28
  level: L3
  front: "What harm can the Cape Doctor do?"
  back: "It can damage shoots and flowers."
- id: south-africa-c29
  level: L3
  front: "Which wine made Constantia famous in the eighteenth century?"
  back: "A sweet, unfortified Muscat"
- id: south-africa-c30
  level: L3
  front: "Which two grapes built Swartland's modern reputation?"
  back: "Chenin Blanc and Syrah"
- id: south-africa-c31
  level: L3
  front: "Why are Swartland's dry-farmed vines widely spaced?"
  back: "So that each has enough soil water"
- id: south-africa-c32
  level: L3
  front: "Why do leading Swartland producers pick early?"
  back: "To keep acidity in a hot climate"
- id: south-africa-c33
  level: L3
  front: "Why can Darling and Durbanville grow fresh Sauvignon Blanc?"
  back: "They lie near the cold Atlantic."
- id: south-africa-c34
  level: L3
  front: "Why is the Breede River Valley hot and dry?"
  back: "Mountains cut it off from the sea."
- id: south-africa-c35
  level: L3
  front: "Which two white grapes does Worcester grow in quantity for brands and brandy?"
  back: "Chenin Blanc and Colombard"
- id: south-africa-c36
  level: L3
  front: "Which inland Cape district is known for Chardonnay grown on limestone?"
  back: "Robertson"
- id: south-africa-c37
  level: L3
  front: "In which district are the Hemel-en-Aarde wards?"
  back: "Walker Bay"
- id: south-africa-c38
  level: L3
  front: "Which is the coolest of South Africa's wine regions?"
  back: "The Cape South Coast"
- id: south-africa-c39
  level: L3
  front: "Which windy ward near Cape Agulhas makes pungent Sauvignon Blanc?"
  back: "Elim"
- id: south-africa-c40
  level: L3
  front: "How does Syrah from Elgin differ from Syrah from Paarl?"
  back: "It is more peppery and lighter in body."
- id: south-africa-c41
  level: L3
  front: "Why do Cape growers commonly add lime before planting?"
  back: "Their very old soils are often acidic."
- id: south-africa-c42
  level: L3
  front: "How has leafroll virus affected South African reds?"
  back: "It hinders ripening, giving less colour and greener tannins."
- id: south-africa-c43
  level: L3
  front: "What is the traditional Cape name for Chenin Blanc?"
  back: "Steen"
- id: south-africa-c44
  level: L3
  front: "Why was Chenin Blanc first planted so widely in South Africa?"
  back: "Its large, high-acid crops suited distillation."
- id: south-africa-c45
  level: L3
  front: "Which WO region contains Stellenbosch, Paarl and Swartland?"
  back: "The Coastal Region"
- id: south-africa-c46
  level: L3
  front: "Which rock has weathered to form Stellenbosch's hillside soils?"
  back: "Granite"
- id: south-africa-c47
  level: L3
  front: "What does the numbered seal on a South African bottle show?"
  back: "That the wine passed Wine of Origin certification"
- id: south-africa-c48
  level: L3
  front: "Which two grapes often partner Syrah in Swartland blends?"
  back: "Cinsault and Grenache"
- id: south-africa-c49
  level: L3
  front: "Which cool Cape district is an upland basin long planted with apples?"
  back: "Elgin"
- id: south-africa-c50
  level: DIP
  front: "How did KWV quotas hold back South African fine wine?"
  back: "They hindered planting in new, cooler areas."
- id: south-africa-c51
  level: DIP
  front: "At what age can a South African vineyard be certified by the Old Vine Project?"
  back: "35 years"
- id: south-africa-c52
  level: DIP
  front: "Why has South Africa's vineyard area been shrinking?"
  back: "Grape prices are too low to pay for replanting."
- id: south-africa-c53
  level: DIP
  front: "What does WIETA audit in the South African wine industry?"
  back: "Ethical labour standards"
