package records

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/api"
)

// maxCreationsPerMutation counts a campaign and its automatic settlement.
const maxCreationsPerMutation = 2

// ChangeNotifier is told after a transaction has changed a user's records.
type ChangeNotifier interface {
	NotifyUser(userID uuid.UUID)
}

// Service reads and writes records. Every method is scoped to one user.
type Service struct {
	db       *gorm.DB
	schemas  entitySchemas
	notifier ChangeNotifier
	now      func() time.Time
}

// userTransaction is a transaction that holds a user's row lock, which orders that user's revisions.
type userTransaction struct {
	tx     *gorm.DB
	userID uuid.UUID
	// newest is advanced by Service.write, by one revision for each of savedChanges.
	newest       cursor
	savedChanges []api.Change
}

// NewService returns a record service on db.
func NewService(db *gorm.DB, notifier ChangeNotifier, now func() time.Time) (*Service, error) {
	schemas, err := loadEntitySchemas()
	if err != nil {
		return nil, err
	}
	return &Service{db: db, schemas: schemas, notifier: notifier, now: now}, nil
}

// GetCursor returns the cursor that follows a user's newest change.
func (s *Service) GetCursor(ctx context.Context, userID uuid.UUID) (string, error) {
	newest, err := queryCursor(s.db.WithContext(ctx), selectCursorSQL, userID)
	return newest.String(), err
}

// runTransaction runs action under the user's row lock and announces any change after the commit.
func (s *Service) runTransaction(ctx context.Context, userID uuid.UUID, action func(*userTransaction) error) error {
	hasChanged := false
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		initial, err := queryCursor(tx, lockCursorSQL, userID)
		if err != nil {
			return err
		}
		transaction := &userTransaction{tx: tx, userID: userID, newest: initial}
		err = action(transaction)
		hasChanged = transaction.newest != initial
		return err
	})
	if err == nil && hasChanged {
		s.notifier.NotifyUser(userID)
	}
	return err
}

// write loads the records related to mutations, calls merge to change them in memory, and saves the changes.
func (s *Service) write(transaction *userTransaction, mutations []api.Mutation, merge func(*recordSet)) error {
	set := newRecordSet(transaction.userID, s.schemas)
	if err := loadRelatedRecords(transaction.tx, set, mutations); err != nil {
		return err
	}
	// Every record has taken a revision, so a user with a low revision cannot be near the limit.
	if transaction.newest.Revision+int64(len(mutations)*maxCreationsPerMutation) > MaxRecordsPerEntity {
		if err := loadLiveCounts(transaction.tx, set); err != nil {
			return err
		}
	}

	merge(set)

	changes, err := saveChangedRecords(transaction.tx, set, transaction.newest.Revision)
	transaction.savedChanges = changes
	transaction.newest.Revision += int64(len(changes))
	return err
}
