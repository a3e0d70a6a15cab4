package account

import (
	"cmp"
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
)

var submissionOrder = pagination.Order[models.ModerationTarget]{
	Columns:      []string{"created_at", "target_id"},
	IsDescending: true,
	GetKey:       func(row *models.ModerationTarget) []any { return []any{&row.CreatedAt, &row.TargetID} },
}

// ListSubmissions returns one page of the events and places that the viewer submitted.
func (s *Service) ListSubmissions(ctx context.Context, viewer access.Viewer, request pagination.Request) (api.SubmissionPage, error) {
	query := s.DB.WithContext(ctx).Omit("body").Where("target_type IN ('event', 'place') AND owner_id = ?", viewer.ID)
	items, nextCursor, err := pagination.FindPage(query, submissionOrder, request, convertSubmission)
	return api.SubmissionPage{Items: items, NextCursor: nextCursor}, err
}

func convertSubmission(row models.ModerationTarget) api.Submission {
	return api.Submission{
		TargetType: row.TargetType,
		ID:         row.TargetID,
		Name:       row.Title,
		Status:     models.Submission{Status: api.SubmissionStatus(row.Status), Hiding: row.Hiding}.GetStatus(),
		Reason:     cmp.Or(row.HiddenReason, row.RejectReason),
		CreatedAt:  row.CreatedAt,
	}
}
