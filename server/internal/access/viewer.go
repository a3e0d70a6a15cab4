// Package access describes who makes a request and what that caller may do.
package access

import (
	"context"
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
)

const newAccountPeriod = 24 * time.Hour

// Viewer is the caller of a request. The zero value is a guest.
type Viewer struct {
	models.UserSummary
	SessionID        uuid.UUID
	Role             api.Role
	Status           api.UserStatus
	SuspensionReason *string
	CreatedAt        time.Time
}

// IsGuest reports whether the request has no session.
func (viewer Viewer) IsGuest() bool {
	return viewer.ID == uuid.Nil
}

// IsModerator reports whether the viewer may moderate. A suspension withdraws that right.
func (viewer Viewer) IsModerator() bool {
	return viewer.Role == api.RoleModerator && viewer.Status == api.UserStatusActive
}

// GetNewAccountEnd returns the time at which the stricter limits of a new account end.
func (viewer Viewer) GetNewAccountEnd() time.Time {
	return viewer.CreatedAt.Add(newAccountPeriod)
}

// CheckCanPublish refuses a write that other members would see,
// unless the viewer is active and has a completed profile.
func (viewer Viewer) CheckCanPublish() error {
	if viewer.Status == api.UserStatusSuspended {
		err := problem.New(api.ProblemCodeAccountSuspended, "The account is suspended")
		err.Reason = viewer.SuspensionReason
		return err
	}
	if viewer.DisplayName == "" {
		return problem.New(api.ProblemCodeProfileIncomplete, "The account has no displayName")
	}
	return nil
}

// CheckOwner refuses a change to an item of another member.
func (viewer Viewer) CheckOwner(ownerID uuid.UUID) error {
	if ownerID != viewer.ID {
		return problem.New(api.ProblemCodeForbidden, "Only the owner can change the resource")
	}
	return nil
}

type viewerKey struct{}

// WithViewer returns a context that carries viewer.
func WithViewer(ctx context.Context, viewer Viewer) context.Context {
	return context.WithValue(ctx, viewerKey{}, viewer)
}

// GetViewer returns the viewer of ctx, or a guest.
func GetViewer(ctx context.Context) Viewer {
	viewer, _ := ctx.Value(viewerKey{}).(Viewer)
	return viewer
}
