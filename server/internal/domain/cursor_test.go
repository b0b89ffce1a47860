package domain_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

var sampleCursor = domain.Cursor{
	NeedsReassignment: true,
	CreatedAt:         time.Date(2026, time.March, 8, 23, 59, 59, 999_999_000, time.UTC),
	ID:                uuid.MustParse("8c1f7d0e-52b4-4f0a-9a57-3d6f2b1c9e44"),
}

func TestCursorRoundTripKeepsEveryField(t *testing.T) {
	actual, err := domain.ParseCursor(sampleCursor.String())

	require.NoError(t, err)
	assert.Equal(t, sampleCursor, actual)
}

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{sampleCursor.String(), sampleCursor.String()[:40], "", "LCw", "!"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		cursor, err := domain.ParseCursor(text)
		if err != nil {
			assert.Zero(t, cursor)
			return
		}
		reparsed, err := domain.ParseCursor(cursor.String())
		require.NoError(t, err)
		assert.Equal(t, cursor, reparsed)
	})
}
