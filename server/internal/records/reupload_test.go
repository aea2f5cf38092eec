package records_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/records"
)

var parentFirstEntities = []api.Entity{
	api.EntityWeddingCategory, api.EntityWeddingItem, api.EntityCampaign, api.EntityPlatformPost, api.EntitySettlement, api.EntitySettings,
}

// createBackup copies the synced tables and returns a function that restores them and renews the epoch.
func createBackup(t *testing.T, server *testserver.Server) (restoreBackup func()) {
	t.Helper()
	require.NoError(t, server.DB.Exec(`CREATE TABLE backup_records AS TABLE records; CREATE TABLE backup_users AS TABLE users`).Error)
	return func() {
		require.NoError(t, server.DB.Exec(`
			TRUNCATE records, mutation_receipts;
			INSERT INTO records TABLE backup_records;
			UPDATE users SET revision = backup_users.revision FROM backup_users WHERE backup_users.id = users.id`).Error)
		require.NoError(t, records.RenewEpoch(t.Context(), server.DB))
	}
}

// buildReupload returns the mutations that a device holding changes sends after a 409.
func buildReupload(t *testing.T, changes []api.Change) []api.Mutation {
	t.Helper()
	var upserts, deletes []api.Mutation
	for _, entity := range parentFirstEntities {
		for _, change := range changes {
			if change.Entity != entity {
				continue
			}
			mutation := api.Mutation{Entity: entity, ID: change.ID, Operation: api.MutationOperationDelete, IsReupload: true}
			require.NoError(t, mutation.UpdatedAt.UnmarshalText([]byte(change.UpdatedAt)))
			if change.Deleted {
				deletes = append(deletes, mutation)
				continue
			}
			mutation.Operation, mutation.Fields = api.MutationOperationUpsert, decodeObject(t, change.Fields)
			require.NoError(t, json.Unmarshal(change.FieldUpdatedAt, &mutation.FieldUpdatedAt))
			upserts = append(upserts, mutation)
		}
	}
	slices.Reverse(deletes)
	return append(upserts, deletes...)
}

func editRecord(server *testserver.Server, client *testserver.Client, path string, fields object) {
	server.AdvanceTime(time.Minute)
	sendForObject(client, http.MethodPut, path, fields)
}

func TestUnknownCursorIsAConflictAndAppliesNothing(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	epoch, _, _ := strings.Cut(client.Sync("").Cursor, ".")

	for _, cursor := range []string{uuid.NewString() + ".0", epoch + ".1", epoch + ".-1", epoch, "\x00"} {
		request := testserver.NewSyncRequest(cursor, newCampaignUpsert(object{"title": "cafe"}))
		client.Send(http.MethodPost, "/sync", request).RequireError(http.StatusConflict, "unknown_cursor")
	}
	assert.Empty(t, client.Sync("").Changes)
}

func TestRenewedEpochInvalidatesCursors(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	cursor := client.Sync("").Cursor

	require.NoError(t, records.RenewEpoch(t.Context(), server.DB))

	client.Send(http.MethodPost, "/sync", testserver.NewSyncRequest(cursor)).RequireError(http.StatusConflict, "unknown_cursor")
}

func TestReuploadIntoEmptyBackupRestoresEveryRecord(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn("reviewer@example.com")
	restoreBackup := createBackup(t, server)
	seedSampleData(t, server, client)
	heldChanges := client.Sync("").Changes

	restoreBackup()

	assertSameChanges(t, heldChanges, client.Sync("", buildReupload(t, heldChanges)...).Changes)
}

func TestReuploadRestoresEditsDerivedChangesAndDeletes(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	paidID := client.CreateRecord(api.EntityCampaign, object{"title": "paid", "fee": 1000, "status": "published"})
	deletedID := client.CreateRecord(api.EntityCampaign, object{"title": "deleted", "fee": 1000, "status": "published"})
	restoreBackup := createBackup(t, server)
	editRecord(server, client, "/settlements/"+records.GetAutomaticSettlementID(paidID).String(), object{"paidDate": "2027-06-15"})
	client.Send(http.MethodDelete, "/campaigns/"+deletedID.String(), nil).RequireStatus(http.StatusNoContent)
	heldChanges := client.Sync("").Changes

	restoreBackup()

	assertSameChanges(t, heldChanges, client.Sync("", buildReupload(t, heldChanges)...).Changes)
}

func TestReuploadsOfTwoDevicesMergeByField(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	path := "/campaigns/" + client.CreateRecord(api.EntityCampaign, object{"title": "original"}).String()
	restoreBackup := createBackup(t, server)
	editRecord(server, client, path, object{"title": "older", "brand": "kept"})
	outdatedDevice := client.Sync("").Changes
	editRecord(server, client, path, object{"title": "newer"})
	currentDevice := client.Sync("").Changes
	restoreBackup()

	client.Sync("", buildReupload(t, currentDevice)...)
	client.Sync("", buildReupload(t, outdatedDevice)...)

	assertSameChanges(t, currentDevice, client.Sync("").Changes)
}

func TestReuploadKeepsEditMadeAfterTheRestore(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	path := "/campaigns/" + client.CreateRecord(api.EntityCampaign, object{"title": "original"}).String()
	restoreBackup := createBackup(t, server)
	editRecord(server, client, path, object{"title": "before restore", "brand": "before restore"})
	heldChanges := client.Sync("").Changes
	restoreBackup()
	editRecord(server, client, path, object{"title": "after restore"})

	client.Sync("", buildReupload(t, heldChanges)...)

	assert.Subset(t, sendForObject(client, http.MethodGet, path, nil), object{"title": "after restore", "brand": "before restore"})
}

func TestReuploadCreatesNoAutomaticSettlement(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	mutation := newCampaignUpsert(object{"title": "cafe", "fee": 1000, "status": "published"})
	mutation.IsReupload = true

	assert.Len(t, client.Sync("", mutation).Changes, 1)
}

func TestReuploadedDeleteIsNeverStale(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	mutation := testserver.NewDelete(api.EntityCampaign, client.CreateRecord(api.EntityCampaign, object{"title": "cafe"}))
	mutation.UpdatedAt, mutation.IsReupload = testserver.StartTime.Add(-time.Hour), true

	assert.True(t, client.Sync("", mutation).Changes[0].Deleted)
}
