package records_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/records"
)

func TestSyncReturnsOnlyChangesAfterCursor(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	cursor := client.Sync("", newCampaignUpsert(object{"title": "first"})).Cursor
	secondID := client.CreateRecord(api.EntityCampaign, object{"title": "second"})

	changes := client.Sync(cursor).Changes

	require.Len(t, changes, 1)
	assert.Equal(t, secondID, changes[0].ID)
}

func TestSyncWithNothingNewKeepsCursor(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	cursor := client.Sync("", newCampaignUpsert(object{"title": "cafe"})).Cursor

	response := client.Send(http.MethodPost, "/sync", testserver.NewSyncRequest(cursor))

	assert.JSONEq(t, fmt.Sprintf(`{"results":[],"changes":[],"cursor":%q,"hasMore":false}`, cursor), string(response.Body))
}

func TestSyncReturnsTimestampsOfSentFieldsOnly(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()

	change := client.Sync("", newCampaignUpsert(object{"title": "cafe"})).Changes[0]

	assert.JSONEq(t, `{"title":"2027-06-15T01:00:00.000Z"}`, string(change.FieldUpdatedAt))
}

func TestSyncNormalizesInstantsToUTC(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()

	change := client.Sync("", newCampaignUpsert(object{"title": "cafe", "visitAt": "2027-06-20T14:00:00+09:00"})).Changes[0]

	assert.Equal(t, "2027-06-20T05:00:00.000Z", decodeObject(t, change.Fields)["visitAt"])
}

func TestSyncKeepsTextUnchanged(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	text := " <b>&\"'\\u0000 ?); DROP TABLE records; 한글 👩‍👩‍👧\u2028\n\t\x01 "

	change := client.Sync("", newCampaignUpsert(object{"title": "cafe", "notes": text})).Changes[0]

	assert.Equal(t, text, decodeObject(t, change.Fields)["notes"])
}

func TestTombstoneHasNoContent(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	id := client.CreateRecord(api.EntityCampaign, object{"title": "cafe"})

	change := client.Sync("", testserver.NewDelete(api.EntityCampaign, id)).Changes[0]

	assert.True(t, change.Deleted)
	assert.JSONEq(t, `{}`, string(change.Fields))
	assert.JSONEq(t, `{}`, string(change.FieldUpdatedAt))
}

func TestFutureTimestampIsClampedToNow(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	mutation := newCampaignUpsert(object{"title": "cafe"})
	mutation.UpdatedAt = testserver.StartTime.Add(24 * time.Hour)

	assert.Equal(t, formatInstant(testserver.StartTime), client.Sync("", mutation).Changes[0].UpdatedAt)
}

func TestClampedEditsKeepTheirOrder(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	first := newCampaignUpsert(object{"title": "first"})
	second := testserver.NewUpsert(api.EntityCampaign, first.ID, object{"title": "second"})
	first.UpdatedAt, second.UpdatedAt = testserver.StartTime.Add(time.Hour), testserver.StartTime.Add(2*time.Hour)

	change := client.Sync("", first, second).Changes[0]

	assert.Equal(t, "second", decodeObject(t, change.Fields)["title"])
}

func TestRepeatedMutationIDDoesNotOverwriteLaterEdit(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	original := newCampaignUpsert(object{"title": "original"})
	original.MutationID, original.UpdatedAt = "mutation-1", testserver.StartTime.Add(24*time.Hour)
	client.Sync("", original)
	server.AdvanceTime(time.Minute)
	client.Send(http.MethodPut, "/campaigns/"+original.ID.String(), object{"title": "later"}).RequireStatus(http.StatusOK)
	server.AdvanceTime(time.Minute)

	response := client.Sync("", original)

	assert.Equal(t, []string{"applied"}, listOutcomes(response.Results))
	assert.Equal(t, "later", decodeObject(t, response.Changes[0].Fields)["title"])
}

func TestRepeatedMutationIDReturnsFirstRejection(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	mutation := newCampaignUpsert(object{"title": ""})
	mutation.MutationID = "mutation-1"
	firstResults := client.Sync("", mutation).Results
	mutation.Fields = object{"title": "valid"}

	assert.Equal(t, firstResults, client.Sync("", mutation).Results)
}

func TestMutationIDRepeatedWithinOneRequest(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	mutation := newCampaignUpsert(object{"title": "cafe"})
	mutation.MutationID = "mutation-1"

	assert.Equal(t, []string{"applied", "applied"}, listOutcomes(client.Sync("", mutation, mutation).Results))
}

func TestMutationIDsAreScopedToTheUser(t *testing.T) {
	server := testserver.Start(t)
	mutation := newCampaignUpsert(object{"title": "cafe"})
	mutation.MutationID = "mutation-1"
	server.SignInNewUser().Sync("", mutation)

	assert.Len(t, server.SignInNewUser().Sync("", mutation).Changes, 1)
}

func TestReceiptIsKeptForItsLifetime(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	mutation := newCampaignUpsert(object{"title": "cafe"})
	mutation.MutationID = "mutation-1"
	client.Sync("", mutation)
	repeatAfter := func(duration time.Duration) []string {
		server.AdvanceTime(duration)
		require.NoError(t, server.DeleteExpiredRows(t.Context()))
		return listOutcomes(client.Sync("", mutation).Results)
	}

	assert.Equal(t, []string{"applied"}, repeatAfter(records.ReceiptLifetime))
	assert.Equal(t, []string{"stale"}, repeatAfter(time.Second))
}

func TestSettingsIDMustBeTheUserID(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()

	result := client.Sync("", testserver.NewUpsert(api.EntitySettings, uuid.New(), object{"language": "en"})).Results[0]

	require.NotNil(t, result.Error)
	assert.Contains(t, result.Error.Fields, "id")
}

func TestPullIsPagedByCount(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	pushInBatches(client, newCampaignUpserts(records.MaxPageSize+1, object{"title": "cafe"}), 500)

	firstPage := client.Sync("")
	secondPage := client.Sync(firstPage.Cursor)

	assert.Len(t, firstPage.Changes, records.MaxPageSize)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Changes, 1)
	assert.False(t, secondPage.HasMore)
}

func TestPullIsPagedByBytes(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	longText := strings.Repeat("글", 8000)
	pushInBatches(client, newCampaignUpserts(100, object{"title": "cafe", "notes": longText, "guideText": longText}), 50)

	firstPage := client.Sync("")
	secondPage := client.Sync(firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Changes, 100-len(firstPage.Changes))
}

func TestPushReturnsTheSameChangesAsALaterPull(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	existingID := client.CreateRecord(api.EntityCampaign, object{"title": "cafe"})
	cursor := client.Sync("").Cursor

	pushed := client.Sync(cursor,
		newCampaignUpsert(object{"title": "<성수> 카페", "status": "published", "fee": 50_000}),
		testserver.NewDelete(api.EntityCampaign, existingID))
	pulled := client.Sync(cursor)

	require.Len(t, pulled.Changes, 3)
	assert.Equal(t, pulled.Changes, pushed.Changes)
	assert.Equal(t, pulled.Cursor, pushed.Cursor)
}

func TestChangesOfOnePushArePaged(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	categoryID := client.CreateRecord(api.EntityWeddingCategory, object{"name": "hall"})
	items := make([]api.Mutation, records.MaxPageSize)
	for index := range items {
		items[index] = testserver.NewUpsert(api.EntityWeddingItem, uuid.New(), object{"categoryId": categoryID, "title": "tour"})
	}
	pushInBatches(client, items, 500)
	cursor := client.Sync(client.Sync("").Cursor).Cursor

	firstPage := client.Sync(cursor, testserver.NewDelete(api.EntityWeddingCategory, categoryID))
	secondPage := client.Sync(firstPage.Cursor)

	assert.Len(t, firstPage.Changes, records.MaxPageSize)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Changes, 1)
}

func TestConcurrentEditsOfOneRecordAllSurvive(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	id := client.CreateRecord(api.EntityCampaign, object{"title": "cafe"})
	edits := object{"brand": "a", "agency": "b", "notes": "c", "fee": 1.0, "goodsValue": 2.0, "deadline": "2027-07-01"}

	var group errgroup.Group
	for name, value := range edits {
		group.Go(func() error {
			_, err := client.TrySend(http.MethodPut, "/campaigns/"+id.String(), object{name: value})
			return err
		})
	}
	require.NoError(t, group.Wait())

	assert.Subset(t, decodeObject(t, client.Sync("").Changes[0].Fields), edits)
}

func TestRecordLimit(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	existingID := client.CreateRecord(api.EntityWeddingCategory, object{"name": "existing"})
	require.NoError(t, server.DB.Exec(`
		WITH advanced AS (UPDATE users SET revision = @limit WHERE id = @user)
		INSERT INTO records (user_id, entity, id, revision, updated_at, is_deleted, fields, field_updated_at)
		SELECT @user, 'weddingCategory', gen_random_uuid(), revision, now(), false, '{}', '{}'
		FROM generate_series(2, CAST(@limit AS bigint)) AS revision`,
		object{"user": client.User.ID, "limit": records.MaxRecordsPerEntity}).Error)
	newCategory := testserver.NewUpsert(api.EntityWeddingCategory, uuid.New(), object{"name": "new"})

	results := client.Sync("",
		newCategory,
		testserver.NewUpsert(api.EntityWeddingCategory, existingID, object{"order": 1}),
		newCampaignUpsert(object{"title": "another entity"}),
		testserver.NewDelete(api.EntityWeddingCategory, existingID),
		newCategory,
	).Results

	assert.Equal(t, []string{"record_limit", "applied", "applied", "applied", "applied"}, listOutcomes(results))
}
