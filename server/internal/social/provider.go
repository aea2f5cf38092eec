package social

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"duedam/server/internal/apperror"
	"duedam/server/internal/config"
)

var (
	defaultScopes      = []string{oidc.ScopeOpenID, "email"}
	providerHTTPClient = &http.Client{Timeout: 8 * time.Second}

	errProviderUnavailable  = apperror.New(http.StatusServiceUnavailable, "provider_unavailable", "the provider could not be used")
	errInvalidGrant         = apperror.New(http.StatusBadRequest, "invalid_grant", "the provider refused code or codeVerifier")
	errInvalidIdentityToken = apperror.New(http.StatusBadRequest, "invalid_identity_token",
		"idToken has a wrong signature, issuer or audience, or has expired")
)

// identity is what a verified identity token says about its user.
type identity struct {
	Issuer  string
	Subject string
	// VerifiedEmail is empty unless the provider vouches for the address.
	VerifiedEmail string
}

// provider is the client of one configured OpenID Connect provider.
type provider struct {
	config.OIDCProvider
	redirectURI string
	now         func() time.Time
	metadata    atomic.Pointer[oidc.Provider]
}

func (p *provider) getScopes() []string {
	if len(p.Scopes) == 0 {
		return defaultScopes
	}
	return p.Scopes
}

// discover loads the provider's metadata on first use, so that its outage cannot stop the server from starting.
func (p *provider) discover(ctx context.Context) (*oidc.Provider, error) {
	if metadata := p.metadata.Load(); metadata != nil {
		return metadata, nil
	}
	metadata, err := oidc.NewProvider(oidc.ClientContext(ctx, providerHTTPClient), p.Issuer)
	if err != nil {
		return nil, fmt.Errorf("%w: discover %s: %w", errProviderUnavailable, p.ID, err)
	}
	p.metadata.Store(metadata)
	return metadata, nil
}

// exchangeCode returns the identity token and discards the provider's access and refresh tokens.
func (p *provider) exchangeCode(ctx context.Context, code, codeVerifier string) (string, error) {
	metadata, err := p.discover(ctx)
	if err != nil {
		return "", err
	}
	client := oauth2.Config{ClientID: p.ClientID, ClientSecret: p.ClientSecret, RedirectURL: p.redirectURI, Endpoint: metadata.Endpoint()}
	client.Endpoint.AuthStyle = p.getAuthStyle(metadata)

	token, err := client.Exchange(oidc.ClientContext(ctx, providerHTTPClient), code, oauth2.VerifierOption(codeVerifier))
	if refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err); isRefusal {
		if refusal.ErrorCode == "invalid_grant" {
			return "", errInvalidGrant
		}
		// The provider's description may quote the code, so it stays out of the log.
		return "", fmt.Errorf("%w: %s responded with status %d and error %q",
			errProviderUnavailable, p.ID, refusal.Response.StatusCode, refusal.ErrorCode)
	}
	if err != nil {
		return "", fmt.Errorf("%w: exchange code with %s: %w", errProviderUnavailable, p.ID, err)
	}
	idToken, hasIDToken := token.Extra("id_token").(string)
	if !hasIDToken {
		return "", fmt.Errorf("%w: %s returned no id_token; scopes must include openid", errProviderUnavailable, p.ID)
	}
	return idToken, nil
}

// getAuthStyle reads the metadata, because x/oauth2's own detection sends the single-use code twice.
func (p *provider) getAuthStyle(metadata *oidc.Provider) oauth2.AuthStyle {
	var claims struct {
		AuthMethods []string `json:"token_endpoint_auth_methods_supported"`
	}
	if p.ClientSecret == "" || (metadata.Claims(&claims) == nil && slices.Contains(claims.AuthMethods, "client_secret_post")) {
		return oauth2.AuthStyleInParams
	}
	return oauth2.AuthStyleInHeader
}

// verifyIdentityToken checks the signature, issuer, audience, expiry and nonce.
func (p *provider) verifyIdentityToken(ctx context.Context, rawToken, nonce string) (identity, error) {
	metadata, err := p.discover(ctx)
	if err != nil {
		return identity{}, err
	}
	token, err := metadata.Verifier(&oidc.Config{ClientID: p.ClientID, Now: p.now}).Verify(ctx, rawToken)
	if err != nil {
		return identity{}, errInvalidIdentityToken
	}
	if token.Nonce != nonce {
		return identity{}, errInvalidNonce
	}

	var claims struct {
		AuthorizedParty string `json:"azp"`
		Email           string `json:"email"`
		// Some providers send the string "true".
		EmailVerified any `json:"email_verified"`
	}
	if token.Claims(&claims) != nil || token.Subject == "" || (len(token.Audience) > 1 && claims.AuthorizedParty != p.ClientID) {
		return identity{}, errInvalidIdentityToken
	}
	verified := identity{Issuer: p.Issuer, Subject: token.Subject}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		verified.VerifiedEmail = claims.Email
	}
	return verified, nil
}
