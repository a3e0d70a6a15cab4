package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/app"
	"vanfolk/server/internal/config"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/services"
)

// ConnectServer returns clients and fixtures for a server that runs as another process with
// serverConfig. The result has no clock, Redis or mail sink of its own.
func ConnectServer(t *testing.T, serverConfig config.Config) *Server {
	db, err := database.Open(t.Context(), serverConfig.DatabaseURL, time.Now)
	require.NoError(t, err)
	// Closing fails if the test has stopped PostgreSQL.
	t.Cleanup(func() { _ = database.Close(db) })
	server := &Server{App: &app.App{Dependencies: services.Dependencies{Config: serverConfig, DB: db}}, T: t, URL: serverConfig.PublicURL}
	server.Guest = &Client{Server: server}
	return server
}

// WithServer returns the same member as a client of server.
func (client *Client) WithServer(server *Server) *Client {
	return &Client{Server: server, ID: client.ID, Email: client.Email, Token: client.Token}
}
