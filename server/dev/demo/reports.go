package demo

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

type reportRecord struct {
	Type            api.TargetType
	Target          string
	Reason          api.ReportReason
	Age             time.Duration
	Reporter        string
	Note            *string
	HasMessages     bool   `yaml:"hasMessages"`
	OriginalListing string `yaml:"originalListing"`
}

func (d *dataset) addReports() {
	for _, record := range mustLoadData[[]reportRecord]("reports") {
		report := models.NewReport(record.Type, d.mustFindTargetID(record), record.Reason)
		report.Note = record.Note
		report.CreatedAt = d.now.Add(-record.Age)
		if record.Reporter != "" {
			report.ReporterID = new(d.users.mustGetRow(record.Reporter).ID)
		}
		if record.HasMessages {
			report.Messages = new(d.copyMessages(report.TargetID, *report.ReporterID))
		}
		if record.OriginalListing != "" {
			original := d.listings.mustGetRow(record.OriginalListing)
			report.PhotoMatch = &api.PhotoMatch{
				PhotoKey:         d.listings.mustGetRow(record.Target).PhotoKeys[0],
				OriginalType:     api.TargetTypeListing,
				OriginalID:       original.ID,
				OriginalPhotoKey: original.PhotoKeys[0],
			}
		}
		d.reports = append(d.reports, report)
	}
}

func (d *dataset) mustFindTargetID(record reportRecord) uuid.UUID {
	switch record.Type {
	case api.TargetTypeListing:
		return d.listings.mustGetRow(record.Target).ID
	case api.TargetTypeAnswer:
		return d.answers.mustGetRow(record.Target).ID
	case api.TargetTypePlace:
		return d.places.mustGetRow(record.Target).ID
	case api.TargetTypeUser:
		return d.users.mustGetRow(record.Target).ID
	default:
		panic(fmt.Sprintf("demo report has the unsupported type %q", record.Type))
	}
}

func (d *dataset) copyMessages(listingID, buyerID uuid.UUID) []api.ReportedMessage {
	conversation := lo.Must(lo.Find(d.conversations, func(conversation models.Conversation) bool {
		return lo.FromPtr(conversation.ListingID) == listingID && *conversation.BuyerID == buyerID
	}))
	return lo.FilterMap(d.messages, func(message models.Message, _ int) (api.ReportedMessage, bool) {
		copied := api.ReportedMessage{Body: message.Body, CreatedAt: message.CreatedAt, IsFromReporter: *message.SenderID == buyerID}
		return copied, message.ConversationID == conversation.ID
	})
}
