package demo

import (
	"cmp"
	"time"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

// submissionRecord defaults to an approved item from a random member.
type submissionRecord struct {
	Submitter    string
	Status       api.SubmissionStatus
	RejectReason *string `yaml:"rejectReason"`
}

// buildSubmission dates an approved item before all generated activity, and any other item recently.
func (d *dataset) buildSubmission(record submissionRecord) (submission models.Submission, createdAt time.Time) {
	submission = models.Submission{
		SubmitterID:  &d.sampleMembers(1)[0],
		Status:       cmp.Or(record.Status, api.SubmissionStatusApproved),
		RejectReason: record.RejectReason,
	}
	if record.Submitter != "" {
		submission.SubmitterID = new(d.users.mustGetRow(record.Submitter).ID)
	}
	if submission.Status == api.SubmissionStatusApproved {
		return submission, d.now.AddDate(0, 0, -establishedAgeDays)
	}
	return submission, d.now.Add(-moderationDelay - time.Duration(1+d.random.IntN(40))*time.Hour)
}
