package rules

import (
	"slices"
	"strings"
)

type amountRole int

const (
	amountUnrelated amountRole = iota
	amountFee
	amountManuscriptFee
	amountAllowance
	amountGoods
)

// labelledAmount is an amount with what it is for.
type labelledAmount struct {
	*amountToken
	role amountRole
	// item tells parts of the fee apart: the label's text and the platform that the amount pays for.
	item amountItem
	// isInferred marks cash that has no label of its own, as in "릴스 1건에 20만원 드립니다".
	isInferred bool
	isTotal    bool
}

type amountItem struct {
	label    string
	platform cue
}

const (
	strongAmountCues = cueAnyCash | cueGoods | cueOtherAmount
	weakAmountCues   = cuePayVerb | cueAnyPlatform
	// maxBareAmountCost requires the label of a number without a currency to be in its own clause.
	maxBareAmountCost = 6
	// maxAdjacentCost is the cost of a label that stands next to its amount.
	maxAdjacentCost = 2
)

var (
	// goodsSuffixes directly follow an amount that is the price of goods, whatever label precedes it.
	goodsSuffixes = []string{"상당", "짜리", "어치", "권", "대 ", "한도", "이용권", "식사권", "상품권", "면제", "per night", "a night", "(waived", "worth", "voucher", "gift", "credit", "value", "store credit"}
	// unrelatedSuffixes and unrelatedPrefixes mark a threshold, a discount or the amount left after tax.
	unrelatedSuffixes = []string{"이상", "초과", "할인", "쿠폰", "포인트", "적립", "off", "coupon", "after tax", "after withholding", "net of", "in points"}
	unrelatedPrefixes = []string{"공제 후", "제외 후", "제외한", "공제한", "떼고", "제하고", "떼면", "빼고", "세후", "net", "$"}
)

func (d *document) labelAmounts() []labelledAmount {
	var amounts []labelledAmount
	for _, s := range d.sentences {
		peers := listValues(s.amounts)
		var previousPeers []*value
		if s.previous != nil {
			previousPeers = listValues(s.previous.amounts)
		}
		for _, amount := range s.amounts {
			match := findLabel(&amount.value, peers, previousPeers, func(t *term) (int, bool) { return getAmountLabelCost(t, amount) })
			if amount.isReplaced {
				continue
			}
			labelled := d.interpretAmount(amount, match)
			if match.term != nil && match.term.cues.has(strongAmountCues) && labelled.role != amountUnrelated && labelled.item.platform == 0 {
				match.term.isUsed = true
			}
			amounts = append(amounts, labelled)
		}
	}
	return amounts
}

func getAmountLabelCost(t *term, amount *amountToken) (int, bool) {
	switch {
	case t.cues.has(cueAnyCash) && t.start > amount.start && introducesAmount(t):
		return 0, false
	case t.cues.has(cueAnyCash) && t.start < amount.start:
		// A fee label reaches further than others: "원고료는 제품 제공과 별도로 5만원".
		return -1, true
	case t.cues.has(strongAmountCues), t.cues.has(cuePayment) && t.start >= amount.end && t.start-amount.end <= 1:
		return 0, true
	case t.cues.has(weakAmountCues):
		return costWeakCue, true
	default:
		return 0, false
	}
}

// introducesAmount reports whether an amount follows t within two words.
func introducesAmount(t *term) bool {
	return slices.ContainsFunc(t.sentence.amounts, func(amount *amountToken) bool {
		return amount.start >= t.end && amount.clause == t.clause && amount.firstWord-t.lastWord <= 2
	})
}

func (d *document) interpretAmount(amount *amountToken, match labelMatch) labelledAmount {
	labelled := labelledAmount{amountToken: amount}
	before, after := cursor{d.text, amount.start}, cursor{d.text, amount.end}
	cues := match.getCues()
	isAgreed := amount.isReplacement || amount.sentence.cues.has(cueAgreement)

	switch {
	case after.isBefore(goodsSuffixes...), before.isAfter("usual", "normally", "regular", "worth"):
		labelled.role = amountGoods
	case after.isBefore("현금", "cash", "in cash") && !cues.has(cueAnyCash|cueOtherAmount):
		labelled.role = amountAllowance
	case cues.has(cueAllowance) && after.isBefore("포함", "included"):
	case cues.has(cueAllowance) && match.term.end <= amount.start && (&cursor{d.text, match.term.end}).isBefore("포함", "included"):
		// "교통비 포함 7만원" is the whole fee.
		labelled.role, labelled.isInferred = amountFee, true
	case after.isBefore(unrelatedSuffixes...), before.isAfter(unrelatedPrefixes...), cues.has(cueOtherAmount):
	case d.isStandaloneFee(amount, match):
		labelled.role, labelled.isInferred = amountFee, true
	case !amount.hasCurrency && (match.term == nil || match.cost > maxBareAmountCost) && (!isAgreed || !d.cues.has(cueAnyCash|cueSponsorship)):
	case cues.has(cueManuscriptFee):
		labelled.role = amountManuscriptFee
	case cues.has(cueAllowance):
		labelled.role = amountAllowance
	case cues.has(cueFee):
		labelled.role = amountFee
	case before.isAfter("plus", "+") && match.cost > maxAdjacentCost && d.cues.has(cueSponsorship):
		labelled.role, labelled.isInferred = amountFee, true
	case after.isBefore("에 ") && getClauseCues(&amount.value).has(cueAnyPlatform):
		// "12만원에 피드 1건"
		labelled.role, labelled.isInferred = amountFee, true
	case cues.has(cueGoods), isPriceNote(before, after),
		match.term != nil && match.term.sentence != amount.sentence && amount.sentence.cues.has(cueShipping):
		labelled.role = amountGoods
	case cues.has(weakAmountCues) && match.cost < costPreviousSentence, isAgreed, d.isSponsorshipFee(amount):
		labelled.role, labelled.isInferred = amountFee, true
	}

	if match.term != nil && !labelled.isInferred {
		labelled.item.label = d.text[match.term.start:match.term.end]
	}
	for _, t := range amount.sentence.terms {
		if !t.cues.has(cueAnyPlatform|cueTotal) || t.clause != amount.clause || hasAmountBetween(amount, t) {
			continue
		}
		if t.cues.has(cueAnyPlatform) && (t.start < amount.start || labelled.item.platform == 0) {
			labelled.item.platform = t.cues & cueAnyPlatform
		}
		labelled.isTotal = labelled.isTotal || t.cues.has(cueTotal)
	}
	return labelled
}

// isSponsorshipFee reports whether an unlabelled amount can only be the pay for a sponsored post: its sentence names
// the post, it is a price in a negotiation, or the campaign is an article, which comes with no goods.
func (d *document) isSponsorshipFee(amount *amountToken) bool {
	cues := amount.sentence.cues
	isAboutPay := cues.has(cueAnyPosting|cueAnyPlatform) || d.isChat() || d.cues.has(cueArticle) && amount.sentence.wordCount <= maxHeadingWordCount
	return d.cues.has(cueSponsorship|cueArticle) && isAboutPay && !cues.has(cueGoods|cueOtherAmount|cueVenue)
}

// minStandaloneFee keeps counts such as "1,000" from being read as an unlabelled fee.
const minStandaloneFee = 5000

// isStandaloneFee reports whether an amount opens its clause in a request for a post, as in "20일까지 올려주세요. 3만원입니다".
// A price follows the item that it belongs to.
func (d *document) isStandaloneFee(amount *amountToken, match labelMatch) bool {
	s := amount.sentence
	opensClause := strings.Trim(d.text[s.start:amount.start], " -·*") == "" ||
		(&cursor{d.text, amount.start}).isAfter(",", "/", "|", "and") && (len(s.dates)+len(s.durations) > 0 || s.cues.has(cueAnyPosting|cueAnyPlatform))
	isLabelled := match.getCues().has(strongAmountCues) && match.cost < costPreviousSentence
	// A line that holds nothing but an amount may price the item above it.
	isOwnLine := amount.start == s.lineStart && strings.TrimSpace(d.text[amount.end:s.end]) == ""
	isPaidWork := amount.hasCurrency && !isOwnLine || d.cues.has(cueSponsorship|cueArticle|cuePayment)
	return opensClause && !isLabelled && isPaidWork && amount.won >= minStandaloneFee && amount.won%500 == 0 &&
		d.cues.has(cueAnyPosting|cueAnyPlatform) && !getClauseCues(&amount.value).has(cueGoods|cueOtherAmount)
}

// isPriceNote reports whether the amount stands alone in brackets after an item: "앰플 1병(39,000원)".
func isPriceNote(before, after cursor) bool { return before.isAfter("(") && after.isBefore(")") }

func hasAmountBetween(amount *amountToken, t *term) bool {
	if t.start < amount.start {
		return hasValueBetween(amount.sentence, t.end, amount.start)
	}
	return hasValueBetween(amount.sentence, amount.end, t.start)
}
