package geodata

import (
	_ "embed"
	"errors"
	"fmt"
	"math"
	"sort"
	"strconv"
	"strings"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// maxTownDistanceM reaches a town from anywhere in Lapland or Iceland's highlands.
const maxTownDistanceM = 150_000

//go:embed assets/towns.tsv.gz
var townsAsset []byte

// Town is a GeoNames settlement.
type Town struct {
	Name string
	// Region is the first-level administrative division; it is empty if unknown.
	Region string
	// Country is an ISO 3166-1 alpha-2 code.
	Country    string
	Point      orb.Point
	Population int
	// alternateNames is tab-separated, which saves a string header per name.
	alternateNames string
}

// ListNames returns the town's own name, followed by its names in other languages.
func (town *Town) ListNames() []string {
	if town.alternateNames == "" {
		return []string{town.Name}
	}
	return strings.Split(town.Name+"\t"+town.alternateNames, "\t")
}

// getAlternateName avoids the allocations of ListNames, because a short query matches thousands of names.
func (town *Town) getAlternateName(index int) string {
	name, remainingNames := "", town.alternateNames
	for range index + 1 {
		name, remainingNames, _ = strings.Cut(remainingNames, "\t")
	}
	return name
}

// LoadTowns returns every town, ordered by latitude. The caller must not modify the result.
func LoadTowns() []Town {
	return loadTowns()
}

var loadTowns = sync.OnceValue(func() []Town {
	lines := strings.Split(string(mustDecompress(townsAsset)), "\n")
	towns := make([]Town, len(lines))
	for index, line := range lines {
		towns[index] = mustParseTown(line)
	}
	return towns
})

func mustParseTown(line string) Town {
	fields := strings.SplitN(line, "\t", 7)
	lat, latErr := strconv.ParseFloat(fields[3], 64)
	lon, lonErr := strconv.ParseFloat(fields[4], 64)
	population, populationErr := strconv.Atoi(fields[5])
	if err := errors.Join(latErr, lonErr, populationErr); err != nil {
		panic(fmt.Errorf("parse embedded town %q: %w", line, err))
	}
	town := Town{Name: fields[0], Region: fields[1], Country: fields[2], Point: orb.Point{lon, lat}, Population: population}
	if len(fields) > 6 {
		town.alternateNames = fields[6]
	}
	return town
}

// FindNearestTown returns the town closest to point, or false if none is within 150 km.
func FindNearestTown(point orb.Point) (Town, bool) {
	towns := LoadTowns()
	project := newLocalProjection(point)
	nearestIndex, nearestDistanceM := -1, float64(maxTownDistanceM)

	// Scans away from point's latitude until that difference alone exceeds the best distance.
	scanTowns := func(startIndex, step int) {
		for index := startIndex; index >= 0 && index < len(towns); index += step {
			offset := project(towns[index].Point)
			if math.Abs(offset.Y()) > nearestDistanceM {
				return
			}
			if distanceM := planar.Distance(offset, orb.Point{}); distanceM < nearestDistanceM {
				nearestIndex, nearestDistanceM = index, distanceM
			}
		}
	}
	northIndex := sort.Search(len(towns), func(index int) bool { return towns[index].Point.Lat() >= point.Lat() })
	scanTowns(northIndex, 1)
	scanTowns(northIndex-1, -1)

	if nearestIndex < 0 {
		return Town{}, false
	}
	return towns[nearestIndex], true
}
