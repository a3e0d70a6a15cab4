package pagination

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// LiteralLimit is a LIMIT clause written into the SQL. GORM's Limit binds a parameter,
// which makes PostgreSQL plan a prepared statement again on every execution.
type LiteralLimit int

// Name implements clause.Interface.
func (LiteralLimit) Name() string { return "LIMIT" }

// Build implements clause.Interface.
func (limit LiteralLimit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(strconv.Itoa(int(limit)))
}

// MergeClause implements clause.Interface.
func (limit LiteralLimit) MergeClause(target *clause.Clause) { target.Expression = limit }
