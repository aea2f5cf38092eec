// Package apperror defines the errors that clients may see. Any other error is reported as "internal".
package apperror

import (
	"net/http"
	"time"

	"duedam/server/internal/api"
)

// Error is a failure with an HTTP status, a stable code and a message that is safe to send.
type Error struct {
	Status  int
	Code    string
	Message string
	// Fields holds the reason for each invalid field.
	Fields map[string]string
	// RetryAfter is sent as the Retry-After header when it is positive.
	RetryAfter time.Duration
}

// Errors shared by all routes.
var (
	ErrUnauthorized = New(http.StatusUnauthorized, "unauthorized", "the session token is missing, invalid or revoked")
	ErrNotFound     = New(http.StatusNotFound, "not_found", "the resource does not exist")
)

// New returns an error without field details.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewInvalidRequest returns a 400 for a request that is wrong as a whole.
func NewInvalidRequest(message string) *Error {
	return New(http.StatusBadRequest, "invalid_request", message)
}

// NewInvalidFields returns a 400 with the reason for each invalid field.
func NewInvalidFields(reasonsByField map[string]string) *Error {
	err := NewInvalidRequest("one or more fields are invalid")
	err.Fields = reasonsByField
	return err
}

// NewInvalidField returns a 400 for one invalid field.
func NewInvalidField(field, reason string) *Error {
	return NewInvalidFields(map[string]string{field: reason})
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// ToBody returns the JSON representation of the error.
func (e *Error) ToBody() api.Error {
	return api.Error{Code: e.Code, Message: e.Message, Fields: e.Fields}
}
