// Package validation normalises request input and checks it against the OpenAPI contract.
package validation

import (
	"encoding/json"
	"fmt"
	"strconv"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

// NormalizeJSON validates data against schema and returns it with normalised text and without
// unknown properties. encoding/json matches names case-insensitively, so an unknown "Title" would
// otherwise be bound without having been validated.
func NormalizeJSON(schema *openapi3.Schema, data []byte) ([]byte, error) {
	var value any
	if !utf8.Valid(data) || json.Unmarshal(data, &value) != nil {
		return nil, problem.New(api.ProblemCodeMalformedRequest, "The body is not JSON in UTF-8")
	}
	value, err := normalizeValue(schema, value, "")
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value, openapi3.MultiErrors()); err != nil {
		return nil, convertSchemaError(err, "")
	}
	return json.Marshal(value)
}

// DecodeJSON validates data against the named schema of the contract and decodes it into target.
func DecodeJSON(schemaName string, data []byte, target any) error {
	normalized, err := NormalizeJSON(api.GetDocument().Components.Schemas[schemaName].Value, data)
	if err != nil {
		return err
	}
	return json.Unmarshal(normalized, target)
}

// ApplyPatch returns current with the properties of a validated PATCH body.
// The result shares no pointer or slice with current.
func ApplyPatch[Input any](current Input, patch json.RawMessage) (Input, error) {
	var patched Input
	encoded, err := json.Marshal(current)
	if err == nil {
		err = json.Unmarshal(encoded, &patched)
	}
	if err == nil {
		err = json.Unmarshal(patch, &patched)
	}
	if err != nil {
		return patched, fmt.Errorf("apply patch to %T: %w", current, err)
	}
	return patched, nil
}

func normalizeValue(schema *openapi3.Schema, value any, field string) (any, error) {
	var err error
	switch typed := value.(type) {
	case string:
		return normalizeText(field, typed)
	case []any:
		for index := 0; schema.Items != nil && index < len(typed) && err == nil; index++ {
			typed[index], err = normalizeValue(schema.Items.Value, typed[index], joinFieldPath(field, strconv.Itoa(index)))
		}
	case map[string]any:
		for name, member := range typed {
			property, isKnown := schema.Properties[name]
			if !isKnown {
				delete(typed, name)
				continue
			}
			if typed[name], err = normalizeValue(property.Value, member, joinFieldPath(field, name)); err != nil {
				break
			}
		}
	}
	return value, err
}

func joinFieldPath(parent, name string) string {
	if parent == "" || name == "" {
		return parent + name
	}
	return parent + "." + name
}
