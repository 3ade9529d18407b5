- id: rhone-c01
  level: L2
  front: "Which grape makes red Hermitage?"
  back: "Syrah"
- id: rhone-c02
  level: L2
  front: "Which grape makes Condrieu?"
  back: "Viognier"
- id: rhone-c03
  level: L2
  front: "Which grape leads most red Châteauneuf-du-Pape?"
  back: "Grenache"
- id: rhone-c04
  level: L2
  front: "What is the climate of the northern Rhône?"
  back: "Moderate continental"
- id: rhone-c05
  level: L2
  front: "What type of climate do southern Rhône vineyards have?"
  back: "Warm Mediterranean"
- id: rhone-c06
  level: L2
  front: "Why is northern Rhône Syrah planted on steep slopes?"
  back: "It is near its ripening limit and needs the extra sun."
- id: rhone-c07
  level: L2
  front: "Which white grape may go into red Côte-Rôtie?"
  back: "Viognier"
- id: rhone-c08
  level: L2
  front: "Why is Crozes-Hermitage cheaper than Hermitage?"
  back: "It is larger and flatter, so its wine is more plentiful and easier to grow."
- id: rhone-c09
  level: L2
  front: "How do steep slopes raise the price of Côte-Rôtie?"
  back: "They must be worked by hand."
- id: rhone-c10
  level: L2
  front: "Which spice is typical of northern Rhône reds?"
  back: "Black pepper"
- id: rhone-c11
  level: L2
  front: "Why does Grenache suit the southern Rhône?"
  back: "It needs heat to ripen and tolerates drought."
- id: rhone-c12
  level: L2
  front: "Why do southern Rhône producers add Syrah to Grenache?"
  back: "For colour and tannin"
- id: rhone-c13
  level: L2
  front: "Why is Côtes du Rhône plentiful and affordable?"
  back: "It comes from wide, flat land that machines can work, in reliably dry weather."
- id: rhone-c14
  level: L2
  front: "Which appellation ranks between Côtes du Rhône and the crus?"
  back: "Côtes du Rhône Villages"
- id: rhone-c15
  level: L2
  front: "Describe a typical basic red Côtes du Rhône."
  back: "Simple and fruity, for early drinking"
- id: rhone-c16
  level: L2
  front: "Which is the most famous cru of the southern Rhône?"
  back: "Châteauneuf-du-Pape"
- id: rhone-c17
  level: L2
  front: "Which part of the Rhône makes most of its wine?"
  back: "The south"
- id: rhone-c18
  level: L3
  front: "What is the mistral?"
  back: "A cold, dry north wind that blows down the Rhône valley"
- id: rhone-c19
  level: L3
  front: "How does the mistral benefit Rhône growers?"
  back: "It dries the vines and keeps fungal disease low."
- id: rhone-c20
  level: L3
  front: "Why are side valleys valuable in the northern Rhône?"
  back: "They give south-facing slopes, sunny and sheltered from the north wind."
- id: rhone-c21
  level: L3
  front: "Why are many northern Rhône vineyards terraced?"
  back: "To stop the loose soil washing down the steep slopes"
- id: rhone-c22
  level: L3
  front: "Why are Côte-Rôtie's vines tied to individual stakes?"
  back: "They need support against wind where there is no room for wires."
- id: rhone-c23
  level: L3
  front: "Which rock underlies most of the northern Rhône's slopes?"
  back: "Granite"
- id: rhone-c24
  level: L3
  front: "Which is the northernmost Rhône cru?"
  back: "Côte-Rôtie"
- id: rhone-c25
  level: L3
  front: "What is the legal maximum of Viognier in Côte-Rôtie?"
  back: "20%"
- id: rhone-c26
  level: L3
  front: "Which single-estate appellation lies within Condrieu?"
  back: "Château-Grillet"
- id: rhone-c27
  level: L3
  front: "Why does Saint-Joseph vary so much in quality?"
  back: "It is very long, and includes plateau and flat land as well as terraces."
- id: rhone-c28
  level: L3
  front: "Which way does the hill of Hermitage face?"
  back: "South"
- id: rhone-c29
  level: L3
  front: "Which is the largest appellation of the northern Rhône?"
  back: "Crozes-Hermitage"
- id: rhone-c30
  level: L3
  front: "Which northern Rhône cru must be 100% Syrah?"
  back: "Cornas"
- id: rhone-c31
  level: L3
  front: "Which grapes make white Hermitage?"
  back: "Marsanne and Roussanne"
- id: rhone-c32
  level: L3
  front: "Why do many northern Rhône producers prefer older or larger barrels?"
  back: "So that vanilla does not cover Syrah's pepper and floral notes"
- id: rhone-c33
  level: L3
  front: "Why is southern Rhône Grenache grown as a low bush?"
  back: "To keep it out of the worst of the wind"
- id: rhone-c34
  level: L3
  front: "Why is Syrah tied to wires in the southern Rhône?"
  back: "Its long, fragile shoots would break in the mistral."
- id: rhone-c35
  level: L3
  front: "Why is Mourvèdre given the warmest sites of the southern Rhône?"
  back: "It ripens very late."
- id: rhone-c36
  level: L3
  front: "What does Cinsault bring to a southern Rhône blend?"
  back: "Fresh red fruit with little tannin"
- id: rhone-c37
  level: L3
  front: "Why are concrete vats common in Châteauneuf-du-Pape?"
  back: "They admit little air, and Grenache oxidises readily."
- id: rhone-c38
  level: L3
  front: "What are galets?"
  back: "The large, round stones of Châteauneuf-du-Pape's vineyards"
- id: rhone-c39
  level: L3
  front: "How does clay beneath the stones help vines in Châteauneuf-du-Pape?"
  back: "It stores water for the dry summer."
- id: rhone-c40
  level: L3
  front: "Which soil gives the lightest, most fragrant Châteauneuf-du-Pape?"
  back: "Sand"
- id: rhone-c41
  level: L3
  front: "Which Rhône cru makes only rosé?"
  back: "Tavel"
- id: rhone-c42
  level: L3
  front: "Why can Gigondas taste fresher than Châteauneuf-du-Pape?"
  back: "Altitude and morning shade slow its ripening."
- id: rhone-c43
  level: L3
  front: "Which west-bank neighbour of Tavel makes red, rosé and white?"
  back: "Lirac"
- id: rhone-c44
  level: L3
  front: "Describe the structure of a typical southern Rhône white."
  back: "Full body, high alcohol and modest acidity"
- id: rhone-c45
  level: L3
  front: "In which appellation are the Côte Brune and Côte Blonde?"
  back: "Côte-Rôtie"
- id: rhone-c46
  level: L3
  front: "Which northern Rhône cru makes only white wine from Marsanne and Roussanne?"
  back: "Saint-Péray"
- id: rhone-c47
  level: L3
  front: "Why is inexpensive Côtes du Rhône given a short maceration?"
  back: "To keep it fruity, with soft tannin"
- id: rhone-c48
  level: L3
  front: "What number of grape varieties does Châteauneuf-du-Pape traditionally list?"
  back: "Thirteen"
- id: rhone-c49
  level: DIP
  front: "Why were many northern Rhône terraces abandoned by the 1960s?"
  back: "Wine prices did not cover hand labour, and factories paid better."
- id: rhone-c50
  level: DIP
  front: "Why do northern Rhône merchant houses also sell Côtes du Rhône?"
  back: "It gives them the volume that their tiny crus cannot."
- id: rhone-c51
  level: DIP
  front: "Why is earlier picking a poor cure for high alcohol in southern Rhône reds?"
  back: "Grenache's tannins ripen later than its sugar, so they would be green."
- id: rhone-c52
  level: DIP
  front: "Why is Counoise attracting interest in Châteauneuf-du-Pape?"
  back: "It ripens with less sugar than Grenache, lowering a blend's alcohol."
