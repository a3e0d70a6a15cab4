package places_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func startWithPlace(t *testing.T) (*apitest.Server, *apitest.Client, api.Place) {
	server := apitest.StartServer(t)
	return server, server.CreateMember(), server.CreateMember().CreateApprovedPlace(nil)
}

func getVisitMonths(reviews []api.Review) []string {
	return lo.Map(reviews, func(review api.Review, _ int) string { return review.VisitMonth })
}

func TestRatingIsTheAverageToOneDecimal(t *testing.T) {
	server, _, place := startWithPlace(t)

	for _, rating := range []int{5, 4, 2} {
		place = server.CreateMember().SaveReview(place.ID, apitest.JSON{"rating": rating})
	}

	assert.Equal(t, new(3.7), place.Rating)
}

func TestLatestVisitIsByMonthNotByReviewTime(t *testing.T) {
	server, member, place := startWithPlace(t)
	server.CreateMember().SaveReview(place.ID, apitest.JSON{"visitMonth": "2025-09"})

	place = member.SaveReview(place.ID, apitest.JSON{"visitMonth": "2025-06"})

	assert.Equal(t, new("2025-09"), place.LatestVisitMonth)
}

func TestSecondReviewReplacesTheFirst(t *testing.T) {
	_, member, place := startWithPlace(t)
	member.SaveReview(place.ID, apitest.JSON{"rating": 5})

	place = member.SaveReview(place.ID, apitest.JSON{"rating": 1})

	assert.Equal(t, 1, place.ReviewCount)
	assert.Equal(t, new(1.0), place.Rating)
}

func TestConcurrentReviewsAreAllCounted(t *testing.T) {
	server, member, place := startWithPlace(t)

	parallel.Times(8, func(int) api.Place { return server.CreateMember().SaveReview(place.ID, nil) })

	assert.Equal(t, 8, member.GetPlace(place.ID).ReviewCount)
}

func TestDeletingTheOnlyReviewResetsThePlaceDetails(t *testing.T) {
	_, member, place := startWithPlace(t)
	expected := member.GetPlace(place.ID)
	member.SaveReview(place.ID, nil)

	assert.Equal(t, expected, apitest.DecodeBody[api.Place](member.Delete(getPath(place)+"/review")))
}

func TestHiddenReviewStaysHiddenAfterAnEdit(t *testing.T) {
	server, member, place := startWithPlace(t)
	expected := server.Guest.GetPlace(place.ID)
	server.HideRow("reviews", member.SaveReview(place.ID, nil).OwnReview.ID)

	edited := member.SaveReview(place.ID, apitest.JSON{"rating": 1})

	assert.Equal(t, api.ContentStatusHidden, edited.OwnReview.Status)
	assert.Equal(t, expected, server.Guest.GetPlace(place.ID))
}

func TestReviewsOfABlockedMemberAreOmitted(t *testing.T) {
	server, member, place := startWithPlace(t)
	blocked := server.CreateMember()
	blocked.SaveReview(place.ID, nil)

	member.BlockMember(blocked)

	assert.Empty(t, member.GetPlace(place.ID).LatestReviews)
	assert.Empty(t, apitest.DecodeBody[api.ReviewPage](member.Get(getPath(place)+"/reviews")).Items)
}

func TestDetailHoldsTheThreeLatestReviewsAndTheViewersOwn(t *testing.T) {
	server, member, place := startWithPlace(t)
	for _, month := range []string{"2025-02", "2025-04", "2025-01", "2025-03"} {
		server.CreateMember().SaveReview(place.ID, apitest.JSON{"visitMonth": month})
	}

	place = member.SaveReview(place.ID, apitest.JSON{"visitMonth": "2019-07"})

	assert.Equal(t, []string{"2025-04", "2025-03", "2025-02"}, getVisitMonths(place.LatestReviews))
	assert.Equal(t, "2019-07", place.OwnReview.VisitMonth)
}

func TestReviewsArePagedByLatestVisit(t *testing.T) {
	server, member, place := startWithPlace(t)
	for _, month := range []string{"2025-01", "2025-03", "2025-01"} {
		server.CreateMember().SaveReview(place.ID, apitest.JSON{"visitMonth": month})
	}
	path := getPath(place) + "/reviews?limit=2"

	firstPage := apitest.DecodeBody[api.ReviewPage](member.Get(path))
	secondPage := apitest.DecodeBody[api.ReviewPage](member.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"2025-03", "2025-01"}, getVisitMonths(firstPage.Items))
	assert.Equal(t, []string{"2025-01"}, getVisitMonths(secondPage.Items))
}

func TestFutureVisitIsRefused(t *testing.T) {
	server, member, place := startWithPlace(t)
	input := apitest.JSON{"rating": 4, "visitMonth": server.GetTime().AddDate(0, 2, 0).Format("2006-01")}

	member.Put(getPath(place)+"/review", input).RequireFieldError("visitMonth", api.FieldErrorCodeTooLarge)
}

func TestOnlyAPublicPlaceCanBeReviewed(t *testing.T) {
	server, member, hidden := startWithPlace(t)
	server.HideRow("places", hidden.ID)

	for _, place := range []api.Place{hidden, member.SubmitPlace(nil)} {
		member.Put(getPath(place)+"/review", apitest.JSON{"rating": 4, "visitMonth": "2025-01"}).RequireProblem(api.ProblemCodeNotFound)
	}
}
