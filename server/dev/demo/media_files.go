package demo

import (
	"context"
	"fmt"
	"runtime"

	"github.com/samber/lo"
	"gocloud.dev/blob"
	"golang.org/x/sync/errgroup"

	"vanfolk/server/internal/photo"
)

// completionMarkerKey is stored after all files of the demo photos.
const completionMarkerKey = "demo-complete"

// storeFiles writes every size of every upload to bucket.
func (l *mediaLibrary) storeFiles(ctx context.Context, bucket *blob.Bucket) error {
	cache, err := openCardCache()
	if err != nil {
		return fmt.Errorf("open card cache: %w", err)
	}
	defer func() { _ = cache.Close() }()

	keysByImageName := lo.GroupBy(lo.Keys(l.uploadsByKey), func(key string) string { return l.uploadsByKey[key].image.name })
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for name, keys := range keysByImageName {
		group.Go(func() error { return storeImage(ctx, bucket, cache, l.images.mustGetRow(name), keys) })
	}
	if err := group.Wait(); err != nil {
		return err
	}
	return bucket.WriteAll(ctx, completionMarkerKey, nil, nil)
}

func storeImage(ctx context.Context, bucket *blob.Bucket, cache cardCache, image demoImage, keys []string) error {
	card, err := cache.getCard(ctx, image.full)
	if err != nil {
		return fmt.Errorf("resize demo image %q: %w", image.name, err)
	}
	contentBySize := map[photo.Size][]byte{photo.SizeFull: image.full, photo.SizeCard: card, photo.SizeThumbnail: image.thumbnail}
	for _, key := range keys {
		for size, content := range contentBySize {
			if err := bucket.WriteAll(ctx, photo.GetBlobKey(key, size), content, nil); err != nil {
				return fmt.Errorf("store demo image %q: %w", image.name, err)
			}
		}
	}
	return nil
}
