- id: usa-canada-c01
  level: L2
  front: "Which state makes most of the wine of the USA?"
  back: "California"
- id: usa-canada-c02
  level: L2
  front: "How does Pacific fog affect grapes in coastal California?"
  back: "It slows ripening and preserves acidity."
- id: usa-canada-c03
  level: L2
  front: "For which black grape is Napa Valley most famous?"
  back: "Cabernet Sauvignon"
- id: usa-canada-c04
  level: L2
  front: "In which valley are Oakville and Rutherford?"
  back: "Napa Valley"
- id: usa-canada-c05
  level: L2
  front: "Why does Los Carneros suit Pinot Noir?"
  back: "Fog from the bay keeps it cool."
- id: usa-canada-c06
  level: L2
  front: "In which Californian county is Russian River Valley?"
  back: "Sonoma County"
- id: usa-canada-c07
  level: L2
  front: "Why can Santa Barbara County grow Pinot Noir so far south?"
  back: "Its valleys open to the cold Pacific."
- id: usa-canada-c08
  level: L2
  front: "How does classic Californian Chardonnay get its buttery flavour?"
  back: "From malolactic conversion"
- id: usa-canada-c09
  level: L2
  front: "Which Californian area spans the southern ends of both Napa and Sonoma?"
  back: "Los Carneros"
- id: usa-canada-c10
  level: L2
  front: "Why is wine from California's Central Valley inexpensive?"
  back: "Heat and irrigation give very large crops."
- id: usa-canada-c11
  level: L2
  front: "What style of wine is White Zinfandel?"
  back: "A medium-sweet, low-alcohol rosé"
- id: usa-canada-c12
  level: L2
  front: "For which black grape is the Willamette Valley known?"
  back: "Pinot Noir"
- id: usa-canada-c13
  level: L2
  front: "Which is Oregon's main white grape?"
  back: "Pinot Gris"
- id: usa-canada-c14
  level: L2
  front: "Which state grows Cabernet Sauvignon and Riesling in dry country behind the Cascades?"
  back: "Washington"
- id: usa-canada-c15
  level: L2
  front: "For which sweet wine is Canada best known?"
  back: "Icewine"
- id: usa-canada-c16
  level: L2
  front: "Which two grapes are the usual choices for Canadian Icewine?"
  back: "Riesling and Vidal"
- id: usa-canada-c17
  level: L2
  front: "How does Napa Cabernet Sauvignon gain its vanilla and spice?"
  back: "From maturation in new oak"
- id: usa-canada-c18
  level: L3
  front: "What does an American Viticultural Area regulate?"
  back: "Origin only"
- id: usa-canada-c19
  level: L3
  front: "Under US federal rules, what share of the grapes must come from an AVA named on a label?"
  back: "At least 85%"
- id: usa-canada-c20
  level: L3
  front: "Under US federal rules, what share of a varietal wine must be the named grape?"
  back: "At least 75%"
- id: usa-canada-c21
  level: L3
  front: "What share of an Oregon Pinot Noir must be that grape?"
  back: "At least 90%"
- id: usa-canada-c22
  level: L3
  front: "How does heat in California's interior help to cool its coastal valleys?"
  back: "Hot air rises and draws in ocean air through gaps in the hills."
- id: usa-canada-c23
  level: L3
  front: "Why can Californian growers leave fruit hanging late into the season?"
  back: "Autumns are dry."
- id: usa-canada-c24
  level: L3
  front: "Which mountains form the western side of Napa Valley?"
  back: "The Mayacamas Mountains"
- id: usa-canada-c25
  level: L3
  front: "Why is St Helena warmer than Yountville?"
  back: "It is further from the cool air of San Pablo Bay."
- id: usa-canada-c26
  level: L3
  front: "Through which gap does Pacific air reach Calistoga?"
  back: "The Chalk Hill Gap"
- id: usa-canada-c27
  level: L3
  front: "Why does Howell Mountain get more morning sun than Napa's valley floor?"
  back: "It lies above the fog."
- id: usa-canada-c28
  level: L3
  front: "Through which gap does fog reach Russian River Valley?"
  back: "The Petaluma Gap"
- id: usa-canada-c29
  level: L3
  front: "Which Sonoma AVA is best known for old-vine Zinfandel?"
  back: "Dry Creek Valley"
- id: usa-canada-c30
  level: L3
  front: "Which warm Sonoma AVA is known for supple Cabernet Sauvignon?"
  back: "Alexander Valley"
- id: usa-canada-c31
  level: L3
  front: "Which cool Mendocino AVA grows Pinot Noir and aromatic whites?"
  back: "Anderson Valley"
- id: usa-canada-c32
  level: L3
  front: "Why does Monterey Chardonnay keep marked acidity?"
  back: "Cold winds blow from the bay down the Salinas Valley."
- id: usa-canada-c33
  level: L3
  front: "Why is much of Paso Robles warm enough for Cabernet Sauvignon?"
  back: "The Santa Lucia range screens it from the sea."
- id: usa-canada-c34
  level: L3
  front: "In which county are Santa Maria Valley and Sta. Rita Hills?"
  back: "Santa Barbara County"
- id: usa-canada-c35
  level: L3
  front: "Why is Lodi less hot than most of California's Central Valley?"
  back: "Breezes reach it through the river delta."
- id: usa-canada-c36
  level: L3
  front: "Which Willamette Valley district is known for red volcanic soils?"
  back: "The Dundee Hills"
- id: usa-canada-c37
  level: L3
  front: "Why must Columbia Valley vineyards be irrigated?"
  back: "They lie in the rain shadow of the Cascades."
- id: usa-canada-c38
  level: L3
  front: "What is the main weather hazard in Washington's vineyards?"
  back: "A winter freeze that kills vines"
- id: usa-canada-c39
  level: L3
  front: "Which is the leading fine-wine grape of the Finger Lakes?"
  back: "Riesling"
- id: usa-canada-c40
  level: L3
  front: "How does Lake Ontario reduce spring frost damage in Niagara?"
  back: "Its cold water delays budburst."
- id: usa-canada-c41
  level: L3
  front: "In which Canadian province is the Okanagan Valley?"
  back: "British Columbia"
- id: usa-canada-c42
  level: L3
  front: "At what temperature may grapes be picked for Canadian Icewine?"
  back: "−8°C or colder"
- id: usa-canada-c43
  level: L3
  front: "Why does Vidal stay sound on the vine until the Icewine harvest?"
  back: "It has thick skins."
- id: usa-canada-c44
  level: L3
  front: "Which letters certify origin and standards on wine from Ontario and British Columbia?"
  back: "VQA (Vintners Quality Alliance)"
- id: usa-canada-c45
  level: L3
  front: "Yakima Valley lies within which larger AVA?"
  back: "Columbia Valley"
- id: usa-canada-c46
  level: L3
  front: "Why do Napa's west-facing slopes give riper wines than its east-facing ones?"
  back: "They take the hot afternoon sun."
- id: usa-canada-c47
  level: L3
  front: "What share of an American single-vineyard wine must come from that vineyard?"
  back: "At least 95%"
- id: usa-canada-c48
  level: L3
  front: "What kind of American wine is sold as Meritage?"
  back: "A Bordeaux-style blend"
- id: usa-canada-c49
  level: L3
  front: "Why can Long Island ripen Merlot?"
  back: "The surrounding sea gives it a long, mild season."
- id: usa-canada-c50
  level: DIP
  front: "Why do the rules for selling wine differ across the USA?"
  back: "Each state gained control of alcohol sales when Prohibition ended."
- id: usa-canada-c51
  level: DIP
  front: "Why have mergers among US distributors hurt small wineries?"
  back: "The few large firms that remain favour big brands."
- id: usa-canada-c52
  level: DIP
  front: "Who controls most wine distribution in Canada?"
  back: "Provincial liquor boards"
- id: usa-canada-c53
  level: DIP
  front: "Why is tasting grapes an unreliable test for smoke taint?"
  back: "The compounds are bound to sugars and have no smell until released."
