package builds

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/services/notifications"
	"vanfolk/server/internal/visibility"
)

// insertAnswerSQL checks the post, stores the answer and notifies the post's author.
// Answers are the most frequent write, and one statement saves four round trips.
const insertAnswerSQL = `
	WITH post AS (?),
	answer AS (
		INSERT INTO answers (id, post_id, author_id, body, created_at)
		SELECT ?, post.id, ?, ?, ? FROM post
		ON CONFLICT (id) DO NOTHING
		RETURNING id, author_id, created_at
	),
	notification AS (
		INSERT INTO notifications (id, user_id, kind, target_type, target_id, parent_id, title, actor_id, created_at)
		SELECT ?, post.author_id, 'answer_created', 'answer', answer.id, post.id, post.title, answer.author_id, answer.created_at
		FROM post JOIN answer ON answer.author_id <> post.author_id
	)
	SELECT author_id, EXISTS (SELECT FROM answer) FROM post`

// CreateAnswer adds an answer to a post that the viewer can see.
func (s *Service) CreateAnswer(ctx context.Context, viewer access.Viewer, input api.AnswerInput) (api.Answer, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.Answers, viewer.ID.String()); err != nil {
		return api.Answer{}, err
	}
	db := s.DB.WithContext(ctx)
	answer := models.Answer{
		ID:        models.ResolveID(input.ID),
		PostID:    input.PostID,
		AuthorID:  viewer.ID,
		Author:    viewer.UserSummary,
		Body:      input.Body,
		CreatedAt: db.NowFunc(),
	}
	post := db.Table("build_posts").Select("id, author_id, title").
		Scopes(visibility.FilterByID(visibility.BuildPosts, viewer, input.PostID))

	var postAuthorID uuid.UUID
	var isInserted bool
	err := db.Raw(insertAnswerSQL, post, answer.ID, answer.AuthorID, answer.Body, answer.CreatedAt, models.NewID()).
		Row().Scan(&postAuthorID, &isInserted)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return api.Answer{}, problem.NewNotFound()
	case err != nil:
		return api.Answer{}, fmt.Errorf("create answer %s: %w", answer.ID, err)
	case !isInserted:
		return findReplayedAnswer(db, viewer, answer.ID)
	}
	if postAuthorID != viewer.ID {
		notifications.PublishSignal(ctx, s.Hub, postAuthorID, api.NotificationKindAnswerCreated)
	}
	return convertAnswer(answer), nil
}

func findReplayedAnswer(db *gorm.DB, viewer access.Viewer, id uuid.UUID) (api.Answer, error) {
	var answer models.Answer
	if err := db.InnerJoins("Author").Take(&answer, "answers.id = ?", id).Error; err != nil {
		return api.Answer{}, fmt.Errorf("find answer %s: %w", id, err)
	}
	if answer.AuthorID != viewer.ID {
		return api.Answer{}, problem.NewIDConflict()
	}
	return convertAnswer(answer), nil
}
