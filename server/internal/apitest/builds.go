package apitest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/api"
)

// NewBuildInput returns a valid body for POST /builds with overrides applied.
func (client *Client) NewBuildInput(overrides JSON) JSON {
	return lo.Assign(JSON{
		"title": "Roof panel wiring", "body": "Two panels in series.", "category": "solar",
		"photoKeys": []string{client.CreatePhotoKey()},
	}, overrides)
}

// CreateBuild posts a build.
func (client *Client) CreateBuild(overrides JSON) api.Build {
	return DecodeBody[api.Build](client.Post("/builds", client.NewBuildInput(overrides)))
}

// CreateAnswer answers the post with postID.
func (client *Client) CreateAnswer(postID uuid.UUID, body string) api.Answer {
	return DecodeBody[api.Answer](client.Post("/answers", JSON{"postId": postID, "body": body}))
}
