package trips_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/app"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/routing/routingtest"
)

var (
	munich   = api.Position{Lat: 48.137, Lon: 11.575}
	salzburg = api.Position{Lat: 47.8, Lon: 13.045}
	vienna   = api.Position{Lat: 48.208, Lon: 16.373}
)

func startServerWithValhalla(t *testing.T, valhallaURL string) *apitest.Server {
	return apitest.StartServer(t, func(options *app.Options) { options.Config.ValhallaURL = valhallaURL })
}

func createDriver(server *apitest.Server, dimensions api.VehicleDimensions) *apitest.Client {
	return server.CreateMember(func(user *models.User) { user.VehicleDimensions = dimensions })
}

func requestRoute(client *apitest.Client, stops ...api.Position) *apitest.Response {
	return client.Post("/route", api.RouteRequest{Stops: stops})
}

func TestRouteWithoutValhallaIsAnEstimate(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	route := apitest.DecodeBody[api.Route](requestRoute(member, munich, salzburg, vienna))

	assert.True(t, route.IsEstimate)
}

func TestRouteDistanceIsTheSumOfItsLegs(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	route := apitest.DecodeBody[api.Route](requestRoute(member, munich, salzburg, vienna))

	require.Len(t, route.Legs, 2)
	assert.InDelta(t, route.Legs[0].DistanceM+route.Legs[1].DistanceM, route.DistanceM, 0)
}

func TestRouteLegsEndAtTheStops(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	route := apitest.DecodeBody[api.Route](requestRoute(member, munich, salzburg, vienna))

	require.Len(t, route.Legs, 2)
	assert.Equal(t, []float64{salzburg.Lon, salzburg.Lat}, route.Geometry[route.Legs[0].EndIndex])
	assert.Equal(t, len(route.Geometry)-1, route.Legs[1].EndIndex)
}

func TestRouteUsesTheMembersVehicleDimensions(t *testing.T) {
	valhalla := routingtest.NewStubValhalla(t, routingtest.RespondWith(0))
	dimensions := api.VehicleDimensions{HeightM: new(2.85), WidthM: new(2.1), LengthM: new(6.4), WeightT: new(3.5)}
	driver := createDriver(startServerWithValhalla(t, valhalla.URL), dimensions)

	route := apitest.DecodeBody[api.Route](requestRoute(driver, munich, salzburg))

	assert.False(t, route.IsEstimate)
	expected := map[string]float64{"height": 2.85, "width": 2.1, "length": 6.4, "weight": 3.5}
	assert.Equal(t, expected, valhalla.Requests()[0].CostingOptions["auto"])
}

func TestRouteReportsThatNoPathAdmitsTheVehicle(t *testing.T) {
	valhalla := routingtest.NewStubValhalla(t, routingtest.RespondWith(442))
	driver := createDriver(startServerWithValhalla(t, valhalla.URL), api.VehicleDimensions{WeightT: new(3.5)})

	requestRoute(driver, munich, salzburg).RequireProblem(api.ProblemCodeNoRouteForVehicle)
}

func TestRouteIsUnavailableWhileValhallaIsUnreachable(t *testing.T) {
	valhalla := routingtest.NewStubValhalla(t, routingtest.RespondWith(0))
	member := startServerWithValhalla(t, valhalla.URL).CreateMember()
	valhalla.Close()

	requestRoute(member, munich, salzburg).RequireProblem(api.ProblemCodeRouteUnavailable)
}

func TestRouteRequestsAreLimitedTo60AMinute(t *testing.T) {
	server := apitest.StartServer(t)
	server.FreezeRedisClock()
	member := server.CreateMember()
	for range 60 {
		requestRoute(member, munich, munich).RequireStatus(http.StatusOK)
	}

	requestRoute(member, munich, munich).RequireProblem(api.ProblemCodeRateLimited)
}

func TestLargestTripWithItsRouteIsUnder50KB(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	input := newTripInput(strings.Repeat("🚐", 60), 0)
	input.Stops = newStops(25)
	for index := range input.Stops {
		input.Stops[index].Label = strings.Repeat("🚐", 100)
	}
	positions := lo.Map(input.Stops, func(stop api.Stop, _ int) api.Position { return api.Position{Lat: stop.Lat, Lon: stop.Lon} })
	route := apitest.DecodeBody[api.Route](requestRoute(member, positions...))
	input.Geometry, input.Legs = &route.Geometry, &route.Legs

	response := member.Put(newTripPath(), input).RequireStatus(http.StatusOK)

	assert.Less(t, len(response.Body), 50_000)
}
