package streettiles

import (
	"encoding/binary"
	"errors"
	"sort"

	"github.com/paulmach/orb/maptile"
)

const fieldsPerEntry = 4

var errCorruptDirectory = errors.New("corrupt tile directory")

// entry locates either a run of identical tiles or a leaf directory.
type entry struct {
	tileID, runLength, length, offset uint64
}

// directory is ordered by tileID.
type directory []entry

func (e entry) isLeafDirectory() bool {
	return e.runLength == 0
}

func (e entry) getSection(parent section) section {
	return section{Offset: parent.Offset + int64(e.offset), Length: int64(e.length)}
}

// parseDirectory decodes an entry count followed by one column of varints per field.
func parseDirectory(content []byte) (directory, error) {
	var values []uint64
	for len(content) > 0 {
		value, byteCount := binary.Uvarint(content)
		if byteCount <= 0 {
			return nil, errCorruptDirectory
		}
		values, content = append(values, value), content[byteCount:]
	}
	entryCount := len(values) / fieldsPerEntry
	if len(values)%fieldsPerEntry != 1 || values[0] != uint64(entryCount) {
		return nil, errCorruptDirectory
	}
	idDeltas, runLengths, lengths, offsets := values[1:], values[1+entryCount:], values[1+2*entryCount:], values[1+3*entryCount:]

	entries := make(directory, entryCount)
	var previous entry
	for index := range entries {
		// An offset is stored plus one; zero means that the data follows the previous entry's.
		offset := previous.offset + previous.length
		if offsets[index] > 0 {
			offset = offsets[index] - 1
		}
		entries[index] = entry{tileID: previous.tileID + idDeltas[index], runLength: runLengths[index], length: lengths[index], offset: offset}
		previous = entries[index]
	}
	return entries, nil
}

// findEntry returns the run that holds tileID, or the leaf directory that may hold it.
func (d directory) findEntry(tileID uint64) (entry, bool) {
	nextIndex := sort.Search(len(d), func(index int) bool { return d[index].tileID > tileID })
	if nextIndex == 0 {
		return entry{}, false
	}
	match := d[nextIndex-1]
	return match, match.isLeafDirectory() || tileID < match.tileID+match.runLength
}

// computeTileID adds the tile's index on its zoom's Hilbert curve to the tile count of all lower zooms.
func computeTileID(tile maptile.Tile) uint64 {
	x, y, size := uint64(tile.X), uint64(tile.Y), uint64(1)<<tile.Z
	tileID := (size*size - 1) / 3
	for half := size / 2; half > 0; half /= 2 {
		quadrantX, quadrantY := x/half, y/half
		tileID += half * half * ((3 * quadrantX) ^ quadrantY)
		x, y = x%half, y%half
		if quadrantY == 0 {
			if quadrantX == 1 {
				x, y = half-1-x, half-1-y
			}
			x, y = y, x
		}
	}
	return tileID
}
