package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"duedam/server/internal/api"
)

// Sync applies the request's mutations in order and returns one page of the changes after its cursor.
func (s *Service) Sync(ctx context.Context, userID uuid.UUID, request api.SyncRequest) (api.SyncResponse, error) {
	response := api.SyncResponse{Results: []api.MutationResult{}, Changes: []api.Change{}}
	// The commonest request has nothing to push or pull. It skips the row lock, whose commit writes to disk.
	if len(request.Mutations) == 0 {
		newest, err := s.GetCursor(ctx, userID)
		if cursorText, _ := request.Cursor.Get(); err != nil || cursorText == newest {
			response.Cursor = newest
			return response, err
		}
	}

	err := s.runTransaction(ctx, userID, func(transaction *userTransaction) (err error) {
		var clientRevision int64
		if cursorText, nullErr := request.Cursor.Get(); nullErr == nil {
			if clientRevision, err = parseRevision(cursorText, transaction.newest); err != nil {
				return err
			}
		}
		if len(request.Mutations) > 0 {
			if response.Results, err = s.pushMutations(transaction, request.Mutations); err != nil {
				return err
			}
		}

		page, err := pullChanges(transaction, clientRevision)
		if err != nil {
			return fmt.Errorf("read changes: %w", err)
		}
		pageEnd := cursor{Epoch: transaction.newest.Epoch, Revision: page.lastRevision}
		response.Changes = append(response.Changes, page.changes...)
		response.Cursor, response.HasMore = pageEnd.String(), pageEnd != transaction.newest
		return nil
	})
	return response, err
}

func (s *Service) pushMutations(transaction *userTransaction, mutations []api.Mutation) ([]api.MutationResult, error) {
	knownReceipts, err := loadReceipts(transaction.tx, transaction.userID, mutations)
	if err != nil {
		return nil, err
	}

	now := s.now()
	results := make([]api.MutationResult, len(mutations))
	newReceipts := receipts{}
	err = s.write(transaction, mutations, func(set *recordSet) {
		for index, mutation := range mutations {
			result, isRepeated := knownReceipts[mutation.MutationID]
			if !isRepeated {
				result = set.applyMutation(mutation, newTimestamp(now)).toResult()
			}
			if !isRepeated && mutation.MutationID != "" {
				knownReceipts[mutation.MutationID], newReceipts[mutation.MutationID] = result, result
			}
			results[index] = result
		}
	})
	if err != nil {
		return nil, err
	}
	return results, saveReceipts(transaction.tx, transaction.userID, newReceipts, now)
}
