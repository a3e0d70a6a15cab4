package osm

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

const (
	metersPerFoot = 0.3048
	metersPerInch = 0.0254
)

var (
	quantityPattern      = regexp.MustCompile(`^(\d+(?:[.,]\d+)?)[\s\p{Zs}]*([a-z]*)$`)
	feetAndInchesPattern = regexp.MustCompile(`^(\d+) ?(?:'|’|′|ft) ?(?:(\d+) ?(?:"|”|″|''|in)?)?$`)

	metersPerUnit = map[string]float64{"": 1, "m": 1, "meter": 1, "metre": 1, "cm": 0.01, "ft": metersPerFoot}
	tonnesPerUnit = map[string]float64{"": 1, "t": 1, "tonne": 1, "kg": 0.001}
	// A duration has no default unit: "48" could be hours or days.
	hoursPerUnit = map[string]float64{"h": 1, "hr": 1, "hour": 1, "d": 24, "day": 24, "night": 24, "week": 168, "month": 720, "min": 1.0 / 60, "minute": 1.0 / 60}
)

// Tags are an object's OpenStreetMap tags.
type Tags map[string]string

// GetFirst returns the value of the first of keys that has one.
func (t Tags) GetFirst(keys ...string) string {
	for _, key := range keys {
		if value := t[key]; value != "" {
			return value
		}
	}
	return ""
}

// HasValue reports whether one of key's semicolon-separated values is among values.
func (t Tags) HasValue(key string, values ...string) bool {
	for value := range strings.SplitSeq(t[key], ";") {
		if slices.Contains(values, strings.ToLower(strings.TrimSpace(value))) {
			return true
		}
	}
	return false
}

// ParseMeters parses a length such as "2.1", "2,1 m" or 6'7". It returns false for other text.
func ParseMeters(value string) (float64, bool) {
	if match := feetAndInchesPattern.FindStringSubmatch(value); match != nil {
		return roundToHundredths(parseDecimal(match[1])*metersPerFoot + parseDecimal(match[2])*metersPerInch), true
	}
	return parseQuantity(value, metersPerUnit)
}

// ParseTonnes parses a weight such as "3.5" or "3500 kg". It returns false for other text.
func ParseTonnes(value string) (float64, bool) {
	return parseQuantity(value, tonnesPerUnit)
}

// ParseHours parses a duration such as "48 hours" or "3 nights". It returns false for other text.
func ParseHours(value string) (float64, bool) {
	return parseQuantity(value, hoursPerUnit)
}

func parseQuantity(value string, factorsByUnit map[string]float64) (float64, bool) {
	match := quantityPattern.FindStringSubmatch(strings.ToLower(value))
	if match == nil {
		return 0, false
	}
	factor, isKnownUnit := factorsByUnit[strings.TrimSuffix(match[2], "s")]
	return roundToHundredths(parseDecimal(match[1]) * factor), isKnownUnit
}

// parseDecimal returns 0 for the empty string, which is the only invalid text that the patterns capture.
func parseDecimal(digits string) float64 {
	number, _ := strconv.ParseFloat(strings.Replace(digits, ",", ".", 1), 64)
	return number
}

func roundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}
