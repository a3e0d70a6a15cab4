# The last `unreadCount` messages are unread by their recipient. `age` is that of the last message.
- buyer: alba
  seller: lena
  listing: LiFePO4 battery 12 V 100 Ah
  age: 25m
  unreadCount: 2
  messages:
    - { sender: alba, body: "Hi Lena! Would the battery fit under a passenger seat? I have 19 cm of height." }
    - { sender: lena, body: "It is 33 × 17 × 22 cm, but the maker allows it on its side, so yes." }
    - { sender: alba, body: "Perfect. I drive through Freiburg on Friday." }
    - { sender: alba, body: "Could I collect it at about five and pay cash?" }
- buyer: lena
  seller: camille
  age: 3h
  unreadCount: 1
  messages:
    - { sender: lena, body: "Salut Camille! Is there still room at the lakeside meetup? I would bring Milo." }
    - { sender: camille, body: "Of course, dogs are welcome. Come in by the second gate, the first one is muddy." }
    - { sender: lena, body: "Wonderful. I will bring a Black Forest cake." }
    - { sender: camille, body: "Then you get the pitch next to mine 😄" }
- buyer: lena
  seller: jonas
  listing: "Roof fan 40 × 40, ten speeds"
  age: 8h
  messages:
    - { sender: lena, body: "Does the fan come with the inner trim? My roof is 55 mm thick." }
    - { sender: jonas, body: "It does, and you cut it to length. The box has never been opened." }
    - { sender: lena, body: "Would you take €170?" }
    - { sender: jonas, body: "€175 and I bring it to the workshop weekend." }
    - { sender: lena, body: "Deal. See you there!" }
- buyer: freja
  seller: lena
  listing: My Sprinter with canoe
  age: 28h
  messages:
    - { sender: freja, body: "Hello! Is the van free for a week next month? Just the two of us, for once." }
    - { sender: lena, body: "It is. Tell me the dates and I will hold them for you." }
    - { sender: freja, body: "Thank you, I will ask the grandparents tonight." }
- buyer: fiona
  seller: lena
  listing: Hinged window 700 × 400 with blind
  age: 110h
  messages:
    - { sender: fiona, body: "My brother lives near you. Could he pick up the window tomorrow?" }
    - { sender: lena, body: "Yes, any time after three. I will mark it as sold." }
- buyer: matteo
  seller: jonas
  listing: "Crafter self-build, winter-ready"
  age: 40m
  unreadCount: 1
  messages:
    - { sender: matteo, body: "What does it weigh with full tanks? A friend is looking for exactly this." }
- buyer: jonas
  seller: kevin
  listing: "Camper, must go this week"
  age: 20h
  messages:
    - { sender: jonas, body: "That is a very low price. Can I see the van on Saturday?" }
    - { sender: kevin, body: "No viewings, I am abroad. Pay €1,000 at https://escrow.example/deposit and my agent delivers it." }
