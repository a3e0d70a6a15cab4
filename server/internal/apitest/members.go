package apitest

import (
	"crypto/rand"
	"time"

	"github.com/google/uuid"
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
	token, err := sessions.NewService(server.Dependencies).CreateSession(server.T.Context(), user.ID)
	require.NoError(server.T, err)
	return &Client{Server: server, ID: user.ID, Email: lo.FromPtr(user.Email), Token: token}
}

// CreateModerator returns a signed-in moderator.
func (server *Server) CreateModerator() *Client {
	return server.CreateMember(func(user *models.User) { user.Role = api.RoleModerator })
}

// UpdateRow sets columns of one row, to arrange a state without the operation that leads to it.
func (server *Server) UpdateRow(table string, id uuid.UUID, columns JSON) {
	result := server.DB.Table(table).Where("id = ?", id).Updates(columns)
	require.NoError(server.T, result.Error)
	require.EqualValues(server.T, 1, result.RowsAffected)
}

// SuspendMember suspends member with reason.
func (server *Server) SuspendMember(member *Client, reason string) {
	server.UpdateRow("users", member.ID, JSON{"status": "suspended", "suspension_reason": reason})
}

// HideRow hides one row of table.
func (server *Server) HideRow(table string, id uuid.UUID) {
	server.UpdateRow(table, id, JSON{"hidden_at": server.GetTime(), "hidden_reason": "Off topic"})
}

// BlockMember makes the client's member block other.
func (client *Client) BlockMember(other *Client) {
	require.NoError(client.Server.T, client.Server.DB.Create(&models.Block{BlockerID: client.ID, BlockedID: other.ID}).Error)
}

// CreatePhotoKey returns the key of a new upload of the member. The upload has no files.
func (client *Client) CreatePhotoKey() string {
	upload := models.Media{Key: rand.Text(), OwnerID: &client.ID}
	upload.Blurhash = "blurhash-" + upload.Key
	require.NoError(client.Server.T, client.Server.DB.Create(&upload).Error)
	return upload.Key
}
