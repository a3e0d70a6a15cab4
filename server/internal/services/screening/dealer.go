package screening

import (
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services"
)

const maxPrivateVanCount = 3

// After a dismissal, only a van that was listed later causes another report.
const needsDealerReportSQL = `
	SELECT van_count > @maxVanCount AND NOT EXISTS (
		SELECT FROM reports
		WHERE target_id = @seller AND reason = 'possible_dealer' AND (status = 'open' OR created_at >= last_listed_at)
	)
	FROM (
		SELECT count(*) AS van_count, max(created_at) AS last_listed_at
		FROM listings WHERE seller_id = @seller AND kind = 'van' AND status = 'active'
	) AS vans`

func reportPossibleDealer(tx *gorm.DB, listing models.Listing) error {
	if listing.Kind != api.ListingKindVan || listing.Status != api.ListingStatusActive {
		return nil
	}
	if err := services.LockUser(tx, listing.SellerID); err != nil {
		return err
	}
	var needsReport bool
	parameters := map[string]any{"seller": listing.SellerID, "maxVanCount": maxPrivateVanCount}
	if err := tx.Raw(needsDealerReportSQL, parameters).Scan(&needsReport).Error; err != nil || !needsReport {
		return err
	}
	return tx.Create(new(models.NewReport(api.TargetTypeUser, listing.SellerID, api.ReportReasonPossibleDealer))).Error
}
