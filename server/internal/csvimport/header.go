package csvimport

import (
	"regexp"
	"strings"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// maxHeaderSearchRows is how many non-empty rows are candidates for the header.
const maxHeaderSearchRows = 20

// delimiters starts with the tab, so that commas and semicolons stay text in a single column.
const delimiters = "\t,;|"

var remarkPattern = regexp.MustCompile(`\([^)]*\)`)

// schema describes the columns of one kind of import.
type schema struct {
	// keyColumn is the column that every file must have.
	keyColumn        contract.ImportColumn
	columnsByHeading map[string]contract.ImportColumn
}

// findColumn ignores a remark in brackets, as in "Floor (optional)". A heading that holds a
// delimiter names no column, because its row was split at the wrong one.
func (s schema) findColumn(heading string) (column contract.ImportColumn, isKnown bool) {
	name := remarkPattern.ReplaceAllString(heading, "")
	if strings.ContainsAny(name, delimiters) {
		return "", false
	}
	column, isKnown = s.columnsByHeading[normalizeKeyword(name)]
	return column, isKnown
}

// header is the row that names the columns.
type header struct {
	record

	delimiter   rune
	cellIndexes map[contract.ImportColumn]int
	// ignoredHeadings are the cells that name no column.
	ignoredHeadings []string
	// repeatedColumn is a column that two cells name, if there is one.
	repeatedColumn contract.ImportColumn
}

// findHeader returns the row and delimiter that name the most columns, which skips a title.
func findHeader(text string, fileSchema schema) (header, error) {
	var best header
	for _, delimiter := range delimiters {
		for _, current := range listLeadingRecords(text, delimiter) {
			candidate := newHeader(current, delimiter, fileSchema)
			_, hasKeyColumn := candidate.cellIndexes[fileSchema.keyColumn]
			if hasKeyColumn && len(candidate.cellIndexes) > len(best.cellIndexes) {
				best = candidate
			}
		}
	}
	if len(best.cellIndexes) == 0 {
		const reason = "must be a column of the header row"
		return header{}, domain.NewFieldError(domain.CodeCSVHeaderMissing, string(fileSchema.keyColumn), reason)
	}
	if best.repeatedColumn != "" {
		return header{}, newMalformedError(best.rowNumber, "two headings name the column "+string(best.repeatedColumn))
	}
	return best, nil
}

// listLeadingRecords skips malformed rows, since most quoted rows are malformed for the wrong
// delimiter.
func listLeadingRecords(text string, delimiter rune) []record {
	var records []record
	rowCount := 0
	for current, err := range readRecords(text, delimiter) {
		if err == nil {
			records = append(records, current)
		}
		if rowCount++; rowCount == maxHeaderSearchRows {
			break
		}
	}
	return records
}

func newHeader(source record, delimiter rune, fileSchema schema) header {
	result := header{
		record:          source,
		delimiter:       delimiter,
		cellIndexes:     map[contract.ImportColumn]int{},
		ignoredHeadings: []string{},
	}
	for index, heading := range source.cells {
		column, isKnown := fileSchema.findColumn(heading)
		_, isRepeated := result.cellIndexes[column]
		switch {
		case isRepeated:
			result.repeatedColumn = column
		case isKnown:
			result.cellIndexes[column] = index
		case heading != "":
			result.ignoredHeadings = append(result.ignoredHeadings, heading)
		}
	}
	return result
}
