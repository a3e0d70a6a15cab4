package database

import (
	"strings"

	"gorm.io/gorm"
)

// MatchSearchText is a scope that keeps the rows whose column contains every word of query,
// ignoring case and accents. column holds the result of the SQL function normalize_search_text.
func MatchSearchText(column, query string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		for term := range strings.FieldsSeq(query) {
			db = db.Where(column+" LIKE build_search_pattern(?)", term)
		}
		// A common term is fastest in sort order and a rare term through the trigram index.
		return PlanPerExecution(db)
	}
}
