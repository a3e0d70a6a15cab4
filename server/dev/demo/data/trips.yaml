# A stop is a `place` or an `event` by name, or a `town` with its `country`.
- owner: lena
  name: Black Forest to Lake Annecy
  age: 5h
  stops:
    - { town: Freiburg, country: DE }
    - { town: Bern, country: CH }
    - { town: Montreux, country: CH }
    - { town: Sallanches, country: FR }
    - { place: Aire des Tilleuls }
    - { event: Lakeside Van Meetup }
- owner: lena
  name: Provence and the Riviera
  age: 96h
  stops:
    - { place: Les Roselières }
    - { event: Salon du Van des Alpes }
    - { town: Avignon, country: FR }
    - { event: Pop-Top Picnic }
    - { town: Nice, country: FR }
    - { town: Cuneo, country: IT }
- owner: lena
  name: Norway, one day
  age: 500h
  stops:
    - { town: Oslo, country: "NO" }
    - { town: Kristiansand, country: "NO" }
    - { town: Stavanger, country: "NO" }
    - { town: Bergen, country: "NO" }
    - { event: Fjord Road Meetup }
    - { town: Trondheim, country: "NO" }
- owner: jonas
  name: Dolomites and the Soča
  age: 30h
  stops:
    - { town: Innsbruck, country: AT }
    - { town: Bolzano, country: IT }
    - { town: Belluno, country: IT }
    - { event: Soča Paddle Camp }
    - { town: Salzburg, country: AT }
