title: "Faults"
part: Foundations
order: 3
level: L2
summary: "Recognise a spoiled wine, know what caused it, and know what is harmless."
