package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/devserver"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/jobs"
)

// tablesWithoutUserID hold no user id: only hashes, random values, or the schema's state.
var tablesWithoutUserID = []string{
	"goose_db_version", "missing_accounts", "one_time_codes", "rate_counters", "social_nonces", "sync_epoch", "users",
}

func startWithQueue(t *testing.T) (*testserver.Server, *testserver.JobQueue) {
	t.Helper()
	t.Parallel()
	queue := testserver.NewJobQueue(t)
	return testserver.Start(t, queue.Configure), queue
}

func deleteAccount(client *testserver.Client) {
	client.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
}

// createAccountInEveryTable needs a running worker.
func createAccountInEveryTable(t *testing.T, server *testserver.Server, queue *testserver.JobQueue) *testserver.Client {
	t.Helper()
	client := server.SignInNewUser()
	mutation := testserver.NewUpsert(api.EntityCampaign, uuid.New(), testserver.Object{"title": "Cafe", "deadline": "2027-06-15"})
	mutation.MutationID = "mutation-1"
	client.Sync("", mutation)
	client.Send(http.MethodPost, "/ai/analyse", testserver.Object{"text": "Visit 6/20, post by 6/27"}).RequireStatus(http.StatusOK)
	server.Subscribe(client, testPhone)
	client.RegisterPushToken(client.User.Email)
	require.NoError(t, server.SummarySender.SendDue(t.Context(), server.Now()))
	require.NoError(t, server.DB.Exec("INSERT INTO social_identities VALUES ('issuer', ?, ?)", client.User.Email, client.User.ID).Error)
	client.Send(http.MethodPost, "/account/data-copy", nil).RequireStatus(http.StatusAccepted)
	queue.WaitUntilIdle()
	return client
}

func listTables(t *testing.T, server *testserver.Server, hasUserID bool) []string {
	t.Helper()
	var tables []string
	require.NoError(t, server.DB.Raw(`
		SELECT table_name FROM information_schema.columns WHERE table_schema = current_schema()
		GROUP BY table_name HAVING bool_or(column_name = 'user_id') = ?`, hasUserID).Scan(&tables).Error)
	return tables
}

// listTablesMentioning searches every column of every table for any of values.
func listTablesMentioning(t *testing.T, server *testserver.Server, values ...string) []string {
	t.Helper()
	var matches []string
	for _, table := range append(listTables(t, server, true), listTables(t, server, false)...) {
		for _, value := range values {
			var rowCount int64
			require.NoError(t, server.DB.Table(table+" AS stored").Where("strpos(stored::text, ?) > 0", value).Count(&rowCount).Error)
			if rowCount > 0 {
				matches = append(matches, table)
				break
			}
		}
	}
	return matches
}

func TestEveryTableHasAUserIDOrIsKnownNotToNeedOne(t *testing.T) {
	server, _ := startWithUser(t)

	assert.ElementsMatch(t, tablesWithoutUserID, listTables(t, server, false))
}

func TestPurgeLeavesNoRowOfTheUserInAnyTable(t *testing.T) {
	server, queue := startWithQueue(t)
	server.StartWorker()
	client := createAccountInEveryTable(t, server, queue)
	require.Subset(t, listTablesMentioning(t, server, client.User.ID.String()), listTables(t, server, true),
		"createAccountInEveryTable must write a row to every table that has a user_id column")

	deleteAccount(client)
	queue.WaitUntilIdle()

	assert.Empty(t, listTablesMentioning(t, server, client.User.ID.String(), client.User.Email, testPhone))
}

func TestPurgeDeletesTheStoredArchive(t *testing.T) {
	server, queue := startWithQueue(t)
	server.StartWorker()
	client := createAccountInEveryTable(t, server, queue)
	require.Equal(t, 1, server.CountStoredObjects())

	deleteAccount(client)
	queue.WaitUntilIdle()

	assert.Zero(t, server.CountStoredObjects())
}

func TestPurgeKeepsOtherAccounts(t *testing.T) {
	server, queue := startWithQueue(t)
	server.StartWorker()
	other := createAccountInEveryTable(t, server, queue)

	deleteAccount(server.SignInNewUser())
	queue.WaitUntilIdle()

	assert.Subset(t, listTablesMentioning(t, server, other.User.ID.String()), listTables(t, server, true))
}

func TestDeletionRevokesEverySessionBeforeThePurge(t *testing.T) {
	server, client := startWithUser(t)
	otherDevice := server.SignIn(client.User.Email)

	deleteAccount(client)

	otherDevice.Send(http.MethodGet, "/campaigns", nil).RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeletionIsStillReportedAfterThePurge(t *testing.T) {
	server, queue := startWithQueue(t)
	server.StartWorker()
	client := server.SignInNewUser()

	deleteAccount(client)
	queue.WaitUntilIdle()

	client.Send(http.MethodGet, "/campaigns", nil).RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeletionStopsTheSummaryBeforeThePurge(t *testing.T) {
	server, client := startWithUser(t)
	client.CreateRecord(api.EntityCampaign, testserver.Object{"title": "Cafe", "deadline": "2027-06-15"})
	server.Subscribe(client, testPhone)

	deleteAccount(client)
	require.NoError(t, server.SummarySender.SendDue(t.Context(), server.Now()))

	assert.Empty(t, server.Outbox.GetContents().Messages)
}

func TestDeletionErasesTheAddressAndNumberBeforeThePurge(t *testing.T) {
	server, client := startWithUser(t)
	server.Subscribe(client, testPhone)

	deleteAccount(client)

	assert.Empty(t, listTablesMentioning(t, server, client.User.Email, testPhone))
}

func TestSameAddressGetsAnEmptyAccountBeforeThePurge(t *testing.T) {
	server, client := startWithUser(t)
	client.CreateRecord(api.EntityCampaign, testserver.Object{"title": "Cafe"})

	deleteAccount(client)

	assert.Empty(t, server.SignIn(client.User.Email).Sync("").Changes)
}

func TestDeletionSucceedsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	server := testserver.Start(t, func(options *devserver.Options) { options.Settings.RedisURL = "redis://" + redisServer.Addr() })
	redisServer.SetError("LOADING Redis is loading the dataset in memory")

	deleteAccount(server.SignInNewUser())

	assert.Zero(t, server.CountRows("sessions"))
}

func TestSweepPurgesAnAccountWhoseJobWasLost(t *testing.T) {
	server, queue := startWithQueue(t)
	deleteAccount(server.SignInNewUser())
	lostJobCount, err := queue.Inspector.DeleteAllPendingTasks(queue.Name)
	require.NoError(t, err)
	require.Equal(t, 1, lostJobCount)

	queue.Enqueue(jobs.SweepJobType)
	server.StartWorker()
	queue.WaitUntilIdle()

	assert.Zero(t, server.CountRows("users"))
}

func TestSweepKeepsWhatHasNotExpired(t *testing.T) {
	server, queue := startWithQueue(t)
	server.StartWorker()
	client := createAccountInEveryTable(t, server, queue)

	queue.Enqueue(jobs.SweepJobType)
	queue.WaitUntilIdle()

	assert.Subset(t, listTablesMentioning(t, server, client.User.ID.String()), listTables(t, server, true))
}

func TestSweepDeletesExpiredRowsAndArchives(t *testing.T) {
	server, queue := startWithQueue(t)
	server.StartWorker()
	server.RequestPhoneCode(createAccountInEveryTable(t, server, queue), otherPhone)
	server.NewClient().Send(http.MethodPost, "/auth/social/start", testserver.Object{"provider": "test"}).RequireStatus(http.StatusOK)

	server.AdvanceTime(91 * 24 * time.Hour)
	queue.Enqueue(jobs.SweepJobType)
	queue.WaitUntilIdle()

	for _, table := range []string{
		"sessions", "push_tokens", "one_time_codes", "rate_counters", "mutation_receipts", "social_nonces", "summary_logs", "data_copies",
	} {
		assert.Zero(t, server.CountRows(table), table)
	}
	assert.Zero(t, server.CountStoredObjects())
}
