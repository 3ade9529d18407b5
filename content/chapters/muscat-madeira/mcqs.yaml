- id: muscat-madeira-q01
  level: L2
  topic: fortified
  stem: "Which wine is gold and sweet, with aromas of fresh grapes and blossom?"
  answer: "Muscat de Beaumes-de-Venise"
  distractors: ["Rutherglen Muscat", "Malmsey Madeira", "Sercial Madeira"]
  explanation: "It is kept from air to preserve the grape's perfume. Rutherglen Muscat is brown and raisiny after years in cask."
- id: muscat-madeira-q02
  level: L2
  topic: fortified
  stem: "In which country is Rutherglen?"
  answer: "Australia"
  distractors: ["South Africa", "The United States", "New Zealand"]
  explanation: "Rutherglen is in the state of Victoria. South Africa also makes sweet Muscats, but under other names."
- id: muscat-madeira-q03
  level: L2
  topic: fortified
  stem: "What makes Muscat de Beaumes-de-Venise sweet?"
  answer: "Spirit is added during fermentation"
  distractors: ["Sugar is added after the fermentation", "The grapes are frozen on the vine", "The wine is heated in tanks"]
  explanation: "The spirit stops the yeast while grape sugar remains. Nothing is added to sweeten it."
- id: muscat-madeira-q04
  level: L2
  topic: fortified
  stem: "A guest asks for a brown, very sweet wine that tastes of raisin and toffee. Which fits?"
  answer: "Rutherglen Muscat"
  distractors: ["Sercial Madeira", "Oloroso Sherry", "Alsace Muscat"]
  explanation: "Shrivelled grapes and years in warm casks give Rutherglen this style. Sercial has caramel notes too, but is the driest Madeira."
- id: muscat-madeira-q05
  level: L2
  topic: fortified
  stem: "Which wine is deliberately heated as it matures?"
  answer: "Madeira"
  distractors: ["Fino Sherry", "Ruby Port", "Vintage Port"]
  explanation: "Heat and air create Madeira's flavour. Fino is kept cool, so that its flor survives."
- id: muscat-madeira-q06
  level: L2
  topic: fortified
  stem: "A guest asks for the driest Madeira as an aperitif. Which should you pour?"
  answer: "Sercial"
  distractors: ["Malmsey", "Boal", "Verdelho"]
  explanation: "Sercial is the driest style. Malmsey is at the other end of the range."
- id: muscat-madeira-q07
  level: L2
  topic: fortified
  stem: "Which feature do all styles of Madeira share?"
  answer: "High acidity"
  distractors: ["High tannin", "Low alcohol", "Fresh floral aromas"]
  explanation: "Acidity is Madeira's hallmark at every level of sweetness. Floral aromas belong to youthful Muscat."
- id: muscat-madeira-q08
  level: L2
  topic: fortified
  stem: "What should a customer do with a new bottle of Muscat de Beaumes-de-Venise?"
  answer: "Drink it soon, chilled"
  distractors: ["Cellar it for ten years", "Decant it off its sediment", "Serve it slightly warmed"]
  explanation: "Its attraction is fresh perfume. Keeping it only lets that fade."
- id: muscat-madeira-q09
  level: L2
  topic: fortified
  stem: "What gives Rutherglen Muscat its toffee and coffee flavours?"
  answer: "Long, warm ageing in contact with air"
  distractors: ["Short ageing in new, toasted barrels", "Ageing beneath a layer of yeast", "Cool storage in steel tanks"]
  explanation: "Air and heat change the wine over years. Its casks are old and add no toast."
- id: muscat-madeira-q10
  level: L2
  topic: fortified
  stem: "A restaurant sells only a few glasses of sweet wine a month. Which will last best once open?"
  answer: "Malmsey Madeira"
  distractors: ["Mature Vintage Port", "Muscat de Beaumes-de-Venise", "Sauternes"]
  explanation: "Madeira has already been heated and oxidised, so it keeps for months. A youthful Muscat soon loses its perfume."
- id: muscat-madeira-q11
  level: L2
  topic: fortified
  stem: "Why are grapes for Rutherglen Muscat picked very late?"
  answer: "To let them shrivel and concentrate their sugar"
  distractors: ["To let them freeze before they are pressed", "To let noble rot spread through them", "To let their acidity rise"]
  explanation: "Shrivelling removes water and leaves very sweet juice. Acidity does not build up as grapes ripen."
- id: muscat-madeira-q12
  level: L2
  topic: fortified
  stem: "Where is Madeira made?"
  answer: "On an Atlantic island"
  distractors: ["In the upper Douro valley", "On a Mediterranean island", "In southern Spain"]
  explanation: "Madeira is a Portuguese island in the Atlantic. The Douro, on the mainland, makes Port."
- id: muscat-madeira-q13
  level: L3
  topic: fortified
  stem: "Which sequence of Madeira styles runs from driest to sweetest?"
  answer: "Sercial, Verdelho, Boal, Malvasia"
  distractors: ["Verdelho, Sercial, Malvasia, Boal", "Sercial, Boal, Verdelho, Malvasia", "Malvasia, Boal, Verdelho, Sercial"]
  explanation: "Verdelho is medium dry and Boal medium sweet. They lie between dry Sercial and sweet Malvasia."
- id: muscat-madeira-q14
  level: L3
  topic: fortified
  stem: "A three-year-old Madeira names no grape. What is it most likely to be made from?"
  answer: "Tinta Negra"
  distractors: ["Malvasia", "Touriga Nacional", "Terrantez"]
  explanation: "Tinta Negra provides most of the crop and nearly all young blends. Malvasia is scarce and would be named."
- id: muscat-madeira-q15
  level: L3
  topic: fortified
  stem: "A shipper needs an inexpensive Madeira as quickly as the rules allow. Which process fits?"
  answer: "Estufagem"
  distractors: ["Canteiro", "Asoleo", "Biological ageing"]
  explanation: "A heated tank does its work in about three months. Canteiro ageing takes at least two years."
- id: muscat-madeira-q16
  level: L3
  topic: fortified
  stem: "Why is canteiro Madeira usually finer than wine from a heated tank?"
  answer: "Slow, gentle warming builds more complexity"
  distractors: ["Higher temperatures caramelise more sugar", "New casks add vanilla and spice", "Sealed casks keep out all oxygen"]
  explanation: "Years of mild heat, oxidation and evaporation give depth without a stewed taste. The tank is the hotter of the two."
- id: muscat-madeira-q17
  level: L3
  topic: fortified
  stem: "How does a producer make Boal sweeter than Verdelho?"
  answer: "By fortifying it earlier"
  distractors: ["By fortifying it later", "By heating it for much longer", "By drying its grapes in the sun"]
  explanation: "Earlier fortification leaves more sugar unfermented. Madeira's grapes are not dried."
- id: muscat-madeira-q18
  level: L3
  topic: fortified
  stem: "A Madeira from one harvest has spent eight years in wood. Which term may it carry?"
  answer: "Colheita"
  distractors: ["Frasqueira", "Rare", "Late Bottled Vintage"]
  explanation: "Colheita needs at least five years. Frasqueira needs twenty."
- id: muscat-madeira-q19
  level: L3
  topic: fortified
  stem: "Which sequence of Rutherglen Muscat tiers runs from youngest to oldest?"
  answer: "Classic, Grand, Rare"
  distractors: ["Grand, Classic, Rare", "Classic, Rare, Grand", "Rare, Classic, Grand"]
  explanation: "Above the basic Rutherglen tier come Classic, Grand and finally Rare, which averages twenty years or more."
- id: muscat-madeira-q20
  level: L3
  topic: fortified
  stem: "What does \"naturel\" refer to in vin doux naturel?"
  answer: "The sugar, which comes from the grapes"
  distractors: ["The alcohol, which is all from fermentation", "The farming, which must be organic", "The yeast, which must be ambient"]
  explanation: "The sweetness is unfermented grape sugar. Part of the alcohol comes from added spirit."
- id: muscat-madeira-q21
  level: L3
  topic: fortified
  stem: "A maker of youthful fortified Muscat wants more perfume. Which step would help?"
  answer: "A few hours of skin contact"
  distractors: ["A year in new oak barrels", "A much warmer fermentation", "A weaker, more flavourful spirit"]
  explanation: "Many of Muscat's terpenes are in its skins. Oak or characterful spirit would mask them."
- id: muscat-madeira-q22
  level: L3
  topic: fortified
  stem: "Which weather most threatens a Rutherglen Muscat harvest?"
  answer: "Rain in autumn"
  distractors: ["A dry, sunny autumn", "Cool autumn nights", "Winter frost"]
  explanation: "Rain brings rot to fruit that is hanging to shrivel. Dry autumn sun is what the growers hope for."
- id: muscat-madeira-q23
  level: L3
  topic: fortified
  stem: "Where would Rutherglen Muscat concentrate fastest?"
  answer: "In a small cask under the roof"
  distractors: ["In a large cask under the roof", "In a small cask on a cool floor", "In a sealed tank on a cool floor"]
  explanation: "Heat and a large surface for the volume both speed evaporation. A large cask in the same place changes more slowly."
- id: muscat-madeira-q24
  level: L3
  topic: fortified
  stem: "Which fortified wine owes its marmalade flavour partly to months on its skins after the spirit is added?"
  answer: "Moscatel de Setúbal"
  distractors: ["Muscat de Frontignan", "Rutherglen Topaque", "Verdelho Madeira"]
  explanation: "Setúbal is known for long skin contact followed by ageing in wood. Frontignan is typically a youthful style, with hours of skin contact at most."
- id: muscat-madeira-q25
  level: L3
  topic: fortified
  stem: "Which appellation may blend Muscat of Alexandria with Muscat Blanc à Petits Grains?"
  answer: "Muscat de Rivesaltes"
  distractors: ["Muscat de Frontignan", "Muscat de Beaumes-de-Venise", "Muscat de Lunel"]
  explanation: "Rivesaltes, in Roussillon, uses both. Frontignan and Beaumes-de-Venise rely on the small-berried Muscat."
- id: muscat-madeira-q26
  level: L3
  topic: fortified
  stem: "Two brown, sweet wines are tasted blind. What best identifies Malmsey against Rutherglen Muscat?"
  answer: "Much higher acidity"
  distractors: ["A more syrupy texture", "A scent of roses", "Firmer tannins"]
  explanation: "Madeira's acidity is unmistakable. The more syrupy wine, with a trace of floral perfume, is the Muscat."
- id: muscat-madeira-q27
  level: L3
  topic: fortified
  stem: "What is the main difficulty that Madeira's climate causes for growers?"
  answer: "Fungal disease from warmth and humidity"
  distractors: ["Frost damage in spring and autumn", "Very low acidity in the grapes", "Vine death in cold winters"]
  explanation: "The island is warm and damp, so pergolas are used to let air circulate. Its grapes are very high in acidity."
- id: muscat-madeira-q28
  level: L3
  topic: fortified
  stem: "Which grape is used for Rutherglen Topaque?"
  answer: "Muscadelle"
  distractors: ["Brown Muscat", "Muscat of Alexandria", "Pedro Ximénez"]
  explanation: "Topaque is made from Muscadelle, which is not a Muscat despite its name. Brown Muscat makes Rutherglen Muscat."
- id: muscat-madeira-q29
  level: L3
  topic: fortified
  stem: "A guest wants a red vin doux naturel made from Grenache. Which should you offer?"
  answer: "Banyuls"
  distractors: ["Frontignan", "Saint-Jean-de-Minervois", "Frasqueira"]
  explanation: "Banyuls, from Roussillon, is based on Grenache. Frontignan is also a vin doux naturel, but is made from Muscat."
- id: muscat-madeira-q30
  level: DIP
  topic: fortified
  stem: "Which rule change of 2015 encouraged better wines from Madeira's main grape?"
  answer: "Tinta Negra could be named on labels"
  distractors: ["Hybrids were admitted to aged blends", "Estufagem was banned for black grapes", "Frasqueira ageing was cut to ten years"]
  explanation: "A named grape can earn a reputation and a higher price. Frasqueira still needs twenty years."
- id: muscat-madeira-q31
  level: DIP
  topic: fortified
  stem: "What is the main financial drawback of making Frasqueira?"
  answer: "Capital is tied up while the wine evaporates"
  distractors: ["New casks must be bought every year", "Heated tanks use a great deal of fuel", "Bottled stock spoils if it sells slowly"]
  explanation: "The wine earns nothing for at least twenty years and shrinks meanwhile. It is warmed by the sun, and is very stable in bottle."
- id: muscat-madeira-q32
  level: DIP
  topic: fortified
  stem: "On what basis is a Rutherglen Muscat placed in its tier?"
  answer: "Richness and complexity, judged by tasting"
  distractors: ["The legal minimum age of its youngest wine component", "The official grade of its vineyard", "The sugar in the grapes at harvest"]
  explanation: "The producers' own scheme rests on taste. Average ages are a guide and not a legal minimum."
