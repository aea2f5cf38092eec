package social_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"duedam/server/dev/devserver"
	"duedam/server/dev/standins"
	"duedam/server/dev/testserver"
	"duedam/server/internal/api"
)

const testEmail = "reviewer@example.com"

// fixture plays the app against the real routes and the in-process provider.
type fixture struct {
	t      *testing.T
	server *testserver.Server
	client *testserver.Client
}

// grant is what the app holds when the browser returns.
type grant struct {
	Provider     string `json:"provider"`
	Code         string `json:"code"`
	CodeVerifier string `json:"codeVerifier"`
	Nonce        string `json:"nonce"`
}

func startFixture(t *testing.T, configureFunctions ...func(*devserver.Options)) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, configureFunctions...)
	return fixture{t: t, server: server, client: server.NewClient()}
}

func (f fixture) sendStart(providerID string) testserver.Response {
	return f.client.Send(http.MethodPost, "/auth/social/start", testserver.Object{"provider": providerID})
}

func (f fixture) start() api.SocialAuthorizationRequest {
	return testserver.Decode[api.SocialAuthorizationRequest](f.sendStart(standins.IdentityProviderID).RequireStatus(http.StatusOK))
}

// authorize signs in at the provider as testEmail and returns through the relay.
func (f fixture) authorize() grant {
	request, codeVerifier := f.start(), oauth2.GenerateVerifier()
	client := oauth2.Config{
		ClientID: request.ClientID, RedirectURL: request.RedirectURI, Scopes: request.Scopes,
		Endpoint: oauth2.Endpoint{AuthURL: request.AuthorizationEndpoint},
	}
	authorizationURL := client.AuthCodeURL("state", oauth2.S256ChallengeOption(codeVerifier), oauth2.SetAuthURLParam("nonce", request.Nonce))
	response := f.client.Send(http.MethodPost, "/dev/authorizations",
		testserver.Object{"authorizationUrl": authorizationURL, "email": testEmail, "isEmailVerified": true})

	returnURL := testserver.Decode[map[string]string](response.RequireStatus(http.StatusOK))["returnUrl"]
	query, err := url.ParseQuery(strings.TrimPrefix(returnURL, "duedam://sign-in?"))
	require.NoError(f.t, err)
	return grant{Provider: standins.IdentityProviderID, Code: query.Get("code"), CodeVerifier: codeVerifier, Nonce: request.Nonce}
}

func (f fixture) exchange(grant grant) testserver.Response {
	return f.client.Send(http.MethodPost, "/auth/social/exchange", grant)
}

func (f fixture) signIn(idToken, nonce string) testserver.Response {
	return f.client.Send(http.MethodPost, "/auth/social",
		testserver.Object{"provider": standins.IdentityProviderID, "idToken": idToken, "nonce": nonce})
}

// buildClaims returns the claims of a valid token. Each override replaces a claim, or removes it when nil.
func (f fixture) buildClaims(nonce string, overrides jwt.MapClaims) jwt.MapClaims {
	provider := f.server.IdentityProvider
	claims := jwt.MapClaims{
		"iss": provider.Issuer(), "aud": provider.ClientID, "sub": "subject-1", "exp": f.server.Now().Add(time.Hour).Unix(),
		"nonce": nonce, "email": testEmail, "email_verified": true,
	}
	for name, value := range overrides {
		claims[name] = value
		if value == nil {
			delete(claims, name)
		}
	}
	return claims
}

func (f fixture) signToken(nonce string, overrides jwt.MapClaims) string {
	idToken, err := f.server.IdentityProvider.Keypair.SignJWT(f.buildClaims(nonce, overrides))
	require.NoError(f.t, err)
	return idToken
}

// signInWithClaims signs in with a fresh nonce and a token that the provider's key has signed.
func (f fixture) signInWithClaims(overrides jwt.MapClaims) testserver.Response {
	nonce := f.start().Nonce
	return f.signIn(f.signToken(nonce, overrides), nonce)
}

func getUser(response testserver.Response) api.User {
	return testserver.Decode[api.Session](response.RequireStatus(http.StatusOK)).User
}
