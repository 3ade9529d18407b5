- id: making-sparkling-q01
  level: L2
  topic: sparkling
  stem: "Which base wine is best suited to making sparkling wine?"
  answer: "High in acidity and low in alcohol"
  distractors: ["High in acidity and high in alcohol", "Low in acidity and low in alcohol", "Low in acidity and high in alcohol"]
  explanation: "Acidity makes the wine refreshing. Alcohol must start low because the second fermentation adds more."
- id: making-sparkling-q02
  level: L2
  topic: sparkling
  stem: "A sparkling wine smells strongly of bread and biscuit. What is the cause?"
  answer: "Long contact with dead yeast"
  distractors: ["A large dosage of sugar", "Very ripe black grapes", "Filtration under pressure"]
  explanation: "Autolysis of the lees gives these flavours. Dosage changes the sweetness."
- id: making-sparkling-q03
  level: L2
  topic: sparkling
  stem: "Which order of steps is correct in the traditional method?"
  answer: "Riddling, disgorgement, dosage"
  distractors: ["Disgorgement, riddling, dosage", "Dosage, riddling, disgorgement", "Riddling, dosage, disgorgement"]
  explanation: "The lees are moved to the neck, then expelled, and the bottle is topped up. Dosage cannot be added until the bottle has been opened."
- id: making-sparkling-q04
  level: L2
  topic: sparkling
  stem: "What is the purpose of riddling?"
  answer: "To gather the lees in the neck"
  distractors: ["To mix the sugar into the wine", "To start the second fermentation", "To release excess gas"]
  explanation: "Turning and tipping slides the sediment to the neck for removal. Fermentation finished long before."
- id: making-sparkling-q05
  level: L2
  topic: sparkling
  stem: "A producer wants large volumes of fruity, dry sparkling wine, quickly and cheaply. Which method fits?"
  answer: "Tank"
  distractors: ["Traditional", "Transfer", "Asti"]
  explanation: "The tank method is fast and keeps fresh fruit. The Asti method also uses a tank, but is designed to leave the wine sweet."
- id: making-sparkling-q06
  level: L2
  topic: sparkling
  stem: "Why is wine made by the Asti method low in alcohol?"
  answer: "Fermentation is stopped early"
  distractors: ["The grapes are picked underripe", "Water is added with the dosage", "Alcohol is lost at disgorgement"]
  explanation: "Some sugar is never turned into alcohol, so the wine is sweet too. It has neither dosage nor disgorgement."
- id: making-sparkling-q07
  level: L2
  topic: sparkling
  stem: "What is added to a base wine to make it sparkle by the traditional method?"
  answer: "Sugar and yeast"
  distractors: ["Carbon dioxide gas", "Grape spirit and sugar", "Lactic acid bacteria"]
  explanation: "Yeast ferments the sugar in the sealed bottle and produces the gas. No gas is injected."
- id: making-sparkling-q08
  level: L2
  topic: sparkling
  stem: "A guest wants a noticeably sweet sparkling wine. Which term should you look for?"
  answer: "Demi-Sec"
  distractors: ["Brut", "Extra Brut", "Brut Nature"]
  explanation: "Demi-Sec wines are noticeably sweet. Brut tastes dry, and its two variants are drier still."
- id: making-sparkling-q09
  level: L2
  topic: sparkling
  stem: "Why is the neck of the bottle frozen before disgorgement?"
  answer: "To trap the lees in a plug of ice"
  distractors: ["To stop the second fermentation", "To concentrate the wine's sugar", "To shrink the cork for removal"]
  explanation: "The frozen plug comes out cleanly and leaves the wine clear. Fermentation has already ended."
- id: making-sparkling-q10
  level: L2
  topic: sparkling
  stem: "Which pair of wines gets its bubbles from a second fermentation in bottle?"
  answer: "Champagne and Cava"
  distractors: ["Cava and Prosecco", "Prosecco and Asti", "Champagne and Prosecco"]
  explanation: "Both use the traditional method. Prosecco has its second fermentation in a tank."
- id: making-sparkling-q11
  level: L2
  topic: sparkling
  stem: "Two traditional-method wines differ only in their time on the lees. What will the older one have?"
  answer: "More biscuit flavour"
  distractors: ["More residual sugar", "Much higher alcohol", "Much firmer tannins"]
  explanation: "Autolysis continues with time. Sweetness is set by the dosage, whatever the age."
- id: making-sparkling-q12
  level: L2
  topic: sparkling
  stem: "How is the yeast removed from a tank-method wine?"
  answer: "By filtering"
  distractors: ["By riddling", "By disgorging", "By freezing"]
  explanation: "The whole tank is filtered before bottling. Riddling and disgorging are needed only when wine stays in its bottle."
- id: making-sparkling-q13
  level: L3
  topic: sparkling
  stem: "A producer wants a white base wine from Pinot Noir. Which handling is best?"
  answer: "Hand picking and whole-bunch pressing"
  distractors: ["Machine picking and crushing", "Destemming and a cold soak", "Crushing and hard pressing"]
  explanation: "Intact bunches, gently pressed, release almost no colour. Crushing or soaking puts the juice in contact with broken skins."
- id: making-sparkling-q14
  level: L3
  topic: sparkling
  stem: "Which ingredient is in the liqueur de tirage but not the liqueur d'expédition?"
  answer: "Yeast"
  distractors: ["Sugar", "Wine", "Tannin"]
  explanation: "Tirage must start a fermentation, so it contains yeast. Both mixtures normally contain wine and sugar."
- id: making-sparkling-q15
  level: L3
  topic: sparkling
  stem: "Which sequence runs from driest to sweetest?"
  answer: "Extra Brut, Brut, Extra Dry, Sec"
  distractors: ["Extra Dry, Extra Brut, Brut, Sec", "Brut, Extra Brut, Sec, Extra Dry", "Extra Brut, Extra Dry, Brut, Sec"]
  explanation: "Extra Dry, at 12 to 17 g/L, is sweeter than Brut despite its name. Sec is sweeter again."
- id: making-sparkling-q16
  level: L3
  topic: sparkling
  stem: "A sparkling wine has 40 g/L of sugar. Which term applies?"
  answer: "Demi-Sec"
  distractors: ["Sec", "Doux", "Extra Dry"]
  explanation: "Demi-Sec covers 32 to 50 g/L. Sec ends at 32, and Doux begins above 50."
- id: making-sparkling-q17
  level: L3
  topic: sparkling
  stem: "A company wants autolytic flavour without the cost of riddling. Which method should it choose?"
  answer: "Transfer"
  distractors: ["Asti", "Carbonation", "Traditional"]
  explanation: "Transfer wines age on the lees in bottle and are then filtered in bulk. The traditional method gives the flavour but needs riddling."
- id: making-sparkling-q18
  level: L3
  topic: sparkling
  stem: "A base wine has 11% alcohol. About how strong will it be after a normal second fermentation?"
  answer: "12.3%"
  distractors: ["11.2%", "13.8%", "15.0%"]
  explanation: "About 24 g/L of sugar adds a little over 1%. Reaching nearly 14% would take twice the sugar and give a dangerous pressure."
- id: making-sparkling-q19
  level: L3
  topic: sparkling
  stem: "What is the advantage of a gyropalette over a pupitre?"
  answer: "It saves time and labour"
  distractors: ["It gives stronger autolytic flavour", "It makes disgorgement needless", "It produces finer bubbles"]
  explanation: "The machine riddles in days what takes weeks by hand. The wine itself is no different."
- id: making-sparkling-q20
  level: L3
  topic: sparkling
  stem: "A gently sparkling wine is cloudy and was bottled before its only fermentation ended. Which method was used?"
  answer: "Ancestral"
  distractors: ["Transfer", "Charmat", "Asti"]
  explanation: "The ancestral method finishes one fermentation in bottle and often leaves the sediment. Asti also has one fermentation, but in tank, and is filtered."
- id: making-sparkling-q21
  level: L3
  topic: sparkling
  stem: "After a thin, sharp harvest, how can a blender best maintain a non-vintage style?"
  answer: "By using more reserve wine"
  distractors: ["By adding more yeast at tirage", "By blocking malolactic conversion", "By shortening the time on lees"]
  explanation: "Wines from earlier years add body and maturity. Blocking malolactic conversion would leave the wine sharper still."
- id: making-sparkling-q22
  level: L3
  topic: sparkling
  stem: "Why does a sparkling wine develop faster once it has been disgorged?"
  answer: "It has lost the lees that absorbed oxygen"
  distractors: ["The dosage starts a third fermentation", "Most of its acidity left with the ice", "Its alcohol level has dropped sharply"]
  explanation: "Lees protect the wine from oxidation. The dosage does not ferment, because the yeast has been removed."
- id: making-sparkling-q23
  level: L3
  topic: sparkling
  stem: "A winery wants the cheapest sparkling Sauvignon Blanc, with its aromas unchanged. Which process fits?"
  answer: "Injecting carbon dioxide"
  distractors: ["Refermenting in bottle", "Stirring the lees in a sealed tank", "Bottling during fermentation"]
  explanation: "Carbonation costs least and adds no flavour. Lees stirring would add yeast character and expense."
- id: making-sparkling-q24
  level: L3
  topic: sparkling
  stem: "Which wine is most likely to taste balanced as Brut Nature?"
  answer: "One from ripe grapes with long lees ageing"
  distractors: ["One from a cold year with short ageing", "One from underripe, high-acid grapes", "One with malolactic conversion blocked"]
  explanation: "Ripeness and age supply the roundness that sugar would otherwise give. Very sharp young wines need dosage most."
- id: making-sparkling-q25
  level: L3
  topic: sparkling
  stem: "What would happen if an Asti-method wine were bottled without sterile filtration?"
  answer: "It could ferment again"
  distractors: ["It could lose its bubbles", "It could turn brown quickly", "It could become too tannic"]
  explanation: "Live yeast and plentiful sugar could restart fermentation. The pressure would then rise, not fall."
- id: making-sparkling-q26
  level: L3
  topic: sparkling
  stem: "Why is a cool climate better than early picking in a hot one for sparkling base wine?"
  answer: "Flavours ripen while sugar is still low"
  distractors: ["Sugar rises before the flavours ripen", "Skins build up more colour and tannin", "Acidity falls well before the harvest begins"]
  explanation: "Slow ripening removes green flavours without raising alcohol. Sugar running ahead of flavour is the hot-climate problem."
- id: making-sparkling-q27
  level: L3
  topic: sparkling
  stem: "Why are the later press fractions kept apart in making fine sparkling wine?"
  answer: "They are coarser and lower in acidity"
  distractors: ["They are paler and higher in acidity", "They contain no fermentable sugar", "They hold too much dissolved carbon dioxide"]
  explanation: "Harder pressing extracts more from the skins. The first juice is the purest and most acidic."
- id: making-sparkling-q28
  level: L3
  topic: sparkling
  stem: "Why do few tank-method producers age their wine on the lees for long?"
  answer: "It ties up expensive pressure tanks"
  distractors: ["Autolysis can take place only in glass", "The wine would lose all its gas", "The lees would make it sweeter"]
  explanation: "Months in tank remove the method's cost advantage. Autolysis can occur in a tank, especially if the lees are stirred."
- id: making-sparkling-q29
  level: L3
  topic: sparkling
  stem: "What is the job of the clarifying agent in the liqueur de tirage?"
  answer: "To help the sediment collect for removal"
  distractors: ["To feed the yeast as it ferments", "To balance the wine's acidity", "To raise the final pressure"]
  explanation: "It helps the lees to settle and slide during riddling. Nutrients feed the yeast, and sugar determines the pressure."
- id: making-sparkling-q30
  level: DIP
  topic: sparkling
  stem: "A producer wants a soft sparkle of about four atmospheres. How much sugar is needed at tirage?"
  answer: "16 g/L"
  distractors: ["8 g/L", "24 g/L", "32 g/L"]
  explanation: "Each 4 g/L yields about one atmosphere. The usual 24 g/L gives about six."
- id: making-sparkling-q31
  level: DIP
  topic: sparkling
  stem: "A sparkling wine from a wet vintage has normal pressure, but its foam collapses quickly. What is the likeliest cause?"
  answer: "Grey rot in the grapes"
  distractors: ["Too little sugar at tirage", "Long ageing on the lees", "Riddling by machine"]
  explanation: "Enzymes from the fungus destroy foam-supporting proteins. Too little sugar would have lowered the pressure."
- id: making-sparkling-q32
  level: DIP
  topic: sparkling
  stem: "Two bottles of one vintage sparkling wine were disgorged three years apart. How will the one disgorged earlier probably taste?"
  answer: "Toastier and more developed"
  distractors: ["Fresher and more youthful", "Drier and higher in alcohol", "Sharper and more strongly sparkling"]
  explanation: "Disgorgement lets in oxygen and removes the protective lees, so the wine then develops faster. The bottle that stayed on its lees is the fresher one."
