package rules

import (
	"slices"

	"duedam/server/internal/analysis"
)

// fillKind needs the visit and the amounts to be filled.
func (d *document) fillKind() {
	draft := &d.result.Draft
	hasCash := draft.Fee != nil || draft.ManuscriptFee != nil
	// Nouns such as "호텔" and "헤어" may only describe a sponsor's product.
	hasVenueEvidence := d.venueTermCount > 2 || d.cues.has(cueVisit|cueBooking) || !d.cues.has(cueSponsorship)
	isShipped := d.findTerm(isDispatch) != nil && !d.cues.has(cueVisit|cueBooking)
	isAtVenue := hasVenueEvidence && d.venueTermCount > d.shippingTermCount && !isShipped
	needsBooking := d.cues.has(cueVisit) && d.cues.has(cueBooking)

	var kind string
	switch {
	case d.cues.has(cueOnSite) && !d.isDeclaredShipped():
		kind = analysis.KindVisit
	case draft.VisitAt == nil && (d.cues.has(cueArticle) && !needsBooking || hasCash && d.deniesExperience()):
		kind = analysis.KindArticle
	case draft.VisitAt != nil, slices.ContainsFunc(d.listDates(roleVisit), isAppointment), isAtVenue && d.cues.has(cueTrial|cueSponsorship|cueAnyPosting|cueAnyPlatform):
		kind = analysis.KindVisit
	case d.countTerms(cueTrial) > 0 && (d.countTerms(cueTrial) >= d.countTerms(cueSponsorship) || !hasCash):
		kind = analysis.KindTrial
	case d.cues.has(cueApplication) && d.cues.has(cueShipping) && !d.cues.has(cueSponsorship):
		// A sponsor approaches the blogger; a product that people apply for is a trial, even with a fee.
		kind = analysis.KindTrial
	case d.cues.has(cueSponsorship), hasCash && d.cues.has(cueShipping|cueInstagram|cueYouTube):
		kind = analysis.KindProduct
	case d.cues.has(cueShipping) && d.cues.has(cueAnyPosting|cueAnyPlatform),
		d.cues.has(cueApplication|cueSelected) && !hasCash && draft.Deadline != nil:
		kind = analysis.KindTrial
	case hasCash && d.cues.has(cueDraft|cueBlog):
		kind = analysis.KindArticle
	default:
		return
	}
	draft.Kind = &kind
}

// isDispatch matches "택배" and "ships", but not "보내드려요", which is also said of money and tickets.
func isDispatch(t *term) bool {
	return t.cues.has(cueShipping) && t.cues.has(cueUnrelated) && !t.cues.has(cuePayVerb) && !t.isNegated
}

// isDeclaredShipped reports whether a type such as "배송형" is named before any "방문형", which the small print may mention.
func (d *document) isDeclaredShipped() bool {
	first := d.findTerm(func(t *term) bool { return t.cues.has(cueOnSite) || t.cues.has(cueShipping) && t.cues.has(cueTrial) })
	return first != nil && !first.cues.has(cueOnSite)
}

// deniesExperience reports whether the text rules out a visit or a product and offers neither: "이용은 없고".
func (d *document) deniesExperience() bool {
	denied := d.findTerm(func(t *term) bool { return t.isNegated && t.cues.has(cueVisit|cueVisitHint|cueShipping) })
	goods := d.findTerm(func(t *term) bool { return !t.isNegated && t.cues.has(cueShipping) && !t.cues.has(cuePayVerb) })
	return denied != nil && goods == nil && d.cues.has(cueBlog) && !d.cues.has(cueVisit|cueBooking|cueTrial|cueSponsorship)
}

// findTerm returns the first term that matches, or nil.
func (d *document) findTerm(isMatch func(*term) bool) *term {
	for _, s := range d.sentences {
		if index := slices.IndexFunc(s.terms, isMatch); index >= 0 {
			return s.terms[index]
		}
	}
	return nil
}

func (d *document) countTerms(cues cue) int {
	termCount := 0
	for _, s := range d.sentences {
		for _, t := range s.terms {
			if t.cues.has(cues) && !t.isNegated {
				termCount++
			}
		}
	}
	return termCount
}

var platformCues = []struct {
	cue  cue
	name string
}{
	{cueBlog, analysis.PlatformBlog},
	{cueInstagram, analysis.PlatformInstagram},
	{cueYouTube, analysis.PlatformYouTube},
	{cueOtherPlatform, analysis.PlatformOther},
}

// fillPlatforms trusts a line such as "채널: 블로그" over mentions elsewhere in the text.
func (d *document) fillPlatforms() {
	var labelled, required, mentioned cue
	for _, s := range d.sentences {
		for index, t := range s.terms {
			if !t.cues.has(cueAnyPlatform) || t.isNegated || isOptionalPlatform(s, t) {
				continue
			}
			mentioned |= t.cues
			if d.isContactChannel(s, index) {
				continue
			}
			required |= t.cues
			if hasPlatformLabel(s) {
				labelled |= t.cues
			}
		}
	}

	chosen := mentioned
	if labelled != 0 {
		chosen = labelled
	} else if required != 0 {
		chosen = required
	}
	for _, platform := range platformCues {
		if chosen.has(platform.cue) {
			d.result.Draft.Platforms = append(d.result.Draft.Platforms, platform.name)
		}
	}
}

func hasPlatformLabel(s *sentence) bool {
	isLabel := func(t *term) bool { return t.cues.has(cuePlatformLabel) && t.isTopic }
	return slices.ContainsFunc(s.terms, isLabel) ||
		s.previous != nil && s.previous.wordCount <= 2 && isHeading(s.previous) && s.previous.cues.has(cuePlatformLabel) && !s.previous.cues.has(cueAnyPlatform)
}

// isOptionalPlatform reports whether platform is listed under "선택:", or is called optional before another is named.
func isOptionalPlatform(s *sentence, platform *term) bool {
	for _, t := range s.terms {
		if t.cues.has(cueOptional) && t.start < platform.start && t.clause == platform.clause && t == s.terms[0] {
			return true
		}
		if t.start <= platform.start || t.clause > platform.clause+1 {
			continue
		}
		if t.cues.has(cueAnyPlatform) && !t.cues.has(platform.cues) {
			return false
		}
		if t.cues.has(cueOptional) && t.firstWord-platform.lastWord <= negationReach+1 {
			return true
		}
	}
	return false
}

// isContactChannel reports whether the platform at index is where the sender found or reaches the reader.
func (d *document) isContactChannel(s *sentence, index int) bool {
	platform := s.terms[index]
	if (&cursor{d.text, platform.start}).isAfter("공식", "love your", "loved your", "saw your", "found your", "found you on", "follow us on", "us on", "our") {
		return true
	}
	for _, next := range s.terms[index+1:] {
		if next.firstWord-platform.lastWord > negationReach || next.clause != platform.clause || next.cues.has(cueRelease|cueSubmit) {
			break
		}
		if next.cues.has(cueContactChannel) {
			return true
		}
	}
	return false
}

func (d *document) fillSelection() {
	d.result.Draft.IsSelected = (d.cues.has(cueSelected) || d.result.Draft.VisitAt != nil) && !d.cues.has(cueRejected)
}
