package social

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"duedam/server/internal/apperror"
)

const nonceLifetime = 10 * time.Minute

var errInvalidNonce = apperror.New(http.StatusBadRequest, "invalid_nonce", "nonce is unknown, expired, spent or not the one in idToken")

type socialNonce struct {
	Nonce      string `gorm:"primaryKey"`
	ProviderID string
	ExpiresAt  time.Time
}

// Nonces makes each identity token usable for one sign-in only.
type Nonces struct {
	DB  *gorm.DB
	Now func() time.Time
}

// DeleteExpired removes the nonces of abandoned sign-ins.
func (n Nonces) DeleteExpired(ctx context.Context) error {
	return n.DB.WithContext(ctx).Delete(&socialNonce{}, "expires_at <= ?", n.Now()).Error
}

func (n Nonces) issue(ctx context.Context, providerID string) (string, error) {
	row := socialNonce{Nonce: rand.Text(), ProviderID: providerID, ExpiresAt: n.Now().Add(nonceLifetime)}
	if err := n.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store nonce: %w", err)
	}
	return row.Nonce, nil
}

func (n Nonces) requireLive(ctx context.Context, providerID, nonce string) error {
	return requireAffectedRow(n.selectLive(ctx, providerID, nonce).Find(&socialNonce{}))
}

func (n Nonces) consume(ctx context.Context, providerID, nonce string) error {
	return requireAffectedRow(n.selectLive(ctx, providerID, nonce).Delete(&socialNonce{}))
}

func (n Nonces) selectLive(ctx context.Context, providerID, nonce string) *gorm.DB {
	return n.DB.WithContext(ctx).Where("nonce = ? AND provider_id = ? AND expires_at > ?", nonce, providerID, n.Now())
}

func requireAffectedRow(query *gorm.DB) error {
	if query.Error != nil {
		return fmt.Errorf("look up nonce: %w", query.Error)
	}
	if query.RowsAffected == 0 {
		return errInvalidNonce
	}
	return nil
}
