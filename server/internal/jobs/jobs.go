// Package jobs runs background work on asynq. Delivery is at least once, so every handler is idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"duedam/server/internal/seoul"
)

const (
	workerConcurrency = 8
	// shutdownTimeout covers a message and its fallback push that both time out.
	shutdownTimeout = 15 * time.Second
	// scheduledJobLockTime bounds how long a crashed worker's lock blocks the next scheduled run.
	scheduledJobLockTime   = 5 * time.Minute
	scheduledJobMaxRetries = 3
)

// Job is one task type and its handler.
type Job struct {
	Type string
	// Schedule is a cron expression in Seoul time. It is empty for a job that is enqueued on demand.
	Schedule string
	Handle   asynq.HandlerFunc
}

// RunWorker schedules and processes jobs until ctx ends. Any number of workers may run at once.
func (q *Queue) RunWorker(ctx context.Context, jobs []Job) error {
	handlers := asynq.NewServeMux()
	handlers.Use(cancelWith(ctx))
	scheduler := asynq.NewScheduler(q.getSchedulerConnection(), &asynq.SchedulerOpts{
		Location: seoul.Location, Logger: slogAdapter{q.logger}, LogLevel: asynq.WarnLevel, PostEnqueueFunc: q.logEnqueueError,
	})
	for _, job := range jobs {
		handlers.Handle(job.Type, job.Handle)
		if job.Schedule == "" {
			continue
		}
		task := asynq.NewTask(job.Type, nil,
			asynq.Queue(q.name), asynq.Unique(scheduledJobLockTime), asynq.MaxRetry(scheduledJobMaxRetries))
		if _, err := scheduler.Register(job.Schedule, task); err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.Type, job.Schedule, err)
		}
	}

	server := asynq.NewServerFromRedisClient(q.redisClient, asynq.Config{
		Queues:          map[string]int{q.name: 1},
		Concurrency:     workerConcurrency,
		ShutdownTimeout: shutdownTimeout,
		Logger:          slogAdapter{q.logger},
		LogLevel:        asynq.WarnLevel,
		ErrorHandler:    asynq.ErrorHandlerFunc(q.logTaskError),
	})
	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

// getSchedulerConnection describes a second connection, because the scheduler closes its client on shutdown.
func (q *Queue) getSchedulerConnection() asynq.RedisClientOpt {
	options := q.redisClient.Options()
	return asynq.RedisClientOpt{
		Network: options.Network, Addr: options.Addr, DB: options.DB,
		Username: options.Username, Password: options.Password, TLSConfig: options.TLSConfig,
	}
}

// cancelWith tells handlers to stop when workerContext ends, while asynq keeps waiting for them to return.
// Config.BaseContext would make asynq abandon them at once.
func cancelWith(workerContext context.Context) asynq.MiddlewareFunc {
	return func(next asynq.Handler) asynq.Handler {
		return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
			ctx, cancel := context.WithCancel(ctx)
			defer cancel()
			defer context.AfterFunc(workerContext, cancel)()
			return next.ProcessTask(ctx, task)
		})
	}
}

// logEnqueueError ignores duplicates, which are expected because every worker's scheduler enqueues.
func (q *Queue) logEnqueueError(_ *asynq.TaskInfo, err error) {
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		q.logger.Error("enqueue scheduled job", "error", err)
	}
}

func (q *Queue) logTaskError(ctx context.Context, task *asynq.Task, err error) {
	q.logger.ErrorContext(ctx, "job failed", "type", task.Type(), "error", err)
}
