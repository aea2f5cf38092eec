package service

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/analysis/model"
	"duedam/server/internal/config"
)

func TestConfiguredEndpointSelectsTheModelExtractor(t *testing.T) {
	for _, baseURL := range []string{"https://models.example.com/v1", "http://localhost:8000/v1", "http://[::1]:8000/v1"} {
		extractor, err := NewExtractor(config.Config{ModelBaseURL: baseURL, ModelName: "any"})

		require.NoError(t, err)
		assert.IsType(t, &model.Extractor{}, extractor)
	}
}

func TestIncompleteModelSettingsAreRefused(t *testing.T) {
	for _, settings := range []config.Config{{ModelName: "any"}, {ModelAPIKey: "key"}, {ModelBaseURL: "https://models.example.com/v1"}} {
		_, err := NewExtractor(settings)

		require.EqualError(t, err, "MODEL_BASE_URL and MODEL_NAME must be set together")
	}
}

func TestUnencryptedRemoteEndpointIsRefused(t *testing.T) {
	_, err := NewExtractor(config.Config{ModelBaseURL: "http://models.example.com/v1", ModelName: "any"})

	require.ErrorContains(t, err, "MODEL_BASE_URL must be an https:// URL")
}
