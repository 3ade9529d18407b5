title: "Storage and service"
part: Foundations
order: 4
level: L2
summary: "Keep wine in good condition, then open, pour and preserve it properly."
