package rules

import "time"

// The words that dates, times, durations and amounts are made of.
var (
	relativeDayTable = map[int]string{
		-2: "그저께, 그제",
		-1: "어제, yesterday",
		0:  "오늘, 금일, today, tonight, this evening, this afternoon",
		1:  "내일, 낼, 명일, tomorrow, tmrw, tmr",
		2:  "모레, 내일 모레, 낼 모레, day after tomorrow, the day after tomorrow",
		3:  "글피",
	}
	weekOffsetTable = map[int]string{
		-1: "지난 주, 저번 주, last week, last",
		0:  "이번 주, 금주, 요번 주, this week, this",
		1:  "다음 주, 담주, 차주, 내주, next week, next",
		2:  "다다음 주, 다담주, 차차주, the week after next",
	}
	// These count from the date mentioned before them, not from today.
	followingWeekTable = map[int]string{
		0: "그 주, 같은 주, that, the same week",
		1: "그 다음 주, 그 담주, the following",
	}
	monthOffsetTable = map[int]string{
		-1: "지난 달, 저번 달, last month",
		0:  "이번 달, 이달, 금월, 당월, this month, the month, month",
		1:  "다음 달, 담달, 내달, 익월, next month",
		2:  "다다음 달",
	}
	yearOffsetTable = map[int]string{-1: "작년, 지난해", 0: "올해, 금년", 1: "내년"}
	weekdayTable    = map[time.Weekday]string{
		time.Monday:    "월요일, 월욜, monday, mon",
		time.Tuesday:   "화요일, 화욜, tuesday, tue, tues",
		time.Wednesday: "수요일, 수욜, wednesday, wed, weds",
		time.Thursday:  "목요일, 목욜, thursday, thu, thur, thurs",
		time.Friday:    "금요일, 금욜, friday, fri",
		time.Saturday:  "토요일, 토욜, saturday, sat",
		time.Sunday:    "일요일, 일욜, sunday, sun",
	}
	monthNameTable = map[int]string{
		1: "january, jan", 2: "february, feb", 3: "march, mar", 4: "april, apr", 5: "may", 6: "june, jun",
		7: "july, jul", 8: "august, aug", 9: "september, sep, sept", 10: "october, oct", 11: "november, nov",
		12: "december, dec",
	}
	nativeMonthTable = map[int]string{
		1: "일월", 2: "이월", 3: "삼월", 4: "사월", 5: "오월", 6: "유월", 7: "칠월", 8: "팔월", 9: "구월", 10: "시월",
		11: "십일월", 12: "십이월",
	}
	dayPeriodTable = map[dayPeriod]string{
		morning:   "오전, 아침, 새벽, am, a.m, in the morning",
		afternoon: "오후, 저녁, 밤, pm, p.m, in the afternoon, in the evening, at night",
		midday:    "낮, 점심, 런치",
	}
	namedHourTable  = map[int]string{12: "정오, noon, midday", 24: "자정, midnight, eod, end of day"}
	numberWordTable = map[int]string{
		1: "한, one, a", 2: "두, two", 3: "세, three", 4: "네, four", 5: "다섯, five", 6: "여섯, six",
		7: "일곱, seven", 8: "여덟, eight", 9: "아홉, nine", 10: "열, ten", 11: "열 한, eleven", 12: "열 두, twelve",
		14: "fourteen",
	}
	dayCountTable = map[int]string{
		1: "하루", 2: "이틀", 3: "사흘, 삼일", 4: "나흘", 5: "닷새", 7: "일주일, 칠일", 10: "열흘, 십일",
		14: "이주일, 이주, a fortnight", 15: "보름", 21: "삼주",
	}

	relativeDays   = newLexicon(relativeDayTable)
	weekOffsets    = newLexicon(weekOffsetTable)
	followingWeeks = newLexicon(followingWeekTable)
	monthOffsets   = newLexicon(monthOffsetTable)
	yearOffsets    = newLexicon(yearOffsetTable)
	weekdays       = newLexicon(weekdayTable)
	monthNames     = newLexicon(monthNameTable)
	nativeMonths   = newLexicon(nativeMonthTable)
	dayPeriods     = newLexicon(dayPeriodTable)
	namedHours     = newLexicon(namedHourTable)
	numberWords    = newLexicon(numberWordTable)
	sinoKoreanDays = newLexicon(buildSinoKoreanDayTable())
	dayCounts      = newLexicon(dayCountTable)

	weekOrdinals = newLexicon(map[int]string{1: "첫째 주, 첫 주, 첫째", 2: "둘째 주, 둘째", 3: "셋째 주, 셋째", 4: "넷째 주, 넷째"})

	// weekdayInitials is indexed by time.Weekday.
	weekdayInitials = []string{"일", "월", "화", "수", "목", "금", "토"}

	sinoKoreanDigits = map[rune]int64{'일': 1, '이': 2, '삼': 3, '사': 4, '오': 5, '육': 6, '칠': 7, '팔': 8, '구': 9}
	sinoKoreanUnits  = map[rune]int64{'십': 10, '백': 100, '천': 1000, '만': 10_000, '억': 100_000_000}

	// quantityUnits follow a number that is not a date: 2.5배, 3.3%, 3-5회, 1/2 이상.
	quantityUnits = []string{
		"%", "배", "점", "만", "천", "원", "명", "장", "개", "회", "건", "층", "호", "번", "분", "초", "인", "평", "컵", "리터",
		"시간", "이상", "이하", "크기", "비율", "정도", "버전", "사이즈", "kg", "km", "ml", "cm", "stars", "million", "hours",
		"photos", "days", "weeks", "minutes", "seconds", "words", "inch", "of",
	}
	wordsStartingLikeUnits = []string{
		"배송", "배달", "점심", "점검", "만나", "만료", "원고", "장소", "개시", "개장", "개별", "회신", "초안", "초대", "인스타", "인데",
		"인플", "인원", "호텔", "평일",
	}
	// durationSuffixes follow a count of days that is not a day of the month.
	durationSuffixes = []string{
		"이내", "내", "안에", "안으로", "전에", "전까지", "전", "후", "뒤", "간", "동안", "이상", "남", "정도", "소요", "째", "치",
		"분", "차", "만에", "씩", "사용", "연장", "더", "걸", "기준", "권", "1포", "1건", "1회", "2회", "3회",
	}
)

// These hold every word that a value can begin with, so the tokenizer tries its readers only there and at digits.
var (
	calendarStarts = buildCalendarStarts()
	amountStarts   = newPhraseSet(`₩, \, krw, 일, 이, 삼, 사, 오, 육, 칠, 팔, 구, 십, 백, 천, 만`)
)

func buildCalendarStarts() *lexicon[struct{}] {
	starts := newPhraseSet(`d-, d+, the, end of, in, within, year, 연말, 월말, 말일, 주말, 이번 주말, 당일, 다음 날, 익일, 십, 이십, 삼십`)
	for _, table := range []map[int]string{
		relativeDayTable, weekOffsetTable, followingWeekTable, monthOffsetTable, yearOffsetTable, monthNameTable,
		nativeMonthTable, namedHourTable, numberWordTable, dayCountTable,
	} {
		addTablePhrases(starts, table)
	}
	addTablePhrases(starts, weekdayTable)
	addTablePhrases(starts, dayPeriodTable)
	return starts
}

// buildSinoKoreanDayTable spells the days of the month, from 일일 to 삼십일일.
func buildSinoKoreanDayTable() map[int]string {
	tens := []string{"", "십", "이십", "삼십"}
	ones := []string{"", "일", "이", "삼", "사", "오", "육", "칠", "팔", "구"}
	table := map[int]string{}
	for day := 1; day <= 31; day++ {
		table[day] = tens[day/10] + ones[day%10] + "일"
	}
	return table
}

func addTablePhrases[Value comparable](target *lexicon[struct{}], table map[Value]string) {
	for _, phrases := range table {
		target.addPhrases(phrases)
	}
}
