package apitest

import (
	"crypto/rand"
	"net/http"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/sessions"
)

const defaultAccountAge = 30 * 24 * time.Hour

// CreateMember returns a signed-in member with a completed profile and a 30-day-old account.
func (server *Server) CreateMember(configure ...func(*models.User)) *Client {
	user := models.NewUser()
	user.Email = new(user.ID.String() + "@example.com")
	user.DisplayName = "Member " + rand.Text()[:6]
	user.CreatedAt = server.DB.NowFunc().Add(-defaultAccountAge)
	for _, apply := range configure {
		apply(&user)
	}
	require.NoError(server.T, server.DB.Create(&user).Error)
	return server.SignInUser(user)
}

// SignInUser returns a client with a new session of a stored user.
func (server *Server) SignInUser(user models.User) *Client {
	token, err := sessions.NewService(server.Dependencies).CreateSession(server.T.Context(), user.ID)
	require.NoError(server.T, err)
	return &Client{Server: server, ID: user.ID, Email: lo.FromPtr(user.Email), Token: token}
}

// CreateOtherSession returns the same member on another device.
func (client *Client) CreateOtherSession() *Client {
	return client.Server.SignInUser(models.User{ID: client.ID, Email: &client.Email})
}

// CreateModerator returns a signed-in moderator.
func (server *Server) CreateModerator() *Client {
	return server.CreateMember(func(user *models.User) { user.Role = api.RoleModerator })
}

// SuspendMember suspends member with reason.
func (server *Server) SuspendMember(member *Client, reason string) {
	server.UpdateRow("users", member.ID, JSON{"status": "suspended", "suspension_reason": reason})
}

// BlockMember makes the client's member block other.
func (client *Client) BlockMember(other *Client) {
	require.NoError(client.Server.T, client.Server.DB.Create(&models.Block{BlockerID: client.ID, BlockedID: other.ID}).Error)
}

// DeleteAccount deletes the client's account.
func (client *Client) DeleteAccount() {
	client.Delete("/me").RequireStatus(http.StatusNoContent)
}
