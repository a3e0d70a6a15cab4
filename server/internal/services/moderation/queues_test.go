package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func TestPendingQueuesIncludeTheSubmittedContent(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()

	events, places := f.moderator.GetModerationQueue("events"), f.moderator.GetModerationQueue("places")

	assert.Equal(t, "Fairground", events.Items[0].Event.Venue)
	assert.Equal(t, api.PlaceTypeSleep, places.Items[0].Place.Type)
}

func TestQueueIncludesTheCountsOfAllQueues(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()
	f.addReports("post", 2)

	counts := f.moderator.GetModerationQueue("events").Counts

	assert.Equal(t, api.ModerationCounts{EventCount: 1, PlaceCount: 1, ReportedItemCount: 1}, counts)
}

func TestReportsAreGroupedByItemOldestFirstAcrossPages(t *testing.T) {
	f := startFixture(t)
	f.addReports("answer", 1)
	f.addReports("listing", 1)
	f.addReports("answer", 1)

	first := f.moderator.GetModerationQueue("reports?limit=1")
	second := f.moderator.GetModerationQueue("reports?limit=1&cursor=" + *first.NextCursor)

	assert.Equal(t, new(f.ids["post"]), first.Items[0].ParentID)
	assert.Len(t, first.Items[0].Reports, 2)
	assert.Equal(t, f.ids["listing"], second.Items[0].TargetID)
	assert.Nil(t, second.NextCursor)
}

func TestAuthorHistoryCountsOnlyModeratorsDecisions(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()
	f.addReports("post", 3)
	for action, targetType := range map[api.ModerationActionKind]api.TargetType{
		"approve": "event", "reject": "place", "hide": "answer", "suspend": "user",
	} {
		f.applyAction(action, targetType)
	}

	author := *f.moderator.GetModerationQueue("reports").Items[0].Author

	assert.Equal(t, api.AuthorHistory{
		User: api.UserSummary{ID: f.owner.ID, DisplayName: title}, Status: "suspended", CreatedAt: f.owner.GetAccount().CreatedAt,
		ApprovedCount: 1, RejectedCount: 1, HiddenCount: 1, SuspensionCount: 1,
	}, author)
}

func TestPlaceWithoutASubmitterIsQueuedWithoutAnAuthor(t *testing.T) {
	f := startFixture(t)
	f.UpdateRow("places", f.ids["place"], apitest.JSON{"submitter_id": nil})

	f.addReports("place", 3)

	assert.Nil(t, f.moderator.GetModerationQueue("reports").Items[0].Author)
}

func TestQueueShowsAllFreeTextOfASubmission(t *testing.T) {
	f := startFixture(t)
	f.owner.SubmitEvent(apitest.JSON{"keywords": []string{"cheap pills"}})
	f.owner.SubmitPlace(apitest.JSON{"priceText": "Pay at shop.example"})

	assert.Contains(t, f.moderator.GetModerationQueue("events").Items[0].Body, "cheap pills")
	assert.Contains(t, f.moderator.GetModerationQueue("places").Items[0].Body, "Pay at shop.example")
}
