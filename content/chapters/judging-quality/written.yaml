- id: judging-quality-w01
  level: L2
  prompt: "Describe the four tests used to judge a wine's quality, and explain how they lead to a verdict."
  points:
    - text: "Balance: no part sticks out, for example because acidity offsets sugar or fruit offsets tannin."
      marks: 2
    - text: "Length: the longer the pleasant flavours last, the higher the quality."
      marks: 2
    - text: "Intensity: clear, concentrated flavours show quality, whereas dilute ones count against it."
      marks: 2
    - text: "Complexity: a range of different kinds of flavour rates above a single kind."
      marks: 2
    - text: "The more tests a wine passes, the higher it stands, from poor (none) to outstanding (all four)."
      marks: 2
  modelAnswer: >-
    The first test is balance: no part of the wine should stick out. Acidity should offset sugar, for example, and
    there should be enough fruit for the tannin and alcohol. The second is length. The longer the pleasant flavours
    last after swallowing, the better the wine. The third is intensity: clear, concentrated flavours are a sign of
    quality, and dilute ones count against it. The fourth is complexity. A wine with several different kinds of
    flavour rates above a simple wine with only one. The more tests a wine passes, the higher its quality. One that
    passes none is poor, one is acceptable, two good, three very good and all four outstanding.
- id: judging-quality-w02
  level: L3
  prompt: "A young red has pronounced blackberry, violet, pepper, cedar and vanilla, high acidity, high ripe tannin, no heat from its alcohol and a long finish. It is enjoyable today. Assess its quality and readiness, giving reasons."
  points:
    - text: "It is outstanding, because it passes all four tests of quality."
      marks: 1
    - text: "It is balanced, because concentrated fruit matches the high tannin and acidity and absorbs the alcohol."
      marks: 2
    - text: "Pronounced flavours show intensity."
      marks: 1
    - text: "Fruit, floral, spice and oak flavours together make it complex."
      marks: 1
    - text: "The long finish shows that it has length."
      marks: 1
    - text: "It can be drunk now, since the tannin is ripe, and has potential for ageing."
      marks: 1
    - text: "High tannin and acidity will preserve it, and the tannin will soften."
      marks: 2
    - text: "The concentrated fruit will develop tertiary flavours, adding complexity."
      marks: 1
  modelAnswer: >-
    The wine is outstanding, since it passes all four tests. It is balanced: concentrated fruit matches the high
    tannin and acidity, so it is firm without being hard, and the alcohol gives no heat. Its pronounced flavours
    show intensity. It is complex, combining black fruit, flowers and spice with cedar and vanilla from oak. The
    long finish shows length. Because the tannin is ripe it can be drunk now, but it has potential for ageing. High
    tannin and acidity will preserve it, and the tannin will soften with time. The fruit is concentrated enough to
    develop into dried fruit, leather and other tertiary flavours, so the wine will gain in complexity.
- id: judging-quality-w03
  level: L3
  prompt: "Explain why some wines improve in bottle while most do not."
  points:
    - text: "Structure (acidity, tannin or sugar) preserves a wine, giving it time to develop."
      marks: 2
    - text: "Concentrated fruit is also needed, because it develops into tertiary flavours that add complexity."
      marks: 2
    - text: "Tannins soften over time, so a firm red gains in texture."
      marks: 1
    - text: "In simple wines the fresh fruit fades and nothing replaces it, so they lose their appeal."
      marks: 2
    - text: "Structure without fruit leaves a wine that is only sour or dried out."
      marks: 1
    - text: "Alcohol and acid levels hardly change, so age cannot cure a hot or flabby wine."
      marks: 2
  modelAnswer: >-
    A wine needs two things to improve. Structure, in the form of acidity, tannin or sugar, preserves it and so
    gives it time to develop. It also needs concentrated fruit, which turns into tertiary flavours such as dried
    fruit, honey or leather and makes the wine more complex. In a firm red the tannins soften too, so the texture
    improves. Most wines are simple, and their appeal is fresh fruit. When that fades nothing replaces it, so they
    only get worse. Structure alone does not help: a tannic or acidic wine with dilute fruit ends up dried out or
    sour. Nor can age correct most imbalances. Alcohol and acid levels hardly change in bottle, so a hot or flabby
    wine stays that way.
- id: judging-quality-w04
  level: DIP
  prompt: "\"Wine quality is only a matter of opinion.\" Evaluate this claim, with reference to how quality is assessed and the biases that affect tasters."
  points:
    - text: "Shared criteria (balance, length, intensity, complexity) rest on observable evidence, so verdicts can be checked by others."
      marks: 2
    - text: "Quality is separate from liking or style, so a taster can rate highly a wine that they dislike."
      marks: 1
    - text: "Criteria can be partly met and must be weighed, so trained tasters may still differ."
      marks: 1
    - text: "Knowledge of price or reputation alters perception, which blind tasting removes."
      marks: 2
    - text: "Contrast with the previous wine distorts judgement, which retasting in another order reduces."
      marks: 1
    - text: "Confirmation bias follows an early identification, which describing first reduces."
      marks: 1
    - text: "Typicity depends on expectations of origin, so it is weaker evidence than what is in the glass."
      marks: 1
    - text: "A reasoned conclusion: assessment is a disciplined judgement, neither a measurement nor mere opinion."
      marks: 1
  modelAnswer: >-
    Trained tasters use shared criteria: balance, length, intensity and complexity. Each rests on something
    observable, such as whether fruit matches tannin, so another taster can check the verdict. This separates
    quality from liking: one can dislike sweet wine and still rate a Sauternes outstanding. Yet the criteria are
    often only partly met and have to be weighed against each other, so competent tasters can differ by a step. Bias
    adds to this. A high price or famous name increases reported pleasure, which is why wines are judged blind. A
    delicate wine seems dilute after a powerful one, so flights should be retasted in another order. An early guess
    leads tasters to find what they expect, so the description should be finished first. Typicity is especially open
    to opinion, as it depends on what one expects of an origin and not just on the glass. The claim is therefore
    overstated. Quality cannot be measured like alcohol, but with common criteria and controls on bias it is a
    disciplined judgement, much more than opinion.
