package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// ConversationMember is one member's view of a conversation. Each conversation has two.
type ConversationMember struct {
	ConversationID uuid.UUID `gorm:"primaryKey"`
	Conversation   Conversation
	UserID         uuid.UUID `gorm:"primaryKey"`
	OtherUserID    *uuid.UUID
	OtherUser      *UserSummary
	LastMessageID  *uuid.UUID
	LastMessage    *Message
	// LastMessageAt is nil while the conversation is empty and this member has not opened it.
	LastMessageAt *time.Time
	// MailPendingSince is when the oldest unread message arrived, until its mail is queued.
	MailPendingSince *time.Time
	UnreadCount      int
}

// ToAPI returns the API representation. LastMessageAt must be set.
func (member ConversationMember) ToAPI() api.Conversation {
	conversation := api.Conversation{
		ID:            member.ConversationID,
		ListingID:     member.Conversation.ListingID,
		ListingTitle:  member.Conversation.ListingTitle,
		BuyerID:       member.Conversation.BuyerID,
		SellerID:      member.Conversation.SellerID,
		LastMessageAt: *member.LastMessageAt,
		UnreadCount:   member.UnreadCount,
	}
	if member.Conversation.Listing != nil {
		conversation.Listing = new(member.Conversation.Listing.ToSummary())
	}
	if member.OtherUser != nil {
		conversation.OtherMember = new(member.OtherUser.ToAPI())
	}
	if member.LastMessage != nil {
		conversation.LastMessage = new(member.LastMessage.ToAPI())
	}
	return conversation
}
