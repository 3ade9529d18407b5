title: "How to taste"
part: Foundations
order: 1
level: L2
summary: "Look, smell and taste in a fixed order, and place a wine on each scale."
