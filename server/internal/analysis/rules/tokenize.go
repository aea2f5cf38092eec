package rules

import (
	"strings"
	"unicode/utf8"
)

// These end a sentence that has no punctuation. They bound the search for each label, which keeps
// the running time linear in the length of the text.
const (
	maxSentenceLength     = 700
	maxSentenceValueCount = 10
)

type tokenizer struct {
	cursor
	quotedLines  map[int]bool
	sentences    []*sentence
	current      *sentence
	lineStart    int
	word, clause int
}

func tokenize(page layout) []*sentence {
	t := &tokenizer{cursor: cursor{text: page.text}, quotedLines: page.quotedLines}
	t.startSentence()
	for t.index < len(t.text) {
		if !t.readLink() && !t.readValue() && !t.readTerm() {
			t.readCharacter()
		}
		if t.index-t.current.start > maxSentenceLength || len(t.current.dates)+len(t.current.amounts) > maxSentenceValueCount {
			t.endSentence()
		}
	}
	t.endSentence()
	return t.sentences
}

func (t *tokenizer) startSentence() {
	t.clause++
	t.current = &sentence{span: span{start: t.index}, lineStart: t.lineStart, isQuoted: t.quotedLines[t.lineStart]}
}

func (t *tokenizer) endSentence() {
	finished := t.current
	finished.end = t.index
	t.startSentence()
	content := strings.Trim(t.text[finished.start:finished.end], " \n.!?~-=:;)^")
	if content == "" {
		return
	}
	finished.wordCount = strings.Count(content, " ") + 1
	if len(t.sentences) > 0 {
		finished.previous = t.sentences[len(t.sentences)-1]
		finished.previous.next = finished
	}
	t.sentences = append(t.sentences, finished)
}

// takePosition returns the position of the token from start to the cursor and counts its words.
func (t *tokenizer) takePosition(start int) position {
	firstWord := t.word
	t.word += strings.Count(t.text[start:t.index], " ")
	return position{span: span{start, t.index}, firstWord: firstWord, lastWord: t.word, clause: t.clause}
}

func (t *tokenizer) readLink() bool {
	start := t.index
	switch {
	case t.text[start] >= utf8.RuneSelf || t.text[start] == ' ':
		return false
	case readURL(&t.cursor):
		t.current.urls = append(t.current.urls, span{start, t.index})
	case readPhoneNumber(&t.cursor):
		t.current.phones = append(t.current.phones, span{start, t.index})
	case readHashtag(&t.cursor):
		t.current.hashtags = append(t.current.hashtags, span{start + len("#"), t.index})
	default:
		return skipCode(&t.cursor)
	}
	return true
}

func (t *tokenizer) readValue() bool {
	start, s := t.index, t.current
	isNumber := isDigit(t.peekRune())
	if _, _, isFound := calendarStarts.match(t.text, start); !isFound && !isNumber {
		_, _, isAmount := amountStarts.match(t.text, start)
		return isAmount && t.readAmountToken()
	}

	if !canStartCalendarValue(t.cursor) {
		return t.readAmountToken()
	}

	if dayCount, isRead := attempt(&t.cursor, readDuration); isRead {
		s.durations = append(s.durations, &durationToken{value: t.takeValue(start), dayCount: dayCount})
	} else if dayCount, isRead := attempt(&t.cursor, readExtension); isRead {
		s.extensions = append(s.extensions, &durationToken{value: t.takeValue(start), dayCount: dayCount})
	} else if phrase, isRead := attempt(&t.cursor, readDatePhrase); isRead {
		s.dates = append(s.dates, &dateToken{value: t.takeValue(start), datePhrase: phrase, isTopic: !phrase.hasTime && phrase.bound == onDate && t.isBefore("은 ", "는 ")})
	} else if clock, isRead := attempt(&t.cursor, readTime); isRead {
		s.times = append(s.times, &timeToken{value: t.takeValue(start), clockTime: clock})
	}
	return t.index > start || t.readAmountToken()
}

// canStartCalendarValue is false at "5만원", at the article of "a photo" and at the 12 of "12 34 56". Trying every
// date reader at those would dominate the running time of a price list or a table.
func canStartCalendarValue(c cursor) bool {
	if c.acceptAdjacent("a ") {
		return c.isBefore("day", "week", "fortnight")
	}
	if _, digitCount := c.readDigits(); digitCount == 0 {
		return true
	}
	if c.acceptAdjacent("만", "천", ",000") {
		return false
	}
	if !c.acceptAdjacent(" ") {
		return true
	}
	_, digitCount := c.readDigits()
	return digitCount == 0 || !c.acceptAdjacent(" ") || !isDigit(c.peekRune())
}

func (t *tokenizer) readAmountToken() bool {
	start := t.index
	amount, isRead := attempt(&t.cursor, readAmount)
	if isRead {
		t.current.amounts = append(t.current.amounts, &amountToken{value: t.takeValue(start), writtenAmount: amount})
	}
	return isRead
}

func (t *tokenizer) takeValue(start int) value {
	return value{position: t.takePosition(start), sentence: t.current}
}

func (t *tokenizer) readTerm() bool {
	start := t.index
	cues, end, isFound := matchTerm(t.text, start)
	if !isFound {
		return false
	}
	t.index = end
	if cues.has(cueConjunction) {
		t.clause++
	}
	t.current.terms = append(t.current.terms, &term{position: t.takePosition(start), sentence: t.current, cues: cues})
	t.current.cues |= cues
	return true
}

// matchTerm returns the longest phrase at start, unless its last syllable belongs to the next word:
// "방문기간" is 방문 and 기간, although 방문기 is a phrase too.
func matchTerm(text string, start int) (cues cue, end int, isFound bool) {
	cues, end, isFound = vocabulary.match(text, start)
	if !isFound || !isHangul(getRuneAt(text, end)) {
		return cues, end, isFound
	}
	lastStart := end - utf8.RuneLen(getRuneBefore(text, end))
	if nextCues, nextEnd, _ := vocabulary.match(text, lastStart); nextEnd > end && nextCues.has(cuePeriod|cueDue) {
		if shorterCues, shorterEnd, _ := vocabulary.match(text[:lastStart], start); shorterEnd == lastStart {
			return shorterCues, shorterEnd, true
		}
	}
	return cues, end, true
}

var (
	sentenceEndings = []string{"니다", "세요", "어요", "아요", "에요", "예요", "해요", "게요", "까요", "나요", "네요", "려요", "돼요", "구요", "고요", "셔요", "임다"}
	clauseEndings   = []string{"고", "이구", "하구", "되구", "시구", "없어", "이라", "며", "는데", "인데", "은데", "으니", "이니", "오니", "니까", "으면", "시면", "되면", "지만", "셔서", "어서", "아서", "라서", "해서", "져서", "부탁", "요망"}
	// nounsEndingLikeClauses end in 고 without being verbs.
	nounsEndingLikeClauses = []string{"원고", "광고", "참고", "출고", "입고", "재고", "공고", "최고", "초고", "말고"}
)

// readCharacter consumes text that is no token, and tracks the word, clause and sentence boundaries in it.
func (t *tokenizer) readCharacter() {
	before := t.cursor
	character, size := utf8.DecodeRuneInString(t.text[t.index:])
	t.index += size

	switch character {
	case '\n':
		t.lineStart = t.index
		t.endSentence()
	case '!', '?':
		t.endSentence()
	case '.':
		if next := t.peekRune(); !isDigit(next) && !isLatin(next) && !before.isAfter("approx", "incl", "no", "vs") {
			t.endSentence()
		}
	case ',', ';', '/', '|', '(', ')', '+', '→', '※':
		t.clause++
	case ' ':
		t.readSpace(before)
	default:
		t.skipRestOfWord(character)
	}
}

func (t *tokenizer) readSpace(before cursor) {
	previous := getRuneBefore(t.text, before.index)
	// A colon, dash or tilde between a label and its value is not a word.
	if previous != ' ' && !t.isBefore(": ", "- ", "~ ") {
		t.word++
	}
	switch {
	case !isHangul(previous):
	case before.isAfter(sentenceEndings...):
		t.endSentence()
	case before.isAfter(clauseEndings...) && !before.isAfter(nounsEndingLikeClauses...):
		t.clause++
	}
}

// skipRestOfWord keeps a token from starting inside a Latin word or a number.
func (t *tokenizer) skipRestOfWord(first rune) {
	for isLatin(first) && isLatin(t.peekRune()) || isDigit(first) && isDigit(t.peekRune()) {
		t.index++
	}
}
