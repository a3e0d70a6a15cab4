package builds

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

// feedRow holds only what a card shows.
type feedRow struct {
	ID               uuid.UUID
	Author           models.UserSummary
	Title            string
	Category         api.BuildCategory
	IsQuestion       bool
	CoverKey         string
	CoverBlurhash    string
	AnswerCount      int
	AcceptedAnswerID *uuid.UUID
	models.Hiding
	CreatedAt time.Time
}

const feedColumns = `build_posts.id, author_id, display_name, public_avatar_key, title, category, is_question,
	photo_keys[1] AS cover_key, cover_blurhash, answer_count, accepted_answer_id,
	build_posts.hidden_at, build_posts.created_at`

// ListScanTargets implements database.DirectRow for feedColumns.
func (row *feedRow) ListScanTargets() []any {
	return []any{
		&row.ID, &row.Author.ID, &row.Author.DisplayName, &row.Author.PublicAvatarKey, &row.Title, &row.Category, &row.IsQuestion,
		&row.CoverKey, &row.CoverBlurhash, &row.AnswerCount, &row.AcceptedAnswerID, &row.HiddenAt, &row.CreatedAt,
	}
}

var feedOrders = map[api.BuildSort]pagination.Order[feedRow]{
	api.BuildSortNewest: {
		Columns:      []string{"build_posts.created_at", "build_posts.id"},
		IsDescending: true,
		GetKey:       func(row *feedRow) []any { return []any{&row.CreatedAt, &row.ID} },
	},
	api.BuildSortMostAnswered: {
		Columns:      []string{"answer_count", "build_posts.created_at", "build_posts.id"},
		IsDescending: true,
		GetKey:       func(row *feedRow) []any { return []any{&row.AnswerCount, &row.CreatedAt, &row.ID} },
	},
}

// ListBuilds returns one page of the feed.
func (s *Service) ListBuilds(ctx context.Context, viewer access.Viewer, params api.ListBuildsParams) (api.BuildPage, error) {
	query := s.DB.WithContext(ctx).Table("build_posts").Select(feedColumns).
		Joins("JOIN users ON users.id = author_id").
		Scopes(visibility.FilterRows(visibility.BuildPosts, viewer))
	if params.Category != nil {
		query = query.Where("category = ?", *params.Category)
	}
	if params.AuthorID != nil {
		query = query.Where("author_id = ?", *params.AuthorID)
	}
	if lo.FromPtr(params.Unanswered) {
		query = query.Where("is_question AND answer_count = 0")
	}
	if params.Q != nil {
		query = query.Joins("JOIN build_post_search AS search ON (search.created_at, search.id) = (build_posts.created_at, build_posts.id)").
			Scopes(database.MatchSearchText("search_text", *params.Q))
	}

	order := feedOrders[lo.FromPtrOr(params.Sort, api.BuildSortNewest)]
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	items, nextCursor, err := pagination.FindPage(query, order, request, convertFeedRow)
	return api.BuildPage{Items: items, NextCursor: nextCursor}, err
}

func convertFeedRow(row feedRow) api.BuildSummary {
	return api.BuildSummary{
		ID:               row.ID,
		AuthorID:         row.Author.ID,
		Author:           row.Author.ToAPI(),
		Title:            row.Title,
		Category:         row.Category,
		IsQuestion:       row.IsQuestion,
		CoverKey:         row.CoverKey,
		CoverBlurhash:    row.CoverBlurhash,
		AnswerCount:      row.AnswerCount,
		AcceptedAnswerID: row.AcceptedAnswerID,
		Status:           row.GetContentStatus(),
		CreatedAt:        row.CreatedAt,
	}
}
