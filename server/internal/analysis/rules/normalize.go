package rules

import (
	"bytes"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// span is a half-open range of byte offsets into the normalized text.
type span struct{ start, end int }

// normalizedText is the input in NFKC with LF line ends, single spaces, and no emoji or blank lines.
type normalizedText struct {
	text string
	// sourceRanges holds, for each byte of text, the code point range of the input that produced it.
	sourceRanges []sourceRange
}

type sourceRange struct{ start, end int32 }

const droppedRune = -1

var equivalentRunes = map[rune]rune{
	'\r': '\n', '\u2028': '\n', '\u2029': '\n',
	'‐': '-', '‑': '-', '‒': '-', '–': '-', '—': '-', '―': '-', '−': '-',
	'∼': '~', '〜': '~', '⁓': '~',
	'‘': '\'', '’': '\'', '“': '"', '”': '"', '「': '"', '」': '"', '『': '"', '』': '"',
	'【': '[', '】': ']', '〔': '[', '〕': ']', '〈': '<', '〉': '>', '《': '<', '》': '>',
	'⇒': '→', '➡': '→', '➔': '→', '➜': '→', '。': '.', '⁄': '/', '∕': '/', '•': '·', 'ᆞ': '·', '・': '·',
}

func normalize(input string) normalizedText {
	input = string([]rune(input)) // one U+FFFD per invalid byte, so code point offsets match []rune(input)
	output := make([]byte, 0, len(input))
	sourceRanges := make([]sourceRange, 0, len(input))

	var sourceIndex int32
	for remainder := input; remainder != ""; {
		source, segment := cutSegment(remainder)
		remainder = remainder[len(source):]
		current := sourceRange{sourceIndex, sourceIndex + int32(utf8.RuneCountInString(source))} //nolint:gosec // a segment has at most 32 code points
		sourceIndex = current.end

		for _, character := range segment {
			character = simplifyRune(character)
			if character == '\n' {
				output = bytes.TrimSuffix(output, []byte{' '})
				sourceRanges = sourceRanges[:len(output)]
			}
			if character == droppedRune || (character == ' ' || character == '\n') && endsWithWhitespace(output) {
				continue
			}
			output = utf8.AppendRune(output, character)
			for len(sourceRanges) < len(output) {
				sourceRanges = append(sourceRanges, current)
			}
		}
	}
	return normalizedText{text: string(output), sourceRanges: sourceRanges}
}

// cutSegment returns the first character of text with its combining marks, as written and in NFKC.
func cutSegment(text string) (source, normalized string) {
	first, size := utf8.DecodeRuneInString(text)
	if isPlain(first) && isPlain(getRuneAt(text, size)) {
		return text[:size], text[:size]
	}
	source = text[:max(size, norm.NFKC.NextBoundaryInString(text, true))]
	if isListNumber(source) {
		return source, " "
	}
	return source, norm.NFKC.String(source)
}

// isPlain reports whether character is in NFKC and never combines with the one before it.
func isPlain(character rune) bool { return character < utf8.RuneSelf || isHangul(character) }

func simplifyRune(character rune) rune {
	if isHangul(character) || character == '\n' || character == '→' || character >= ' ' && character <= '~' {
		return character
	}
	if equivalent, isFound := equivalentRunes[character]; isFound {
		return equivalent
	}
	switch {
	case unicode.In(character, unicode.Cf, unicode.Mn, unicode.Me):
		return droppedRune
	case unicode.IsSpace(character), isJamo(character), unicode.In(character, unicode.So, unicode.Sk, unicode.Cc):
		return ' '
	}
	return character
}

// isListNumber reports whether source is a bullet such as ① or a keycap emoji, which NFKC would turn into a digit.
func isListNumber(source string) bool {
	first, _ := utf8.DecodeRuneInString(source)
	return first >= '①' && first <= '⒛' || strings.HasSuffix(source, "\u20E3")
}

func endsWithWhitespace(output []byte) bool {
	return len(output) == 0 || output[len(output)-1] == ' ' || output[len(output)-1] == '\n'
}

// lowerASCII lowers only A to Z, so every byte offset stays valid.
func lowerASCII(text string) []byte {
	lowered := []byte(text)
	for index, character := range lowered {
		if character >= 'A' && character <= 'Z' {
			lowered[index] += 'a' - 'A'
		}
	}
	return lowered
}

func isHangul(character rune) bool { return character >= '가' && character <= '힣' }
func isLatin(character rune) bool  { return character >= 'a' && character <= 'z' }
func isDigit(character rune) bool  { return character >= '0' && character <= '9' }

// isJamo reports whether character is a Hangul letter outside a syllable, as in the emoticons ㅠㅠ and ㅎㅎ.
func isJamo(character rune) bool { return character >= '\u1100' && character <= '\u11FF' }

func getRuneAt(text string, index int) rune {
	character, _ := utf8.DecodeRuneInString(text[index:])
	return character
}

func getRuneBefore(text string, index int) rune {
	character, _ := utf8.DecodeLastRuneInString(text[:index])
	return character
}
