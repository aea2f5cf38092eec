package testserver

import (
	"context"
	"crypto/rand"
	"errors"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/devconfig"
	"duedam/server/dev/devserver"
)

const (
	jobTimeout      = 2 * time.Minute
	jobPollInterval = 20 * time.Millisecond
)

// JobQueue is a queue that belongs to one test: on the Redis that REDIS_URL names, or else on miniredis.
type JobQueue struct {
	Inspector *asynq.Inspector
	Name      string
	RedisURL  string

	t      testing.TB
	client *asynq.Client
}

// NewJobQueue returns an empty queue that is deleted when the test ends.
func NewJobQueue(t testing.TB) *JobQueue {
	t.Helper()
	settings, err := devconfig.Load()
	require.NoError(t, err)
	if settings.RedisURL == "" {
		settings.RedisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	connection, err := asynq.ParseRedisURI(settings.RedisURL)
	require.NoError(t, err)

	queue := &JobQueue{
		Inspector: asynq.NewInspector(connection),
		Name:      "test-" + rand.Text(),
		t:         t,
		RedisURL:  settings.RedisURL,
		client:    asynq.NewClient(connection),
	}
	t.Cleanup(func() {
		if err := queue.Inspector.DeleteQueue(queue.Name, true); !errors.Is(err, asynq.ErrQueueNotFound) {
			require.NoError(t, err)
		}
		require.NoError(t, errors.Join(queue.Inspector.Close(), queue.client.Close()))
	})
	return queue
}

// Configure makes a server use the queue. Pass it to Start.
func (q *JobQueue) Configure(options *devserver.Options) {
	options.Settings.RedisURL, options.Settings.JobQueue = q.RedisURL, q.Name
}

// Enqueue adds a job as its schedule would.
func (q *JobQueue) Enqueue(jobType string) {
	q.t.Helper()
	_, err := q.client.Enqueue(asynq.NewTask(jobType, nil), asynq.Queue(q.Name))
	require.NoError(q.t, err)
}

// WaitUntilIdle returns once no job is pending or running.
func (q *JobQueue) WaitUntilIdle() {
	q.t.Helper()
	require.Eventually(q.t, func() bool {
		// Jobs move from pending to active, so this order cannot miss one.
		pending, pendingErr := q.Inspector.ListPendingTasks(q.Name)
		active, activeErr := q.Inspector.ListActiveTasks(q.Name)
		return pendingErr == nil && activeErr == nil && len(pending)+len(active) == 0
	}, jobTimeout, jobPollInterval)
}

// StartWorker processes jobs until the returned function is called or the test ends.
func (s *Server) StartWorker() (stopWorker func()) {
	ctx, cancel := context.WithCancel(context.Background())
	workerError := make(chan error, 1)
	go func() {
		defer close(workerError)
		workerError <- s.RunWorker(ctx)
	}()
	stopWorker = func() {
		cancel()
		require.NoError(s.t, <-workerError)
	}
	s.t.Cleanup(stopWorker)
	return stopWorker
}
