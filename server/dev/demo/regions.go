package demo

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/samber/lo"

	"vanfolk/server/internal/geodata"
)

const (
	// townOffsetM keeps an inland place's pin off its town's label.
	townOffsetM = 500
	// maxTownNameLength keeps a generated place name short enough for a list row.
	maxTownNameLength = 16
	coordinateFactor  = 100_000
)

type regionRecord struct {
	Centre   coordinates
	RadiusKm float64 `yaml:"radiusKm"`
	Count    int
	HasShore bool `yaml:"hasShore"`
	Photos   []string
}

// generateRegionalPlaces applies the templates in turn to towns of each region.
// A region uses each of its photos once, so that no list of nearby places repeats one.
func (d *dataset) generateRegionalPlaces() []placeRecord {
	templates := mustLoadData[[]placeRecord]("place_templates")
	usedPoints := map[orb.Point]bool{}
	var records []placeRecord
	for _, region := range mustLoadData[[]regionRecord]("regions") {
		for index, town := range d.sampleTowns(region, usedPoints) {
			usedPoints[town.Point] = true
			record := templates[len(records)%len(templates)]
			record.Name = fmt.Sprintf(record.Name, town.Name)
			record.Photos = lo.Slice(region.Photos, index, index+1)
			point := town.Point
			if !region.HasShore {
				point = orb.Round(geo.PointAtBearingAndDistance(point, d.random.Float64()*360, townOffsetM), coordinateFactor).(orb.Point)
			}
			record.Position = coordinates{point.Lat(), point.Lon()}
			records = append(records, record)
		}
	}
	return records
}

func (d *dataset) sampleTowns(region regionRecord, excludedPoints map[orb.Point]bool) []geodata.Town {
	centre, radiusM := region.Centre.toPoint(), region.RadiusKm*1000
	bound := geo.NewBoundAroundPoint(centre, radiusM)
	towns := filterTowns(func(town *geodata.Town) bool {
		return bound.Contains(town.Point) && geo.Distance(centre, town.Point) <= radiusM &&
			len(town.Name) <= maxTownNameLength && !excludedPoints[town.Point]
	})
	return sampleItems(d.random, towns, region.Count)
}
