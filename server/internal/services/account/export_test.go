package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func TestExportHoldsTheMembersRowsWithCamelCaseNames(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	ids := member.InsertContent("Lakeside")
	member.InsertConversation(server.CreateMember(), "Hello")
	server.InsertRows(&models.Favourite{UserID: member.ID, PlaceID: ids["place"]})

	export := apitest.DecodeBody[api.AccountExport](member.Get("/me/export"))

	for _, property := range []string{"builds", "answers", "events", "places", "reviews", "listings", "favourites", "photos", "messages"} {
		if assert.Len(t, export[property], 1, property) {
			assert.Contains(t, export[property].([]any)[0], "createdAt")
		}
	}
}

func TestExportNamesNeitherReportersNorModeratorsNorBlockers(t *testing.T) {
	server := apitest.StartServer(t)
	member, moderator := server.CreateMember(), server.CreateModerator()
	moderator.PostReport("user", member.ID).RequireStatus(http.StatusCreated)
	moderator.ApplyAction("suspend", "user", member.ID)
	moderator.BlockMember(member)

	export := string(member.Get("/me/export").Body)

	assert.Contains(t, export, apitest.ModerationReason)
	assert.NotContains(t, export, moderator.ID.String())
}
