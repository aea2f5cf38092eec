package standins

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"time"

	"github.com/oauth2-proxy/mockoidc"

	"duedam/server/internal/config"
)

// IdentityProviderID is the id under which the dev server offers its provider.
const IdentityProviderID = "test"

// IdentityProvider is an OpenID Connect provider on a loopback port that signs in anyone.
type IdentityProvider struct {
	*mockoidc.MockOIDC
	now func() time.Time
	// mutex serializes all use of mockoidc, whose session store is not safe for concurrent use.
	mutex sync.Mutex
}

// StartIdentityProvider starts a provider whose tokens are dated by now.
func StartIdentityProvider(ctx context.Context, now func() time.Time) (*IdentityProvider, error) {
	mock, err := mockoidc.NewServer(nil)
	if err != nil {
		return nil, fmt.Errorf("create identity provider: %w", err)
	}
	provider := &IdentityProvider{MockOIDC: mock, now: now}
	if err := mock.AddMiddleware(provider.serializeRequests); err != nil {
		return nil, err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for identity provider: %w", err)
	}
	return provider, mock.Start(listener, nil)
}

// GetConfig returns the provider's entry for OIDC_PROVIDERS.
func (p *IdentityProvider) GetConfig() config.OIDCProvider {
	return config.OIDCProvider{ID: IdentityProviderID, Label: "Test ID", Issuer: p.Issuer(), ClientID: p.ClientID, ClientSecret: p.ClientSecret}
}

// AuthorizeAs approves the authorization request in query as user, and returns where the provider redirects to.
func (p *IdentityProvider) AuthorizeAs(ctx context.Context, user mockoidc.User, query url.Values) (*url.URL, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.UserQueue.Queue = []mockoidc.User{user}

	response := httptest.NewRecorder()
	p.Authorize(response, httptest.NewRequestWithContext(ctx, http.MethodGet, "/?"+query.Encode(), nil))
	if response.Code != http.StatusFound {
		return nil, fmt.Errorf("identity provider refused the authorization request: %s", response.Body)
	}
	return url.Parse(response.Header().Get("Location"))
}

// Close stops the server.
func (p *IdentityProvider) Close() {
	_ = p.Server.Close()
}

func (p *IdentityProvider) serializeRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		p.FastForward(p.now().Sub(p.Now()))
		next.ServeHTTP(writer, request)
	})
}
