package auth_test

import (
	"context"
	"errors"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/devserver"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/application"
	"duedam/server/internal/mail"
)

const email = "reviewer@example.com"

type object = testserver.Object

var codePattern = regexp.MustCompile(`\d{6}`)

func getLastMail(server *testserver.Server) mail.Message {
	mails := server.Outbox.GetContents().Mails
	return mails[len(mails)-1]
}

func requestCode(server *testserver.Server, address string) string {
	server.NewClient().Send(http.MethodPost, "/auth/code", object{"email": address}).RequireStatus(http.StatusNoContent)
	return codePattern.FindString(getLastMail(server).Text)
}

func verifyCode(server *testserver.Server, address, code string) testserver.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/verify", object{"email": address, "code": code})
}

func signInByMail(server *testserver.Server, address string) api.Session {
	return testserver.Decode[api.Session](verifyCode(server, address, requestCode(server, address)).RequireStatus(http.StatusOK))
}

func TestMailedCodeStartsASession(t *testing.T) {
	server := testserver.Start(t)
	client := server.NewClient()
	client.Token = signInByMail(server, email).Token

	user := testserver.Decode[api.User](client.Send(http.MethodGet, "/auth/user", nil).RequireStatus(http.StatusOK))

	assert.Equal(t, email, user.Email)
	assert.Equal(t, "Asia/Seoul", user.Timezone)
}

func TestAddressIgnoresCaseAndOuterSpaces(t *testing.T) {
	server := testserver.Start(t)

	assert.Equal(t, signInByMail(server, email).User.ID, signInByMail(server, " Reviewer@Example.COM\n").User.ID)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	server := testserver.Start(t)
	code := requestCode(server, "other@example.com")

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "expired_code")
}

func TestMalformedAddressIsNamed(t *testing.T) {
	client := testserver.Start(t).NewClient()
	for _, address := range []string{
		"", "reviewer", "reviewer@example", "a b@example.com", "Name <a@example.com>", "a@example.com, b@example.com",
		"a@example.com\r\nBcc: b@example.com", "a@[127.0.0.1]", "a\x00@example.com", strings.Repeat("a", 250) + "@example.com",
		"\u212Aim@example.com", "kim@ma\u0130l.example.com",
	} {
		response := client.Send(http.MethodPost, "/auth/code", object{"email": address})
		assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request").Fields, "email", "address %q", address)
	}
}

func TestMailIsKoreanUnlessEnglishIsRequested(t *testing.T) {
	server := testserver.Start(t)

	requestCode(server, email)
	assert.Contains(t, getLastMail(server).Subject, "듀담")

	server.NewClient().Send(http.MethodPost, "/auth/code", object{"email": email, "language": "en"})
	assert.Contains(t, getLastMail(server).Subject, "Duedam")
}

func TestSixthCodeRequestSaysWhenToRetry(t *testing.T) {
	server := testserver.Start(t)
	for range 5 {
		requestCode(server, email)
	}

	response := server.NewClient().Send(http.MethodPost, "/auth/code", object{"email": email})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

type failingMailSender struct{}

func (failingMailSender) SendMail(context.Context, mail.Message) error {
	return errors.New("relay refused")
}

func TestMailFailureIsReportedAndItsCauseOnlyLogged(t *testing.T) {
	server := testserver.Start(t, func(options *devserver.Options) {
		options.ConfigureDependencies = func(dependencies *application.Dependencies) { dependencies.MailSender = failingMailSender{} }
	})

	response := server.NewClient().Send(http.MethodPost, "/auth/code", object{"email": email})

	response.RequireError(http.StatusServiceUnavailable, "mail_not_sent")
	assert.NotContains(t, string(response.Body), "relay refused")
	assert.Contains(t, server.GetLog(), "relay refused")
}

func TestLogHoldsNoAddressCodeOrToken(t *testing.T) {
	server := testserver.Start(t)
	code := requestCode(server, email)
	client := server.NewClient()
	client.Token = testserver.Decode[api.Session](verifyCode(server, email, code)).Token
	client.Send(http.MethodGet, "/auth/user?email="+email, nil)
	client.Send(http.MethodGet, "/"+email, nil)

	logWithoutTimes := regexp.MustCompile(`"time":"[^"]*"`).ReplaceAllString(server.GetLog(), "")

	require.Contains(t, logWithoutTimes, "/auth/verify")
	for _, secret := range []string{email, code, client.Token, "127.0.0.1"} {
		assert.NotContains(t, logWithoutTimes, secret)
	}
}
