package service

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/apperror"
	"duedam/server/internal/seoul"
)

const (
	// DailyAnalysisLimit is the number of successful analyses per user and Seoul day.
	DailyAnalysisLimit = 30
	// DailyAttemptLimit also counts failures, each of which may still cost the operator a model call.
	DailyAttemptLimit = 200

	releaseTimeout = 5 * time.Second
)

// reserveAnalysis counts one analysis for the Seoul day of now. The single statement locks the user's
// row, so concurrent requests cannot pass the limit together.
func reserveAnalysis(ctx context.Context, db *gorm.DB, userID uuid.UUID, now time.Time) error {
	update := db.WithContext(ctx).Exec(`
		INSERT INTO analysis_counters AS stored (user_id, date, analysis_count, attempt_count) VALUES (@userID, @date, 1, 1)
		ON CONFLICT (user_id) DO UPDATE SET
			date = GREATEST(stored.date, excluded.date),
			analysis_count = CASE WHEN stored.date < excluded.date THEN 1 ELSE stored.analysis_count + 1 END,
			attempt_count = CASE WHEN stored.date < excluded.date THEN 1 ELSE stored.attempt_count + 1 END
		WHERE stored.date < excluded.date OR stored.analysis_count < @analysisLimit AND stored.attempt_count < @attemptLimit`,
		map[string]any{"userID": userID, "date": seoul.FormatDate(now), "analysisLimit": DailyAnalysisLimit, "attemptLimit": DailyAttemptLimit},
	)
	if update.Error != nil {
		return fmt.Errorf("increment analysis counter: %w", update.Error)
	}
	if update.RowsAffected > 0 {
		return nil
	}

	year, month, day := now.In(seoul.Location).Date()
	return &apperror.Error{
		Status:     http.StatusTooManyRequests,
		Code:       "daily_limit",
		Message:    fmt.Sprintf("at most %d analyses are allowed per day in Seoul", DailyAnalysisLimit),
		RetryAfter: time.Date(year, month, day+1, 0, 0, 0, 0, seoul.Location).Sub(now),
	}
}

// releaseAnalysis undoes reserveAnalysis, also when the request that ctx belongs to has ended.
func releaseAnalysis(ctx context.Context, db *gorm.DB, userID uuid.UUID, reservedAt time.Time) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()
	err := db.WithContext(ctx).Exec("UPDATE analysis_counters SET analysis_count = analysis_count - 1 WHERE user_id = ? AND date = ?",
		userID, seoul.FormatDate(reservedAt)).Error
	if err != nil {
		return fmt.Errorf("decrement analysis counter: %w", err)
	}
	return nil
}
