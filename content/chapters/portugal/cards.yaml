- id: portugal-c01
  level: L2
  front: "Why is Portugal's interior drier than its coast?"
  back: "Mountains block the wet Atlantic air."
- id: portugal-c02
  level: L2
  front: "In which part of Portugal is Vinho Verde?"
  back: "The north-west"
- id: portugal-c03
  level: L2
  front: "What does \"verde\" signify in the name Vinho Verde?"
  back: "That the wine is young"
- id: portugal-c04
  level: L2
  front: "Why is a little sugar often left in inexpensive Vinho Verde?"
  back: "It softens the high acidity."
- id: portugal-c05
  level: L2
  front: "Why should basic Vinho Verde be drunk soon after it is bought?"
  back: "Its appeal is freshness, which fades."
- id: portugal-c06
  level: L2
  front: "How does Alvarinho differ from basic white Vinho Verde?"
  back: "It is dry, fuller and more peachy."
- id: portugal-c07
  level: L2
  front: "Which region's name appears on dry reds from the valley that makes Port?"
  back: "Douro"
- id: portugal-c08
  level: L2
  front: "Why are Douro reds costly to grow?"
  back: "Steep slopes mean that much of the work is done by hand."
- id: portugal-c09
  level: L2
  front: "Which violet-scented grape is the most admired in Douro reds?"
  back: "Touriga Nacional"
- id: portugal-c10
  level: L2
  front: "Why are Douro reds deep in colour and full-bodied?"
  back: "Hot summers ripen the grapes fully."
- id: portugal-c11
  level: L2
  front: "How does altitude keep the reds of Dão fresh?"
  back: "It brings cool nights, which preserve acidity."
- id: portugal-c12
  level: L2
  front: "Which region covers the hot, dry plains of southern Portugal?"
  back: "The Alentejo"
- id: portugal-c13
  level: L2
  front: "How does the Alentejo's landscape help to keep prices moderate?"
  back: "The gentle land can be worked by machine."
- id: portugal-c14
  level: L2
  front: "What does \"quinta\" mean on a Portuguese label?"
  back: "A wine estate"
- id: portugal-c15
  level: L2
  front: "What colour is a Portuguese wine labelled \"tinto\"?"
  back: "Red"
- id: portugal-c16
  level: L2
  front: "Which Portuguese category has wider areas and looser rules than DOC?"
  back: "Vinho Regional"
- id: portugal-c17
  level: L2
  front: "Portugal is the largest producer of which closure material?"
  back: "Cork"
- id: portugal-c18
  level: L3
  front: "Why is fungal disease a constant threat in Vinho Verde?"
  back: "Heavy Atlantic rain keeps the air humid."
- id: portugal-c19
  level: L3
  front: "How did pergolas protect grapes in Vinho Verde?"
  back: "They lifted the fruit away from damp ground."
- id: portugal-c20
  level: L3
  front: "Which floral grape is a mainstay of white Vinho Verde blends?"
  back: "Loureiro"
- id: portugal-c21
  level: L3
  front: "How does modern Vinho Verde get its prickle?"
  back: "Carbon dioxide is added at bottling."
- id: portugal-c22
  level: L3
  front: "Which sub-region of Vinho Verde is the home of Alvarinho?"
  back: "Monção e Melgaço"
- id: portugal-c23
  level: L3
  front: "Why do grapes ripen more fully in Monção e Melgaço than on the coast?"
  back: "Hills shield it from the ocean, so summers are warmer and drier."
- id: portugal-c24
  level: L3
  front: "What is a field blend in an old Douro vineyard?"
  back: "Many varieties grown side by side, then picked and fermented together"
- id: portugal-c25
  level: L3
  front: "Why do makers of dry Douro reds value north-facing slopes?"
  back: "They are cooler, so the fruit avoids overripe flavours."
- id: portugal-c26
  level: L3
  front: "Viosinho, Rabigato and Gouveio make the dry whites of which region?"
  back: "The Douro"
- id: portugal-c27
  level: L3
  front: "Which rock gives Dão its free-draining soils?"
  back: "Granite"
- id: portugal-c28
  level: L3
  front: "How do the mountains around Dão shape its climate?"
  back: "They keep out both Atlantic weather and the worst inland heat."
- id: portugal-c29
  level: L3
  front: "What is Spain's Mencía called in Dão?"
  back: "Jaen"
- id: portugal-c30
  level: L3
  front: "Which is the best white grape of Dão?"
  back: "Encruzado"
- id: portugal-c31
  level: L3
  front: "Which DOC lies between Dão and the Atlantic?"
  back: "Bairrada"
- id: portugal-c32
  level: L3
  front: "Which black grape is Bairrada known for?"
  back: "Baga"
- id: portugal-c33
  level: L3
  front: "Why is autumn rain a particular danger to Baga?"
  back: "It ripens late, so it may still be unripe when the rain arrives."
- id: portugal-c34
  level: L3
  front: "Why do many Bairrada producers destem Baga?"
  back: "Stems would add tannin to an already tannic wine."
- id: portugal-c35
  level: L3
  front: "What is Fernão Pires called in Bairrada?"
  back: "Maria Gomes"
- id: portugal-c36
  level: L3
  front: "Aragonez, in the Alentejo, is which Spanish grape?"
  back: "Tempranillo"
- id: portugal-c37
  level: L3
  front: "Why does Trincadeira suit the Alentejo better than the coast?"
  back: "It tolerates drought but rots easily in damp weather."
- id: portugal-c38
  level: L3
  front: "Which red-fleshed grape adds colour to Alentejo blends?"
  back: "Alicante Bouschet"
- id: portugal-c39
  level: L3
  front: "Why is Antão Vaz often blended with Arinto?"
  back: "Arinto supplies the acidity that Antão Vaz can lack."
- id: portugal-c40
  level: L3
  front: "Which hilly sub-region makes notably fresh wines in the Alentejo?"
  back: "Portalegre"
- id: portugal-c41
  level: L3
  front: "What is the Vinho Regional of the Alentejo called?"
  back: "Alentejano"
- id: portugal-c42
  level: L3
  front: "Why might a Portuguese producer choose Vinho Regional over DOC?"
  back: "It allows a wider choice of grapes, including international ones."
- id: portugal-c43
  level: L3
  front: "Which black grape is the speciality of Palmela's sandy soils?"
  back: "Castelão"
- id: portugal-c44
  level: L3
  front: "Which Portuguese wine region takes its name from the river Tagus?"
  back: "Tejo"
- id: portugal-c45
  level: L3
  front: "On which soils do Bairrada's better producers grow Baga?"
  back: "Clay and limestone"
- id: portugal-c46
  level: L3
  front: "Which training system has replaced pergolas in modern Vinho Verde vineyards?"
  back: "Vertical shoot positioning"
- id: portugal-c47
  level: L3
  front: "What is the usual alcohol range of classic white Vinho Verde?"
  back: "About 9 to 11.5%"
- id: portugal-c48
  level: L3
  front: "What does Garrafeira promise on an unfortified Portuguese red?"
  back: "At least 30 months of ageing, 12 of them in bottle"
- id: portugal-c49
  level: L3
  front: "Which DOC near Lisbon specialises in Arinto?"
  back: "Bucelas"
- id: portugal-c50
  level: DIP
  front: "Why do co-operatives and merchants make so much of northern Portugal's wine?"
  back: "Most growers' plots are too small to justify a winery."
- id: portugal-c51
  level: DIP
  front: "Which event of 1986 brought funds to modernise Portugal's vineyards and cellars?"
  back: "Joining the European Community"
- id: portugal-c52
  level: DIP
  front: "Why can Ramisco grow ungrafted in Colares?"
  back: "Phylloxera cannot thrive in the deep sand."
- id: portugal-c53
  level: DIP
  front: "Why do grapes for dry Douro wine often fetch less than Port grapes?"
  back: "They fall outside the Port quota and meet an oversupplied open market."
