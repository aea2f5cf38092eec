package integration

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"duedam/server/dev/devserver"
	"duedam/server/dev/testdb"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
)

const (
	batchSize = 20
	// Each mutation of a batch creates a campaign and its automatic settlement.
	batchRecordCount = 2 * batchSize
)

func buildBatch() []api.Mutation {
	mutations := make([]api.Mutation, batchSize)
	for index := range mutations {
		mutations[index] = testserver.NewUpsert(api.EntityCampaign, uuid.New(), object{"title": "cafe", "fee": 1000, "status": "published"})
		mutations[index].MutationID = uuid.NewString()
	}
	return mutations
}

// blockedSync is a request that has written its records and waits to write its receipts, just before its commit.
type blockedSync struct {
	unblock func()
	// status receives the response's status, or 0 when there is no response.
	status chan int
}

func startBlockedSync(t *testing.T, server *testserver.Server, client *testserver.Client, batch []api.Mutation) blockedSync {
	t.Helper()
	lockHolder := server.DB.Begin()
	require.NoError(t, lockHolder.Exec("LOCK TABLE mutation_receipts IN SHARE MODE").Error)
	blocked := blockedSync{unblock: func() { lockHolder.Rollback() }, status: make(chan int, 1)}
	t.Cleanup(blocked.unblock)

	go func() {
		response, _ := client.TrySend(http.MethodPost, "/sync", testserver.NewSyncRequest("", batch...))
		blocked.status <- response.Status
	}()
	require.Eventually(t, func() bool {
		var waiterCount int64
		server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waiterCount)
		return waiterCount > 0
	}, waitTimeout, pollInterval)
	return blocked
}

func assertRetryAppliesBatchOnce(t *testing.T, client *testserver.Client, batch []api.Mutation) {
	t.Helper()
	response := client.Sync("", batch...)
	assert.Equal(t, slices.Repeat([]api.MutationResult{{Status: api.MutationResultStatusApplied}}, batchSize), response.Results)
	assert.Len(t, response.Changes, batchRecordCount)
}

// startBehindProxy returns a server with a direct connection, and a client of another that connects through a proxy.
func startBehindProxy(t *testing.T) (*testserver.Server, *testserver.Client, *databaseProxy) {
	t.Helper()
	directServer := testserver.Start(t)
	proxy := startDatabaseProxy(t, directServer.DatabaseURL)
	proxiedServer := testserver.Start(t, func(options *devserver.Options) { options.Settings.DatabaseURL = proxy.databaseURL })
	return directServer, proxiedServer.SignInNewUser(), proxy
}

func waitUntilHealthy(t *testing.T, client *testserver.Client) {
	t.Helper()
	require.Eventually(t, func() bool {
		response, err := client.TrySend(http.MethodGet, "/healthz", nil)
		return err == nil && response.Status == http.StatusOK
	}, waitTimeout, pollInterval)
}

func TestKilledServerAppliesNothingOfAnUnfinishedSync(t *testing.T) {
	issuer, batch := startSessionIssuer(t), buildBatch()
	process := startProduction(t, issuer.DatabaseURL)
	client := issuer.SignInNewUser().WithBaseURL(process.URL)
	blocked := startBlockedSync(t, issuer, client, batch)

	process.Kill()
	blocked.unblock()

	require.Zero(t, <-blocked.status)
	client = client.WithBaseURL(startProduction(t, issuer.DatabaseURL).URL)
	assert.Empty(t, client.Sync("").Changes)
	assertRetryAppliesBatchOnce(t, client, batch)
}

func TestKilledServerKeepsAnAcknowledgedSync(t *testing.T) {
	issuer := startSessionIssuer(t)
	process := startProduction(t, issuer.DatabaseURL)
	client := issuer.SignInNewUser().WithBaseURL(process.URL)
	acknowledged := client.Sync("", buildBatch()...)

	process.Kill()

	assert.Equal(t, acknowledged.Changes, client.WithBaseURL(startProduction(t, issuer.DatabaseURL).URL).Sync("").Changes)
}

func TestTerminatedServerClosesSocketsAndFinishesItsSync(t *testing.T) {
	issuer := startSessionIssuer(t)
	process := startProduction(t, issuer.DatabaseURL)
	client := issuer.SignInNewUser().WithBaseURL(process.URL)
	socket := client.OpenSocket()
	socket.ReadCursor()
	blocked := startBlockedSync(t, issuer, client, buildBatch())

	require.NoError(t, process.Terminate())

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
	blocked.unblock()
	assert.Equal(t, http.StatusOK, <-blocked.status)
	assert.NoError(t, process.Wait())
}

func TestDatabaseOutageIsUnavailableAndNeverUnauthorized(t *testing.T) {
	_, client, proxy := startBehindProxy(t)

	proxy.setDown(true)

	client.Send(http.MethodPost, "/sync", testserver.NewSyncRequest("")).RequireError(http.StatusServiceUnavailable, "unavailable")
	client.Send(http.MethodGet, "/healthz", nil).RequireError(http.StatusServiceUnavailable, "unavailable")
	assert.Equal(t, websocket.CloseTryAgainLater, client.OpenSocket().ReadCloseCode())
}

func TestSyncInterruptedByADatabaseRestartSucceedsOnRetry(t *testing.T) {
	directServer, client, proxy := startBehindProxy(t)
	batch := buildBatch()
	blocked := startBlockedSync(t, directServer, client, batch)

	proxy.setDown(true)
	require.Equal(t, http.StatusServiceUnavailable, <-blocked.status)
	blocked.unblock()
	proxy.setDown(false)

	waitUntilHealthy(t, client)
	assert.Empty(t, client.Sync("").Changes)
	assertRetryAppliesBatchOnce(t, client, batch)
}

func TestCommitWithALostResponseIsNotAppliedTwice(t *testing.T) {
	_, client, proxy := startBehindProxy(t)
	batch := buildBatch()
	proxy.dropsNextCommitResponse.Store(true)

	client.Send(http.MethodPost, "/sync", testserver.NewSyncRequest("", batch...)).RequireError(http.StatusServiceUnavailable, "unavailable")

	require.Len(t, client.Sync("").Changes, batchRecordCount)
	assertRetryAppliesBatchOnce(t, client, batch)
}

func TestInstancesMigrateOneEmptyDatabaseAtOnce(t *testing.T) {
	variables := buildVariables(t, testdb.CreateURL(t))

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			process, err := productionBinary.Serve(t.Context(), variables...)
			if err == nil {
				process.Kill()
			}
			return err
		})
	}

	require.NoError(t, group.Wait())
}

func TestReaderMissesNoChangeWrittenThroughTwoInstances(t *testing.T) {
	const writerCount = 6
	issuer := startSessionIssuer(t)
	reader := issuer.SignInNewUser()
	instanceURLs := []string{issuer.URL, startProduction(t, issuer.DatabaseURL).URL}

	var writers errgroup.Group
	for index := range writerCount {
		writers.Go(func() error {
			request := testserver.NewSyncRequest("", buildBatch()...)
			response, err := reader.WithBaseURL(instanceURLs[index%2]).TrySend(http.MethodPost, "/sync", request)
			if err == nil && response.Status != http.StatusOK {
				return fmt.Errorf("sync returned status %d", response.Status)
			}
			return err
		})
	}
	cursor, changeCount := "", 0
	for deadline := time.Now().Add(waitTimeout); changeCount < writerCount*batchRecordCount && time.Now().Before(deadline); {
		response := reader.Sync(cursor)
		cursor, changeCount = response.Cursor, changeCount+len(response.Changes)
	}

	require.NoError(t, writers.Wait())
	assert.Equal(t, writerCount*batchRecordCount, changeCount)
}
