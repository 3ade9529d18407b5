title: "Judging quality"
part: Foundations
order: 2
level: L2
summary: "Turn a tasting note into a verdict on quality and readiness for drinking."
