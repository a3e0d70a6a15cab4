- title: Sage green galley with an oak worktop
  author: lena
  category: kitchen
  age: 3h
  photos: [kitchen-galley, other-aisle, van-panel-lake]
  body: |-
    Six weekends and the kitchen is done. The carcass is 15 mm poplar ply, the worktop is 18 mm oak with three coats of hard wax oil, and the whole unit weighs 34 kg.

    It is bolted to the body with M8 rivet nuts. The gas bottle sits in a sealed locker with a drop vent through the floor. Materials came to about €640. Next time I would fit locking drawer runners from the start.
  answers:
    - { author: giulia, body: "That colour! Are the tiles real? I was afraid that grout would crack." }
    - { author: lena, body: "Thin composite tiles on MS polymer, with flexible grout. No cracks after 2,000 km." }
    - { author: piet, body: "Oil the underside of the worktop and the edges of the sink cut-out too. Oak cups when only one face is sealed." }
- title: Two 200 W panels, in series or in parallel?
  author: alba
  category: solar
  isQuestion: true
  age: 7h
  photos: [solar-beach, part-controller]
  body: Each panel has 24.3 V open circuit and 10.4 A short circuit. The controller is a 100 V / 30 A MPPT on a 12 V battery. The open roof fan shades one panel in the afternoon. How would you wire them?
  answers:
    - { author: sven, body: "Either is safe. In series you get 48.6 V, about 55 V on a freezing morning, well below the 100 V limit." }
    - { author: yusuf, isAccepted: true, body: "With regular shade on one panel I would go parallel, so that the other keeps its full output. Use 6 mm² cable for the combined 21 A. Series allows thinner cable and starts a little earlier in the morning, but relies on the bypass diodes in shade." }
    - { author: alba, body: "Parallel it is. I saw 340 W at noon today. Thank you both!" }
- title: A fixed bed with the best view in the house
  author: amara
  category: sleeping
  age: 11h
  photos: [sleeping-view, van-panel-coast]
  body: After a year of folding a sofa every night I built a fixed bed, 140 × 190 cm, on an aluminium frame with sprung slats. The mattress is 12 cm cold foam. Boards and wetsuits live in the garage underneath. I should have done this on day one.
  answers:
    - { author: rui, body: "How much headroom is left above the mattress?" }
    - { author: amara, body: "98 cm. I am 1.72 m and can sit up with a coffee." }
- title: Diesel heater smokes above 1,800 m. What can I do?
  author: lena
  category: heating
  isQuestion: true
  age: 16h
  photos: [heating-diesel]
  body: My 2 kW heater is perfect at home, but after three nights on a pass it smokes at start-up and has cut out twice. The battery was at 13.1 V. Is it the altitude, and have I damaged it?
  answers:
    - { author: jonas, body: "It is the altitude. Thinner air with the same fuel dose burns rich and leaves soot. Turn on the altitude mode or fit the maker's altitude kit, then run it on full power for an hour down in the valley. If it still smokes, clean the burner and change the glow plug screen." }
    - { author: ingrid, body: "Also avoid idling it on the lowest setting all night. I give mine 20 minutes on full before switching off." }
    - { author: matteo, body: "Check that snow is not blocking the intake or the exhaust, and fill up with winter diesel before you climb." }
- title: A tiny wood stove for Arctic winters
  author: ingrid
  category: heating
  age: 26h
  photos: [heating-stove, van-panel-snow]
  body: |-
    A 3 kW stove with its own outside air supply, a twin-wall flue through the roof and a tiled heat shield on 25 mm spacers. The dry heat is wonderful at −20 °C.

    I kept the maker's clearances, told my insurer and fitted two carbon monoxide alarms. The fire is always out before I sleep or drive; the diesel heater does the nights.
  answers:
    - { author: aino, body: "The dog has clearly approved it. How much wood do you burn?" }
    - { author: ingrid, body: "About 4 kg of dry birch in an evening, cut to 15 cm." }
    - { author: yusuf, body: "Lovely work. Anyone copying this should ask their inspection body first: the rules on solid fuel in vehicles differ by country." }
    - { author: fiona, body: "Saving this for the day I have a bigger van." }
- title: My 400 Ah lithium system, cable by cable
  author: sven
  category: electrical
  age: 33h
  photos: [electrical-board, part-inverter]
  body: |-
    Two 200 Ah LiFePO4 batteries in parallel with equal cable lengths, a 250 A class T fuse at the positive terminal, then the isolator and busbars. The 2,000 W inverter is on 70 mm² cable.

    Every negative goes through the shunt, and every lug is hex-crimped and sealed with adhesive heat shrink. The mains side has its own RCD. Ask me anything.
  answers:
    - { author: fiona, body: "Why class T and not a cheaper bolt-down fuse?" }
    - { author: sven, body: "Breaking capacity. A lithium bank can push many thousands of amps into a short circuit. Class T interrupts 20,000 A; many cheap fuses manage about 2,000 A." }
    - { author: alba, body: "Can you cook on induction with this?" }
    - { author: sven, body: "Yes. Dinner takes about 0.5 kWh, a tenth of the bank." }
    - { author: tomasz, body: "Very tidy. Check the terminal torque after the first rough road." }
    - { author: rick, isHiddenByReports: true, body: "Forget all that. Cheapest batteries in Europe, 70% off today only at megavolt.example" }
- title: Wet windows every morning. Is that normal?
  author: fiona
  category: ventilation
  isQuestion: true
  age: 41h
  photos: [ventilation-window]
  body: Two of us sleep in the van and by morning the glass is streaming. The walls are insulated and we keep everything shut to stay warm. Would a moisture absorber help?
  answers:
    - { author: ingrid, isAccepted: true, body: "Two sleepers give off well over half a litre of water a night, far more than an absorber takes up. Let it out: open the roof vent a finger's width, give the air a low inlet at the other end, and keep a little heat on. Cook with a lid and the fan running." }
    - { author: hanne, body: "An external windscreen cover cured the cab for me, because the glass stays warm." }
- title: Slide-out kitchen for cooking by the sea
  author: rui
  category: kitchen
  age: 50h
  photos: [kitchen-slide-out, gear-coffee]
  body: A birch ply drawer on 1.2 m locking runners rated for 120 kg, with a folding leg at the end. Two burners, three small drawers and no smell of sardines in the bed.
  answers:
    - { author: camille, body: "Clever! Add a folding windshield and you will use far less gas." }
- title: Is 19 mm closed-cell foam enough for ski trips?
  author: alba
  category: insulation
  isQuestion: true
  age: 60h
  photos: [insulation-foam]
  body: The walls and roof have 19 mm self-adhesive elastomeric foam. Before I put up the cladding, should I add more for a week in the Pyrenees at −10 °C?
  answers:
    - { author: lena, isAccepted: true, body: "It is enough with a 2 kW heater. You gain more by covering the bare ribs with 3 to 6 mm foam tape, since they are the cold bridges, and by hanging a thick curtain behind the cab. Keep the drain holes in the sills open." }
    - { author: jonas, body: "Do not skip the floor. 20 mm XPS made the biggest difference to how warm mine feels." }
- title: Tilting roof panels for the low winter sun
  author: yusuf
  category: solar
  age: 74h
  photos: [solar-tilt]
  body: Two panels on stainless hinges with locking stays. At 50° and facing south they gave 1.1 kWh on a clear December day, against 0.55 kWh lying flat the day before. In summer it is not worth the climb. A reed switch sounds a buzzer if I turn the key with the panels up.
  answers:
    - { author: matteo, body: "The buzzer is the best part. At what wind do you fold them?" }
    - { author: yusuf, body: "Gusts above 40 km/h, and whenever I leave the van." }
- title: Extra locks on the rear and sliding doors
  author: owen
  category: security
  age: 88h
  photos: [security-lock]
  body: Surface-mounted hasp locks, bolted through with steel backing plates. Prime every hole and catch the swarf, or you will have rust spots by spring. I use them only when the van is empty, because you must always be able to get out from inside.
  answers:
    - { author: amara, body: "What do you use at night, then?" }
    - { author: owen, body: "Deadlocks with a thumb turn inside. They open in a second without a key." }
- title: Warm outdoor shower on the rear door
  author: amara
  category: water
  age: 100h
  photos: [water-shower]
  body: A 6 litre boiler, a thermostatic mixer set to 38 °C and a quick coupling by the rear door. With a trigger head a rinse takes about 5 litres. I use plain water outdoors and save the soap for places with a drain.
  answers:
    - { author: piet, body: "Heat the boiler to 60 °C regularly against legionella, and drain the hose after use." }
- title: Reading nook under the northern lights
  author: ingrid
  category: sleeping
  age: 122h
  photos: [sleeping-nook]
  body: A lengthways bed beside a double-glazed acrylic window. A warm-air duct runs behind the mattress, so the wall side never gets damp. The lamps are 2700 K on a dimmer.
  answers:
    - { author: klara, body: "This is the cosiest thing I have seen here." }
- title: How do you stay online for video calls?
  author: giulia
  category: other
  isQuestion: true
  age: 130h
  photos: [other-desk]
  body: The desk is ready, but my phone's hotspot drops whenever I close the sliding door. Is a roof antenna with a 5G router worth the hole in the roof? I work four days a week, mostly on the Ligurian coast.
- title: Which fuse and cable for a compressor fridge?
  author: fiona
  category: electrical
  isQuestion: true
  age: 150h
  photos: [electrical-fuses]
  body: The fridge draws 4 A and is 4 m from the fuse box on 1.5 mm² cable. It sometimes stops with a low-voltage error although the battery is full.
  answers:
    - { author: sven, isAccepted: true, body: "That is voltage drop. Out and back you have 8 m of cable, about 0.09 Ω, so a 12 A starting surge loses over a volt. Use 6 mm² and the 15 A fuse that most makers specify, and check your manual." }
    - { author: tomasz, body: "Tug on each crimp as well. One loose spade connector gives the same error." }
    - { author: fiona, body: "New cable is in and it has run all week." }
- title: Terracotta kitchen on both sides of the aisle
  author: giulia
  category: kitchen
  age: 175h
  photos: [kitchen-aisle, van-panel-beach]
  body: Sink on the left, hob on the right and nearly two metres of worktop, enough to roll pasta. I gave up an indoor shower for it and have no regrets. Every door has a push-button latch behind the brass handle.
  answers:
    - { author: lena, body: "Beautiful. It also spreads the weight evenly, which most layouts do not." }
    - { author: marta, body: "I have eaten from this kitchen and can confirm that it works." }
- title: Cutting the roof for a fan, without the panic
  author: jonas
  category: ventilation
  age: 200h
  photos: [ventilation-roof]
  body: Mark 400 × 400 mm, drill the corners, tape the paint and cut with a fine metal blade. Deburr, prime, and level the roof ribs with an adapter frame. I bedded the flange on butyl tape and screwed into a timber frame inside. Three hours, and dry through two storms.
  answers:
    - { author: piet, body: "Good that you kept away from silicone. Nothing sticks to it when you need to reseal." }
    - { author: alba, body: "Doing mine on Saturday. Taping a bin bag underneath for the swarf." }
- title: 90 litre inboard tank that never freezes
  author: piet
  category: water
  age: 228h
  photos: [water-tank, part-pump]
  body: The tank sits over the axle inside the heated space, held by two steel straps bolted through the floor. A strainer protects the 7 l/min diaphragm pump, and a loop of soft hose on each side keeps it quiet. A valve at the lowest point drains everything for storage.
  answers:
    - { author: freja, body: "Our pump stutters when the tap is half open. Any idea?" }
    - { author: piet, body: "Fit a small accumulator after the pump and set its air pressure just below the pump's cut-in pressure." }
- title: Quilted window covers from an old duvet
  author: klara
  category: insulation
  age: 255h
  photos: [insulation-cover]
  body: Cotton on the inside, two layers of wadding, reflective fabric facing the glass and a magnet every 15 cm in the hem. Cut them 2 cm too large, because quilting shrinks the panel. All five windows cost me €45.
  answers:
    - { author: fiona, body: "How do you stop the magnets sticking to the sewing machine?" }
    - { author: klara, body: "Sew the pockets first, slide the magnets in afterwards and close them by hand." }
- title: Does a steering lock still put thieves off?
  author: elodie
  category: security
  isQuestion: true
  age: 280h
  photos: [security-steering]
  body: We often leave the motorhome in town car parks for the day. Is an old-fashioned bar worth carrying?
  answers:
    - { author: owen, isAccepted: true, body: "Yes. Many thefts are electronic and silent, and a visible lock forces noise and time. Choose an independently tested one, add a lockable cover for the diagnostic port and hide a tracker with its own battery." }
    - { author: hanne, body: "I also swivel the driver's seat backwards and padlock it." }
- title: Gas or induction for a weekend van?
  author: luka
  category: kitchen
  isQuestion: true
  age: 310h
  photos: [kitchen-hob]
  body: I have a 100 Ah AGM battery and 120 W of solar. I mostly make coffee and one hot meal a day. Is it realistic to drop the gas hob?
  answers:
    - { author: sven, isAccepted: true, body: "Not on that battery. A 1,500 W hob draws about 140 A, and you have roughly 0.6 kWh usable. You would need 200 Ah of lithium and a 2,000 W inverter. For weekends, keep the gas." }
    - { author: giulia, body: "And an aluminium moka pot does not work on induction. That settles it for me." }
- title: Solar output collapses under trees. Faulty panel?
  author: aino
  category: solar
  isQuestion: true
  age: 340h
  photos: [solar-clearing]
  body: My 300 W panel makes 220 W in the open, but only 25 W in a clearing where about a third of it is shaded. Should it not still make two thirds?
  answers:
    - { author: yusuf, body: "The panel is fine. Its cells are in series, usually in three strips with one bypass diode each. A shadow that crosses all three strips limits the whole panel. A portable panel or charging from the alternator is the cure for forest pitches." }
- title: Dinette by day, double bed by night
  author: camille
  category: sleeping
  age: 380h
  photos: [sleeping-dinette, van-poptop-lavender]
  body: The table drops on a telescopic leg and the two backrests fill the gap, making 125 × 188 cm in under a minute. The cushions are 10 cm foam at 40 kg/m³. A thin roll-up topper hides the joins.
  answers:
    - { author: klara, body: "Hook-and-loop tape under the cushions stops them drifting apart at night." }
- title: Where should the gas and CO alarms go?
  author: freja
  category: security
  isQuestion: true
  age: 420h
  photos: [security-detectors]
  body: I mounted both side by side above the worktop, and a neighbour on the campsite says that one of them is useless there. Which one?
  answers:
    - { author: piet, isAccepted: true, body: "The gas alarm. Propane and butane are heavier than air, so it belongs just above the floor near the appliances. Carbon monoxide mixes with air, so put that alarm near the bed at about head height, as its manual describes. Test both before each trip." }
    - { author: owen, body: "Add a smoke alarm on the ceiling, and note the expiry date on each sensor." }
- title: Servicing a diesel heater on a picnic table
  author: jonas
  category: heating
  age: 460h
  photos: [heating-service]
  body: After 1,500 hours mine started badly. You need a gasket set, a glow plug screen, the slotted glow plug socket and a brass brush. Never reuse the gaskets, since they keep exhaust out of the cabin air. It took 90 minutes, and I ran it beside a CO meter afterwards.
  answers:
    - { author: tomasz, body: "Spin the fan by hand while it is open. Rough bearings are cheap to change now." }
- title: Charging lithium from a smart alternator
  author: tomasz
  category: electrical
  age: 510h
  photos: [electrical-battery]
  body: A split-charge relay hardly charged my friend's Euro 6 van, because the alternator drops to about 12.5 V. We fitted a 30 A DC-DC charger on 16 mm² cable, fused at both batteries and switched by the engine-running signal. Three hours of driving now puts back about 90 Ah.
  answers:
    - { author: ingrid, body: "Check that the battery blocks charging below 0 °C. Charging frozen LiFePO4 cells damages them." }
    - { author: sven, body: "Leave 10 cm of air around the charger, or it reduces its output when hot." }
- title: The simplest water system is three cans
  author: luka
  category: water
  age: 560h
  photos: [water-sink]
  body: Two fresh cans, one grey can and a submersible pump switched by the tap. I can fill up at any village fountain and scrub everything at home. It cost €70 and there is nothing to burst in a frost.
  answers:
    - { author: piet, body: "Add a waterless trap on the waste hose, or you will smell the grey can by August." }
- title: Sheep's wool, vapour barrier, cedar
  author: fiona
  category: insulation
  age: 620h
  photos: [insulation-layers]
  body: One wall in three stages. 50 mm of moth-treated wool between the battens, a foil vapour barrier on the warm side with every seam taped, then 8 mm cedar. It smells like a sauna.
  answers:
    - { author: ingrid, body: "Seal around each cable too. Moist air finds any gap and condenses on the steel behind the wool. I would leave one board removable to check after the first winter." }
- title: Navy and brass, with a sunset window
  author: owen
  category: kitchen
  age: 690h
  photos: [kitchen-galley-navy, other-aisle-night]
  body: Shaker doors made from 9 mm ply with 4 mm strips glued on, then primer and two coats of eggshell. The window above the hob opens, which clears steam faster than the roof fan alone.
  answers:
    - { author: lena, body: "A neat way to get framed doors at half the weight." }
- title: Roof fan ticks on its lowest speed
  author: hanne
  category: ventilation
  isQuestion: true
  age: 740h
  photos: [ventilation-ceiling-night]
  body: It is silent on speeds two to ten, but on speed one it ticks once a turn, just enough to keep me awake. I have cleaned the blades and the screen. Has anyone cured this?
- title: Sleeping across the van at 1.86 m
  author: jonas
  category: sleeping
  age: 820h
  photos: [sleeping-view-coast]
  body: I recessed the cladding between the pillars at the head and foot, with just 19 mm foam and felt there. That gives 192 cm across the van and saves half a metre of length over a lengthways bed.
  answers:
    - { author: matteo, body: "Do your feet get cold against the wall?" }
    - { author: jonas, body: "Only below −10 °C. A cushion in the recess fixes it." }
- title: Folding panel, so the van can stay in the shade
  author: rui
  category: solar
  age: 900h
  photos: [solar-portable]
  body: A pop-top has little room for panels, so I carry a folding 200 W one with 8 m of 6 mm² cable. Turned three times a day it yields about 1 kWh in summer, more than the fridge and laptop need.
- title: Do I need a filter for fountain water?
  author: lena
  category: water
  isQuestion: true
  age: 1000h
  photos: [water-filters]
  body: I was given these three housings. Which cartridges should go in them, and in what order, if I want to drink from the tank?
  answers:
    - { author: piet, isAccepted: true, body: "A 5 micron sediment cartridge, then a carbon block for taste and chlorine, then a membrane of 0.2 micron or finer for bacteria. That does not reliably remove viruses or nitrate, so fill only from taps meant for drinking. Change the cartridges every six months and never let them freeze." }
    - { author: marta, body: "Carry your own food-grade hose, and never use the one beside the toilet drain." }
- title: A safe that is bolted to the chassis
  author: hanne
  category: security
  age: 1100h
  photos: [security-safe]
  body: Big enough for a laptop, passports and the spare key. Four M10 bolts go through the floor into a steel plate, with the nuts inside the safe. Screwed only to plywood, it would just be a handy carrying case.
  answers:
    - { author: owen, body: "Exactly right. Keep the override key somewhere other than the van." }
- title: One panel for every switch
  author: lena
  category: electrical
  age: 1250h
  photos: [electrical-switches]
  body: Lights, pump, fridge, fan and USB sockets, with the battery monitor and a dimmer, all in reach of the sliding door. Each circuit is fused at the fuse box and labelled at both ends. The panel hinges forward for repairs.
  answers:
    - { author: sven, body: "A pump switch by the door is a good habit. Turn it off when you leave and a leak cannot empty the tank." }
- title: Keeping a 1981 caravan warm in Lapland
  author: aino
  category: heating
  age: 1400h
  photos: [heating-winter]
  body: The original room-sealed gas heater, freshly serviced, with a flue extension so that snow cannot cover it. Use propane, since butane stops vaporising near 0 °C. An 11 kg bottle lasts me three days at −15 °C.
  answers:
    - { author: piet, body: "Wonderful to see one still in use. Keep the floor vents clear of drifts too." }
- title: Has anyone lived with sprayed cork for a few years?
  author: luka
  category: insulation
  isQuestion: true
  age: 1550h
  photos: [insulation-cork]
  body: I sprayed 3 mm of cork against condensation and glued 20 mm cork boards on top, with XPS on the floor. Before I close the walls, I would like to know whether it stays stuck after a few hot summers.
- title: Cedar ceiling with a flush fan trim
  author: matteo
  category: ventilation
  age: 1700h
  photos: [ventilation-ceiling]
  body: The fan extracts above the kitchen and draws air in through a floor vent under the bed, where it is coolest. On low it uses about 3 W. The boards have 1 mm gaps so that they can move with the seasons.
- title: Two years and 48,000 km in an old fire truck
  author: tomasz
  category: other
  age: 1900h
  photos: [van-offroad-desert-night, part-wheels]
  body: The box sits on a three-point subframe so that the chassis can twist without cracking it. It uses 19 litres per 100 km and cruises at 80. So far I have replaced one wheel bearing and two shock absorbers. My advice is to weigh each axle fully loaded before you choose tyres.
  answers:
    - { author: yusuf, body: "And check your licence and the tolls. Above 3.5 t a lot changes." }
    - { author: matteo, body: "What pressure do you run on sand?" }
    - { author: tomasz, body: "About half of road pressure, slowly, and I pump up again as soon as the ground is firm." }
- title: Restoring a yellow 1972 caravan
  author: klara
  category: other
  age: 2100h
  photos: [van-caravan-forest, sleeping-nook-cabin]
  body: It stood in an orchard for twenty years. I replaced the front third of the floor, resealed every rail with non-setting mastic and fitted new tyres and brakes. Take a damp meter to any viewing and press hard under the windows.
  answers:
    - { author: piet, body: "Another one saved. Bring it to the classic rally!" }
- title: Leftover oak boards, message me for prices
  author: lena
  category: other
  age: 140h
  photos: [other-aisle]
  body: I have three oak offcuts and a spare window left from the kitchen. Collection in Freiburg.
  hiddenReason: Items for sale belong in the Market. You are welcome to list them there.
