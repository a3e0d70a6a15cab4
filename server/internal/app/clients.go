package app

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"time"

	"github.com/redis/go-redis/v9"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
)

const redisTimeout = time.Second

// newRedisClient returns a client that fails at once, because requests continue without Redis.
func newRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL is not a redis:// or rediss:// URL")
	}
	options.MaxRetries = -1
	options.DialTimeout = cmp.Or(options.DialTimeout, redisTimeout)
	options.ReadTimeout = cmp.Or(options.ReadTimeout, redisTimeout)
	return redis.NewClient(options), nil
}

func openMediaBucket(ctx context.Context, storageURL string) (*blob.Bucket, error) {
	parsed, err := url.Parse(storageURL)
	if err != nil {
		return nil, err
	}
	if parsed.Scheme != fileblob.Scheme {
		return blob.OpenBucket(ctx, storageURL)
	}
	// A rename from the system's temporary directory fails if the media directory is on another volume.
	opener := fileblob.URLOpener{Options: fileblob.Options{CreateDir: true, NoTempDir: true, Metadata: fileblob.MetadataDontWrite}}
	return opener.OpenBucketURL(ctx, parsed)
}
