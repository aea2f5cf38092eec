package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/auth"
	"duedam/server/internal/datacopy"
	"duedam/server/internal/jobs"
)

const purgeJobType = "account:purge"

// tablesClearedAtOnce hold what could still sign the user in or send them a message. Push tokens go with the sessions.
var tablesClearedAtOnce = []string{"sessions", "social_identities", "summary_subscriptions"}

// Deleter deletes an account in two steps: Delete disables it within the request, and a job purges its data.
type Deleter struct {
	DB         *gorm.DB
	Notifier   auth.RevocationNotifier
	DataCopies *datacopy.Copies
	Queue      *jobs.Queue
	Now        func() time.Time
	Logger     *slog.Logger
}

// Delete revokes the sessions, stops messages and erases the address in one transaction, then enqueues the purge.
func (d *Deleter) Delete(ctx context.Context, userID uuid.UUID) error {
	err := d.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user auth.User
		if err := tx.Unscoped().Take(&user, "id = ?", userID).Error; err != nil {
			return err
		}
		if err := auth.RecordDeletion(tx, user); err != nil {
			return err
		}
		if err := tx.Model(&user).Updates(map[string]any{"email": "", "deleted_at": d.Now()}).Error; err != nil {
			return err
		}
		for _, table := range tablesClearedAtOnce {
			if err := tx.Table(table).Where("user_id = ?", userID).Delete(nil).Error; err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("mark account as deleted: %w", err)
	}
	d.Notifier.NotifyUser(userID)

	if err := d.Queue.EnqueueUserJob(context.WithoutCancel(ctx), purgeJobType, userID); err != nil {
		d.Logger.WarnContext(ctx, "account purge is left to the sweep", "user_id", userID, "error", err)
	}
	return nil
}

// GetPurgeJob returns the job that Delete enqueues.
func (d *Deleter) GetPurgeJob() jobs.Job {
	return jobs.NewUserJob(purgeJobType, d.purge)
}

// PurgeAll purges every deleted account that still has a row, which catches lost purge jobs.
func (d *Deleter) PurgeAll(ctx context.Context) error {
	var userIDs []uuid.UUID
	if err := d.selectDeletedUsers(ctx).Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("list deleted accounts: %w", err)
	}
	var errs []error
	for _, userID := range userIDs {
		errs = append(errs, d.purge(ctx, userID))
	}
	return errors.Join(errs...)
}

// purge deletes the stored file first, because the rows are the only record that it exists.
// Deleting a row of users cascades to every table with user data.
func (d *Deleter) purge(ctx context.Context, userID uuid.UUID) error {
	if err := d.DataCopies.DeleteByUser(ctx, userID); err != nil {
		return fmt.Errorf("purge data copy: %w", err)
	}
	if err := d.selectDeletedUsers(ctx).Delete(&auth.User{ID: userID}).Error; err != nil {
		return fmt.Errorf("purge account rows: %w", err)
	}
	return nil
}

func (d *Deleter) selectDeletedUsers(ctx context.Context) *gorm.DB {
	return d.DB.WithContext(ctx).Unscoped().Model(&auth.User{}).Where("deleted_at IS NOT NULL")
}
