package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
)

// startWithLostAccount returns a client whose account has no row, as after restoring an older backup.
func startWithLostAccount(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t, testserver.NewJobQueue(t).Configure)
	client := server.SignIn(email)
	require.NoError(t, server.DB.Exec("DELETE FROM users").Error)
	return server, client
}

func deleteAccount(client *testserver.Client) {
	client.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
}

func TestAccountStaysLostAfterItsAddressSignsInAgain(t *testing.T) {
	server, client := startWithLostAccount(t)
	getUser(client).RequireError(http.StatusUnauthorized, "account_lost")

	server.SignIn(email)

	getUser(client).RequireError(http.StatusUnauthorized, "account_lost")
}

func TestLostAccountIsDeletedWithItsReplacement(t *testing.T) {
	server, client := startWithLostAccount(t)
	getUser(client).RequireStatus(http.StatusUnauthorized)

	deleteAccount(server.SignIn(email))

	getUser(client).RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestAccountStaysLostWhenAnotherAddressIsDeleted(t *testing.T) {
	server, client := startWithLostAccount(t)
	getUser(client).RequireStatus(http.StatusUnauthorized)

	deleteAccount(server.SignInNewUser())

	getUser(client).RequireError(http.StatusUnauthorized, "account_lost")
}
