// Package auth implements e-mail sign-in, users and revocable sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/seoul"
)

const maxEmailLength = 254

// User is an account. GORM hides a row whose DeletedAt is set, which frees its address for a new account.
type User struct {
	ID        uuid.UUID
	Email     string
	Timezone  string
	CreatedAt time.Time
	DeletedAt gorm.DeletedAt
}

// ToBody returns the JSON representation of the user.
func (u User) ToBody() api.User {
	return api.User{ID: u.ID, Email: u.Email, Timezone: u.Timezone, CreatedAt: u.CreatedAt.UTC()}
}

// Users stores accounts.
type Users struct {
	db  *gorm.DB
	now func() time.Time
}

// NewUsers returns a user store on db.
func NewUsers(db *gorm.DB, now func() time.Time) *Users {
	return &Users{db: db, now: now}
}

// FindOrCreate returns the account of email, which must come from NormalizeEmail, and whether it is new.
func (u *Users) FindOrCreate(ctx context.Context, email string) (user User, isNew bool, err error) {
	db := u.db.WithContext(ctx)
	candidate := User{ID: uuid.New(), Email: email, Timezone: seoul.ZoneName, CreatedAt: u.now()}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return User{}, false, fmt.Errorf("create user: %w", err)
	}
	if err := db.Take(&user, "email = ?", email).Error; err != nil {
		return User{}, false, fmt.Errorf("find user by email: %w", err)
	}
	return user, user.ID == candidate.ID, nil
}

// Get returns the account with userID, or apperror.ErrUnauthorized when it was deleted.
func (u *Users) Get(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := u.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.ErrUnauthorized
	}
	return user, err
}

// NormalizeEmail trims and lowercases input, and rejects anything but a bare ASCII address with a dotted domain.
// Lowercasing maps U+0130 and U+212A to "i" and "k", which would turn one person's verified address into another's.
func NormalizeEmail(input string) (string, error) {
	trimmed := strings.TrimSpace(input)
	isASCII := !strings.ContainsFunc(trimmed, func(character rune) bool { return character > unicode.MaxASCII })
	email := strings.ToLower(trimmed)
	parsed, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	isDomainName := strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
	if err != nil || parsed.Address != email || !isASCII || !isDomainName || len(email) > maxEmailLength {
		return "", apperror.NewInvalidField("email", "must be an e-mail address")
	}
	return email, nil
}
