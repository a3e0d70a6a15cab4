package routes_test

import (
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

const requestsPerOperation = 40

var (
	// boundaryTexts holds a valid value for each pattern of the contract, and text that needs escaping.
	boundaryTexts = []string{
		"Solar van", "ab", "DE", "ZZ", "2026-08", "2099-12", "9,47,10,48", "-180,-90,180,90", "NaN,0,1,Inf", "5,5,5,5",
		"a@example.com", "www.example.org", "47.6, 9.1", `'"%_\?$1@name`, "{a,b}", "<b>", "🚐🚐🚐", "\u0301", "-", "WzFlOTksMSwxXQ",
	}
	boundaryDates = []string{"2027-05-01", "2090-05-03", "0000-01-01", "9999-12-31"}
	boundaryTimes = []string{"2027-05-01T10:00:00Z", "0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"}
	invalidValues = []any{nil, "", " ", "\x00", -1, 0.5, 1e300, math.MaxInt64, true, []any{nil}, apitest.JSON{}, strings.Repeat("a", 6000)}
)

// valueGenerator produces mostly valid values at the edges of their schemas.
type valueGenerator struct {
	*rand.Rand
	// idByResource holds the id of an existing row for the first segment of a path.
	idByResource map[string]uuid.UUID
	photoKey     string
}

func pickValue[Value any](generator valueGenerator, values []Value) Value {
	return values[generator.IntN(len(values))]
}

func (generator valueGenerator) generateValue(schema *openapi3.Schema) any {
	switch {
	case generator.IntN(40) == 0:
		return pickValue(generator, invalidValues)
	case len(schema.Enum) > 0:
		return pickValue(generator, schema.Enum)
	case schema.Type.Is("object"):
		return generator.generateObject(schema)
	case schema.Type.Is("array"):
		return lo.Times(int(schema.MinItems)+generator.IntN(5)/4, func(int) any { return generator.generateValue(schema.Items.Value) })
	case schema.Type.Is("boolean"):
		return generator.IntN(2) == 0
	case schema.Type.Is("string"):
		return generator.generateText(schema)
	default:
		minimum, maximum := lo.FromPtrOr(schema.Min, math.MinInt64), lo.FromPtrOr(schema.Max, math.MaxInt64)
		return pickValue(generator, []float64{minimum, maximum, lo.Clamp(42, minimum, maximum)})
	}
}

func (generator valueGenerator) generateObject(schema *openapi3.Schema) apitest.JSON {
	object := apitest.JSON{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || generator.IntN(3) == 0 {
			object[name] = generator.generateValue(schema.Properties[name].Value)
		}
	}
	return object
}

func (generator valueGenerator) generateText(schema *openapi3.Schema) string {
	switch schema.Format {
	case "uuid":
		return generator.idByResource[pickValue(generator, slices.Sorted(maps.Keys(generator.idByResource)))].String()
	case "date":
		return pickValue(generator, boundaryDates)
	case "date-time":
		return pickValue(generator, boundaryTimes)
	}
	if schema.Pattern != "" && schema.IsMatchingJSONString(generator.photoKey) {
		return generator.photoKey
	}
	longest := strings.Repeat("ß", int(min(lo.FromPtr(schema.MaxLength), 5000)))
	candidates := append(slices.Clone(boundaryTexts), longest)
	return pickValue(generator, slices.DeleteFunc(candidates, func(text string) bool { return !schema.IsMatchingJSONString(text) }))
}

func (generator valueGenerator) generateRequest(path string, operation *openapi3.Operation) (target string, body any) {
	query := url.Values{}
	if id, ok := generator.idByResource[strings.Split(path, "/")[1]]; ok && generator.IntN(5) > 0 {
		path = strings.Replace(path, "{id}", id.String(), 1)
	}
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		value := fmt.Sprint(generator.generateValue(parameter.Schema.Value))
		path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(lo.CoalesceOrEmpty(value, "0")), 1)
		if parameter.In == openapi3.ParameterInQuery && (parameter.Required || generator.IntN(4) == 0) {
			query.Set(parameter.Name, value)
		}
	}
	if operation.RequestBody != nil {
		body = generator.generateValue(lo.Values(operation.RequestBody.Value.Content)[0].Schema.Value)
	}
	return path + "?" + query.Encode(), body
}

func createGenerator(caller, other *apitest.Client) valueGenerator {
	postID := caller.CreateBuild(nil).ID
	return valueGenerator{rand.New(rand.NewPCG(1, 2)), map[string]uuid.UUID{
		"builds":        postID,
		"answers":       caller.CreateAnswer(postID, "Answer").ID,
		"events":        other.CreateApprovedEvent(nil).ID,
		"places":        caller.SubmitPlace(nil).ID,
		"listings":      caller.CreateListing(nil).ID,
		"conversations": caller.OpenConversation(other),
		"users":         other.ID,
		"me":            caller.ID,
		"trips":         uuid.New(),
		"none":          uuid.Nil,
	}, caller.CreatePhotoKey()}
}

func TestGeneratedRequestsNeverCauseAnInternalError(t *testing.T) {
	server := apitest.StartServer(t)
	paths := api.GetDocument().Paths

	for _, path := range paths.InMatchingOrder() {
		operations := paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(operations)) {
			caller := server.CreateModerator()
			generator := createGenerator(caller, server.CreateMember())
			hasInput := len(operations[method].Parameters) > 0 || operations[method].RequestBody != nil
			for range lo.Ternary(hasInput, requestsPerOperation, 1) {
				target, body := generator.generateRequest(path, operations[method])

				response := caller.SendJSON(method, target, body)

				require.NotEqual(t, http.StatusInternalServerError, response.Status, "%s %.300s %.600s", method, target, fmt.Sprint(body))
			}
		}
	}
}
