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
	// isPast marks the weekday or day of the month in "지난 일요일" and "지난 20일".
	isPast bool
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
	if c.accept("말일", "마지막 날", "마지막날", "말", "끝나기", "가기") {
		return lastDayOfMonth, true
	}
	if c.isBefore("안에", "안으로", "내로", "중으로", "중에", "내에", "안 ", "내 ", "까지", "넘기지") {
		return lastDayOfMonth, true
	}
	if day, isRead := readPhrase(c, sinoKoreanDays); isRead {
		return day, true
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

func expandYear(year int) int {
	if year < 100 {
		return 2000 + year
	}
	return year
}
