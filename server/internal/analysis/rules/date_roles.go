package rules

import "slices"

type dateRole int

const (
	roleNone dateRole = iota
	roleVisit
	roleVisitWindow
	roleDeadline
	rolePublication
	rolePayment
	roleAnnouncement
	roleReceipt
)

// dateLabel is what a date is for.
type dateLabel struct {
	role dateRole
	// cost is lower the more certain the role is.
	cost int
	// termCues holds the cues of the nearest term, compoundCues those of the whole label ("방문 및 리뷰 마감"),
	// and cues those of the whole clause.
	termCues, compoundCues, cues cue
}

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
			date.isReplaced = date.isReplaced || isCancelled(date)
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
			} else if date.isReplacement && match.term == nil && lastLabelled != nil && !date.lastDate.IsZero() {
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
func isCancelled(date *dateToken) bool {
	if date.bound != onDate {
		return false
	}
	s := date.sentence
	return slices.ContainsFunc(s.terms, func(t *term) bool {
		if t.clause != date.clause {
			return false
		}
		if t.start < date.start {
			return t.cues.has(cueNegator) && date.firstWord-t.lastWord <= negationReach && !s.cues.has(cueAnyPosting)
		}
		return t.cues.has(cueNegation) && t.firstWord-date.lastWord <= negationReach+1 && !hasValueBetween(s, date.end, t.start)
	})
}

func getDateLabelCost(t *term, date *dateToken) (int, bool) {
	if !t.cues.has(strongDateCues | weakDateCues) {
		return 0, false
	}
	isLimit := date.bound == untilDate || date.bound == betweenDates
	cost := 0
	if !t.cues.has(strongDateCues) {
		cost += costWeakCue
	}
	if t.isPrecondition && (isLimit || t.start < date.start) {
		cost += costPrecondition
	}
	if t.isPrecondition && !isLimit && t.start > date.start && t.firstWord-date.lastWord <= 1 {
		cost -= bonusOwnEvent
	}
	switch {
	case t.cues.has(cueNegation) && t.start < date.start && date.sentence.dates[0].isReplaced && date.sentence.dates[0] != date:
		// In "토요일은 만석이라 일요일", 만석 belongs to the day that it rules out.
		return 0, false
	case isAppointment(date) && t.cues.has(cueAnyPlatform|cueAnyCash):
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

func interpretLabel(text string, date *dateToken, match labelMatch, documentCues cue) dateLabel {
	if date.lastDate.IsZero() || isRecurring(date) {
		return dateLabel{}
	}
	isLooselyLabelled := match.cost > maxAmbiguousCost && !match.getCues().has(cueAnyVisit) && !date.sentence.cues.has(cueUnrelated|cueAnyPosting)
	if match.term == nil || isAppointment(date) && isLooselyLabelled {
		return inferLabelFromShape(date, documentCues)
	}
	isVague := date.first.isAmbiguous || date.first.form == formDayOffset
	if isVague && date.bound == onDate && !date.hasTime && match.cost > maxAmbiguousCost && !date.isReplacement {
		return dateLabel{}
	}

	label := dateLabel{cost: match.cost, termCues: match.term.cues, cues: match.term.cues | getClauseCues(&date.value)}
	label.compoundCues = getCompoundCues(text, match.term)
	label.role = getRole(date, label)
	isFromAnotherSentence := match.cost >= costPreviousSentence && match.term.start < date.sentence.start
	if label.role == roleNone && isFromAnotherSentence {
		return inferLabelFromShape(date, documentCues)
	}
	return label
}

// isRecurring reports whether date is a weekly or monthly rule, or a length of time, rather than one day.
func isRecurring(date *dateToken) bool {
	cues := getClauseCues(&date.value)
	switch date.first.form {
	case formWeekday:
		return date.bound == betweenDates || cues.has(cueHours) && !date.hasTime || date.isTopic
	case formDayOfMonth:
		return cues.has(cueHours) && !date.hasTime || date.first.isAmbiguous && date.bound == onDate && cues.has(cuePeriod) && !date.isReplacement
	default:
		return false
	}
}

func getRole(date *dateToken, label dateLabel) dateRole {
	labelCues, nearbyCues := label.termCues, label.cues
	switch {
	case labelCues.has(cueUnrelated):
		return roleNone
	case labelCues.has(cueAnnouncement):
		return roleAnnouncement
	case labelCues.has(cueReceipt):
		return roleReceipt
	case labelCues.has(cuePayment | cueAnyCash):
		return getPaymentRole(date, labelCues, nearbyCues)
	case labelCues.has(cueAnyVisit):
		return getVisitRole(date, label)
	case labelCues.has(cuePublishDate) && date.bound != untilDate && date.bound != betweenDates:
		return rolePublication
	case date.bound == fromDate:
		return roleNone
	case date.bound == onDate && date.first.form == formDayOffset && date.first.offset <= 0 && !nearbyCues.has(cueDue):
		// "오늘 후기 잘 봤어요" sets no deadline.
		return roleNone
	default:
		return roleDeadline
	}
}

func getPaymentRole(date *dateToken, labelCues, nearbyCues cue) dateRole {
	switch {
	case nearbyCues.has(cueOtherAmount):
		return roleNone
	case labelCues.has(cuePayment) || date.sentence.cues.has(cuePayment|cuePayVerb) && date.bound == onDate:
		return rolePayment
	case date.bound == untilDate:
		// "원고료 3만원, 20일까지 부탁드려요"
		return roleDeadline
	default:
		return roleNone
	}
}

func getVisitRole(date *dateToken, label dateLabel) dateRole {
	labelCues, nearbyCues := label.termCues, label.cues
	switch date.bound {
	case onDate:
		if label.compoundCues.has(cueDue|cuePeriod) && !date.hasTime {
			return roleVisitWindow
		}
		return roleVisit
	case untilDate:
		switch {
		case date.hasTime && !date.time.isEndOfDay() && labelCues.has(cueVisit):
			return roleVisit
		case labelCues.has(cueBooking) && !nearbyCues.has(cueVisit):
			return roleNone
		case !labelCues.has(cueVisit|cueVenue) && !nearbyCues.has(cuePeriod) && date.sentence.cues.has(cueAnyPosting|cueAnyPlatform):
			return roleDeadline
		}
	case betweenDates:
		isShort := !date.lastDate.After(date.firstDate.AddDate(0, 0, maxStayNights))
		if isShort && date.sentence.cues.has(cueStay) && !date.sentence.cues.has(cueChoice|cuePeriod) {
			return roleVisit
		}
	case fromDate:
	}
	return roleVisitWindow
}

// maxStayNights is the longest range that is read as one hotel stay rather than as a visit window.
const maxStayNights = 3

// inferLabelFromShape handles chat replies such as "금요일 7시 가능할까요?" and "26일까지 부탁드려요".
func inferLabelFromShape(date *dateToken, documentCues cue) dateLabel {
	next := date.sentence.next
	isAccepted := next != nil && len(next.dates) == 0 && next.cues.has(cueVisit|cueBooking) && next.cues.has(cueAgreement)
	isRequest := date.sentence.cues.has(cueRequest) || date.sentence.wordCount <= maxHeadingWordCount && len(date.sentence.terms) == 0
	switch {
	case isAppointment(date) && documentCues.has(cueVenue|cueTrial|cueSponsorship|cueAnyPlatform|cueAnyPosting):
		return dateLabel{role: roleVisit, cost: costUnlabelled}
	case date.bound == onDate && isAccepted:
		return dateLabel{role: roleVisit, cost: costUnlabelled}
	case date.bound == untilDate && isRequest && documentCues.has(cueAnyPosting|cueAnyPlatform|cueArticle):
		return dateLabel{role: roleDeadline, cost: costUnlabelled}
	default:
		return dateLabel{}
	}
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
