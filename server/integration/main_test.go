package integration

import (
	"context"
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/devserver"
	"duedam/server/dev/serverprocess"
	"duedam/server/dev/testdb"
	"duedam/server/dev/testserver"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

var productionBinary serverprocess.Binary

func TestMain(m *testing.M) {
	if err := runWithBinary(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithBinary(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "duedam")
	if err != nil {
		return err
	}
	defer os.RemoveAll(outputDirectory)
	if productionBinary, err = serverprocess.Build(context.Background(), outputDirectory); err != nil {
		return err
	}
	m.Run()
	return nil
}

// buildVariables returns the settings for a production process on databaseURL, with a Redis of its own.
func buildVariables(t *testing.T, databaseURL string) []string {
	t.Helper()
	return []string{
		"DATABASE_URL=" + databaseURL,
		fmt.Sprintf("DATABASE_MAX_CONNECTIONS=%d", testdb.MaxConnections),
		"REDIS_URL=redis://" + miniredis.RunT(t).Addr(),
	}
}

func startProduction(t *testing.T, databaseURL string) *serverprocess.Process {
	t.Helper()
	process, err := productionBinary.Serve(t.Context(), buildVariables(t, databaseURL)...)
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	return process
}

// startSessionIssuer returns a dev server whose sessions a production process on the same database accepts.
func startSessionIssuer(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.Start(t, func(options *devserver.Options) { options.Settings.JWTSigningKey = serverprocess.SigningKey })
	server.SetTime(time.Now())
	return server
}
