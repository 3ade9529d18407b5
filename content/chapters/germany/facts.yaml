- id: germany-f01
  level: L2
  text: "Germany's Prädikat terms measure the sugar in the grapes at harvest, not the sweetness of the wine."
- id: germany-f02
  level: L2
  text: "Trocken means dry, but Trockenbeerenauslese is intensely sweet. There, it is the berries that are dry."
- id: germany-f03
  level: L2
  text: "Kabinett is the lightest style of German Prädikatswein."
- id: germany-f04
  level: L2
  text: "A classic Mosel Riesling is low in alcohol because some of its sugar is left unfermented."
- id: germany-f05
  level: L2
  text: "Eiswein is made from grapes that have frozen on the vine."
- id: germany-f06
  level: L2
  text: "Riesling from the Rheingau and the Pfalz is usually drier and fuller than Riesling from the Mosel."
- id: germany-f07
  level: L2
  text: "Germany's best vineyards are steep and face south, to make the most of a weak northern sun."
- id: germany-f08
  level: L2
  text: "A Spätlese trocken is a dry wine made from late-picked grapes."
- id: germany-f09
  level: L2
  text: "The sweetness in Mosel Riesling has a job to do: it balances very high acidity."
- id: germany-f10
  level: L2
  text: "Halbtrocken on a German label means off-dry."
- id: germany-f11
  level: L3
  text: "A Grosses Gewächs is a dry wine from a top German vineyard, yet it is sold as Qualitätswein, with no Prädikat."
- id: germany-f12
  level: L3
  text: "The Mosel's dark slate stores the day's heat and returns it to the vines at night."
- id: germany-f13
  level: L3
  text: "The Rheingau faces south because the Rhine briefly turns west there."
- id: germany-f14
  level: L3
  text: "The Haardt hills shelter the Pfalz just as their continuation, the Vosges, shelters Alsace."
- id: germany-f15
  level: L3
  text: "Franken's speciality is dry, earthy Silvaner, often sold in a flat flask called a Bocksbeutel."
- id: germany-f16
  level: L3
  text: "The Ahr is one of Germany's most northerly regions, yet its sheltered valley makes mostly red wine."
- id: germany-f17
  level: L3
  text: "On a German label, the ending -er marks the village: Wehlener Sonnenuhr is the Sonnenuhr vineyard in Wehlen."
- id: germany-f18
  level: DIP
  text: "By defining quality as grape sugar, Germany's 1971 law favoured easy crossings on flat land over Riesling on great slopes."
