package auth

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"duedam/server/internal/apperror"
)

// Both errors wrap apperror.ErrUnauthorized, so callers that only check for a refused token need not know them.
var (
	errAccountDeleted = errors.Join(
		apperror.New(http.StatusUnauthorized, "account_deleted", "the token's account was deleted"),
		apperror.ErrUnauthorized)
	errAccountLost = errors.Join(
		apperror.New(http.StatusUnauthorized, "account_lost", "the token's account is not in this database"),
		apperror.ErrUnauthorized)
)

// missingAccount tells a deleted account, whose devices must clear their data, from one that is newer than a
// restored backup, whose devices hold the only copy.
type missingAccount struct {
	IDHash []byte `gorm:"primaryKey"`
	// EmailHash is nil for a deleted account.
	EmailHash []byte
}

func hashText(text string) []byte {
	hash := sha256.Sum256([]byte(text))
	return hash[:]
}

// RecordDeletion marks user as deleted, and with it each lost account of the same address, which user replaced.
func RecordDeletion(tx *gorm.DB, user User) error {
	err := tx.Model(&missingAccount{}).Where("email_hash = ?", hashText(user.Email)).Update("email_hash", nil).Error
	if err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&missingAccount{IDHash: hashText(user.ID.String())}).Error
}

// diagnoseMissingSession returns the 401 for a correctly signed token whose session is expired or absent.
// An account counts as deleted only when RecordDeletion ran for it, because that error makes devices clear their data.
func diagnoseMissingSession(db *gorm.DB, claims tokenClaims) error {
	var userCount int64
	if err := db.Model(&User{}).Where("id = ?", claims.Subject).Count(&userCount).Error; err != nil {
		return fmt.Errorf("find the token's user: %w", err)
	}
	if userCount > 0 {
		return apperror.ErrUnauthorized
	}

	account := missingAccount{IDHash: hashText(claims.Subject), EmailHash: hashText(claims.Email)}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&account).Error; err != nil {
		return fmt.Errorf("record missing account: %w", err)
	}
	var stored missingAccount
	if err := db.Take(&stored, "id_hash = ?", account.IDHash).Error; err != nil {
		return fmt.Errorf("find missing account: %w", err)
	}
	if stored.EmailHash == nil {
		return errAccountDeleted
	}
	return errAccountLost
}
