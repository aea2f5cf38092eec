package otp

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"duedam/server/dev/testdb"
	"duedam/server/internal/ratelimit"
)

const (
	subject   = "email:reviewer@example.com"
	clientIP  = "192.0.2.1"
	wrongCode = "wrong"
)

// newCodes returns a store whose clock reads the returned time.
func newCodes(t *testing.T) (*Codes, *time.Time) {
	t.Helper()
	db, currentTime := testdb.Open(t), time.Date(2027, time.June, 15, 0, 0, 0, 0, time.UTC)
	now := func() time.Time { return currentTime }
	return New(db, ratelimit.New(db, now), now), &currentTime
}

func issueCode(t *testing.T, codes *Codes) string {
	t.Helper()
	code, err := codes.Issue(t.Context(), subject, clientIP)
	require.NoError(t, err)
	return code
}

func TestCodeIsStoredOnlyAsAHash(t *testing.T) {
	codes, _ := newCodes(t)
	code := issueCode(t, codes)

	var row oneTimeCode
	require.NoError(t, codes.db.Take(&row).Error)

	assert.Regexp(t, `^\d{6}$`, code)
	assert.NoError(t, bcrypt.CompareHashAndPassword(row.CodeHash, []byte(code)))
}

func TestCodeSucceedsOnceAmongConcurrentAttempts(t *testing.T) {
	codes, _ := newCodes(t)
	code := issueCode(t, codes)

	var successCount atomic.Int32
	var attempts sync.WaitGroup
	for range 3 {
		attempts.Go(func() {
			if codes.Consume(t.Context(), subject, code) == nil {
				successCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.Equal(t, int32(1), successCount.Load())
}

func TestCodeExpiresAfterItsLifetime(t *testing.T) {
	codes, currentTime := newCodes(t)
	code := issueCode(t, codes)

	*currentTime = currentTime.Add(Lifetime - time.Second)
	require.ErrorIs(t, codes.Consume(t.Context(), subject, wrongCode), ErrInvalidCode)
	*currentTime = currentTime.Add(time.Second)
	require.ErrorIs(t, codes.Consume(t.Context(), subject, code), ErrExpiredCode)
}

func TestCorrectCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	codes, _ := newCodes(t)
	code := issueCode(t, codes)
	for range maxAttemptCount {
		require.ErrorIs(t, codes.Consume(t.Context(), subject, wrongCode), ErrInvalidCode)
	}

	require.ErrorIs(t, codes.Consume(t.Context(), subject, code), ErrTooManyAttempts)
}

func TestNewCodeResetsTheAttempts(t *testing.T) {
	codes, _ := newCodes(t)
	issueCode(t, codes)
	require.NoError(t, codes.db.Exec("UPDATE one_time_codes SET attempt_count = ?", maxAttemptCount).Error)

	require.NoError(t, codes.Consume(t.Context(), subject, issueCode(t, codes)))
}

func TestRequestsAreLimitedPerIP(t *testing.T) {
	codes, _ := newCodes(t)
	for range 199 {
		require.NoError(t, codes.limiter.Consume(t.Context(), "code-ip:"+clientIP, ipLimit))
	}
	issueCode(t, codes)

	_, err := codes.Issue(t.Context(), "email:other@example.com", clientIP)

	require.ErrorContains(t, err, "at most 200 requests")
}
