package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func TestOnlyTheHidingInForceIsReversible(t *testing.T) {
	f := startFixture(t)
	f.applyAction("hide", "post")
	f.applyAction("restore", "post")
	f.applyAction("suspend", "user")
	f.applyAction("unsuspend", "user")

	expected := f.applyAction("hide", "post")

	reversible := lo.Filter(f.listActions(), func(action api.ModerationAction, _ int) bool { return action.IsReversible })
	require.Equal(t, []api.ModerationAction{expected}, reversible)
	assert.Equal(t, f.moderator.ID, expected.Moderator.ID)
}

func TestOnlyAModeratorsEditIsRecorded(t *testing.T) {
	f := startFixture(t)
	f.markSubmissionsPending()

	for _, editor := range []*apitest.Client{f.owner, f.moderator} {
		editor.Patch("/events/"+f.ids["event"].String(), apitest.JSON{"venue": "Hall"}).RequireStatus(http.StatusOK)
	}

	actions := f.listActions()
	require.Len(t, actions, 1)
	assert.Equal(t, api.RecordedActionKindEdit, actions[0].Action)
}

func TestModeratorsDeletionIsRecorded(t *testing.T) {
	f := startFixture(t)

	f.moderator.Delete("/events/" + f.ids["event"].String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.RecordedActionKindDelete, f.listActions()[0].Action)
}

func TestLogEntryNamesTheParentOfAnAnswerOrReview(t *testing.T) {
	f := startFixture(t)

	for targetType, expected := range map[api.TargetType]*uuid.UUID{"answer": new(f.ids["post"]), "review": new(f.ids["place"]), "listing": nil} {
		f.applyAction("hide", targetType)

		assert.Equal(t, expected, f.listActions()[0].ParentID, targetType)
	}
}
