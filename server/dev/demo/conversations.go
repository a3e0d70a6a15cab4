package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/internal/models"
)

const messageInterval = 17 * time.Minute

type conversationRecord struct {
	Buyer       string
	Seller      string
	Listing     *string
	Age         time.Duration
	UnreadCount int `yaml:"unreadCount"`
	Messages    []struct{ Sender, Body string }
}

func (d *dataset) addConversations() {
	for index, record := range mustLoadData[[]conversationRecord]("conversations") {
		buyerID, sellerID := d.users.mustGetRow(record.Buyer).ID, d.users.mustGetRow(record.Seller).ID
		conversation := models.Conversation{
			ID:           deriveID("conversation", index),
			ListingTitle: record.Listing,
			BuyerID:      &buyerID,
			SellerID:     &sellerID,
			LastSequence: len(record.Messages),
			CreatedAt:    d.now.Add(-record.Age - time.Duration(len(record.Messages)-1)*messageInterval),
		}
		if record.Listing != nil {
			conversation.ListingID = new(d.listings.mustGetRow(*record.Listing).ID)
		}
		d.conversations = append(d.conversations, conversation)
		d.addMessages(conversation, record)

		lastMessage := d.messages[len(d.messages)-1]
		d.addConversationMember(buyerID, sellerID, lastMessage, record.UnreadCount)
		d.addConversationMember(sellerID, buyerID, lastMessage, record.UnreadCount)
	}
}

func (d *dataset) addMessages(conversation models.Conversation, record conversationRecord) {
	for index, message := range record.Messages {
		id := deriveID("message", conversation.ID, index)
		d.messages = append(d.messages, models.Message{
			ID:             id,
			ConversationID: conversation.ID,
			SenderID:       new(d.users.mustGetRow(message.Sender).ID),
			ClientID:       id.String(),
			Sequence:       int32(index + 1),
			Body:           message.Body,
			CreatedAt:      conversation.CreatedAt.Add(time.Duration(index) * messageInterval),
		})
	}
}

func (d *dataset) addConversationMember(userID, otherUserID uuid.UUID, lastMessage models.Message, unreadCount int) {
	d.conversationMembers = append(d.conversationMembers, models.ConversationMember{
		ConversationID: lastMessage.ConversationID,
		UserID:         userID,
		OtherUserID:    &otherUserID,
		LastMessageID:  &lastMessage.ID,
		LastMessageAt:  &lastMessage.CreatedAt,
		UnreadCount:    lo.Ternary(*lastMessage.SenderID == userID, 0, unreadCount),
	})
}
