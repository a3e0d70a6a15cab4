package builds

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/media"
	"vanfolk/server/internal/validation"
	"vanfolk/server/internal/visibility"
)

// GetBuild returns a post with its first page of answers.
func (s *Service) GetBuild(ctx context.Context, viewer access.Viewer, id uuid.UUID) (api.Build, error) {
	db := s.DB.WithContext(ctx)
	var post models.BuildPost
	err := db.InnerJoins("Author").Scopes(visibility.FilterByID(visibility.BuildPosts, viewer, id)).Take(&post).Error
	if err != nil {
		return api.Build{}, fmt.Errorf("find post %s: %w", id, err)
	}
	answers, err := findAnswerPage(db, viewer, id, pagination.Request{})
	return convertPost(post, answers), err
}

// CreateBuild publishes a post.
func (s *Service) CreateBuild(ctx context.Context, viewer access.Viewer, input api.BuildInput) (api.Build, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.Posts, viewer.ID.String()); err != nil {
		return api.Build{}, err
	}
	post := models.BuildPost{ID: models.ResolveID(input.ID), AuthorID: viewer.ID}
	err := services.CreateOnce(s.DB.WithContext(ctx), visibility.BuildPosts, viewer, post.ID, func(tx *gorm.DB) error {
		if err := applyInput(tx, viewer, &post, input); err != nil {
			return err
		}
		return tx.Create(&post).Error
	})
	if err != nil {
		return api.Build{}, fmt.Errorf("create post %s: %w", post.ID, err)
	}
	return s.GetBuild(ctx, viewer, post.ID)
}

// UpdateBuild changes a post of the viewer.
func (s *Service) UpdateBuild(ctx context.Context, viewer access.Viewer, id uuid.UUID, patch api.BuildPatch) (api.Build, error) {
	err := s.changeOwnPost(ctx, viewer, id, func(tx *gorm.DB, post *models.BuildPost) error {
		input, err := validation.ApplyPatch(api.BuildInput{
			Title: post.Title, Body: &post.Body, Category: post.Category, IsQuestion: &post.IsQuestion, PhotoKeys: post.PhotoKeys,
		}, patch)
		if err != nil {
			return err
		}
		if err := applyInput(tx, viewer, post, input); err != nil {
			return err
		}
		return tx.Save(post).Error
	})
	if err != nil {
		return api.Build{}, err
	}
	return s.GetBuild(ctx, viewer, id)
}

// DeleteBuild deletes a post of the viewer. Its answers are deleted by cascade.
func (s *Service) DeleteBuild(ctx context.Context, viewer access.Viewer, id uuid.UUID) error {
	return s.changeOwnPost(ctx, viewer, id, func(tx *gorm.DB, post *models.BuildPost) error {
		return tx.Delete(post).Error
	})
}

func (s *Service) changeOwnPost(ctx context.Context, viewer access.Viewer, id uuid.UUID, change func(*gorm.DB, *models.BuildPost) error) error {
	checkAccess := func(post *models.BuildPost) error { return viewer.CheckOwner(post.AuthorID) }
	return services.ChangeRow(s.DB.WithContext(ctx), visibility.BuildPosts, viewer, id, checkAccess, change)
}

func applyInput(tx *gorm.DB, viewer access.Viewer, post *models.BuildPost, input api.BuildInput) (err error) {
	post.Title = input.Title
	post.Body = lo.FromPtr(input.Body)
	post.Category = input.Category
	post.IsQuestion = lo.FromPtr(input.IsQuestion)
	post.Photos, err = media.ResolvePhotos(tx, viewer, input.PhotoKeys, post.PhotoKeys)
	return err
}

func convertPost(post models.BuildPost, answers api.AnswerPage) api.Build {
	return api.Build{
		ID:               post.ID,
		AuthorID:         post.AuthorID,
		Author:           post.Author.ToAPI(),
		Title:            post.Title,
		Body:             post.Body,
		Category:         post.Category,
		IsQuestion:       post.IsQuestion,
		PhotoKeys:        post.PhotoKeys,
		CoverKey:         post.PhotoKeys[0],
		CoverBlurhash:    post.CoverBlurhash,
		AnswerCount:      post.AnswerCount,
		AcceptedAnswerID: post.AcceptedAnswerID,
		Answers:          answers,
		Status:           post.GetContentStatus(),
		HiddenReason:     post.HiddenReason,
		CreatedAt:        post.CreatedAt,
	}
}
