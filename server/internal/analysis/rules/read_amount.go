package rules

import (
	"math"
	"unicode/utf8"

	"duedam/server/internal/analysis"
)

// minAmount excludes counts and list numbers; no campaign pays less.
const minAmount = 1000

// writtenAmount is a sum of money in won.
type writtenAmount struct {
	won int64
	// hasCurrency is false for "25만" and "50,000", which are money only next to a label.
	hasCurrency bool
}

// readAmount reads "50,000원", "3만 5천원", "1.5만", "오만 원", "₩900,000", "KRW 120,000" and "150k won".
func readAmount(c *cursor) (writtenAmount, bool) {
	if c.isAfter("$", "usd", "€", "£", "¥") {
		return writtenAmount{}, false
	}
	hasPrefix := c.accept("₩", `\`, "krw")
	c.index = c.getIndexAfterSpace()
	startsWithDigit := isDigit(c.peekRune())
	value := readKoreanNumber(c)
	switch {
	case c.acceptAdjacent("k"), c.accept("thousand"):
		value *= 1000
	case c.accept("million", "mil", "m"):
		value *= 1_000_000
	}

	hasSuffix := !c.isBefore("원고") && c.accept("원", "won", "krw", "₩")
	amount := writtenAmount{won: int64(math.Round(min(value, analysis.MaxAmount+1))), hasCurrency: hasPrefix || hasSuffix}
	if !amount.hasCurrency && (!startsWithDigit || amount.won%100 != 0 || c.isBefore(nonMoneyUnits...) && !c.isBefore(wordsStartingLikeNonMoneyUnits...) || c.acceptAdjacent("+ ") || c.isAfter("m")) {
		return amount, false
	}
	return amount, amount.won >= minAmount && amount.won <= analysis.MaxAmount
}

var nonMoneyUnits = []string{
	"p", "포인트", "점", "캐시", "명", "자", "회", "개", "뷰", "팔로워", "구독", "이상", "병", "장", "채", "년", "보", "화소", "달러", "엔",
	"points", "pts", "followers", "subscribers", "views", "words", "characters", "usd", "dollars", "mah", "ml", "mg", "g", "-",
}

var wordsStartingLikeNonMoneyUnits = []string{"보내", "보장", "자동", "회신", "채워", "명목"}

// readKoreanNumber reads digits and Sino-Korean numerals in any mix. It returns 0 when there are none.
func readKoreanNumber(c *cursor) float64 {
	// total holds the finished 만 and 억 groups, group the value below them, and pending the last digits.
	var total, group, pending float64
	for {
		lookahead := *c
		if pending == 0 || isBeforeLargeUnit(lookahead) {
			lookahead.index = lookahead.getIndexAfterSpace()
		}
		character := lookahead.peekRune()
		unit := float64(sinoKoreanUnits[character])
		switch {
		case isDigit(character) && pending == 0:
			if pending = readDecimal(&lookahead); pending == 0 || total+group > 0 && !continuesAmount(lookahead) {
				return total + group
			}
		case sinoKoreanDigits[character] > 0 && pending == 0:
			lookahead.index += utf8.RuneLen(character)
			if sinoKoreanUnits[lookahead.peekRune()] == 0 {
				return total + group
			}
			pending = float64(sinoKoreanDigits[character])
		case unit >= 10_000 && (total == 0 || group+pending > 0):
			lookahead.index += utf8.RuneLen(character)
			total, group, pending = total+max(group+pending, 1)*unit, 0, 0
		case unit > 0 && unit < 10_000:
			lookahead.index += utf8.RuneLen(character)
			group, pending = group+max(pending, 1)*unit, 0
		default:
			return total + group + pending
		}
		*c = lookahead
	}
}

func isBeforeLargeUnit(c cursor) bool { return c.isBefore("만원", "만 원", "천원", "천 원") }

// continuesAmount reports whether the digits before the cursor belong to the amount, as the 5 of "3만 5천" does
// and the 6 of "3만 6개월" does not.
func continuesAmount(c cursor) bool {
	return sinoKoreanUnits[c.peekRune()] > 0 || c.acceptAdjacent("원")
}

// readDecimal reads digits with thousands separators and a fraction.
func readDecimal(c *cursor) float64 {
	whole, _ := c.readDigits()
	value := float64(whole)
	for {
		lookahead := *c
		separator := lookahead.peekRune()
		if !lookahead.acceptAdjacent(",", ".") {
			return value
		}
		digits, digitCount := lookahead.readDigits()
		switch {
		case digitCount == 3:
			*c, value = lookahead, value*1000+float64(digits)
		case separator == '.' && digitCount > 0:
			*c = lookahead
			return value + float64(digits)/math.Pow10(digitCount)
		default:
			return value
		}
	}
}
