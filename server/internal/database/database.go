// Package database opens PostgreSQL through GORM.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"vanfolk/server/migrations"
)

const (
	poolSize              = 20
	defaultConnectTimeout = 3 * time.Second
)

// plannerSettingsSQL suits short queries on cached or solid-state data. Starting parallel workers or
// the JIT compiler takes longer than such a query, and the default page cost avoids the trigram indexes.
const plannerSettingsSQL = "SET max_parallel_workers_per_gather = 0; SET jit = off; SET random_page_cost = 1.1"

// Open connects to databaseURL and applies the pending migrations. getTime supplies row timestamps.
func Open(ctx context.Context, databaseURL string, getTime func() time.Time) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = defaultConnectTimeout
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// PostgreSQL keeps microseconds, and a created row must equal the row that is read back.
		NowFunc: func() time.Time { return getTime().UTC().Truncate(time.Microsecond) },
		// GORM's logger prints parameter values. Callers log the returned errors instead.
		Logger: logger.Discard,
		// Services open a transaction where they write more than one statement.
		SkipDefaultTransaction: true,
	})
	if err == nil {
		err = migrations.Apply(ctx, pool)
	}
	if err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// PlanPerExecution is a scope for a query whose best plan depends on its parameter values.
// It sends the query as an unnamed statement, for which PostgreSQL never uses a generic plan.
func PlanPerExecution(db *gorm.DB) *gorm.DB {
	db.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	return db
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	_, err := connection.Exec(ctx, plannerSettingsSQL)
	return err
}
