# `target` is a listing's title, a place's name, an answer's text or a member's handle.
# A report without a reporter is one that the server files.
- { type: listing, target: "Camper, must go this week", reason: duplicate_photo, age: 44h, originalListing: My Sprinter with canoe }
- { type: listing, target: "Camper, must go this week", reason: fake, age: 19h, reporter: jonas, hasMessages: true, note: "Refuses a viewing and wants a deposit through a link." }
- { type: user, target: piet, reason: possible_dealer, age: 30h }
- { type: answer, target: &spam "Forget all that. Cheapest batteries in Europe, 70% off today only at megavolt.example", reason: spam, age: 29h, reporter: sven }
- { type: answer, target: *spam, reason: spam, age: 28h, reporter: fiona, note: "The same advert again." }
- { type: answer, target: *spam, reason: spam, age: 26h, reporter: tomasz }
- { type: place, target: Halte de la Voie Verte, reason: other, age: 7h, reporter: elodie, note: "The barrier has been lowered to 1.9 m." }
