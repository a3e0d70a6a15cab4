package validation

import (
	"net/http"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

// NormalizeParameters validates the parameters of request. It rewrites the query with normalised
// text and without empty values, so that "?category=" means no category.
func NormalizeParameters(request *http.Request, pathValues map[string]string, parameters openapi3.Parameters) error {
	received, err := url.ParseQuery(request.URL.RawQuery)
	if err != nil {
		return problem.New(api.ProblemCodeMalformedRequest, "The query string is not percent-encoded")
	}
	query := url.Values{}
	input := &openapi3filter.RequestValidationInput{
		Request:     request,
		PathParams:  pathValues,
		QueryParams: query,
		Options:     &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, reference := range parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInQuery {
			value, err := normalizeText(parameter.Name, received.Get(parameter.Name))
			if err != nil {
				return err
			}
			if value != "" {
				query.Set(parameter.Name, value)
			} else if !parameter.Required {
				continue
			}
		}
		if err := openapi3filter.ValidateParameter(request.Context(), input, parameter); err != nil {
			return convertSchemaError(err, parameter.Name)
		}
	}
	request.URL.RawQuery = query.Encode()
	return nil
}
