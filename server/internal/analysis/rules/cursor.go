package rules

import "strings"

// cursor reads the lowercased text from left to right. A method that does not match leaves the
// cursor where it was, and copying a cursor saves its position.
type cursor struct {
	text  string
	index int
}

// attempt runs read and rewinds the cursor if it fails.
func attempt[Value any](c *cursor, read func(*cursor) (Value, bool)) (Value, bool) {
	start := c.index
	value, isRead := read(c)
	if !isRead {
		c.index = start
	}
	return value, isRead
}

// readPhrase consumes an optional space and the longest phrase of phrases.
func readPhrase[Value any](c *cursor, phrases *lexicon[Value]) (Value, bool) {
	value, end, isFound := phrases.match(c.text, c.getIndexAfterSpace())
	if isFound {
		c.index = end
	}
	return value, isFound
}

func (c *cursor) getIndexAfterSpace() int {
	if c.index < len(c.text) && c.text[c.index] == ' ' {
		return c.index + 1
	}
	return c.index
}

func (c *cursor) peekRune() rune { return getRuneAt(c.text, c.index) }

// accept consumes an optional space and the first matching option. A Latin option must end a word.
func (c *cursor) accept(options ...string) bool {
	afterSpace := cursor{c.text, c.getIndexAfterSpace()}
	if !afterSpace.acceptAdjacent(options...) {
		return false
	}
	c.index = afterSpace.index
	return true
}

// acceptAdjacent is accept without the optional space.
func (c *cursor) acceptAdjacent(options ...string) bool {
	for _, option := range options {
		// Comparing the last byte first rejects most options at once; the first byte of Hangul hardly varies.
		end := c.index + len(option)
		if end > len(c.text) || c.text[end-1] != option[len(option)-1] || c.text[c.index:end] != option {
			continue
		}
		if !isLatin(getRuneBefore(c.text, end)) || !isLatin(getRuneAt(c.text, end)) {
			c.index = end
			return true
		}
	}
	return false
}

// isBefore reports whether accept would match, without moving the cursor.
func (c *cursor) isBefore(options ...string) bool {
	lookahead := *c
	return lookahead.accept(options...)
}

// isAfter reports whether the text before the cursor, less one space, ends with one of the options.
func (c *cursor) isAfter(options ...string) bool {
	preceding := strings.TrimSuffix(c.text[:c.index], " ")
	if preceding == "" {
		return false
	}
	for _, option := range options {
		if preceding[len(preceding)-1] != option[len(option)-1] {
			continue
		}
		remainder, hasSuffix := strings.CutSuffix(preceding, option)
		if hasSuffix && (!isLatin(getRuneAt(option, 0)) || !isLatin(getRuneBefore(remainder, len(remainder)))) {
			return true
		}
	}
	return false
}

// maxDigitCount keeps every number that is read, times its unit, within int64.
const maxDigitCount = 11

// readDigits consumes a run of digits at the cursor. digitCount is 0 when there is none or it is too long.
func (c *cursor) readDigits() (value, digitCount int) {
	end := c.index
	for ; end < len(c.text) && isDigit(rune(c.text[end])); end++ {
		if end-c.index == maxDigitCount {
			return 0, 0
		}
		value = value*10 + int(c.text[end]-'0')
	}
	digitCount, c.index = end-c.index, end
	return value, digitCount
}

// readNumber consumes an optional space and a number from minimum to maximum.
func (c *cursor) readNumber(minimum, maximum int) (int, bool) {
	afterSpace := cursor{c.text, c.getIndexAfterSpace()}
	value, digitCount := afterSpace.readDigits()
	if digitCount == 0 || digitCount > 4 || value < minimum || value > maximum {
		return 0, false
	}
	c.index = afterSpace.index
	return value, true
}

// readNumberWithUnit consumes a number from minimum to maximum that is followed by unit.
func (c *cursor) readNumberWithUnit(minimum, maximum int, unit string) (int, bool) {
	return attempt(c, func(c *cursor) (int, bool) {
		value, isRead := c.readNumber(minimum, maximum)
		return value, isRead && c.acceptAdjacent(unit)
	})
}

// isBeforeUnit reports whether the number that ends at the cursor is a quantity or part of a longer code.
func (c *cursor) isBeforeUnit() bool {
	return isLatin(c.peekRune()) || c.isBefore(quantityUnits...) && !c.isBefore(wordsStartingLikeUnits...)
}
