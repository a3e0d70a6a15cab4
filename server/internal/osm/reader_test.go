package osm_test

import (
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/osm"
)

const pointFeature = `{"type":"Feature","id":"node/1","geometry":{"type":"Point","coordinates":[7,48]},"properties":{"name":"Süd"}}`

func readAllFeatures(document string) (features []osm.Feature, err error) {
	err = osm.ReadFeatures(strings.NewReader(document), func(feature osm.Feature) error {
		features = append(features, feature)
		return nil
	})
	return features, err
}

func readFeature(t *testing.T, members string) osm.Feature {
	t.Helper()
	features, err := readAllFeatures(`{"type":"Feature",` + members + `}`)
	require.NoError(t, err)
	return features[0]
}

func TestReadFeaturesAcceptsEachFileLayout(t *testing.T) {
	collection := `{"type":"FeatureCollection","features":[` + pointFeature + ",\r\n" + pointFeature + `]}`
	expected := osm.Feature{ID: "node/1", Tags: osm.Tags{"name": "Süd"}, Geometry: orb.Point{7, 48}}
	for name, document := range map[string]string{
		"collection":       collection,
		"byte order mark":  "\ufeff" + collection,
		"foreign members":  `{"features":[` + pointFeature + "," + pointFeature + `],"crs":{"features":1},"type":"FeatureCollection"}`,
		"one per line":     pointFeature + "\n" + pointFeature + "\n",
		"text sequence":    "\x1e" + pointFeature + "\n\x1e" + pointFeature + "\n",
		"decomposed text":  strings.ReplaceAll(collection, "ü", "u\u0308"),
		"with an altitude": strings.ReplaceAll(collection, "48]", "48,310]"),
	} {
		features, err := readAllFeatures(document)

		require.NoError(t, err, name)
		assert.Equal(t, []osm.Feature{expected, expected}, features, name)
	}
}

func TestReadFeaturesNamesThePositionOfAnError(t *testing.T) {
	start := "{\"features\":[\n" + pointFeature + ",\n"
	for name, document := range map[string]string{
		"syntax":            start + `{"type":"Feature",,}]}`,
		"truncated feature": start + pointFeature[:40],
		"truncated array":   start,
		"not a feature":     start + `{"type":"Point"}]}`,
		"geometry":          start + strings.Replace(pointFeature, "[7,48]", `"7,48"`, 1) + ",\n" + pointFeature + "]}",
		"null coordinate":   start + strings.Replace(pointFeature, "[7,", "[null,", 1) + "]}",
		"Latin-1":           start + strings.Replace(pointFeature, "ü", "\xfc", 1) + "]}",
	} {
		_, err := readAllFeatures(document)

		assert.ErrorContains(t, err, "feature 2, near line 3", name)
	}
}

func TestReadFeaturesRefusesOtherFormats(t *testing.T) {
	for _, document := range []string{"", "[]", `{"version":0.6,"elements":[]}`, `<?xml version="1.0"?><osm/>`} {
		_, err := readAllFeatures(document)

		assert.ErrorContains(t, err, "expected a GeoJSON", document)
	}
}

func TestFeatureIDIsTheSameForEachExporter(t *testing.T) {
	for members, expected := range map[string]string{
		`"id":"way/21"`:                         "way/21",
		`"id":"w21"`:                            "way/21",
		`"id":"a42"`:                            "way/21",
		`"id":"a43"`:                            "relation/21",
		`"id":7,"properties":{"@id":"way/21"}`:  "way/21",
		`"properties":{"@type":"way","@id":21}`: "way/21",
		`"id":7`:                                "",
	} {
		assert.Equal(t, expected, readFeature(t, members).ID, members)
	}
}

func TestTagsAreAlwaysText(t *testing.T) {
	feature := readFeature(t, `"properties":{"maxheight":2.1,"fee":false,"name":" A\u0000 ","note":null}`)

	assert.Equal(t, osm.Tags{"maxheight": "2.1", "fee": "no", "name": "A", "note": ""}, feature.Tags)
}

func TestFindCenter(t *testing.T) {
	const ring = `[[0,0],[4,0],[4,2],[0,2],[0,0]]`
	for geometry, expected := range map[string]orb.Point{
		`"Polygon","coordinates":[` + ring + `]`:         {2, 1},
		`"MultiPolygon","coordinates":[[` + ring + `]]`:  {2, 1},
		`"LineString","coordinates":` + ring:             {2, 1},
		`"LineString","coordinates":[[0,0],[4,0],[4,2]]`: {4, 0},
	} {
		center, _ := readFeature(t, `"geometry":{"type":`+geometry+`}`).FindCenter()

		assert.Equal(t, expected, center, geometry)
	}
}

func TestEmptyGeometryHasNoCenter(t *testing.T) {
	for _, geometry := range []string{
		`null`, `{"type":"LineString","coordinates":[]}`, `{"type":"Polygon","coordinates":[[]]}`,
		`{"type":"GeometryCollection","geometries":[]}`,
	} {
		_, hasCenter := readFeature(t, `"geometry":`+geometry).FindCenter()

		assert.False(t, hasCenter, geometry)
	}
}
