package messages

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/visibility"
)

var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// OpenConversation returns the viewer's conversation about a listing or with a member,
// and creates it if there is none.
func (s *Service) OpenConversation(ctx context.Context, viewer access.Viewer, input api.ConversationInput) (api.Conversation, error) {
	db := s.DB.WithContext(ctx)
	conversation, err := buildConversation(db, viewer, input)
	if err != nil {
		return api.Conversation{}, err
	}

	err = db.Transaction(func(tx *gorm.DB) error {
		// These locks serialise the daily count, and two members who open each other's profile.
		memberIDs := []uuid.UUID{viewer.ID, *conversation.SellerID}
		if err := tx.Clauses(rowLock).Select("id").Order("id").Find(&[]models.UserSummary{}, "id IN ?", memberIDs).Error; err != nil {
			return err
		}
		if err := checkNotBlocked(tx, viewer.ID, *conversation.SellerID); err != nil {
			return err
		}
		existing, err := findEquivalentConversation(tx, conversation)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return createConversation(tx, viewer, conversation)
		} else if err != nil {
			return err
		}
		conversation = existing
		return tx.Model(&models.ConversationMember{ConversationID: existing.ID, UserID: viewer.ID}).
			Where("last_message_at IS NULL").Update("last_message_at", tx.NowFunc()).Error
	})
	if err != nil {
		return api.Conversation{}, fmt.Errorf("open conversation: %w", err)
	}
	return s.GetConversation(ctx, viewer, conversation.ID)
}

// buildConversation returns the unsaved conversation that input describes.
func buildConversation(db *gorm.DB, viewer access.Viewer, input api.ConversationInput) (models.Conversation, error) {
	conversation := models.Conversation{ID: models.NewID(), BuyerID: &viewer.ID, SellerID: input.UserID, ListingID: input.ListingID}
	field := "userId"
	switch {
	case (input.ListingID == nil) == (input.UserID == nil):
		return conversation, problem.NewFieldError("listingId", api.FieldErrorCodeInvalid, "Exactly one of listingId and userId is required")
	case input.ListingID != nil:
		var listing models.Listing
		if err := db.Scopes(visibility.FilterByID(visibility.Listings, viewer, *input.ListingID)).Take(&listing).Error; err != nil {
			return conversation, fmt.Errorf("find listing %s: %w", *input.ListingID, err)
		}
		conversation.SellerID, conversation.ListingTitle, field = &listing.SellerID, &listing.Title, "listingId"
	default:
		if err := db.Take(&models.UserSummary{}, "id = ? AND display_name <> ''", *input.UserID).Error; err != nil {
			return conversation, fmt.Errorf("find user %s: %w", *input.UserID, err)
		}
	}
	if *conversation.SellerID == viewer.ID {
		return conversation, problem.NewFieldError(field, api.FieldErrorCodeInvalid, "%s must belong to another member", field)
	}
	return conversation, nil
}

func findEquivalentConversation(tx *gorm.DB, conversation models.Conversation) (models.Conversation, error) {
	buyerID, sellerID := conversation.BuyerID, conversation.SellerID
	query := tx.Where("listing_id = ? AND buyer_id = ?", conversation.ListingID, buyerID)
	if conversation.ListingID == nil {
		query = tx.Where("listing_title IS NULL AND (buyer_id, seller_id) IN ((?, ?), (?, ?))", buyerID, sellerID, sellerID, buyerID)
	}
	var existing models.Conversation
	err := query.Take(&existing).Error
	return existing, err
}

func createConversation(tx *gorm.DB, viewer access.Viewer, conversation models.Conversation) error {
	if err := checkDailyLimit(tx, viewer); err != nil {
		return err
	}
	if err := tx.Create(&conversation).Error; err != nil {
		return err
	}
	return tx.Omit(clause.Associations).Create([]models.ConversationMember{
		{ConversationID: conversation.ID, UserID: viewer.ID, OtherUserID: conversation.SellerID, LastMessageAt: &conversation.CreatedAt},
		{ConversationID: conversation.ID, UserID: *conversation.SellerID, OtherUserID: &viewer.ID},
	}).Error
}
