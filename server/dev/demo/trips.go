package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/routing"
	"vanfolk/server/internal/services/trips"
)

type tripRecord struct {
	Owner string
	Name  string
	Age   time.Duration
	Stops []stopRecord
}

type stopRecord struct {
	Place    string
	Event    string
	Location townRecord `yaml:",inline"`
}

// addTrips saves each trip with the built-in router's estimate, as the app does.
func (d *dataset) addTrips(ctx context.Context) error {
	router := routing.NewRouter("", time.Now)
	for _, record := range mustLoadData[[]tripRecord]("trips") {
		stops := lo.Map(record.Stops, d.buildStop)
		points := lo.Map(stops, func(stop api.Stop, _ int) orb.Point { return orb.Point{stop.Lon, stop.Lat} })
		legs, err := router.ComputeLegs(ctx, points, routing.Vehicle{})
		if err != nil {
			return fmt.Errorf("route demo trip %q: %w", record.Name, err)
		}
		route := trips.JoinLegs(legs)
		trip := models.Trip{
			ID:      deriveID("trip", record.Name),
			OwnerID: d.users.mustGetRow(record.Owner).ID,
			Name:    record.Name,
			Stops:   stops,
			Route: models.TripRoute{
				DistanceM: &route.DistanceM, DurationS: &route.DurationS, IsEstimate: &route.IsEstimate,
				Legs: &route.Legs, Geometry: &route.Geometry,
			},
			Version:    1,
			MutationID: deriveID("trip mutation", record.Name),
			UpdatedAt:  d.now.Add(-record.Age),
		}
		d.trips = append(d.trips, trip)
		d.tripMutations = append(d.tripMutations, models.TripMutation{
			OwnerID: trip.OwnerID, TripID: trip.ID, ID: trip.MutationID, Version: trip.Version, CreatedAt: trip.UpdatedAt,
		})
	}
	return nil
}

func (d *dataset) buildStop(record stopRecord, order int) api.Stop {
	switch {
	case record.Place != "":
		place := d.places.mustGetRow(record.Place)
		return api.Stop{Order: order, Label: place.Name, Lat: place.Lat, Lon: place.Lon, RefType: api.StopRefTypePlace, RefID: &place.ID}
	case record.Event != "":
		event := d.events.mustGetRow(record.Event)
		return api.Stop{Order: order, Label: event.Name, Lat: event.Lat, Lon: event.Lon, RefType: api.StopRefTypeEvent, RefID: &event.ID}
	default:
		point := record.Location.mustFindPoint()
		return api.Stop{Order: order, Label: record.Location.Town, Lat: point.Lat(), Lon: point.Lon(), RefType: api.StopRefTypeAddress}
	}
}
