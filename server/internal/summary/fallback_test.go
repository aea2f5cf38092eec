package summary_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/application"
	"duedam/server/internal/gateway"
)

func startGateway(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *gateway.Client {
	t.Helper()
	gatewayServer := httptest.NewServer(handler)
	t.Cleanup(gatewayServer.Close)
	return gateway.NewClient(gatewayServer.URL, "secret", timeout)
}

func startWithServices(t *testing.T, configure func(*application.OptionalServices)) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t, testserver.WithOptionalServices(configure))
	client := addSubscriber(server, testPhone)
	client.RegisterPushToken("device")
	return server, client
}

func TestFailedMessageFallsBackToPush(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.RegisterPushToken("device")
	client.Send(http.MethodPut, "/dev/failures", testserver.Object{"phone": "010-1234-5678", "isFailing": true})

	runSummary(server, morning)

	pushes := server.Outbox.GetContents().Pushes
	require.Len(t, pushes, 1)
	assert.Equal(t, []string{"device", "오늘 방문 1건", "duedam://home"}, []string{pushes[0].Token, pushes[0].Body, pushes[0].URL})
	assert.Equal(t, []string{"sent", "push", "gateway_error"}, getLastOutcome(client))
}

func TestDeliveredMessageSendsNoPush(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.RegisterPushToken("device")

	runSummary(server, morning)

	assert.Empty(t, server.Outbox.GetContents().Pushes)
}

func TestFailingDeviceDoesNotStopThePushToAnother(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.RegisterPushToken("failing-device")
	server.SignIn(client.User.Email).RegisterPushToken("working-device")
	server.Outbox.SetFailing(testPhone, true)
	server.Outbox.SetFailing("failing-device", true)

	runSummary(server, morning)

	assert.Equal(t, []string{"sent", "push", "gateway_error"}, getLastOutcome(client))
}

func TestFailedMessageWithoutAPushTokenIsLoggedAsFailed(t *testing.T) {
	server, client := startWithSubscriber(t)
	server.Outbox.SetFailing(testPhone, true)

	runSummary(server, morning)

	assert.Equal(t, []string{"failed", "", "gateway_error"}, getLastOutcome(client))
}

func TestFailedMessageWithoutAPushGatewayIsLoggedAsFailed(t *testing.T) {
	t.Parallel()
	server, client := startWithServices(t, func(services *application.OptionalServices) { services.PushSender = nil })
	server.Outbox.SetFailing(testPhone, true)

	runSummary(server, morning)

	assert.Equal(t, []string{"failed", "", "gateway_error"}, getLastOutcome(client))
}

func TestGatewayThatAnswers500IsCalledOnceADay(t *testing.T) {
	t.Parallel()
	var requestCount atomic.Int32
	messages := startGateway(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		writer.WriteHeader(http.StatusInternalServerError)
	})
	server, _ := startWithServices(t, func(services *application.OptionalServices) { services.MessageSender = messages })

	runSummary(server, morning)
	runSummary(server, morning.Add(time.Minute))

	assert.EqualValues(t, 1, requestCount.Load())
	assert.Len(t, server.Outbox.GetContents().Pushes, 1)
}

func TestGatewayThatHangsFallsBackToPush(t *testing.T) {
	t.Parallel()
	messages := startGateway(t, 20*time.Millisecond, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	server, client := startWithServices(t, func(services *application.OptionalServices) { services.MessageSender = messages })

	runSummary(server, morning)

	assert.Equal(t, []string{"sent", "push", "gateway_timeout"}, getLastOutcome(client))
}

func TestPushTokenThatIsGoneIsDeleted(t *testing.T) {
	t.Parallel()
	pushes := startGateway(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusGone) })
	server, _ := startWithServices(t, func(services *application.OptionalServices) { services.PushSender = pushes })
	server.Outbox.SetFailing(testPhone, true)

	runSummary(server, morning)

	assert.Zero(t, server.CountRows("push_tokens"))
}

func TestFailureIsLoggedWithoutTheNumberOrTitles(t *testing.T) {
	server, _ := startWithSubscriber(t)
	server.Outbox.SetFailing(testPhone, true)

	runSummary(server, morning)

	assert.Contains(t, server.GetLog(), "summary message failed")
	assert.NotContains(t, server.GetLog(), testPhone)
	assert.NotContains(t, server.GetLog(), "브런치")
}
