package rules

type dayPeriod int

const (
	unstatedPeriod dayPeriod = iota
	morning
	midday
	afternoon
)

const (
	minutesPerHour = 60
	// lastAfternoonHour is the highest hour read as p.m. when the text does not say: nobody books a visit at 3 a.m.
	lastAfternoonHour = 8
	// maxAppointmentMinutes separates a booked slot (15:30~17:30) from opening hours (11:00~20:00).
	maxAppointmentMinutes = 4 * minutesPerHour
)

// clockTime is a time of day, or the start of a range of times.
type clockTime struct {
	minuteOfDay int
	isRange     bool
	// isOpenPeriod marks a range within which the reader may come at any time.
	isOpenPeriod bool
}

// isEndOfDay reports whether the time is 23:59 or midnight, which marks a deadline rather than an appointment.
func (t clockTime) isEndOfDay() bool { return t.minuteOfDay >= 24*minutesPerHour-1 }

// writtenTime is one time as written.
type writtenTime struct {
	hour, minute int
	period       dayPeriod
	isPadded     bool
	// isBare marks a number with no "시", colon or period, which is a time only in context.
	isBare bool
}

func (t writtenTime) getMinuteOfDay() int {
	hour := t.hour
	isAfternoon := t.period == afternoon || t.period != morning && !t.isPadded && hour <= lastAfternoonHour
	if isAfternoon && hour < 12 {
		hour += 12
	}
	return hour*minutesPerHour + t.minute
}

// readTime reads "14:30", "오후 2시 반", "세 시", "6:30pm", "noon" and ranges such as "2-4pm".
func readTime(c *cursor) (clockTime, bool) {
	isAfterPreposition := c.isAfter("at", "@", "around")
	start, isRead := readWrittenTime(c)
	if !isRead {
		return clockTime{}, false
	}

	lookahead := *c
	if lookahead.accept("~", "-", "부터", "에서", "to", "and", "until") {
		if end, hasEnd := readWrittenTime(&lookahead); hasEnd && !end.isBare && !lookahead.isBefore("로", "으로") && !isChange(*c) {
			*c = lookahead
			if start.period == unstatedPeriod && start.hour <= end.hour && end.hour < 12 {
				start.period = end.period
			}
			length := end.getMinuteOfDay() - start.getMinuteOfDay()
			isOpenPeriod := length > maxAppointmentMinutes || length < 0 || c.accept("사이")
			c.accept("까지")
			return clockTime{minuteOfDay: start.getMinuteOfDay(), isRange: true, isOpenPeriod: isOpenPeriod}, true
		}
	}
	isTime := !start.isBare || isAfterPreposition && start.hour <= 12 && !c.isBeforeUnit() && !c.isBefore("-", "/")
	return clockTime{minuteOfDay: start.getMinuteOfDay()}, isTime
}

// changeVerbDistance is how many bytes before "to" a verb such as "moved" is looked for.
const changeVerbDistance = 60

// isChange reports whether the "to" at the cursor belongs to "moved from A to B" rather than to a range.
func isChange(c cursor) bool {
	if !c.isBefore("to") {
		return false
	}
	for index := c.index - 1; index >= max(0, c.index-changeVerbDistance) && c.text[index] != '\n'; index-- {
		if cues, _, isFound := vocabulary.match(c.text, index); isFound && cues.has(cueChange) {
			return true
		}
	}
	return false
}

func readWrittenTime(c *cursor) (writtenTime, bool) {
	var written writtenTime
	var isRead bool
	if written.hour, isRead = readPhrase(c, namedHours); isRead {
		return written, true
	}
	written.period, _ = readPhrase(c, dayPeriods)
	written.isPadded = c.isBefore("0")
	if written.hour, isRead = c.readNumber(0, 24); !isRead {
		if written.hour, isRead = readPhrase(c, numberWords); !isRead || !c.isBefore("시", "o'clock") {
			return written, false
		}
	}

	switch {
	case c.acceptAdjacent(":"), isBeforeDottedMinute(*c) && c.acceptAdjacent("."):
		var digitCount int
		if written.minute, digitCount = c.readDigits(); digitCount != 2 || written.minute >= minutesPerHour {
			return written, false
		}
		if c.acceptAdjacent(":") {
			c.readDigits()
		}
	case c.isBefore("시간", "시즌", "시리즈", "시트", "시술", "시작", "시식"):
		return written, false
	case c.accept("시"):
		written.minute = readKoreanMinute(c)
	default:
		written.isBare = !c.accept("o'clock")
	}

	if isLatin(getRuneAt(c.text, c.getIndexAfterSpace())) {
		if period, hasPeriod := readPhrase(c, dayPeriods); hasPeriod {
			written.period, written.isBare = period, false
			// The last dot of "p.m." also ends the sentence, unless the phrase goes on.
			if c.isAfter(".m") && c.isBefore(".,", ".)", ". on", ". to", ". -", ". this", ". next", ". tomorrow", ". for", ". at", ". and") {
				c.index++
			}
		}
	}
	c.accept("kst", "(kst)")
	return written, written.hour <= 24
}

// isBeforeDottedMinute reports whether the cursor is after the hour of "7.30pm".
func isBeforeDottedMinute(c cursor) bool {
	if !c.acceptAdjacent(".") {
		return false
	}
	_, digitCount := c.readDigits()
	return digitCount == 2 && c.isBefore("am", "pm")
}

func readKoreanMinute(c *cursor) int {
	if !c.isBefore("반드시", "반려", "반납") && c.accept("반") {
		return minutesPerHour / 2
	}
	// "2분" after an hour counts guests; minutes of an appointment start at 5.
	minute, hasMinute := c.readNumberWithUnit(5, minutesPerHour-1, "분")
	if hasMinute {
		return minute
	}
	minute, hasMinute = attempt(c, func(c *cursor) (int, bool) {
		minute, isRead := c.readNumber(0, minutesPerHour-1)
		return minute, isRead && minute%10 == 0 && (c.acceptAdjacent("분") || !c.isBeforeUnit())
	})
	if !hasMinute {
		return 0
	}
	return minute
}
