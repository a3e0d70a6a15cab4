package osm

import (
	"bytes"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"golang.org/x/text/unicode/norm"
)

var (
	// overpassIDPattern matches "node/123", the form in which ids are stored.
	overpassIDPattern = regexp.MustCompile(`^(node|way|relation)/\d+$`)
	// osmiumIDPattern matches the ids of osmium export --add-unique-id=type_id.
	osmiumIDPattern = regexp.MustCompile(`^([nwra])(\d{1,18})$`)
	osmiumTypes     = map[string]string{"n": "node", "w": "way", "r": "relation"}
)

// Feature is one OpenStreetMap object.
type Feature struct {
	// ID has the form "way/123". It is empty if the file holds no OpenStreetMap ids.
	ID   string
	Tags Tags
	// Geometry is nil if the feature has none.
	Geometry orb.Geometry
}

type rawFeature struct {
	Type       string         `json:"type"`
	ID         any            `json:"id"`
	Geometry   *rawGeometry   `json:"geometry"`
	Properties map[string]any `json:"properties"`
}

// rawGeometry refuses a null coordinate, which encoding/json would leave at 0.
type rawGeometry struct {
	decoded geojson.Geometry
}

// UnmarshalJSON implements json.Unmarshaler.
func (g *rawGeometry) UnmarshalJSON(content []byte) error {
	if bytes.Contains(content, []byte("null")) {
		return errors.New("invalid geometry: it contains null")
	}
	if err := g.decoded.UnmarshalJSON(content); err != nil {
		return fmt.Errorf("invalid geometry: %w", err)
	}
	return nil
}

func newFeature(object rawFeature) Feature {
	tags := make(Tags, len(object.Properties))
	for key, value := range object.Properties {
		tags[key] = formatValue(value)
	}
	feature := Feature{Tags: tags, ID: parseID(formatValue(object.ID), tags["@id"], tags["@type"]+"/"+tags["@id"])}
	if object.Geometry != nil {
		feature.Geometry = object.Geometry.decoded.Geometry()
	}
	return feature
}

// formatValue restores the text of a tag that a GIS tool saved as a number or a boolean.
func formatValue(value any) string {
	switch value := value.(type) {
	case string:
		return norm.NFC.String(strings.TrimSpace(strings.ReplaceAll(value, "\x00", "")))
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	case bool:
		if value {
			return "yes"
		}
		return "no"
	default:
		return ""
	}
}

// parseID returns the first candidate that identifies an OpenStreetMap object. Other ids, such as
// row numbers, are ignored, because they would name a different object in the next export.
func parseID(candidates ...string) string {
	for _, candidate := range candidates {
		if overpassIDPattern.MatchString(candidate) {
			return candidate
		}
		if match := osmiumIDPattern.FindStringSubmatch(candidate); match != nil {
			return convertOsmiumID(match[1], match[2])
		}
	}
	return ""
}

func convertOsmiumID(prefix, digits string) string {
	if prefix != "a" {
		return osmiumTypes[prefix] + "/" + digits
	}
	// An area's id is twice its way's id, or twice its relation's id plus one.
	areaID, _ := strconv.ParseInt(digits, 10, 64) // osmiumIDPattern admits only values that fit.
	if areaID%2 == 0 {
		return fmt.Sprintf("way/%d", areaID/2)
	}
	return fmt.Sprintf("relation/%d", areaID/2)
}

// FindCenter returns a point's position, an open line's middle vertex, or else the centre of the
// geometry's bounds. It returns false if the feature has no coordinates.
func (f Feature) FindCenter() (orb.Point, bool) {
	if f.Geometry == nil || f.Geometry.Bound().IsEmpty() {
		return orb.Point{}, false
	}
	if line, isLine := f.Geometry.(orb.LineString); isLine && !orb.Ring(line).Closed() {
		return line[len(line)/2], true
	}
	return f.Geometry.Bound().Center(), true
}
