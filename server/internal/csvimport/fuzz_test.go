package csvimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/csvimport"
	"wardwell/server/internal/domain"
)

// Any content is either refused with a reason, or gives records that a second import leaves unchanged.

func FuzzReadAreas(f *testing.F) {
	f.Add([]byte(readSample(f, "areas-clean.csv")))
	f.Add([]byte("\xFF\xFEn\x00a\x00m\x00e\x00\n\x00A\x00"))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := csvimport.ReadAreas(content)
		if err != nil {
			require.ErrorAs(t, err, new(*domain.Error))
			return
		}
		added := file.PlanImport(hospitalID, nil).Added
		assert.Equal(t, len(added), file.PlanImport(hospitalID, added).Result.UnchangedCount)
	})
}

func FuzzReadStaff(f *testing.F) {
	f.Add([]byte(readSample(f, "staff-clean.csv")))
	f.Add([]byte(readSample(f, "staff-spreadsheet.csv")))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := csvimport.ReadStaff(content, domain.LocaleEnglish)
		if err != nil {
			require.ErrorAs(t, err, new(*domain.Error))
			return
		}
		added := file.PlanImport(hospitalID, nil).Added
		assert.Equal(t, len(added), file.PlanImport(hospitalID, added).Result.UnchangedCount)
	})
}
