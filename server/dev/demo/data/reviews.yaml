# Review texts by place type. Each place gets a random selection.
sleep:
  - { rating: 5, body: "Planned one night and stayed as long as we were allowed. Silent after dark and a lovely view in the morning." }
  - { rating: 4, body: "Level enough without ramps. Four other vans and plenty of room." }
  - { rating: 5, body: "Felt completely safe on my own. The locals wave as they pass." }
  - { rating: 4, body: "Good signal for a day of work, and sun on the panels from nine." }
  - { rating: 3, body: "Fine for a night. Some road noise from six in the morning." }
  - { rating: 5, body: "Spotless, and the stars were unbelievable. Please keep it this way." }
  - { rating: 4, body: "The approach is narrow, but we managed with seven metres." }
  - { rating: 2, body: "Full by five on a Saturday, and the last pitch slopes badly." }
park:
  - { rating: 4, body: "Easy to get in and out. We left the van all day without a worry." }
  - { rating: 3, body: "Does the job. The bays are tight for anything over six metres." }
  - { rating: 5, body: "Shade in the afternoon and a very good bakery round the corner." }
  - { rating: 4, body: "Half empty on a weekday morning." }
  - { rating: 2, body: "Busy and noisy when we came. Fine for shopping, no more." }
  - { rating: 4, body: "A good base for a bike ride." }
explore:
  - { rating: 5, body: "Worth the detour. Go early and you will have it to yourself." }
  - { rating: 4, body: "A lovely walk, a little slippery after rain." }
  - { rating: 5, body: "The children and the dog loved it. Take a picnic." }
  - { rating: 5, body: "The best evening light of our whole trip." }
  - { rating: 3, body: "Pretty, but crowded on Sunday and hard to turn round." }
  - { rating: 4, body: "Well signposted. Allow longer than you think." }
