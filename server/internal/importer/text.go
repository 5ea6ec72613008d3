package importer

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// splitWords returns the runs of letters and digits in text, in lower case and without accents.
func splitWords(text string) []string {
	foldedText := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return strings.FieldsFunc(foldedText, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

func normaliseText(text string) string {
	return strings.Join(splitWords(text), " ")
}

// collapseSpaces trims text and replaces each run of white space with one space.
func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(parts), func(part string) bool { return part == "" }), separator)
}

func appendUnique(items []string, newItems ...string) []string {
	for _, item := range newItems {
		if item != "" && !slices.Contains(items, item) {
			items = append(items, item)
		}
	}
	return items
}

// containsAllWords reports whether every word of part occurs in text.
func containsAllWords(text, part string) bool {
	words := splitWords(text)
	return !slices.ContainsFunc(splitWords(part), func(word string) bool { return !slices.Contains(words, word) })
}
