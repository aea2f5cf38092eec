package rules

import "slices"

const (
	strongDateCues = cueVisit | cueBooking | cueAnyPosting | cuePublishDate | cuePayment | cueAnnouncement | cueReceipt | cueUnrelated
	weakDateCues   = cueVisitHint | cueSubmit | cueDue | cueAnyPlatform | cueAnyCash

	// costUnlikelyShape applies to a posting label for an appointment time, and to a visit hint for "까지".
	costUnlikelyShape = 4
	// bonusOwnEvent gives "방문" to the date in "리뷰는 6/20 방문 후 7일 이내".
	bonusOwnEvent = 3
	// maxAmbiguousCost requires the label of an ambiguous or relative date to be in its own clause.
	maxAmbiguousCost = 6
	// costUnlabelled ranks a role inferred from the date's shape below every labelled one.
	costUnlabelled = maxLabelCost + 1
)

// assignDateRoles labels every date. documentCues holds the cues of the whole text.
func assignDateRoles(text string, sentences []*sentence, documentCues cue) {
	var lastReplaced, lastLabelled *dateToken
	for _, s := range sentences {
		attachLeadingTimes(text, s)
		copySameTime(s)
		for _, date := range s.dates {
			date.isReplaced = date.isReplaced || isCancelled(text, date)
		}
		peers := listValues(s.dates)
		var previousPeers []*value
		if s.previous != nil {
			previousPeers = listValues(s.previous.dates)
		}

		for _, date := range s.dates {
			match := findLabel(&date.value, peers, previousPeers, func(t *term) (int, bool) { return getDateLabelCost(t, date) })
			date.label = interpretLabel(text, date, match, documentCues)
			if date.isReplaced {
				lastReplaced = date
				continue
			}
			if match.term != nil && date.label.role != roleNone || match.getCues().has(cueUnrelated) {
				match.term.isUsed = true
			}
			if lastReplaced != nil {
				inheritFromReplaced(date, lastReplaced, match)
				lastReplaced = nil
			} else if date.isReplacement && match.term == nil && lastLabelled != nil && lastLabelled.bound == date.bound && !date.lastDate.IsZero() {
				// "정정합니다. 6/22입니다." corrects the date that was stated last.
				date.label = lastLabelled.label
			}
			if date.label.role != roleNone {
				lastLabelled = date
			}
		}
	}
}

// attachLeadingTimes joins "3pm on June 20" and "3pm tomorrow" into one appointment.
func attachLeadingTimes(text string, s *sentence) {
	for _, date := range s.dates {
		for _, clock := range s.times {
			between := cursor{text, clock.end}
			between.accept(",")
			between.accept("on")
			if !date.hasTime && date.bound == onDate && between.getIndexAfterSpace() == date.start {
				date.time, date.hasTime = clock.clockTime, true
				date.start, date.firstWord = clock.start, clock.firstWord
			}
		}
	}
}

// copySameTime gives "6/21 같은 시간" the time of the date before it.
func copySameTime(s *sentence) {
	if !s.cues.has(cueSameTime) || len(s.dates) == 0 {
		return
	}
	dates := s.dates
	if s.previous != nil {
		dates = slices.Concat(s.previous.dates, dates)
	}
	if last := len(dates) - 1; last > 0 && !dates[last].hasTime {
		dates[last].time, dates[last].hasTime = dates[last-1].time, dates[last-1].hasTime
	}
}

// isCancelled reports whether the clause of a single date goes on to rule it out: "6/20은 어렵고", "June 20 is cancelled".
func isCancelled(text string, date *dateToken) bool {
	if date.bound != onDate {
		return false
	}
	s, clause := date.sentence, date.clause
	if (&cursor{text, date.end}).isBefore(") is", ") has", ")은", ")는") {
		clause++
	}
	return slices.ContainsFunc(s.terms, func(t *term) bool {
		if t.clause != clause {
			return false
		}
		if t.start < date.start {
			return t.cues.has(cueNegator) && date.firstWord-t.lastWord <= negationReach && !s.cues.has(cueAnyPosting)
		}
		return t.cues.has(cueNegation) && t.firstWord-date.lastWord <= negationReach+1 && !hasValueBetween(s, date.end, t.start)
	})
}

func getDateLabelCost(t *term, date *dateToken) (int, bool) {
	if !t.cues.has(strongDateCues|weakDateCues) || t.isIncidental {
		return 0, false
	}
	isLimit := date.bound == untilDate || date.bound == betweenDates
	cost := 0
	if !t.cues.has(strongDateCues) && (!isAppointment(date) || !t.cues.has(cueVisitHint)) {
		cost += costWeakCue
	}
	if t.isPrecondition && (isLimit || t.start < date.start) {
		cost += costPrecondition
	}
	if t.isPrecondition && !isLimit && t.start > date.start && t.firstWord-date.lastWord <= 1 {
		cost -= bonusOwnEvent
	}
	if slices.ContainsFunc(date.sentence.durations, func(limit *durationToken) bool { return date.end <= limit.start && limit.end <= t.start }) {
		cost += costInterveningValue
	}
	switch {
	case t.cues.has(cueNegation) && t.start < date.start && date.sentence.dates[0].isReplaced && date.sentence.dates[0] != date:
		// In "토요일은 만석이라 일요일", 만석 belongs to the day that it rules out.
		return 0, false
	case t.isPrecondition && t.cues.has(cueAnyPosting|cueSubmit) && t.start < date.start:
		// The date in "리뷰 확인 후 2/5" is that of the next step.
		return 0, false
	case isAppointment(date) && t.cues.has(cueAnyPlatform|cueAnyCash|cueReply):
		return 0, false
	case isAppointment(date) && t.cues.has(cueContent):
		cost += costUnlikelyShape
	case date.bound == untilDate && t.cues.has(cueVisitHint|cueAnyCash):
		cost += costUnlikelyShape
	}
	return cost, true
}

func isAppointment(date *dateToken) bool {
	return date.bound == onDate && date.hasTime && !date.time.isEndOfDay()
}

// inheritFromReplaced completes the new half of a correction from the old half that precedes it.
func inheritFromReplaced(date, replaced *dateToken, match labelMatch) {
	isAdjacent := date.sentence == replaced.sentence || date.sentence.previous == replaced.sentence
	if !isAdjacent || date.lastDate.IsZero() {
		return
	}
	hasOwnLabel := match.term != nil && match.cost <= maxAmbiguousCost
	if !hasOwnLabel && replaced.label.role != roleNone {
		date.label = replaced.label
	}
	if date.label.role == replaced.label.role {
		date.isReplacement = true
	}
}
