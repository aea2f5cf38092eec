package rules

import "time"

type dateForm int

const (
	formMonthAndDay   dateForm = iota // 6/20, 2027년 6월 20일, June 20, 4월 말일
	formDayOfMonth                    // 20일, the 20th
	formMonthOffset                   // 다음 달 5일, end of this month
	formDayOffset                     // 내일, in 3 days
	formWeekOffset                    // 다음 주 화요일
	formWeekAfterLast                 // 그 다음 주 화요일
	formWeekday                       // 금요일
)

// lastDayOfMonth stands for the day of "말일" and "end of the month".
const lastDayOfMonth = -1

// dateExpression is a date as written, before it is resolved against today.
type dateExpression struct {
	form             dateForm
	year, month, day int
	// offset counts the unit that form names. For formMonthAndDay it counts years, if hasYearOffset.
	offset        int
	hasYearOffset bool
	weekday       time.Weekday
	hasWeekday    bool
	// weekOfMonth is 2 for the second such weekday of the month, and 0 when day is given.
	weekOfMonth int
	// isAmbiguous marks a spelling that is often something else: 4.5, 10-21, 7일, a bare weekday.
	isAmbiguous bool
}

var dateReaders = []func(*cursor) (dateExpression, bool){
	readKoreanDate, readNumericDate, readCompactDate, readEnglishDate, readMonthRelativeDate, readRelativeDay,
	readWeekRelativeDate, readDayOfMonth,
}

// readDate reads one date with the weekday that may precede or follow it.
func readDate(c *cursor) (dateExpression, bool) {
	lookahead := *c
	if weekday, hasWeekday := readPhrase(&lookahead, weekdays); hasWeekday {
		lookahead.accept(".")
		lookahead.accept(",", "(")
		if date, isRead := readBareDate(&lookahead); isRead && date.form <= formDayOfMonth {
			lookahead.acceptAdjacent(")")
			*c = lookahead
			date.weekday, date.hasWeekday, date.isAmbiguous = weekday, true, false
			return date, true
		}
	}

	date, isRead := readBareDate(c)
	if !isRead {
		return date, false
	}
	if date.form >= formDayOffset {
		// "내일(6/20)" and "이번 주 토요일 6월 20일" name one day twice; the explicit date is the safer reading.
		if restated, isRestated := attempt(c, readRestatedDate); isRestated {
			date = restated
		}
	}
	if weekday, hasWeekday := attempt(c, readWeekdayNote); hasWeekday {
		date.weekday, date.hasWeekday, date.isAmbiguous = weekday, true, false
	}
	return date, true
}

func readBareDate(c *cursor) (dateExpression, bool) {
	for _, read := range dateReaders {
		if date, isRead := attempt(c, read); isRead {
			return date, true
		}
	}
	return dateExpression{}, false
}

func readRestatedDate(c *cursor) (dateExpression, bool) {
	isBracketed := c.accept("(")
	c.accept(",", "인")
	date, isRead := readBareDate(c)
	if isBracketed {
		c.accept(",")
		attempt(c, readWeekdayNote)
		c.accept(")")
	}
	date.isAmbiguous = false
	return date, isRead && date.form <= formDayOfMonth
}

// readWeekdayNote reads "(토)", "(Sat)", "토요일" or a lone "토" after a date.
func readWeekdayNote(c *cursor) (time.Weekday, bool) {
	isBracketed := c.accept("(", "[")
	weekday, isRead := readPhrase(c, weekdays)
	if !isRead {
		weekday, isRead = readWeekdayInitial(c)
	}
	if isBracketed {
		c.accept(".")
		return weekday, isRead && c.accept(")", "]")
	}
	return weekday, isRead
}

func readWeekdayInitial(c *cursor) (time.Weekday, bool) {
	for index, initial := range weekdayInitials {
		lookahead := *c
		if lookahead.accept(initial) && (!isHangul(lookahead.peekRune()) || lookahead.isBefore("까지")) {
			*c = lookahead
			return time.Weekday(index), true
		}
	}
	return 0, false
}

// readKoreanDate reads "2027년 6월 20일", "내년 1월 5일", "4월 말일" and "7월 둘째 주 토요일".
func readKoreanDate(c *cursor) (dateExpression, bool) {
	var date dateExpression
	if year, hasYear := c.readNumberWithUnit(0, 2999, "년"); hasYear {
		date.year = expandYear(year)
	} else {
		date.offset, date.hasYearOffset = readPhrase(c, yearOffsets)
	}
	var isRead bool
	if date.month, isRead = c.readNumberWithUnit(1, 12, "월"); !isRead {
		if date.month, isRead = readPhrase(c, nativeMonths); !isRead {
			return date, false
		}
	}
	if date.weekOfMonth, isRead = readPhrase(c, weekOrdinals); isRead {
		date.day = 1
		date.weekday, isRead = readWeekdayNote(c)
		return date, isRead
	}
	date.day, isRead = readKoreanDay(c)
	return date, isRead
}

// readKoreanDay reads the day that follows a month.
func readKoreanDay(c *cursor) (int, bool) {
	if c.accept("말일", "마지막 날", "마지막날", "말") {
		return lastDayOfMonth, true
	}
	if c.isBefore("안에", "안으로", "내로", "중으로", "까지") {
		return lastDayOfMonth, true
	}
	day, isRead := c.readNumber(1, 31)
	return day, isRead && (c.acceptAdjacent("일") || !c.isBeforeUnit() && !c.isBefore("주", "째", "시"))
}

// readEnglishDate reads "June 20", "Jun. 20th, 2027", "20 June" and "the 20th of June".
func readEnglishDate(c *cursor) (dateExpression, bool) {
	var date dateExpression
	var hasMonth, hasDay bool
	if date.month, hasMonth = readPhrase(c, monthNames); hasMonth {
		c.acceptAdjacent(".")
		c.accept("the")
		date.day, hasDay = c.readNumber(1, 31)
		c.acceptAdjacent(ordinalSuffixes...)
	} else {
		c.accept("the")
		date.day, hasDay = c.readNumber(1, 31)
		c.acceptAdjacent(ordinalSuffixes...)
		c.accept("of", "-")
		date.month, hasMonth = readPhrase(c, monthNames)
	}
	if !hasMonth || !hasDay {
		return date, false
	}
	date.year, _ = attempt(c, func(c *cursor) (int, bool) {
		c.accept(",", "-")
		return c.readNumber(2000, 2999)
	})
	return date, true
}

var ordinalSuffixes = []string{"st", "nd", "rd", "th"}

// readMonthRelativeDate reads "다음 달 5일", "이달 말", "월말", "the end of June" and "the 5th of next month".
func readMonthRelativeDate(c *cursor) (dateExpression, bool) {
	if c.accept("연말", "올해 말", "year-end", "year end", "end of the year", "the end of the year", "end of year") {
		return dateExpression{month: 12, day: lastDayOfMonth, hasYearOffset: true, isAmbiguous: true}, true
	}
	date := dateExpression{form: formMonthOffset, day: lastDayOfMonth}
	if c.accept("월말", "말일", "month-end", "month end") {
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

// readRelativeDay reads "내일", "in 3 days", "3일 남았" and "D-3".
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
	return date, isRead && (hasPreposition || c.accept("남았", "left", "from today", "from now", "전입니다", "전이에요"))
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
	if date.weekday, hasWeekday = readPhrase(c, weekdays); !hasWeekday {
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
	hasArticle := c.accept("the")
	var isRead bool
	if date.day, isRead = c.readNumber(1, 31); !isRead || isAfterNights {
		return date, false
	}
	if c.acceptAdjacent(ordinalSuffixes...) {
		date.isAmbiguous = !hasArticle
		return date, !c.isBefore("floor", "anniversary", "birthday", "time", "draft", "post", "round", "place", "line")
	}
	return date, c.acceptAdjacent("일") && (!c.isBefore(durationSuffixes...) || c.isBefore("전달", "후기"))
}

func expandYear(year int) int {
	if year < 100 {
		return 2000 + year
	}
	return year
}
