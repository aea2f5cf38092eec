package rules

import "time"

// position locates a token. word and clause count from the start of the text, so their differences are distances.
type position struct {
	span
	firstWord, lastWord int
	clause              int
}

// term is an occurrence of a vocabulary phrase.
type term struct {
	position
	sentence *sentence
	cues     cue
	// isTopic marks a label that introduces the value after it: "마감:" or "후기는".
	isTopic bool
	// isPrecondition marks an event that another one follows: "방문 후", "after delivery".
	isPrecondition bool
	// isIncidental marks a term that labels no date: the cause in "출장 때문에", the name in "[체험나루]".
	isIncidental bool
	isNegated    bool
	// isUsed is set once a value has taken the term as its label.
	isUsed bool
}

// value is what all dates, times, durations and amounts have in common.
type value struct {
	position
	sentence *sentence
	// isReplaced marks the old half of a correction, and isReplacement the new half.
	isReplaced, isReplacement bool
}

type dateToken struct {
	value
	datePhrase
	// firstDate and lastDate are set by resolveDates; they are zero for an impossible date.
	firstDate, lastDate time.Time
	// isUpcoming is true when lastDate is after today.
	isUpcoming bool
	// isTopic marks a date that the sentence is about, as in "목요일은 마감이에요".
	isTopic bool
	// label is set by assignDateRoles.
	label dateLabel
}

type timeToken struct {
	value
	clockTime
}

type durationToken struct {
	value
	dayCount int
}

type amountToken struct {
	value
	writtenAmount
}

type sentence struct {
	span
	previous, next *sentence
	lineStart      int
	isQuoted       bool
	wordCount      int
	// cues is the union of the cues of terms.
	cues       cue
	terms      []*term
	dates      []*dateToken
	times      []*timeToken
	durations  []*durationToken
	extensions []*durationToken
	amounts    []*amountToken
	urls       []span
	phones     []span
	hashtags   []span
}
