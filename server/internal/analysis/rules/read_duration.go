package rules

import "duedam/server/internal/analysis"

const (
	daysPerWeek = 7
	hoursPerDay = 24
)

// readDuration reads a time limit that counts from an event and returns its length in days:
// "7일 이내", "일주일 안에", "(방문) 다음 날까지", "D+3", "within 3 days", "5 days after".
func readDuration(c *cursor) (int, bool) {
	start := *c
	if c.accept("당일") {
		return 0, c.isBefore("까지", "업로드", "안에", "내로")
	}
	if c.accept("다음 날", "다음날", "익일") {
		return 1, c.isBefore("까지")
	}

	if c.accept("d+") {
		dayCount, isRead := c.readNumber(1, analysis.MaxDeadlineOffsetDays)
		c.accept("일")
		c.accept("이내", "까지")
		return dayCount, isRead
	}

	hasPreposition := c.accept("within")
	dayCount, isRead := readDayCount(c)
	if !isRead || dayCount > analysis.MaxDeadlineOffsetDays {
		return 0, false
	}
	switch {
	case hasPreposition, c.accept("이내", "내로", "내에", "안에", "안으로", "안", "내"):
		return dayCount, true
	case c.isBefore("after", "from", "later") && !c.isBefore("from today", "from now"):
		return dayCount, true
	default:
		// "방문 후 7일까지" counts days, while "방문 후 20일까지" names a day of the month.
		isAfterEvent := start.isAfter("후", "뒤", "부터", "기준", "+", "고 나서")
		isCounted := isAfterEvent && !c.isBefore(durationSuffixes...) && (dayCount <= 2*daysPerWeek || !c.isAfter("일"))
		return dayCount, isCounted && !c.isBefore("(", "에", "오전", "오후") || isAfterEvent && c.accept("뒤", "후")
	}
}

// readExtension reads the days that are added to a deadline: "3일 연장", "일주일 더", "(extended) by 3 days".
func readExtension(c *cursor) (int, bool) {
	start := *c
	dayCount, isRead := readDayCount(c)
	c.accept("간", "만")
	return dayCount, isRead && (start.isAfter("by", "an extra", "another") || c.isBefore("연장", "더", "늦춰", "미뤄", "늘려", "extension", "extra"))
}

// readDayCount reads "7일", "열흘", "2주", "48시간", "three days" and "a week".
func readDayCount(c *cursor) (int, bool) {
	if dayCount, isRead := readPhrase(c, dayCounts); isRead {
		return dayCount, true
	}
	count, isRead := c.readNumber(1, analysis.MaxDeadlineOffsetDays)
	if !isRead {
		count, isRead = readPhrase(c, numberWords)
	}
	switch {
	case !isRead:
		return 0, false
	case c.accept("주일", "주", "weeks", "week"):
		return count * daysPerWeek, true
	case c.accept("시간", "hours", "hrs", "h"):
		return count / hoursPerDay, count%hoursPerDay == 0
	default:
		return count, c.accept("일", "days", "day", "calendar days")
	}
}
