- id: vineyard-work-q01
  level: L2
  topic: vineyard
  stem: "A winemaker needs whole bunches of grapes. How must they be harvested?"
  answer: "By hand"
  distractors: ["By machine at night", "By machine in dry weather", "By machine at low speed"]
  explanation: "Only pickers can cut whole bunches. A machine shakes the berries off their stems, however it is driven."
- id: vineyard-work-q02
  level: L2
  topic: vineyard
  stem: "Heavy rain is forecast in two days, and a large, flat vineyard is ripe. What is the main advantage of machine harvesting?"
  answer: "It is fast"
  distractors: ["It keeps bunches whole", "It selects the best bunches", "It raises sugar levels"]
  explanation: "Speed lets the crop come in before the rain. Choosing bunches is the strength of hand picking."
- id: vineyard-work-q03
  level: L2
  topic: vineyard
  stem: "What is the main purpose of winter pruning?"
  answer: "To set the number of buds for next season"
  distractors: ["To remove grapes that failed to ripen", "To let sunlight reach ripening bunches", "To protect the vine's roots from insects"]
  explanation: "Pruning decides how many shoots and bunches will grow. There are no leaves or grapes on the vine in winter."
- id: vineyard-work-q04
  level: L2
  topic: vineyard
  stem: "Which conditions favour noble rot rather than grey rot?"
  answer: "Misty mornings and dry afternoons"
  distractors: ["Steady rain by day and by night", "Hot days and dry, windy nights", "Frosty nights and snowy days"]
  explanation: "Mist lets the fungus grow, and dry afternoons check it and evaporate water. Constant damp gives grey rot."
- id: vineyard-work-q05
  level: L2
  topic: vineyard
  stem: "A grower doubles the crop on each vine. What is the likely effect on the wine?"
  answer: "Less concentrated and cheaper to make"
  distractors: ["More concentrated and cheaper to make", "Less concentrated and dearer to make", "More concentrated and dearer to make"]
  explanation: "The vine spreads its sugar and flavour over more fruit, and costs are spread over more bottles. Concentration comes from smaller crops."
- id: vineyard-work-q06
  level: L2
  topic: vineyard
  stem: "Which statement about certified organic vineyards is correct?"
  answer: "They may use certain permitted sprays"
  distractors: ["They may not be sprayed with anything", "They must be harvested by hand", "They must be planted with old vines"]
  explanation: "Organic rules exclude synthetic pesticides but allow some other treatments. They do not forbid all spraying."
- id: vineyard-work-q07
  level: L2
  topic: vineyard
  stem: "Which vineyard is most likely to need irrigation?"
  answer: "One with hot, rainless summers"
  distractors: ["One with rain throughout the year", "One with cool, cloudy summers", "One with deep, moist soil"]
  explanation: "Irrigation makes up for a lack of rain. Cool, cloudy places lose less water and usually receive more."
- id: vineyard-work-q08
  level: L2
  topic: vineyard
  stem: "After a warm, wet month, what is a grower most likely to spray against?"
  answer: "Fungal disease"
  distractors: ["Sunburn", "Birds", "Damage from frost"]
  explanation: "Mildew and rot thrive in the damp. Birds are kept off with nets."
- id: vineyard-work-q09
  level: L2
  topic: vineyard
  stem: "Why are vines tied to posts and wires?"
  answer: "To expose the leaves to light and air"
  distractors: ["To keep the roots from going too deep", "To stop birds from eating the grapes", "To keep the soil warm during the night"]
  explanation: "A trellis spreads the growth so that it catches sun and dries quickly. It does nothing to keep birds away."
- id: vineyard-work-q10
  level: L2
  topic: vineyard
  stem: "Which vineyard will be the most expensive to harvest, per tonne of grapes?"
  answer: "A steep, terraced hillside"
  distractors: ["A large, level plain", "A gentle slope with long rows", "A flat valley floor"]
  explanation: "Steep terraces must be picked by hand, slowly. Machines can work on flat or gently sloping land."
- id: vineyard-work-q11
  level: L2
  topic: vineyard
  stem: "What is the benefit of picking grapes at night in a hot region?"
  answer: "The fruit stays cool and fresh"
  distractors: ["The fruit has much more sugar", "The skins have a deeper colour", "The bunches are easier to select"]
  explanation: "Cool grapes keep their fresh flavours on the way to the winery. Sugar and colour do not rise overnight."
- id: vineyard-work-q12
  level: L2
  topic: vineyard
  stem: "What does a vineyard's yield measure?"
  answer: "The crop from a given area"
  distractors: ["The sugar level of the grapes", "The number of vines in a row", "The age of the vines"]
  explanation: "Yield is the quantity of grapes or wine per area of land. It can influence sugar, but is not a measure of it."
- id: vineyard-work-q13
  level: L3
  topic: vineyard
  stem: "A vine has a permanent horizontal arm bearing short stubs of two buds each. How is it trained and pruned?"
  answer: "Cordon-trained and spur-pruned"
  distractors: ["Head-trained and cane-pruned", "Head-trained and spur-pruned", "Cordon-trained and cane-pruned"]
  explanation: "The arm is a cordon and the stubs are spurs. A Guyot cane also lies along a wire, but is replaced every year."
- id: vineyard-work-q14
  level: L3
  topic: vineyard
  stem: "Where are untrellised bush vines most suitable?"
  answer: "In a hot, dry, sunny region"
  distractors: ["In a cool, damp, cloudy region", "On a fertile, machine-picked plain", "In a humid coastal valley"]
  explanation: "Their shoots shade the grapes from sunburn. In damp places the same habit traps moisture."
- id: vineyard-work-q15
  level: L3
  topic: vineyard
  stem: "A Cabernet from a dense, leafy canopy is pale and tastes of green pepper. What should the grower try?"
  answer: "Removing leaves around the bunches"
  distractors: ["Adding more nitrogen fertiliser", "Irrigating more often in summer", "Picking the grapes a week earlier"]
  explanation: "Light on the fruit builds colour and reduces herbaceous flavour. Nitrogen and water would thicken the canopy."
- id: vineyard-work-q16
  level: L3
  topic: vineyard
  stem: "After a warm, rainy spell, downy mildew begins to strip a vineyard of its leaves. Which traditional treatment applies?"
  answer: "A copper-based spray"
  distractors: ["A dusting of sulphur", "A release of pheromones", "A resistant rootstock"]
  explanation: "Copper, as in Bordeaux mixture, is the traditional defence against downy mildew. Sulphur is for powdery mildew."
- id: vineyard-work-q17
  level: L3
  topic: vineyard
  stem: "Which vineyard problem is best prevented by the choice of rootstock?"
  answer: "Nematodes"
  distractors: ["Downy mildew", "Powdery mildew", "Grape moths"]
  explanation: "Nematodes attack roots, so resistant roots are the defence. The others attack the parts above the graft."
- id: vineyard-work-q18
  level: L3
  topic: vineyard
  stem: "Which vine disease is caused by a bacterium?"
  answer: "Pierce's disease"
  distractors: ["Leafroll", "Downy mildew", "Eutypa dieback"]
  explanation: "Pierce's disease is bacterial and carried by sharpshooters. Leafroll is also spread by insects, but it is a virus."
- id: vineyard-work-q19
  level: L3
  topic: vineyard
  stem: "A sloping vineyard has a small and costly water supply. Which irrigation system suits it?"
  answer: "Drip lines"
  distractors: ["Flood channels", "Overhead sprinklers", "Open furrows"]
  explanation: "Drip wastes the least and works on slopes. Flooding is cheap to run, but needs level land and abundant water."
- id: vineyard-work-q20
  level: L3
  topic: vineyard
  stem: "Which planting suits a very dry region where irrigation is not possible?"
  answer: "Widely spaced vines with small crops"
  distractors: ["Closely spaced vines with large crops", "Closely spaced vines with grass between", "Large vines on an overhead pergola"]
  explanation: "Each vine needs a large volume of soil to find enough water. Close planting and grass both increase competition."
- id: vineyard-work-q21
  level: L3
  topic: vineyard
  stem: "When is green harvesting usually carried out?"
  answer: "Around véraison"
  distractors: ["Before budburst", "During flowering", "After leaf fall"]
  explanation: "By véraison the vine can no longer make up for the loss with bigger berries, as it would if thinned much earlier."
- id: vineyard-work-q22
  level: L3
  topic: vineyard
  stem: "A grower counts pests each week and sprays a synthetic product only when numbers pass a limit. What is this approach?"
  answer: "Integrated pest management"
  distractors: ["Certified organic growing", "Biodynamic growing", "Routine preventive spraying"]
  explanation: "Monitoring and thresholds define integrated pest management. Organic and biodynamic rules exclude synthetic pesticides."
- id: vineyard-work-q23
  level: L3
  topic: vineyard
  stem: "What distinguishes biodynamic from other organic growing?"
  answer: "Special preparations and a lunar calendar"
  distractors: ["A ban on synthetic weedkillers", "The use of sulphur and copper sprays", "The use of compost as a fertiliser"]
  explanation: "Biodynamics adds preparations and cosmic timing. The other three are common to both."
- id: vineyard-work-q24
  level: L3
  topic: vineyard
  stem: "Vines on a rainy, fertile slope are too vigorous, and the soil is washing away. Which one measure addresses both?"
  answer: "Sowing grass between the rows"
  distractors: ["Ploughing between the rows", "Spreading manure each spring", "Removing bunches at véraison"]
  explanation: "A cover crop competes with the vines and binds the soil. Ploughing removes competition and loosens the ground."
- id: vineyard-work-q25
  level: L3
  topic: vineyard
  stem: "Why are black grapes for a white sparkling wine usually picked by hand?"
  answer: "Unbroken berries keep the juice pale"
  distractors: ["Broken berries ferment too slowly", "Pickers can work faster than machines", "Hand picking raises the grapes' acidity"]
  explanation: "Machines split berries, and the juice then takes colour and tannin from the skins. The method of picking does not change acidity."
- id: vineyard-work-q26
  level: L3
  topic: vineyard
  stem: "Which grapes are most at risk of grey rot in a wet autumn?"
  answer: "Thin-skinned, in tight bunches"
  distractors: ["Thick-skinned, in tight bunches", "Thin-skinned, in loose, open bunches", "Thick-skinned, in loose bunches"]
  explanation: "Thin skins split easily and tight bunches stay wet. Loose bunches dry faster."
- id: vineyard-work-q27
  level: L3
  topic: vineyard
  stem: "A block has leafroll virus and no longer ripens its crop. What is the lasting remedy?"
  answer: "Replant it with clean vines"
  distractors: ["Spray it with a systemic fungicide", "Head-graft it to another variety", "Prune it harder each winter"]
  explanation: "Viruses cannot be cured in the vineyard. A new variety grafted on the old trunk would be infected too."
- id: vineyard-work-q28
  level: L3
  topic: vineyard
  stem: "What is a drawback of irrigating with overhead sprinklers?"
  answer: "Wet leaves encourage fungal disease"
  distractors: ["The land must be perfectly level", "Each vine needs its own outlet", "The water reaches too few of the roots"]
  explanation: "Sprinklers dampen the canopy and waste water. It is flood irrigation that needs level land."
- id: vineyard-work-q29
  level: L3
  topic: vineyard
  stem: "Why is vertical shoot positioning so widely used?"
  answer: "It gives an airy canopy that suits machines"
  distractors: ["It needs no spending on posts or wires", "It gives the fruit the deepest possible shade", "It removes the need for winter pruning"]
  explanation: "A narrow hedge admits light and air, and machines can straddle it. Bush vines are the system that needs no trellis."
- id: vineyard-work-q30
  level: DIP
  topic: vineyard
  stem: "Hard-pruned vines on a fertile site give dense shade and small, herbaceous crops. What is the best long-term remedy?"
  answer: "Leave more buds on a divided canopy"
  distractors: ["Prune to still fewer buds each winter", "Remove half of the bunches in summer", "Add nitrogen to strengthen the fruit"]
  explanation: "More shoots share the vine's energy, and dividing them admits light. Harder pruning or thinning would raise vigour further."
- id: vineyard-work-q31
  level: DIP
  topic: vineyard
  stem: "Where is regulated deficit irrigation most practicable?"
  answer: "In a dry region with free-draining soil"
  distractors: ["In a rainy region with free-draining soil", "In a rainy region with deep clay soil", "In a dry region with a high water table"]
  explanation: "The grower must be able to control the water supply. Rain, or groundwater within reach of the roots, removes that control."
- id: vineyard-work-q32
  level: DIP
  topic: vineyard
  stem: "Why may organic growing use more tractor fuel than conventional growing in a wet region?"
  answer: "Its sprays wash off and must be repeated"
  distractors: ["Its sprays are absorbed too slowly by leaves", "Its rules require harvesting by machine", "Its vines must be planted further apart"]
  explanation: "Copper and sulphur stay on the surface, so rain removes them. It is systemic fungicides that are absorbed by the plant."
