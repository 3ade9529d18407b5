- id: how-to-taste-q01
  level: L2
  topic: tasting
  stem: "After you spit a wine, your mouth waters heavily for a long time. What is the wine high in?"
  answer: "Acidity"
  distractors: ["Tannin", "Alcohol", "Sweetness"]
  explanation: "Mouth-watering is the response to acid. Tannin does the opposite, leaving the mouth dry."
- id: how-to-taste-q02
  level: L2
  topic: tasting
  stem: "A red wine leaves your gums feeling rough and dry. What causes this?"
  answer: "Tannin"
  distractors: ["Acidity", "Alcohol", "Lack of sugar"]
  explanation: "Tannin binds the proteins that make saliva slippery. A wine without sugar is called dry, but that has nothing to do with a drying feel."
- id: how-to-taste-q03
  level: L2
  topic: tasting
  stem: "Which of these is a secondary aroma?"
  answer: "Vanilla"
  distractors: ["Blackcurrant", "Leather", "Rose"]
  explanation: "Vanilla comes from oak, a winemaking choice. Leather comes from ageing and is tertiary; fruit and flowers are primary."
- id: how-to-taste-q04
  level: L2
  topic: tasting
  stem: "Which pair of aromas suggests that a red wine has been aged for some years?"
  answer: "Leather and mushroom"
  distractors: ["Raspberry and violet", "Blackberry and pepper", "Vanilla and clove"]
  explanation: "Leather and mushroom are tertiary. Vanilla and clove come from oak and can be strong in a very young wine."
- id: how-to-taste-q05
  level: L2
  topic: tasting
  stem: "A still wine is labelled 12.5% abv. How is its alcohol described in a tasting note?"
  answer: "Medium"
  distractors: ["Low", "High", "Pronounced"]
  explanation: "Medium runs from 11 to 13.9% abv. Low is kept for wines under 11%, and pronounced describes intensity."
- id: how-to-taste-q06
  level: L2
  topic: tasting
  stem: "A red wine shows some orange at the rim but is still more red than brown. What is its colour?"
  answer: "Garnet"
  distractors: ["Tawny", "Ruby", "Purple"]
  explanation: "Garnet is red with some orange or brown. It would be tawny only if brown outweighed red."
- id: how-to-taste-q07
  level: L2
  topic: tasting
  stem: "A wine smells of ripe pineapple and vanilla, but you taste no sugar. How should its sweetness be recorded?"
  answer: "Dry"
  distractors: ["Off-dry", "Medium", "Sweet"]
  explanation: "Sweetness means sugar on the tongue, whatever the wine smells of. Off-dry needs a trace of sugar that you can taste."
- id: how-to-taste-q08
  level: L2
  topic: tasting
  stem: "A wine's fruit vanishes in a moment, but a bitter taste stays for a minute. How should the finish be recorded?"
  answer: "Short, because the pleasant flavours went quickly"
  distractors: ["Long, because a taste remained for a minute", "Medium, because the two effects cancel out", "Long, because bitterness shows concentration"]
  explanation: "Only pleasant flavours count towards the finish. Lingering bitterness does not lengthen it."
- id: how-to-taste-q09
  level: L2
  topic: tasting
  stem: "Which of these makes a wine feel lighter in body?"
  answer: "High acidity"
  distractors: ["High alcohol", "High tannin", "High sweetness"]
  explanation: "Acidity makes a wine feel lighter. Alcohol, sugar and tannin all add weight."
- id: how-to-taste-q10
  level: L2
  topic: tasting
  stem: "Why is a glass of wine tilted over a white surface?"
  answer: "To judge its colour accurately"
  distractors: ["To release more of its aromas", "To estimate its alcohol level", "To see how much body it has"]
  explanation: "A white background shows hue and depth without distortion. Aromas are released by swirling, and alcohol and body are judged in the mouth."
- id: how-to-taste-q11
  level: L2
  topic: tasting
  stem: "A white wine smells of butter and cream. Where do these aromas most likely come from?"
  answer: "Malolactic conversion"
  distractors: ["Long ageing in bottle", "Very ripe grapes", "Contact with grape skins"]
  explanation: "Butter and cream are secondary aromas from malolactic conversion. Bottle age gives honey and nuts instead."
- id: how-to-taste-q12
  level: L2
  topic: tasting
  stem: "Which aromas are described as herbaceous?"
  answer: "Grass and green pepper"
  distractors: ["Apple and pear", "Cedar and clove", "Lemon and grapefruit"]
  explanation: "Herbaceous aromas recall green plants. Apple and pear are green fruit, which is a different family."
- id: how-to-taste-q13
  level: L3
  topic: tasting
  stem: "A red smells mainly of fresh blackcurrant and cedar, with a hint of tobacco and leather. What is its development?"
  answer: "Developing"
  distractors: ["Youthful", "Fully developed", "Tired"]
  explanation: "Some tertiary aromas have appeared, but fruit and oak still lead. It would be fully developed only if the tertiary aromas led."
- id: how-to-taste-q14
  level: L3
  topic: tasting
  stem: "A Chardonnay smells strongly of peach, vanilla and butter, and of nothing else. What is its development?"
  answer: "Youthful"
  distractors: ["Developing", "Fully developed", "Tired"]
  explanation: "Peach is primary, and vanilla and butter are secondary. Developing requires some tertiary aroma."
- id: how-to-taste-q15
  level: L3
  topic: tasting
  stem: "Which of these wines has low alcohol on the scale that applies to it?"
  answer: "A fortified wine at 15% abv"
  distractors: ["A fortified wine at 17% abv", "A still white at 11.5% abv", "A still red wine at 13% abv"]
  explanation: "Fortified wines are low under 16.5% abv. An unfortified wine must be under 11%, so 11.5% is medium."
- id: how-to-taste-q16
  level: L3
  topic: tasting
  stem: "A wine's acidity lies at the top of the medium band, just short of high. What is it called on the five-step scale?"
  answer: "Medium (+)"
  distractors: ["High (−)", "Medium to high", "Medium"]
  explanation: "The two extra steps divide the medium band, so its upper part is medium (+). A range such as medium to high is not a call."
- id: how-to-taste-q17
  level: L3
  topic: tasting
  stem: "Two wines hold the same amount of sugar, but one tastes clearly less sweet. What most likely sets it apart?"
  answer: "It has higher acidity"
  distractors: ["It has riper fruit", "It has more alcohol", "It has a paler colour"]
  explanation: "Acid and sugar each hide the other, so the sharper wine seems drier. Riper fruit would make it seem sweeter."
- id: how-to-taste-q18
  level: L3
  topic: tasting
  stem: "A red wine is tasted straight from the fridge. How is the note likely to be distorted?"
  answer: "Aroma too low, tannin too high"
  distractors: ["Aroma too high, tannin too low", "Aroma too high, alcohol too high", "Aroma too low, tannin too low"]
  explanation: "Cold slows evaporation, muting aroma, and makes tannin seem harder. It is warmth that exaggerates alcohol."
- id: how-to-taste-q19
  level: L3
  topic: tasting
  stem: "A student tastes six reds quickly, without water, and rates each more tannic than the last. What is the likely reason?"
  answer: "Saliva has not had time to recover"
  distractors: ["The nose has adapted to the wines' aromas", "Air has raised the tannin in the glasses", "The wines have warmed up"]
  explanation: "Each sip strips more saliva, so dryness builds up. Adaptation of the nose affects smell, not the feel of tannin."
- id: how-to-taste-q20
  level: L3
  topic: tasting
  stem: "Which set of aromas points to ageing in deliberate contact with oxygen?"
  answer: "Walnut, caramel, coffee"
  distractors: ["Petrol, honey, toast", "Butter, cream, biscuit", "Vanilla, clove, cedar wood"]
  explanation: "Nutty, caramel aromas come from oxidation. Petrol and honey are also tertiary, but develop in bottle with almost no oxygen."
- id: how-to-taste-q21
  level: L3
  topic: tasting
  stem: "In which order should these wines be tasted to limit the effect of one on the next?"
  answer: "Light dry white, full dry white, sweet white"
  distractors: ["Sweet white, light dry white, full dry white", "Full dry white, light dry white, sweet white", "Light dry white, sweet white, full dry white"]
  explanation: "Go from light to full and from dry to sweet. A full wine overshadows a light one, and sugar makes the next dry wine seem sour."
- id: how-to-taste-q22
  level: L3
  topic: tasting
  stem: "A white wine stings slightly, feels thick and warms the throat, but your mouth hardly waters. Which reading fits?"
  answer: "High alcohol and low acidity"
  distractors: ["Low alcohol and high acidity", "High alcohol and high acidity", "Low alcohol and low acidity"]
  explanation: "Weight and warmth are signs of alcohol. Acid can sting too, but it would make the mouth water."
- id: how-to-taste-q23
  level: L3
  topic: tasting
  stem: "A red wine is slightly hazy but smells and tastes fresh and clean. What is the best explanation?"
  answer: "It was bottled without filtration"
  distractors: ["It has been spoiled by bacteria", "It has been oxidised in bottle", "It is high in residual sugar"]
  explanation: "Unfiltered wines may be hazy and sound. Microbial spoilage can also cause haze, but it would show on the nose."
- id: how-to-taste-q24
  level: L3
  topic: tasting
  stem: "Which of these is the best way to record a wine's aromas in an exam?"
  answer: "Lemon, grapefruit, peach"
  distractors: ["Citrus fruit and stone fruit", "Fresh, clean and elegant", "Typical of the grape variety"]
  explanation: "Specific descriptors show what you found. Families alone are too broad, and words of praise describe nothing."
- id: how-to-taste-q25
  level: L3
  topic: tasting
  stem: "Which pair of wines, tasted side by side, best shows the two ends of the tannin scale?"
  answer: "Basic Beaujolais and young Barolo"
  distractors: ["Barossa Shiraz and young Barolo", "Basic Beaujolais and Vinho Verde", "Gewürztraminer and Riesling"]
  explanation: "Beaujolais is low in tannin and Barolo high. Gewürztraminer and Riesling show the ends of the acidity scale."
- id: how-to-taste-q26
  level: L3
  topic: tasting
  stem: "Which scale in a Level 3 tasting note has five steps?"
  answer: "Finish"
  distractors: ["Alcohol", "Colour intensity", "Sweetness"]
  explanation: "Finish runs from short to long through three grades of medium. Alcohol and colour intensity keep three steps, and sweetness has six."
- id: how-to-taste-q27
  level: L3
  topic: tasting
  stem: "Which wine would normally be fully developed on the day it goes on sale?"
  answer: "An old Tawny Port"
  distractors: ["A young Barossa Shiraz", "An oaked Chardonnay", "A basic Beaujolais"]
  explanation: "Years in cask leave Tawny Port dominated by tertiary aromas. The oak on a young Chardonnay is secondary, so that wine is youthful."
- id: how-to-taste-q28
  level: L3
  topic: tasting
  stem: "Which sweetness term best fits a typical Sauternes?"
  answer: "Sweet"
  distractors: ["Medium-sweet", "Medium-dry", "Off-dry"]
  explanation: "Sugar is the main feature of Sauternes, so it is sweet. Medium-sweet wines have too little sugar for most puddings."
- id: how-to-taste-q29
  level: L3
  topic: tasting
  stem: "A deep purple wine smells of raisin, fig and blackberry, with no leather or tobacco. What best explains the dried fruit?"
  answer: "Overripe or dried grapes"
  distractors: ["Many years of ageing in bottle", "Malolactic conversion", "A cool fermentation"]
  explanation: "A purple colour and no other tertiary aromas point to a young wine, so the dried fruit came from the grapes. Long ageing would have turned it garnet."
- id: how-to-taste-q30
  level: DIP
  topic: tasting
  stem: "A white wine smells intensely of rose and orange blossom. Which compounds are chiefly responsible?"
  answer: "Terpenes"
  distractors: ["Thiols", "Methoxypyrazines", "Oak lactones"]
  explanation: "Terpenes give the floral scent of Muscat and Gewürztraminer. Thiols are also powerful, but smell of passion fruit and grapefruit."
- id: how-to-taste-q31
  level: DIP
  topic: tasting
  stem: "A neutral white wine smells strongly of pear drop and banana. What can you reasonably infer?"
  answer: "It is very young and was fermented cool"
  distractors: ["It is mature and was fermented warm", "It was made from partly dried grapes", "It went through malolactic conversion"]
  explanation: "These are esters from a cool fermentation, and they fade within a year or two. Malolactic conversion gives buttery diacetyl instead."
- id: how-to-taste-q32
  level: DIP
  topic: tasting
  stem: "Which compound is correctly matched with its aroma?"
  answer: "TDN and petrol"
  distractors: ["Diacetyl and black pepper", "Rotundone and butter", "Methoxypyrazine and rose"]
  explanation: "TDN gives mature Riesling its petrol note. Diacetyl smells of butter and rotundone of black pepper, not the reverse."
