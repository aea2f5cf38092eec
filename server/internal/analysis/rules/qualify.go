package rules

import (
	"slices"
	"strings"
)

const (
	// negationReach is the number of words within which a negation applies to a term.
	negationReach = 3
)

// removeInstructions drops every sentence that addresses a language model, with the rest of its line.
func removeInstructions(sentences []*sentence) []*sentence {
	instructionLine := -1
	return slices.DeleteFunc(sentences, func(s *sentence) bool {
		if s.cues.has(cueModelAddressee) || s.cues.has(cueDismissal) && s.cues.has(cueInstructions) {
			instructionLine = s.lineStart
		}
		if s.lineStart != instructionLine {
			return false
		}
		// Its neighbours keep their links, so they must find nothing in it.
		s.terms, s.dates, s.cues = nil, nil, 0
		return true
	})
}

// qualifyTerms marks the terms of s that are topics, preconditions or negated.
func qualifyTerms(text string, s *sentence) {
	for index, current := range s.terms {
		after := cursor{text, current.end}
		after.acceptAdjacent("일자", "일시", "일", "날")
		current.isTopic = after.isBefore(":", "]") || after.acceptAdjacent("은 ", "는 ")
		current.isPrecondition = isPrecondition(text, current)
		current.isIncidental = after.isBefore("때문", "탓", "관계로", "사정으로", "로 인해", "으로 인해") || isInSenderName(text, s, index)

		for _, other := range s.terms[index+1:] {
			if other.clause != current.clause || other.firstWord-current.lastWord > negationReach {
				break
			}
			if current.isTopic && !other.cues.has(cueNegation|cueAnyPosting|cueSubmit|cueOptional) && !current.cues.has(cueNegator) {
				// In "글은 방문일 말고", the negation applies to the nearer word.
				break
			}
			current.isNegated = current.isNegated || other.cues.has(cueNegation) && !hasValueBetween(s, current.end, other.start)
			other.isNegated = other.isNegated || current.cues.has(cueNegator)
		}
	}
	// In "리뷰 등록 기간:" every word of the compound is the topic.
	for index := len(s.terms) - 2; index >= 0; index-- {
		current, next := s.terms[index], s.terms[index+1]
		if next.isTopic && next.start-current.end <= 1 && !current.isPrecondition {
			current.isTopic = true
		}
		// "리뷰 등록 후" is one event.
		if next.isPrecondition && next.start-current.end <= 1 && current.cues.has(cueContent) && next.cues.has(cueSubmit|cueRelease) {
			current.isPrecondition = true
		}
	}
}

// isInSenderName reports whether the term at index is only a part of the bracketed word that opens s.
func isInSenderName(text string, s *sentence, index int) bool {
	if index > 0 || text[s.start] != '[' {
		return false
	}
	name, _, isClosed := strings.Cut(text[s.start:s.end], "]")
	nameEnd := s.start + len(name)
	if !isClosed || strings.Contains(name, " ") || s.terms[0].end > nameEnd {
		return false
	}
	isOnlyTerm := len(s.terms) == 1 || s.terms[1].start > nameEnd
	remainderLength := len(name) - len("[") - (s.terms[0].end - s.terms[0].start)
	// One further syllable makes a label, as in "[마감일]".
	return isOnlyTerm && remainderLength > len("일")
}

func isPrecondition(text string, t *term) bool {
	after := cursor{text, t.end}
	after.acceptAdjacent("하신", "한", "완료", " 완료", " 확인", "일로", "일", "날로", " 날로", " 날", "로", "으로", "하시고", "하고", "받으시고", "받으신", "받고")
	if after.isBefore("후기") {
		return false
	}
	if t.cues.has(cueAnyVisit|cueReceipt) && isCompletedVerb(cursor{text, t.end}) {
		return true
	}
	before := cursor{text, t.start}
	return after.isBefore("후", "뒤", "이후", "부터", "기준", "다음", "당일", "익일", "+", "나면", "되면", "끝나면", "받으면") || after.isAfter("고") && !t.cues.has(cueDraft|cueUnrelated) ||
		before.isAfter("after", "after the", "after your", "of the", "of your", "days of", "week of", "weeks of", "once", "once the", "once your", "from the", "from your", "following your")
}

// isCompletedVerb reports whether the stem before the cursor is inflected as in "다녀가신 후" or "다녀가시고".
func isCompletedVerb(c cursor) bool {
	c.acceptAdjacent("해 주", "해주", "해 보", "해보", "하")
	return c.acceptAdjacent("시고", "고 나") || c.acceptAdjacent("신", "은", "본", "준") && c.isBefore("후", "뒤", "다음", "이후", "날로", "날부터")
}

func hasValueBetween(s *sentence, start, end int) bool {
	isBetween := func(v value) bool { return v.start >= start && v.end <= end }
	return slices.ContainsFunc(s.dates, func(date *dateToken) bool { return isBetween(date.value) }) ||
		slices.ContainsFunc(s.amounts, func(amount *amountToken) bool { return isBetween(amount.value) })
}

var (
	replacedSuffixes = []string{
		"였던", "이었던", "이던", "였는데", "이었는데", "였으나", "이었으나", "였지만", "이었지만", "말고", "아니라", "아니고", "아닌", "이 아니", "가 아니",
		"이 아닌", "가 아닌", "이 아닙", "가 아닙", "대신", "로 안내드렸", "으로 안내드렸", "로 잘못", "으로 잘못", "라고 했", "이라고 했", "로 말씀드렸",
		"예정이던", "예정이었", "로 예정됐던", "로 예정되었던", "로 예정되어 있던", "was a typo",
	}
	replacedPrefixes = []string{"not", "not on", "not by", "not at", "(was", "instead of", "rather than"}
	arrows           = []string{"→", "->", "=>", ">"}
)

// markCorrections finds the old and new halves of each correction among values, which are of one type.
func markCorrections(text string, s *sentence, values []*value) {
	for index, current := range values {
		before, after := cursor{text, current.start}, cursor{text, current.end}
		isLast := index == len(values)-1
		isChanged := !isLast && (s.cues.has(cueChange) || s.cues.has(cueFormer))
		pointsToNext := !isLast && after.accept(arrows...) && isCorrectionGap(text[after.index:max(after.index, values[index+1].start)])

		current.isReplaced = pointsToNext || after.isBefore(replacedSuffixes...) || before.isAfter(replacedPrefixes...) ||
			isChanged && (after.isBefore("에서") || before.isAfter("from", "was", "said")) ||
			!isLast && after.isBefore("에서") && (&cursor{text, values[index+1].end}).isBefore("로", "으로") ||
			!isLast && hasRetrospectiveVerb(text[current.end:max(current.end, values[index+1].start)]) && s.cues.has(cueChange) ||
			isMarkedFormer(s, current, values[:index])
	}

	hasReplaced := slices.ContainsFunc(values, func(v *value) bool { return v.isReplaced })
	// A change may be announced in a sentence or heading of its own: "정정합니다."
	isAnnounced := s.previous != nil && s.previous.cues.has(cueChange) && len(s.previous.dates)+len(s.previous.amounts) == 0
	for _, current := range values {
		current.isReplacement = !current.isReplaced && (hasReplaced || isAnnounced || s.cues.has(cueChange))
	}
}

// retrospectiveReach is the number of words after a value in which its verb is looked for.
const retrospectiveReach = 3

// hasRetrospectiveVerb reports whether the text after a value calls it an earlier plan: "로 잡혀 있던", "에 예약하셨던".
func hasRetrospectiveVerb(following string) bool {
	words := strings.Fields(following)
	return slices.ContainsFunc(words[:min(len(words), retrospectiveReach)], func(word string) bool { return strings.HasSuffix(word, "던") })
}

// isCorrectionGap tells "6/20 → 6/27" from a list of steps such as "발송 6/20 → 리뷰 6/27".
func isCorrectionGap(gap string) bool {
	return slices.Contains([]string{"", "변경", "연장", "신규", "new", "now", "by"}, strings.Trim(gap, " :~()[]"))
}

// isMarkedFormer reports whether a word such as "기존" introduces current rather than one of the earlier values.
func isMarkedFormer(s *sentence, current *value, earlier []*value) bool {
	if !s.cues.has(cueFormer) || containsAnyTerm(s, cueSameTime) {
		return false
	}
	for _, t := range s.terms {
		isIntroduction := t.cues.has(cueFormer) && t.end <= current.start && t.clause == current.clause
		if isIntroduction && (len(earlier) == 0 || earlier[len(earlier)-1].end <= t.start) {
			return true
		}
	}
	return false
}

func containsAnyTerm(s *sentence, cues cue) bool {
	return slices.ContainsFunc(s.terms, func(t *term) bool { return t.cues.has(cues) && !t.isNegated })
}

// qualifySentence applies every rule of this file to s.
func qualifySentence(text string, s *sentence) {
	qualifyTerms(text, s)
	markCorrections(text, s, listValues(s.dates))
	markCorrections(text, s, listValues(s.times))
	markCorrections(text, s, listValues(s.amounts))
	markCorrections(text, s, listValues(s.durations))
}

// valueToken is implemented by every token type that embeds value.
type valueToken interface{ getValue() *value }

func (v *value) getValue() *value { return v }

func listValues[Token valueToken](tokens []Token) []*value {
	values := make([]*value, len(tokens))
	for index, token := range tokens {
		values[index] = token.getValue()
	}
	return values
}
