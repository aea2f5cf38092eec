package datacopy

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm/clause"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/caller"
	"duedam/server/internal/jobs"
	"duedam/server/internal/ratelimit"
)

const (
	linkLifetime = 15 * time.Minute
	// buildTimeout is the age at which a pending copy counts as failed, because its job was lost.
	buildTimeout = 10 * time.Minute
)

var (
	requestLimit = ratelimit.NewDailyLimit(5)

	errStorageUnavailable = apperror.New(http.StatusServiceUnavailable, "storage_unavailable", "no object storage is configured")
	errNotEnqueued        = apperror.New(http.StatusServiceUnavailable, "unavailable", "the archive job could not be enqueued")
)

// Handler serves /account/data-copy.
type Handler struct {
	Copies  *Copies
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
}

// RequestDataCopy starts a new archive unless one is being built.
func (h *Handler) RequestDataCopy(
	ctx context.Context, _ api.RequestDataCopyRequestObject,
) (api.RequestDataCopyResponseObject, error) {
	if h.Copies.Storage == nil {
		return nil, errStorageUnavailable
	}
	userID := caller.FromContext(ctx).UserID
	status, err := h.getStatus(ctx, userID)
	if err == nil && status != statusPending {
		err = h.startBuild(ctx, userID)
	}
	return api.RequestDataCopy202JSONResponse{CurrentDataCopyJSONResponse: newBodyWithoutLink(statusPending)}, err
}

// GetDataCopy returns the state of the latest archive, with a fresh link when it is ready.
func (h *Handler) GetDataCopy(ctx context.Context, _ api.GetDataCopyRequestObject) (api.GetDataCopyResponseObject, error) {
	userID := caller.FromContext(ctx).UserID
	status, err := h.getStatus(ctx, userID)
	if err != nil {
		return nil, err
	}
	body := newBodyWithoutLink(status)
	if status == statusReady {
		link, err := h.Copies.Storage.PresignDownload(ctx, getObjectKey(userID), linkLifetime)
		if err != nil {
			return nil, err
		}
		body.URL.Set(link)
		body.ExpiresAt.Set(h.Copies.Now().Add(linkLifetime).UTC())
	}
	return api.GetDataCopy200JSONResponse{CurrentDataCopyJSONResponse: body}, nil
}

func (h *Handler) startBuild(ctx context.Context, userID uuid.UUID) error {
	if err := h.Limiter.Consume(ctx, "data-copy:"+userID.String(), requestLimit); err != nil {
		return err
	}
	db := h.Copies.DB.WithContext(ctx)
	request := dataCopy{UserID: userID, Status: statusPending, RequestedAt: h.Copies.Now()}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&request).Error; err != nil {
		return fmt.Errorf("store data copy request: %w", err)
	}
	if err := h.Queue.EnqueueUserJob(ctx, buildJobType, userID); err != nil {
		return errors.Join(errNotEnqueued, err, finishPending(db, userID, statusFailed))
	}
	return nil
}

func (h *Handler) getStatus(ctx context.Context, userID uuid.UUID) (string, error) {
	now := h.Copies.Now()
	var latest dataCopy
	query := h.Copies.DB.WithContext(ctx).Find(&latest, "user_id = ? AND requested_at > ?", userID, now.Add(-archiveRetention))
	switch {
	case query.Error != nil:
		return "", fmt.Errorf("find data copy: %w", query.Error)
	case query.RowsAffected == 0 || h.Copies.Storage == nil:
		return statusNone, nil
	case latest.Status == statusPending && now.Sub(latest.RequestedAt) > buildTimeout:
		return statusFailed, nil
	default:
		return latest.Status, nil
	}
}

func newBodyWithoutLink(status string) api.CurrentDataCopyJSONResponse {
	return api.CurrentDataCopyJSONResponse{
		Status:    status,
		URL:       nullable.NewNullNullable[string](),
		ExpiresAt: nullable.NewNullNullable[time.Time](),
	}
}
