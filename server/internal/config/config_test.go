package config_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/devconfig"
	"duedam/server/internal/config"
)

func loadWithEnvFile(t *testing.T, content string) (config.Config, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), ".env")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return config.Load(path, config.NewDefault())
}

func newProductionConfig() config.Config {
	settings := config.NewDefault()
	settings.DatabaseURL, settings.RedisURL = "postgres:///duedam", "redis://127.0.0.1"
	settings.SMTPHost, settings.MailFrom = "127.0.0.1", "no-reply@example.com"
	settings.JWTSigningKey = "n3JqK0v8Zr5tXw2yB7cD4fG6hL9mP1sU"
	settings.TrustedProxies = []string{"10.0.0.0/8", "127.0.0.1"}
	return settings
}

func TestEnvironmentOverridesTheEnvFile(t *testing.T) {
	t.Setenv("SMTP_HOST", "from-environment")
	t.Setenv("MAIL_FROM", "")

	settings, err := loadWithEnvFile(t, "SMTP_HOST=from-file\nMAIL_FROM=from-file\n")

	require.NoError(t, err)
	assert.Equal(t, "from-environment", settings.SMTPHost)
	assert.Equal(t, "from-file", settings.MailFrom)
}

func TestUneditedEnvExampleKeepsTheDefaults(t *testing.T) {
	withoutFile, err := config.Load(filepath.Join(t.TempDir(), "missing"), config.NewDefault())
	require.NoError(t, err)

	withExample, err := config.Load("../../../.env.example", config.NewDefault())

	require.NoError(t, err)
	assert.Equal(t, withoutFile, withExample)
}

func TestListIsCommaSeparated(t *testing.T) {
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8,127.0.0.1")

	settings, err := loadWithEnvFile(t, "")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "127.0.0.1"}, settings.TrustedProxies)
}

func TestMalformedNumberIsNamed(t *testing.T) {
	t.Setenv("SMTP_PORT", "submission")

	_, err := loadWithEnvFile(t, "")

	require.ErrorContains(t, err, "SMTP_PORT")
}

func TestCompleteProductionConfigIsValid(t *testing.T) {
	require.NoError(t, newProductionConfig().ValidateForProduction())
}

func TestProductionNamesTheUnsafeSetting(t *testing.T) {
	for _, testCase := range []struct {
		name, expectedVariable string
		change                 func(*config.Config)
	}{
		{"no database", "DATABASE_URL", func(c *config.Config) { c.DatabaseURL = "" }},
		{"no Redis", "REDIS_URL", func(c *config.Config) { c.RedisURL = "" }},
		{"no SMTP host", "SMTP_HOST", func(c *config.Config) { c.SMTPHost = "" }},
		{"malformed sender", "MAIL_FROM", func(c *config.Config) { c.MailFrom = "Duedam" }},
		{"development key", "JWT_SIGNING_KEY", func(c *config.Config) { c.JWTSigningKey = devconfig.NewDefault().JWTSigningKey }},
		{"repetitive key", "JWT_SIGNING_KEY", func(c *config.Config) { c.JWTSigningKey = "secretsecretsecretsecretsecretsecret" }},
		{"neither TLS nor a proxy", "TRUSTED_PROXIES", func(c *config.Config) { c.TrustedProxies = nil }},
		{"every address trusted", "TRUSTED_PROXIES", func(c *config.Config) { c.TrustedProxies = []string{"0.0.0.0/0"} }},
		{"certificate without a key", "TLS_KEY_FILE", func(c *config.Config) { c.TLSCertFile = "certificate.pem" }},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			settings := newProductionConfig()
			testCase.change(&settings)

			require.ErrorContains(t, settings.ValidateForProduction(), testCase.expectedVariable)
		})
	}
}
