package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

type schedule struct {
	job      *Job[struct{}]
	interval time.Duration
}

// RegisterPeriodic runs handle once per interval across all processes, starting when Run does.
// The next interval replaces a retry.
func RegisterPeriodic(queue *Queue, name string, interval time.Duration, handle func(context.Context) error) {
	job := Register(queue, name, func(ctx context.Context, _ struct{}) error { return handle(ctx) })
	queue.schedules = append(queue.schedules, schedule{job: job, interval: interval})
}

// runSchedule derives the task id from the interval's start, so that Redis accepts only one
// process's task. asynq's own scheduler enqueues once per process.
func (q *Queue) runSchedule(ctx context.Context, schedule schedule) {
	ticker := time.NewTicker(min(schedule.interval, time.Minute))
	defer ticker.Stop()
	for {
		taskID := fmt.Sprintf("%s:%d", schedule.job.name, time.Now().Truncate(schedule.interval).Unix())
		err := schedule.job.Enqueue(ctx, struct{}{}, asynq.TaskID(taskID), asynq.Retention(schedule.interval), asynq.MaxRetry(0))
		if err != nil && ctx.Err() == nil {
			q.logger.WarnContext(ctx, "periodic job was not enqueued", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
