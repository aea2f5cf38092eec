package rules

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"duedam/server/internal/analysis"
)

const (
	// Names are looked for at the top of the text, where senders introduce themselves.
	maxNameSentenceCount = 14
	maxNameLineLength    = 240

	koreanName  = `[가-힣A-Za-z][가-힣A-Za-z0-9&]+`
	englishName = `[A-Z][\w&']+(?: (?:& )?[A-Z][\w&']+){0,3}`
	bullet      = `^[^가-힣A-Za-z]{0,4}`
)

// namePattern captures a name in its first group. It is tried only on sentences that contain one of its hints.
type namePattern struct {
	hints   []string
	pattern *regexp.Regexp
}

func newNamePattern(hints, pattern string) namePattern {
	return namePattern{strings.Split(hints, "|"), regexp.MustCompile(pattern)}
}

var titlePatterns = []namePattern{
	newNamePattern(":", bullet+`(?:캠페인 ?명?|체험단 ?명|(?i:campaign(?: name| title)?)) ?: ?(.+)`),
}

// brandPatterns are in order of reliability.
var brandPatterns = []namePattern{
	newNamePattern(":", bullet+`(?:업체 ?명?|매장 ?명?|상호 ?명?|브랜드 ?명?|광고주|가게|공간|공방 ?명|숙소 ?명?|(?i:client|brand|venue|store|advertiser)) ?: ?([^(/,\n]+)`),
	newNamePattern("명 |상호 ", `^(?:업체명|매장명|상호명?|브랜드명) (.+)`),
	newNamePattern(":", bullet+`(?:캠페인|상품|제품) ?명? ?: ?(?:\[[^\]]*\] ?)?(`+koreanName+`)`),
	newNamePattern("[", `\[(?:`+regions+`)[^\]]*\] ?(`+koreanName+`)`),
	newNamePattern("제목|Subject", `^(?:제목|Subject) ?: ?\[([^\]]+)\]`),
	newNamePattern(businessTypes, `(?:^| )(?:`+businessTypes+`) (`+koreanName+`?)(?:입니다|이에요|예요|의 |에서|[ ,.])`),
	newNamePattern(`'|"`, `(?:^| )['"]([^'"]{2,30})['"] ?(?:[^ ]+ ){0,3}?(?:캠페인|체험단|협찬|협업|리뷰|후기|블로그|제품)`),
	newNamePattern("팀|담당|주인장|사장|매니저", `(`+koreanName+`) (?:마케팅|홍보|브랜드|운영)? ?(?:팀|담당자?|주인장|사장|매니저|실장|원장)(?:입니다|이에요|예요| )`),
	newNamePattern("기자단", `(`+koreanName+`) 기자단(?:입니다| 모)`),
	newNamePattern(copulas, `^(?:[^ ]+ ){0,2}?((?:`+koreanName+` )?`+koreanName+`?)(?:`+copulas+`)`),
	newNamePattern(campaignWords, `^(?:[^:\]]{0,30}[:\]] ?|[\[<>] ?)?((?:`+koreanName+` ){1,3}?)(?:[^ ]+ ){0,4}?(?:`+campaignWords+`)`),
	newNamePattern("[|<", `^[\[<](`+koreanName+`)[\]>] `),
	newNamePattern(" here| tester| reviewer| sponsorship| advertorial", `(`+englishName+`)(?: [a-z]+){0,2} (?:here|testers|reviewers|sponsorship|advertorial)\b`),
	newNamePattern(" at | from |he | all |with |for |our |about ", `\b(?:at|from|with|for|about|[Tt]he|all|[Yy]our) (`+englishName+`)`),
	newNamePattern(" ", `(?:^|, )([A-Z][\w&']+(?: [A-Z][\w&']+){1,3})(?:[: \n]|$)`),
	newNamePattern(headlineWords, `^(?:\[[^\]]*\] ?)?(`+koreanName+`) .*(?:`+headlineWords+`)`),
}

const copulas = `입니다|입니당|이에요|예요|에요|임다|인데요`

// businessTypes precede a name in an introduction: "네일샵 손끝정원이에요".
const businessTypes = `브랜드|업체|네일샵|헤어샵|미용실|북카페|레스토랑|베이커리|와인바|루프탑 바|향수공방|쇼핑몰|출판사|도서출판|사진관|키즈카페|호텔|앱|제작사|재즈바|수상레저`

// campaignWords follow the brand and its product.
const campaignWords = `체험|협찬|캠페인|기자단|팝업|초대|취재|보도자료|리뷰어|서포터즈|브랜디드|원고 배포|정보성`

// headlineWords end a headline whose first word is the brand.
const headlineWords = `안내|확인|소개|가이드|체험|모십니다|collab|partnership|trial|terms|here`

const regions = `서울|경기|인천|부산|대구|대전|광주|울산|세종|강원|충북|충남|전북|전남|경북|경남|제주|망원|서면|송파|마포|종로|이태원|한남|신촌|해운대|강남|홍대|성수|연남|잠실|건대|합정|분당|판교|수원|일산`

// nonNames are words that the patterns capture but that name no business.
var nonNames = newPhraseSet(`안녕, 축하, 감사, 고객, 회원, 담당, 이번, 저희, 오늘은, 오늘도, 내일은, 지난, 다음, 신청, 선정, 안내, 알림, 공지, 무료, 가능, 필수, 예정, 까지,
	홍보, 매니저, 디자이너, one, dress, 긴급, 없음, 없습, 필독, 중요, 알림톡, re, 요청, 봄맞이, 신규, 신상, 신제품, 앞서, 아래, 혹시, 블로그, 인스타, 캠페인, 체험, 리뷰, 죄송, 그럼, 기존,
	great, good, just, quick, sorry, congrats, heads, please, sure, see, this, that, all, it, a, an, no, best, status, web발신, 광고, 제목, 네, 넵, hi, hello, hey, dear, thanks, subject, update, reminder, you, your, we, our, i, krw, pr, the`)

func (d *document) fillNames() {
	if title, isFound := d.findName(titlePatterns, false); isFound {
		d.result.Draft.Title = new(d.getText(title))
		d.addSource(analysis.FieldTitle, title)
	}
	brand, isFound := d.findBusinessSpeaker()
	if !isFound {
		brand, isFound = d.findName(brandPatterns, true)
	}
	if !isFound {
		brand, isFound = d.findHeadlineBrand()
	}
	if isFound {
		d.result.Draft.Brand = new(d.getText(brand))
		d.addSource(analysis.FieldBrand, brand)
	}
}

func (d *document) findName(patterns []namePattern, mustBeProperNoun bool) (span, bool) {
	sentences := d.sentences[:min(len(d.sentences), maxNameSentenceCount)]
	for _, candidate := range patterns {
		for _, s := range sentences {
			// The lowercased text has the chat prefix blanked, so it tells where the message starts.
			start := s.end - len(strings.TrimLeft(d.text[s.start:s.end], " "))
			line := d.getText(span{start, min(s.end, start+maxNameLineLength)})
			if !containsAny(line, candidate.hints) {
				continue
			}
			for _, match := range candidate.pattern.FindAllStringSubmatchIndex(line, -1) {
				name := d.extendLatinName(d.trimSpan(span{start + match[2], start + match[3]}, " \n.!'\""))
				length := utf8.RuneCountInString(d.getText(name))
				if length >= 2 && length <= analysis.MaxNameLength && (!mustBeProperNoun || d.isProperNoun(name)) {
					return name, true
				}
			}
		}
	}
	return span{}, false
}

var capitalWordsPattern = regexp.MustCompile(`^[A-Z]{2,}(?: [A-Z]{2,}){1,2}\b`)

// extendLatinName completes a capitalised name in Korean text, such as "AURA GOLF", of which only the first word was captured.
func (d *document) extendLatinName(name span) span {
	words := capitalWordsPattern.FindString(d.getText(span{name.start, min(len(d.text), name.start+analysis.MaxNameLength)}))
	name.end = max(name.end, name.start+len(words))
	return name
}

// isProperNoun rejects a capture that starts with a greeting, a date or a whole word of the vocabulary.
func (d *document) isProperNoun(name span) bool {
	firstWord, _, _ := strings.Cut(d.text[name.start:name.end], " ")
	cues, termEnd, isTerm := vocabulary.match(firstWord, 0)
	// "Cafe Ondo" starts with a word of the vocabulary and is a name all the same.
	if cues == cueVenue && len(firstWord) < name.end-name.start && isLatin(getRuneAt(firstWord, 0)) {
		return true
	}
	isCommonWord := nonNames.isPrefixOf(firstWord) || monthNames.isPrefixOf(firstWord) || weekdays.isPrefixOf(firstWord)
	isInflectedTerm := isTerm && (termEnd == len(firstWord) || (&cursor{firstWord, termEnd}).isBefore("은", "는", "이", "가", "을", "를", "에", "도", "단", "용", "하", "해", "되", "주"))
	return !isCommonWord && !isInflectedTerm && !(&cursor{d.text, name.end}).isAfter("님", "까지", "에서", "에게")
}

var headlinePattern = regexp.MustCompile(`^(?:\[[^\]]*\] )?([가-힣]{3,10}|[A-Z]{3,20}) [가-힣A-Z]`)

// findHeadlineBrand takes the noun that opens a campaign's first line: "포슬밤 수면양말 5켤레".
func (d *document) findHeadlineBrand() (span, bool) {
	if d.result.Draft.Kind == nil {
		return span{}, false
	}
	headline := d.sentences[0]
	match := headlinePattern.FindStringSubmatchIndex(d.getText(headline.span))
	if match == nil {
		return span{}, false
	}
	name := span{headline.start + match[2], headline.start + match[3]}
	isInflected := (&cursor{d.text, name.end}).isAfter("은", "는", "을", "를", "에", "로", "고", "서", "면", "신", "요", "다", "데", "의", "도", "께")
	return name, !isInflected && d.isProperNoun(name)
}

var businessSpeakerPattern = regexp.MustCompile(`^(.{2,}?) ?(?:사장|매니저|마케팅|담당|원장|실장님|대표|공식)`)

// findBusinessSpeaker reads the brand from a chat name such as "골목포차 사장님".
func (d *document) findBusinessSpeaker() (span, bool) {
	for _, speaker := range d.speakers[:min(len(d.speakers), maxNameSentenceCount)] {
		if match := businessSpeakerPattern.FindStringSubmatchIndex(d.getText(speaker)); match != nil {
			return span{speaker.start + match[2], speaker.start + match[3]}, true
		}
	}
	return span{}, false
}
