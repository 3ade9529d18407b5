- id: sparkling-wines-w01
  level: L2
  prompt: "Compare non-vintage Champagne and Prosecco, explaining the differences in style and price."
  points:
    - text: "Champagne uses Chardonnay, Pinot Noir and Meunier, whereas Prosecco uses Glera."
      marks: 1
    - text: "Champagne's cool climate gives high acidity with green apple and lemon flavours."
      marks: 2
    - text: "The traditional method and at least 12 months on lees add biscuit flavours."
      marks: 2
    - text: "Prosecco's tank method preserves apple, pear and melon flavours without bready notes."
      marks: 2
    - text: "Champagne is usually dry, while Prosecco is often off-dry and so seems softer."
      marks: 1
    - text: "Costly grapes, long ageing and demand make Champagne expensive, while quick tank production makes Prosecco cheaper."
      marks: 2
  modelAnswer: >-
    Champagne is made from Chardonnay, Pinot Noir and Meunier, grown in a cool climate that gives high acidity and
    flavours of green apple and lemon. It is made by the traditional method and spends at least 12 months on its lees,
    which adds biscuit flavours. Prosecco is made from Glera by the tank method, so it keeps its apple, pear and melon
    fruit and has no bready notes. Champagne is usually dry, whereas Prosecco is often off-dry and seems softer.
    Champagne costs more because its grapes are expensive, it is aged for a long time and demand is strong. Prosecco
    is made quickly in large tanks and sold young, which keeps its price down.
- id: sparkling-wines-w02
  level: L3
  prompt: "Explain how a Champagne house produces a consistent non-vintage wine in a cool and variable climate."
  points:
    - text: "Planting on slopes lets cold air drain, reducing losses to spring frost."
      marks: 1
    - text: "Chalk drains after rain and stores water for dry spells, evening out the vine's supply."
      marks: 1
    - text: "Blending varieties balances Chardonnay's acidity, Pinot Noir's body and Meunier's early fruitiness."
      marks: 2
    - text: "Buying from many villages and districts offsets local frost, rot or underripeness."
      marks: 2
    - text: "Reserve wines from earlier years make up for a weak harvest and maintain the house style."
      marks: 2
    - text: "A regular period on lees gives the same biscuit character, and dosage fine-tunes the balance with acidity."
      marks: 2
  modelAnswer: >-
    Consistency starts in the vineyard. Vines grow on slopes, where cold air drains away and frost does less damage,
    and on chalk, which sheds heavy rain but stores water for dry spells. The house then blends. Chardonnay gives
    acidity, Pinot Noir body and Meunier early fruitiness, and their shares can be adjusted each year. Grapes come
    from many villages in several districts, so frost, rot or poor ripening in one is offset by the others. Reserve
    wines kept from earlier harvests make up for a weak year and carry the house style forward. Finally, each release
    is given a similar time on its lees, for the same biscuit character, and the dosage is adjusted to balance that
    blend's acidity.
- id: sparkling-wines-w03
  level: L3
  prompt: "Explain why a basic Cava and a Cava Gran Reserva differ in style and price, and why both differ from Champagne."
  points:
    - text: "Basic Cava needs only nine months on lees, so it is fruity with light bready notes."
      marks: 2
    - text: "Gran Reserva needs 30 months, so autolysis gives more toast, complexity and creaminess."
      marks: 2
    - text: "Longer storage raises the cost of Gran Reserva, while cheap grapes and automation keep basic Cava inexpensive."
      marks: 2
    - text: "Catalonia is warmer than Champagne, so Cava has lower acidity and riper fruit."
      marks: 2
    - text: "Macabeo, Xarel·lo and Parellada give a different character from Chardonnay, Pinot Noir and Meunier."
      marks: 2
  modelAnswer: >-
    Both are made by the traditional method, but basic Cava needs only nine months on its lees, so it tastes mainly of
    apple and lemon with a light note of bread. Gran Reserva needs 30 months, and the longer autolysis makes it
    toastier, creamier and more complex. Storing wine for that long is costly, so it sells for more, whereas cheap
    grapes, quick release and automated cellars keep basic Cava inexpensive. Both differ from Champagne because
    Catalonia is warmer, which gives lower acidity and riper fruit. The grapes also differ. Cava relies on gently
    fruity Macabeo, fuller Xarel·lo and floral Parellada, so it lacks the red-fruit notes that Pinot Noir and Meunier
    add to Chardonnay in Champagne.
- id: sparkling-wines-w04
  level: DIP
  prompt: "Compare how Champagne, Cava and Prosecco have managed supply and reputation, and assess the results."
  points:
    - text: "Champagne sets an annual saleable yield and holds reserves, which steadies supply and supports prices."
      marks: 2
    - text: "Houses depend on growers for grapes, so high grape prices spread the returns and rule out cheap wine."
      marks: 1
    - text: "Price competition among large Cava firms created a cheap image, prompting departures to Corpinnat."
      marks: 2
    - text: "Guarda Superior and Paraje Calificado try to rebuild value, but add complexity."
      marks: 1
    - text: "Prosecco protected its name by renaming the grape, and expanded a quickly made style to win volume."
      marks: 2
    - text: "Concludes, with reasons, that control of supply and a clear identity determine value."
      marks: 2
  modelAnswer: >-
    Champagne limits supply. Its joint body sets the saleable yield each year from stocks and demand, and reserves
    cover short harvests, so prices stay steady. Because houses must buy from growers, grape prices are high, which
    shares the returns and makes cheap Champagne impossible. Cava's large firms competed on price instead. The wine
    gained volume but a cheap image, and leading estates left to form Corpinnat. Guarda Superior and Paraje Calificado
    aim to rebuild value, though they give shoppers more terms to learn. Prosecco secured its name in 2009 by calling
    the grape Glera, and enlarged its area to supply an easy, quickly made wine at a moderate price. Champagne has
    done best on value and Prosecco on volume, because each matches its supply and costs to one clear identity. Cava
    bears the cost of the traditional method without the price, and is the weakest of the three.
