- id: regional-reds-c01
  level: L2
  front: "Which fruits are typical of Gamay?"
  back: "Raspberry and red cherry"
- id: regional-reds-c02
  level: L2
  front: "Why does Gamay take well to light chilling?"
  back: "It has little tannin"
- id: regional-reds-c03
  level: L2
  front: "How do tannin and acidity compare in Barbera?"
  back: "Acidity is high and tannin low to medium"
- id: regional-reds-c04
  level: L2
  front: "Which fruit is typical of Corvina?"
  back: "Sour cherry"
- id: regional-reds-c05
  level: L2
  front: "What is Grenache called in Spain?"
  back: "Garnacha"
- id: regional-reds-c06
  level: L2
  front: "Why is Grenache usually high in alcohol?"
  back: "Its berries build a great deal of sugar"
- id: regional-reds-c07
  level: L2
  front: "Why is Grenache a favourite for rosé?"
  back: "It has light colour and plenty of red fruit"
- id: regional-reds-c08
  level: L2
  front: "What is Zinfandel called in Italy?"
  back: "Primitivo"
- id: regional-reds-c09
  level: L2
  front: "Why does red Zinfandel often taste of dried fruit?"
  back: "It ripens unevenly, so some berries are raisins at harvest"
- id: regional-reds-c10
  level: L2
  front: "Which fruits are typical of young Tempranillo?"
  back: "Strawberry and plum"
- id: regional-reds-c11
  level: L2
  front: "Which flower is associated with Nebbiolo?"
  back: "The rose"
- id: regional-reds-c12
  level: L2
  front: "How can Nebbiolo's appearance mislead a taster?"
  back: "It is pale, yet very high in tannin"
- id: regional-reds-c13
  level: L2
  front: "Which flavours are typical of Sangiovese?"
  back: "Red cherry, plum and dried herbs"
- id: regional-reds-c14
  level: L2
  front: "What does young Malbec look like?"
  back: "Deep purple"
- id: regional-reds-c15
  level: L2
  front: "Which non-fruit aroma marks Carmenère?"
  back: "Green pepper"
- id: regional-reds-c16
  level: L2
  front: "How do Grenache and Nebbiolo differ in acidity?"
  back: "Grenache is low and Nebbiolo high"
- id: regional-reds-c17
  level: L2
  front: "Why is structure a better guide to black grapes than fruit flavour?"
  back: "The fruit flavours of different grapes overlap"
- id: regional-reds-c18
  level: L3
  front: "Why does Grenache grow well as an untrellised bush?"
  back: "Its sturdy, upright shoots stand up to wind"
- id: regional-reds-c19
  level: L3
  front: "How do large crops affect Grenache?"
  back: "The wine becomes pale and bland"
- id: regional-reds-c20
  level: L3
  front: "What are Mourvèdre's two other main names?"
  back: "Monastrell and Mataro"
- id: regional-reds-c21
  level: L3
  front: "Why does Mourvèdre need more air in the cellar than Grenache?"
  back: "It is prone to reduction, while Grenache oxidises"
- id: regional-reds-c22
  level: L3
  front: "Which three things does Carignan add to a blend?"
  back: "Colour, tannin and acidity"
- id: regional-reds-c23
  level: L3
  front: "Why is Carignan sometimes given carbonic maceration?"
  back: "To tame its harsh tannin"
- id: regional-reds-c24
  level: L3
  front: "Why does Cinsault give light wine with little tannin?"
  back: "Its berries are large and juicy"
- id: regional-reds-c25
  level: L3
  front: "Which two grapes were crossed to make Pinotage?"
  back: "Pinot Noir and Cinsault"
- id: regional-reds-c26
  level: L3
  front: "What does the name Tempranillo say about the grape?"
  back: "It ripens early"
- id: regional-reds-c27
  level: L3
  front: "How does young Tempranillo made by semi-carbonic maceration taste?"
  back: "Soft, with bright strawberry fruit"
- id: regional-reds-c28
  level: L3
  front: "What style of wine does Mencía give?"
  back: "Fragrant and medium-bodied, with fresh red fruit and herbs"
- id: regional-reds-c29
  level: L3
  front: "Why is Touriga Nacional so deep and tannic?"
  back: "It bears small crops of small, thick-skinned berries"
- id: regional-reds-c30
  level: L3
  front: "What structure is typical of Baga?"
  back: "High acidity and high tannin"
- id: regional-reds-c31
  level: L3
  front: "Why does Nebbiolo need an unusually long season?"
  back: "It buds early and ripens very late"
- id: regional-reds-c32
  level: L3
  front: "Why does Nebbiolo turn garnet while still young?"
  back: "Its pigments are unstable"
- id: regional-reds-c33
  level: L3
  front: "How can new oak improve Barbera's structure?"
  back: "It adds tannin, which the grape lacks"
- id: regional-reds-c34
  level: L3
  front: "Why can Dolcetto be planted on cooler sites than Nebbiolo?"
  back: "It ripens early"
- id: regional-reds-c35
  level: L3
  front: "What is Sangiovese like when overcropped?"
  back: "Thin, sour and astringent"
- id: regional-reds-c36
  level: L3
  front: "Why is Corvina well suited to drying?"
  back: "Its skins are tough enough to last, and its acidity balances the richness"
- id: regional-reds-c37
  level: L3
  front: "How does Aglianico differ from Nebbiolo in colour and fruit?"
  back: "It is deeper, with black fruit"
- id: regional-reds-c38
  level: L3
  front: "Which heat-tolerant Sicilian grape gives soft, plummy reds?"
  back: "Nero d'Avola"
- id: regional-reds-c39
  level: L3
  front: "Which savoury flavours are typical of Xinomavro?"
  back: "Tomato and olive"
- id: regional-reds-c40
  level: L3
  front: "How does Agiorgitiko differ from Xinomavro?"
  back: "It is darker and smoother"
- id: regional-reds-c41
  level: L3
  front: "Which aromas are typical of Cabernet Franc?"
  back: "Raspberry, violets and leaves"
- id: regional-reds-c42
  level: L3
  front: "Why must Gamay's yield be restricted for good wine?"
  back: "It crops heavily, and large crops taste thin and sharp"
- id: regional-reds-c43
  level: L3
  front: "Which very tannic grape links south-west France and Uruguay?"
  back: "Tannat"
- id: regional-reds-c44
  level: L3
  front: "Why did Malbec decline in Bordeaux?"
  back: "It suffered from frost, rot and poor fruit set"
- id: regional-reds-c45
  level: L3
  front: "Which flavours are typical of Blaufränkisch?"
  back: "Sour cherry and pepper"
- id: regional-reds-c46
  level: L3
  front: "How does Zweigelt differ from its parent Blaufränkisch?"
  back: "It ripens earlier and is softer"
- id: regional-reds-c47
  level: L3
  front: "What is the drawback of picking Zinfandel early?"
  back: "Its uneven bunches still hold green berries"
- id: regional-reds-c48
  level: L3
  front: "How does structure separate Gamay from Grenache?"
  back: "Gamay has higher acidity and less alcohol"
- id: regional-reds-c49
  level: DIP
  front: "To which country has DNA profiling traced Zinfandel?"
  back: "Croatia, where it is called Tribidrag"
- id: regional-reds-c50
  level: DIP
  front: "Which grape is a parent of both Merlot and Carmenère?"
  back: "Cabernet Franc"
- id: regional-reds-c51
  level: DIP
  front: "Which anthocyanin dominates in most deeply coloured grapes?"
  back: "Malvidin"
- id: regional-reds-c52
  level: DIP
  front: "Why are Graciano and Carignan regaining favour as summers warm?"
  back: "They ripen late and keep their acidity"
