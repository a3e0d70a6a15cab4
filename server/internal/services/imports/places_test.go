package imports_test

import (
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/services/imports"
)

func TestUnnamedSiteIsNamedAfterItsTown(t *testing.T) {
	server := apitest.StartServer(t)

	importFeatures(server, imports.Places, newSite("node/1", nil))

	place := listPlaces(server.Guest)[0]
	assert.Equal(t, api.Place{
		ID: place.ID, Name: "Sagres", Town: "Sagres", Country: "PT", Lat: 37.01, Lon: -8.95,
		Type: api.PlaceTypeSleep, Status: api.SubmissionStatusApproved, Source: api.PlaceSourceOsm, IsOvernightAllowed: new(true),
		Amenities: []api.Amenity{}, PhotoKeys: []string{}, LatestReviews: []api.Review{},
	}, place)
}

func TestSiteMappedAsAPolygonIsPlacedAtItsCenter(t *testing.T) {
	server := apitest.StartServer(t)

	importFeatures(server, imports.Places,
		setGeometry(newSite("way/1", nil), "Polygon", "[[[-8.9,37.1],[-8.8,37.1],[-8.8,37.2],[-8.9,37.2],[-8.9,37.1]]]"))

	place := listPlaces(server.Guest)[0]
	assert.Equal(t, []float64{37.15, -8.85}, []float64{place.Lat, place.Lon})
}

func TestTagsBecomeProperties(t *testing.T) {
	testCases := []struct {
		key, value, property string
		expected             any
	}{
		{"maxheight", "2.1", "maxHeightM", 2.1},
		{"maxheight", "2,1", "maxHeightM", 2.1},
		{"maxheight", "2.1 m", "maxHeightM", 2.1},
		{"maxheight", `6'7"`, "maxHeightM", 2.01},
		{"maxheight", "210 cm", "maxHeightM", 2.1},
		{"maxheight", "default", "maxHeightM", nil},
		{"maxheight", "210", "maxHeightM", nil},
		{"maxwidth", "2.3", "maxWidthM", 2.3},
		{"maxlength", "8 metres", "maxLengthM", 8.0},
		{"maxweight", "3500 kg", "maxWeightT", 3.5},
		{"maxstay", "48 hours", "maxStayHours", 48.0},
		{"maxstay", "3 nights", "maxStayHours", 72.0},
		{"maxstay", "48", "maxStayHours", nil},
		{"fee", "", "isFree", nil},
		{"fee", "no", "isFree", true},
		{"fee", "Yes", "isFree", false},
		{"fee", "Mar-Oct", "isFree", nil},
		{"fee", "150 SEK", "isFree", false},
		{"fee", "150 SEK", "priceText", "150 SEK"},
		{"charge", "0.00 EUR", "isFree", true},
		{"charge", "10 EUR/night", "isFree", false},
		{"power_supply", "cee_17_blue", "amenities", []any{"electricity"}},
		{"sanitary_dump_station", "customers", "amenities", []any{"dump_station"}},
		{"internet_access", "wired;wlan", "amenities", []any{"wifi"}},
		{"amenity", "water_point", "amenities", []any{"water"}},
		{"toilets", "no", "amenities", []any{}},
		{"motorhome:overnight", "no", "isOvernightAllowed", false},
		{"tourism", "viewpoint", "type", "explore"},
		{"website", "www.example.org", "url", "https://www.example.org"},
		{"website", "javascript:alert(1)", "url", nil},
		{"name", strings.Repeat("é", 101), "name", strings.Repeat("é", 100)},
	}
	server := apitest.StartServer(t)
	var features []apitest.JSON
	for index, testCase := range testCases {
		tags := apitest.JSON{"description": fmt.Sprint(index), testCase.key: testCase.value}
		features = append(features, newSite(fmt.Sprint("node/", index), tags))
	}

	importFeatures(server, imports.Places, features...)

	places := apitest.DecodeBody[map[string][]apitest.JSON](server.Guest.Get("/places/details?bbox=-9,37,-8,38"))["items"]
	require.Len(t, places, len(testCases))
	placesByIndex := lo.KeyBy(places, func(place apitest.JSON) any { return place["description"] })
	for index, testCase := range testCases {
		assert.Equal(t, testCase.expected, placesByIndex[fmt.Sprint(index)][testCase.property], "%s=%s", testCase.key, testCase.value)
	}
}

func TestSummaryCountsSkippedFeaturesByReason(t *testing.T) {
	summary := importFeatures(apitest.StartServer(t), imports.Places,
		newSite("w1", nil),
		newSite("a2", nil),
		newSite("node/2", apitest.JSON{"access": "private", "motorhome": "yes"}),
		newFeature("node/3", apitest.JSON{"amenity": "parking", "parking": "underground"}),
		newFeature("node/4", apitest.JSON{"amenity": "bench"}),
		setGeometry(newSite("node/5", nil), "Point", "[-74,40.7]"),
		setGeometry(newSite("way/6", nil), "Polygon", "[]"),
	)

	assert.Equal(t, imports.Summary{FeatureCount: 7, CreatedCount: 1, SkippedCounts: map[imports.SkipReason]int{
		imports.SkipReasonDuplicate: 1, imports.SkipReasonPrivate: 1, imports.SkipReasonNoVans: 1,
		imports.SkipReasonUnsupportedTags: 1, imports.SkipReasonOutsideCoverage: 1, imports.SkipReasonNoGeometry: 1,
	}}, summary)
}

func TestRepeatedImportOfAFileWithoutIDsChangesNothing(t *testing.T) {
	server := apitest.StartServer(t)
	importFeatures(server, imports.Places, newSite("", nil))

	summary := importFeatures(server, imports.Places, newSite("", nil))

	assert.Equal(t, 1, summary.UnchangedCount)
	assert.Len(t, listPlaces(server.Guest), 1)
}

func TestRepeatedImportUpdatesInPlace(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	importFeatures(server, imports.Places, newSite("node/1", nil))
	expected := member.SaveReview(listPlaces(member)[0].ID, nil)
	member.Put("/favourites/"+expected.ID.String(), nil)
	expected.Name = "Renamed"

	summary := importFeatures(server, imports.Places, newSite("n1", apitest.JSON{"name": "Renamed"}))

	assert.Equal(t, 1, summary.UpdatedCount)
	assert.Equal(t, []api.Place{expected}, apitest.DecodeBody[api.PlacePage](member.Get("/favourites")).Items)
}

func TestRepeatedImportKeepsModeratorsDecisions(t *testing.T) {
	server := apitest.StartServer(t)
	moderator := server.CreateModerator()
	sites := []apitest.JSON{newSite("node/1", nil), newSite("node/2", nil), newSite("node/3", nil)}
	importFeatures(server, imports.Places, sites...)
	places := listPlaces(moderator)
	edited := apitest.DecodeBody[api.Place](moderator.Patch("/places/"+places[0].ID.String(), apitest.JSON{"name": "Corrected"}))
	moderator.Delete("/places/" + places[1].ID.String())
	server.HideRow("places", places[2].ID)

	summary := importFeatures(server, imports.Places, sites...)

	assert.Equal(t, 2, summary.SkippedCounts[imports.SkipReasonModerated])
	assert.Equal(t, []api.Place{edited}, listPlaces(server.Guest))
}

func TestMalformedFileChangesNothing(t *testing.T) {
	server := apitest.StartServer(t)
	// The error comes after the first batch has been sent to the database.
	sites := lo.Times(5001, func(index int) apitest.JSON { return newSite(fmt.Sprint("node/", index), nil) })
	document := encodeCollection(append(sites, setGeometry(newSite("", nil), "Point", `"north"`))...)

	_, err := imports.Places.Import(t.Context(), server.DB, bytes.NewReader(document))

	require.ErrorContains(t, err, "feature 5002")
	assert.Empty(t, listPlaces(server.Guest))
}
