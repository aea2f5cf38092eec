package rules

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"duedam/server/internal/analysis"
	"duedam/server/internal/seoul"
)

// testNow is Thursday 10 June 2027.
var testNow = time.Date(2027, time.June, 10, 9, 0, 0, 0, seoul.Location)

// labelledCase is one line of a testdata file. Expected omits the fields on which readers could disagree.
type labelledCase struct {
	ID       string         `json:"id"`
	Today    string         `json:"today"`
	Text     string         `json:"text"`
	Expected map[string]any `json:"expected"`
}

func loadCases(t testing.TB) []labelledCase {
	t.Helper()
	paths, err := filepath.Glob("testdata/*.jsonl")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	var cases []labelledCase
	for _, path := range paths {
		file, err := os.Open(path)
		require.NoError(t, err)
		for decoder := json.NewDecoder(file); decoder.More(); {
			var current labelledCase
			require.NoError(t, decoder.Decode(&current))
			cases = append(cases, current)
		}
		require.NoError(t, file.Close())
	}
	return cases
}

func extractOnDay(t testing.TB, today, text string) analysis.Result {
	t.Helper()
	now, err := time.ParseInLocation(time.DateOnly, today, seoul.Location)
	require.NoError(t, err)
	result, err := Extractor{}.Extract(t.Context(), text, now)
	require.NoError(t, err)
	return result
}

func extractResult(t testing.TB, text string) analysis.Result {
	t.Helper()
	return extractOnDay(t, seoul.FormatDate(testNow), text)
}

func extractDraft(t testing.TB, text string) analysis.Draft {
	t.Helper()
	return extractResult(t, text).Draft
}
