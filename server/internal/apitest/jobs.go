package apitest

import (
	"errors"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
)

const (
	jobQueueName = "default"
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// RunPeriodicJob runs the periodic job called name on the server's worker, and waits for it and
// for the jobs that it enqueues.
func (server *Server) RunPeriodicJob(name string) {
	connection := asynq.RedisClientOpt{Addr: server.Redis.Addr()}
	client, inspector := asynq.NewClient(connection), asynq.NewInspector(connection)
	defer func() { _ = errors.Join(client.Close(), inspector.Close()) }()

	task, err := client.Enqueue(asynq.NewTask(name, []byte("{}")), asynq.MaxRetry(0), asynq.Retention(time.Hour))
	require.NoError(server.T, err)
	server.WaitUntil(func() bool {
		current, err := inspector.GetTaskInfo(jobQueueName, task.ID)
		return err == nil && current.State == asynq.TaskStateCompleted
	})
	server.WaitUntil(func() bool {
		pending, pendingErr := inspector.ListPendingTasks(jobQueueName)
		active, activeErr := inspector.ListActiveTasks(jobQueueName)
		return pendingErr == nil && activeErr == nil && len(pending)+len(active) == 0
	})
}

// WaitUntil fails the test unless isSatisfied becomes true within waitTimeout.
func (server *Server) WaitUntil(isSatisfied func() bool) {
	server.T.Helper()
	require.Eventually(server.T, isSatisfied, waitTimeout, pollInterval)
}
