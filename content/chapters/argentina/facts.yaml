- id: argentina-f01
  level: L2
  text: "Mendoza has no sea to cool it, so growers who want fresher wine plant higher up."
- id: argentina-f02
  level: L2
  text: "The Andes both cause and cure Mendoza's drought: they block Pacific rain, then supply meltwater for irrigation."
- id: argentina-f03
  level: L2
  text: "Malbec came from south-west France and is now Argentina's most planted grape."
- id: argentina-f04
  level: L2
  text: "Argentine Malbec is high in tannin but feels smooth, because abundant sunshine ripens the tannins fully."
- id: argentina-f05
  level: L2
  text: "The province of Mendoza makes about three-quarters of Argentina's wine."
- id: argentina-f06
  level: L2
  text: "Malbec from the high Uco Valley has more acidity than Malbec from the plains, and often a scent of violets."
- id: argentina-f07
  level: L2
  text: "Torrontés smells sweetly of flowers and grapes, but the wine is usually dry."
- id: argentina-f08
  level: L2
  text: "Salta, in Argentina's far north, grows its admired Torrontés in some of the highest vineyards in the world."
- id: argentina-f09
  level: L2
  text: "Luján de Cuyo, in Mendoza, is known for rich, smooth Malbec from old vines."
- id: argentina-f10
  level: L2
  text: "Fungal disease is rare in Argentina's main vineyards because the air is so dry."
- id: argentina-f11
  level: L3
  text: "Strong ultraviolet light thickens grape skins in Argentina's high vineyards, so their wines can be darker as well as fresher."
- id: argentina-f12
  level: L3
  text: "The nets over Mendoza's vines are there for hail, which can strip a vineyard in minutes."
- id: argentina-f13
  level: L3
  text: "The Zonda is a hot, dry wind from the Andes that can disrupt flowering and cut an Argentine grower's crop."
- id: argentina-f14
  level: L3
  text: "Argentina's traditional pergola, the parral, shades the grapes and holds them clear of the hot ground."
- id: argentina-f15
  level: L3
  text: "Patagonia is Argentina's exception: its vineyards are low, and are cooled by latitude."
- id: argentina-f16
  level: L3
  text: "A Mendoza blender can take body from low vineyards and perfume from high ones without using any grape but Malbec."
- id: argentina-f17
  level: L3
  text: "Bonarda, late-ripening and productive, is Argentina's second most planted black grape."
- id: argentina-f18
  level: DIP
  text: "Any country can sell Malbec, but none can borrow Paraje Altamira. That is why Argentine producers are defining small places of origin."
