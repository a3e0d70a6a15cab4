// Package geodata holds the towns, country outlines and main roads of Europe that are embedded
// in the server. Each data set is decoded on first use, and is shared and read-only afterwards.
// tools/geodata generates the files in assets/.
package geodata

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"fmt"
	"io"

	"github.com/paulmach/orb"
)

const unitsPerDegree = 100_000

// mustDecompress panics on failure, because an embedded asset can only be corrupt in a broken build.
func mustDecompress(asset []byte) []byte {
	reader, err := gzip.NewReader(bytes.NewReader(asset))
	if err != nil {
		panic(fmt.Errorf("open embedded asset: %w", err))
	}
	content, err := io.ReadAll(reader)
	if err != nil {
		panic(fmt.Errorf("decompress embedded asset: %w", err))
	}
	return content
}

func mustDecodeJSON(asset []byte, target any) {
	if err := json.Unmarshal(mustDecompress(asset), target); err != nil {
		panic(fmt.Errorf("decode embedded asset: %w", err))
	}
}

// decodeLine expands [lon, lat, Δlon, Δlat, …], given in units of 0.00001°.
func decodeLine(deltas []int32) orb.LineString {
	line := make(orb.LineString, len(deltas)/2)
	var lon, lat int32
	for index := range line {
		lon += deltas[2*index]
		lat += deltas[2*index+1]
		line[index] = orb.Point{float64(lon) / unitsPerDegree, float64(lat) / unitsPerDegree}
	}
	return line
}
