title: "Port"
part: Sparkling and fortified
order: 37
level: L2
summary: "The Douro's sweet fortified wine, from Ruby to old Tawny and Vintage."
