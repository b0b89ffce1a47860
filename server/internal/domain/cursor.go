package domain

import (
	"encoding/base64"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
)

// cursorTimeLayout is UTC with the microsecond precision of the database.
const cursorTimeLayout = "20060102150405.000000"

// Cursor is the sort key of the last issue on a page.
type Cursor struct {
	// NeedsReassignment is the first sort key of the Inbox. Other lists ignore it.
	NeedsReassignment bool
	CreatedAt         time.Time
	ID                uuid.UUID
}

// NewCursor returns the cursor for the page that follows the issue.
func NewCursor(issue Issue) Cursor {
	return Cursor{NeedsReassignment: issue.NeedsReassignment(), CreatedAt: issue.CreatedAt, ID: issue.ID}
}

// String encodes the cursor as opaque, URL-safe text.
func (c Cursor) String() string {
	fields := fmt.Sprintf("%t,%s,%s", c.NeedsReassignment, c.CreatedAt.UTC().Format(cursorTimeLayout), c.ID)
	return base64.RawURLEncoding.EncodeToString([]byte(fields))
}

// ParseCursor decodes the result of Cursor.String.
func ParseCursor(text string) (Cursor, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return Cursor{}, fmt.Errorf("decode cursor: %w", err)
	}
	fields := strings.Split(string(decoded), ",")
	if len(fields) != 3 {
		return Cursor{}, fmt.Errorf("cursor has %d fields, expected 3", len(fields))
	}
	needsReassignment, flagErr := strconv.ParseBool(fields[0])
	createdAt, timeErr := time.Parse(cursorTimeLayout, fields[1])
	id, idErr := uuid.Parse(fields[2])
	if err := errors.Join(flagErr, timeErr, idErr); err != nil {
		return Cursor{}, fmt.Errorf("parse cursor: %w", err)
	}
	return Cursor{NeedsReassignment: needsReassignment, CreatedAt: createdAt, ID: id}, nil
}
