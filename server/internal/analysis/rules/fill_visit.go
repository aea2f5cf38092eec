package rules

import (
	"slices"
	"time"

	"duedam/server/internal/analysis"
	"duedam/server/internal/seoul"
)

// fillVisit sets the visit and returns its date, which is zero when there is none.
func (d *document) fillVisit() time.Time {
	visit := d.chooseVisit()
	if visit == nil {
		return time.Time{}
	}
	d.addSource(analysis.FieldVisitAt, visit.span)

	clock, hasTime := visit.time, visit.hasTime
	if separate := d.findSeparateTime(visit); separate != nil {
		clock, hasTime = separate.clockTime, true
		d.addSource(analysis.FieldVisitAt, separate.span)
	}
	isAllDay := !hasTime || clock.isOpenPeriod || clock.isEndOfDay()
	if isAllDay {
		clock = clockTime{}
	}
	year, month, day := visit.firstDate.Date()
	d.result.Draft.VisitAt = new(time.Date(year, month, day, 0, clock.minuteOfDay, 0, 0, seoul.Location))
	d.result.Draft.VisitAllDay = isAllDay
	return visit.firstDate
}

func (d *document) chooseVisit() *dateToken {
	var options, visits []*dateToken
	for _, date := range d.listDates(roleVisit) {
		switch {
		case d.isOption(date):
			options = append(options, date)
		case !d.isDoubtfulVisit(date):
			visits = append(visits, date)
		}
	}
	if len(visits) == 0 && len(options) > 0 {
		return d.findAcceptedOption(options[len(options)-1])
	}
	if len(visits) == 0 {
		return d.findVisitByElimination()
	}
	visit := d.chooseDate(preferMatching(visits, func(date *dateToken) bool {
		return date.isReplacement || date.sentence.cues.has(cueAgreement) || d.isChat()
	}))
	if visit.hasTime {
		return visit
	}
	// "토요일에 뵐게요" may confirm the "토요일 2시" of an earlier message.
	for _, other := range slices.Backward(slices.Concat(options, visits)) {
		if other.hasTime && other.firstDate.Equal(visit.firstDate) {
			return other
		}
	}
	return visit
}

// findVisitByElimination returns the only single day without any label, when the text speaks of a visit and
// of a post and gives no visit period: "6월 19일에 두 분 맞으시죠? 후기는 방문 후 7일 이내예요".
func (d *document) findVisitByElimination() *dateToken {
	isVisitCampaign := d.venueTermCount > d.shippingTermCount && d.cues.has(cueAnyPosting|cueAnyPlatform) && !d.cues.has(cueChoice)
	if !isVisitCampaign || len(d.listDates(roleVisitWindow)) > 0 {
		return nil
	}
	unlabelled := slices.DeleteFunc(d.listDates(roleNone), func(date *dateToken) bool {
		isVague := date.first.isAmbiguous || date.first.form == formDayOffset || date.firstDate.IsZero()
		return date.bound != onDate || isVague || date.label.termCues != 0 || date.sentence.cues.has(cueUnrelated|cueHours)
	})
	if len(unlabelled) != 1 {
		return nil
	}
	date := unlabelled[0]
	isFollowedByVisit := date.sentence.next != nil && date.sentence.next.cues.has(cueVisit) && date.isUpcoming
	if date.sentence.cues.has(cueVenue|cueTrial|cueAgreement) || isFollowedByVisit || d.findSeparateTime(date) != nil {
		return date
	}
	return nil
}

// isDoubtfulVisit reports whether only a vague word such as "일정" or "미팅" makes date a visit, although it
// is just "오늘", an event that the post must mention, or the text is not mainly about a venue.
func (d *document) isDoubtfulVisit(date *dateToken) bool {
	if date.label.cues.has(cueVisit | cueBooking) {
		return false
	}
	if date.sentence.cues.has(cueMention) {
		return true
	}
	isToday := date.first.form == formDayOffset && date.first.offset == 0
	return !date.hasTime && (isToday || d.venueTermCount <= d.shippingTermCount && d.findSeparateTime(date) == nil)
}

// isOption reports whether date is one of several days on offer: "8/17, 8/18 중에", "June 3 or June 4".
func (d *document) isOption(date *dateToken) bool {
	dates := date.sentence.dates
	index := slices.Index(dates, date)
	for _, other := range dates[max(0, index-1):min(len(dates), index+2)] {
		if other == date || other.isReplaced || other.firstDate.Equal(date.firstDate) {
			continue
		}
		between := cursor{d.text, min(date.end, other.end)}
		between.accept(",", "/", "·", "&")
		between.accept("또는", "혹은", "이나", "나", "아니면", "이랑", "랑", "과", "와", "하고", "or on", "or", "and")
		isListed := between.getIndexAfterSpace() == max(date.start, other.start) && other.bound == onDate
		isAlsoVisit := other.label.role == roleVisit && !date.isReplacement && !date.sentence.cues.has(cueStay|cueAgreement) &&
			!other.firstDate.Before(d.today)
		if isAlsoVisit || isListed && (other.label.role == roleNone || other.label.cost > maxAmbiguousCost) {
			return true
		}
	}
	if (&cursor{d.text, date.end}).isBefore("중 ", "중에", "or ") || isBeforeListedDay(cursor{d.text, date.end}) {
		return true
	}
	isListItem := func(s *sentence) bool {
		return s != nil && len(s.dates) == 1 && s.dates[0].label.role == roleVisit && !s.cues.has(cueAnyVisit|cueChange|cueFormer|cueAgreement)
	}
	s := date.sentence
	return !d.isChat() && d.cues.has(cueChoice) && isListItem(s) && (isListItem(s.previous) || isListItem(s.next))
}

// isBeforeListedDay reports whether a bare day follows, as in "8/17, 18, 24".
func isBeforeListedDay(c cursor) bool {
	if !c.accept(",") {
		return false
	}
	_, isDay := c.readNumber(1, 31)
	return isDay && c.isBefore(",", "중", "일 중", "or")
}

// findAcceptedOption returns the first later date whose sentence agrees to it: "그럼 18일로 할게요".
func (d *document) findAcceptedOption(lastOption *dateToken) *dateToken {
	for s := lastOption.sentence.next; s != nil; s = s.next {
		if len(s.dates) == 1 && s.cues.has(cueAgreement) && s.dates[0].bound == onDate && s.dates[0].label.role == roleNone && !s.dates[0].firstDate.IsZero() {
			return s.dates[0]
		}
	}
	return nil
}

// separateTimeReach is the number of sentences after the visit date in which its time is looked for.
const separateTimeReach = 4

// findSeparateTime returns a time that is written apart from the visit date, or that corrects its time.
func (d *document) findSeparateTime(visit *dateToken) *timeToken {
	var found *timeToken
	s := visit.sentence
	for distance := 0; s != nil && distance <= separateTimeReach; distance, s = distance+1, s.next {
		times := slices.DeleteFunc(slices.Clone(s.times), func(clock *timeToken) bool {
			return clock.isReplaced || clock.start == visit.start || !d.isVisitTime(clock, visit)
		})
		if len(times) != 1 {
			continue
		}
		isCorrection := times[0].isReplacement || d.isChat() && s != visit.sentence && s.cues.has(cueAgreement|cueBooking)
		if isCorrection || found == nil && !visit.hasTime {
			found = times[0]
		}
	}
	return found
}

func (d *document) isVisitTime(clock *timeToken, visit *dateToken) bool {
	s := clock.sentence
	cues := getClauseCues(&clock.value)
	if cues.has(cueHours|cueUnrelated|cueAnyPosting|cueDue|cueNegation) || (&cursor{d.text, clock.end}).isBefore("이후", "이전", "전에", "넘") ||
		(&cursor{d.text, clock.start}).isAfter("after", "before", "until") {
		return false
	}
	if s == visit.sentence {
		return true
	}
	isOwnLine := s.wordCount <= clock.lastWord-clock.firstWord+2
	isContinuation := s == visit.sentence.next && (isOwnLine || !clock.isRange && s.lineStart == visit.sentence.lineStart)
	return len(s.dates) == 0 && (isContinuation || s.cues.has(cueAnyVisit|cueTimeLabel|cueChange|cueAgreement))
}

// fillVisitWindow sets the period within which the visit must be booked.
func (d *document) fillVisitWindow() {
	windows := d.listDates(roleVisitWindow)
	for _, deadline := range d.listDates(roleDeadline) {
		if deadline.bound == betweenDates && deadline.label.compoundCues.has(cueAnyVisit) {
			windows = append(windows, deadline)
		}
	}
	window := d.chooseDate(preferMatching(windows, func(date *dateToken) bool { return date.bound != fromDate }))
	if window == nil {
		return
	}
	d.addSource(analysis.FieldVisitWindow, window.span)
	if window.bound == betweenDates || window.bound == fromDate {
		d.result.Draft.VisitWindowStart = formatDate(window.firstDate)
	}
	if window.bound != fromDate {
		d.result.Draft.VisitWindowEnd = formatDate(window.lastDate)
	}
}
