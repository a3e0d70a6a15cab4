package builds

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

var answerOrder = pagination.Order[models.Answer]{
	Columns: []string{"sort_rank", "answers.created_at", "answers.id"},
	GetKey:  func(answer *models.Answer) []any { return []any{&answer.SortRank, &answer.CreatedAt, &answer.ID} },
}

// ListAnswers returns one page of a post's answers.
func (s *Service) ListAnswers(
	ctx context.Context, viewer access.Viewer, postID uuid.UUID, request pagination.Request,
) (api.AnswerPage, error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.CheckVisible(db, visibility.BuildPosts, viewer, postID); err != nil {
		return api.AnswerPage{}, err
	}
	return findAnswerPage(db, viewer, postID, request)
}

// UpdateAnswer changes the text of an answer of the viewer.
func (s *Service) UpdateAnswer(ctx context.Context, viewer access.Viewer, id uuid.UUID, patch api.AnswerPatch) (api.Answer, error) {
	db := s.DB.WithContext(ctx)
	answer, err := findOwnAnswer(db, viewer, id)
	if err != nil {
		return api.Answer{}, err
	}
	if err := db.Model(&answer).Update("body", patch.Body).Error; err != nil {
		return api.Answer{}, fmt.Errorf("update answer %s: %w", id, err)
	}
	return convertAnswer(answer), nil
}

// DeleteAnswer deletes an answer of the viewer.
func (s *Service) DeleteAnswer(ctx context.Context, viewer access.Viewer, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	answer, err := findOwnAnswer(db, viewer, id)
	if err != nil {
		return err
	}
	if err := db.Delete(&answer).Error; err != nil {
		return fmt.Errorf("delete answer %s: %w", id, err)
	}
	return nil
}

func findAnswerPage(db *gorm.DB, viewer access.Viewer, postID uuid.UUID, request pagination.Request) (api.AnswerPage, error) {
	query := db.InnerJoins("Author").Where("post_id = ?", postID).Scopes(visibility.FilterRows(visibility.Answers, viewer))
	items, nextCursor, err := pagination.FindPage(query, answerOrder, request, convertAnswer)
	return api.AnswerPage{Items: items, NextCursor: nextCursor}, err
}

func findOwnAnswer(db *gorm.DB, viewer access.Viewer, id uuid.UUID) (models.Answer, error) {
	var answer models.Answer
	if err := db.Scopes(visibility.FilterByID(visibility.Answers, viewer, id)).Take(&answer).Error; err != nil {
		return answer, fmt.Errorf("find answer %s: %w", id, err)
	}
	answer.Author = viewer.UserSummary
	return answer, viewer.CheckOwner(answer.AuthorID)
}

func convertAnswer(answer models.Answer) api.Answer {
	return api.Answer{
		ID:           answer.ID,
		PostID:       answer.PostID,
		AuthorID:     answer.AuthorID,
		Author:       answer.Author.ToAPI(),
		Body:         answer.Body,
		Status:       answer.GetContentStatus(),
		HiddenReason: answer.HiddenReason,
		CreatedAt:    answer.CreatedAt,
	}
}
