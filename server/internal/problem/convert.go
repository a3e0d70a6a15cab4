package problem

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"vanfolk/server/api"
)

// ConvertError returns the response body for err. Only the text of an *Error reaches the caller.
func ConvertError(err error) api.Problem {
	if reported, ok := errors.AsType[*Error](err); ok {
		return reported.Problem
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(api.ProblemCodeBodyTooLarge, "The request body exceeds %d bytes", tooLarge.Limit).Problem
	}
	switch {
	case isMissingRow(err):
		return NewNotFound().Problem
	case isTransient(err):
		return New(api.ProblemCodeServiceUnavailable, "A backing service is temporarily unavailable").Problem
	default:
		return New(api.ProblemCodeInternalError, "The server failed to process the request").Problem
	}
}

// isMissingRow includes a foreign key violation: the referenced row was deleted concurrently.
func isMissingRow(err error) bool {
	if databaseErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return databaseErr.Code == pgerrcode.ForeignKeyViolation
	}
	return errors.Is(err, gorm.ErrRecordNotFound)
}

func isTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if databaseErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsOperatorIntervention(databaseErr.Code) ||
			pgerrcode.IsInsufficientResources(databaseErr.Code) ||
			pgerrcode.IsTransactionRollback(databaseErr.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, context.Canceled)
}
