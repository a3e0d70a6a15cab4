package trips

import (
	"context"
	"errors"
	"fmt"
	"math"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/routing"
)

// coordinateScale rounds the geometry to about one metre.
const coordinateScale = 1e5

// ComputeRoute routes through stops with the viewer's vehicle dimensions.
func (s *Service) ComputeRoute(ctx context.Context, viewer access.Viewer, stops []api.Position) (api.Route, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.Routes, viewer.ID.String()); err != nil {
		return api.Route{}, err
	}
	var user models.User
	if err := s.DB.WithContext(ctx).Take(&user, "id = ?", viewer.ID).Error; err != nil {
		return api.Route{}, fmt.Errorf("find user %s: %w", viewer.ID, err)
	}

	points := lo.Map(stops, func(stop api.Position, _ int) orb.Point { return orb.Point{stop.Lon, stop.Lat} })
	legs, err := s.router.ComputeLegs(ctx, points, convertDimensions(user.VehicleDimensions))
	if errors.Is(err, routing.ErrNoRouteForVehicle) {
		return api.Route{}, problem.New(api.ProblemCodeNoRouteForVehicle, "No route admits the vehicleDimensions")
	}
	if err != nil {
		return api.Route{}, fmt.Errorf("%w: %w", problem.New(api.ProblemCodeRouteUnavailable, "Route unavailable"), err)
	}
	return JoinLegs(legs), nil
}

func convertDimensions(dimensions api.VehicleDimensions) routing.Vehicle {
	return routing.Vehicle{
		HeightM: lo.FromPtr(dimensions.HeightM),
		WidthM:  lo.FromPtr(dimensions.WidthM),
		LengthM: lo.FromPtr(dimensions.LengthM),
		WeightT: lo.FromPtr(dimensions.WeightT),
	}
}

// JoinLegs returns the route that consists of legs.
func JoinLegs(legs []routing.Leg) api.Route {
	var route api.Route
	for _, leg := range legs {
		for _, point := range leg.Geometry {
			route.Geometry = append(route.Geometry, []float64{roundCoordinate(point.Lon()), roundCoordinate(point.Lat())})
		}
		routeLeg := api.RouteLeg{
			DistanceM:  math.Round(leg.DistanceM),
			DurationS:  math.Round(leg.DurationS),
			IsEstimate: leg.IsEstimate,
			EndIndex:   len(route.Geometry) - 1,
		}
		route.Legs = append(route.Legs, routeLeg)
		route.DistanceM += routeLeg.DistanceM
		route.DurationS += routeLeg.DurationS
		route.IsEstimate = route.IsEstimate || leg.IsEstimate
	}
	return route
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*coordinateScale) / coordinateScale
}
