package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/config"
)

const providerJSON = `{"id":"example","label":"예시","issuer":"https://id.example.com","clientId":"client"}`

func newConfigWithServices() config.Config {
	settings := newProductionConfig()
	settings.PublicURL = "https://api.example.com"
	settings.MessageGatewayURL, settings.PushGatewayURL = "https://gateway.example.com/message", "https://gateway.example.com/push"
	settings.GatewaySecret = "Q1wE2rT3yU4iO5pA6sD7fG8hJ9kL0zXc"
	settings.S3Endpoint, settings.S3Region, settings.S3Bucket = "https://s3.example.com", "kr", "duedam"
	settings.S3AccessKeyID, settings.S3SecretAccessKey = "id", "secret"
	settings.OIDCProviders = "[" + providerJSON + "]"
	return settings
}

func replaceInProviders(old, replacement string) func(*config.Config) {
	return func(settings *config.Config) {
		settings.OIDCProviders = strings.Replace(settings.OIDCProviders, old, replacement, 1)
	}
}

func TestConfigWithEveryServiceIsValid(t *testing.T) {
	require.NoError(t, newConfigWithServices().ValidateForProduction())
}

func TestUnsafeOrIncompleteServiceIsNamed(t *testing.T) {
	for expectedError, modify := range map[string]func(*config.Config){
		"PUBLIC_URL must be an https URL":          func(c *config.Config) { c.PublicURL = "http://api.example.com" },
		"PUBLIC_URL is required":                   func(c *config.Config) { c.PublicURL = "" },
		"MESSAGE_GATEWAY_URL must be an https URL": func(c *config.Config) { c.MessageGatewayURL = "http://gateway.example.com" },
		"PUSH_GATEWAY_URL must be an https URL":    func(c *config.Config) { c.PushGatewayURL = "gateway.example.com" },
		"GATEWAY_SECRET must be at least 32":       func(c *config.Config) { c.GatewaySecret = "short" },
		"S3_ENDPOINT must be an https URL":         func(c *config.Config) { c.S3Endpoint = "http://s3.example.com" },
		"S3_BUCKET is required":                    func(c *config.Config) { c.S3Bucket = "" },
		"S3_SECRET_ACCESS_KEY is required":         func(c *config.Config) { c.S3SecretAccessKey = "" },
		"OIDC_PROVIDERS must be a JSON array":      func(c *config.Config) { c.OIDCProviders = providerJSON },
		"[1].id must be unique":                    replaceInProviders("[", "["+providerJSON+","),
		"[0].issuer must be an https URL":          replaceInProviders("https:", "http:"),
		"[0] requires label, issuer and clientId":  replaceInProviders(`"client"`, `""`),
		`unknown field "client_id"`:                replaceInProviders("clientId", "client_id"),
	} {
		settings := newConfigWithServices()
		modify(&settings)

		assert.ErrorContains(t, settings.ValidateForProduction(), expectedError)
	}
}

func TestProvidersAreReadFromTheEnvFile(t *testing.T) {
	t.Setenv("OIDC_PROVIDERS", "")
	settings, err := loadWithEnvFile(t, "OIDC_PROVIDERS='["+providerJSON+"]'\n")
	require.NoError(t, err)

	providers, err := settings.ParseOIDCProviders()

	require.NoError(t, err)
	assert.Equal(t, []config.OIDCProvider{{ID: "example", Label: "예시", Issuer: "https://id.example.com", ClientID: "client"}}, providers)
}
