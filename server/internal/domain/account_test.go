package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/domain"
)

func TestFirstNameSkipsTitles(t *testing.T) {
	for displayName, expected := range map[string]string{
		"Maya Rao":           "Maya",
		"Dr. Maya Rao":       "Maya",
		"Dr.Maya Rao":        "Maya",
		"PROF DR Maya Rao":   "Maya",
		"Nurse Joy":          "Joy",
		"Dra. Lucía Ferrer":  "Lucía",
		"डॉ. माया राव":       "माया",
		"Drew Carter":        "Drew",
		"Anne-Marie Laurent": "Anne-Marie",
		"Nurse":              "Nurse",
		"":                   "",
	} {
		assert.Equal(t, expected, domain.ExtractFirstName(displayName), displayName)
	}
}

func TestEmailNormalizationChangesOnlyASCIILetters(t *testing.T) {
	assert.Equal(t, "\u212Aim.rao@riverside.example", domain.NormalizeEmail("\u212Aim.RAO@Riverside.example"))
}
