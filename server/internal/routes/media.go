package routes

import (
	"context"
	"io"
	"mime/multipart"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/photo"
	"vanfolk/server/internal/problem"
)

// UploadMedia handles POST /media.
func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	upload, err := h.media.UploadPhoto(ctx, access.GetViewer(ctx), file)
	return api.UploadMedia201JSONResponse(upload), err
}

// GetMedia handles GET /media/{key}.
func (h *Handler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	size := photo.SizeFull
	if request.Params.Size != nil {
		size = photo.Size(*request.Params.Size)
	}
	download, err := h.media.OpenPhoto(ctx, access.GetViewer(ctx), request.Key, size)
	if err != nil {
		return nil, err
	}
	headers := api.GetMedia200ResponseHeaders{CacheControl: "private, no-store"}
	if download.IsPublic {
		headers.CacheControl = "public, max-age=31536000, immutable"
	}
	return api.GetMedia200ImageJpegResponse{Body: download.Reader, ContentLength: download.Reader.Size(), Headers: headers}, nil
}

func findFilePart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextPart()
		switch {
		case err == io.EOF: //nolint:errorlint // A wrapped io.EOF means that the body is truncated.
			return nil, problem.NewFieldError("file", api.FieldErrorCodeRequired, "The form has no part named file")
		case err != nil:
			return nil, problem.New(api.ProblemCodeMalformedRequest, "The body is not a multipart form")
		case part.FormName() == "file":
			return part, nil
		}
	}
}
