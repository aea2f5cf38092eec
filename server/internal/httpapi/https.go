package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"duedam/server/internal/apperror"
)

const strictTransportSecurity = "max-age=31536000"

var errHTTPSRequired = apperror.New(http.StatusForbidden, "https_required", "the request must be sent over https")

// RequireHTTPS refuses a request unless it arrived over TLS or through one of trustedProxies, each an IP address
// or a CIDR range. It does not redirect, which would let a client keep sending its token in plain text first.
// /healthz is exempt, because load balancers probe it directly.
func RequireHTTPS(trustedProxies []string) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.Request.TLS != nil || isForwardedFromHTTPS(c, trustedProxies) {
			c.Header("Strict-Transport-Security", strictTransportSecurity)
		} else if c.FullPath() != "/healthz" {
			AbortWithError(c, errHTTPSRequired)
		}
	}
}

// isForwardedFromHTTPS accepts a missing X-Forwarded-Proto, which proxies that terminate TLS at the TCP level cannot add.
func isForwardedFromHTTPS(c *gin.Context, trustedProxies []string) bool {
	peer, err := netip.ParseAddr(c.RemoteIP())
	isTrusted := err == nil && slices.ContainsFunc(trustedProxies, func(proxy string) bool {
		return containsAddress(proxy, peer.Unmap())
	})
	clientProtocol, _, _ := strings.Cut(c.GetHeader("X-Forwarded-Proto"), ",")
	return isTrusted && slices.Contains([]string{"", "https", "wss"}, strings.ToLower(strings.TrimSpace(clientProtocol)))
}

func containsAddress(addressOrRange string, address netip.Addr) bool {
	if prefix, err := netip.ParsePrefix(addressOrRange); err == nil {
		return prefix.Contains(address)
	}
	single, err := netip.ParseAddr(addressOrRange)
	return err == nil && single == address
}
