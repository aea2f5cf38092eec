// Package pushtoken stores the push token of each signed-in device.
package pushtoken

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// PushToken belongs to a session, so the database removes it when the session is revoked.
type PushToken struct {
	Token     string `gorm:"primaryKey"`
	Platform  string
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Store reads and writes push tokens.
type Store struct {
	DB *gorm.DB
}

// Register replaces the session's earlier token, and takes the token away from any account that used the device before.
func (s Store) Register(ctx context.Context, token PushToken) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := (Store{DB: tx}).DeleteBySession(ctx, token.SessionID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error; err != nil {
			return fmt.Errorf("store push token: %w", err)
		}
		return nil
	})
}

// ListByUser returns the tokens of all of a user's devices.
func (s Store) ListByUser(ctx context.Context, userID uuid.UUID) ([]PushToken, error) {
	var tokens []PushToken
	if err := s.DB.WithContext(ctx).Find(&tokens, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list push tokens: %w", err)
	}
	return tokens, nil
}

// DeleteBySession removes the session's token, if it has one.
func (s Store) DeleteBySession(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&PushToken{}, "session_id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete push token: %w", err)
	}
	return nil
}
