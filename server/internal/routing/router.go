// Package routing computes driving routes: with Valhalla where it has data, and otherwise as an
// estimate over the embedded main roads.
package routing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"
)

const (
	// routeTimeout is below the app's 15 s, so that the app gets an answer rather than a timeout.
	routeTimeout      = 12 * time.Second
	maxConcurrentLegs = 4
)

var (
	// ErrUnavailable means that Valhalla failed or that no known road joins two stops.
	ErrUnavailable = errors.New("route unavailable")
	// ErrNoRouteForVehicle means that Valhalla found no path that admits the vehicle.
	ErrNoRouteForVehicle = errors.New("no route for the vehicle dimensions")
)

// Vehicle holds the dimensions that a route must admit. Zero means unknown.
// The JSON names are those of Valhalla's costing options.
type Vehicle struct {
	HeightM float64 `json:"height,omitempty"`
	WidthM  float64 `json:"width,omitempty"`
	LengthM float64 `json:"length,omitempty"`
	WeightT float64 `json:"weight,omitempty"`
}

// Leg is the route between two consecutive stops.
type Leg struct {
	DistanceM float64
	DurationS float64
	// IsEstimate marks a leg over the main roads, which ignores the vehicle.
	IsEstimate bool
	Geometry   orb.LineString
}

// Router is safe for concurrent use.
type Router struct {
	// valhalla is nil if none is configured.
	valhalla *valhallaClient
}

// NewRouter returns a router that only estimates if valhallaURL is empty.
func NewRouter(valhallaURL string, getTime func() time.Time) *Router {
	if valhallaURL == "" {
		return &Router{}
	}
	return &Router{valhalla: newValhallaClient(valhallaURL, getTime)}
}

// ComputeLegs routes through two or more stops. The legs have at most MaxPointCount points in all.
//
// Each leg is a request of its own, because Valhalla by default accepts 20 locations and 5,000 km,
// and because an edit of a trip then recomputes only the legs that changed.
func (router *Router) ComputeLegs(ctx context.Context, stops []orb.Point, vehicle Vehicle) ([]Leg, error) {
	ctx, cancel := context.WithTimeout(ctx, routeTimeout)
	defer cancel()
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentLegs)

	legs := make([]Leg, len(stops)-1)
	for index := range legs {
		group.Go(func() error {
			leg, err := router.computeLeg(ctx, stops[index], stops[index+1], vehicle)
			if err != nil {
				return fmt.Errorf("compute leg %d: %w", index, err)
			}
			legs[index] = leg
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return simplifyLegs(legs), nil
}

func (router *Router) computeLeg(ctx context.Context, from, to orb.Point, vehicle Vehicle) (Leg, error) {
	if router.valhalla != nil {
		leg, err := router.valhalla.computeLeg(ctx, from, to, vehicle)
		if !errors.Is(err, errOutsideCoverage) {
			return leg, err
		}
	}
	return estimateLeg(loadRoadGraph(), from, to)
}
