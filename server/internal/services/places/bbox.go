package places

import (
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

const (
	maxListSpanDeg = 2
	// spanToleranceDeg admits a span such as 6.3 to 8.3, which exceeds 2 in floating point.
	spanToleranceDeg = 1e-9
)

// parseBoundingBox parses minLon,minLat,maxLon,maxLat.
func parseBoundingBox(bbox string) (orb.Bound, error) {
	invalid := problem.NewFieldError("bbox", api.FieldErrorCodeInvalid,
		"bbox must be minLon,minLat,maxLon,maxLat in degrees, with each minimum below its maximum")
	parts := strings.Split(bbox, ",")
	var values [4]float64
	if len(parts) != len(values) {
		return orb.Bound{}, invalid
	}
	for index, part := range parts {
		var err error
		if values[index], err = strconv.ParseFloat(strings.TrimSpace(part), 64); err != nil {
			return orb.Bound{}, invalid
		}
	}
	bound := orb.Bound{Min: orb.Point(values[:2]), Max: orb.Point(values[2:])}
	if !isValidRange(bound.Left(), bound.Right(), 180) || !isValidRange(bound.Bottom(), bound.Top(), 90) {
		return orb.Bound{}, invalid
	}
	return bound, nil
}

// parseListBoundingBox parses the bbox of an unpaginated list of places.
func parseListBoundingBox(bbox string) (orb.Bound, error) {
	bound, err := parseBoundingBox(bbox)
	if err == nil && measureSpanDeg(bound) > maxListSpanDeg+spanToleranceDeg {
		return bound, problem.NewFieldError("bbox", api.FieldErrorCodeTooLarge,
			"bbox spans more than %d degrees; use /places/clusters", maxListSpanDeg)
	}
	return bound, err
}

// isValidRange is false for NaN.
func isValidRange(minimum, maximum, limit float64) bool {
	return -limit <= minimum && minimum < maximum && maximum <= limit
}

func measureSpanDeg(bound orb.Bound) float64 {
	return max(bound.Right()-bound.Left(), bound.Top()-bound.Bottom())
}
