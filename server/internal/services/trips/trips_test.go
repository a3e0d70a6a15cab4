package trips_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func newTripPath() string {
	return "/trips/" + uuid.NewString()
}

func newStops(count int) []api.Stop {
	return lo.Times(count, func(order int) api.Stop {
		return api.Stop{Order: order, Label: "Stop", Lat: 47 + float64(order%5), Lon: 5 + float64(order)/2, RefType: api.StopRefTypePin}
	})
}

func newTripInput(name string, version int) api.TripInput {
	return api.TripInput{Name: name, Stops: newStops(2), Version: version, MutationID: uuid.New()}
}

func saveTrip(client *apitest.Client, path string, input api.TripInput) api.Trip {
	return apitest.DecodeBody[api.Trip](client.Put(path, input))
}

func getTrip(client *apitest.Client, path string) api.Trip {
	return apitest.DecodeBody[api.Trip](client.Get(path))
}

// startWithTrip returns a member and the path of their trip "First", at version 1.
func startWithTrip(t *testing.T) (*apitest.Client, string) {
	owner, path := apitest.StartServer(t).CreateMember(), newTripPath()
	require.Equal(t, 1, saveTrip(owner, path, newTripInput("First", 0)).Version)
	return owner, path
}

func TestSaveReplacesTheTripAndIncrementsItsVersion(t *testing.T) {
	owner, path := startWithTrip(t)
	input := newTripInput("Second", 1)
	input.DistanceM, input.Geometry = new(8800.0), &api.Geometry{{5, 47}, {5.5, 48}}

	saved := saveTrip(owner, path, input)

	assert.Equal(t, 2, saved.Version)
	assert.Equal(t, input.Geometry, saved.Geometry)
	assert.Equal(t, saved, getTrip(owner, path))
}

func TestSaveWithoutARouteClearsTheStoredRoute(t *testing.T) {
	owner, path := startWithTrip(t)
	input := newTripInput("Routed", 1)
	input.DistanceM = new(8800.0)
	saveTrip(owner, path, input)

	saveTrip(owner, path, newTripInput("Edited", 2))

	assert.Nil(t, getTrip(owner, path).DistanceM)
}

func TestStopsAreReturnedByOrder(t *testing.T) {
	owner, path := startWithTrip(t)
	input := newTripInput("Reversed", 1)
	input.Stops[0], input.Stops[1] = input.Stops[1], input.Stops[0]

	assert.Equal(t, newStops(2), saveTrip(owner, path, input).Stops)
}

func TestStaleSaveIsAConflict(t *testing.T) {
	owner, path := startWithTrip(t)

	for _, version := range []int{0, 2} {
		owner.Put(path, newTripInput("Stale", version)).RequireProblem(api.ProblemCodeVersionConflict)
	}

	assert.Equal(t, "First", getTrip(owner, path).Name)
}

func TestOnlyOneOfConcurrentSavesSucceeds(t *testing.T) {
	owner, path := startWithTrip(t)

	statuses := parallel.Times(6, func(int) int { return owner.Put(path, newTripInput("Racing", 1)).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, lo.CountValues(statuses))
}

func TestReplayReturnsItsOwnVersionAndKeepsALaterSave(t *testing.T) {
	owner, path := startWithTrip(t)
	input := newTripInput("From the phone", 1)
	original := saveTrip(owner, path, input)
	later := saveTrip(owner, path, newTripInput("From the tablet", 2))

	replayed := saveTrip(owner, path, input)

	assert.Equal(t, original, replayed)
	assert.Equal(t, later, getTrip(owner, path))
}

func TestReplayDoesNotRestoreADeletedTrip(t *testing.T) {
	owner, path := startWithTrip(t)
	input := newTripInput("Second", 1)
	saveTrip(owner, path, input)
	owner.Delete(path + "?version=2").RequireStatus(http.StatusNoContent)

	saveTrip(owner, path, input)

	owner.Get(path).RequireProblem(api.ProblemCodeNotFound)
}

func TestEditRestoresADeletedTripAtAnUnusedVersion(t *testing.T) {
	owner, path := startWithTrip(t)
	saveTrip(owner, path, newTripInput("Second", 1))
	owner.Delete(path).RequireStatus(http.StatusNoContent)

	restored := saveTrip(owner, path, newTripInput("Edited offline", 1))

	assert.Equal(t, 3, restored.Version)
	assert.Equal(t, restored, getTrip(owner, path))
}

func TestStaleDeletionKeepsTheTrip(t *testing.T) {
	owner, path := startWithTrip(t)
	saveTrip(owner, path, newTripInput("Second", 1))

	owner.Delete(path + "?version=1").RequireProblem(api.ProblemCodeVersionConflict)

	assert.Equal(t, "Second", getTrip(owner, path).Name)
}

func TestTripIsPrivateToItsOwner(t *testing.T) {
	owner, path := startWithTrip(t)
	moderator := owner.Server.CreateModerator()

	moderator.Get(path).RequireProblem(api.ProblemCodeNotFound)
	moderator.Put(path, newTripInput("Taken", 1)).RequireProblem(api.ProblemCodeNotFound)
	moderator.Delete(path).RequireProblem(api.ProblemCodeNotFound)

	assert.Empty(t, apitest.DecodeBody[api.TripPage](moderator.Get("/trips")).Items)
	assert.Equal(t, "First", getTrip(owner, path).Name)
}

func TestSuspendedMemberCanSaveATrip(t *testing.T) {
	owner, path := startWithTrip(t)
	owner.Server.SuspendMember(owner, "Spam")

	owner.Put(path, newTripInput("Second", 1)).RequireStatus(http.StatusOK)
}

func TestSavesAreLimitedTo100InTenMinutes(t *testing.T) {
	server := apitest.StartServer(t)
	server.FreezeRedisClock()
	owner, path, input := server.CreateMember(), newTripPath(), newTripInput("Alps", 0)
	for range 100 {
		owner.Put(path, input).RequireStatus(http.StatusOK)
	}

	owner.Put(path, input).RequireProblem(api.ProblemCodeRateLimited)
}

func TestListOmitsRoutesOnRequest(t *testing.T) {
	owner, path := startWithTrip(t)
	input := newTripInput("Routed", 1)
	input.Geometry = &api.Geometry{{5, 47}, {5.5, 48}}
	expected := saveTrip(owner, path, input)

	assert.Equal(t, []api.Trip{expected}, apitest.DecodeBody[api.TripPage](owner.Get("/trips")).Items)
	expected.Geometry = nil
	assert.Equal(t, []api.Trip{expected}, apitest.DecodeBody[api.TripPage](owner.Get("/trips?includeRoute=false")).Items)
}

func TestSaveRefusesInvalidFields(t *testing.T) {
	owner, path := startWithTrip(t)

	for _, testCase := range []struct {
		name      string
		stopCount int
		field     string
		expected  api.FieldErrorCode
	}{
		{"Alps", 1, "stops", api.FieldErrorCodeTooFew},
		{"Alps", 26, "stops", api.FieldErrorCodeTooMany},
		{"   ", 2, "name", api.FieldErrorCodeRequired},
		{strings.Repeat("a", 61), 2, "name", api.FieldErrorCodeTooLong},
	} {
		input := newTripInput(testCase.name, 1)
		input.Stops = newStops(testCase.stopCount)
		owner.Put(path, input).RequireFieldError(testCase.field, testCase.expected)
	}
}
