- id: making-sparkling-c01
  level: L2
  front: "Which gas makes the bubbles in sparkling wine?"
  back: "Carbon dioxide"
- id: making-sparkling-c02
  level: L2
  front: "Why must the vessel be sealed when a wine is made sparkling?"
  back: "So that the gas dissolves in the wine"
- id: making-sparkling-c03
  level: L2
  front: "What is a base wine?"
  back: "The still, dry wine that is fermented again to make it sparkle"
- id: making-sparkling-c04
  level: L2
  front: "Why should a sparkling base wine be low in alcohol?"
  back: "The second fermentation adds more."
- id: making-sparkling-c05
  level: L2
  front: "Why are grapes for sparkling wine often grown in cool places?"
  back: "They keep high acidity and low sugar."
- id: making-sparkling-c06
  level: L2
  front: "Where does the second fermentation happen in the traditional method?"
  back: "In the bottle in which the wine is sold"
- id: making-sparkling-c07
  level: L2
  front: "How is a second fermentation started in a base wine?"
  back: "By adding sugar and yeast"
- id: making-sparkling-c08
  level: L2
  front: "What is autolysis?"
  back: "The breakdown of dead yeast cells"
- id: making-sparkling-c09
  level: L2
  front: "Which flavours does autolysis give sparkling wine?"
  back: "Bread and biscuit"
- id: making-sparkling-c10
  level: L2
  front: "What is riddling?"
  back: "Turning and tipping a bottle until the lees reach the neck"
- id: making-sparkling-c11
  level: L2
  front: "How are the lees removed at disgorgement?"
  back: "The neck is frozen, and pressure pushes out the plug."
- id: making-sparkling-c12
  level: L2
  front: "Which step sets the final sweetness of a traditional-method wine?"
  back: "Dosage"
- id: making-sparkling-c13
  level: L2
  front: "What does Brut tell you about a sparkling wine's taste?"
  back: "It is dry."
- id: making-sparkling-c14
  level: L2
  front: "Why is the traditional method expensive?"
  back: "Each bottle is handled several times and stored for a long time."
- id: making-sparkling-c15
  level: L2
  front: "Why do tank-method wines lack bready flavours?"
  back: "They spend little time on the lees."
- id: making-sparkling-c16
  level: L2
  front: "Why is tank-method wine bottled under pressure?"
  back: "So that it keeps its gas"
- id: making-sparkling-c17
  level: L2
  front: "How does the Asti method leave a wine sweet?"
  back: "The yeast is removed before it has used all the sugar."
- id: making-sparkling-c18
  level: L3
  front: "What is the usual alcohol level of a sparkling base wine?"
  back: "10 to 11%"
- id: making-sparkling-c19
  level: L3
  front: "Why is early picking for sparkling wine risky in a warm climate?"
  back: "The flavours may still be green when the sugar is right."
- id: making-sparkling-c20
  level: L3
  front: "Why are grapes for fine sparkling wine pressed as whole bunches?"
  back: "To extract as little colour and tannin as possible"
- id: making-sparkling-c21
  level: L3
  front: "Why is tannin especially unwelcome in sparkling wine?"
  back: "Bubbles exaggerate bitterness."
- id: making-sparkling-c22
  level: L3
  front: "Why do sparkling wine makers prize the first juice from the press?"
  back: "It is the purest and highest in acidity."
- id: making-sparkling-c23
  level: L3
  front: "Why might a sparkling base wine be put through malolactic conversion?"
  back: "To soften very high acidity"
- id: making-sparkling-c24
  level: L3
  front: "Why is base wine stabilised against tartrates before its second fermentation?"
  back: "Crystals would make the wine gush when opened."
- id: making-sparkling-c25
  level: L3
  front: "What are reserve wines?"
  back: "Base wines kept from earlier years for blending"
- id: making-sparkling-c26
  level: L3
  front: "Apart from skin contact, how can a sparkling rosé get its colour?"
  back: "From red wine added to the blend"
- id: making-sparkling-c27
  level: L3
  front: "What is the mixture that starts the second fermentation called?"
  back: "Liqueur de tirage"
- id: making-sparkling-c28
  level: L3
  front: "About how much sugar is added at tirage for a fully sparkling wine?"
  back: "24 g/L"
- id: making-sparkling-c29
  level: L3
  front: "By how much does the second fermentation raise a sparkling wine's alcohol?"
  back: "A little over 1%"
- id: making-sparkling-c30
  level: L3
  front: "What is the pressure in a typical traditional-method wine?"
  back: "Five to six atmospheres"
- id: making-sparkling-c31
  level: L3
  front: "Which closure usually seals a bottle during its second fermentation?"
  back: "A crown cap"
- id: making-sparkling-c32
  level: L3
  front: "Why does sparkling wine stay fresh for years before disgorgement?"
  back: "The lees absorb oxygen."
- id: making-sparkling-c33
  level: L3
  front: "What is a pupitre?"
  back: "A wooden rack for riddling by hand"
- id: making-sparkling-c34
  level: L3
  front: "Which machine riddles bottles by the cage?"
  back: "A gyropalette"
- id: making-sparkling-c35
  level: L3
  front: "What is the liqueur d'expédition?"
  back: "The wine and sugar added after disgorgement"
- id: making-sparkling-c36
  level: L3
  front: "Why do long-aged sparkling wines need less dosage?"
  back: "Age has already made them rounder."
- id: making-sparkling-c37
  level: L3
  front: "Which sweetness term means that no sugar was added after disgorgement?"
  back: "Brut Nature, also called Zéro Dosage"
- id: making-sparkling-c38
  level: L3
  front: "What is the sugar limit for Brut?"
  back: "12 g/L"
- id: making-sparkling-c39
  level: L3
  front: "What is the sugar range for Extra Dry sparkling wine?"
  back: "12 to 17 g/L"
- id: making-sparkling-c40
  level: L3
  front: "What is the sugar range for Demi-Sec sparkling wine?"
  back: "32 to 50 g/L"
- id: making-sparkling-c41
  level: L3
  front: "How does the transfer method remove the lees?"
  back: "The bottles are emptied into a pressurised tank and the wine is filtered."
- id: making-sparkling-c42
  level: L3
  front: "Which label wording often signals the transfer method?"
  back: "Bottle-fermented"
- id: making-sparkling-c43
  level: L3
  front: "Charmat is another name for which process?"
  back: "The tank method"
- id: making-sparkling-c44
  level: L3
  front: "Why does the tank method suit aromatic grapes?"
  back: "It adds no autolytic flavour to obscure their scent."
- id: making-sparkling-c45
  level: L3
  front: "Why is juice for the Asti method stored chilled and unfermented?"
  back: "So that each batch can be fermented fresh to order"
- id: making-sparkling-c46
  level: L3
  front: "Why must wine made by the Asti method be sterile-filtered?"
  back: "Surviving yeast would ferment the remaining sugar in the bottle."
- id: making-sparkling-c47
  level: L3
  front: "How does the ancestral method create bubbles?"
  back: "Partly fermented juice finishes fermenting in the bottle."
- id: making-sparkling-c48
  level: L3
  front: "Which is the cheapest way to make a wine sparkle?"
  back: "Carbonation"
- id: making-sparkling-c49
  level: DIP
  front: "How much tirage sugar yields one atmosphere of pressure?"
  back: "About 4 g/L"
- id: making-sparkling-c50
  level: DIP
  front: "Why are yeasts that clump together preferred for a second fermentation in bottle?"
  back: "They riddle cleanly."
- id: making-sparkling-c51
  level: DIP
  front: "Which products of autolysis make a sparkling wine's foam more persistent?"
  back: "Mannoproteins"
- id: making-sparkling-c52
  level: DIP
  front: "Why do some producers print a disgorgement date?"
  back: "The wine develops faster from that day, so it affects the taste."
