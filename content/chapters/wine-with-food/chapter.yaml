title: "Wine with food"
part: Foundations
order: 5
level: L2
summary: "What sugar, salt, acid, umami and chilli in a dish do to the wine beside it."
