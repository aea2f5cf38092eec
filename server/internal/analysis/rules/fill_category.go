package rules

import (
	"slices"

	"duedam/server/internal/analysis"
)

// fillKind needs the visit and the amounts to be filled.
func (d *document) fillKind() {
	draft := &d.result.Draft
	hasCash := draft.Fee != nil || draft.ManuscriptFee != nil
	// One noun such as "호텔" may only describe a sponsor's product.
	hasVenueEvidence := d.venueTermCount > 1 || d.cues.has(cueVisit|cueBooking) || !d.cues.has(cueSponsorship)
	isAtVenue := hasVenueEvidence && d.venueTermCount > d.shippingTermCount

	var kind string
	switch {
	case d.cues.has(cueOnSite):
		kind = analysis.KindVisit
	case d.cues.has(cueArticle) && draft.VisitAt == nil:
		kind = analysis.KindArticle
	case draft.VisitAt != nil, isAtVenue && d.cues.has(cueTrial|cueSponsorship|cueAnyPosting|cueAnyPlatform):
		kind = analysis.KindVisit
	case d.countTerms(cueTrial) > 0 && (d.countTerms(cueTrial) >= d.countTerms(cueSponsorship) || !hasCash):
		kind = analysis.KindTrial
	case d.cues.has(cueSponsorship), hasCash && d.cues.has(cueShipping|cueInstagram|cueYouTube):
		kind = analysis.KindProduct
	case d.cues.has(cueShipping) && d.cues.has(cueAnyPosting|cueAnyPlatform):
		kind = analysis.KindTrial
	case hasCash && d.cues.has(cueDraft|cueBlog):
		kind = analysis.KindArticle
	default:
		return
	}
	draft.Kind = &kind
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

// isOptionalPlatform reports whether the first qualifier after platform, before any other platform, makes it optional.
func isOptionalPlatform(s *sentence, platform *term) bool {
	for _, t := range s.terms {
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
