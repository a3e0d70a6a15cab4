package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

// runCommand runs the binary's command line with the configuration of server.
func runCommand(server *apitest.Server, arguments ...string) error {
	config := server.Config
	for variable, value := range map[string]string{
		"DATABASE_URL": config.DatabaseURL, "REDIS_URL": config.RedisURL, "SMTP_URL": config.SMTPURL,
		"MAIL_FROM": config.MailFrom, "PUBLIC_URL": config.PublicURL, "CONTACT_EMAIL": config.ContactEmail,
		"SESSION_SECRET": config.SessionSecret, "MEDIA_STORAGE_URL": config.MediaStorageURL, "TRUSTED_PROXIES": "none",
	} {
		server.T.Setenv(variable, value)
	}
	rootCommand.SetArgs(arguments)
	rootCommand.SetOut(server.T.Output())
	rootCommand.SetErr(server.T.Output())
	return rootCommand.Execute()
}

func TestDeleteAccountClosesSocketsOnARunningServer(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	socket := member.OpenSocket()

	require.NoError(t, runCommand(server, "delete-account", member.Email))

	socket.RequireSessionEnded()
}

func TestDeleteAccountWorksWithoutRedis(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	server.Redis.Close()

	require.NoError(t, runCommand(server, "delete-account", member.Email))

	member.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
}
