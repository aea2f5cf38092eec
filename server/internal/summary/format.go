package summary

import (
	"fmt"
	"sort"
	"strings"
	"time"
	"unicode"
	"unicode/utf16"

	"duedam/server/internal/seoul"
)

const (
	// HomeLink opens the app's Home screen.
	HomeLink = "duedam://home"
	// maxMessageLength is the AlimTalk limit. It is counted in UTF-16 code units, the stricter way.
	maxMessageLength = 1000
	maxNameLength    = 40
	// maxLineCount is how many of the shortest line, a bullet and a line break, fit in a message.
	maxLineCount = maxMessageLength / 3
)

type section struct {
	headingFormat string
	events        []event
}

func (w wording) listSections(content digest) []section {
	return []section{
		{w.visitsFormat, content.Visits},
		{w.deadlinesFormat, content.Deadlines},
		{w.overdueFormat, content.Overdue},
	}
}

// formatMessage lists as many events as fit in maxMessageLength. Headings, counts and links are never dropped.
func (w wording) formatMessage(content digest, landingURL string) string {
	lineCount := sort.Search(min(content.countListedEvents(), maxLineCount), func(lineCount int) bool {
		textWithNextLine := w.formatTruncatedMessage(content, landingURL, lineCount+1)
		return len(utf16.Encode([]rune(textWithNextLine))) > maxMessageLength
	})
	return w.formatTruncatedMessage(content, landingURL, lineCount)
}

func (w wording) formatTruncatedMessage(content digest, landingURL string, remainingLineCount int) string {
	paragraphs := []string{fmt.Sprintf(w.titleFormat, w.formatDate(content.Day))}
	if content.countListedEvents() == 0 {
		paragraphs = append(paragraphs, w.nothingToday)
	}
	for _, section := range w.listSections(content) {
		if len(section.events) == 0 {
			continue
		}
		listedCount := min(len(section.events), remainingLineCount)
		remainingLineCount -= listedCount
		paragraphs = append(paragraphs, w.formatSection(section, listedCount, content.Day))
	}
	paragraphs = append(paragraphs,
		fmt.Sprintf(w.tomorrowFormat, content.TomorrowCount),
		fmt.Sprintf(w.linksFormat, HomeLink, landingURL))
	return strings.Join(paragraphs, "\n\n")
}

func (w wording) formatSection(section section, listedCount int, day time.Time) string {
	lines := []string{fmt.Sprintf(section.headingFormat, len(section.events))}
	for _, event := range section.events[:listedCount] {
		lines = append(lines, "· "+w.formatEvent(event, day))
	}
	if omittedCount := len(section.events) - listedCount; listedCount > 0 && omittedCount > 0 {
		lines = append(lines, fmt.Sprintf(w.moreFormat, omittedCount))
	}
	return strings.Join(lines, "\n")
}

func (w wording) formatEvent(event event, day time.Time) string {
	title := formatName(event.Campaign.Title)
	if event.Type == eventVisit {
		if event.Time == "" {
			return title
		}
		return w.formatTime(event.Campaign.VisitAt.In(seoul.Location)) + " " + title
	}

	var details []string
	for _, platform := range event.Platforms {
		details = append(details, w.formatPlatform(platform, event.Campaign))
	}
	if dayCount := countDaysSince(event.Date, day); dayCount > 0 {
		details = append(details, fmt.Sprintf("D+%d", dayCount))
	}
	if len(details) == 0 {
		return title
	}
	return fmt.Sprintf("%s (%s)", title, strings.Join(details, ", "))
}

func (w wording) formatPlatform(platform string, campaign *campaign) string {
	if platform == "other" && campaign.OtherPlatformName != "" {
		return formatName(campaign.OtherPlatformName)
	}
	return w.platformNames[platform]
}

// formatPushBody gives counts only, because a notification shows on the lock screen.
func (w wording) formatPushBody(content digest) string {
	var parts []string
	for _, section := range w.listSections(content) {
		if len(section.events) > 0 {
			parts = append(parts, fmt.Sprintf(section.headingFormat, len(section.events)))
		}
	}
	if content.TomorrowCount > 0 {
		parts = append(parts, fmt.Sprintf(w.tomorrowFormat, content.TomorrowCount))
	}
	return strings.Join(parts, " · ")
}

// formatName puts a user's text on one line of at most maxNameLength code points.
func formatName(name string) string {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	characters := []rune(strings.Join(words, " "))
	if len(characters) > maxNameLength {
		return string(characters[:maxNameLength-1]) + "…"
	}
	return string(characters)
}

func countDaysSince(date string, day time.Time) int {
	// date was validated when it was saved, so it always parses.
	midnight, _ := time.ParseInLocation(time.DateOnly, date, seoul.Location)
	return int(day.Sub(midnight) / (24 * time.Hour))
}
