title: "Austria, Hungary and Greece"
part: Regions
order: 23
level: L2
summary: "Grüner Veltliner, Tokaji and the native grapes of Santorini, Naoussa and Nemea."
