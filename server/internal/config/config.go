// Package config reads the server's settings from the environment and an optional .env file.
package config

import (
	"errors"
	"fmt"
	"io/fs"

	"github.com/spf13/viper"
)

// Config holds every setting. The tags are the variable names described in .env.example.
type Config struct {
	HTTPAddr       string   `mapstructure:"HTTP_ADDR"`
	TLSCertFile    string   `mapstructure:"TLS_CERT_FILE"`
	TLSKeyFile     string   `mapstructure:"TLS_KEY_FILE"`
	TrustedProxies []string `mapstructure:"TRUSTED_PROXIES"`
	JWTSigningKey  string   `mapstructure:"JWT_SIGNING_KEY"`

	DatabaseURL            string `mapstructure:"DATABASE_URL"`
	DatabaseMaxConnections int    `mapstructure:"DATABASE_MAX_CONNECTIONS"`
	RedisURL               string `mapstructure:"REDIS_URL"`
	JobQueue               string `mapstructure:"JOB_QUEUE"`

	SMTPHost     string `mapstructure:"SMTP_HOST"`
	SMTPPort     int    `mapstructure:"SMTP_PORT"`
	SMTPUsername string `mapstructure:"SMTP_USERNAME"`
	SMTPPassword string `mapstructure:"SMTP_PASSWORD"`
	MailFrom     string `mapstructure:"MAIL_FROM"`

	PublicURL         string `mapstructure:"PUBLIC_URL"`
	MessageGatewayURL string `mapstructure:"MESSAGE_GATEWAY_URL"`
	PushGatewayURL    string `mapstructure:"PUSH_GATEWAY_URL"`
	GatewaySecret     string `mapstructure:"GATEWAY_SECRET"`
	OIDCProviders     string `mapstructure:"OIDC_PROVIDERS"`

	S3Endpoint        string `mapstructure:"S3_ENDPOINT"`
	S3Region          string `mapstructure:"S3_REGION"`
	S3Bucket          string `mapstructure:"S3_BUCKET"`
	S3AccessKeyID     string `mapstructure:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string `mapstructure:"S3_SECRET_ACCESS_KEY"`

	ModelBaseURL string `mapstructure:"MODEL_BASE_URL"`
	ModelAPIKey  string `mapstructure:"MODEL_API_KEY"`
	ModelName    string `mapstructure:"MODEL_NAME"`
}

// NewDefault returns the values used for variables that are not set.
func NewDefault() Config {
	return Config{HTTPAddr: ":8080", DatabaseMaxConnections: 20, JobQueue: "duedam", SMTPPort: 587}
}

// Load overrides defaults with the variables of envFilePath, if it exists, and then with the environment.
// An empty variable counts as not set.
func Load(envFilePath string, defaults Config) (Config, error) {
	envFile := viper.New()
	envFile.SetConfigFile(envFilePath)
	envFile.SetConfigType("env")
	if err := envFile.ReadInConfig(); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return Config{}, fmt.Errorf("read %s: %w", envFilePath, err)
	}

	settings := viper.NewWithOptions(viper.ExperimentalBindStruct())
	settings.AutomaticEnv()
	for name, value := range envFile.AllSettings() {
		if value != "" {
			settings.SetDefault(name, value)
		}
	}

	config := defaults
	if err := settings.Unmarshal(&config); err != nil {
		return Config{}, fmt.Errorf("parse settings: %w", err)
	}
	return config, nil
}
