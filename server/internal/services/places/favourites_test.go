package places_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func addFavourite(client *apitest.Client, place api.Place) {
	client.Put("/favourites/"+place.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func TestFavouritesArePagedMostRecentFirst(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	older, newer := member.CreateApprovedPlace(nil), member.SubmitPlace(nil)
	addFavourite(member, newer)
	addFavourite(member, older)

	firstPage := apitest.DecodeBody[api.PlacePage](member.Get("/favourites?limit=1"))
	secondPage := apitest.DecodeBody[api.PlacePage](member.Get("/favourites?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Place{older}, firstPage.Items)
	assert.Equal(t, api.PlacePage{Items: []api.Place{newer}}, secondPage)
}

func TestRepeatedAddKeepsOneFavourite(t *testing.T) {
	_, member, place := startWithPlace(t)

	addFavourite(member, place)
	addFavourite(member, place)

	assert.Len(t, listNames(member, "/favourites"), 1)
}

func TestRemoveAffectsOnlyTheCallersFavourite(t *testing.T) {
	server, member, place := startWithPlace(t)
	other := server.CreateMember()
	addFavourite(member, place)
	addFavourite(other, place)

	member.Delete("/favourites/" + place.ID.String())

	assert.Empty(t, listNames(member, "/favourites"))
	assert.Len(t, listNames(other, "/favourites"), 1)
}

func TestRemovingAnAbsentFavouriteSucceeds(t *testing.T) {
	apitest.StartServer(t).CreateMember().Delete("/favourites/" + uuid.NewString()).RequireStatus(http.StatusNoContent)
}

func TestAnotherMembersPendingPlaceCannotBeSaved(t *testing.T) {
	server := apitest.StartServer(t)
	place := server.CreateMember().SubmitPlace(nil)

	server.CreateMember().Put("/favourites/"+place.ID.String(), nil).RequireProblem(api.ProblemCodeNotFound)
}

func TestFavouritesOmitAHiddenPlace(t *testing.T) {
	server, member, place := startWithPlace(t)
	addFavourite(member, place)

	server.HideRow("places", place.ID)

	assert.Empty(t, listNames(member, "/favourites"))
}

func TestDeletingAReviewedPlaceRemovesItFromFavourites(t *testing.T) {
	server, member, place := startWithPlace(t)
	addFavourite(member, member.SaveReview(place.ID, nil))

	server.CreateModerator().Delete(getPath(place))

	assert.Empty(t, listNames(member, "/favourites"))
}
