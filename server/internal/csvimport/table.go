// Package csvimport reads CSV files of areas and staff as spreadsheets save them, and plans what
// importing them would add, change or refuse. It does not access the database.
package csvimport

import (
	"slices"
	"strings"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// Limits on one file. They equal x-limits in openapi.yaml.
const (
	MaxBytes = 2 << 20
	MaxRows  = 10_000
)

// encoding/csv does not end a line at a lone carriage return, as "CSV (Macintosh)" files do.
var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// table holds a file's header and the rows below it.
type table struct {
	header header
	rows   []row
}

func (t table) hasColumn(column contract.ImportColumn) bool {
	_, isPresent := t.header.cellIndexes[column]
	return isPresent
}

type row struct {
	number int
	// cells has an entry for each column of the header, also if the cell is empty.
	cells map[contract.ImportColumn]string
	// hasExtraCells is true for content to the right of the header, as an unquoted delimiter causes.
	hasExtraCells bool
}

// getOptionalCell returns nil if the file does not have the column.
func (r row) getOptionalCell(column contract.ImportColumn) *string {
	if cell, isPresent := r.cells[column]; isPresent {
		return &cell
	}
	return nil
}

func readTable(content []byte, fileSchema schema) (table, error) {
	text, err := decodeText(content)
	if err != nil {
		return table{}, err
	}
	text = lineEndingReplacer.Replace(text)
	fileHeader, err := findHeader(text, fileSchema)
	if err != nil {
		return table{}, err
	}
	rows, err := readRows(text, fileHeader)
	return table{header: fileHeader, rows: rows}, err
}

// readRows skips the title rows and the header, also where a joined or paged file repeats it.
func readRows(text string, fileHeader header) ([]row, error) {
	var rows []row
	isBelowHeader := false
	for current, err := range readRecords(text, fileHeader.delimiter) {
		switch {
		case slices.Equal(current.cells, fileHeader.cells):
			isBelowHeader = true
		case !isBelowHeader:
			continue
		case err != nil:
			return nil, err
		case !hasValues(current, fileHeader):
			continue
		case len(rows) == MaxRows:
			return nil, domain.NewError(domain.CodeCSVTooManyRows, "the file has more than %d rows", MaxRows)
		default:
			rows = append(rows, newRow(current, fileHeader))
		}
	}
	return rows, nil
}

// hasValues is false for a row that holds only a rule, or only a remark in an ignored column.
func hasValues(source record, fileHeader header) bool {
	for _, index := range fileHeader.cellIndexes {
		if hasContent(source.getCell(index)) {
			return true
		}
	}
	return len(source.cells) > len(fileHeader.cells)
}

func newRow(source record, fileHeader header) row {
	cells := map[contract.ImportColumn]string{}
	for column, index := range fileHeader.cellIndexes {
		cells[column] = source.getCell(index)
	}
	return row{number: source.rowNumber, cells: cells, hasExtraCells: len(source.cells) > len(fileHeader.cells)}
}
