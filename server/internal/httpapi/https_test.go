package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"duedam/server/internal/httpapi"
)

func TestRequireHTTPS(t *testing.T) {
	router := gin.New()
	router.Use(httpapi.RequireHTTPS([]string{"192.0.2.0/28", "2001:db8::1"}))
	router.GET("/campaigns", func(*gin.Context) {})
	router.GET("/healthz", func(*gin.Context) {})

	for name, testCase := range map[string]struct {
		url, peer, forwardedProtocol string
		expectedStatus               int
		hasHSTS                      bool
	}{
		"direct TLS":                        {"https://api/campaigns", "198.51.100.1:1", "", http.StatusOK, true},
		"direct plain HTTP":                 {"http://api/campaigns", "198.51.100.1:1", "", http.StatusForbidden, false},
		"untrusted peer that claims https":  {"http://api/campaigns", "198.51.100.1:1", "https", http.StatusForbidden, false},
		"proxy in a range, client on https": {"http://api/campaigns", "192.0.2.3:1", "https", http.StatusOK, true},
		"proxy by address, client on https": {"http://api/campaigns", "[2001:db8::1]:1", "https", http.StatusOK, true},
		"proxy, client on http":             {"http://api/campaigns", "192.0.2.3:1", "http", http.StatusForbidden, false},
		"two proxies, client on http":       {"http://api/campaigns", "192.0.2.3:1", "http, https", http.StatusForbidden, false},
		"proxy at the TCP level":            {"http://api/campaigns", "192.0.2.3:1", "", http.StatusOK, true},
		"health probe on plain HTTP":        {"http://api/healthz", "198.51.100.1:1", "", http.StatusOK, false},
	} {
		t.Run(name, func(t *testing.T) {
			request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, testCase.url, nil)
			request.RemoteAddr = testCase.peer
			request.Header.Set("X-Forwarded-Proto", testCase.forwardedProtocol)
			response := httptest.NewRecorder()

			router.ServeHTTP(response, request)

			assert.Equal(t, testCase.expectedStatus, response.Code)
			assert.Equal(t, testCase.hasHSTS, response.Header().Get("Strict-Transport-Security") != "")
		})
	}
}
