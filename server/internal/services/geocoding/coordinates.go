package geocoding

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/paulmach/orb"
)

const (
	// maxQueryLength is where the app truncates a pasted link, possibly inside its longitude.
	maxQueryLength = 100

	numberPattern = `\d+(?:[.,]\d+)?`
	// anglePattern is degrees with optional minutes and seconds, separated by symbols or spaces.
	anglePattern = numberPattern + `(?:[°'" ]+` + numberPattern + `){0,2}[°'" ]*`
	// signedAnglePattern needs a fraction or a degree sign, so that "12 34" is searched as text.
	signedAnglePattern = `[-+]?(?:\d+[.,]\d+°?|\d+°(?: ?` + numberPattern + `')?(?: ?` + numberPattern + `")?)`
	separatorPattern   = `[,;/ ]`
)

var (
	// coordinatePatterns each capture two angles with their signs or hemispheres.
	coordinatePatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(` + signedAnglePattern + `)` + separatorPattern + `+(` + signedAnglePattern + `)$`),
		regexp.MustCompile(`^([-+]?\d+(?:\.\d+)?), ([-+]?\d+(?:\.\d+)?)$`),
		regexp.MustCompile(`^(` + anglePattern + `[NSEW])` + separatorPattern + `*(` + anglePattern + `[NSEW])$`),
		regexp.MustCompile(`^([NSEW] ?` + anglePattern + `)` + separatorPattern + `*([NSEW] ?` + anglePattern + `)$`),
		// A geo: URI or a map link.
		regexp.MustCompile(`^(?:GEO:|HTTPS?://.*?[@=])(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)`),
	}
	numberRegexp   = regexp.MustCompile(numberPattern)
	symbolReplacer = strings.NewReplacer(
		"''", `"`, "″", `"`, "”", `"`, "“", `"`, "′", "'", "’", "'", "‘", "'", "º", "°", "˚", "°",
		"−", "-", "–", "-", "(", "", ")", "",
	)
)

// parseCoordinates reads a latitude and a longitude as people type or paste them: with decimal
// points or commas, in degrees, minutes and seconds, with signs or hemisphere letters.
func parseCoordinates(text string) (orb.Point, bool) {
	mayBeTruncated := utf8.RuneCountInString(text) >= maxQueryLength
	text = strings.Join(strings.Fields(symbolReplacer.Replace(strings.ToUpper(text))), " ")
	for _, pattern := range coordinatePatterns {
		match := pattern.FindStringSubmatch(text)
		if match != nil && (!mayBeTruncated || len(match[0]) < len(text)) {
			return parseAnglePair(match[1], match[2])
		}
	}
	return orb.Point{}, false
}

func parseAnglePair(latText, lonText string) (orb.Point, bool) {
	if strings.ContainsAny(latText, "EW") {
		latText, lonText = lonText, latText
	}
	if strings.ContainsAny(latText, "EW") || strings.ContainsAny(lonText, "NS") {
		return orb.Point{}, false
	}
	lat, isLatValid := parseAngle(latText, 90)
	lon, isLonValid := parseAngle(lonText, 180)
	return orb.Point{lon, lat}, isLatValid && isLonValid
}

func parseAngle(text string, maxDegrees float64) (float64, bool) {
	degrees := 0.0
	for index, digits := range numberRegexp.FindAllString(text, -1) {
		value, err := strconv.ParseFloat(strings.Replace(digits, ",", ".", 1), 64)
		if err != nil || (index > 0 && value >= 60) {
			return 0, false
		}
		degrees += value / math.Pow(60, float64(index))
	}
	if strings.ContainsAny(text, "-SW") {
		return -degrees, degrees <= maxDegrees
	}
	return degrees, degrees <= maxDegrees
}
