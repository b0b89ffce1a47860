package csvimport

import (
	"fmt"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// maxHeaderSearchRows is how many rows with content are candidates for the header.
const maxHeaderSearchRows = 20

// delimiters starts with the tab, so that commas and semicolons stay text in a single column.
var delimiters = []rune{'\t', ',', ';', '|'}

// schema describes the columns of one kind of import.
type schema struct {
	// keyColumn is the column that every file must have.
	keyColumn        contract.ImportColumn
	columnsByHeading map[string]contract.ImportColumn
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
		return header{}, newMalformedError(best.rowNumber, fmt.Sprintf("two headings name the column %s", best.repeatedColumn))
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
		column, isKnown := fileSchema.columnsByHeading[normalizeKeyword(heading)]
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
