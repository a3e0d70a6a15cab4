package process

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5"
)

// NewPostgres initialises a cluster in the empty directory and returns its process and URL.
func NewPostgres(directory string) (postgres *Process, databaseURL string, err error) {
	output, err := exec.Command("pg_config", "--bindir").Output()
	if err != nil {
		return nil, "", fmt.Errorf("run pg_config: %w", err)
	}
	binaryDirectory, dataDirectory := strings.TrimSpace(string(output)), filepath.Join(directory, "data")
	postgres, port, err := newProcess(directory)
	if err != nil {
		return nil, "", err
	}
	if os.Geteuid() == 0 {
		if postgres.credential, err = assignToPostgresUser(directory); err != nil {
			return nil, "", err
		}
	}

	initdb := exec.Command(filepath.Join(binaryDirectory, "initdb"),
		"--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync", dataDirectory)
	initdb.Dir, initdb.SysProcAttr = directory, &syscall.SysProcAttr{Credential: postgres.credential}
	if output, err := initdb.CombinedOutput(); err != nil {
		return nil, "", fmt.Errorf("run initdb: %w\n%s", err, output)
	}

	databaseURL = "postgres://postgres@" + postgres.Address + "/postgres"
	postgres.arguments = []string{filepath.Join(binaryDirectory, "postgres"), "-D", dataDirectory, "-h", "127.0.0.1", "-p", port, "-k", ""}
	postgres.checkReady = func() error {
		connection, err := pgx.Connect(context.Background(), databaseURL)
		if err != nil {
			return err
		}
		return connection.Close(context.Background())
	}
	return postgres, databaseURL, nil
}

// assignToPostgresUser gives directory to the postgres account, because PostgreSQL refuses to run as root.
func assignToPostgresUser(directory string) (*syscall.Credential, error) {
	account, err := user.Lookup("postgres")
	if err != nil {
		return nil, err
	}
	userID, userErr := strconv.Atoi(account.Uid)
	groupID, groupErr := strconv.Atoi(account.Gid)
	credential := &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
	return credential, errors.Join(userErr, groupErr, os.Chown(directory, userID, groupID))
}
