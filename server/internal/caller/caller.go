// Package caller carries the origin of a request in its context.
package caller

import (
	"context"

	"github.com/google/uuid"
)

// Caller identifies who sent a request. The ids are zero on routes that need no session.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	IP        string
}

type contextKey struct{}

// NewContext returns a context that carries caller.
func NewContext(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, contextKey{}, caller)
}

// FromContext returns the caller of the request that ctx belongs to.
func FromContext(ctx context.Context) Caller {
	caller, _ := ctx.Value(contextKey{}).(Caller)
	return caller
}
