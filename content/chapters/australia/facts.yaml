- id: australia-f01
  level: L2
  text: "South Eastern Australia is a zone spanning several states, which lets big brands blend to the same style every year."
- id: australia-f02
  level: L2
  text: "Barossa Valley Shiraz is full-bodied, soft and high in alcohol, and some comes from vines well over a century old."
- id: australia-f03
  level: L2
  text: "Coonawarra Cabernet Sauvignon is known for firm tannins, blackcurrant and a note of mint or eucalyptus."
- id: australia-f04
  level: L2
  text: "Riesling from Clare Valley and Eden Valley is dry, high in acidity and tastes intensely of lime."
- id: australia-f05
  level: L2
  text: "Mature Hunter Valley Semillon tastes of toast and honey without ever having been in oak."
- id: australia-f06
  level: L2
  text: "Margaret River, in Western Australia, is known for both Cabernet Sauvignon blends and Chardonnay."
- id: australia-f07
  level: L2
  text: "For Australian Pinot Noir, look to the cool south: Yarra Valley, Mornington Peninsula and Tasmania."
- id: australia-f08
  level: L2
  text: "Altitude keeps Chardonnay fresh in the Adelaide Hills, a short drive from some of Australia's richest Shiraz."
- id: australia-f09
  level: L2
  text: "Cloud tempers the Hunter Valley's heat, so its Shiraz is medium-bodied and earthy."
- id: australia-f10
  level: L2
  text: "McLaren Vale and the Barossa Valley make generous, red-fruited Grenache from old vines."
- id: australia-f11
  level: L3
  text: "Barossa on a label names a zone, so the wine may include fruit from Eden Valley as well as the Barossa Valley."
- id: australia-f12
  level: L3
  text: "Quarantine has kept phylloxera out of South Australia, where ungrafted vines from the nineteenth century still bear fruit."
- id: australia-f13
  level: L3
  text: "Coonawarra's best Cabernet grows on a narrow strip of terra rossa, a red loam over limestone."
- id: australia-f14
  level: L3
  text: "Riverland, Murray-Darling and Riverina supply most of Australia's volume, and all depend on river water."
- id: australia-f15
  level: L3
  text: "An Australian producer who writes Syrah in place of Shiraz is usually signalling a lighter, more peppery wine."
- id: australia-f16
  level: L3
  text: "The M in an Australian GSM blend is Mataro, the local name for Mourvèdre."
- id: australia-f17
  level: L3
  text: "A bushfire need not reach a vineyard to ruin its crop: drifting smoke can taint grapes far away."
- id: australia-f18
  level: DIP
  text: "Chinese tariffs from 2020 to 2024 all but closed Australia's most valuable export market and left it with a glut of red wine."
