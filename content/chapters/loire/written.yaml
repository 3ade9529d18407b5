- id: loire-w01
  level: L2
  prompt: "Describe a typical white Sancerre, and explain the reasons for its style and price."
  points:
    - text: "It is made from Sauvignon Blanc, which gives gooseberry and grassy aromas."
      marks: 2
    - text: "The cool climate preserves acid, so the wine has high acidity."
      marks: 2
    - text: "Slow, modest ripening gives green rather than tropical fruit and a light to medium body."
      marks: 2
    - text: "It is fermented dry in stainless steel, which keeps the aromas fresh and adds no oak flavour."
      marks: 2
    - text: "The area is limited and the name is in demand worldwide, so prices are high."
      marks: 2
  modelAnswer: >-
    White Sancerre is made from Sauvignon Blanc, which gives it aromas of gooseberry and grass. The climate is cool, so the grapes keep their acid and the wine has high acidity. They ripen slowly and modestly, giving green apple rather than tropical fruit and a light to medium body. The wine is usually fermented to dryness in stainless steel, which keeps the aromas fresh and adds no oak flavour. It is expensive because the appellation is limited in size while its name is in demand all over the world.
- id: loire-w02
  level: L3
  prompt: "Explain how Chenin Blanc comes to give such different wines in Vouvray, Savennières and Coteaux du Layon."
  points:
    - text: "Chenin Blanc ripens unevenly, so growers pick in passes and direct fruit of different ripeness to different styles."
      marks: 2
    - text: "In cool Vouvray the vintage decides ripeness, so wines range from sparkling and dry to moelleux."
      marks: 2
    - text: "Warm, airy slopes in Savennières give late-picked, healthy grapes, so the wine is dry and full-bodied."
      marks: 2
    - text: "Mists in the sheltered Layon valley bring noble rot, which concentrates sugar for sweet wine with apricot and honey flavours."
      marks: 2
    - text: "The grape keeps high acidity at all levels of ripeness, which balances sugar and lets every style age."
      marks: 2
  modelAnswer: >-
    Chenin Blanc ripens unevenly, so growers pick in several passes and use fruit of different ripeness for different wines. In cool Vouvray the year decides the balance: barely ripe grapes make sparkling wine, ripe ones sec and demi-sec, and only a fine autumn gives much moelleux. Savennières has warm south-facing slopes where moving air discourages botrytis. Grapes are picked late but healthy and fermented out, giving a dry, full-bodied wine. The sheltered Layon valley traps autumn mist, so noble rot concentrates the sugar and gives sweet wine tasting of apricot and honey. In each case the grape keeps high acidity, which balances any sugar and allows long ageing.
- id: loire-w03
  level: L3
  prompt: "Explain how climate, grape and winemaking produce the style of Muscadet Sèvre et Maine sur lie."
  points:
    - text: "The cool maritime climate limits sugar and preserves acid, giving light body and high acidity."
      marks: 2
    - text: "Melon ripens early, so it can be picked before autumn rain causes rot."
      marks: 2
    - text: "The grape is neutral, so flavours are subtle, such as green apple."
      marks: 1
    - text: "Fermentation to dryness without new oak leaves the delicate fruit uncovered."
      marks: 1
    - text: "A winter on the fine lees rounds the texture and protects the wine from oxygen."
      marks: 2
    - text: "Bottling straight from the lees with little handling keeps freshness and a faint prickle of carbon dioxide."
      marks: 2
  modelAnswer: >-
    The Pays Nantais has a cool maritime climate, so grapes gather only modest sugar and keep their acid. The wine is light-bodied, with high acidity. Melon suits the area because it ripens early and can be picked before autumn rain brings rot. It is a neutral grape, giving subtle green apple flavours, and is fermented dry without new oak, which would cover them. The wine then spends the winter on its fine lees, which round out its texture and protect it from oxygen. It is bottled straight from the lees with very little handling, so it stays fresh and keeps a faint prickle of carbon dioxide.
- id: loire-w04
  level: DIP
  prompt: "Account for the different commercial fortunes of Sancerre and Muscadet, and assess the prospects of each."
  points:
    - text: "Sancerre offers a popular grape in a predictable style under a memorable name, which built strong export demand."
      marks: 2
    - text: "Its limited area means that demand raises prices rather than volume."
      marks: 1
    - text: "Muscadet expanded on high yields and low prices, which left it with a cheap image and thin margins."
      marks: 2
    - text: "The 1991 frost raised prices as fruitier rivals arrived, so export customers were lost."
      marks: 1
    - text: "A smaller vineyard and long-aged crus communaux give Muscadet a route to higher value, though on small volumes."
      marks: 2
    - text: "A supported assessment weighs future risks, such as substitution of costly Sancerre and frost interrupting supply in both."
      marks: 2
  modelAnswer: >-
    Sancerre sells a popular grape in a predictable style under a name that is easy to remember, and so has become a fixture on restaurant lists abroad. Its area is limited, so demand has raised prices rather than volume. Muscadet took the opposite course, expanding on high yields and low prices, which left a cheap image and thin margins. When the 1991 frost cut supply and raised prices, buyers moved to fruitier southern-hemisphere whites and many never returned. Its vineyard is now much smaller, and the long-aged crus communaux show that it can earn more, though they are a small share of output. Sancerre remains far stronger, but its prices invite substitution by Menetou-Salon, Touraine or New Zealand. Muscadet has more room to rise, as a light wine of good value. For both, frost is a serious risk, since a missed vintage loses listings.
