package csvexport

import (
	"encoding/csv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

var reportedAt = time.Date(2026, time.March, 1, 18, 29, 0, 0, time.UTC)

func exportIssues(t *testing.T, locale domain.Locale, issues ...domain.Issue) string {
	t.Helper()
	var output strings.Builder
	admin := domain.Account{Locale: locale, HospitalTimeZone: "Asia/Kolkata"}
	writer, err := NewWriter(&output, admin, reportedAt.Add(3*time.Hour))
	require.NoError(t, err)
	require.NoError(t, writer.WriteIssues(issues))
	return output.String()
}

func exportCellsByHeading(t *testing.T, locale domain.Locale, issue domain.Issue) map[string]string {
	t.Helper()
	rows, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(exportIssues(t, locale, issue), "\uFEFF"))).ReadAll()
	require.NoError(t, err)
	cells := map[string]string{}
	for index, heading := range rows[0] {
		cells[heading] = rows[1][index]
	}
	return cells
}

func TestExportStartsWithAByteOrderMarkAndHeadings(t *testing.T) {
	assert.Regexp(t, "^\uFEFFNumber,Status,.*\r\n$", exportIssues(t, domain.LocaleEnglish))
}

func TestRowHoldsTheIssueInHospitalTime(t *testing.T) {
	cells := exportCellsByHeading(t, domain.LocaleEnglish, domain.Issue{
		IssueNumber: 42, Status: domain.StatusResolved, Category: domain.CategoryStaffShortage,
		AreaName: "Café, east side", AreaFloor: "-1", RoomLabel: "Bed 12", Description: "No \"nurse\"\nकोई नहीं",
		AssigneeName: "José Núñez", AssigneeDepartment: "Ward 3", WasOverdue: true,
		CreatedAt: reportedAt, AssignedAt: new(reportedAt.Add(time.Minute)),
		WorkDoneAt: new(reportedAt.Add(time.Hour)), ResolvedAt: new(reportedAt.Add(2 * time.Hour)),
	})

	assert.Equal(t, map[string]string{
		"Number": "42", "Status": "Resolved", "Category": "Staff shortage",
		"Area": "Café, east side", "Floor": "-1", "Room or bed": "Bed 12", "Description": "No \"nurse\"\nकोई नहीं",
		"Assigned to": "José Núñez", "Department": "Ward 3", "Overdue": "No", "Ever overdue": "Yes",
		"Reported": "2026-03-01 23:59:00", "Assigned": "2026-03-02 00:00:00",
		"Work done": "2026-03-02 00:59:00", "Resolved": "2026-03-02 01:59:00",
		"Time zone": "Asia/Kolkata", "Reason for rejection": "",
	}, cells)
}

func TestIssuePastItsDueTimeIsMarkedOverdue(t *testing.T) {
	cells := exportCellsByHeading(t, domain.LocaleEnglish, domain.Issue{DueAt: new(reportedAt.Add(2 * time.Hour))})

	assert.Subset(t, cells, map[string]string{"Overdue": "Yes", "Ever overdue": "Yes"})
}

func TestExportUsesTheAdminsLanguage(t *testing.T) {
	cells := exportCellsByHeading(t, domain.LocaleSpanish, domain.Issue{Status: domain.StatusInProgress})

	assert.Equal(t, "En curso", cells["Estado"])
}

func TestEveryLanguageHasADistinctHeadingForEachColumn(t *testing.T) {
	for _, locale := range domain.Locales {
		assert.Len(t, exportCellsByHeading(t, locale, domain.Issue{}), len(columnKeys), locale)
	}
}

func TestEveryTextColumnIsEscaped(t *testing.T) {
	const formula = "=1+1"

	output := exportIssues(t, domain.LocaleEnglish, domain.Issue{
		AreaName: formula, AreaFloor: formula, RoomLabel: formula, Description: formula,
		AssigneeName: formula, AssigneeDepartment: formula, RejectReason: formula,
	})

	assert.Equal(t, 7, strings.Count(output, "'"+formula))
}

func TestApostropheIsInsertedWhereAFormulaCouldStart(t *testing.T) {
	for text, expected := range map[string]string{
		"=SUM(A1)":      "'=SUM(A1)",
		"+1+1":          "'+1+1",
		"-1+1":          "'-1+1",
		"@SUM(A1)":      "'@SUM(A1)",
		"＝1+1":          "'＝1+1",
		" \t=1+1":       " \t'=1+1",
		"leak;=1+1":     "leak;'=1+1",
		`leak; "=1+1"`:  `leak; "'=1+1"`,
		"leak\n=1+1":    "leak\n'=1+1",
		"-2":            "-2",
		"X-ray; 2+2=4":  "X-ray; 2+2=4",
		"a@example.org": "a@example.org",
	} {
		assert.Equal(t, expected, escapeFormulas(text))
	}
}
