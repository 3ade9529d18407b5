- id: australia-w01
  level: L2
  prompt: "Describe Barossa Valley Shiraz and Clare Valley Riesling, and explain what gives each its style."
  points:
    - text: "The Barossa's warm, dry climate ripens Shiraz fully, giving full body and high alcohol."
      marks: 2
    - text: "Full ripeness also gives black fruit and soft tannins."
      marks: 1
    - text: "Old vines give small crops, which concentrates flavour."
      marks: 1
    - text: "Oak maturation adds vanilla or coconut."
      marks: 1
    - text: "Cool nights in Clare Valley preserve high acidity in Riesling."
      marks: 2
    - text: "The Riesling is dry, with intense lime flavour."
      marks: 1
    - text: "Its acidity lets it age, developing honey, toast and petrol."
      marks: 2
  modelAnswer: >-
    The Barossa Valley is warm and dry, so Shiraz builds up a lot of sugar and makes a full-bodied wine with high
    alcohol. The grapes ripen completely, giving black fruit and soft tannins. Many vines are very old, and their
    small crops concentrate the flavour. Maturation in oak adds vanilla or coconut. In Clare Valley, cool nights
    preserve Riesling's high acidity. The wine is dry, with an intense flavour of lime. The acidity allows it to age
    for many years, during which it develops honey, toast and petrol notes.
- id: australia-w02
  level: L3
  prompt: "Explain how climate, harvest and winemaking produce the style of Hunter Valley Semillon, young and mature."
  points:
    - text: "Cloud and sea breezes temper a hot climate, slowing the build-up of sugar."
      marks: 2
    - text: "Humidity and harvest rain threaten rot, which favours early picking."
      marks: 1
    - text: "Early picking gives low alcohol, light body and high acidity."
      marks: 2
    - text: "Protective handling in steel, without oak, leaves the young wine dry and almost neutral."
      marks: 2
    - text: "High acidity allows it to age for many years."
      marks: 1
    - text: "Bottle age, not oak, develops flavours of toast and honey."
      marks: 2
  modelAnswer: >-
    The Hunter Valley is hot, but afternoon cloud and sea breezes slow the build-up of sugar. It is also humid, and
    rain at harvest brings a risk of rot, so there is good reason to pick early. Semillon is harvested at a potential
    alcohol of about 10 to 11.5%, which gives a light-bodied wine with high acidity. The juice is protected from
    oxygen, fermented to dryness in steel and bottled within months, with no oak, so the young wine is almost neutral.
    Its high acidity preserves it for many years. During that time in bottle it develops rich flavours of toast and
    honey, which are often mistaken for oak.
- id: australia-w03
  level: L3
  prompt: "Explain how an Australian company can produce large volumes of consistent, inexpensive Shiraz, and identify one risk to its supply."
  points:
    - text: "Hot, sunny inland regions such as Riverland ripen grapes reliably, giving soft, fruity wine."
      marks: 2
    - text: "River irrigation supports high yields, which lowers the cost of each litre."
      marks: 2
    - text: "Machine work saves scarce, costly labour."
      marks: 2
    - text: "Night picking keeps the fruit cool, limiting oxidation."
      marks: 1
    - text: "The South Eastern Australia zone permits blending across states, evening out differences."
      marks: 2
    - text: "Drought makes water scarce and expensive, threatening volume and margin."
      marks: 1
  modelAnswer: >-
    The company buys most of its grapes from hot inland regions such as Riverland, Murray-Darling and Riverina, where
    sunshine ripens Shiraz every year and gives soft, fruity wine. Irrigation from the rivers supports high yields, so
    each litre costs little. Labour is scarce and expensive, so the vines are pruned and picked by machine. Picking at
    night keeps the fruit cool and limits oxidation, which preserves its flavour. Labelling the wine South Eastern
    Australia allows blending across several states, so a shortfall or a weak vintage in one area can be evened out.
    The main risk is drought, which makes river water scarce and costly and can remove the profit from a crop.
- id: australia-w04
  level: DIP
  prompt: "Account for the oversupply in Australia's wine industry, and assess the options for producers."
  points:
    - text: "Export success in the 1990s prompted planting that outran demand."
      marks: 2
    - text: "A stronger currency and new competitors eroded the advantage of cheap brands."
      marks: 1
    - text: "Chinese tariffs from 2020 to 2024 removed the most valuable market, so red stocks rose and grape prices fell."
      marks: 2
    - text: "Inland growers with high water costs and low prices may have to remove vines or change crop."
      marks: 1
    - text: "Regional wines and direct sales earn more, but cannot absorb the inland volume."
      marks: 2
    - text: "New markets and heat-tolerant grapes spread risk, but need time and capital."
      marks: 1
    - text: "Reaches a supported judgement."
      marks: 1
  modelAnswer: >-
    Australia's brands did so well in the 1990s that growers planted far more than the market could take. A rising
    currency and improving competitors then eroded their price advantage. China absorbed much red wine for a decade,
    but its tariffs from 2020 to 2024 closed that market, so stocks mounted and inland grape prices fell below cost.
    Inland growers, who must also pay for water, may do best to remove vines or change crop. Promoting regional wines,
    and selling them at the cellar door, earns far more a bottle, but it helps the Yarra Valley or Margaret River and
    cannot absorb Riverland's volume. Developing other markets and replanting with heat-tolerant grapes such as Fiano
    would spread risk, though both take years and capital. Since demand is unlikely to recover enough, a smaller
    inland vineyard is the essential step, with the other measures supporting it.
