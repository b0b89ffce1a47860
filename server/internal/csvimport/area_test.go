package csvimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestAreasMatchOnNameAndFloor(t *testing.T) {
	plan := planAreas(t, "name,floor\nLobby,1\nLobby,2\n", domain.NewArea(hospitalID, "Lobby", "1"))

	assert.Equal(t, 1, plan.Result.UnchangedCount)
	assert.Equal(t, []areaValues{{"Lobby", "2"}}, listAreaValues(plan.Added))
}

func TestMatchedAreaChangesOnlyItsSpelling(t *testing.T) {
	existing := domain.NewArea(hospitalID, "icu", "Ground")
	existing.Active = false

	plan := planAreas(t, "name,floor\nICU,Ground\n", existing)

	expected := existing
	expected.Name = "ICU"
	assert.Equal(t, []domain.Area{expected}, plan.Changed)
	assert.Equal(t, &[]contract.ImportColumn{contract.ImportColumnName}, plan.Result.Rows[0].ChangedColumns)
}

func TestFileWithoutFloorsMatchesOnName(t *testing.T) {
	plan := planAreas(t, "name\nLobby\n", domain.NewArea(hospitalID, "Lobby", "1"))

	assert.Equal(t, 1, plan.Result.UnchangedCount)
}

func TestExactMatchIsPreferredToASimilarArea(t *testing.T) {
	plan := planAreas(t, "name,floor\nWard 3,1\n",
		domain.NewArea(hospitalID, "Ward  3", "1"), domain.NewArea(hospitalID, "Ward 3", "1"))

	assert.Equal(t, 1, plan.Result.UnchangedCount)
}

func TestRepeatedAreaNamesItsFirstRow(t *testing.T) {
	rowError := requireLastRowError(t, planAreas(t, "name,floor\nLobby,1\nLOBBY,1\n").Result)

	assert.Equal(t, contract.ImportRowErrorCodeDuplicateRow, rowError.Code)
	assert.Equal(t, new(2), rowError.FirstRowNumber)
}

func TestAreaWithoutANameIsRefused(t *testing.T) {
	rowError := requireLastRowError(t, planAreas(t, "name,floor\n,1\n").Result)

	assert.Equal(t, contract.ImportRowErrorCodeRequired, rowError.Code)
	assert.Equal(t, new(contract.ImportColumnName), rowError.Column)
}

func TestAreaNameHasAtMost60CodePoints(t *testing.T) {
	content := "name\n" + strings.Repeat("é", 60) + "\n" + strings.Repeat("é", 61)

	rowError := requireLastRowError(t, planAreas(t, content).Result)

	assert.Equal(t, contract.ImportRowErrorCodeTooLong, rowError.Code)
	assert.Equal(t, new(60), rowError.MaxLength)
}
