package database

import (
	"strings"

	"gorm.io/gorm"
)

// MatchSearchText is a scope that keeps the rows whose column contains every word of query,
// ignoring case and accents. column holds the result of the SQL function normalize_search_text.
func MatchSearchText(column, query string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		// A common term is fastest in sort order and a rare term through the trigram index.
		return PlanPerExecution(FilterByTerms(db, column, strings.Fields(query)))
	}
}

// FilterByTerms is the condition of MatchSearchText, for a subquery. The outer query needs PlanPerExecution.
func FilterByTerms(db *gorm.DB, column string, terms []string) *gorm.DB {
	for _, term := range terms {
		db = db.Where(column+" LIKE build_search_pattern(?)", term)
	}
	return db
}
