// Package domain holds Wardwell's types and its rules as pure functions.
package domain

import (
	"crypto/rand"
	"encoding/base64"
	"regexp"

	"github.com/google/uuid"
)

// Hospital is a tenant. No account, area or issue is shared between hospitals.
type Hospital struct {
	ID   uuid.UUID
	Name string
	// TimeZone is an IANA name.
	TimeZone string
}

// Area is a location in a hospital that has its own QR code.
type Area struct {
	ID         uuid.UUID
	HospitalID uuid.UUID
	Name       string
	Floor      string
	QRToken    string
	Active     bool
}

// AreaPatch holds changes to an area. A nil field keeps its value.
type AreaPatch struct {
	Name   *string
	Floor  *string
	Active *bool
}

// ErrAreaNotFound is returned alike for an unknown and for an inactive area.
var ErrAreaNotFound = NewError(CodeAreaNotFound, "no active area has the qrToken or areaId")

// QRTokenPattern matches a well-formed Area.QRToken.
var QRTokenPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{22}$`)

// NewArea returns an active area with a new id and a random QR token.
func NewArea(hospitalID uuid.UUID, name, floor string) Area {
	var token [16]byte
	rand.Read(token[:])
	return Area{
		ID:         uuid.New(),
		HospitalID: hospitalID,
		Name:       name,
		Floor:      floor,
		QRToken:    base64.RawURLEncoding.EncodeToString(token[:]),
		Active:     true,
	}
}

// ApplyAreaPatch returns the area with the patch applied.
func ApplyAreaPatch(area Area, patch AreaPatch) Area {
	setIfPresent(&area.Name, patch.Name)
	setIfPresent(&area.Floor, patch.Floor)
	setIfPresent(&area.Active, patch.Active)
	return area
}

func setIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
