package routes

import (
	"context"
	"fmt"

	"vanfolk/server/api"
)

var health = api.Health{Service: "vanfolk"}

// GetHealth handles GET /healthz.
func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse(health), nil
}

// GetReadiness handles GET /readyz. It ignores Redis, because browsing works without it.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.dependencies.DB.WithContext(ctx).Exec("SELECT").Error; err != nil {
		return nil, fmt.Errorf("query PostgreSQL: %w", err)
	}
	return api.GetReadiness200JSONResponse(health), nil
}

// GetServerConfig handles GET /config.
func (h *Handler) GetServerConfig(context.Context, api.GetServerConfigRequestObject) (api.GetServerConfigResponseObject, error) {
	config := h.dependencies.Config
	providers := []api.SignInProvider{}
	if len(config.AppleClientIDs) > 0 {
		providers = append(providers, api.SignInProviderApple)
	}
	if len(config.GoogleClientIDs) > 0 {
		providers = append(providers, api.SignInProviderGoogle)
	}
	return api.GetServerConfig200JSONResponse{
		SignInProviders: providers,
		ContactEmail:    config.ContactEmail,
		StreetTiles:     h.tiles.GetCoverage(),
	}, nil
}
