package live_test

import (
	"net/http"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/devserver"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/live"
)

func pushCampaign(client *testserver.Client) (cursor string) {
	return client.Sync("", testserver.NewUpsert(api.EntityCampaign, uuid.New(), testserver.Object{"title": "cafe"})).Cursor
}

// openIdleSocket returns a socket whose initial update has been read.
func openIdleSocket(client *testserver.Client) *testserver.Socket {
	socket := client.OpenSocket()
	socket.ReadCursor()
	return socket
}

// startTwoInstances returns one session's client for each of two instances that share PostgreSQL and Redis.
func startTwoInstances(t *testing.T) (first, second *testserver.Client, redisServer *miniredis.Miniredis) {
	t.Helper()
	redisServer = miniredis.RunT(t)
	useRedis := func(options *devserver.Options) { options.Settings.RedisURL = "redis://" + redisServer.Addr() }
	firstServer := testserver.Start(t, useRedis)
	secondServer := testserver.Start(t, useRedis, func(options *devserver.Options) {
		options.Settings.DatabaseURL = firstServer.DatabaseURL
	})
	first = firstServer.SignInNewUser()
	return first, first.WithBaseURL(secondServer.URL), redisServer
}

func TestSocketStartsWithTheCurrentCursor(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	cursor := pushCampaign(client)

	assert.Equal(t, cursor, client.OpenSocket().ReadCursor())
}

func TestSocketAnnouncesASyncFromAnotherDevice(t *testing.T) {
	server := testserver.Start(t)
	socket := openIdleSocket(server.SignIn("reviewer@example.com"))

	cursor := pushCampaign(server.SignIn("reviewer@example.com"))

	assert.Equal(t, cursor, socket.ReadCursor())
}

func TestSocketAnnouncesARESTWrite(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	socket := openIdleSocket(client)

	client.Send(http.MethodPut, "/campaigns/"+uuid.NewString(), testserver.Object{"title": "cafe"}).RequireStatus(http.StatusOK)

	assert.Equal(t, client.Sync("").Cursor, socket.ReadCursor())
}

func TestSocketIgnoresOtherUsers(t *testing.T) {
	server := testserver.Start(t)
	client, otherUser := server.SignInNewUser(), server.SignInNewUser()
	socket := openIdleSocket(client)

	pushCampaign(otherUser)
	pushCampaign(otherUser)
	cursor := pushCampaign(client)

	assert.Equal(t, cursor, socket.ReadCursor())
}

func TestSocketRefusesAnInvalidToken(t *testing.T) {
	client := testserver.Start(t).NewClient()
	client.Token = "invalid"

	assert.Equal(t, live.CloseUnauthorized, client.OpenSocket().ReadCloseCode())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	server := testserver.Start(t)
	leaving, staying := server.SignIn("reviewer@example.com"), server.SignIn("reviewer@example.com")
	leavingSocket, stayingSocket := openIdleSocket(leaving), openIdleSocket(staying)

	leaving.Send(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, live.CloseUnauthorized, leavingSocket.ReadCloseCode())
	assert.Equal(t, pushCampaign(staying), stayingSocket.ReadCursor())
}

func TestSocketsPerUserAreLimited(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	for range 20 {
		openIdleSocket(client)
	}

	assert.Equal(t, websocket.CloseTryAgainLater, client.OpenSocket().ReadCloseCode())
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	testserver.Start(t).NewClient().Send(http.MethodGet, "/live", nil).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestChangeReachesASocketOnAnotherInstance(t *testing.T) {
	first, second, _ := startTwoInstances(t)
	socket := openIdleSocket(second)

	assert.Equal(t, pushCampaign(first), socket.ReadCursor())
}

func TestSignOutClosesASocketOnAnotherInstance(t *testing.T) {
	first, second, _ := startTwoInstances(t)
	socket := openIdleSocket(second)

	first.Send(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, live.CloseUnauthorized, socket.ReadCloseCode())
}

func TestSyncAndLocalSocketsWorkWithoutRedis(t *testing.T) {
	first, _, redisServer := startTwoInstances(t)
	redisServer.Close()
	socket := openIdleSocket(first)

	assert.Equal(t, pushCampaign(first), socket.ReadCursor())
}

func TestChangeMadeWithoutRedisIsAnnouncedWhenItReturns(t *testing.T) {
	first, second, redisServer := startTwoInstances(t)
	socket := openIdleSocket(second)
	redisServer.Close()
	cursor := pushCampaign(first)

	require.NoError(t, redisServer.Restart())

	assert.Equal(t, cursor, socket.ReadCursor())
}
