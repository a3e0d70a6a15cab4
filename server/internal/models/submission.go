package models

import (
	"github.com/google/uuid"

	"vanfolk/server/api"
)

// Submission holds the review state of an event or place.
type Submission struct {
	// SubmitterID is nil for an import and after the submitter deleted the account.
	SubmitterID  *uuid.UUID
	Status       api.SubmissionStatus
	RejectReason *string
	Hiding
}

// NewSubmission returns the state of an item that awaits review.
func NewSubmission(submitterID uuid.UUID) Submission {
	return Submission{SubmitterID: &submitterID, Status: api.SubmissionStatusPending}
}

// GetStatus returns the API status, in which hidden overrides the review state.
func (submission Submission) GetStatus() api.SubmissionStatus {
	if submission.IsHidden() {
		return api.SubmissionStatusHidden
	}
	return submission.Status
}
