package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"vanfolk/server/dev/localdb"
	"vanfolk/server/migrations"
)

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}

// createDatabase clones a migrated, empty database beside the one at DATABASE_URL and returns
// its URL. The database is dropped after a test that passes.
func createDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := localdb.LoadURL()
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		TestRole:                  &pgtestdb.Role{Username: serverURL.User.Username(), Password: password},
		ForceTerminateConnections: true,
	}, migrator{})
	serverURL.Path = instance.Database
	return serverURL.String()
}
