package csvimport_test

import (
	"io/fs"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/csvimport"
	"wardwell/server/internal/domain"
)

var hospitalID = uuid.New()

type areaValues struct{ name, floor string }

func readSample(t testing.TB, name string) string {
	t.Helper()
	content, err := fs.ReadFile(os.DirFS("testdata"), name)
	require.NoError(t, err)
	return string(content)
}

func planAreas(t *testing.T, content string, existing ...domain.Area) csvimport.Plan[domain.Area] {
	t.Helper()
	file, err := csvimport.ReadAreas([]byte(content))
	require.NoError(t, err)
	return file.PlanImport(hospitalID, existing)
}

func planStaff(t *testing.T, content string, existing ...domain.Account) csvimport.Plan[domain.Account] {
	t.Helper()
	file, err := csvimport.ReadStaff([]byte(content), domain.LocaleEnglish)
	require.NoError(t, err)
	return file.PlanImport(hospitalID, existing)
}

func listAreaValues(areas []domain.Area) []areaValues {
	values := make([]areaValues, len(areas))
	for index, area := range areas {
		values[index] = areaValues{area.Name, area.Floor}
	}
	return values
}

// requireLastRowError requires that only the last row is refused, for a single reason.
func requireLastRowError(t *testing.T, result contract.ImportResult) contract.ImportRowError {
	t.Helper()
	lastRow := result.Rows[len(result.Rows)-1]
	require.Equal(t, 1, result.RefusedCount)
	require.Equal(t, contract.ImportRowOutcomeRefused, lastRow.Outcome)
	require.Len(t, *lastRow.Errors, 1)
	return (*lastRow.Errors)[0]
}

func TestAreaSampleGivesThreeAreas(t *testing.T) {
	plan := planAreas(t, readSample(t, "areas-clean.csv"))

	expected := []areaValues{{"Ward 3 Corridor", "2"}, {"Main Entrance", "Ground"}, {"Café, east side", ""}}
	assert.Equal(t, expected, listAreaValues(plan.Added))
}

func TestBothStaffSamplesGiveTheSameRecords(t *testing.T) {
	expected := [][]any{
		{"maya.rao@example.org", "Maya Rao", domain.RoleStaff, "Facilities", []domain.Category{"cleaning", "maintenance"}},
		{"jose.nunez@example.org", "José Núñez", domain.RoleStaff, "Ward 3", []domain.Category{"noise", "staff_shortage"}},
		{"lena.novak@example.org", "Lena Novak", domain.RoleAdmin, "Operations", []domain.Category{}},
	}
	for _, sampleName := range []string{"staff-clean.csv", "staff-spreadsheet.csv"} {
		records := planStaff(t, readSample(t, sampleName)).Added

		actual := make([][]any, len(records))
		for index, record := range records {
			actual[index] = []any{record.Email, record.DisplayName, record.Role, record.Department, record.Skills}
		}
		assert.Equal(t, expected, actual, sampleName)
	}
}
