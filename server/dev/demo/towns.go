package demo

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"vanfolk/server/internal/geodata"
)

// townRecord positions an item at a real town.
type townRecord struct {
	Town    string
	Country string
}

// mustFindPoint scans the towns, because the name index of geodata.FindTown takes longer to build
// than the rest of the seeding.
func (record townRecord) mustFindPoint() orb.Point {
	towns := filterTowns(func(town *geodata.Town) bool {
		return town.Name == record.Town && town.Country == record.Country
	})
	if len(towns) == 0 {
		panic(fmt.Sprintf("demo data refers to the unknown town %q in country %q", record.Town, record.Country))
	}
	return lo.MaxBy(towns, func(a, b geodata.Town) bool { return a.Population > b.Population }).Point
}

func filterTowns(isMatch func(*geodata.Town) bool) []geodata.Town {
	var matches []geodata.Town
	towns := geodata.LoadTowns()
	for index := range towns {
		if isMatch(&towns[index]) {
			matches = append(matches, towns[index])
		}
	}
	return matches
}

// coordinates holds a latitude and then a longitude.
type coordinates [2]float64

func (c coordinates) toPoint() orb.Point {
	return orb.Point{c[1], c[0]}
}
