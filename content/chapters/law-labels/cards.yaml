- id: law-labels-c01
  level: L2
  front: "What is a geographical indication?"
  back: "A legally defined area whose name only its wines may use"
- id: law-labels-c02
  level: L2
  front: "What does PDO stand for?"
  back: "Protected Designation of Origin"
- id: law-labels-c03
  level: L2
  front: "What does PGI stand for?"
  back: "Protected Geographical Indication"
- id: law-labels-c04
  level: L2
  front: "Why are wine place names protected by law?"
  back: "Origin shapes style, and a famous name raises price"
- id: law-labels-c05
  level: L2
  front: "Why do labels from outside Europe usually name the grape?"
  back: "The place name alone does not imply a variety or style"
- id: law-labels-c06
  level: L2
  front: "How do PGI rules differ from PDO rules?"
  back: "They allow more varieties and higher yields"
- id: law-labels-c07
  level: L2
  front: "Why might a large brand choose to use no geographical indication?"
  back: "It can blend across regions for low cost and steady style"
- id: law-labels-c08
  level: L2
  front: "What is a varietal wine?"
  back: "One labelled with the name of its grape"
- id: law-labels-c09
  level: L2
  front: "How are grape varieties ordered when a label names several?"
  back: "Largest share first"
- id: law-labels-c10
  level: L2
  front: "What does non-vintage mean?"
  back: "No year is stated; the wine usually blends several"
- id: law-labels-c11
  level: L2
  front: "Which French category is for wine with no geographical indication?"
  back: "Vin de France"
- id: law-labels-c12
  level: L2
  front: "What does abv measure?"
  back: "The percentage of the liquid that is pure alcohol"
- id: law-labels-c13
  level: L2
  front: "Why do wine labels say “contains sulphites”?"
  back: "To warn people who are sensitive to sulphur dioxide"
- id: law-labels-c14
  level: L2
  front: "What does vieilles vignes mean?"
  back: "Old vines"
- id: law-labels-c15
  level: L2
  front: "What is a négociant?"
  back: "A merchant who buys grapes or wine to sell under its own name"
- id: law-labels-c16
  level: L2
  front: "What does cuvée mean on a still wine's label?"
  back: "A particular blend or batch"
- id: law-labels-c17
  level: L2
  front: "How much does a standard wine bottle hold?"
  back: "75 centilitres"
- id: law-labels-c18
  level: L3
  front: "What share of a PDO wine's grapes must come from the named area?"
  back: "All of them"
- id: law-labels-c19
  level: L3
  front: "What share of a PGI wine's grapes must come from the named area?"
  back: "At least 85%"
- id: law-labels-c20
  level: L3
  front: "Who draws up the specification of a European appellation?"
  back: "Its producers, subject to official approval"
- id: law-labels-c21
  level: L3
  front: "Why do appellations set a minimum ripeness for grapes?"
  back: "To ensure enough body and flavour"
- id: law-labels-c22
  level: L3
  front: "In which unit do European appellations commonly state yield?"
  back: "Hectolitres per hectare"
- id: law-labels-c23
  level: L3
  front: "What does an appellation's tasting panel look for?"
  back: "Freedom from faults, and typical character"
- id: law-labels-c24
  level: L3
  front: "What is declassification?"
  back: "Selling a wine under a wider name than it is entitled to"
- id: law-labels-c25
  level: L3
  front: "Why might an estate declassify wine in a weak year?"
  back: "To protect the reputation of its top label"
- id: law-labels-c26
  level: L3
  front: "How does a classification differ from a geographical indication?"
  back: "It ranks vineyards or estates within an area"
- id: law-labels-c27
  level: L3
  front: "How does an appellation help a small grower to sell wine?"
  back: "It supplies a shared name that buyers already know"
- id: law-labels-c28
  level: L3
  front: "What is the main drawback of strict appellation rules?"
  back: "They slow the adoption of new varieties and styles"
- id: law-labels-c29
  level: L3
  front: "In the EU, what share of a wine must come from its stated vintage?"
  back: "At least 85%"
- id: law-labels-c30
  level: L3
  front: "If an EU label names two grapes, how much of the wine must they make up together?"
  back: "All of it"
- id: law-labels-c31
  level: L3
  front: "Why do winemakers value the right to add a little of an unnamed grape?"
  back: "They can adjust balance without changing the label"
- id: law-labels-c32
  level: L3
  front: "Why does a bottle carry a lot number?"
  back: "So that its batch can be traced and recalled"
- id: law-labels-c33
  level: L3
  front: "By how much may most EU still wines differ from their stated strength?"
  back: "0.5% abv"
- id: law-labels-c34
  level: L3
  front: "Above what level must sulphites be declared on a label?"
  back: "10 milligrams per litre"
- id: law-labels-c35
  level: L3
  front: "Why might a wine label mention egg or milk?"
  back: "Traces remain from fining, and both are allergens"
- id: law-labels-c36
  level: L3
  front: "Where may an EU wine's ingredient list appear, other than on the label?"
  back: "Online, through a QR code"
- id: law-labels-c37
  level: L3
  front: "Why does one wine carry different back labels in different countries?"
  back: "It must meet the labelling law of each market"
- id: law-labels-c38
  level: L3
  front: "What is the basic EU sugar limit for a still wine labelled dry?"
  back: "4 g/L"
- id: law-labels-c39
  level: L3
  front: "Why may a high-acid wine hold more sugar and still be labelled dry?"
  back: "Acidity masks sweetness"
- id: law-labels-c40
  level: L3
  front: "From what sugar level may an EU still wine be labelled sweet?"
  back: "45 g/L"
- id: law-labels-c41
  level: L3
  front: "How long does a vineyard's conversion to organic status usually take?"
  back: "Three years"
- id: law-labels-c42
  level: L3
  front: "Which two traditional fungicides may organic vineyards use?"
  back: "Copper and sulphur"
- id: law-labels-c43
  level: L3
  front: "Who sets the standards for biodynamic certification?"
  back: "Private associations"
- id: law-labels-c44
  level: L3
  front: "Beyond spraying, what do wine sustainability schemes commonly cover?"
  back: "Water, energy and working conditions"
- id: law-labels-c45
  level: L3
  front: "What legal definition does “natural wine” have internationally?"
  back: "None that is agreed"
- id: law-labels-c46
  level: L3
  front: "How much pure alcohol is in one British unit?"
  back: "10 millilitres"
- id: law-labels-c47
  level: L3
  front: "How do you work out the British units in a serving of wine?"
  back: "Multiply its volume in litres by its abv"
- id: law-labels-c48
  level: L3
  front: "How do yield limits usually change from a regional to a vineyard appellation?"
  back: "They become lower"
- id: law-labels-c49
  level: DIP
  front: "What is free riding within an appellation?"
  back: "Weak producers profiting from a reputation that others earned"
- id: law-labels-c50
  level: DIP
  front: "Why do some estates form private associations inside an appellation?"
  back: "To signal stricter standards than the shared name requires"
- id: law-labels-c51
  level: DIP
  front: "Which world trade agreement protects wine place names?"
  back: "TRIPS, the WTO agreement on intellectual property"
- id: law-labels-c52
  level: DIP
  front: "How has the EU recovered wine names used generically abroad?"
  back: "By bilateral agreements that offer market access in return"
