package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func countRowsAfterCleanUp(server *apitest.Server, table string) (rowCount int64) {
	server.RunPeriodicJob("auth:delete-expired")
	require.NoError(server.T, server.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func TestCleanUpDeletesOnlyExpiredCodes(t *testing.T) {
	server := apitest.StartServer(t)
	server.RequestSignInCode(email, api.LanguageEn)
	server.AdvanceClock(15 * time.Minute)
	server.RequestSignInCode(email, api.LanguageEn)

	assert.EqualValues(t, 1, countRowsAfterCleanUp(server, "sign_in_codes"))
}

func TestCleanUpDeletesOnlyExpiredSessions(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	server.AdvanceClock(180 * 24 * time.Hour)
	member.CreateOtherSession()

	assert.EqualValues(t, 1, countRowsAfterCleanUp(server, "sessions"))
}
