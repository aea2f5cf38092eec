package rules

// cue is a set of meanings that a phrase of the vocabulary carries.
type cue uint64

const (
	// What happens on a date.
	cueVisit        cue = 1 << iota // 방문, check-in
	cueBooking                      // 예약: a visit, unless the date is the last day to book
	cueVisitHint                    // 일시, 체험: a visit when nothing else is said
	cueContent                      // 리뷰, post
	cueRelease                      // 업로드, publish
	cueDraft                        // 초안, manuscript
	cueSubmit                       // 등록, 작성: content, unless the clause names something else
	cueDue                          // 마감, deadline
	cuePublishDate                  // 발행일, go-live
	cuePayment                      // 입금, payout
	cueAnnouncement                 // 발표
	cueReceipt                      // 수령, delivered
	cueApplication                  // 신청, apply
	cueReply                        // 회신, let us know: what the reader does by a day, never at a time
	cueUnrelated                    // 배송, 휴무, sale

	// How a statement is qualified.
	cueChange      // 변경, moved
	cueFormer      // 기존, originally
	cueNegation    // follows what it negates: 없이, 불가, cancelled
	cueNegator     // precedes what it negates: no, without
	cueOptional    // 우대, optional
	cueChoice      // 또는, either
	cueAgreement   // 확정, confirmed
	cueRequest     // 부탁, please
	cueStay        // 1박
	cuePeriod      // 기간
	cueStart       // 시작, opens
	cueHours       // 영업시간
	cueTimeLabel   // 시간
	cueSameTime    // 같은 시간
	cueConjunction // and, but

	// What an amount is.
	cueManuscriptFee
	cueFee
	cueAllowance // cash on top of the fee: 교통비
	cuePayVerb   // 드립니다, you get
	cueGoods
	cueOtherAmount // 예약금, 실수령, followers
	cueTotal
	cueAddition // 더해, plus

	// What kind of campaign it is, and where it is posted.
	cueArticle
	cueOnSite
	cueVenue
	cueShipping
	cueTrial
	cueSponsorship
	cueBlog
	cueInstagram
	cueYouTube
	cueOtherPlatform
	cuePlatformLabel
	cueContactChannel // DM, 프로필: the platform before it is not where the post goes

	cueSelected
	cueRejected
	cueGuide
	cueKeyword
	cueMention        // 본문에, 언급: what the post has to say
	cueDismissal      // 무시, ignore
	cueInstructions   // 지시, rules: with cueDismissal, an attempt to steer a language model
	cueModelAddressee // text addressed to a language model
	// cueNeutral marks a phrase that only hides the shorter phrases inside it, as 리뷰어 hides 리뷰.
	cueNeutral

	cueAnyPlatform = cueBlog | cueInstagram | cueYouTube | cueOtherPlatform
	cueAnyPosting  = cueContent | cueRelease | cueDraft
	cueAnyVisit    = cueVisit | cueBooking | cueVisitHint
	cueAnyCash     = cueManuscriptFee | cueFee | cueAllowance
)

// has reports whether the sets share a cue.
func (c cue) has(other cue) bool { return c&other != 0 }

// vocabulary maps each phrase to the union of the cues that the tables give it.
var vocabulary = buildVocabulary(koreanVocabulary, englishVocabulary)

func buildVocabulary(tables ...map[cue]string) *lexicon[cue] {
	root := &lexicon[cue]{}
	for _, table := range tables {
		for cues, phrases := range table {
			for _, node := range root.addPhrases(phrases) {
				node.value |= cues
			}
		}
	}
	return root
}
