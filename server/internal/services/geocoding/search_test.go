package geocoding_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func searchLabels(client *apitest.Client, text string, parameters ...string) []string {
	return lo.Map(client.SearchLocations(text, parameters...), func(location api.Location, _ int) string { return location.Label })
}

func findBestLocation(client *apitest.Client, text string, parameters ...string) api.Location {
	return lo.FirstOrEmpty(client.SearchLocations(text, parameters...))
}

func createAddress(server *apitest.Server, name string, lat, lon float64) {
	row := apitest.JSON{"import_key": uuid.NewString(), "name": name, "town": "", "country": "DE", "lat": lat, "lon": lon}
	require.NoError(server.T, server.DB.Table("addresses").Create(row).Error)
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	server := apitest.StartServer(t)
	createAddress(server, "Lange Straße", 48, 8)

	for text, expected := range map[string]string{"lodz": "Łódź", "tromso": "Tromsø", "DUSSELDORF": "Düsseldorf", "lange strasse": "Lange Straße"} {
		assert.Equal(t, expected, findBestLocation(server.Guest, text).Label)
	}
}

func TestSearchMatchesWildcardsAsText(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	names := []string{"Qx 100% quiet", "Qx_a", "Qx'a", `Qx\a`}
	for _, name := range append([]string{"Qx 1000 quiet", "Qxza"}, names...) {
		member.CreateApprovedPlace(apitest.JSON{"name": name})
	}

	for _, name := range names {
		assert.Equal(t, []string{name}, searchLabels(member, name))
	}
}

func TestSearchWithoutAWordFindsNothing(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(nil)

	for _, text := range []string{"%", "_", "'", `\`, ", ,", "🚐", "c"} {
		assert.Empty(t, searchLabels(member, text), text)
	}
}

func TestSearchPrefersResultsNearTheBiasPosition(t *testing.T) {
	guest := apitest.StartServer(t).Guest

	assert.Equal(t, new("NO"), findBestLocation(guest, "bergen").Country)
	assert.Equal(t, new("NL"), findBestLocation(guest, "bergen", "lat=52.6", "lon=4.7").Country)
}

func TestSearchFiltersByKind(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(apitest.JSON{"name": "Sagres fort"})

	assert.Equal(t, []string{"Sagres"}, searchLabels(member, "sagres", "kind=town"))
	assert.Equal(t, []string{"Sagres fort"}, searchLabels(member, "sagres", "kind=place"))
}

func TestSearchFiltersByCountry(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(apitest.JSON{"name": "Sagres fort"})

	assert.Empty(t, searchLabels(member, "sagres", "country=IS"))
}

func TestTownPrecedesThePlacesNamedAfterIt(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(apitest.JSON{"name": "Sagres"})

	assert.Equal(t, api.LocationKindTown, findBestLocation(member, "sagres").Kind)
}

func TestSearchFindsOnlyPublicPlaces(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	approved := member.CreateApprovedPlace(nil)
	member.SubmitPlace(nil)
	server.HideRow("places", member.CreateApprovedPlace(nil).ID)

	assert.Equal(t, []api.Location{{
		Kind: api.LocationKindPlace, RefID: &approved.ID, Label: approved.Name,
		Area: new("Sagres"), Country: new("PT"), Lat: approved.Lat, Lon: approved.Lon,
	}}, member.SearchLocations("clifftop"))
}

func TestSearchFindsOnlyApprovedEventsThatHaveNotEnded(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	member.CreateApprovedEvent(apitest.JSON{"name": "Vanfest upcoming"})
	member.SubmitEvent(apitest.JSON{"name": "Vanfest pending"})
	past := member.CreateApprovedEvent(apitest.JSON{"name": "Vanfest past"})
	server.UpdateRow("events", past.ID, apitest.JSON{"start_date": "2020-05-01", "end_date": "2020-05-02"})

	assert.Equal(t, []string{"Vanfest upcoming"}, searchLabels(server.Guest, "vanfest"))
}

func TestSearchAcceptsCommonAddressFormats(t *testing.T) {
	server := apitest.StartServer(t)
	createAddress(server, "Leopoldstraße 52", 48.14, 11.58)
	createAddress(server, "Leopoldstraße 5", 48.15, 11.58)
	createAddress(server, "Leopoldstraße 5", 47.26, 11.39)

	for _, text := range []string{
		"Leopoldstraße 5, 80802 München, Deutschland", "leopoldstr. 5 munich", "5 Leopoldstrasse, Munich", "Leopoldstraße, 5, München",
	} {
		assert.InDelta(t, 48.15, findBestLocation(server.Guest, text).Lat, 0, text)
	}
}

func TestSearchFallsBackToALikelyTown(t *testing.T) {
	guest := apitest.StartServer(t).Guest

	for text, expected := range map[string]string{"amstredam": "Amsterdam", "Sagres, Portugal": "Sagres", "5 rue de Paris, Lille": "Lille"} {
		assert.Equal(t, expected, findBestLocation(guest, text).Label, text)
	}
}

func TestSearchAcceptsPastedCoordinates(t *testing.T) {
	locations := apitest.StartServer(t).Guest.SearchLocations("37,0077, -8,9449")

	assert.Equal(t, []api.Location{{
		Kind: api.LocationKindCoordinates, Label: "37.00770, -8.94490", Area: new("Sagres"), Country: new("PT"), Lat: 37.0077, Lon: -8.9449,
	}}, locations)
}

func TestSearchAcceptsAnyBiasPosition(t *testing.T) {
	guest := apitest.StartServer(t).Guest

	for _, position := range []string{"lat=90&lon=0", "lat=0&lon=180", "lat=-90&lon=-180"} {
		assert.Equal(t, "Sagres", findBestLocation(guest, "sagres", position).Label, position)
	}
}
