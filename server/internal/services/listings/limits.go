package listings

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services"
)

const (
	dailyListingLimit = 5
	dailyLimitPeriod  = 24 * time.Hour
	// newAccountPriceCap is 20,000 major units. Every supported currency has 100 minor units.
	newAccountPriceCap = 20_000 * 100
)

// GetLimits returns the limits that apply to the viewer's next listing.
func (s *Service) GetLimits(ctx context.Context, viewer access.Viewer) (api.ListingLimits, error) {
	creationTimes, err := findCountedCreationTimes(s.DB.WithContext(ctx), viewer)
	limits := api.ListingLimits{RemainingDailyCount: max(0, dailyListingLimit-len(creationTimes))}
	if endsAt := viewer.GetNewAccountEnd(); s.DB.NowFunc().Before(endsAt) {
		limits.PriceCap, limits.PriceCapEndsAt = new(newAccountPriceCap), &endsAt
	}
	return limits, err
}

// checkDailyLimit refuses one more counted listing. tx must hold the lock on the viewer's user row.
func checkDailyLimit(tx *gorm.DB, viewer access.Viewer) error {
	creationTimes, err := findCountedCreationTimes(tx, viewer)
	if err != nil || len(creationTimes) < dailyListingLimit {
		return err
	}
	retryAt := creationTimes[dailyListingLimit-1].Add(dailyLimitPeriod)
	return problem.New(api.ProblemCodeDailyListingLimit, "Daily listing limit reached").WithRetryAfter(retryAt.Sub(tx.NowFunc()))
}

// findCountedCreationTimes lists, newest first, the listings that count towards the daily limit.
func findCountedCreationTimes(db *gorm.DB, viewer access.Viewer) ([]time.Time, error) {
	var creationTimes []time.Time
	err := db.Model(&models.Listing{}).
		Where("seller_id = ? AND created_at > ?", viewer.ID, db.NowFunc().Add(-dailyLimitPeriod)).
		Where("status = 'active' OR hidden_at IS NOT NULL").
		Order("created_at DESC").Pluck("created_at", &creationTimes).Error
	if err != nil {
		return nil, fmt.Errorf("find recent listings of user %s: %w", viewer.ID, err)
	}
	return creationTimes, nil
}

// checkReactivation applies the daily limit to a listing that would start to count again.
func checkReactivation(tx *gorm.DB, viewer access.Viewer, listing models.Listing) error {
	isCounted := listing.Status == api.ListingStatusActive || listing.IsHidden()
	if isCounted || tx.NowFunc().Sub(listing.CreatedAt) >= dailyLimitPeriod {
		return nil
	}
	if err := services.LockUser(tx, viewer.ID); err != nil {
		return err
	}
	return checkDailyLimit(tx, viewer)
}

func checkPriceCap(viewer access.Viewer, price int, now time.Time) error {
	if endsAt := viewer.GetNewAccountEnd(); price > newAccountPriceCap && now.Before(endsAt) {
		return problem.New(api.ProblemCodeNewAccountPriceCap,
			"price %d exceeds the new-account cap of %d, which ends at %s", price, newAccountPriceCap, endsAt.Format(time.RFC3339))
	}
	return nil
}
