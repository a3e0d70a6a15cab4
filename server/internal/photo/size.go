package photo

// Size names one of the files that are stored for a photo.
type Size string

// The stored sizes.
const (
	SizeFull      Size = "full"
	SizeCard      Size = "card"
	SizeThumbnail Size = "thumbnail"
)

// Sizes lists every Size.
var Sizes = []Size{SizeFull, SizeCard, SizeThumbnail}

// GetBlobKey returns the name under which the media store keeps one size of a photo.
func GetBlobKey(mediaKey string, size Size) string {
	return string(size) + "/" + mediaKey + ".jpg"
}
