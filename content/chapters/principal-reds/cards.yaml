- id: principal-reds-c01
  level: L2
  front: "Which fruit is the signature of Cabernet Sauvignon?"
  back: "Blackcurrant"
- id: principal-reds-c02
  level: L2
  front: "Why is Cabernet Sauvignon deep in colour?"
  back: "It has thick skins"
- id: principal-reds-c03
  level: L2
  front: "Why does Cabernet Sauvignon need a moderate or warm climate?"
  back: "It ripens late"
- id: principal-reds-c04
  level: L2
  front: "Which flavours does Cabernet Sauvignon develop with long bottle age?"
  back: "Tobacco and earth"
- id: principal-reds-c05
  level: L2
  front: "Which French region is the home of Cabernet Sauvignon and Merlot?"
  back: "Bordeaux"
- id: principal-reds-c06
  level: L2
  front: "What levels of tannin and acidity are typical of Merlot?"
  back: "Medium for both"
- id: principal-reds-c07
  level: L2
  front: "Why is Merlot usually ready to drink sooner than Cabernet Sauvignon?"
  back: "It has less tannin and acidity, so it feels softer"
- id: principal-reds-c08
  level: L2
  front: "What does Cabernet Sauvignon add to a Merlot-based blend?"
  back: "Tannin and acidity"
- id: principal-reds-c09
  level: L2
  front: "Which fruits does just-ripe Merlot suggest?"
  back: "Strawberry and red plum"
- id: principal-reds-c10
  level: L2
  front: "Why is Pinot Noir low in tannin for a black grape?"
  back: "It has thin skins"
- id: principal-reds-c11
  level: L2
  front: "What level of acidity is typical of Pinot Noir?"
  back: "High"
- id: principal-reds-c12
  level: L2
  front: "Why is new oak used sparingly on Pinot Noir?"
  back: "It would overwhelm the delicate fruit"
- id: principal-reds-c13
  level: L2
  front: "Which climates suit Pinot Noir?"
  back: "Cool and moderate"
- id: principal-reds-c14
  level: L2
  front: "What is Syrah usually called in Australia?"
  back: "Shiraz"
- id: principal-reds-c15
  level: L2
  front: "Which spice marks Syrah from a moderate climate?"
  back: "Black pepper"
- id: principal-reds-c16
  level: L2
  front: "How does a warm climate change Syrah's body and alcohol?"
  back: "It makes the wine fuller and stronger"
- id: principal-reds-c17
  level: L2
  front: "Which flavours does Syrah develop with age?"
  back: "Leather, meat and earth"
- id: principal-reds-c18
  level: L3
  front: "Which two grapes are the parents of Cabernet Sauvignon?"
  back: "Cabernet Franc and Sauvignon Blanc"
- id: principal-reds-c19
  level: L3
  front: "Why does Cabernet Sauvignon often escape spring frost?"
  back: "It buds late"
- id: principal-reds-c20
  level: L3
  front: "Why does Cabernet Sauvignon resist rot well?"
  back: "It has thick skins and loose bunches"
- id: principal-reds-c21
  level: L3
  front: "How does gravel help Cabernet Sauvignon in a marginal climate?"
  back: "It drains freely and warms quickly, aiding ripening"
- id: principal-reds-c22
  level: L3
  front: "Why is Cabernet Sauvignon grown beside an earlier-ripening grape in maritime climates?"
  back: "As insurance against a poor autumn"
- id: principal-reds-c23
  level: L3
  front: "Why can Cabernet Sauvignon take a high share of new oak?"
  back: "Its strong flavour is not overwhelmed"
- id: principal-reds-c24
  level: L3
  front: "How is inexpensive Cabernet Sauvignon kept soft?"
  back: "It is taken off its skins early"
- id: principal-reds-c25
  level: L3
  front: "Which grape often takes Merlot's role beside Cabernet in Australia?"
  back: "Shiraz"
- id: principal-reds-c26
  level: L3
  front: "How do Merlot's berries differ from Cabernet Sauvignon's?"
  back: "They are larger and thinner-skinned"
- id: principal-reds-c27
  level: L3
  front: "Why does Merlot often give more alcohol than Cabernet Sauvignon?"
  back: "Its grapes build more sugar"
- id: principal-reds-c28
  level: L3
  front: "How does clay help Merlot in a dry summer?"
  back: "It stores water for a vine that copes badly with drought"
- id: principal-reds-c29
  level: L3
  front: "Why is Merlot's picking window short in a hot site?"
  back: "Sugar rises and acidity falls very quickly"
- id: principal-reds-c30
  level: L3
  front: "Why can a cold, wet June sharply cut a French Merlot crop?"
  back: "Merlot sets its fruit poorly in bad weather at flowering"
- id: principal-reds-c31
  level: L3
  front: "Which region is most associated with the earlier-picked style of Merlot?"
  back: "Bordeaux"
- id: principal-reds-c32
  level: L3
  front: "Why can Pinot Noir be grown in a short, cool season?"
  back: "It ripens early"
- id: principal-reds-c33
  level: L3
  front: "Why do growers plant several clones of Pinot Noir?"
  back: "Their differences add complexity"
- id: principal-reds-c34
  level: L3
  front: "What do whole bunches add to the aroma of Pinot Noir?"
  back: "Floral and spicy notes"
- id: principal-reds-c35
  level: L3
  front: "Which method of cap management is traditional for Pinot Noir?"
  back: "Gentle punching down in open vats"
- id: principal-reds-c36
  level: L3
  front: "What is Pinot Noir called in Germany?"
  back: "Spätburgunder"
- id: principal-reds-c37
  level: L3
  front: "What is Pinot Noir called in Italy?"
  back: "Pinot Nero"
- id: principal-reds-c38
  level: L3
  front: "How does Californian Pinot Noir commonly differ from Burgundy's?"
  back: "It is fuller and softer, and less savoury"
- id: principal-reds-c39
  level: L3
  front: "Where did Syrah originate?"
  back: "South-east France"
- id: principal-reds-c40
  level: L3
  front: "Why must Syrah be tied to stakes or wires in windy places?"
  back: "Its long shoots break easily"
- id: principal-reds-c41
  level: L3
  front: "What happens to Syrah berries left on the vine after ripening in a warm site?"
  back: "They shrivel, concentrating their sugar"
- id: principal-reds-c42
  level: L3
  front: "Which compound gives Syrah its peppery aroma?"
  back: "Rotundone"
- id: principal-reds-c43
  level: L3
  front: "Why do winemakers give Syrah plenty of air in the cellar?"
  back: "It is prone to reduction"
- id: principal-reds-c44
  level: L3
  front: "Why is a little Viognier sometimes fermented with Syrah?"
  back: "To add floral perfume"
- id: principal-reds-c45
  level: L3
  front: "In what kind of climate is a black grape easiest to recognise?"
  back: "One in which it only just ripens"
- id: principal-reds-c46
  level: L3
  front: "What kind of site does Syrah need at the cool edge of its range?"
  back: "A slope that faces the sun"
- id: principal-reds-c47
  level: L3
  front: "How does structure separate Cabernet Sauvignon from Merlot in a tasting?"
  back: "Cabernet has firmer tannin and higher acidity"
- id: principal-reds-c48
  level: L3
  front: "Which two clues best separate Pinot Noir from Merlot?"
  back: "Paler colour and higher acidity"
- id: principal-reds-c49
  level: DIP
  front: "Which stable pigments does Pinot Noir lack?"
  back: "Acylated anthocyanins"
- id: principal-reds-c50
  level: DIP
  front: "Why does forcing extraction in Pinot Noir risk bitterness?"
  back: "Much of its tannin is in the seeds"
- id: principal-reds-c51
  level: DIP
  front: "Roughly what share of people cannot smell rotundone?"
  back: "One in five"
- id: principal-reds-c52
  level: DIP
  front: "Which compound gives some red wines a eucalyptus aroma?"
  back: "1,8-cineole"
