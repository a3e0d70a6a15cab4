package imports_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/services/imports"
)

func searchAddresses(server *apitest.Server, text string) []string {
	return lo.Map(server.Guest.SearchLocations(text, "kind=address"), func(location api.Location, _ int) string { return location.Label })
}

func TestLandmarkIsFoundByNameAndByHouseNumber(t *testing.T) {
	server := apitest.StartServer(t)

	importFeatures(server, imports.Addresses,
		newFeature("", apitest.JSON{"name": "Padaria Sol", "shop": "bakery", "addr:street": "Rua do Mar", "addr:housenumber": "7"}))

	assert.Equal(t, []string{"Padaria Sol"}, searchAddresses(server, "padaria"))
	assert.Equal(t, []string{"Rua do Mar 7"}, searchAddresses(server, "rua do mar 7, sagres"))
}

func TestFrenchHouseNumberPrecedesTheStreet(t *testing.T) {
	server := apitest.StartServer(t)
	house := newFeature("", apitest.JSON{"addr:street": "Rue Haute", "addr:housenumber": "7"})

	importFeatures(server, imports.Addresses, setGeometry(house, "Point", "[2.35,48.85]"))

	assert.Equal(t, []string{"7 Rue Haute"}, searchAddresses(server, "rue haute"))
}

func TestWaysOfAStreetBecomeOneAddressPerTown(t *testing.T) {
	server := apitest.StartServer(t)
	street := newFeature("", apitest.JSON{"name": "Rua do Mar", "highway": "residential"})

	importFeatures(server, imports.Addresses,
		setGeometry(street, "LineString", "[[-8.95,37.01],[-8.94,37.01]]"),
		setGeometry(street, "LineString", "[[-8.94,37.01],[-8.93,37.01]]"),
		setGeometry(street, "LineString", "[[-8.67,37.1],[-8.68,37.1]]"))

	assert.Len(t, searchAddresses(server, "rua do mar"), 2)
}
