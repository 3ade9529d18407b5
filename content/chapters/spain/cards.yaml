- id: spain-c01
  level: L2
  front: "Which is the main grape of red Rioja?"
  back: "Tempranillo"
- id: spain-c02
  level: L2
  front: "Which grape makes white Rías Baixas?"
  back: "Albariño"
- id: spain-c03
  level: L2
  front: "Which three Spanish ageing terms follow Joven, from youngest to oldest?"
  back: "Crianza, Reserva, Gran Reserva"
- id: spain-c04
  level: L2
  front: "What is the Meseta?"
  back: "Spain's high central plateau"
- id: spain-c05
  level: L2
  front: "How does traditional Rioja get its vanilla and coconut flavours?"
  back: "From maturing in American oak"
- id: spain-c06
  level: L2
  front: "Why is Garnacha blended into Rioja?"
  back: "To add body and alcohol"
- id: spain-c07
  level: L2
  front: "How does altitude help Ribera del Duero?"
  back: "Cold nights keep the grapes fresh after hot days."
- id: spain-c08
  level: L2
  front: "Why is Priorat so concentrated?"
  back: "Its old vines bear tiny crops."
- id: spain-c09
  level: L2
  front: "In which part of Spain is Priorat?"
  back: "Catalunya"
- id: spain-c10
  level: L2
  front: "What does rosado mean?"
  back: "Rosé"
- id: spain-c11
  level: L2
  front: "Which grape is traditional for Navarra's rosé?"
  back: "Garnacha"
- id: spain-c12
  level: L2
  front: "Why is north-west Spain cooler and wetter than the rest?"
  back: "It is open to the Atlantic."
- id: spain-c13
  level: L2
  front: "Why is most Rías Baixas fermented in steel?"
  back: "To keep its citrus and peach flavours fresh"
- id: spain-c14
  level: L2
  front: "What does Joven suggest on a Spanish label?"
  back: "A young, fruity wine with little or no oak"
- id: spain-c15
  level: L2
  front: "Which flavours mark a red Gran Reserva?"
  back: "Dried fruit, leather and mushroom"
- id: spain-c16
  level: L2
  front: "Why does a Gran Reserva cost more than a Crianza?"
  back: "It uses better fruit and needs more years of barrels and storage."
- id: spain-c17
  level: L2
  front: "Which grape dominates Ribera del Duero?"
  back: "Tempranillo"
- id: spain-c18
  level: L3
  front: "Which two Spanish regions hold the rank of DOCa?"
  back: "Rioja and Priorat"
- id: spain-c19
  level: L3
  front: "What is a Vino de Pago?"
  back: "A wine from a single estate with its own appellation"
- id: spain-c20
  level: L3
  front: "What is Spain's traditional term for IGP wine?"
  back: "Vino de la Tierra"
- id: spain-c21
  level: L3
  front: "What is the minimum time in oak for a red Rioja Crianza?"
  back: "12 months"
- id: spain-c22
  level: L3
  front: "What is the minimum total ageing for a Spanish red Reserva?"
  back: "36 months"
- id: spain-c23
  level: L3
  front: "Of its 60 months of ageing, what must a red Rioja Gran Reserva spend in barrel?"
  back: "At least 24 months"
- id: spain-c24
  level: L3
  front: "How does La Mancha make clean, fruity wine so cheaply?"
  back: "Through flat, irrigated land, little disease and large co-operatives"
- id: spain-c25
  level: L3
  front: "How does the Sierra de Cantabria help Rioja?"
  back: "It shields the vineyards from the worst Atlantic weather."
- id: spain-c26
  level: L3
  front: "Name Rioja's three zones."
  back: "Rioja Alta, Rioja Alavesa and Rioja Oriental"
- id: spain-c27
  level: L3
  front: "Why does Garnacha suit Rioja Oriental?"
  back: "The zone is hot and dry, and the grape tolerates both."
- id: spain-c28
  level: L3
  front: "Why does Tempranillo do best in western Rioja?"
  back: "Altitude and Atlantic air help it to keep its acidity."
- id: spain-c29
  level: L3
  front: "What does Graciano add to Rioja?"
  back: "Acidity, tannin and perfume"
- id: spain-c30
  level: L3
  front: "What is Carignan called in Rioja?"
  back: "Mazuelo"
- id: spain-c31
  level: L3
  front: "Which is the main grape of white Rioja?"
  back: "Viura"
- id: spain-c32
  level: L3
  front: "Why is traditional Rioja pale and savoury?"
  back: "It oxidises slowly during years in used barrels."
- id: spain-c33
  level: L3
  front: "Name three Aragón appellations known for old-vine Garnacha."
  back: "Campo de Borja, Calatayud and Cariñena"
- id: spain-c34
  level: L3
  front: "What is llicorella?"
  back: "The poor slate soil of Priorat"
- id: spain-c35
  level: L3
  front: "Which grape is Garnacha's traditional partner in Priorat?"
  back: "Cariñena (Carignan)"
- id: spain-c36
  level: L3
  front: "Which appellation almost encircles Priorat?"
  back: "Montsant"
- id: spain-c37
  level: L3
  front: "Why can Penedès grow such a wide range of grapes?"
  back: "It rises from a warm coast to cool hills."
- id: spain-c38
  level: L3
  front: "Which grape dominates Jumilla and Yecla?"
  back: "Monastrell"
- id: spain-c39
  level: L3
  front: "Why does Ribera del Duero need an early-ripening grape?"
  back: "Frost in spring and autumn makes its season short."
- id: spain-c40
  level: L3
  front: "Why is Toro usually stronger than Ribera del Duero?"
  back: "It is lower and hotter."
- id: spain-c41
  level: L3
  front: "Which is the main grape of Rueda?"
  back: "Verdejo"
- id: spain-c42
  level: L3
  front: "Why are Rueda's grapes often picked at night?"
  back: "Verdejo oxidises easily, and cool fruit is safer."
- id: spain-c43
  level: L3
  front: "Which white grape covers much of La Mancha?"
  back: "Airén"
- id: spain-c44
  level: L3
  front: "Why does Rías Baixas train vines on pergolas?"
  back: "Air moves under the canopy and reduces fungal disease."
- id: spain-c45
  level: L3
  front: "Which grape makes red Bierzo?"
  back: "Mencía"
- id: spain-c46
  level: L3
  front: "For which white grape is Valdeorras known?"
  back: "Godello"
- id: spain-c47
  level: L3
  front: "Which river flows through Rioja?"
  back: "The Ebro"
- id: spain-c48
  level: L3
  front: "For what wine is Valdepeñas known?"
  back: "Inexpensive oak-aged Tempranillo"
- id: spain-c49
  level: DIP
  front: "How did vine disease in France help Rioja?"
  back: "French merchants came for wine, and large bodegas grew up to supply them."
- id: spain-c50
  level: DIP
  front: "What is the minimum age of the vines in a Rioja Viñedo Singular?"
  back: "35 years"
- id: spain-c51
  level: DIP
  front: "Why do some fine Rioja producers dislike the ageing terms?"
  back: "They guarantee time rather than quality or origin."
- id: spain-c52
  level: DIP
  front: "Why does Spain earn less from wine exports than Italy, on a similar volume?"
  back: "Much of its wine leaves in bulk at very low prices."
