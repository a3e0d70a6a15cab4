package users

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/visibility"
)

type profileRow struct {
	models.User
	BuildCount          int
	AcceptedAnswerCount int
	ListingCount        int
	IsBlocked           bool
}

// GetProfile returns the public profile of the member with id.
func (s *Service) GetProfile(ctx context.Context, viewer access.Viewer, id uuid.UUID) (api.User, error) {
	return FindProfile(s.DB.WithContext(ctx), viewer, id)
}

// FindProfile is GetProfile for other services. It runs one statement on db.
func FindProfile(db *gorm.DB, viewer access.Viewer, id uuid.UUID) (api.User, error) {
	var row profileRow
	err := db.Table("users").
		Select(`users.*, (?) AS build_count, (?) AS accepted_answer_count, (?) AS listing_count,
			EXISTS (SELECT FROM blocks WHERE blocker_id = ? AND blocked_id = users.id) AS is_blocked`,
			countPublicRows(db, visibility.BuildPosts, id),
			countPublicRows(db, visibility.Answers, id).Where("is_accepted"),
			countPublicRows(db, visibility.Listings, id).Where("listings.status = 'active'"),
			viewer.ID).
		Where("id = ? AND display_name <> ''", id).
		Take(&row).Error
	if err != nil {
		return api.User{}, fmt.Errorf("find profile %s: %w", id, err)
	}
	if row.IsHidden() && id != viewer.ID && !viewer.IsModerator() {
		row.Bio, row.AvatarKey = "", nil
	}
	return api.User{
		ID:                  row.ID,
		DisplayName:         row.DisplayName,
		AvatarURL:           models.BuildAvatarURL(row.AvatarKey),
		Bio:                 row.Bio,
		Country:             row.Country,
		VanType:             row.VanType,
		Role:                row.Role,
		Status:              row.Status,
		CreatedAt:           row.CreatedAt,
		BuildCount:          row.BuildCount,
		AcceptedAnswerCount: row.AcceptedAnswerCount,
		ListingCount:        row.ListingCount,
		IsBlocked:           row.IsBlocked,
	}, nil
}

func countPublicRows(db *gorm.DB, table visibility.Table, ownerID uuid.UUID) *gorm.DB {
	return db.Table(table.Name).Select("count(*)").Where(table.OwnerColumn+" = ?", ownerID).Where(table.PublicCondition)
}
