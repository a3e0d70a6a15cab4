package imports

import (
	"regexp"
	"slices"
	"strings"

	"vanfolk/server/api"
	"vanfolk/server/internal/osm"
	"vanfolk/server/internal/validation"
)

var (
	// pricePattern matches an amount that a mapper put in the fee tag, such as "12" or "150 SEK".
	pricePattern      = regexp.MustCompile(`^[€£]? ?\d+([.,]\d+)? ?($|[€£\pL])`)
	zeroAmountPattern = regexp.MustCompile(`^[^1-9]*0[^1-9]*$`)
	// availablePattern matches the values of a facility's tag that mean it can be used.
	availablePattern = regexp.MustCompile(`(?i)^(yes|customers|public|designated|limited|seasonal|fee|hot|cold|outdoor|cee|schuko|leashed|unleashed)`)
)

// amenityKeys lists the tags of each amenity. As the value of the amenity tag, a key marks a
// place that is itself that facility.
var amenityKeys = []struct {
	amenity api.Amenity
	keys    []string
}{
	{api.AmenityWater, []string{"water_point", "drinking_water"}},
	{api.AmenityDumpStation, []string{"sanitary_dump_station"}},
	{api.AmenityElectricity, []string{"power_supply"}},
	{api.AmenityToilets, []string{"toilets"}},
	{api.AmenityShower, []string{"shower"}},
	{api.AmenityDogs, []string{"dog"}},
}

func classifyPlace(tags osm.Tags) (api.PlaceType, SkipReason) {
	var placeType api.PlaceType
	switch {
	case tags.HasValue("tourism", "caravan_site", "camp_site"):
		placeType = api.PlaceTypeSleep
	case tags.HasValue("amenity", "parking", "sanitary_dump_station", "water_point"), tags.HasValue("highway", "rest_area", "services"):
		placeType = api.PlaceTypePark
	case tags.HasValue("tourism", "viewpoint", "attraction", "picnic_site"):
		placeType = api.PlaceTypeExplore
	default:
		return "", SkipReasonUnsupportedTags
	}
	switch {
	case tags.HasValue("motorhome", "yes", "designated") && !tags.HasValue("access", "private"):
		return placeType, ""
	case tags.HasValue("access", "private", "no"):
		return "", SkipReasonPrivate
	case isClosedToVans(tags):
		return "", SkipReasonNoVans
	default:
		return placeType, ""
	}
}

func isClosedToVans(tags osm.Tags) bool {
	isTentSite := tags.HasValue("tourism", "camp_site") && (tags.HasValue("caravans", "no") || tags.HasValue("backcountry", "yes"))
	return isTentSite || tags.HasValue("motorhome", "no") || tags.HasValue("parking", "underground", "multi-storey", "rooftop")
}

func parseAmenities(tags osm.Tags) []string {
	amenities := []string{}
	isAvailable := func(key string) bool { return availablePattern.MatchString(tags[key]) || tags.HasValue("amenity", key) }
	for _, entry := range amenityKeys {
		if slices.ContainsFunc(entry.keys, isAvailable) {
			amenities = append(amenities, string(entry.amenity))
		}
	}
	if tags.HasValue("internet_access", "wlan", "wifi", "yes") {
		amenities = append(amenities, string(api.AmenityWifi))
	}
	return amenities
}

func parsePrice(tags osm.Tags) string {
	if tags["charge"] == "" && pricePattern.MatchString(tags["fee"]) {
		return tags["fee"]
	}
	return tags["charge"]
}

func parseIsFree(tags osm.Tags) *bool {
	if tags.HasValue("fee", "yes", "no") {
		return new(!tags.HasValue("fee", "yes"))
	}
	if price := parsePrice(tags); strings.ContainsAny(price, "0123456789") {
		return new(zeroAmountPattern.MatchString(price))
	}
	return nil
}

// parseLimit returns nil for a value that is absent, unreadable or implausible.
func parseLimit(value string, parse func(string) (float64, bool), minimum, maximum float64) *float64 {
	if limit, isValid := parse(value); isValid && limit >= minimum && limit <= maximum {
		return &limit
	}
	return nil
}

func parseMaxStayHours(tags osm.Tags) *int {
	if hours := parseLimit(tags["maxstay"], osm.ParseHours, 1, 365*24); hours != nil {
		return new(int(*hours))
	}
	return nil
}

func parseIsOvernightAllowed(tags osm.Tags, placeType api.PlaceType) *bool {
	value := tags.GetFirst("motorhome:overnight", "overnight")
	if value == "yes" || value == "no" || placeType == api.PlaceTypeSleep {
		return new(value != "no")
	}
	return nil
}

func parseWebsite(tags osm.Tags) *string {
	firstAddress, _, _ := strings.Cut(tags.GetFirst("website", "contact:website", "url"), ";")
	website, err := validation.NormalizeWebsite(&firstAddress)
	if err != nil {
		return nil
	}
	return website
}
