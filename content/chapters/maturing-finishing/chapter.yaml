title: "Maturing and finishing"
part: Growing and making
order: 10
level: L2
summary: "Oak, lees, blending, bottling and what time does to a wine."
