// Package streettiles reads vector tiles from a PMTiles version 3 archive. The format is specified
// at https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md. Its reference Go library is
// not used, because it links the SDKs of three cloud providers and SQLite into the server.
package streettiles

import (
	"compress/gzip"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

const (
	magicAndVersion   = "PMTiles\x03"
	compressionNone   = 1
	compressionGzip   = 2
	tileTypeVector    = 1
	maxDirectoryDepth = 4
	unitsPerDegree    = 1e7
)

// ErrTileNotFound reports that the archive has no tile at the requested position.
var ErrTileNotFound = errors.New("tile not found")

type section struct {
	Offset, Length int64
}

// header has the binary layout of an archive's first bytes.
type header struct {
	MagicAndVersion                                    [8]byte
	RootDirectory, Metadata, LeafDirectories, TileData section
	_                                                  [25]byte
	DirectoryCompression, TileCompression, TileType    uint8
	MinZoom, MaxZoom                                   uint8
	MinLon, MinLat, MaxLon, MaxLat                     int32
}

// Archive is an open PMTiles file. It is safe for concurrent use.
type Archive struct {
	// Bound and MaxZoom describe the archive's coverage.
	Bound   orb.Bound
	MaxZoom int

	file          *os.File
	header        header
	rootDirectory directory
}

// Open opens the archive at path and checks that it holds vector tiles.
func Open(path string) (*Archive, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open street tiles: %w", err)
	}
	archive := &Archive{file: file}
	if err := archive.readIndex(); err != nil {
		return nil, errors.Join(fmt.Errorf("read street tiles %s: %w", path, err), file.Close())
	}
	return archive, nil
}

func (a *Archive) readIndex() error {
	if err := binary.Read(a.file, binary.LittleEndian, &a.header); err != nil {
		return err
	}
	if string(a.header.MagicAndVersion[:]) != magicAndVersion || a.header.TileType != tileTypeVector {
		return errors.New("not a PMTiles version 3 archive of vector tiles")
	}
	for _, compression := range []uint8{a.header.DirectoryCompression, a.header.TileCompression} {
		if compression != compressionNone && compression != compressionGzip {
			return fmt.Errorf("compression type %d is not supported; use gzip", compression)
		}
	}
	a.MaxZoom = int(a.header.MaxZoom)
	a.Bound = orb.Bound{
		Min: orb.Point{float64(a.header.MinLon) / unitsPerDegree, float64(a.header.MinLat) / unitsPerDegree},
		Max: orb.Point{float64(a.header.MaxLon) / unitsPerDegree, float64(a.header.MaxLat) / unitsPerDegree},
	}
	var err error
	a.rootDirectory, err = a.readDirectory(a.header.RootDirectory)
	return err
}

// Close closes the archive's file.
func (a *Archive) Close() error {
	return a.file.Close()
}

// ReadTile returns an uncompressed Mapbox vector tile, or ErrTileNotFound.
func (a *Archive) ReadTile(tile maptile.Tile) ([]byte, error) {
	if !tile.Valid() {
		return nil, ErrTileNotFound
	}
	tileID := computeTileID(tile)
	entries := a.rootDirectory
	for range maxDirectoryDepth {
		match, found := entries.findEntry(tileID)
		if !found {
			break
		}
		if !match.isLeafDirectory() {
			return a.readSection(match.getSection(a.header.TileData), a.header.TileCompression)
		}
		var err error
		if entries, err = a.readDirectory(match.getSection(a.header.LeafDirectories)); err != nil {
			return nil, err
		}
	}
	return nil, ErrTileNotFound
}

func (a *Archive) readDirectory(location section) (directory, error) {
	content, err := a.readSection(location, a.header.DirectoryCompression)
	if err != nil {
		return nil, err
	}
	return parseDirectory(content)
}

func (a *Archive) readSection(location section, compression uint8) ([]byte, error) {
	stored := io.NewSectionReader(a.file, location.Offset, location.Length)
	if compression == compressionNone {
		return io.ReadAll(stored)
	}
	decompressed, err := gzip.NewReader(stored)
	if err != nil {
		return nil, fmt.Errorf("decompress section at offset %d: %w", location.Offset, err)
	}
	return io.ReadAll(decompressed)
}
