// Command dev runs the server with demo data, test logins, a mail inbox and a fake identity provider.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"vanfolk/server/dev/demo"
	"vanfolk/server/internal/app"
)

var (
	address   = flag.String("address", "127.0.0.1:8080", "`host:port` to listen on")
	publicURL = flag.String("public-url", "", "`URL` in mailed and shared links (default: http://<address>)")

	usesTemporaryDatabase = flag.Bool("temporary-database", false, "use a new database beside DATABASE_URL and drop it on exit")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) (err error) {
	// Listening first ensures that no running server uses this port's temporary database.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", *address)
	if err != nil {
		return err
	}
	database, err := locateDatabase()
	if err != nil {
		return err
	}
	if *usesTemporaryDatabase {
		database.name = fmt.Sprintf("vanfolk_temporary_%d", listener.Addr().(*net.TCPAddr).Port)
		if err := database.dropIfPresent(ctx); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, database.dropIfPresent(context.WithoutCancel(ctx))) }()
	}
	if err := database.createIfAbsent(ctx); err != nil {
		return err
	}
	return serveAPI(ctx, listener, database)
}

func serveAPI(ctx context.Context, listener net.Listener, database devDatabase) (err error) {
	fakes, err := startFakeServices(ctx)
	if err != nil {
		return err
	}
	defer fakes.Close()

	baseURL := cmp.Or(*publicURL, "http://"+listener.Addr().String())
	server, err := app.New(ctx, buildOptions(baseURL, database, fakes))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	if err := demo.Seed(ctx, server.DB, server.MediaBucket, server.DB.NowFunc()); err != nil {
		return fmt.Errorf("seed demo data: %w", err)
	}
	registerDevRoutes(server, fakes)
	fmt.Printf("API: %[1]s\nMail inbox: %[1]s/dev/inbox\n", server.Config.PublicURL)
	return server.Serve(ctx, listener)
}
