package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
)

const (
	// SessionLifetime is how long an unused session stays valid.
	SessionLifetime = 90 * 24 * time.Hour
	// renewalInterval bounds how often use of a session rewrites its expiry.
	renewalInterval = 24 * time.Hour
)

// Session is the row that a token names. The row holds the expiry, so the token never has to be replaced.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// tokenClaims names the session in ID and the user in Subject. Email identifies an account lost in a restore.
type tokenClaims struct {
	jwt.RegisteredClaims
	Email string `json:"email"`
}

// RevocationNotifier is told when one or more sessions of a user were revoked.
type RevocationNotifier interface {
	NotifyUser(userID uuid.UUID)
}

// Sessions issues, checks and revokes session tokens.
type Sessions struct {
	db         *gorm.DB
	signingKey []byte
	notifier   RevocationNotifier
	now        func() time.Time
}

// NewSessions returns a session store whose tokens are signed with signingKey.
func NewSessions(db *gorm.DB, signingKey string, notifier RevocationNotifier, now func() time.Time) *Sessions {
	return &Sessions{db: db, signingKey: []byte(signingKey), notifier: notifier, now: now}
}

// Start creates a session for user and returns the response of a successful sign-in.
func (s *Sessions) Start(ctx context.Context, user User) (api.Session, error) {
	now := s.now()
	session := Session{ID: uuid.New(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(SessionLifetime)}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}

	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ID: session.ID.String(), Subject: user.ID.String(), IssuedAt: jwt.NewNumericDate(now)},
		Email:            user.Email,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.signingKey)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return api.Session{Token: token, User: user.ToBody()}, nil
}

// Authenticate returns the live session that token names and renews it.
// The error for a refused token is or wraps apperror.ErrUnauthorized.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Session, error) {
	claims, err := s.parseToken(token)
	if err != nil {
		return Session{}, apperror.ErrUnauthorized
	}

	db := s.db.WithContext(ctx)
	now := s.now()
	var session Session
	err = db.Take(&session, "id = ? AND expires_at > ?", claims.ID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, diagnoseMissingSession(db, claims)
	}
	if err != nil {
		return Session{}, fmt.Errorf("find session: %w", err)
	}

	if renewedExpiry := now.Add(SessionLifetime); renewedExpiry.Sub(session.ExpiresAt) >= renewalInterval {
		if err := db.Model(&session).Update("expires_at", renewedExpiry).Error; err != nil {
			return Session{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return session, nil
}

// Revoke ends one session of a user.
func (s *Sessions) Revoke(ctx context.Context, userID, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&Session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.notifier.NotifyUser(userID)
	return nil
}

// DeleteExpired removes the sessions that went unused for SessionLifetime.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&Session{}, "expires_at <= ?", s.now()).Error
}

func (s *Sessions) parseToken(token string) (tokenClaims, error) {
	var claims tokenClaims
	getKey := func(*jwt.Token) (any, error) { return s.signingKey, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return tokenClaims{}, err
	}
	return claims, errors.Join(uuid.Validate(claims.ID), uuid.Validate(claims.Subject))
}
