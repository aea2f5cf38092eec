package rules

// A value takes the cheapest term near it as its label. A term costs its distance in words, adjusted by these.
const (
	// costWeakCue lets "신청" beat the nearer "마감" in "신청 마감 6/10".
	costWeakCue = 3
	// costClauseBoundary applies per comma, bracket or connective between the term and the value.
	costClauseBoundary = 5
	// costInterveningValue applies when another value of the same type stands in between.
	costInterveningValue = 10
	// costUsedTerm gives "방문" to the first date of "6/20 방문 6/27 마감" only.
	costUsedTerm = 8
	// costLaterTopic keeps a value from taking the label that introduces the next one.
	costLaterTopic = 12
	// costPrecondition keeps "방문 후" from labelling the deadline that follows it.
	costPrecondition = 9
	// bonusTopic favours the label of "마감: 6/27" and "후기는 6/27".
	bonusTopic = 2
	// costHeading is the distance to a short line that stands above the value.
	costHeading = 2
	// costPreviousSentence is the distance to any other preceding sentence.
	costPreviousSentence = 14
	// maxLabelCost is the cost above which a term is unrelated to the value.
	maxLabelCost = 24

	// maxBonus bounds how much cheaper than its distance a term can be, so that far terms need no measuring.
	maxBonus = 6

	maxHeadingWordCount = 5
)

// labelMatch is a term with its cost for one value. The zero value means that no label was found.
type labelMatch struct {
	term *term
	cost int
}

func (m labelMatch) getCues() cue {
	if m.term == nil {
		return 0
	}
	return m.term.cues
}

// costFunction returns the extra cost of a term for one value, or false if the term cannot label it.
type costFunction func(t *term) (int, bool)

// findLabel returns the cheapest label of target. peers are the values of the same type in its sentence,
// and previousPeers those in the sentence before. The term on the left wins a tie.
func findLabel(target *value, peers, previousPeers []*value, getCost costFunction) labelMatch {
	best := labelMatch{cost: maxLabelCost + 1}
	consider := func(t *term, distance int) {
		if t.isNegated && !t.cues.has(cueNegation) {
			return
		}
		if extraCost, isLabel := getCost(t); isLabel && distance+extraCost < best.cost {
			best = labelMatch{t, distance + extraCost}
		}
	}

	s := target.sentence
	if previous := s.previous; previous != nil && !hasCurrentValue(previousPeers) && len(previous.terms) > 0 {
		baseCost := costPreviousSentence
		if isHeading(previous) && target.start-s.start <= len("- 기간: ") {
			baseCost = costHeading
		}
		lastWord := previous.terms[len(previous.terms)-1].lastWord
		for _, t := range previous.terms {
			consider(t, baseCost+lastWord-t.lastWord)
		}
	}
	for _, t := range s.terms {
		if max(target.firstWord-t.lastWord, t.firstWord-target.lastWord) <= best.cost+maxBonus {
			consider(t, measureDistance(t, target, peers))
		}
	}
	if best.term == nil {
		return labelMatch{}
	}
	return best
}

func measureDistance(t *term, target *value, peers []*value) int {
	var distance int
	var gap span
	if t.start < target.start {
		gap = span{t.end, target.start}
		distance = max(1, target.firstWord-t.lastWord) + (target.clause-t.clause)*costClauseBoundary
		if t.isTopic && !t.isUsed {
			distance -= bonusTopic
		}
	} else {
		gap = span{target.end, t.start}
		distance = max(1, t.firstWord-target.lastWord) + (t.clause-target.clause)*costClauseBoundary
		if t.isTopic && hasValueAfter(t, peers) {
			distance += costLaterTopic
		}
	}

	if t.isUsed {
		distance += costUsedTerm
	}
	for _, peer := range peers {
		switch {
		case peer.start < gap.start || peer.end > gap.end:
		case peer.isReplaced:
			// The new half of a correction inherits the label of the old half.
			distance -= peer.lastWord - peer.firstWord + 1
		default:
			distance += costInterveningValue
		}
	}
	return distance
}

func hasValueAfter(t *term, values []*value) bool {
	return len(values) > 0 && values[len(values)-1].start >= t.end
}

func hasCurrentValue(values []*value) bool {
	for _, v := range values {
		if !v.isReplaced {
			return true
		}
	}
	return false
}

// isHeading reports whether s is a short line of its own.
func isHeading(s *sentence) bool {
	return s.wordCount <= maxHeadingWordCount && s.next.lineStart != s.lineStart &&
		(s.previous == nil || s.previous.lineStart != s.lineStart || s.previous.wordCount == 1)
}

// getCompoundCues returns the cues of label and of the terms that form one phrase with it.
func getCompoundCues(text string, label *term) cue {
	var cues cue
	terms := label.sentence.terms
	for index, t := range terms {
		if index > 0 && !isJoined(text, terms[index-1], t) {
			if t.start > label.start {
				break
			}
			cues = 0
		}
		cues |= t.cues
	}
	return cues
}

func isJoined(text string, left, right *term) bool {
	between := cursor{text, left.end}
	if between.getIndexAfterSpace() != right.start {
		between.accept("&", "·", "/", "+", "과", "와", "후")
	}
	return between.getIndexAfterSpace() == right.start
}

// getClauseCues returns the cues of the terms that share a clause with v, and of its heading.
func getClauseCues(v *value) cue {
	var cues cue
	for _, t := range v.sentence.terms {
		if t.clause == v.clause && !t.isNegated {
			cues |= t.cues
		}
	}
	if previous := v.sentence.previous; previous != nil && cues == 0 && isHeading(previous) {
		cues = previous.cues
	}
	return cues
}
