package events_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func listEvents(client *apitest.Client, query string) api.EventPage {
	return apitest.DecodeBody[api.EventPage](client.Get("/events?" + query))
}

func listNames(client *apitest.Client, query string) []string {
	return lo.Map(listEvents(client, query).Items, func(event api.EventSummary, _ int) string { return event.Name })
}

func TestListFiltersEvents(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	member.CreateApprovedEvent(apitest.JSON{"name": "Autumn", "kind": "show", "startDate": "2090-08-28", "endDate": "2090-09-06"})
	member.CreateApprovedEvent(apitest.JSON{"name": "Spring", "country": "FR"})
	member.CreateApprovedEvent(apitest.JSON{"name": "Past", "startDate": "2020-05-01", "endDate": "2020-05-01"})

	for query, expected := range map[string][]string{
		"":                              {"Spring", "Autumn"},
		"past=true":                     {"Past", "Spring", "Autumn"},
		"country=FR":                    {"Spring"},
		"kind=show":                     {"Autumn"},
		"from=2090-09-01&to=2090-09-30": {"Autumn"},
		"from=2090-05-03&to=2090-05-03": {"Spring"},
		"today=2090-05-03":              {"Spring", "Autumn"},
		"today=2090-05-04":              {"Autumn"},
	} {
		assert.Equal(t, expected, listNames(server.Guest, query), "query %q", query)
	}
}

func TestListIncludesAnEventThatEndsToday(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateMember().CreateApprovedEvent(apitest.JSON{"endDate": "2090-05-03"})

	server.AdvanceClock(time.Until(time.Date(2090, 5, 3, 23, 0, 0, 0, time.UTC)))

	assert.Len(t, listNames(server.Guest, ""), 1)
}

func TestSearchMatchesNamesAndKeywords(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	for _, name := range []string{"Spring Van Meetup", "Łódź", "Tromsø", "Straße", "Düsseldorf", "100% vans", "1000 vans", "a_b", "L'été", `A\B`} {
		member.CreateApprovedEvent(apitest.JSON{"name": name})
	}
	member.CreateApprovedEvent(apitest.JSON{"name": "Autumn Show", "keywords": []string{"Geländewagen"}})

	for term, expected := range map[string]string{
		"meetup": "Spring Van Meetup", "gelande": "Autumn Show",
		"lodz": "Łódź", "tromso": "Tromsø", "strasse": "Straße", "DUSSELDORF": "Düsseldorf",
		"100%": "100% vans", "_": "a_b", "'": "L'été", `\`: `A\B`,
	} {
		assert.Equal(t, []string{expected}, listNames(member, "q="+url.QueryEscape(term)), "term %q", term)
	}
}

func TestCursorContinuesWithinOneStartDate(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	for _, name := range []string{"First", "Second", "Third"} {
		member.CreateApprovedEvent(apitest.JSON{"name": name})
	}

	cursor := *listEvents(member, "limit=2").NextCursor

	assert.Equal(t, []string{"Third"}, listNames(member, "cursor="+cursor))
}

func TestSpansCoverTheMonthBeyondTheFirstPage(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	for _, dates := range [][2]string{{"2090-08-28", "2090-09-06"}, {"2090-09-30", "2090-09-30"}, {"2090-10-01", "2090-10-01"}} {
		member.CreateApprovedEvent(apitest.JSON{"startDate": dates[0], "endDate": dates[1]})
	}

	spans := *listEvents(member, "calendarMonth=2090-09&limit=1").Spans

	startDates := lo.Map(spans, func(span api.EventSpan, _ int) string { return span.StartDate.String() })
	assert.Equal(t, []string{"2090-08-28", "2090-09-30"}, startDates)
}

func TestPendingEventIsVisibleOnlyToItsSubmitter(t *testing.T) {
	server := apitest.StartServer(t)
	submitter := server.CreateMember()
	event := submitter.SubmitEvent(nil)

	assert.Equal(t, api.SubmissionStatusPending, listEvents(submitter, "q=spring").Items[0].Status)
	for _, other := range []*apitest.Client{server.Guest, server.CreateMember()} {
		page := listEvents(other, "q=spring&calendarMonth=2090-05")
		assert.Empty(t, page.Items)
		assert.Empty(t, *page.Spans)
		other.Get("/events/" + event.ID.String()).RequireProblem(api.ProblemCodeNotFound)
	}
}

func TestListWithCalendarRunsThreeStatements(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	member.CreateApprovedEvent(nil)

	assert.Equal(t, 3, server.CountStatements(func() { listEvents(member, "calendarMonth=2090-05") }))
}
