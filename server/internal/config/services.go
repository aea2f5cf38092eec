package config

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"strings"
)

const minGatewaySecretLength = 32

var providerIDPattern = regexp.MustCompile(`^[a-z0-9-]{1,40}$`)

// OIDCProvider is one element of the JSON array in OIDC_PROVIDERS.
type OIDCProvider struct {
	ID       string `json:"id"`
	Label    string `json:"label"`
	Issuer   string `json:"issuer"`
	ClientID string `json:"clientId"`
	// ClientSecret is empty for a public client.
	ClientSecret string `json:"clientSecret"`
	// Scopes defaults to openid and email.
	Scopes []string `json:"scopes"`
	// ExtraParams are added to the authorization request, for example response_mode.
	ExtraParams map[string]string `json:"extraParams"`
}

// ParseOIDCProviders decodes and checks OIDC_PROVIDERS.
func (c Config) ParseOIDCProviders() ([]OIDCProvider, error) {
	if c.OIDCProviders == "" {
		return nil, nil
	}
	var providers []OIDCProvider
	decoder := json.NewDecoder(strings.NewReader(c.OIDCProviders))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&providers); err != nil {
		return nil, fmt.Errorf("OIDC_PROVIDERS must be a JSON array of providers: %w", err)
	}

	isIDUsed := map[string]bool{}
	for index, provider := range providers {
		if !providerIDPattern.MatchString(provider.ID) || isIDUsed[provider.ID] {
			return nil, fmt.Errorf("OIDC_PROVIDERS[%d].id must be unique and match %s, got %q", index, providerIDPattern, provider.ID)
		}
		if provider.Label == "" || provider.Issuer == "" || provider.ClientID == "" {
			return nil, fmt.Errorf("OIDC_PROVIDERS[%d] requires label, issuer and clientId", index)
		}
		isIDUsed[provider.ID] = true
	}
	return providers, nil
}

// validateOptionalServices refuses a service that is half configured or that would be reached without TLS.
func (c Config) validateOptionalServices() error {
	providers, err := c.ParseOIDCProviders()
	errs := []error{
		err,
		requireHTTPS("PUBLIC_URL", c.PublicURL),
		requireHTTPS("MESSAGE_GATEWAY_URL", c.MessageGatewayURL),
		requireHTTPS("PUSH_GATEWAY_URL", c.PushGatewayURL),
		requireHTTPS("S3_ENDPOINT", c.S3Endpoint),
	}
	for index, provider := range providers {
		errs = append(errs, requireHTTPS(fmt.Sprintf("OIDC_PROVIDERS[%d].issuer", index), provider.Issuer))
	}
	if c.MessageGatewayURL != "" || len(providers) > 0 {
		errs = append(errs, requireValue("PUBLIC_URL", c.PublicURL))
	}
	if (c.MessageGatewayURL != "" || c.PushGatewayURL != "") && len(c.GatewaySecret) < minGatewaySecretLength {
		errs = append(errs, fmt.Errorf("GATEWAY_SECRET must be at least %d random characters", minGatewaySecretLength))
	}
	if c.S3Bucket != "" || c.S3Endpoint != "" {
		errs = append(errs,
			requireValue("S3_BUCKET", c.S3Bucket),
			requireValue("S3_REGION", c.S3Region),
			requireValue("S3_ACCESS_KEY_ID", c.S3AccessKeyID),
			requireValue("S3_SECRET_ACCESS_KEY", c.S3SecretAccessKey))
	}
	return errors.Join(errs...)
}

// requireHTTPS accepts an empty value. The error omits the value, which may hold a credential.
func requireHTTPS(name, value string) error {
	if value == "" {
		return nil
	}
	if parsed, err := url.Parse(value); err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return fmt.Errorf("%s must be an https URL", name)
	}
	return nil
}
