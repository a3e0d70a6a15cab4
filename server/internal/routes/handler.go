// Package routes maps HTTP requests to service calls.
package routes

import (
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/account"
	"vanfolk/server/internal/services/auth"
	"vanfolk/server/internal/services/builds"
	"vanfolk/server/internal/services/events"
	"vanfolk/server/internal/services/geocoding"
	"vanfolk/server/internal/services/listings"
	"vanfolk/server/internal/services/media"
	"vanfolk/server/internal/services/messages"
	"vanfolk/server/internal/services/moderation"
	"vanfolk/server/internal/services/notifications"
	"vanfolk/server/internal/services/places"
	"vanfolk/server/internal/services/sessions"
	"vanfolk/server/internal/services/tiles"
	"vanfolk/server/internal/services/trips"
	"vanfolk/server/internal/services/users"
)

// Handler implements the operations of the contract.
// The generated server ignores a response that is returned together with an error.
type Handler struct {
	dependencies  services.Dependencies
	account       *account.Service
	auth          *auth.Service
	builds        *builds.Service
	events        *events.Service
	geocoding     *geocoding.Service
	listings      *listings.Service
	media         *media.Service
	messages      *messages.Service
	moderation    *moderation.Service
	notifications *notifications.Service
	places        *places.Service
	sessions      *sessions.Service
	tiles         *tiles.Service
	trips         *trips.Service
	users         *users.Service
}

func newHandler(dependencies services.Dependencies) (*Handler, error) {
	tileService, err := tiles.NewService(dependencies)
	if err != nil {
		return nil, err
	}
	return &Handler{
		dependencies:  dependencies,
		account:       account.NewService(dependencies),
		auth:          auth.NewService(dependencies),
		builds:        builds.NewService(dependencies),
		events:        events.NewService(dependencies),
		geocoding:     geocoding.NewService(dependencies),
		listings:      listings.NewService(dependencies),
		media:         media.NewService(dependencies),
		messages:      messages.NewService(dependencies),
		moderation:    moderation.NewService(dependencies),
		notifications: notifications.NewService(dependencies),
		places:        places.NewService(dependencies),
		sessions:      sessions.NewService(dependencies),
		tiles:         tileService,
		trips:         trips.NewService(dependencies),
		users:         users.NewService(dependencies),
	}, nil
}
