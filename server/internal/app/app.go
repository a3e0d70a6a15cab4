// Package app wires the server together. The production entry, the dev entry and tests share it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"vanfolk/server/internal/config"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/jobs"
	"vanfolk/server/internal/mail"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/realtime"
	"vanfolk/server/internal/routes"
	"vanfolk/server/internal/services"
)

// Options holds what differs between the entry points.
type Options struct {
	Config         config.Config
	Logger         *slog.Logger
	GetTime        func() time.Time
	AppleProvider  identity.Provider
	GoogleProvider identity.Provider
	// Middleware runs on every request before authentication.
	Middleware []gin.HandlerFunc
}

// NewOptions returns the production options: the system clock and the real identity providers.
func NewOptions(config config.Config, logger *slog.Logger) Options {
	return Options{
		Config:         config,
		Logger:         logger,
		GetTime:        time.Now,
		AppleProvider:  identity.NewAppleProvider(config.AppleClientIDs),
		GoogleProvider: identity.NewGoogleProvider(config.GoogleClientIDs),
	}
}

// App is a server that is ready to serve.
type App struct {
	services.Dependencies
	Router      *gin.Engine
	redisClient *redis.Client
}

// New migrates the database and builds the router. Of the external systems, only PostgreSQL
// must be reachable.
func New(ctx context.Context, options Options) (*App, error) {
	config, logger := options.Config, options.Logger
	mailSender, err := mail.NewSender(config.SMTPURL, config.MailFrom)
	if err != nil {
		return nil, fmt.Errorf("apply SMTP_URL and MAIL_FROM: %w", err)
	}
	redisClient, err := newRedisClient(config.RedisURL)
	if err != nil {
		return nil, err
	}
	mediaBucket, err := openMediaBucket(ctx, config.MediaStorageURL)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_STORAGE_URL: %w", err)
	}
	db, err := database.Open(ctx, config.DatabaseURL, options.GetTime)
	if err != nil {
		return nil, err
	}

	dependencies := services.Dependencies{
		Config:           config,
		Logger:           logger,
		DB:               db,
		Limiter:          ratelimit.NewLimiter(redisClient, logger),
		Jobs:             jobs.NewQueue(redisClient, logger),
		Hub:              realtime.NewHub(redisClient, logger),
		MailSender:       mailSender,
		MediaBucket:      mediaBucket,
		IdentityVerifier: identity.NewVerifier(options.AppleProvider, options.GoogleProvider, options.GetTime),
	}
	if config.AppleKey != nil {
		dependencies.AppleClient = identity.NewAppleClient(options.AppleProvider, *config.AppleKey)
	}
	router, err := routes.NewRouter(dependencies, options.Middleware...)
	if err != nil {
		return nil, err
	}
	return &App{Dependencies: dependencies, Router: router, redisClient: redisClient}, nil
}

// Close publishes the hub's queued events and releases the connections. Serve must not be running.
func (app *App) Close() error {
	app.Hub.FlushEvents(context.Background())
	return errors.Join(database.Close(app.DB), app.redisClient.Close(), app.MediaBucket.Close())
}
