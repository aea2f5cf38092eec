package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/auth"
)

func getUser(client *testserver.Client) testserver.Response {
	return client.Send(http.MethodGet, "/auth/user", nil)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := testserver.Start(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.Send(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	getUser(phone).RequireError(http.StatusUnauthorized, "unauthorized")
	getUser(tablet).RequireStatus(http.StatusOK)
}

func TestUnusedSessionExpires(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(email)

	server.AdvanceTime(auth.SessionLifetime)

	getUser(client).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestUseRenewsTheSession(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(email)

	for range 3 {
		server.AdvanceTime(auth.SessionLifetime - time.Hour)
		require.NoError(t, server.DeleteExpiredRows(t.Context()))
		getUser(client).RequireStatus(http.StatusOK)
	}
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	client := testserver.Start(t).SignIn(email)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, &claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		client.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		getUser(client).RequireError(http.StatusUnauthorized, "unauthorized")
	}
}
