package rules

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"

	"duedam/server/internal/analysis"
)

// toLabels returns the draft in the notation of the testdata files.
func toLabels(draft analysis.Draft) map[string]any {
	labels := map[string]any{"platforms": []any{}}
	for name, value := range map[string]*string{"kind": draft.Kind, "deadline": draft.Deadline, "publishDate": draft.PublishDate} {
		if value != nil {
			labels[name] = *value
		}
	}
	for _, platform := range draft.Platforms {
		labels["platforms"] = append(labels["platforms"].([]any), platform)
	}
	if draft.VisitAt != nil {
		labels["visitAt"] = draft.VisitAt.Format("2006-01-02T15:04")
		if draft.VisitAllDay {
			labels["visitAt"] = draft.VisitAt.Format(time.DateOnly)
		}
	}
	for _, amount := range []*int64{draft.Fee, draft.ManuscriptFee} {
		if amount != nil {
			sum, _ := labels["fee"].(float64)
			labels["fee"] = sum + float64(*amount)
		}
	}
	return labels
}

func TestLabelledCases(t *testing.T) {
	for _, current := range loadCases(t) {
		t.Run(current.ID, func(t *testing.T) {
			actual := toLabels(extractOnDay(t, current.Today, current.Text).Draft)
			for field, expected := range current.Expected {
				if field != "brand" {
					assert.Equal(t, expected, actual[field], "%s of %q", field, current.Text)
				}
			}
		})
	}
}

// A brand is recognised by its position in the text rather than by a label, so only a rate is required.
func TestBrandMatchRate(t *testing.T) {
	var labelledCount, matchCount float64
	for _, current := range loadCases(t) {
		expected, isLabelled := current.Expected["brand"].(string)
		if !isLabelled {
			continue
		}
		labelledCount++
		if brand := extractOnDay(t, current.Today, current.Text).Draft.Brand; brand != nil && strings.Contains(*brand, norm.NFC.String(expected)) {
			matchCount++
		}
	}
	assert.GreaterOrEqual(t, matchCount/labelledCount, 0.8)
}

func TestTypographyDoesNotChangeTheDraft(t *testing.T) {
	variants := map[string]func(string) string{
		"CRLF":                strings.NewReplacer("\r\n", "\r\n", "\n", "\r\n").Replace,
		"CR":                  strings.NewReplacer("\r\n", "\r", "\n", "\r").Replace,
		"NFD Hangul":          norm.NFD.String,
		"full-width":          width.Widen.String,
		"non-breaking spaces": strings.NewReplacer(" ", "\u00A0").Replace,
		"doubled spaces":      strings.NewReplacer(" ", " \t").Replace,
		"trailing spaces":     strings.NewReplacer("\r\n", " \n", "\n", " \n").Replace,
		"blank lines":         strings.NewReplacer("\n", "\n\n").Replace,
		"zero-width spaces":   strings.NewReplacer(" ", "\u200B ").Replace,
		"emoji":               strings.NewReplacer(" ", " ✔️👩🏻‍🍳 ", "\n", "\n📌 ").Replace,
		"byte order mark":     func(text string) string { return "\uFEFF" + text },
	}
	cases := loadCases(t)
	for name, rewrite := range variants {
		t.Run(name, func(t *testing.T) {
			for _, current := range cases {
				expected := extractOnDay(t, current.Today, current.Text).Draft
				assert.Equal(t, expected, extractOnDay(t, current.Today, rewrite(current.Text)).Draft, current.ID)
			}
		})
	}
}
