package csvimport

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"strconv"
	"strings"

	"wardwell/server/internal/domain"
)

// record is a row that is not empty. Its cells are cleaned, and end with the last non-empty one.
type record struct {
	// rowNumber counts as a spreadsheet does: a blank line is a row, a line break in a cell is not.
	rowNumber int
	cells     []string
}

func (r record) getCell(index int) string {
	if index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// readRecords yields each record of text, or csv_malformed for a row with a misplaced quote.
func readRecords(text string, delimiter rune) iter.Seq2[record, error] {
	return func(yield func(record, error) bool) {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		// With tabs as delimiters, trimming would drop empty cells.
		reader.TrimLeadingSpace = delimiter != '\t'
		cellLineBreakCount := 0
		for {
			cells, err := reader.Read()
			if parseError, isMalformed := errors.AsType[*csv.ParseError](err); isMalformed {
				if yield(record{}, newMalformedError(parseError.StartLine-cellLineBreakCount, parseError.Err.Error())) {
					continue
				}
				return
			}
			if errors.Is(err, io.EOF) {
				return
			}
			lineNumber, _ := reader.FieldPos(0)
			current := record{rowNumber: lineNumber - cellLineBreakCount, cells: cleanCells(cells)}
			if len(current.cells) > 0 && !yield(current, nil) {
				return
			}
			cellLineBreakCount += strings.Count(strings.Join(cells, ""), "\n")
		}
	}
}

func cleanCells(cells []string) []string {
	cleaned := make([]string, len(cells))
	usedCount := 0
	for index, cell := range cells {
		if cleaned[index] = cleanCell(cell); cleaned[index] != "" {
			usedCount = index + 1
		}
	}
	return cleaned[:usedCount]
}

func newMalformedError(rowNumber int, reason string) error {
	err := domain.NewError(domain.CodeCSVMalformed, "row %d: %s", rowNumber, reason)
	err.Fields = map[string]string{"rowNumber": strconv.Itoa(rowNumber)}
	return err
}
