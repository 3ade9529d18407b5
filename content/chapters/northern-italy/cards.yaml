- id: northern-italy-c01
  level: L2
  front: "Which grape makes Barolo?"
  back: "Nebbiolo"
- id: northern-italy-c02
  level: L2
  front: "Which grape makes Gavi?"
  back: "Cortese"
- id: northern-italy-c03
  level: L2
  front: "Which is the main grape of Soave?"
  back: "Garganega"
- id: northern-italy-c04
  level: L2
  front: "Which grape leads the Valpolicella blend?"
  back: "Corvina"
- id: northern-italy-c05
  level: L2
  front: "In which Italian region is Barbaresco?"
  back: "Piedmont"
- id: northern-italy-c06
  level: L2
  front: "In which Italian region are Soave and Valpolicella?"
  back: "The Veneto"
- id: northern-italy-c07
  level: L2
  front: "Why is Barolo matured in oak before release?"
  back: "To soften its high tannin"
- id: northern-italy-c08
  level: L2
  front: "Why can Barbera d'Asti be drunk younger than Barolo?"
  back: "It has much less tannin."
- id: northern-italy-c09
  level: L2
  front: "What is appassimento?"
  back: "Drying picked grapes to concentrate them"
- id: northern-italy-c10
  level: L2
  front: "How does Amarone reach such high alcohol?"
  back: "Drying concentrates the grapes' sugar, and nearly all of it is fermented."
- id: northern-italy-c11
  level: L2
  front: "What style of wine is Recioto della Valpolicella?"
  back: "A sweet red from dried grapes"
- id: northern-italy-c12
  level: L2
  front: "What does Classico mean on a bottle of Soave?"
  back: "It comes from the historic, hilly heart of the zone."
- id: northern-italy-c13
  level: L2
  front: "Why is Pinot Grigio delle Venezie light and simple?"
  back: "It is grown at high yields on the plain and picked early."
- id: northern-italy-c14
  level: L2
  front: "Why are Barolo and Barbaresco expensive?"
  back: "Their zones are small and their wines in great demand."
- id: northern-italy-c15
  level: L2
  front: "Describe a basic Valpolicella."
  back: "A light red with low tannin and sour cherry fruit"
- id: northern-italy-c16
  level: L2
  front: "Which flavours does Barolo develop with age?"
  back: "Tar, leather and mushroom"
- id: northern-italy-c17
  level: L2
  front: "What is Recioto di Soave?"
  back: "A sweet white wine from dried Garganega"
- id: northern-italy-c18
  level: L3
  front: "Why is Nebbiolo given the south-facing slopes of the Langhe?"
  back: "It ripens very late and needs the most sun."
- id: northern-italy-c19
  level: L3
  front: "What is the minimum total ageing for Barolo?"
  back: "38 months"
- id: northern-italy-c20
  level: L3
  front: "For what minimum period must Barbaresco mature before sale?"
  back: "26 months"
- id: northern-italy-c21
  level: L3
  front: "Why do grapes ripen earlier in Barbaresco than in Barolo?"
  back: "Its vineyards are a little lower and nearer the Tanaro."
- id: northern-italy-c22
  level: L3
  front: "Which Barolo village is known for perfumed, supple wines?"
  back: "La Morra"
- id: northern-italy-c23
  level: L3
  front: "What is an MGA in Barolo?"
  back: "An officially delimited site that may be named on the label"
- id: northern-italy-c24
  level: L3
  front: "What are botti?"
  back: "Large casks, usually old, that give little oak flavour"
- id: northern-italy-c25
  level: L3
  front: "How did Barolo's modernists make their wine approachable sooner?"
  back: "With shorter maceration and new French barriques"
- id: northern-italy-c26
  level: L3
  front: "Why is Langhe Nebbiolo ready sooner than Barolo?"
  back: "It has lighter fruit and a shorter maceration, so less tannin."
- id: northern-italy-c27
  level: L3
  front: "Which Lombardy valley grows Nebbiolo on Alpine terraces?"
  back: "Valtellina"
- id: northern-italy-c28
  level: L3
  front: "Why does Barbera get better sites in Asti than in Alba?"
  back: "It need not compete there with Nebbiolo."
- id: northern-italy-c29
  level: L3
  front: "Which is the top zone for Barbera near Asti?"
  back: "Nizza"
- id: northern-italy-c30
  level: L3
  front: "For which grape is Dogliani known?"
  back: "Dolcetto"
- id: northern-italy-c31
  level: L3
  front: "How does Gavi's position help to keep it fresh?"
  back: "Altitude and air from the Ligurian Sea cool the vines."
- id: northern-italy-c32
  level: L3
  front: "Which white grape is the speciality of the Roero?"
  back: "Arneis"
- id: northern-italy-c33
  level: L3
  front: "Which summer hazard most threatens Piedmont's vineyards?"
  back: "Hail"
- id: northern-italy-c34
  level: L3
  front: "Why has Soave from the plain little flavour?"
  back: "Vigorous Garganega crops heavily on the fertile soil."
- id: northern-italy-c35
  level: L3
  front: "Which two grapes usually join Corvina in Valpolicella?"
  back: "Corvinone and Rondinella"
- id: northern-italy-c36
  level: L3
  front: "Which light red from Valpolicella's grapes is made beside Lake Garda?"
  back: "Bardolino"
- id: northern-italy-c37
  level: L3
  front: "Why must bunches for Amarone be loose and undamaged?"
  back: "Grey rot would otherwise spread while they dry."
- id: northern-italy-c38
  level: L3
  front: "Why does a bottle of Amarone need more grapes than a bottle of Valpolicella?"
  back: "The grapes lose about a third of their weight in drying."
- id: northern-italy-c39
  level: L3
  front: "How is Valpolicella Ripasso made?"
  back: "Valpolicella is refermented on skins left from Amarone or Recioto."
- id: northern-italy-c40
  level: L3
  front: "What is the minimum alcohol of Amarone?"
  back: "14%"
- id: northern-italy-c41
  level: L3
  front: "Why are Alto Adige's whites both ripe and high in acidity?"
  back: "Days are warm but mountain nights are cold."
- id: northern-italy-c42
  level: L3
  front: "Which Alto Adige grape gives pale, light reds?"
  back: "Schiava"
- id: northern-italy-c43
  level: L3
  front: "What style of wine does Lagrein give?"
  back: "Dark, tannic red"
- id: northern-italy-c44
  level: L3
  front: "Which deeply coloured black grape belongs to Trentino?"
  back: "Teroldego"
- id: northern-italy-c45
  level: L3
  front: "Which two hill zones make Friuli's most concentrated whites?"
  back: "Collio and Colli Orientali"
- id: northern-italy-c46
  level: L3
  front: "Which appellation covers much of the plain of Friuli?"
  back: "Friuli Grave"
- id: northern-italy-c47
  level: L3
  front: "How do some Friuli producers make amber wine from Ribolla Gialla?"
  back: "By fermenting it on its skins"
- id: northern-italy-c48
  level: L3
  front: "What is the German name for Alto Adige?"
  back: "Südtirol"
- id: northern-italy-c49
  level: DIP
  front: "Why does a Barolo estate also make Dolcetto and Barbera?"
  back: "They bring in cash while the Barolo is ageing."
- id: northern-italy-c50
  level: DIP
  front: "How did enlarging the Soave zone hurt its hillside growers?"
  back: "The name became known for cheap wine, which held down their prices."
- id: northern-italy-c51
  level: DIP
  front: "Why does demand for Ripasso lead to more Amarone?"
  back: "Ripasso needs its skins, and is limited to twice its volume."
- id: northern-italy-c52
  level: DIP
  front: "How do Alto Adige's co-operatives secure good grapes?"
  back: "They pay members by quality rather than weight alone."
