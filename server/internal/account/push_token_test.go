package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
)

func listPushTokens(t *testing.T, server *testserver.Server, client *testserver.Client) []string {
	t.Helper()
	var tokens []string
	require.NoError(t, server.DB.Table("push_tokens").Where("user_id = ?", client.User.ID).Pluck("token", &tokens).Error)
	return tokens
}

func TestNewPushTokenReplacesTheSessionsEarlierOne(t *testing.T) {
	server, client := startWithUser(t)
	client.RegisterPushToken("earlier")

	client.RegisterPushToken("later")

	assert.Equal(t, []string{"later"}, listPushTokens(t, server, client))
}

func TestPushTokenMovesToTheAccountThatRegistersIt(t *testing.T) {
	server, client := startWithUser(t)
	client.RegisterPushToken("shared-device")

	server.SignInNewUser().RegisterPushToken("shared-device")

	assert.Empty(t, listPushTokens(t, server, client))
}

func TestDeletingAPushTokenKeepsThoseOfOtherDevices(t *testing.T) {
	server, client := startWithUser(t)
	client.RegisterPushToken("phone")
	server.SignIn(client.User.Email).RegisterPushToken("tablet")

	client.Send(http.MethodDelete, "/account/push-token", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"tablet"}, listPushTokens(t, server, client))
}

func TestSignOutRemovesThePushToken(t *testing.T) {
	server, client := startWithUser(t)
	client.RegisterPushToken("phone")

	client.Send(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listPushTokens(t, server, client))
}
