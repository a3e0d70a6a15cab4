package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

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

func deleteAccount(command *cobra.Command, arguments []string) error {
	// Retaining a suspension needs the server's SESSION_SECRET.
	serverConfig, err := config.Load()
	if err != nil {
		return err
	}
	return runWithDatabase(command.Context(), func(db *gorm.DB) error {
		if err := account.DeleteByEmail(db, serverConfig.SessionSecret, arguments[0]); err != nil {
			return err
		}
		command.Printf("The account of %s is deleted.\n", arguments[0])
		return nil
	})
}
