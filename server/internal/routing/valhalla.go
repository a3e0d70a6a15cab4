package routing

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/paulmach/orb"
	"github.com/samber/lo"
)

const (
	// searchCutoffM replaces Valhalla's 35 km, with which a stop outside its data gives a route
	// that ends at the data's edge.
	searchCutoffM = 2000
	legCacheSize  = 1024
	// legCachePeriod bounds how long a cached leg outlives an update of Valhalla's tiles.
	legCachePeriod = 24 * time.Hour
)

// Valhalla's error codes.
const (
	codeDistanceExceeded   = 154
	codeUnconnectedRegions = 170
	codeNoRoadNearby       = 171
	codeNoPath             = 442
)

// maxVehicle holds Valhalla's maxima. It silently replaces a larger value with that of a car.
var maxVehicle = Vehicle{HeightM: 10, WidthM: 10, LengthM: 50, WeightT: 100}

var errOutsideCoverage = errors.New("leg is outside Valhalla's coverage")

type legCacheKey struct {
	from, to    orb.Point
	vehicle     Vehicle
	periodStart int64
}

type valhallaResponse struct {
	ErrorCode int `json:"error_code"`
	Trip      struct {
		Legs []struct {
			Shape   string `json:"shape"`
			Summary struct {
				LengthKm  float64 `json:"length"`
				DurationS float64 `json:"time"`
			} `json:"summary"`
		} `json:"legs"`
	} `json:"trip"`
}

type valhallaClient struct {
	routeURL string
	getTime  func() time.Time
	legCache *lru.Cache[legCacheKey, Leg]
}

func newValhallaClient(baseURL string, getTime func() time.Time) *valhallaClient {
	legCache := lo.Must(lru.New[legCacheKey, Leg](legCacheSize))
	return &valhallaClient{routeURL: baseURL + "/route", getTime: getTime, legCache: legCache}
}

func (client *valhallaClient) computeLeg(ctx context.Context, from, to orb.Point, vehicle Vehicle) (Leg, error) {
	if vehicle.exceedsLimit(maxVehicle) {
		return Leg{}, fmt.Errorf("%w: %+v exceeds %+v", ErrNoRouteForVehicle, vehicle, maxVehicle)
	}
	key := legCacheKey{from, to, vehicle, client.getTime().Truncate(legCachePeriod).Unix()}
	if leg, isCached := client.legCache.Get(key); isCached {
		return leg, nil
	}

	response, err := client.requestRoute(ctx, from, to, vehicle)
	if err != nil {
		return Leg{}, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	leg, err := response.toLeg(vehicle)
	if err != nil {
		return Leg{}, err
	}
	leg = simplifyLegs([]Leg{leg})[0]
	client.legCache.Add(key, leg)
	return leg, nil
}

func (client *valhallaClient) requestRoute(ctx context.Context, from, to orb.Point, vehicle Vehicle) (*valhallaResponse, error) {
	body, err := json.Marshal(map[string]any{
		"locations": []map[string]float64{
			{"lat": from.Lat(), "lon": from.Lon(), "search_cutoff": searchCutoffM},
			{"lat": to.Lat(), "lon": to.Lon(), "search_cutoff": searchCutoffM},
		},
		"costing":         "auto",
		"costing_options": map[string]Vehicle{"auto": vehicle},
		"directions_type": "none",
	})
	if err != nil {
		return nil, fmt.Errorf("encode Valhalla request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, client.routeURL, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create Valhalla request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("call Valhalla: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	var decoded valhallaResponse
	if err := json.NewDecoder(response.Body).Decode(&decoded); err != nil {
		return nil, fmt.Errorf("decode Valhalla response with status %d: %w", response.StatusCode, err)
	}
	return &decoded, nil
}

func (response *valhallaResponse) toLeg(vehicle Vehicle) (Leg, error) {
	switch code := response.ErrorCode; {
	case code == codeDistanceExceeded, code == codeUnconnectedRegions, code == codeNoRoadNearby:
		return Leg{}, errOutsideCoverage
	case code == codeNoPath && vehicle != Vehicle{}:
		return Leg{}, ErrNoRouteForVehicle
	case len(response.Trip.Legs) != 1:
		return Leg{}, fmt.Errorf("%w: Valhalla returned no leg, error_code %d", ErrUnavailable, code)
	}

	leg := response.Trip.Legs[0]
	geometry := decodePolyline6(leg.Shape)
	if len(geometry) == 0 {
		return Leg{}, fmt.Errorf("%w: Valhalla returned an empty shape", ErrUnavailable)
	}
	return Leg{DistanceM: leg.Summary.LengthKm * 1000, DurationS: leg.Summary.DurationS, Geometry: geometry}, nil
}

func (vehicle Vehicle) exceedsLimit(limit Vehicle) bool {
	return vehicle.HeightM > limit.HeightM || vehicle.WidthM > limit.WidthM ||
		vehicle.LengthM > limit.LengthM || vehicle.WeightT > limit.WeightT
}
