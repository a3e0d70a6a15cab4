package apitest

import (
	"github.com/samber/lo"

	"vanfolk/server/api"
)

// NewEventInput returns a valid body for POST /events with overrides applied.
func NewEventInput(overrides JSON) JSON {
	return lo.Assign(JSON{
		"name": "Spring Van Meetup", "kind": "meetup", "startDate": "2090-05-01", "endDate": "2090-05-03",
		"venue": "Lakeside field", "lat": 47.66, "lon": 9.17, "country": "DE",
	}, overrides)
}

// SubmitEvent creates a pending event.
func (client *Client) SubmitEvent(overrides JSON) api.Event {
	return DecodeBody[api.Event](client.Post("/events", NewEventInput(overrides)))
}

// CreateApprovedEvent creates a public event.
func (client *Client) CreateApprovedEvent(overrides JSON) api.Event {
	event := client.SubmitEvent(overrides)
	event.Status = api.SubmissionStatusApproved
	client.Server.UpdateRow("events", event.ID, JSON{"status": event.Status})
	return event
}
