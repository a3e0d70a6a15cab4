package geocoding

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/geodata"
	"vanfolk/server/internal/problem"
)

// FindNearestTown returns the town nearest to point, with the country that point itself is in.
func (*Service) FindNearestTown(point orb.Point) (api.Location, error) {
	town, found := geodata.FindNearestTown(point)
	if !found {
		return api.Location{}, problem.New(api.ProblemCodeNotFound, "No known town is near lat and lon")
	}
	if country, found := geodata.FindCountry(point); found && country != town.Country {
		town.Country, town.Region = country, ""
	}
	return convertTown(town, town.Name), nil
}

func describeCoordinates(point orb.Point) api.Location {
	country, _ := geodata.FindCountry(point)
	return api.Location{
		Kind:    api.LocationKindCoordinates,
		Label:   fmt.Sprintf("%.5f, %.5f", point.Lat(), point.Lon()),
		Area:    findNearestTownName(point),
		Country: lo.EmptyableToPtr(country),
		Lat:     point.Lat(),
		Lon:     point.Lon(),
	}
}

func findNearestTownName(point orb.Point) *string {
	town, _ := geodata.FindNearestTown(point)
	return lo.EmptyableToPtr(town.Name)
}
