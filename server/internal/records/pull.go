package records

import (
	"time"

	"duedam/server/internal/api"
)

const (
	// MaxPageSize is the most records in one response.
	MaxPageSize = 1000
	// maxPageBytes ends a page early when its records hold long texts.
	maxPageBytes = 4 << 20
)

// changePage is the changes of one response, in revision order.
type changePage struct {
	changes      []api.Change
	byteCount    int
	lastRevision int64
}

func (p *changePage) isFull() bool {
	return len(p.changes) >= MaxPageSize || p.byteCount >= maxPageBytes
}

func (p *changePage) addChange(change api.Change, revision int64) {
	p.changes, p.lastRevision = append(p.changes, change), revision
	p.byteCount += len(change.Fields) + len(change.FieldUpdatedAt)
}

// pullChanges returns one page of the records changed after afterRevision. A client that was up to date lacks
// only what this transaction saved, which needs no query.
func pullChanges(transaction *userTransaction, afterRevision int64) (changePage, error) {
	if afterRevision+int64(len(transaction.savedChanges)) != transaction.newest.Revision {
		return queryChanges(transaction, afterRevision)
	}
	page := changePage{lastRevision: afterRevision}
	for _, change := range transaction.savedChanges {
		if page.isFull() {
			break
		}
		page.addChange(change, page.lastRevision+1)
	}
	return page, nil
}

func queryChanges(transaction *userTransaction, afterRevision int64) (changePage, error) {
	rows, err := transaction.tx.Model(&recordRow{}).
		Select("revision, entity, id, updated_at, is_deleted, fields, field_updated_at").
		Where("user_id = ? AND revision > ?", transaction.userID, afterRevision).
		Order("revision").Limit(MaxPageSize).Rows()
	if err != nil {
		return changePage{}, err
	}
	defer rows.Close()

	var page changePage
	for !page.isFull() {
		if !rows.Next() {
			page.lastRevision = transaction.newest.Revision
			return page, rows.Err()
		}
		var revision int64
		var change api.Change
		var updatedAt time.Time
		err := rows.Scan(&revision, &change.Entity, &change.ID, &updatedAt, &change.Deleted,
			(*[]byte)(&change.Fields), (*[]byte)(&change.FieldUpdatedAt))
		if err != nil {
			return changePage{}, err
		}
		change.UpdatedAt = newTimestamp(updatedAt).String()
		page.addChange(change, revision)
	}
	return page, nil
}
