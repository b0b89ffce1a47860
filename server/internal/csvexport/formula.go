package csvexport

import (
	"strconv"
	"strings"
	"unicode"
)

const (
	// formulaPrefixes includes the full-width forms, which East Asian editions of Excel evaluate.
	formulaPrefixes = "=+-@＝＋－＠"
	// A spreadsheet that expects another delimiter ignores the quotes around a cell, and starts a
	// new cell after each of these.
	cellBoundaries = ";\t\r\n"
)

// escapeFormulas inserts an apostrophe wherever a spreadsheet could start reading a formula. An
// integer, such as the floor -1, stays as it is.
func escapeFormulas(text string) string {
	if _, err := strconv.Atoi(text); err == nil {
		return text
	}
	var escaped strings.Builder
	escaped.Grow(len(text))
	isCellStart := true
	for _, character := range text {
		if isCellStart && strings.ContainsRune(formulaPrefixes, character) {
			escaped.WriteByte('\'')
		}
		escaped.WriteRune(character)
		isPadding := unicode.IsSpace(character) || character == '"'
		isCellStart = strings.ContainsRune(cellBoundaries, character) || (isCellStart && isPadding)
	}
	return escaped.String()
}
