package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"vanfolk/server/dev/localdb"
)

const connectTimeout = 5 * time.Second

// devDatabase is a database on the server at DATABASE_URL, together with its media directory.
type devDatabase struct {
	serverURL url.URL
	name      string
}

func locateDatabase() (devDatabase, error) {
	databaseURL, err := localdb.LoadURL()
	if err != nil {
		return devDatabase{}, err
	}
	name := strings.TrimPrefix(databaseURL.Path, "/")
	if name == "" {
		return devDatabase{}, errors.New("DATABASE_URL names no database; append one such as /vanfolk_dev")
	}
	return devDatabase{serverURL: *databaseURL, name: name}, nil
}

func (d devDatabase) getURL() string {
	d.serverURL.Path = "/" + d.name
	return d.serverURL.String()
}

func (d devDatabase) getMediaDirectory() string {
	return filepath.Join(localdb.GetRepositoryRoot(), ".cache", "media", d.name)
}

func (d devDatabase) createIfAbsent(ctx context.Context) error {
	err := d.executeStatement(ctx, "SELECT")
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == pgerrcode.InvalidCatalogName {
		return d.getMaintenanceDatabase().executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{d.name}.Sanitize())
	}
	return err
}

func (d devDatabase) dropIfPresent(ctx context.Context) error {
	statement := "DROP DATABASE IF EXISTS " + pgx.Identifier{d.name}.Sanitize() + " WITH (FORCE)"
	if err := d.getMaintenanceDatabase().executeStatement(ctx, statement); err != nil {
		return err
	}
	return os.RemoveAll(d.getMediaDirectory())
}

func (d devDatabase) getMaintenanceDatabase() devDatabase {
	return devDatabase{serverURL: d.serverURL, name: "postgres"}
}

func (d devDatabase) executeStatement(ctx context.Context, statement string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, d.getURL())
	// pgx's own error has one line for each connection attempt.
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s refused the connection; check DATABASE_URL: %w", d.serverURL.Host, serverErr)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL is not reachable at %s; start it or set DATABASE_URL", d.serverURL.Host)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
