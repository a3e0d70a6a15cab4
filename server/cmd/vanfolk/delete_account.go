package main

import (
	"errors"
	"log/slog"

	"github.com/spf13/cobra"

	"vanfolk/server/internal/app"
	"vanfolk/server/internal/config"
	"vanfolk/server/internal/services/account"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "delete-account EMAIL",
		Short: "Delete an account and its content at its owner's request",
		Args:  cobra.ExactArgs(1),
		RunE:  deleteAccount,
	})
}

// deleteAccount needs the server's configuration: SESSION_SECRET to retain a suspension,
// and Redis to close the member's sockets on the running servers.
func deleteAccount(command *cobra.Command, arguments []string) (err error) {
	serverConfig, err := config.Load()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(command.ErrOrStderr(), nil))
	server, err := app.New(command.Context(), app.NewOptions(serverConfig, logger))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	if err := account.NewService(server.Dependencies).DeleteByEmail(command.Context(), arguments[0]); err != nil {
		return err
	}
	command.Printf("The account of %s is deleted.\n", arguments[0])
	return nil
}
