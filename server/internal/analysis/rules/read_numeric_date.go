package rules

// Two-digit years in this range start a date (27.06.15); any other number does not.
const (
	minShortYear = 20
	maxShortYear = 60
)

// readNumericDate reads "6/20", "06.20", "2027-06-20", "27.06.20", "2027. 6. 20." and "6/20/2027".
func readNumericDate(c *cursor) (dateExpression, bool) {
	c.index = c.getIndexAfterSpace()
	if c.isAfter(nonDatePrefixes...) && !c.isAfter("으로", "대로") {
		return dateExpression{}, false
	}
	first, firstDigitCount := c.readDigits()
	separator := string(c.peekRune())
	if firstDigitCount == 0 || !c.acceptAdjacent("/", ".", "-") {
		return dateExpression{}, false
	}
	isSpaced := separator == "." && c.peekRune() == ' '
	if isSpaced {
		c.index++
	}
	second, secondDigitCount := c.readDigits()
	if secondDigitCount == 0 || secondDigitCount > 2 {
		return dateExpression{}, false
	}

	lookahead := *c
	if lookahead.acceptAdjacent(separator) {
		if first > 12 && separator == "." {
			lookahead.index = lookahead.getIndexAfterSpace()
		}
		if third, thirdDigitCount := lookahead.readDigits(); thirdDigitCount > 0 {
			*c = lookahead
			date := orderDateParts(first, second, third)
			skipClosingDot(c, separator)
			return date, isPlausibleDate(date) && (date.year >= 2000+minShortYear && date.year <= 2999)
		}
	}

	date := dateExpression{month: first, day: second}
	if first > 12 && separator == "/" && (first != 24 || second != 7) {
		date.month, date.day = second, first
	}
	isPadded := firstDigitCount == 2 && secondDigitCount == 2
	date.isAmbiguous = separator == "-" || separator == "." && !isPadded
	// "1. 6" is a list number before a value, unless a second dot closes it as in "11. 25.".
	if isSpaced && c.peekRune() != '.' && !c.isBefore("(") || c.isBeforeUnit() {
		return date, false
	}
	if separator == "-" && !isPadded && !c.isBefore("(", "까지") || isBeforeAnotherNumber(*c) {
		return date, false
	}
	if separator == "/" {
		c.acceptAdjacent("일")
	} else if c.isBefore("일 ", "일이", "일내", "주", "시", "am", "pm") && !c.isBefore("시작") {
		return date, false
	}
	skipClosingDot(c, separator)
	return date, firstDigitCount <= 2 && isPlausibleDate(date)
}

// nonDatePrefixes precede a street number, rating or version.
var nonDatePrefixes = []string{"길", "번지", "평점", "별점", "버전", "ver", "ver.", "v", "rated", "rating", "no.", "$"}

// isBeforeAnotherNumber reports whether the pair just read continues, as in the list item "1.6/20" or "10-12:30".
func isBeforeAnotherNumber(c cursor) bool {
	return c.acceptAdjacent("/", ":") && isDigit(c.peekRune())
}

func orderDateParts(first, second, third int) dateExpression {
	switch {
	case first >= 2000, first >= minShortYear && first <= maxShortYear && third <= 31:
		return dateExpression{year: expandYear(first), month: second, day: third}
	case first > 12:
		return dateExpression{year: expandYear(third), month: second, day: first}
	default:
		return dateExpression{year: expandYear(third), month: first, day: second}
	}
}

// skipClosingDot consumes the last dot of "2027. 6. 20." when the date's phrase continues after it.
func skipClosingDot(c *cursor, separator string) {
	lookahead := *c
	if separator != "." || !lookahead.acceptAdjacent(".") {
		return
	}
	next := getRuneAt(c.text, lookahead.getIndexAfterSpace())
	if !isLatin(next) {
		*c = lookahead
	}
}

// readCompactDate reads "20270620", and "270620" or "0620" when a weekday or "까지" shows that it is a date.
func readCompactDate(c *cursor) (dateExpression, bool) {
	c.index = c.getIndexAfterSpace()
	isPartOfCode := c.isAfter("-", "#", "번호")
	value, digitCount := c.readDigits()
	date := dateExpression{year: value / 10_000, month: value / 100 % 100, day: value % 100}
	if isPartOfCode || !isPlausibleDate(date) || c.isBefore("-") {
		return date, false
	}
	if digitCount == 8 {
		date.isAmbiguous = true
		return date, date.year >= 2000+minShortYear && date.year <= 2000+maxShortYear && !c.isBeforeUnit()
	}
	if digitCount == 6 {
		date.year = expandYear(date.year)
	}
	lookahead := *c
	_, hasWeekday := readWeekdayNote(&lookahead)
	return date, (digitCount == 4 || digitCount == 6) && (hasWeekday || c.isBefore("까지"))
}

func isPlausibleDate(date dateExpression) bool {
	return date.month >= 1 && date.month <= 12 && date.day >= 1 && date.day <= 31
}
