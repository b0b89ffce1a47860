package contract

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// InvalidTextReason is the reason given for text that PostgreSQL cannot store unchanged.
const InvalidTextReason = "must be valid Unicode text without NUL"

// jsonEscapePattern matches each escape in JSON text. Its group captures NUL and an unpaired
// surrogate.
var jsonEscapePattern = regexp.MustCompile(`(?i)\\(?:ud[89ab]..\\ud[c-f]..|(u0000|ud[89a-f]..)|.)`)

// TrimText removes the same white space as JavaScript's String.prototype.trim, so that the app and
// the server count the same length.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
	})
}

// IsValidText reports whether text is valid UTF-8 without NUL.
func IsValidText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// isValidJSONText is IsValidText for an encoded JSON value. It has to run before decoding, because
// encoding/json silently replaces invalid UTF-8 and unpaired surrogates with U+FFFD.
func isValidJSONText(encoded []byte) bool {
	for _, match := range jsonEscapePattern.FindAllSubmatch(encoded, -1) {
		if match[1] != nil {
			return false
		}
	}
	return utf8.Valid(encoded)
}
