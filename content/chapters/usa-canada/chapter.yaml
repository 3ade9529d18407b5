title: "USA and Canada"
part: Regions
order: 28
level: L2
summary: "Fog, mountains and lakes, from Napa Cabernet to Niagara Icewine."
