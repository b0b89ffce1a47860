package csvimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func newRecord(email string, role domain.Role) domain.Account {
	return domain.NewStaffRecord(hospitalID, domain.StaffPatch{
		Email:       &email,
		DisplayName: new("Maya Rao"),
		Role:        &role,
		Department:  new("Facilities"),
		Skills:      &[]domain.Category{domain.CategoryCleaning, domain.CategoryNoise},
	})
}

func TestImportChangesOnlyTheColumnsInTheFile(t *testing.T) {
	existing := newRecord("maya@example.org", domain.RoleAdmin)
	existing.Active, existing.Available = false, false

	plan := planStaff(t, "email,department,active\nMAYA@example.org,Ward 3,true\n", existing)

	expected := existing
	expected.Department = "Ward 3"
	assert.Equal(t, []domain.Account{expected}, plan.Changed)
	assert.Equal(t, &[]contract.ImportColumn{contract.ImportColumnDepartment}, plan.Result.Rows[0].ChangedColumns)
}

func TestEmptyCellClearsDepartmentAndSkills(t *testing.T) {
	plan := planStaff(t, "email,department,skills\nmaya@example.org,,\n", newRecord("maya@example.org", domain.RoleStaff))

	require.Len(t, plan.Changed, 1)
	assert.Empty(t, plan.Changed[0].Department)
	assert.Empty(t, plan.Changed[0].Skills)
}

func TestEmptyRoleCellKeepsTheRole(t *testing.T) {
	plan := planStaff(t, "email,role\nmaya@example.org,\n", newRecord("maya@example.org", domain.RoleAdmin))

	assert.Equal(t, 1, plan.Result.UnchangedCount)
}

func TestNewRecordWithoutARoleIsStaff(t *testing.T) {
	plan := planStaff(t, "email,name\nmaya@example.org,Maya Rao\n")

	assert.Equal(t, domain.RoleStaff, plan.Added[0].Role)
}

func TestSkillsAreReadInAnyOrderSeparatorOrLanguage(t *testing.T) {
	existing := newRecord("maya@example.org", domain.RoleStaff)
	for _, cell := range []string{"Noise; Cleaning;", "cleaning/noise/noise", "Limpieza | Ruido", "सफ़ाई, शोर"} {
		plan := planStaff(t, "email,skills\nmaya@example.org,\""+cell+"\"\n", existing)

		assert.Equal(t, 1, plan.Result.UnchangedCount, cell)
	}
}

func TestInvalidValueIsNamedWithItsColumn(t *testing.T) {
	for expectedColumn, testCase := range map[contract.ImportColumn]struct{ row, expectedValue string }{
		contract.ImportColumnEmail:  {"maya.example.org,Maya,staff,noise", "maya.example.org"},
		contract.ImportColumnRole:   {"maya@example.org,Maya,user,noise", "user"},
		contract.ImportColumnSkills: {"maya@example.org,Maya,staff,noise; Plumbing", "Plumbing"},
	} {
		rowError := requireLastRowError(t, planStaff(t, "email,name,role,skills\n"+testCase.row).Result)

		assert.Equal(t, contract.ImportRowErrorCodeInvalidValue, rowError.Code)
		assert.Equal(t, &expectedColumn, rowError.Column)
		assert.Equal(t, &testCase.expectedValue, rowError.Value)
	}
}

func TestNewRecordNeedsAName(t *testing.T) {
	rowError := requireLastRowError(t, planStaff(t, "email\nmaya@example.org\n").Result)

	assert.Equal(t, contract.ImportRowErrorCodeRequired, rowError.Code)
	assert.Equal(t, new(contract.ImportColumnName), rowError.Column)
}

func TestEmailRepeatedInAnotherCaseIsRefused(t *testing.T) {
	result := planStaff(t, "email,name\nmaya@example.org,Maya\nMaya@Example.org,Maya Rao\n").Result

	assert.Equal(t, contract.ImportRowErrorCodeDuplicateRow, requireLastRowError(t, result).Code)
}

func TestDemotingTheLastActiveAdminIsRefused(t *testing.T) {
	inactiveAdmin := newRecord("lena@example.org", domain.RoleAdmin)
	inactiveAdmin.Active = false

	plan := planStaff(t, "email,role\nlena@example.org,admin\nmaya@example.org,staff\n",
		inactiveAdmin, newRecord("maya@example.org", domain.RoleAdmin))

	assert.Equal(t, contract.ImportRowErrorCodeLastAdmin, requireLastRowError(t, plan.Result).Code)
}

func TestAdminCanBeDemotedWhileAnotherRemains(t *testing.T) {
	plan := planStaff(t, "email,role\nmaya@example.org,staff\n",
		newRecord("lena@example.org", domain.RoleAdmin), newRecord("maya@example.org", domain.RoleAdmin))

	assert.Len(t, plan.Changed, 1)
}

func TestLastAdminCanBeReplacedInOneFile(t *testing.T) {
	plan := planStaff(t, "email,name,role\nmaya@example.org,Maya,staff\nlena@example.org,Lena,admin\n",
		newRecord("maya@example.org", domain.RoleAdmin))

	assert.NoError(t, plan.CheckRows())
}
