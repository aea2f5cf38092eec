package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testdb"
	"duedam/server/internal/ratelimit"
)

var oncePerMinute = ratelimit.Limit{RequestCount: 1, Window: time.Minute}

func TestRefusedRequestsDoNotExtendTheWindow(t *testing.T) {
	currentTime := time.Date(2027, time.June, 15, 0, 0, 0, 0, time.UTC)
	limiter := ratelimit.New(testdb.Open(t), func() time.Time { return currentTime })
	require.NoError(t, limiter.Consume(t.Context(), "key", oncePerMinute))

	currentTime = currentTime.Add(59 * time.Second)
	require.ErrorContains(t, limiter.Consume(t.Context(), "key", oncePerMinute), "rate_limited")
	currentTime = currentTime.Add(time.Second)
	require.NoError(t, limiter.Consume(t.Context(), "key", oncePerMinute))
}

func TestKeysAreCountedSeparately(t *testing.T) {
	limiter := ratelimit.New(testdb.Open(t), time.Now)

	require.NoError(t, limiter.Consume(t.Context(), "first", oncePerMinute))
	require.NoError(t, limiter.Consume(t.Context(), "second", oncePerMinute))
}

func TestConcurrentRequestsCannotExceedTheLimit(t *testing.T) {
	limiter := ratelimit.New(testdb.Open(t), time.Now)

	var allowedCount atomic.Int32
	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() {
			if limiter.Consume(t.Context(), "key", ratelimit.Limit{RequestCount: 5, Window: time.Hour}) == nil {
				allowedCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.Equal(t, int32(5), allowedCount.Load())
}

func TestIPv6AddressesOfOneSubscriberShareALimit(t *testing.T) {
	assert.Equal(t, ratelimit.GetSubscriberAddress("2001:db8:0:1::1"), ratelimit.GetSubscriberAddress("2001:db8:0:1:ffff::2"))
	assert.NotEqual(t, ratelimit.GetSubscriberAddress("2001:db8:0:1::1"), ratelimit.GetSubscriberAddress("2001:db8:0:2::1"))
}
