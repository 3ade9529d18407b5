- id: writing-answers-f01
  level: L3
  text: "A full explanation has three links: the factor, what it does to the grape or the process, and the result in the glass."
- id: writing-answers-f02
  level: L3
  text: "A marker can credit only what is written. A link that you knew but left out earns nothing."
- id: writing-answers-f03
  level: L3
  text: "“Describe” asks what something is like. “Explain” asks why it is so."
- id: writing-answers-f04
  level: L3
  text: "In a written answer, a true statement outside the limits of the question scores the same as a blank."
- id: writing-answers-f05
  level: L3
  text: "The marks beside a question are a guide to length: make at least one distinct point for each."
- id: writing-answers-f06
  level: L3
  text: "“Altitude affects acidity” is not yet an answer. Always say in which direction, and why."
- id: writing-answers-f07
  level: L3
  text: "The first marks of a new question come faster than the last marks of an old one, so move on when its time is up."
- id: writing-answers-f08
  level: L3
  text: "When describing a wine from memory, state the obvious. “Dry” is as likely to earn a mark as anything else."
- id: writing-answers-f09
  level: L3
  text: "An explanation of price needs two sides: what the wine costs to make, and why buyers will pay."
- id: writing-answers-f10
  level: L3
  text: "Human factors begin in the vineyard. Pruning, irrigation and the picking date are all choices."
- id: writing-answers-f11
  level: L3
  text: "To compare two wines, put both in the same sentence, one feature at a time."
- id: writing-answers-f12
  level: L3
  text: "Naming a remedy is half an answer. The other half is how it works."
- id: writing-answers-f13
  level: L3
  text: "Rereading trains you to recognise facts. Only writing without notes trains you to recall them."
- id: writing-answers-f14
  level: DIP
  text: "Decide an essay's conclusion before you begin, then choose the points that lead to it."
- id: writing-answers-f15
  level: DIP
  text: "To evaluate is to rank the factors and say under what conditions each one holds."
- id: writing-answers-f16
  level: DIP
  text: "“It depends” counts as a verdict only when you say on what."
- id: writing-answers-f17
  level: DIP
  text: "An example earns its place in an essay by proving a claim. A string of names proves nothing."
- id: writing-answers-f18
  level: DIP
  text: "A quotation in an essay question is a claim to be tested. You are free to disagree with it."
