package geocoding

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseCoordinates(t *testing.T) {
	for text, expected := range map[string][]float64{
		"41.9019, 12.4537":                          {41.9019, 12.4537},
		"41.9019,12.4537":                           {41.9019, 12.4537},
		"41,9019, 12,4537":                          {41.9019, 12.4537},
		"41,9019,12,4537":                           {41.9019, 12.4537},
		"41,9019 12,4537":                           {41.9019, 12.4537},
		"(41.9019;\u00a012.4537)":                   {41.9019, 12.4537},
		"48, 11.5":                                  {48, 11.5},
		"37.00769, −8.94489":                        {37.00769, -8.94489},
		`37°00'27.7"N 8°56'41.6"W`:                  {37.00769, -8.94489},
		"37° 00′ 27,7″ N, 8° 56’ 41,6” W":           {37.00769, -8.94489},
		`37°00'27.7" -8°56'41.6"`:                   {37.00769, -8.94489},
		"N 37 00.4617 W 8 56.6933":                  {37.00769, -8.94489},
		"8.94489w 37.00769n":                        {37.00769, -8.94489},
		"37,00769° N, 8,94489° W":                   {37.00769, -8.94489},
		"51.5, -0.12":                               {51.5, -0.12},
		"geo:41.9019,12.4537?z=12":                  {41.9019, 12.4537},
		"https://maps.example/@41.9019,12.4537,15z": {41.9019, 12.4537},
	} {
		point, isCoordinates := parseCoordinates(text)

		assert.True(t, isCoordinates, text)
		assert.InDeltaSlice(t, expected, []float64{point.Lat(), point.Lon()}, 0.00001, text)
	}
}

func TestParseCoordinatesRefusesOtherText(t *testing.T) {
	// O is east in German and Dutch, and west in French.
	for _, text := range []string{"41,9019", "12 34", "A7", "N 340", "91.0, 12.0", "41.0, 181.0", "37°61'N 8°W", "37N 8S", "8E 9W", "48.1 N 2.5 O"} {
		_, isCoordinates := parseCoordinates(text)

		assert.False(t, isCoordinates, text)
	}
}

func TestTruncatedLinkParsesOnlyWithItsWholeLongitude(t *testing.T) {
	for ending, expected := range map[string]bool{"/@48.137154,11.5": false, "/@48.137154,11.576124,1": true} {
		start := "https://maps.example/" + strings.Repeat("a", maxQueryLength)

		_, isCoordinates := parseCoordinates(start[:maxQueryLength-len(ending)] + ending)

		assert.Equal(t, expected, isCoordinates, ending)
	}
}
