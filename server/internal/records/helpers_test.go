package records_test

import (
	"encoding/json"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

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
