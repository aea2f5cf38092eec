package social_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/assert"
	"golang.org/x/oauth2"

	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
	"duedam/server/internal/application"
)

func (f fixture) relay(method, query, form string) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(f.t.Context(), method, "/auth/social/callback?"+query, strings.NewReader(form))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response := httptest.NewRecorder()
	f.server.Router.ServeHTTP(response, request)
	return response
}

func TestWholeFlowStartsAWorkingSession(t *testing.T) {
	f := startFixture(t)
	grant := f.authorize()

	idToken := testserver.Decode[map[string]string](f.exchange(grant).RequireStatus(http.StatusOK))["idToken"]
	f.client.Token = testserver.Decode[api.Session](f.signIn(idToken, grant.Nonce).RequireStatus(http.StatusOK)).Token

	assert.Equal(t, testEmail, testserver.Decode[api.User](f.client.Send(http.MethodGet, "/auth/user", nil)).Email)
}

func TestProvidersAreListedByIDAndLabelOnly(t *testing.T) {
	f := startFixture(t)

	assert.JSONEq(t, `{"items":[{"id":"test","label":"Test ID"}]}`, string(f.client.Send(http.MethodGet, "/auth/providers", nil).Body))
}

func TestNoProviderIsOfferedWithoutConfiguration(t *testing.T) {
	f := startFixture(t, testserver.WithOptionalServices(func(services *application.OptionalServices) { services.OIDCProviders = nil }))

	assert.JSONEq(t, `{"items":[]}`, string(f.client.Send(http.MethodGet, "/auth/providers", nil).Body))
}

func TestStartOmitsTheClientSecret(t *testing.T) {
	f := startFixture(t)

	assert.NotContains(t, string(f.sendStart("test").RequireStatus(http.StatusOK).Body), f.server.IdentityProvider.ClientSecret)
}

func TestUnknownProviderIsRefused(t *testing.T) {
	startFixture(t).sendStart("other").RequireError(http.StatusBadRequest, "unknown_provider")
}

func TestFailedDiscoveryIsReportedAndRetried(t *testing.T) {
	f := startFixture(t)
	f.server.IdentityProvider.QueueError(&mockoidc.ServerError{Code: http.StatusInternalServerError})

	f.sendStart("test").RequireError(http.StatusServiceUnavailable, "provider_unavailable")
	f.sendStart("test").RequireStatus(http.StatusOK)
}

func TestRelayPassesOnOnlyCodeAndState(t *testing.T) {
	response := startFixture(t).relay(http.MethodGet, "code=a%2Fb&state=s&id_token=t&access_token=t&redirect_uri=other", "")

	assert.Equal(t, http.StatusSeeOther, response.Code)
	assert.Equal(t, "duedam://sign-in?code=a%2Fb&state=s", response.Header().Get("Location"))
}

func TestRelayAcceptsAFormPost(t *testing.T) {
	response := startFixture(t).relay(http.MethodPost, "", "code=c&state=s&id_token=t&user=%7B%7D")

	assert.Equal(t, "duedam://sign-in?code=c&state=s", response.Header().Get("Location"))
}

func TestRelayPassesOnTheProvidersError(t *testing.T) {
	response := startFixture(t).relay(http.MethodGet, "error=access_denied&state=s", "")

	assert.Equal(t, "duedam://sign-in?error=access_denied&state=s", response.Header().Get("Location"))
}

func TestExchangeRefusesAWrongCodeVerifier(t *testing.T) {
	f := startFixture(t)
	grant := f.authorize()

	grant.CodeVerifier = oauth2.GenerateVerifier()

	f.exchange(grant).RequireError(http.StatusBadRequest, "invalid_grant")
}

func TestExchangeRefusesAUsedCode(t *testing.T) {
	f := startFixture(t)
	grant := f.authorize()
	f.exchange(grant).RequireStatus(http.StatusOK)

	f.exchange(grant).RequireError(http.StatusBadRequest, "invalid_grant")
}

func TestExchangeRefusesTheNonceOfAnotherSignIn(t *testing.T) {
	f := startFixture(t)
	grant := f.authorize()

	grant.Nonce = f.start().Nonce

	f.exchange(grant).RequireError(http.StatusBadRequest, "invalid_nonce")
}

func TestProviderFailureIsLoggedWithoutTheCode(t *testing.T) {
	f := startFixture(t)
	grant := f.authorize()
	f.server.IdentityProvider.QueueError(&mockoidc.ServerError{Code: http.StatusUnauthorized, Error: "invalid_client", Description: grant.Code})

	f.exchange(grant).RequireError(http.StatusServiceUnavailable, "provider_unavailable")

	assert.Contains(t, f.server.GetLog(), "invalid_client")
	assert.NotContains(t, f.server.GetLog(), grant.Code)
}
