package records_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
)

var syncBodySeeds = []string{
	`{"cursor":null,"mutations":[]}`,
	`{"cursor":"a.1","mutations":[{}]}`,
	`{"cursor":null,"mutations":[{"mutationId":"a","entity":"campaign","id":"00000000-0000-4000-8000-000000000001",
		"operation":"upsert","updatedAt":"2027-06-15T01:00:00.000Z","fields":{"title":"카페","status":"published","fee":1e3,
		"visitAt":"2027-06-20T14:00:00+09:00","keywords":["\ud800"],"weddingItemId":"00000000-0000-4000-8000-00000000000A"}},
		{"entity":"settlement","id":"00000000-0000-4000-8000-000000000002","operation":"upsert","updatedAt":"2027-06-15T01:00:01Z",
		"fields":{"campaignId":"00000000-0000-4000-8000-000000000001","paidDate":"2027-06-15","amount":0}},
		{"entity":"campaign","id":"00000000-0000-4000-8000-000000000001","operation":"delete","updatedAt":"2027-06-15T01:00:02Z"}]}`,
	`{"cursor":null,"mutations":[{"entity":"weddingCategory","id":"00000000-0000-4000-8000-000000000003","operation":"upsert",
		"updatedAt":"1900-01-01T00:00:00Z","isReupload":true,"fields":{"order":-0.5},"fieldUpdatedAt":{"order":"2999-12-31T00:00:00Z"}},
		{"entity":"weddingItem","id":"00000000-0000-4000-8000-00000000000a","operation":"upsert","updatedAt":"2027-06-15T01:00:00Z",
		"fields":{"categoryId":"00000000-0000-4000-8000-000000000003","title":"a"}}]}`,
	`{"cursor":null,"mutations":[{"mutationId":"b","entity":"settings","id":"00000000-0000-0000-0000-000000000000",
		"operation":"upsert","updatedAt":"2027-06-15T01:00:00Z","fields":{"\u0000":"\u0000","language":[[]]}}]}`,
}

// FuzzSync sends each body through the router to PostgreSQL, for a new user so that failures reproduce.
func FuzzSync(f *testing.F) {
	for _, seed := range syncBodySeeds {
		f.Add([]byte(seed))
	}
	server := testserver.Start(f)

	f.Fuzz(func(t *testing.T, body []byte) {
		session, err := server.CreateSession(t.Context(), testserver.NewEmail(), false)
		require.NoError(t, err)
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/sync", bytes.NewReader(body))
		request.Header.Set("Content-Type", "application/json")
		request.Header.Set("Authorization", "Bearer "+session.Token)
		response := httptest.NewRecorder()

		server.Router.ServeHTTP(response, request)

		require.Contains(t, []int{http.StatusOK, http.StatusBadRequest, http.StatusConflict}, response.Code)
		require.True(t, json.Valid(response.Body.Bytes()))
	})
}
