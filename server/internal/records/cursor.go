package records

import (
	"context"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/apperror"
)

const (
	selectCursorSQL = `SELECT (SELECT epoch FROM sync_epoch), revision FROM users WHERE id = ? AND deleted_at IS NULL`
	// NO KEY leaves other tables free to insert rows that reference the user.
	lockCursorSQL = selectCursorSQL + ` FOR NO KEY UPDATE`
)

var errUnknownCursor = apperror.New(http.StatusConflict, "unknown_cursor",
	"the cursor was not issued by this database; re-upload the records and sync from a null cursor")

// cursor is a position in one user's change history.
type cursor struct {
	Epoch    string
	Revision int64
}

func (c cursor) String() string {
	return c.Epoch + "." + strconv.FormatInt(c.Revision, 10)
}

// parseRevision returns the revision of a client's cursor, which must lie in the history that ends at newest.
func parseRevision(cursorText string, newest cursor) (int64, error) {
	epoch, revisionText, _ := strings.Cut(cursorText, ".")
	revision, err := strconv.ParseInt(revisionText, 10, 64)
	if err != nil || epoch != newest.Epoch || revision < 0 || revision > newest.Revision {
		return 0, errUnknownCursor
	}
	return revision, nil
}

// queryCursor runs selectCursorSQL or lockCursorSQL.
func queryCursor(db *gorm.DB, query string, userID uuid.UUID) (cursor, error) {
	var newest cursor
	result := db.Raw(query, userID).Find(&newest)
	if result.Error != nil {
		return cursor{}, fmt.Errorf("read user revision: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return cursor{}, apperror.ErrUnauthorized
	}
	return newest, nil
}

// RenewEpoch invalidates every cursor, so each device re-uploads what it holds. Run it after restoring a backup.
func RenewEpoch(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("UPDATE sync_epoch SET epoch = gen_random_uuid()").Error
}
