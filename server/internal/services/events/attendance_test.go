package events_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func attendEvent(client *apitest.Client, event api.Event, isListed bool) api.Event {
	return apitest.DecodeBody[api.Event](client.Put(getPath(event)+"/attendance", apitest.JSON{"isListed": isListed}))
}

func TestRepeatedAttendanceUpdatesOneRow(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	event := member.CreateApprovedEvent(nil)
	attendEvent(member, event, true)

	updated := attendEvent(member, event, false)

	assert.Equal(t, 1, updated.AttendeeCount)
	assert.Equal(t, &api.Attendance{IsListed: false}, updated.OwnAttendance)
}

func TestOnlyListedAttendeesAreNamed(t *testing.T) {
	server := apitest.StartServer(t)
	listed, unlisted := server.CreateMember(), server.CreateMember()
	event := listed.CreateApprovedEvent(nil)
	attendEvent(listed, event, true)
	attendEvent(unlisted, event, false)

	attendees := apitest.DecodeBody[api.UserSummaryPage](server.CreateMember().Get(getPath(event) + "/attendees"))

	require.Len(t, attendees.Items, 1)
	assert.Equal(t, listed.ID, attendees.Items[0].ID)
}

func TestGuestSeesTheCountWithoutNames(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	event := attendEvent(member, member.CreateApprovedEvent(nil), true)

	response := server.Guest.Get(getPath(event))

	assert.Equal(t, 1, apitest.DecodeBody[api.Event](response).AttendeeCount)
	assert.NotContains(t, string(response.Body), member.ID.String())
}

func TestDeletingAttendanceLowersTheCount(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	event := attendEvent(member, member.CreateApprovedEvent(nil), true)

	updated := apitest.DecodeBody[api.Event](member.Delete(getPath(event) + "/attendance"))

	assert.Zero(t, updated.AttendeeCount)
	assert.Nil(t, updated.OwnAttendance)
}
