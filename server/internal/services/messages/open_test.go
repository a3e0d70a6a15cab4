package messages_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func TestOpenReturnsTheExistingConversationOfAListing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	actual := apitest.DecodeBody[api.Conversation](f.buyer.Post("/conversations", apitest.JSON{"listingId": f.listingID}))

	assert.Equal(t, f.id, actual.ID)
	assert.Equal(t, "Roof fan", actual.Listing.Title)
	assert.Equal(t, f.seller.ID, actual.OtherMember.ID)
	assert.Nil(t, actual.LastMessage)
}

func TestMembersWhoOpenEachOtherShareOneDirectConversation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	members := []*apitest.Client{f.buyer, f.seller}

	ids := parallel.Times(8, func(index int) uuid.UUID { return members[index%2].OpenConversation(members[1-index%2]) })

	assert.Len(t, lo.Uniq(ids), 1)
	assert.NotEqual(t, f.id, ids[0])
}

func TestOpenRefusesAnInvalidTarget(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postConversation := func(body apitest.JSON) *apitest.Response { return f.seller.Post("/conversations", body) }

	postConversation(apitest.JSON{}).RequireFieldError("listingId", api.FieldErrorCodeInvalid)
	postConversation(apitest.JSON{"listingId": f.listingID, "userId": f.buyer.ID}).RequireFieldError("listingId", api.FieldErrorCodeInvalid)
	postConversation(apitest.JSON{"listingId": f.listingID}).RequireFieldError("listingId", api.FieldErrorCodeInvalid)
	postConversation(apitest.JSON{"userId": f.seller.ID}).RequireFieldError("userId", api.FieldErrorCodeInvalid)
	postConversation(apitest.JSON{"userId": uuid.New()}).RequireProblem(api.ProblemCodeNotFound)
}

func TestOpenRefusesAHiddenListing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.HideRow("listings", f.listingID)

	response := f.server.CreateMember().Post("/conversations", apitest.JSON{"listingId": f.listingID})

	response.RequireProblem(api.ProblemCodeNotFound)
}

func TestEmptyConversationIsInvisibleToTheOtherMember(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.Empty(t, listConversationIDs(f.seller, ""))
	f.seller.Get(f.path).RequireProblem(api.ProblemCodeNotFound)
}

func TestConversationOutlivesItsListingWithTheLastTitle(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.UpdateRow("listings", f.listingID, apitest.JSON{"title": "Roof fan, 12 V"})

	require.NoError(t, f.server.DB.Delete(&models.Listing{ID: f.listingID}).Error)
	f.buyer.SendMessages(f.id, "Still there?")

	actual := f.getConversation(f.seller)
	assert.Equal(t, "Roof fan, 12 V", *actual.ListingTitle)
	assert.Nil(t, actual.Listing)
}

func TestHiddenListingAppearsOnlyInItsSellersConversation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "Hello")

	f.server.HideRow("listings", f.listingID)

	assert.Nil(t, f.getConversation(f.buyer).Listing)
	assert.Equal(t, api.ListingStatusHidden, f.getConversation(f.seller).Listing.Status)
}
