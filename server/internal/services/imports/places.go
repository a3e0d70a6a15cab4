package imports

import (
	"cmp"

	"github.com/samber/lo"

	"vanfolk/server/internal/osm"
)

// The limits of PlaceInput in the contract, so that a moderator can save an imported place.
const (
	maxNameLength        = 100
	maxDescriptionLength = 5000
)

// Places imports sites as approved places. It updates the places of an earlier import in place,
// and preserves their status, favourites and reviews.
var Places = Dataset{
	table: "places",
	valueColumns: []string{
		"name", "type", "lat", "lon", "country", "town", "description", "amenities", "is_free", "price_text",
		"max_height_m", "max_width_m", "max_length_m", "max_weight_t", "max_stay_hours", "is_overnight_allowed", "url",
	},
	initialValues:    map[string]string{"id": "gen_random_uuid()", "status": "'approved'", "created_at": "now()"},
	protectedKeysSQL: "SELECT import_key FROM places WHERE edited_at IS NOT NULL UNION SELECT import_key FROM deleted_place_imports",
	convertFeature:   convertPlace,
}

func convertPlace(feature osm.Feature) ([][]any, SkipReason) {
	tags := feature.Tags
	placeType, skipReason := classifyPlace(tags)
	if skipReason != "" {
		return nil, skipReason
	}
	site, skipReason := locateFeature(feature)
	if skipReason != "" {
		return nil, skipReason
	}
	return [][]any{{
		cmp.Or(feature.ID, buildPositionKey(string(placeType), site.point)),
		truncateText(cmp.Or(tags["name"], site.town.Name), maxNameLength),
		string(placeType),
		site.point.Lat(),
		site.point.Lon(),
		site.country,
		site.town.Name,
		truncateText(tags["description"], maxDescriptionLength),
		parseAmenities(tags),
		parseIsFree(tags),
		lo.EmptyableToPtr(truncateText(parsePrice(tags), maxNameLength)),
		parseLimit(tags.GetFirst("maxheight", "maxheight:physical"), osm.ParseMeters, 1, 10),
		parseLimit(tags["maxwidth"], osm.ParseMeters, 1, 10),
		parseLimit(tags["maxlength"], osm.ParseMeters, 2, 50),
		parseLimit(tags["maxweight"], osm.ParseTonnes, 0.5, 100),
		parseMaxStayHours(tags),
		parseIsOvernightAllowed(tags, placeType),
		parseWebsite(tags),
	}}, ""
}

func truncateText(text string, maxLength int) string {
	return string(lo.Slice([]rune(text), 0, maxLength))
}
