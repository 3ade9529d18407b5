- id: winemaking-c01
  level: L2
  front: "What does yeast turn grape sugar into?"
  back: "Alcohol and carbon dioxide, with heat"
- id: winemaking-c02
  level: L2
  front: "Which part of a black grape holds its colour?"
  back: "The skin"
- id: winemaking-c03
  level: L2
  front: "Which three main things does grape pulp supply?"
  back: "Water, sugar and acid"
- id: winemaking-c04
  level: L2
  front: "Why is most wine dry?"
  back: "Yeast usually carries on until the sugar is gone"
- id: winemaking-c05
  level: L2
  front: "What does crushing do to grapes?"
  back: "It splits the skins and frees some juice"
- id: winemaking-c06
  level: L2
  front: "Why does white wine have almost no tannin?"
  back: "The skins are removed before fermentation"
- id: winemaking-c07
  level: L2
  front: "What is the usual fermentation temperature for white wine?"
  back: "About 12–22°C"
- id: winemaking-c08
  level: L2
  front: "Why are red wines fermented warmer than whites?"
  back: "Warmth draws colour and tannin from the skins"
- id: winemaking-c09
  level: L2
  front: "What is the cap in a vat of red wine?"
  back: "The floating layer of grape skins"
- id: winemaking-c10
  level: L2
  front: "How is pumping over done?"
  back: "Liquid from the bottom of the vat is sprayed over the skins"
- id: winemaking-c11
  level: L2
  front: "What is pushing floating skins under with a plunger called?"
  back: "Punching down"
- id: winemaking-c12
  level: L2
  front: "How can black grapes make a white wine?"
  back: "By pressing gently and removing the skins at once"
- id: winemaking-c13
  level: L2
  front: "What is residual sugar?"
  back: "Sugar left in the finished wine"
- id: winemaking-c14
  level: L2
  front: "How does adding spirit during fermentation keep a wine sweet?"
  back: "It kills the yeast before all the sugar is used"
- id: winemaking-c15
  level: L2
  front: "Name three ways of concentrating the sugar in grapes."
  back: "Drying, freezing and noble rot"
- id: winemaking-c16
  level: L2
  front: "Why is stainless steel popular for fermenting white wine?"
  back: "It is easy to cool and clean, and adds no flavour"
- id: winemaking-c17
  level: L2
  front: "Which rosé method drains the juice after some hours on black skins?"
  back: "Short maceration"
- id: winemaking-c18
  level: L3
  front: "What is must?"
  back: "Grape juice for fermenting, with or without its skins"
- id: winemaking-c19
  level: L3
  front: "What are the two roles of sulphur dioxide in winemaking?"
  back: "Antioxidant and antimicrobial"
- id: winemaking-c20
  level: L3
  front: "Why are presses and tanks sometimes filled with nitrogen?"
  back: "To displace oxygen, which would dull the aromas"
- id: winemaking-c21
  level: L3
  front: "What is enrichment with beet or cane sugar called?"
  back: "Chaptalisation"
- id: winemaking-c22
  level: L3
  front: "Why can a heavily enriched wine taste thin and hot?"
  back: "It gains alcohol without gaining ripe flavour"
- id: winemaking-c23
  level: L3
  front: "Which acid is normally used to acidify must?"
  back: "Tartaric acid"
- id: winemaking-c24
  level: L3
  front: "How can excess acid in a must be reduced chemically?"
  back: "By neutralising some of it with a carbonate"
- id: winemaking-c25
  level: L3
  front: "Why must a press avoid breaking grape seeds?"
  back: "They release bitter oils and tannin"
- id: winemaking-c26
  level: L3
  front: "How does a pneumatic press squeeze grapes?"
  back: "A membrane inflates against them at low pressure"
- id: winemaking-c27
  level: L3
  front: "Why might an aromatic white be given a few hours of skin contact?"
  back: "To gain aroma and texture from the skins"
- id: winemaking-c28
  level: L3
  front: "Why is skin contact for white grapes carried out cold?"
  back: "To limit the extraction of bitterness"
- id: winemaking-c29
  level: L3
  front: "What does a white wine gain if some grape solids stay in the juice?"
  back: "Texture and savoury complexity"
- id: winemaking-c30
  level: L3
  front: "Where do ambient yeasts come from?"
  back: "The grapes and the winery itself"
- id: winemaking-c31
  level: L3
  front: "Why might ambient yeasts give a more complex wine?"
  back: "Several species work in turn, each adding flavours"
- id: winemaking-c32
  level: L3
  front: "Which confectionery aroma points to a very cool white fermentation?"
  back: "Pear drops"
- id: winemaking-c33
  level: L3
  front: "Above roughly what temperature may wine yeast die?"
  back: "35°C"
- id: winemaking-c34
  level: L3
  front: "Besides extraction, what does pumping over achieve?"
  back: "It releases heat and gives the yeast oxygen"
- id: winemaking-c35
  level: L3
  front: "Why does a cold soak extract little tannin?"
  back: "No alcohol is present yet to help dissolve it"
- id: winemaking-c36
  level: L3
  front: "What is extended maceration?"
  back: "Leaving red wine on its skins after fermentation"
- id: winemaking-c37
  level: L3
  front: "What is free-run wine?"
  back: "Wine that drains from the vat without pressing"
- id: winemaking-c38
  level: L3
  front: "What fills the vat at the start of carbonic maceration?"
  back: "Uncrushed bunches and carbon dioxide"
- id: winemaking-c39
  level: L3
  front: "Which aromas are typical of carbonic maceration?"
  back: "Kirsch, banana and bubblegum"
- id: winemaking-c40
  level: L3
  front: "Why does carbonic maceration need hand-picked grapes?"
  back: "The bunches and berries must arrive intact"
- id: winemaking-c41
  level: L3
  front: "Where does the gas come from in semi-carbonic maceration?"
  back: "Fermenting juice from the crushed bunches at the bottom"
- id: winemaking-c42
  level: L3
  front: "What do unripe stems give to a whole-bunch red?"
  back: "Green flavours and bitter tannin"
- id: winemaking-c43
  level: L3
  front: "Which method makes the palest rosés?"
  back: "Direct pressing"
- id: winemaking-c44
  level: L3
  front: "What is saignée?"
  back: "Bleeding juice from a vat of red must, usually for rosé"
- id: winemaking-c45
  level: L3
  front: "How does noble rot concentrate a grape's sugar?"
  back: "It pierces the skin, so water evaporates"
- id: winemaking-c46
  level: L3
  front: "Why are red wines seldom fermented in small barrels?"
  back: "Skins are hard to mix and remove through the bung hole"
- id: winemaking-c47
  level: L3
  front: "Which flavours does drying the grapes give to a sweet wine?"
  back: "Raisin and fig"
- id: winemaking-c48
  level: L3
  front: "What does adding unfermented juice do to a wine's alcohol level?"
  back: "It lowers it slightly, by dilution"
- id: winemaking-c49
  level: DIP
  front: "Why does long maceration raise a winery's capital cost per bottle?"
  back: "Each vat is filled fewer times in a harvest"
- id: winemaking-c50
  level: DIP
  front: "Why does whole-bunch pressing slow a winery down?"
  back: "Bunches are bulky, so more press loads are needed"
- id: winemaking-c51
  level: DIP
  front: "What is a must's potential alcohol?"
  back: "The strength it would reach if all its sugar fermented"
- id: winemaking-c52
  level: DIP
  front: "What justifies the higher cost per litre of many small vats?"
  back: "Each parcel can be picked at its best and kept apart"
