// Package jobs runs background work through asynq on Redis.
//
// Delivery is at least once, so handlers must be idempotent. A failed job is retried for about an
// hour and is then logged and discarded, so that its payload does not stay in Redis.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount     = 8
	pollInterval    = 100 * time.Millisecond
	shutdownTimeout = 5 * time.Second
	maxRetryCount   = 64
	maxRetryDelay   = time.Minute
)

// Queue enqueues jobs and, during Run, executes them. Register all jobs before calling Run.
type Queue struct {
	redisClient *redis.Client
	client      *asynq.Client
	mux         *asynq.ServeMux
	logger      *slog.Logger
	schedules   []schedule
}

// NewQueue does not connect. The caller keeps ownership of redisClient.
func NewQueue(redisClient *redis.Client, logger *slog.Logger) *Queue {
	return &Queue{
		redisClient: redisClient,
		client:      asynq.NewClientFromRedisClient(redisClient),
		mux:         asynq.NewServeMux(),
		logger:      logger,
	}
}

// Run executes jobs until ctx ends, and keeps reconnecting while Redis is unreachable.
// A job that is still running shutdownTimeout later returns to the queue.
func (q *Queue) Run(ctx context.Context) error {
	workerClient := newWorkerClient(q.redisClient.Options())
	defer func() { _ = workerClient.Close() }()

	server := asynq.NewServerFromRedisClient(workerClient, asynq.Config{
		Concurrency:              workerCount,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: 5 * pollInterval,
		ShutdownTimeout:          shutdownTimeout,
		RetryDelayFunc:           getRetryDelay,
		Logger:                   asynqLogger{q.logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(q.mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer server.Shutdown()

	var schedulers sync.WaitGroup
	for _, schedule := range q.schedules {
		schedulers.Go(func() { q.runSchedule(ctx, schedule) })
	}
	<-ctx.Done()
	schedulers.Wait()
	return nil
}

// newWorkerClient returns a client whose failed commands take at least pollInterval. asynq polls
// again immediately after an error, which on a fail-fast client is a busy loop.
func newWorkerClient(options *redis.Options) *redis.Client {
	return redis.NewClient(&redis.Options{
		Network:         options.Network,
		Addr:            options.Addr,
		Username:        options.Username,
		Password:        options.Password,
		DB:              options.DB,
		TLSConfig:       options.TLSConfig,
		MaxRetries:      1,
		MinRetryBackoff: pollInterval,
		MaxRetryBackoff: pollInterval,
	})
}

// getRetryDelay doubles from one second. asynq's default delays soon outlast a sign-in code.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<min(retryCount, 10), maxRetryDelay)
}
