package rules

import (
	"bytes"
	"regexp"
	"strings"
)

// layout is the lowercased text with everything that is not the sender's message replaced by spaces:
// chat timestamps, mail headers, site menus and the lists below a campaign page.
type layout struct {
	text string
	// quotedLines holds the start offset of each line of quoted mail history.
	quotedLines map[int]bool
	// speakers holds the names in chat line prefixes.
	speakers []span
}

// maxPrefixLength bounds the part of a line that the patterns below are matched against.
const maxPrefixLength = 160

const minMenuWeight = 4

const clockPattern = `(?:(?:오전|오후) ?)?\d{1,2}:\d{2}(?::\d{2})?(?: ?[ap]m)?`

var (
	// The first group of a chat prefix is the speaker.
	chatPrefixPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^\[([^\]]{1,40})\] ?\[` + clockPattern + `\]`),
		regexp.MustCompile(`^\d{4}(?:년|\.) ?\d{1,2}(?:월|\.) ?\d{1,2}(?:일|\.)? ` + clockPattern + `, ?([^:]{1,40}):`),
		regexp.MustCompile(`^\[(?:[\d/.\-, ]{5,14})?` + clockPattern + `(?:, [\d/.\-]{5,10})?\] ?([^:]{1,40}):`),
		regexp.MustCompile(`^\d{1,2}/\d{1,2}/\d{2,4}, ` + clockPattern + ` - ([^:]{1,40}):`),
	}
	dateDividerPattern = regexp.MustCompile(`^(?:[-=]{3,}.*\d{4}.*[-=]{3,}|\d{4}년 \d{1,2}월 \d{1,2}일 .요일) ?$`)
	addressHeaders     = newPhraseSet(`from :, to :, cc :, 보낸 사람 :, 받는 사람 :, 참조 :, 발신 :, 수신 :`)
	// dateHeaders are mail headers only next to an address header; elsewhere they may give the visit.
	dateHeaders = newPhraseSet(`date :, 날짜 :, 일시 :`)
	sentHeaders = newPhraseSet(`sent :, 보낸 날짜, 보낸 시간, 받은 날짜, 받은 시간, 작성일 :, 발송 일시, 저장한 날짜, posted on, last updated`)

	historyMarkers = []string{"original message", "원본 메시지", "원본 메일", "이전 메일", "님이 작성:", " wrote:"}
	pageEndMarkers = newPhraseSet(`이런 캠페인, 추천 캠페인, 비슷한 캠페인, 다른 캠페인 보, 연관 캠페인, 인기 캠페인, 함께 보면, 함께 본,
		신청자 한마디, 마감 임박 캠페인, related campaigns, similar campaigns, more campaigns, you may also like,
		you might also like, recommended campaigns`)
	// menuWords holds each word's weight. A category may also describe one campaign, so it counts half.
	menuWords = newLexicon(map[int]string{2: `홈, 로그인, 로그아웃, 회원 가입, 고객 센터, 커뮤니티, 마이 페이지, 이용 약관, 개인정보 처리 방침, 공지 사항,
		이용 가이드, 전체, 지역, home, login, log in, sign in, sign out, sign up, my page, help, terms, privacy, campaigns`,
		1: `맛집, 뷰티, 여행, 숙박, 생활, 문화, 식품, 디지털, 패션, 육아, 제품, 배송, 방문, 기자단, 서비스, 이벤트`})
)

func analyseLayout(text string) layout {
	lowered := lowerASCII(text)
	result := layout{quotedLines: map[int]bool{}}
	var isInHistory, isAfterPageEnd, isAfterAddressHeader bool

	start := 0
	for line := range strings.SplitSeq(string(lowered), "\n") {
		head := line[:min(len(line), maxPrefixLength)]
		content := strings.TrimLeft(head, "[<>#·- ")
		isAfterPageEnd = isAfterPageEnd || start > 0 && pageEndMarkers.isPrefixOf(content)
		isHistoryMarker := containsAny(head, historyMarkers)
		isInHistory = isInHistory || isHistoryMarker
		result.quotedLines[start] = isInHistory || strings.HasPrefix(line, ">")

		isAddressHeader := addressHeaders.isPrefixOf(content)
		isHeader := isAddressHeader || sentHeaders.isPrefixOf(content) || isAfterAddressHeader && dateHeaders.isPrefixOf(content)
		isAfterAddressHeader = isAddressHeader || isAfterAddressHeader && (strings.HasPrefix(line, "subject") || strings.HasPrefix(line, "제목"))

		maskedLength := 0
		if isAfterPageEnd || isHistoryMarker || isHeader || isMenu(line) || isDateDivider(head) {
			maskedLength = len(line)
		} else if match := matchChatPrefix(head); match != nil {
			maskedLength = match[1]
			result.speakers = append(result.speakers, span{start + match[2], start + match[3]})
		}
		copy(lowered[start:], bytes.Repeat([]byte{' '}, maskedLength))
		start += len(line) + 1
	}
	result.text = string(lowered)
	return result
}

func isDateDivider(head string) bool {
	return (strings.HasPrefix(head, "20") || strings.HasPrefix(head, "---") || strings.HasPrefix(head, "===")) && dateDividerPattern.MatchString(head)
}

func matchChatPrefix(head string) []int {
	if first := getRuneAt(head, 0); first != '[' && !isDigit(first) || !strings.Contains(head, ":") {
		return nil
	}
	for _, pattern := range chatPrefixPatterns {
		if match := pattern.FindStringSubmatchIndex(head); match != nil {
			return match
		}
	}
	return nil
}

// isMenu reports whether line is a site's navigation bar: menu words, and no digit or sentence.
func isMenu(line string) bool {
	if len(line) > maxPrefixLength || strings.ContainsAny(line, "0123456789.!?:[") {
		return false
	}
	totalWeight := 0
	for index := range line {
		if weight, end, isFound := menuWords.match(line, index); isFound && !isHangul(getRuneAt(line, end)) {
			totalWeight += weight
		}
	}
	return totalWeight >= minMenuWeight
}

func containsAny(text string, parts []string) bool {
	for _, part := range parts {
		if strings.Contains(text, part) {
			return true
		}
	}
	return false
}
