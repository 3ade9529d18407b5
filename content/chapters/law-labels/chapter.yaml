title: "Law and labels"
part: Growing and making
order: 11
level: L2
summary: "What a label must say, what it may say, and what its words really guarantee."
