package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"os"

	"gocloud.dev/blob"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
)

const maxFileBytes = 5 << 20

// UploadPhoto stores file in every size, without its metadata.
func (s *Service) UploadPhoto(ctx context.Context, viewer access.Viewer, file io.Reader) (api.Media, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.Uploads, viewer.ID.String()); err != nil {
		return api.Media{}, err
	}
	processed, err := s.processFile(ctx, file)
	switch {
	case errors.Is(err, photo.ErrUnsupported):
		return api.Media{}, problem.New(api.ProblemCodePhotoUnsupported, "file is not a valid JPEG, PNG or WebP image")
	case errors.Is(err, photo.ErrTooLarge):
		return api.Media{}, problem.New(api.ProblemCodePhotoTooLarge, "file has more than 25 megapixels")
	case errors.Is(err, io.ErrUnexpectedEOF):
		return api.Media{}, problem.New(api.ProblemCodeMalformedRequest, "The multipart body is truncated")
	case err != nil:
		return api.Media{}, err
	}

	upload := models.Media{Key: rand.Text(), OwnerID: &viewer.ID, Blurhash: processed.Blurhash, PerceptualHash: &processed.PerceptualHash}
	// The row precedes the files, so that the clean-up job finds those of an interrupted upload.
	if err := s.DB.WithContext(ctx).Create(&upload).Error; err != nil {
		return api.Media{}, fmt.Errorf("create upload of user %s: %w", viewer.ID, err)
	}
	return api.Media{Key: upload.Key, Blurhash: upload.Blurhash}, s.writeFiles(ctx, upload.Key, processed)
}

// processFile buffers file on disk, so that uploads that wait for the processor hold no memory.
func (s *Service) processFile(ctx context.Context, file io.Reader) (photo.Photo, error) {
	buffer, err := os.CreateTemp("", "vanfolk-upload-")
	if err != nil {
		return photo.Photo{}, fmt.Errorf("create upload buffer: %w", err)
	}
	defer func() { _ = errors.Join(buffer.Close(), os.Remove(buffer.Name())) }()

	byteCount, err := io.Copy(buffer, io.LimitReader(file, maxFileBytes+1))
	if err != nil {
		return photo.Photo{}, fmt.Errorf("receive upload: %w", err)
	}
	if byteCount > maxFileBytes {
		return photo.Photo{}, problem.New(api.ProblemCodePhotoTooLarge, "file is larger than 5 MB")
	}
	return s.processor.Process(ctx, io.NewSectionReader(buffer, 0, byteCount))
}

func (s *Service) writeFiles(ctx context.Context, key string, processed photo.Photo) error {
	for size, content := range map[photo.Size][]byte{
		photo.SizeFull: processed.Full, photo.SizeCard: processed.Card, photo.SizeThumbnail: processed.Thumbnail,
	} {
		err := s.MediaBucket.WriteAll(ctx, photo.GetBlobKey(key, size), content, &blob.WriterOptions{ContentType: "image/jpeg"})
		if err != nil {
			return fmt.Errorf("store %s size: %w", size, err)
		}
	}
	return nil
}
