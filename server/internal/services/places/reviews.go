package places

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/visibility"
)

// maxUTCOffset lets a member in any time zone name the local current month.
const maxUTCOffset = 14 * time.Hour

// Review ids are time-ordered, so reviews of the same month come newest first.
var reviewOrder = pagination.Order[models.Review]{
	Columns:      []string{"visit_month", "reviews.id"},
	IsDescending: true,
	GetKey:       func(review *models.Review) []any { return []any{&review.VisitMonth, &review.ID} },
}

// ListReviews returns one page of a place's reviews, latest visit first.
func (s *Service) ListReviews(
	ctx context.Context, viewer access.Viewer, placeID uuid.UUID, request pagination.Request,
) (api.ReviewPage, error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.CheckVisible(db, visibility.Places, viewer, placeID); err != nil {
		return api.ReviewPage{}, err
	}
	query := db.InnerJoins("Author").Where("place_id = ?", placeID).Scopes(visibility.FilterRows(visibility.Reviews, viewer))
	items, nextCursor, err := pagination.FindPage(query, reviewOrder, request, convertReview)
	return api.ReviewPage{Items: items, NextCursor: nextCursor}, err
}

// SaveReview creates or replaces the viewer's review of a public place. A hidden review stays hidden.
func (s *Service) SaveReview(ctx context.Context, viewer access.Viewer, placeID uuid.UUID, input api.ReviewInput) (api.Place, error) {
	db := s.DB.WithContext(ctx)
	if currentMonth := db.NowFunc().Add(maxUTCOffset).Format("2006-01"); input.VisitMonth > currentMonth {
		return api.Place{}, problem.NewFieldError("visitMonth", api.FieldErrorCodeTooLarge, "visitMonth is after %s", currentMonth)
	}
	if err := s.Limiter.CountRequest(ctx, ratelimit.Reviews, viewer.ID.String()); err != nil {
		return api.Place{}, err
	}
	if err := visibility.CheckVisible(db.Where(visibility.Places.PublicCondition), visibility.Places, viewer, placeID); err != nil {
		return api.Place{}, err
	}
	err := db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "author_id"}, {Name: "place_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"rating", "body", "visit_month"}),
	}).Create(&models.Review{
		ID:         models.NewID(),
		PlaceID:    placeID,
		AuthorID:   viewer.ID,
		Rating:     input.Rating,
		Body:       lo.FromPtr(input.Body),
		VisitMonth: input.VisitMonth,
	}).Error
	if err != nil {
		return api.Place{}, fmt.Errorf("save review of place %s: %w", placeID, err)
	}
	return s.GetPlace(ctx, viewer, placeID)
}

// DeleteReview deletes the viewer's review of a place, if there is one.
func (s *Service) DeleteReview(ctx context.Context, viewer access.Viewer, placeID uuid.UUID) (api.Place, error) {
	err := s.DB.WithContext(ctx).Delete(&models.Review{}, "author_id = ? AND place_id = ?", viewer.ID, placeID).Error
	if err != nil {
		return api.Place{}, fmt.Errorf("delete review of place %s: %w", placeID, err)
	}
	return s.GetPlace(ctx, viewer, placeID)
}

func convertReview(review models.Review) api.Review {
	return api.Review{
		ID:           review.ID,
		Author:       review.Author.ToAPI(),
		Rating:       review.Rating,
		Body:         review.Body,
		VisitMonth:   review.VisitMonth,
		Status:       review.GetContentStatus(),
		HiddenReason: review.HiddenReason,
	}
}
