// Package csvexport writes issues as a CSV file for spreadsheets. No column identifies a reporter.
package csvexport

import (
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"time"

	"golang.org/x/text/encoding/unicode"

	"wardwell/server/internal/domain"
)

// Writer writes issues in an admin's language and in the time zone of their hospital.
type Writer struct {
	output   *csv.Writer
	labels   labels
	location *time.Location
	now      time.Time
}

// NewWriter returns a Writer that judges overdue issues at now. Nothing reaches destination before
// the first call to WriteIssues.
func NewWriter(destination io.Writer, admin domain.Account, now time.Time) (*Writer, error) {
	location, err := time.LoadLocation(admin.HospitalTimeZone)
	if err != nil {
		return nil, fmt.Errorf("load hospital time zone: %w", err)
	}
	// Without a byte order mark, Excel reads the file in the system's legacy encoding.
	output := csv.NewWriter(unicode.UTF8BOM.NewEncoder().Writer(destination))
	output.UseCRLF = true
	writer := &Writer{output: output, labels: translateLabels(admin.Locale), location: location, now: now}
	if err := output.Write(writer.labels.headings); err != nil {
		return nil, fmt.Errorf("write export headings: %w", err)
	}
	return writer, nil
}

// FormatFileName returns a name that holds the date of the export.
func (w *Writer) FormatFileName() string {
	return "wardwell-issues-" + w.now.In(w.location).Format(time.DateOnly) + ".csv"
}

// WriteIssues writes a row for each issue and flushes the output.
func (w *Writer) WriteIssues(issues []domain.Issue) error {
	rows := make([][]string, len(issues))
	for index, issue := range issues {
		rows[index] = w.formatRow(issue)
	}
	if err := w.output.WriteAll(rows); err != nil {
		return fmt.Errorf("write export rows: %w", err)
	}
	return nil
}

func (w *Writer) formatRow(issue domain.Issue) []string {
	isOverdue := issue.IsOverdue(w.now)
	cells := []string{
		strconv.Itoa(issue.IssueNumber),
		w.labels.statuses[issue.Status],
		w.labels.categories[issue.Category],
		issue.AreaName,
		issue.AreaFloor,
		issue.RoomLabel,
		issue.Description,
		issue.AssigneeName,
		issue.AssigneeDepartment,
		w.formatTime(&issue.CreatedAt),
		w.formatTime(issue.AssignedAt),
		w.formatTime(issue.WorkDoneAt),
		w.formatTime(issue.ResolvedAt),
		w.location.String(),
		w.labels.booleans[isOverdue],
		w.labels.booleans[isOverdue || issue.WasOverdue],
		issue.RejectReason,
	}
	for index, cell := range cells {
		cells[index] = escapeFormulas(cell)
	}
	return cells
}

// formatTime omits the offset, since spreadsheets read a time with one as text.
func (w *Writer) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(w.location).Format(time.DateTime)
}
