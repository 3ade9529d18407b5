- id: principal-whites-q01
  level: L2
  topic: principal-grapes
  stem: "Which description best fits Chardonnay from a warm climate?"
  answer: "Full-bodied, with pineapple and banana"
  distractors: ["Light-bodied, with apple and lemon", "Full-bodied, with rose and lychee", "Light-bodied, with grass and lime"]
  explanation: "Warmth gives Chardonnay tropical fruit and more body. Apple and lemon with a light body point to a cool climate."
- id: principal-whites-q02
  level: L2
  topic: principal-grapes
  stem: "A dry white has high acidity and pronounced aromas of gooseberry and cut grass. Which grape is likeliest?"
  answer: "Sauvignon Blanc"
  distractors: ["Gewürztraminer", "Chardonnay", "Riesling"]
  explanation: "Herbaceous aromas with gooseberry mark Sauvignon Blanc. Riesling shares the acidity but smells of lime and blossom."
- id: principal-whites-q03
  level: L2
  topic: principal-grapes
  stem: "Which grape is known for developing a smell of petrol with age?"
  answer: "Riesling"
  distractors: ["Chardonnay", "Pinot Gris", "Sauvignon Blanc"]
  explanation: "Mature Riesling shows petrol, honey and toast. Chardonnay also ages well, but moves towards hazelnut and mushroom."
- id: principal-whites-q04
  level: L2
  topic: principal-grapes
  stem: "Why does Chardonnay suit oak and lees ageing?"
  answer: "Its own aroma is restrained"
  distractors: ["Its skins are rich in tannin", "Its wines are usually sweet", "Its scent needs toning down"]
  explanation: "A quiet grape leaves room for flavours from winemaking. Strongly scented grapes are usually kept from oak, because their aroma is their appeal."
- id: principal-whites-q05
  level: L2
  topic: principal-grapes
  stem: "What allows Riesling to make very sweet wines that do not cloy?"
  answer: "It keeps high acidity when very ripe"
  distractors: ["It has unusually firm tannins", "It reaches very high alcohol", "It is matured in new oak"]
  explanation: "Acidity balances sugar, and Riesling holds on to it as it ripens. Its sweet wines are usually low in alcohol."
- id: principal-whites-q06
  level: L2
  topic: principal-grapes
  stem: "A guest asks for a light, dry white with mild flavours and no oak. Which is the best match?"
  answer: "Italian Pinot Grigio"
  distractors: ["Alsace Pinot Gris", "Marlborough Sauvignon Blanc", "Barrel-aged Chardonnay"]
  explanation: "The Grigio style is light, dry and gentle in flavour. Marlborough Sauvignon Blanc is dry and unoaked too, but very pungent."
- id: principal-whites-q07
  level: L2
  topic: principal-grapes
  stem: "What does Sémillon chiefly add when blended with Sauvignon Blanc?"
  answer: "Body"
  distractors: ["Acidity", "Grassy aromas", "Tannin"]
  explanation: "Sémillon fills out the wine and helps it to age. Acidity and grassy aromas are Sauvignon Blanc's contribution."
- id: principal-whites-q08
  level: L2
  topic: principal-grapes
  stem: "How is most Sauvignon Blanc made?"
  answer: "Fermented cool in steel, bottled early"
  distractors: ["Fermented in new barrels, bottled late", "Fermented warm on its skins, bottled early", "Fermented cool, then aged in old oak"]
  explanation: "Cool steel and early bottling preserve its aromas. Barrel-fermented versions exist, but are a small minority."
- id: principal-whites-q09
  level: L2
  topic: principal-grapes
  stem: "Which description fits the rich style of Pinot Gris?"
  answer: "Oily, with peach, ginger and honey"
  distractors: ["Sharp, with grass and gooseberry", "Light, with lemon and pear", "Steely, with lime and petrol"]
  explanation: "Riper grapes from small crops give a full, oily, spicy wine. Light lemon and pear is the same grape in its Grigio style."
- id: principal-whites-q10
  level: L2
  topic: principal-grapes
  stem: "A Chardonnay tastes of green apple and lemon, with high acidity. What does this suggest about its vineyard?"
  answer: "The climate is cool"
  distractors: ["The climate is warm", "The vines are very old", "The grapes had noble rot"]
  explanation: "Green and citrus fruit with high acidity come from cool conditions. Warmth would give tropical fruit and softer acidity."
- id: principal-whites-q11
  level: L2
  topic: principal-grapes
  stem: "Which flavour in a Chardonnay comes from the grape itself?"
  answer: "Peach"
  distractors: ["Butter", "Vanilla", "Biscuit"]
  explanation: "Peach is the fruit of moderately ripe Chardonnay. Butter comes from malolactic conversion, vanilla from oak and biscuit from lees."
- id: principal-whites-q12
  level: L2
  topic: principal-grapes
  stem: "Which two grapes are both classed as aromatic?"
  answer: "Riesling and Sauvignon Blanc"
  distractors: ["Chardonnay and Sauvignon Blanc", "Riesling and Chardonnay", "Pinot Grigio and Chardonnay"]
  explanation: "Riesling and Sauvignon Blanc have strong scents of their own. An oaked Chardonnay can smell powerful, but much of that comes from winemaking."
- id: principal-whites-q13
  level: L2
  topic: principal-grapes
  stem: "How are grapes grown for simple, inexpensive Pinot Grigio?"
  answer: "In large crops that are picked early"
  distractors: ["In small crops that are picked late", "In small crops left to dry", "In large crops left to freeze"]
  explanation: "High yields and early picking give a light, crisp wine cheaply. Small crops picked late give the rich Gris style."
- id: principal-whites-q14
  level: L2
  topic: principal-grapes
  stem: "Which of these wines is likeliest to improve over fifteen years?"
  answer: "A fine German Riesling"
  distractors: ["A light Italian Pinot Grigio", "A Central Valley Chardonnay", "A simple Sauvignon"]
  explanation: "Riesling's acidity and concentration let it age for decades. Simple Sauvignon Blanc has the acidity, but its aromas soon fade."
- id: principal-whites-q15
  level: L2
  topic: principal-grapes
  stem: "A guest smells ripe passion fruit in a Marlborough Sauvignon Blanc and asks how it will taste. What should you say?"
  answer: "Dry, with high acidity"
  distractors: ["Sweet, with high acidity", "Dry, with low acidity", "Sweet, with low acidity"]
  explanation: "Sauvignon Blanc is nearly always dry and sharp. Its ripe tropical aroma can suggest a sweetness that is not there."
- id: principal-whites-q16
  level: L2
  topic: principal-grapes
  stem: "Compared with Sauvignon Blanc from the Loire, how does Marlborough's usually taste?"
  answer: "More pungent and tropical"
  distractors: ["More restrained and stony", "More buttery and oaky", "Much sweeter and lower in acid"]
  explanation: "Marlborough's sunshine gives intense passion fruit alongside the herbaceous notes. Restraint and wet stones describe the Loire."
- id: principal-whites-q17
  level: L2
  topic: principal-grapes
  stem: "A customer enjoys full-bodied whites that taste of toast and cream. Which should you suggest?"
  answer: "Barrel-fermented Californian Chardonnay"
  distractors: ["Clare Valley Riesling", "Tank-fermented Loire Sauvignon Blanc", "North Italian Pinot Grigio"]
  explanation: "Ripe Chardonnay with oak and malolactic conversion gives body, toast and cream. The other three are lighter and unoaked."
- id: principal-whites-q18
  level: L2
  topic: principal-grapes
  stem: "Which aromas are typical of Riesling picked when only just ripe?"
  answer: "Green apple, lime and blossom"
  distractors: ["Mango, honey and dried apricot", "Grass, asparagus and nettle", "Melon, butter and toast"]
  explanation: "Early-picked Riesling shows green and citrus fruit with flowers. Mango and dried fruit come from extra-ripe grapes."
- id: principal-whites-q19
  level: L2
  topic: principal-grapes
  stem: "Which of these white-wine grapes has a greyish-pink skin?"
  answer: "Pinot Gris"
  distractors: ["Chardonnay", "Sauvignon Blanc", "Sémillon"]
  explanation: "Gris means grey, after the grape's dusky pink skin. Chardonnay ripens to a yellow-green."
- id: principal-whites-q20
  level: L2
  topic: principal-grapes
  stem: "Which grape is most often put through malolactic conversion?"
  answer: "Chardonnay"
  distractors: ["Riesling", "Sauvignon Blanc", "Pinot Grigio"]
  explanation: "Buttery flavours suit Chardonnay's restrained fruit. In Riesling and Sauvignon Blanc they would hide the grape's own scent."
- id: principal-whites-q21
  level: L2
  topic: principal-grapes
  stem: "Where is Chardonnay for inexpensive, high-volume brands mostly grown?"
  answer: "In hot, irrigated inland districts"
  distractors: ["On cool, foggy coasts", "On steep mountain terraces", "In the north of Burgundy"]
  explanation: "Hot, irrigated land gives large, dependable crops of soft, simple wine. Cool coastal sites are used for dearer wines."
- id: principal-whites-q22
  level: L2
  topic: principal-grapes
  stem: "How do Alsace Riesling and light German Riesling usually differ?"
  answer: "The Alsace wine is drier and fuller"
  distractors: ["The Alsace wine is sweeter and lighter", "The Alsace wine tastes of new oak", "The Alsace wine is low in acidity"]
  explanation: "Alsace Riesling is usually dry, with more body. It keeps the grape's high acidity and is not given new oak."
- id: principal-whites-q23
  level: L2
  topic: principal-grapes
  stem: "A customer enjoys both dry Riesling and Sancerre. Which feature do the two wines share?"
  answer: "High acidity"
  distractors: ["An oily texture", "Flavours of new oak", "Herbaceous aromas"]
  explanation: "Riesling and Sauvignon Blanc, the grape of Sancerre, are both high in acidity. Herbaceous aromas belong to Sauvignon Blanc alone."
- id: principal-whites-q24
  level: L2
  topic: principal-grapes
  stem: "A grower wants to make intensely aromatic Sauvignon Blanc. Which site is the best choice?"
  answer: "A cool, sunny coastal valley"
  distractors: ["A hot, sheltered inland plain", "A warm slope with mild nights", "A warm, fertile valley floor"]
  explanation: "Cool conditions keep the grape's scent and acidity. On a hot plain it would ripen easily but lose both."
- id: principal-whites-q25
  level: L2
  topic: principal-grapes
  stem: "An Australian producer labels one wine Pinot Grigio and another Pinot Gris. What is the likeliest difference?"
  answer: "The Gris is riper and fuller in body"
  distractors: ["The Gris is from another grape", "The Grigio is sweeter", "The Grigio is aged in new oak"]
  explanation: "The names signal style: Grigio for light and crisp, Gris for rich. The grape is the same."
- id: principal-whites-q26
  level: L2
  topic: principal-grapes
  stem: "From what kind of grapes are the very sweetest Rieslings made?"
  answer: "Nobly rotten or frozen ones"
  distractors: ["Early-picked or unripe ones", "Heavily cropped ones", "Ones grown in deep canopy shade"]
  explanation: "Noble rot and freezing concentrate the sugar. Early picking gives little sugar and a sharp, light wine."
- id: principal-whites-q27
  level: L2
  topic: principal-grapes
  stem: "A shop has run out of Chablis. Which wine will be closest in style?"
  answer: "Unoaked Chardonnay from a cool coast"
  distractors: ["Oaked Chardonnay from a warm valley", "Ripe, off-dry Pinot Gris from Alsace", "Medium-sweet Riesling from Germany"]
  explanation: "Chablis is lean, dry, cool-climate Chardonnay. The same grape from a warm valley would be fuller and tropical, and oak would take it further away."
- id: principal-whites-q28
  level: L2
  topic: principal-grapes
  stem: "A ten-year-old dry white tastes of hazelnut, mushroom, butter and toast. Which grape is likeliest?"
  answer: "Chardonnay"
  distractors: ["Riesling", "Pinot Grigio", "Sauvignon Blanc"]
  explanation: "Butter and toast point to Chardonnay's usual winemaking, and hazelnut to its maturity. Old Riesling can be toasty, but shows petrol and no butter."
- id: principal-whites-q29
  level: L3
  topic: principal-grapes
  stem: "A producer wants a rounder, less pungent Sauvignon Blanc that will live longer. Which change fits?"
  answer: "Fermenting in barrel and ageing on the lees"
  distractors: ["Fermenting colder and bottling earlier", "Picking earlier from more shaded vines", "Choosing a yeast that releases more thiols"]
  explanation: "Barrel fermentation and lees give texture and tone down the aroma. The other changes would all make the wine more pungent."
- id: principal-whites-q30
  level: L3
  topic: principal-grapes
  stem: "Why do many Sauvignon Blanc producers pick one vineyard on several dates?"
  answer: "To blend herbaceous and tropical lots"
  distractors: ["To give noble rot time to spread evenly", "To reduce the risk of spring frost", "To soften the grape's tannins"]
  explanation: "Early lots give acidity and green notes, and later ones tropical fruit and body. Noble rot is unwanted in the dry, aromatic style."
- id: principal-whites-q31
  level: L3
  topic: principal-grapes
  stem: "Which grape both buds late and ripens late?"
  answer: "Riesling"
  distractors: ["Chardonnay", "Pinot Gris", "Pinot Noir"]
  explanation: "Riesling's late cycle spares it some frosts but demands a long autumn. Chardonnay is early on both counts."
- id: principal-whites-q32
  level: L3
  topic: principal-grapes
  stem: "A producer wants to move from a heavy Chardonnay to a leaner one. Which changes fit?"
  answer: "Pick earlier and use less new oak"
  distractors: ["Pick later and stir the lees more often", "Pick later and use more new oak", "Use warmer sites and smaller barrels"]
  explanation: "Earlier picking keeps acidity and lowers alcohol, and less new oak lightens the flavour. Later picking and lees stirring both add weight."
- id: principal-whites-q33
  level: L3
  topic: principal-grapes
  stem: "Which practice encourages a struck-match aroma in Chardonnay?"
  answer: "Keeping grape solids and limiting air"
  distractors: ["Clarifying the juice thoroughly", "Racking often, with plenty of air", "Picking the grapes very late"]
  explanation: "Solids, lees and little oxygen favour the sulphur compounds responsible. Racking with air disperses them."
- id: principal-whites-q34
  level: L3
  topic: principal-grapes
  stem: "Why is Sauvignon Blanc so carefully protected from air in the winery?"
  answer: "Its thiols are easily oxidised"
  distractors: ["Its tannins would turn bitter", "Its high acidity would be lost", "Its yeast cannot tolerate any oxygen"]
  explanation: "Oxygen destroys the compounds behind its passion-fruit and grapefruit aromas. Acidity is hardly affected by air."
- id: principal-whites-q35
  level: L3
  topic: principal-grapes
  stem: "What gives some Pinot Grigio a copper colour when young?"
  answer: "Skin contact"
  distractors: ["Heavily toasted oak", "Lees stirring", "Malolactic conversion"]
  explanation: "The grape's pink skins tint the juice if they are left in it. Oak deepens a white towards gold, not copper."
- id: principal-whites-q36
  level: L3
  topic: principal-grapes
  stem: "A fine Riesling has 8% alcohol and ripe peach flavours. What else is it likely to have?"
  answer: "Residual sugar"
  distractors: ["Low acidity", "A full, oily body", "A flavour of new oak"]
  explanation: "Ripe flavour with so little alcohol implies that fermentation was stopped early, leaving sugar. The acidity remains high and balances it."
- id: principal-whites-q37
  level: L3
  topic: principal-grapes
  stem: "Why is late-picked Pinot Gris often left with some sugar?"
  answer: "Fermenting it dry would make it too alcoholic"
  distractors: ["Its very high acidity needs softening", "Its juice is too weak to ferment fully", "Sugar is needed to hide its tannin"]
  explanation: "The grape builds so much sugar that a dry wine could taste hot. Balancing very high acidity is the reason in Riesling, not in ripe Pinot Gris."
- id: principal-whites-q38
  level: L3
  topic: principal-grapes
  stem: "A gold, off-dry white is full and oily, with medium acidity, peach and ginger, and no oak. Which grape is likeliest?"
  answer: "Pinot Gris"
  distractors: ["Riesling", "Sauvignon Blanc", "Chardonnay"]
  explanation: "Weight, spice and a little sugar without oak suggest ripe Pinot Gris. Off-dry Riesling would be lighter and much more acidic."
- id: principal-whites-q39
  level: DIP
  topic: principal-grapes
  stem: "A producer in a sunny region wants to delay petrol aromas in Riesling. Which plan is best?"
  answer: "Shade the fruit and store the wine cool"
  distractors: ["Expose the fruit and store the wine cool", "Shade the fruit and store the wine warm", "Expose the fruit and use screwcaps"]
  explanation: "Sunlight increases the precursors of TDN, and warm storage speeds their conversion. Screwcaps keep more TDN in the wine than corks do."
- id: principal-whites-q40
  level: DIP
  topic: principal-grapes
  stem: "Why can a five-year-old unoaked Sauvignon Blanc taste of tinned asparagus?"
  answer: "Thiols fade while pyrazines persist"
  distractors: ["Pyrazines fade while the thiols persist", "Malic acid turns into lactic acid", "Carotenoids break down into TDN"]
  explanation: "The fruity thiols break down and leave the stable green compounds exposed. TDN is the source of petrol aromas in Riesling."
- id: principal-whites-q41
  level: DIP
  topic: principal-grapes
  stem: "Why does the Gingin clone give concentrated Chardonnay?"
  answer: "It sets many tiny berries"
  distractors: ["It readily attracts noble rot", "It has pink, aromatic skins", "It bears very large bunches"]
  explanation: "Uneven fruit set gives small berries and low yields, with both intensity and acidity. Large bunches would tend to dilute the wine."
