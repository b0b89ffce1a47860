package csvimport

import (
	"strings"
	"unicode"

	"golang.org/x/text/encoding"
	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"wardwell/server/internal/domain"
)

// devanagariNukta is a diacritic that writers often omit.
const devanagariNukta = '\u093C'

// decodeText accepts UTF-8, or UTF-16 with a byte order mark. NUL is valid in both, but occurs
// only in files that are not text.
func decodeText(content []byte) (string, error) {
	decoder := transform.Chain(unicodeencoding.BOMOverride(transform.Nop), encoding.UTF8Validator)
	text, _, err := transform.String(decoder, string(content))
	if err != nil || strings.ContainsRune(text, 0) {
		return "", domain.NewError(domain.CodeCSVNotUnicode, "the file is not Unicode text; save it as CSV UTF-8")
	}
	return text, nil
}

// cleanCell removes the differences that a spreadsheet does not show: invisible characters,
// padding, repeated or non-breaking spaces, a wrapped line, and accents as separate code points.
func cleanCell(cell string) string {
	return norm.NFC.String(strings.Join(strings.Fields(strings.Map(dropInvisibleCharacter, cell)), " "))
}

// dropInvisibleCharacter keeps white space, and the joiners that shape Devanagari and emoji.
func dropInvisibleCharacter(character rune) rune {
	isInvisible := unicode.In(character, unicode.Cc, unicode.Cf)
	if isInvisible && !unicode.In(character, unicode.White_Space, unicode.Join_Control) {
		return -1
	}
	return character
}

// hasContent is false for an empty cell, and for a rule such as "-----".
func hasContent(cell string) bool {
	return strings.ContainsFunc(cell, func(character rune) bool {
		return unicode.In(character, unicode.Letter, unicode.Number, unicode.So)
	})
}

// normalizeKeyword reduces a heading, role or skill to lower-case letters and digits without
// accents, so that "E-mail" equals "email" and "Staff shortage" equals "staff_shortage".
func normalizeKeyword(text string) string {
	return strings.Map(func(character rune) rune {
		isAccent := unicode.Is(unicode.Inherited, character) || character == devanagariNukta
		if isAccent || !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}

// indexKeywords maps the normalised form of each spelling to its value.
func indexKeywords[T comparable](spellingsByValue map[T][]string) map[string]T {
	index := map[string]T{}
	for value, spellings := range spellingsByValue {
		for _, spelling := range spellings {
			index[normalizeKeyword(spelling)] = value
		}
	}
	return index
}
