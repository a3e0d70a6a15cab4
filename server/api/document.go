// Package api holds the HTTP contract and the types generated from it.
package api

import (
	_ "embed"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// GetDocument returns the parsed contract. Callers must not modify it.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(uuidPattern))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return document
})

const uuidPattern = `^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`

// validateDate replaces kin-openapi's pattern, which accepts 31 February.
func validateDate(value string) error {
	if _, err := time.Parse(time.DateOnly, value); err != nil {
		return errors.New("expected an existing date as YYYY-MM-DD")
	}
	return nil
}
