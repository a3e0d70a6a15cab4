package apitest

import (
	"github.com/samber/lo"

	"vanfolk/server/api"
)

// NewListingInput returns a valid body for POST /listings with overrides applied.
func (client *Client) NewListingInput(overrides JSON) JSON {
	return lo.Assign(JSON{
		"kind": "part", "title": "Diesel heater", "description": "Used for one winter.", "price": 15000, "currency": "EUR",
		"condition": "used", "country": "DE", "city": "Konstanz", "photoKeys": []string{client.CreatePhotoKey()},
	}, overrides)
}

// CreateListing publishes a listing.
func (client *Client) CreateListing(overrides JSON) api.Listing {
	return DecodeBody[api.Listing](client.Post("/listings", client.NewListingInput(overrides)))
}
