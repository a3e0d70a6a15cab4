package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 15 * time.Second
	// transferTimeout lets a 5 MB photo or an offline region pass over a slow connection.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve runs the API, the job worker and the socket hub until ctx ends.
// It then finishes the requests in progress before it stops the worker and closes the sockets.
func (app *App) Serve(ctx context.Context, listener net.Listener) error {
	compressResponses, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return fmt.Errorf("configure compression: %w", err)
	}
	server := &http.Server{
		Handler:           compressResponses(app.Router),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(app.Logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))

	group.Go(func() error { return app.Jobs.Run(workerCtx) })
	group.Go(func() error {
		app.Hub.Run(workerCtx)
		return nil
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
		}
		return nil
	})
	group.Go(func() error {
		defer stopWorkers()
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(workerCtx, shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
