package rules

import (
	"slices"

	"duedam/server/internal/analysis"
)

func (d *document) fillAmounts() {
	var cash, goods []labelledAmount
	for _, amount := range d.labelAmounts() {
		switch amount.role {
		case amountUnrelated:
		case amountGoods:
			goods = append(goods, amount)
		default:
			cash = append(cash, amount)
		}
	}

	var fees, manuscriptFees []labelledAmount
	for _, amount := range d.listPayableAmounts(preferUnquoted(cash)) {
		if amount.role == amountManuscriptFee {
			manuscriptFees = append(manuscriptFees, amount)
		} else {
			fees = append(fees, amount)
		}
	}
	d.result.Draft.Fee = d.sumAmounts(analysis.FieldFee, fees)
	d.result.Draft.ManuscriptFee = d.sumAmounts(analysis.FieldManuscriptFee, manuscriptFees)
	if len(goods) > 0 {
		// Later prices are often alternatives or parts of the first, so they are not added to it.
		goods = preferMatching(goods, func(amount labelledAmount) bool { return amount.isTotal })
		d.result.Draft.GoodsValue = d.sumAmounts(analysis.FieldGoodsValue, goods[:1])
	}
}

// listPayableAmounts drops restatements, totals of listed parts and offers that were overridden.
func (d *document) listPayableAmounts(cash []labelledAmount) []labelledAmount {
	var parts []labelledAmount
	for _, amount := range cash {
		overrides := amount.isReplacement || d.isChat() || amount.sentence.cues.has(cueAgreement)
		sameItemIndex := slices.IndexFunc(parts, func(part labelledAmount) bool { return isSameItem(part, amount, overrides) })
		switch {
		case len(parts) > 1 && amount.won == addUp(parts):
		case amount.isTotal:
			parts = []labelledAmount{amount}
		case len(parts) == 1 && parts[0].isTotal && !overrides && amount.role != amountAllowance:
		case sameItemIndex < 0:
			parts = append(parts, amount)
		case overrides && amount.isInferred:
			parts[sameItemIndex].amountToken = amount.amountToken
		case overrides, parts[sameItemIndex].isInferred && !amount.isInferred:
			parts[sameItemIndex] = amount
		}
	}
	// "원고료 15만원 (블로그 10만 + 인스타 5만)" states the sum first.
	if len(parts) > 2 && parts[0].won == addUp(parts[1:]) {
		return parts[:1]
	}
	return parts
}

// isSameItem reports whether two amounts pay for the same thing, so that only one of them counts.
func isSameItem(earlier, later labelledAmount, isCounteroffer bool) bool {
	if earlier.role == amountAllowance || later.role == amountAllowance {
		return earlier.item.label == later.item.label
	}
	if earlier.item.platform != 0 && later.item.platform != 0 {
		return earlier.item.platform == later.item.platform
	}
	if earlier.sentence == later.sentence && later.sentence.cues.has(cueAddition) && !earlier.isInferred && !later.isInferred {
		return false
	}
	if isCounteroffer && earlier.sentence.lineStart != later.sentence.lineStart {
		return true
	}
	isRestated := earlier.won == later.won && earlier.sentence != later.sentence && earlier.sentence.next != later.sentence
	return earlier.isInferred || later.isInferred || earlier.item.label == later.item.label || isRestated
}

func addUp(amounts []labelledAmount) int64 {
	var sum int64
	for _, amount := range amounts {
		sum += amount.won
	}
	return sum
}

// sumAmounts records amounts as the sources of field. It returns nil for none or for a sum above the limit.
func (d *document) sumAmounts(field analysis.Field, amounts []labelledAmount) *int64 {
	sum := addUp(amounts)
	if sum == 0 || sum > analysis.MaxAmount {
		return nil
	}
	for _, amount := range amounts {
		d.addSource(field, amount.span)
	}
	return &sum
}
