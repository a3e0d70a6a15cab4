package account

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
)

// exportQueries select each kind of data by the member's id. Reports by others are their data, and
// moderators stay anonymous.
var exportQueries = map[string]string{
	"identities":    "SELECT * FROM identities WHERE user_id = ?",
	"sessions":      "SELECT created_at, last_used_at FROM sessions WHERE user_id = ?",
	"builds":        "SELECT * FROM build_posts WHERE author_id = ?",
	"answers":       "SELECT * FROM answers WHERE author_id = ?",
	"events":        "SELECT * FROM events WHERE submitter_id = ?",
	"attendances":   "SELECT * FROM attendances WHERE user_id = ?",
	"places":        "SELECT * FROM places WHERE submitter_id = ?",
	"reviews":       "SELECT * FROM reviews WHERE author_id = ?",
	"trips":         "SELECT * FROM trips WHERE owner_id = ?",
	"listings":      "SELECT * FROM listings WHERE seller_id = ?",
	"photos":        "SELECT key, created_at FROM media WHERE owner_id = ?",
	"blocks":        "SELECT * FROM blocks WHERE blocker_id = ?",
	"notifications": "SELECT * FROM notifications WHERE user_id = ?",
	"reports": `SELECT id, target_type, target_id, reason, note, status, messages, created_at
		FROM reports WHERE reporter_id = ?`,
	"favourites": `SELECT favourites.*, name, lat, lon FROM favourites
		LEFT JOIN places ON id = place_id AND status = 'approved' AND hidden_at IS NULL WHERE user_id = ?`,
	"conversations": `SELECT conversations.* FROM conversations
		JOIN conversation_members ON conversation_id = id WHERE user_id = ?`,
	"messages": `SELECT messages.* FROM messages
		JOIN conversation_members USING (conversation_id) WHERE user_id = ? ORDER BY conversation_id, sequence`,
	"moderationActions": `SELECT action, target_type, target_id, title, reason, is_automatic, created_at
		FROM moderation_actions WHERE owner_id = ?`,
}

// Generated columns repeat other columns.
var generatedColumns = []string{"search_text", "sort_rank"}

type exportRow struct {
	Columns map[string]any `gorm:"serializer:json"`
}

// ExportAccount returns all data that is stored about the viewer.
func (s *Service) ExportAccount(ctx context.Context, viewer access.Viewer) (api.AccountExport, error) {
	account, err := s.GetAccount(ctx, viewer)
	if err != nil {
		return nil, err
	}
	export := api.AccountExport{"account": account, "exportedAt": s.DB.NowFunc(), "photoBaseUrl": s.Config.PublicURL + "/media/"}
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for name, query := range exportQueries {
			if export[name], err = findExportRows(tx, query, viewer.ID); err != nil {
				return fmt.Errorf("export %s of user %s: %w", name, viewer.ID, err)
			}
		}
		return nil
	}, snapshot)
	return export, err
}

func findExportRows(tx *gorm.DB, query string, userID uuid.UUID) ([]map[string]any, error) {
	var rows []exportRow
	err := tx.Raw("SELECT to_json(exported) AS columns FROM ("+query+") AS exported", userID).Scan(&rows).Error
	return lo.Map(rows, func(row exportRow, _ int) map[string]any {
		return lo.MapKeys(lo.OmitByKeys(row.Columns, generatedColumns), func(_ any, column string) string { return lo.CamelCase(column) })
	}), err
}
