package summary

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/seoul"
)

const (
	logRetention = 90 * 24 * time.Hour

	resultSent    = "sent"
	resultFailed  = "failed"
	resultSkipped = "skipped"

	channelMessage = "message"
	channelPush    = "push"

	// isAbandoned matches the claim of a worker that died. It uses the database's clock, which all workers share.
	isAbandoned = `(log.result = 'sending' AND log.sent_at < now() - interval '2 minutes')`
)

// Outcome is the result of one user's summary.
type Outcome struct {
	Result  string
	Channel *string
	// ErrorCode says why the message failed, also when the push fallback succeeded.
	ErrorCode *string
}

// Log is a finished row of summary_logs.
type Log struct {
	Outcome
	Date   time.Time
	SentAt time.Time
}

type recipient struct {
	UserID   uuid.UUID
	Phone    string
	Language string
}

// Logs records who got which day's summary, and is the guard against sending it twice.
type Logs struct {
	DB  *gorm.DB
	Now func() time.Time
}

// FindLatest returns the user's most recent finished log, and whether there is one.
func (l Logs) FindLatest(ctx context.Context, userID uuid.UUID) (Log, bool, error) {
	var log Log
	query := l.DB.WithContext(ctx).Table("summary_logs").
		Where("user_id = ? AND result <> 'sending'", userID).Order("date DESC").Limit(1).Find(&log)
	if query.Error != nil {
		return Log{}, false, fmt.Errorf("find latest summary log: %w", query.Error)
	}
	return log, query.RowsAffected > 0, nil
}

// DeleteExpired removes the logs older than logRetention.
func (l Logs) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM summary_logs WHERE date < ?", seoul.FormatDate(l.Now().Add(-logRetention))).Error
}

// listDueRecipients returns the next subscribers after afterUserID whose summary for date nobody has claimed.
// The scalar subquery forces one index lookup per subscriber. With NOT EXISTS the planner may choose a quadratic
// join, because the table's statistics know no row for the current date.
func (l Logs) listDueRecipients(ctx context.Context, date string, afterUserID uuid.UUID, limit int) ([]recipient, error) {
	var recipients []recipient
	err := l.DB.WithContext(ctx).Raw(`
		SELECT subscription.user_id, subscription.phone, coalesce((
			SELECT fields ->> 'language' FROM records
			WHERE user_id = subscription.user_id AND entity = 'settings' AND id = subscription.user_id
		), subscription.device_language) AS language
		FROM summary_subscriptions AS subscription
		WHERE subscription.is_opted_in AND subscription.user_id > @afterUserID AND coalesce((
			SELECT `+isAbandoned+` FROM summary_logs AS log WHERE log.user_id = subscription.user_id AND log.date = @date
		), true)
		ORDER BY subscription.user_id LIMIT @limit`,
		map[string]any{"date": date, "afterUserID": afterUserID, "limit": limit},
	).Scan(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list due recipients: %w", err)
	}
	return recipients, nil
}

// claim returns which attempt the caller may make, counted from 1. It returns 0 when another worker has the
// summary, or when the recipient has unsubscribed or changed number since being listed.
func (l Logs) claim(ctx context.Context, recipient recipient, date string) (int, error) {
	var attemptCount int
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO summary_logs AS log (user_id, date, result)
		SELECT user_id, ?, 'sending' FROM summary_subscriptions WHERE user_id = ? AND phone = ? AND is_opted_in
		ON CONFLICT (user_id, date) DO UPDATE SET attempt_count = log.attempt_count + 1, sent_at = now() WHERE `+isAbandoned+`
		RETURNING attempt_count`,
		date, recipient.UserID, recipient.Phone,
	).Scan(&attemptCount).Error
	if err != nil {
		return 0, fmt.Errorf("claim summary: %w", err)
	}
	return attemptCount, nil
}

func (l Logs) finish(ctx context.Context, userID uuid.UUID, date string, outcome Outcome) error {
	err := l.DB.WithContext(ctx).Table("summary_logs").Where("user_id = ? AND date = ?", userID, date).Updates(outcome).Error
	if err != nil {
		return fmt.Errorf("record summary outcome: %w", err)
	}
	return nil
}
