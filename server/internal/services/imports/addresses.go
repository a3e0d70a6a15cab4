package imports

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"

	"vanfolk/server/internal/osm"
)

var (
	landmarkKeys = []string{"tourism", "amenity", "shop", "leisure", "historic", "natural", "place", "mountain_pass", "aeroway"}
	// numberFirstCountries write the house number before the street.
	numberFirstCountries = []string{"FR", "GB", "GG", "GI", "IE", "IM", "JE", "LU", "MC", "MT"}
)

// Addresses imports streets, house numbers and named landmarks for geocoding.
var Addresses = Dataset{
	table:          "addresses",
	valueColumns:   []string{"name", "town", "country", "lat", "lon"},
	convertFeature: convertAddress,
}

// convertAddress returns two rows for a landmark that also has a house number.
func convertAddress(feature osm.Feature) ([][]any, SkipReason) {
	tags := feature.Tags
	name, street, houseNumber := tags["name"], tags.GetFirst("addr:street", "addr:place"), tags["addr:housenumber"]
	_, isPoint := feature.Geometry.(orb.Point)
	isStreet := name != "" && tags["highway"] != "" && !isPoint
	isLandmark := name != "" && tags.GetFirst(landmarkKeys...) != ""
	isHouse := street != "" && houseNumber != ""
	if !isStreet && !isLandmark && !isHouse {
		return nil, SkipReasonUnsupportedTags
	}
	site, skipReason := locateFeature(feature)
	if skipReason != "" {
		return nil, skipReason
	}

	var rows [][]any
	addRow := func(label string, keyPoint orb.Point) {
		label = truncateText(label, maxNameLength)
		town := cmp.Or(tags["addr:city"], site.town.Name)
		rows = append(rows, []any{buildPositionKey(label, keyPoint), label, town, site.country, site.point.Lat(), site.point.Lon()})
	}
	if isStreet {
		// A street is mapped as many ways. Keying it by its town keeps one of them.
		addRow(name, site.town.Point)
	} else if isLandmark {
		addRow(name, site.point)
	}
	if isHouse {
		addRow(formatStreetAddress(street, houseNumber, site.country), site.point)
	}
	return rows, ""
}

func formatStreetAddress(street, houseNumber, country string) string {
	if slices.Contains(numberFirstCountries, country) {
		return houseNumber + " " + street
	}
	return street + " " + houseNumber
}
