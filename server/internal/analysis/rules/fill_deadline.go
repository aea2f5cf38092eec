package rules

import (
	"slices"
	"time"

	"duedam/server/internal/analysis"
)

// fillPostingDates sets the deadline and the publication date. visitDate is zero when there is no visit.
func (d *document) fillPostingDates(visitDate time.Time) {
	deadlines := slices.DeleteFunc(d.listDates(roleDeadline), d.isApplicationDeadline)
	if len(deadlines) == 0 {
		// "방문 및 리뷰 기간" ends with the deadline, whichever word is nearer.
		deadlines = slices.DeleteFunc(d.listDates(roleVisitWindow), func(date *dateToken) bool {
			return date.bound == fromDate || !date.label.compoundCues.has(cueAnyPosting|cueSubmit)
		})
	}
	publication := d.chooseDate(d.listDates(rolePublication))
	deadline, release := d.separateRelease(deadlines)
	if publication == nil {
		publication = release
	}

	if publication != nil {
		d.result.Draft.PublishDate = formatDate(publication.lastDate)
		d.addSource(analysis.FieldPublishDate, publication.span)
	}
	if deadline != nil {
		d.result.Draft.Deadline = formatDate(moveAfterVisit(deadline, visitDate))
		d.addSource(analysis.FieldDeadline, deadline.span)
	}
	d.fillExtendedDeadline()
	d.fillRelativeDeadline(visitDate)
}

// isApplicationDeadline reports whether a bare "마감" closes applications: the winners are announced after it,
// or the text recruits and never mentions posting.
func (d *document) isApplicationDeadline(date *dateToken) bool {
	if date.label.cues.has(cueAnyPosting | cueAnyPlatform | cueSubmit) {
		return false
	}
	next := date.sentence.next
	isBeforeAnnouncement := next != nil && len(next.dates) > 0 && next.dates[0].label.role == roleAnnouncement && !next.cues.has(cueAnyPosting|cueUnrelated)
	return isBeforeAnnouncement || d.cues.has(cueApplication) && !d.cues.has(cueAnyPosting|cueSelected)
}

// fillExtendedDeadline handles "마감이 6/20이었는데 3일 연장", which states no new date.
func (d *document) fillExtendedDeadline() {
	for _, s := range d.sentences {
		if len(s.extensions) != 1 || len(s.dates) != 1 || !s.cues.has(cueChange) {
			continue
		}
		extension, original := s.extensions[0], s.dates[0]
		isNewDate := (&cursor{d.text, original.end}).isBefore("로", "으로") || original.start > extension.start && !original.isReplaced
		if original.label.role == roleDeadline && !isNewDate && (original.isReplaced || original.bound == onDate) {
			d.result.Draft.Deadline = formatDate(original.lastDate.AddDate(0, 0, extension.dayCount))
			d.addSource(analysis.FieldDeadline, extension.span)
		}
	}
}

// separateRelease tells the two steps of "초안 6/20까지, 업로드 6/25" apart. release is nil when there is one step.
func (d *document) separateRelease(dates []*dateToken) (deadline, release *dateToken) {
	var submissions, releases []*dateToken
	hasReleaseVerb := slices.ContainsFunc(dates, func(date *dateToken) bool { return date.label.termCues.has(cueRelease) })
	for _, date := range dates {
		if isRelease(date, hasReleaseVerb) {
			releases = append(releases, date)
		} else {
			submissions = append(submissions, date)
		}
	}
	deadline = d.chooseDate(preferMatching(submissions, func(date *dateToken) bool { return date.label.cues.has(cueDraft) }))
	release = d.chooseDate(releases)
	if deadline != nil && release != nil && release.lastDate.After(deadline.lastDate) {
		isFixedDay := release.bound == onDate && !release.label.cues.has(cueDue) && !release.isReplacement
		if deadline.label.cues.has(cueDraft) || isFixedDay {
			return deadline, release
		}
	}
	return d.chooseDate(dates), nil
}

// isRelease counts a bare "영상 6/25" as the release only when no date has a verb such as "공개".
func isRelease(date *dateToken, hasReleaseVerb bool) bool {
	cues := date.label.cues
	return cues.has(cueRelease|cuePublishDate) && (!cues.has(cueDraft) || date.label.termCues.has(cueRelease)) ||
		!hasReleaseVerb && date.label.termCues.has(cueContent|cueAnyPlatform) && !cues.has(cueDraft|cueSubmit|cueDue) && date.bound == onDate
}

// moveAfterVisit reads the "금요일까지" of "다음 주 화요일 방문, 금요일까지" as the Friday after the visit.
func moveAfterVisit(deadline *dateToken, visitDate time.Time) time.Time {
	isPartial := deadline.last.form == formWeekday || deadline.last.form == formDayOfMonth
	if isPartial && deadline.lastDate.Before(visitDate) {
		return resolveDate(deadline.last, visitDate)
	}
	return deadline.lastDate
}

// fillRelativeDeadline handles "방문 후 7일 이내". A deadline that is stated as a date is kept.
func (d *document) fillRelativeDeadline(visitDate time.Time) {
	duration, anchor := d.findPostingDuration()
	if duration == nil {
		return
	}
	draft := &d.result.Draft
	startDate := visitDate
	switch {
	case anchor.date != nil:
		startDate = anchor.date.lastDate
	case anchor.cues.has(cueAnnouncement):
		startDate = d.getChosenDate(roleAnnouncement)
	case anchor.cues.has(cueReceipt|cueShipping) && (visitDate.IsZero() || d.shippingTermCount > d.venueTermCount+1):
		// At a venue, "받으신 후" means the treatment, not a parcel.
		startDate = d.getChosenDate(roleReceipt)
	}

	isFromVisitOrDelivery := !anchor.cues.has(cueAnnouncement) && (anchor.date == nil || anchor.cues != 0)
	if draft.Deadline != nil || startDate.IsZero() && !isFromVisitOrDelivery {
		return
	}
	if isFromVisitOrDelivery {
		draft.DeadlineOffsetDays = new(duration.dayCount)
	}
	if !startDate.IsZero() {
		draft.Deadline = formatDate(startDate.AddDate(0, 0, duration.dayCount))
	}
	d.addSource(analysis.FieldDeadline, span{min(anchor.start, duration.start), max(anchor.end, duration.end)})
}

func (d *document) getChosenDate(role dateRole) time.Time {
	if date := d.chooseDate(d.listDates(role)); date != nil && date.bound == onDate {
		return date.lastDate
	}
	return time.Time{}
}

// durationAnchor is the event that a duration counts from. Without cues or date, the text names none.
type durationAnchor struct {
	span
	term *term
	cues cue
	date *dateToken
}

// anchorReach is the number of words between a duration and its anchor.
const anchorReach = 3

// findPostingDuration returns the time limit for posting, or nil.
func (d *document) findPostingDuration() (found *durationToken, foundAnchor durationAnchor) {
	for _, s := range d.sentences {
		for _, duration := range s.durations {
			anchor := d.findAnchor(duration)
			if duration.isReplaced || anchor.cues.has(cueAnyPosting|cueAnyPlatform|cueSubmit|cueDue) || found != nil && !duration.isReplacement {
				continue
			}
			match := findLabel(&duration.value, listValues(s.durations), nil, func(t *term) (int, bool) {
				if t == anchor.term || t.isPrecondition || t.cues.has(cueVisitHint) || !t.cues.has(strongDateCues|weakDateCues) {
					return 0, false
				}
				if !t.cues.has(strongDateCues) {
					return costWeakCue, true
				}
				return 0, true
			})
			if match.getCues().has(cueAnyPosting|cueAnyPlatform|cueSubmit|cueDue) && !match.getCues().has(cueUnrelated) {
				found, foundAnchor = duration, anchor
			}
		}
	}
	return found, foundAnchor
}

func (d *document) findAnchor(duration *durationToken) durationAnchor {
	anchor := durationAnchor{span: duration.span}
	isAnchorAfter := (&cursor{d.text, duration.end}).isBefore("of", "after", "from")
	for _, t := range duration.sentence.terms {
		isBefore := t.end <= duration.start && duration.firstWord-t.lastWord <= anchorReach && t.isPrecondition
		isAfter := t.start >= duration.end && t.firstWord-duration.lastWord <= anchorReach+1 && anchor.term == nil
		if t.cues.has(strongDateCues|weakDateCues|cueShipping) && (isAnchorAfter && isAfter || !isAnchorAfter && isBefore) {
			anchor = durationAnchor{span: t.span, term: t, cues: t.cues}
		}
	}
	if anchor.term == nil && (&cursor{d.text, duration.start}).isAfter("선정 후", "선정후", "당첨 후") {
		anchor.cues = cueAnnouncement
	}
	// "오늘부터 10일 이내" and "수령일(6/3)로부터 7일 이내" give the starting date itself.
	for _, date := range duration.sentence.dates {
		between := cursor{d.text, date.end}
		between.accept(")")
		if between.accept("로부터", "으로부터", "부터", "기준") && between.getIndexAfterSpace() == duration.start {
			anchor.date = date
		}
	}
	return anchor
}

func (d *document) fillPaymentDate() {
	if payment := d.chooseDate(d.listDates(rolePayment)); payment != nil {
		d.result.Draft.ExpectedPaymentDate = formatDate(payment.lastDate)
		d.addSource(analysis.FieldExpectedPaymentDate, payment.span)
	}
}
