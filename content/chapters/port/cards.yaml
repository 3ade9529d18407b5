- id: port-c01
  level: L2
  front: "In which valley are the grapes for Port grown?"
  back: "The Douro"
- id: port-c02
  level: L2
  front: "When is spirit added in making Port?"
  back: "During fermentation"
- id: port-c03
  level: L2
  front: "Where does the sugar in Port come from?"
  back: "The grapes: it is left unfermented."
- id: port-c04
  level: L2
  front: "About how strong is Port?"
  back: "20% alcohol"
- id: port-c05
  level: L2
  front: "Which is the best-known grape in Port blends?"
  back: "Touriga Nacional"
- id: port-c06
  level: L2
  front: "Why must colour be extracted quickly for Port?"
  back: "Fermentation lasts only a day or two."
- id: port-c07
  level: L2
  front: "How were colour and tannin traditionally extracted for Port?"
  back: "By treading the grapes by foot"
- id: port-c08
  level: L2
  front: "Why does Ruby Port keep its deep colour and fresh fruit?"
  back: "It is aged briefly in large vessels, away from air."
- id: port-c09
  level: L2
  front: "What sets Reserve Ruby apart from Ruby Port?"
  back: "Better wines with more intense flavour"
- id: port-c10
  level: L2
  front: "What does LBV stand for?"
  back: "Late Bottled Vintage"
- id: port-c11
  level: L2
  front: "For how long is LBV Port kept before bottling?"
  back: "Four to six years"
- id: port-c12
  level: L2
  front: "Why is Vintage Port not made every year?"
  back: "It needs an outstanding harvest."
- id: port-c13
  level: L2
  front: "Where does Vintage Port do most of its ageing?"
  back: "In the bottle"
- id: port-c14
  level: L2
  front: "Why must Vintage Port be decanted?"
  back: "It is unfiltered and throws a thick sediment."
- id: port-c15
  level: L2
  front: "How does an aged Tawny Port become brown?"
  back: "By slow oxidation in small casks"
- id: port-c16
  level: L2
  front: "Which flavours are typical of a 20-year-old Tawny Port?"
  back: "Walnut, caramel and dried fruit"
- id: port-c17
  level: L2
  front: "Why does an aged Tawny Port need no decanting?"
  back: "It has left its sediment in the cask."
- id: port-c18
  level: L3
  front: "Which Douro sub-region is the coolest and wettest?"
  back: "The Baixo Corgo"
- id: port-c19
  level: L3
  front: "Which Douro sub-region has most of the famous Port estates?"
  back: "The Cima Corgo"
- id: port-c20
  level: L3
  front: "Which Douro sub-region is the hottest and driest?"
  back: "The Douro Superior"
- id: port-c21
  level: L3
  front: "How does schist help Port vines through the summer?"
  back: "It splits vertically, so roots can reach deep water."
- id: port-c22
  level: L3
  front: "What are socalcos?"
  back: "Narrow Douro terraces held up by stone walls"
- id: port-c23
  level: L3
  front: "Why are patamares cheaper to farm than socalcos?"
  back: "Small tractors can work them."
- id: port-c24
  level: L3
  front: "What is vinha ao alto?"
  back: "Unterraced rows running up and down the slope"
- id: port-c25
  level: L3
  front: "Which is the most planted of the five preferred Port grapes?"
  back: "Touriga Franca"
- id: port-c26
  level: L3
  front: "Why is Tinta Barroca planted on cooler Douro sites?"
  back: "It ripens early, with high sugar."
- id: port-c27
  level: L3
  front: "What is a lagar?"
  back: "A shallow trough in which grapes are trodden"
- id: port-c28
  level: L3
  front: "Why does treading give Port tannin without bitterness?"
  back: "Feet do not crush the seeds."
- id: port-c29
  level: L3
  front: "How does an autovinifier pump juice over the cap?"
  back: "With the pressure of the fermentation's own gas"
- id: port-c30
  level: L3
  front: "Why have many Port producers installed robotic lagares?"
  back: "They match the quality of treading with far fewer workers."
- id: port-c31
  level: L3
  front: "What is the spirit used to fortify Port called?"
  back: "Aguardente"
- id: port-c32
  level: L3
  front: "What is the strength of the spirit used for Port?"
  back: "77% alcohol"
- id: port-c33
  level: L3
  front: "Why does Port contain more added spirit than most fortified wines?"
  back: "Its spirit is weaker, so more is needed."
- id: port-c34
  level: L3
  front: "How does a Port maker obtain a sweeter wine?"
  back: "By adding the spirit earlier"
- id: port-c35
  level: L3
  front: "Why was Port traditionally matured in Vila Nova de Gaia?"
  back: "The mild, humid coast slows ageing and evaporation."
- id: port-c36
  level: L3
  front: "What is a pipe in the Port trade?"
  back: "A cask of roughly 600 litres"
- id: port-c37
  level: L3
  front: "Which body must approve a Vintage Port?"
  back: "The IVDP"
- id: port-c38
  level: L3
  front: "When is Vintage Port bottled?"
  back: "In the second or third year after the harvest"
- id: port-c39
  level: L3
  front: "When do large houses usually release a Single Quinta Vintage Port?"
  back: "In good years that they do not declare under their main name"
- id: port-c40
  level: L3
  front: "Which kind of LBV can improve in bottle?"
  back: "Unfiltered LBV"
- id: port-c41
  level: L3
  front: "What is Crusted Port?"
  back: "A blend of years, bottled unfiltered"
- id: port-c42
  level: L3
  front: "Why is basic Tawny Port pale although it is young?"
  back: "It is lightly extracted or heavily fined."
- id: port-c43
  level: L3
  front: "What is the minimum time in wood for Reserve Tawny Port?"
  back: "Six years"
- id: port-c44
  level: L3
  front: "What is a Colheita Port?"
  back: "A Tawny from one harvest, aged in wood for at least seven years"
- id: port-c45
  level: L3
  front: "Why is the bottling date on an aged Tawny Port useful?"
  back: "The wine slowly loses freshness in bottle."
- id: port-c46
  level: L3
  front: "Why are old Tawny Ports costly to produce?"
  back: "Wine evaporates, and stock must be held for decades."
- id: port-c47
  level: L3
  front: "Why does old Vintage Port fade so soon after opening?"
  back: "It has spent its life away from air."
- id: port-c48
  level: L3
  front: "About how much sugar does red Port contain?"
  back: "Around 100 g/L"
- id: port-c49
  level: DIP
  front: "What is the benefício?"
  back: "The annual authorisation that limits how much Port each vineyard may make"
- id: port-c50
  level: DIP
  front: "How does a Douro vineyard's grade affect its owner's income?"
  back: "A higher grade allows more Port from each hectare."
- id: port-c51
  level: DIP
  front: "Why does the lei do terço deter new Port shippers?"
  back: "They must finance about three times the stock that they sell in a year."
- id: port-c52
  level: DIP
  front: "What changed for Douro estates in 1986?"
  back: "They could export Port without passing through Gaia."
