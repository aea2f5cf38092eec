package integration

import (
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testdb"
	"duedam/server/dev/testserver"
)

func writePEMFile(t *testing.T, blockType string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}

// startProductionWithTLS serves with httptest's loopback certificate and returns a client configuration that trusts it.
func startProductionWithTLS(t *testing.T) (address string, clientConfig *tls.Config) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	privateKey, err := x509.MarshalPKCS8PrivateKey(certificateSource.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)

	process, err := productionBinary.Serve(t.Context(), append(buildVariables(t, testdb.CreateURL(t)),
		"TRUSTED_PROXIES=",
		"TLS_CERT_FILE="+writePEMFile(t, "CERTIFICATE", certificateSource.Certificate().Raw),
		"TLS_KEY_FILE="+writePEMFile(t, "PRIVATE KEY", privateKey))...)
	require.NoError(t, err)
	t.Cleanup(process.Kill)

	clientConfig = &tls.Config{RootCAs: x509.NewCertPool()}
	clientConfig.RootCAs.AddCert(certificateSource.Certificate())
	return strings.TrimPrefix(process.URL, "http://"), clientConfig
}

func TestProductionServesHTTPSWithHSTS(t *testing.T) {
	address, clientConfig := startProductionWithTLS(t)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "https://"+address+"/auth/providers", nil)
	require.NoError(t, err)

	response, err := (&http.Transport{TLSClientConfig: clientConfig}).RoundTrip(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.Equal(t, "max-age=31536000", response.Header.Get("Strict-Transport-Security"))
}

func TestProductionRefusesTLSBelowVersion12(t *testing.T) {
	address, clientConfig := startProductionWithTLS(t)
	clientConfig.MinVersion, clientConfig.MaxVersion = tls.VersionTLS10, tls.VersionTLS11

	_, err := (&tls.Dialer{Config: clientConfig}).DialContext(t.Context(), "tcp", address)

	require.ErrorContains(t, err, "protocol version not supported")
}

func TestProductionWithACertificateRefusesPlainHTTP(t *testing.T) {
	address, _ := startProductionWithTLS(t)

	testserver.NewClient(t, "http://"+address).Send(http.MethodGet, "/auth/providers", nil).RequireStatus(http.StatusBadRequest)
}

func TestProductionBehindAProxyRefusesAClientOnPlainHTTP(t *testing.T) {
	client := testserver.NewClient(t, startProduction(t, testdb.CreateURL(t)).URL)
	client.Header.Set("X-Forwarded-Proto", "http")

	client.Send(http.MethodGet, "/auth/providers", nil).RequireError(http.StatusForbidden, "https_required")
}

func TestProductionRefusesToStartWithoutACertificateOrProxy(t *testing.T) {
	_, err := productionBinary.Serve(t.Context(), append(buildVariables(t, testdb.CreateURL(t)), "TRUSTED_PROXIES=")...)

	require.ErrorContains(t, err, "TLS_CERT_FILE")
}
