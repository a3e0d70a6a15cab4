package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/services/account"
)

func init() {
	rootCommand.AddCommand(
		newRoleCommand("grant-moderator", "Give an account the moderator role", api.RoleModerator),
		newRoleCommand("revoke-moderator", "Return an account to the member role", api.RoleMember),
	)
}

func newRoleCommand(name, summary string, role api.Role) *cobra.Command {
	return &cobra.Command{
		Use:   name + " EMAIL",
		Short: summary,
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runWithDatabase(command.Context(), func(db *gorm.DB) error {
				if err := account.SetRole(db, arguments[0], role); err != nil {
					return err
				}
				command.Printf("%s is now a %s.\n", arguments[0], role)
				return nil
			})
		},
	}
}
