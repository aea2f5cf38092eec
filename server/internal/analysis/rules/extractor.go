// Package rules extracts a campaign draft from Korean or English text without a language model.
//
// The text passes through these stages, each in the file of its name:
//
//  1. normalize: one spelling for line ends, Hangul, digits and punctuation.
//  2. layout: chat timestamps, mail headers and site menus are blanked.
//  3. tokenize: sentences of vocabulary terms and values (read_*.go).
//  4. qualify: negations and corrections are marked.
//  5. resolve: written dates become calendar dates.
//  6. date_labels, date_roles, amount_roles: each value takes its role from the nearest label (find_label.go).
//  7. fill_*.go: one value is chosen for each field of the draft.
//
// A value whose role is not evident is left out rather than guessed.
package rules

import (
	"context"
	"slices"
	"time"

	"duedam/server/internal/analysis"
	"duedam/server/internal/seoul"
)

// Extractor implements analysis.CampaignExtractor. The zero value is ready to use.
type Extractor struct{}

// Extract never fails; text that states nothing gives an empty draft.
func (Extractor) Extract(_ context.Context, text string, now time.Time) (analysis.Result, error) {
	d := parseDocument(text, now)

	visitDate := d.fillVisit()
	d.fillPostingDates(visitDate)
	d.fillPaymentDate()
	d.fillAmounts()
	d.fillKind()
	if kind := d.result.Draft.Kind; kind != nil && *kind == analysis.KindVisit {
		d.fillVisitWindow()
	}
	d.fillPlatforms()
	d.fillSelection()
	d.fillNames()
	d.fillKeywords()
	d.fillContactPhone()
	d.fillGuideURL()

	slices.SortStableFunc(d.result.SourceSpans, func(a, b analysis.SourceSpan) int { return a.Start - b.Start })
	return d.result, nil
}

func parseDocument(text string, now time.Time) *document {
	year, month, day := now.In(seoul.Location).Date()
	d := &document{
		source:     []rune(text),
		normalized: normalize(text),
		today:      makeDate(year, int(month), day),
		result:     analysis.NewEmptyResult(analysis.ExtractorTypeRules),
	}
	d.layout = analyseLayout(d.normalized.text)
	d.sentences = removeInstructions(tokenize(d.layout))
	for _, s := range d.sentences {
		qualifySentence(d.text, s)
		for _, t := range s.terms {
			if !t.isNegated {
				d.cues |= t.cues
			}
		}
	}
	d.venueTermCount, d.shippingTermCount = d.countTerms(cueVenue), d.countTerms(cueShipping)
	resolveDates(d.sentences, d.today)
	assignDateRoles(d.text, d.sentences, d.cues)
	return d
}
