package csvimport

import (
	"strings"

	"github.com/google/uuid"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

var areaSchema = schema{
	keyColumn: contract.ImportColumnName,
	columnsByHeading: indexKeywords(map[contract.ImportColumn][]string{
		contract.ImportColumnName:  {"name", "area", "area name", "nombre", "zona", "नाम", "जगह"},
		contract.ImportColumnFloor: {"floor", "level", "planta", "piso", "मंज़िल"},
	}),
}

// AreaFile is a parsed file of areas.
type AreaFile struct {
	source table
}

// ReadAreas parses a file with the column name, and optionally floor.
func ReadAreas(content []byte) (AreaFile, error) {
	source, err := readTable(content, areaSchema)
	return AreaFile{source: source}, err
}

// areaKey matches a row to an area, ignoring letter case and whatever cleanCell removes.
type areaKey struct {
	name  string
	floor string
}

// newAreaKey ignores the floor if the file has no such column, so that a list of names does not
// add a copy of each area that has a floor.
func (f AreaFile) newAreaKey(name, floor string) areaKey {
	if !f.source.hasColumn(contract.ImportColumnFloor) {
		floor = ""
	}
	return areaKey{name: strings.ToLower(cleanCell(name)), floor: strings.ToLower(cleanCell(floor))}
}

// PlanImport compares the rows with the hospital's existing areas. A matched area takes the row's
// spelling, and keeps its QR token and its active state.
func (f AreaFile) PlanImport(hospitalID uuid.UUID, existing []domain.Area) Plan[domain.Area] {
	areasByKey := map[areaKey][]domain.Area{}
	for _, area := range existing {
		key := f.newAreaKey(area.Name, area.Floor)
		areasByKey[key] = append(areasByKey[key], area)
	}
	validator := newRowValidator[areaKey]()
	rowPlans := make([]rowPlan[domain.Area], len(f.source.rows))
	for index, source := range f.source.rows {
		name, floor := source.cells[contract.ImportColumnName], source.cells[contract.ImportColumnFloor]
		key := f.newAreaKey(name, floor)
		if matches := areasByKey[key]; len(matches) > 0 {
			rowPlans[index] = planAreaChange(source, matches)
		} else {
			rowPlans[index] = rowPlan[domain.Area]{source: source, record: domain.NewArea(hospitalID, name, floor), isNew: true}
		}
		rowPlans[index].errors = validator.validateRow(source, key, contract.AreaRequest{Name: name, Floor: &floor})
	}
	return newPlan(f.source, rowPlans, contract.ImportColumnFloor)
}

// planAreaChange prefers the match that the row leaves unchanged.
func planAreaChange(source row, matches []domain.Area) rowPlan[domain.Area] {
	patch := domain.AreaPatch{
		Name:  source.getOptionalCell(contract.ImportColumnName),
		Floor: source.getOptionalCell(contract.ImportColumnFloor),
	}
	var plan rowPlan[domain.Area]
	for _, match := range matches {
		plan = rowPlan[domain.Area]{source: source, record: domain.ApplyAreaPatch(match, patch)}
		plan.markColumn(contract.ImportColumnName, plan.record.Name != match.Name)
		plan.markColumn(contract.ImportColumnFloor, plan.record.Floor != match.Floor)
		if len(plan.changedColumns) == 0 {
			break
		}
	}
	return plan
}
