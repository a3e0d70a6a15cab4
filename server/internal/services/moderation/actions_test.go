package moderation_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func TestApprovedSubmissionIsPublic(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()

	f.applyAction("approve", "event")

	event := apitest.DecodeBody[api.Event](f.Guest.Get("/events/" + f.ids["event"].String()))
	assert.Equal(t, api.SubmissionStatusApproved, event.Status)
}

func TestRejectedSubmissionIsListedWithItsReason(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()

	f.applyAction("reject", "place")

	items := apitest.DecodeBody[api.SubmissionPage](f.owner.Get("/me/submissions")).Items
	assert.Equal(t, []api.Submission{
		{TargetType: "place", ID: f.ids["place"], Name: title, Status: "rejected", Reason: new(apitest.ModerationReason), CreatedAt: items[0].CreatedAt},
		{TargetType: "event", ID: f.ids["event"], Name: title, Status: "pending", CreatedAt: items[1].CreatedAt},
	}, items)
}

func TestAdverseActionsNotifyWithTheReasonAndTheContactAddress(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()

	f.applyAction("reject", "event")
	f.applyAction("hide", "review")
	f.applyAction("suspend", "user")

	inbox := f.owner.ListNotifications()
	for index, expectedKind := range []api.NotificationKind{"suspended", "hidden", "rejected"} {
		assert.Equal(t, expectedKind, inbox[index].Kind)
		assert.Equal(t, new(apitest.ModerationReason), inbox[index].Reason)
		assert.Equal(t, &f.Config.ContactEmail, inbox[index].ContactEmail)
		assert.Nil(t, inbox[index].Actor)
	}
}

func TestDismissRestoresEveryAutomaticallyHiddenTargetType(t *testing.T) {
	f := startFixture(t)
	for targetType := range f.ids {
		f.addReports(targetType, 3)

		f.applyAction("dismiss", targetType)

		assert.False(t, f.findTarget(targetType).IsHidden(), targetType)
		assert.Empty(t, f.moderator.GetModerationQueue("reports").Items)
	}
}

func TestDismissKeepsAModeratorsHiding(t *testing.T) {
	f := startFixture(t)
	f.applyAction("hide", "user")
	f.addReports("user", 1)

	f.applyAction("dismiss", "user")

	assert.True(t, f.findTarget("user").IsHidden())
}

func TestHideConfirmsAnAutomaticHiding(t *testing.T) {
	f := startFixture(t)
	f.addReports("post", 3)

	f.applyAction("hide", "post")

	assert.Equal(t, new(apitest.ModerationReason), f.findTarget("post").HiddenReason)
	assert.Empty(t, f.moderator.GetModerationQueue("reports").Items)
}

func TestRestoredListingStaysSold(t *testing.T) {
	f := startFixture(t)
	f.UpdateRow("listings", f.ids["listing"], apitest.JSON{"status": "sold"})

	f.applyAction("hide", "listing")
	f.applyAction("restore", "listing")

	listing := apitest.DecodeBody[api.Listing](f.Guest.Get("/listings/" + f.ids["listing"].String()))
	assert.Equal(t, api.ListingStatusSold, listing.Status)
}

func TestSuspensionRefusesWritesUntilItIsRevoked(t *testing.T) {
	f := startFixture(t)
	answer := apitest.JSON{"postId": f.ids["post"], "body": "Update"}

	f.applyAction("suspend", "user")
	refusal := f.owner.Post("/answers", answer).RequireProblem(api.ProblemCodeAccountSuspended)
	assert.Equal(t, new(apitest.ModerationReason), refusal.Reason)

	f.applyAction("unsuspend", "user")
	f.owner.Post("/answers", answer).RequireStatus(http.StatusCreated)
}

func TestConcurrentReviewsOfASubmissionHaveOneOutcome(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()

	statuses := parallel.Map([]api.ModerationActionKind{"approve", "reject", "approve", "reject"}, func(action api.ModerationActionKind, _ int) int {
		return f.CreateModerator().PostAction(action, "event", f.ids["event"]).Status
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, lo.CountValues(statuses))
	assert.Len(t, f.owner.ListNotifications(), 1)
}

func TestConcurrentReviewsOfAReportHaveOneOutcome(t *testing.T) {
	f := startFixture(t)
	report := apitest.DecodeBody[api.Report](f.CreateMember().PostReport("user", f.owner.ID))

	parallel.ForEach([]string{"dismiss", "hide", "suspend"}, func(action string, _ int) {
		f.CreateModerator().Post("/moderation/actions", apitest.JSON{
			"action": action, "targetType": "user", "targetId": f.owner.ID, "reason": "Spam", "reportId": report.ID,
		})
	})

	assert.Len(t, f.listActions(), 1)
}

func TestActionOnATargetInAnotherStateIsAConflict(t *testing.T) {
	f := startFixture(t)

	for action, targetType := range map[api.ModerationActionKind]api.TargetType{
		"approve": "event", "reject": "place", "restore": "post", "dismiss": "post", "unsuspend": "user",
	} {
		f.moderator.PostAction(action, targetType, f.ids[targetType]).RequireProblem(api.ProblemCodeAlreadyModerated)
	}
}

func TestInvalidActionNamesTheField(t *testing.T) {
	f := startFixture(t)

	f.moderator.PostAction("approve", "post", f.ids["post"]).RequireFieldError("targetType", api.FieldErrorCodeInvalid)
	f.moderator.PostAction("suspend", "user", f.moderator.ID).RequireFieldError("targetId", api.FieldErrorCodeInvalid)
	f.moderator.Post("/moderation/actions", apitest.JSON{"action": "hide", "targetType": "post", "targetId": f.ids["post"], "reason": " "}).
		RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestApprovalAppliesOnlyToTheReviewedRevision(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()
	approveItem := func(item api.ModerationItem) *apitest.Response {
		return f.moderator.Post("/moderation/actions", apitest.JSON{
			"action": "approve", "targetType": item.TargetType, "targetId": item.TargetID, "revision": item.Revision,
		})
	}
	reviewed := f.moderator.GetModerationQueue("events").Items[0]

	f.owner.Patch("/events/"+f.ids["event"].String(), apitest.JSON{"url": "shop.example"}).RequireStatus(http.StatusOK)

	approveItem(reviewed).RequireProblem(api.ProblemCodeVersionConflict)
	current := f.moderator.GetModerationQueue("events").Items[0]
	assert.Contains(t, current.Body, "https://shop.example")
	approveItem(current).RequireStatus(http.StatusCreated)
}
