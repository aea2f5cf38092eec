package rules

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"duedam/server/internal/analysis"
)

// fillContactPhone prefers the number given for booking over one in a signature or footer.
func (d *document) fillContactPhone() {
	sentences := slices.DeleteFunc(slices.Clone(d.sentences), func(s *sentence) bool { return len(s.phones) == 0 })
	if len(sentences) == 0 {
		return
	}
	phone := preferMatching(sentences, func(s *sentence) bool { return s.cues.has(cueVenue) })[0].phones[0]
	d.result.Draft.ContactPhone = new(d.getText(phone))
	d.addSource(analysis.FieldContactPhone, phone)
}

// fillGuideURL takes only an address that is introduced as a guide; others are shops and maps.
func (d *document) fillGuideURL() {
	for _, s := range d.sentences {
		isIntroduced := s.cues.has(cueGuide) || s.wordCount == 1 && s.previous != nil && s.previous.cues.has(cueGuide)
		if len(s.urls) == 0 || !isIntroduced {
			continue
		}
		address := d.getText(s.urls[0])
		if strings.HasPrefix(d.text[s.urls[0].start:], "www.") {
			address = "https://" + address
		}
		if parsed, err := url.Parse(address); err == nil && parsed.Host != "" && len(address) <= analysis.MaxURLLength {
			d.result.Draft.GuideURL = &address
			d.addSource(analysis.FieldGuideURL, s.urls[0])
			return
		}
	}
}

// keywordLabelPattern matches a keyword label that is followed by a colon or ends its line.
var keywordLabelPattern = regexp.MustCompile(`^[^:\n]{0,12}(?:키워드|해시 ?태그|keywords?|hashtags?)\]? ?(?::|\n)\s*`)

// maxKeywordWordCount tells a keyword from an instruction such as "본문에 4회 이상 넣어 주세요".
const maxKeywordWordCount = 4

// fillKeywords reads the lists under keyword labels, and hashtags anywhere.
func (d *document) fillKeywords() {
	for _, s := range d.sentences {
		if !s.cues.has(cueKeyword) || s.start != s.lineStart {
			continue
		}
		if match := keywordLabelPattern.FindStringIndex(d.text[s.start:min(len(d.text), s.start+maxPrefixLength)]); match != nil {
			start := s.start + match[1]
			line, _, _ := strings.Cut(d.text[start:], "\n")
			line, _, _ = strings.Cut(line, "(")
			d.addKeywordList(span{start, start + len(line)})
		}
	}
	for _, s := range d.sentences {
		for _, hashtag := range s.hashtags {
			d.addKeyword(hashtag)
		}
	}
}

func (d *document) addKeywordList(list span) {
	for start := list.start; start < list.end; {
		length := strings.IndexAny(d.text[start:list.end], ",/#|")
		if length < 0 {
			length = list.end - start
		}
		d.addKeyword(span{start, start + length})
		start += length + 1
	}
}

func (d *document) addKeyword(source span) {
	source = d.trimSpan(source, ` "'.-`)
	keyword := d.getText(source)
	keywords := &d.result.Draft.Keywords
	if keyword == "" || strings.Count(keyword, " ") >= maxKeywordWordCount || utf8.RuneCountInString(keyword) > analysis.MaxNameLength ||
		len(*keywords) == analysis.MaxKeywordCount || slices.Contains(*keywords, keyword) {
		return
	}
	*keywords = append(*keywords, keyword)
	d.addSource(analysis.FieldKeywords, source)
}

// trimSpan removes the characters of cutset from both ends of s.
func (d *document) trimSpan(s span, cutset string) span {
	s.end = s.start + len(strings.TrimRight(d.getText(s), cutset))
	s.start = s.end - len(strings.TrimLeft(d.getText(s), cutset))
	return s
}
