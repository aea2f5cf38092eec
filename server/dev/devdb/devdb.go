// Package devdb creates and drops databases for development, tests and benchmarks.
package devdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// DefaultURL uses the local socket and the operating system's user name.
const DefaultURL = "postgres:///duedam_dev"

const (
	missingDatabaseState = "3D000"
	setupHint            = "PostgreSQL must be running and DATABASE_URL must name a role with CREATEDB.\n" +
		"  Ubuntu:   sudo -u postgres createuser --createdb \"$USER\"\n" +
		"  Homebrew: brew services start postgresql"
)

// CreateIfMissing creates the database that databaseURL names unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); !ok || serverError.Code != missingDatabaseState {
		return fmt.Errorf("%w\n%s", err, setupHint)
	}
	return create(ctx, databaseURL)
}

// CreateTemporary creates an empty database with a random name on the server of serverURL and returns its URL.
func CreateTemporary(ctx context.Context, serverURL string) (string, error) {
	databaseURL, err := url.Parse(serverURL)
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	databaseURL.Path = "/duedam_test_" + strings.ToLower(rand.Text())
	return databaseURL.String(), create(ctx, databaseURL.String())
}

// Drop drops the database that databaseURL names, closing its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return runStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

func create(ctx context.Context, databaseURL string) error {
	return runStatement(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

// runStatement runs statementFormat on the maintenance database, with the name from databaseURL in place of %s.
func runStatement(ctx context.Context, databaseURL, statementFormat string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{connectionConfig.Database}.Sanitize())

	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("%w\n%s", err, setupHint)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s: %w\n%s", statement, err, setupHint)
	}
	return errors.Join(err, connection.Close(ctx))
}
