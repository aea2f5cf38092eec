// Package social implements sign-in with the operator's OpenID Connect providers. docs/social-sign-in.md shows the flow.
package social

import (
	"context"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"time"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/auth"
	"duedam/server/internal/caller"
	"duedam/server/internal/config"
	"duedam/server/internal/ratelimit"
)

const (
	callbackPath = "/auth/social/callback"
	// appReturnURL is fixed, so the relay cannot be used as an open redirect.
	appReturnURL = "duedam://sign-in"
)

var (
	// ipLimit counts all three requests of a sign-in. Mobile carriers put many subscribers behind one address.
	ipLimit = ratelimit.Limit{RequestCount: 600, Window: 10 * time.Minute}

	errUnknownProvider = apperror.New(http.StatusBadRequest, "unknown_provider", "provider is not configured")
)

// Providers is the configured providers, in display order.
type Providers []*provider

// NewProviders returns clients whose redirect URI is the relay under publicURL.
func NewProviders(configs []config.OIDCProvider, publicURL string, now func() time.Time) Providers {
	providers := make(Providers, len(configs))
	for index, providerConfig := range configs {
		providers[index] = &provider{OIDCProvider: providerConfig, redirectURI: publicURL + callbackPath, now: now}
	}
	return providers
}

// Handler serves /auth/providers and the /auth/social routes.
type Handler struct {
	Providers  Providers
	Nonces     Nonces
	Identities Identities
	Sessions   *auth.Sessions
	Limiter    *ratelimit.Limiter
}

// ListSocialProviders returns what the sign-in screen offers.
func (h *Handler) ListSocialProviders(
	context.Context, api.ListSocialProvidersRequestObject,
) (api.ListSocialProvidersResponseObject, error) {
	items := make([]api.SocialProvider, len(h.Providers))
	for index, provider := range h.Providers {
		items[index] = api.SocialProvider{ID: provider.ID, Label: provider.Label}
	}
	return api.ListSocialProviders200JSONResponse{Items: items}, nil
}

// StartSocialSignIn issues a nonce and returns the parameters of the authorization request.
func (h *Handler) StartSocialSignIn(
	ctx context.Context, request api.StartSocialSignInRequestObject,
) (api.StartSocialSignInResponseObject, error) {
	provider, err := h.admitRequest(ctx, request.Body.Provider)
	if err != nil {
		return nil, err
	}
	metadata, err := provider.discover(ctx)
	if err != nil {
		return nil, err
	}
	nonce, err := h.Nonces.issue(ctx, provider.ID)
	if err != nil {
		return nil, err
	}
	extraParams := map[string]string{}
	maps.Copy(extraParams, provider.ExtraParams)
	return api.StartSocialSignIn200JSONResponse{
		AuthorizationEndpoint: metadata.Endpoint().AuthURL,
		ClientID:              provider.ClientID,
		RedirectURI:           provider.redirectURI,
		Scopes:                provider.getScopes(),
		Nonce:                 nonce,
		ExtraParams:           extraParams,
	}, nil
}

// RelaySocialCallback passes the provider's redirect on to the app.
func (h *Handler) RelaySocialCallback(
	_ context.Context, request api.RelaySocialCallbackRequestObject,
) (api.RelaySocialCallbackResponseObject, error) {
	return buildAppRedirect(request.Params.Code, request.Params.State, request.Params.Error), nil
}

// RelaySocialFormCallback passes the provider's form post on to the app.
func (h *Handler) RelaySocialFormCallback(
	_ context.Context, request api.RelaySocialFormCallbackRequestObject,
) (api.RelaySocialFormCallbackResponseObject, error) {
	return buildAppRedirect(request.Body.Code, request.Body.State, request.Body.Error), nil
}

// ExchangeSocialCode redeems an authorization code. The token goes only to a caller who knows its nonce,
// which protects an intercepted code even where the provider ignores PKCE.
func (h *Handler) ExchangeSocialCode(
	ctx context.Context, request api.ExchangeSocialCodeRequestObject,
) (api.ExchangeSocialCodeResponseObject, error) {
	provider, err := h.admitRequest(ctx, request.Body.Provider)
	if err != nil {
		return nil, err
	}
	if err := h.Nonces.requireLive(ctx, provider.ID, request.Body.Nonce); err != nil {
		return nil, err
	}
	idToken, err := provider.exchangeCode(ctx, request.Body.Code, request.Body.CodeVerifier)
	if err != nil {
		return nil, err
	}
	if _, err := provider.verifyIdentityToken(ctx, idToken, request.Body.Nonce); err != nil {
		return nil, err
	}
	return api.ExchangeSocialCode200JSONResponse{IDToken: idToken}, nil
}

// SignInWithIdentityToken exchanges an identity token and its nonce for a session.
func (h *Handler) SignInWithIdentityToken(
	ctx context.Context, request api.SignInWithIdentityTokenRequestObject,
) (api.SignInWithIdentityTokenResponseObject, error) {
	provider, err := h.admitRequest(ctx, request.Body.Provider)
	if err != nil {
		return nil, err
	}
	if err := h.Nonces.consume(ctx, provider.ID, request.Body.Nonce); err != nil {
		return nil, err
	}
	identity, err := provider.verifyIdentityToken(ctx, request.Body.IDToken, request.Body.Nonce)
	if err != nil {
		return nil, err
	}
	user, err := h.Identities.resolveUser(ctx, identity)
	if err != nil {
		return nil, err
	}
	session, err := h.Sessions.Start(ctx, user)
	return api.SignInWithIdentityToken200JSONResponse(session), err
}

// admitRequest returns the named provider after counting the request against the caller's address.
func (h *Handler) admitRequest(ctx context.Context, providerID string) (*provider, error) {
	index := slices.IndexFunc(h.Providers, func(provider *provider) bool { return provider.ID == providerID })
	if index < 0 {
		return nil, errUnknownProvider
	}
	if err := h.Limiter.Consume(ctx, "social-ip:"+ratelimit.GetSubscriberAddress(caller.FromContext(ctx).IP), ipLimit); err != nil {
		return nil, err
	}
	return h.Providers[index], nil
}

func buildAppRedirect(code, state, errorCode *string) api.AppRedirectResponse {
	query := url.Values{}
	for name, value := range map[string]*string{"code": code, "state": state, "error": errorCode} {
		if value != nil {
			query.Set(name, *value)
		}
	}
	return api.AppRedirectResponse{Headers: api.AppRedirectResponseHeaders{Location: appReturnURL + "?" + query.Encode()}}
}
