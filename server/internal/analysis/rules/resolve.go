package rules

import (
	"time"

	"duedam/server/internal/analysis"
)

// maxPastDays is how far back a date without a year may lie before it is read as next year's.
const maxPastDays = 30

// resolveDates gives every date token its calendar dates. All dates are midnight UTC.
func resolveDates(sentences []*sentence, today time.Time) {
	var previous *dateToken
	for _, s := range sentences {
		for _, token := range s.dates {
			token.firstDate, token.lastDate = resolvePhrase(token, previous, today)
			if !isNearToday(token.firstDate, today) || !isNearToday(token.lastDate, today) {
				token.firstDate, token.lastDate = time.Time{}, time.Time{}
			}
			token.isUpcoming = token.lastDate.After(today)
			if !token.lastDate.IsZero() {
				previous = token
			}
		}
	}
}

// isNearToday is false for a date such as a founding day, which no campaign's schedule can hold.
func isNearToday(date, today time.Time) bool {
	return date.After(today.AddDate(-analysis.MaxYearsFromToday, 0, 0)) && date.Before(today.AddDate(analysis.MaxYearsFromToday, 0, 0))
}

func resolvePhrase(token, previous *dateToken, today time.Time) (first, last time.Time) {
	switch {
	case token.first.isPast && token.first.form == formWeekday:
		first = resolveDate(token.first, today.AddDate(0, 0, -daysPerWeek))
	case token.first.isPast && token.first.form == formDayOfMonth:
		first = resolveDate(token.first, today.AddDate(0, -1, 0))
	case token.first.form == formWeekAfterLast && previous != nil:
		first = resolveDate(token.first, previous.lastDate)
	case token.first.form == formDayOfMonth && previous != nil && previous.isReplaced && previous.first.form == formMonthAndDay:
		// "7월 20일에서 23일로" stays in July.
		first = findNearestDayOfMonth(token.first.day, previous.lastDate)
	case token.first.form == formDayOfMonth && token.first.hasWeekday:
		first = findDayOfMonthOnWeekday(token.first, today)
	default:
		first = resolveDate(token.first, today)
	}
	if token.bound != betweenDates {
		return first, first
	}
	return resolveRange(token.first, token.last, first, today)
}

func resolveRange(start, end dateExpression, first, today time.Time) (time.Time, time.Time) {
	if first.IsZero() {
		return first, first
	}
	var last time.Time
	switch {
	case end.form == formDayOfMonth, end.form == formWeekday:
		last = resolveDate(end, first)
	case end.form == formMonthAndDay && end.year == 0 && start.year != 0:
		last = findMonthAndDay(end, first)
	default:
		last = resolveDate(end, today)
	}
	// A long period may have begun more than maxPastDays ago.
	if first.After(last) && start.year == 0 && start.form == formMonthAndDay {
		first = first.AddDate(-1, 0, 0)
	}
	if last.IsZero() || first.After(last) {
		return time.Time{}, time.Time{}
	}
	return first, last
}

// resolveDate returns the zero time when date does not exist.
func resolveDate(date dateExpression, today time.Time) time.Time {
	switch date.form {
	case formDayOffset:
		return today.AddDate(0, 0, date.offset)
	case formWeekOffset, formWeekAfterLast:
		return today.AddDate(0, 0, date.offset*daysPerWeek+countDaysFromMonday(date.weekday)-countDaysFromMonday(today.Weekday()))
	case formWeekday:
		return today.AddDate(0, 0, (int(date.weekday-today.Weekday())+daysPerWeek)%daysPerWeek)
	case formMonthOffset:
		return makeDate(today.Year(), int(today.Month())+date.offset, date.day)
	case formDayOfMonth:
		return findDayOfMonth(date.day, today)
	default:
		if date.weekOfMonth > 0 {
			monthStart := resolveDate(dateExpression{year: date.year, month: date.month, day: 1}, today)
			return resolveDate(dateExpression{form: formWeekday, weekday: date.weekday}, monthStart).AddDate(0, 0, (date.weekOfMonth-1)*daysPerWeek)
		}
		if date.hasYearOffset {
			return makeDate(today.Year()+date.offset, date.month, date.day)
		}
		if date.year != 0 {
			return makeDate(date.year, date.month, date.day)
		}
		return findMonthAndDay(date, today.AddDate(0, 0, -maxPastDays))
	}
}

func countDaysFromMonday(weekday time.Weekday) int {
	return (int(weekday) + daysPerWeek - 1) % daysPerWeek
}

// findMonthAndDay returns the first occurrence of date on or after earliest, in that year or the next.
func findMonthAndDay(date dateExpression, earliest time.Time) time.Time {
	if candidate := makeDate(earliest.Year(), date.month, date.day); !candidate.Before(earliest) {
		return candidate
	}
	return makeDate(earliest.Year()+1, date.month, date.day)
}

// findDayOfMonth returns the first date on or after earliest that has the given day.
func findDayOfMonth(day int, earliest time.Time) time.Time {
	for monthOffset := 0; ; monthOffset++ {
		if candidate := makeDate(earliest.Year(), int(earliest.Month())+monthOffset, day); !candidate.Before(earliest) {
			return candidate
		}
	}
}

func findNearestDayOfMonth(day int, reference time.Time) time.Time {
	return findDayOfMonth(day, reference.AddDate(0, 0, -maxPastDays/3))
}

// findDayOfMonthOnWeekday lets the weekday of "20일(토)" choose between the coming 20th and the one just past.
func findDayOfMonthOnWeekday(date dateExpression, today time.Time) time.Time {
	coming := findDayOfMonth(date.day, today)
	past := findDayOfMonth(date.day, today.AddDate(0, 0, -maxPastDays))
	if coming.Weekday() != date.weekday && past.Weekday() == date.weekday {
		return past
	}
	return coming
}

// makeDate accepts a month outside 1 to 12, and returns the zero time for a day that the month lacks.
func makeDate(year, month, day int) time.Time {
	if day == lastDayOfMonth {
		return time.Date(year, time.Month(month)+1, 0, 0, 0, 0, 0, time.UTC)
	}
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if date.Day() != day {
		return time.Time{}
	}
	return date
}
