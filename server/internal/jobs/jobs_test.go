package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/jobs"
	"duedam/server/internal/seoul"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

func startWorker(t *testing.T, job jobs.Job) (*jobs.Queue, *testserver.JobQueue) {
	t.Helper()
	testQueue := testserver.NewJobQueue(t)
	options, err := redis.ParseURL(testQueue.RedisURL)
	require.NoError(t, err)
	redisClient := redis.NewClient(options)
	queue := jobs.NewQueue(testQueue.Name, redisClient, slog.New(slog.DiscardHandler))

	workerError := make(chan error)
	go func() { workerError <- queue.RunWorker(t.Context(), []jobs.Job{job}) }()
	t.Cleanup(func() { require.NoError(t, errors.Join(<-workerError, redisClient.Close())) })
	return queue, testQueue
}

func TestScheduleIsEvaluatedInSeoulTime(t *testing.T) {
	t.Parallel()
	jobType := "test:" + uuid.NewString()
	_, testQueue := startWorker(t, jobs.Job{Type: jobType, Schedule: "0 8 * * *", Handle: asynq.NotFound})

	var nextRun time.Time
	require.Eventually(t, func() bool {
		entries, _ := testQueue.Inspector.SchedulerEntries()
		for _, entry := range entries {
			if entry.Task.Type() == jobType {
				nextRun = entry.Next
			}
		}
		return !nextRun.IsZero()
	}, waitTimeout, pollInterval)

	assert.Equal(t, "08:00:00", nextRun.In(seoul.Location).Format(time.TimeOnly))
}

func TestScheduledJobRuns(t *testing.T) {
	t.Parallel()
	ctx, markAsRun := context.WithTimeout(t.Context(), waitTimeout)
	defer markAsRun()
	startWorker(t, jobs.Job{Type: "test", Schedule: "@every 1s", Handle: func(context.Context, *asynq.Task) error {
		markAsRun()
		return nil
	}})

	<-ctx.Done()

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}

func TestFailedUserJobIsKeptForARetry(t *testing.T) {
	t.Parallel()
	userID := uuid.New()
	queue, testQueue := startWorker(t, jobs.NewUserJob("test", func(_ context.Context, id uuid.UUID) error {
		return errors.New(id.String())
	}))

	require.NoError(t, queue.EnqueueUserJob(t.Context(), "test", userID))
	testQueue.WaitUntilIdle()

	retries, err := testQueue.Inspector.ListRetryTasks(testQueue.Name)
	require.NoError(t, err)
	require.Len(t, retries, 1)
	assert.Equal(t, userID.String(), retries[0].LastErr)
}

func TestSweepContinuesAfterAFailedCleanup(t *testing.T) {
	firstError, secondError := errors.New("first"), errors.New("second")
	job := jobs.NewSweepJob(
		func(context.Context) error { return firstError },
		func(context.Context) error { return secondError })

	assert.ErrorIs(t, job.Handle(t.Context(), nil), secondError)
}
