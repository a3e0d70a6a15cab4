package moderation_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func TestThirdReporterHidesEveryTargetType(t *testing.T) {
	f := startFixture(t)
	for targetType := range f.ids {
		f.addReports(targetType, 2)
		assert.False(t, f.findTarget(targetType).IsHidden(), targetType)

		f.addReports(targetType, 1)
		assert.True(t, f.findTarget(targetType).IsHidden(), targetType)
	}
}

func TestRepeatedReportsOfOneMemberCountOnce(t *testing.T) {
	f := startFixture(t)
	reporter := f.CreateMember()

	for range 3 {
		reporter.PostReport("post", f.ids["post"]).RequireStatus(http.StatusCreated)
	}

	item := f.moderator.GetModerationQueue("reports").Items[0]
	assert.Len(t, item.Reports, 1)
	assert.False(t, item.IsHidden)
}

func TestReportsOfDeletedAccountsDoNotHide(t *testing.T) {
	f := startFixture(t)

	for range 3 {
		reporter := f.CreateMember()
		reporter.PostReport("post", f.ids["post"]).RequireStatus(http.StatusCreated)
		reporter.DeleteAccount()
	}

	assert.False(t, f.findTarget("post").IsHidden())
}

func TestConcurrentReportsHideOnce(t *testing.T) {
	f := startFixture(t)

	parallel.Times(6, func(int) int { return f.CreateMember().PostReport("user", f.owner.ID).Status })

	actions := f.listActions()
	require.Len(t, actions, 1)
	assert.True(t, actions[0].IsAutomatic)
}

func TestOwnerIsNotifiedOfAnAutomaticHiding(t *testing.T) {
	f := startFixture(t)

	f.addReports("listing", 3)

	notification := f.owner.ListNotifications()[0]
	assert.Equal(t, api.NotificationKindHidden, notification.Kind)
	assert.True(t, notification.IsAutomatic)
	assert.Equal(t, &f.Config.ContactEmail, notification.ContactEmail)
}

func TestReportsOnAUserHideTheBioWithoutSuspending(t *testing.T) {
	f := startFixture(t)
	f.owner.Patch("/me", apitest.JSON{"bio": "Buy now", "avatarKey": f.owner.CreatePhotoKey()}).RequireStatus(http.StatusOK)

	f.addReports("user", 3)

	profile := apitest.DecodeBody[api.User](f.Guest.Get("/users/" + f.owner.ID.String()))
	assert.Empty(t, profile.Bio)
	assert.Nil(t, profile.AvatarURL)
	assert.Equal(t, api.UserStatusActive, profile.Status)
}

func TestReplayOfADismissedReportDoesNotReopenIt(t *testing.T) {
	f := startFixture(t)
	reporter := f.CreateMember()
	input := apitest.JSON{"id": uuid.New(), "targetType": "post", "targetId": f.ids["post"], "reason": "fake"}
	reporter.Post("/reports", input).RequireStatus(http.StatusCreated)
	f.applyAction("dismiss", "post")

	replayed := apitest.DecodeBody[api.Report](reporter.Post("/reports", input))

	assert.Equal(t, api.ReportStatusResolved, replayed.Status)
}

func TestReportOnAPendingItemIsNotFound(t *testing.T) {
	f := startFixture(t)

	f.markSubmissionsPending()

	f.CreateMember().PostReport("event", f.ids["event"]).RequireProblem(api.ProblemCodeNotFound)
}

func reportConversation(reporter *apitest.Client, userID, conversationID uuid.UUID) *apitest.Response {
	return reporter.Post("/reports", apitest.JSON{
		"targetType": "user", "targetId": userID, "reason": "offensive", "conversationId": conversationID,
	})
}

func TestReportFromAConversationAttachesItsLatestMessages(t *testing.T) {
	f := startFixture(t)
	reporter := f.CreateMember()
	conversationID := reporter.InsertConversation(f.owner, lo.Times(22, strconv.Itoa)...)

	reportConversation(reporter, f.owner.ID, conversationID).RequireStatus(http.StatusCreated)

	messages := *f.moderator.GetModerationQueue("reports").Items[0].Reports[0].Messages
	require.Len(t, messages, 20)
	assert.Equal(t, api.ReportedMessage{Body: "2", IsFromReporter: true, CreatedAt: messages[0].CreatedAt}, messages[0])
	assert.Equal(t, api.ReportedMessage{Body: "21", CreatedAt: messages[19].CreatedAt}, messages[19])
}

func TestReportAttachesOnlyAConversationOfTheReporterWithTheOwner(t *testing.T) {
	f := startFixture(t)
	reporter, third := f.CreateMember(), f.CreateMember()

	for _, conversationID := range []uuid.UUID{third.InsertConversation(f.owner, "Hi"), third.InsertConversation(reporter, "Hi")} {
		reportConversation(reporter, f.owner.ID, conversationID).RequireProblem(api.ProblemCodeNotFound)
	}
}
