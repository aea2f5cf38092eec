package records_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
)

type ruleCaseFile struct {
	IDs   map[string]string
	Cases json.RawMessage
}

type ruleCase struct {
	Name      string
	Mutations []struct {
		api.Mutation
		UpdatedAt int64 `json:"updatedAt"`
		Result    string
	}
	Records []expectedRecord
}

type expectedRecord struct {
	Entity    api.Entity
	ID        uuid.UUID
	State     string
	UpdatedAt *int64
	Fields    testserver.Object
}

// loadRuleCases returns the cases with every alias replaced by its id, and "@user" by userID.
func loadRuleCases(t *testing.T, userID uuid.UUID) []ruleCase {
	t.Helper()
	content, err := os.ReadFile("testdata/rule_cases.json")
	require.NoError(t, err)
	var file ruleCaseFile
	require.NoError(t, json.Unmarshal(content, &file))

	file.IDs["@user"] = userID.String()
	text := string(file.Cases)
	for alias, id := range file.IDs {
		text = strings.ReplaceAll(text, `"`+alias+`"`, `"`+id+`"`)
	}
	var cases []ruleCase
	require.NoError(t, json.Unmarshal([]byte(text), &cases))
	require.NotEmpty(t, cases)
	return cases
}

// Separate requests check that the store loads every related record; one request checks the in-memory merge.
func TestRuleCases(t *testing.T) {
	server := testserver.Start(t)
	batchSizes := map[string]int{"separate requests": 1, "one request": 500}

	for index, namedCase := range loadRuleCases(t, uuid.Nil) {
		for mode, batchSize := range batchSizes {
			t.Run(namedCase.Name+"/"+mode, func(t *testing.T) {
				client := server.SignInNewUser().WithTest(t)
				current := loadRuleCases(t, client.User.ID)[index]
				var mutations []api.Mutation
				var expectedResults []string
				for _, step := range current.Mutations {
					step.Mutation.UpdatedAt = time.UnixMilli(step.UpdatedAt)
					mutations, expectedResults = append(mutations, step.Mutation), append(expectedResults, step.Result)
				}

				assert.Equal(t, expectedResults, pushInBatches(client, mutations, batchSize))
				changes := client.Sync("").Changes
				for _, expected := range current.Records {
					assertRecord(t, expected, changes)
				}
			})
		}
	}
}

func assertRecord(t *testing.T, expected expectedRecord, changes []api.Change) {
	t.Helper()
	change, isFound := findChange(changes, expected.Entity, expected.ID)
	require.Equal(t, expected.State != "missing", isFound, "whether %s %s exists", expected.Entity, expected.ID)
	if !isFound {
		return
	}
	assert.Equal(t, expected.State == "deleted", change.Deleted, "whether %s is deleted", expected.Entity)
	fields := decodeObject(t, change.Fields)
	for name, value := range expected.Fields {
		assert.Contains(t, fields, name)
		assert.Equal(t, value, fields[name], "%s.%s", expected.Entity, name)
	}
	if expected.UpdatedAt != nil {
		assert.Equal(t, formatInstant(time.UnixMilli(*expected.UpdatedAt)), change.UpdatedAt, "%s.updatedAt", expected.Entity)
	}
}
