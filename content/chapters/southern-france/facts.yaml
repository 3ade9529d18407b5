- id: southern-france-f01
  level: L2
  text: "The Languedoc and Roussillon together form the largest vineyard area in France."
- id: southern-france-f02
  level: L2
  text: "A French wine labelled simply Merlot or Chardonnay very often comes from IGP Pays d'Oc, in the Mediterranean south."
- id: southern-france-f03
  level: L2
  text: "In southern France, IGP wines are usually named by grape, while appellation reds are blends named by place."
- id: southern-france-f04
  level: L2
  text: "Reliable sunshine makes Languedoc vintages more consistent than those of Bordeaux or Burgundy."
- id: southern-france-f05
  level: L2
  text: "Côtes de Provence rosé is very pale, and it is dry."
- id: southern-france-f06
  level: L2
  text: "Minervois and Corbières use the same family of grapes as the southern Rhône, and usually cost less than its crus."
- id: southern-france-f07
  level: L2
  text: "Picpoul de Pinet is a crisp, lemony white from a coast better known for warm, ripe reds."
- id: southern-france-f08
  level: L2
  text: "Flat land, big crops and machines keep Pays d'Oc wine inexpensive."
- id: southern-france-f09
  level: L2
  text: "In the heat of southern France, freshness comes from two sources above all: altitude and sea breezes."
- id: southern-france-f10
  level: L2
  text: "The oak flavour in a cheap Pays d'Oc Chardonnay usually comes from chips or staves, not from barrels."
- id: southern-france-f11
  level: L3
  text: "The tramontane sweeps over Roussillon through the gap between the Pyrenees and the Massif Central."
- id: southern-france-f12
  level: L3
  text: "Red Bandol is at least half Mourvèdre, ripened on hot terraces beside the Mediterranean."
- id: southern-france-f13
  level: L3
  text: "Limoux can grow fresh Chardonnay in the Languedoc because it is high and feels the Atlantic."
- id: southern-france-f14
  level: L3
  text: "Garrigue is the wild thyme and rosemary scrub of southern France, and a taster's word for the herbal scent of its reds."
- id: southern-france-f15
  level: L3
  text: "Languedoc Carignan is harsh when cropped heavily on the plain, but concentrated and fresh from old hillside vines."
- id: southern-france-f16
  level: L3
  text: "Much Provence rosé is picked at night, so that the grapes reach the press cool."
- id: southern-france-f17
  level: L3
  text: "Dry Collioure and fortified Banyuls come from the same schist terraces above the sea."
- id: southern-france-f18
  level: DIP
  text: "Railways made the Languedoc a bulk producer, by carrying its cheap red wine to the workers of northern France."
