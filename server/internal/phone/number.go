// Package phone verifies that a user owns a Korean mobile number.
package phone

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/width"
)

// The first group is the number without its country code and trunk prefix.
var mobileNumberPattern = regexp.MustCompile(`^(?:(?:\+|00)?820?|0)(10[0-9]{8}|1[16-9][0-9]{7,8})$`)

// ParseMobileNumber returns input in E.164 form, or false if it is not a Korean mobile number.
func ParseMobileNumber(input string) (string, bool) {
	match := mobileNumberPattern.FindStringSubmatch(strings.Map(dropSeparator, width.Fold.String(input)))
	if match == nil {
		return "", false
	}
	return "+82" + match[1], true
}

// dropSeparator also drops format characters (Cf): contact apps wrap a copied number in direction marks.
func dropSeparator(character rune) rune {
	if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) || strings.ContainsRune(".()", character) {
		return -1
	}
	return character
}
