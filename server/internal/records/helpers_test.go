package records_test

import (
	"encoding/json"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/sampledata"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
)

type object = testserver.Object

func formatInstant(instant time.Time) string {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}

func decodeObject(t *testing.T, encoded json.RawMessage) object {
	t.Helper()
	var decoded object
	require.NoError(t, json.Unmarshal(encoded, &decoded))
	return decoded
}

func findChange(changes []api.Change, entity api.Entity, id uuid.UUID) (api.Change, bool) {
	index := slices.IndexFunc(changes, func(change api.Change) bool { return change.Entity == entity && change.ID == id })
	if index < 0 {
		return api.Change{}, false
	}
	return changes[index], true
}

// listOutcomes returns "applied", "stale" or the rejection code of each result.
func listOutcomes(results []api.MutationResult) []string {
	outcomes := make([]string, len(results))
	for index, result := range results {
		outcomes[index] = string(result.Status)
		if result.Error != nil {
			outcomes[index] = result.Error.Code
		}
	}
	return outcomes
}

func pushInBatches(client *testserver.Client, mutations []api.Mutation, batchSize int) []string {
	var outcomes []string
	for batch := range slices.Chunk(mutations, batchSize) {
		outcomes = append(outcomes, listOutcomes(client.Sync("", batch...).Results)...)
	}
	return outcomes
}

func newCampaignUpsert(fields object) api.Mutation {
	return testserver.NewUpsert(api.EntityCampaign, uuid.New(), fields)
}

func newCampaignUpserts(count int, fields object) []api.Mutation {
	mutations := make([]api.Mutation, count)
	for index := range mutations {
		mutations[index] = newCampaignUpsert(fields)
	}
	return mutations
}

// seedSampleData also advances the clock past the timestamps of the sample records.
func seedSampleData(t *testing.T, server *testserver.Server, client *testserver.Client) {
	t.Helper()
	require.NoError(t, sampledata.Seed(t.Context(), server.Records, client.User.ID, server.Now()))
	server.AdvanceTime(time.Minute)
}

// assertSameChanges compares two full pulls, ignoring their order.
func assertSameChanges(t *testing.T, expectedChanges, actualChanges []api.Change) {
	t.Helper()
	require.Len(t, actualChanges, len(expectedChanges))
	for _, expected := range expectedChanges {
		actual, isFound := findChange(actualChanges, expected.Entity, expected.ID)
		require.True(t, isFound, "%s %s is missing", expected.Entity, expected.ID)
		assert.Equal(t, expected.Deleted, actual.Deleted)
		assert.Equal(t, expected.UpdatedAt, actual.UpdatedAt)
		assert.JSONEq(t, string(expected.Fields), string(actual.Fields))
		assert.JSONEq(t, string(expected.FieldUpdatedAt), string(actual.FieldUpdatedAt))
	}
}
