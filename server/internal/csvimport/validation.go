package csvimport

import (
	"fmt"

	"wardwell/server/internal/contract"
)

// rowValidator checks the rows of one file in order.
type rowValidator[Key comparable] struct {
	firstRowNumbers map[Key]int
}

func newRowValidator[Key comparable]() rowValidator[Key] {
	return rowValidator[Key]{firstRowNumbers: map[Key]int{}}
}

// validateRow applies the API's rules for request, which holds the row's values, and refuses a
// second row with the same key.
func (v rowValidator[Key]) validateRow(source row, key Key, request any) []contract.ImportRowError {
	// The cells of such a row are shifted, so errors about their values would mislead.
	if source.hasExtraCells {
		return []contract.ImportRowError{{
			Code:    contract.ImportRowErrorCodeExtraCells,
			Message: "the row has more cells than the header; quote any cell that holds the delimiter",
		}}
	}
	if violations := contract.ValidateRequest(request); len(violations) > 0 {
		return convertViolations(source, violations)
	}
	if firstRowNumber, isDuplicate := v.firstRowNumbers[key]; isDuplicate {
		return []contract.ImportRowError{{
			Code:           contract.ImportRowErrorCodeDuplicateRow,
			Message:        fmt.Sprintf("the row repeats row %d", firstRowNumber),
			FirstRowNumber: &firstRowNumber,
		}}
	}
	v.firstRowNumbers[key] = source.number
	return nil
}

func convertViolations(source row, violations []contract.Violation) []contract.ImportRowError {
	rowErrors := make([]contract.ImportRowError, len(violations))
	for index, violation := range violations {
		column := contract.ImportColumn(violation.Field)
		if violation.Field == "displayName" {
			column = contract.ImportColumnName
		}
		rowError := contract.ImportRowError{Column: &column, Message: string(column) + " " + violation.Reason}
		switch violation.Rule {
		case "required":
			rowError.Code = contract.ImportRowErrorCodeRequired
		case "max":
			rowError.Code, rowError.MaxLength = contract.ImportRowErrorCodeTooLong, &violation.Limit
		default:
			rowError.Code, rowError.Value = contract.ImportRowErrorCodeInvalidValue, source.getOptionalCell(column)
		}
		rowErrors[index] = rowError
	}
	return rowErrors
}
