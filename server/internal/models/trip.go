package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// Trip is a member's private list of stops. Its first Version is 1.
type Trip struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	Name       string
	Stops      []api.Stop `gorm:"serializer:json"`
	Route      TripRoute  `gorm:"serializer:json"`
	Version    int
	MutationID uuid.UUID
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
}

// TripRoute is the route that the app saved with a trip. It is empty if the app had none.
type TripRoute struct {
	DistanceM  *float64        `json:"distanceM,omitempty"`
	DurationS  *float64        `json:"durationS,omitempty"`
	IsEstimate *bool           `json:"isEstimate,omitempty"`
	Legs       *[]api.RouteLeg `json:"legs,omitempty"`
	Geometry   *api.Geometry   `json:"geometry,omitempty"`
}

// ToAPI returns the trip as its owner receives it.
func (trip Trip) ToAPI() api.Trip {
	return api.Trip{
		ID:         trip.ID,
		OwnerID:    trip.OwnerID,
		Name:       trip.Name,
		Stops:      trip.Stops,
		DistanceM:  trip.Route.DistanceM,
		DurationS:  trip.Route.DurationS,
		IsEstimate: trip.Route.IsEstimate,
		Legs:       trip.Route.Legs,
		Geometry:   trip.Route.Geometry,
		Version:    trip.Version,
		MutationID: trip.MutationID,
		UpdatedAt:  trip.UpdatedAt,
	}
}
