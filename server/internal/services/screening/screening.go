// Package screening files the server's own reports on listings. It hides nothing.
package screening

import (
	"fmt"

	"gorm.io/gorm"

	"vanfolk/server/internal/models"
)

// ScreenListing reports duplicate photos and a possible dealer. Call it in the transaction that
// saved listing, after the save, so that a listing is never stored without its reports.
func ScreenListing(tx *gorm.DB, listing models.Listing) error {
	if err := reportDuplicatePhotos(tx, listing); err != nil {
		return fmt.Errorf("screen photos of listing %s: %w", listing.ID, err)
	}
	if err := reportPossibleDealer(tx, listing); err != nil {
		return fmt.Errorf("screen seller of listing %s: %w", listing.ID, err)
	}
	return nil
}
