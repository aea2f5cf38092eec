// Package health serves the readiness check.
package health

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"duedam/server/internal/api"
)

const queryTimeout = 2 * time.Second

// Handler serves /healthz.
type Handler struct {
	DB *gorm.DB
}

// GetHealth checks only PostgreSQL, because sign-in and sync work without Redis.
func (h *Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("query PostgreSQL: %w", err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
