title: "Writing answers"
part: Exam craft and Diploma
order: 39
level: L3
summary: "How to read a written question and turn what you know into marks."
