package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/jobs"
)

func newQueue(t *testing.T, server *miniredis.Miniredis) *jobs.Queue {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: server.Addr(), MaxRetries: -1})
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	return jobs.NewQueue(client, slog.New(slog.DiscardHandler))
}

func startQueue(t *testing.T, queue *jobs.Queue) {
	t.Helper()
	result := make(chan error)
	go func() { result <- queue.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
}

func registerAddition(queue *jobs.Queue, sum *atomic.Int64) *jobs.Job[int64] {
	return jobs.Register(queue, "add", func(_ context.Context, value int64) error {
		sum.Add(value)
		return nil
	})
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 10*time.Millisecond)
}

func TestEnqueueIgnoresADuplicateTaskID(t *testing.T) {
	t.Parallel()
	queue := newQueue(t, miniredis.RunT(t))
	var sum atomic.Int64
	job := registerAddition(queue, &sum)

	require.NoError(t, job.Enqueue(t.Context(), 1, asynq.TaskID("same")))
	require.NoError(t, job.Enqueue(t.Context(), 10, asynq.TaskID("same")))
	require.NoError(t, job.Enqueue(t.Context(), 100))
	startQueue(t, queue)

	waitUntil(t, func() bool { return sum.Load() == 101 })
}

func TestAFailedJobIsRetried(t *testing.T) {
	t.Parallel()
	queue := newQueue(t, miniredis.RunT(t))
	var attemptCount atomic.Int64
	job := jobs.Register(queue, "fail", func(context.Context, string) error {
		attemptCount.Add(1)
		return errors.New("unavailable")
	})
	startQueue(t, queue)

	require.NoError(t, job.Enqueue(t.Context(), "payload"))

	waitUntil(t, func() bool { return attemptCount.Load() >= 2 })
}

func TestAnExhaustedJobLeavesNoPayloadInRedis(t *testing.T) {
	t.Parallel()
	server := miniredis.RunT(t)
	queue := newQueue(t, server)
	job := jobs.Register(queue, "fail", func(context.Context, string) error { return errors.New("unavailable") })
	require.NoError(t, job.Enqueue(t.Context(), "payload", asynq.MaxRetry(0), asynq.TaskID("last")))
	require.True(t, server.Exists("asynq:{default}:t:last"))

	startQueue(t, queue)

	waitUntil(t, func() bool { return !server.Exists("asynq:{default}:t:last") })
}

func TestRunRecoversWhenRedisBecomesAvailable(t *testing.T) {
	t.Parallel()
	server := miniredis.RunT(t)
	queue := newQueue(t, server)
	var sum atomic.Int64
	job := registerAddition(queue, &sum)
	server.SetError("LOADING Redis is loading the dataset in memory")
	startQueue(t, queue)
	waitUntil(t, func() bool { return server.TotalConnectionCount() > 2 })

	server.SetError("")
	require.NoError(t, job.Enqueue(t.Context(), 1))

	waitUntil(t, func() bool { return sum.Load() == 1 })
}

func TestAPeriodicJobRunsOnceAcrossProcesses(t *testing.T) {
	t.Parallel()
	server := miniredis.RunT(t)
	var runCount atomic.Int64
	// Cleanups run in reverse order, so this one runs after all queues have stopped.
	t.Cleanup(func() { assert.EqualValues(t, 1, runCount.Load()) })

	for range 3 {
		queue := newQueue(t, server)
		jobs.RegisterPeriodic(queue, "count", 365*24*time.Hour, func(context.Context) error {
			runCount.Add(1)
			return nil
		})
		startQueue(t, queue)
	}

	waitUntil(t, func() bool { return runCount.Load() > 0 })
}
