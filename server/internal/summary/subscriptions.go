// Package summary builds the morning summary and delivers it once per user and day.
package summary

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"duedam/server/internal/apperror"
)

var errPhoneNotVerified = apperror.New(http.StatusConflict, "phone_not_verified", "optIn requires a verified phone number")

// Subscription is a user's number and consent. A table constraint allows IsOptedIn only when both are set.
type Subscription struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	Phone          *string
	IsOptedIn      bool
	ConsentedAt    *time.Time
	DeviceLanguage string
}

// TableName implements GORM's Tabler.
func (Subscription) TableName() string { return "summary_subscriptions" }

// Preferences is what the user sets in the app.
type Preferences struct {
	OptIn          bool
	HasConsent     bool
	DeviceLanguage string
}

// Subscriptions stores at most one Subscription per user.
type Subscriptions struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Get returns the zero Subscription for a user who has never set one up.
func (s Subscriptions) Get(ctx context.Context, userID uuid.UUID) (Subscription, error) {
	var subscription Subscription
	if err := s.DB.WithContext(ctx).Find(&subscription, "user_id = ?", userID).Error; err != nil {
		return Subscription{}, fmt.Errorf("find summary subscription: %w", err)
	}
	return subscription, nil
}

// SetPhone stores a number that has just been verified.
func (s Subscriptions) SetPhone(ctx context.Context, userID uuid.UUID, phone string) error {
	return s.update(ctx, userID, func(subscription *Subscription) error {
		subscription.Phone = &phone
		return nil
	})
}

// SetPreferences keeps the time of the first consent until consent is withdrawn, which also opts out.
func (s Subscriptions) SetPreferences(ctx context.Context, userID uuid.UUID, preferences Preferences) error {
	return s.update(ctx, userID, func(subscription *Subscription) error {
		subscription.DeviceLanguage = preferences.DeviceLanguage
		subscription.IsOptedIn = preferences.OptIn && preferences.HasConsent
		if subscription.IsOptedIn && subscription.Phone == nil {
			return errPhoneNotVerified
		}
		if !preferences.HasConsent {
			subscription.ConsentedAt = nil
		} else if subscription.ConsentedAt == nil {
			subscription.ConsentedAt = new(s.Now())
		}
		return nil
	})
}

// Delete removes the number and the consent.
func (s Subscriptions) Delete(ctx context.Context, userID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&Subscription{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete summary subscription: %w", err)
	}
	return nil
}

func (s Subscriptions) update(ctx context.Context, userID uuid.UUID, modify func(*Subscription) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The upsert creates a missing row, and locks and returns an existing one.
		subscription := Subscription{UserID: userID}
		upsert := clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}}, DoUpdates: clause.AssignmentColumns([]string{"user_id"})}
		if err := tx.Select("UserID").Clauses(upsert, clause.Returning{}).Create(&subscription).Error; err != nil {
			return fmt.Errorf("lock summary subscription: %w", err)
		}
		if err := modify(&subscription); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(&subscription).Error; err != nil {
			return fmt.Errorf("update summary subscription: %w", err)
		}
		return nil
	})
}
