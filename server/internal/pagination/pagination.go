// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/problem"
)

const defaultLimit = 20

// Request holds the cursor and limit parameters. The zero value requests the first page.
type Request struct {
	Cursor *string
	Limit  *int
}

// Order is a total order over rows.
type Order[Row any] struct {
	// Columns is the sort key. Together the columns are unique.
	Columns      []string
	IsDescending bool
	// GetKey returns pointers to the fields of row that hold Columns.
	GetKey func(row *Row) []any
}

// FindPage runs query for one page. It returns the converted rows and the next cursor, if any.
func FindPage[Row, Item any](
	query *gorm.DB, order Order[Row], request Request, convertRow func(Row) Item,
) ([]Item, *string, error) {
	comparison, direction := ">", " ASC"
	if order.IsDescending {
		comparison, direction = "<", " DESC"
	}
	if request.Cursor != nil {
		key, err := order.decodeCursor(*request.Cursor)
		if err != nil {
			return nil, nil, err
		}
		query = query.Where("("+strings.Join(order.Columns, ", ")+") "+comparison+" ?", key)
	}

	limit := lo.FromPtrOr(request.Limit, defaultLimit)
	query = query.Order(strings.Join(order.Columns, direction+", ") + direction).Clauses(LiteralLimit(limit + 1))
	rows := make([]Row, 0, limit+1)
	if err := database.ScanRows(query, func(row Row) { rows = append(rows, row) }); err != nil {
		return nil, nil, fmt.Errorf("find page ordered by %v: %w", order.Columns, err)
	}

	items := make([]Item, min(len(rows), limit))
	for index := range items {
		items[index] = convertRow(rows[index])
	}
	if len(rows) <= limit {
		return items, nil, nil
	}
	key, err := json.Marshal(order.GetKey(&rows[limit-1]))
	return items, new(base64.RawURLEncoding.EncodeToString(key)), err
}

// decodeCursor decodes into the fields of a row, which gives each value its column's type.
func (order Order[Row]) decodeCursor(cursor string) ([]any, error) {
	var row Row
	key := order.GetKey(&row)
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	hasNullCharacter := bytes.Contains(encoded, []byte(`\u0000`))
	if err != nil || hasNullCharacter || json.Unmarshal(encoded, &key) != nil || len(key) != len(order.Columns) {
		return nil, problem.NewFieldError("cursor", api.FieldErrorCodeInvalid, "cursor is not a nextCursor of this list")
	}
	return order.GetKey(&row), nil
}
