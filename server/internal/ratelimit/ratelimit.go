// Package ratelimit counts requests in PostgreSQL, so limits hold across instances and without Redis.
package ratelimit

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"duedam/server/internal/apperror"
)

// Limit allows RequestCount requests in a window that starts at the first of them.
type Limit struct {
	RequestCount int
	Window       time.Duration
	// ErrorCode replaces "rate_limited", so that the app can say how long to wait.
	ErrorCode string
}

// NewDailyLimit returns a limit of requestCount requests in 24 hours.
func NewDailyLimit(requestCount int) Limit {
	return Limit{RequestCount: requestCount, Window: 24 * time.Hour, ErrorCode: "too_many_requests_today"}
}

// Limiter enforces fixed-window limits.
type Limiter struct {
	db  *gorm.DB
	now func() time.Time
}

type counter struct {
	RequestCount int
	ExpiresAt    time.Time
}

// New returns a limiter that stores its counters in db.
func New(db *gorm.DB, now func() time.Time) *Limiter {
	return &Limiter{db: db, now: now}
}

// Consume counts one request for key and returns a 429 error when it exceeds limit.
func (l *Limiter) Consume(ctx context.Context, key string, limit Limit) error {
	now := l.now()
	keyHash := sha256.Sum256([]byte(key))

	var current counter
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_counters AS stored (request_count, key_hash, expires_at) VALUES (1, @keyHash, @expiresAt)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at <= @now THEN 1 ELSE stored.request_count + 1 END,
			expires_at = CASE WHEN stored.expires_at <= @now THEN excluded.expires_at ELSE stored.expires_at END
		RETURNING request_count, expires_at`,
		map[string]any{"keyHash": keyHash[:], "now": now, "expiresAt": now.Add(limit.Window)},
	).Scan(&current).Error
	if err != nil {
		return fmt.Errorf("increment rate counter: %w", err)
	}

	if current.RequestCount > limit.RequestCount {
		return &apperror.Error{
			Status:     http.StatusTooManyRequests,
			Code:       cmp.Or(limit.ErrorCode, "rate_limited"),
			Message:    fmt.Sprintf("at most %d requests are allowed in %s", limit.RequestCount, limit.Window),
			RetryAfter: current.ExpiresAt.Sub(now),
		}
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_counters WHERE expires_at <= ?", l.now()).Error
}
