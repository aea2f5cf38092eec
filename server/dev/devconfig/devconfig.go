// Package devconfig supplies the settings of the dev server, the tests and the benchmarks.
package devconfig

import (
	"errors"
	"os"
	"path/filepath"

	"duedam/server/dev/devdb"
	"duedam/server/internal/config"
)

// NewDefault returns settings that work on a developer's machine with nothing configured.
func NewDefault() config.Config {
	defaults := config.NewDefault()
	defaults.HTTPAddr = "127.0.0.1:8080"
	defaults.DatabaseURL = devdb.DefaultURL
	defaults.DatabaseMaxConnections = 8
	// Constant so that sessions survive a restart, and short so that the production server refuses it.
	defaults.JWTSigningKey = "development-only"
	return defaults
}

// Load applies the repository root's .env and the environment to the defaults.
func Load() (config.Config, error) {
	moduleDirectory, err := FindModuleDirectory()
	if err != nil {
		return config.Config{}, err
	}
	return config.Load(filepath.Join(moduleDirectory, "..", ".env"), NewDefault())
}

// FindModuleDirectory returns the nearest directory with a go.mod, starting at the working directory.
// Outside a module, it returns the working directory.
func FindModuleDirectory() (string, error) {
	workingDirectory, err := os.Getwd()
	if err != nil {
		return "", err
	}
	for directory := workingDirectory; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "go.mod")); !errors.Is(err, os.ErrNotExist) {
			return directory, err
		}
	}
	return workingDirectory, nil
}
