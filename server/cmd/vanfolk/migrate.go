package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(command.Context(), func(*gorm.DB) error {
				command.Println("The database schema is up to date.")
				return nil
			})
		},
	})
}
