// Package datacopy builds the archive behind "Download my data" and keeps it in object storage for a day.
package datacopy

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"duedam/server/internal/jobs"
	"duedam/server/internal/seoul"
)

const (
	buildJobType     = "datacopy:build"
	archiveRetention = 24 * time.Hour

	statusNone    = "none"
	statusPending = "pending"
	statusReady   = "ready"
	statusFailed  = "failed"
)

// Storage is the part of objectstore.Store that archives need.
type Storage interface {
	PutJSON(ctx context.Context, key, fileName string, content io.ReadSeeker) error
	PresignDownload(ctx context.Context, key string, lifetime time.Duration) (string, error)
	Delete(ctx context.Context, key string) error
}

type dataCopy struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Status      string
	RequestedAt time.Time
}

// Copies builds and deletes archives. Both hold the lock of the user's data_copies row while they change the
// stored object, so a build that overlaps an account purge leaves no file behind.
type Copies struct {
	DB *gorm.DB
	// Storage is nil when no bucket is configured.
	Storage Storage
	Now     func() time.Time
}

// GetBuildJob returns the job that Handler enqueues.
func (c *Copies) GetBuildJob() jobs.Job {
	return jobs.NewUserJob(buildJobType, c.build)
}

// DeleteByUser removes the user's archive, if there is one. The row stays when the storage fails.
func (c *Copies) DeleteByUser(ctx context.Context, userID uuid.UUID) error {
	return c.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&dataCopy{}, "user_id = ?", userID)
		if deletion.Error != nil || deletion.RowsAffected == 0 || c.Storage == nil {
			return deletion.Error
		}
		return c.Storage.Delete(ctx, getObjectKey(userID))
	})
}

// DeleteExpired removes the archives that are no longer offered.
func (c *Copies) DeleteExpired(ctx context.Context) error {
	var userIDs []uuid.UUID
	err := c.DB.WithContext(ctx).Model(&dataCopy{}).
		Where("requested_at <= ?", c.Now().Add(-archiveRetention)).Pluck("user_id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list expired data copies: %w", err)
	}
	for _, userID := range userIDs {
		if err := c.DeleteByUser(ctx, userID); err != nil {
			return err
		}
	}
	return nil
}

// build records a failure instead of leaving it to asynq's retry delay, because the user is waiting for the result.
func (c *Copies) build(ctx context.Context, userID uuid.UUID) error {
	err := c.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lock := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Find(&dataCopy{}, "user_id = ? AND status = ?", userID, statusPending)
		if lock.Error != nil || lock.RowsAffected == 0 {
			return lock.Error
		}
		if err := c.uploadArchive(ctx, tx, userID); err != nil {
			return err
		}
		return finishPending(tx, userID, statusReady)
	})
	if err != nil {
		return errors.Join(err, finishPending(c.DB.WithContext(ctx), userID, statusFailed))
	}
	return nil
}

func (c *Copies) uploadArchive(ctx context.Context, tx *gorm.DB, userID uuid.UUID) (err error) {
	if c.Storage == nil {
		return errStorageUnavailable
	}
	file, err := os.CreateTemp("", "duedam-archive-*.json")
	if err != nil {
		return fmt.Errorf("create archive file: %w", err)
	}
	defer func() { err = errors.Join(err, file.Close(), os.Remove(file.Name())) }()

	now := c.Now()
	if err := writeArchive(tx, file, userID, now); err != nil {
		return err
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind archive file: %w", err)
	}
	return c.Storage.PutJSON(ctx, getObjectKey(userID), "duedam-"+seoul.FormatDate(now)+".json", file)
}

func finishPending(db *gorm.DB, userID uuid.UUID, status string) error {
	return db.Model(&dataCopy{}).Where("user_id = ? AND status = ?", userID, statusPending).Update("status", status).Error
}

func getObjectKey(userID uuid.UUID) string {
	return "data-copies/" + userID.String() + ".json"
}
