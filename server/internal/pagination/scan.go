package pagination

import "gorm.io/gorm"

// DirectRow is a row that is scanned without GORM's reflection, for the most frequent lists.
type DirectRow interface {
	// ListScanTargets returns a pointer to the field for each selected column, in order.
	ListScanTargets() []any
}

// findRows appends the result of query to rows.
func findRows[Row any](query *gorm.DB, rows []Row) ([]Row, error) {
	var row Row
	directRow, isDirect := any(&row).(DirectRow)
	if !isDirect {
		err := query.Find(&rows).Error
		return rows, err
	}
	result, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer result.Close()
	targets := directRow.ListScanTargets()
	for result.Next() {
		if err := result.Scan(targets...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, result.Err()
}
