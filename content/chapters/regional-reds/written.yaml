- id: regional-reds-w01
  level: L2
  prompt: "Nebbiolo and Grenache can both make pale red wine. Describe how you would tell their wines apart."
  points:
    - text: "Nebbiolo is very high in tannin, while thin-skinned Grenache is only low to medium."
      marks: 2
    - text: "Nebbiolo is high in acidity, while Grenache is low and feels softer."
      marks: 2
    - text: "Grenache's very sweet berries give high alcohol, so warmth is its most obvious structural feature."
      marks: 2
    - text: "Nebbiolo smells of red cherry, roses and dried herbs, with tar or truffle when mature."
      marks: 2
    - text: "Grenache smells of ripe strawberry, red plum and white pepper."
      marks: 2
  modelAnswer: >-
    The clearest difference is tannin. Nebbiolo is very tannic despite its colour, and dries the mouth, while
    thin-skinned Grenache has only low to medium tannin. Nebbiolo is also high in acidity, whereas Grenache is low and
    feels much softer. Grenache's berries are very sweet, so its most obvious feature is the warmth of high alcohol.
    The aromas confirm the choice. Nebbiolo smells of red cherry, roses and dried herbs, with tar and truffle when it
    is mature. Grenache smells of ripe strawberry, red plum and white pepper.
- id: regional-reds-w02
  level: L3
  prompt: "Explain how the characteristics of Grenache influence where it is grown and how its wines are made."
  points:
    - text: "It ripens late, so it needs a warm climate."
      marks: 2
    - text: "It tolerates drought and has sturdy shoots, so it suits dry, windy regions as a bush vine."
      marks: 2
    - text: "It is bland at high yields, so the best wine comes from old vines on poor soil."
      marks: 1
    - text: "Thin skins and low acidity give little structure, so it is blended with Syrah, Mourvèdre or Carignan."
      marks: 2
    - text: "It oxidises easily, so it is often matured in concrete or large casks."
      marks: 2
    - text: "Its light colour and red fruit make it well suited to rosé."
      marks: 1
  modelAnswer: >-
    Grenache ripens late, so it needs a warm climate. It tolerates drought, and its sturdy, upright shoots withstand
    wind, so it thrives as a bush vine in dry Mediterranean regions. Large crops make it pale and bland, and the best
    wine comes from old vines on poor soil. Its sweet, thin-skinned berries give plenty of alcohol but little colour,
    tannin or acidity. It is therefore often blended with Syrah or Mourvèdre for colour and tannin, or with Carignan
    for acidity as well. Because it oxidises and browns easily, it is commonly matured in concrete or large casks,
    which admit less air than small barrels. The same light colour and red fruit make it an excellent grape for rosé.
- id: regional-reds-w03
  level: L3
  prompt: "Explain why an estate might grow Nebbiolo, Barbera and Dolcetto side by side, with reference to their ripening and their wines."
  points:
    - text: "Nebbiolo ripens very late, so it needs the sunniest slopes."
      marks: 2
    - text: "Barbera is less demanding and Dolcetto ripens early, so they make use of cooler land where Nebbiolo would fail."
      marks: 2
    - text: "Nebbiolo's high tannin and acidity give long-lived wine that needs time to soften."
      marks: 2
    - text: "Barbera's high acidity and low tannin give a fresh wine for early drinking, or one that can take new oak."
      marks: 2
    - text: "Dolcetto's deep colour and moderate acidity give a third, contrasting style, widening the range on offer."
      marks: 2
  modelAnswer: >-
    The three grapes need different amounts of heat. Nebbiolo ripens very late and succeeds only on the sunniest
    slopes. Barbera is less demanding, and Dolcetto ripens early enough for cool sites, so together they let an estate
    use land on which Nebbiolo would fail. Their wines are just as different. Nebbiolo is pale but very high in tannin
    and acidity, so it lives long and needs years to soften. Barbera has high acidity and little tannin, making a
    fresh wine that can be drunk young or given more structure with new oak. Dolcetto is deep purple, with more tannin
    than Barbera but gentler acidity. The estate therefore has three distinct styles to offer, two of them ready while
    the Nebbiolo matures.
- id: regional-reds-w04
  level: DIP
  prompt: "Discuss how a warming climate changes the value of the traditional black grapes of Spain and southern France."
  points:
    - text: "Early-ripening Tempranillo loses acidity in heat, so it depends increasingly on altitude or blending."
      marks: 2
    - text: "Grenache's drought tolerance becomes more valuable as water grows scarce."
      marks: 1
    - text: "Grenache builds sugar before its skins ripen, so alcohol becomes excessive unless cooler sites or lighter partners are used."
      marks: 2
    - text: "Late, acid-retaining Carignan and Graciano now ripen reliably and restore freshness to blends."
      marks: 2
    - text: "Mourvèdre can ripen on more sites, or Cinsault can be used to lighten a blend."
      marks: 1
    - text: "A reasoned conclusion that rebalancing traditional grapes adapts the wine within appellation rules and a recognisable style."
      marks: 2
  modelAnswer: >-
    Warming reverses some old preferences. Tempranillo was prized for ripening early, but in steady heat it loses
    acidity, so it depends more and more on altitude or blending. Grenache's case is mixed. Its tolerance of drought
    matters more as water grows scarce, yet it builds sugar well before its skins ripen and now often passes 15%
    alcohol unless it is moved to higher or shadier sites. The clear winners are late-ripening grapes
    that were once out of favour. Carignan and Graciano now ripen reliably and keep the acidity that blends lack. Mourvèdre can succeed on
    more sites, and juicy Cinsault lightens a heavy wine. No single grape is the answer. These regions' advantage is
    their habit of blending: by shifting the shares of traditional varieties, producers can adapt within appellation
    rules and keep a style that their customers recognise.
