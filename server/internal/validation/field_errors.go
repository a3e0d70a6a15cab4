package validation

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

const maxFieldErrorCount = 20

var codeByKeyword = map[string]api.FieldErrorCode{
	"required":  api.FieldErrorCodeRequired,
	"minLength": api.FieldErrorCodeTooShort,
	"maxLength": api.FieldErrorCodeTooLong,
	"minimum":   api.FieldErrorCodeTooSmall,
	"maximum":   api.FieldErrorCodeTooLarge,
	"minItems":  api.FieldErrorCodeTooFew,
	"maxItems":  api.FieldErrorCodeTooMany,
}

// convertSchemaError returns the validation_failed problem for an error of kin-openapi.
func convertSchemaError(err error, parentField string) error {
	causes, isMultiple := errors.AsType[openapi3.MultiError](err)
	if !isMultiple {
		causes = openapi3.MultiError{err}
	}
	var fieldErrors []api.FieldError
	var details []string
	for _, cause := range causes[:min(len(causes), maxFieldErrorCount)] {
		fieldError, reason := describeViolation(cause, parentField)
		fieldErrors = append(fieldErrors, fieldError)
		details = append(details, fmt.Sprintf("%s: %s", fieldError.Field, reason))
	}
	result := problem.New(api.ProblemCodeValidationFailed, "%s", strings.Join(details, "; "))
	result.Errors = &fieldErrors
	return result
}

// describeViolation uses SchemaError.Reason, because the error's text quotes the submitted value.
func describeViolation(err error, parentField string) (fieldError api.FieldError, reason string) {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return api.FieldError{Field: parentField, Code: api.FieldErrorCodeRequired}, "value is required"
	}
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return api.FieldError{Field: parentField, Code: api.FieldErrorCodeInvalid}, "value has the wrong type"
	}
	code, ok := codeByKeyword[violation.SchemaField]
	if !ok {
		code = api.FieldErrorCodeInvalid
	}
	if violation.Value == "" {
		code = api.FieldErrorCodeRequired
	}
	field := joinFieldPath(parentField, strings.Join(violation.JSONPointer(), "."))
	return api.FieldError{Field: field, Code: code}, violation.Reason
}
