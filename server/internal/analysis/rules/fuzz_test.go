package rules

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"duedam/server/internal/validation"
)

// FuzzExtract checks that any text gives a result that satisfies openapi.yaml and quotes only the input.
func FuzzExtract(f *testing.F) {
	for _, current := range loadCases(f) {
		f.Add(current.Text)
	}
	f.Add("")
	f.Add("리뷰 마감 \xff\xfe6/27 ㈜ﷺ 원고료 99999999999억원")
	spec, err := validation.LoadSpec()
	require.NoError(f, err)
	schema := spec.Components.Schemas["Analysis"].Value

	f.Fuzz(func(t *testing.T, text string) {
		result := extractResult(t, text)

		encoded, err := json.Marshal(result)
		require.NoError(t, err)
		var decoded any
		require.NoError(t, json.Unmarshal(encoded, &decoded))
		require.NoError(t, schema.VisitJSON(decoded, validation.SchemaOptions...))
		for _, source := range result.SourceSpans {
			require.NotEmpty(t, source.Text)
			require.Equal(t, string([]rune(text)[source.Start:source.End]), source.Text)
		}
	})
}
