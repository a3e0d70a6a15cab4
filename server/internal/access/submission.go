package access

import (
	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
)

// isSubmitter reports whether the viewer submitted an event or place.
func (viewer Viewer) isSubmitter(submission models.Submission) bool {
	return submission.SubmitterID != nil && *submission.SubmitterID == viewer.ID
}

// CheckCanChangeSubmission allows an edit or deletion to a moderator,
// and to the submitter until approval.
func (viewer Viewer) CheckCanChangeSubmission(submission models.Submission) error {
	if viewer.IsModerator() || (viewer.isSubmitter(submission) && submission.Status != api.SubmissionStatusApproved) {
		return nil
	}
	return problem.New(api.ProblemCodeForbidden, "Only a moderator can change an approved submission")
}

// ResubmitIfRejected returns a rejected submission to the queue when its submitter edits it.
func (viewer Viewer) ResubmitIfRejected(submission *models.Submission) {
	if viewer.isSubmitter(*submission) && submission.Status == api.SubmissionStatusRejected {
		submission.Status = api.SubmissionStatusPending
		submission.RejectReason = nil
	}
}

// GetVisibleSubmitterID withholds the submitter from other members,
// because a submitted place shows where someone stays.
func (viewer Viewer) GetVisibleSubmitterID(submission models.Submission) *uuid.UUID {
	if viewer.IsModerator() || viewer.isSubmitter(submission) {
		return submission.SubmitterID
	}
	return nil
}
