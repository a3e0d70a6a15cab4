package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/hibiken/asynq"
)

// Job enqueues payloads for one registered handler.
type Job[Payload any] struct {
	name   string
	client *asynq.Client
}

// Register makes handle the handler of the jobs called name. Payload must be JSON-serialisable.
func Register[Payload any](queue *Queue, name string, handle func(context.Context, Payload) error) *Job[Payload] {
	queue.mux.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		err := json.Unmarshal(task.Payload(), &payload)
		if err == nil {
			err = handle(ctx, payload)
		}
		if err != nil {
			return queue.handleFailure(ctx, name, err)
		}
		return nil
	})
	return &Job[Payload]{name: name, client: queue.client}
}

// Enqueue stores a job in Redis. Pass asynq.ProcessIn to delay it. With asynq.TaskID, Enqueue
// succeeds without effect while a job with that id exists.
func (j *Job[Payload]) Enqueue(ctx context.Context, payload Payload, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %s: %w", j.name, err)
	}
	task := asynq.NewTask(j.name, encoded, asynq.MaxRetry(maxRetryCount))
	_, err = j.client.EnqueueContext(ctx, task, options...)
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue job %s: %w", j.name, err)
	}
	return nil
}

// handleFailure returns err if asynq should retry the job, else nil so that it is not archived.
func (q *Queue) handleFailure(ctx context.Context, name string, err error) error {
	retryCount, _ := asynq.GetRetryCount(ctx)
	retryLimit, _ := asynq.GetMaxRetry(ctx)
	if retryCount >= retryLimit {
		q.logger.ErrorContext(ctx, "job failed and is discarded", "job", name, "error", err)
		return nil
	}
	q.logger.WarnContext(ctx, "job failed and will be retried", "job", name, "retryCount", retryCount, "error", err)
	return err
}
