// Package apitest runs the whole server for HTTP tests, on its own PostgreSQL database.
// It validates every response against the OpenAPI contract.
package apitest

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"vanfolk/server/internal/app"
	"vanfolk/server/internal/config"
	"vanfolk/server/internal/mail/mailtest"
)

// maxConnectionCount keeps the servers of concurrent test packages within PostgreSQL's default
// max_connections of 100.
const maxConnectionCount = 10

// redisTimeoutQuery replaces the default timeouts of 1 s, which a busy machine can exceed.
const redisTimeoutQuery = "?read_timeout=30s&dial_timeout=30s"

// Server is a running server that stops with its test.
type Server struct {
	*app.App
	T     *testing.T
	URL   string
	Guest *Client
	Redis *miniredis.Miniredis
	Mail  *mailtest.Sink

	clockOffset    atomic.Int64
	statementCount atomic.Int64
}

// StartServer starts a server on loopback. Each configure function can change its options.
func StartServer(t *testing.T, configure ...func(*app.Options)) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	sink, err := mailtest.StartSink()
	require.NoError(t, err)
	t.Cleanup(sink.Close)
	server := &Server{T: t, URL: "http://" + listener.Addr().String(), Redis: miniredis.RunT(t), Mail: sink}
	server.Guest = &Client{Server: server}

	options := app.NewOptions(config.Config{
		DatabaseURL:     createDatabase(t),
		RedisURL:        "redis://" + server.Redis.Addr() + redisTimeoutQuery,
		SMTPURL:         sink.URL(),
		MailFrom:        "Vanfolk <mail@vanfolk.example>",
		PublicURL:       server.URL,
		ContactEmail:    "contact@vanfolk.example",
		SessionSecret:   strings.Repeat("s", 32),
		MediaStorageURL: "file://" + t.TempDir(),
	}, slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})))
	options.GetTime = server.GetTime
	for _, apply := range configure {
		apply(&options)
	}
	server.App, err = app.New(t.Context(), options)
	require.NoError(t, err)
	pool, err := server.DB.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(maxConnectionCount)
	server.registerStatementCounter()

	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- server.Serve(ctx, listener) }()
	t.Cleanup(func() {
		stop()
		assert.NoError(t, <-serveResult)
		assert.NoError(t, server.Close())
	})
	return server
}

// GetTime returns the time on the server's clock.
func (server *Server) GetTime() time.Time {
	return time.Now().Add(time.Duration(server.clockOffset.Load()))
}

// FreezeRedisClock fixes Redis at the server's current time, so that no counted request leaves its period.
func (server *Server) FreezeRedisClock() {
	server.Redis.SetTime(server.GetTime())
}

// AdvanceClock moves the clocks of the server and of Redis by duration.
func (server *Server) AdvanceClock(duration time.Duration) {
	server.clockOffset.Add(int64(duration))
	server.FreezeRedisClock()
	server.Redis.FastForward(duration)
}

// CountStatements returns the number of SQL statements that the server runs during action.
func (server *Server) CountStatements(action func()) int {
	before := server.statementCount.Load()
	action()
	return int(server.statementCount.Load() - before)
}

func (server *Server) registerStatementCounter() {
	countStatement := func(db *gorm.DB) {
		// GORM builds a subquery with a dry run, and jobs run outside a request.
		if !db.DryRun && db.Statement.Context.Value(http.ServerContextKey) != nil {
			server.statementCount.Add(1)
		}
	}
	const name = "apitest:count"
	callbacks := server.DB.Callback()
	require.NoError(server.T, errors.Join(
		callbacks.Query().Register(name, countStatement),
		callbacks.Row().Register(name, countStatement),
		callbacks.Raw().Register(name, countStatement),
		callbacks.Create().Register(name, countStatement),
		callbacks.Update().Register(name, countStatement),
		callbacks.Delete().Register(name, countStatement),
	))
}
