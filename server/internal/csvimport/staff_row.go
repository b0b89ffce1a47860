package csvimport

import (
	"cmp"
	"fmt"
	"strings"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/translation"
)

const skillSeparators = ",;|/&+"

// The spellings are the API's values and the words that the app shows in each of its languages.
var (
	staffSchema = schema{
		keyColumn: contract.ImportColumnEmail,
		columnsByHeading: indexKeywords(map[contract.ImportColumn][]string{
			contract.ImportColumnEmail:      {"email", "email address", "email id", "correo", "correo electrónico", "ईमेल"},
			contract.ImportColumnName:       {"name", "full name", "display name", "staff name", "nombre", "नाम"},
			contract.ImportColumnRole:       {"role", "rol", "función", "भूमिका"},
			contract.ImportColumnDepartment: {"department", "dept", "departamento", "विभाग"},
			contract.ImportColumnSkills: {
				"skills", "skill", "especialidades", "habilidades", "competencias", "कौशल", "हुनर",
			},
		}),
	}
	rolesByKeyword = indexKeywords(map[domain.Role][]string{
		domain.RoleStaff: {"staff", "personal", "स्टाफ़"},
		domain.RoleAdmin: {"admin", "administrator", "administrador", "administradora", "एडमिन"},
	})
	skillsByKeyword = indexKeywords(listSkillSpellings())
)

func listSkillSpellings() map[domain.Category][]string {
	spellings := map[domain.Category][]string{}
	for _, category := range domain.Categories {
		spellings[category] = []string{string(category)}
		for _, locale := range domain.Locales {
			spellings[category] = append(spellings[category], translation.TranslateCategory(locale, category))
		}
	}
	return spellings
}

// parseStaffRow returns the row as a patch, and an error for its first unknown skill. An empty
// role cell keeps the role, and an unknown role is left for validation to refuse.
func parseStaffRow(source row) (domain.StaffPatch, []contract.ImportRowError) {
	patch := domain.StaffPatch{
		Email:       source.getOptionalCell(contract.ImportColumnEmail),
		DisplayName: source.getOptionalCell(contract.ImportColumnName),
		Department:  source.getOptionalCell(contract.ImportColumnDepartment),
	}
	if cell := source.cells[contract.ImportColumnRole]; cell != "" {
		patch.Role = new(cmp.Or(rolesByKeyword[normalizeKeyword(cell)], domain.Role(cell)))
	}
	cell, hasSkillsColumn := source.cells[contract.ImportColumnSkills]
	if !hasSkillsColumn {
		return patch, nil
	}
	skills, rowErrors := parseSkills(cell)
	patch.Skills = &skills
	return patch, rowErrors
}

func parseSkills(cell string) ([]domain.Category, []contract.ImportRowError) {
	isSeparator := func(character rune) bool { return strings.ContainsRune(skillSeparators, character) }
	var skills []domain.Category
	for item := range strings.FieldsFuncSeq(cell, isSeparator) {
		keyword := normalizeKeyword(item)
		if keyword == "" {
			continue
		}
		skill, isKnown := skillsByKeyword[keyword]
		if !isKnown {
			return nil, []contract.ImportRowError{{
				Code:    contract.ImportRowErrorCodeInvalidValue,
				Column:  new(contract.ImportColumnSkills),
				Message: fmt.Sprintf("skills must be a comma-separated list of %v", domain.Categories),
				Value:   new(strings.TrimSpace(item)),
			}}
		}
		skills = append(skills, skill)
	}
	return skills, nil
}
