package geodata_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/internal/geodata"
)

func TestFindCountry(t *testing.T) {
	testCases := map[string]struct {
		point    orb.Point
		expected string
	}{
		"west bank of the Rhine":   {orb.Point{7.795, 48.573}, "FR"},
		"east bank of the Rhine":   {orb.Point{7.808, 48.573}, "DE"},
		"enclave":                  {orb.Point{12.447, 43.936}, "SM"},
		"exclave":                  {orb.Point{1.981, 42.464}, "ES"},
		"Canary Islands":           {orb.Point{-16.6, 28.25}, "ES"},
		"Crimea":                   {orb.Point{34.1, 44.95}, "UA"},
		"Kosovo":                   {orb.Point{21.16, 42.66}, "XK"},
		"off the Portuguese coast": {orb.Point{-8.95, 36.97}, "PT"},
		"open sea":                 {orb.Point{-20, 50}, ""},
		"outside the covered area": {orb.Point{-74, 40.7}, ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			code, found := geodata.FindCountry(testCase.point)

			assert.Equal(t, testCase.expected, code)
			assert.Equal(t, testCase.expected != "", found)
		})
	}
}

func TestFindCountryAgreesWithGeoNames(t *testing.T) {
	towns := geodata.LoadTowns()
	mismatchCount := 0

	for _, town := range towns {
		if code, _ := geodata.FindCountry(town.Point); code != town.Country {
			mismatchCount++
		}
	}

	assert.Less(t, float64(mismatchCount)/float64(len(towns)), 0.003)
}
