- id: chile-c01
  level: L2
  front: "Which cold ocean current cools Chile's coast?"
  back: "The Humboldt Current"
- id: chile-c02
  level: L2
  front: "How do the Andes cool nearby Chilean vineyards?"
  back: "Cold air sinks from them at night."
- id: chile-c03
  level: L2
  front: "What type of climate do Chile's main vineyards have?"
  back: "Warm Mediterranean"
- id: chile-c04
  level: L2
  front: "Why do grapes seldom rot in central Chile?"
  back: "Summers are dry and sunny."
- id: chile-c05
  level: L2
  front: "Where does much of Chile's irrigation water come from?"
  back: "Rivers fed by melting Andean snow"
- id: chile-c06
  level: L2
  front: "Why is the middle strip of Chile warmer than its coast?"
  back: "Coastal hills shelter it from the sea."
- id: chile-c07
  level: L2
  front: "Which region supplies most of Chile's inexpensive wine?"
  back: "The Central Valley"
- id: chile-c08
  level: L2
  front: "Which is Chile's most planted grape?"
  back: "Cabernet Sauvignon"
- id: chile-c09
  level: L2
  front: "Which valley around Santiago is the classic source of Chilean Cabernet Sauvignon?"
  back: "Maipo Valley"
- id: chile-c10
  level: L2
  front: "Which herb is often noted in Maipo Cabernet Sauvignon?"
  back: "Mint"
- id: chile-c11
  level: L2
  front: "What style of wine is Colchagua Valley known for?"
  back: "Ripe, full-bodied reds"
- id: chile-c12
  level: L2
  front: "Which black grape is Chile's signature variety?"
  back: "Carmenère"
- id: chile-c13
  level: L2
  front: "For which grape was Carmenère long mistaken in Chile?"
  back: "Merlot"
- id: chile-c14
  level: L2
  front: "Why do Chilean growers give Carmenère their warm, sunny sites?"
  back: "It ripens late and tastes green if underripe."
- id: chile-c15
  level: L2
  front: "Why does Casablanca Sauvignon Blanc keep high acidity?"
  back: "Fog and sea breezes slow its ripening."
- id: chile-c16
  level: L2
  front: "Which black grape is Casablanca Valley best known for?"
  back: "Pinot Noir"
- id: chile-c17
  level: L2
  front: "Why is little Cabernet Sauvignon grown in Casablanca Valley?"
  back: "It is too cool for the grape to ripen reliably."
- id: chile-c18
  level: L3
  front: "What does Costa indicate on a Chilean label?"
  back: "Vineyards cooled by the ocean"
- id: chile-c19
  level: L3
  front: "What does Entre Cordilleras indicate on a Chilean label?"
  back: "The warm land between the coastal hills and the Andes"
- id: chile-c20
  level: L3
  front: "Why did Chile add west-to-east terms to its valley names?"
  back: "One valley can span very different climates between sea and mountains."
- id: chile-c21
  level: L3
  front: "Why do Chilean exporters use at least 85% of the named grape when their law asks for 75%?"
  back: "The European Union demands 85%."
- id: chile-c22
  level: L3
  front: "What is the practical use of the word Reserva on a Chilean label?"
  back: "It ranks the wine within one producer's range."
- id: chile-c23
  level: L3
  front: "How does El Niño affect Chile's vineyards?"
  back: "It brings much more rain and a risk of disease."
- id: chile-c24
  level: L3
  front: "How has drip irrigation changed where Chile plants vines?"
  back: "It has allowed planting on slopes, which cannot be flooded."
- id: chile-c25
  level: L3
  front: "Which Chilean region contains Elqui and Limarí?"
  back: "Coquimbo"
- id: chile-c26
  level: L3
  front: "What chiefly limits planting in Elqui and Limarí?"
  back: "Lack of water"
- id: chile-c27
  level: L3
  front: "Which black grape is Elqui known for?"
  back: "Syrah"
- id: chile-c28
  level: L3
  front: "Which northern Chilean valley is known for Chardonnay grown on limestone?"
  back: "Limarí"
- id: chile-c29
  level: L3
  front: "How are Elqui's inland vineyards kept cool?"
  back: "By altitude, up to about 2,000 m"
- id: chile-c30
  level: L3
  front: "Why have Aconcagua Valley producers planted towards the coast?"
  back: "To get lower alcohol and fresher flavours"
- id: chile-c31
  level: L3
  front: "Why are Casablanca's low-lying vineyards prone to spring frost?"
  back: "They trap cold air."
- id: chile-c32
  level: L3
  front: "Leyda is a zone of which Chilean valley?"
  back: "San Antonio"
- id: chile-c33
  level: L3
  front: "How does coastal Chilean Syrah differ from that of inland Colchagua?"
  back: "It is fresher and more peppery."
- id: chile-c34
  level: L3
  front: "In which Chilean valley is Puente Alto?"
  back: "Maipo"
- id: chile-c35
  level: L3
  front: "How does gravel improve Cabernet Sauvignon in the Maipo foothills?"
  back: "It drains freely and restrains vigour."
- id: chile-c36
  level: L3
  front: "Which two zones make up Rapel?"
  back: "Cachapoal and Colchagua"
- id: chile-c37
  level: L3
  front: "For which grape is Peumo, in Cachapoal, noted?"
  back: "Carmenère"
- id: chile-c38
  level: L3
  front: "Why do Apalta's hillsides give concentrated reds?"
  back: "Thin soils limit yields."
- id: chile-c39
  level: L3
  front: "Why did much Chilean \"Merlot\" taste green before 1994?"
  back: "It included Carmenère, picked too early along with the true Merlot."
- id: chile-c40
  level: L3
  front: "Which two Central Valley areas are the main sources of Chile's inexpensive blends?"
  back: "Curicó and Maule"
- id: chile-c41
  level: L3
  front: "Which grape makes concentrated reds from old, unirrigated vines in Maule?"
  back: "Carignan"
- id: chile-c42
  level: L3
  front: "Which black grape did Spanish settlers bring to Chile?"
  back: "País"
- id: chile-c43
  level: L3
  front: "Which southern Chilean valley is known for old País, Muscat and Cinsault?"
  back: "Itata"
- id: chile-c44
  level: L3
  front: "Why is fungal disease a greater threat in Bío Bío than in Maipo?"
  back: "Rainfall is higher in the south."
- id: chile-c45
  level: L3
  front: "Why have Chile's vineyards stayed free of phylloxera?"
  back: "Natural barriers and strict quarantine keep it out."
- id: chile-c46
  level: L3
  front: "Why do Chilean growers graft vines despite having no phylloxera?"
  back: "Rootstocks can resist nematodes and drought."
- id: chile-c47
  level: L3
  front: "Which Chilean region contains Casablanca and San Antonio?"
  back: "Aconcagua"
- id: chile-c48
  level: L3
  front: "Which Pacific weather cycle tends to bring drought to Chile?"
  back: "La Niña"
- id: chile-c49
  level: L3
  front: "Which is the most southerly valley of Chile's Central Valley region?"
  back: "Maule"
- id: chile-c50
  level: DIP
  front: "What does VIGNO identify on a Chilean label?"
  back: "Wine based on old, dry-farmed Carignan from Maule"
- id: chile-c51
  level: DIP
  front: "How have trade agreements helped Chilean wine in East Asia?"
  back: "They lowered tariffs, making it more competitive."
- id: chile-c52
  level: DIP
  front: "Why is Chilean vineyard investment moving south?"
  back: "Rain is more dependable there as drought cuts supplies further north."
- id: chile-c53
  level: DIP
  front: "What does Chile lose by exporting wine in bulk?"
  back: "Much of the final value, which is added abroad"
