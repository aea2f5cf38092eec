package integration

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
)

func TestWorkerCommandPurgesWhatServeDeletedAndStopsCleanly(t *testing.T) {
	issuer, queue := startSessionIssuer(t), testserver.NewJobQueue(t)
	variables := append(buildVariables(t, issuer.DatabaseURL), "REDIS_URL="+queue.RedisURL, "JOB_QUEUE="+queue.Name)
	server, err := productionBinary.Serve(t.Context(), variables...)
	require.NoError(t, err)
	t.Cleanup(server.Kill)
	issuer.SignInNewUser().WithBaseURL(server.URL).Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	worker := productionBinary.NewCommand(t.Context(), "worker", variables...)
	require.NoError(t, worker.Start())
	queue.WaitUntilIdle()
	require.NoError(t, worker.Process.Signal(syscall.SIGTERM))

	require.NoError(t, worker.Wait())
	assert.Zero(t, issuer.CountRows("users"))
}

func TestProductionOffersOnlyTheConfiguredServices(t *testing.T) {
	issuer := startSessionIssuer(t)
	server, err := productionBinary.Serve(t.Context(), append(buildVariables(t, issuer.DatabaseURL),
		"PUBLIC_URL=https://api.invalid", "MESSAGE_GATEWAY_URL=https://gateway.invalid", "PUSH_GATEWAY_URL=", "S3_BUCKET=",
		"GATEWAY_SECRET=gateway-secret-for-tests-0123456789")...)
	require.NoError(t, err)
	t.Cleanup(server.Kill)

	account := issuer.SignInNewUser().WithBaseURL(server.URL).GetAccount()

	assert.Equal(t, api.Capabilities{Messaging: true}, account.Capabilities)
}
