package summary

import (
	"fmt"
	"strings"
	"time"
)

// wording holds one language's strings. Fields that end in Format are fmt formats.
type wording struct {
	formatDate      func(time.Time) string
	formatTime      func(time.Time) string
	platformNames   map[string]string
	titleFormat     string
	visitsFormat    string
	deadlinesFormat string
	overdueFormat   string
	tomorrowFormat  string
	moreFormat      string
	nothingToday    string
	linksFormat     string
	pushTitle       string
	landing         landingWording
}

type landingWording struct {
	AppName, Heading, Description, Button, Hint string
}

var (
	koreanWeekdays  = [...]string{"일", "월", "화", "수", "목", "금", "토"}
	koreanMeridiems = strings.NewReplacer("AM", "오전", "PM", "오후")
)

var wordings = map[string]wording{
	"ko": {
		formatDate: func(day time.Time) string {
			return fmt.Sprintf("%d월 %d일 (%s)", day.Month(), day.Day(), koreanWeekdays[day.Weekday()])
		},
		formatTime:      func(clock time.Time) string { return koreanMeridiems.Replace(clock.Format("PM 3:04")) },
		platformNames:   map[string]string{"blog": "블로그", "instagram": "인스타그램", "youtube": "유튜브", "other": "기타"},
		titleFormat:     "[듀담] %s 일정이에요",
		visitsFormat:    "오늘 방문 %d건",
		deadlinesFormat: "오늘 마감 %d건",
		overdueFormat:   "기한 지난 마감 %d건",
		tomorrowFormat:  "내일 일정 %d건",
		moreFormat:      "외 %d건",
		nothingToday:    "오늘은 방문과 마감이 없어요",
		linksFormat:     "앱에서 보기: %s\n열리지 않으면: %s",
		pushTitle:       "오늘의 일정",
		landing: landingWording{
			AppName:     "듀담",
			Heading:     "오늘의 일정을 확인해 보세요",
			Description: "방문과 마감을 듀담 앱에서 한눈에 볼 수 있어요.",
			Button:      "듀담 앱 열기",
			Hint:        "앱이 열리지 않으면 이 페이지를 다른 브라우저로 열거나, 홈 화면에서 듀담을 눌러 주세요.",
		},
	},
	"en": {
		formatDate:      func(day time.Time) string { return day.Format("Mon, Jan 2") },
		formatTime:      func(clock time.Time) string { return clock.Format("3:04 PM") },
		platformNames:   map[string]string{"blog": "Blog", "instagram": "Instagram", "youtube": "YouTube", "other": "Other"},
		titleFormat:     "[Duedam] Your schedule for %s",
		visitsFormat:    "Visits today: %d",
		deadlinesFormat: "Due today: %d",
		overdueFormat:   "Overdue: %d",
		tomorrowFormat:  "Tomorrow: %d",
		moreFormat:      "and %d more",
		nothingToday:    "No visits or deadlines today",
		linksFormat:     "Open the app: %s\nIf it doesn’t open: %s",
		pushTitle:       "Today’s schedule",
		landing: landingWording{
			AppName:     "Duedam",
			Heading:     "See today’s schedule",
			Description: "Your visits and deadlines are in the Duedam app.",
			Button:      "Open Duedam",
			Hint:        "If the app doesn’t open, open this page in another browser, or tap Duedam on your home screen.",
		},
	},
}
