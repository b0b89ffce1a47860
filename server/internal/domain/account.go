package domain

import (
	"slices"
	"strings"

	"github.com/google/uuid"
)

// Role decides an account's interface and scope.
type Role string

// The roles.
const (
	RoleUser  Role = "user"
	RoleStaff Role = "staff"
	RoleAdmin Role = "admin"
)

// Locale is the language of an account's notifications and e-mail.
type Locale string

// The supported locales.
const (
	LocaleEnglish Locale = "en"
	LocaleSpanish Locale = "es"
	LocaleHindi   Locale = "hi"
)

// Locales lists every supported locale.
var Locales = []Locale{LocaleEnglish, LocaleSpanish, LocaleHindi}

// Account is a patient or guardian, or a staff record. Optional text is empty when absent.
type Account struct {
	ID uuid.UUID
	// HospitalID is uuid.Nil for a user who is not linked to a hospital.
	HospitalID           uuid.UUID
	HospitalName         string
	HospitalTimeZone     string
	Email                string
	DisplayName          string
	Role                 Role
	Department           string
	Skills               []Category
	Available            bool
	Active               bool
	HasSignedIn          bool
	Locale               Locale
	NotificationsEnabled bool
	PushID               string
}

// Caller is the authenticated account of a request, with its session.
type Caller struct {
	Account

	SessionID uuid.UUID
}

// NormalizeEmail converts ASCII letters to lower case. Unicode case mapping is avoided because it
// makes distinct addresses equal: U+212A, the Kelvin sign, maps to "k".
func NormalizeEmail(email string) string {
	return strings.Map(func(character rune) rune {
		if character >= 'A' && character <= 'Z' {
			return character - 'A' + 'a'
		}
		return character
	}, email)
}

var nameTitles = []string{
	"dr", "doctor", "prof", "professor", "mr", "mrs", "ms", "mx", "miss", "sir", "nurse", "sister",
	"dra", "doctora", "sr", "sra", "srta", "doña", "dña", "lic", "enf", "enfermero", "enfermera",
	"shri", "smt", "डॉ", "डा", "डॉक्टर", "प्रो", "श्री", "श्रीमती", "सुश्री", "नर्स", "सिस्टर",
}

// ExtractFirstName returns the first word of displayName that is not a title, so "Dr. Maya Rao"
// gives "Maya". A name that consists of titles is returned unchanged.
func ExtractFirstName(displayName string) string {
	for word := range strings.FieldsSeq(strings.ReplaceAll(displayName, ".", ". ")) {
		if !slices.Contains(nameTitles, strings.ToLower(strings.TrimRight(word, ".॰"))) {
			return strings.TrimSuffix(word, ",")
		}
	}
	return displayName
}
