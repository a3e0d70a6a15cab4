package models

import (
	"time"

	"github.com/google/uuid"
)

// Conversation is a thread between two members. Its row lock orders all writes to the thread.
type Conversation struct {
	ID        uuid.UUID
	ListingID *uuid.UUID
	Listing   *Listing
	// ListingTitle is nil in a direct conversation. It outlives the listing.
	ListingTitle *string
	// BuyerID is the member who opened the conversation. Either id is nil after an account deletion.
	BuyerID      *uuid.UUID
	SellerID     *uuid.UUID
	LastSequence int
	CreatedAt    time.Time
}
