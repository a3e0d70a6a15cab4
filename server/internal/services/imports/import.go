// Package imports loads places and addresses from OpenStreetMap data.
package imports

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"

	"vanfolk/server/internal/osm"
)

const batchSize = 5000

// SkipReason says why a feature was not imported.
type SkipReason string

// The reasons to skip a feature.
const (
	SkipReasonUnsupportedTags SkipReason = "no supported tags"
	SkipReasonPrivate         SkipReason = "private access"
	SkipReasonNoVans          SkipReason = "closed to vans"
	SkipReasonNoGeometry      SkipReason = "no coordinates"
	SkipReasonOutsideCoverage SkipReason = "at sea or outside Europe"
	SkipReasonDuplicate       SkipReason = "repeated in the file"
	SkipReasonModerated       SkipReason = "edited or deleted by a moderator"
)

// Summary counts the outcome of an import.
type Summary struct {
	FeatureCount   int
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
	SkippedCounts  map[SkipReason]int
}

func (summary *Summary) countSkipped(reason SkipReason, count int) {
	if count > 0 {
		summary.SkippedCounts[reason] += count
	}
}

// Dataset describes the import of one table, which has a unique import_key column.
type Dataset struct {
	table string
	// valueColumns are the columns that a repeated import overwrites.
	valueColumns []string
	// initialValues maps the further columns of a new row to SQL expressions.
	initialValues map[string]string
	// protectedKeysSQL, if set, selects the import keys that the import must not change.
	protectedKeysSQL string
	// convertFeature returns rows that hold the import key and then valueColumns.
	convertFeature func(osm.Feature) ([][]any, SkipReason)
}

// Import streams the GeoJSON of input into the dataset's table. It runs in one transaction,
// so an error changes nothing.
func (dataset Dataset) Import(ctx context.Context, db *gorm.DB, input io.Reader) (Summary, error) {
	summary := Summary{SkippedCounts: map[SkipReason]int{}}
	err := runInPgxTransaction(ctx, db, func(tx pgx.Tx) error {
		if err := dataset.createStagingTable(ctx, tx); err != nil {
			return err
		}
		if err := dataset.stageFeatures(ctx, tx, input, &summary); err != nil {
			return err
		}
		return dataset.mergeStagedRows(ctx, tx, &summary)
	})
	return summary, err
}

func (dataset Dataset) stageFeatures(ctx context.Context, tx pgx.Tx, input io.Reader, summary *Summary) error {
	var batch [][]any
	copyBatch := func() error {
		_, err := tx.CopyFrom(ctx, pgx.Identifier{"staged_rows"}, dataset.listStagedColumns(), pgx.CopyFromRows(batch))
		batch = batch[:0]
		return err
	}
	err := osm.ReadFeatures(input, func(feature osm.Feature) error {
		summary.FeatureCount++
		rows, skipReason := dataset.convertFeature(feature)
		if skipReason != "" {
			summary.countSkipped(skipReason, 1)
		}
		if batch = append(batch, rows...); len(batch) >= batchSize {
			return copyBatch()
		}
		return ctx.Err()
	})
	if err != nil {
		return err
	}
	return copyBatch()
}

// runInPgxTransaction bypasses GORM, which has no COPY.
func runInPgxTransaction(ctx context.Context, db *gorm.DB, run func(pgx.Tx) error) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire database connection: %w", err)
	}
	err = connection.Raw(func(driverConnection any) error {
		return pgx.BeginFunc(ctx, driverConnection.(*stdlib.Conn).Conn(), run)
	})
	return errors.Join(err, connection.Close())
}
