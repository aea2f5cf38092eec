package model

import (
	"slices"
	"strings"
	"unicode/utf8"

	"duedam/server/internal/analysis"
)

// maxSourceCount bounds the response to a model that repeats itself.
const maxSourceCount = 100

type quotedSource struct {
	Field string `json:"field"`
	Text  string `json:"text"`
}

// locateSources keeps the quoted passages that are in the text and support a field that survived validation.
func (r reply) locateSources(draft analysis.Draft) []analysis.SourceSpan {
	fields := mapFilledFields(draft)
	spans := []analysis.SourceSpan{}
	for _, source := range getList[quotedSource](r, "sources") {
		field, isFilled := fields[source.Field]
		before, _, isInText := strings.Cut(r.text, source.Text)
		if !isFilled || !isInText || strings.TrimSpace(source.Text) == "" || len(spans) == maxSourceCount {
			continue
		}
		start := utf8.RuneCountInString(before)
		span := analysis.SourceSpan{Field: field, Text: source.Text, Start: start, End: start + utf8.RuneCountInString(source.Text)}
		if !slices.Contains(spans, span) {
			spans = append(spans, span)
		}
	}
	slices.SortStableFunc(spans, func(a, b analysis.SourceSpan) int { return a.Start - b.Start })
	return spans
}

// mapFilledFields returns the span field for each reply member that has a value in draft.
func mapFilledFields(draft analysis.Draft) map[string]analysis.Field {
	fields := map[string]analysis.Field{}
	add := func(isFilled bool, field analysis.Field, otherMemberNames ...string) {
		if !isFilled {
			return
		}
		for _, name := range append(otherMemberNames, string(field)) {
			fields[name] = field
		}
	}
	add(draft.Title != nil, analysis.FieldTitle)
	add(draft.Brand != nil, analysis.FieldBrand)
	add(draft.VisitAt != nil, analysis.FieldVisitAt, "visitDate", "visitTime")
	add(draft.VisitWindowStart != nil || draft.VisitWindowEnd != nil, analysis.FieldVisitWindow, "visitWindowStart", "visitWindowEnd")
	add(draft.Deadline != nil || draft.DeadlineOffsetDays != nil, analysis.FieldDeadline, "deadlineOffsetDays")
	add(draft.PublishDate != nil, analysis.FieldPublishDate)
	add(draft.ExpectedPaymentDate != nil, analysis.FieldExpectedPaymentDate)
	add(draft.Fee != nil, analysis.FieldFee)
	add(draft.ManuscriptFee != nil, analysis.FieldManuscriptFee)
	add(draft.GoodsValue != nil, analysis.FieldGoodsValue)
	add(len(draft.Keywords) > 0, analysis.FieldKeywords)
	add(draft.ContactPhone != nil, analysis.FieldContactPhone)
	add(draft.GuideURL != nil, analysis.FieldGuideURL)
	return fields
}
