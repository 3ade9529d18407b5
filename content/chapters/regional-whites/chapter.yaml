title: "Regional white grapes"
part: Grapes
order: 14
level: L2
summary: "From Chenin Blanc to Assyrtiko: white grapes grouped by aroma, acidity and body."
