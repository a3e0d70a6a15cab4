package database

import "gorm.io/gorm"

// DirectRow is a row that is scanned without GORM's reflection, for the most frequent lists.
type DirectRow interface {
	// ListScanTargets returns a pointer to the field for each selected column, in order.
	ListScanTargets() []any
}

// ScanRows runs query and passes each row to handleRow.
func ScanRows[Row any](query *gorm.DB, handleRow func(Row)) error {
	var row Row
	directRow, isDirect := any(&row).(DirectRow)
	if !isDirect {
		var rows []Row
		err := query.Find(&rows).Error
		for _, row := range rows {
			handleRow(row)
		}
		return err
	}

	result, err := query.Rows()
	if err != nil {
		return err
	}
	defer result.Close()
	targets := directRow.ListScanTargets()
	for result.Next() {
		if err := result.Scan(targets...); err != nil {
			return err
		}
		handleRow(row)
	}
	return result.Err()
}
