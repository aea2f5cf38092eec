package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"slices"
)

const (
	minSigningKeyLength        = 32
	minSigningKeyDistinctBytes = 10
)

// ValidateForProduction reports every setting that is missing or unsafe, one per line.
func (c Config) ValidateForProduction() error {
	return errors.Join(
		c.ValidateDatabase(),
		requireValue("REDIS_URL", c.RedisURL),
		requireValue("SMTP_HOST", c.SMTPHost),
		c.validateMailFrom(),
		c.validateSigningKey(),
		c.validateTransport(),
		c.validateOptionalServices(),
	)
}

// ValidateDatabase checks the settings needed by commands that only use PostgreSQL.
func (c Config) ValidateDatabase() error {
	if c.DatabaseMaxConnections < 2 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, got %d", c.DatabaseMaxConnections)
	}
	return requireValue("DATABASE_URL", c.DatabaseURL)
}

func requireValue(name, value string) error {
	if value == "" {
		return fmt.Errorf("%s is required", name)
	}
	return nil
}

func (c Config) validateMailFrom() error {
	if _, err := mail.ParseAddress(c.MailFrom); err != nil {
		return fmt.Errorf("MAIL_FROM must be an e-mail address, got %q", c.MailFrom)
	}
	return nil
}

func (c Config) validateSigningKey() error {
	key := []byte(c.JWTSigningKey)
	slices.Sort(key)
	if len(key) < minSigningKeyLength || len(slices.Compact(key)) < minSigningKeyDistinctBytes {
		return fmt.Errorf("JWT_SIGNING_KEY must be at least %d random characters; generate it with `openssl rand -base64 48`",
			minSigningKeyLength)
	}
	return nil
}

func (c Config) validateTransport() error {
	if (c.TLSCertFile == "") != (c.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if c.TLSCertFile == "" && len(c.TrustedProxies) == 0 {
		return errors.New("set TLS_CERT_FILE and TLS_KEY_FILE, or name the TLS-terminating proxy in TRUSTED_PROXIES")
	}
	for _, proxy := range c.TrustedProxies {
		if _, err := netip.ParseAddr(proxy); err == nil {
			continue
		}
		// A prefix of length 0 would let every client forge X-Forwarded-For.
		if prefix, err := netip.ParsePrefix(proxy); err != nil || prefix.Bits() == 0 {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges narrower than /0, got %q", proxy)
		}
	}
	return nil
}
