package account

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/auth"
)

// deletionStatements do what the foreign keys to users cannot express, then delete the row.
// Triggers correct the counts. Periodic jobs remove the files and revoke the Apple tokens.
var deletionStatements = []string{
	"DELETE FROM events WHERE submitter_id = @user AND status <> 'approved'",
	"DELETE FROM places WHERE submitter_id = @user AND status <> 'approved'",
	`UPDATE places SET (photo_keys, cover_blurhash) = (
		SELECT coalesce(array_agg(key ORDER BY position), '{}'), coalesce((array_agg(blurhash ORDER BY position))[1], '')
		FROM unnest(places.photo_keys) WITH ORDINALITY AS photos (key, position) JOIN media USING (key)
		WHERE owner_id <> @user
	)
	WHERE id IN (
		SELECT target_id FROM media JOIN media_attachments ON media_key = key WHERE owner_id = @user AND target_type = 'place'
	)`,
	"UPDATE moderation_actions SET title = '' WHERE owner_id = @user",
	"DELETE FROM users WHERE id = @user",
}

// DeleteAccount deletes the account with userID and closes its sockets.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	if err := deleteUser(s.DB.WithContext(ctx), s.Config.SessionSecret, userID); err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	s.Hub.CloseUser(userID)
	return nil
}

func deleteUser(db *gorm.DB, sessionSecret string, id uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		var user models.User
		// This lock blocks inserts that reference the user, so the statements below miss no row.
		if err := tx.Clauses(clause.Locking{Strength: "UPDATE"}).Take(&user, "id = ?", id).Error; err != nil {
			return err
		}
		if err := auth.RetainSuspension(tx, sessionSecret, user); err != nil {
			return err
		}
		for _, statement := range deletionStatements {
			if err := tx.Exec(statement, sql.Named("user", id)).Error; err != nil {
				return err
			}
		}
		return nil
	})
}
