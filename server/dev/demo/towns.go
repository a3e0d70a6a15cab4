package demo

import (
	"fmt"

	"github.com/paulmach/orb"

	"vanfolk/server/internal/geodata"
)

// townRecord positions an item at a real town.
type townRecord struct {
	Town    string
	Country string
}

func (record townRecord) mustFindPoint() orb.Point {
	town, exists := geodata.FindTown(record.Town, record.Country)
	if !exists {
		panic(fmt.Sprintf("demo data refers to the unknown town %q in country %q", record.Town, record.Country))
	}
	return town.Point
}
