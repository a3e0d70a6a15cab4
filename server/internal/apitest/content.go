package apitest

import (
	"strconv"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

// ContentIDs holds the id of one item of each target type.
type ContentIDs map[api.TargetType]uuid.UUID

// InsertContent stores one public item of each target type for the member, all with text as their
// title and body. The event and the place are in Berlin.
func (client *Client) InsertContent(text string) ContentIDs {
	photos := models.Photos{PhotoKeys: []string{client.CreatePhotoKey()}}
	approved := models.Submission{SubmitterID: &client.ID, Status: api.SubmissionStatusApproved}
	date := client.Server.DB.NowFunc().AddDate(0, 1, 0)

	post := models.BuildPost{ID: models.NewID(), AuthorID: client.ID, Title: text, Body: text, Category: "solar", Photos: photos}
	answer := models.Answer{ID: models.NewID(), PostID: post.ID, AuthorID: client.ID, Body: text}
	event := models.Event{
		ID: models.NewID(), Name: text, Description: text, Keywords: []string{}, Kind: "meetup", StartDate: date, EndDate: date,
		Venue: "Fairground", Lat: 52.52, Lon: 13.4, Country: "DE", Submission: approved,
	}
	place := models.Place{
		ID: models.NewID(), Name: text, Description: text, Type: "sleep", Amenities: []string{},
		Lat: 52.52, Lon: 13.4, Country: "DE", Town: "Berlin", Photos: photos, Submission: approved,
	}
	review := models.Review{ID: models.NewID(), PlaceID: place.ID, AuthorID: client.ID, Rating: 4, Body: text, VisitMonth: "2024-05"}
	listing := models.Listing{
		ID: models.NewID(), SellerID: client.ID, Kind: "van", Title: text, Description: text, Price: 1850000, Currency: "EUR",
		Condition: "used", Country: "DE", City: "Berlin", Status: "active", Photos: photos,
	}
	client.Server.InsertRows(&post, &answer, &event, &place, &review, &listing)
	return ContentIDs{
		"post": post.ID, "answer": answer.ID, "event": event.ID, "place": place.ID,
		"review": review.ID, "listing": listing.ID, "user": client.ID,
	}
}

// InsertConversation stores a direct conversation in which the member and other send bodies in turn.
func (client *Client) InsertConversation(other *Client, bodies ...string) uuid.UUID {
	id, memberIDs := models.NewID(), []uuid.UUID{client.ID, other.ID}
	client.Server.InsertRows(&models.Conversation{ID: id, BuyerID: &client.ID, SellerID: &other.ID, LastSequence: len(bodies)})
	var message models.Message
	for index, body := range bodies {
		message = models.Message{
			ID: models.NewID(), ConversationID: id, SenderID: &memberIDs[index%2],
			Sequence: int32(index + 1), ClientID: strconv.Itoa(index), Body: body,
		}
		client.Server.InsertRows(&message)
	}
	for index, memberID := range memberIDs {
		client.Server.InsertRows(&models.ConversationMember{
			ConversationID: id, UserID: memberID, OtherUserID: &memberIDs[1-index],
			LastMessageID: &message.ID, LastMessageAt: &message.CreatedAt,
		})
	}
	return id
}
