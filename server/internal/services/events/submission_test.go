package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func getPath(event api.Event) string {
	return "/events/" + event.ID.String()
}

func TestCreateEventRefusesAnEndBeforeTheStart(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	response := member.Post("/events", apitest.NewEventInput(apitest.JSON{"endDate": "2090-04-30"}))

	response.RequireFieldError("endDate", api.FieldErrorCodeBeforeStart)
}

func TestCreateEventRefusesADateThatDoesNotExist(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	response := member.Post("/events", apitest.NewEventInput(apitest.JSON{"startDate": "2090-02-31"}))

	response.RequireFieldError("startDate", api.FieldErrorCodeInvalid)
}

func TestCreateEventNormalizesTheWebsite(t *testing.T) {
	event := apitest.StartServer(t).CreateMember().SubmitEvent(apitest.JSON{"url": "www.example.org"})

	assert.Equal(t, "https://www.example.org", *event.URL)
}

func TestDatesDoNotShiftWithTheDatabaseTimeZone(t *testing.T) {
	for _, zone := range []string{"Europe/Berlin", "Atlantic/Azores"} {
		t.Setenv("PGTZ", zone)

		event := apitest.StartServer(t).CreateMember().SubmitEvent(apitest.JSON{"startDate": "2027-05-01"})

		assert.Equal(t, "2027-05-01", event.StartDate.String(), zone)
	}
}

func TestUpdateEventValidatesAgainstStoredFields(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	response := member.Patch(getPath(member.SubmitEvent(nil)), apitest.JSON{"startDate": "2090-05-04"})

	response.RequireFieldError("endDate", api.FieldErrorCodeBeforeStart)
}

func TestUpdateEventClearsOnlyTheNullField(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	expected := member.SubmitEvent(apitest.JSON{"url": "example.org", "keywords": []string{"lake"}, "description": "Bring a chair."})
	expected.URL = nil

	response := member.Patch(getPath(expected), apitest.JSON{"url": nil})

	assert.Equal(t, expected, apitest.DecodeBody[api.Event](response))
}

func TestEditReturnsARejectedEventToReview(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	event := member.SubmitEvent(nil)
	server.UpdateRow("events", event.ID, apitest.JSON{"status": "rejected", "reject_reason": "No venue"})

	response := member.Patch(getPath(event), apitest.JSON{"venue": "Harbour"})

	assert.Equal(t, api.SubmissionStatusPending, apitest.DecodeBody[api.Event](response).Status)
}

func TestSubmitterWithdrawsAPendingEvent(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	member.Delete(getPath(member.SubmitEvent(nil))).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNames(member, ""))
}

func TestSubmitterCannotChangeAnApprovedEvent(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	path := getPath(member.CreateApprovedEvent(nil))

	member.Patch(path, apitest.JSON{"name": "Changed"}).RequireProblem(api.ProblemCodeForbidden)
	member.Delete(path).RequireProblem(api.ProblemCodeForbidden)
}

func TestModeratorsCorrectionStaysPublic(t *testing.T) {
	server := apitest.StartServer(t)
	event := server.CreateMember().CreateApprovedEvent(nil)

	server.CreateModerator().Patch(getPath(event), apitest.JSON{"name": "Corrected"})

	assert.Equal(t, []string{"Corrected"}, listNames(server.Guest, ""))
}
