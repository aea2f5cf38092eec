package rules

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// lexicon is a trie that finds the longest listed phrase at a position of the text.
//
// Tables list phrases separated by commas. A space in a phrase is optional in the text, since Korean
// spacing varies. A Latin phrase matches whole words only, and a phrase of one Hangul syllable must
// start a word.
type lexicon[Value any] struct {
	// characters is sorted, and children holds the node for each of them.
	characters []rune
	children   []*lexicon[Value]
	value      Value
	isPhrase   bool
}

func newLexicon[Value comparable](table map[Value]string) *lexicon[Value] {
	root := &lexicon[Value]{}
	for value, phrases := range table {
		for _, node := range root.addPhrases(phrases) {
			node.value = value
		}
	}
	return root
}

// newPhraseSet returns a lexicon whose phrases carry no value.
func newPhraseSet(phrases string) *lexicon[struct{}] {
	return newLexicon(map[struct{}]string{{}: phrases})
}

// addPhrases inserts every spelling of every phrase and returns their final nodes.
func (root *lexicon[Value]) addPhrases(phrases string) []*lexicon[Value] {
	var finalNodes []*lexicon[Value]
	for phrase := range strings.SplitSeq(phrases, ",") {
		for _, spelling := range listSpellings(strings.TrimSpace(phrase)) {
			node := root
			for _, character := range spelling {
				node = node.getOrAddChild(character)
			}
			node.isPhrase = true
			finalNodes = append(finalNodes, node)
		}
	}
	return finalNodes
}

func (root *lexicon[Value]) getOrAddChild(character rune) *lexicon[Value] {
	index, isFound := slices.BinarySearch(root.characters, character)
	if !isFound {
		root.characters = slices.Insert(root.characters, index, character)
		root.children = slices.Insert(root.children, index, &lexicon[Value]{})
	}
	return root.children[index]
}

func listSpellings(phrase string) []string {
	firstWord, remainder, hasSpace := strings.Cut(phrase, " ")
	if !hasSpace {
		return []string{phrase}
	}
	var spellings []string
	for _, tail := range listSpellings(remainder) {
		spellings = append(spellings, firstWord+" "+tail, firstWord+tail)
	}
	return spellings
}

// match returns the value and end offset of the longest phrase that starts at start.
func (root *lexicon[Value]) match(text string, start int) (value Value, end int, isFound bool) {
	node := root
	for index := start; index < len(text); {
		character, size := utf8.DecodeRuneInString(text[index:])
		childIndex, hasChild := slices.BinarySearch(node.characters, character)
		if !hasChild {
			break
		}
		node = node.children[childIndex]
		index += size
		if node.isPhrase && isWholePhrase(text, start, index) {
			value, end, isFound = node.value, index, true
		}
	}
	return value, end, isFound
}

// isPrefixOf reports whether text starts with a listed phrase.
func (root *lexicon[Value]) isPrefixOf(text string) bool {
	_, _, isFound := root.match(text, 0)
	return isFound
}

func isWholePhrase(text string, start, end int) bool {
	first, size := utf8.DecodeRuneInString(text[start:])
	previous := getRuneBefore(text, start)
	if isHangul(first) && start+size == end && isHangul(previous) {
		return false
	}
	if isLatin(first) && isLatin(previous) {
		return false
	}
	return !isLatin(getRuneBefore(text, end)) || !isLatin(getRuneAt(text, end))
}
