// Package visibility decides which rows a viewer may see.
package visibility

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/internal/access"
)

// Table describes a table of moderated content.
type Table struct {
	Name        string
	OwnerColumn string
	// PublicCondition is the SQL condition for a row that guests see.
	PublicCondition string
	// isPersonal marks content that a block removes. Approved events and places belong to everyone.
	isPersonal bool
}

// The tables of moderated content.
var (
	BuildPosts = Table{"build_posts", "build_posts.author_id", "build_posts.hidden_at IS NULL", true}
	Answers    = Table{"answers", "answers.author_id", "answers.hidden_at IS NULL", true}
	Reviews    = Table{"reviews", "reviews.author_id", "reviews.hidden_at IS NULL", true}
	Events     = Table{"events", "events.submitter_id", "events.status = 'approved' AND events.hidden_at IS NULL", false}
	Places     = Table{"places", "places.submitter_id", "places.status = 'approved' AND places.hidden_at IS NULL", false}
	Listings   = Table{"listings", "listings.seller_id", `listings.hidden_at IS NULL
		AND listings.seller_id NOT IN (SELECT id FROM users WHERE status = 'suspended')`, true}
)

// FilterRows is the scope that keeps the viewer's own rows,
// and the public rows of members whom the viewer has not blocked.
func FilterRows(table Table, viewer access.Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if viewer.IsGuest() {
			return db.Where(table.PublicCondition)
		}
		db = db.Where("("+table.PublicCondition+") OR "+table.OwnerColumn+" = ?", viewer.ID)
		if table.isPersonal {
			return ExcludeBlockedUsers(table.OwnerColumn, viewer)(db)
		}
		return db
	}
}

// FilterByID is the scope for one row. A moderator opens any row by its id, to review it,
// while a moderator's lists are those of a member.
func FilterByID(table Table, viewer access.Viewer, id uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where(table.Name+".id = ?", id)
		if viewer.IsModerator() {
			return db
		}
		return FilterRows(table, viewer)(db)
	}
}

// LockByID is FilterByID with a row lock until the end of the transaction.
func LockByID(table Table, viewer access.Viewer, id uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		lock := clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: table.Name}}
		return FilterByID(table, viewer, id)(db).Clauses(lock)
	}
}

// CheckVisible returns gorm.ErrRecordNotFound unless FilterByID keeps the row.
func CheckVisible(db *gorm.DB, table Table, viewer access.Viewer, id uuid.UUID) error {
	var isVisible bool
	if err := db.Table(table.Name).Select("true").Scopes(FilterByID(table, viewer, id)).Take(&isVisible).Error; err != nil {
		return fmt.Errorf("find %s row %s: %w", table.Name, id, err)
	}
	return nil
}

// ExcludeBlockedUsers is the scope that drops rows whose userColumn is a member the viewer blocked.
func ExcludeBlockedUsers(userColumn string, viewer access.Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(userColumn+" <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ?))", viewer.ID)
	}
}
