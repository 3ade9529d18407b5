title: "The wine business"
part: Exam craft and Diploma
order: 40
level: DIP
summary: "Supply, demand, costs, routes to market and marketing, from grape to shelf."
