- id: bordeaux-w01
  level: L2
  prompt: "Compare a red Pauillac with a red Pomerol, and explain why they differ."
  points:
    - text: "Pauillac is on the Left Bank, where warm, free-draining gravel lets late-ripening Cabernet Sauvignon lead the blend."
      marks: 2
    - text: "Pomerol is on the Right Bank, where cooler clay suits earlier-ripening Merlot."
      marks: 2
    - text: "Cabernet Sauvignon gives Pauillac high tannin, high acidity and blackcurrant fruit."
      marks: 2
    - text: "Merlot gives Pomerol plum fruit and a softer texture."
      marks: 2
    - text: "Both mature in small oak barrels, which add cedar and vanilla."
      marks: 1
    - text: "Both have the structure and concentration to age, developing tobacco and earth."
      marks: 1
  modelAnswer: >-
    Pauillac lies on the Left Bank. Its gravel drains freely and warms quickly, so late-ripening Cabernet Sauvignon can ripen and leads the blend. The wine therefore has high tannin, high acidity and blackcurrant fruit. Pomerol lies on the Right Bank, where cooler clay suits Merlot, which ripens earlier. Merlot makes the wine softer, with plum fruit. Both wines mature in small oak barrels, gaining cedar and vanilla, and both have enough structure and concentration to age, developing tobacco and earth in bottle.
- id: bordeaux-w02
  level: L3
  prompt: "Explain how natural and human factors account for the style and price of Sauternes."
  points:
    - text: "The cool Ciron meets the warmer Garonne, creating morning mists that let botrytis develop."
      marks: 2
    - text: "Sunny afternoons evaporate water and hold off grey rot, concentrating sugar and acid for a sweet, full wine."
      marks: 2
    - text: "Thin-skinned Sémillon takes noble rot readily, giving apricot, honey and marmalade flavours."
      marks: 1
    - text: "Sauvignon Blanc adds acidity, which balances the sweetness."
      marks: 1
    - text: "Uneven rot requires several passes by hand, which raises labour costs."
      marks: 2
    - text: "Shrivelled grapes give tiny yields, so each bottle costs more to make."
      marks: 1
    - text: "Fermentation and maturation in oak add toast and vanilla, and further expense."
      marks: 1
  modelAnswer: >-
    In autumn the cool Ciron meets the warmer Garonne and morning mists form, allowing botrytis to infect ripe grapes. Sunny afternoons keep grey rot away and evaporate water through the damaged skins, concentrating sugar and acid, so the wine is sweet and full-bodied. Sémillon dominates because its thin skin takes the rot readily, bringing apricot, honey and marmalade flavours. Sauvignon Blanc adds acidity to balance the sugar. The rot spreads unevenly, so pickers must pass through by hand several times, which is costly. Shrivelled berries give very little juice, so costs are spread over few bottles. Fermenting and maturing in oak adds toast and vanilla and raises the price again.
- id: bordeaux-w03
  level: L3
  prompt: "Explain how the Atlantic affects grape growing in Bordeaux, and how producers of red wine manage its risks."
  points:
    - text: "The Gulf Stream warms the coast and lengthens the season, allowing late varieties to ripen."
      marks: 2
    - text: "Rain at flowering disrupts fruit set, reducing the crop."
      marks: 1
    - text: "Damp encourages mildew and grey rot, damaging the fruit."
      marks: 1
    - text: "Rain at harvest swells the grapes, diluting flavour."
      marks: 1
    - text: "Planting and blending varieties with different timings means that one spell of bad weather does not spoil the whole wine."
      marks: 2
    - text: "Open canopies dry quickly, which reduces disease."
      marks: 1
    - text: "Sorting fruit and moving weaker lots to a second wine keep the main wine clean and concentrated."
      marks: 2
  modelAnswer: >-
    The Gulf Stream warms the coast and extends the season into autumn, so even Cabernet Sauvignon can ripen. The ocean also brings rain in every month. At flowering this disrupts fruit set and cuts the crop; in summer the damp encourages mildew and grey rot; at harvest rain swells the berries and dilutes flavour. Producers plant varieties that flower and ripen at different times, so one wet spell seldom harms them all, and adjust the blend each year. They keep canopies open so that bunches dry and disease is reduced. Finally they sort out rotten fruit and move weaker lots to a second wine, keeping the main wine clean and concentrated.
- id: bordeaux-w04
  level: DIP
  prompt: "Evaluate the en primeur system for Bordeaux's châteaux, merchants and private buyers."
  points:
    - text: "Wine is sold in barrel in the spring after harvest, so the château gains early cash to fund production."
      marks: 2
    - text: "Release in tranches tests demand, helping the château to set its price."
      marks: 1
    - text: "Négociants earn a margin on sought-after wine, but take weak vintages to keep allocations, which ties up capital."
      marks: 2
    - text: "Buyers secure scarce wine with sound provenance by ordering at release."
      marks: 1
    - text: "Buyers pay about two years before delivery, so bear the risk of falling prices or a merchant's failure."
      marks: 2
    - text: "A reasoned conclusion: the system works only when release prices are below those of comparable mature wine, and helps few estates."
      marks: 2
  modelAnswer: >-
    En primeur wine is sold in the spring after harvest and delivered about two years later. The château gains most: early payment funds barrels and the next crop, and a small first tranche tests demand before the rest is priced. Négociants earn a quick margin in a sought-after year, but must take weak or overpriced vintages to keep their allocations, and unsold stock ties up capital. Private buyers secure scarce wines with sound provenance. In return they pay for an unfinished wine, and lose if prices fall or their merchant fails before delivery. On balance, the system moves risk from the estate to everyone below it. That is acceptable only when the release price is lower than that of comparable mature vintages. When it is not, buyers wait and stock builds up. Even at its best it serves a small group of famous estates and does nothing for basic Bordeaux.
