package summary_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/robfig/cron/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/devserver"
	"duedam/server/dev/sampledata"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/application"
	"duedam/server/internal/gateway"
	"duedam/server/internal/summary"
)

// subscriberCount is more than one page of recipients and more than the concurrency limit.
const (
	subscriberCount = 600
	waitTimeout     = time.Minute
	pollInterval    = 20 * time.Millisecond
)

// countingSender counts messages by number. The first blockedCount sends return only after releaseBlocked.
type countingSender struct {
	blockedCount int
	release      chan struct{}

	mutex         sync.Mutex
	totalCount    int
	countsByPhone map[string]int
}

func newCountingSender(blockedCount int) *countingSender {
	return &countingSender{blockedCount: blockedCount, release: make(chan struct{}), countsByPhone: map[string]int{}}
}

func (s *countingSender) SendMessage(_ context.Context, message gateway.Message) error {
	s.mutex.Lock()
	s.totalCount++
	s.countsByPhone[message.To]++
	isBlocked := s.totalCount <= s.blockedCount
	s.mutex.Unlock()
	if isBlocked {
		<-s.release
	}
	return nil
}

func (s *countingSender) releaseBlocked() {
	close(s.release)
}

func (s *countingSender) getCounts() (messageCount, recipientCount int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.totalCount, len(s.countsByPhone)
}

func (s *countingSender) waitUntilCount(t *testing.T, expectedCount int) {
	t.Helper()
	require.Eventually(t, func() bool {
		messageCount, _ := s.getCounts()
		return messageCount >= expectedCount
	}, waitTimeout, pollInterval)
}

func (s *countingSender) assertOneMessageEach(t *testing.T) {
	t.Helper()
	messageCount, recipientCount := s.getCounts()
	assert.Equal(t, subscriberCount, messageCount)
	assert.Equal(t, subscriberCount, recipientCount)
}

// startInstance starts one server process. An empty databaseURL creates a database with subscriberCount subscribers.
func startInstance(t *testing.T, queue *testserver.JobQueue, sender *countingSender, databaseURL string) *testserver.Server {
	t.Helper()
	server := testserver.Start(t, queue.Configure,
		func(options *devserver.Options) { options.Settings.DatabaseURL = databaseURL },
		testserver.WithOptionalServices(func(services *application.OptionalServices) { services.MessageSender = sender }))
	if databaseURL == "" {
		template := server.SignInNewUser()
		template.CreateRecord(api.EntityCampaign, testserver.Object{"title": "Cafe", "deadline": "2027-06-15"})
		require.NoError(t, sampledata.CloneAsSubscribers(t.Context(), server.DB, template.User.ID, subscriberCount))
	}
	return server
}

func TestScheduleFiresAtEightAndEveryMinuteUntilNoon(t *testing.T) {
	schedule, err := cron.ParseStandard(new(summary.Sender).GetJob().Schedule)
	require.NoError(t, err)

	assert.Equal(t, morning, schedule.Next(morning.Add(-8*time.Hour)))
	assert.Equal(t, morning.Add(time.Minute), schedule.Next(morning))
	assert.Equal(t, morning.AddDate(0, 0, 1), schedule.Next(morning.Add(4*time.Hour-time.Minute)))
}

func TestTwoWorkersSendOneSummaryPerUser(t *testing.T) {
	t.Parallel()
	queue, sender := testserver.NewJobQueue(t), newCountingSender(0)
	first := startInstance(t, queue, sender, "")
	second := startInstance(t, queue, sender, first.DatabaseURL)
	for range 12 {
		queue.Enqueue(summary.JobType)
	}

	first.StartWorker()
	second.StartWorker()
	queue.WaitUntilIdle()

	sender.assertOneMessageEach(t)
}

func TestRestartedWorkerSendsTheRemainingSummariesOnly(t *testing.T) {
	t.Parallel()
	queue, sender := testserver.NewJobQueue(t), newCountingSender(gateway.MaxConcurrentRequests)
	server := startInstance(t, queue, sender, "")
	ctx, stop := context.WithCancel(t.Context())
	firstRunError := make(chan error)
	go func() { firstRunError <- server.SummarySender.SendDue(ctx, morning) }()
	sender.waitUntilCount(t, gateway.MaxConcurrentRequests)
	stop()
	sender.releaseBlocked()
	require.ErrorIs(t, <-firstRunError, context.Canceled)

	queue.Enqueue(summary.JobType)
	startInstance(t, queue, sender, server.DatabaseURL).StartWorker()
	queue.WaitUntilIdle()

	sender.assertOneMessageEach(t)
}

func TestStoppingAWorkerRecordsTheSendsInFlight(t *testing.T) {
	t.Parallel()
	queue, sender := testserver.NewJobQueue(t), newCountingSender(1)
	server := startInstance(t, queue, sender, "")
	queue.Enqueue(summary.JobType)
	stopWorker := server.StartWorker()
	sender.waitUntilCount(t, 1)

	time.AfterFunc(200*time.Millisecond, sender.releaseBlocked)
	stopWorker()

	var unfinishedCount int64
	require.NoError(t, server.DB.Table("summary_logs").Where("result = 'sending'").Count(&unfinishedCount).Error)
	assert.Zero(t, unfinishedCount)
}

func TestHangingRecipientDelaysNobodyElse(t *testing.T) {
	t.Parallel()
	queue, sender := testserver.NewJobQueue(t), newCountingSender(1)
	startInstance(t, queue, sender, "").StartWorker()
	defer sender.releaseBlocked()

	queue.Enqueue(summary.JobType)

	sender.waitUntilCount(t, subscriberCount)
}

func TestUserWhoUnsubscribesDuringARunGetsNothing(t *testing.T) {
	t.Parallel()
	queue, sender := testserver.NewJobQueue(t), newCountingSender(gateway.MaxConcurrentRequests)
	server := startInstance(t, queue, sender, "")
	runError := make(chan error)
	go func() { runError <- server.SummarySender.SendDue(t.Context(), morning) }()
	sender.waitUntilCount(t, gateway.MaxConcurrentRequests)

	require.NoError(t, server.DB.Exec("UPDATE summary_subscriptions SET is_opted_in = false").Error)
	sender.releaseBlocked()
	require.NoError(t, <-runError)

	messageCount, _ := sender.getCounts()
	assert.Equal(t, gateway.MaxConcurrentRequests, messageCount)
}
