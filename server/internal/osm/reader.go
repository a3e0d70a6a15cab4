// Package osm reads OpenStreetMap objects from GeoJSON, as osmium export and Overpass Turbo write it.
package osm

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
)

// recordSeparator precedes each feature of a GeoJSON text sequence (RFC 8142).
const recordSeparator = '\x1e'

var errNotGeoJSON = errors.New("expected a GeoJSON FeatureCollection or Feature; convert OpenStreetMap files with osmium export")

// ReadFeatures calls handleFeature for each feature of a FeatureCollection or a sequence of
// features, holding one in memory at a time. An error names the feature's number and line.
func ReadFeatures(input io.Reader, handleFeature func(Feature) error) error {
	text := &lineCounter{source: transform.NewReader(input, transform.Chain(
		unicode.BOMOverride(encoding.UTF8Validator),
		runes.Remove(runes.Predicate(func(character rune) bool { return character == recordSeparator })),
	))}
	reader := featureReader{text: text, lineNumber: 1, decoder: json.NewDecoder(text), handleFeature: handleFeature}
	if err := reader.readDocument(); err != nil {
		if errors.Is(err, io.EOF) {
			err = io.ErrUnexpectedEOF
		}
		return fmt.Errorf("feature %d, near line %d: %w", reader.featureCount+1, reader.lineNumber, err)
	}
	return nil
}

type featureReader struct {
	decoder       *json.Decoder
	handleFeature func(Feature) error
	featureCount  int
	lineNumber    int
	text          *lineCounter
	unparsed      bytes.Buffer
}

func (r *featureReader) readDocument() error {
	for objectCount := 0; ; objectCount++ {
		token, err := r.decoder.Token()
		if errors.Is(err, io.EOF) && objectCount > 0 {
			return nil
		}
		if err != nil && !errors.Is(err, io.EOF) {
			return fmt.Errorf("%w (%w)", errNotGeoJSON, err)
		}
		if token != json.Delim('{') {
			return errNotGeoJSON
		}
		r.markLineNumber()
		if err := r.readObject(); err != nil {
			return err
		}
	}
}

// readObject reads the members of a top-level object, which can come in any order.
func (r *featureReader) readObject() error {
	var object rawFeature
	targets := map[json.Token]any{"type": &object.Type, "id": &object.ID, "geometry": &object.Geometry, "properties": &object.Properties}
	isCollection := false
	for r.decoder.More() {
		key, err := r.decoder.Token()
		if err != nil {
			return err
		}
		if key == "features" {
			isCollection = true
			err = r.readFeatureArray()
		} else {
			err = r.decoder.Decode(cmp.Or[any](targets[key], new(json.RawMessage)))
		}
		if err != nil {
			return err
		}
	}
	if _, err := r.decoder.Token(); err != nil || isCollection {
		return err
	}
	return r.emitFeature(object)
}

func (r *featureReader) readFeatureArray() error {
	if token, err := r.decoder.Token(); token != json.Delim('[') {
		return cmp.Or(err, errors.New(`"features" must be an array`))
	}
	for r.decoder.More() {
		r.markLineNumber()
		var object rawFeature
		if err := r.decoder.Decode(&object); err != nil {
			return err
		}
		if err := r.emitFeature(object); err != nil {
			return err
		}
	}
	_, err := r.decoder.Token()
	return err
}

func (r *featureReader) emitFeature(object rawFeature) error {
	if object.Type != "Feature" {
		return errNotGeoJSON
	}
	if err := r.handleFeature(newFeature(object)); err != nil {
		return err
	}
	r.featureCount++
	return nil
}

// markLineNumber records the line on which the decoder's next value starts.
func (r *featureReader) markLineNumber() {
	r.unparsed.Reset()
	_, _ = r.unparsed.ReadFrom(r.decoder.Buffered()) // Reading from memory cannot fail.
	unparsedNewlineCount := bytes.Count(bytes.TrimLeft(r.unparsed.Bytes(), ", \t\r\n"), []byte("\n"))
	r.lineNumber = 1 + r.text.newlineCount - unparsedNewlineCount
}

type lineCounter struct {
	source       io.Reader
	newlineCount int
}

func (c *lineCounter) Read(buffer []byte) (int, error) {
	byteCount, err := c.source.Read(buffer)
	c.newlineCount += bytes.Count(buffer[:byteCount], []byte("\n"))
	return byteCount, err
}
