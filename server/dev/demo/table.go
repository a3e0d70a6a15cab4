package demo

import (
	"fmt"

	"github.com/google/uuid"
)

// table keeps rows in order and finds them by the name that the data files use.
type table[Row any] struct {
	rows        []Row
	indexByName map[string]int
}

func (t *table[Row]) addRow(name string, row Row) {
	if t.indexByName == nil {
		t.indexByName = map[string]int{}
	}
	t.indexByName[name] = len(t.rows)
	t.rows = append(t.rows, row)
}

func (t *table[Row]) mustGetRow(name string) Row {
	index, exists := t.indexByName[name]
	if !exists {
		panic(fmt.Sprintf("demo data refers to %q, which is not in %T", name, t.rows))
	}
	return t.rows[index]
}

// deriveID returns the same id for the same parts, so that a link to demo content survives reseeding.
func deriveID(parts ...any) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, fmt.Appendln(nil, parts...))
}
