package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// enqueueTimeout keeps requests fast while Redis is down.
const enqueueTimeout = 2 * time.Second

// Queue is one named asynq queue.
type Queue struct {
	name        string
	redisClient *redis.Client
	logger      *slog.Logger
	client      *asynq.Client
}

// NewQueue returns a queue on redisClient, which the caller closes.
func NewQueue(name string, redisClient *redis.Client, logger *slog.Logger) *Queue {
	return &Queue{name: name, redisClient: redisClient, logger: logger, client: asynq.NewClientFromRedisClient(redisClient)}
}

// EnqueueUserJob enqueues a job that was declared with NewUserJob. Its payload is only userID.
func (q *Queue) EnqueueUserJob(ctx context.Context, jobType string, userID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, asynq.NewTask(jobType, []byte(userID.String())), asynq.Queue(q.name)); err != nil {
		return fmt.Errorf("enqueue job %s: %w", jobType, err)
	}
	return nil
}

// NewUserJob declares a job that is enqueued on demand for one user.
func NewUserJob(jobType string, handle func(ctx context.Context, userID uuid.UUID) error) Job {
	return Job{Type: jobType, Handle: func(ctx context.Context, task *asynq.Task) error {
		userID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse user id: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, userID)
	}}
}
