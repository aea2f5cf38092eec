package integration

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/operations"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
)

type object = testserver.Object

const privateText = "private-text"

// entitiesByPath must name every path with an id, so a new one cannot skip the ownership test.
var entitiesByPath = map[string]api.Entity{
	"/campaigns/{id}":          api.EntityCampaign,
	"/settlements/{id}":        api.EntitySettlement,
	"/wedding/categories/{id}": api.EntityWeddingCategory,
	"/wedding/items/{id}":      api.EntityWeddingItem,
}

func listOperations(t *testing.T) []operations.Operation {
	t.Helper()
	listed, err := operations.List()
	require.NoError(t, err)
	return listed
}

func createPrivateRecords(owner *testserver.Client) map[api.Entity]uuid.UUID {
	campaignID := owner.CreateRecord(api.EntityCampaign, object{"title": privateText})
	categoryID := owner.CreateRecord(api.EntityWeddingCategory, object{"name": privateText})
	return map[api.Entity]uuid.UUID{
		api.EntityCampaign:        campaignID,
		api.EntitySettlement:      owner.CreateRecord(api.EntitySettlement, object{"campaignId": campaignID, "amount": 987_654_321}),
		api.EntityWeddingCategory: categoryID,
		api.EntityWeddingItem:     owner.CreateRecord(api.EntityWeddingItem, object{"categoryId": categoryID, "title": privateText}),
	}
}

func TestOnlyTheExpectedOperationsArePublic(t *testing.T) {
	var publicOperations []string
	for _, operation := range listOperations(t) {
		if operation.IsPublic {
			publicOperations = append(publicOperations, operation.String())
		}
	}

	assert.ElementsMatch(t, []string{
		"GET /healthz", "GET /open", "POST /auth/code", "POST /auth/verify", "GET /auth/providers", "POST /auth/social",
		"POST /auth/social/start", "GET /auth/social/callback", "POST /auth/social/callback", "POST /auth/social/exchange",
	}, publicOperations)
}

func TestOperationsRefuseMissingAndRevokedTokens(t *testing.T) {
	server := testserver.Start(t)
	signedOut := server.SignInNewUser()
	signedOut.Send(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	deleted := server.SignInNewUser()
	deleted.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
	callers := map[string]struct {
		client       *testserver.Client
		expectedCode string
	}{
		"no token":        {server.NewClient(), "unauthorized"},
		"signed out":      {signedOut, "unauthorized"},
		"deleted account": {deleted, "account_deleted"},
	}

	for _, operation := range listOperations(t) {
		if operation.IsPublic {
			continue
		}
		for name, caller := range callers {
			t.Run(operation.String()+" "+name, func(t *testing.T) {
				response := caller.client.WithTest(t).Send(operation.Method, operation.BuildURL(uuid.NewString(), nil), operation.BuildBody())
				response.RequireError(http.StatusUnauthorized, caller.expectedCode)
			})
		}
	}
}

func TestOperationsNeitherRevealNorChangeAnotherUsersRecords(t *testing.T) {
	server := testserver.Start(t)
	owner := server.SignInNewUser()
	ids := createPrivateRecords(owner)
	recordsBefore := owner.Sync("")

	for _, operation := range listOperations(t) {
		t.Run(operation.String(), func(t *testing.T) {
			entity, hasEntity := entitiesByPath[operation.Path]
			require.Equal(t, strings.Contains(operation.Path, "{"), hasEntity)

			response := server.SignInNewUser().WithTest(t).
				Send(operation.Method, operation.BuildURL(ids[entity].String(), nil), operation.BuildBody())

			assert.Less(t, response.Status, http.StatusInternalServerError)
			for _, secret := range []string{privateText, "987654321", owner.User.Email} {
				assert.NotContains(t, string(response.Body), secret)
			}
			assert.Equal(t, recordsBefore, owner.WithTest(t).Sync(""))
		})
	}
}

func TestSyncCannotChangeAnotherUsersRecords(t *testing.T) {
	server := testserver.Start(t)
	owner, otherUser := server.SignInNewUser(), server.SignInNewUser()
	ids := createPrivateRecords(owner)
	recordsBefore := owner.Sync("")

	otherUser.Sync("",
		testserver.NewUpsert(api.EntityCampaign, ids[api.EntityCampaign], object{"title": "overwritten", "status": "published"}),
		testserver.NewUpsert(api.EntitySettings, owner.User.ID, object{"language": "en"}))
	for entity, id := range ids {
		otherUser.Sync("", testserver.NewDelete(entity, id))
	}

	assert.Equal(t, recordsBefore, owner.Sync(""))
}

func TestRecordCannotReferenceAnotherUsersRecord(t *testing.T) {
	server := testserver.Start(t)
	ids, otherUser := createPrivateRecords(server.SignInNewUser()), server.SignInNewUser()

	otherUser.Send(http.MethodPut, "/settlements/"+uuid.NewString(), object{"campaignId": ids[api.EntityCampaign]}).
		RequireError(http.StatusConflict, "missing_parent")
	linked := otherUser.Send(http.MethodPut, "/campaigns/"+uuid.NewString(), object{"title": "cafe", "weddingItemId": ids[api.EntityWeddingItem]})
	assert.Nil(t, testserver.Decode[object](linked.RequireStatus(http.StatusOK))["weddingItemId"])
}

func TestReadResponsesMatchTheirSchemas(t *testing.T) {
	server := testserver.Start(t)
	email := testserver.NewEmail()
	_, err := server.EnsureAccount(t.Context(), email, true)
	require.NoError(t, err)
	client := server.SignIn(email)

	for _, operation := range listOperations(t) {
		if operation.Method != http.MethodGet && operation.Path != "/sync" {
			continue
		}
		t.Run(operation.String(), func(t *testing.T) {
			response := client.WithTest(t).Send(operation.Method, operation.BuildURL(uuid.NewString(), nil), operation.BuildBody())
			definition := operation.Definition.Responses.Status(response.Status)
			if definition == nil {
				definition = operation.Definition.Responses.Default()
			}
			if content := definition.Value.Content.Get("application/json"); content != nil {
				var body any
				require.NoError(t, json.Unmarshal(response.Body, &body))
				assert.NoError(t, content.Schema.Value.VisitJSON(body))
			}
		})
	}
}
