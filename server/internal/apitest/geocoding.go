package apitest

import (
	"net/url"
	"strings"

	"vanfolk/server/api"
)

// SearchLocations geocodes text. Each of parameters has the form name=value.
func (client *Client) SearchLocations(text string, parameters ...string) []api.Location {
	query := strings.Join(append(parameters, "q="+url.QueryEscape(text)), "&")
	return DecodeBody[api.LocationList](client.Get("/geocode?" + query)).Items
}
