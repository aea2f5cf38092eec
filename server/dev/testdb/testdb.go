// Package testdb gives each test its own PostgreSQL database, on the server that DATABASE_URL names.
package testdb

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"duedam/server/dev/devconfig"
	"duedam/server/dev/devdb"
	"duedam/server/internal/database"
)

// MaxConnections keeps parallel tests within PostgreSQL's default limit of 100 connections.
const MaxConnections = 4

// CreateURL creates an empty database that is dropped when the test ends, and returns its URL.
func CreateURL(t testing.TB) string {
	t.Helper()
	settings, err := devconfig.Load()
	require.NoError(t, err)
	databaseURL, err := devdb.CreateTemporary(t.Context(), settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// Open returns a pool on a new, migrated database.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateURL(t), MaxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}
