package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/application"
	"duedam/server/internal/otp"
)

const (
	testPhone  = "+821012345678"
	otherPhone = "+821087654321"
)

var withoutOptionalServices = testserver.WithOptionalServices(func(services *application.OptionalServices) {
	*services = application.OptionalServices{}
})

func startWithUser(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return server, server.SignInNewUser()
}

func requestCode(client *testserver.Client, phone string) testserver.Response {
	return client.Send(http.MethodPost, "/account/phone/code", testserver.Object{"phone": phone, "language": "en"})
}

func verifyCode(client *testserver.Client, phone, code string) testserver.Response {
	return client.Send(http.MethodPost, "/account/phone/verify", testserver.Object{"phone": phone, "code": code})
}

func TestNewAccountHasNoPhoneConsentOrSummary(t *testing.T) {
	_, client := startWithUser(t)

	assert.JSONEq(t, `{
		"capabilities": {"messaging": true, "push": true, "dataCopy": true},
		"phone": null, "summaryOptIn": false, "summaryConsentAt": null, "lastSummary": null
	}`, string(client.Send(http.MethodGet, "/account", nil).Body))
}

func TestCapabilitiesAreOffWithoutConfiguration(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, withoutOptionalServices).SignInNewUser()

	assert.Equal(t, api.Capabilities{}, client.GetAccount().Capabilities)
}

func TestVerifiedNumberIsStoredInE164Form(t *testing.T) {
	server, client := startWithUser(t)
	code := server.RequestPhoneCode(client, "010-1234-5678")

	verifyCode(client, "+82 10 1234 5678", code).RequireStatus(http.StatusOK)

	assert.Equal(t, testPhone, client.GetAccount().Phone.MustGet())
}

func TestCodeMessageIsInTheRequestedLanguage(t *testing.T) {
	server, client := startWithUser(t)

	requestCode(client, testPhone).RequireStatus(http.StatusNoContent)

	assert.Regexp(t, `^\[Duedam\] Your verification code is \d{6}\. It expires in 10 minutes\.$`,
		server.Outbox.GetContents().Messages[0].Text)
}

func TestMalformedNumberIsRefusedAtItsField(t *testing.T) {
	_, client := startWithUser(t)

	body := requestCode(client, "02-123-4567").RequireError(http.StatusBadRequest, "invalid_phone")

	assert.Contains(t, body.Fields, "phone")
}

func TestWrongCodeStoresNoNumber(t *testing.T) {
	server, client := startWithUser(t)
	wrongCode := "000000"
	if server.RequestPhoneCode(client, testPhone) == wrongCode {
		wrongCode = "111111"
	}

	verifyCode(client, testPhone, wrongCode).RequireError(http.StatusBadRequest, "invalid_code")

	assert.True(t, client.GetAccount().Phone.IsNull())
}

func TestExpiredCodeIsRefused(t *testing.T) {
	server, client := startWithUser(t)
	code := server.RequestPhoneCode(client, testPhone)

	server.AdvanceTime(otp.Lifetime)

	verifyCode(client, testPhone, code).RequireError(http.StatusBadRequest, "expired_code")
}

func TestCodeDoesNotVerifyAnotherNumber(t *testing.T) {
	server, client := startWithUser(t)
	code := server.RequestPhoneCode(client, testPhone)

	verifyCode(client, otherPhone, code).RequireStatus(http.StatusBadRequest)
}

func TestChangedNumberIsUnusedUntilVerified(t *testing.T) {
	server, client := startWithUser(t)
	server.Subscribe(client, testPhone)

	server.RequestPhoneCode(client, otherPhone)

	assert.Equal(t, testPhone, client.GetAccount().Phone.MustGet())
}

func TestVerifyingAChangedNumberKeepsTheSubscription(t *testing.T) {
	server, client := startWithUser(t)
	server.Subscribe(client, testPhone)

	verifyCode(client, otherPhone, server.RequestPhoneCode(client, otherPhone)).RequireStatus(http.StatusOK)

	account := client.GetAccount()
	assert.Equal(t, otherPhone, account.Phone.MustGet())
	assert.True(t, account.SummaryOptIn)
}

func TestCodesPerNumberAreLimitedAcrossAccounts(t *testing.T) {
	server, client := startWithUser(t)
	for range 5 {
		server.RequestPhoneCode(client, testPhone)
	}

	requestCode(server.SignInNewUser(), "010 1234 5678").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestCodesPerAccountAreLimitedAcrossNumbers(t *testing.T) {
	server, client := startWithUser(t)
	for index := range 20 {
		server.RequestPhoneCode(client, fmt.Sprintf("010-0000-%04d", index))
	}

	requestCode(client, testPhone).RequireError(http.StatusTooManyRequests, "too_many_requests_today")
}

func TestGatewayFailureIsReportedWithoutLoggingTheNumber(t *testing.T) {
	server, client := startWithUser(t)
	server.Outbox.SetFailing(testPhone, true)

	requestCode(client, testPhone).RequireError(http.StatusServiceUnavailable, "message_not_sent")

	assert.NotContains(t, server.GetLog(), "12345678")
}

func TestCodeRequestWithoutAGatewayIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, withoutOptionalServices).SignInNewUser()

	requestCode(client, testPhone).RequireError(http.StatusServiceUnavailable, "messaging_unavailable")
}

func TestOptInRequiresAVerifiedNumber(t *testing.T) {
	_, client := startWithUser(t)

	client.PutSummaryPreferences(true, true).RequireError(http.StatusConflict, "phone_not_verified")
}

func TestConsentKeepsItsFirstTimestamp(t *testing.T) {
	server, client := startWithUser(t)
	server.Subscribe(client, testPhone)
	server.AdvanceTime(time.Hour)

	client.PutSummaryPreferences(false, true).RequireStatus(http.StatusOK)

	assert.Equal(t, testserver.StartTime.UTC(), client.GetAccount().SummaryConsentAt.MustGet())
}

func TestWithdrawingConsentOptsOut(t *testing.T) {
	server, client := startWithUser(t)
	server.Subscribe(client, testPhone)

	client.PutSummaryPreferences(true, false).RequireStatus(http.StatusOK)

	account := client.GetAccount()
	assert.False(t, account.SummaryOptIn)
	assert.True(t, account.SummaryConsentAt.IsNull())
}

func TestDeletingTheNumberWithdrawsConsent(t *testing.T) {
	server, client := startWithUser(t)
	server.Subscribe(client, testPhone)

	account := testserver.Decode[api.Account](client.Send(http.MethodDelete, "/account/phone", nil))

	assert.True(t, account.Phone.IsNull())
	assert.False(t, account.SummaryOptIn)
	assert.True(t, account.SummaryConsentAt.IsNull())
}
