package records_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
)

type fieldCase struct {
	name  string
	field string
	value any
}

var invalidCampaignFields = []fieldCase{
	{"empty title", "title", ""},
	{"blank title", "title", " \t"},
	{"null title", "title", nil},
	{"title of 101 code points", "title", strings.Repeat("😀", 101)},
	{"brand of 101 code points", "brand", strings.Repeat("가", 101)},
	{"notes of 8001 code points", "notes", strings.Repeat("가", 8001)},
	{"NUL in a string", "notes", "a\x00b"},
	{"NUL in an array", "keywords", []string{"a\x00"}},
	{"51 keywords", "keywords", slices.Repeat([]string{"a"}, 51)},
	{"negative amount", "fee", -1},
	{"fractional amount", "fee", 0.5},
	{"amount above the limit", "fee", 10_000_000_001},
	{"amount beyond int64", "fee", 1e300},
	{"amount as text", "fee", "1000"},
	{"unknown enum value", "status", "paid"},
	{"repeated platform", "platforms", []string{"blog", "blog"}},
	{"day that does not exist", "deadline", "2027-02-29"},
	{"date in year 0", "deadline", "0000-01-01"},
	{"date in year 99999", "deadline", "99999-01-01"},
	{"instant in year 0", "visitAt", "0000-01-01T00:00:00Z"},
	{"instant without a zone", "visitAt", "2027-06-20T14:00:00"},
	{"link with another scheme", "postUrl", "javascript:alert(1)"},
	{"malformed id", "weddingItemId", "1234"},
	{"object in place of text", "brand", object{"a": object{}}},
	{"unknown field", "userId", uuid.NewString()},
}

func TestSyncRejectsOnlyTheMutationWithAnInvalidField(t *testing.T) {
	server := testserver.Start(t)
	for _, invalid := range invalidCampaignFields {
		t.Run(invalid.name, func(t *testing.T) {
			fields := object{"title": "cafe"}
			fields[invalid.field] = invalid.value

			response := server.SignInNewUser().WithTest(t).Sync("", newCampaignUpsert(fields), newCampaignUpsert(object{"title": "valid"}))

			require.Equal(t, []string{"invalid_request", "applied"}, listOutcomes(response.Results))
			assert.Equal(t, []string{invalid.field}, slices.Collect(maps.Keys(response.Results[0].Error.Fields)))
			assert.Len(t, response.Changes, 1)
		})
	}
}

func TestPutNamesTheInvalidField(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	for _, invalid := range invalidCampaignFields {
		t.Run(invalid.name, func(t *testing.T) {
			fields := object{"title": "cafe"}
			fields[invalid.field] = invalid.value

			response := client.WithTest(t).Send(http.MethodPut, "/campaigns/"+uuid.NewString(), fields)

			assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request").Fields, invalid.field)
		})
	}
}

func TestValuesAtTheLimitsAreStored(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	fields := object{
		"title": strings.Repeat("😀", 100), "notes": strings.Repeat("가", 8000), "fee": 1e10,
		"selectedDate": "1900-01-01", "deadline": "2999-12-31", "visitAt": "1899-12-31T15:00:00.000Z",
	}

	changes := client.Sync("", newCampaignUpsert(fields)).Changes

	require.Len(t, changes, 1)
	assert.Subset(t, decodeObject(t, changes[0].Fields), fields)
}

func TestSyncRefusesMoreThan500Mutations(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()

	response := client.Send(http.MethodPost, "/sync", testserver.NewSyncRequest("", newCampaignUpserts(501, object{"title": "cafe"})...))

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request").Fields["mutations"], "500")
	assert.Empty(t, client.Sync("").Changes)
}

func TestSyncNamesTheInvalidEnvelopeField(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	for _, invalid := range []fieldCase{
		{"unknown entity", "entity", "user"},
		{"unknown operation", "operation", "merge"},
		{"malformed id", "id", "1"},
		{"year 0", "updatedAt", "0000-01-01T00:00:00Z"},
		{"year 99999", "updatedAt", "99999-01-01T00:00:00Z"},
		{"NUL in mutationId", "mutationId", "a\x00"},
	} {
		t.Run(invalid.name, func(t *testing.T) {
			mutation := object{"entity": "campaign", "id": uuid.New(), "operation": "delete", "updatedAt": testserver.StartTime}
			mutation[invalid.field] = invalid.value

			response := client.WithTest(t).Send(http.MethodPost, "/sync", object{"cursor": nil, "mutations": []object{mutation}})

			assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request").Fields, "mutations.0."+invalid.field)
		})
	}
}
