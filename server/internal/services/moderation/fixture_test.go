package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

const title = "Lakeside"

type fixture struct {
	*apitest.Server
	owner     *apitest.Client
	moderator *apitest.Client
	ids       apitest.ContentIDs
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.StartServer(t)
	owner := server.CreateMember(func(user *models.User) { user.DisplayName = title })
	return fixture{Server: server, owner: owner, moderator: server.CreateModerator(), ids: owner.InsertContent(title)}
}

func (f fixture) markSubmissionsPending() {
	f.UpdateRow("events", f.ids["event"], apitest.JSON{"status": "pending"})
	f.UpdateRow("places", f.ids["place"], apitest.JSON{"status": "pending"})
}

func (f fixture) addReports(targetType api.TargetType, reporterCount int) {
	for range reporterCount {
		f.CreateMember().PostReport(targetType, f.ids[targetType]).RequireStatus(http.StatusCreated)
	}
}

func (f fixture) applyAction(action api.ModerationActionKind, targetType api.TargetType) api.ModerationAction {
	return f.moderator.ApplyAction(action, targetType, f.ids[targetType])
}

func (f fixture) findTarget(targetType api.TargetType) models.ModerationTarget {
	var target models.ModerationTarget
	require.NoError(f.T, f.DB.Take(&target, "target_id = ?", f.ids[targetType]).Error)
	return target
}

func (f fixture) listActions() []api.ModerationAction {
	return apitest.DecodeBody[api.ModerationActionPage](f.moderator.Get("/moderation/actions")).Items
}
