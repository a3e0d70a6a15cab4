package database

import (
	"math"

	"github.com/lib/pq"
	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

// FilterByBound is a scope that keeps the rows whose lat and lon columns are within bound.
// The minimum is inclusive and the maximum exclusive, so adjacent bounds share no row.
func FilterByBound(bound orb.Bound) func(*gorm.DB) *gorm.DB {
	// Position indexes are on (floor(lon * 4), lat). Listing the first key's values lets
	// PostgreSQL seek to the latitude range within each.
	var columns pq.Float64Array
	for column := math.Floor(bound.Left() * 4); column < bound.Right()*4; column++ {
		columns = append(columns, column)
	}
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("floor(lon * 4) = ANY (?) AND lat >= ? AND lat < ? AND lon >= ? AND lon < ?",
			columns, bound.Bottom(), bound.Top(), bound.Left(), bound.Right())
	}
}
