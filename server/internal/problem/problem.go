// Package problem defines the errors that the API reports, and their HTTP statuses.
package problem

import (
	"fmt"
	"math"
	"net/http"
	"time"

	"vanfolk/server/api"
)

var statusByCode = map[api.ProblemCode]int{
	api.ProblemCodeMalformedRequest:     http.StatusBadRequest,
	api.ProblemCodeInvalidSignInCode:    http.StatusBadRequest,
	api.ProblemCodeInvalidIdentityToken: http.StatusBadRequest,
	api.ProblemCodeProviderDisabled:     http.StatusBadRequest,
	api.ProblemCodeUnauthenticated:      http.StatusUnauthorized,
	api.ProblemCodeForbidden:            http.StatusForbidden,
	api.ProblemCodeAccountSuspended:     http.StatusForbidden,
	api.ProblemCodeProfileIncomplete:    http.StatusForbidden,
	api.ProblemCodeMemberBlocked:        http.StatusForbidden,
	api.ProblemCodeMemberDeleted:        http.StatusForbidden,
	api.ProblemCodeNotFound:             http.StatusNotFound,
	api.ProblemCodeIDConflict:           http.StatusConflict,
	api.ProblemCodeVersionConflict:      http.StatusConflict,
	api.ProblemCodeAlreadyModerated:     http.StatusConflict,
	api.ProblemCodeBodyTooLarge:         http.StatusRequestEntityTooLarge,
	api.ProblemCodePhotoTooLarge:        http.StatusRequestEntityTooLarge,
	api.ProblemCodePhotoUnsupported:     http.StatusUnsupportedMediaType,
	api.ProblemCodeValidationFailed:     http.StatusUnprocessableEntity,
	api.ProblemCodePhotoExpired:         http.StatusUnprocessableEntity,
	api.ProblemCodeNewAccountPriceCap:   http.StatusUnprocessableEntity,
	api.ProblemCodeNoRouteForVehicle:    http.StatusUnprocessableEntity,
	api.ProblemCodeRateLimited:          http.StatusTooManyRequests,
	api.ProblemCodeDailyListingLimit:    http.StatusTooManyRequests,
	api.ProblemCodeConversationLimit:    http.StatusTooManyRequests,
	api.ProblemCodeInternalError:        http.StatusInternalServerError,
	api.ProblemCodeRouteUnavailable:     http.StatusServiceUnavailable,
	api.ProblemCodeServiceUnavailable:   http.StatusServiceUnavailable,
}

// Error is a failure whose code and detail are sent to the caller.
type Error struct {
	api.Problem
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// WithRetryAfter sets the delay after which a retry can succeed.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfterS = new(int(math.Ceil(delay.Seconds())))
	return e
}

// New returns the error for code with a formatted detail.
func New(code api.ProblemCode, format string, arguments ...any) *Error {
	return &Error{api.Problem{Status: statusByCode[code], Code: code, Detail: fmt.Sprintf(format, arguments...)}}
}

// NewNotFound returns the error for a resource that is absent or that the caller may not see.
func NewNotFound() *Error {
	return New(api.ProblemCodeNotFound, "The resource does not exist")
}

// NewIDConflict returns the error for a client-generated id that belongs to another row.
func NewIDConflict() *Error {
	return New(api.ProblemCodeIDConflict, "id is already in use")
}

// NewFieldError returns the validation error for one request field.
func NewFieldError(field string, code api.FieldErrorCode, format string, arguments ...any) *Error {
	err := New(api.ProblemCodeValidationFailed, format, arguments...)
	err.Errors = &[]api.FieldError{{Field: field, Code: code}}
	return err
}
