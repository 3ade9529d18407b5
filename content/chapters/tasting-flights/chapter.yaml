title: "Tasting flights"
part: Exam craft and Diploma
order: 42
level: L3
summary: "Tasting against the clock, comparing wines and arguing from the glass."
