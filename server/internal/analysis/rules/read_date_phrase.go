package rules

// dateBound tells how a phrase limits time.
type dateBound int

const (
	onDate       dateBound = iota // 6/20
	untilDate                     // 6/20까지, by 6/20, ~6/20
	fromDate                      // 6/20부터, after 6/20
	betweenDates                  // 6/20 ~ 6/27
)

// datePhrase is a date or a range with its time of day and the particles or prepositions around it.
type datePhrase struct {
	// first and last are equal unless bound is betweenDates.
	first, last dateExpression
	bound       dateBound
	time        clockTime
	hasTime     bool
}

var (
	untilPrefixes = []string{"~", "by", "until", "till", "til", "through", "thru", "before", "than", "늦어도"}
	untilSuffixes = []string{
		"까지", "까진", "전까지", "이전까지", "이전에", "안에", "안으로", "내로", "중으로", "이내", "at the latest",
		"넘기지", "을 넘기", "를 넘기", "지나면", "이 지나면", "가 지나면",
	}
	fromPrefixes = []string{"after", "starting", "since", "from", "beginning"}
	fromSuffixes = []string{"부터", "이후", "~", "onward", "onwards"}
)

func readDatePhrase(c *cursor) (datePhrase, bool) {
	start := *c
	date, isRead := attempt(c, readDate)
	if !isRead {
		if date, isRead = readRangeStartDay(c); !isRead {
			return datePhrase{}, false
		}
	}
	date.isPast = start.isAfter("지난", "저번", "this past")
	phrase := datePhrase{first: date, last: date}
	phrase.time, phrase.hasTime = attempt(c, readTimeAfterDate)

	if last, isRange := attempt(c, func(c *cursor) (dateExpression, bool) { return readRangeEnd(c, start, date) }); isRange {
		phrase.last, phrase.bound = last, betweenDates
		attempt(c, readTimeAfterDate)
		c.accept("까지")
		return phrase, true
	}

	switch {
	case c.accept(untilSuffixes...), date.day == lastDayOfMonth && c.accept("중에", "내에", "전에", "안", "내"):
		// "2시까지 와 주세요" is still an appointment; the role decides.
		phrase.bound = untilDate
	case start.isAfter(untilPrefixes...) && !start.isAfter("요~", "다~", "~~", "rather than", "come by", "stop by", "drop by", "swing by"):
		phrase.bound = untilDate
	case !phrase.hasTime && (c.isBefore(fromSuffixes...) || start.isAfter(fromPrefixes...)):
		phrase.bound = fromDate
	}
	return phrase, true
}

// readRangeStartDay reads the bare first day of "20~25일" or "20-25 June".
func readRangeStartDay(c *cursor) (dateExpression, bool) {
	day, isRead := c.readNumber(1, 31)
	lookahead := *c
	if !isRead || !lookahead.accept("~", "-") {
		return dateExpression{}, false
	}
	last, hasLast := readDate(&lookahead)
	first := last
	first.day, first.hasWeekday = day, false
	return first, hasLast && last.form <= formDayOfMonth && day < last.day
}

func readTimeAfterDate(c *cursor) (clockTime, bool) {
	c.acceptAdjacent("날")
	c.acceptAdjacent("에", "은", "는")
	c.accept(",", "/", "|", "·", "-")
	c.accept("at", "@", "from", "by", "around", "t")
	if c.peekRune() == 't' {
		c.index++
	}
	isEvening := c.isAfter("tonight", "tonight at", "evening at")
	c.accept("morning at", "afternoon at", "evening at", "night at")
	isBracketed := c.accept("(")
	clock, isRead := readTime(c)
	if isBracketed && !c.accept(")") {
		return clock, false
	}
	if isEvening && clock.minuteOfDay < 12*minutesPerHour {
		clock.minuteOfDay += 12 * minutesPerHour
	}
	return clock, isRead
}

// readRangeEnd reads the separator and last date of a range whose first date began at start.
func readRangeEnd(c *cursor, start cursor, first dateExpression) (dateExpression, bool) {
	isSeparated := c.accept("~", "부터", "에서", "through", "thru", "until", "till") ||
		!c.isBefore("->") && c.accept("-") ||
		!isChange(*c) && c.accept("to") ||
		start.isAfter("between") && c.accept("and")
	if !isSeparated {
		return dateExpression{}, false
	}
	canBeChange := c.isAfter("에서")
	c.accept("~")

	last, isRead := attempt(c, readDate)
	if !isRead && first.form <= formDayOfMonth {
		last.form = formDayOfMonth
		last.day, isRead = c.readNumber(1, 31)
		isRead = isRead && !c.isBeforeUnit() && !c.isBefore(":", "시", "pm", "am", "/")
		attempt(c, readWeekdayNote)
	}
	if canBeChange {
		return last, isRead && c.isBefore("사이", "중")
	}
	return last, isRead
}
