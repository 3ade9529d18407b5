- id: storage-service-c01
  level: L2
  front: "What is the ideal temperature range for storing wine?"
  back: "About 10 to 15°C"
- id: storage-service-c02
  level: L2
  front: "Why are cork-sealed bottles stored on their side?"
  back: "To keep the cork moist, so that it does not shrink and admit air"
- id: storage-service-c03
  level: L2
  front: "Why is a kitchen a poor place to store wine?"
  back: "It is warm, and its temperature swings every day"
- id: storage-service-c04
  level: L2
  front: "Why should wine be stored in the dark?"
  back: "Strong light warms it and gives it stale flavours"
- id: storage-service-c05
  level: L2
  front: "Why is a fridge unsuitable for storing wine for many months?"
  back: "Corks harden and stop sealing properly"
- id: storage-service-c06
  level: L2
  front: "At what temperature are sweet wines such as Sauternes served?"
  back: "Well chilled, 6 to 8°C"
- id: storage-service-c07
  level: L2
  front: "At what temperature are light whites and rosés served?"
  back: "Chilled, 7 to 10°C"
- id: storage-service-c08
  level: L2
  front: "What does \"room temperature\" mean for a full-bodied red?"
  back: "15 to 18°C"
- id: storage-service-c09
  level: L2
  front: "Which style of red wine can be served lightly chilled?"
  back: "Light-bodied red, such as Beaujolais"
- id: storage-service-c10
  level: L2
  front: "Why does an ice bucket need water as well as ice?"
  back: "Water touches the whole bottle and draws heat away faster"
- id: storage-service-c11
  level: L2
  front: "Why is a well-chilled sparkling wine safer to open?"
  back: "The pressure in the bottle is lower"
- id: storage-service-c12
  level: L2
  front: "When opening sparkling wine, which do you turn: the cork or the bottle?"
  back: "The bottle"
- id: storage-service-c13
  level: L2
  front: "How many 125 mL glasses does a standard bottle fill?"
  back: "Six"
- id: storage-service-c14
  level: L2
  front: "Why is red wine served in a large glass?"
  back: "A wide surface releases more aroma"
- id: storage-service-c15
  level: L2
  front: "How does a blanket system preserve an open wine?"
  back: "It replaces the air with an inert gas"
- id: storage-service-c16
  level: L2
  front: "Why must a vacuum pump not be used on sparkling wine?"
  back: "It pulls out the bubbles"
- id: storage-service-c17
  level: L2
  front: "How should you warm a red wine that is too cold?"
  back: "Slowly, in the room or by cupping the glass"
- id: storage-service-c18
  level: L3
  front: "What are the two reasons for decanting a wine?"
  back: "To remove sediment and to give the wine air"
- id: storage-service-c19
  level: L3
  front: "Why might a mature red be stood upright the day before it is served?"
  back: "So that the sediment sinks to the bottom"
- id: storage-service-c20
  level: L3
  front: "Why is a light placed behind the bottle during decanting?"
  back: "To show when the sediment reaches the neck"
- id: storage-service-c21
  level: L3
  front: "Why should decanting be done in one continuous pour?"
  back: "Pausing washes the wine back through the deposit"
- id: storage-service-c22
  level: L3
  front: "Why does uncorking a bottle an hour early achieve so little?"
  back: "Very little wine is exposed to air in the neck"
- id: storage-service-c23
  level: L3
  front: "When should a very old, fragile wine be decanted?"
  back: "Just before it is served"
- id: storage-service-c24
  level: L3
  front: "What shape of decanter suits a young, closed red?"
  back: "A wide one, which exposes more wine to air"
- id: storage-service-c25
  level: L3
  front: "Why does Vintage Port need decanting?"
  back: "It throws a heavy sediment of colour and tannin in bottle"
- id: storage-service-c26
  level: L3
  front: "Which tool is safest for an old, crumbling cork?"
  back: "A two-pronged opener"
- id: storage-service-c27
  level: L3
  front: "What is a decanting basket for?"
  back: "Keeping the bottle nearly level, so that its deposit is not disturbed"
- id: storage-service-c28
  level: L3
  front: "Why is harmless sediment removed before a wine is served?"
  back: "It is gritty and bitter"
- id: storage-service-c29
  level: L3
  front: "Why does a waiter show the unopened bottle to the host?"
  back: "To confirm the producer, wine and vintage"
- id: storage-service-c30
  level: L3
  front: "Whose glass is filled last at a restaurant table?"
  back: "The host's"
- id: storage-service-c31
  level: L3
  front: "Why is a glass of still wine filled no more than halfway?"
  back: "To leave room for swirling"
- id: storage-service-c32
  level: L3
  front: "Why are lighter wines served before fuller ones at a meal?"
  back: "So that no wine is overshadowed by the one before"
- id: storage-service-c33
  level: L3
  front: "How should pouring be adjusted on a hot day?"
  back: "Smaller amounts, at the cool end of the wine's range"
- id: storage-service-c34
  level: L3
  front: "How do you work out the number of bottles for an event?"
  back: "Total glasses divided by glasses per bottle, rounded up"
- id: storage-service-c35
  level: L3
  front: "What does rotating wine stock mean?"
  back: "Selling the oldest delivery first"
- id: storage-service-c36
  level: L3
  front: "Why do rosé, light whites and Fino Sherry need quick stock rotation?"
  back: "They are at their best on arrival, and only decline"
- id: storage-service-c37
  level: L3
  front: "About how long does an open, refrigerated Fino stay fresh?"
  back: "Up to a week"
- id: storage-service-c38
  level: L3
  front: "Why does aged Tawny Port keep for weeks once opened?"
  back: "It was aged with oxygen, so more air changes it little"
- id: storage-service-c39
  level: L3
  front: "Why does mature Vintage Port fade quickly once opened?"
  back: "It aged in bottle, protected from oxygen"
- id: storage-service-c40
  level: L3
  front: "Which fortified wine keeps longest after opening?"
  back: "Madeira"
- id: storage-service-c41
  level: L3
  front: "At what temperature is Fino Sherry served?"
  back: "Well chilled"
- id: storage-service-c42
  level: L3
  front: "Which is served cooler: aged Tawny Port or Vintage Port?"
  back: "Aged Tawny, which is lightly chilled"
- id: storage-service-c43
  level: L3
  front: "How does moving leftover wine into a half bottle help it keep?"
  back: "It leaves less air in contact with the wine"
- id: storage-service-c44
  level: L3
  front: "Why does bag-in-box wine stay fresh for weeks after opening?"
  back: "The bag collapses as it empties, so no air enters"
- id: storage-service-c45
  level: L3
  front: "Why should unopened bag-in-box wine not be cellared?"
  back: "Oxygen slowly passes through the plastic"
- id: storage-service-c46
  level: L3
  front: "About how long does a resealed still wine keep in the fridge?"
  back: "Two to five days"
- id: storage-service-c47
  level: L3
  front: "What does a vigorous decanting do for a young, closed wine?"
  back: "It opens up the aromas and disperses slight reduction"
- id: storage-service-c48
  level: L3
  front: "About how long does opened sparkling wine last under a clamp stopper?"
  back: "One to three days"
- id: storage-service-c49
  level: DIP
  front: "What relative humidity suits a cellar for long ageing?"
  back: "About 70%"
- id: storage-service-c50
  level: DIP
  front: "What is a fine wine's provenance?"
  back: "The record of who has owned it and how it was kept"
- id: storage-service-c51
  level: DIP
  front: "Why does a low fill level reduce an old bottle's value?"
  back: "It suggests a weak cork or warm storage"
- id: storage-service-c52
  level: DIP
  front: "Why do needle systems work with natural cork but not plastic stoppers?"
  back: "Only cork is elastic enough to reseal the hole"
