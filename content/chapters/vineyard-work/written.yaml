- id: vineyard-work-w01
  level: L2
  prompt: "Compare harvesting by machine with harvesting by hand, explaining when a grower would choose each."
  points:
    - text: "Machines are fast, so a crop can be brought in at the right ripeness or before rain."
      marks: 2
    - text: "Machines need little labour, so they lower the cost of the wine."
      marks: 1
    - text: "Machines can work at night, so grapes in hot regions arrive cool and fresh."
      marks: 2
    - text: "Pickers can select bunches, so they are used to exclude bad fruit or choose nobly rotten grapes."
      marks: 2
    - text: "Machines shake off loose berries, so whole bunches require hand picking."
      marks: 2
    - text: "Machines cannot work on steep slopes, so these are picked by hand at higher cost."
      marks: 1
  modelAnswer: >-
    A machine is much faster than a team of pickers, so a large vineyard can be picked at just the right ripeness,
    or before rain arrives. It needs little labour, which lowers the cost of the wine. It can also work at night, so
    in a hot region the grapes reach the winery cool and fresh. Hand picking is slower and dearer, but pickers can
    select, leaving bad bunches behind or choosing only those with noble rot. A machine shakes the berries off their
    stems, so a winemaker who wants whole bunches must pick by hand. Steep slopes also have to be picked by hand,
    because machines cannot work on them, and this adds to the price.
- id: vineyard-work-w02
  level: L3
  prompt: "Explain how a grower in a cool, damp region can manage the vines to obtain ripe, healthy black grapes."
  points:
    - text: "Winter pruning limits the buds, so that the crop is small enough to ripen."
      marks: 2
    - text: "Vertical shoot positioning keeps the canopy narrow, so that it catches light and dries quickly."
      marks: 2
    - text: "Removing leaves around the bunches exposes them, which improves colour and reduces herbaceous flavour and rot."
      marks: 2
    - text: "Trimming shoots or sowing a cover crop curbs vigour, so that sugar goes to the fruit."
      marks: 1
    - text: "Green harvesting around véraison lets the remaining bunches ripen more fully."
      marks: 1
    - text: "Spraying, such as copper for downy and sulphur for powdery mildew, keeps leaves working and fruit sound."
      marks: 2
  modelAnswer: >-
    In winter the grower should prune to a modest number of buds, so that the crop is small enough to ripen in a
    cool season. Vertical shoot positioning holds the shoots in a narrow hedge that catches the light and dries
    quickly after rain. Removing leaves around the bunches exposes them to sun and air, which deepens colour,
    reduces herbaceous flavour and discourages grey rot. Ample rain makes vines vigorous, so trimming the shoots and
    sowing a competing cover crop help to send sugar to the fruit. If the crop is still too large, green harvesting
    around véraison lets the remaining bunches ripen more fully. Finally, spraying with copper against downy mildew
    and sulphur against powdery mildew keeps the leaves working and the fruit sound.
- id: vineyard-work-w03
  level: L3
  prompt: "Two vineyards lie in a hot, dry region. One has unirrigated bush vines and the other irrigated, trellised vines. Explain how each is suited to the climate, and the effects on style and price."
  points:
    - text: "Bush vines shade their grapes, which prevents sunburn."
      marks: 2
    - text: "Without irrigation they are widely spaced, so that each has enough soil from which to draw water."
      marks: 2
    - text: "Their low yields give concentrated wine."
      marks: 1
    - text: "Low yields and hand picking raise the cost of each bottle."
      marks: 1
    - text: "Irrigation prevents drought from halting ripening and supports larger crops, though too much dilutes flavour."
      marks: 2
    - text: "A trellis allows machine pruning and picking, which with higher yields lowers the price."
      marks: 2
  modelAnswer: >-
    The drooping shoots of bush vines shade the grapes and prevent sunburn, and in dry air they bring little risk of
    rot. With no irrigation the vines are planted far apart, so that each has a large volume of soil from which to
    draw water. Yields are low, which gives concentrated wine. But few bottles come from each hectare and the vines
    must be picked by hand, so each bottle costs more to make. In the second vineyard, irrigation stops drought from
    halting ripening and supports a much larger crop, although too much water dilutes the flavour. The trellis lets
    machines prune and pick, at night if need be. With higher yields and less labour, the wine is usually less
    concentrated and can be sold at a lower price.
- id: vineyard-work-w04
  level: DIP
  prompt: "Evaluate the case for converting a vineyard in a rainy maritime region to organic growing."
  points:
    - text: "Rain brings heavy pressure from downy mildew and rot, so losing systemic fungicides risks lower and less regular yields."
      marks: 2
    - text: "Permitted sprays wash off, so more passes are needed, raising labour, fuel use and soil compaction."
      marks: 2
    - text: "Copper accumulates and harms soil life, so its use is limited and the environmental gain is reduced."
      marks: 1
    - text: "Costs rise during about three years of conversion before the wine can be labelled organic."
      marks: 1
    - text: "Compost and cover crops improve the soil and shelter predators, reducing other inputs."
      marks: 1
    - text: "Certification can attract buyers or higher prices, offsetting costs."
      marks: 1
    - text: "Open canopies and breezy sites lower disease pressure, making conversion more feasible."
      marks: 1
    - text: "A reasoned conclusion weighs conversion against integrated pest management."
      marks: 1
  modelAnswer: >-
    In a rainy region, downy mildew and grey rot are constant threats. Without systemic fungicides the grower risks
    lower and less regular yields. Copper and sulphur stay on the surface and wash off, so they must be applied more
    often, which raises labour and fuel costs and compacts the soil. Copper also accumulates and harms soil life, so
    its use is capped and the environmental gain is smaller than it seems. These costs begin at once, while the wine
    cannot be labelled organic for about three years. On the other side, compost and cover crops improve the soil
    and shelter predators, reducing the need for other inputs, and certification can open markets and support a
    higher price. Much depends on the site: a breezy slope with an open canopy has far less disease than a sheltered
    valley floor. Conversion makes sense for a well-placed estate whose prices can absorb a short crop. For a grower
    selling cheaply, integrated pest management gives many of the benefits with less risk.
