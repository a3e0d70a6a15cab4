package messages_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

// fixture is an empty conversation that buyer opened about a listing of seller.
type fixture struct {
	server        *apitest.Server
	buyer, seller *apitest.Client
	listingID, id uuid.UUID
	path          string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.StartServer(t)
	buyer := server.CreateMember(func(user *models.User) { user.DisplayName = "Mara" })
	seller := server.CreateMember()
	listing := seller.CreateListing(apitest.JSON{"title": "Roof fan"})
	id := apitest.DecodeBody[api.Conversation](buyer.Post("/conversations", apitest.JSON{"listingId": listing.ID})).ID
	return fixture{server, buyer, seller, listing.ID, id, "/conversations/" + id.String()}
}

func (f fixture) getConversation(member *apitest.Client) api.Conversation {
	return apitest.DecodeBody[api.Conversation](member.Get(f.path))
}

func (f fixture) listMessages(member *apitest.Client, query string) api.MessagePage {
	return apitest.DecodeBody[api.MessagePage](member.Get(f.path + "/messages?" + query))
}

func (f fixture) markRead(member *apitest.Client, sequence int) {
	member.Put(f.path+"/read", apitest.JSON{"sequence": sequence}).RequireStatus(http.StatusNoContent)
}

func listConversationIDs(member *apitest.Client, query string) []uuid.UUID {
	page := apitest.DecodeBody[api.ConversationPage](member.Get("/conversations?" + query))
	return lo.Map(page.Items, func(conversation api.Conversation, _ int) uuid.UUID { return conversation.ID })
}

func getBodies(messages []api.Message) []string {
	return lo.Map(messages, func(message api.Message, _ int) string { return message.Body })
}
