package social

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"duedam/server/internal/apperror"
	"duedam/server/internal/auth"
)

var errEmailNotVerified = apperror.New(http.StatusBadRequest, "email_not_verified", "idToken holds no verified e-mail address")

type socialIdentity struct {
	Issuer  string `gorm:"primaryKey"`
	Subject string `gorm:"primaryKey"`
	UserID  uuid.UUID
}

// Identities links providers' users to accounts.
type Identities struct {
	DB    *gorm.DB
	Users *auth.Users
}

// resolveUser returns the linked account. A new identity joins or creates the account of its verified address;
// an unverified one is refused, because anyone could have typed it at the provider.
func (i Identities) resolveUser(ctx context.Context, identity identity) (auth.User, error) {
	db := i.DB.WithContext(ctx)
	var link socialIdentity
	query := db.Find(&link, "issuer = ? AND subject = ?", identity.Issuer, identity.Subject)
	if query.Error != nil {
		return auth.User{}, fmt.Errorf("find social identity: %w", query.Error)
	}
	if query.RowsAffected > 0 {
		return i.Users.Get(ctx, link.UserID)
	}

	email, err := auth.NormalizeEmail(identity.VerifiedEmail)
	if err != nil {
		return auth.User{}, errEmailNotVerified
	}
	user, _, err := i.Users.FindOrCreate(ctx, email)
	if err != nil {
		return auth.User{}, err
	}
	link = socialIdentity{Issuer: identity.Issuer, Subject: identity.Subject, UserID: user.ID}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&link).Error; err != nil {
		return auth.User{}, fmt.Errorf("link social identity: %w", err)
	}
	return user, nil
}
