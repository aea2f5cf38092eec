package rules

import (
	"slices"
	"time"

	"duedam/server/internal/analysis"
)

// document is the analysed text, together with the result that is being filled from it.
type document struct {
	source     []rune
	normalized normalizedText
	layout
	today     time.Time
	sentences []*sentence
	// cues is the union of the cues of all terms that are not negated.
	cues cue
	// The counts of terms that point to a venue and to a shipped product.
	venueTermCount, shippingTermCount int
	result                            analysis.Result
}

// isChat reports whether the text is a conversation, in which a later statement overrides an earlier one.
func (d *document) isChat() bool { return len(d.speakers) > 1 }

// getText returns the normalized text of s in its original case.
func (d *document) getText(s span) string { return d.normalized.text[s.start:s.end] }

// addSource records that field was read from s.
func (d *document) addSource(field analysis.Field, s span) {
	start := int(d.normalized.sourceRanges[s.start].start)
	end := int(d.normalized.sourceRanges[s.end-1].end)
	d.result.SourceSpans = append(d.result.SourceSpans,
		analysis.SourceSpan{Field: field, Text: string(d.source[start:end]), Start: start, End: end})
}

// listDates returns the dates that have role and were not corrected or cancelled later. Dates in quoted
// mail history count only when the new part of the mail has none.
func (d *document) listDates(role dateRole) []*dateToken {
	var dates []*dateToken
	for _, s := range d.sentences {
		for _, date := range s.dates {
			if date.isReplaced {
				dates = slices.DeleteFunc(dates, func(earlier *dateToken) bool {
					return earlier.sentence != s && earlier.bound == date.bound && earlier.lastDate.Equal(date.lastDate) &&
						(date.label.role == role || date.label.role == roleNone)
				})
			} else if date.label.role == role {
				dates = append(dates, date)
			}
		}
	}
	return preferUnquoted(dates)
}

func preferUnquoted[Token valueToken](tokens []Token) []Token {
	return preferMatching(tokens, func(token Token) bool { return !token.getValue().sentence.isQuoted })
}

// preferMatching returns the items that match, or all items if none does.
func preferMatching[Item any](items []Item, isMatch func(Item) bool) []Item {
	matching := slices.DeleteFunc(slices.Clone(items), func(item Item) bool { return !isMatch(item) })
	if len(matching) == 0 {
		return items
	}
	return matching
}

// chooseDate picks among dates of one role: the last correction, else the last word of a chat,
// else the first well-labelled date. It returns nil for no dates.
func (d *document) chooseDate(dates []*dateToken) *dateToken {
	if len(dates) == 0 {
		return nil
	}
	dates = preferMatching(dates, func(date *dateToken) bool { return date.isReplacement })
	if dates[0].isReplacement || d.isChat() {
		return dates[len(dates)-1]
	}
	dates = preferMatching(dates, func(date *dateToken) bool { return !date.lastDate.Before(d.today) })
	dates = preferMatching(dates, func(date *dateToken) bool { return date.label.cost <= maxAmbiguousCost })
	dates = preferMatching(dates, func(date *dateToken) bool {
		return date.bound != onDate || date.hasTime || date.label.cues.has(cueDue)
	})
	dates = preferMatching(dates, func(date *dateToken) bool { return date.first.form != formDayOffset })
	// "리뷰 기한" is the deadline even when "이용 기한" comes first.
	dates = preferMatching(dates, func(date *dateToken) bool {
		return date.label.role != roleDeadline || date.label.cues.has(cueAnyPosting|cueAnyPlatform)
	})
	return dates[0]
}

func formatDate(date time.Time) *string { return new(date.Format(time.DateOnly)) }
