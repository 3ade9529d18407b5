- id: rhone-w01
  level: L2
  prompt: "Compare red Hermitage with red Châteauneuf-du-Pape, giving reasons for the differences."
  points:
    - text: "Hermitage has a moderate continental climate, so it keeps fresher acidity and has less alcohol."
      marks: 2
    - text: "It is made from Syrah, which gives deep colour, firm tannin, blackberry and black pepper."
      marks: 2
    - text: "Its steep, sunny slopes allow Syrah to ripen fully."
      marks: 1
    - text: "Châteauneuf-du-Pape has a warm Mediterranean climate, so very ripe grapes give full body and high alcohol."
      marks: 2
    - text: "It is led by Grenache, which gives ripe red fruit and spice, with lower acidity."
      marks: 2
    - text: "Syrah and Mourvèdre are blended in to supply the colour and tannin that Grenache lacks."
      marks: 1
  modelAnswer: >-
    Hermitage is in the northern Rhône, where a moderate continental climate gives fresher acidity and less alcohol. It is made from Syrah, which ripens fully on the steep, sunny hill and gives deep colour, firm tannin, blackberry and black pepper. Châteauneuf-du-Pape is in the south, where a warm Mediterranean climate produces very ripe grapes, so it is full-bodied and high in alcohol. Its main grape, Grenache, gives ripe red fruit, spice and lower acidity. Grenache has thin skins, so Syrah and Mourvèdre are usually added for colour and tannin.
- id: rhone-w02
  level: L3
  prompt: "Explain why Côte-Rôtie is generally more concentrated and more expensive than Crozes-Hermitage."
  points:
    - text: "Côte-Rôtie's steep, sheltered slopes catch more sun, so Syrah ripens fully at its northern limit."
      marks: 2
    - text: "Poor, free-draining soil keeps yields low, which concentrates flavour."
      marks: 2
    - text: "Terraces and staked vines must be maintained and picked by hand, which raises costs."
      marks: 2
    - text: "Much of Crozes-Hermitage is a plain with deeper soil, where higher yields and machines give lighter, cheaper wine."
      marks: 2
    - text: "Long maceration and oak maturation add structure and complexity to Côte-Rôtie, at further cost."
      marks: 1
    - text: "Côte-Rôtie is far smaller and in strong demand, so scarcity lifts its price."
      marks: 1
  modelAnswer: >-
    Côte-Rôtie's steep slopes face the sun and are sheltered from the mistral, so Syrah ripens fully at its northern limit. The poor soil drains quickly and keeps yields low, concentrating flavour. The terraces need constant repair, and the staked vines must be tended and picked by hand, which is costly. A long maceration and up to two years in oak add structure, complexity and more expense. Much of Crozes-Hermitage is a plain with deeper soil, where higher yields and machine harvesting give lighter wine at a lower cost. It is also the largest northern appellation, whereas Côte-Rôtie is small and much sought after, so scarcity widens the gap in price.
- id: rhone-w03
  level: L3
  prompt: "Explain how producers of red wine in the southern Rhône adapt their vineyards and cellars to the climate and to Grenache."
  points:
    - text: "Hot, dry summers favour Grenache, because it ripens late and tolerates drought."
      marks: 2
    - text: "The mistral can break shoots, so Grenache is kept as a low bush and windbreaks are planted."
      marks: 2
    - text: "Syrah is put on cooler sites, because it turns jammy in the hottest."
      marks: 1
    - text: "Mourvèdre is put on the warmest sites, because it ripens very late."
      marks: 1
    - text: "Grenache gives alcohol and red fruit but little colour, so Syrah and Mourvèdre are blended in for colour and tannin."
      marks: 2
    - text: "Grenache oxidises readily, so it is matured in concrete or large old casks to keep its fruit and colour."
      marks: 2
  modelAnswer: >-
    Summers are hot and dry, so growers rely on Grenache, which needs a long season and tolerates drought. The mistral can break shoots, so they keep it as a low bush and plant trees as windbreaks. Syrah turns jammy in great heat and is given cooler or higher ground, while Mourvèdre, which ripens very late, takes the warmest sites. Grenache supplies high alcohol and ripe red fruit, but its thin skins give little colour, so the other two are blended in for colour and tannin. It also oxidises readily. Producers therefore mature it in concrete or large old casks, which admit little air and preserve its fruit and colour.
- id: rhone-w04
  level: DIP
  prompt: "Discuss the challenges facing red wine producers in the southern Rhône, and evaluate their possible responses."
  points:
    - text: "Hotter summers make Grenache gather sugar before its tannins ripen, giving very high alcohol."
      marks: 2
    - text: "Earlier picking lowers alcohol, but risks green tannin."
      marks: 1
    - text: "More shade, cooler sites and lower-sugar varieties restore balance, though replanting is slow and costly."
      marks: 2
    - text: "Falling demand for inexpensive red lowers bulk prices, which hurts co-operative growers most."
      marks: 2
    - text: "Moving into white wine or up the appellation ladder can raise income, but needs investment."
      marks: 1
    - text: "A supported conclusion distinguishes crus, whose prices can fund adaptation, from basic Côtes du Rhône, where they may not."
      marks: 2
  modelAnswer: >-
    The first challenge is heat. Grenache gathers sugar faster than its tannins ripen, so wines often pass 15% alcohol just as many drinkers want less. Picking earlier costs nothing but risks green tannin. Shading the fruit helps at once; planting cooler sites, or more Mourvèdre, Cinsault and Counoise, helps more, but takes years and capital. The second challenge is falling demand for inexpensive red, which depresses bulk prices and hurts co-operative growers most. They can plant white grapes, or cut yields to qualify for a higher appellation where their land allows, but both need investment before they bring a return. The outlook therefore divides. Crus such as Châteauneuf-du-Pape and Gigondas earn enough to adapt and have a choice of grapes and sites. Basic Côtes du Rhône faces both problems with the least money, and its area is likely to shrink.
