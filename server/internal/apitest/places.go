package apitest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/api"
)

// NewPlaceInput returns a valid body for POST /places with overrides applied. The place is in Sagres.
func NewPlaceInput(overrides JSON) JSON {
	return lo.Assign(JSON{"name": "Clifftop car park", "type": "sleep", "lat": 37.01, "lon": -8.95}, overrides)
}

// SubmitPlace submits a place, which is then pending.
func (client *Client) SubmitPlace(overrides JSON) api.Place {
	return DecodeBody[api.Place](client.Post("/places", NewPlaceInput(overrides)))
}

// CreateApprovedPlace submits a place and approves it.
func (client *Client) CreateApprovedPlace(overrides JSON) api.Place {
	place := client.SubmitPlace(overrides)
	place.Status = api.SubmissionStatusApproved
	client.Server.UpdateRow("places", place.ID, JSON{"status": place.Status})
	return place
}

// GetPlace returns the place with id.
func (client *Client) GetPlace(id uuid.UUID) api.Place {
	return DecodeBody[api.Place](client.Get("/places/" + id.String()))
}

// SaveReview reviews the place with placeID and returns that place.
func (client *Client) SaveReview(placeID uuid.UUID, overrides JSON) api.Place {
	input := lo.Assign(JSON{"rating": 4, "body": "Quiet at night.", "visitMonth": "2025-06"}, overrides)
	return DecodeBody[api.Place](client.Put("/places/"+placeID.String()+"/review", input))
}
