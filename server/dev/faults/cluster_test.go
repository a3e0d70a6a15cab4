//go:build faults

// Package faults_test stops and restarts the processes of a two-server deployment.
package faults_test

import (
	"errors"
	"net/http/httptest"
	"net/url"
	"os"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/require"

	"vanfolk/server/dev/process"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/config"
	"vanfolk/server/internal/mail/mailtest"
)

const (
	recoveryTimeout = time.Minute
	pollInterval    = 100 * time.Millisecond
)

var buildServerOnce = sync.OnceValues(process.BuildServer)

type node struct {
	*apitest.Server
	process *process.Process
}

type cluster struct {
	first, second   node
	postgres, redis *process.Process
	mail            *mailtest.Sink
}

// startCluster starts both servers at once on an empty database, so that both try to migrate it.
func startCluster(t *testing.T) *cluster {
	binaryPath, err := buildServerOnce()
	require.NoError(t, err)
	cluster := &cluster{}
	backends := process.Backends{DatabaseURL: cluster.startPostgres(t), MediaStorageURL: startS3(t)}

	cluster.redis, err = process.NewRedis(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { cluster.redis.Stop(syscall.SIGKILL) })
	require.NoError(t, cluster.redis.Start())
	cluster.mail, err = mailtest.StartSink()
	require.NoError(t, err)
	t.Cleanup(func() { cluster.mail.Close() })
	backends.RedisAddress, backends.SMTPURL = cluster.redis.Address, cluster.mail.URL()

	nodes := []*node{&cluster.first, &cluster.second}
	for _, node := range nodes {
		node.process, err = process.NewServer(binaryPath, t.TempDir(), backends)
		require.NoError(t, err)
		t.Cleanup(func() { node.process.Stop(syscall.SIGKILL) })
	}
	require.NoError(t, errors.Join(parallel.Map(nodes, func(node *node, _ int) error { return node.process.Start() })...))
	for _, node := range nodes {
		node.Server = apitest.ConnectServer(t, config.Config{
			DatabaseURL: backends.DatabaseURL, SessionSecret: process.SessionSecret, PublicURL: "http://" + node.process.Address,
		})
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(cluster.readLogs(t))
		}
	})
	return cluster
}

func (cluster *cluster) startPostgres(t *testing.T) (databaseURL string) {
	// The parent of t.TempDir is closed to the account that runs PostgreSQL.
	directory, err := os.MkdirTemp("", "vanfolk-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	cluster.postgres, databaseURL, err = process.NewPostgres(directory)
	require.NoError(t, err)
	t.Cleanup(func() { cluster.postgres.Stop(syscall.SIGQUIT) })
	require.NoError(t, cluster.postgres.Start())
	return databaseURL
}

func startS3(t *testing.T) (storageURL string) {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return "s3://media?region=local&use_path_style=true&endpoint=" + url.QueryEscape(server.URL)
}

func waitUntil(t *testing.T, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(recoveryTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", recoveryTimeout)
	}
}

func (cluster *cluster) readLogs(t *testing.T) (logs string) {
	for _, node := range []node{cluster.first, cluster.second} {
		log, err := os.ReadFile(node.process.LogPath)
		require.NoError(t, err)
		logs += string(log)
	}
	return logs
}
