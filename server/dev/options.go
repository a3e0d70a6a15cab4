package main

import (
	"cmp"
	"log/slog"
	"net/url"
	"os"
	"path"
	"path/filepath"
	"strings"

	"github.com/gin-gonic/gin"

	"vanfolk/server/internal/app"
	"vanfolk/server/internal/config"
	"vanfolk/server/internal/identity/identitytest"
)

func buildOptions(baseURL string, database devDatabase, fakes fakeServices) app.Options {
	provider := fakes.issuer.Provider()
	mediaURL := url.URL{Scheme: "file", Path: path.Join("/", filepath.ToSlash(database.getMediaDirectory()))}
	options := app.NewOptions(config.Config{
		DatabaseURL:  database.getURL(),
		RedisURL:     cmp.Or(os.Getenv("REDIS_URL"), "redis://"+fakes.redis.Addr()),
		SMTPURL:      fakes.mailSink.URL(),
		MailFrom:     "Vanfolk <mail@vanfolk.example>",
		PublicURL:    strings.TrimRight(baseURL, "/"),
		ContactEmail: "hello@vanfolk.example",
		// A constant keeps sessions valid across restarts.
		SessionSecret:   strings.Repeat("development-", 3),
		MediaStorageURL: mediaURL.String(),
		AppleClientIDs:  provider.ClientIDs,
		AppleKey:        new(identitytest.GetAppleKey()),
		GoogleClientIDs: provider.ClientIDs,
		AppStoreURL:     "https://apps.example/vanfolk",
		PlayStoreURL:    "https://play.example/vanfolk",
		ValhallaURL:     strings.TrimRight(os.Getenv("VALHALLA_URL"), "/"),
		StreetTilesPath: os.Getenv("STREET_TILES_PATH"),
	}, slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	options.AppleProvider, options.GoogleProvider = provider, provider
	options.Middleware = []gin.HandlerFunc{allowPreviewOrigins(), convertSocketProtocol}
	return options
}
