- id: writing-answers-c01
  level: L3
  front: "Which three parts should you find in a written question before answering?"
  back: "The command word, the subject and the limit"
- id: writing-answers-c02
  level: L3
  front: "What does the command “state” or “identify” require?"
  back: "The fact alone"
- id: writing-answers-c03
  level: L3
  front: "How does “explain” differ from “describe”?"
  back: "It asks for causes and effects, not only what something is like"
- id: writing-answers-c04
  level: L3
  front: "What must an answer to “compare” include?"
  back: "Both likenesses and differences"
- id: writing-answers-c05
  level: L3
  front: "What are the three links of a full explanation?"
  back: "Factor, mechanism and result"
- id: writing-answers-c06
  level: L3
  front: "In an exam question, what counts as a natural factor?"
  back: "Climate, weather, slope, soil and nearby water"
- id: writing-answers-c07
  level: L3
  front: "Why is the picking date a human factor?"
  back: "It is the grower's choice"
- id: writing-answers-c08
  level: L3
  front: "At what point does a question limited to “the vineyard” stop?"
  back: "At harvest"
- id: writing-answers-c09
  level: L3
  front: "How do “style” and “quality” differ in a question?"
  back: "Style is how a wine tastes; quality is how good it is"
- id: writing-answers-c10
  level: L3
  front: "How should the marks on offer guide a written answer?"
  back: "Make at least one distinct point for each mark"
- id: writing-answers-c11
  level: L3
  front: "Why give only two methods when a question asks for two?"
  back: "Extras may be ignored, and they use up time"
- id: writing-answers-c12
  level: L3
  front: "Why are “because” and “so” useful words in a written answer?"
  back: "They force you to link cause and effect"
- id: writing-answers-c13
  level: L3
  front: "Which question should you ask yourself after writing each fact?"
  back: "“So what?”, until you reach the wine or its price"
- id: writing-answers-c14
  level: L3
  front: "Why is “affects” a weak verb in an explanation?"
  back: "It does not give the direction of the change"
- id: writing-answers-c15
  level: L3
  front: "About how long should each 25-mark written question take at Level 3?"
  back: "20 minutes"
- id: writing-answers-c16
  level: L3
  front: "What score must each part of the Level 3 theory paper reach?"
  back: "55%"
- id: writing-answers-c17
  level: L3
  front: "What should you do first in the last minutes of a written paper?"
  back: "Fill any blanks"
- id: writing-answers-c18
  level: L3
  front: "Why describe a wine from memory in a fixed order?"
  back: "So that no part of its structure is missed"
- id: writing-answers-c19
  level: L3
  front: "Why does “good acidity” earn no mark in a description?"
  back: "It is an opinion and gives no level"
- id: writing-answers-c20
  level: L3
  front: "How do you tackle a question that supplies a tasting note and asks for its causes?"
  back: "Work backwards, matching each feature to a cause"
- id: writing-answers-c21
  level: L3
  front: "What can the place name on a label in a question tell you?"
  back: "The grape and the climate"
- id: writing-answers-c22
  level: L3
  front: "What must be added to each step when you explain a process?"
  back: "Its purpose"
- id: writing-answers-c23
  level: L3
  front: "Which two sides does an answer about price need?"
  back: "Cost of production and demand"
- id: writing-answers-c24
  level: L3
  front: "How should a comparison of two wines be organised?"
  back: "Feature by feature, with both wines in each sentence"
- id: writing-answers-c25
  level: L3
  front: "Which four things belong in an answer about a vineyard hazard?"
  back: "The hazard, its damage, a remedy and how the remedy works"
- id: writing-answers-c26
  level: L3
  front: "What should you match first when recommending an alternative to a favourite wine?"
  back: "Its structure"
- id: writing-answers-c27
  level: L3
  front: "When are bullet points enough in a Level 3 explanation?"
  back: "When each one links a cause to its effect"
- id: writing-answers-c28
  level: L3
  front: "When does a spelling slip cost a mark?"
  back: "When it turns the word into a different term"
- id: writing-answers-c29
  level: L3
  front: "What should you write if you are unsure of an exact figure?"
  back: "An accurate general statement, without the number"
- id: writing-answers-c30
  level: L3
  front: "How can you answer on a region whose details you have forgotten?"
  back: "Reason from general principles of climate and winemaking"
- id: writing-answers-c31
  level: L3
  front: "Why is rereading poor preparation for a written paper?"
  back: "It builds recognition, and the paper demands recall"
- id: writing-answers-c32
  level: L3
  front: "Into which three kinds can lost written marks be sorted?"
  back: "Did not know, did not link, did not answer the question"
- id: writing-answers-c33
  level: L3
  front: "Why name the particular current, soil or grape in an explanation?"
  back: "An answer that would suit any region seldom earns full marks"
- id: writing-answers-c34
  level: L3
  front: "Which checklist helps you to account for a wine's style?"
  back: "The grape's journey, from variety and climate to maturation"
- id: writing-answers-c35
  level: L3
  front: "Why should a short answer not begin by copying out the question?"
  back: "It takes time and earns nothing"
- id: writing-answers-c36
  level: L3
  front: "Which production choices explain a low price?"
  back: "High yields, machines, large tanks and early release"
- id: writing-answers-c37
  level: L3
  front: "How many times is a point credited if you make it twice in different words?"
  back: "Once"
- id: writing-answers-c38
  level: L3
  front: "What does the command “recommend” require?"
  back: "One specific choice, with reasons tied to the request"
- id: writing-answers-c39
  level: DIP
  front: "What does the command “discuss” require?"
  back: "Several sides of the matter, with evidence"
- id: writing-answers-c40
  level: DIP
  front: "What must an answer to “assess” or “evaluate” end with?"
  back: "A verdict that follows from weighing the evidence"
- id: writing-answers-c41
  level: DIP
  front: "What does “account for” ask you to give?"
  back: "The reasons for a known outcome"
- id: writing-answers-c42
  level: DIP
  front: "What share of an essay's time should go on planning?"
  back: "About a tenth"
- id: writing-answers-c43
  level: DIP
  front: "What are the two jobs of an essay's introduction?"
  back: "To define the terms and set out the argument"
- id: writing-answers-c44
  level: DIP
  front: "What four things should each essay paragraph contain?"
  back: "A claim, its mechanism, an example and its importance"
- id: writing-answers-c45
  level: DIP
  front: "Why arrange an essay by theme instead of region by region?"
  back: "A tour of regions tends to become description"
- id: writing-answers-c46
  level: DIP
  front: "How should examples be chosen for a question that covers the world?"
  back: "From contrasting countries and price levels"
- id: writing-answers-c47
  level: DIP
  front: "How does a judgement differ from an assertion?"
  back: "It says how much a factor matters, and under what conditions"
- id: writing-answers-c48
  level: DIP
  front: "How much further should a Diploma chain of reasoning run than a Level 3 one?"
  back: "Beyond style, to cost, price and the customer"
- id: writing-answers-c49
  level: DIP
  front: "What should never first appear in an essay's conclusion?"
  back: "New evidence"
- id: writing-answers-c50
  level: DIP
  front: "Why is a memorised essay dangerous?"
  back: "It answers a different question from the one set"
- id: writing-answers-c51
  level: DIP
  front: "Which objection to your view should an essay answer?"
  back: "The strongest one"
- id: writing-answers-c52
  level: DIP
  front: "How should time be shared between weighted parts of a question?"
  back: "In proportion to their weightings"
