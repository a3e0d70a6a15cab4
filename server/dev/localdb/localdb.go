// Package localdb locates the PostgreSQL server for the dev entry, tests and benchmarks.
package localdb

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"runtime"

	"github.com/joho/godotenv"
)

const defaultURL = "postgres://postgres@127.0.0.1:5432/vanfolk_dev"

// GetRepositoryRoot returns the directory of the checkout that this file was compiled from.
func GetRepositoryRoot() string {
	_, file, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(file), "..", "..", "..")
}

// LoadURL returns DATABASE_URL from the environment, else from the root .env file, else the default.
// It adds the other variables of that file to the environment.
func LoadURL() (*url.URL, error) {
	path := filepath.Join(GetRepositoryRoot(), ".env")
	if err := godotenv.Load(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || (parsed.Scheme != "postgres" && parsed.Scheme != "postgresql") {
		return nil, errors.New("DATABASE_URL is not a postgres:// URL")
	}
	return parsed, nil
}
