package rules

import "time"

// readMonthRelativeDate reads "다음 달 5일", "이달 말", "월말", "the end of June" and "the 5th of next month".
func readMonthRelativeDate(c *cursor) (dateExpression, bool) {
	if c.accept("연말", "올해 말", "year-end", "year end", "end of the year", "the end of the year", "end of year") || acceptYearLimit(c) {
		return dateExpression{month: 12, day: lastDayOfMonth, hasYearOffset: true, isAmbiguous: true}, true
	}
	date := dateExpression{form: formMonthOffset, day: lastDayOfMonth}
	if c.accept("월말", "말일", "month-end", "month end", "month's end", "the month is out", "the month ends") {
		return date, true
	}
	var isRead bool
	if date.offset, isRead = readPhrase(c, monthOffsets); isRead {
		date.day, isRead = readKoreanDay(c)
		return date, isRead
	}

	c.accept("the")
	if !c.accept("end", "last day") {
		if date.day, isRead = c.readNumber(1, 31); !isRead || !c.acceptAdjacent(ordinalSuffixes...) {
			return date, false
		}
	}
	c.accept("of")
	if date.month, isRead = readPhrase(c, monthNames); isRead {
		date.form = formMonthAndDay
		return date, true
	}
	date.offset, isRead = readPhrase(c, monthOffsets)
	return date, isRead
}

// acceptYearLimit consumes the "올해" of "올해 안에".
func acceptYearLimit(c *cursor) bool {
	return c.isBefore("올해 안", "올해안", "올해까지", "올해 중") && c.accept("올해")
}

// readRelativeDay reads "내일", "in 3 days", "3일 뒤", "3일 남았" and "D-3".
func readRelativeDay(c *cursor) (dateExpression, bool) {
	date := dateExpression{form: formDayOffset}
	var isRead bool
	if date.offset, isRead = readPhrase(c, relativeDays); isRead {
		return date, !c.isBefore("도", "의", "'s", "날씨", "처럼", "수 ")
	}
	if c.accept("d-") {
		date.offset, isRead = c.readNumber(1, 31)
		return date, isRead
	}
	hasPreposition := c.accept("in")
	date.offset, isRead = readDayCount(c)
	return date, isRead && (hasPreposition || c.accept("뒤", "후에", "남았", "left", "from today", "from now", "전입니다", "전이에요"))
}

// readWeekRelativeDate reads "다음 주 화요일", "next Tuesday", "Tuesday next week", "이번 주까지" and "금요일".
func readWeekRelativeDate(c *cursor) (dateExpression, bool) {
	date := dateExpression{form: formWeekOffset, weekday: time.Sunday}
	if c.accept("이번 주말", "이번주말", "주말", "this weekend") {
		return date, c.isBefore("까지", "안에", "안으로")
	}
	isEndOfWeek := c.accept("the end of", "end of")
	if isEndOfWeek && c.accept("the week", "week") {
		return date, true
	}
	var hasWeek bool
	if date.offset, hasWeek = readPhrase(c, followingWeeks); hasWeek {
		date.form = formWeekAfterLast
	} else {
		date.offset, hasWeek = readPhrase(c, weekOffsets)
	}

	if hasWeek {
		c.accept("on", "coming")
		if weekday, hasWeekday := attempt(c, readWeekdayNote); hasWeekday {
			date.weekday = weekday
			return date, true
		}
		c.accept("주말", "말")
		return date, isEndOfWeek && c.isAfter("week") || c.isBefore("까지", "안에", "안으로", "내로", "중으로")
	}

	var hasWeekday bool
	if date.weekday, hasWeekday = readPhrase(c, weekdays); !hasWeekday || c.isBefore("'s") {
		return date, false
	}
	lookahead := *c
	lookahead.accept("of")
	if offset, isRead := readPhrase(&lookahead, weekOffsets); isRead && lookahead.isAfter("week", "after next") {
		*c, date.offset = lookahead, offset
		return date, true
	}
	date.form, date.isAmbiguous = formWeekday, true
	return date, true
}

// readDayOfMonth reads "20일" and "the 20th".
func readDayOfMonth(c *cursor) (dateExpression, bool) {
	date := dateExpression{form: formDayOfMonth, isAmbiguous: true}
	isAfterNights := c.isAfter("박")
	var isRead bool
	// Below eleven, the words have other meanings: 오일, 일일.
	if date.day, isRead = readPhrase(c, sinoKoreanDays); isRead {
		return date, date.day > 10 && !c.isBefore(durationSuffixes...)
	}
	hasArticle := c.accept("the")
	if date.day, isRead = c.readNumber(1, 31); !isRead || isAfterNights {
		return date, false
	}
	if c.acceptAdjacent(ordinalSuffixes...) {
		date.isAmbiguous = !hasArticle
		return date, !c.isBefore("floor", "anniversary", "birthday", "time", "draft", "post", "round", "place", "line")
	}
	return date, c.acceptAdjacent("일") && (!c.isBefore(durationSuffixes...) || c.isBefore("전달", "후기"))
}
