package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/services/account"
)

func TestSetRoleAppliesToAnOpenSession(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()

	require.NoError(t, account.SetRole(server.DB, strings.ToUpper(member.Email), api.RoleModerator))

	member.Get("/moderation/reports").RequireStatus(http.StatusOK)
}

func TestSetRoleNamesAnUnknownAddress(t *testing.T) {
	err := account.SetRole(apitest.StartServer(t).DB, "nobody@example.org", api.RoleModerator)

	require.ErrorContains(t, err, "no account has the address nobody@example.org")
}
