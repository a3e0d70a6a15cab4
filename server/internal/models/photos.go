package models

import "github.com/lib/pq"

// Photos holds the photos of a build post, place or listing. The first is the cover.
type Photos struct {
	PhotoKeys     pq.StringArray `gorm:"type:text[]"`
	CoverBlurhash string
}
