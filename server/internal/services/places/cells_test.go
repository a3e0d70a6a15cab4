package places_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func listClusters(client *apitest.Client, bbox string) api.PlaceClusterList {
	return apitest.DecodeBody[api.PlaceClusterList](client.Get("/places/clusters?bbox=" + bbox))
}

func TestClustersCountByTypeAtTheCentroid(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(apitest.JSON{"type": "sleep", "lat": 41, "lon": -3})
	member.CreateApprovedPlace(apitest.JSON{"type": "park", "lat": 42, "lon": -0.1})
	member.CreateApprovedPlace(apitest.JSON{"type": "explore", "lat": 42, "lon": 0.1})

	assert.Equal(t, api.PlaceClusterList{CellSizeDeg: 4, Items: []api.PlaceCluster{
		{Lat: 41.5, Lon: -1.55, Park: 1, Sleep: 1},
		{Lat: 42, Lon: 0.1, Explore: 1},
	}}, listClusters(member, "-32,27,45,72"))
}

func TestClusterOfAPartlyVisibleCellIsComplete(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(nil)

	assert.Len(t, listClusters(member, "-8.8,37.2,-8.7,37.3").Items, 1)
}

func TestClustersFollowEveryChangeOfAPlace(t *testing.T) {
	server := apitest.StartServer(t)
	moderator := server.CreateModerator()
	moderator.SubmitPlace(nil)
	server.HideRow("places", moderator.CreateApprovedPlace(nil).ID)
	moderator.Delete(getPath(moderator.CreateApprovedPlace(nil)))
	moved := moderator.SaveReview(moderator.CreateApprovedPlace(nil).ID, nil)

	moderator.Patch(getPath(moved), apitest.JSON{"type": "park", "lat": 48, "lon": 8})

	assert.Equal(t, []api.PlaceCluster{{Lat: 48, Lon: 8, Park: 1}}, listClusters(moderator, "-180,-90,180,90").Items)
}

func TestCellsOfACountryHoldItsPublicPlaces(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(nil)
	member.CreateApprovedPlace(apitest.JSON{"type": "park"})
	member.CreateApprovedPlace(apitest.JSON{"lat": 48, "lon": 8})
	member.SubmitPlace(apitest.JSON{"lat": 39})

	cells := apitest.DecodeBody[api.PlaceCellList](member.Get("/places/cells?country=PT"))

	assert.Equal(t, []api.PlaceCell{{Column: -36, Row: 148, PlaceCount: 2}}, cells.Items)
}
