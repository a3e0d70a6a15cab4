package main

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"vanfolk/server/internal/config"
	"vanfolk/server/internal/database"
)

// runWithDatabase opens and migrates the database at DATABASE_URL and passes it to run.
func runWithDatabase(ctx context.Context, run func(db *gorm.DB) error) error {
	databaseURL, err := config.LoadDatabaseURL()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(run(db.WithContext(ctx)), database.Close(db))
}
