// Package otp issues and checks six-digit one-time codes for any subject, such as an address or a phone number.
package otp

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"duedam/server/internal/apperror"
	"duedam/server/internal/ratelimit"
)

// Lifetime is how long a code stays valid.
const Lifetime = 10 * time.Minute

const (
	maxAttemptCount   = 5
	possibleCodeCount = 1_000_000
)

var (
	subjectLimit = ratelimit.Limit{RequestCount: 5, Window: 10 * time.Minute}
	// Mobile carriers put many subscribers behind one address.
	ipLimit = ratelimit.Limit{RequestCount: 200, Window: 10 * time.Minute}
)

// The errors of Codes.Consume.
var (
	ErrInvalidCode     = apperror.New(http.StatusBadRequest, "invalid_code", "the code is incorrect")
	ErrExpiredCode     = apperror.New(http.StatusBadRequest, "expired_code", "the code has expired or was already used")
	ErrTooManyAttempts = apperror.New(http.StatusTooManyRequests, "too_many_attempts",
		fmt.Sprintf("the code was tried %d times; request a new one", maxAttemptCount))
)

// Codes stores at most one code per subject.
type Codes struct {
	db      *gorm.DB
	limiter *ratelimit.Limiter
	now     func() time.Time
}

type oneTimeCode struct {
	SubjectHash  []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// New returns a code store on db.
func New(db *gorm.DB, limiter *ratelimit.Limiter, now func() time.Time) *Codes {
	return &Codes{db: db, limiter: limiter, now: now}
}

// Issue returns a new code for subject and invalidates the previous one. It is rate-limited by subject and clientIP.
func (c *Codes) Issue(ctx context.Context, subject, clientIP string) (string, error) {
	if err := c.limiter.Consume(ctx, "code-ip:"+ratelimit.GetSubscriberAddress(clientIP), ipLimit); err != nil {
		return "", err
	}
	if err := c.limiter.Consume(ctx, "code-subject:"+subject, subjectLimit); err != nil {
		return "", err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}

	row := oneTimeCode{SubjectHash: hashSubject(subject), CodeHash: codeHash, ExpiresAt: c.now().Add(Lifetime)}
	if err := c.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store code: %w", err)
	}
	return code, nil
}

// Consume succeeds at most once, for the current code of subject.
func (c *Codes) Consume(ctx context.Context, subject, code string) error {
	db := c.db.WithContext(ctx)

	// The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
	var row oneTimeCode
	attempt := db.Model(&row).Clauses(clause.Returning{}).
		Where("subject_hash = ? AND expires_at > ?", hashSubject(subject), c.now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case attempt.Error != nil:
		return fmt.Errorf("count code attempt: %w", attempt.Error)
	case attempt.RowsAffected == 0:
		return ErrExpiredCode
	case row.AttemptCount > maxAttemptCount:
		return ErrTooManyAttempts
	case bcrypt.CompareHashAndPassword(row.CodeHash, []byte(code)) != nil:
		return ErrInvalidCode
	}

	deletion := db.Where("subject_hash = ? AND code_hash = ?", row.SubjectHash, row.CodeHash).Delete(&oneTimeCode{})
	if deletion.Error != nil {
		return fmt.Errorf("delete used code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return ErrExpiredCode
	}
	return nil
}

// DeleteExpired removes the codes that can no longer be used.
func (c *Codes) DeleteExpired(ctx context.Context) error {
	return c.db.WithContext(ctx).Where("expires_at <= ?", c.now()).Delete(&oneTimeCode{}).Error
}

func hashSubject(subject string) []byte {
	hash := sha256.Sum256([]byte(subject))
	return hash[:]
}
