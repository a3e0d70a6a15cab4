package imports

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
)

// mergeSQL writes only the rows that differ. A row that the statement inserted has no xmax.
const mergeSQL = `
	WITH distinct_rows AS (SELECT DISTINCT ON (import_key) * FROM staged_rows ORDER BY import_key, lat, lon),
	merged_rows AS (
		INSERT INTO %[1]s AS existing (%[2]s) SELECT %[3]s FROM distinct_rows ORDER BY floor(lon * 4), lat
		ON CONFLICT (import_key) DO UPDATE SET (%[4]s) = (%[5]s) WHERE (%[6]s) IS DISTINCT FROM (%[5]s)
		RETURNING xmax = 0 AS is_created
	)
	SELECT (SELECT count(*) FROM staged_rows), (SELECT count(*) FROM distinct_rows),
		count(*) FILTER (WHERE is_created), count(*) FILTER (WHERE NOT is_created)
	FROM merged_rows`

func (dataset Dataset) listStagedColumns() []string {
	return slices.Concat([]string{"import_key"}, dataset.valueColumns)
}

func (dataset Dataset) createStagingTable(ctx context.Context, tx pgx.Tx) error {
	_, err := tx.Exec(ctx, fmt.Sprintf("CREATE TEMPORARY TABLE staged_rows ON COMMIT DROP AS SELECT %s FROM %s WITH NO DATA",
		joinColumns("", dataset.listStagedColumns()), dataset.table))
	if err != nil {
		return fmt.Errorf("create staging table for %s: %w", dataset.table, err)
	}
	return nil
}

func (dataset Dataset) mergeStagedRows(ctx context.Context, tx pgx.Tx, summary *Summary) error {
	// Reads continue. Writes wait, so that the merge cannot overwrite a moderator's concurrent edit.
	if _, err := tx.Exec(ctx, "LOCK TABLE "+dataset.table+" IN EXCLUSIVE MODE"); err != nil {
		return fmt.Errorf("lock %s: %w", dataset.table, err)
	}
	if dataset.protectedKeysSQL != "" {
		result, err := tx.Exec(ctx, "DELETE FROM staged_rows WHERE import_key IN ("+dataset.protectedKeysSQL+")")
		if err != nil {
			return fmt.Errorf("exclude moderated %s: %w", dataset.table, err)
		}
		summary.countSkipped(SkipReasonModerated, int(result.RowsAffected()))
	}
	var stagedCount, distinctCount int
	err := tx.QueryRow(ctx, dataset.buildMergeSQL()).Scan(&stagedCount, &distinctCount, &summary.CreatedCount, &summary.UpdatedCount)
	if err != nil {
		return fmt.Errorf("merge into %s: %w", dataset.table, err)
	}
	summary.UnchangedCount = distinctCount - summary.CreatedCount - summary.UpdatedCount
	summary.countSkipped(SkipReasonDuplicate, stagedCount-distinctCount)

	// Searches would otherwise be planned for the table's old size until autovacuum runs.
	if _, err := tx.Exec(ctx, "ANALYZE "+dataset.table); err != nil {
		return fmt.Errorf("analyze %s: %w", dataset.table, err)
	}
	return nil
}

func (dataset Dataset) buildMergeSQL() string {
	columns, values := dataset.listStagedColumns(), dataset.listStagedColumns()
	for column, value := range dataset.initialValues {
		columns, values = append(columns, column), append(values, value)
	}
	return fmt.Sprintf(mergeSQL, dataset.table, joinColumns("", columns), joinColumns("", values),
		joinColumns("", dataset.valueColumns), joinColumns("excluded.", dataset.valueColumns), joinColumns("existing.", dataset.valueColumns))
}

func joinColumns(prefix string, columns []string) string {
	return prefix + strings.Join(columns, ", "+prefix)
}
