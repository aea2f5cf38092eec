package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/analysis/rules"
)

func TestEachLineIsResolvedAgainstItsOwnDay(t *testing.T) {
	input := `{"today": "2027-06-10", "text": "Review due tomorrow"}` + "\r\n\n" + `{"today": "2027-12-31", "text": "Review due tomorrow"}`
	var output strings.Builder

	require.NoError(t, extractLines(t.Context(), rules.Extractor{}, strings.NewReader(input), &output))

	lines := strings.Split(strings.TrimSpace(output.String()), "\n")
	require.Len(t, lines, 2)
	assert.Contains(t, lines[0], `"deadline":"2027-06-11"`)
	assert.Contains(t, lines[1], `"deadline":"2028-01-01"`)
}

func TestInvalidDayNamesItsLine(t *testing.T) {
	err := extractLines(t.Context(), rules.Extractor{}, strings.NewReader(`{"today": "6/10", "text": "x"}`), &strings.Builder{})

	require.EqualError(t, err, `line 1: today must be yyyy-mm-dd, got "6/10"`)
}
