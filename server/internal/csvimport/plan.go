package csvimport

import (
	"slices"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// Plan is what importing a file would write, with the outcome of each of its rows.
type Plan[T any] struct {
	Added   []T
	Changed []T
	Result  contract.ImportResult
}

// CheckRows returns import_refused if any row is refused.
func (p Plan[T]) CheckRows() error {
	index := slices.IndexFunc(p.Result.Rows, func(result contract.ImportRow) bool { return result.Errors != nil })
	if index < 0 {
		return nil
	}
	first := p.Result.Rows[index]
	return domain.NewError(domain.CodeImportRefused, "%d of %d rows are refused, starting with row %d: %s",
		p.Result.RefusedCount, len(p.Result.Rows), first.RowNumber, (*first.Errors)[0].Message)
}

// rowPlan is the record that one row describes.
type rowPlan[T any] struct {
	source         row
	record         T
	isNew          bool
	changedColumns []contract.ImportColumn
	errors         []contract.ImportRowError
}

// newPlan sorts the rows by outcome. detailColumn is shown beside each row's name.
func newPlan[T any](source table, rowPlans []rowPlan[T], detailColumn contract.ImportColumn) Plan[T] {
	var plan Plan[T]
	plan.Result = contract.ImportResult{IgnoredColumns: source.header.ignoredHeadings, Rows: []contract.ImportRow{}}
	for _, current := range rowPlans {
		result := contract.ImportRow{
			RowNumber: current.source.number,
			Label:     current.source.cells[contract.ImportColumnName],
		}
		if detail := current.source.cells[detailColumn]; detail != "" {
			result.Detail = &detail
		}
		switch {
		case len(current.errors) > 0:
			result.Outcome, result.Errors = contract.ImportRowOutcomeRefused, &current.errors
			plan.Result.RefusedCount++
		case current.isNew:
			result.Outcome = contract.ImportRowOutcomeAdded
			plan.Added = append(plan.Added, current.record)
		case len(current.changedColumns) > 0:
			result.Outcome, result.ChangedColumns = contract.ImportRowOutcomeChanged, &current.changedColumns
			plan.Changed = append(plan.Changed, current.record)
		default:
			result.Outcome = contract.ImportRowOutcomeUnchanged
			plan.Result.UnchangedCount++
		}
		plan.Result.Rows = append(plan.Result.Rows, result)
	}
	plan.Result.AddedCount, plan.Result.ChangedCount = len(plan.Added), len(plan.Changed)
	return plan
}

func (p *rowPlan[T]) markColumn(column contract.ImportColumn, isChanged bool) {
	if isChanged {
		p.changedColumns = append(p.changedColumns, column)
	}
}
