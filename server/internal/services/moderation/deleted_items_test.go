package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func (f fixture) deleteItem(targetType api.TargetType) {
	paths := map[api.TargetType]string{
		"post":    "/builds/" + f.ids["post"].String(),
		"answer":  "/answers/" + f.ids["answer"].String(),
		"review":  "/places/" + f.ids["place"].String() + "/review",
		"listing": "/listings/" + f.ids["listing"].String(),
	}
	require.Less(f.T, f.owner.Delete(paths[targetType]).Status, http.StatusMultipleChoices)
}

func (f fixture) getOnlyReportedItem() api.ModerationItem {
	items := f.moderator.GetModerationQueue("reports").Items
	require.Len(f.T, items, 1)
	return items[0]
}

func (f fixture) listStoredReports() (reports []models.Report) {
	require.NoError(f.T, f.DB.Find(&reports).Error)
	return reports
}

func TestOpenReportOnADeletedItemMovesToItsAuthorWithACopy(t *testing.T) {
	f := startFixture(t)

	for index, targetType := range []api.TargetType{"answer", "review", "post", "listing"} {
		f.addReports(targetType, 1)

		f.deleteItem(targetType)

		item := f.getOnlyReportedItem()
		assert.Equal(t, f.owner.ID, item.TargetID)
		assert.Equal(t, &api.DeletedItem{TargetType: targetType, Title: title, Body: title}, item.Reports[index].DeletedItem)
	}
}

func TestReportOnAnAnswerOutlivesAnotherMembersPost(t *testing.T) {
	f := startFixture(t)
	answer := f.CreateMember().CreateAnswer(f.ids["post"], "Rude")
	f.owner.PostReport("answer", answer.ID).RequireStatus(http.StatusCreated)

	f.deleteItem("post")

	item := f.getOnlyReportedItem()
	assert.Equal(t, answer.AuthorID, item.TargetID)
	assert.Equal(t, &api.DeletedItem{TargetType: "answer", Body: "Rude"}, item.Reports[0].DeletedItem)
}

func TestOneReportersReportsOnAMemberAndTheirDeletedItemsStaySeparate(t *testing.T) {
	f := startFixture(t)
	reporter := f.CreateMember()
	for _, targetType := range []api.TargetType{"post", "listing"} {
		reporter.PostReport(targetType, f.ids[targetType]).RequireStatus(http.StatusCreated)
		f.deleteItem(targetType)
	}

	reporter.PostReport("user", f.owner.ID).RequireStatus(http.StatusCreated)

	assert.Len(t, f.getOnlyReportedItem().Reports, 3)
}

func TestReportsOnADeletedItemDoNotCountTowardsHidingTheProfile(t *testing.T) {
	f := startFixture(t)
	f.addReports("listing", 3)
	f.deleteItem("listing")

	f.addReports("user", 1)

	assert.False(t, f.findTarget("user").IsHidden())
}

func TestResolvingAReportErasesItsCopy(t *testing.T) {
	f := startFixture(t)
	f.addReports("listing", 1)
	f.deleteItem("listing")

	f.applyAction("dismiss", "user")

	assert.Nil(t, f.listStoredReports()[0].DeletedItem)
}

func TestReporterDoesNotReceiveTheCopy(t *testing.T) {
	f := startFixture(t)
	reporter := f.CreateMember()
	input := apitest.JSON{"id": uuid.New(), "targetType": "listing", "targetId": f.ids["listing"], "reason": "fake"}
	reporter.Post("/reports", input).RequireStatus(http.StatusCreated)

	f.deleteItem("listing")

	assert.NotContains(t, string(reporter.Post("/reports", input).RequireStatus(http.StatusCreated).Body), title)
	assert.NotContains(t, string(reporter.Get("/me/export").RequireStatus(http.StatusOK).Body), title)
}

func TestModeratorsHidingOfADeletedItemStaysInTheAuthorHistory(t *testing.T) {
	f := startFixture(t)
	f.applyAction("hide", "listing")
	f.addReports("post", 1)

	f.deleteItem("listing")

	assert.Equal(t, 1, f.getOnlyReportedItem().Author.HiddenCount)
}

func TestModeratorsDeletionOfAPlaceDeletesItsReports(t *testing.T) {
	f := startFixture(t)
	f.addReports("place", 1)

	f.moderator.Delete("/places/" + f.ids["place"].String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listStoredReports())
}

func TestAccountDeletionDeletesTheReportsOnItsItems(t *testing.T) {
	f := startFixture(t)
	for _, targetType := range []api.TargetType{"answer", "review", "post", "listing", "user"} {
		f.addReports(targetType, 1)
	}
	f.deleteItem("listing")

	f.owner.DeleteAccount()

	assert.Empty(t, f.listStoredReports())
}
