package access_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

var memberEmailPattern = regexp.MustCompile(`[\w-]+@example\.com`)

type caller struct {
	name      string
	getClient func(fixture) *apitest.Client
	getStatus func(statuses) int
	// forbiddenTexts must appear in no response to this caller.
	forbiddenTexts []string
}

var callers = []caller{
	{"guest", func(f fixture) *apitest.Client { return f.Guest }, func(s statuses) int { return s.guest }, []string{pendingText, privateText}},
	{"other member", func(f fixture) *apitest.Client { return f.CreateMember() }, func(s statuses) int { return s.otherMember }, []string{pendingText, privateText}},
	{"owner", func(f fixture) *apitest.Client { return f.owner }, func(s statuses) int { return s.owner }, nil},
	{"suspended member", suspendOwner, func(s statuses) int { return s.suspendedMember }, nil},
	{"moderator", func(f fixture) *apitest.Client { return f.CreateModerator() }, func(s statuses) int { return s.moderator }, []string{privateText}},
}

func suspendOwner(f fixture) *apitest.Client {
	f.SuspendMember(f.owner, "Spam")
	return f.owner
}

func isRead(request expectation) bool {
	return getMethodsByOperationID()[request.operationID] == http.MethodGet
}

func TestEveryOperationHasAnExpectation(t *testing.T) {
	coveredIDs := lo.UniqMap(expectations, func(request expectation, _ int) string { return request.operationID })

	assert.ElementsMatch(t, lo.Keys(getMethodsByOperationID()), coveredIDs)
}

func TestEveryOperationEnforcesItsPermissions(t *testing.T) {
	for _, caller := range callers {
		t.Run(caller.name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(apitest.StartServer(t))
			f.addAvatar()
			client := caller.getClient(f)
			reads, writes := lo.FilterReject(expectations, func(request expectation, _ int) bool { return isRead(request) })

			for _, request := range append(reads, writes...) {
				response := f.sendRequest(client, request)

				assertResponse(t, caller, client, request, response)
				if hasChangedData := !isRead(request) && response.Status < http.StatusMultipleChoices; hasChangedData {
					f = createFixture(f.Server)
					client = caller.getClient(f)
				}
			}
		})
	}
}

func assertResponse(t *testing.T, caller caller, client *apitest.Client, request expectation, response *apitest.Response) {
	t.Helper()
	body, label := string(response.Body), request.operationID+" "+request.path
	status := lo.Ternary(response.Status < http.StatusMultipleChoices, success, response.Status)
	assert.Equal(t, caller.getStatus(request.expected), status, label)
	assert.Empty(t, lo.Without(memberEmailPattern.FindAllString(body, -1), client.Email), label)
	for _, text := range caller.forbiddenTexts {
		assert.NotContains(t, body, text, label)
	}
}

// listReadsWithPublicText returns the operations that show publicText to a guest or to a member who
// saved the place as a favourite.
func listReadsWithPublicText(f fixture) []string {
	member := f.CreateMember()
	f.InsertRows(&models.Favourite{UserID: member.ID, PlaceID: f.ids["place"]})
	var operationIDs []string
	for _, request := range expectations {
		for _, client := range []*apitest.Client{f.Guest, member} {
			if isRead(request) && strings.Contains(string(f.sendRequest(client, request).Body), publicText) {
				operationIDs = append(operationIDs, request.operationID)
			}
		}
	}
	return lo.Uniq(operationIDs)
}

func TestPublicItemsAppearInTheExpectedReads(t *testing.T) {
	f := createFixture(apitest.StartServer(t))

	assert.ElementsMatch(t, []string{
		"exportAccount", "getUser", "listBuilds", "getBuild", "listAnswers", "listEvents", "getEvent", "listPlaces",
		"listPlaceDetails", "getPlace", "listReviews", "listFavourites", "searchLocations", "listListings", "getListing",
	}, listReadsWithPublicText(f))
}

func TestHiddenItemsAppearInNoRead(t *testing.T) {
	f := createFixture(apitest.StartServer(t))
	moderator := f.CreateModerator()

	for targetType, id := range f.ids {
		moderator.ApplyAction("hide", targetType, id)
	}

	assert.Empty(t, listReadsWithPublicText(f))
}

func TestHiddenAnswerReviewAndBioAppearInNoReadOfAPublicItem(t *testing.T) {
	f := createFixture(apitest.StartServer(t))
	f.UpdateRow("build_posts", f.ids["post"], apitest.JSON{"title": "Visible", "body": ""})
	f.UpdateRow("events", f.ids["event"], apitest.JSON{"name": "Visible", "description": ""})
	f.UpdateRow("places", f.ids["place"], apitest.JSON{"name": "Visible", "description": ""})
	f.UpdateRow("listings", f.ids["listing"], apitest.JSON{"title": "Visible", "description": ""})

	f.HideRow("answers", f.ids["answer"])
	f.HideRow("reviews", f.ids["review"])
	f.HideRow("users", f.ids["user"])

	assert.Empty(t, listReadsWithPublicText(f))
}

func TestEveryReadRunsAtMostThreeStatements(t *testing.T) {
	f := createFixture(apitest.StartServer(t))
	f.addAvatar()
	f.UpdateRow("users", f.owner.ID, apitest.JSON{"role": "moderator"})

	for _, request := range expectations {
		if isRead(request) && request.operationID != "exportAccount" {
			assert.LessOrEqual(t, f.CountStatements(func() { f.sendRequest(f.owner, request) }), 3, request.path)
		}
	}
}
