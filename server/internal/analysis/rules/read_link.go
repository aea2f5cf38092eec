package rules

import (
	"strings"
	"unicode"
)

// readURL consumes a web address, without the punctuation that closes its sentence.
func readURL(c *cursor) bool {
	remainder := c.text[c.index:]
	if !strings.HasPrefix(remainder, "http://") && !strings.HasPrefix(remainder, "https://") && !strings.HasPrefix(remainder, "www.") {
		return false
	}
	length := strings.IndexFunc(remainder, func(character rune) bool {
		return character <= ' ' || character > '~' || strings.ContainsRune(`<>"`, character)
	})
	if length < 0 {
		length = len(remainder)
	}
	c.index += len(strings.TrimRight(remainder[:length], ".,!?)]'"))
	return true
}

// readHashtag consumes "#" and the word after it. "#1" is a number, not a hashtag.
func readHashtag(c *cursor) bool {
	word, hasSign := strings.CutPrefix(c.text[c.index:], "#")
	if !hasSign || !unicode.IsLetter(getRuneAt(word, 0)) {
		return false
	}
	remainder := strings.TrimLeftFunc(word, func(character rune) bool {
		return unicode.IsLetter(character) || isDigit(character) || character == '_'
	})
	c.index = len(c.text) - len(remainder)
	return true
}

// readPhoneNumber consumes a Korean number such as 02-123-4567, 01012345678, +82 10 1234 5678 or 1588-1234.
func readPhoneNumber(c *cursor) bool {
	lookahead := *c
	isInternational := lookahead.acceptAdjacent("+82")
	isServiceNumber := strings.HasPrefix(c.text[c.index:], "15") || strings.HasPrefix(c.text[c.index:], "16")
	if !isInternational && !isServiceNumber && c.peekRune() != '0' {
		return false
	}
	if isInternational {
		lookahead.acceptAdjacent("-", " ")
	}

	var totalDigitCount, lastDigitCount, groupCount int
	for groupCount < 3 && totalDigitCount < 9 {
		next := lookahead
		if groupCount > 0 && !next.acceptAdjacent("-", ".", " ", ")") {
			break
		}
		_, digitCount := next.readDigits()
		if digitCount < 2 {
			break
		}
		lookahead, lastDigitCount = next, digitCount
		totalDigitCount += digitCount
		groupCount++
	}

	isPhoneNumber := totalDigitCount >= 9 && totalDigitCount <= 12 && lastDigitCount >= 4
	if isServiceNumber {
		isPhoneNumber = groupCount == 2 && totalDigitCount == 8 && lastDigitCount == 4
	}
	if isPhoneNumber {
		*c = lookahead
	}
	return isPhoneNumber
}

// maxCodeLength bounds the lookahead of skipCode. Anything this long without a space is a code.
const maxCodeLength = 80

// skipCode consumes an e-mail address, a handle or a serial number such as 6012-1225-0103 or BR-620,
// whose parts would otherwise be read as dates or vocabulary.
func skipCode(c *cursor) bool {
	first := c.peekRune()
	if !isLatin(first) && !isDigit(first) {
		return false
	}
	end := c.index
	for end < min(len(c.text), c.index+maxCodeLength) && isCodeCharacter(rune(c.text[end])) {
		end++
	}
	code := strings.TrimRight(c.text[c.index:end], ".-")
	isCode := end-c.index == maxCodeLength || strings.Contains(code, "@") && strings.Contains(code, ".") || strings.Contains(code, "_") || isSerialNumber(code)
	if isCode {
		c.index += len(code)
	}
	return isCode
}

func isCodeCharacter(character rune) bool {
	return isLatin(character) || isDigit(character) || strings.ContainsRune("-_.@", character)
}

// isSerialNumber reports whether a hyphen in code is followed by three or more digits that are not a year.
func isSerialNumber(code string) bool {
	_, remainder, hasHyphen := strings.Cut(code, "-")
	if !hasHyphen {
		return false
	}
	for group := range strings.SplitSeq(remainder, "-") {
		digits := cursor{text: group}
		number, digitCount := digits.readDigits()
		if digitCount >= 3 && digitCount == len(group) && (number < 2000+minShortYear || number > 2000+maxShortYear) {
			return true
		}
	}
	return false
}
