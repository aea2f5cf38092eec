package gateway_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/gateway"
)

const secret = "example-secret"

var message = gateway.Message{
	To: "+821012345678", Template: "morning_summary", Language: "ko", Text: "오늘의 일정", IdempotencyKey: "key-1",
}

type recordedRequest struct {
	header http.Header
	body   []byte
}

func startGateway(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *gateway.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return gateway.NewClient(server.URL, secret, timeout)
}

func startRecordingGateway(t *testing.T) (*gateway.Client, <-chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 1)
	client := startGateway(t, time.Minute, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- recordedRequest{request.Header, body}
		writer.WriteHeader(http.StatusAccepted)
	})
	return client, requests
}

func startGatewayWithStatus(t *testing.T, status int) *gateway.Client {
	t.Helper()
	return startGateway(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) })
}

func TestMessageIsPostedInTheDocumentedFormat(t *testing.T) {
	client, requests := startRecordingGateway(t)

	require.NoError(t, client.SendMessage(t.Context(), message))

	request := <-requests
	assert.Equal(t, "key-1", request.header.Get("Idempotency-Key"))
	assert.JSONEq(t,
		`{"to":"+821012345678","template":"morning_summary","language":"ko","text":"오늘의 일정","idempotencyKey":"key-1"}`,
		string(request.body))
}

func TestPushIsPostedInTheDocumentedFormat(t *testing.T) {
	client, requests := startRecordingGateway(t)

	require.NoError(t, client.SendPush(t.Context(), gateway.Push{
		Token: "token-1", Platform: "ios", Title: "Title", Body: "Body", URL: "duedam://home", IdempotencyKey: "key-2",
	}))

	assert.JSONEq(t,
		`{"token":"token-1","platform":"ios","title":"Title","body":"Body","url":"duedam://home","idempotencyKey":"key-2"}`,
		string((<-requests).body))
}

func TestRequestIsSignedOverItsTimestampAndBody(t *testing.T) {
	client, requests := startRecordingGateway(t)

	require.NoError(t, client.SendMessage(t.Context(), message))

	request := <-requests
	expected := gateway.ComputeSignature(secret, request.header.Get("Duedam-Timestamp"), request.body)
	assert.Equal(t, expected, request.header.Get("Duedam-Signature"))
}

// The expected value is the output of the openssl command in docs/gateways.md.
func TestSignatureMatchesTheDocumentedExample(t *testing.T) {
	signature := gateway.ComputeSignature(secret, "1813014000", []byte(`{"to":"+821012345678"}`))

	assert.Equal(t, "v1=4600ac35a6fd7c3449dc73f413abeb4bb30dadeb4e8f43a833897aad7b842365", signature)
}

func TestServerErrorFails(t *testing.T) {
	client := startGatewayWithStatus(t, http.StatusInternalServerError)

	assert.EqualError(t, client.SendMessage(t.Context(), message), "gateway responded with status 500")
}

func TestStatus410MeansThatTheRecipientIsGone(t *testing.T) {
	client := startGatewayWithStatus(t, http.StatusGone)

	assert.ErrorIs(t, client.SendMessage(t.Context(), message), gateway.ErrRecipientGone)
}

func TestUnresponsiveGatewayTimesOut(t *testing.T) {
	client := startGateway(t, 20*time.Millisecond, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })

	assert.ErrorIs(t, client.SendMessage(t.Context(), message), gateway.ErrTimeout)
}

func TestRedirectIsNotFollowed(t *testing.T) {
	client := startGateway(t, time.Minute, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path != "/moved" {
			http.Redirect(writer, request, "/moved", http.StatusTemporaryRedirect)
		}
	})

	assert.EqualError(t, client.SendMessage(t.Context(), message), "gateway responded with status 307")
}

func TestTransportErrorOmitsTheEndpointQuery(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	t.Cleanup(server.Close)
	client := gateway.NewClient(server.URL+"?key=credential", secret, time.Minute)

	err := client.SendMessage(t.Context(), message)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "credential")
}
