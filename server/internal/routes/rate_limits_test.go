package routes_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/photo/phototest"
)

func TestRequestPastARateLimitIsRefusedWithThatLimit(t *testing.T) {
	server := apitest.StartServer(t)
	server.FreezeRedisClock()
	member, other := server.CreateMember(), server.CreateMember()
	postID, reviewPath := other.CreateBuild(nil).ID, "/places/"+other.CreateApprovedPlace(nil).ID.String()+"/review"
	bindRequest := func(method, path string, body apitest.JSON) func() *apitest.Response {
		return func() *apitest.Response { return member.SendJSON(method, path, body) }
	}

	for _, limit := range []struct {
		name        string
		count       int
		sendRequest func() *apitest.Response
	}{
		{"posts", 60, bindRequest(http.MethodPost, "/builds", member.NewBuildInput(nil))},
		{"answers", 60, bindRequest(http.MethodPost, "/answers", apitest.JSON{"postId": postID, "body": "Answer"})},
		{"reviews", 60, bindRequest(http.MethodPut, reviewPath, apitest.JSON{"rating": 4, "visitMonth": "2020-08"})},
		{"submissions", 60, bindRequest(http.MethodPost, "/events", apitest.NewEventInput(nil))},
		{"listings", 60, bindRequest(http.MethodPost, "/listings", member.NewListingInput(apitest.JSON{"id": postID}))},
		{"reports", 60, bindRequest(http.MethodPost, "/reports", apitest.JSON{"targetType": "post", "targetId": postID, "reason": "spam"})},
		{"uploads", 100, func() *apitest.Response { return member.UploadFile(phototest.GenerateJPEG(1, 8, 8)) }},
	} {
		for range limit.count {
			require.Less(t, limit.sendRequest().Status, http.StatusMultipleChoices, limit.name)
		}

		response := limit.sendRequest()

		assert.Contains(t, response.RequireProblem(api.ProblemCodeRateLimited).Detail, fmt.Sprintf("%d %s", limit.count, limit.name))
		assert.NotEmpty(t, response.Header.Get("Retry-After"))
	}
}
