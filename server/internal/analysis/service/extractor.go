package service

import (
	"errors"
	"net/netip"
	"net/url"

	"duedam/server/internal/analysis"
	"duedam/server/internal/analysis/model"
	"duedam/server/internal/analysis/rules"
	"duedam/server/internal/config"
)

// NewExtractor returns the model extractor when an endpoint is configured, and the rule extractor otherwise.
func NewExtractor(settings config.Config) (analysis.CampaignExtractor, error) {
	if settings.ModelBaseURL == "" && settings.ModelName == "" && settings.ModelAPIKey == "" {
		return rules.Extractor{}, nil
	}
	if settings.ModelBaseURL == "" || settings.ModelName == "" {
		return nil, errors.New("MODEL_BASE_URL and MODEL_NAME must be set together")
	}
	if !isEncryptedOrLoopback(settings.ModelBaseURL) {
		return nil, errors.New("MODEL_BASE_URL must be an https:// URL, or http:// on a loopback address")
	}
	return model.NewExtractor(model.Options{
		BaseURL: settings.ModelBaseURL, APIKey: settings.ModelAPIKey, Model: settings.ModelName, Timeout: model.DefaultTimeout,
	}), nil
}

func isEncryptedOrLoopback(address string) bool {
	parsed, err := url.Parse(address)
	if err != nil || parsed.Host == "" {
		return false
	}
	ip, _ := netip.ParseAddr(parsed.Hostname())
	return parsed.Scheme == "https" || parsed.Scheme == "http" && (parsed.Hostname() == "localhost" || ip.IsLoopback())
}
