package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func listTargetTypes(server *apitest.Server) []string {
	var targetTypes []string
	require.NoError(server.T, server.DB.Model(&models.ModerationTarget{}).Pluck("target_type", &targetTypes).Error)
	return targetTypes
}

func findOnlyRow[Row any](server *apitest.Server) Row {
	var rows []Row
	require.NoError(server.T, server.DB.Find(&rows).Error)
	require.Len(server.T, rows, 1)
	return rows[0]
}

func TestDeletionEndsTheSession(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	member.DeleteAccount()

	member.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestDeletionClosesTheSockets(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	socket := member.OpenSocket()

	member.DeleteAccount()

	socket.RequireSessionEnded()
}

func TestOnlyApprovedEventsAndPlacesOutliveTheAccount(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	member.InsertContent("Approved")
	unapproved := member.InsertContent("Unapproved")
	server.UpdateRow("events", unapproved["event"], apitest.JSON{"status": "pending"})
	server.UpdateRow("places", unapproved["place"], apitest.JSON{"status": "rejected"})

	member.DeleteAccount()

	assert.ElementsMatch(t, []string{"event", "place"}, listTargetTypes(server))
}

func TestApprovedPlaceKeepsOnlyOtherMembersPhotos(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	otherKey := server.CreateModerator().CreatePhotoKey()
	photoKeys := "{" + member.CreatePhotoKey() + "," + otherKey + "}"
	server.UpdateRow("places", member.InsertContent("Lakeside")["place"], apitest.JSON{"photo_keys": photoKeys})

	member.DeleteAccount()

	expected := models.Photos{PhotoKeys: []string{otherKey}, CoverBlurhash: "blurhash-" + otherKey}
	assert.Equal(t, expected, findOnlyRow[models.Place](server).Photos)
}

func TestDeletionCorrectsTheCountsOnOtherMembersContent(t *testing.T) {
	server := apitest.StartServer(t)
	ids, member := server.CreateMember().InsertContent("Lakeside"), server.CreateMember()
	member.CreateAnswer(ids["post"], "Second answer")
	server.InsertRows(
		&models.Attendance{UserID: member.ID, EventID: ids["event"]},
		&models.Review{ID: models.NewID(), PlaceID: ids["place"], AuthorID: member.ID, Rating: 1, VisitMonth: "2024-06"},
	)

	member.DeleteAccount()

	assert.Equal(t, 1, findOnlyRow[models.BuildPost](server).AnswerCount)
	assert.Zero(t, findOnlyRow[models.Event](server).AttendeeCount)
	assert.Equal(t, new(4.0), findOnlyRow[models.Place](server).ToSummary().Rating)
}

func TestDeletionClearsTheMembersNameInTheModerationLog(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	server.CreateModerator().ApplyAction("suspend", "user", member.ID)

	member.DeleteAccount()

	assert.Empty(t, findOnlyRow[models.ModerationAction](server).Title)
}

func TestSuspensionAppliesToANewAccountWithTheSameAddress(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	server.SuspendMember(member, "Fake listings")

	for range 2 {
		member.DeleteAccount()
		member = server.SignInByMail(member.Email)
	}

	assert.Equal(t, api.UserStatusSuspended, member.GetAccount().Status)
	assert.Equal(t, new("Fake listings"), member.GetAccount().SuspensionReason)
}

func TestRevokedSuspensionDoesNotApplyToANewAccount(t *testing.T) {
	server := apitest.StartServer(t)
	first := server.CreateMember()
	server.SuspendMember(first, "Fake listings")
	first.DeleteAccount()
	second := server.SignInByMail(first.Email)

	server.CreateModerator().ApplyAction("unsuspend", "user", second.ID)
	second.DeleteAccount()

	assert.Equal(t, api.UserStatusActive, server.SignInByMail(first.Email).GetAccount().Status)
}
