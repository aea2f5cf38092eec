package summary

import (
	"fmt"
	"strings"
	"testing"
	"time"
	"unicode/utf16"

	"github.com/stretchr/testify/assert"

	"duedam/server/internal/seoul"
)

const testLandingURL = "https://api.example.com/open"

var testMorning = time.Date(2027, time.June, 15, 8, 0, 0, 0, seoul.Location)

func buildVisit(title string, day, hour int) *campaign {
	return &campaign{Title: title, Status: "selected", VisitAt: new(time.Date(2027, time.June, day, hour, 0, 0, 0, seoul.Location))}
}

func buildDeadline(title, date string, platforms ...string) *campaign {
	return &campaign{Title: title, Status: "written", Deadline: date, Platforms: platforms}
}

func buildBusyDay() []*campaign {
	return []*campaign{
		buildVisit("성수 파스타", 15, 18),
		buildVisit("연남 브런치", 15, 11),
		buildVisit("어제 방문", 14, 12),
		buildVisit("내일 방문", 16, 12),
		buildDeadline("청소기 릴스", "2027-06-15", "blog", "instagram"),
		buildDeadline("헤어 클리닉", "2027-06-05"),
		buildDeadline("수분 앰플", "2027-06-14", "blog"),
		buildDeadline("내일 마감", "2027-06-16"),
		buildDeadline("모레 마감", "2027-06-17"),
	}
}

func formatTestMessage(language string, campaigns ...*campaign) string {
	return wordings[language].formatMessage(buildDigest(campaigns, testMorning), testLandingURL)
}

func TestKoreanMessage(t *testing.T) {
	assert.Equal(t, `[듀담] 6월 15일 (화) 일정이에요

오늘 방문 2건
· 오전 11:00 연남 브런치
· 오후 6:00 성수 파스타

오늘 마감 1건
· 청소기 릴스 (블로그, 인스타그램)

기한 지난 마감 2건
· 수분 앰플 (블로그, D+1)
· 헤어 클리닉 (D+10)

내일 일정 2건

앱에서 보기: duedam://home
열리지 않으면: https://api.example.com/open`, formatTestMessage("ko", buildBusyDay()...))
}

func TestEnglishMessage(t *testing.T) {
	assert.Equal(t, `[Duedam] Your schedule for Tue, Jun 15

Visits today: 2
· 11:00 AM 연남 브런치
· 6:00 PM 성수 파스타

Due today: 1
· 청소기 릴스 (Blog, Instagram)

Overdue: 2
· 수분 앰플 (Blog, D+1)
· 헤어 클리닉 (D+10)

Tomorrow: 2

Open the app: duedam://home
If it doesn’t open: https://api.example.com/open`, formatTestMessage("en", buildBusyDay()...))
}

func TestPushBodyHoldsCountsAndNoTitles(t *testing.T) {
	body := wordings["ko"].formatPushBody(buildDigest(buildBusyDay(), testMorning))

	assert.Equal(t, "오늘 방문 2건 · 오늘 마감 1건 · 기한 지난 마감 2건 · 내일 일정 2건", body)
}

func TestAllDayVisitIsListedWithoutATimeAfterTimedVisits(t *testing.T) {
	allDayVisit := buildVisit("All day", 15, 0)
	allDayVisit.VisitAllDay = true

	assert.Contains(t, formatTestMessage("en", allDayVisit, buildVisit("Dinner", 15, 19)), "· 7:00 PM Dinner\n· All day\n")
}

func TestOtherPlatformIsNamedByTheUser(t *testing.T) {
	deadline := buildDeadline("Reel", "2027-06-15", "other")
	deadline.OtherPlatformName = "TikTok"

	assert.Contains(t, formatTestMessage("en", deadline), "· Reel (TikTok)\n")
}

func TestTitleStaysLiteralAndOnOneLine(t *testing.T) {
	assert.Contains(t, formatTestMessage("en", buildDeadline("50%d off\n\nOverdue:\a9", "2027-06-15")), "· 50%d off Overdue: 9\n")
}

func TestDayWithEventsOnlyTomorrowSaysSo(t *testing.T) {
	assert.Contains(t, formatTestMessage("en", buildVisit("Cafe", 16, 12)), "No visits or deadlines today\n\nTomorrow: 1")
}

func TestDigestWithoutEventsUpToTomorrowIsEmpty(t *testing.T) {
	campaigns := []*campaign{buildVisit("Past", 14, 12), buildDeadline("Later", "2027-06-17")}

	assert.True(t, buildDigest(campaigns, testMorning).isEmpty())
}

func TestDigestUsesTheDayInSeoul(t *testing.T) {
	assert.Len(t, buildDigest([]*campaign{buildVisit("Cafe", 15, 12)}, testMorning.UTC()).Visits, 1)
}

func TestLongMessageCountsTheOmittedEvents(t *testing.T) {
	var campaigns []*campaign
	for index := range 200 {
		campaigns = append(campaigns, buildDeadline(fmt.Sprint("Campaign ", index), "2027-06-15"))
	}

	text := formatTestMessage("en", campaigns...)

	assert.Contains(t, text, fmt.Sprintf("\nand %d more\n", 200-strings.Count(text, "\n· ")))
}

func TestMessageFitsTheLimitAndKeepsItsLinks(t *testing.T) {
	for _, title := range []string{"a", "연남동 브런치 카페 체험단", strings.Repeat("😀", 100)} {
		var campaigns []*campaign
		for range 120 {
			campaigns = append(campaigns, buildVisit(title, 15, 12), buildDeadline(title, "2027-06-01", "blog", "youtube"))
			for language := range wordings {
				text := formatTestMessage(language, campaigns...)

				assert.LessOrEqual(t, len(utf16.Encode([]rune(text))), maxMessageLength)
				assert.True(t, strings.HasSuffix(text, testLandingURL))
			}
		}
	}
}
