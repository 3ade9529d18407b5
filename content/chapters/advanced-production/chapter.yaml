title: "Advanced production"
part: Exam craft and Diploma
order: 41
level: DIP
summary: "The science behind the choices: water, pH, yeast, oxygen and stability."
