package social_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testserver"
	"duedam/server/internal/application"
)

func TestTokenWithAnInvalidClaimIsRefused(t *testing.T) {
	f := startFixture(t)
	clientID := f.server.IdentityProvider.ClientID
	for name, testCase := range map[string]struct {
		claims       jwt.MapClaims
		expectedCode string
	}{
		"wrong audience":           {jwt.MapClaims{"aud": "other"}, "invalid_identity_token"},
		"issued to another client": {jwt.MapClaims{"aud": []string{clientID, "other"}, "azp": "other"}, "invalid_identity_token"},
		"wrong issuer":             {jwt.MapClaims{"iss": "https://id.example.com"}, "invalid_identity_token"},
		"expired":                  {jwt.MapClaims{"exp": f.server.Now().Add(-time.Second).Unix()}, "invalid_identity_token"},
		"no subject":               {jwt.MapClaims{"sub": nil}, "invalid_identity_token"},
		"wrong nonce":              {jwt.MapClaims{"nonce": "other"}, "invalid_nonce"},
		"no nonce":                 {jwt.MapClaims{"nonce": nil}, "invalid_nonce"},
		"unverified address":       {jwt.MapClaims{"email_verified": false}, "email_not_verified"},
		"unverified, as a string":  {jwt.MapClaims{"email_verified": "false"}, "email_not_verified"},
		"no email_verified claim":  {jwt.MapClaims{"email_verified": nil}, "email_not_verified"},
		"lookalike address":        {jwt.MapClaims{"email": "\u212Aim@example.com"}, "email_not_verified"},
		"no address":               {jwt.MapClaims{"email": nil}, "email_not_verified"},
	} {
		response := f.signInWithClaims(testCase.claims)

		assert.Equal(t, testCase.expectedCode, testserver.Decode[testserver.Object](response)["code"], name)
	}
	assert.Zero(t, f.server.CountRows("users"))
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	f := startFixture(t)
	otherKeypair, err := mockoidc.RandomKeypair(2048)
	require.NoError(t, err)
	nonce := f.start().Nonce
	idToken, err := otherKeypair.SignJWT(f.buildClaims(nonce, nil))
	require.NoError(t, err)

	f.signIn(idToken, nonce).RequireError(http.StatusBadRequest, "invalid_identity_token")
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	f := startFixture(t)
	nonce := f.start().Nonce
	idToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, f.buildClaims(nonce, nil)).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	f.signIn(idToken, nonce).RequireError(http.StatusBadRequest, "invalid_identity_token")
}

func TestTokenSignsInOnce(t *testing.T) {
	f := startFixture(t)
	nonce := f.start().Nonce
	idToken := f.signToken(nonce, nil)
	f.signIn(idToken, nonce).RequireStatus(http.StatusOK)

	f.signIn(idToken, nonce).RequireError(http.StatusBadRequest, "invalid_nonce")
}

func TestNonceThatTheServerDidNotIssueIsRefused(t *testing.T) {
	f := startFixture(t)

	f.signIn(f.signToken("chosen-by-client", nil), "chosen-by-client").RequireError(http.StatusBadRequest, "invalid_nonce")
}

func TestNonceExpiresAfterTenMinutes(t *testing.T) {
	f := startFixture(t)
	nonce := f.start().Nonce

	f.server.AdvanceTime(10 * time.Minute)

	f.signIn(f.signToken(nonce, nil), nonce).RequireError(http.StatusBadRequest, "invalid_nonce")
}

func TestNonceOfAnotherProviderIsRefused(t *testing.T) {
	f := startFixture(t, testserver.WithOptionalServices(func(services *application.OptionalServices) {
		second := services.OIDCProviders[0]
		second.ID = "second"
		services.OIDCProviders = append(services.OIDCProviders, second)
	}))
	nonce := testserver.Decode[testserver.Object](f.sendStart("second"))["nonce"].(string)

	f.signIn(f.signToken(nonce, nil), nonce).RequireError(http.StatusBadRequest, "invalid_nonce")
}

func TestVerifiedAddressJoinsItsAccountWhateverItsCase(t *testing.T) {
	f := startFixture(t)
	existing := f.server.SignIn(testEmail).User

	assert.Equal(t, existing.ID, getUser(f.signInWithClaims(jwt.MapClaims{"email": "Reviewer@Example.com"})).ID)
}

func TestUnverifiedAddressDoesNotJoinItsAccount(t *testing.T) {
	f := startFixture(t)
	f.server.SignIn(testEmail)

	f.signInWithClaims(jwt.MapClaims{"email_verified": false}).RequireError(http.StatusBadRequest, "email_not_verified")
}

func TestEmailVerifiedMayBeAString(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, testEmail, getUser(f.signInWithClaims(jwt.MapClaims{"email_verified": "true"})).Email)
}

func TestLinkedIdentityKeepsItsAccountWhenItsAddressChanges(t *testing.T) {
	f := startFixture(t)
	first := getUser(f.signInWithClaims(nil))

	assert.Equal(t, first.ID, getUser(f.signInWithClaims(jwt.MapClaims{"email": "changed@example.com"})).ID)
}

func TestIdentityOfADeletedAccountGetsANewAccount(t *testing.T) {
	f := startFixture(t)
	first := getUser(f.signInWithClaims(nil))

	f.server.SignIn(testEmail).Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	assert.NotEqual(t, first.ID, getUser(f.signInWithClaims(nil)).ID)
}
