package testserver

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/api"
)

// NewUpsert returns an upsert stamped at StartTime.
func NewUpsert(entity api.Entity, id uuid.UUID, fields Object) api.Mutation {
	return api.Mutation{Entity: entity, ID: id, Operation: api.MutationOperationUpsert, UpdatedAt: StartTime, Fields: fields}
}

// NewDelete returns a delete stamped just after StartTime.
func NewDelete(entity api.Entity, id uuid.UUID) api.Mutation {
	return api.Mutation{Entity: entity, ID: id, Operation: api.MutationOperationDelete, UpdatedAt: StartTime.Add(time.Millisecond)}
}

// NewSyncRequest returns the body of POST /sync. An empty cursor is sent as null.
func NewSyncRequest(cursor string, mutations ...api.Mutation) api.SyncRequest {
	request := api.SyncRequest{Cursor: nullable.NewNullNullable[string](), Mutations: append([]api.Mutation{}, mutations...)}
	if cursor != "" {
		request.Cursor.Set(cursor)
	}
	return request
}

// Sync calls POST /sync and requires a 200.
func (c *Client) Sync(cursor string, mutations ...api.Mutation) api.SyncResponse {
	c.t.Helper()
	response := c.Send(http.MethodPost, "/sync", NewSyncRequest(cursor, mutations...))
	return Decode[api.SyncResponse](response.RequireStatus(http.StatusOK))
}

// CreateRecord stores a record with a random id and requires that it is applied.
func (c *Client) CreateRecord(entity api.Entity, fields Object) uuid.UUID {
	c.t.Helper()
	id := uuid.New()
	result := c.Sync("", NewUpsert(entity, id, fields)).Results[0]
	require.Equal(c.t, api.MutationResultStatusApplied, result.Status, "error: %+v", result.Error)
	return id
}
