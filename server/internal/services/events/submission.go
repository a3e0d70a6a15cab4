package events

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/moderation"
	"vanfolk/server/internal/validation"
	"vanfolk/server/internal/visibility"
)

// CreateEvent submits an event for review.
func (s *Service) CreateEvent(ctx context.Context, viewer access.Viewer, input api.EventInput) (api.Event, error) {
	event := models.Event{ID: models.ResolveID(input.ID), Submission: models.NewSubmission(viewer.ID)}
	if err := applyInput(&event, input); err != nil {
		return api.Event{}, err
	}
	if err := s.Limiter.CountRequest(ctx, ratelimit.Submissions, viewer.ID.String()); err != nil {
		return api.Event{}, err
	}
	err := services.CreateOnce(s.DB.WithContext(ctx), visibility.Events, viewer, event.ID, func(tx *gorm.DB) error {
		return tx.Create(&event).Error
	})
	if err != nil {
		return api.Event{}, fmt.Errorf("create event %s: %w", event.ID, err)
	}
	return s.GetEvent(ctx, viewer, event.ID)
}

// UpdateEvent changes an event, for its submitter until approval and for a moderator.
func (s *Service) UpdateEvent(ctx context.Context, viewer access.Viewer, id uuid.UUID, patch api.EventPatch) (api.Event, error) {
	err := s.changeEvent(ctx, viewer, id, func(tx *gorm.DB, event *models.Event) error {
		input, err := validation.ApplyPatch(convertToInput(*event), patch)
		if err != nil {
			return err
		}
		if err := applyInput(event, input); err != nil {
			return err
		}
		viewer.ResubmitIfRejected(&event.Submission)
		if err := tx.Save(event).Error; err != nil {
			return err
		}
		return moderation.RecordChange(tx, viewer, api.RecordedActionKindEdit, api.TargetTypeEvent, id)
	})
	if err != nil {
		return api.Event{}, err
	}
	return s.GetEvent(ctx, viewer, id)
}

// DeleteEvent deletes an event, for its submitter until approval and for a moderator.
func (s *Service) DeleteEvent(ctx context.Context, viewer access.Viewer, id uuid.UUID) error {
	return s.changeEvent(ctx, viewer, id, func(tx *gorm.DB, event *models.Event) error {
		if err := moderation.RecordChange(tx, viewer, api.RecordedActionKindDelete, api.TargetTypeEvent, id); err != nil {
			return err
		}
		return tx.Delete(event).Error
	})
}

// changeEvent runs change in a transaction that holds the lock on an event that the viewer may change.
func (s *Service) changeEvent(ctx context.Context, viewer access.Viewer, id uuid.UUID, change func(*gorm.DB, *models.Event) error) error {
	checkAccess := func(event *models.Event) error { return viewer.CheckCanChangeSubmission(event.Submission) }
	return services.ChangeRow(s.DB.WithContext(ctx), visibility.Events, viewer, id, checkAccess, change)
}

func applyInput(event *models.Event, input api.EventInput) (err error) {
	if input.EndDate.Before(input.StartDate.Time) {
		return problem.NewFieldError("endDate", api.FieldErrorCodeBeforeStart,
			"endDate %s is before startDate %s", input.EndDate, input.StartDate)
	}
	event.Name = input.Name
	event.Keywords = lo.Uniq(lo.FromPtr(input.Keywords))
	event.Kind = input.Kind
	event.StartDate, event.EndDate = input.StartDate.Time, input.EndDate.Time
	event.Venue = input.Venue
	event.Lat, event.Lon = input.Lat, input.Lon
	event.Country = input.Country
	event.Description = lo.FromPtr(input.Description)
	event.URL, err = validation.NormalizeWebsite(input.URL)
	return err
}

func convertToInput(event models.Event) api.EventInput {
	return api.EventInput{
		Name:        event.Name,
		Keywords:    new([]string(event.Keywords)),
		Kind:        event.Kind,
		StartDate:   api.Date{Time: event.StartDate},
		EndDate:     api.Date{Time: event.EndDate},
		Venue:       event.Venue,
		Lat:         event.Lat,
		Lon:         event.Lon,
		Country:     event.Country,
		URL:         event.URL,
		Description: &event.Description,
	}
}
