package rules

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
	// isTopic is true when the label introduces the date, as in "리뷰: 6/27".
	isTopic bool
}

// interpretLabel turns the label that was found for date, if any, into its role.
func interpretLabel(text string, date *dateToken, match labelMatch, documentCues cue) dateLabel {
	if date.lastDate.IsZero() || isRecurring(text, date) {
		return dateLabel{}
	}
	isLooselyLabelled := match.cost > maxAmbiguousCost && !match.getCues().has(cueAnyVisit) && !date.sentence.cues.has(cueUnrelated|cueAnyPosting)
	if match.term == nil || (isAppointment(date) || isArrivalTime(date)) && isLooselyLabelled {
		return inferLabelFromShape(date, documentCues)
	}
	isVague := date.first.isAmbiguous || date.first.form == formDayOffset
	if isVague && date.bound == onDate && !date.hasTime && match.cost > maxAmbiguousCost && !date.isReplacement {
		return dateLabel{}
	}

	label := dateLabel{cost: match.cost, termCues: match.term.cues, isTopic: match.term.isTopic, cues: match.term.cues | getClauseCues(&date.value)}
	label.compoundCues = getCompoundCues(text, match.term)
	label.role = getRole(date, label, documentCues)
	isFromAnotherSentence := match.cost >= costPreviousSentence && match.term.start < date.sentence.start
	if label.role == roleNone && isFromAnotherSentence {
		return inferLabelFromShape(date, documentCues)
	}
	return label
}

// isRecurring reports whether date is a weekly or monthly rule, or a length of time, rather than one day.
func isRecurring(text string, date *dateToken) bool {
	if (&cursor{text, date.start}).isAfter("매주", "매월", "매달", "격주", "every") {
		return true
	}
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

func getRole(date *dateToken, label dateLabel, documentCues cue) dateRole {
	labelCues, nearbyCues := label.termCues, label.cues
	switch {
	case labelCues.has(cueUnrelated) && labelCues.has(cueVisitHint) && isAppointment(date):
		// "출발" and "오픈" with a time of day are the reader's appointment, unless a parcel or a post is meant.
		isEvent := documentCues.has(cueVenue) || documentCues.has(cueAnyPlatform) && !documentCues.has(cueShipping|cueArticle)
		if isEvent && !nearbyCues.has(cueShipping|cueAnyPosting) {
			return roleVisit
		}
		return roleNone
	case labelCues.has(cueReceipt|cueApplication) && label.compoundCues.has(cueDraft):
		// "편집본 수령" and "원고 접수" name the day on which the advertiser expects the draft.
		return roleDeadline
	case labelCues.has(cueUnrelated), label.compoundCues.has(cueStart) && date.bound == onDate && !labelCues.has(cueAnyVisit|cuePublishDate) && !date.hasTime:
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
	case isAppointment(date) && !nearbyCues.has(cueDue|cueRelease|cueDraft|cueSubmit) && !label.isTopic:
		// A day with a time is an appointment, even next to the word "리뷰".
		return roleVisit
	case date.bound == fromDate, date.bound == onDate && date.first.form == formWeekday && !nearbyCues.has(cueDue|cueRelease|cueDraft):
		return roleNone
	case date.bound == onDate && !date.isUpcoming && !nearbyCues.has(cueDue) && !date.isReplaced:
		// "오늘 후기 잘 봤어요" and "6/5에 작성하신 리뷰" set no deadline.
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
		case date.hasTime && !date.time.isEndOfDay() && date.sentence.cues == cueVenue:
			// "15시까지 안내데스크로" names nothing but the meeting point.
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

// isArrivalTime reports whether date is like "오전 7시 30분까지": a morning hour is a time to arrive, seldom to post.
func isArrivalTime(date *dateToken) bool {
	return date.bound == untilDate && date.hasTime && date.time.minuteOfDay < 12*minutesPerHour
}

// inferLabelFromShape handles chat replies such as "금요일 7시 가능할까요?" and "26일까지 부탁드려요".
func inferLabelFromShape(date *dateToken, documentCues cue) dateLabel {
	next := date.sentence.next
	isAccepted := next != nil && len(next.dates) == 0 && next.cues.has(cueVisit|cueBooking) && next.cues.has(cueAgreement)
	isRequest := date.sentence.cues.has(cueRequest) || date.sentence.wordCount <= maxHeadingWordCount && len(date.sentence.terms) == 0
	switch {
	case date.sentence.cues.has(cueHours), isAppointment(date) && documentCues.has(cueArticle) && !documentCues.has(cueVenue):
		return dateLabel{}
	case isAppointment(date) && documentCues.has(cueAnyVisit|cueTrial|cueSponsorship|cueAnyPlatform|cueAnyPosting):
		return dateLabel{role: roleVisit, cost: costUnlabelled}
	case date.bound == onDate && isAccepted, isArrivalTime(date) && documentCues.has(cueVenue):
		return dateLabel{role: roleVisit, cost: costUnlabelled}
	case date.bound == untilDate && isRequest && documentCues.has(cueAnyPosting|cueAnyPlatform|cueArticle):
		return dateLabel{role: roleDeadline, cost: costUnlabelled}
	default:
		return dateLabel{}
	}
}
